/** Flip Dot: a matrix of two-sided discs that turn in a wave. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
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
import { BLACK, darkenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  offsetPoint,
  ORIGIN,
  splitIntoRows,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createDotsPath, drawDots, listGridPoints } from "../primitives/grids";
import { createShadow } from "../primitives/lighting";
import { fillRect, strokePath, translateNodes } from "../primitives/nodes";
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
const GLYPH_PITCH = GLYPH_COLUMN_COUNT + 1;

/** The rows of each digit from the top, with "#" for a lit disc. */
const GLYPHS: Record<string, string> = {
  "0": ".####. ##..## ##..## ##..## ##..## ##..## .####.",
  "1": "..##.. .###.. ..##.. ..##.. ..##.. ..##.. .####.",
  "2": ".####. ##..## ....## ...##. ..##.. .##... ######",
  "3": ".####. ##..## ....## ..###. ....## ##..## .####.",
  "4": "...### ..#### .##.## ##..## ###### ....## ....##",
  "5": "###### ##.... #####. ....## ....## ##..## .####.",
  "6": ".####. ##.... ##.... #####. ##..## ##..## .####.",
  "7": "###### ....## ...##. ..##.. .##... .##... .##...",
  "8": ".####. ##..## ##..## .####. ##..## ##..## .####.",
  "9": ".####. ##..## ##..## .##### ....## ....## .####.",
};
/** Moves a one-digit hour towards the centre, in whole discs. */
const ONE_DIGIT_SHIFT = 3;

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

/** Returns one row of `digits`, with a dark disc between them. */
function getRowPattern(digits: string, rowIndex: number): string {
  const start = rowIndex * GLYPH_PITCH;
  const firstRow = GLYPHS[digits[0]].slice(start, start + GLYPH_COLUMN_COUNT);
  return digits.length > 1
    ? `${firstRow}.${getRowPattern(digits.slice(1), rowIndex)}`
    : firstRow;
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
  const path = createDotsPath(centers);
  // Each part of a disc is a dot, with its offset and diameter in pitches.
  const drawPart = (dx: number, dy: number, diameter: number, paint: Colour) =>
    translateNodes(createPoint(dx * pitch, dy * pitch), [
      strokePath(path, paint, diameter * pitch, { cap: "round" }),
    ]);
  return [
    drawPart(0.02, 0.035, 0.9, darkenColour(colour, 0.55)),
    drawPart(0, 0, 0.9, colour),
    drawPart(-0.3, -0.3, 0.2, BOARD_COLOUR),
    drawPart(0.36, -0.36, 0.12, "#4A4E54"),
  ];
}

function listDiscCenters(pattern: string, strip: Rect, mark: string): Point[] {
  return createRange(pattern.length)
    .filter((index) => pattern[index] === mark)
    .map((index) => getRectPoint(strip, (index + 0.5) / pattern.length, 0.5));
}

function drawStrip(pattern: string, strip: Rect): SceneNode[] {
  return [
    fillRect(strip, BOARD_COLOUR),
    ...drawDiscs(
      listDiscCenters(pattern, strip, "."),
      strip.height,
      DARK_COLOUR,
    ),
    ...drawDiscs(
      listDiscCenters(pattern, strip, "#"),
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
  const { bounds, panels, shape } = stage;
  const pitch = panels[0].height / GLYPH_ROW_COUNT;
  const plate = getCaptionBand(stage, shape === "square" ? 4 : 7);
  return [
    fillRect(bounds, BOARD_COLOUR),
    ...drawDiscs(
      listBoardCenters(bounds, panels[0], pitch),
      pitch,
      DARK_COLOUR,
    ),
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

/** A row of discs is one sprite. `digitIndex` is that of the first of `digits`, from 0 to 3. */
function createStrips(
  stage: PanelStage,
  digits: string,
  digitIndex: number,
  columnShift: number,
): Layer[] {
  const panel = stage.panels[Math.floor(digitIndex / 2)];
  const pitch = panel.height / GLYPH_ROW_COUNT;
  const x = panel.x + ((digitIndex % 2) * GLYPH_PITCH + columnShift) * pitch;
  return createRange(GLYPH_ROW_COUNT).map((rowIndex) => {
    const pattern = getRowPattern(digits, rowIndex);
    return stage.createSprite(
      pattern,
      createRect(x, panel.y + rowIndex * pitch, pattern.length * pitch, pitch),
      (strip) => drawStrip(pattern, strip),
      {
        motion: {
          type: "flip",
          id: `row-${digitIndex}-${rowIndex}`,
          delayMs: 90 * digitIndex + 55 * rowIndex,
        },
      },
    );
  });
}

/** The desk clock has no layer budget, so there each digit turns alone. */
function createPanelLayers(
  stage: PanelStage,
  digits: string,
  panelIndex: number,
  columnShift: number,
  canAnimate: boolean,
): Layer[] {
  const firstIndex = 2 * panelIndex + 2 - digits.length;
  return (canAnimate ? digits.split("") : [digits]).flatMap((group, index) =>
    createStrips(stage, group, firstIndex + index, columnShift),
  );
}

const getHourLayers = memoizeLatest(createPanelLayers);

function createColon(stage: PanelStage, columnShift: number): Layer {
  const pitch = stage.display.height / GLYPH_ROW_COUNT;
  const center = offsetPoint(getCenter(stage.display), columnShift * pitch, 0);
  return stage.createSprite(
    "colon",
    createCenteredRect(center, pitch, 3 * pitch),
    (frame) =>
      drawDiscs(
        [1 / 6, 5 / 6].map((fractionY) => getRectPoint(frame, 0.5, fractionY)),
        pitch,
        LIT_COLOUR,
      ),
  );
}

function composeColour(input: FaceInput, size: Size): Composition {
  const stage = createPanelStage(PLANS, size);
  const { hours, minutes, period } = getTimeParts(
    input.localDateTime,
    input.hour24,
  );
  const isOneRow = stage.panels[0].y === stage.panels[1].y;
  const hourShift = hours.length === 1 ? -ONE_DIGIT_SHIFT : 0;
  const caption = composePanelCaption(
    input,
    stage,
    { font: FONT, size: 11, colour: "#101214", letterSpacing: 0.6 },
    period,
  );
  return {
    ...caption,
    layers: [
      stage.createBackground("board", () => drawBoard(stage)),
      ...getHourLayers(stage, hours, 0, hourShift, input.canAnimate),
      ...(isOneRow ? [createColon(stage, hourShift)] : []),
      ...createPanelLayers(
        stage,
        minutes,
        1,
        isOneRow ? hourShift : 0,
        input.canAnimate,
      ),
      ...caption.layers,
    ],
  };
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  const pitch = 5.1;
  const area = createCenteredRect(
    getCenter(card),
    (digits.length * GLYPH_PITCH - 1) * pitch,
    46,
  );
  return splitIntoRows(area, GLYPH_ROW_COUNT).map((strip, rowIndex) =>
    drawDots(
      listDiscCenters(getRowPattern(digits, rowIndex), strip, "#"),
      WHITE,
      5.6,
    ),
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
