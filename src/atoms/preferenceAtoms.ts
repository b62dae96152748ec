import { atom } from "jotai";

import type { AppPreferences } from "../models/AppPreferences";
import {
  DEFAULT_PREFERENCES,
  parsePreferences,
} from "../models/AppPreferences";
import { servicesAtom } from "./servicesAtom";
import { writeQueueAtom } from "./storageAtoms";

const PREFERENCES_KEY = "preferences";

type PreferencesUpdate =
  | Partial<AppPreferences>
  | ((current: AppPreferences) => Partial<AppPreferences>);

const preferencesAtom = atom(DEFAULT_PREFERENCES);
const systemHour24Atom = atom(true);

export const localeAtom = atom("en");
export const themePreferenceAtom = atom((get) => get(preferencesAtom).theme);
export const hourFormatAtom = atom((get) => get(preferencesAtom).hourFormat);
export const isCalendarEnabledAtom = atom(
  (get) => get(preferencesAtom).isCalendarEnabled,
);
export const favouriteDesignIdsAtom = atom(
  (get) => get(preferencesAtom).favouriteDesignIds,
);
export const pendingAssignmentsAtom = atom(
  (get) => get(preferencesAtom).pendingAssignments,
);

/** The default for new assignments, and the format of the app's own times. */
export const hour24Atom = atom((get) => {
  const hourFormat = get(hourFormatAtom);
  return hourFormat === "system"
    ? get(systemHour24Atom)
    : hourFormat === "hour24";
});

export const refreshSystemFormatAtom = atom(null, (get, set) => {
  const { clock } = get(servicesAtom);
  set(localeAtom, clock.getLocale());
  set(systemHour24Atom, clock.uses24HourClock());
});

export const loadPreferencesAtom = atom(null, async (get, set) => {
  const json = await get(servicesAtom).preferences.getItem(PREFERENCES_KEY);
  set(preferencesAtom, parsePreferences(json));
});

export const updatePreferencesAtom = atom(
  null,
  (get, set, update: PreferencesUpdate) =>
    get(writeQueueAtom)(async () => {
      const current = get(preferencesAtom);
      const updated = {
        ...current,
        ...(typeof update === "function" ? update(current) : update),
      };
      await get(servicesAtom).preferences.setItem(
        PREFERENCES_KEY,
        JSON.stringify(updated),
      );
      set(preferencesAtom, updated);
    }),
);

export const toggleFavouriteAtom = atom(null, (_get, set, designId: string) =>
  set(updatePreferencesAtom, ({ favouriteDesignIds }) => ({
    favouriteDesignIds: favouriteDesignIds.includes(designId)
      ? favouriteDesignIds.filter((id) => id !== designId)
      : [...favouriteDesignIds, designId],
  })),
);
