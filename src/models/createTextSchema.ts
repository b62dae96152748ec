import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";

/** Trims the text, then requires 1 to `maxLength` grapheme clusters. A message is the code that a form translates. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("required"),
    v.check((text) => countGraphemes(text) <= maxLength, "tooLong"),
  );
}
