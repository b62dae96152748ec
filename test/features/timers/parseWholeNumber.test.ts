import { parseWholeNumber } from "../../../src/features/timers/services/parseWholeNumber";

test.each([
  [" 025 ", 25],
  ["٢٥", 25],
  ["２５", 25],
  ["", null],
  ["2.5", null],
  ["-1", null],
  ["1e2", null],
])("%j parses to %j", (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});
