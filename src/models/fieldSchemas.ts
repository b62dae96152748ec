/** Field rules that several records share. A message is the code that a form translates. */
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

export function createIntegerSchema({ min, max }: NumberRange) {
  const message = "outOfRange";
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}
