import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { spacing } from "../../../app/spacing";
import { Screen } from "../../../components/Screen";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { useContentPadding } from "../../../hooks/useContentPadding";
import type { TabParamList } from "../../../navigation/routes";
import { SETUP_SECTIONS } from "../../../navigation/routes";
import { BinScheduleList } from "../../bins/components/BinScheduleList";
import { GoalList } from "../../goals/components/GoalList";
import { SurfaceList } from "../components/SurfaceList";

export function MySetupScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, "MySetup">) {
  const { t } = useTranslation("setup");
  const { paddingHorizontal, paddingTop } = useContentPadding();
  const section = route.params?.section ?? "surfaces";

  return (
    <Screen isTab>
      <View
        style={{ paddingHorizontal, paddingTop, paddingBottom: spacing.xs }}
      >
        <SegmentedControl
          label={t("sectionsLabel")}
          options={SETUP_SECTIONS.map((value) => ({
            value,
            label: t(`sections.${value}`),
          }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === "surfaces" && <SurfaceList />}
      {section === "goals" && <GoalList />}
      {section === "bins" && <BinScheduleList />}
    </Screen>
  );
}
