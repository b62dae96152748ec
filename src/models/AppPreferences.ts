import * as z from "zod/mini";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const HOUR_FORMATS = ["system", "hour12", "hour24"] as const;

/** A missing or invalid field takes its default without affecting the others. */
const appPreferencesSchema = z.object({
  theme: z.catch(z.enum(THEME_PREFERENCES), "system"),
  hourFormat: z.catch(z.enum(HOUR_FORMATS), "system"),
  isCalendarEnabled: z.catch(z.boolean(), false),
  favouriteDesignIds: z.catch(z.array(z.string()), []),
});

export type AppPreferences = z.infer<typeof appPreferencesSchema>;

export const DEFAULT_PREFERENCES = appPreferencesSchema.parse({});

/** Returns the defaults when `json` is null or malformed. */
export function parsePreferences(json: string | null): AppPreferences {
  try {
    return appPreferencesSchema.parse(JSON.parse(json ?? "{}"));
  } catch {
    return DEFAULT_PREFERENCES;
  }
}
