import { useEffect, useState } from "react";

import { PAINT_PRIORITIES } from "./paintQueue";
import { useRenderer } from "./RendererContext";
import type { Thumbnail, ThumbnailImage } from "./thumbnails";
import { drawThumbnailInSteps } from "./thumbnails";
import { useErrorBoundary } from "./useErrorBoundary";

/** Returns the image of `thumbnail` or, until that is drawn, an earlier image with the same key. */
export function useThumbnailUri(thumbnail: Thumbnail): string | undefined {
  const renderer = useRenderer();
  const showError = useErrorBoundary();
  const [drawnImage, setDrawnImage] = useState<ThumbnailImage>();

  // A recycled list cell must not show the design that it held before.
  const images = [
    drawnImage,
    renderer.thumbnailCache.get(thumbnail.key),
  ].filter((image) => image?.key === thumbnail.key);
  const currentImage = images.find(
    (image) => image?.signature === thumbnail.signature,
  );
  const isCurrent = currentImage !== undefined;
  const hasImage = images.length > 0;

  useEffect(() => {
    if (!isCurrent) {
      return renderer.paintQueue.enqueueJob({
        steps: drawThumbnailInSteps(renderer, thumbnail),
        priority: hasImage
          ? PAINT_PRIORITIES.staleThumbnail
          : PAINT_PRIORITIES.missingThumbnail,
        onResult: setDrawnImage,
        onError: showError,
      });
    }
  }, [renderer, thumbnail, isCurrent, hasImage, showError]);

  return (currentImage ?? images[0])?.uri;
}
