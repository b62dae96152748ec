import { atom } from "jotai";

import {
  assignDesignAtom,
  isAssignmentUsable,
  storedAssignmentsAtom,
} from "../../atoms/assignmentAtoms";
import {
  pendingAssignmentsAtom,
  updatePreferencesAtom,
} from "../../atoms/preferenceAtoms";
import { servicesAtom } from "../../atoms/servicesAtom";
import { toStoredAssignment } from "../../models/SurfaceAssignment";
import type { SnapshotAssignment } from "../../models/WidgetSnapshot";

/** Stores `assignments` until Pro arrives, which can be days and several launches later. */
export const deferAssignmentsAtom = atom(
  null,
  (get, set, assignments: SnapshotAssignment[]) => {
    const nowMs = get(servicesAtom).clock.getNowMs();
    return set(updatePreferencesAtom, {
      pendingAssignments: assignments.map((assignment) =>
        toStoredAssignment(assignment, nowMs),
      ),
    });
  },
);

/** Skips an unknown design, and a surface that was assigned after the deferral. Returns the assignments that it applied. */
export const applyPendingAssignmentsAtom = atom(null, async (get, set) => {
  const assignments = get(pendingAssignmentsAtom)
    .filter((assignment) => isAssignmentUsable(assignment, true))
    .filter(
      ({ id, updatedAt }) =>
        !get(storedAssignmentsAtom).some(
          (stored) => stored.id === id && stored.updatedAt >= updatedAt,
        ),
    );
  if ((await set(assignDesignAtom, assignments)) === "locked") {
    return [];
  }
  await set(updatePreferencesAtom, { pendingAssignments: [] });
  return assignments;
});
