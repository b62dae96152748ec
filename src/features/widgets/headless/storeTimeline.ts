import type { Spec as TimelineStore } from "../../../core/platform/native/NativeTimelineStoreAndroid";
import type {
  Timeline,
  TimelineEntry,
  TimelineLayer,
} from "../../../faces/timeline";

export interface LayerEncoder {
  encodeLayer(layer: TimelineLayer): { base64: string };
}

/** Refills are an hour apart, so this many entries are kept even when they exceed the byte budget. */
export const MIN_ENTRY_COUNT = 70;

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Awaits each image's write, which lets the app handle input between layers. */
export async function storeTimeline(
  refillId: number,
  { layers, entries, ...metadata }: Timeline,
  encoder: LayerEncoder,
  store: TimelineStore,
): Promise<void> {
  const storedEntries: TimelineEntry[] = [];
  const storedLayerIndexes = new Set<number>();
  let byteCount = 0;

  for (const entry of entries) {
    for (const { layerIndex } of entry.placements) {
      if (storedLayerIndexes.has(layerIndex)) {
        continue;
      }
      const { base64 } = encoder.encodeLayer(layers[layerIndex]);
      const isRefillActive = await store.writeImage(
        refillId,
        layerIndex,
        base64,
      );
      if (!isRefillActive) {
        return;
      }
      storedLayerIndexes.add(layerIndex);
      byteCount += base64.length * BYTES_PER_BASE64_CHARACTER;
    }
    if (
      byteCount > metadata.maxEncodedBytes &&
      storedEntries.length >= MIN_ENTRY_COUNT
    ) {
      break;
    }
    storedEntries.push(entry);
  }
  await store.commitTimeline(
    refillId,
    JSON.stringify({ ...metadata, entries: storedEntries }),
  );
}
