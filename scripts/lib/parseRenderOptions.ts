import { parseArgs } from "node:util";

import * as v from "valibot";

import { instantSchema } from "../../src/models/dateSchemas";
import { COLLECTIONS } from "../../src/models/Design";
import { SURFACES } from "../../src/models/Surface";
import { SAMPLE_STATES } from "./sampleSnapshot";

const optionsSchema = v.object({
  surface: v.optional(
    v.picklist(SURFACES, `expected one of ${SURFACES.join(", ")}`),
    "widget_m",
  ),
  timestamp: v.optional(
    v.message(instantSchema, "expected an ISO 8601 instant"),
    "2027-07-15T10:09:37Z",
  ),
  "time-zone": v.optional(v.string(), "UTC"),
  "output-directory": v.optional(v.string(), "renders"),
  design: v.optional(v.string()),
  collection: v.optional(
    v.picklist(COLLECTIONS, `expected one of ${COLLECTIONS.join(", ")}`),
  ),
  variant: v.optional(v.literal("wallpaper", "expected wallpaper")),
  size: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[1-9]\d*x[1-9]\d*$/, "expected WIDTHxHEIGHT in points"),
    ),
  ),
  state: v.optional(
    v.picklist(SAMPLE_STATES, `expected one of ${SAMPLE_STATES.join(", ")}`),
    "typical",
  ),
  columns: v.optional(
    v.pipe(
      v.string(),
      v.toNumber("expected a number"),
      v.minValue(1, "expected 1 or more"),
    ),
  ),
});
const FLAG_NAMES = [
  "contact-sheet",
  "proof-sheet",
  "seconds",
  "hour24",
  "city-time",
] as const;

export type RenderOptions = v.InferOutput<typeof optionsSchema> &
  Partial<Record<(typeof FLAG_NAMES)[number], boolean>>;

export function parseRenderOptions(): RenderOptions {
  const { values } = parseArgs({
    options: Object.fromEntries([
      ...Object.keys(optionsSchema.entries).map((name) => [
        name,
        { type: "string" },
      ]),
      ...FLAG_NAMES.map((name) => [name, { type: "boolean" }]),
    ]),
  });
  const result = v.safeParse(optionsSchema, values);
  if (!result.success) {
    throw new Error(`Invalid options:\n${v.summarize(result.issues)}`);
  }
  return { ...values, ...result.output };
}
