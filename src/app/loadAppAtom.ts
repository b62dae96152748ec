import { atom } from "jotai";

import { loadAssignmentsAtom } from "../atoms/assignmentAtoms";
import { loadBinSchedulesAtom } from "../atoms/binScheduleAtoms";
import { refreshCalendarAtom } from "../atoms/calendarAtoms";
import { loadDeskSettingsAtom } from "../atoms/deskSettingsAtoms";
import { loadEntitlementAtom } from "../atoms/entitlementAtoms";
import { loadGoalsAtom } from "../atoms/goalAtoms";
import {
  loadPreferencesAtom,
  refreshSystemFormatAtom,
} from "../atoms/preferenceAtoms";
import { servicesAtom } from "../atoms/servicesAtom";
import { loadWorldTimesAtom } from "../atoms/worldTimeAtoms";
import { migrateDatabase } from "../core/storage/migrateDatabase";
import { loadTimersAtom } from "../features/timers/atoms";

const LOADER_ATOMS = [
  loadAssignmentsAtom,
  loadBinSchedulesAtom,
  loadEntitlementAtom,
  loadGoalsAtom,
  loadDeskSettingsAtom,
  loadWorldTimesAtom,
  loadTimersAtom,
  refreshCalendarAtom,
];

/** Migrates the database and reads everything that the first screen and the snapshot need. */
export const loadAppAtom = atom(null, async (get, set) => {
  set(refreshSystemFormatAtom);
  await set(loadPreferencesAtom);
  await migrateDatabase(get(servicesAtom).sql);
  await Promise.all(LOADER_ATOMS.map((loaderAtom) => set(loaderAtom)));
});
