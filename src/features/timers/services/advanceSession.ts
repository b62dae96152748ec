import type { PomodoroPrefs } from "../../../models/PomodoroPrefs";
import type { TimerSession } from "../../../models/TimerSession";
import { getNextStep } from "./pomodoro";
import type { ClockSample } from "./session";
import { finishSession, getElapsedMs, runSession } from "./session";

/**
 * Applies every timer end and phase end up to `sample`, however long the app was closed.
 * Returns `session` itself when none has passed.
 */
export function advanceSession(
  session: TimerSession,
  prefs: PomodoroPrefs,
  sample: ClockSample,
): TimerSession {
  if (session.state !== "running" || session.durationMs === null) {
    return session;
  }
  const overrunMs = getElapsedMs(session, sample) - session.durationMs;
  if (overrunMs < 0) {
    return session;
  }
  const nextStep = getNextStep(session, prefs);
  if (!nextStep) {
    return finishSession(session);
  }
  const advanced = {
    ...runSession(session, sample),
    ...nextStep,
    accumulatedMs: overrunMs,
  };
  return advanceSession(advanced, prefs, sample);
}
