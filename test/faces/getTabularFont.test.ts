import { FONT_NAMES, measureText } from "../../src/faces/fonts";
import { getTabularFont } from "../../src/faces/getTabularFont";

function hasTabularDigits(font) {
  const widths = [..."0123456789"].map((digit) =>
    measureText(digit, font, 1000),
  );
  // The metrics are rounded to thousandths of an em.
  return Math.max(...widths) - Math.min(...widths) <= 1;
}

test("every font maps to one whose digits have equal widths", () => {
  expect(
    FONT_NAMES.filter((font) => !hasTabularDigits(getTabularFont(font))),
  ).toEqual([]);
});

test("a font with tabular digits is kept", () => {
  const tabularFonts = FONT_NAMES.filter(hasTabularDigits);
  expect(tabularFonts.map(getTabularFont)).toEqual(tabularFonts);
});
