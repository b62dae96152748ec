import * as v from "valibot";

import { timeOfDaySchema } from "./fieldSchemas";

const DIM_LEVEL_RANGE = { min: 0.05, max: 1 };

export const deskSettingsSchema = v.object({
  /** Screen brightness while the desk clock is dimmed. */
  dimLevel: v.pipe(
    v.number(),
    v.minValue(DIM_LEVEL_RANGE.min),
    v.maxValue(DIM_LEVEL_RANGE.max),
  ),
  redMode: v.boolean(),
  /** Inclusive. Equal to `nightEnd` when there is no night window. */
  nightStart: timeOfDaySchema,
  /** Exclusive. */
  nightEnd: timeOfDaySchema,
  /** Applies `dimLevel` inside the night window. */
  autoNight: v.boolean(),
  /** Applies red mode inside the night window. */
  autoRedMode: v.boolean(),
});

export type DeskSettings = v.InferOutput<typeof deskSettingsSchema>;

export const DEFAULT_DESK_SETTINGS: DeskSettings = {
  dimLevel: 0.2,
  redMode: false,
  nightStart: "22:00",
  nightEnd: "07:00",
  autoNight: true,
  autoRedMode: false,
};
