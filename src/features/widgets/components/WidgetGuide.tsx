import { useTranslation } from "react-i18next";

import { ListSection } from "../../../components/ListSection";
import { RowContent } from "../../../components/RowContent";
import { useServices } from "../../../hooks/useServices";

export function WidgetGuide() {
  const { t } = useTranslation("widgets");
  const { platform, canPinWidget, supportsLockWidgets } =
    useServices().widgetBridge.getCapabilities();
  return (
    <ListSection title={t("guide.title")}>
      <RowContent
        icon="widgets-outline"
        title={t("guide.home")}
        description={t(canPinWidget ? "guide.pin" : `guide.${platform}.home`)}
      />
      <RowContent
        icon="cellphone-lock"
        title={t("guide.lock")}
        description={t(
          supportsLockWidgets ? `guide.${platform}.lock` : "lockUnsupported",
        )}
      />
      <RowContent
        icon="weather-night"
        title={t("guide.standby")}
        description={t(`guide.${platform}.standby`)}
      />
    </ListSection>
  );
}
