import fc from "fast-check";

import { formatIsoTime, parseIsoTime } from "../../../src/core/time/timeOfDay";
import { toLocalDateTime } from "../../../src/core/time/zonedTime";
import { isInNightWindow } from "../../../src/features/deskClock/services/nightWindow";
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from "../../fixtures/timeProperties";

test.each([
  ["22:00", "07:00", "21:59", false],
  ["22:00", "07:00", "22:00", true],
  ["22:00", "07:00", "00:00", true],
  ["22:00", "07:00", "06:59", true],
  ["22:00", "07:00", "07:00", false],
  ["01:00", "05:00", "01:00", true],
  ["01:00", "05:00", "23:00", false],
  ["22:00", "22:00", "22:00", false],
])(
  "the window %s to %s contains %s: %s",
  (nightStart, nightEnd, time, expected) => {
    expect(isInNightWindow({ nightStart, nightEnd }, parseIsoTime(time))).toBe(
      expected,
    );
  },
);

test("the window follows the wall clock in every zone", () => {
  const formatMinuteOfDay = (value) =>
    formatIsoTime({ hour: Math.floor(value / 60), minute: value % 60 });
  fc.assert(
    fc.property(
      fc.nat(1439),
      fc.nat(1439),
      instantArbitrary,
      timeZoneArbitrary,
      (startMinute, endMinute, nowMs, timeZone) => {
        const [hour, minute] = new Date(nowMs)
          .toLocaleTimeString("en-GB", { timeZone })
          .split(":")
          .map(Number);
        const countMinutesFromStart = (value) =>
          (value - startMinute + 1440) % 1440;
        const nightWindow = {
          nightStart: formatMinuteOfDay(startMinute),
          nightEnd: formatMinuteOfDay(endMinute),
        };
        expect(
          isInNightWindow(nightWindow, toLocalDateTime(nowMs, timeZone)),
        ).toBe(
          countMinutesFromStart(hour * 60 + minute) <
            countMinutesFromStart(endMinute),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
