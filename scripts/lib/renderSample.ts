import type { SkImage } from "@shopify/react-native-skia";

import { createFaceInput } from "../../src/faces/createFaceInput";
import type { Face } from "../../src/faces/defineFace";
import type { Size, Variant } from "../../src/faces/scene";
import type { Surface } from "../../src/models/Surface";
import type { Renderer } from "../../src/rendering/createRenderer";
import { renderScene } from "../../src/rendering/renderScene";
import type { SampleOptions } from "./sampleSnapshot";
import { createSampleSnapshot } from "./sampleSnapshot";

export interface SampleRequest extends SampleOptions {
  designId: string;
  surface: Surface;
  size: Size;
  variant: Variant;
  pixelScale: number;
}

export const PHONE_SIZE: Size = { width: 393, height: 852 };
export const CIRCULAR_LOCK_SIZE: Size = { width: 76, height: 76 };

/** Draws a face with sample data. The caller disposes of the image. */
export function renderSample(
  renderer: Renderer,
  face: Face,
  request: SampleRequest,
): Promise<SkImage> {
  const snapshot = createSampleSnapshot(request.designId, request);
  const input = createFaceInput(
    snapshot,
    request.surface,
    request.nowMs,
    request.timeZone,
  );
  return renderScene(
    renderer,
    face(input, request.size, request.variant),
    request,
  );
}
