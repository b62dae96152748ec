/** Redline's carbon fibre, rev counter and display. */
import { BLACK, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getCenter,
  getPolarPoint,
  getRight,
  ORIGIN,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../../primitives/lighting";
import { drawBezel, drawScrew, METALS } from "../../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
} from "../../primitives/nodes";
import {
  createArcPath,
  createSectorPath,
  formatPath,
} from "../../primitives/paths";
import { drawCurvedText } from "../../primitives/text";
import type { Point, Rect, SceneNode } from "../../scene";
import { drawArcScale, drawDialGlass, getSweepDegrees } from "./dial";
import { drawSurround, drawWindow } from "./panel";
import { listScaleLabels } from "./readings";

export const FONT = "BarlowCondensed-SemiBold";
const INK = "#15130C";
export const RED = "#E01B14";
export const YELLOW = "#FFD21F";
export const SWEEP = { fromDegrees: -180, toDegrees: 75 };
export const RED_ZONE_FRACTION = 50 / 60;
const GEAR_WINDOW = { x: 15, y: 21, width: 59, height: 53 };
const DISPLAY = { x: -74, y: -34, width: 148, height: 94 };

export function drawCarbon(bounds: Rect): SceneNode[] {
  const towWidth = 3.4;
  const weave = createRange(Math.ceil(bounds.height / towWidth) + 1)
    .map(
      (row) =>
        formatPath`M${bounds.x - (row % 4) * towWidth} ${bounds.y + row * towWidth}H${getRight(bounds)}`,
    )
    .join("");
  return [
    drawLitGround(bounds, "#17181B", "#050506"),
    strokePath(
      weave,
      createDiagonalGradient(bounds, [
        "#3C3F46",
        "#1A1B1F",
        "#2B2D33",
        "#101113",
      ]),
      towWidth - 0.5,
      { dash: [2 * towWidth, 2 * towWidth] },
    ),
  ];
}

export function drawRevCounter(): SceneNode[] {
  const redZoneDegrees = getSweepDegrees(SWEEP, RED_ZONE_FRACTION);
  return [
    fillCircle(ORIGIN, 79, BLACK, createDropShadows(4, 0.8)),
    fillCircle(
      ORIGIN,
      74,
      createRadialGradient(createPoint(-14, -20), 100, [
        "#FFE457",
        [0.6, YELLOW],
        "#E0A100",
      ]),
    ),
    fillPath(
      createSectorPath(ORIGIN, 60, 71, redZoneDegrees, SWEEP.toDegrees),
      RED,
    ),
    strokePath(
      createArcPath(ORIGIN, 70.5, SWEEP.fromDegrees, SWEEP.toDegrees),
      INK,
      1.4,
    ),
    strokeCircle(ORIGIN, 33, withAlpha(INK, 0.2), 0.5),
    ...drawArcScale({
      ...SWEEP,
      radius: 70,
      labels: listScaleLabels(60, 6),
      labelInset: 22,
      subdivisionCount: 10,
      tickLength: 10,
      font: FONT,
      size: 20,
      colour: INK,
    }),
    ...drawCurvedText("MIN × 1", ORIGIN, 24, -45, {
      font: FONT,
      size: 7.5,
      letterSpacing: 1,
      fill: INK,
    }),
    ...drawDialGlass(73, 0.4),
    ...drawBezel(ORIGIN, 80, 7, METALS.gunmetal),
    ...createRange(6).flatMap((index) =>
      drawScrew(
        getPolarPoint(ORIGIN, 77, 15 + index * 60),
        1.7,
        METALS.steel,
        index * 50,
      ),
    ),
  ];
}

export function drawGearWindow(): SceneNode[] {
  return [
    ...drawSurround(GEAR_WINDOW, 9, 3, METALS.gunmetal),
    ...drawWindow(GEAR_WINDOW, 9, "#0B0607", [
      drawLightPool(getCenter(GEAR_WINDOW), 40, RED, 0.32),
    ]),
  ];
}

export function listShiftLightCenters(): Point[] {
  return createRange(10).map((index) =>
    createPoint(-65 + (index * 130) / 9, -52),
  );
}

export function drawDisplay(): SceneNode[] {
  return [
    ...drawSurround(createRect(-74, -60, 148, 16), 8, 1.5, METALS.gunmetal),
    fillRect(createRect(-74, -60, 148, 16), "#060607", 8),
    ...listShiftLightCenters().map((center) =>
      fillCircle(center, 4.2, "#26272B"),
    ),
    ...drawSurround(DISPLAY, 9, 3, METALS.gunmetal),
    ...drawWindow(DISPLAY, 9, "#09090B"),
    fillRect(createRect(-63, 35, 126, 1.2), RED),
  ];
}
