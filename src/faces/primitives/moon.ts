import { getMoonAgeDays, SYNODIC_MONTH_DAYS } from "../../core/astronomy/moon";
import type { CalendarDate } from "../../core/time/calendarDate";
import { toEpochDay } from "../../core/time/calendarDate";
import { DAY_MS } from "../../core/time/constants";
import type { Hemisphere } from "../../models/City";
import type { Point } from "../scene";
import { formatPath } from "./paths";

/** Returns the outline of the moon's lit part. A waxing moon is lit on the right in the north and on the left in the south. */
export function createMoonPhasePath(
  center: Point,
  radius: number,
  ageDays: number,
  hemisphere: Hemisphere = "N",
): string {
  const phase = ageDays / SYNODIC_MONTH_DAYS;
  const isLitOnRight = phase < 0.5 === (hemisphere === "N");
  const terminatorOffset = Math.cos(2 * Math.PI * phase);
  const isCrescent = terminatorOffset > 0;
  const terminatorRadius = Math.max(0.01, Math.abs(terminatorOffset) * radius);
  const limbSweep = isLitOnRight ? 1 : 0;
  const terminatorSweep = isCrescent ? 1 - limbSweep : limbSweep;
  const { x, y } = center;
  return formatPath`M${x} ${y - radius}A${radius} ${radius} 0 0 ${limbSweep} ${x} ${y + radius}A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} ${x} ${y - radius}Z`;
}

/** Returns the moon's age at noon UTC on `date`, for art that is painted once a day. */
export function getNoonMoonAgeDays(date: CalendarDate): number {
  return getMoonAgeDays((toEpochDay(date) + 0.5) * DAY_MS);
}

const PHASE_NAMES = [
  "New moon",
  "Waxing crescent",
  "First quarter",
  "Waxing gibbous",
  "Full moon",
  "Waning gibbous",
  "Last quarter",
  "Waning crescent",
];

/** A principal phase lasts for the day nearest to it. */
export function getPhaseName(ageDays: number): string {
  const quarterDays = SYNODIC_MONTH_DAYS / 4;
  const nearestQuarter = Math.round(ageDays / quarterDays);
  const isPrincipal = Math.abs(ageDays - nearestQuarter * quarterDays) <= 0.5;
  return PHASE_NAMES[
    isPrincipal
      ? (2 * nearestQuarter) % 8
      : 2 * Math.floor(ageDays / quarterDays) + 1
  ];
}
