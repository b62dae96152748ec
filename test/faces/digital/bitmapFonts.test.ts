import {
  getMonthName,
  getWeekdayName,
} from "../../../src/core/time/formatting";
import { SMALL_GLYPHS } from "../../../src/faces/digital/parts/bitmapFonts";
import { createRange } from "../../../src/faces/primitives/geometry";

test("the small font has every letter of the short weekday and month names", () => {
  const names = [
    ...createRange(7).map((index) => getWeekdayName(index + 1, "short")),
    ...createRange(12).map((index) => getMonthName(index + 1, "short")),
  ];
  expect(
    [...names.join("").toUpperCase()].filter(
      (letter) => !(letter in SMALL_GLYPHS),
    ),
  ).toEqual([]);
});
