import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { snapshotAtom } from "../../../atoms/snapshotAtom";
import type { ClockReading } from "../../../core/platform/createMinuteTicker";
import { createFaceInput } from "../../../faces/createFaceInput";
import type { FaceInput } from "../../../faces/FaceInput";

export function useDeskInput({ nowMs, timeZone }: ClockReading): FaceInput {
  const snapshot = useAtomValue(snapshotAtom);
  return useMemo(
    () => createFaceInput(snapshot, "desk", nowMs, timeZone),
    [snapshot, nowMs, timeZone],
  );
}
