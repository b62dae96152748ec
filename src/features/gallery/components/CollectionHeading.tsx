import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import type { Collection } from "../../../models/Design";

interface CollectionHeadingProps {
  collection: Collection;
  designCount: number;
}

export function CollectionHeading({
  collection,
  designCount,
}: CollectionHeadingProps) {
  const { t } = useTranslation("gallery");
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="headlineLarge">
          {t(`collections.${collection}.name`)}
        </AppText>
        <Divider style={styles.rule} />
        <AppText variant="labelSmall" tone="accent">
          {t("designCount", { count: designCount })}
        </AppText>
      </View>
      <AppText variant="bodyMedium" tone="secondary">
        {t(`collections.${collection}.description`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.page },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  rule: { flexGrow: 1 },
});
