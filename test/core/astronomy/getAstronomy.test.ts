import { readFileSync } from "node:fs";

import { getSeason } from "../../../src/core/astronomy/season";
import { createInput } from "../../support/faceInputs";

/** Computed with astronomy-engine 2.1. An empty time means that the sun does not rise or set. */
const REFERENCE_ROWS = readFileSync("test/fixtures/sunAndMoon.csv", "utf8")
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => line.split(","));
const SYNODIC_MONTH_DAYS = 29.53;

const getAstronomy = (cityId, timestamp) =>
  createInput(`city-${cityId}`, timestamp).astronomy;

test.each(REFERENCE_ROWS.filter((row) => row[3]))(
  "%s on %s: the sun rises and sets within two minutes",
  (cityId, _date, solarNoon, sunrise, sunset) => {
    const { sunriseMs, sunsetMs } = getAstronomy(cityId, solarNoon);
    expect(Math.abs(sunriseMs - Date.parse(sunrise))).toBeLessThan(120_000);
    expect(Math.abs(sunsetMs - Date.parse(sunset))).toBeLessThan(120_000);
  },
);

test.each(REFERENCE_ROWS)(
  "%s on %s: the moon's age is within a day",
  (cityId, _date, solarNoon, _sunrise, _sunset, ageDays) => {
    const difference = Math.abs(
      getAstronomy(cityId, solarNoon).moonAgeDays - Number(ageDays),
    );
    expect(Math.min(difference, SYNODIC_MONTH_DAYS - difference)).toBeLessThan(
      1,
    );
  },
);

test("Tromsø has the sun at midnight in June", () => {
  expect(getAstronomy("tromso", "2027-06-21T22:45:00Z")).toMatchObject({
    isSunUp: true,
    sunriseMs: null,
    sunsetMs: null,
  });
});

test("Tromsø has no sun at noon in December", () => {
  expect(getAstronomy("tromso", "2027-12-21T10:45:00Z")).toMatchObject({
    isSunUp: false,
    sunriseMs: null,
    sunsetMs: null,
  });
});

test.each(["2027-06-21T23:30:00Z", "2027-06-22T00:01:00Z"])(
  "Reykjavík's sun is still up at %s",
  (timestamp) => {
    expect(getAstronomy("reykjavik", timestamp).isSunUp).toBe(true);
  },
);

test("sunrise stays the same through the city's day", () => {
  expect(getAstronomy("auckland", "2027-01-14T11:00:00Z").sunriseMs).toBe(
    getAstronomy("auckland", "2027-01-15T10:59:00Z").sunriseMs,
  );
});

test.each([
  [[12, 1, 2], "winter", "summer"],
  [[3, 4, 5], "spring", "autumn"],
  [[6, 7, 8], "summer", "winter"],
  [[9, 10, 11], "autumn", "spring"],
])(
  "months %j are %s in the north and %s in the south",
  (months, northernSeason, southernSeason) => {
    expect(
      months.map((month) => [getSeason(month, "N"), getSeason(month, "S")]),
    ).toEqual(Array(3).fill([northernSeason, southernSeason]));
  },
);

test("the season changes at the city's midnight, not the phone's", () => {
  expect(getAstronomy("sydney", "2027-05-31T14:00:00Z").season).toBe("winter");
});
