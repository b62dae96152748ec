/** Credits for the works that no npm package's licence file covers. */
export interface Notice {
  name: string;
  licence: string;
  text: string;
}

export const DATA_NOTICES: Notice[] = [
  {
    name: "GeoNames",
    licence: "CC BY 4.0",
    text: "City names and coordinates come from GeoNames (https://www.geonames.org), under the Creative Commons Attribution 4.0 licence (https://creativecommons.org/licenses/by/4.0/). Coordinates are rounded to 0.01°, and only a selection of cities is included.",
  },
  {
    name: "IANA Time Zone Database",
    licence: "Public domain",
    text: "Time zone names and aliases come from the IANA Time Zone Database (https://www.iana.org/time-zones), by way of the @vvo/tzdb list, which is credited under Libraries.",
  },
  {
    name: "Unicode CLDR",
    licence: "Unicode-3.0",
    text: "The first day of the week for each region comes from the Unicode Common Locale Data Repository (https://cldr.unicode.org). Copyright © Unicode, Inc. Used under the Unicode License v3 (https://www.unicode.org/license.txt).",
  },
];

export const NATIVE_NOTICES: Notice[] = [
  {
    name: "Hermes",
    licence: "MIT",
    text: "Copyright © Meta Platforms, Inc. and affiliates. Used under the MIT licence, whose terms are given under react-native.",
  },
  {
    name: "Skia",
    licence: "BSD-3-Clause",
    text: "Copyright © Google Inc. Used under the three-clause BSD licence (https://skia.googlesource.com/skia/+/main/LICENSE).",
  },
  {
    name: "SQLite",
    licence: "Public domain",
    text: "SQLite's authors have dedicated it to the public domain (https://www.sqlite.org/copyright.html).",
  },
];
