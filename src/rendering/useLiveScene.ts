import { useEffect, useRef } from "react";
import type { SharedValue } from "react-native-reanimated";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { MINUTE_MS, SECOND_MS } from "../core/time/constants";
import type { Scene } from "../faces/scene";
import { getMotionEndMs } from "./motion";
import type { PaintedLayer, PaintedScene, SceneLease } from "./PaintedScene";
import { PAINT_PRIORITIES } from "./paintQueue";
import { useRenderer } from "./RendererContext";
import { useErrorBoundary } from "./useErrorBoundary";

export interface LiveScene {
  paintedScene: PaintedScene;
  previousLayers: PaintedLayer[];
  startMs: number;
  transitionEndMs: number;
  /** After the transition, the picture changes once in this interval. */
  frameIntervalMs: number;
}

export interface LiveSceneOptions {
  cacheScope: string;
  pixelScale: number;
  isRunning: boolean;
  isMotionReduced: boolean;
  clockOffsetMs: number;
}

/** The next minute's scene restarts the clock, so this only has to outlast a late one. */
const CLOCK_RUN_MS = 2 * MINUTE_MS;
/** The UI thread may still be drawing a scene when JavaScript replaces it. */
export const RELEASE_DELAY_MS = 500;
const SWEEP_INTERVAL_MS = 1000 / 30;

function releaseLater(leases: SceneLease[]): void {
  setTimeout(
    () => leases.forEach((lease) => lease.release()),
    RELEASE_DELAY_MS,
  );
}

function hasRotation({ layers }: PaintedScene): boolean {
  return layers.some(({ motion }) => motion?.type === "rotate");
}

function createLiveScene(
  paintedScene: PaintedScene,
  previousLayers: PaintedLayer[],
  startMs: number,
  isMotionReduced: boolean,
): LiveScene {
  const motionEnds = paintedScene.layers.map(({ motion }) =>
    motion && previousLayers.length > 0 ? getMotionEndMs(motion) : 0,
  );
  return {
    paintedScene,
    previousLayers,
    startMs,
    transitionEndMs: startMs + Math.max(0, ...motionEnds),
    frameIntervalMs:
      hasRotation(paintedScene) && !isMotionReduced
        ? SWEEP_INTERVAL_MS
        : SECOND_MS,
  };
}

/** Paints `scene` and publishes it, with a running clock, to the UI thread. It causes no React render. */
export function useLiveScene(
  scene: Scene,
  options: LiveSceneOptions,
): { liveScene: SharedValue<LiveScene | null>; clockMs: SharedValue<number> } {
  const { cacheScope, pixelScale, isRunning, isMotionReduced, clockOffsetMs } =
    options;
  const renderer = useRenderer();
  const showError = useErrorBoundary();
  const liveScene = useSharedValue<LiveScene | null>(null);
  const clockMs = useSharedValue(0);
  /** The current scene's lease, then the previous one's. */
  const shown = useRef({ cacheScope, leases: [] as SceneLease[] });

  useEffect(() => {
    function showScene(lease: SceneLease): void {
      const [previous, ...expired] = shown.current.leases;
      const canTransition =
        isRunning &&
        !isMotionReduced &&
        shown.current.cacheScope === cacheScope;
      const previousLayers =
        previous && canTransition ? previous.paintedScene.layers : [];
      const nowMs = Date.now() + clockOffsetMs;
      const next = createLiveScene(
        lease.paintedScene,
        previousLayers,
        nowMs,
        isMotionReduced,
      );
      const ticksContinuously =
        lease.paintedScene.seconds || hasRotation(lease.paintedScene);
      const duration = ticksContinuously
        ? CLOCK_RUN_MS
        : next.transitionEndMs - nowMs;

      liveScene.set(next);
      clockMs.set(nowMs);
      if (isRunning) {
        clockMs.set(
          withTiming(nowMs + duration, {
            duration,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }
      shown.current = {
        cacheScope,
        leases: previous ? [lease, previous] : [lease],
      };
      releaseLater(expired);
    }

    if (!isRunning) {
      cancelAnimation(clockMs);
    }
    return renderer.paintQueue.enqueueJob({
      steps: renderer.paintSceneInSteps(scene, cacheScope, pixelScale),
      priority: isRunning
        ? PAINT_PRIORITIES.foreground
        : PAINT_PRIORITIES.hiddenFace,
      onResult: showScene,
      onError: showError,
    });
  }, [
    renderer,
    scene,
    cacheScope,
    pixelScale,
    isRunning,
    isMotionReduced,
    clockOffsetMs,
    liveScene,
    clockMs,
    showError,
  ]);

  useEffect(
    () => () => {
      cancelAnimation(clockMs);
      liveScene.set(null);
      releaseLater(shown.current.leases.splice(0));
    },
    [liveScene, clockMs],
  );

  return { liveScene, clockMs };
}
