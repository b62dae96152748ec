/** Field rules that several records share. A message is the code that a form translates. */
import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";

export interface NumberRange {
  min: number;
  max: number;
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());

/** "HH:mm". */
export const timeOfDaySchema = v.pipe(
  v.string(),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/),
);

/** Trims the text, then requires 1 to `maxLength` grapheme clusters. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("required"),
    v.check((text) => countGraphemes(text) <= maxLength, "tooLong"),
  );
}

export function createIntegerSchema({ min, max }: NumberRange) {
  const message = "outOfRange";
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}
