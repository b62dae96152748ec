import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Button } from "./Button";

interface EmptyStateProps {
  /** A `LineDrawing`. */
  drawing: ReactElement;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

export function EmptyState({
  drawing,
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {drawing}
      <AppText role="heading" variant="headlineSmall" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.text}>
        {message}
      </AppText>
      <Button
        label={actionLabel}
        variant="filled"
        onPress={onAction}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 340, textAlign: "center" },
  action: { marginTop: spacing.page, paddingHorizontal: spacing.lg },
});
