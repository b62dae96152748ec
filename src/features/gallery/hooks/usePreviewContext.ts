import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { hour24Atom } from "../../../atoms/preferenceAtoms";
import { snapshotAtom } from "../../../atoms/snapshotAtom";
import { useMinuteClock } from "../../../hooks/useMinuteClock";
import { createDefaultDraft } from "../services/designDraft";
import type { PreviewContext } from "../services/previewInput";

/** Returns the current minute and data, with the default options. */
export function usePreviewContext(): PreviewContext {
  const snapshot = useAtomValue(snapshotAtom);
  const hour24 = useAtomValue(hour24Atom);
  const { nowMs, timeZone } = useMinuteClock();
  return useMemo(
    () => ({ snapshot, nowMs, timeZone, draft: createDefaultDraft(hour24) }),
    [snapshot, nowMs, timeZone, hour24],
  );
}
