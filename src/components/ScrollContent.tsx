import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../app/spacing";
import { useContentPadding } from "../hooks/useContentPadding";

/** A scrolling column at reading width. */
export function ScrollContent({ children }: PropsWithChildren) {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
});
