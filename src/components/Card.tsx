import type { ViewProps } from "react-native";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../app/spacing";

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.page },
});
