import * as v from "valibot";

import { instantSchema } from "./dateSchemas";
import type { Design } from "./Design";
import type { Surface } from "./Surface";
import type { SnapshotAssignment } from "./WidgetSnapshot";
import { snapshotAssignmentSchema } from "./WidgetSnapshot";

export const surfaceAssignmentSchema = v.object({
  /** Equals `surface`, since a surface has one assignment. */
  id: v.string(),
  ...snapshotAssignmentSchema.entries,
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
