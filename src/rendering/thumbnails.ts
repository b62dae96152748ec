import { LRUCache } from "lru-cache";

import type { Scene } from "../faces/scene";
import type { Renderer } from "./createRenderer";
import { encodeImage, toDataUri } from "./encodeImage";
import type { SceneRequest } from "./renderScene";
import { getCacheScope, renderSceneInSteps } from "./renderScene";

export interface Thumbnail {
  /** Identifies the design, size, variant and resolution. */
  key: string;
  /** Under one key, equal signatures mean equal pixels. */
  signature: string;
  scene: Scene;
  request: SceneRequest;
}

export interface ThumbnailImage {
  key: string;
  signature: string;
  uri: string;
}

/** Holds the latest image of each key, which can stand in while a newer one is drawn. */
export type ThumbnailCache = LRUCache<string, ThumbnailImage>;

/** Enough for the whole Gallery at 3×. */
const MAX_CACHED_CHARACTERS = 20_000_000;
const JPEG_QUALITY = 85;

export function createThumbnailCache(): ThumbnailCache {
  return new LRUCache({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: ({ signature, uri }) => signature.length + uri.length,
  });
}

export function createThumbnail(
  scene: Scene,
  request: SceneRequest,
): Thumbnail {
  const scope = getCacheScope(request.designId, request.size, request.variant);
  return {
    key: `${scope}|${request.pixelScale}`,
    signature: JSON.stringify(scene.layers),
    scene,
    request,
  };
}

/** Draws `thumbnail` and stores it in the renderer's thumbnail cache. */
export function* drawThumbnailInSteps(
  renderer: Renderer,
  { key, signature, scene, request }: Thumbnail,
): Generator<void, ThumbnailImage> {
  const image = yield* renderSceneInSteps(renderer, scene, request);
  const isOpaque = scene.layers[0].opaque === true;
  const uri = toDataUri(encodeImage(image, isOpaque, JPEG_QUALITY));
  const thumbnailImage = { key, signature, uri };
  renderer.thumbnailCache.set(key, thumbnailImage);
  return thumbnailImage;
}
