import type { TextInputProps } from "react-native";
import { Platform } from "react-native";
import { useTheme } from "react-native-paper";

/** Returns the props that theme a TextInput's caret, selection, placeholder and keyboard. */
export function useInputColours(): TextInputProps {
  const { colors, dark } = useTheme();
  return {
    keyboardAppearance: dark ? "dark" : "light",
    placeholderTextColor: colors.onSurfaceVariant,
    // iOS makes the highlight translucent. Android draws it as given, which would hide the selected text.
    selectionColor:
      Platform.OS === "android" ? `${colors.primary}4D` : colors.primary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
