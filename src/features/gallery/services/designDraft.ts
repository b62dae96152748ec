import type { Design } from "../../../models/Design";
import { isBinDesign } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import type {
  SnapshotAssignment,
  WidgetSnapshot,
} from "../../../models/WidgetSnapshot";

/** The options chosen for a design, before it is assigned to any surface. */
export interface DesignDraft {
  showSeconds: boolean;
  hour24: boolean;
  showEvents: boolean;
  /** Separate from `showEvents`, so that titles reach the lock screen only by choice. */
  showLockEvents: boolean;
  /** The id of the goal or bin schedule. */
  recordId?: string;
}

export type RecordKind = "goal" | "binSchedule";

export function getRecordKind(design: Design): RecordKind | undefined {
  if (isBinDesign(design)) {
    return "binSchedule";
  }
  return design.collection === "goal" ? "goal" : undefined;
}

/** Returns the records that `design` can show, oldest first. */
export function getRecords(
  design: Design,
  snapshot: WidgetSnapshot,
): { id: string; name: string }[] {
  switch (getRecordKind(design)) {
    case "goal":
      return snapshot.goals.map(({ id, title }) => ({ id, name: title }));
    case "binSchedule":
      return snapshot.binSchedules;
    default:
      return [];
  }
}

export function createDefaultDraft(hour24: boolean): DesignDraft {
  return {
    showSeconds: false,
    hour24,
    showEvents: true,
    showLockEvents: false,
  };
}

/** Starts from the options with which `design` is already assigned, preferring those on `surface`. */
export function createInitialDraft(
  design: Design,
  surface: Surface,
  snapshot: WidgetSnapshot,
  hour24: boolean,
): DesignDraft {
  const assignments = snapshot.assignments.filter(
    ({ designId }) => designId === design.id,
  );
  const findAssignment = (target: Surface) =>
    assignments.find((assignment) => assignment.surface === target);
  const current = findAssignment(surface) ?? assignments.at(0);
  if (!current) {
    return createDefaultDraft(hour24);
  }
  return {
    showSeconds: current.showSeconds,
    hour24: current.hour24,
    showEvents: current.surface === "lock" || current.showEvents,
    showLockEvents: findAssignment("lock")?.showEvents ?? false,
    recordId: current.goalId ?? current.binScheduleId,
  };
}

export function createAssignment(
  design: Design,
  surface: Surface,
  draft: DesignDraft,
): SnapshotAssignment {
  const recordKind = getRecordKind(design);
  const showEvents =
    surface === "lock" ? draft.showLockEvents : draft.showEvents;
  return {
    surface,
    designId: design.id,
    hour24: draft.hour24,
    showSeconds: draft.showSeconds && design.supportsSeconds,
    showEvents: showEvents && design.collection === "calendar",
    goalId: recordKind === "goal" ? draft.recordId : undefined,
    binScheduleId: recordKind === "binSchedule" ? draft.recordId : undefined,
    cityId: design.cityId,
  };
}
