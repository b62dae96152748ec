import { SECOND_MS } from "../../../core/time/constants";
import { padTwoDigits } from "../../../core/time/formatting";

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

const KEYPAD_DIGIT_COUNT = 6;

/** Rounds down to the second. */
export function splitDuration(durationMs: number): DurationParts {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Returns "05:09" or "1:05:09". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const hoursText = hours > 0 ? `${hours}:` : "";
  return `${hoursText}${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** Returns "05:09.42". */
export function formatPreciseDuration(durationMs: number): string {
  const hundredths = Math.floor((durationMs % SECOND_MS) / 10);
  return `${formatDuration(durationMs)}.${padTwoDigits(hundredths)}`;
}

/** Drops leading zeros, and ignores digits past the sixth. */
export function appendDigits(digits: string, typedDigits: string): string {
  return (digits + typedDigits).replace(/^0+/, "").slice(0, KEYPAD_DIGIT_COUNT);
}

/** Digits fill from the right, so "130" is 1 min 30 s. Minutes and seconds can exceed 59. */
export function splitDigits(digits: string): DurationParts {
  const value = Number(digits);
  return {
    hours: Math.floor(value / 10_000),
    minutes: Math.floor(value / 100) % 100,
    seconds: value % 100,
  };
}

export function toDurationMs(parts: DurationParts): number {
  return ((parts.hours * 60 + parts.minutes) * 60 + parts.seconds) * SECOND_MS;
}

/** The inverse of `splitDigits` and `toDurationMs`. */
export function toDigits(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return appendDigits("", [hours, minutes, seconds].map(padTwoDigits).join(""));
}
