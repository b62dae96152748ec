/** Stack: heavy blue hours overprinting pink minutes, in two translucent inks on uncoated paper. */
import {
  createCaptionRow,
  createTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import type { Numerals } from "../composition/timeNumerals";
import { drawFontGlyph } from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import { createDigitSprites } from "../primitives/digits";
import {
  createCenteredRect,
  createPoint,
  createRect,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import {
  clipNodes,
  fillCircle,
  fillRect,
  groupNodes,
  rotateNodes,
  strokeCircle,
} from "../primitives/nodes";
import { createCirclePath, createRectPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawSpeckles } from "../primitives/textures";
import type {
  BlendMode,
  Colour,
  Layer,
  Point,
  Rect,
  SceneNode,
} from "../scene";
import { drawDotGrid } from "./parts/patterns";

const FONT = "Inter-Black";
const BLUE = "#1546C8";
const PINK = "#E01A6F";
const PAPER = "#FBF4E4";
const YELLOW = "#FFE03D";
const PLANS = {
  small: {
    hours: { x: 9, y: 15, width: 124, height: 74 },
    minutes: { x: 37, y: 70, width: 124, height: 74 },
    disc: { x: 136, y: 38, radius: 52 },
    caption: { x: 18, y: 157, width: 134 },
  },
  wide: {
    hours: { x: 14, y: 14, width: 182, height: 108 },
    minutes: { x: 168, y: 42, width: 182, height: 108 },
    disc: { x: 300, y: 26, radius: 70 },
    caption: { x: 24, y: 147, width: 132 },
  },
  tall: {
    hours: { x: 6, y: 82, width: 150, height: 90 },
    minutes: { x: 14, y: 150, width: 150, height: 90 },
    disc: { x: 130, y: 76, radius: 74 },
    caption: { x: 20, y: 276, width: 130 },
  },
};

/** Dots that shrink towards the lower left of the disc. */
function drawHalftoneDisc(
  center: Point,
  radius: number,
  colour: Colour,
): SceneNode {
  const bands = splitIntoRows(createCenteredRect(center, 2 * radius), 10);
  const dots = bands.map((band, index) =>
    clipNodes(createRectPath(band), [
      drawDotGrid(
        band,
        radius / 15,
        (radius / 15) * (1.4 - index * 0.11),
        colour,
        center,
      ),
    ]),
  );
  return clipNodes(createCirclePath(center, radius), [
    rotateNodes(center, 45, dots),
  ]);
}

function drawPaper(bounds: Rect): SceneNode[] {
  return [
    fillRect(bounds, PAPER),
    drawSpeckles(bounds, {
      colour: "#7A5F3026",
      count: 900,
      width: 0.55,
      seed: 8,
    }),
  ];
}

/** Returns a pair of digits. A single digit is set against the side that `alignX` names. */
function createPairLayers(
  stage: Stage,
  text: string,
  frame: Rect,
  alignX: number,
  drawDigit: Numerals["drawGlyph"],
  name: string,
  blendMode?: BlendMode,
): Layer[] {
  const cells = splitIntoColumns(frame, 2).slice(alignX * (2 - text.length));
  return createDigitSprites(stage, name, [...text], cells, drawDigit, {
    padding: frame.height * 0.06,
    motionType: "fade",
    blendMode,
  });
}

function drawInkedDigit(
  digit: string,
  cell: Rect,
  colour: Colour,
): SceneNode[] {
  return [
    drawFontGlyph(digit, cell, FONT, { fill: colour }),
    drawSpeckles(cell, {
      colour: "#FFFFFF73",
      count: 240,
      width: 0.55,
      seed: Number(digit),
    }),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { hours, minutes, disc, caption } = PLANS[layout];
  return [
    stage.createBackground("paper", () => [
      ...drawPaper(stage.bounds),
      drawHalftoneDisc(disc, disc.radius, YELLOW),
    ]),
    createPairLayers(
      stage,
      context.minutes,
      minutes,
      0,
      (digit, cell) => drawInkedDigit(digit, cell, PINK),
      "minutes",
      "multiply",
    ),
    createPairLayers(
      stage,
      context.hours,
      hours,
      layout === "wide" ? 1 : 0,
      (digit, cell) => drawInkedDigit(digit, cell, BLUE),
      "hours",
      "multiply",
    ),
    createCaptionRow(context, caption, caption.width, {
      font: "Inter-Bold",
      fill: BLUE,
      letterSpacing: 0.4,
      align: "left",
    }),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const { stage, layout, hours, minutes } = context;
  const isWide = layout === "wide";
  const [hourFrame, minuteFrame] = isWide
    ? [createRect(3, 4, 88, 52), createRect(81, 19, 88, 52)]
    : [createRect(11, 12, 48, 28), createRect(17, 36, 48, 28)];
  const createDigitDrawer = (alpha: number) => (digit: string, cell: Rect) => [
    drawFontGlyph(digit, cell, FONT, { fill: withAlpha(WHITE, alpha) }),
  ];
  return [
    createPairLayers(
      stage,
      minutes,
      minuteFrame,
      0,
      createDigitDrawer(0.68),
      "minutes",
    ),
    createPairLayers(
      stage,
      hours,
      hourFrame,
      isWide ? 1 : 0,
      createDigitDrawer(1),
      "hours",
    ),
    isWide
      ? createTimeSuffix(context, createPoint(74, 67), {
          font: "Inter-Bold",
          size: 11,
          fill: WHITE,
          align: "right",
        })
      : [],
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const inks = [
    drawHalftoneDisc(createPoint(128, 250), 84, YELLOW),
    fillCircle(createPoint(140, 348), 74, "#FF4F98"),
    strokeCircle(createPoint(52, 306), 52, BLUE, 40),
  ];
  return [
    ...drawPaper(bounds),
    ...inks.map((ink) => groupNodes([ink], { blendMode: "multiply" })),
    drawSpeckles(bounds, {
      colour: "#FBF4E480",
      count: 2400,
      width: 0.55,
      seed: 3,
    }),
  ];
}

export const stackFace = defineClockFace({
  fallbackColours: { background: PAPER, foreground: BLUE },
  composeClock,
  composeLock,
  drawWallpaper,
});
