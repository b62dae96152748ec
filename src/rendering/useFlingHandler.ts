import { useCallback, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { useRenderer } from "./RendererContext";

/** In points a millisecond. Above it, a row leaves the screen before its thumbnails could be drawn. */
const MIN_FLING_SPEED = 2.5;
const PAUSE_MS = 100;
const FRAME_MS = 16;

/** Returns an `onScroll` handler that pauses painting during a fling, leaving the thread to the list. */
export function useFlingHandler(): (
  event: NativeSyntheticEvent<NativeScrollEvent>,
) => void {
  const { paintQueue } = useRenderer();
  const previous = useRef({ offset: 0, timeMs: 0 });
  return useCallback(
    ({ nativeEvent }) => {
      const current = {
        offset: nativeEvent.contentOffset.y,
        timeMs: Date.now(),
      };
      const distance = Math.abs(current.offset - previous.current.offset);
      // Events that queued up behind a long task arrive together, which would overstate the speed.
      const elapsedMs = Math.max(
        FRAME_MS,
        current.timeMs - previous.current.timeMs,
      );
      previous.current = current;
      if (distance / elapsedMs > MIN_FLING_SPEED) {
        paintQueue.pauseFor(PAUSE_MS);
      }
    },
    [paintQueue],
  );
}
