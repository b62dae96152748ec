import type { Season } from "../../../core/astronomy/season";
import { getSeason } from "../../../core/astronomy/season";
import { addMonths } from "../../../core/time/calendarDate";
import { getMinuteOfDay } from "../../../core/time/timeOfDay";
import { toInstantMs, toLocalDateTime } from "../../../core/time/zonedTime";
import type { City } from "../../../models/City";

/** An absent field follows the present. */
export interface CityPreview {
  minuteOfDay?: number;
  season?: Season;
}

const SEASON_MONTH_OFFSETS = [0, 3, 6, 9];

/** Returns the next instant at which `city` has the previewed season and time of day. */
export function getCityPreviewMs(
  city: City,
  { minuteOfDay, season }: CityPreview,
  nowMs: number,
): number {
  if (minuteOfDay === undefined && season === undefined) {
    return nowMs;
  }
  const local = toLocalDateTime(nowMs, city.tz);
  const date = SEASON_MONTH_OFFSETS.map((offset) =>
    addMonths(local, offset),
  ).find(({ month }) => getSeason(month, city.hemisphere) === season);
  const minutes = minuteOfDay ?? getMinuteOfDay(local);
  return toInstantMs(
    { ...local, ...date, hour: Math.floor(minutes / 60), minute: minutes % 60 },
    city.tz,
  );
}
