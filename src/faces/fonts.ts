import fontMetrics from "../data/fontMetrics.json";

/** PostScript names of the files in assets/fonts. */
export type FontName = keyof typeof fontMetrics;

export const FONT_NAMES = Object.keys(fontMetrics) as FontName[];

const FIRST_MEASURED_CODE_POINT = 0x20;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;
const ZERO_INDEX = 0x30 - FIRST_MEASURED_CODE_POINT;
const DEFAULT_ADVANCE = 600;

/** Returns the height of capitals and digits at `size`. */
export function getCapHeight(font: FontName, size: number): number {
  return (fontMetrics[font].capHeight * size) / 1000;
}

/** Returns the font size at which capitals and digits are `capHeight` tall. */
export function getSizeForCapHeight(font: FontName, capHeight: number): number {
  return capHeight / getCapHeight(font, 1);
}

/** Returns the width of `text` without kerning. Characters outside ASCII are estimated. */
export function measureText(
  text: string,
  font: FontName,
  size: number,
): number {
  const { advances } = fontMetrics[font];
  let width = 0;
  // A string iterator would allocate an object for each character.
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index) ?? 0;
    width += advances[codePoint - FIRST_MEASURED_CODE_POINT] ?? DEFAULT_ADVANCE;
    if (codePoint > MAX_SINGLE_UNIT_CODE_POINT) {
      index++;
    }
  }
  return (width * size) / 1000;
}

/** Returns the width of the widest digit at `size`. */
export function getDigitWidth(font: FontName, size: number): number {
  const advances = fontMetrics[font].advances.slice(
    ZERO_INDEX,
    ZERO_INDEX + 10,
  );
  return (Math.max(...advances) * size) / 1000;
}
