import * as v from "valibot";

import { calendarDateSchema, instantSchema } from "./dateSchemas";
import { getFreeDefaultDesign } from "./Design";
import type { Surface } from "./Surface";
import type { SnapshotAssignment, WidgetSnapshot } from "./WidgetSnapshot";
import {
  SNAPSHOT_VERSION,
  snapshotAssignmentSchema,
  snapshotBinScheduleSchema,
  snapshotGoalSchema,
} from "./WidgetSnapshot";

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
const snapshotSchema = v.object({
  version: v.literal(SNAPSHOT_VERSION),
  locale: v.string(),
  assignments: v.array(snapshotAssignmentSchema),
  goals: v.array(snapshotGoalSchema),
  binSchedules: v.array(snapshotBinScheduleSchema),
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
