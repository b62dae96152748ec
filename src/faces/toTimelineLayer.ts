import type { Layer } from "./scene";
import type { TimelineLayer } from "./timeline";

/** Draws `layer`'s nodes, and sizes its image for a display with `pixelScale` pixels per point. */
export function toTimelineLayer(
  layer: Layer,
  pixelScale: number,
): TimelineLayer {
  const { width, height } = layer.frame;
  const scale = pixelScale * (layer.rasterScale ?? 1);
  return {
    width,
    height,
    pixelWidth: Math.max(1, Math.round(width * scale)),
    pixelHeight: Math.max(1, Math.round(height * scale)),
    opaque: layer.opaque ?? false,
    nodes: layer.draw(),
  };
}
