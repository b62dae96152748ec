import * as z from "zod/mini";

import { isSupportedTimeZone } from "../core/time/zonedTime";
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
} from "./fieldSchemas";

export const MAX_WORLD_TIME_COUNT = 4;
export const MAX_WORLD_TIME_LABEL_LENGTH = 30;

export const worldTimeSchema = z.object({
  id: idSchema,
  /** IANA zone name. */
  tz: z.string().check(z.refine(isSupportedTimeZone)),
  label: createTextSchema(MAX_WORLD_TIME_LABEL_LENGTH),
  position: createIntegerSchema({ min: 0, max: MAX_WORLD_TIME_COUNT - 1 }),
});

export type WorldTime = z.infer<typeof worldTimeSchema>;
