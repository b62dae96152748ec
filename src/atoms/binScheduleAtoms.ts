import { atom } from "jotai";
import * as v from "valibot";

import {
  BIN_SCHEDULE_TABLE,
  deleteBinSchedule,
  readBinSchedules,
  writeBinSchedule,
} from "../core/storage/binScheduleRepository";
import type { BinSchedule } from "../models/BinSchedule";
import {
  binScheduleSchema,
  MAX_BIN_SCHEDULE_COUNT,
} from "../models/BinSchedule";
import { servicesAtom } from "./servicesAtom";
import { reportDamagedRowsAtom, writeQueueAtom } from "./storageAtoms";
import { upsertById } from "./upsertById";

/** In order of creation. */
export const binSchedulesAtom = atom<BinSchedule[]>([]);

export const loadBinSchedulesAtom = atom(null, async (get, set) => {
  const result = await readBinSchedules(get(servicesAtom).sql);
  set(reportDamagedRowsAtom, BIN_SCHEDULE_TABLE.name, result);
  set(binSchedulesAtom, result.records);
});

export const saveBinScheduleAtom = atom(
  null,
  (get, set, schedule: BinSchedule) =>
    get(writeQueueAtom)(async (): Promise<"saved" | "limitReached"> => {
      const current = get(binSchedulesAtom);
      const schedules = upsertById(
        current,
        v.parse(binScheduleSchema, schedule),
      );
      if (schedules.length > MAX_BIN_SCHEDULE_COUNT) {
        return "limitReached";
      }
      const previous = current.find(({ id }) => id === schedule.id);
      await get(servicesAtom).sql.runTransaction((executor) =>
        writeBinSchedule(executor, schedule, previous),
      );
      set(binSchedulesAtom, schedules);
      return "saved";
    }),
);

export const deleteBinScheduleAtom = atom(
  null,
  (get, set, scheduleId: string) =>
    get(writeQueueAtom)(async () => {
      await get(servicesAtom).sql.runTransaction((executor) =>
        deleteBinSchedule(executor, scheduleId),
      );
      set(binSchedulesAtom, (schedules) =>
        schedules.filter(({ id }) => id !== scheduleId),
      );
    }),
);
