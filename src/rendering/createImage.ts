/** Images are painted on CPU surfaces, which need no view and so also work in Android's headless task. */
import type { SkCanvas, SkImage, SkSurface } from "@shopify/react-native-skia";

import type { TimelineLayer } from "../faces/timeline";
import { paintNodes } from "./paintNodes";
import type { PaintContext } from "./paintText";
import type { SkiaApi } from "./skiaConstants";
import { withResource } from "./withResource";

function createSurface(
  skia: SkiaApi,
  pixelWidth: number,
  pixelHeight: number,
): SkSurface {
  const surface = skia.Surface.Make(pixelWidth, pixelHeight);
  if (!surface) {
    throw new Error(
      `Could not allocate a surface of ${pixelWidth} × ${pixelHeight} pixels`,
    );
  }
  surface.getCanvas().clear(skia.Color("transparent"));
  return surface;
}

export function createImage(
  skia: SkiaApi,
  pixelWidth: number,
  pixelHeight: number,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return withResource(
    createSurface(skia, pixelWidth, pixelHeight),
    (surface) => {
      draw(surface.getCanvas());
      return surface.makeImageSnapshot();
    },
  );
}

export function* paintLayerInSteps(
  context: PaintContext,
  layer: TimelineLayer,
): Generator<void, SkImage> {
  const surface = createSurface(
    context.skia,
    layer.pixelWidth,
    layer.pixelHeight,
  );
  try {
    const canvas = surface.getCanvas();
    canvas.scale(
      layer.pixelWidth / layer.width,
      layer.pixelHeight / layer.height,
    );
    yield* paintNodes(context, canvas, layer.nodes);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
