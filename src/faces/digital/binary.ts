/** Binary: a computer's front panel. Each digit of the time is a column of lamps worth 8, 4, 2 and 1, with its value beneath. */
import {
  createCaptionRow,
  createTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
  drawFontGlyph,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import { createDigitSprites } from "../primitives/digits";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLitGround } from "../primitives/lighting";
import { fillCircle, fillRect, strokeCircle } from "../primitives/nodes";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import type { Layer, Point, Rect, SceneNode } from "../scene";
import {
  CREAM,
  drawLitLamp,
  drawPanel,
  drawSwitchBank,
  drawUnlitLamp,
  FONT,
  listColumns,
  listLamps,
} from "./parts/binaryArt";

const INK = "#26203A";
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
