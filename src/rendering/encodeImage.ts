import type { SkImage } from "@shopify/react-native-skia";

import { IMAGE_FORMATS } from "./skiaConstants";
import { withResource } from "./withResource";

export interface EncodedImage {
  base64: string;
  extension: keyof typeof IMAGE_FORMATS;
}

const DEFAULT_JPEG_QUALITY = 90;

/** Encodes and then disposes of `image`. */
export function encodeImage(
  image: SkImage,
  isOpaque: boolean,
  jpegQuality = DEFAULT_JPEG_QUALITY,
): EncodedImage {
  const extension = isOpaque ? "jpeg" : "png";
  const base64 = withResource(image, () =>
    image.encodeToBase64(IMAGE_FORMATS[extension], jpegQuality),
  );
  return { base64, extension };
}

export function toDataUri({ base64, extension }: EncodedImage): string {
  return `data:image/${extension};base64,${base64}`;
}
