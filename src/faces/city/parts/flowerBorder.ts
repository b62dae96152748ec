/** A bed of tall flowers for a foreground. */
import {
  createRange,
  getBottom,
  getRectPoint,
} from "../../primitives/geometry";
import { fillPath, ROUND_STROKE, strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Rect, SceneNode } from "../../scene";

export type FlowerShape = "cup" | "spike" | "tuft";

const HEAD_PATHS: Record<FlowerShape, string> = {
  cup: "q-2.4 0-1.8-4.2l1.1 1 .7-1.4.7 1.4 1.1-1q.6 4.2-1.8 4.2Z",
  spike: "l-1.7-1 .7-1-.6-1 .8-1-.5-1 .8-1 .5-3 .5 3 .8 1-.5 1 .8 1-.6 1 .7 1Z",
  tuft: "l-1.2-.6-1.3-3 1.4.7.2-1.5.9 1.1.9-1.1.2 1.5 1.4-.7-1.3 3Z",
};

/** Flower heads are scattered over `area`, and their stems reach 6 units below it. */
export function drawFlowerBorder(
  area: Rect,
  shape: FlowerShape,
  colours: Colour[],
): SceneNode[] {
  const random = createRandom(area.x + area.y);
  const count = Math.round(area.width / 2.2);
  const heads = createRange(count).map((index) =>
    getRectPoint(area, index / count, random()),
  );
  const stems = heads.map(
    (head) => formatPath`M${head}L${head.x + 0.6} ${getBottom(area) + 6}l2.6-7`,
  );
  return [
    strokePath(stems.join(""), "#2F6E44", 0.8, ROUND_STROKE),
    ...colours.map((colour, colourIndex) =>
      fillPath(
        heads
          .filter((_, index) => index % colours.length === colourIndex)
          .map((head) => formatPath`M${head}${HEAD_PATHS[shape]}`)
          .join(""),
        colour,
      ),
    ),
  ];
}
