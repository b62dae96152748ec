/** The digit zero of the Arabic, Persian, Devanagari and full-width sets, which number pads produce in those locales. */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0xff10];

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Returns null unless the trimmed `text` is all digits. */
export function parseWholeNumber(text: string): number | null {
  const digits = [...text.trim()].map(toAsciiDigit).join("");
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
