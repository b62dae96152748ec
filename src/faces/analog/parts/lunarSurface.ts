/** The near side of the moon. */
import { createRange, ORIGIN } from "../../primitives/geometry";
import { createRadialGradient } from "../../primitives/gradients";
import { drawSoftShape } from "../../primitives/lighting";
import { createMoonPhasePath } from "../../primitives/moon";
import {
  clipNodes,
  fillPathWithHoles,
  strokePath,
} from "../../primitives/nodes";
import { createCirclePath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { SceneNode } from "../../scene";
import { drawTicks } from "./dialMarks";
import {
  createDiscPath,
  drawDisc,
  drawRing,
  getDialPoint,
  moveNodes,
} from "./dialShapes";

const LUNAR_SEAS =
  "M-24 -33Q-10 -41 -3 -31Q2 -22 -6 -16Q-4 -9 -13 -9Q-20 -5 -15 2Q-5 5 -6 16Q-9 26 -18 20Q-22 14 -25 21Q-34 25 -33 13Q-46 6 -43 -9Q-40 -24 -31 -25Z" +
  "M5 -28Q16 -34 20 -23Q20 -16 28 -13Q35 -6 32 0Q42 2 39 13Q34 20 30 9Q26 4 26 16Q20 21 18 10Q20 3 13 -1Q8 -6 11 -12Q1 -15 5 -28Z" +
  "M33 -22Q40 -25 43 -15Q42 -8 36 -11ZM-18 -42Q0 -48 14 -39Q-2 -43 -18 -42Z";

/** Drawn at a radius of 50 and scaled. The unlit part shows by earthshine. */
export function drawMoon(radius: number, ageDays: number): SceneNode[] {
  const random = createRandom(6);
  const craters = createRange(34)
    .map(() =>
      createCirclePath(
        getDialPoint(48 * Math.sqrt(random()), random(0, 360)),
        0.7 + random() ** 3 * 3,
      ),
    )
    .join("");
  const surface = [
    drawDisc(
      50,
      createRadialGradient(ORIGIN, 50, [
        "#FFFBEA",
        [0.8, "#F3EAD0"],
        "#D9CBA4",
      ]),
    ),
    drawSoftShape(LUNAR_SEAS, "#7C7A80A0", 2.4),
    moveNodes(0.35, 0.35, [strokePath(craters, "#FFFFFFAA", 0.5)]),
    strokePath(craters, "#6E675A66", 0.5),
    moveNodes(-6, 35, [
      drawTicks(13, 3, 14, "#FFFFFF88", 0.7),
      drawRing(2.2, "#8A8270", 0.6),
    ]),
  ];
  const unlitPart =
    createDiscPath(50.4) + createMoonPhasePath(ORIGIN, 50.4, ageDays);
  return [
    moveNodes(
      0,
      0,
      [
        clipNodes(createDiscPath(50), surface),
        fillPathWithHoles(unlitPart, "#10163FE2"),
      ],
      radius / 50,
    ),
  ];
}
