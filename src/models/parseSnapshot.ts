import * as v from "valibot";

import { calendarDateSchema, instantSchema } from "./dateSchemas";
import { getFreeDefaultDesign } from "./Design";
import type { Surface } from "./Surface";
import { SURFACES } from "./Surface";
import type { SnapshotAssignment, WidgetSnapshot } from "./WidgetSnapshot";
import { REPEATS, SNAPSHOT_VERSION } from "./WidgetSnapshot";

const eventSchema = v.union([
  v.object({
    title: v.string(),
    start: instantSchema,
    end: instantSchema,
    allDay: v.literal(false),
  }),
  v.object({
    title: v.string(),
    start: calendarDateSchema,
    end: calendarDateSchema,
    allDay: v.literal(true),
  }),
]);
const eventsSchema = v.nullable(v.array(eventSchema));
const binSchema = v.object({
  id: v.string(),
  label: v.string(),
  colour: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  weekday: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7)),
  everyWeeks: v.pipe(v.number(), v.integer(), v.minValue(1)),
  firstDate: calendarDateSchema,
});
const snapshotSchema = v.object({
  version: v.literal(SNAPSHOT_VERSION),
  locale: v.string(),
  assignments: v.array(
    v.object({
      surface: v.picklist(SURFACES),
      designId: v.string(),
      showSeconds: v.boolean(),
      hour24: v.boolean(),
      showEvents: v.boolean(),
      goalId: v.optional(v.string()),
      binScheduleId: v.optional(v.string()),
      cityId: v.optional(v.string()),
    }),
  ),
  goals: v.array(
    v.object({
      id: v.string(),
      title: v.string(),
      targetAt: instantSchema,
      repeat: v.picklist(REPEATS),
      createdAt: instantSchema,
    }),
  ),
  binSchedules: v.array(
    v.object({ id: v.string(), name: v.string(), bins: v.array(binSchema) }),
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
  return v.parse(
    v.fallback(snapshotSchema, EMPTY_SNAPSHOT),
    parseJson(json ?? "null"),
  );
}

/** Returns null, which means "Calendar off", when `json` is "null" or damaged. */
export function parseEvents(json: string): WidgetSnapshot["events"] {
  return v.parse(v.fallback(eventsSchema, null), parseJson(json));
}
