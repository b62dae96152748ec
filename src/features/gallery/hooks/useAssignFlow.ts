import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { assignDesignAtom } from "../../../atoms/assignmentAtoms";
import { isProAtom } from "../../../atoms/entitlementAtoms";
import { showNotice } from "../../../components/toasts";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import type { Design } from "../../../models/Design";
import type { Surface } from "../../../models/Surface";
import { deferAssignmentsAtom } from "../../pro/pendingAssignmentAtoms";
import type { DesignDraft } from "../services/designDraft";
import { createAssignment } from "../services/designDraft";
import { isDesignFree } from "../services/designFilter";

/** Runs "Use for…": choose surfaces, buy Pro if any is locked, then apply the pending choice. */
export function useAssignFlow(
  design: Design,
  draft: DesignDraft,
  previewedSurface: Surface,
) {
  const { t } = useTranslation("gallery");
  const assignDesign = useSetAtom(assignDesignAtom);
  const deferAssignments = useSetAtom(deferAssignmentsAtom);
  const isLocked = !useAtomValue(isProAtom) && !isDesignFree(design);
  const [openSheet, setOpenSheet] = useState<"surfaces" | "pro">();
  const [surfaces, setSurfaces] = useState<Surface[]>([]);

  const assignments = surfaces.map((surface) =>
    createAssignment(design, surface, draft),
  );
  const { run: deferChoice } = useAsyncAction(() =>
    deferAssignments(assignments),
  );

  const { run: applyChoice, isPending } = useAsyncAction(async () => {
    const result = await assignDesign(assignments).catch((error) => {
      // The Pro sheet may be open, and only this one can retry.
      setOpenSheet("surfaces");
      throw error;
    });
    setOpenSheet(result === "locked" ? "pro" : undefined);
    if (result === "assigned") {
      showNotice(t("use.saved", { name: design.name }));
    }
  });

  function startFlow() {
    setSurfaces([previewedSurface]);
    setOpenSheet(isLocked ? "pro" : "surfaces");
  }

  return {
    isLocked,
    isPending,
    openSheet,
    surfaces,
    setSurfaces,
    startFlow,
    applyChoice,
    deferChoice,
    closeSheet: () => setOpenSheet(undefined),
  };
}
