import type { SkImage } from "@shopify/react-native-skia";

import type { Scene, Size, Variant } from "../faces/scene";
import type { Renderer } from "./createRenderer";
import { drawPaintedScene } from "./drawPaintedScene";
import { PAINT_PRIORITIES } from "./paintQueue";

export interface SceneRequest {
  designId: string;
  size: Size;
  variant: Variant;
  pixelScale: number;
  nowMs: number;
}

/** Layer keys are unique only within this scope. */
export function getCacheScope(
  designId: string,
  size: Size,
  variant: Variant,
): string {
  return `${designId}|${size.width}x${size.height}|${variant}`;
}

/** Draws `scene` as one still image. The caller disposes of it. */
export function* renderSceneInSteps(
  renderer: Renderer,
  scene: Scene,
  request: SceneRequest,
): Generator<void, SkImage> {
  const { designId, size, variant, pixelScale, nowMs } = request;
  const lease = yield* renderer.paintSceneInSteps(
    scene,
    getCacheScope(designId, size, variant),
    pixelScale,
  );
  const pixelWidth = Math.round(size.width * pixelScale);
  const pixelHeight = Math.round(size.height * pixelScale);
  try {
    yield;
    return renderer.createImage(pixelWidth, pixelHeight, (canvas) => {
      canvas.scale(pixelWidth / size.width, pixelHeight / size.height);
      drawPaintedScene(renderer.skia, canvas, lease.paintedScene, nowMs);
    });
  } finally {
    lease.release();
  }
}

/** Runs `renderSceneInSteps` ahead of any thumbnails. */
export function renderScene(
  renderer: Renderer,
  scene: Scene,
  request: SceneRequest,
): Promise<SkImage> {
  return new Promise((resolve, reject) =>
    renderer.paintQueue.enqueueJob({
      steps: renderSceneInSteps(renderer, scene, request),
      priority: PAINT_PRIORITIES.foreground,
      onResult: resolve,
      onError: reject,
    }),
  );
}
