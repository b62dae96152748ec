import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { isCalendarEnabledAtom } from "../../../atoms/preferenceAtoms";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { SwitchRow } from "../../../components/SwitchRow";
import { CalendarNotice } from "../../calendar/components/CalendarNotice";
import { useCalendarAccess } from "../../calendar/hooks/useCalendarAccess";
import { NightWindowSection } from "../../deskClock/components/NightWindowSection";
import { ProSection } from "../../pro/components/ProSection";
import { DisplaySection } from "../components/DisplaySection";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const isCalendarEnabled = useAtomValue(isCalendarEnabledAtom);
  const calendar = useCalendarAccess();

  return (
    <Screen isTab>
      <ScrollContent>
        <ProSection />
        <DisplaySection />
        <ListSection title={t("calendar.title")}>
          <SwitchRow
            icon="calendar-blank-outline"
            title={t("calendar.access")}
            description={t("calendar.note")}
            isOn={isCalendarEnabled}
            onChange={calendar.setEnabled}
          />
        </ListSection>
        <CalendarNotice />
        <NightWindowSection />
        <ListSection title={t("about")}>
          <ListRow
            icon="shield-check-outline"
            title={t("privacy.title")}
            description={t("privacy.headline")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="text-box-outline"
            title={t("licences.title")}
            onPress={() => navigation.navigate("Licences")}
          />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
