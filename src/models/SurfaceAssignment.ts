import * as z from "zod/mini";

import type { Design } from "./Design";
import type { Surface } from "./Surface";
import { SURFACES } from "./Surface";
import type { SnapshotAssignment } from "./WidgetSnapshot";

export const surfaceAssignmentSchema = z.object({
  /** Equals `surface`, since a surface has one assignment. */
  id: z.string(),
  surface: z.enum(SURFACES),
  designId: z.string(),
  showSeconds: z.boolean(),
  hour24: z.boolean(),
  showEvents: z.boolean(),
  goalId: z.optional(z.string()),
  binScheduleId: z.optional(z.string()),
  cityId: z.optional(z.string()),
  updatedAt: z.iso.datetime(),
});

export type SurfaceAssignment = z.infer<typeof surfaceAssignmentSchema>;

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
export const snapshotAssignmentSchema = z.omit(surfaceAssignmentSchema, {
  id: true,
  updatedAt: true,
});
