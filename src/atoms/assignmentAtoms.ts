import { atom } from "jotai";

import { ASSIGNMENT_TABLE } from "../core/storage/assignmentTable";
import { readRecords, writeRecord } from "../core/storage/table";
import type { Design } from "../models/Design";
import { findDesign } from "../models/Design";
import { createDefaultAssignment } from "../models/parseSnapshot";
import type { Surface } from "../models/Surface";
import { SURFACES } from "../models/Surface";
import type {
  DesignOptions,
  SurfaceAssignment,
} from "../models/SurfaceAssignment";
import { isSurfaceLocked } from "../models/SurfaceAssignment";
import type { SnapshotAssignment } from "../models/WidgetSnapshot";
import { isProAtom } from "./entitlementAtoms";
import { hour24Atom } from "./preferenceAtoms";
import { servicesAtom } from "./servicesAtom";
import { reportDamagedRowsAtom, writeQueueAtom } from "./storageAtoms";

export interface AssignmentRequest {
  design: Design;
  surfaces: Surface[];
  options: DesignOptions;
}

export const storedAssignmentsAtom = atom<SurfaceAssignment[]>([]);

/** What each surface shows: its stored assignment if that is usable, otherwise the free default. */
export const assignmentsAtom = atom((get) =>
  SURFACES.map((surface): SnapshotAssignment => {
    const stored = get(storedAssignmentsAtom).find(
      (assignment) => assignment.surface === surface,
    );
    const design = stored && findDesign(stored.designId);
    if (
      !design?.surfaces.includes(surface) ||
      !stored ||
      isSurfaceLocked(design, surface, get(isProAtom))
    ) {
      return createDefaultAssignment(surface, get(hour24Atom));
    }
    const { id: _id, updatedAt: _updatedAt, ...assignment } = stored;
    return assignment;
  }),
);

export const loadAssignmentsAtom = atom(null, async (get, set) => {
  const result = await readRecords(get(servicesAtom).sql, ASSIGNMENT_TABLE);
  set(reportDamagedRowsAtom, ASSIGNMENT_TABLE.name, result);
  set(storedAssignmentsAtom, result.records);
});

/** Assigns all of `surfaces` in one transaction, or none of them if any is locked. */
export const assignDesignAtom = atom(
  null,
  (get, set, { design, surfaces, options }: AssignmentRequest) =>
    get(writeQueueAtom)(async (): Promise<"assigned" | "locked"> => {
      const unsupportedSurface = surfaces.find(
        (surface) => !design.surfaces.includes(surface),
      );
      if (unsupportedSurface) {
        throw new RangeError(
          `designId "${design.id}" does not support surface "${unsupportedSurface}"`,
        );
      }
      const isPro = get(isProAtom);
      if (surfaces.some((surface) => isSurfaceLocked(design, surface, isPro))) {
        return "locked";
      }
      const { sql, clock } = get(servicesAtom);
      await sql.runTransaction(async (executor) => {
        for (const surface of surfaces) {
          await writeRecord(executor, ASSIGNMENT_TABLE, {
            ...options,
            id: surface,
            surface,
            designId: design.id,
            cityId: design.cityId,
            showSeconds: options.showSeconds && design.supportsSeconds,
            updatedAt: new Date(clock.getNowMs()).toISOString(),
          });
        }
      });
      await set(loadAssignmentsAtom);
      return "assigned";
    }),
);
