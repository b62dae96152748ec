import type { Getter, Setter } from "jotai";
import { atom } from "jotai";

import { createSerialQueue } from "../core/async/createSerialQueue";
import type { ReadResult, Table } from "../core/storage/table";
import { readRecords } from "../core/storage/table";
import { servicesAtom } from "./servicesAtom";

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

/** Returns the valid records of `table`, and reports its damaged rows. */
export async function loadRecords<Item>(
  get: Getter,
  set: Setter,
  table: Table<Item>,
): Promise<Item[]> {
  const result = await readRecords(get(servicesAtom).sql, table);
  set(reportDamagedRowsAtom, table.name, result);
  return result.records;
}
