import type { PomodoroPrefs } from "../../models/PomodoroPrefs";
import { pomodoroPrefsSchema } from "../../models/PomodoroPrefs";
import type { TimerSession } from "../../models/TimerSession";
import { timerSessionSchema } from "../../models/TimerSession";
import type { Table } from "./table";

export const POMODORO_PREFS_TABLE: Table<PomodoroPrefs> = {
  name: "pomodoro_prefs",
  schema: pomodoroPrefsSchema,
  singletonId: "default",
  fields: {
    focusMin: "number",
    shortBreakMin: "number",
    longBreakMin: "number",
    roundsBeforeLong: "number",
  },
};

export const TIMER_SESSION_TABLE: Table<TimerSession> = {
  name: "timer_sessions",
  schema: timerSessionSchema,
  fields: {
    id: "text",
    kind: "text",
    state: "text",
    startedAt: "text",
    startedMonotonicMs: "number",
    bootId: "text",
    accumulatedMs: "number",
    durationMs: "number",
    phase: "text",
    round: "number",
    laps: "json",
  },
};
