/** Field rules that several records share. An `error` is the code that a form translates. */
import { countGraphemes } from "unicode-segmenter/grapheme";
import * as z from "zod/mini";

export interface NumberRange {
  min: number;
  max: number;
}

export const idSchema = z.string().check(z.minLength(1));
export const instantSchema = z.iso.datetime();

/** "HH:mm". */
export const timeOfDaySchema = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** Trims the text, then requires 1 to `maxLength` grapheme clusters. */
export function createTextSchema(maxLength: number) {
  return z.string().check(
    z.trim(),
    z.minLength(1, { error: "required" }),
    z.refine((text) => countGraphemes(text) <= maxLength, { error: "tooLong" }),
  );
}

export function createIntegerSchema({ min, max }: NumberRange) {
  const params = { error: "outOfRange" };
  return z.int(params).check(z.gte(min, params), z.lte(max, params));
}
