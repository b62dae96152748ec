/** Ion: a pearl-white charger whose ring of cells fills as the day passes. */
import {
  createCaption,
  createDateCaption,
  createTimeSuffix,
  formatCaptionDate,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getRectPoint,
  insetRect,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createConicGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import type { Hand } from "../primitives/hands";
import { createHandLayers } from "../primitives/hands";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import { drawBezel, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createArcPath, createTickPath } from "../primitives/paths";
import { createSubContext, drawAtOrigin } from "../primitives/subStage";
import { drawLabel } from "../primitives/text";
import {
  createFontNumerals,
  createTimeLayers,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import { drawDialGlass } from "./parts/dial";
import { composeDialLock, LOCK_DIM_COLOUR } from "./parts/lockLayouts";
import { drawSurround, drawWindow, getFilledRect } from "./parts/panel";
import { formatPercentage, getFractionOfDay } from "./parts/readings";

const FONT = "Jost-Medium";
const CHARGE_COLOUR = "#38E8FF";
const INK = "#1B2A3A";
const RING = { radius: 63, width: 11 };
const LOCK_RING = { radius: 33, width: 6 };
const GLASS_COLOUR = "#08121F";
const ORIGINS = {
  small: { ring: { x: 85, y: 85 }, summary: undefined },
  wide: { ring: { x: 92, y: 85 }, summary: { x: 194, y: 85 } },
  tall: { ring: { x: 85, y: 100 }, summary: { x: 19, y: 268, scale: 0.9 } },
};
const BATTERY = { x: 0, y: 14, width: 140, height: 20 };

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

function drawBolt(center: Point, scale: number, colour: Colour): SceneNode {
  return translateNodes(
    center,
    [fillPath("M1.8 -7L-4.4 1.2H-.6L-1.8 7L4.4 -1.4H.6Z", colour)],
    scale,
  );
}

function drawShell(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#FFFFFF", "#C5D0DC"),
    drawLightPool(
      getRectPoint(bounds, 0.9, 1),
      bounds.height * 0.7,
      "#BFEFFF",
      0.5,
    ),
  ];
}

function drawDisplay(): SceneNode[] {
  return [
    fillCircle(ORIGIN, 79, "#9AA7B6", createDropShadows(4, 0.4, "#17304D")),
    fillCircle(ORIGIN, 76, GLASS_COLOUR),
    drawLightPool(ORIGIN, 62, "#1673B8", 0.4),
    strokeCircle(ORIGIN, RING.radius, "#182B3F", RING.width),
    strokePath(createTickPath(ORIGIN, 52, 54, { count: 24 }), "#5C7C99", 0.7),
    strokePath(createTickPath(ORIGIN, 50, 54, { count: 4 }), "#BBD6EC", 1.2),
    ...drawDialGlass(75, 0.16),
    ...drawBezel(ORIGIN, 79, 4.5, METALS.steel),
  ];
}

/** Divides the ring into 48 cells of half an hour, and rounds them like a light guide. */
function drawCellMask(): SceneNode[] {
  return [
    strokeCircle(
      ORIGIN,
      RING.radius,
      createRadialGradient(ORIGIN, 69, [
        [0.83, "#0058D080"],
        [0.92, "#FFFFFF1F"],
        [1, "#00407F40"],
      ]),
      RING.width,
    ),
    strokePath(
      createTickPath(ORIGIN, 57, 69, { count: 48 }),
      GLASS_COLOUR,
      1.5,
    ),
  ];
}

function drawBattery(): SceneNode[] {
  return [
    fillRect(createRect(141, 20, 5, 8), "#8795A5", 2),
    ...drawSurround(BATTERY, 6, 1.5, METALS.steel),
    ...drawWindow(BATTERY, 6, GLASS_COLOUR),
    drawLabel("OF TODAY CHARGED", createPoint(0, -4), {
      font: FONT,
      size: 10.5,
      letterSpacing: 1.6,
      fill: "#4A5C70",
      align: "left",
    }),
  ];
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
