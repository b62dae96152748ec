import fc from "fast-check";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/core/time/constants";
import { getCountdown } from "../../../src/core/time/countdown";
import { toLocalDateTime } from "../../../src/core/time/zonedTime";
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from "../../fixtures/timeProperties";

function getLondonCountdown(targetAt, repeat, now) {
  const goal = { targetAt, repeat, createdAt: "2027-01-01T00:00Z" };
  return getCountdown(goal, Date.parse(now), "Europe/London");
}

test("10 May 18:00 to 12 May 09:00 is 1 day 15 h 0 min", () => {
  expect(
    getLondonCountdown("2027-05-12T09:00Z", "none", "2027-05-10T18:00Z"),
  ).toMatchObject({
    state: "active",
    remainingDays: 1,
    remainingHours: 15,
    remainingMinutes: 0,
  });
});

test("the remaining time rounds up to the minute", () => {
  expect(
    getLondonCountdown("2027-05-12T09:00Z", "none", "2027-05-12T08:59:59Z")
      .remainingMinutes,
  ).toBe(1);
});

test.each([
  ["2027-05-12T09:00:00Z", "today"],
  ["2027-05-13T08:59:59Z", "today"],
  ["2027-05-13T09:00:00Z", "done"],
])("at %s a goal for 12 May 09:00Z is %s", (now, state) => {
  expect(getLondonCountdown("2027-05-12T09:00Z", "none", now)).toMatchObject({
    state,
    remainingDays: 0,
    remainingHours: 0,
    remainingMinutes: 0,
  });
});

test.each([
  ["2027-01-31T09:00Z", "2027-02-28T09:00Z"],
  ["2027-03-01T00:00Z", "2027-03-31T08:00Z"],
  ["2027-04-01T00:00Z", "2027-04-30T08:00Z"],
  ["2028-02-01T00:00Z", "2028-02-29T09:00Z"],
])("at %s a monthly goal from 31 January targets %s", (now, expected) => {
  expect(getLondonCountdown("2027-01-31T09:00Z", "monthly", now).targetMs).toBe(
    Date.parse(expected),
  );
});

test("a weekly goal keeps its wall-clock time across daylight saving", () => {
  expect(
    getLondonCountdown("2027-03-21T09:00Z", "weekly", "2027-03-22T00:00Z")
      .targetMs,
  ).toBe(Date.parse("2027-03-28T08:00Z"));
});

test("the remaining parts add up to the time until the target", () => {
  fc.assert(
    fc.property(
      instantArbitrary,
      fc.integer({ min: 1, max: 400 * DAY_MS }),
      timeZoneArbitrary,
      (nowMs, remainingMs, timeZone) => {
        const targetAt = new Date(nowMs + remainingMs).toISOString();
        const countdown = getCountdown(
          { targetAt, repeat: "none", createdAt: targetAt },
          nowMs,
          timeZone,
        );
        expect(
          countdown.remainingDays * DAY_MS +
            countdown.remainingHours * HOUR_MS +
            countdown.remainingMinutes * MINUTE_MS,
        ).toBe(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

describe.each([
  ["weekly", 7],
  ["monthly", 31],
])("a %s goal that has started", (repeat, maxPeriodDays) => {
  function checkProperty(assertCountdown) {
    fc.assert(
      fc.property(
        instantArbitrary,
        instantArbitrary,
        timeZoneArbitrary,
        (oneMs, otherMs, timeZone) => {
          const firstMs = Math.min(oneMs, otherMs);
          const nowMs = Math.max(oneMs, otherMs);
          const targetAt = new Date(firstMs).toISOString();
          const countdown = getCountdown(
            { targetAt, repeat, createdAt: targetAt },
            nowMs,
            timeZone,
          );
          assertCountdown({ ...countdown, firstMs, nowMs, timeZone });
        },
      ),
      PROPERTY_OPTIONS,
    );
  }

  test("is always in the period that contains now", () => {
    checkProperty(({ startMs, targetMs, nowMs }) => {
      expect(startMs).toBeLessThanOrEqual(nowMs);
      expect(targetMs).toBeGreaterThan(nowMs);
      expect(targetMs - startMs).toBeLessThanOrEqual(
        maxPeriodDays * DAY_MS + HOUR_MS,
      );
    });
  });

  test("keeps its wall-clock time unless daylight saving skips it", () => {
    checkProperty(({ targetMs, firstMs, timeZone }) => {
      const getMinuteOfDay = (instantMs) => {
        const { hour, minute } = toLocalDateTime(instantMs, timeZone);
        return hour * 60 + minute;
      };
      const getShift = (fromMs, toMs) =>
        (getMinuteOfDay(toMs) - getMinuteOfDay(fromMs) + 1440) % 1440;
      const skippedMinutes = getShift(targetMs - DAY_MS, targetMs);
      expect([0, skippedMinutes]).toContain(getShift(firstMs, targetMs));
    });
  });
});
