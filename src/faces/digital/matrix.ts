/** Matrix: round amber lamps on a full grid of unlit ones, as on a platform indicator. */
import { getMonthName, getWeekdayName } from "../../core/time/formatting";
import { createSecondsCaption } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import type { TimeArea } from "../composition/timeNumerals";
import { layOutGlyphs } from "../composition/timeNumerals";
import {
  BLACK,
  lightenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getCenter,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { createDotsPath } from "../primitives/grids";
import {
  createShadow,
  drawInnerShadow,
  drawLitGround,
} from "../primitives/lighting";
import { ROUND_STROKE, strokePath } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import type { Colour, Layer, Point, Rect, SceneNode } from "../scene";
import {
  BOLD_DIGITS,
  countTextColumns,
  createBitmapNumerals,
  createTextBitmap,
  LARGE_DIGITS,
  parseBitmap,
  SMALL_GLYPH_ROW_COUNT,
  SMALL_GLYPHS,
} from "./parts/bitmapFonts";
import { composeNumeralLock } from "./parts/lockLayout";
import { drawDotGrid, drawRecess } from "./parts/patterns";

const AMBER = "#FFA51F";
/** Positions are in lamps, from the top left corner of the stage. */
const PLANS = {
  small: {
    pitch: 170 / 36,
    time: { x: 2, y: 13, width: 31, height: 9 },
    rowGapRatio: undefined,
    dateRow: 5,
    footerRow: 26,
  },
  wide: {
    pitch: 5,
    time: { x: 5, y: 4, width: 62, height: 18 },
    rowGapRatio: undefined,
    dateRow: 26,
    footerRow: 26,
  },
  tall: {
    pitch: 5,
    time: { x: 3, y: 15, width: 28, height: 40 },
    rowGapRatio: 4 / 18,
    dateRow: 6,
    footerRow: 60,
  },
};

function createLampPath(pixels: Point[], origin: Point, pitch: number): string {
  return createDotsPath(
    pixels.map(({ x, y }) =>
      offsetPoint(origin, (x + 0.5) * pitch, (y + 0.5) * pitch),
    ),
  );
}

function drawLitLamps(
  pixels: Point[],
  origin: Point,
  pitch: number,
  colour: Colour,
): SceneNode[] {
  const path = createLampPath(pixels, origin, pitch);
  return [
    strokePath(path, colour, pitch * 0.82, {
      cap: "round",
      shadows: [createShadow(withAlpha(colour, 0.8), pitch * 1.1)],
    }),
    strokePath(path, lightenColour(colour, 0.7), pitch * 0.42, ROUND_STROKE),
  ];
}

function drawBoard(bounds: Rect, pitch: number): SceneNode[] {
  return [
    drawLitGround(bounds, "#14100B", "#040302"),
    drawDotGrid(
      bounds,
      pitch,
      pitch * 0.78,
      createDiagonalGradient(bounds, ["#372A19", "#1E160C"]),
      createPoint(pitch / 2, pitch / 2),
    ),
    drawInnerShadow(createRectPath(bounds), bounds, 4, BLACK),
  ];
}

function magnifyPixels(pixels: Point[], factor: number): Point[] {
  return pixels.flatMap(({ x, y }) =>
    createRange(factor * factor).map((index) =>
      createPoint(
        x * factor + (index % factor),
        y * factor + Math.floor(index / factor),
      ),
    ),
  );
}

/** Lays the time out in whole lamps, so that every glyph stays on the grid. */
function createTimeLamps(
  context: ClockContext,
  area: TimeArea,
  pitch: number,
): Layer[] {
  return layOutGlyphs(
    context,
    createBitmapNumerals(BOLD_DIGITS, () => []),
    area,
  ).map(({ glyph, cell, id }) => {
    const factor = Math.round(cell.height / 9);
    const frame = createRect(
      Math.floor(cell.x + factor / 2 + 0.51) * pitch,
      Math.round(cell.y) * pitch,
      Math.round(cell.width) * pitch,
      9 * factor * pitch,
    );
    return context.stage.createSprite(
      `time-${glyph}`,
      frame,
      () =>
        drawLitLamps(
          magnifyPixels(parseBitmap(BOLD_DIGITS[glyph]).pixels, factor),
          ORIGIN,
          pitch,
          AMBER,
        ),
      { padding: 1.5 * pitch, motion: { type: "fade", id } },
    );
  });
}

/** `anchor` is in lamps. `alignX` is 0 for text that starts there and 1 for text that ends there. */
function createTextLamps(
  stage: Stage,
  text: string,
  anchor: Point,
  alignX: number,
  pitch: number,
): Layer[] {
  if (!text) {
    return [];
  }
  const columnCount = countTextColumns(text, SMALL_GLYPHS);
  const frame = createRect(
    Math.round(anchor.x - alignX * columnCount) * pitch,
    anchor.y * pitch,
    columnCount * pitch,
    SMALL_GLYPH_ROW_COUNT * pitch,
  );
  return [
    stage.createSprite(
      `text-${text}`,
      frame,
      () =>
        drawLitLamps(
          createTextBitmap(text, SMALL_GLYPHS).pixels,
          ORIGIN,
          pitch,
          "#E8650C",
        ),
      { padding: 1.5 * pitch },
    ),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input, period } = context;
  const { pitch, time, rowGapRatio, dateRow, footerRow } = PLANS[layout];
  const { weekday, day, month } = input.localDateTime;
  const centerColumn = stage.frame.width / pitch / 2;
  const isWide = layout === "wide";
  const dayText = `${getWeekdayName(weekday, "short")} ${day}`.toUpperCase();
  const footerText = period || getMonthName(month, "short").toUpperCase();
  const secondsWindow = createRect(
    (isWide ? 58 : 22) * pitch,
    (footerRow - 0.5) * pitch,
    9 * pitch,
    6 * pitch,
  );
  const centeredAnchor = createPoint(isWide ? 67 : centerColumn, footerRow);
  const footerAnchor = input.showSeconds
    ? createPoint(isWide ? 55 : 19, footerRow)
    : centeredAnchor;
  return [
    stage.createBackground(`board-${input.showSeconds}`, () => [
      ...drawBoard(stage.bounds, pitch),
      ...(input.showSeconds ? drawRecess(secondsWindow, 3, "#070503", 1) : []),
    ]),
    createTimeLamps(context, { frame: time, rowGapRatio }, pitch),
    createTextLamps(
      stage,
      dayText,
      createPoint(isWide ? 6 : centerColumn, dateRow),
      isWide ? 0 : 0.5,
      pitch,
    ),
    createTextLamps(
      stage,
      footerText,
      footerAnchor,
      isWide || input.showSeconds ? 1 : 0.5,
      pitch,
    ),
    createSecondsCaption(context, getCenter(secondsWindow), {
      font: "Nunito-Black",
      size: 25,
      fill: AMBER,
    }),
  ];
}

/** A wave of lamps that brightens towards its crest. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const listWave = (offset: number) =>
    createRange(42).map((index) =>
      createPoint(
        index - 1,
        Math.round(56 + offset + 7 * Math.sin(index / 6 + offset / 9)),
      ),
    );
  return [
    ...drawBoard(bounds, 5),
    ...[0, 1, 2, 4, 6, 9, 13, 18].flatMap((offset) =>
      drawLitLamps(
        listWave(offset),
        ORIGIN,
        5,
        mixColours(AMBER, "#7A1E02", offset / 18),
      ),
    ),
  ];
}

export const matrixFace = defineClockFace({
  fallbackColours: { background: "#0B0805", foreground: AMBER },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createBitmapNumerals(LARGE_DIGITS, (pixels, origin, pitch) => [
        strokePath(
          createLampPath(pixels, origin, pitch),
          WHITE,
          pitch * 0.86,
          ROUND_STROKE,
        ),
      ]),
      captionFont: "Nunito-Black",
    }),
  drawWallpaper,
});
