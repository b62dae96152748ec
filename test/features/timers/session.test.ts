import fc from "fast-check";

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
  advanceReading,
  createReading,
  MINUTE,
  rebootReading,
  shiftSystemTime,
} from "../../fixtures/clockReadings";
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
} from "../../fixtures/timeProperties";

const start = createReading();
const getReadingAfter = (minuteCount) =>
  advanceReading(start, minuteCount * MINUTE);
const createTimer = (durationMs) =>
  startTimer(createIdleSession("timer"), durationMs, start);
const createStopwatch = () => runSession(createIdleSession("stopwatch"), start);

describe("timer", () => {
  test("has 18:00 of 30:00 left after a restart 12 minutes in", () => {
    expect(
      getRemainingMs(
        createTimer(30 * MINUTE),
        rebootReading(getReadingAfter(12)),
      ),
    ).toBe(18 * MINUTE);
  });

  test.each([60, -60])(
    "ignores a system time change of %i minutes",
    (minuteCount) => {
      const reading = shiftSystemTime(getReadingAfter(2), minuteCount * MINUTE);
      expect(getRemainingMs(createTimer(10 * MINUTE), reading)).toBe(
        8 * MINUTE,
      );
    },
  );

  test("gains no time when the system time moves back across a restart", () => {
    const reading = rebootReading(shiftSystemTime(start, -60 * MINUTE));
    expect(getRemainingMs(createTimer(10 * MINUTE), reading)).toBe(10 * MINUTE);
  });

  test("finishes exactly at its duration", () => {
    const getState = (elapsedMs) =>
      advanceSession(
        createTimer(MINUTE),
        DEFAULT_POMODORO_PREFS,
        advanceReading(start, elapsedMs),
      ).state;
    expect([getState(MINUTE - 1), getState(MINUTE)]).toEqual([
      "running",
      "finished",
    ]);
  });

  test("ignores a second start", () => {
    const timer = createTimer(10 * MINUTE);
    expect(startTimer(timer, MINUTE, getReadingAfter(1))).toBe(timer);
  });

  test("extends while running", () => {
    const reading = getReadingAfter(2);
    expect(
      getRemainingMs(
        extendTimer(createTimer(10 * MINUTE), MINUTE, reading),
        reading,
      ),
    ).toBe(9 * MINUTE);
  });

  test("runs again for the extension after finishing", () => {
    const reading = getReadingAfter(5);
    const finished = advanceSession(
      createTimer(2 * MINUTE),
      DEFAULT_POMODORO_PREFS,
      reading,
    );
    expect(extendTimer(finished, MINUTE, reading)).toMatchObject({
      state: "running",
      durationMs: MINUTE,
      accumulatedMs: 0,
    });
  });

  test("does not extend past 99:59:59", () => {
    const timer = createTimer(MAX_DURATION_MS);
    expect(extendTimer(timer, MINUTE, start)).toBe(timer);
  });
});

describe("stopwatch", () => {
  test("reads 21:00 after 1 minute in use and 20 locked", () => {
    expect(getElapsedMs(createStopwatch(), getReadingAfter(21))).toBe(
      21 * MINUTE,
    );
  });

  test("records the total at each lap", () => {
    const stopwatch = recordLap(
      recordLap(createStopwatch(), getReadingAfter(1)),
      getReadingAfter(3),
    );
    expect(stopwatch.laps).toEqual([MINUTE, 3 * MINUTE]);
  });

  test("records no lap while paused", () => {
    const stopwatch = pauseSession(createStopwatch(), getReadingAfter(1));
    expect(recordLap(stopwatch, getReadingAfter(2)).laps).toEqual([]);
  });

  test("records no more than 999 laps", () => {
    const stopwatch = { ...createStopwatch(), laps: Array(999).fill(0) };
    expect(recordLap(stopwatch, getReadingAfter(1)).laps).toHaveLength(999);
  });
});

test("elapsed time equals running time under any order of pauses, restarts and time changes", () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom("wait", "pause", "resume", "reboot", "setTime"),
    durationMs: fc.integer({ min: -90 * MINUTE, max: 90 * MINUTE }),
  });
  fc.assert(
    fc.property(
      instantArbitrary,
      fc.array(eventArbitrary, { maxLength: 30, size: "max" }),
      (nowMs, events) => {
        let reading = { ...start, nowMs };
        let session = runSession(createIdleSession("stopwatch"), reading);
        let expectedMs = 0;
        for (const { type, durationMs } of events) {
          const isRunning = session.state === "running";
          if (type === "wait") {
            reading = advanceReading(reading, Math.abs(durationMs));
            expectedMs += isRunning ? Math.abs(durationMs) : 0;
          } else if (type === "pause") {
            session = pauseSession(session, reading);
          } else if (type === "resume") {
            session = resumeSession(session, reading);
          } else {
            reading =
              type === "reboot"
                ? rebootReading(reading)
                : shiftSystemTime(reading, durationMs);
            session = isRunning ? runSession(session, reading) : session;
          }
          session = timerSessionSchema.parse(
            JSON.parse(JSON.stringify(session)),
          );
          expect(getElapsedMs(session, reading)).toBe(expectedMs);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
