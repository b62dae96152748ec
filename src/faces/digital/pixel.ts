/** Pixel: a handheld game's four-shade screen. A walker crosses its landscape once an hour. */
import { getWeekdayName } from "../../core/time/formatting";
import { createSecondsCaption } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { createTimeLayers } from "../composition/timeNumerals";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getRectPoint,
  insetRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { drawLitGround } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import type { Layer, Point, Rect, SceneNode } from "../scene";
import {
  BOLD_DIGITS,
  countTextColumns,
  createBitmapNumerals,
  createPixelPath,
  createTextBitmap,
  SMALL_GLYPH_ROW_COUNT,
  SMALL_GLYPHS,
} from "./parts/bitmapFonts";
import { composeNumeralLock } from "./parts/lockLayout";
import { drawRecess } from "./parts/patterns";
import {
  drawControls,
  drawLandscape,
  drawSprite,
  getGroundY,
  PITCH,
  SHADES,
  SPRITES,
} from "./parts/pixelArt";

const PLANS = {
  small: {
    screen: { x: 17, y: 16, width: 136, height: 118 },
    time: { x: 23, y: 38, width: 124, height: 36 },
  },
  wide: {
    screen: { x: 82, y: 18, width: 200, height: 134 },
    time: { x: 89, y: 40, width: 186, height: 54 },
  },
  tall: {
    screen: { x: 17, y: 26, width: 136, height: 170 },
    time: { x: 23, y: 66, width: 124, height: 36 },
  },
};

/** `anchor` is the top left corner of the text if `alignX` is 0, and its top right corner if 1. */
function createPixelText(
  stage: Stage,
  text: string,
  anchor: Point,
  alignX: number,
): Layer[] {
  if (!text) {
    return [];
  }
  const columnCount = countTextColumns(text, SMALL_GLYPHS);
  const frame = createRect(
    anchor.x - alignX * columnCount * PITCH,
    anchor.y,
    columnCount * PITCH,
    SMALL_GLYPH_ROW_COUNT * PITCH,
  );
  return [
    stage.createSprite(
      `text-${text}`,
      frame,
      () => [
        fillPath(
          createPixelPath(
            createTextBitmap(text, SMALL_GLYPHS).pixels,
            ORIGIN,
            PITCH,
          ),
          SHADES[3],
        ),
      ],
      { padding: 1 },
    ),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout, input, period } = context;
  const { screen, time } = PLANS[layout];
  const { weekday, day, minute } = input.localDateTime;
  const walker = createRect(
    screen.x + 4 + ((screen.width - 32) * minute) / 59,
    getGroundY(screen) - 18,
    14,
    18,
  );
  const statusEnd = offsetPoint(getRectPoint(screen, 1, 0), -8, 6);
  const numerals = createBitmapNumerals(
    BOLD_DIGITS,
    (pixels, origin, pitch) => [
      fillPath(
        createPixelPath(pixels, offsetPoint(origin, PITCH, PITCH), pitch),
        SHADES[1],
      ),
      fillPath(createPixelPath(pixels, origin, pitch), SHADES[3]),
    ],
  );
  return [
    stage.createBackground("handheld", () => [
      drawLitGround(stage.bounds, "#FFDB4D", "#E9A414"),
      ...drawRecess(
        insetRect(screen, -8),
        14,
        createDiagonalGradient(screen, ["#4B4D58", "#22232A"]),
        1,
      ),
      ...drawRecess(
        screen,
        4,
        SHADES[0],
        2,
        drawLandscape(
          screen,
          layout === "tall" ? 44 : 26,
          layout === "tall" ? 58 : getGroundY(screen) - 28,
        ),
      ),
      ...drawControls(layout),
    ]),
    createTimeLayers(context, numerals, { frame: time }),
    stage.createSprite(
      "walker",
      walker,
      (box) => [drawSprite(SPRITES.walker, getRectPoint(box, 0, 1), SHADES[3])],
      { padding: 1, motion: { type: "slide", id: "walker" } },
    ),
    createPixelText(
      stage,
      `${getWeekdayName(weekday, "short")} ${day}`.toUpperCase(),
      offsetPoint(screen, 8, 6),
      0,
    ),
    createPixelText(stage, period, statusEnd, 1),
    createSecondsCaption(
      context,
      offsetPoint(statusEnd, period ? -32 : -8, 5),
      { font: "IBMPlexMono-SemiBold", size: 14, fill: SHADES[3] },
    ),
  ];
}

function drawLockOrnament(frame: Rect, isCircular: boolean): SceneNode[] {
  return isCircular
    ? []
    : [
        drawSprite(SPRITES.tree, createPoint(1, 51), WHITE),
        drawSprite(SPRITES.walker, createPoint(157, 51), WHITE),
        strokePath(formatPath`M0 52h${frame.width}`, WHITE, PITCH, {
          dash: [6, 2],
        }),
      ];
}

export const pixelFace = defineClockFace({
  fallbackColours: { background: SHADES[0], foreground: SHADES[3] },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createBitmapNumerals(BOLD_DIGITS, (pixels, origin, pitch) => [
        fillPath(createPixelPath(pixels, origin, pitch), WHITE),
      ]),
      captionFont: "IBMPlexMono-SemiBold",
      inset: 7,
      drawOrnament: drawLockOrnament,
    }),
  drawWallpaper: (bounds) => [
    fillRect(bounds, SHADES[2]),
    translateNodes(
      ORIGIN,
      [
        ...drawLandscape(createRect(-20, -40, 140, 240), 60, 112),
        drawSprite(SPRITES.walker, createPoint(34, 190), SHADES[3]),
      ],
      2,
    ),
  ],
});
