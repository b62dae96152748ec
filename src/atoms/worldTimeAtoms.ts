import { atom } from "jotai";
import { v4 as createUuid } from "uuid";

import { WORLD_TIME_TABLE } from "../core/storage/deskClockTables";
import { deleteRecord, writeRecord } from "../core/storage/table";
import type { WorldTime } from "../models/WorldTime";
import { MAX_WORLD_TIME_COUNT } from "../models/WorldTime";
import { servicesAtom } from "./servicesAtom";
import { loadRecords, writeQueueAtom } from "./storageAtoms";

/** In display order. */
export const worldTimesAtom = atom<WorldTime[]>([]);

export const loadWorldTimesAtom = atom(null, async (get, set) => {
  const records = await loadRecords(get, set, WORLD_TIME_TABLE);
  set(worldTimesAtom, records);
});

/** Stores the list that `update` returns, numbering its positions in order. */
const updateWorldTimesAtom = atom(
  null,
  (get, set, update: (current: WorldTime[]) => WorldTime[]) =>
    get(writeQueueAtom)(async () => {
      const current = get(worldTimesAtom);
      await get(servicesAtom).sql.runTransaction(async (executor) => {
        for (const { id } of current) {
          await deleteRecord(executor, WORLD_TIME_TABLE, id);
        }
        for (const [position, worldTime] of update(current).entries()) {
          await writeRecord(executor, WORLD_TIME_TABLE, {
            ...worldTime,
            position,
          });
        }
      });
      await set(loadWorldTimesAtom);
    }),
);

/** Does nothing when the list is full. */
export const addWorldTimeAtom = atom(
  null,
  (_get, set, tz: string, label: string) =>
    set(updateWorldTimesAtom, (current) =>
      current.length < MAX_WORLD_TIME_COUNT
        ? [
            ...current,
            { id: createUuid(), tz, label, position: current.length },
          ]
        : current,
    ),
);

export const renameWorldTimeAtom = atom(
  null,
  (_get, set, id: string, label: string) =>
    set(updateWorldTimesAtom, (current) =>
      current.map((worldTime) =>
        worldTime.id === id ? { ...worldTime, label } : worldTime,
      ),
    ),
);

export const moveWorldTimeAtom = atom(
  null,
  (_get, set, id: string, toIndex: number) =>
    set(updateWorldTimesAtom, (current) => {
      const others = current.filter((worldTime) => worldTime.id !== id);
      return [
        ...others.slice(0, toIndex),
        ...current.filter((worldTime) => worldTime.id === id),
        ...others.slice(toIndex),
      ];
    }),
);

export const removeWorldTimeAtom = atom(null, (_get, set, id: string) =>
  set(updateWorldTimesAtom, (current) =>
    current.filter((worldTime) => worldTime.id !== id),
  ),
);
