import type { Ref } from "react";
import { useState } from "react";
import type { TextInputProps } from "react-native";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../app/spacing";
import { FONT_FAMILIES } from "../app/typography";
import { useInputColours } from "../hooks/useInputColours";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";

interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "onFocus" | "onBlur"
> {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const inputColours = useInputColours();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColour = isFocused ? colors.primary : colors.outlineVariant;
  return (
    <View style={styles.field}>
      <AppText variant="labelMedium" tone="secondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        {...inputColours}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : validBorderColour,
          },
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
});
