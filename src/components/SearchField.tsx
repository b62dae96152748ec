import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE, radius, spacing } from "../app/spacing";
import { FONT_FAMILIES } from "../app/typography";
import { useInputColours } from "../hooks/useInputColours";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputColours = useInputColours();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...inputColours}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== "" && (
        <IconButton
          label={t("clearSearch")}
          icon="close"
          tone="secondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
});
