import { useCallback, useEffect, useSyncExternalStore } from "react";
import type { SharedValue } from "react-native-reanimated";
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { SECOND_MS } from "../../../core/time/constants";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useServices } from "../../../hooks/useServices";
import type { TimerSession } from "../../../models/TimerSession";
import { getElapsedMs, sampleClock } from "../services/session";

/** Longer than a tick, so the sweep continues when the JavaScript thread is late. */
const SWEEP_DURATION_MS = 3 * SECOND_MS;

/** Returns the elapsed time rounded down to the second, and re-renders when that changes. Use it in leaf components only. */
export function useSteppedElapsedMs(session: TimerSession): number {
  const { clock } = useServices();
  const isTicking = useIsScreenVisible() && session.state === "running";

  const subscribe = useCallback(
    (listener: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick() {
        const elapsedMs = getElapsedMs(session, sampleClock(clock));
        timeoutId = setTimeout(
          () => {
            scheduleTick();
            listener();
          },
          SECOND_MS - (elapsedMs % SECOND_MS),
        );
      }
      if (isTicking) {
        scheduleTick();
      }
      return () => clearTimeout(timeoutId);
    },
    [clock, isTicking, session],
  );

  return useSyncExternalStore(subscribe, () => {
    const elapsedMs = getElapsedMs(session, sampleClock(clock));
    return elapsedMs - (elapsedMs % SECOND_MS);
  });
}

/** Adds the exact elapsed time as a value that advances on the UI thread. With Reduce Motion it steps each second. */
export function useElapsedTime(session: TimerSession): {
  steppedMs: number;
  sweepMs: SharedValue<number>;
} {
  const { clock } = useServices();
  const steppedMs = useSteppedElapsedMs(session);
  const sweepMs = useSharedValue(steppedMs);
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const elapsedMs = getElapsedMs(session, sampleClock(clock));
    const isRunning = session.state === "running";
    sweepMs.value = isRunning && isMotionReduced ? steppedMs : elapsedMs;
    if (isRunning && isVisible && !isMotionReduced) {
      sweepMs.value = withTiming(elapsedMs + SWEEP_DURATION_MS, {
        duration: SWEEP_DURATION_MS,
        easing: Easing.linear,
      });
    }
    return () => cancelAnimation(sweepMs);
  }, [clock, isMotionReduced, isVisible, session, steppedMs, sweepMs]);

  return { steppedMs, sweepMs };
}
