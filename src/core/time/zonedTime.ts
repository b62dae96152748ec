/** Converts between instants and wall-clock time without the engine's own zone, which Hermes caches. */
import { tzOffset } from "@date-fns/tz/tzOffset";

import timeZoneAliases from "../../data/timeZoneAliases.json";
import type { CalendarDate } from "./calendarDate";
import { toEpochDay } from "./calendarDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./constants";

export interface TimeOfDay {
  /** 0–23. */
  hour: number;
  minute: number;
}

export interface LocalDateTime extends CalendarDate, TimeOfDay {
  /** ISO weekday: 1 is Monday. */
  weekday: number;
}

const ALIASES: Record<string, string[] | undefined> = timeZoneAliases;
const MAX_CACHED_OFFSET_COUNT = 4000;
const acceptedZoneNames = new Map<string, string | undefined>();

/** Returns `timeZone` or the alias of it that this engine accepts: iOS has rejected "Asia/Kolkata". */
function findAcceptedZoneName(timeZone: string): string | undefined {
  const acceptedName =
    acceptedZoneNames.get(timeZone) ??
    [timeZone, ...(ALIASES[timeZone] ?? [])].find(
      (name) => !Number.isNaN(tzOffset(name, new Date(0))),
    );
  acceptedZoneNames.set(timeZone, acceptedName);
  return acceptedName;
}

/** An older phone does not know the newest zones. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return findAcceptedZoneName(timeZone) !== undefined;
}

/** Holds the offsets at UTC midnights, because each `tzOffset` call formats a date with Intl. */
const midnightOffsets = new Map<string, number>();

function getMidnightOffset(epochDay: number, zoneName: string): number {
  const key = `${zoneName} ${epochDay}`;
  let offset = midnightOffsets.get(key);
  if (offset === undefined) {
    if (midnightOffsets.size >= MAX_CACHED_OFFSET_COUNT) {
      midnightOffsets.clear();
    }
    offset = tzOffset(zoneName, new Date(epochDay * DAY_MS));
    midnightOffsets.set(key, offset);
  }
  return offset;
}

/** Returns minutes east of UTC. Throws a RangeError for a zone that the engine does not know. */
export function getUtcOffsetMinutes(
  instantMs: number,
  timeZone: string,
): number {
  const acceptedName = findAcceptedZoneName(timeZone);
  if (acceptedName === undefined) {
    throw new RangeError(`Unsupported timeZone "${timeZone}"`);
  }
  const epochDay = Math.floor(instantMs / DAY_MS);
  const offset = getMidnightOffset(epochDay, acceptedName);
  // No zone changes its offset twice in one day.
  return offset === getMidnightOffset(epochDay + 1, acceptedName)
    ? offset
    : tzOffset(acceptedName, new Date(instantMs));
}

export function toLocalDateTime(
  instantMs: number,
  timeZone: string,
): LocalDateTime {
  const offsetMs = getUtcOffsetMinutes(instantMs, timeZone) * MINUTE_MS;
  const shifted = new Date(instantMs + offsetMs);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay() || 7,
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** A repeated wall-clock time gives its first occurrence. A skipped one moves forward by the gap. */
export function toInstantMs(
  local: CalendarDate & TimeOfDay,
  timeZone: string,
): number {
  const wallMs =
    toEpochDay(local) * DAY_MS +
    local.hour * HOUR_MS +
    local.minute * MINUTE_MS;
  const offsetBefore = getUtcOffsetMinutes(wallMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMinutes(wallMs + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) =>
      getUtcOffsetMinutes(wallMs - offset * MINUTE_MS, timeZone) === offset,
  );
  return wallMs - (validOffset ?? offsetBefore) * MINUTE_MS;
}

export function floorToMinute(instantMs: number): number {
  return Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}
