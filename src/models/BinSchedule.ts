import * as z from "zod/mini";

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  timeOfDaySchema,
} from "./fieldSchemas";

export const MAX_BIN_SCHEDULE_COUNT = 50;
export const MAX_BIN_COUNT = 12;
export const MAX_BIN_SCHEDULE_NAME_LENGTH = 40;
export const MAX_BIN_LABEL_LENGTH = 20;
export const EVERY_WEEKS_RANGE = { min: 1, max: 8 };
export const DEFAULT_REMINDER_TIME = "19:00";

export const binSchema = z.object({
  id: idSchema,
  label: createTextSchema(MAX_BIN_LABEL_LENGTH),
  /** "#RRGGBB". */
  colour: z.string().check(z.regex(/^#[0-9A-F]{6}$/i)),
  /** ISO weekday: 1 is Monday. */
  weekday: createIntegerSchema({ min: 1, max: 7 }),
  everyWeeks: createIntegerSchema(EVERY_WEEKS_RANGE),
  /** "YYYY-MM-DD". */
  firstDate: z.iso.date(),
});

export const binScheduleSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_BIN_SCHEDULE_NAME_LENGTH),
  /** In display order. */
  bins: z
    .array(binSchema)
    .check(
      z.minLength(1, { error: "required" }),
      z.maxLength(MAX_BIN_COUNT, { error: "tooMany" }),
    ),
  /** Time of the reminder on the day before a collection. Null for no reminder. */
  reminderTime: z.nullable(timeOfDaySchema),
  createdAt: instantSchema,
});

export type Bin = z.infer<typeof binSchema>;
export type BinSchedule = z.infer<typeof binScheduleSchema>;
