import fc from "fast-check";

import {
  floorToMinute,
  getUtcOffsetMinutes,
  toInstantMs,
  toLocalDateTime,
} from "../../../src/core/time/zonedTime";
import timeZoneAliases from "../../../src/data/timeZoneAliases.json";
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from "../../fixtures/timeProperties";

afterEach(() => jest.restoreAllMocks());

test("one minute after 31 January 23:59 is 1 February", () => {
  const instantMs = Date.parse("2027-01-31T23:59Z") + 60_000;
  expect(toLocalDateTime(instantMs, "Europe/London")).toEqual({
    year: 2027,
    month: 2,
    day: 1,
    weekday: 1,
    hour: 0,
    minute: 0,
  });
});

test("12:00Z is 12:00 in London and 21:00 in Tokyo", () => {
  const instantMs = Date.parse("2027-01-15T12:00Z");
  expect(toLocalDateTime(instantMs, "Europe/London").hour).toBe(12);
  expect(toLocalDateTime(instantMs, "Asia/Tokyo").hour).toBe(21);
});

test.each([
  ["a skipped time moves forward by the gap", 3, 28, "2027-03-28T01:30Z"],
  ["a repeated time gives its first occurrence", 10, 31, "2027-10-31T00:30Z"],
])("%s", (_name, month, day, expected) => {
  const local = { year: 2027, month, day, hour: 1, minute: 30 };
  expect(toInstantMs(local, "Europe/London")).toBe(Date.parse(expected));
});

test("a local time converts back to the first instant that shows it", () => {
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (instantMs, timeZone) => {
      const local = toLocalDateTime(instantMs, timeZone);
      const convertedMs = toInstantMs(local, timeZone);
      expect(convertedMs).toBeLessThanOrEqual(instantMs);
      expect(toLocalDateTime(convertedMs, timeZone)).toEqual(local);
    }),
    PROPERTY_OPTIONS,
  );
});

test("an unknown zone throws a RangeError that names it", () => {
  expect(() => getUtcOffsetMinutes(0, "Mars/Olympus")).toThrow(
    new RangeError('Unsupported timeZone "Mars/Olympus"'),
  );
});

test("a zone name that the engine rejects is read through its alias", () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options.timeZone === "Asia/Yangon") {
      throw new RangeError("Invalid time zone");
    }
    return new DateTimeFormat(locale, options);
  });
  expect(getUtcOffsetMinutes(Date.UTC(2027, 0), "Asia/Yangon")).toBe(390);
});

test("every alias is symmetric and names the same zone", () => {
  const resolveZone = (timeZone) =>
    new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  for (const [name, [alias]] of Object.entries(timeZoneAliases)) {
    expect(timeZoneAliases[alias]).toEqual([name]);
    expect(resolveZone(alias)).toBe(resolveZone(name));
  }
});

test("floorToMinute drops seconds", () => {
  expect(floorToMinute(119_999)).toBe(60_000);
});
