import { useEffect, useMemo, useRef, useState } from "react";

import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import type { DesignDraft } from "../services/designDraft";
import { createInitialDraft, getRecords } from "../services/designDraft";
import type { PreviewContext } from "../services/previewInput";

interface RecordSelection {
  recordId?: string;
  /** Called when the user creates a record while the design is open. */
  onRecordCreated(recordId: string): void;
}

/** Returns the draft, whose `recordId` names an existing record if there is any, and a function that changes it. */
export function useDesignDraft(
  design: Design,
  surface: Surface,
  { snapshot, draft: defaultDraft }: PreviewContext,
  selection: RecordSelection,
): [DesignDraft, (changes: Partial<DesignDraft>) => void] {
  const [options, setOptions] = useState(() =>
    createInitialDraft(design, surface, snapshot, defaultDraft.hour24),
  );
  const records = getRecords(design, snapshot);
  const newestId = records.at(-1)?.id;
  const chosenId = selection.recordId ?? options.recordId;
  const recordId = records.some(({ id }) => id === chosenId)
    ? chosenId
    : newestId;

  const previousCountRef = useRef(records.length);
  useEffect(() => {
    if (newestId && records.length > previousCountRef.current) {
      selection.onRecordCreated(newestId);
    }
    previousCountRef.current = records.length;
  });

  return [
    useMemo(() => ({ ...options, recordId }), [options, recordId]),
    (changes) => setOptions((current) => ({ ...current, ...changes })),
  ];
}
