import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

/** The heights, in points, that the controls cover. */
const COVERED_HEIGHTS = {
  wide: { top: 0, bottom: 92 },
  tall: { top: 40, bottom: 140 },
};

/** Scales its children clear of the controls while they show. A transform spares the face a new layout and repaint. */
export function ControlsInset({
  isActive,
  children,
}: PropsWithChildren<{ isActive: boolean }>) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = COVERED_HEIGHTS[width > height ? "wide" : "tall"];
  const inset = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isActive ? (top - bottom) / 2 : 0) },
      { scale: withTiming(isActive ? 1 - (top + bottom) / height : 1) },
    ],
  }));
  return (
    <Animated.View style={[styles.container, inset]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "none" },
});
