/** A shrub or a crown with clusters of flowers. A null `blossomColour` leaves it green. */
import { lightenColour } from "../../primitives/colours";
import {
  createRange,
  getPolarPoint,
  offsetPoint,
  ORIGIN,
} from "../../primitives/geometry";
import { ROUND_STROKE, strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, SceneNode } from "../../scene";
import { drawLeafMass } from "./plants";

export function drawFloweringShrub(
  center: Point,
  radiusX: number,
  radiusY: number,
  blossomColour: Colour | null,
  leafColour: Colour = "#3A7F48",
): SceneNode[] {
  const leaves = drawLeafMass(center, radiusX, radiusY, leafColour);
  if (blossomColour === null) {
    return leaves;
  }
  const random = createRandom(center.x * 5 + center.y);
  const clusterCount = Math.min(34, Math.round((radiusX * radiusY) / 9));
  const clusters = createRange(clusterCount).map((index) => {
    const offset = getPolarPoint(
      ORIGIN,
      0.92 * Math.sqrt((index + 0.5) / clusterCount),
      index * 137.5 + random(0, 30),
    );
    return offsetPoint(center, offset.x * radiusX, offset.y * radiusY);
  });
  const drawPetals = (dots: string, colour: Colour, size: number) =>
    strokePath(
      clusters.map((point) => formatPath`M${point}${dots}`).join(""),
      colour,
      size,
      ROUND_STROKE,
    );
  return [
    ...leaves,
    drawPetals("h.1m1.6.8h.1m-3 .4h.1", blossomColour, 2.3),
    drawPetals("m-.6-.6h.1", lightenColour(blossomColour, 0.35), 1.4),
  ];
}
