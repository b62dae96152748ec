/** Grand Tourer: a chrome-rimmed speedometer in a walnut dashboard. The needle reads minutes and the odometer the time. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
import { formatDayAndMonth } from "../../core/time/formatting";
import {
  createCaption,
  createDateCaption,
  createTimeSuffix,
  hasTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { createSubContext, defineClockFace } from "../composition/clockFace";
import { WHITE } from "../primitives/colours";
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
import { createHandLayers } from "../primitives/hands";
import { METALS } from "../primitives/metals";
import {
  fillCircle,
  fillRect,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import type { Stage } from "../primitives/stage";
import type { SubStageOrigin } from "../primitives/subStage";
import { createSubStage, drawAtOrigin } from "../primitives/subStage";
import { drawLabel } from "../primitives/text";
import type { Layer } from "../scene";
import {
  createHubLayer,
  createNeedle,
  createSweepTickPath,
  drawHub,
  getSweepDegrees,
} from "./parts/dial";
import {
  drawDrum,
  drawInstrument,
  drawLeatherRoll,
  drawSpeedometer,
  drawWalnut,
  FONT,
  IVORY,
  ODOMETER,
  SWEEP,
} from "./parts/grandTourerArt";
import { composeDialLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { drawCornerScrews } from "./parts/panel";
import {
  getHourFraction,
  getHourScaleMaximum,
  getMinuteFraction,
  listScaleLabels,
} from "./parts/readings";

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

const getNeedle = memoizeLatest(() =>
  createNeedle({
    length: 66,
    tailLength: 17,
    width: 5,
    colour: "#FF6A3D",
    elevation: 2.5,
  }),
);

function createPointer(stage: Stage, name: string, fraction: number): Layer[] {
  return [
    ...createHandLayers(
      stage,
      name,
      getNeedle(),
      ORIGIN,
      getSweepDegrees(SWEEP, fraction),
    ),
    createHubLayer(stage, 9, METALS.chrome),
  ];
}

const getWeekdayPointer = memoizeLatest(
  (stage: Stage, origin: SubStageOrigin, weekday: number) =>
    createPointer(createSubStage(stage, origin), "weekday", (weekday - 1) / 6),
);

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
    getWeekdayPointer(stage, weekday, localDateTime.weekday),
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
