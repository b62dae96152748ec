import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../app/spacing";
import type { NumberRange } from "../models/fieldSchemas";
import { IconButton } from "./IconButton";

interface StepperProps extends PropsWithChildren {
  value: number;
  range: NumberRange;
  decreaseLabel: string;
  increaseLabel: string;
  hasError?: boolean;
  onChange(value: number): void;
}

/** `children` show the value, between the two buttons. A step from outside `range` returns to it. */
export function Stepper({
  value,
  range,
  decreaseLabel,
  increaseLabel,
  hasError,
  onChange,
  children,
}: StepperProps) {
  const { colors } = useTheme();
  const stepValue = (step: number) =>
    onChange(Math.min(range.max, Math.max(range.min, value + step)));
  return (
    <View
      style={[
        styles.stepper,
        {
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.error : colors.outlineVariant,
        },
      ]}
    >
      <IconButton
        label={decreaseLabel}
        icon="minus"
        tone="accent"
        isDisabled={value <= range.min}
        onPress={() => stepValue(-1)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        label={increaseLabel}
        icon="plus"
        tone="accent"
        isDisabled={value >= range.max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 50,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  value: { flex: 1, alignItems: "center" },
});
