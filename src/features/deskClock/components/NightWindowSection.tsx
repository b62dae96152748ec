import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { deskSettingsAtom } from "../../../atoms/deskSettingsAtoms";
import { ListSection } from "../../../components/ListSection";
import { SwitchRow } from "../../../components/SwitchRow";
import { TimeRow } from "../../../components/TimeRow";
import { useUpdateDeskSettings } from "../hooks/useUpdateDeskSettings";

export function NightWindowSection() {
  const { t } = useTranslation("deskClock", { keyPrefix: "night" });
  const settings = useAtomValue(deskSettingsAtom);
  const updateSettings = useUpdateDeskSettings();
  const isEmpty = settings.nightStart === settings.nightEnd;
  return (
    <ListSection
      title={t("title")}
      footer={t(isEmpty ? "emptyFooter" : "footer")}
    >
      <TimeRow
        icon="weather-sunset-down"
        title={t("start")}
        value={settings.nightStart}
        onChange={(nightStart) => updateSettings({ nightStart })}
      />
      <TimeRow
        icon="weather-sunset-up"
        title={t("end")}
        value={settings.nightEnd}
        onChange={(nightEnd) => updateSettings({ nightEnd })}
      />
      <SwitchRow
        icon="brightness-6"
        title={t("autoDim")}
        isOn={settings.autoNight}
        onChange={(autoNight) => updateSettings({ autoNight })}
      />
      <SwitchRow
        icon="weather-night"
        title={t("autoRed")}
        isOn={settings.autoRedMode}
        onChange={(autoRedMode) => updateSettings({ autoRedMode })}
      />
    </ListSection>
  );
}
