import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";

const TOPICS = [
  ["data", "cellphone"],
  ["calendar", "calendar-blank-outline"],
  ["location", "map-marker-off-outline"],
  ["photos", "image-outline"],
  ["purchase", "key-variant"],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen>
      <ScreenHeader title={t("privacy.title")} />
      <ScrollContent>
        <AppText variant="headlineLarge">{t("privacy.headline")}</AppText>
        {TOPICS.map(([topic, icon]) => (
          <View key={topic} style={styles.topic}>
            <Icon name={icon} size={24} tone="accent" />
            <View style={styles.text}>
              <AppText role="heading" variant="titleLarge">
                {t(`privacy.${topic}.title`)}
              </AppText>
              <AppText tone="secondary">{t(`privacy.${topic}.body`)}</AppText>
            </View>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", gap: spacing.page },
  text: { flex: 1, gap: spacing.xs },
});
