import { countDaysBetween } from "../../../core/time/calendarDate";
import type { LocalDateTime } from "../../../core/time/zonedTime";
import {
  getUtcOffsetMinutes,
  toLocalDateTime,
} from "../../../core/time/zonedTime";

export interface ZoneComparison {
  localDateTime: LocalDateTime;
  /** Positive when the zone is ahead of the phone's. */
  offsetMinutes: number;
  /** -2 to 2, because UTC offsets span 26 hours. 1 is tomorrow. */
  dayOffset: number;
}

export function compareZones(
  nowMs: number,
  timeZone: string,
  phoneTimeZone: string,
): ZoneComparison {
  const localDateTime = toLocalDateTime(nowMs, timeZone);
  return {
    localDateTime,
    offsetMinutes:
      getUtcOffsetMinutes(nowMs, timeZone) -
      getUtcOffsetMinutes(nowMs, phoneTimeZone),
    dayOffset: countDaysBetween(
      toLocalDateTime(nowMs, phoneTimeZone),
      localDateTime,
    ),
  };
}
