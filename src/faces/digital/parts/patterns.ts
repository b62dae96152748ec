/** Regular patterns that cover a rectangle with few path commands. */
import {
  createRange,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
} from "../../primitives/geometry";
import { drawBevel, drawInnerShadow } from "../../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Paint, Rect, SceneNode } from "../../scene";

/** Returns the multiples of `pitch` that cover `length` from `start`. */
export function listMultiples(
  start: number,
  length: number,
  pitch: number,
): number[] {
  return createRange(Math.ceil(length / pitch) + 2).map(
    (index) => (Math.floor(start / pitch) + index) * pitch,
  );
}

/** Round dots `pitch` apart, one of them centred on `origin`. They extend up to one pitch beyond `bounds`. */
export function drawDotGrid(
  bounds: Rect,
  pitch: number,
  diameter: number,
  paint: Paint,
  origin = ORIGIN,
): SceneNode {
  const [left] = listMultiples(bounds.x - origin.x, 0, pitch);
  const rows = listMultiples(bounds.y - origin.y, bounds.height, pitch).map(
    (y) =>
      formatPath`M${offsetPoint(origin, left, y)}h${bounds.width + 2 * pitch}`,
  );
  return strokePath(rows.join(""), paint, diameter, {
    cap: "round",
    dash: [0.01, pitch - 0.01],
  });
}

export function drawBarcode(rect: Rect, colour: Colour): SceneNode {
  const random = createRandom(7);
  const bars = splitIntoColumns(rect, Math.round(rect.width / 2.2)).map(
    (slot) =>
      createRectPath({
        ...slot,
        width: slot.width * [0.25, 0.5, 0.8, 1][Math.floor(random(0, 4))],
      }),
  );
  return fillPath(bars.join(""), colour);
}

/** A recessed display window. `contents` are drawn beneath its shade. */
export function drawRecess(
  rect: Rect,
  radius: number,
  fill: Paint,
  depth: number,
  contents: SceneNode[] = [],
): SceneNode[] {
  const outline = createRectPath(rect, radius);
  return [
    drawBevel(outline, rect, 2, -0.4),
    clipNodes(outline, [fillRect(rect, fill), ...contents]),
    drawInnerShadow(outline, rect, depth),
  ];
}
