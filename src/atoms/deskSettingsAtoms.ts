import { atom } from "jotai";

import { DESK_SETTINGS_TABLE } from "../core/storage/deskClockTables";
import { writeRecord } from "../core/storage/table";
import type { DeskSettings } from "../models/DeskSettings";
import { DEFAULT_DESK_SETTINGS } from "../models/DeskSettings";
import { servicesAtom } from "./servicesAtom";
import { loadRecords, writeQueueAtom } from "./storageAtoms";

export const deskSettingsAtom = atom(DEFAULT_DESK_SETTINGS);

export const loadDeskSettingsAtom = atom(null, async (get, set) => {
  const records = await loadRecords(get, set, DESK_SETTINGS_TABLE);
  set(deskSettingsAtom, records[0] ?? DEFAULT_DESK_SETTINGS);
});

export const updateDeskSettingsAtom = atom(
  null,
  (get, set, changes: Partial<DeskSettings>) =>
    get(writeQueueAtom)(async () => {
      const settings = { ...get(deskSettingsAtom), ...changes };
      await get(servicesAtom).sql.runTransaction((executor) =>
        writeRecord(executor, DESK_SETTINGS_TABLE, settings),
      );
      set(deskSettingsAtom, settings);
    }),
);
