import * as v from "valibot";

import { isSupportedTimeZone } from "../core/time/zonedTime";
import { createTextSchema } from "./createTextSchema";
import { createIntegerSchema, idSchema } from "./fieldSchemas";

export const MAX_WORLD_TIME_COUNT = 4;
export const MAX_WORLD_TIME_LABEL_LENGTH = 30;

export const worldTimeSchema = v.object({
  id: idSchema,
  /** IANA zone name. */
  tz: v.pipe(v.string(), v.check(isSupportedTimeZone)),
  label: createTextSchema(MAX_WORLD_TIME_LABEL_LENGTH),
  position: createIntegerSchema({ min: 0, max: MAX_WORLD_TIME_COUNT - 1 }),
});

export type WorldTime = v.InferOutput<typeof worldTimeSchema>;
