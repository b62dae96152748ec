import * as v from "valibot";

import { HOUR_MS, SECOND_MS } from "../core/time/constants";
import { instantSchema } from "./dateSchemas";
import { createIntegerSchema, idSchema } from "./fieldSchemas";
import { POMODORO_RANGES } from "./PomodoroPrefs";

export const TIMER_KINDS = ["timer", "stopwatch", "pomodoro"] as const;
export const MAX_LAP_COUNT = 999;
/** 99:59:59. */
export const MAX_DURATION_MS = 100 * HOUR_MS - SECOND_MS;

export const durationSchema = createIntegerSchema({
  min: SECOND_MS,
  max: MAX_DURATION_MS,
});
const elapsedSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** There is one session of each kind. The three start fields are null unless `state` is "running". */
export const timerSessionSchema = v.object({
  id: idSchema,
  kind: v.picklist(TIMER_KINDS),
  state: v.picklist(["idle", "running", "paused", "finished"]),
  startedAt: v.nullable(instantSchema),
  /** The monotonic clock at `startedAt`. Valid only while the boot id equals `bootId`. */
  startedMonotonicMs: v.nullable(v.pipe(v.number(), v.finite())),
  bootId: v.nullable(v.string()),
  /** Time elapsed before `startedAt`; for a Pomodoro, within the current phase. */
  accumulatedMs: elapsedSchema,
  /** A Pomodoro phase fixes its length here when it begins, so edited lengths apply from the next phase. */
  durationMs: v.nullable(durationSchema),
  phase: v.nullable(v.picklist(["focus", "short", "long"])),
  round: createIntegerSchema(POMODORO_RANGES.roundsBeforeLong),
  /** Total elapsed milliseconds at each lap, oldest first. */
  laps: v.pipe(v.array(elapsedSchema), v.maxLength(MAX_LAP_COUNT)),
});

export type TimerSession = v.InferOutput<typeof timerSessionSchema>;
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
