import { useMemo } from "react";
import { Image, PixelRatio, View } from "react-native";

import { createScene } from "../faces/createScene";
import type { FaceInput } from "../faces/FaceInput";
import type { Size, Variant } from "../faces/scene";
import { createThumbnail } from "./thumbnails";
import { useThumbnailUri } from "./useThumbnailUri";

interface FaceThumbnailProps {
  input: FaceInput;
  /** The size that the face is composed for. */
  size: Size;
  variant: Variant;
  displayWidth: number;
}

/** A still image of a face, without seconds. It keeps the previous minute's image until the next is drawn. */
export function FaceThumbnail({
  input,
  size: { width, height },
  variant,
  displayWidth,
}: FaceThumbnailProps) {
  const displayScale = displayWidth / width;

  const thumbnail = useMemo(() => {
    const size = { width, height };
    const scene = createScene(
      { ...input, showSeconds: false, canAnimate: false },
      size,
      variant,
    );
    const pixelScale = PixelRatio.get() * displayScale;
    return createThumbnail(scene, {
      designId: input.designId,
      size,
      variant,
      pixelScale,
      nowMs: input.nowMs,
    });
  }, [input, width, height, variant, displayScale]);
  const uri = useThumbnailUri(thumbnail);

  const frameStyle = { width: displayWidth, height: height * displayScale };
  const placeholderColour =
    variant === "lock" ? undefined : thumbnail.scene.fallbackColours.background;
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={thumbnail.scene.accessibilityLabel}
      style={[frameStyle, { backgroundColor: placeholderColour }]}
    >
      {uri && <Image source={{ uri }} fadeDuration={0} style={frameStyle} />}
    </View>
  );
}
