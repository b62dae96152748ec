import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "../../../components/AppText";

const LINE_HEIGHT = 22;
const DIGITS = [..."0123456789"];

function DigitText({ text }: { text: string }) {
  return (
    <AppText
      variant="displaySmall"
      tone="secondary"
      allowFontScaling={false}
      style={styles.text}
    >
      {text}
    </AppText>
  );
}

function SlidingDigit({
  elapsedMs,
  unitMs,
}: {
  elapsedMs: SharedValue<number>;
  unitMs: number;
}) {
  const offset = useAnimatedStyle(() => {
    const digit = Math.floor(elapsedMs.value / unitMs) % 10;
    return { transform: [{ translateY: -digit * LINE_HEIGHT }] };
  });
  return (
    <Animated.View style={[styles.column, offset]}>
      {/* One text for each digit: Android rounds each line of a paragraph up to a pixel, and the error adds up. */}
      {DIGITS.map((digit) => (
        <DigitText key={digit} text={digit} />
      ))}
    </Animated.View>
  );
}

/** Each digit is a clipped column of 0 to 9 that slides on the UI thread, so it changes without a React render. */
export const Hundredths = memo(function Hundredths({
  elapsedMs,
}: {
  elapsedMs: SharedValue<number>;
}) {
  return (
    <View aria-hidden style={styles.window}>
      <DigitText text="." />
      <SlidingDigit elapsedMs={elapsedMs} unitMs={100} />
      <SlidingDigit elapsedMs={elapsedMs} unitMs={10} />
    </View>
  );
});

const styles = StyleSheet.create({
  window: { flexDirection: "row", height: LINE_HEIGHT, overflow: "hidden" },
  column: { height: 10 * LINE_HEIGHT },
  text: {
    height: LINE_HEIGHT,
    fontSize: 20,
    lineHeight: LINE_HEIGHT,
    letterSpacing: 0,
  },
});
