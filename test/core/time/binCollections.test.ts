import fc from "fast-check";

import { getBinCollections } from "../../../src/core/time/binCollections";
import {
  addDays,
  countDaysBetween,
  formatIsoDate,
  getWeekday,
  parseIsoDate,
} from "../../../src/core/time/calendarDate";
import { toLocalDateTime } from "../../../src/core/time/zonedTime";
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from "../../fixtures/timeProperties";

function listDates(firstDate, today, count) {
  const bins = [{ weekday: 2, everyWeeks: 2, firstDate }];
  return getBinCollections(bins, parseIsoDate(today), count).map(
    ({ date }) => date,
  );
}

test("a fortnightly bin keeps its interval across a 53-week year", () => {
  expect(listDates("2026-12-15", "2026-12-16", 3)).toEqual([
    "2026-12-29",
    "2027-01-12",
    "2027-01-26",
  ]);
});

test("weeks are counted in calendar days across daylight saving", () => {
  expect(listDates("2027-03-16", "2027-03-17", 1)).toEqual(["2027-03-30"]);
});

test("no date before firstDate is due", () => {
  expect(listDates("2027-01-26", "2027-01-10", 1)).toEqual(["2027-01-26"]);
});

test("today's collection lists every bin that is due", () => {
  const bins = [
    { weekday: 2, everyWeeks: 1, firstDate: "2027-01-05" },
    { weekday: 2, everyWeeks: 2, firstDate: "2026-12-29" },
    { weekday: 2, everyWeeks: 2, firstDate: "2027-01-05" },
  ];
  const today = toLocalDateTime(
    Date.parse("2027-01-12T07:00Z"),
    "Europe/London",
  );
  expect(getBinCollections(bins, today, 1)).toEqual([
    { date: "2027-01-12", bins: bins.slice(0, 2) },
  ]);
});

test("no bins give no collections", () => {
  expect(getBinCollections([], parseIsoDate("2027-01-10"), 4)).toEqual([]);
});

test("the collections equal a day-by-day search", () => {
  const binArbitrary = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    everyWeeks: fc.integer({ min: 1, max: 8 }),
    firstDate: instantArbitrary.map((instantMs) =>
      new Date(instantMs).toISOString().slice(0, 10),
    ),
  });
  const isDue = (bin, date) => {
    const dayCount = countDaysBetween(parseIsoDate(bin.firstDate), date);
    return (
      dayCount >= 0 &&
      getWeekday(date) === bin.weekday &&
      Math.floor(dayCount / 7) % bin.everyWeeks === 0
    );
  };
  fc.assert(
    fc.property(
      fc.array(binArbitrary, { minLength: 1, maxLength: 4 }),
      instantArbitrary,
      timeZoneArbitrary,
      (bins, nowMs, timeZone) => {
        const today = toLocalDateTime(nowMs, timeZone);
        const expected = [];
        for (let date = today; expected.length < 4; date = addDays(date, 1)) {
          const dueBins = bins.filter((bin) => isDue(bin, date));
          if (dueBins.length > 0) {
            expected.push({ date: formatIsoDate(date), bins: dueBins });
          }
        }
        expect(getBinCollections(bins, today, 4)).toEqual(expected);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
