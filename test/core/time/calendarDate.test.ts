import {
  addDays,
  addMonths,
  countDaysBetween,
  formatIsoDate,
  getWeekday,
  parseIsoDate,
} from "../../../src/core/time/calendarDate";

test.each([
  ["2027-01-31", 1, "2027-02-28"],
  ["2028-01-31", 1, "2028-02-29"],
  ["2027-12-15", 1, "2028-01-15"],
  ["2027-01-15", -1, "2026-12-15"],
])("%s plus %i months is %s", (date, monthCount, expected) => {
  expect(formatIsoDate(addMonths(parseIsoDate(date), monthCount))).toBe(
    expected,
  );
});

test("addDays crosses a year end", () => {
  expect(formatIsoDate(addDays(parseIsoDate("2027-12-31"), 1))).toBe(
    "2028-01-01",
  );
});

test("countDaysBetween includes a leap day", () => {
  expect(
    countDaysBetween(parseIsoDate("2028-02-28"), parseIsoDate("2028-03-01")),
  ).toBe(2);
});

test.each([
  ["2027-01-11", 1],
  ["2027-01-17", 7],
])("the ISO weekday of %s is %i", (date, expected) => {
  expect(getWeekday(parseIsoDate(date))).toBe(expected);
});
