import type { PomodoroPrefs } from "../../../models/PomodoroPrefs";
import type { TimerSession } from "../../../models/TimerSession";
import { getNextStep } from "./pomodoro";
import type { ClockReading } from "./session";
import { finishSession, getElapsedMs, runSession } from "./session";

/**
 * Applies every timer end and phase end up to `reading`, however long the app was closed.
 * Returns `session` itself when none has passed.
 */
export function advanceSession(
  session: TimerSession,
  prefs: PomodoroPrefs,
  reading: ClockReading,
): TimerSession {
  if (session.state !== "running" || session.durationMs === null) {
    return session;
  }
  const overrunMs = getElapsedMs(session, reading) - session.durationMs;
  if (overrunMs < 0) {
    return session;
  }
  const nextStep = getNextStep(session, prefs);
  if (!nextStep) {
    return finishSession(session);
  }
  const advanced = {
    ...runSession(session, reading),
    ...nextStep,
    accumulatedMs: overrunMs,
  };
  return advanceSession(advanced, prefs, reading);
}
