/** The values that the instruments show for a time of day. */
import { getTimeParts, toHour12 } from "../../../core/time/formatting";
import { getFractionOfDay } from "../../../core/time/timeOfDay";
import type { TimeOfDay } from "../../../core/time/zonedTime";
import type { FaceInput } from "../../FaceInput";
import { createRange } from "../../primitives/geometry";

export function getRemainingFractionOfDay(time: TimeOfDay): number {
  return 1 - getFractionOfDay(time);
}

/** Returns 1–12, in 24-hour time too. */
export function getGear({ hour }: TimeOfDay): number {
  return toHour12(hour);
}

/** Returns degrees clockwise from north. The minutes do not affect it. */
export function getHeadingDegrees({ hour }: TimeOfDay): number {
  return (hour % 12) * 30;
}

export function getMinuteFraction({ minute }: TimeOfDay): number {
  return minute / 60;
}

export function getHourScaleMaximum(hour24: boolean): number {
  return hour24 ? 24 : 12;
}

/** Returns the position of the whole hour on a scale from 0 to `getHourScaleMaximum(hour24)`. */
export function getHourFraction({ hour }: TimeOfDay, hour24: boolean): number {
  return (hour24 ? hour : toHour12(hour)) / getHourScaleMaximum(hour24);
}

export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Returns `intervalCount` + 1 evenly spaced labels from 0 to `maximum`. */
export function listScaleLabels(
  maximum: number,
  intervalCount: number,
): string[] {
  return createRange(intervalCount + 1).map((index) =>
    String((index * maximum) / intervalCount),
  );
}

export interface Channel {
  name: "hours" | "minutes";
  text: string;
  fraction: number;
  maximum: number;
}

/** Returns the readings of an instrument that has one scale for the hours and one for the minutes. */
export function listChannels({ localDateTime, hour24 }: FaceInput): Channel[] {
  const { hours, minutes } = getTimeParts(localDateTime, hour24);
  return [
    {
      name: "hours",
      text: hours,
      fraction: getHourFraction(localDateTime, hour24),
      maximum: getHourScaleMaximum(hour24),
    },
    {
      name: "minutes",
      text: minutes,
      fraction: getMinuteFraction(localDateTime),
      maximum: 60,
    },
  ];
}
