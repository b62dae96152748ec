import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius } from "../../app/spacing";

interface FaceFrameProps extends PropsWithChildren {
  /** Display size over composed size. */
  scale: number;
}

/** Gives a face the corners of a system widget, and its shadow. */
export function FaceFrame({ scale, children }: FaceFrameProps) {
  const { dark } = useTheme();
  const borderRadius = Math.max(8, radius.face * scale);
  return (
    <View
      style={[dark ? styles.darkShadow : styles.lightShadow, { borderRadius }]}
    >
      <View style={[styles.clip, { borderRadius }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  lightShadow: {
    boxShadow:
      "0 1px 2px rgba(52, 36, 12, 0.2), 0 8px 14px -5px rgba(52, 36, 12, 0.38)",
  },
  // The faint ring separates a black face from the near-black page.
  darkShadow: {
    boxShadow:
      "0 0 0 1px rgba(241, 233, 218, 0.1), 0 8px 14px -5px rgba(0, 0, 0, 0.8)",
  },
});
