/** Grand Tourer: a chrome-rimmed speedometer in a walnut dashboard. The needle reads minutes and the odometer the time. */
import { formatDayAndMonth } from "../../core/time/formatting";
import {
  createCaption,
  createDateCaption,
  createTimeSuffix,
  hasTimeSuffix,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import { createDigitSprites, getTimeDigits } from "../primitives/digits";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  insetRect,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createHandLayers } from "../primitives/hands";
import {
  createDropShadows,
  createShadow,
  drawGlassReflection,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import { drawBezel, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillRect,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import { createArcPath, createRectPath, formatPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import {
  createSubContext,
  createSubStage,
  drawAtOrigin,
} from "../primitives/subStage";
import { drawCurvedText, drawLabel } from "../primitives/text";
import { drawSpeckles, drawWoodGrain } from "../primitives/textures";
import { drawFontGlyph } from "../primitives/timeNumerals";
import type { Layer, Rect, SceneNode } from "../scene";
import {
  createHubLayer,
  createNeedle,
  createSweepTickPath,
  drawArcScale,
  drawDialGlass,
  drawHub,
  getSweepDegrees,
} from "./parts/dial";
import { composeDialLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { drawCornerScrews, drawPilotLamp, drawSurround } from "./parts/panel";
import {
  getHourFraction,
  getHourScaleMaximum,
  getMinuteFraction,
  listScaleLabels,
} from "./parts/readings";

const FONT = "Jost-Medium";
const IVORY = "#F4EBD3";
const SWEEP = { fromDegrees: -112, toDegrees: 112 };
const ORIGINS = {
  small: {
    speedometer: { x: 85, y: 85 },
    hours: undefined,
    weekday: undefined,
  },
  wide: {
    speedometer: { x: 182, y: 85 },
    hours: { x: 52, y: 72, scale: 0.56 },
    weekday: { x: 312, y: 72, scale: 0.56 },
  },
  tall: {
    speedometer: { x: 85, y: 180 },
    hours: { x: 85, y: 53, scale: 0.53 },
    weekday: { x: 85, y: 307, scale: 0.53 },
  },
};
const ODOMETER = { x: -39, y: 28, width: 78, height: 24 };

function drawWalnut(bounds: Rect): SceneNode[] {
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

function drawLeatherRoll(roll: Rect): SceneNode[] {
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

function drawInstrument(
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

function drawSpeedometer(): SceneNode[] {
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

function drawDrum(digit: string, cell: Rect, isIvory: boolean): SceneNode[] {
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

function createOdometer({ stage, input }: ClockContext): Layer[] {
  const digits = getTimeDigits(input);
  return splitIntoColumns(insetRect(ODOMETER, 1), 2, 2).flatMap((pair, index) =>
    createDigitSprites(
      stage,
      `drum${index}`,
      digits.slice(2 * index, 2 * index + 2),
      splitIntoColumns(pair, 2, 0.8),
      (digit, cell) => drawDrum(digit, cell, index === 1),
      { motionType: "fade" },
    ),
  );
}

function createPointer(stage: Stage, name: string, fraction: number): Layer[] {
  const needle = createNeedle({
    length: 66,
    tailLength: 17,
    width: 5,
    colour: "#FF6A3D",
    elevation: 2.5,
  });
  return [
    ...createHandLayers(
      stage,
      name,
      needle,
      ORIGIN,
      getSweepDegrees(SWEEP, fraction),
    ),
    createHubLayer(stage, 9, METALS.chrome),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { localDateTime, hour24 } = input;
  const { speedometer, hours, weekday } = ORIGINS[layout];
  const main = createSubContext(context, speedometer);
  const createLegend =
    hasTimeSuffix(context) || weekday || !context.isDetailed
      ? createTimeSuffix
      : createDateCaption;
  const drawSideDials = () =>
    hours && weekday
      ? [
          drawAtOrigin(hours, [
            ...drawInstrument(
              listScaleLabels(getHourScaleMaximum(hour24), 4),
              3,
              19,
            ),
            drawLabel("HOURS", createPoint(0, 44), {
              font: FONT,
              size: 15,
              letterSpacing: 2,
              fill: IVORY,
            }),
          ]),
          drawAtOrigin(weekday, drawInstrument([..."MTWTFSS"], 2, 18)),
        ]
      : [];
  const parts = [
    stage.createBackground(`dashboard-${hour24}`, () => [
      ...drawWalnut(stage.bounds),
      ...(layout === "wide"
        ? drawLeatherRoll({
            ...stage.bounds,
            y: 134,
            height: getBottom(stage.bounds) - 134,
          })
        : drawCornerScrews(stage.bounds, 15, 3, METALS.chrome)),
      ...drawSideDials(),
      drawAtOrigin(speedometer, drawSpeedometer()),
    ]),
    createOdometer(main),
    createLegend(main, createPoint(0, 62), {
      font: FONT,
      fill: IVORY,
      letterSpacing: 0.8,
    }),
    createPointer(main.stage, "minutes", getMinuteFraction(localDateTime)),
  ];
  if (!hours || !weekday) {
    return parts;
  }
  const dateText = formatDayAndMonth(
    localDateTime,
    input.locale,
    "short",
  ).toUpperCase();
  return [
    ...parts,
    createPointer(
      createSubStage(stage, hours),
      "hours",
      getHourFraction(localDateTime, hour24),
    ),
    createCaption(
      createSubContext(context, weekday),
      "date",
      dateText,
      createPoint(0, 44),
      { font: FONT, size: 18, fill: IVORY },
    ),
    createPointer(
      createSubStage(stage, weekday),
      "weekday",
      (localDateTime.weekday - 1) / 6,
    ),
  ];
}

function createLockInstrument({
  stage,
  input,
  layout,
}: ClockContext): CompositionPart[] {
  const needle = createNeedle({
    length: 29,
    tailLength: 6,
    width: 3.5,
    colour: WHITE,
  });
  return [
    stage.createLayer("dial", createCenteredRect(ORIGIN, 76), () => [
      strokeCircle(ORIGIN, 36, WHITE, 1.5),
      strokePath(createSweepTickPath(SWEEP, 29, 32, 30), LOCK_DIM_COLOUR, 1),
      strokePath(createSweepTickPath(SWEEP, 25, 32, 6), WHITE, 1.8),
      fillCircle(ORIGIN, 4, WHITE),
      ...(layout === "wide"
        ? splitIntoColumns(createRect(-15, 15, 30, 9), 4, 1.5).map((cell) =>
            fillRect(cell, LOCK_DIM_COLOUR, 1),
          )
        : []),
    ]),
    createHandLayers(
      stage,
      "minutes",
      needle,
      ORIGIN,
      getSweepDegrees(SWEEP, getMinuteFraction(input.localDateTime)),
    ),
  ];
}

export const grandTourerFace = defineClockFace({
  fallbackColours: { background: "#2A160A", foreground: IVORY },
  composeClock,
  composeLock: (context) =>
    composeDialLock(context, FONT, createLockInstrument, 20),
  drawWallpaper: (bounds) => [
    ...drawWalnut(bounds),
    drawAtOrigin({ x: 100, y: 345, scale: 1.45 }, [
      ...drawInstrument(listScaleLabels(60, 6), 10, 12),
      ...drawHub(9, METALS.chrome),
    ]),
    ...drawLeatherRoll({ ...bounds, y: 384, height: getBottom(bounds) - 384 }),
  ],
});
