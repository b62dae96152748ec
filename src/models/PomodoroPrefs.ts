import * as v from "valibot";

import { createIntegerSchema } from "./fieldSchemas";

export const POMODORO_FIELDS = [
  "focusMin",
  "shortBreakMin",
  "longBreakMin",
  "roundsBeforeLong",
] as const;

export const POMODORO_RANGES = {
  focusMin: { min: 1, max: 120 },
  shortBreakMin: { min: 1, max: 60 },
  longBreakMin: { min: 1, max: 60 },
  roundsBeforeLong: { min: 1, max: 10 },
};

export const pomodoroPrefsSchema = v.object({
  focusMin: createIntegerSchema(POMODORO_RANGES.focusMin),
  shortBreakMin: createIntegerSchema(POMODORO_RANGES.shortBreakMin),
  longBreakMin: createIntegerSchema(POMODORO_RANGES.longBreakMin),
  roundsBeforeLong: createIntegerSchema(POMODORO_RANGES.roundsBeforeLong),
});

export type PomodoroPrefs = v.InferOutput<typeof pomodoroPrefsSchema>;

export const DEFAULT_POMODORO_PREFS: PomodoroPrefs = {
  focusMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  roundsBeforeLong: 4,
};
