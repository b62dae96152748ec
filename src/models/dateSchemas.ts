import * as v from "valibot";

/** The ISO patterns accept day 31 in every month, which `Date` rolls over. */
function isExistingDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  return day <= 28 || new Date(text.slice(0, 10)).getUTCDate() === day;
}

/** "YYYY-MM-DD". */
export const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDate),
);

/** An ISO 8601 instant with "Z" or an offset. */
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => isExistingDate(text) && !Number.isNaN(Date.parse(text))),
);
