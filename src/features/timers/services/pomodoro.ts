import { MINUTE_MS } from "../../../core/time/constants";
import type { PomodoroPrefs } from "../../../models/PomodoroPrefs";
import type { PomodoroPhase, TimerSession } from "../../../models/TimerSession";
import { createIdleSession } from "../../../models/TimerSession";
import type { ClockSample } from "./session";
import { finishSession, isActiveSession, runSession } from "./session";

export interface PomodoroStep {
  phase: PomodoroPhase;
  round: number;
  durationMs: number;
}

const LENGTH_FIELDS = {
  focus: "focusMin",
  short: "shortBreakMin",
  long: "longBreakMin",
} as const;

function createStep(
  phase: PomodoroPhase,
  round: number,
  prefs: PomodoroPrefs,
): PomodoroStep {
  return { phase, round, durationMs: prefs[LENGTH_FIELDS[phase]] * MINUTE_MS };
}

/** Returns null after the long break. */
export function getNextStep(
  { phase, round }: Pick<TimerSession, "phase" | "round">,
  prefs: PomodoroPrefs,
): PomodoroStep | null {
  const isLastRound = round >= prefs.roundsBeforeLong;
  if (phase === "focus") {
    return createStep(isLastRound ? "long" : "short", round, prefs);
  }
  if (phase === "short") {
    // A short break is in the last round only when the round count was lowered during it.
    return isLastRound
      ? createStep("long", round, prefs)
      : createStep("focus", round + 1, prefs);
  }
  return null;
}

/** Returns the current step and those that follow it: every step when no Pomodoro is active. */
export function listRemainingSteps(
  session: TimerSession,
  prefs: PomodoroPrefs,
): PomodoroStep[] {
  const { phase, round, durationMs } = session;
  const steps: PomodoroStep[] = [];
  let step: PomodoroStep | null =
    isActiveSession(session) && phase !== null && durationMs !== null
      ? { phase, round, durationMs }
      : createStep("focus", 1, prefs);
  while (step) {
    steps.push(step);
    step = getNextStep(step, prefs);
  }
  return steps;
}

export function startPomodoro(
  session: TimerSession,
  prefs: PomodoroPrefs,
  sample: ClockSample,
): TimerSession {
  if (isActiveSession(session)) {
    return session;
  }
  const firstStep = createStep("focus", 1, prefs);
  return runSession({ ...createIdleSession("pomodoro"), ...firstStep }, sample);
}

/** A paused Pomodoro stays paused at the start of the next phase. */
export function skipPhase(
  session: TimerSession,
  prefs: PomodoroPrefs,
  sample: ClockSample,
): TimerSession {
  if (!isActiveSession(session)) {
    return session;
  }
  const nextStep = getNextStep(session, prefs);
  if (!nextStep) {
    return finishSession(session);
  }
  const skipped = { ...createIdleSession("pomodoro"), ...nextStep };
  return session.state === "running"
    ? runSession(skipped, sample)
    : { ...skipped, state: "paused" };
}
