import { useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";

import { FONT_FAMILIES } from "../../../app/typography";
import { FaceFrame } from "../../../components/faces/FaceFrame";
import { formatDate, getTimeParts } from "../../../core/time/formatting";
import { createScene } from "../../../faces/createScene";
import type { FaceInput } from "../../../faces/FaceInput";
import type { Size } from "../../../faces/scene";
import { FaceThumbnail } from "../../../rendering/FaceThumbnail";

interface WallpaperPreviewProps {
  input: FaceInput;
  screenSize: Size;
  displayWidth: number;
}

/** The wallpaper under a sketch of the system's own clock, which the saved image does not include. */
export function WallpaperPreview({
  input,
  screenSize,
  displayWidth,
}: WallpaperPreviewProps) {
  const color = useMemo(
    () =>
      createScene(input, screenSize, "wallpaper").fallbackColours.foreground,
    [input, screenSize],
  );
  const { hours, minutes } = getTimeParts(input.localDateTime, input.hour24);
  return (
    <FaceFrame scale={displayWidth / 160}>
      <FaceThumbnail
        input={input}
        size={screenSize}
        variant="wallpaper"
        displayWidth={displayWidth}
      />
      <View aria-hidden style={styles.systemClock}>
        <Text
          allowFontScaling={false}
          style={[styles.text, { color, fontSize: displayWidth * 0.05 }]}
        >
          {formatDate(input.localDateTime, input.locale)}
        </Text>
        <Text
          allowFontScaling={false}
          style={[styles.text, { color, fontSize: displayWidth * 0.22 }]}
        >
          {hours}:{minutes}
        </Text>
      </View>
    </FaceFrame>
  );
}

const styles = StyleSheet.create({
  systemClock: {
    position: "absolute",
    top: "10%",
    left: 0,
    right: 0,
    opacity: 0.85,
  },
  text: { fontFamily: FONT_FAMILIES.medium, textAlign: "center" },
});
