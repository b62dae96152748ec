/** Glyphs as rows of "#" and ".", separated by spaces. */
import type { Numerals } from "../../composition/timeNumerals";
import { offsetPoint } from "../../primitives/geometry";
import { formatPath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";

type BitmapFont = Record<string, string>;

export const LARGE_DIGITS: BitmapFont = {
  "0": ".###. #...# #...# #...# #...# #...# .###.",
  "1": "..#.. .##.. ..#.. ..#.. ..#.. ..#.. .###.",
  "2": ".###. #...# ....# ...#. ..#.. .#... #####",
  "3": ".###. #...# ....# ..##. ....# #...# .###.",
  "4": "...#. ..##. .#.#. #..#. ##### ...#. ...#.",
  "5": "##### #.... ####. ....# ....# #...# .###.",
  "6": ".###. #.... #.... ####. #...# #...# .###.",
  "7": "##### ....# ...#. ..#.. ..#.. ..#.. ..#..",
  "8": ".###. #...# #...# .###. #...# #...# .###.",
  "9": ".###. #...# #...# .#### ....# ....# .###.",
  ":": ". . # . # . .",
};

export const BOLD_DIGITS: BitmapFont = {
  "0": ".####. ##..## ##..## ##..## ##..## ##..## ##..## ##..## .####.",
  "1": "..##.. .###.. ####.. ..##.. ..##.. ..##.. ..##.. ..##.. ######",
  "2": ".####. ##..## ....## ....## ...##. ..##.. .##... ##.... ######",
  "3": ".####. ##..## ....## ....## ..###. ....## ....## ##..## .####.",
  "4": "...##. ..###. .####. ##.##. ##.##. ###### ...##. ...##. ...##.",
  "5": "###### ##.... ##.... #####. ....## ....## ....## ##..## .####.",
  "6": ".####. ##..## ##.... #####. ##..## ##..## ##..## ##..## .####.",
  "7": "###### ....## ....## ...##. ...##. ..##.. ..##.. ..##.. ..##..",
  "8": ".####. ##..## ##..## ##..## .####. ##..## ##..## ##..## .####.",
  "9": ".####. ##..## ##..## ##..## ##..## .##### ....## ##..## .####.",
  ":": ".. .. ## ## .. .. ## ## ..",
};

export const SMALL_GLYPH_ROW_COUNT = 5;

/** The digits, and the capitals of the English names of weekdays and months. */
export const SMALL_GLYPHS: BitmapFont = {
  "0": "### #.# #.# #.# ###",
  "1": ".#. ##. .#. .#. ###",
  "2": "### ..# ### #.. ###",
  "3": "### ..# .## ..# ###",
  "4": "#.# #.# ### ..# ..#",
  "5": "### #.. ### ..# ###",
  "6": "### #.. ### #.# ###",
  "7": "### ..# ..# ..# ..#",
  "8": "### #.# ### #.# ###",
  "9": "### #.# ### ..# ###",
  ":": ". # . # .",
  " ": ". . . . .",
  A: ".#. #.# ### #.# #.#",
  B: "##. #.# ##. #.# ##.",
  C: ".## #.. #.. #.. .##",
  D: "##. #.# #.# #.# ##.",
  E: "### #.. ##. #.. ###",
  F: "### #.. ##. #.. #..",
  G: ".## #.. #.# #.# .##",
  H: "#.# #.# ### #.# #.#",
  I: "### .#. .#. .#. ###",
  J: "..# ..# ..# #.# .#.",
  L: "#.. #.. #.. #.. ###",
  M: "#...# ##.## #.#.# #...# #...#",
  N: "#..# ##.# #.## #..# #..#",
  O: ".#. #.# #.# #.# .#.",
  P: "### #.# ### #.. #..",
  R: "##. #.# ##. #.# #.#",
  S: ".## #.. .#. ..# ##.",
  T: "### .#. .#. .#. .#.",
  U: "#.# #.# #.# #.# ###",
  V: "#.# #.# #.# #.# .#.",
  W: "#...# #...# #.#.# ##.## #...#",
  Y: "#.# #.# .#. .#. .#.",
};

interface Bitmap {
  columnCount: number;
  rowCount: number;
  /** The column and row of each set pixel, row by row. */
  pixels: Point[];
}

export function parseBitmap(source: string): Bitmap {
  const rows = source.split(" ");
  return {
    columnCount: rows[0].length,
    rowCount: rows.length,
    pixels: rows.flatMap((row, y) =>
      [...row].flatMap((mark, x) => (mark === "#" ? [{ x, y }] : [])),
    ),
  };
}

/** Returns the number of columns in `createTextBitmap(text, font)`. */
export function countTextColumns(text: string, font: BitmapFont): number {
  return text
    .split("")
    .reduce((sum, character) => sum + font[character].indexOf(" ") + 1, -1);
}

/** Sets `text` with one empty column between glyphs. `font` must have every character. */
export function createTextBitmap(text: string, font: BitmapFont): Bitmap {
  const glyphs = [...text].map((character) => font[character].split(" "));
  return parseBitmap(
    glyphs[0]
      .map((_, row) => glyphs.map((glyph) => glyph[row]).join("."))
      .join(" "),
  );
}

export function createPixelPath(
  pixels: Point[],
  origin: Point,
  pitch: number,
  side = pitch,
): string {
  return pixels
    .map(
      ({ x, y }) =>
        formatPath`M${offsetPoint(origin, x * pitch, y * pitch)}h${side}v${side}h${-side}Z`,
    )
    .join("");
}

/** Numerals from `font`, with one pixel between glyphs. `origin` is the top left corner of the glyph's first pixel. */
export function createBitmapNumerals(
  font: BitmapFont,
  drawPixels: (pixels: Point[], origin: Point, pitch: number) => SceneNode[],
): Numerals {
  const rowCount = font["0"].split(" ").length;
  return {
    name: "time",
    digitAspect: (countTextColumns("0", font) + 1) / rowCount,
    colonAspect: (countTextColumns(":", font) + 1) / rowCount,
    drawGlyph: (glyph, cell) => {
      const pitch = cell.height / rowCount;
      return drawPixels(
        parseBitmap(font[glyph]).pixels,
        offsetPoint(cell, pitch / 2, 0),
        pitch,
      );
    },
  };
}
