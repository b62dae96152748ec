import * as v from "valibot";

import { instantSchema } from "./dateSchemas";
import type { Design } from "./Design";
import type { Surface } from "./Surface";
import { SURFACES } from "./Surface";
import type { SnapshotAssignment } from "./WidgetSnapshot";

export const surfaceAssignmentSchema = v.object({
  /** Equals `surface`, since a surface has one assignment. */
  id: v.string(),
  surface: v.picklist(SURFACES),
  designId: v.string(),
  showSeconds: v.boolean(),
  hour24: v.boolean(),
  showEvents: v.boolean(),
  goalId: v.optional(v.string()),
  binScheduleId: v.optional(v.string()),
  cityId: v.optional(v.string()),
  updatedAt: instantSchema,
});

export type SurfaceAssignment = v.InferOutput<typeof surfaceAssignmentSchema>;

export function isSurfaceLocked(
  design: Design,
  surface: Surface,
  isPro: boolean,
): boolean {
  return !isPro && !design.freeSurfaces.includes(surface);
}

export function toStoredAssignment(
  assignment: SnapshotAssignment,
  nowMs: number,
): SurfaceAssignment {
  return {
    ...assignment,
    id: assignment.surface,
    updatedAt: new Date(nowMs).toISOString(),
  };
}

/** Drops `id` and `updatedAt`. */
export const snapshotAssignmentSchema = v.omit(surfaceAssignmentSchema, [
  "id",
  "updatedAt",
]);
