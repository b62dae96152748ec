import { parseArgs } from "node:util";

import * as z from "zod/mini";

import { COLLECTIONS } from "../../src/models/Design";
import { SURFACES } from "../../src/models/Surface";
import { SAMPLE_STATES } from "./sampleSnapshot";

const optionsSchema = z.object({
  surface: z._default(
    z.enum(SURFACES, `expected one of ${SURFACES.join(", ")}`),
    "widget_m",
  ),
  timestamp: z._default(
    z.iso.datetime({ offset: true, error: "expected an ISO 8601 instant" }),
    "2027-07-15T10:09:37Z",
  ),
  "time-zone": z._default(z.string(), "UTC"),
  "output-directory": z._default(z.string(), "renders"),
  design: z.optional(z.string()),
  collection: z.optional(
    z.enum(COLLECTIONS, `expected one of ${COLLECTIONS.join(", ")}`),
  ),
  variant: z.optional(z.literal("wallpaper", "expected wallpaper")),
  size: z.optional(
    z
      .string()
      .check(z.regex(/^[1-9]\d*x[1-9]\d*$/, "expected WIDTHxHEIGHT in points")),
  ),
  state: z._default(
    z.enum(SAMPLE_STATES, `expected one of ${SAMPLE_STATES.join(", ")}`),
    "typical",
  ),
  columns: z.optional(
    z.coerce.number("expected a number").check(z.gte(1, "expected 1 or more")),
  ),
});
const FLAG_NAMES = [
  "contact-sheet",
  "proof-sheet",
  "seconds",
  "hour24",
  "city-time",
] as const;

export type RenderOptions = z.infer<typeof optionsSchema> &
  Partial<Record<(typeof FLAG_NAMES)[number], boolean>>;

export function parseRenderOptions(): RenderOptions {
  const { values } = parseArgs({
    options: Object.fromEntries([
      ...Object.keys(optionsSchema.shape).map((name) => [
        name,
        { type: "string" },
      ]),
      ...FLAG_NAMES.map((name) => [name, { type: "boolean" }]),
    ]),
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid options:\n${z.prettifyError(result.error)}`);
  }
  return { ...values, ...result.data };
}
