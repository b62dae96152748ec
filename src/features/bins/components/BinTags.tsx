import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { AppText } from "../../../components/AppText";
import type { Bin } from "../../../models/BinSchedule";
import { BinPicture } from "./BinPicture";

export function BinTags({
  bins,
  pictureHeight,
}: {
  bins: Bin[];
  pictureHeight: number;
}) {
  return (
    <View style={styles.tags}>
      {bins.map(({ id, colour, label }) => (
        <View key={id} style={styles.tag}>
          <BinPicture colour={colour} height={pictureHeight} />
          <AppText variant="labelMedium" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.page,
    rowGap: spacing.xs,
  },
  tag: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  label: { flexShrink: 1 },
});
