import { atom } from "jotai";

import { createSerialQueue } from "../core/async/createSerialQueue";
import type { ReadResult } from "../core/storage/table";

/** Orders read-modify-write actions, so that each one sees the result of the last. Tasks must not nest. */
export const writeQueueAtom = atom(() => createSerialQueue());

const damagedCountsByTableAtom = atom<Record<string, number>>({});

export const damagedRowCountAtom = atom((get) =>
  Object.values(get(damagedCountsByTableAtom)).reduce(
    (total, count) => total + count,
    0,
  ),
);

/** Records how many rows of `tableName` failed validation, so that the user can be told. */
export const reportDamagedRowsAtom = atom(
  null,
  (_get, set, tableName: string, { damagedCount }: ReadResult<unknown>) => {
    set(damagedCountsByTableAtom, (counts) => ({
      ...counts,
      [tableName]: damagedCount,
    }));
  },
);
