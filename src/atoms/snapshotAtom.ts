import { atom } from "jotai";

import type { WidgetSnapshot } from "../models/WidgetSnapshot";
import { SNAPSHOT_VERSION } from "../models/WidgetSnapshot";
import { assignmentsAtom } from "./assignmentAtoms";
import { binSchedulesAtom } from "./binScheduleAtoms";
import { calendarEventsAtom } from "./calendarAtoms";
import { goalsAtom } from "./goalAtoms";
import { localeAtom } from "./preferenceAtoms";

/** The atoms that it reads change only after a commit, so the snapshot never runs ahead of the database. */
export const snapshotAtom = atom((get): WidgetSnapshot => ({
  version: SNAPSHOT_VERSION,
  locale: get(localeAtom),
  assignments: get(assignmentsAtom),
  goals: get(goalsAtom),
  binSchedules: get(binSchedulesAtom).map(({ id, name, bins }) => ({
    id,
    name,
    bins,
  })),
  events: get(calendarEventsAtom),
}));
