import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { useForegroundEffect } from "../../../hooks/useForegroundEffect";
import { useServices } from "../../../hooks/useServices";
import { hasSnapshotWriteFailedAtom, snapshotJsonAtom } from "../atoms";
import { useWriteSnapshot } from "./useWriteSnapshot";

/** Writes the snapshot at launch, after each change and when the time or zone changes. Retries a failure on foreground. */
export function useWidgetSync(): void {
  const { clock } = useServices();
  const snapshotJson = useAtomValue(snapshotJsonAtom);
  const hasWriteFailed = useAtomValue(hasSnapshotWriteFailedAtom);
  const writeSnapshot = useWriteSnapshot();

  useEffect(writeSnapshot, [writeSnapshot, snapshotJson]);
  useEffect(() => clock.subscribe(writeSnapshot), [clock, writeSnapshot]);
  useForegroundEffect(() => {
    if (hasWriteFailed) {
      writeSnapshot();
    }
  });
}
