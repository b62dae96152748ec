import fc from "fast-check";

import { advanceSession } from "../../../src/features/timers/services/advanceSession";
import {
  listRemainingSteps,
  skipPhase,
  startPomodoro,
} from "../../../src/features/timers/services/pomodoro";
import {
  getRemainingMs,
  pauseSession,
} from "../../../src/features/timers/services/session";
import {
  DEFAULT_POMODORO_PREFS,
  POMODORO_RANGES,
} from "../../../src/models/PomodoroPrefs";
import { createIdleSession } from "../../../src/models/TimerSession";
import {
  advanceReading,
  createReading,
  MINUTE,
} from "../../fixtures/clockReadings";
import { PROPERTY_OPTIONS } from "../../fixtures/timeProperties";

const prefs = DEFAULT_POMODORO_PREFS;
const start = createReading("2027-01-15T09:00Z");
const idle = createIdleSession("pomodoro");
const running = startPomodoro(idle, prefs, start);
const getReadingAfter = (minuteCount) =>
  advanceReading(start, minuteCount * MINUTE);

function summariseSession(session, reading) {
  return [
    session.state,
    session.phase,
    session.round,
    getRemainingMs(session, reading) / MINUTE,
  ];
}

test.each([
  [24, ["running", "focus", 1, 1]],
  [27, ["running", "short", 1, 3]],
  [30, ["running", "focus", 2, 25]],
  [115, ["running", "long", 4, 15]],
  [130, ["finished", "long", 4, 0]],
  [100_000, ["finished", "long", 4, 0]],
])("after %i minutes the session is %j", (minuteCount, expected) => {
  const reading = getReadingAfter(minuteCount);
  expect(
    summariseSession(advanceSession(running, prefs, reading), reading),
  ).toEqual(expected);
});

test("a single round is followed by the long break", () => {
  const steps = listRemainingSteps(idle, { ...prefs, roundsBeforeLong: 1 });
  expect(steps.map(({ phase }) => phase)).toEqual(["focus", "long"]);
});

test("edited lengths apply from the next phase", () => {
  const steps = listRemainingSteps(running, {
    ...prefs,
    focusMin: 50,
    shortBreakMin: 10,
  });
  expect(
    steps.slice(0, 3).map(({ durationMs }) => durationMs / MINUTE),
  ).toEqual([25, 10, 50]);
});

test("lowering the round count during a short break leads to the long break", () => {
  const session = advanceSession(running, prefs, getReadingAfter(57));
  const steps = listRemainingSteps(session, { ...prefs, roundsBeforeLong: 1 });
  expect(steps.map(({ phase }) => phase)).toEqual(["short", "long"]);
});

test("a second start is ignored", () => {
  expect(startPomodoro(running, prefs, getReadingAfter(1))).toBe(running);
});

describe("skipPhase", () => {
  const reading = getReadingAfter(10);

  test("starts the next phase in full", () => {
    expect(
      summariseSession(skipPhase(running, prefs, reading), reading),
    ).toEqual(["running", "short", 1, 5]);
  });

  test("leaves a paused session paused", () => {
    const skipped = skipPhase(pauseSession(running, reading), prefs, reading);
    expect(summariseSession(skipped, getReadingAfter(20))).toEqual([
      "paused",
      "short",
      1,
      5,
    ]);
  });

  test("finishes from the long break", () => {
    expect(skipPhase({ ...running, phase: "long" }, prefs, reading).state).toBe(
      "finished",
    );
  });

  test("does nothing to an idle session", () => {
    expect(skipPhase(idle, prefs, reading)).toBe(idle);
  });
});

test("the state does not depend on how often the app was opened", () => {
  const prefsArbitrary = fc.record(
    Object.fromEntries(
      Object.entries(POMODORO_RANGES).map(([field, range]) => [
        field,
        fc.integer(range),
      ]),
    ),
  );
  fc.assert(
    fc.property(
      prefsArbitrary,
      fc.array(fc.nat(120 * MINUTE)),
      (anyPrefs, intervalsMs) => {
        const started = startPomodoro(idle, anyPrefs, start);
        let reading = start;
        let session = started;
        for (const intervalMs of intervalsMs) {
          reading = advanceReading(reading, intervalMs);
          session = advanceSession(session, anyPrefs, reading);
        }
        expect(summariseSession(session, reading)).toEqual(
          summariseSession(advanceSession(started, anyPrefs, reading), reading),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
