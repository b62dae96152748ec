import * as v from "valibot";

import { createTextSchema } from "./createTextSchema";
import { instantSchema } from "./dateSchemas";
import { snapshotGoalSchema } from "./WidgetSnapshot";

export const MAX_GOAL_COUNT = 500;
export const MAX_GOAL_TITLE_LENGTH = 40;

export const goalSchema = v.object({
  ...snapshotGoalSchema.entries,
  title: createTextSchema(MAX_GOAL_TITLE_LENGTH),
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
