/** Flip Dot: a matrix of two-sided discs that turn in a wave. */
import { getTimeParts } from "../../core/time/formatting";
import {
  composePanelCaption,
  getCaptionBand,
} from "../composition/panelCaption";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { createPanelStage } from "../composition/panelStage";
import { composeWallpaper } from "../composition/wallpaper";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { BLACK, darkenColour, WHITE, withAlpha } from "../primitives/colours";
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
import { drawDots, listGridPoints } from "../primitives/grids";
import { createShadow } from "../primitives/lighting";
import { fillRect } from "../primitives/nodes";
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
const DARK_COLOUR = "#222428";
const BOARD_COLOUR = "#08090A";
const GLYPH_COLUMN_COUNT = 6;
const GLYPH_ROW_COUNT = 7;
const PANEL_COLUMN_COUNT = 2 * GLYPH_COLUMN_COUNT + 1;

/** The rows of each digit from the top, as six bits with the highest on the left. */
const GLYPHS = [
  [30, 51, 51, 51, 51, 51, 30],
  [12, 28, 12, 12, 12, 12, 30],
  [30, 51, 3, 6, 12, 24, 63],
  [30, 51, 3, 14, 3, 51, 30],
  [7, 15, 27, 51, 63, 3, 3],
  [63, 48, 62, 3, 3, 51, 30],
  [30, 48, 48, 62, 51, 51, 30],
  [63, 3, 6, 12, 24, 24, 24],
  [30, 51, 51, 30, 51, 51, 30],
  [30, 51, 51, 31, 3, 3, 30],
];

/** Both panels lie on one grid of discs. */
const PLANS: PanelPlans = {
  square: {
    hours: [26.5, 9, 117, 63],
    minutes: [26.5, 81],
    caption: [20, 152, 130, 13],
  },
  wide: {
    hours: [15.25, 34, 149.5, 80.5],
    minutes: [199.25, 34],
    caption: [24, 146, 316, 16],
  },
  tall: {
    hours: [13.5, 62, 143, 77],
    minutes: [13.5, 172],
    caption: [18, 308, 134, 16],
  },
  banner: {
    hours: [16, 26.5, 143, 77],
    minutes: [192, 26.5],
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

/** Flat discs, each with a pivot on its diagonal and a notch where it meets its magnet. */
function drawDiscs(
  centers: Point[],
  pitch: number,
  colour: Colour,
): SceneNode[] {
  if (centers.length === 0) {
    return [];
  }
  const diameter = pitch * 0.9;
  const offsetCenters = (dx: number, dy: number) =>
    centers.map((center) => offsetPoint(center, dx * pitch, dy * pitch));
  return [
    drawDots(offsetCenters(0.02, 0.035), darkenColour(colour, 0.55), diameter),
    drawDots(centers, colour, diameter),
    drawDots(offsetCenters(-0.3, -0.3), BOARD_COLOUR, pitch * 0.2),
    drawDots(offsetCenters(0.36, -0.36), "#4A4E54", pitch * 0.12),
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
    ...drawDiscs(
      listDiscCenters(pattern, strip, "0"),
      strip.height,
      DARK_COLOUR,
    ),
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

function drawBoard(stage: PanelStage): SceneNode[] {
  const { bounds, panels, display, shape } = stage;
  const pitch = panels[0].height / GLYPH_ROW_COUNT;
  const colon =
    panels[0].y === panels[1].y
      ? [-1, 1].map((side) => offsetPoint(getCenter(display), 0, side * pitch))
      : [];
  const plate = getCaptionBand(stage, shape === "square" ? 4 : 7);
  return [
    fillRect(bounds, BOARD_COLOUR),
    ...drawDiscs(
      listBoardCenters(bounds, panels[0], pitch),
      pitch,
      DARK_COLOUR,
    ),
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
function createStrips(input: FaceInput, stage: PanelStage): Layer[] {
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
  const stage = createPanelStage(PLANS, size);
  const caption = composePanelCaption(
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
  return splitIntoRows(insetRect(card, 3, 7), GLYPH_ROW_COUNT).flatMap(
    (strip, rowIndex) => {
      const pattern = getRowPattern([...digits.padStart(2)], rowIndex);
      return ["0", "1"]
        .filter((bit) => pattern.includes(bit))
        .map((bit) =>
          drawDots(
            listDiscCenters(pattern, strip, bit),
            bit === "1" ? WHITE : withAlpha(WHITE, 0.14),
            bit === "1" ? 5.6 : 4,
          ),
        );
    },
  );
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const pitch = 8;
  const centers = listBoardCenters(bounds, ORIGIN, pitch);
  // A sun above a sea that ripples in alternate rows.
  const isLit = ({ x, y }: Point) =>
    y < 304
      ? Math.hypot(x - 100, y - 304) < 78
      : Math.round(y / pitch - 0.5) % 2 === 1 &&
        Math.abs(x - 100 + 14 * Math.sin(y / 7)) < 104 - (y - 304) * 0.8;
  return [
    fillRect(bounds, BOARD_COLOUR),
    ...drawDiscs(centers, pitch, DARK_COLOUR),
    ...drawDiscs(centers.filter(isLit), pitch, LIT_COLOUR),
  ];
}

export const flipDotFace = defineFace({
  fallbackColours: { background: BOARD_COLOUR, foreground: LIT_COLOUR },
  composeColour,
  composeLock: (input, size) =>
    composeCardLock(input, size, FONT, drawLockCard),
  composeWallpaper: (_input, size) => composeWallpaper(size, drawWallpaper),
});
