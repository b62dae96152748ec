/** Ion: a pearl-white charger whose ring of cells fills as the day passes. */
import { getFractionOfDay } from "../../core/time/timeOfDay";
import {
  createCaption,
  createDateCaption,
  createTimeSuffix,
  formatCaptionDate,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { createSubContext, defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createConicGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import type { Hand } from "../primitives/hands";
import { createHandLayers } from "../primitives/hands";
import { drawLightPool } from "../primitives/lighting";
import { fillRect, strokeCircle, strokePath } from "../primitives/nodes";
import { createArcPath, createTickPath } from "../primitives/paths";
import { drawAtOrigin } from "../primitives/subStage";
import type { Colour, Layer } from "../scene";
import {
  BATTERY,
  drawBattery,
  drawBolt,
  drawCellMask,
  drawDisplay,
  drawShell,
  FONT,
  GLASS_COLOUR,
  RING,
} from "./parts/ionArt";
import { composeDialLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { getFilledRect } from "./parts/panel";
import { formatPercentage } from "./parts/readings";

const CHARGE_COLOUR = "#38E8FF";
const INK = "#1B2A3A";
const LOCK_RING = { radius: 33, width: 6 };
const ORIGINS = {
  small: { ring: { x: 85, y: 85 }, summary: undefined },
  wide: { ring: { x: 92, y: 85 }, summary: { x: 194, y: 85 } },
  tall: { ring: { x: 85, y: 100 }, summary: { x: 19, y: 268, scale: 0.9 } },
};

type Ring = typeof RING;

/** Two images of a half ring turn behind clips to show any fraction, and a third marks the head. */
function createChargeLayers(
  { stage, input }: ClockContext,
  { radius, width }: Ring,
  colour: Colour,
): Layer[] {
  const degrees = 360 * getFractionOfDay(input.localDateTime);
  const extent = radius + width / 2 + 1;
  const rightHalf = createRect(0, -extent, extent, 2 * extent);
  const drawHalfRing = () => [
    strokePath(
      createArcPath(createPoint(0, extent), radius, 0, 180),
      colour,
      width,
    ),
  ];
  const createHalf = (clipX: number, rotationDegrees: number) =>
    stage.createSprite("charge", rightHalf, drawHalfRing, {
      clip: { ...rightHalf, x: clipX },
      rotation: { degrees: rotationDegrees, pivot: ORIGIN },
    });
  return degrees > 180
    ? [createHalf(0, 0), createHalf(-extent, degrees - 180)]
    : [createHalf(0, degrees - 180)];
}

function createHeadLayers(
  { stage, input }: ClockContext,
  { radius, width }: Ring,
  glowRadius: number,
): Layer[] {
  const center = createPoint(0, -radius);
  const head: Hand = {
    bounds: createCenteredRect(center, 2 * Math.max(glowRadius, width)),
    draw: () => [
      ...(glowRadius > 0
        ? [drawLightPool(center, glowRadius, CHARGE_COLOUR, 0.85)]
        : []),
      fillRect(createCenteredRect(center, 3, width + 3), WHITE, 1.5),
    ],
  };
  return createHandLayers(
    stage,
    "head",
    head,
    ORIGIN,
    360 * getFractionOfDay(input.localDateTime),
  );
}

function createSummary(
  context: ClockContext,
  fraction: number,
): CompositionPart[] {
  const cellRow = insetRect(BATTERY, 3.5);
  const drawCells = () =>
    splitIntoColumns(cellRow, 24, 1.3).map((cell) =>
      fillRect(
        cell,
        createVerticalGradient(cell, ["#B5F8FF", CHARGE_COLOUR, "#149EE6"]),
        1.2,
      ),
    );
  return [
    createCaption(
      context,
      "percentage",
      formatPercentage(fraction),
      createPoint(-2, -38),
      { font: "Jost-Light", size: 56, fill: INK, align: "left" },
    ),
    context.stage.createLayer("cells", cellRow, drawCells, {
      clip: getFilledRect(cellRow, fraction),
    }),
    createCaption(
      context,
      "date",
      formatCaptionDate(context, "long"),
      createPoint(0, 52),
      { font: FONT, size: 10.5, letterSpacing: 0.6, fill: INK, align: "left" },
    ),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input } = context;
  const { ring, summary } = ORIGINS[layout];
  const main = createSubContext(context, ring);
  const fraction = getFractionOfDay(input.localDateTime);
  const hasDate = context.isDetailed && !summary;
  return [
    stage.createBackground("charger", () => [
      ...drawShell(stage.bounds),
      drawAtOrigin(ring, [
        ...drawDisplay(),
        drawBolt(
          createPoint(summary ? 0 : -16, -29),
          summary ? 1.3 : 0.9,
          CHARGE_COLOUR,
        ),
      ]),
      ...(summary ? [drawAtOrigin(summary, drawBattery())] : []),
    ]),
    createChargeLayers(main, RING, CHARGE_COLOUR),
    main.stage.createLayer(
      "cell-mask",
      createCenteredRect(ORIGIN, 140),
      drawCellMask,
    ),
    createHeadLayers(main, RING, 17),
    createTimeLayers(main, createFontNumerals(FONT, { fill: WHITE }, -0.04), {
      frame: createCenteredRect(ORIGIN, 92, 28),
    }),
    createTimeSuffix(main, createPoint(0, hasDate ? 37 : 28), {
      font: FONT,
      fill: "#A9C8E2",
      letterSpacing: 1,
    }),
    hasDate
      ? createDateCaption(main, createPoint(0, 25), {
          font: FONT,
          fill: WHITE,
          letterSpacing: 1,
        })
      : [],
    ...(summary
      ? createSummary(createSubContext(context, summary), fraction)
      : [
          createCaption(
            main,
            "percentage",
            formatPercentage(fraction),
            createPoint(-9, -29),
            { font: FONT, size: 13, fill: CHARGE_COLOUR, align: "left" },
          ),
        ]),
  ];
}

function createLockInstrument(context: ClockContext): CompositionPart[] {
  const isWide = context.layout === "wide";
  return [
    context.stage.createLayer("track", createCenteredRect(ORIGIN, 76), () => [
      strokePath(
        createTickPath(ORIGIN, 30, 36, { count: 48 }),
        LOCK_DIM_COLOUR,
        2.2,
      ),
      drawBolt(createPoint(0, isWide ? -11 : -17), isWide ? 1.2 : 0.9, WHITE),
    ]),
    createChargeLayers(context, LOCK_RING, WHITE),
    createHeadLayers(context, LOCK_RING, 0),
    createCaption(
      context,
      "percentage",
      formatPercentage(getFractionOfDay(context.input.localDateTime)),
      createPoint(0, isWide ? 9 : 17),
      { font: FONT, size: isWide ? 16 : 10, fill: WHITE },
    ),
  ];
}

export const ionFace = defineClockFace({
  fallbackColours: { background: GLASS_COLOUR, foreground: CHARGE_COLOUR },
  composeClock,
  composeLock: (context) =>
    composeDialLock(context, FONT, createLockInstrument, 0),
  drawWallpaper: (bounds) => [
    ...drawShell(bounds),
    drawAtOrigin({ x: 100, y: 296, scale: 1.08 }, [
      ...drawDisplay(),
      strokeCircle(
        ORIGIN,
        RING.radius,
        createConicGradient(ORIGIN, [
          "#12407A",
          "#1C9BE8",
          CHARGE_COLOUR,
          "#E2FDFF",
        ]),
        RING.width,
      ),
      ...drawCellMask(),
      drawBolt(ORIGIN, 3.6, CHARGE_COLOUR),
    ]),
  ],
});
