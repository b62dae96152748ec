/** Binary: a computer's front panel. Each digit of the time is a column of lamps worth 8, 4, 2 and 1, with its value beneath. */
import {
  createCaptionRow,
  createTimeSuffix,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import { createDigitSprites } from "../primitives/digits";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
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
import { createTickPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import {
  createFontNumerals,
  createTimeLayers,
  drawFontGlyph,
} from "../primitives/timeNumerals";
import type { Layer, Point, Rect, SceneNode } from "../scene";
import { drawRecess } from "./parts/patterns";

const FONT = "IBMPlexMono-SemiBold";
const LAMP_COLOUR = "#FF9A2E";
const CREAM = "#F3ECDA";
const INK = "#26203A";
/** The bits that each digit of the time can need. */
const BIT_COUNTS = [2, 4, 3, 4];
const PLANS = {
  small: {
    field: { x: 30, y: 11, width: 124, height: 100 },
    valueY: 131,
    valueSize: 27,
    caption: { x: 22, y: 156, width: 126 },
  },
  wide: {
    field: { x: 38, y: 9, width: 176, height: 106 },
    valueY: 143,
    valueSize: 40,
    caption: { x: 228, y: 142, width: 120 },
  },
  tall: {
    field: { x: 24, y: 40, width: 138, height: 200 },
    valueY: 286,
    valueSize: 42,
    caption: { x: 20, y: 332, width: 130 },
  },
};

interface Lamp {
  center: Point;
  digitIndex: number;
  weight: number;
}

function listColumns(field: Rect): Rect[] {
  return splitIntoColumns(field, 2, field.width * 0.05).flatMap((pair) =>
    splitIntoColumns(pair, 2),
  );
}

function getRowY(field: Rect, bit: number): number {
  return getRectPoint(field, 0, (3.5 - bit) / 4).y;
}

function listLamps(field: Rect): Lamp[] {
  return listColumns(field).flatMap((column, digitIndex) =>
    createRange(BIT_COUNTS[digitIndex]).map((bit) => ({
      center: createPoint(getCenter(column).x, getRowY(field, bit)),
      digitIndex,
      weight: 2 ** bit,
    })),
  );
}

/** Returns the four digits of the time, with 0 before a one-digit hour. */
function listDigitValues({ hours, minutes }: ClockContext): string[] {
  return [...hours.padStart(2, "0"), ...minutes];
}

function createLitLamps(
  context: ClockContext,
  field: Rect,
  radius: number,
  draw: (center: Point) => SceneNode[],
): Layer[] {
  const digits = listDigitValues(context);
  return listLamps(field)
    .filter(
      ({ digitIndex, weight }) =>
        Math.floor(Number(digits[digitIndex]) / weight) % 2 === 1,
    )
    .map(({ center }) =>
      context.stage.createSprite(
        "lamp",
        createCenteredRect(center, 2 * radius),
        (frame) => draw(getCenter(frame)),
      ),
    );
}

function drawUnlitLamp(center: Point, radius: number): SceneNode[] {
  return [
    fillCircle(offsetPoint(center, 0.5, 1.1), radius * 1.3, "#00000059"),
    ...drawBezel(center, radius * 1.25, radius * 0.3, METALS.chrome),
    fillCircle(
      center,
      radius,
      createRadialGradient(
        offsetPoint(center, -radius * 0.3, -radius * 0.35),
        radius * 1.4,
        ["#5A3322", "#130806"],
      ),
    ),
    fillCircle(
      offsetPoint(center, -radius * 0.35, -radius * 0.4),
      radius * 0.17,
      "#FFFFFF80",
    ),
  ];
}

function drawLitLamp(center: Point, radius: number): SceneNode[] {
  return [
    drawLightPool(center, radius * 2.6, LAMP_COLOUR, 0.75),
    fillCircle(
      center,
      radius,
      createRadialGradient(center, radius, [
        WHITE,
        [0.35, "#FFF0B0"],
        [0.75, "#FFB03D"],
        "#F0600F",
      ]),
    ),
    strokePath(
      createTickPath(center, radius * 0.5, radius, { count: 12 }),
      "#FFFFFF45",
      0.5,
    ),
  ];
}

function drawPanel(
  bounds: Rect,
  field: Rect,
  radius: number,
  stripY: number,
): SceneNode[] {
  const columns = listColumns(field);
  const strip = { ...bounds, y: stripY, height: getBottom(bounds) - stripY };
  return [
    drawLitGround(bounds, "#3B2F63", "#191230"),
    ...["#8B2F6B", "#B83A47"].map((colour, index) =>
      fillRect(
        { ...bounds, x: columns[2 * index].x, width: 2 * columns[0].width },
        withAlpha(colour, 0.6),
      ),
    ),
    ...createRange(4).flatMap((bit) => [
      fillRect(
        createRect(
          field.x - 5,
          getRowY(field, bit) - 0.3,
          field.width + 5,
          0.6,
        ),
        withAlpha(CREAM, 0.4),
      ),
      drawLabel(
        String(2 ** bit),
        createPoint(field.x - 12, getRowY(field, bit)),
        { font: FONT, size: 10.5, fill: CREAM },
      ),
    ]),
    ...listLamps(field).flatMap(({ center }) => drawUnlitLamp(center, radius)),
    fillRect(
      strip,
      createVerticalGradient(strip, [WHITE, [0.04, CREAM], "#D8CEB4"]),
      0,
      [createShadow("#00000090", 3, 0, -1)],
    ),
  ];
}

/** A bank of paddle switches, for the side of the wide layout. */
function drawSwitchBank(bank: Rect): SceneNode[] {
  const paddles = splitIntoColumns(insetRect(bank, 3), 6, 2.5).flatMap(
    (slot, index) => {
      const colour = index < 3 ? "#B8458F" : "#E5525A";
      const isRaised = [0, 2, 3].includes(index);
      const paddle = {
        ...slot,
        y: slot.y + (isRaised ? -5 : 13),
        height: slot.height - 8,
      };
      const ridge = isRaised ? 0.2 : 0.74;
      return [
        fillRect(
          paddle,
          createVerticalGradient(paddle, [
            lightenColour(colour, 0.45),
            [ridge, lightenColour(colour, 0.15)],
            [ridge + 0.02, darkenColour(colour, 0.25)],
            darkenColour(colour, 0.5),
          ]),
          2,
          createDropShadows(2.5, 0.6),
        ),
        drawLabel(
          String(5 - index),
          offsetPoint(getRectPoint(slot, 0.5, 1), 0, 15),
          { font: FONT, size: 7, fill: CREAM },
        ),
      ];
    },
  );
  return [
    drawLabel(
      "SWITCH REGISTER",
      offsetPoint(getRectPoint(bank, 0.5, 0), 0, -19),
      { font: FONT, size: 9, letterSpacing: 2, fill: CREAM },
    ),
    ...drawRecess(bank, 3, "#0B0716", 2),
    ...paddles,
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { field, valueY, valueSize, caption } = PLANS[layout];
  const radius = layout === "tall" ? 11 : 8.6;
  const valueCells = listColumns(field).map((column) =>
    createCenteredRect(
      createPoint(getCenter(column).x, valueY),
      valueSize,
      valueSize * 0.7,
    ),
  );
  return [
    stage.createBackground("panel", () => [
      ...drawPanel(stage.bounds, field, radius, valueY - valueSize * 0.6),
      ...(layout === "wide"
        ? drawSwitchBank(createRect(228, 42, 120, 48))
        : []),
      drawLabel(
        ":",
        createPoint(getCenter(field).x, valueY - valueSize * 0.08),
        { font: FONT, size: valueSize * 0.7, fill: INK },
      ),
    ]),
    createLitLamps(context, field, radius * 2.6, (center) =>
      drawLitLamp(center, radius),
    ),
    createDigitSprites(
      stage,
      "value",
      listDigitValues(context),
      valueCells,
      (digit, cell) => [drawFontGlyph(digit, cell, FONT, { fill: INK })],
      { padding: 2, motionType: "fade" },
    ),
    createCaptionRow(context, caption, caption.width, {
      font: FONT,
      fill: "#5B3560",
    }),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const isWide = context.layout === "wide";
  const field = isWide ? createRect(4, 4, 72, 68) : createRect(12, 9, 52, 52);
  const radius = isWide ? 6 : 4.6;
  const lamps = [
    context.stage.createLayer("sockets", field, () =>
      listLamps(field).map(({ center }) =>
        strokeCircle(center, radius - 0.5, withAlpha(WHITE, 0.45), 1),
      ),
    ),
    createLitLamps(context, field, radius + 1, (center) => [
      fillCircle(center, radius, WHITE),
    ]),
  ];
  if (!isWide) {
    return lamps;
  }
  return [
    ...lamps,
    createTimeLayers(
      context,
      { ...createFontNumerals(FONT, { fill: WHITE }), colonAspect: 0.5 },
      { frame: createRect(84, 20, 84, 24) },
    ),
    createTimeSuffix(context, createPoint(126, 56), {
      font: FONT,
      size: 12,
      fill: WHITE,
    }),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const random = createRandom(4);
  const centers = createRange(42).map((index) =>
    createPoint(25 + (index % 6) * 30, 210 + Math.floor(index / 6) * 30),
  );
  return [
    drawLitGround(bounds, "#3B2F63", "#191230"),
    ...["#8B2F6B", "#B83A47"].map((colour, index) =>
      fillRect(
        { ...bounds, x: 11 + index * 90, width: 88 },
        createVerticalGradient(bounds, [
          withAlpha(colour, 0),
          withAlpha(colour, 0.75),
        ]),
      ),
    ),
    ...centers.flatMap((center) => drawUnlitLamp(center, 7)),
    ...centers
      .filter(() => random() < 0.4)
      .flatMap((center) => drawLitLamp(center, 7)),
  ];
}

export const binaryFace = defineClockFace({
  fallbackColours: { background: "#2A2049", foreground: CREAM },
  composeClock,
  composeLock,
  drawWallpaper,
});
