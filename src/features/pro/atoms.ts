import { atom } from "jotai";

import {
  storedAssignmentsAtom,
  writeAssignmentsAtom,
} from "../../atoms/assignmentAtoms";
import { entitlementAtom } from "../../atoms/entitlementAtoms";
import { servicesAtom } from "../../atoms/servicesAtom";
import { writeQueueAtom } from "../../atoms/storageAtoms";
import type { StoreAnswer } from "../../core/platform/types";
import { ENTITLEMENT_TABLE } from "../../core/storage/entitlementTable";
import { writeRecord } from "../../core/storage/table";
import { findDesign } from "../../models/Design";
import { createDefaultAssignment } from "../../models/parseSnapshot";
import { isSurfaceLocked } from "../../models/SurfaceAssignment";
import type { SnapshotAssignment } from "../../models/WidgetSnapshot";
import { getNextEntitlement } from "./services/entitlementRules";

/** True from when the store withdraws Pro until the user dismisses the notice. */
export const wasProRevokedAtom = atom(false);

/** An assignment to an unknown design is left as it is. */
function createReversions(
  assignments: SnapshotAssignment[],
): SnapshotAssignment[] {
  return assignments
    .filter(({ designId, surface }) => {
      const design = findDesign(designId);
      return design && isSurfaceLocked(design, surface, false);
    })
    .map(({ surface, hour24 }) => createDefaultAssignment(surface, hour24));
}

/** Caches the store's answer. Losing Pro reverts the locked assignments in the same transaction. */
export const applyStoreAnswerAtom = atom(
  null,
  (get, set, answer: StoreAnswer) =>
    get(writeQueueAtom)(async () => {
      const { clock, widgetBridge } = get(servicesAtom);
      const current = get(entitlementAtom);
      const next = getNextEntitlement(
        current,
        answer,
        clock.getNowMs(),
        widgetBridge.getCapabilities().platform,
      );
      if (next === current) {
        return;
      }
      const reversions = next.pro
        ? []
        : createReversions(get(storedAssignmentsAtom));
      await set(writeAssignmentsAtom, reversions, (executor) =>
        writeRecord(executor, ENTITLEMENT_TABLE, next),
      );
      set(entitlementAtom, next);
      set(wasProRevokedAtom, !next.pro);
    }),
);
