import * as v from "valibot";

import { calendarDateSchema, instantSchema } from "./dateSchemas";
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timeOfDaySchema,
} from "./fieldSchemas";

export const MAX_BIN_SCHEDULE_COUNT = 50;
export const MAX_BIN_COUNT = 12;
export const MAX_BIN_SCHEDULE_NAME_LENGTH = 40;
export const MAX_BIN_LABEL_LENGTH = 20;
export const EVERY_WEEKS_RANGE = { min: 1, max: 8 };
export const DEFAULT_REMINDER_TIME = "19:00";

export const binSchema = v.object({
  id: idSchema,
  label: createTextSchema(MAX_BIN_LABEL_LENGTH),
  /** "#RRGGBB". */
  colour: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i)),
  /** ISO weekday: 1 is Monday. */
  weekday: createIntegerSchema({ min: 1, max: 7 }),
  everyWeeks: createIntegerSchema(EVERY_WEEKS_RANGE),
  /** "YYYY-MM-DD". */
  firstDate: calendarDateSchema,
});

export const binScheduleSchema = v.object({
  id: idSchema,
  name: createTextSchema(MAX_BIN_SCHEDULE_NAME_LENGTH),
  /** In display order. */
  bins: v.pipe(
    v.array(binSchema),
    v.minLength(1, "required"),
    v.maxLength(MAX_BIN_COUNT, "tooMany"),
  ),
  /** Time of the reminder on the day before a collection. Null for no reminder. */
  reminderTime: v.nullable(timeOfDaySchema),
  createdAt: instantSchema,
});

export type Bin = v.InferOutput<typeof binSchema>;
export type BinSchedule = v.InferOutput<typeof binScheduleSchema>;
