import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type {
  ToastConfig,
  ToastConfigParams,
} from "react-native-toast-message";
import Toast from "react-native-toast-message";

import { radius, spacing } from "../app/spacing";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** Clears a button at the foot of the screen. */
const BOTTOM_OFFSET = 88;

function ToastMessage({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const { colors } = useTheme();
  if (!isVisible) {
    return null;
  }
  return (
    <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      <Icon
        name={type === "error" ? "alert-circle-outline" : "check"}
        size={20}
        tone="inverse"
      />
      <AppText variant="labelMedium" tone="inverse" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "90%",
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1 },
});
