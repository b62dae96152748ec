import type { Layer, Scene } from "../faces/scene";
import { toTimelineLayer } from "../faces/toTimelineLayer";
import { paintLayerInSteps } from "./createImage";
import { createSecondsLayers } from "./createSecondsLayers";
import type { ImageCache, ImageLease } from "./ImageCache";
import type { PaintedLayer, PaintedScene, SceneLease } from "./PaintedScene";
import type { PaintContext } from "./paintText";

/** Paints the layers that `imageCache` lacks. A failed or cancelled run releases the images that it holds. */
export function* paintSceneInSteps(
  context: PaintContext,
  imageCache: ImageCache,
  scene: Scene,
  cacheScope: string,
  pixelScale: number,
): Generator<void, SceneLease> {
  const leases: ImageLease[] = [];
  const release = () => leases.splice(0).forEach((lease) => lease.release());

  function* paintLayers(layers: Layer[]): Generator<void, PaintedLayer[]> {
    const paintedLayers: PaintedLayer[] = [];
    for (const layer of layers) {
      const { key, frame, rotation, clip, opacity, blendMode, motion } = layer;
      const cacheKey = `${cacheScope}|${pixelScale}|${key}`;
      const lease =
        imageCache.acquireImage(cacheKey) ??
        imageCache.addImage(
          cacheKey,
          yield* paintLayerInSteps(context, toTimelineLayer(layer, pixelScale)),
        );
      leases.push(lease);
      const placement = { frame, rotation, clip, opacity, blendMode };
      paintedLayers.push({ ...placement, key, motion, image: lease.image });
    }
    return paintedLayers;
  }

  let isComplete = false;
  try {
    const paintedScene: PaintedScene = {
      layers: yield* paintLayers(scene.layers),
    };
    if (scene.seconds) {
      const { frames, digitLayers } = createSecondsLayers(scene.seconds);
      const digits = yield* paintLayers(digitLayers);
      const digitImages = digits.map(({ image }) => image);
      paintedScene.seconds = { frames, digitImages };
    }
    isComplete = true;
    return { paintedScene, release };
  } finally {
    if (!isComplete) {
      release();
    }
  }
}
