import fontMetrics from "../data/fontMetrics.json";

/** PostScript names of the files in assets/fonts. */
export type FontName = keyof typeof fontMetrics;

export const FONT_NAMES = Object.keys(fontMetrics) as FontName[];

const FIRST_MEASURED_CODE_POINT = 0x20;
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
  for (const character of text) {
    width +=
      advances[character.charCodeAt(0) - FIRST_MEASURED_CODE_POINT] ??
      DEFAULT_ADVANCE;
  }
  return (width * size) / 1000;
}

/** Returns the width of the widest digit at `size`. */
export function getDigitWidth(font: FontName, size: number): number {
  return Math.max(
    ...[..."0123456789"].map((digit) => measureText(digit, font, size)),
  );
}
