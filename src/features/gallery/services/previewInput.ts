import { createFaceInput } from "../../../faces/createFaceInput";
import type { FaceInput } from "../../../faces/FaceInput";
import { createSampleData } from "../../../faces/sampleData";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import type { WidgetSnapshot } from "../../../models/WidgetSnapshot";
import type { DesignDraft } from "./designDraft";
import { createAssignment, getRecordKind, getRecords } from "./designDraft";

export interface PreviewContext {
  snapshot: WidgetSnapshot;
  nowMs: number;
  timeZone: string;
  draft: DesignDraft;
}

/** Returns true if `design` shows a record and the user has none of that kind. */
export function needsSample(design: Design, snapshot: WidgetSnapshot): boolean {
  return (
    getRecordKind(design) !== undefined &&
    getRecords(design, snapshot).length === 0
  );
}

function addSamples({ snapshot, nowMs, timeZone }: PreviewContext) {
  const { goal, binSchedule } = createSampleData(nowMs, timeZone);
  return { ...snapshot, goals: [goal], binSchedules: [binSchedule] };
}

/** Shows the draft's record, or else the newest, or else a sample. */
export function createPreviewInput(
  design: Design,
  surface: Surface,
  context: PreviewContext,
): FaceInput {
  const snapshot = needsSample(design, context.snapshot)
    ? addSamples(context)
    : context.snapshot;
  const assignment = createAssignment(design, surface, {
    ...context.draft,
    recordId: context.draft.recordId ?? getRecords(design, snapshot).at(-1)?.id,
  });
  return createFaceInput(
    { ...snapshot, assignments: [assignment] },
    surface,
    context.nowMs,
    context.timeZone,
  );
}
