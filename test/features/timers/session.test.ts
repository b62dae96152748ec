import fc from "fast-check";
import * as v from "valibot";

import { MINUTE_MS } from "../../../src/core/time/constants";
import { advanceSession } from "../../../src/features/timers/services/advanceSession";
import {
  extendTimer,
  getElapsedMs,
  getRemainingMs,
  pauseSession,
  recordLap,
  resumeSession,
  runSession,
  startTimer,
} from "../../../src/features/timers/services/session";
import { DEFAULT_POMODORO_PREFS } from "../../../src/models/PomodoroPrefs";
import {
  createIdleSession,
  MAX_DURATION_MS,
  timerSessionSchema,
} from "../../../src/models/TimerSession";
import {
  advanceSample,
  createSample,
  rebootSample,
  shiftSystemTime,
} from "../../fixtures/clockSamples";
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
} from "../../fixtures/timeProperties";

const start = createSample();
const getSampleAfter = (minuteCount) =>
  advanceSample(start, minuteCount * MINUTE_MS);
const createTimer = (durationMs) =>
  startTimer(createIdleSession("timer"), durationMs, start);
const createStopwatch = () => runSession(createIdleSession("stopwatch"), start);

describe("timer", () => {
  test("has 18:00 of 30:00 left after a restart 12 minutes in", () => {
    expect(
      getRemainingMs(
        createTimer(30 * MINUTE_MS),
        rebootSample(getSampleAfter(12)),
      ),
    ).toBe(18 * MINUTE_MS);
  });

  test.each([60, -60])(
    "ignores a system time change of %i minutes",
    (minuteCount) => {
      const sample = shiftSystemTime(
        getSampleAfter(2),
        minuteCount * MINUTE_MS,
      );
      expect(getRemainingMs(createTimer(10 * MINUTE_MS), sample)).toBe(
        8 * MINUTE_MS,
      );
    },
  );

  test("gains no time when the system time moves back across a restart", () => {
    const sample = rebootSample(shiftSystemTime(start, -60 * MINUTE_MS));
    expect(getRemainingMs(createTimer(10 * MINUTE_MS), sample)).toBe(
      10 * MINUTE_MS,
    );
  });

  test("finishes exactly at its duration", () => {
    const getState = (elapsedMs) =>
      advanceSession(
        createTimer(MINUTE_MS),
        DEFAULT_POMODORO_PREFS,
        advanceSample(start, elapsedMs),
      ).state;
    expect([getState(MINUTE_MS - 1), getState(MINUTE_MS)]).toEqual([
      "running",
      "finished",
    ]);
  });

  test("ignores a second start", () => {
    const timer = createTimer(10 * MINUTE_MS);
    expect(startTimer(timer, MINUTE_MS, getSampleAfter(1))).toBe(timer);
  });

  test("extends while running", () => {
    const sample = getSampleAfter(2);
    expect(
      getRemainingMs(
        extendTimer(createTimer(10 * MINUTE_MS), MINUTE_MS, sample),
        sample,
      ),
    ).toBe(9 * MINUTE_MS);
  });

  test("runs again for the extension after finishing", () => {
    const sample = getSampleAfter(5);
    const finished = advanceSession(
      createTimer(2 * MINUTE_MS),
      DEFAULT_POMODORO_PREFS,
      sample,
    );
    expect(extendTimer(finished, MINUTE_MS, sample)).toMatchObject({
      state: "running",
      durationMs: MINUTE_MS,
      accumulatedMs: 0,
    });
  });

  test("does not extend past 99:59:59", () => {
    const timer = createTimer(MAX_DURATION_MS);
    expect(extendTimer(timer, MINUTE_MS, start)).toBe(timer);
  });
});

describe("stopwatch", () => {
  test("reads 21:00 after 1 minute in use and 20 locked", () => {
    expect(getElapsedMs(createStopwatch(), getSampleAfter(21))).toBe(
      21 * MINUTE_MS,
    );
  });

  test("records the total at each lap", () => {
    const stopwatch = recordLap(
      recordLap(createStopwatch(), getSampleAfter(1)),
      getSampleAfter(3),
    );
    expect(stopwatch.laps).toEqual([MINUTE_MS, 3 * MINUTE_MS]);
  });

  test("records no lap while paused", () => {
    const stopwatch = pauseSession(createStopwatch(), getSampleAfter(1));
    expect(recordLap(stopwatch, getSampleAfter(2)).laps).toEqual([]);
  });

  test("records no more than 999 laps", () => {
    const stopwatch = { ...createStopwatch(), laps: Array(999).fill(0) };
    expect(recordLap(stopwatch, getSampleAfter(1)).laps).toHaveLength(999);
  });
});

test("elapsed time equals running time under any order of pauses, restarts and time changes", () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom("wait", "pause", "resume", "reboot", "setTime"),
    durationMs: fc.integer({ min: -90 * MINUTE_MS, max: 90 * MINUTE_MS }),
  });
  fc.assert(
    fc.property(
      instantArbitrary,
      fc.array(eventArbitrary, { maxLength: 30, size: "max" }),
      (nowMs, events) => {
        let sample = { ...start, nowMs };
        let session = runSession(createIdleSession("stopwatch"), sample);
        let expectedMs = 0;
        for (const { type, durationMs } of events) {
          const isRunning = session.state === "running";
          if (type === "wait") {
            sample = advanceSample(sample, Math.abs(durationMs));
            expectedMs += isRunning ? Math.abs(durationMs) : 0;
          } else if (type === "pause") {
            session = pauseSession(session, sample);
          } else if (type === "resume") {
            session = resumeSession(session, sample);
          } else {
            sample =
              type === "reboot"
                ? rebootSample(sample)
                : shiftSystemTime(sample, durationMs);
            session = isRunning ? runSession(session, sample) : session;
          }
          session = v.parse(
            timerSessionSchema,
            JSON.parse(JSON.stringify(session)),
          );
          expect(getElapsedMs(session, sample)).toBe(expectedMs);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
