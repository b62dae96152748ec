import { useAtomValue, useSetAtom } from "jotai";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { reportFailure } from "../../../components/toasts";
import { useClockEffect } from "../../../hooks/useClockEffect";
import { alertSourcesAtom, syncAlertsAtom } from "../atoms";

/** Reconciles the pending notifications at launch, after each change, on foreground and when the time or zone changes. */
export function useAlertSync(): void {
  const { t } = useTranslation("alerts");
  const sources = useAtomValue(alertSourcesAtom);
  const syncAlerts = useSetAtom(syncAlertsAtom);
  const runSync = useCallback(() => {
    syncAlerts().catch((error) => reportFailure(t("failed"), error));
  }, [syncAlerts, t]);

  useEffect(runSync, [runSync, sources]);
  useClockEffect(runSync);
}
