import { atom } from "jotai";
import * as v from "valibot";

import { GOAL_TABLE } from "../core/storage/goalTable";
import { deleteRecord, writeRecord } from "../core/storage/table";
import type { Goal } from "../models/Goal";
import { goalSchema, MAX_GOAL_COUNT } from "../models/Goal";
import { servicesAtom } from "./servicesAtom";
import { loadRecords, writeQueueAtom } from "./storageAtoms";
import { upsertById } from "./upsertById";

/** In order of creation. */
export const goalsAtom = atom<Goal[]>([]);

export const loadGoalsAtom = atom(null, async (get, set) => {
  const records = await loadRecords(get, set, GOAL_TABLE);
  set(goalsAtom, records);
});

export const saveGoalAtom = atom(null, (get, set, goal: Goal) =>
  get(writeQueueAtom)(async (): Promise<"saved" | "limitReached"> => {
    const goals = upsertById(get(goalsAtom), v.parse(goalSchema, goal));
    if (goals.length > MAX_GOAL_COUNT) {
      return "limitReached";
    }
    await get(servicesAtom).sql.runTransaction((executor) =>
      writeRecord(executor, GOAL_TABLE, goal),
    );
    set(goalsAtom, goals);
    return "saved";
  }),
);

export const deleteGoalAtom = atom(null, (get, set, goalId: string) =>
  get(writeQueueAtom)(async () => {
    await get(servicesAtom).sql.runTransaction((executor) =>
      deleteRecord(executor, GOAL_TABLE, goalId),
    );
    set(goalsAtom, (goals) => goals.filter(({ id }) => id !== goalId));
  }),
);
