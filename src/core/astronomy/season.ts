import type { Hemisphere } from "../../models/City";

export const SEASONS = ["winter", "spring", "summer", "autumn"] as const;

export type Season = (typeof SEASONS)[number];

/** December to February is winter in the north and summer in the south. */
export function getSeason(month: number, hemisphere: Hemisphere): Season {
  const northernIndex = Math.floor((month % 12) / 3);
  return SEASONS[(northernIndex + (hemisphere === "S" ? 2 : 0)) % 4];
}
