import {
  appendDigits,
  formatDuration,
  formatPreciseDuration,
  splitDigits,
  toDurationMs,
} from "../../../src/features/timers/services/duration";
import { MAX_DURATION_MS } from "../../../src/models/TimerSession";

test.each([
  [0, "00:00"],
  [3_599_999, "59:59"],
  [3_600_000, "1:00:00"],
  [MAX_DURATION_MS, "99:59:59"],
])("%i ms is formatted as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test("a precise duration truncates to hundredths", () => {
  expect(formatPreciseDuration(65_079)).toBe("01:05.07");
});

test.each([
  ["", "00", ""],
  ["5", "00", "500"],
  ["12345", "00", "123450"],
  ["123456", "7", "123456"],
])("%j followed by %j gives %j", (digits, typedDigits, expected) => {
  expect(appendDigits(digits, typedDigits)).toBe(expected);
});

test.each([
  ["", 0],
  ["90", 90_000],
  ["130", 90_000],
  ["995959", MAX_DURATION_MS],
])("the digits %j are %i ms", (digits, expected) => {
  expect(toDurationMs(splitDigits(digits))).toBe(expected);
});
