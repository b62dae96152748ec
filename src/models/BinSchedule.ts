import * as v from "valibot";

import { createTextSchema } from "./createTextSchema";
import { instantSchema } from "./dateSchemas";
import { idSchema, timeOfDaySchema } from "./fieldSchemas";
import { snapshotBinSchema } from "./WidgetSnapshot";

export const MAX_BIN_SCHEDULE_COUNT = 50;
export const MAX_BIN_COUNT = 12;
export const MAX_BIN_SCHEDULE_NAME_LENGTH = 40;
export const MAX_BIN_LABEL_LENGTH = 20;
export const DEFAULT_REMINDER_TIME = "19:00";

export const binSchema = v.object({
  ...snapshotBinSchema.entries,
  label: createTextSchema(MAX_BIN_LABEL_LENGTH),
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
