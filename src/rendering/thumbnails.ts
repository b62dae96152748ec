import { LRUCache } from "lru-cache";

import type { Scene } from "../faces/scene";
import type { Renderer } from "./createRenderer";
import { encodeImage, toDataUri } from "./createRenderer";
import type { SceneRequest } from "./renderScene";
import { getCacheScope, renderScene } from "./renderScene";
import { yieldToEventLoop } from "./scheduling";

export interface Thumbnail {
  /** Equal keys mean equal pixels, so a face that has not changed is not drawn again. */
  key: string;
  scene: Scene;
  request: SceneRequest;
}

const MAX_CACHED_CHARACTERS = 12_000_000;

const dataUris = new LRUCache<string, string>({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: (uri) => uri.length,
});
let queueTail: Promise<unknown> = Promise.resolve();

export function createThumbnail(
  scene: Scene,
  request: SceneRequest,
): Thumbnail {
  const scope = getCacheScope(request.designId, request.size, request.variant);
  return {
    key: `${scope}|${request.pixelScale}|${JSON.stringify(scene.layers)}`,
    scene,
    request,
  };
}

export function findThumbnailUri(thumbnail: Thumbnail): string | undefined {
  return dataUris.get(thumbnail.key);
}

async function drawThumbnail(
  renderer: Renderer,
  { key, scene, request }: Thumbnail,
): Promise<string> {
  const image = await renderScene(renderer, scene, request);
  const uri = toDataUri(encodeImage(image, scene.layers[0].opaque === true));
  dataUris.set(key, uri);
  return uri;
}

/** Draws thumbnails one at a time, yielding between them. Resolves undefined if `signal` aborts before its turn. */
export function queueThumbnail(
  renderer: Renderer,
  thumbnail: Thumbnail,
  signal: AbortSignal,
): Promise<string | undefined> {
  const result = queueTail.then(() =>
    signal.aborted
      ? undefined
      : (findThumbnailUri(thumbnail) ?? drawThumbnail(renderer, thumbnail)),
  );
  const finishTurn = () => (signal.aborted ? undefined : yieldToEventLoop());
  queueTail = result.then(finishTurn, finishTurn);
  return result;
}
