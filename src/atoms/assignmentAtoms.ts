import { atom } from "jotai";
import * as v from "valibot";

import type { SqlExecutor } from "../core/platform/types";
import { ASSIGNMENT_TABLE } from "../core/storage/assignmentTable";
import { writeRecord } from "../core/storage/table";
import { findDesign, getDesign } from "../models/Design";
import { createDefaultAssignment } from "../models/parseSnapshot";
import { SURFACES } from "../models/Surface";
import type { SurfaceAssignment } from "../models/SurfaceAssignment";
import {
  isSurfaceLocked,
  toStoredAssignment,
} from "../models/SurfaceAssignment";
import type { SnapshotAssignment } from "../models/WidgetSnapshot";
import { snapshotAssignmentSchema } from "../models/WidgetSnapshot";
import { isProAtom } from "./entitlementAtoms";
import { hour24Atom } from "./preferenceAtoms";
import { servicesAtom } from "./servicesAtom";
import { loadRecords, writeQueueAtom } from "./storageAtoms";
import { upsertById } from "./upsertById";

export const storedAssignmentsAtom = atom<SurfaceAssignment[]>([]);

export function isAssignmentUsable(
  { designId, surface }: SnapshotAssignment,
  isPro: boolean,
) {
  const design = findDesign(designId);
  return (
    design !== undefined &&
    design.surfaces.includes(surface) &&
    !isSurfaceLocked(design, surface, isPro)
  );
}

/** What each surface shows: its stored assignment if that is usable, otherwise the free default. */
export const assignmentsAtom = atom((get) =>
  SURFACES.map((surface): SnapshotAssignment => {
    const stored = get(storedAssignmentsAtom).find(({ id }) => id === surface);
    return stored?.surface === surface &&
      isAssignmentUsable(stored, get(isProAtom))
      ? v.parse(snapshotAssignmentSchema, stored)
      : createDefaultAssignment(surface, get(hour24Atom));
  }),
);

export const loadAssignmentsAtom = atom(null, async (get, set) => {
  const records = await loadRecords(get, set, ASSIGNMENT_TABLE);
  set(storedAssignmentsAtom, records);
});

/** Writes `assignments`, and whatever `writeRelatedRecords` writes, in one transaction. Call it from a write queue task. */
export const writeAssignmentsAtom = atom(
  null,
  async (
    get,
    set,
    assignments: SnapshotAssignment[],
    writeRelatedRecords?: (executor: SqlExecutor) => Promise<void>,
  ) => {
    const { sql, clock } = get(servicesAtom);
    const records = assignments.map((assignment) =>
      toStoredAssignment(assignment, clock.getNowMs()),
    );
    await sql.runTransaction(async (executor) => {
      await writeRelatedRecords?.(executor);
      for (const record of records) {
        await writeRecord(executor, ASSIGNMENT_TABLE, record);
      }
    });
    set(storedAssignmentsAtom, (stored) => records.reduce(upsertById, stored));
  },
);

/** Stores all of `assignments` in one transaction, or none of them if any is locked. */
export const assignDesignAtom = atom(
  null,
  (get, set, assignments: SnapshotAssignment[]) =>
    get(writeQueueAtom)(async (): Promise<"assigned" | "locked"> => {
      for (const { designId, surface } of assignments) {
        const design = getDesign(designId);
        if (!design.surfaces.includes(surface)) {
          throw new RangeError(
            `designId "${designId}" does not support surface "${surface}"`,
          );
        }
        if (isSurfaceLocked(design, surface, get(isProAtom))) {
          return "locked";
        }
      }
      await set(writeAssignmentsAtom, assignments);
      return "assigned";
    }),
);
