/** The timing of layer motion. These worklets run on the UI thread. */
import type { Motion } from "../faces/scene";
import type { PaintedLayer } from "./PaintedScene";

const DURATIONS_MS = {
  flip: 620,
  fade: 420,
  slide: 650,
  spring: 900,
  rotate: 0,
};

export function getMotionEndMs(motion: Motion): number {
  "worklet";
  return (motion.delayMs ?? 0) + DURATIONS_MS[motion.type];
}

/** Returns 0 until the motion's delay has passed, and 1 once it has ended. */
export function getMotionProgress(motion: Motion, elapsedMs: number): number {
  "worklet";
  if (elapsedMs >= getMotionEndMs(motion)) {
    return 1;
  }
  return Math.max(
    0,
    (elapsedMs - (motion.delayMs ?? 0)) / DURATIONS_MS[motion.type],
  );
}

/** Returns the angle of a falling card, from 0 to 180: it accelerates, lands and bounces once. */
export function getFlipDegrees(progress: number): number {
  "worklet";
  const landingProgress = 0.72;
  if (progress < landingProgress) {
    return 180 * (progress / landingProgress) ** 2;
  }
  return (
    180 -
    16 *
      Math.sin((Math.PI * (progress - landingProgress)) / (1 - landingProgress))
  );
}

export function easeInOut(progress: number): number {
  "worklet";
  return progress * progress * (3 - 2 * progress);
}

/** Returns the layer's rotation, given its state in the previous minute. */
export function getRotationDegrees(
  layer: PaintedLayer,
  previous: PaintedLayer | undefined,
  progress: number,
  nowMs: number,
): number {
  "worklet";
  const { motion } = layer;
  const degrees = layer.rotation?.degrees ?? 0;
  if (motion?.type === "rotate") {
    const turns = (nowMs % motion.periodMs) / motion.periodMs;
    const { stepCount } = motion;
    return (
      degrees +
      360 *
        (stepCount ? Math.floor(turns * stepCount + 1e-6) / stepCount : turns)
    );
  }
  if (motion?.type === "spring" && previous?.rotation && progress < 1) {
    const difference = previous.rotation.degrees - degrees;
    // A hand passing 12 takes the short way; a needle returning to zero sweeps back across its scale.
    const distance =
      Math.abs(difference) > 330
        ? difference - 360 * Math.sign(difference)
        : difference;
    return (
      degrees +
      distance * (1 - progress) ** 4 * Math.cos(2.5 * Math.PI * progress)
    );
  }
  return degrees;
}
