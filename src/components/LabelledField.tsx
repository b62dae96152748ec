import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";

export function LabelledField({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.field}>
      <AppText variant="labelMedium" tone="secondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
