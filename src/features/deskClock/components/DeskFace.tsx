import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { radius } from "../../../app/spacing";
import type { FaceInput } from "../../../faces/FaceInput";
import type { Size } from "../../../faces/scene";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { LiveFace } from "../../../rendering/LiveFace";

/** Faces are composed for shapes from a large widget to a wide banner. */
const ASPECT_RATIO_RANGE = { min: 0.9, max: 2.8 };

interface DeskFaceProps {
  input: FaceInput;
  clockOffsetMs: number;
  isRed: boolean;
}

function fitFace({ width, height }: Size): Size {
  return {
    width: Math.floor(Math.min(width, height * ASPECT_RATIO_RANGE.max)),
    height: Math.floor(Math.min(height, width / ASPECT_RATIO_RANGE.min)),
  };
}

/** The largest face that fits the space that the rest of the desk clock leaves. */
export function DeskFace({ input, clockOffsetMs, isRed }: DeskFaceProps) {
  const isVisible = useIsScreenVisible();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      testID="desk-face"
      style={styles.area}
      onLayout={({ nativeEvent }) => setSize(fitFace(nativeEvent.layout))}
    >
      {size.width > 0 && size.height > 0 && (
        <View style={styles.face}>
          <LiveFace
            input={input}
            size={size}
            variant="colour"
            isRunning={isVisible}
            clockOffsetMs={clockOffsetMs}
            isRedMode={isRed}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  face: { position: "absolute", borderRadius: radius.face, overflow: "hidden" },
});
