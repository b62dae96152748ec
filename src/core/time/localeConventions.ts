/** Regions whose week does not start on Monday, by ISO weekday. Source: Unicode CLDR. */
const REGIONS_BY_FIRST_WEEKDAY: [weekday: number, regions: string][] = [
  [5, "MV"],
  [6, "AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY"],
  [
    7,
    "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW",
  ],
];
const MONTH_FIRST_REGIONS = ["US", "CA", "PH", "JP", "CN", "KR", "TW", "HU"];

function getRegion(locale: string): string {
  return /-([A-Z]{2})(?:-|$)/.exec(locale)?.[1] ?? "ZZ";
}

/** Returns the ISO weekday on which the week starts in `locale`. */
export function getFirstWeekday(locale: string): number {
  const region = getRegion(locale);
  const match = REGIONS_BY_FIRST_WEEKDAY.find(([, regions]) =>
    regions.includes(region),
  );
  return match?.[0] ?? 1;
}

export function isMonthFirstLocale(locale: string): boolean {
  return MONTH_FIRST_REGIONS.includes(getRegion(locale));
}
