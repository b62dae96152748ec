/** Flip Dot: a matrix of two-sided discs that turn in a wave. */
import { getTimeParts } from "../../core/time/formatting";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { composeCaption } from "../primitives/clockCaption";
import type { ClockPlans, ClockStage } from "../primitives/clockStage";
import {
  composeStillPicture,
  createClockStage,
} from "../primitives/clockStage";
import { BLACK, lightenColour, WHITE, withAlpha } from "../primitives/colours";
import { getTimeDigits } from "../primitives/digits";
import {
  createRange,
  createRect,
  getCenter,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createShadow } from "../primitives/lighting";
import { fillPath, fillRect } from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import {
  createBand,
  drawDots,
  listGridPoints,
} from "../primitives/surfaceLayout";
import { drawBrushMarks } from "../primitives/textures";
import type {
  Colour,
  Composition,
  Layer,
  Point,
  Rect,
  SceneNode,
  Size,
} from "../scene";
import { composeCardLock } from "./parts/composeCardLock";

const FONT = "IBMPlexMono-SemiBold";
const LIT_COLOUR = "#E4F72C";
const BOARD_COLOUR = "#08090A";
const GLYPH_COLUMN_COUNT = 5;
const GLYPH_ROW_COUNT = 7;
const PANEL_COLUMN_COUNT = 2 * GLYPH_COLUMN_COUNT + 1;

/** The rows of each digit from the top, as five bits with the highest on the left. */
const GLYPHS = [
  [14, 17, 17, 17, 17, 17, 14],
  [4, 12, 4, 4, 4, 4, 14],
  [14, 17, 1, 2, 4, 8, 31],
  [14, 17, 1, 6, 1, 17, 14],
  [2, 6, 10, 18, 31, 2, 2],
  [31, 16, 30, 1, 1, 17, 14],
  [6, 8, 16, 30, 17, 17, 14],
  [31, 1, 2, 4, 8, 8, 8],
  [14, 17, 17, 14, 17, 17, 14],
  [14, 17, 17, 15, 1, 2, 12],
];

/** Both panels lie on one grid of discs. */
const PLANS: ClockPlans = {
  square: {
    hours: [35.5, 9, 99, 63],
    minutes: [35.5, 81],
    caption: [20, 152, 130, 13],
  },
  wide: {
    hours: [13.25, 27, 148.5, 94.5],
    minutes: [202.25, 27],
    caption: [24, 146, 316, 16],
  },
  tall: {
    hours: [13.5, 52, 143, 91],
    minutes: [13.5, 169],
    caption: [18, 308, 134, 16],
  },
  banner: {
    hours: [14, 19.5, 143, 91],
    minutes: [196, 19.5],
    caption: [366, 24, 104, 82],
  },
};

/** Returns one row of `digits` as "1" for a lit disc and "0" for a dark one. */
function getRowPattern(digits: string[], rowIndex: number): string {
  return digits
    .map((digit) =>
      (digit === " " ? 0 : GLYPHS[Number(digit)][rowIndex])
        .toString(2)
        .padStart(GLYPH_COLUMN_COUNT, "0"),
    )
    .join("0");
}

/** Each disc is folded along the diagonal axle that it turns on. */
function drawDiscs(
  centers: Point[],
  pitch: number,
  colour: Colour,
): SceneNode[] {
  if (centers.length === 0) {
    return [];
  }
  const radius = pitch * 0.45;
  const reach = radius * Math.SQRT1_2;
  const halves = centers.map(
    ({ x, y }) =>
      formatPath`M${x + reach} ${y - reach}a${radius} ${radius} 0 0 1 ${-2 * reach} ${2 * reach}Z`,
  );
  return [
    drawDots(
      centers.map((center) =>
        offsetPoint(center, -pitch * 0.02, -pitch * 0.025),
      ),
      lightenColour(colour, 0.16),
      2 * radius,
    ),
    drawDots(centers, colour, 2 * radius),
    fillPath(halves.join(""), withAlpha(BLACK, 0.11)),
    drawDots(
      centers.map((center) => offsetPoint(center, -reach, -reach)),
      BOARD_COLOUR,
      pitch * 0.2,
    ),
  ];
}

function listDiscCenters(pattern: string, strip: Rect, bit: string): Point[] {
  return splitIntoColumns(strip, pattern.length)
    .filter((_, index) => pattern[index] === bit)
    .map(getCenter);
}

function drawStrip(pattern: string, strip: Rect): SceneNode[] {
  return [
    fillRect(strip, BOARD_COLOUR),
    ...drawDiscs(listDiscCenters(pattern, strip, "0"), strip.height, "#1C1E21"),
    ...drawDiscs(
      listDiscCenters(pattern, strip, "1"),
      strip.height,
      LIT_COLOUR,
    ),
  ];
}

