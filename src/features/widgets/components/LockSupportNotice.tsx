import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/Banner";
import { useServices } from "../../../hooks/useServices";

export function LockSupportNotice() {
  const { t } = useTranslation("widgets");
  const { supportsLockWidgets } = useServices().widgetBridge.getCapabilities();
  return supportsLockWidgets ? null : (
    <Banner icon="cellphone-lock" message={t("lockUnsupported")} />
  );
}
