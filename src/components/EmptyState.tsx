import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Button } from "./Button";

/** In a shorter landscape window the drawing goes beside the text, so the button stays in view. */
const MIN_STACKED_HEIGHT = 500;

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
  const { width, height } = useWindowDimensions();
  const isShort = width > height && height < MIN_STACKED_HEIGHT;
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {drawing}
      <View style={[styles.body, isShort && styles.shortBody]}>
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
  shortContainer: {
    flexDirection: "row",
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { alignItems: "center", gap: spacing.sm, maxWidth: 340 },
  shortBody: { flexShrink: 1 },
  text: { textAlign: "center" },
  action: { marginTop: spacing.page, paddingHorizontal: spacing.lg },
});
