import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { G } from "react-native-svg";

/** A decorative 160 × 120 canvas whose SVG children are stroked in brass. */
export function LineDrawing({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={160} height={120} viewBox="0 0 160 120">
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
