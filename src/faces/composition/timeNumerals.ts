/** Lays out the time as one sprite for each glyph, in one row or two. */
import type { TimeParts } from "../../core/time/formatting";
import type { FontName } from "../fonts";
import { getDigitWidth, getSizeForCapHeight, measureText } from "../fonts";
import { createRect, getRectPoint } from "../primitives/geometry";
import type { LayerOptions } from "../primitives/stage";
import { drawLabel } from "../primitives/text";
import type { Colour, Layer, NodeStyle, Rect, SceneNode } from "../scene";
import type { ClockContext } from "./clockFace";

export interface Numerals {
  /** Prefix of the sprites' keys. It must name every value that `drawGlyph` reads, other than its arguments. */
  name: string;
  /** A digit cell's width, as a fraction of its height. */
  digitAspect: number;
  /** The colon cell's width, as a fraction of its height. */
  colonAspect: number;
  /** Room for shadows and glow, as a fraction of the cell's height. Default 0.1. */
  paddingRatio?: number;
  /** True for a display with fixed cells: a one-digit hour is preceded by a " " glyph. */
  hasFixedCells?: boolean;
  drawGlyph: (glyph: string, cell: Rect) => SceneNode[];
}

export interface TimeArea {
  frame: Rect;
  /** Puts the hours above the minutes, with this gap as a fraction of a cell's height. */
  rowGapRatio?: number;
  /** 0 aligns rows left and 1 right. Default 0.5. */
  alignX?: number;
}

interface GlyphCell {
  glyph: string;
  cell: Rect;
  /** Stays the same for a decimal position when the hour loses a digit. */
  id: string;
}

/** The cell height depends on `area` alone, so the digits keep their size at every time. */
export function layOutGlyphs(
  { hours, minutes }: Pick<TimeParts, "hours" | "minutes">,
  numerals: Numerals,
  { frame, rowGapRatio, alignX = 0.5 }: TimeArea,
): GlyphCell[] {
  const { digitAspect, colonAspect, hasFixedCells } = numerals;
  const hourText = hasFixedCells ? hours.padStart(2, " ") : hours;
  const isStacked = rowGapRatio !== undefined;
  const rows = isStacked ? [hourText, minutes] : [`${hourText}:${minutes}`];
  const blockWidthRatio = isStacked
    ? 2 * digitAspect
    : 4 * digitAspect + colonAspect;
  const blockHeightRatio = isStacked ? 2 + rowGapRatio : 1;
  const height = Math.min(
    frame.height / blockHeightRatio,
    frame.width / blockWidthRatio,
  );
  const top = frame.y + (frame.height - height * blockHeightRatio) / 2;
  const digitWidth = height * digitAspect;
  const colonWidth = height * colonAspect;
  const cells: GlyphCell[] = [];
  rows.forEach((row, rowIndex) => {
    const rowWidth = isStacked
      ? row.length * digitWidth
      : (row.length - 1) * digitWidth + colonWidth;
    const y = top + rowIndex * height * (blockHeightRatio - 1);
    let x = frame.x + (frame.width - rowWidth) * alignX;
    row.split("").forEach((glyph, index) => {
      const width = glyph === ":" ? colonWidth : digitWidth;
      cells.push({
        glyph,
        id: `${rowIndex}-${row.length - index}`,
        cell: createRect(x, y, width, height),
      });
      x += width;
    });
  });
  return cells;
}

export function createTimeLayers(
  context: ClockContext,
  numerals: Numerals,
  area: TimeArea,
  options: LayerOptions = {},
): Layer[] {
  const { name, paddingRatio = 0.1, drawGlyph } = numerals;
  return layOutGlyphs(context, numerals, area).map(({ glyph, cell, id }) =>
    context.stage.createSprite(
      `${name}-${glyph}`,
      cell,
      (localCell) => drawGlyph(glyph, localCell),
      {
        ...options,
        padding: cell.height * paddingRatio,
        motion: { type: "fade", id: `${name}-${id}` },
      },
    ),
  );
}

/** Draws `glyph` as tall as `cell`. A colon is raised to the middle of the digits. */
export function drawFontGlyph(
  glyph: string,
  cell: Rect,
  font: FontName,
  style: NodeStyle,
): SceneNode {
  const isRaised = glyph === ":" && !font.startsWith("DSEG");
  return drawLabel(glyph, getRectPoint(cell, 0.5, isRaised ? 0.37 : 0.5), {
    font,
    size: getSizeForCapHeight(font, cell.height),
    ...style,
  });
}

/** `tracking` is added to each cell's width, as a fraction of its height. */
export function createFontNumerals(
  font: FontName,
  style: NodeStyle,
  tracking = 0,
): Numerals {
  const size = getSizeForCapHeight(font, 1);
  return {
    name: "time",
    digitAspect: getDigitWidth(font, size) + tracking,
    colonAspect: measureText(":", font, size) + tracking,
    drawGlyph: (glyph, cell) => [drawFontGlyph(glyph, cell, font, style)],
  };
}

/** Seven-segment numerals whose unlit segments show in `unlitColour`. */
export function createSegmentNumerals(
  font: FontName,
  litStyle: NodeStyle,
  unlitColour: Colour,
): Numerals {
  return {
    ...createFontNumerals(font, litStyle, -0.04),
    colonAspect: 0.24,
    paddingRatio: 0.3,
    hasFixedCells: true,
    drawGlyph: (glyph, cell) => [
      drawFontGlyph(glyph === ":" ? glyph : "8", cell, font, {
        fill: unlitColour,
      }),
      drawFontGlyph(glyph, cell, font, litStyle),
    ],
  };
}
