import { Canvas, Picture } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { PixelRatio, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { createScene } from "../faces/createScene";
import type { FaceInput } from "../faces/FaceInput";
import { TRANSPARENT } from "../faces/primitives/colours";
import type { Size, Variant } from "../faces/scene";
import { createRedModeMatrix } from "./redMode";
import { getCacheScope } from "./renderScene";
import { useLivePicture } from "./useLivePicture";
import { useLiveScene } from "./useLiveScene";

interface LiveFaceProps {
  /** The caller passes a new input each minute. */
  input: FaceInput;
  /** The size that the face is composed for. */
  size: Size;
  variant: Variant;
  /** False stops all motion, as when the screen is hidden. */
  isRunning: boolean;
  /** The app clock's time minus `Date.now()`. */
  clockOffsetMs: number;
  isRedMode?: boolean;
  /** Default `size.width`. */
  displayWidth?: number;
}

/** A phone's screen at 3×. A tablet's full resolution would take 22 MB for each full-frame layer. */
const MAX_PIXEL_COUNT = 3_700_000;

/** A face whose motion and seconds run on the UI thread. */
export function LiveFace({
  input,
  size: { width, height },
  variant,
  isRunning,
  clockOffsetMs,
  isRedMode = false,
  displayWidth = width,
}: LiveFaceProps) {
  const displayScale = displayWidth / width;
  const scene = useMemo(
    () => createScene(input, { width, height }, variant),
    [input, width, height, variant],
  );
  const { background } = scene.fallbackColours;
  const pictureStyle = useMemo(
    () => ({
      displayScale,
      colourMatrix: isRedMode ? createRedModeMatrix(background) : null,
      placeholderColour: variant === "lock" ? TRANSPARENT : background,
    }),
    [displayScale, isRedMode, variant, background],
  );
  const { liveScene, clockMs } = useLiveScene(scene, {
    cacheScope: getCacheScope(input.designId, { width, height }, variant),
    pixelScale: Math.min(
      PixelRatio.get() * displayScale,
      Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    ),
    isRunning,
    isMotionReduced: useReducedMotion(),
    clockOffsetMs,
  });
  const picture = useLivePicture(liveScene, clockMs, pictureStyle);
  // Canvas has its own React root, which commits whenever its children are new.
  const content = useMemo(() => <Picture picture={picture} />, [picture]);

  const frameStyle = { width: displayWidth, height: height * displayScale };
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={scene.accessibilityLabel}
      pointerEvents="none"
      style={frameStyle}
    >
      <Canvas style={frameStyle}>{content}</Canvas>
    </View>
  );
}
