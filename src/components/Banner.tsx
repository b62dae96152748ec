import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, message, action }: BannerProps) {
  const { colors } = useTheme();

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={20} tone="accent" />
        <AppText variant="bodyMedium" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card },
  content: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  message: { flex: 1 },
  action: { alignSelf: "flex-end", marginTop: -spacing.md },
});
