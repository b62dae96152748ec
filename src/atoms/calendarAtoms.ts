import { atom } from "jotai";

import type { Events } from "../core/platform/types";
import type { CalendarEvent } from "../models/WidgetSnapshot";
import { MAX_EVENT_COUNT } from "../models/WidgetSnapshot";
import {
  isCalendarEnabledAtom,
  updatePreferencesAtom,
} from "./preferenceAtoms";
import { servicesAtom } from "./servicesAtom";

export type CalendarStatus = "on" | "off" | "denied" | "revoked" | "failed";

interface CalendarReading {
  status: CalendarStatus;
  events: CalendarEvent[] | null;
}

/** Events are held in memory only. */
const calendarReadingAtom = atom<CalendarReading>({
  status: "off",
  events: null,
});
const latestRequestIdAtom = atom(0);

export const calendarStatusAtom = atom(
  (get) => get(calendarReadingAtom).status,
);
export const calendarEventsAtom = atom(
  (get) => get(calendarReadingAtom).events,
);

async function readCalendar(events: Events): Promise<CalendarReading> {
  try {
    return (await events.permission()) === "granted"
      ? { status: "on", events: await events.next(MAX_EVENT_COUNT) }
      : { status: "revoked", events: null };
  } catch (error) {
    console.error("Reading the calendar failed", error);
    return { status: "failed", events: null };
  }
}

/** Never prompts and never rejects. */
export const refreshCalendarAtom = atom(null, async (get, set) => {
  const requestId = get(latestRequestIdAtom) + 1;
  set(latestRequestIdAtom, requestId);
  // Dismissing the system prompt foregrounds the app, which must not clear "denied".
  const disabledStatus =
    get(calendarStatusAtom) === "denied" ? "denied" : "off";
  const reading: CalendarReading = get(isCalendarEnabledAtom)
    ? await readCalendar(get(servicesAtom).events)
    : { status: disabledStatus, events: null };
  // A slow read must not bring events back after access is turned off.
  if (get(latestRequestIdAtom) === requestId) {
    set(calendarReadingAtom, reading);
  }
});

/** Turning access on shows the system prompt if it has not been answered. */
export const setCalendarEnabledAtom = atom(
  null,
  async (get, set, isCalendarEnabled: boolean) => {
    if (
      isCalendarEnabled &&
      (await get(servicesAtom).events.requestPermission()) !== "granted"
    ) {
      set(calendarReadingAtom, { status: "denied", events: null });
      return;
    }
    await set(updatePreferencesAtom, { isCalendarEnabled });
    await set(refreshCalendarAtom);
  },
);
