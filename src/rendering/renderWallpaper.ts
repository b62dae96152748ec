import { createScene } from "../faces/createScene";
import type { FaceInput } from "../faces/FaceInput";
import type { Size } from "../faces/scene";
import type { Renderer } from "./createRenderer";
import { encodeImage, toDataUri } from "./encodeImage";
import { renderScene } from "./renderScene";

/** Returns a JPEG data URI of `size` × `pixelScale` pixels. */
export async function renderWallpaper(
  renderer: Renderer,
  input: FaceInput,
  size: Size,
  pixelScale: number,
): Promise<string> {
  const variant = "wallpaper";
  const { designId, nowMs } = input;
  const image = await renderScene(renderer, createScene(input, size, variant), {
    designId,
    size,
    variant,
    pixelScale,
    nowMs,
  });
  return toDataUri(encodeImage(image, true));
}
