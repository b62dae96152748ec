import fc from "fast-check";

import { MINUTE_MS } from "../../../src/core/time/constants";
import { planAlerts } from "../../../src/features/alerts/services/alertPlan";
import { startPomodoro } from "../../../src/features/timers/services/pomodoro";
import {
  pauseSession,
  startTimer,
} from "../../../src/features/timers/services/session";
import { DEFAULT_POMODORO_PREFS } from "../../../src/models/PomodoroPrefs";
import { createIdleSession } from "../../../src/models/TimerSession";
import {
  advanceSample,
  createSample,
  rebootSample,
} from "../../fixtures/clockSamples";
import { createBin, createSchedule } from "../../fixtures/storedRecords";
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from "../../fixtures/timeProperties";

const IDLE_SOURCES = {
  timer: createIdleSession("timer"),
  pomodoro: createIdleSession("pomodoro"),
  pomodoroPrefs: DEFAULT_POMODORO_PREFS,
  binSchedules: [],
};
const start = createSample("2027-01-15T09:00Z");
const timer = startTimer(IDLE_SOURCES.timer, 30 * MINUTE_MS, start);
const pomodoro = startPomodoro(
  IDLE_SOURCES.pomodoro,
  DEFAULT_POMODORO_PREFS,
  start,
);

function createPlan(sources, sample = start, timeZone = "Europe/London") {
  return planAlerts({ ...IDLE_SOURCES, ...sources }, { sample, timeZone });
}

const listTimes = (plan) =>
  plan.map(({ fireAt }) => new Date(fireAt).toISOString().slice(11, 16));

test("a timer keeps its alert time across a restart", () => {
  expect(
    createPlan({ timer }, rebootSample(advanceSample(start, 12 * MINUTE_MS))),
  ).toEqual([
    {
      id: "timer",
      fireAt: Date.parse("2027-01-15T09:30Z"),
      text: { title: "Time’s up", body: "Your 30 min timer has finished." },
    },
  ]);
});

test("paused sessions have no alerts", () => {
  expect(
    createPlan({
      timer: pauseSession(timer, start),
      pomodoro: pauseSession(pomodoro, start),
    }),
  ).toEqual([]);
});

test("a Pomodoro from 09:00 has eight alerts", () => {
  expect(listTimes(createPlan({ pomodoro }))).toEqual([
    "09:25",
    "09:30",
    "09:55",
    "10:00",
    "10:25",
    "10:30",
    "10:55",
    "11:10",
  ]);
});

test("each Pomodoro alert names what comes next", () => {
  expect(
    createPlan({ pomodoro }, advanceSample(start, 61 * MINUTE_MS)).map(
      ({ text }) => text.title,
    ),
  ).toEqual([
    "Time for a break",
    "Back to focus",
    "Time for a long break",
    "Session complete",
  ]);
});

describe("bin reminders", () => {
  const bins = [
    createBin({ firstDate: "2027-03-16" }),
    createBin({ label: "Food", firstDate: "2027-03-16" }),
  ];
  const binSchedules = [createSchedule({ bins, reminderTime: "19:00" })];

  test("fire the evening before at the same wall-clock time across daylight saving", () => {
    expect(
      createPlan({ binSchedules })
        .slice(0, 2)
        .map(({ fireAt }) => fireAt),
    ).toEqual([
      Date.parse("2027-03-15T19:00Z"),
      Date.parse("2027-03-29T18:00Z"),
    ]);
  });

  test("list every bin that is due", () => {
    expect(createPlan({ binSchedules })[0].text).toEqual({
      title: "Bins tomorrow: Home",
      body: "Recycling, Food",
    });
  });

  test("are absent without a reminder time", () => {
    expect(createPlan({ binSchedules: [createSchedule()] })).toEqual([]);
  });

  test("fill what the timer and Pomodoro leave of 64", () => {
    expect(
      createPlan({ timer, pomodoro, binSchedules }).map(
        ({ id }) => id.split("-")[0],
      ),
    ).toEqual([
      "timer",
      ...Array(8).fill("pomodoro"),
      ...Array(55).fill("bins"),
    ]);
  });

  test("are the 64 soonest future reminders of all schedules", () => {
    const scheduleArbitrary = fc.record({
      weekday: fc.integer({ min: 1, max: 7 }),
      everyWeeks: fc.integer({ min: 1, max: 8 }),
      reminderTime: fc.constantFrom("00:00", "19:00", "23:59"),
    });
    fc.assert(
      fc.property(
        fc.array(scheduleArbitrary, { minLength: 1, maxLength: 3 }),
        instantArbitrary,
        timeZoneArbitrary,
        (timings, nowMs, timeZone) => {
          const schedules = timings.map(({ reminderTime, ...timing }, index) =>
            createSchedule({
              id: `schedule${index}`,
              reminderTime,
              bins: [createBin({ ...timing, firstDate: "2025-01-01" })],
            }),
          );
          const listFireTimes = (planned) =>
            createPlan(
              { binSchedules: planned },
              { ...start, nowMs },
              timeZone,
            ).map(({ fireAt }) => fireAt);
          const expected = schedules
            .flatMap((schedule) => listFireTimes([schedule]))
            .sort((left, right) => left - right)
            .slice(0, 64);
          expect(expected).toHaveLength(64);
          expect(expected[0]).toBeGreaterThan(nowMs);
          expect(listFireTimes(schedules)).toEqual(expected);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });
});
