import type { PropsWithChildren } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenProps extends PropsWithChildren {
  /** The tab bar already clears the status bar. */
  isTab?: boolean;
}

/** Clears the top and side insets and the keyboard. Scrolling content clears the bottom inset itself. */
export function Screen({ isTab, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTab}
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: isTab ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
