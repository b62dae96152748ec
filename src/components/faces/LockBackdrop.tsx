import type { PropsWithChildren } from "react";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import type { Size } from "../../faces/scene";

/** A dusk wallpaper behind a lock-screen face, which is white and has no background of its own. */
export function LockBackdrop({
  width,
  height,
  children,
}: PropsWithChildren<Size>) {
  const gradientId = useId();
  return (
    <View style={[styles.backdrop, { width, height }]}>
      <Svg
        width={width}
        height={height}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor="#1B2540" />
            <Stop offset={0.62} stopColor="#4C4463" />
            <Stop offset={1} stopColor="#B9805F" />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        <Path
          d="M0 90Q22 82 48 91T100 87V100H0Z"
          fill="#2B2536"
          opacity={0.55}
        />
        <Path d="M0 97Q35 98 62 93T100 95V100H0Z" fill="#1B1824" />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center" },
});
