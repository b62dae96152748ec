import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";

/** The close button's height in portrait. In landscape it is beside the content. */
const CLOSE_BUTTON_HEIGHT = 44;

interface ControlsInsetProps extends PropsWithChildren {
  isActive: boolean;
  /** The measured height of the control panel, which grows with the text size. */
  panelHeight: number;
}

/** Scales its children clear of the controls while they show. A transform spares the face a new layout and repaint. */
export function ControlsInset({
  isActive,
  panelHeight,
  children,
}: ControlsInsetProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const top = width > height ? 0 : insets.top + CLOSE_BUTTON_HEIGHT;
  const bottom = insets.bottom + spacing.md + panelHeight;
  const inset = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isActive ? (top - bottom) / 2 : 0) },
      { scale: withTiming(isActive ? 1 - (top + bottom) / height : 1) },
    ],
  }));
  return (
    <Animated.View testID="controls-inset" style={[styles.container, inset]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "none" },
});
