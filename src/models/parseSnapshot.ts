import * as z from "zod/mini";

import { getFreeDefaultDesign } from "./Design";
import type { Surface } from "./Surface";
import { SURFACES } from "./Surface";
import type { SnapshotAssignment, WidgetSnapshot } from "./WidgetSnapshot";
import { REPEATS, SNAPSHOT_VERSION } from "./WidgetSnapshot";

const instantSchema = z.iso.datetime({ offset: true });
const eventSchema = z.union([
  z.object({
    title: z.string(),
    start: instantSchema,
    end: instantSchema,
    allDay: z.literal(false),
  }),
  z.object({
    title: z.string(),
    start: z.iso.date(),
    end: z.iso.date(),
    allDay: z.literal(true),
  }),
]);
const eventsSchema = z.nullable(z.array(eventSchema));
const binSchema = z.object({
  id: z.string(),
  label: z.string(),
  colour: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  weekday: z.int().check(z.gte(1), z.lte(7)),
  everyWeeks: z.int().check(z.gte(1)),
  firstDate: z.iso.date(),
});
const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  locale: z.string(),
  assignments: z.array(
    z.object({
      surface: z.enum(SURFACES),
      designId: z.string(),
      showSeconds: z.boolean(),
      hour24: z.boolean(),
      showEvents: z.boolean(),
      goalId: z.optional(z.string()),
      binScheduleId: z.optional(z.string()),
      cityId: z.optional(z.string()),
    }),
  ),
  goals: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      targetAt: instantSchema,
      repeat: z.enum(REPEATS),
      createdAt: instantSchema,
    }),
  ),
  binSchedules: z.array(
    z.object({ id: z.string(), name: z.string(), bins: z.array(binSchema) }),
  ),
  events: eventsSchema,
});

/** It has no assignments, so every surface draws its free default. */
export const EMPTY_SNAPSHOT: WidgetSnapshot = {
  version: SNAPSHOT_VERSION,
  locale: "en",
  assignments: [],
  goals: [],
  binSchedules: [],
  events: null,
};

export function createDefaultAssignment(
  surface: Surface,
  hour24: boolean,
): SnapshotAssignment {
  return {
    surface,
    designId: getFreeDefaultDesign(surface).id,
    showSeconds: false,
    hour24,
    showEvents: false,
  };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Returns `EMPTY_SNAPSHOT` when `json` is missing, damaged or of another version. */
export function parseSnapshot(json: string | null): WidgetSnapshot {
  return (
    snapshotSchema.safeParse(parseJson(json ?? "null")).data ?? EMPTY_SNAPSHOT
  );
}

/** Returns null, which means "Calendar off", when `json` is "null" or damaged. */
export function parseEvents(json: string): WidgetSnapshot["events"] {
  return eventsSchema.safeParse(parseJson(json)).data ?? null;
}
