import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { DESIGNS } from "../../../models/Design";

const BENEFITS = [
  ["designs", "view-grid-outline"],
  ["surfaces", "cellphone"],
  ["payment", "infinity"],
] as const;

export function ProBenefits() {
  const { t } = useTranslation("pro");
  return (
    <View style={styles.list}>
      {BENEFITS.map(([benefit, icon]) => (
        <View key={benefit} accessible style={styles.benefit}>
          <Icon name={icon} tone="accent" />
          <View style={styles.text}>
            <AppText variant="titleMedium">
              {t(`benefits.${benefit}.title`, { designCount: DESIGNS.length })}
            </AppText>
            <AppText variant="bodyMedium" tone="secondary">
              {t(`benefits.${benefit}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.xs },
  benefit: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
});
