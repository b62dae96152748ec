import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { updateDeskSettingsAtom } from "../../../atoms/deskSettingsAtoms";
import { reportFailure } from "../../../components/toasts";
import type { DeskSettings } from "../../../models/DeskSettings";

/** Queues every call, so quick changes are all kept. Never rejects. */
export function useUpdateDeskSettings(): (
  changes: Partial<DeskSettings>,
) => Promise<void> {
  const { t } = useTranslation();
  const updateSettings = useSetAtom(updateDeskSettingsAtom);
  return (changes) =>
    updateSettings(changes).catch((error) =>
      reportFailure(t("saveFailed"), error),
    );
}
