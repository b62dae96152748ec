/** Numerals drawn as the centre line of one stroke, in a box 50 wide and 100 tall. */
import type { Numerals } from "../../composition/timeNumerals";
import { getCenter, offsetPoint } from "../../primitives/geometry";
import { translateNodes } from "../../primitives/nodes";
import type { SceneNode } from "../../scene";

export type StrokeFont = Record<string, string>;

export const GEOMETRIC_STROKES: StrokeFont = {
  "0": "M0 25A25 25 0 0 1 50 25V75A25 25 0 0 1 0 75Z",
  "1": "M6 20L30 0V100",
  "2": "M0 25A25 25 0 1 1 45 40L0 100H50",
  "3": "M2 0H48L25 42A25 25 0 0 1 50 67V75A25 25 0 0 1 0 75",
  "4": "M24 0L0 72H50M42 38V100",
  "5": "M46 0H6L2 40H25A25 25 0 0 1 50 65V75A25 25 0 0 1 0 75",
  "6": "M34 0L2.6 63.900M0 75A25 25 0 0 1 50 75A25 25 0 0 1 0 75Z",
  "7": "M0 0H50L14 100",
  "8": "M3 22A22 22 0 0 1 47 22V25A22 22 0 0 1 3 25ZM0 72A25 25 0 0 1 50 72V75A25 25 0 0 1 0 75Z",
  "9": "M16 100L47.4 36.100M0 25A25 25 0 0 1 50 25A25 25 0 0 1 0 25Z",
  ":": "M25 30v.01M25 70v.01",
};

/** `strokeWidth` and `gap` are in the font's units. `drawStroke` receives the centre line of a glyph in those units. */
export function createStrokeNumerals(
  font: StrokeFont,
  strokeWidth: number,
  gap: number,
  drawStroke: (path: string, glyph: string) => SceneNode[],
): Numerals {
  const height = 100 + strokeWidth;
  return {
    name: "time",
    digitAspect: (50 + strokeWidth + gap) / height,
    colonAspect: (strokeWidth + gap) / height,
    drawGlyph: (glyph, cell) => {
      const scale = cell.height / height;
      return [
        translateNodes(
          offsetPoint(getCenter(cell), -25 * scale, -50 * scale),
          drawStroke(font[glyph], glyph),
          scale,
        ),
      ];
    },
  };
}
