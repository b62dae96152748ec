import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import type { DerivedValue } from "react-native-reanimated";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { DIAL_VIEW_BOX } from "./geometry";

interface DialHandProps extends PropsWithChildren {
  size: number;
  /** The clockwise fraction of a circle from twelve o'clock. */
  turn: DerivedValue<number>;
}

/** Rotates its SVG children, drawn at twelve o'clock, on the UI thread. */
export function DialHand({ size, turn, children }: DialHandProps) {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turn.value * 360}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}
