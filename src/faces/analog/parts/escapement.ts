/** The sprung parts of a movement. */
import { createRange, interpolate } from "../../primitives/geometry";
import type { Metal } from "../../primitives/metals";
import { strokePath } from "../../primitives/nodes";
import { createLinePath } from "../../primitives/paths";
import type { SceneNode } from "../../scene";
import { drawTicks } from "./dialMarks";
import {
  drawDisc,
  drawMoulding,
  getDialPoint,
  moveNodes,
  turnNodes,
} from "./dialShapes";
import { drawWheel } from "./gears";
import { GOLD } from "./watchCase";

export const DARK_BRASS: Metal = {
  highlight: "#D2B067",
  base: "#94702C",
  shade: "#4A3310",
};

function createSpiralPath(
  turnCount: number,
  innerRadius: number,
  outerRadius: number,
): string {
  const pointCount = turnCount * 30;
  return createLinePath(
    ...createRange(pointCount).map((index) =>
      getDialPoint(
        interpolate(innerRadius, outerRadius, index / pointCount),
        index * 12,
      ),
    ),
  );
}

export function drawBalance(x: number, y: number, radius: number): SceneNode {
  return moveNodes(x, y, [
    drawTicks(16, radius, radius + 5, GOLD.highlight, 3),
    turnNodes(20, [drawTicks(3, 0, radius, GOLD.base, 3)]),
    strokePath(createSpiralPath(7, 4, radius * 0.7), "#6E94F0", 0.7),
    ...drawMoulding(radius, 4.4, GOLD),
  ]);
}

export function drawBarrel(x: number, y: number, radius: number): SceneNode {
  return moveNodes(x, y, [
    drawDisc(radius - 4, "#0B0C0E"),
    strokePath(createSpiralPath(8, 6, radius - 8), "#8D959F", 1.1),
    drawWheel(0, 0, radius, DARK_BRASS, 3),
  ]);
}
