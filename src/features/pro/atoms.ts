import { atom } from "jotai";

import { storedAssignmentsAtom } from "../../atoms/assignmentAtoms";
import { entitlementAtom } from "../../atoms/entitlementAtoms";
import { servicesAtom } from "../../atoms/servicesAtom";
import { writeQueueAtom } from "../../atoms/storageAtoms";
import { upsertById } from "../../atoms/upsertById";
import type { StoreAnswer } from "../../core/platform/types";
import { ASSIGNMENT_TABLE } from "../../core/storage/assignmentTable";
import { ENTITLEMENT_TABLE } from "../../core/storage/entitlementTable";
import { writeRecord } from "../../core/storage/table";
import { findDesign } from "../../models/Design";
import { createDefaultAssignment } from "../../models/parseSnapshot";
import type { SurfaceAssignment } from "../../models/SurfaceAssignment";
import {
  isSurfaceLocked,
  toStoredAssignment,
} from "../../models/SurfaceAssignment";
import { getNextEntitlement } from "./services/entitlementRules";

/** True from when the store withdraws Pro until the user dismisses the notice. */
export const wasProRevokedAtom = atom(false);

/** An assignment to an unknown design is left as it is. */
function createReversions(
  assignments: SurfaceAssignment[],
  nowMs: number,
): SurfaceAssignment[] {
  return assignments
    .filter(({ designId, surface }) => {
      const design = findDesign(designId);
      return design && isSurfaceLocked(design, surface, false);
    })
    .map(({ surface, hour24 }) =>
      toStoredAssignment(createDefaultAssignment(surface, hour24), nowMs),
    );
}

/** Caches the store's answer. Losing Pro reverts the locked assignments in the same transaction. */
export const applyStoreAnswerAtom = atom(
  null,
  (get, set, answer: StoreAnswer) =>
    get(writeQueueAtom)(async () => {
      const { sql, clock, widgetBridge } = get(servicesAtom);
      const nowMs = clock.getNowMs();
      const current = get(entitlementAtom);
      const next = getNextEntitlement(
        current,
        answer,
        nowMs,
        widgetBridge.getCapabilities().platform,
      );
      if (next === current) {
        return;
      }
      const reversions = next.pro
        ? []
        : createReversions(get(storedAssignmentsAtom), nowMs);
      await sql.runTransaction(async (executor) => {
        await writeRecord(executor, ENTITLEMENT_TABLE, next);
        for (const assignment of reversions) {
          await writeRecord(executor, ASSIGNMENT_TABLE, assignment);
        }
      });
      set(storedAssignmentsAtom, (stored) =>
        reversions.reduce(upsertById, stored),
      );
      set(entitlementAtom, next);
      set(wasProRevokedAtom, !next.pro);
    }),
);
