import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import type { FontFile } from "../core/platform/types";
import { FONT_NAMES } from "../faces/fonts";
import type { Layer, Scene } from "../faces/scene";
import type { TimelineLayer } from "../faces/timeline";
import { toTimelineLayer } from "../faces/toTimelineLayer";
import { createImage, paintLayerInSteps } from "./createImage";
import { createSecondsLayers } from "./createSecondsLayers";
import type { ImageLease } from "./ImageCache";
import { ImageCache } from "./ImageCache";
import type { PaintedLayer, SceneLease } from "./PaintedScene";
import type { PaintContext } from "./paintText";
import { createSlicedRunner, runToCompletion } from "./scheduling";
import type { SkiaApi } from "./skiaConstants";
import { IMAGE_FORMATS } from "./skiaConstants";
import { withResource } from "./withResource";

export interface EncodedImage {
  base64: string;
  extension: keyof typeof IMAGE_FORMATS;
}

export interface Renderer {
  skia: SkiaApi;
  imageCache: ImageCache;
  /** Paints the layers that are not cached. `cacheScope` identifies the design, size and variant. */
  paintScene(
    scene: Scene,
    cacheScope: string,
    pixelScale: number,
  ): Promise<SceneLease>;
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
const JPEG_QUALITY = 90;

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

/** Encodes and then disposes of `image`. */
export function encodeImage(image: SkImage, isOpaque: boolean): EncodedImage {
  const extension = isOpaque ? "jpeg" : "png";
  const base64 = withResource(image, () =>
    image.encodeToBase64(IMAGE_FORMATS[extension], JPEG_QUALITY),
  );
  return { base64, extension };
}

export function toDataUri({ base64, extension }: EncodedImage): string {
  return `data:image/${extension};base64,${base64}`;
}

export function createRenderer(skia: SkiaApi, fontFiles: FontFile[]): Renderer {
  const context = createPaintContext(skia, fontFiles);
  const imageCache = new ImageCache(MAX_CACHE_BYTES);
  const paintLayer = (layer: TimelineLayer) =>
    runToCompletion(paintLayerInSteps(context, layer));

  async function paintScene(
    scene: Scene,
    cacheScope: string,
    pixelScale: number,
  ): Promise<SceneLease> {
    const leases: ImageLease[] = [];
    const release = () => leases.splice(0).forEach((lease) => lease.release());
    const runInSlices = createSlicedRunner();

    async function paintLayers(layers: Layer[]): Promise<PaintedLayer[]> {
      const paintedLayers: PaintedLayer[] = [];
      for (const layer of layers) {
        const { key, frame, rotation, clip, opacity, blendMode, motion } =
          layer;
        const lease = await imageCache.acquireImage(
          `${cacheScope}|${pixelScale}|${key}`,
          () =>
            runInSlices(
              paintLayerInSteps(context, toTimelineLayer(layer, pixelScale)),
            ),
        );
        leases.push(lease);
        paintedLayers.push({
          key,
          frame,
          rotation,
          clip,
          opacity,
          blendMode,
          motion,
          image: lease.image,
        });
      }
      return paintedLayers;
    }

    try {
      const layers = await paintLayers(scene.layers);
      if (!scene.seconds) {
        return { paintedScene: { layers }, release };
      }
      const { frames, digitLayers } = createSecondsLayers(scene.seconds);
      const digitImages = (await paintLayers(digitLayers)).map(
        ({ image }) => image,
      );
      return {
        paintedScene: { layers, seconds: { frames, digitImages } },
        release,
      };
    } catch (error) {
      release();
      throw error;
    }
  }

  return {
    skia,
    imageCache,
    paintScene,
    createImage: (pixelWidth, pixelHeight, draw) =>
      createImage(skia, pixelWidth, pixelHeight, draw),
    paintLayer,
    encodeLayer: (layer) => encodeImage(paintLayer(layer), layer.opaque),
  };
}