function listBoardCenters(bounds: Rect, anchor: Point, pitch: number): Point[] {
  const getStart = (edge: number, position: number) =>
    position - (Math.ceil((position - edge) / pitch) - 0.5) * pitch;
  return listGridPoints(
    {
      ...bounds,
      x: getStart(bounds.x, anchor.x),
      y: getStart(bounds.y, anchor.y),
    },
    pitch,
  );
}

function drawBoard({
  bounds,
  panels,
  display,
  caption,
  shape,
}: ClockStage): SceneNode[] {
  const pitch = panels[0].height / GLYPH_ROW_COUNT;
  const colon =
    panels[0].y === panels[1].y
      ? [-1, 1].map((side) => offsetPoint(getCenter(display), 0, side * pitch))
      : [];
  const plate =
    shape === "banner"
      ? createRect(352, bounds.y, bounds.width, bounds.height)
      : createBand(bounds, caption.y - (shape === "square" ? 4 : 8));
  return [
    fillRect(bounds, BOARD_COLOUR),
    ...drawDiscs(listBoardCenters(bounds, panels[0], pitch), pitch, "#1C1E21"),
    ...drawDiscs(colon, pitch, LIT_COLOUR),
    fillRect(plate, createVerticalGradient(plate, ["#D9DCDF", "#A4A9AF"]), 0, [
      createShadow(BLACK, 5),
    ]),
    drawBrushMarks(plate, {
      colour: "#FFFFFF40",
      count: 120,
      width: 0.3,
      seed: 2,
    }),
  ];
}

/** A row of discs is one sprite. The desk clock has no layer budget, so there each digit turns alone. */
function createStrips(input: FaceInput, stage: ClockStage): Layer[] {
  const digits = getTimeDigits(input);
  const groupSize = input.canAnimate ? 1 : 2;
  const pitch = stage.panels[0].width / PANEL_COLUMN_COUNT;
  return createRange(digits.length / groupSize).flatMap((groupIndex) => {
    const first = groupIndex * groupSize;
    const origin = offsetPoint(
      stage.panels[Math.floor(first / 2)],
      (first % 2) * (GLYPH_COLUMN_COUNT + 1) * pitch,
      0,
    );
    return createRange(GLYPH_ROW_COUNT).map((rowIndex) => {
      const pattern = getRowPattern(
        digits.slice(first, first + groupSize),
        rowIndex,
      );
      const frame = createRect(
        origin.x,
        origin.y + rowIndex * pitch,
        pattern.length * pitch,
        pitch,
      );
      return stage.createSprite(
        `row-${pattern}`,
        frame,
        (strip) => drawStrip(pattern, strip),
        {
          motion: {
            type: "flip",
            id: `row-${first}-${rowIndex}`,
            delayMs: 90 * first + 55 * rowIndex,
          },
        },
      );
    });
  });
}

function composeColour(input: FaceInput, size: Size): Composition {
  const stage = createClockStage(PLANS, size);
  const caption = composeCaption(
    input,
    stage,
    { font: FONT, size: 11, colour: "#101214", letterSpacing: 0.6 },
    getTimeParts(input.localDateTime, input.hour24).period,
  );
  return {
    ...caption,
    layers: [
      stage.createBackground("board", () => drawBoard(stage)),
      ...createStrips(input, stage),
      ...caption.layers,
    ],
  };
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return splitIntoRows(insetRect(card, 1, 4), GLYPH_ROW_COUNT).flatMap(
    (strip, rowIndex) => {
      const pattern = getRowPattern([...digits.padStart(2)], rowIndex);
      return ["0", "1"]
        .filter((bit) => pattern.includes(bit))
        .map((bit) =>
          drawDots(
            listDiscCenters(pattern, strip, bit),
            bit === "1" ? WHITE : withAlpha(WHITE, 0.14),
            bit === "1" ? 6.8 : 5,
          ),
        );
    },
  );
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const pitch = 10;
  const centers = listBoardCenters(bounds, ORIGIN, pitch);
  const isLit = ({ x, y }: Point) => {
    const depth = y - 250 - 34 * Math.sin(x / 36 + 2);
    return depth > 0 && depth ** 1.25 % 95 < 14 + depth * 0.36;
  };
  return [
    fillRect(bounds, BOARD_COLOUR),
    ...drawDiscs(centers, pitch, "#17191C"),
    ...drawDiscs(centers.filter(isLit), pitch, LIT_COLOUR),
  ];
}

export const flipDotFace = defineFace({
  fallbackColours: { background: BOARD_COLOUR, foreground: LIT_COLOUR },
  composeColour,
  composeLock: (input, size) =>
    composeCardLock(input, size, FONT, drawLockCard),
  composeWallpaper: (_input, size) => composeStillPicture(size, drawWallpaper),
});
