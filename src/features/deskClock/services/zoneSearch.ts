import { foldText } from "../../../core/text/foldText";
import timeZones from "../../../data/timeZones.json";

export interface ZoneMatch {
  tz: string;
  city: string;
  country: string;
}

interface SearchEntry {
  match: ZoneMatch;
  isPrimaryCity: boolean;
  /** Folded names that select this entry, most specific first. */
  terms: string[];
  foldedCountry: string;
}

let searchEntries: SearchEntry[] | undefined;

function getSearchEntries(): SearchEntry[] {
  searchEntries ??= timeZones.flatMap(({ tz, country, cities, keywords }) =>
    cities.map((city, index) => ({
      match: { tz, city, country },
      isPrimaryCity: index === 0,
      terms: (index === 0 ? [city, country, ...keywords, tz] : [city]).map(
        foldText,
      ),
      foldedCountry: foldText(country),
    })),
  );
  return searchEntries;
}

/** Returns a lower rank for a better match, and -1 for no match. */
function getMatchRank(
  { terms, foldedCountry, isPrimaryCity }: SearchEntry,
  query: string,
): number {
  const [city] = terms;
  return [
    city === query && isPrimaryCity,
    city === query,
    terms.includes(query),
    city.startsWith(query) && isPrimaryCity,
    (city + foldedCountry).startsWith(query),
    terms.some((term) => term.startsWith(query)),
    terms.slice(0, 2).some((term) => term.includes(query)),
  ].indexOf(true);
}

/** Searches cities, countries and zone names. A blank `query` returns one city for each zone. */
export function searchZones(query: string): ZoneMatch[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === "") {
    return getSearchEntries()
      .filter(({ isPrimaryCity }) => isPrimaryCity)
      .map(({ match }) => match);
  }
  return getSearchEntries()
    .map((entry) => ({ entry, rank: getMatchRank(entry, foldedQuery) }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank)
    .map(({ entry }) => entry.match);
}
