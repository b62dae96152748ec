import { getPosition, getTimes } from "suncalc";

import type { City } from "../../models/City";
import { DAY_MS, MINUTE_MS } from "../time/constants";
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

function getSunTrack(
  city: City,
  nowMs: number,
): Pick<Astronomy, "isSunUp" | "sunProgress" | "solarDayFraction"> {
  const { sunrise, sunset, solarNoon, alwaysUp } = getTimes(
    new Date(nowMs),
    city.lat,
    city.lon,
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
  const minutesToNoon = 12 * 60 - (local.hour * 60 + local.minute);
  const today = getTimes(
    new Date(nowMs + minutesToNoon * MINUTE_MS),
    city.lat,
    city.lon,
  );
  return {
    ...getSunTrack(city, nowMs),
    sunriseMs: today.sunrise?.getTime() ?? null,
    sunsetMs: today.sunset?.getTime() ?? null,
    sunAltitudeDegrees: getPosition(now, city.lat, city.lon).altitude,
    moonAgeDays: getMoonAgeDays(nowMs),
    season: getSeason(local.month, city.hemisphere),
  };
}
