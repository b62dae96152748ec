import * as z from "zod/mini";

import { timeOfDaySchema } from "./fieldSchemas";

export const DIM_LEVEL_RANGE = { min: 0.05, max: 1 };

export const deskSettingsSchema = z.object({
  /** Screen brightness while the desk clock is dimmed. */
  dimLevel: z
    .number()
    .check(z.gte(DIM_LEVEL_RANGE.min), z.lte(DIM_LEVEL_RANGE.max)),
  redMode: z.boolean(),
  /** Inclusive. Equal to `nightEnd` when there is no night window. */
  nightStart: timeOfDaySchema,
  /** Exclusive. */
  nightEnd: timeOfDaySchema,
  /** Applies `dimLevel` inside the night window. */
  autoNight: z.boolean(),
  /** Applies red mode inside the night window. */
  autoRedMode: z.boolean(),
});

export type DeskSettings = z.infer<typeof deskSettingsSchema>;

export const DEFAULT_DESK_SETTINGS: DeskSettings = {
  dimLevel: 0.2,
  redMode: false,
  nightStart: "22:00",
  nightEnd: "07:00",
  autoNight: true,
  autoRedMode: false,
};
