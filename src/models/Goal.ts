import * as v from "valibot";

import { instantSchema } from "./dateSchemas";
import { createTextSchema, idSchema } from "./fieldSchemas";
import { REPEATS } from "./WidgetSnapshot";

export const MAX_GOAL_COUNT = 500;
export const MAX_GOAL_TITLE_LENGTH = 40;

export const goalSchema = v.object({
  id: idSchema,
  title: createTextSchema(MAX_GOAL_TITLE_LENGTH),
  targetAt: instantSchema,
  repeat: v.picklist(REPEATS),
  createdAt: instantSchema,
});

export type Goal = v.InferOutput<typeof goalSchema>;

/** Only a new goal needs a future target. `getNowMs` is read at validation time. */
export function createNewGoalSchema(getNowMs: () => number) {
  return v.object({
    ...goalSchema.entries,
    targetAt: v.pipe(
      instantSchema,
      v.check((targetAt) => Date.parse(targetAt) > getNowMs(), "notInFuture"),
    ),
  });
}
