import { DAY_MS } from "../time/constants";

export const SYNODIC_MONTH_DAYS = 29.53;

/** The mean new moon of 18 January 2026. A recent epoch keeps the error of the rounded month small. */
const NEW_MOON_EPOCH_MS = Date.UTC(2026, 0, 18, 10, 45);

export function getMoonAgeDays(instantMs: number): number {
  const elapsedDays = (instantMs - NEW_MOON_EPOCH_MS) / DAY_MS;
  return (
    ((elapsedDays % SYNODIC_MONTH_DAYS) + SYNODIC_MONTH_DAYS) %
    SYNODIC_MONTH_DAYS
  );
}
