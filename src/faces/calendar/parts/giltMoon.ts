/** The moon in gold leaf, and the names of its phases. */
import { withAlpha } from "../../primitives/colours";
import { createCenteredRect, offsetPoint } from "../../primitives/geometry";
import { createDiagonalGradient } from "../../primitives/gradients";
import { createMoonPhasePath } from "../../primitives/moon";
import {
  clipNodes,
  fillCircle,
  fillPath,
  strokeCircle,
} from "../../primitives/nodes";
import { createCirclePath } from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { Point, SceneNode } from "../../scene";

export const GOLD = "#EBCB86";
const CRATERS = [
  [-0.3, -0.35, 0.24],
  [0.18, -0.42, 0.16],
  [0.36, -0.05, 0.2],
  [-0.48, 0.14, 0.17],
  [-0.08, 0.3, 0.12],
  [0.22, 0.58, 0.08],
];

export function drawMoon(
  center: Point,
  radius: number,
  ageDays: number,
): SceneNode[] {
  const litPath = createMoonPhasePath(center, radius, ageDays);
  const craters = CRATERS.map(([x, y, size]) =>
    createCirclePath(
      offsetPoint(center, x * radius, y * radius),
      size * radius,
    ),
  ).join("");
  const box = createCenteredRect(center, 2 * radius);
  const drawStipple = () =>
    drawSpeckles(box, { colour: "#6B4A1748", count: 420, width: 0.6, seed: 2 });
  return [
    fillCircle(center, radius, "#27335F"),
    strokeCircle(center, radius, withAlpha(GOLD, 0.4), 0.35),
    fillPath(
      litPath,
      createDiagonalGradient(box, ["#FFF6D8", GOLD, "#C0953F"]),
    ),
    ...(radius > 6
      ? [
          clipNodes(litPath, [
            fillPath(craters, "#8A621F38"),
            ...(radius > 15 ? [drawStipple()] : []),
          ]),
        ]
      : []),
  ];
}
