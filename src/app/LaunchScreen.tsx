import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/AppText";
import { MantelClockDrawing } from "../components/MantelClockDrawing";
import { Screen } from "../components/Screen";
import { spacing } from "./spacing";

export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <View
        accessible
        role="progressbar"
        aria-label={t("startup.loading")}
        style={styles.content}
      >
        <MantelClockDrawing />
        <AppText variant="headlineLarge">{t("appName")}</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
});
