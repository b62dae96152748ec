import { useSetAtom } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { reportFailure } from "../../../components/toasts";
import { writeSnapshotAtom } from "../atoms";

/** Returns a function that writes the snapshot and tells the user if that fails. */
export function useWriteSnapshot(): () => void {
  const { t } = useTranslation();
  const writeSnapshot = useSetAtom(writeSnapshotAtom);
  return useCallback(() => {
    writeSnapshot().catch((error) =>
      reportFailure(t("widgetSyncFailed"), error),
    );
  }, [t, writeSnapshot]);
}
