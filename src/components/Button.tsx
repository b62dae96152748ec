import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../app/spacing";
import { AppText, useToneColour } from "./AppText";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANT_TONES = {
  filled: "onAccent",
  outlined: "primary",
  text: "accent",
  destructive: "error",
} as const;

interface ButtonProps {
  label: string;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  /** A screen has at most one filled button. Default "outlined". */
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Limits the label where the button shares a row that cannot wrap. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = "outlined",
  icon,
  isDisabled,
  isPending,
  maxFontSizeMultiplier,
  style,
  onPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const tone = VARIANT_TONES[variant];
  const contentColour = useToneColour(tone);
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={isDisabled}
      aria-busy={isPending}
      onPress={onPress}
      style={[
        styles.button,
        variant === "filled" && [
          styles.framed,
          { backgroundColor: colors.primary, borderColor: colors.primary },
        ],
        variant === "outlined" && [
          styles.framed,
          {
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ],
        style,
      ]}
    >
      {isPending ? (
        <ActivityIndicator size={18} color={contentColour} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText
        variant="labelLarge"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        tone={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  framed: { minHeight: 50, paddingHorizontal: spacing.page, borderWidth: 1 },
  label: { flexShrink: 1, textAlign: "center" },
});
