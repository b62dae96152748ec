import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../app/spacing";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  /** Empty for a chip that shows only its icon. */
  label: string;
  accessibilityLabel?: string;
  /** Default "radio". */
  role?: "radio" | "checkbox" | "button";
  icon?: IconName;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role = "radio",
  icon,
  isSelected = false,
  onPress,
}: ChipProps) {
  const { colors } = useTheme();
  const tone = isSelected ? "inverse" : "primary";
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? {
                backgroundColor: colors.inverseSurface,
                borderColor: colors.inverseSurface,
              }
            : { borderColor: colors.outlineVariant },
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        {label !== "" && (
          <AppText variant="labelMedium" tone={tone}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
