import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { deskTheme } from "../../../app/theme";

const MAX_OPACITY = 0.55;
const FADE_DURATION_MS = 600;

/** Darkens the clock beyond the backlight, whose minimum is still bright in a dark room. `dimLevel` 1 is clear. */
export function DimmingOverlay({ dimLevel }: { dimLevel: number }) {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(MAX_OPACITY * (1 - dimLevel), {
      duration: FADE_DURATION_MS,
    }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.overlay, fade]} />
  );
}

const styles = StyleSheet.create({
  overlay: {
    backgroundColor: deskTheme.colors.background,
    pointerEvents: "none",
  },
});
