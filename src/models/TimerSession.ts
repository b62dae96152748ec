import * as z from "zod/mini";

import { HOUR_MS, SECOND_MS } from "../core/time/constants";
import { createIntegerSchema, idSchema, instantSchema } from "./fieldSchemas";
import { POMODORO_RANGES } from "./PomodoroPrefs";

export const TIMER_KINDS = ["timer", "stopwatch", "pomodoro"] as const;
export const MAX_LAP_COUNT = 999;
/** 99:59:59. */
export const MAX_DURATION_MS = 100 * HOUR_MS - SECOND_MS;

export const durationSchema = createIntegerSchema({
  min: SECOND_MS,
  max: MAX_DURATION_MS,
});
const elapsedSchema = z.int().check(z.gte(0));

/** There is one session of each kind. The three start fields are null unless `state` is "running". */
export const timerSessionSchema = z.object({
  id: idSchema,
  kind: z.enum(TIMER_KINDS),
  state: z.enum(["idle", "running", "paused", "finished"]),
  startedAt: z.nullable(instantSchema),
  /** The monotonic clock at `startedAt`. Valid only while the boot id equals `bootId`. */
  startedMonotonicMs: z.nullable(z.number()),
  bootId: z.nullable(z.string()),
  /** Time elapsed before `startedAt`; for a Pomodoro, within the current phase. */
  accumulatedMs: elapsedSchema,
  /** A Pomodoro phase fixes its length here when it begins, so edited lengths apply from the next phase. */
  durationMs: z.nullable(durationSchema),
  phase: z.nullable(z.enum(["focus", "short", "long"])),
  round: createIntegerSchema(POMODORO_RANGES.roundsBeforeLong),
  /** Total elapsed milliseconds at each lap, oldest first. */
  laps: z.array(elapsedSchema).check(z.maxLength(MAX_LAP_COUNT)),
});

export type TimerSession = z.infer<typeof timerSessionSchema>;
export type TimerKind = TimerSession["kind"];
export type PomodoroPhase = NonNullable<TimerSession["phase"]>;

export function createIdleSession(kind: TimerKind): TimerSession {
  return {
    id: kind,
    kind,
    state: "idle",
    startedAt: null,
    startedMonotonicMs: null,
    bootId: null,
    accumulatedMs: 0,
    durationMs: null,
    phase: null,
    round: 1,
    laps: [],
  };
}
