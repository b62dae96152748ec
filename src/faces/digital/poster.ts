/** Poster: condensed black numerals that fill a folded vermilion sheet. */
import {
  createCaptionRow,
  createTimeSuffix,
  hasTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import type { Numerals, TimeArea } from "../composition/timeNumerals";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  ORIGIN,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { drawLitGround } from "../primitives/lighting";
import { fillRect, strokePath, translateNodes } from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Rect, SceneNode } from "../scene";

const FONT = "Anton-Regular";
const INK = "#17110F";
const PAPER = "#F7EEDC";
const BAND_HEIGHT = 27;

function drawSheet(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#FF5B33", "#EE4220"),
    drawSpeckles(bounds, {
      colour: "#FFE2C224",
      count: 1500,
      width: 0.6,
      seed: 5,
    }),
  ];
}

/** The creases and the ink's wear, which lie over the print. */
function drawFolds(
  bounds: Rect,
  columnCount: number,
  rowCount: number,
): SceneNode[] {
  const panels = splitIntoRows(bounds, rowCount).flatMap((row) =>
    splitIntoColumns(row, columnCount),
  );
  return panels.flatMap((panel) => [
    fillRect(
      panel,
      createDiagonalGradient(panel, [
        "#FFFFFF1A",
        [0.45, "#FFFFFF00"],
        [0.45, "#00000000"],
        "#0000001A",
      ]),
    ),
    strokePath(
      formatPath`M${getRectPoint(panel, 0, 1)}V${panel.y}h${panel.width}`,
      "#FFF1DC59",
      0.5,
      { dash: [9, 0.8, 3, 1.2, 16, 0.6] },
    ),
  ]);
}

/** Square points, which would be distorted if they were scaled with the digits. */
function drawColon(cell: Rect, colour: Colour): SceneNode[] {
  return [0.32, 0.68].map((fraction) =>
    fillRect(
      createCenteredRect(getRectPoint(cell, 0.5, fraction), cell.width * 0.62),
      colour,
    ),
  );
}

/** Numerals scaled on each axis so that four digits and a colon, or two rows of two, fill `area` exactly. */
function createFillingNumerals(
  { frame, rowGapRatio }: TimeArea,
  colour: Colour,
): Numerals {
  const natural = createFontNumerals(FONT, { fill: colour });
  const naturalRatio =
    rowGapRatio === undefined
      ? 4 * natural.digitAspect + natural.colonAspect
      : (2 * natural.digitAspect) / (2 + rowGapRatio);
  const stretch = frame.width / frame.height / naturalRatio;
  return {
    name: "time",
    digitAspect: natural.digitAspect * stretch,
    colonAspect: natural.colonAspect * stretch,
    paddingRatio: 0.04,
    drawGlyph: (glyph, cell) =>
      glyph === ":"
        ? drawColon(cell, colour)
        : [
            translateNodes(
              getCenter(cell),
              natural.drawGlyph(glyph, createCenteredRect(ORIGIN, cell.height)),
              stretch,
              1,
            ),
          ],
  };
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { bounds } = stage;
  const band = {
    ...bounds,
    y: getBottom(bounds) - BAND_HEIGHT,
    height: BAND_HEIGHT,
  };
  const width = Math.min(bounds.width - 20, 420);
  const frame = createRect(
    getCenter(bounds).x - width / 2,
    bounds.y + 14,
    width,
    bounds.height - BAND_HEIGHT - 25,
  );
  const area = { frame, rowGapRatio: layout === "tall" ? 0.08 : undefined };
  return [
    stage.createBackground("sheet", () => [
      ...drawSheet(bounds),
      fillRect(band, PAPER),
    ]),
    createTimeLayers(context, createFillingNumerals(area, INK), area),
    stage.createLayer(
      "folds",
      bounds,
      () =>
        drawFolds(bounds, layout === "wide" ? 4 : 2, layout === "tall" ? 4 : 2),
      { rasterScale: 0.5 },
    ),
    createCaptionRow(
      context,
      createPoint(frame.x + 8, getCenter(band).y - 0.5),
      width - 16,
      { font: "Oswald-Medium", size: 12.5, fill: INK, letterSpacing: 1.2 },
    ),
  ];
}

function composeLock(context: ClockContext): CompositionPart[] {
  const isWide = context.layout === "wide";

  const area = {
    frame: isWide
      ? createRect(3, 5, hasTimeSuffix(context) ? 126 : 166, 66)
      : createRect(9, 17, 58, 42),
  };
  return [
    createTimeLayers(context, createFillingNumerals(area, WHITE), area),
    isWide
      ? createTimeSuffix(context, createPoint(132, 38), {
          font: "Oswald-Medium",
          size: 11.5,
          fill: WHITE,
          align: "left",
        })
      : [],
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    ...drawSheet(bounds),
    ...["HERE", "& NOW"].map((word, index) =>
      drawLabel(word, createPoint(100, 254 + index * 88), {
        font: FONT,
        size: index === 0 ? 102 : 74,
        fill: index === 0 ? INK : PAPER,
      }),
    ),
    ...drawFolds(bounds, 2, 4),
  ];
}

export const posterFace = defineClockFace({
  fallbackColours: { background: "#FF5B33", foreground: INK },
  composeClock,
  composeLock,
  drawWallpaper,
});
