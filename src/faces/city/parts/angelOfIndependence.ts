/** The Angel of Independence on its column, 157 units tall with its foot at the origin. */
import { createPoint, createRect, ORIGIN } from "../../primitives/geometry";
import { drawLightPool } from "../../primitives/lighting";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { SceneNode } from "../../scene";
import { markEmissive, markFloodlit } from "../scene/grading";
import { createOpeningPath } from "./architecture";
import { drawStatue } from "./figures";
import { drawCornices, drawRoundTower, drawSquareTower } from "./monuments";
import { createCornerShading } from "./shading";

const STONE = "#DCCCB0";
const GOLD = "#F6BE2C";

function drawAngel(): SceneNode[] {
  const wing =
    "M-1-21Q-8-25-15-35q-1 5 1 8l-1.5-.4q.5 4 3.5 6l-1.5.3q2 3.5 5 4l-1 1q4 1.6 8 .5Z";
  return [
    markEmissive([drawLightPool(createPoint(0, -18), 28, GOLD, 0.5)]),
    markFloodlit([
      ...[1, -0.8].map((side) =>
        translateNodes(
          ORIGIN,
          [
            fillPath(wing, side > 0 ? "#FAD45A" : "#D8981E"),
            strokePath("M-3-19l-9-8M-3-17.5l-7-3.5", "#B87818", 0.4),
          ],
          side,
          1,
        ),
      ),
      fillPath(
        "M-.8 0l-1-5-5 1.5q3.5-6 4.6-12l-.6-6q2.8-1.6 5.4 0l-.8 5.5Q4-10 2-5L1 0Z",
        createCornerShading(GOLD, 0.8, 0.22),
      ),
      fillCircle(createPoint(0, -24.4), 1.9, GOLD),
      strokePath(
        "M2-21l4.5-3.5 3-4.5M-2.4-21l-3 5-2 2M-2-5l-4 3",
        GOLD,
        1.3,
        ROUND_STROKE,
      ),
      strokeCircle(createPoint(10.5, -31.2), 2.2, "#FAD45A", 0.9),
    ]),
  ];
}

export function drawIndependenceColumn(): SceneNode[] {
  return [
    markFloodlit([
      drawRoundTower(0, "1.5,-123 3,-121 3,-116 4,-115", STONE),
      drawRoundTower(
        0,
        "8,-113 8,-111 6.5,-110 4.6,-103 5.2,-102 4.2,-101 5,-44 7,-42 7,-39",
        STONE,
      ),
      strokePath("M-8-115H8", "#54605C", 3, { dash: [0.5, 1] }),
      strokePath("M-2.6-100v55M0-100v55M2.6-100v55", "#9C8C7C80", 0.4),
      strokePath("M-5-86H5M-5.4-66H5.4M-5-107H5", "#B89C60", 2.4),
      strokePath("M-4.6-62q4.6 7 9.2 0", "#8C8458", 1.1),
      drawSquareTower(
        0,
        "9.5,-39 9.5,-36 8.5,-36 8.5,-21 17,-21 17,-18 16,-18 16,-8 24,-8 24,-5 29,-5 29,-2 34,-2 34,1",
        STONE,
        6,
      ),
      ...drawCornices(0, "10.4,-38 17.6,-20", STONE),
      fillPath(createOpeningPath(createRect(-4, -17, 6, 9)), "#4E4440"),
      ...[-5, -1, 3].map((x, index) =>
        drawStatue(createPoint(x, -21), index === 1 ? 15 : 10, "#FFFCF4"),
      ),
      ...[-18, 18].map((x) =>
        drawStatue(createPoint(x, -8), 19, "#3E5450", STONE),
      ),
    ]),
    translateNodes(createPoint(0, -122), drawAngel()),
  ];
}
