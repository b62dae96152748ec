/** Grand Tourer's dashboard, dials and odometer drums. */
import { drawFontGlyph } from "../../composition/timeNumerals";
import { BLACK, WHITE, withAlpha } from "../../primitives/colours";
import { createPoint, insetRect, ORIGIN } from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawGlassReflection,
  drawLightPool,
  drawLitGround,
} from "../../primitives/lighting";
import { drawBezel, METALS } from "../../primitives/metals";
import {
  fillCircle,
  fillRect,
  strokeCircle,
  strokePath,
} from "../../primitives/nodes";
import {
  createArcPath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import { drawCurvedText } from "../../primitives/text";
import { drawSpeckles, drawWoodGrain } from "../../primitives/textures";
import type { Rect, SceneNode } from "../../scene";
import { drawArcScale, drawDialGlass } from "./dial";
import { drawPilotLamp, drawSurround } from "./panel";
import { listScaleLabels } from "./readings";

export const FONT = "Jost-Medium";
export const IVORY = "#F4EBD3";
export const SWEEP = { fromDegrees: -112, toDegrees: 112 };
export const ODOMETER = { x: -39, y: 28, width: 78, height: 24 };

export function drawWalnut(bounds: Rect): SceneNode[] {
  const grain = insetRect(bounds, -20);
  return [
    drawLitGround(bounds, "#A5602B", "#47200C"),
    drawWoodGrain(grain, { colour: "#2B100626", count: 22, width: 6, seed: 3 }),
    drawWoodGrain(grain, {
      colour: "#240C0459",
      count: 120,
      width: 0.5,
      seed: 3,
    }),
    drawWoodGrain(grain, { colour: "#F3B26A24", count: 60, width: 1, seed: 8 }),
    drawGlassReflection(createRectPath(bounds), bounds, 0.12),
  ];
}

export function drawLeatherRoll(roll: Rect): SceneNode[] {
  const seam = formatPath`M${roll.x} ${roll.y + 7}h${roll.width}m0 3.5h${-roll.width}`;
  return [
    fillRect(
      roll,
      createVerticalGradient(roll, ["#35594A", [0.25, "#1E3C30"], "#0A1A14"]),
      0,
      [createShadow("#000000B0", 6, 0, -2)],
    ),
    drawSpeckles(roll, {
      colour: "#00000038",
      count: 900,
      width: 0.8,
      seed: 5,
    }),
    strokePath(seam, "#D9C69A", 0.6, { dash: [2.6, 1.6] }),
    fillRect(
      { ...roll, height: 2 },
      createHorizontalGradient(roll, ["#8C939B", WHITE, "#7A8189", "#E4E8EC"]),
    ),
  ];
}

export function drawInstrument(
  labels: string[],
  subdivisionCount: number,
  labelSize: number,
): SceneNode[] {
  return [
    fillCircle(ORIGIN, 79, BLACK, createDropShadows(3.5, 0.7)),
    fillCircle(
      ORIGIN,
      74,
      createRadialGradient(createPoint(0, -10), 84, ["#2A2823", "#0B0B0A"]),
    ),
    drawLightPool(createPoint(0, -56), 52, "#FFC46B", 0.14),
    strokePath(
      createArcPath(ORIGIN, 69, SWEEP.fromDegrees, SWEEP.toDegrees),
      IVORY,
      0.6,
    ),
    strokeCircle(ORIGIN, 19, withAlpha(WHITE, 0.07), 9),
    ...drawArcScale({
      ...SWEEP,
      radius: 69,
      labels,
      labelInset: 11 + labelSize * 0.55,
      subdivisionCount,
      tickLength: 8,
      font: FONT,
      size: labelSize,
      colour: IVORY,
    }),
    ...drawDialGlass(73),
    ...drawBezel(ORIGIN, 80, 7.5, METALS.chrome),
  ];
}

export function drawSpeedometer(): SceneNode[] {
  return [
    ...drawInstrument(listScaleLabels(60, 6), 10, 14),
    ...drawCurvedText("MINUTES PER HOUR", ORIGIN, 31, 0, {
      font: FONT,
      size: 5,
      letterSpacing: 1.1,
      fill: "#CDB98A",
    }),
    ...drawPilotLamp(createPoint(-51, 38), 3, "#E8402A"),
    ...drawPilotLamp(createPoint(51, 38), 3, "#2F8BE8"),
    ...drawSurround(ODOMETER, 2, 1.2, METALS.steel),
    fillRect(ODOMETER, BLACK, 2),
  ];
}

export function drawDrum(
  digit: string,
  cell: Rect,
  isIvory: boolean,
): SceneNode[] {
  const stops = isIvory
    ? ["#857B62", "#FFF8E4", IVORY, "#756B54"]
    : ["#050505", "#3A3936", "#222120", "#030303"];
  return [
    fillRect(cell, createVerticalGradient(cell, stops), 1),
    drawFontGlyph(digit, insetRect(cell, 3), FONT, {
      fill: isIvory ? "#17130D" : WHITE,
    }),
  ];
}
