import type { SkPicture } from "@shopify/react-native-skia";
import { useEffect } from "react";
import type { DerivedValue, SharedValue } from "react-native-reanimated";
import { useAnimatedReaction, useDerivedValue } from "react-native-reanimated";

import type { FrameStyle } from "./recordLiveFrame";
import { getFrameTimeMs, recordLiveFrame } from "./recordLiveFrame";
import type { LiveScene } from "./useLiveScene";
import { RELEASE_DELAY_MS } from "./useLiveScene";

function disposeLater(picture: SkPicture): void {
  "worklet";
  setTimeout(() => picture.dispose(), RELEASE_DELAY_MS);
}

/** Records a picture on the UI thread whenever the face changes. A picture retains its images, so each is disposed of once replaced. */
export function useLivePicture(
  liveScene: SharedValue<LiveScene | null>,
  clockMs: SharedValue<number>,
  style: FrameStyle,
): DerivedValue<SkPicture> {
  const frameTimeMs = useDerivedValue(() =>
    getFrameTimeMs(liveScene.value, clockMs.value),
  );
  const picture = useDerivedValue(() =>
    recordLiveFrame(liveScene.value, frameTimeMs.value, style),
  );
  useAnimatedReaction(
    () => picture.value,
    (current, previous) => {
      if (previous && previous !== current) {
        disposeLater(previous);
      }
    },
  );
  useEffect(() => () => disposeLater(picture.get()), [picture]);
  return picture;
}
