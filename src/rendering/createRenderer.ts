import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import type { FontFile } from "../core/platform/types";
import { FONT_NAMES } from "../faces/fonts";
import type { Scene } from "../faces/scene";
import type { TimelineLayer } from "../faces/timeline";
import { createImage, paintLayerInSteps } from "./createImage";
import type { EncodedImage } from "./encodeImage";
import { encodeImage } from "./encodeImage";
import { ImageCache } from "./ImageCache";
import type { SceneLease } from "./PaintedScene";
import type { PaintQueue } from "./paintQueue";
import { createPaintQueue, runToCompletion } from "./paintQueue";
import { paintSceneInSteps } from "./paintScene";
import type { PaintContext } from "./paintText";
import type { SkiaApi } from "./skiaConstants";
import type { ThumbnailCache } from "./thumbnails";
import { createThumbnailCache } from "./thumbnails";

export interface Renderer {
  skia: SkiaApi;
  imageCache: ImageCache;
  thumbnailCache: ThumbnailCache;
  paintQueue: PaintQueue;
  /** Paints the layers that are not cached. `cacheScope` identifies the design, size and variant. */
  paintSceneInSteps(
    scene: Scene,
    cacheScope: string,
    pixelScale: number,
  ): Generator<void, SceneLease>;
  /** Paints on a CPU surface, which needs no view. The caller disposes of the image. */
  createImage(
    pixelWidth: number,
    pixelHeight: number,
    draw: (canvas: SkCanvas) => void,
  ): SkImage;
  /** The caller disposes of the image. */
  paintLayer(layer: TimelineLayer): SkImage;
  encodeLayer(layer: TimelineLayer): EncodedImage;
}

const MAX_CACHE_BYTES = 64_000_000;

function createPaintContext(
  skia: SkiaApi,
  fontFiles: FontFile[],
): PaintContext {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const { family, data } of fontFiles) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(`Font family "${family}" could not be decoded`);
    }
    fontProvider.registerFont(typeface, family);
  }
  const bundledFamilies = new Set<string>(FONT_NAMES);
  const fallbackFamilies = fontFiles
    .map(({ family }) => family)
    .filter((family) => !bundledFamilies.has(family));
  return { skia, fontProvider, fallbackFamilies };
}

export function createRenderer(skia: SkiaApi, fontFiles: FontFile[]): Renderer {
  const context = createPaintContext(skia, fontFiles);
  const imageCache = new ImageCache(MAX_CACHE_BYTES);
  const paintLayer = (layer: TimelineLayer) =>
    runToCompletion(paintLayerInSteps(context, layer));

  return {
    skia,
    imageCache,
    thumbnailCache: createThumbnailCache(),
    paintQueue: createPaintQueue(),
    paintSceneInSteps: (scene, cacheScope, pixelScale) =>
      paintSceneInSteps(context, imageCache, scene, cacheScope, pixelScale),
    createImage: (pixelWidth, pixelHeight, draw) =>
      createImage(skia, pixelWidth, pixelHeight, draw),
    paintLayer,
    encodeLayer: (layer) => encodeImage(paintLayer(layer), layer.opaque),
  };
}
