/** The Statue of Liberty and its pedestal, which meet at the origin. */
import {
  createPoint,
  createRect,
  getPolarPoint,
} from "../../primitives/geometry";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import { createEllipsePath, createPolygonPath } from "../../primitives/paths";
import type { SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";
import { drawLampGlow } from "./architecture";
import {
  createSteps,
  drawColumns,
  drawCornices,
  drawRoundTower,
  drawSquareTower,
} from "./monuments";
import { createCornerShading, shadeColour } from "./shading";

const VERDIGRIS = "#74C4AA";
const GRANITE = "#D6C2A2";

export function drawLiberty(): SceneNode[] {
  const rays = createSteps(-78, 78, 7).map((degrees) =>
    createPolygonPath([
      getPolarPoint(createPoint(0, -66), 4.5, degrees - 13),
      getPolarPoint(createPoint(0, -66), 13.5, degrees),
      getPolarPoint(createPoint(0, -66), 4.5, degrees + 13),
    ]),
  );
  const flame = "M-16.4-89q-3.6-3-.6-6.5l2.4-3q-.4 2.5.8 4.5 1 3.4-2.6 5Z";
  return [
    markFloodlit([
      fillPath(
        "M-13 0q3-18 2-36l.5-16-4.5-9 .6-5-3-14 3.2-.8L-8-64l5 4.5v-3h6v3q7 1 8.5 6L14-40l-3 7q0 19 3 33Z",
        VERDIGRIS,
      ),
      fillPath(
        "M3-60q7 1.5 8.5 6.5L14-40l-3 7q0 19 3 33H4q3-18 1-30 4-14-2-30ZM-15-61l5-3-.5 12Z",
        shadeColour(VERDIGRIS, 0.3),
      ),
      strokePath(
        "M7-57Q2-44-10.5-40M8-51Q3-37-10.5-32M8-44Q4-28-11-22M7-33Q2-19-11.5-14M-7-15l-1 15M-2-18l-.5 18M3-23 2 0M8.5-30 9 0M-7-58l1 12M-3-57v8",
        "#357C74",
        0.7,
        ROUND_STROKE,
      ),
      strokePath(
        "M5-57Q0-46-10-42.5M6-48Q1-38-10-34.5M5-38Q0-28-10.5-24.5M-9.5-13l-1 12M-4.5-15l-.5 14M-15.5-78l3 13",
        "#BCEED6",
        0.8,
        ROUND_STROKE,
      ),
      fillPath(
        "M9.5-53l8.5 2-3 16-8.5-2Z",
        createCornerShading("#8CD2BA", 15.5),
      ),
      strokePath("M12-39l-4.5 1.5", VERDIGRIS, 2.6, ROUND_STROKE),
      fillPath(rays.join(""), "#92DCC2"),
      fillPath("M-5.4-67h10.8l.4 7H-5.6Z", "#3E8A7C"),
      fillPath(
        createEllipsePath(createPoint(0, -65), 3.8, 5),
        createCornerShading("#9ADEC4", 1.4, 0.2),
      ),
      strokePath("M-4.8-66.5q4.8-6 9.6 0", "#4A9C88", 2),
      strokePath("M-4.4-67q4.4-4.8 8.8 0", "#1E5254", 0.8, {
        dash: [0.6, 0.6],
      }),
      strokePath("M-2.6-65h1.6M1-65h1.6M.1-65v2.2M-1-61.6h2", "#357C74", 0.5),
      drawRoundTower(-16.2, "3.8,-89.5 3.8,-87.5 1.4,-85.5 1,-77", VERDIGRIS),
      fillCircle(createPoint(-15.8, -81), 2.2, VERDIGRIS),
      fillPath(flame, "#F8C23A"),
    ]),
    drawLampGlow(createPoint(-16.3, -93), 2.4),
  ];
}

export function drawPedestal(): SceneNode[] {
  return [
    markFloodlit([
      drawSquareTower(
        0,
        "16,0 16,3 18,3 18,8 16.5,8 18,30 21,31 22,42",
        GRANITE,
        10,
      ),
      fillPath("M-12 11H6v13h-18Z", "#5E5450"),
      ...drawColumns(createRect(-11, 11, 16, 13), 4, 1.8, "#F0E2C6"),
      ...drawCornices(0, "19,7 18.5,26 22,32", GRANITE, 1.4),
      strokePath("M-16 36H8", "#9A8468", 2.4, {
        cap: "round",
        dash: [0.01, 4.4],
      }),
      fillPath("M-48 54l2-11 20-2h54l20 2 2 11Z", "#B8A68C"),
      fillPath(
        "M-30 42l14-1v13h-15ZM6 41h16v13H5ZM38 42l10 1 2 11H38Z",
        "#877C7C",
      ),
      strokePath("M-46 43l20-2h54l20 2", "#EADCC0", 1),
    ]),
  ];
}
