import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { showProblem } from "../../../components/toasts";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../hooks/useServices";
import type { Surface } from "../../../models/Surface";

/** Renders nothing where the launcher cannot pin widgets. */
export function PinWidgetButton({ surface }: { surface: Surface }) {
  const { t } = useTranslation(["widgets", "common"]);
  const { widgetBridge } = useServices();
  const { run: pinWidget } = useAsyncAction(async () => {
    if (!(await widgetBridge.pinWidget(surface))) {
      showProblem(t("pinFailed"));
    }
  }, t("pinFailed"));

  return widgetBridge.getCapabilities().canPinWidget ? (
    <IconButton
      label={t("pin", { surface: t(`common:surfaces.${surface}`) })}
      icon="plus-box-outline"
      tone="accent"
      onPress={pinWidget}
    />
  ) : null;
}
