/** The record models extend these schemas with text limits, which keeps the grapheme tables out of the widget scripts. */
import * as v from "valibot";

import { calendarDateSchema, instantSchema } from "./dateSchemas";
import { createIntegerSchema, idSchema } from "./fieldSchemas";
import { SURFACES } from "./Surface";

export const SNAPSHOT_VERSION = 1;
export const MAX_EVENT_COUNT = 3;
export const REPEATS = ["none", "weekly", "monthly"] as const;
export const EVERY_WEEKS_RANGE = { min: 1, max: 8 };

export const snapshotAssignmentSchema = v.object({
  surface: v.picklist(SURFACES),
  designId: v.string(),
  showSeconds: v.boolean(),
  hour24: v.boolean(),
  showEvents: v.boolean(),
  goalId: v.optional(v.string()),
  binScheduleId: v.optional(v.string()),
  cityId: v.optional(v.string()),
});

export const snapshotGoalSchema = v.object({
  id: idSchema,
  title: v.string(),
  targetAt: instantSchema,
  repeat: v.picklist(REPEATS),
  createdAt: instantSchema,
});

export const snapshotBinSchema = v.object({
  id: idSchema,
  label: v.string(),
  /** "#RRGGBB". */
  colour: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i)),
  /** ISO weekday: 1 is Monday. */
  weekday: createIntegerSchema({ min: 1, max: 7 }),
  everyWeeks: createIntegerSchema(EVERY_WEEKS_RANGE),
  /** "YYYY-MM-DD". */
  firstDate: calendarDateSchema,
});

export const snapshotBinScheduleSchema = v.object({
  id: idSchema,
  name: v.string(),
  bins: v.array(snapshotBinSchema),
});

export type SnapshotAssignment = v.InferOutput<typeof snapshotAssignmentSchema>;
export type SnapshotGoal = v.InferOutput<typeof snapshotGoalSchema>;
export type SnapshotBin = v.InferOutput<typeof snapshotBinSchema>;
export type SnapshotBinSchedule = v.InferOutput<
  typeof snapshotBinScheduleSchema
>;

/**
 * `start` and `end` are ISO 8601 instants, or "YYYY-MM-DD" when `allDay` is true.
 * `end` is exclusive: an all-day event on 10 March ends on 11 March.
 */
export interface CalendarEvent {
  title: string;
  start: string;
  end: string;
  allDay: boolean;
}

/** Everything that a widget needs. The app writes it as JSON after each change. */
export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  /** BCP 47 tag, such as "en-GB". */
  locale: string;
  assignments: SnapshotAssignment[];
  goals: SnapshotGoal[];
  binSchedules: SnapshotBinSchedule[];
  /** Null when calendar access is off. */
  events: CalendarEvent[] | null;
}
