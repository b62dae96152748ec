import * as v from "valibot";

import { surfaceAssignmentSchema } from "./SurfaceAssignment";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const HOUR_FORMATS = ["system", "hour12", "hour24"] as const;

/** A missing or invalid field takes its default without affecting the others. */
const appPreferencesSchema = v.object({
  theme: v.fallback(v.picklist(THEME_PREFERENCES), "system"),
  hourFormat: v.fallback(v.picklist(HOUR_FORMATS), "system"),
  isCalendarEnabled: v.fallback(v.boolean(), false),
  favouriteDesignIds: v.fallback(v.array(v.string()), []),
  /** The choice that led to a purchase which awaits approval. */
  pendingAssignments: v.fallback(v.array(surfaceAssignmentSchema), []),
});

export type AppPreferences = v.InferOutput<typeof appPreferencesSchema>;

export const DEFAULT_PREFERENCES = v.parse(appPreferencesSchema, {});

/** Returns the defaults when `json` is null or malformed. */
export function parsePreferences(json: string | null): AppPreferences {
  try {
    return v.parse(appPreferencesSchema, JSON.parse(json ?? "{}"));
  } catch {
    return DEFAULT_PREFERENCES;
  }
}
