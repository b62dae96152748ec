/** Writes the world-time picker's zone list and the table of renamed zones. */
import { rawTimeZones } from "@vvo/tzdb";

import { CITIES } from "../src/models/City";
import { runScript } from "./lib/runScript";
import { writeFormattedFile } from "./lib/writeFormattedFile";

type RawTimeZone = (typeof rawTimeZones)[number];

/** Current IANA name to former name. Engines differ in which of the two they accept and report. */
const FORMER_ZONE_NAMES = {
  "Africa/Asmara": "Africa/Asmera",
  "America/Argentina/Buenos_Aires": "America/Buenos_Aires",
  "America/Argentina/Catamarca": "America/Catamarca",
  "America/Argentina/Cordoba": "America/Cordoba",
  "America/Argentina/Jujuy": "America/Jujuy",
  "America/Argentina/Mendoza": "America/Mendoza",
  "America/Atikokan": "America/Coral_Harbour",
  "America/Indiana/Indianapolis": "America/Indianapolis",
  "America/Kentucky/Louisville": "America/Louisville",
  "America/Nuuk": "America/Godthab",
  "Asia/Ho_Chi_Minh": "Asia/Saigon",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Atlantic/Faroe": "Atlantic/Faeroe",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Chuuk": "Pacific/Truk",
  "Pacific/Kanton": "Pacific/Enderbury",
  "Pacific/Pohnpei": "Pacific/Ponape",
};

/** Often-searched cities that are not among their zone's four largest. */
const EXTRA_CITIES: Record<string, string[] | undefined> = {
  "Africa/Johannesburg": ["Pretoria"],
  "America/Chicago": ["Austin", "New Orleans", "Minneapolis", "Nashville"],
  "America/Denver": ["Salt Lake City"],
  "America/Los_Angeles": ["Seattle", "Las Vegas", "Portland"],
  "America/New_York": ["Washington", "Boston", "Miami", "Atlanta", "Detroit"],
  "America/Sao_Paulo": ["Brasília"],
  "Asia/Kolkata": ["New Delhi", "Chennai", "Pune", "Bangalore"],
  "Asia/Riyadh": ["Mecca"],
  "Australia/Sydney": ["Hobart"],
  "Europe/Berlin": ["Frankfurt", "Cologne"],
  "Europe/London": ["Cardiff", "Belfast"],
  "Europe/Zurich": ["Bern", "Geneva"],
};

const COUNTRY_ALIASES: Record<string, string[] | undefined> = {
  AE: ["UAE"],
  CI: ["Côte d’Ivoire", "Ivory Coast"],
  CZ: ["Czech Republic"],
  GB: ["UK", "Great Britain", "England", "Scotland", "Wales"],
  NL: ["Holland"],
  TR: ["Turkey", "Türkiye"],
  US: ["USA", "America"],
};

/** Zones whose IANA name abbreviates the location. */
const LOCATION_NAMES: Record<string, string | undefined> = {
  "Antarctica/DumontDUrville": "Dumont d’Urville",
  "Asia/Ho_Chi_Minh": "Ho Chi Minh City",
  "Atlantic/Canary": "Canary Islands",
  "Atlantic/Faroe": "Faroe Islands",
  "Indian/Christmas": "Christmas Island",
  "Pacific/Easter": "Easter Island",
};

const UTC_ZONE = {
  tz: "UTC",
  country: "Coordinated Universal Time",
  cities: ["UTC"],
  keywords: ["GMT", "Zulu"],
};

const collator = new Intl.Collator("en", {
  sensitivity: "base",
  ignorePunctuation: true,
});

function getLocationName(zoneName: string): string {
  return (
    LOCATION_NAMES[zoneName] ??
    zoneName.slice(zoneName.lastIndexOf("/") + 1).replaceAll("_", " ")
  );
}

/** Returns the zone's own city first. Of two spellings of a city, the earlier source's is kept. */
function listCities(zone: RawTimeZone): string[] {
  const locationName = getLocationName(zone.name);
  const names = [
    ...CITIES.filter(({ tz }) => zone.group.includes(tz)).map(
      ({ name }) => name,
    ),
    ...zone.mainCities.map((name) => name.split(" / ")[0]),
    ...(EXTRA_CITIES[zone.name] ?? []),
  ].filter((name) => name !== "");
  const isSameName = (name: string) => (other: string) =>
    collator.compare(name, other) === 0;
  const ownCity = names.find(isSameName(locationName)) ?? locationName;
  return [ownCity, ...names].filter(
    (name, index, allNames) => allNames.findIndex(isSameName(name)) === index,
  );
}

function listKeywords(zone: RawTimeZone): string[] {
  const linkedLocations = zone.group
    .filter((name) => name !== zone.name && name.includes("/"))
    .map(getLocationName);
  return [
    ...new Set([
      zone.alternativeName,
      zone.abbreviation,
      ...(COUNTRY_ALIASES[zone.countryCode] ?? []),
      ...linkedLocations,
    ]),
  ];
}

async function buildTimeZones(): Promise<void> {
  const zones = rawTimeZones
    .filter((zone) => zone.countryName)
    .map((zone) => ({
      tz: zone.name,
      country: zone.countryName,
      cities: listCities(zone),
      keywords: listKeywords(zone),
    }))
    .concat(UTC_ZONE)
    .sort((left, right) => collator.compare(left.cities[0], right.cities[0]));
  const aliases = Object.entries(FORMER_ZONE_NAMES).flatMap(
    ([currentName, formerName]) => [
      [currentName, [formerName]],
      [formerName, [currentName]],
    ],
  );
  await writeFormattedFile("src/data/timeZones.json", JSON.stringify(zones));
  await writeFormattedFile(
    "src/data/timeZoneAliases.json",
    JSON.stringify(Object.fromEntries(aliases)),
  );
}

runScript(buildTimeZones);
