import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../../components/AppText";
import { DialFace } from "./DialFace";
import { DIAL_UNITS } from "./geometry";

/** In dial units. */
const READOUT_WIDTH = 156;
const MAX_READOUT_FONT_SIZE = 54;
/** The average advance of a readout character, in ems. */
const CHARACTER_WIDTH = 0.56;

interface DialProps extends PropsWithChildren {
  size: number;
  scale: "seconds" | "track";
  /** What a screen reader announces. */
  label: string;
  heading: string;
  readout: string;
  footer: ReactNode;
}

/** `children` are the moving parts. The readout is sized to the dial, so its whole value shows at any text size. */
export function Dial({
  size,
  scale,
  label,
  heading,
  readout,
  footer,
  children,
}: DialProps) {
  const unit = size / DIAL_UNITS;
  const fontSize =
    unit *
    Math.min(
      MAX_READOUT_FONT_SIZE,
      READOUT_WIDTH / (readout.length * CHARACTER_WIDTH),
    );
  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      style={[
        styles.dial,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <DialFace size={size} scale={scale} />
        {children}
      </View>
      <View style={styles.caption}>
        <AppText
          variant="labelSmall"
          tone="accent"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
        >
          {heading}
        </AppText>
      </View>
      <AppText
        variant="displayLarge"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {readout}
      </AppText>
      <View style={styles.caption}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    boxShadow: "0 6px 14px #2E1F0633",
  },
  caption: { height: 22, justifyContent: "center" },
});
