import { formatDate, formatTime } from "../../../src/core/time/formatting";
import { getFirstWeekday } from "../../../src/core/time/localeConventions";
import { formatIsoTime, parseIsoTime } from "../../../src/core/time/timeOfDay";

test.each([
  ["00:05", false, "12:05 AM"],
  ["12:00", false, "12:00 PM"],
  ["21:05", false, "9:05 PM"],
  ["00:05", true, "00:05"],
])("%s with hour24 %s is %s", (time, hour24, expected) => {
  expect(formatTime(parseIsoTime(time), hour24)).toBe(expected);
});

test("formatIsoTime pads both fields", () => {
  expect(formatIsoTime({ hour: 7, minute: 5 })).toBe("07:05");
});

test.each([
  ["en-GB", "long", "Thursday 15 July"],
  ["en-US", "short", "Thu, Jul 15"],
  ["en", "short", "Thu 15 Jul"],
])("the %s %s date is %s", (locale, length, expected) => {
  expect(formatDate({ year: 2027, month: 7, day: 15 }, locale, length)).toBe(
    expected,
  );
});

test.each([
  ["en-GB", 1],
  ["en-US", 7],
  ["zh-Hant-TW", 7],
  ["ar-EG", 6],
  ["fr", 1],
])("the week in %s starts on weekday %i", (locale, expected) => {
  expect(getFirstWeekday(locale)).toBe(expected);
});
