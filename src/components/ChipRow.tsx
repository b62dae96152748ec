import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../app/spacing";

interface ChipRowProps extends PropsWithChildren {
  label: string;
}

/** A row of chips that scrolls from edge to edge. */
export function ChipRow({ label, children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
