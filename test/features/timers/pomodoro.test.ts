import fc from "fast-check";

import { MINUTE_MS } from "../../../src/core/time/constants";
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
import { advanceSample, createSample } from "../../fixtures/clockSamples";
import { PROPERTY_OPTIONS } from "../../fixtures/timeProperties";

const prefs = DEFAULT_POMODORO_PREFS;
const start = createSample("2027-01-15T09:00Z");
const idle = createIdleSession("pomodoro");
const running = startPomodoro(idle, prefs, start);
const getSampleAfter = (minuteCount) =>
  advanceSample(start, minuteCount * MINUTE_MS);

function summariseSession(session, sample) {
  return [
    session.state,
    session.phase,
    session.round,
    getRemainingMs(session, sample) / MINUTE_MS,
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
  const sample = getSampleAfter(minuteCount);
  expect(
    summariseSession(advanceSession(running, prefs, sample), sample),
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
    steps.slice(0, 3).map(({ durationMs }) => durationMs / MINUTE_MS),
  ).toEqual([25, 10, 50]);
});

test("lowering the round count during a short break leads to the long break", () => {
  const session = advanceSession(running, prefs, getSampleAfter(57));
  const steps = listRemainingSteps(session, { ...prefs, roundsBeforeLong: 1 });
  expect(steps.map(({ phase }) => phase)).toEqual(["short", "long"]);
});

test("a second start is ignored", () => {
  expect(startPomodoro(running, prefs, getSampleAfter(1))).toBe(running);
});

describe("skipPhase", () => {
  const sample = getSampleAfter(10);

  test("starts the next phase in full", () => {
    expect(summariseSession(skipPhase(running, prefs, sample), sample)).toEqual(
      ["running", "short", 1, 5],
    );
  });

  test("leaves a paused session paused", () => {
    const skipped = skipPhase(pauseSession(running, sample), prefs, sample);
    expect(summariseSession(skipped, getSampleAfter(20))).toEqual([
      "paused",
      "short",
      1,
      5,
    ]);
  });

  test("finishes from the long break", () => {
    expect(skipPhase({ ...running, phase: "long" }, prefs, sample).state).toBe(
      "finished",
    );
  });

  test("does nothing to an idle session", () => {
    expect(skipPhase(idle, prefs, sample)).toBe(idle);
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
      fc.array(fc.nat(120 * MINUTE_MS)),
      (anyPrefs, intervalsMs) => {
        const started = startPomodoro(idle, anyPrefs, start);
        let sample = start;
        let session = started;
        for (const intervalMs of intervalsMs) {
          sample = advanceSample(sample, intervalMs);
          session = advanceSession(session, anyPrefs, sample);
        }
        expect(summariseSession(session, sample)).toEqual(
          summariseSession(advanceSession(started, anyPrefs, sample), sample),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
