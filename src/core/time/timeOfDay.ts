/** Conversions of a time of day. Records store it as "HH:mm". */
import { MINUTES_PER_DAY } from "./constants";
import { padTwoDigits } from "./formatting";
import type { TimeOfDay } from "./zonedTime";

export function parseIsoTime(isoTime: string): TimeOfDay {
  const [hour, minute] = isoTime.split(":").map(Number);
  return { hour, minute };
}

export function formatIsoTime({ hour, minute }: TimeOfDay): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** Returns minutes since midnight on the wall clock. */
export function getMinuteOfDay({ hour, minute }: TimeOfDay): number {
  return hour * 60 + minute;
}

/** Returns 0 at midnight and 0.5 at noon. */
export function getFractionOfDay(time: TimeOfDay): number {
  return getMinuteOfDay(time) / MINUTES_PER_DAY;
}
