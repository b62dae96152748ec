/** The Sydney Opera House, spanning x = 140 to 326 with its waterline at y = 142. */
import {
  createPoint,
  createRange,
  createRect,
  interpolate,
} from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import { createLinePath, formatPath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";
import { markEmissive, markFloodlit } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";
import { createCornerShading, shadeColour } from "./shading";

/** A roof shell: the x of its foot, its tip, and the point where its ridge meets the next shell. */
type Shell = [footX: number, tip: Point, heel: Point];

const WATER_Y = 142;
const PODIUM_Y = 129;

export const SANDSTONE = "#D2A97C";

function drawShell([footX, tip, heel]: Shell): SceneNode[] {
  const foot = createPoint(footX, PODIUM_Y);
  const ridgeControl = createPoint(
    interpolate(tip.x, heel.x, 0.68),
    interpolate(tip.y, heel.y, 0.08),
  );
  const lipControl = createPoint(
    interpolate(tip.x, footX, 0.25),
    interpolate(tip.y, PODIUM_Y, 0.55),
  );
  const outline = formatPath`M${foot}Q${lipControl} ${tip}Q${ridgeControl} ${heel}Z`;
  const glassFootX = tip.x + (tip.x - footX) * 0.1;
  const glass = formatPath`M${foot}L${interpolate(tip.x, footX, 0.1)} ${interpolate(tip.y, PODIUM_Y, 0.14)}Q${lipControl.x} ${PODIUM_Y - 8} ${glassFootX} ${PODIUM_Y}Z`;
  const ribs = createRange(7).map((index) =>
    createLinePath(
      foot,
      createPoint(
        interpolate(tip.x, heel.x, (index + 1) / 6),
        interpolate(tip.y - 8, heel.y - 12, index / 7),
      ),
    ),
  );
  return [
    fillPath(glass, "#4A3B36"),
    markEmissive([fillPath(glass, "#F5A94A")]),
    fillPath(formatPath`M${foot}L${heel}V${PODIUM_Y}Z`, "#B9B6BC"),
    fillPath(
      outline,
      createLinearGradient(ridgeControl, foot, [
        "#FFFFFA",
        [0.5, "#F8F1E0"],
        "#CFC8C4",
      ]),
    ),
    clipNodes(outline, [strokePath(ribs.join(""), "#B8AE9C70", 0.3)]),
    strokePath(outline, "#9C98A4", 0.3, ROUND_STROKE),
  ];
}

export function drawOperaHouse(): SceneNode[] {
  const shells: Shell[] = [
    [252, createPoint(263, 66), createPoint(217, 108)],
    [203, createPoint(187, 84), createPoint(225, 108)],
    [273, createPoint(288, 82), createPoint(247, 112)],
    [291, createPoint(310, 99), createPoint(270, 118)],
    [238, createPoint(247, 85), createPoint(211, 117)],
    [258, createPoint(271, 100), createPoint(236, 121)],
    [199, createPoint(185, 101), createPoint(216, 117)],
    [175, createPoint(163, 111), createPoint(190, 123)],
  ];
  const backToFront = [
    shells[3],
    shells[2],
    shells[0],
    shells[1],
    shells[5],
    shells[4],
    shells[6],
    shells[7],
  ];
  return [
    markFloodlit([
      ...backToFront.flatMap(drawShell),
      fillPath(
        formatPath`M148 ${WATER_Y}l16-13H314l5 4v9Z`,
        createCornerShading(SANDSTONE, 300, 0.2),
      ),
      strokePath(
        "M176 132.6H316M200 136H296",
        shadeColour(SANDSTONE, 0.6),
        1.1,
      ),
      fillRect(createRect(140, 139, 186, 3), shadeColour(SANDSTONE, 0.25)),
    ]),
    markEmissive([
      strokePath("M142 138.4H326", LAMPLIGHT, 1.1, {
        cap: "round",
        dash: [0.01, 6],
      }),
    ]),
  ];
}
