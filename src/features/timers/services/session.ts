/** The state model that the timer, the stopwatch and the Pomodoro share. Every function is pure. */
import type { Clock } from "../../../core/platform/types";
import type { TimerSession } from "../../../models/TimerSession";
import {
  createIdleSession,
  MAX_DURATION_MS,
  MAX_LAP_COUNT,
} from "../../../models/TimerSession";

export interface ClockSample {
  nowMs: number;
  monotonicMs: number;
  bootId: string;
}

const NO_START = { startedAt: null, startedMonotonicMs: null, bootId: null };

export function sampleClock(clock: Clock): ClockSample {
  return {
    nowMs: clock.getNowMs(),
    monotonicMs: clock.getMonotonicMs(),
    bootId: clock.getBootId(),
  };
}

/** Uses the monotonic clock within one boot, and the system time across a restart. */
export function getElapsedMs(
  { accumulatedMs, bootId, startedAt, startedMonotonicMs }: TimerSession,
  sample: ClockSample,
): number {
  if (startedAt === null) {
    return accumulatedMs;
  }
  const sinceStartMs =
    bootId === sample.bootId && startedMonotonicMs !== null
      ? sample.monotonicMs - startedMonotonicMs
      : sample.nowMs - Date.parse(startedAt);
  return accumulatedMs + Math.max(0, Math.round(sinceStartMs));
}

export function getRemainingMs(
  session: TimerSession,
  sample: ClockSample,
): number {
  return Math.max(0, (session.durationMs ?? 0) - getElapsedMs(session, sample));
}

export function isActiveSession({ state }: TimerSession): boolean {
  return state === "running" || state === "paused";
}

/**
 * Runs the session from `sample` without changing its elapsed time. This starts or resumes it,
 * and realigns the start of a running one after a restart or a change of the system time.
 */
export function runSession(
  session: TimerSession,
  sample: ClockSample,
): TimerSession {
  return {
    ...session,
    state: "running",
    accumulatedMs: getElapsedMs(session, sample),
    startedAt: new Date(sample.nowMs).toISOString(),
    startedMonotonicMs: sample.monotonicMs,
    bootId: sample.bootId,
  };
}

export function pauseSession(
  session: TimerSession,
  sample: ClockSample,
): TimerSession {
  if (session.state !== "running") {
    return session;
  }
  const accumulatedMs = getElapsedMs(session, sample);
  return { ...session, ...NO_START, state: "paused", accumulatedMs };
}

export function resumeSession(
  session: TimerSession,
  sample: ClockSample,
): TimerSession {
  return session.state === "paused" ? runSession(session, sample) : session;
}

export function finishSession(session: TimerSession): TimerSession {
  const accumulatedMs = session.durationMs ?? 0;
  return { ...session, ...NO_START, state: "finished", accumulatedMs };
}

export function startTimer(
  session: TimerSession,
  durationMs: number,
  sample: ClockSample,
): TimerSession {
  return isActiveSession(session)
    ? session
    : runSession({ ...createIdleSession("timer"), durationMs }, sample);
}

export function canExtendTimer(
  { durationMs }: TimerSession,
  extensionMs: number,
): boolean {
  return (durationMs ?? 0) + extensionMs <= MAX_DURATION_MS;
}

/** A finished timer runs again for `extensionMs`. */
export function extendTimer(
  session: TimerSession,
  extensionMs: number,
  sample: ClockSample,
): TimerSession {
  if (session.state === "finished") {
    return startTimer(session, extensionMs, sample);
  }
  return session.durationMs !== null && canExtendTimer(session, extensionMs)
    ? { ...session, durationMs: session.durationMs + extensionMs }
    : session;
}

export function recordLap(
  session: TimerSession,
  sample: ClockSample,
): TimerSession {
  if (session.state !== "running" || session.laps.length >= MAX_LAP_COUNT) {
    return session;
  }
  // The system time can move back across a restart, and a split is never negative.
  const totalMs = Math.max(getElapsedMs(session, sample), ...session.laps);
  return { ...session, laps: [...session.laps, totalMs] };
}
