import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { isProAtom } from "../../../atoms/entitlementAtoms";
import { pendingAssignmentsAtom } from "../../../atoms/preferenceAtoms";
import { openSheetCountAtom } from "../../../atoms/sheetAtoms";
import { reportFailure, showNotice } from "../../../components/toasts";
import { getDesign } from "../../../models/Design";
import { applyPendingAssignmentsAtom } from "../pendingAssignmentAtoms";

/** An open Pro sheet applies its own choice, which is the newer one, so this waits for it to close. */
const isReadyAtom = atom(
  (get) =>
    get(isProAtom) &&
    get(pendingAssignmentsAtom).length > 0 &&
    get(openSheetCountAtom) === 0,
);

/** Applies the choice behind a purchase that was approved after the Pro sheet closed. */
export function usePendingAssignmentSync(): void {
  const { t } = useTranslation(["gallery", "common"]);
  const isReady = useAtomValue(isReadyAtom);
  const applyAssignments = useSetAtom(applyPendingAssignmentsAtom);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    applyAssignments().then(
      ([assignment]) => {
        if (assignment) {
          showNotice(
            t("use.saved", { name: getDesign(assignment.designId).name }),
          );
        }
      },
      (error) => reportFailure(t("common:saveFailed"), error),
    );
  }, [applyAssignments, isReady, t]);
}
