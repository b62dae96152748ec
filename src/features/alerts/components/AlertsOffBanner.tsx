import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { useOpenSystemSettings } from "../../../hooks/useOpenSystemSettings";
import { alertPermissionAtom } from "../atoms";

/** Renders nothing unless notification permission is denied. */
export function AlertsOffBanner({ feature }: { feature: "timers" | "bins" }) {
  const { t } = useTranslation(["alerts", "common"]);
  const permission = useAtomValue(alertPermissionAtom);
  const openSettings = useOpenSystemSettings();
  return permission === "denied" ? (
    <Banner
      icon="bell-off-outline"
      message={t(`off.${feature}`)}
      action={{ label: t("common:openSettings"), onPress: openSettings }}
    />
  ) : null;
}
