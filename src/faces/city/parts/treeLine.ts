/** Distant woods as round dots, which take far less path data than `drawLeafMass`. Crowns are centred in `area`. */
import { mixColours } from "../../primitives/colours";
import { createPoint, createRange } from "../../primitives/geometry";
import {
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createRandom } from "../../primitives/random";
import type { Colour, Rect, SceneNode } from "../../scene";
import { shadeColour } from "./shading";

export function drawTreeLine(
  area: Rect,
  crownSize: number,
  colour: Colour,
): SceneNode[] {
  const random = createRandom(area.x * 7 + area.y);
  const crownCount = Math.round(
    ((area.width * (area.height + crownSize)) / crownSize ** 2) * 1.3,
  );
  const path = createRange(crownCount)
    .map(
      (index) =>
        `M${Math.round(area.x + (area.width * index) / crownCount)} ${Math.round(area.y + random(0, area.height))}h.6`,
    )
    .join("");
  const drawCrowns = (shift: number, sizeRatio: number, tone: Colour) =>
    translateNodes(createPoint(-shift * crownSize, -shift * crownSize), [
      strokePath(path, tone, crownSize * sizeRatio, ROUND_STROKE),
    ]);
  return [
    drawCrowns(0, 1.1, shadeColour(colour, 0.34)),
    drawCrowns(0.12, 0.76, colour),
    drawCrowns(0.24, 0.34, mixColours(colour, "#FFF8D8", 0.2)),
  ];
}
