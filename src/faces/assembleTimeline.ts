import { MINUTE_MS } from "../core/time/constants";
import type { WidgetSnapshot } from "../models/WidgetSnapshot";
import { createFaceInput } from "./createFaceInput";
import type { Face } from "./defineFace";
import type { FaceInput } from "./FaceInput";
import { FONT_NAMES, getCapHeight } from "./fonts";
import { getSurfaceVariant } from "./getSurfaceVariant";
import type { Layer } from "./scene";
import type {
  Timeline,
  TimelineEntry,
  TimelineLayer,
  TimelinePlacement,
  TimelineRequest,
} from "./timeline";
import { toTimelineLayer } from "./toTimelineLayer";

const TIMELINE_ENTRY_COUNT = 120;
export const MAX_ENCODED_BYTES = 2_000_000;

/** Above this area in square points, widgets are painted at 2× to stay inside the extension's memory limit. */
const LARGE_WIDGET_AREA = 80_000;

/** A goal or bin widget with nothing chosen opens its design, where the record is picked. */
function getWidgetUrl(input: FaceInput): string {
  if (input.countdown) {
    return "mantel://goals";
  }
  if (input.nextBinCollection) {
    return "mantel://bins";
  }
  return `mantel://design/${input.designId}?surface=${input.surface}`;
}

function getPixelScale({ size, displayScale }: TimelineRequest): number {
  return Math.min(
    displayScale,
    size.width * size.height > LARGE_WIDGET_AREA ? 2 : 3,
  );
}

/** Runs `face` for each minute, and draws each distinct layer once. */
export function assembleTimeline(
  face: Face,
  snapshot: WidgetSnapshot,
  request: TimelineRequest,
): Timeline {
  const { surface, size, startMs, timeZone } = request;
  const variant = getSurfaceVariant(surface);
  const layers: TimelineLayer[] = [];
  const layerIndexes = new Map<string, number>();

  function toPlacement(layer: Layer): TimelinePlacement {
    let layerIndex = layerIndexes.get(layer.key);
    if (layerIndex === undefined) {
      layerIndex =
        layers.push(toTimelineLayer(layer, getPixelScale(request))) - 1;
      layerIndexes.set(layer.key, layerIndex);
    }
    const { frame, rotation, clip, opacity, blendMode } = layer;
    return { layerIndex, frame, rotation, clip, opacity, blendMode };
  }

  function createEntry(entryIndex: number): TimelineEntry {
    const input = createFaceInput(
      snapshot,
      surface,
      startMs + entryIndex * MINUTE_MS,
      timeZone,
    );
    const scene = face(input, size, variant);
    return {
      startMs: input.nowMs,
      accessibilityLabel: scene.accessibilityLabel,
      inlineText: scene.inlineText,
      placements: scene.layers.map(toPlacement),
      seconds: scene.seconds,
    };
  }

  const firstInput = createFaceInput(snapshot, surface, startMs, timeZone);
  const entries = Array.from({ length: TIMELINE_ENTRY_COUNT }, (_, index) =>
    createEntry(index),
  );
  return {
    designId: firstInput.designId,
    hour24: firstInput.hour24,
    url: getWidgetUrl(firstInput),
    fallbackColours: face(firstInput, size, variant).fallbackColours,
    capHeights: Object.fromEntries(
      FONT_NAMES.map((font) => [font, getCapHeight(font, 1)]),
    ),
    maxEncodedBytes: MAX_ENCODED_BYTES,
    layers,
    entries,
  };
}
