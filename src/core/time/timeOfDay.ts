/** Converts the "HH:mm" text in which records store a time of day. */
import { padTwoDigits } from "./formatting";
import type { TimeOfDay } from "./zonedTime";

export function parseIsoTime(isoTime: string): TimeOfDay {
  const [hour, minute] = isoTime.split(":").map(Number);
  return { hour, minute };
}

export function formatIsoTime({ hour, minute }: TimeOfDay): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}
