import * as v from "valibot";

import { getUtcOffsetMinutes } from "../../../src/core/time/zonedTime";
import timeZones from "../../../src/data/timeZones.json";
import { searchZones } from "../../../src/features/deskClock/services/zoneSearch";
import { CITIES } from "../../../src/models/City";
import { worldTimeSchema } from "../../../src/models/WorldTime";

test.each([
  ["Mumbai", "Asia/Kolkata"],
  ["delhi", "Asia/Kolkata"],
  ["sao paulo ", "America/Sao_Paulo"],
  ["japan", "Asia/Tokyo"],
  ["india", "Asia/Kolkata"],
  ["  NEW   york", "America/New_York"],
  ["lodz", "Europe/Warsaw"],
  ["Zürich", "Europe/Zurich"],
  ["st. johns", "America/St_Johns"],
  ["Paris, France", "Europe/Paris"],
  ["calcutta", "Asia/Kolkata"],
  ["uk", "Europe/London"],
  ["Europe/Oslo", "Europe/Oslo"],
  ["sydney", "Australia/Sydney"],
  ["lond", "Europe/London"],
  ["utc", "UTC"],
])("%j finds %s first", (query, expected) => {
  expect(searchZones(query)[0].tz).toBe(expected);
});

test("a match is named after the city that was typed", () => {
  expect(searchZones("mumbai")).toEqual([
    { tz: "Asia/Kolkata", city: "Mumbai", country: "India" },
  ]);
});

test.each(["atlantis", "🌍", ".*x["])("%j finds nothing", (query) => {
  expect(searchZones(query)).toEqual([]);
});

test("a blank query lists each zone once", () => {
  expect(searchZones(" ").map(({ tz }) => tz)).toEqual(
    timeZones.map(({ tz }) => tz),
  );
});

test("every illustrated city can be found", () => {
  expect(CITIES.filter(({ name }) => searchZones(name).length === 0)).toEqual(
    [],
  );
});

test("the engine accepts every zone", () => {
  expect(
    timeZones.filter(
      ({ tz }) => !Number.isFinite(getUtcOffsetMinutes(Date.UTC(2027, 0), tz)),
    ),
  ).toEqual([]);
});

test("every city name is a valid label", () => {
  const cities = timeZones.flatMap((zone) => zone.cities);
  expect(
    cities.filter((city) => !v.is(worldTimeSchema.entries.label, city)),
  ).toEqual([]);
});
