import * as z from "zod/mini";

import { createTextSchema, idSchema, instantSchema } from "./fieldSchemas";
import { REPEATS } from "./WidgetSnapshot";

export const MAX_GOAL_COUNT = 500;
export const MAX_GOAL_TITLE_LENGTH = 40;

export const goalSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_GOAL_TITLE_LENGTH),
  targetAt: instantSchema,
  repeat: z.enum(REPEATS),
  createdAt: instantSchema,
});

export type Goal = z.infer<typeof goalSchema>;

/** Only a new goal needs a future target. `getNowMs` is read at validation time. */
export function createNewGoalSchema(getNowMs: () => number) {
  return z.extend(goalSchema, {
    targetAt: instantSchema.check(
      z.refine((targetAt) => Date.parse(targetAt) > getNowMs(), {
        error: "notInFuture",
      }),
    ),
  });
}
