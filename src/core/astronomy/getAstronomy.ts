import { getPosition, getTimes } from "suncalc";

import type { City } from "../../models/City";
import { memoizeLatest } from "../cache/memoizeLatest";
import { DAY_MS, MINUTE_MS } from "../time/constants";
import { getMinuteOfDay } from "../time/timeOfDay";
import type { LocalDateTime } from "../time/zonedTime";
import { getMoonAgeDays } from "./moon";
import type { Season } from "./season";
import { getSeason } from "./season";

export interface Astronomy {
  /** Around the solar noon of the city's date. Null when the sun does not rise or set. */
  sunriseMs: number | null;
  sunsetMs: number | null;
  isSunUp: boolean;
  sunAltitudeDegrees: number;
  /** 0 at sunrise and 1 at sunset; outside that range at night. Spans the whole day under the midnight sun. */
  sunProgress: number;
  /** 0 at solar midnight and 0.5 at solar noon. */
  solarDayFraction: number;
  moonAgeDays: number;
  season: Season;
}

function getSunTimes(city: City, instantMs: number) {
  return getTimes(new Date(instantMs), city.lat, city.lon);
}

// One cache each, as the two days differ between civil and solar midnight.
const getCivilDayTimes = memoizeLatest(getSunTimes);
const getSolarDayTimes = memoizeLatest(getSunTimes);

/** `solarNoonMs` is any solar noon within a few days of `nowMs`. */
function getSunTrack(
  city: City,
  nowMs: number,
  solarNoonMs: number,
): Pick<Astronomy, "isSunUp" | "sunProgress" | "solarDayFraction"> {
  const { sunrise, sunset, solarNoon, alwaysUp } = getSolarDayTimes(
    city,
    solarNoonMs + Math.round((nowMs - solarNoonMs) / DAY_MS) * DAY_MS,
  );
  const solarDayFraction = 0.5 + (nowMs - solarNoon.getTime()) / DAY_MS;
  if (!sunrise || !sunset) {
    return {
      isSunUp: alwaysUp === true,
      sunProgress: solarDayFraction,
      solarDayFraction,
    };
  }
  const sunProgress =
    (nowMs - sunrise.getTime()) / (sunset.getTime() - sunrise.getTime());
  return {
    isSunUp: sunProgress >= 0 && sunProgress <= 1,
    sunProgress,
    solarDayFraction,
  };
}

/** `local` is `nowMs` in the city's zone. */
export function getAstronomy(
  city: City,
  nowMs: number,
  local: LocalDateTime,
): Astronomy {
  const now = new Date(nowMs);
  const minutesToNoon = 12 * 60 - getMinuteOfDay(local);
  const today = getCivilDayTimes(city, nowMs + minutesToNoon * MINUTE_MS);
  return {
    ...getSunTrack(city, nowMs, today.solarNoon.getTime()),
    sunriseMs: today.sunrise?.getTime() ?? null,
    sunsetMs: today.sunset?.getTime() ?? null,
    sunAltitudeDegrees: getPosition(now, city.lat, city.lon).altitude,
    moonAgeDays: getMoonAgeDays(nowMs),
    season: getSeason(local.month, city.hemisphere),
  };
}
