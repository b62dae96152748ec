import {
  MIN_ENTRY_COUNT,
  storeTimeline,
} from "../../../../src/features/widgets/headless/storeTimeline";
import { createFakeTimelineStore } from "../../../fakes/createFakeTimelineStore";

const IMAGE_BYTES = 300;

/** Layer 0 is shared, and each entry adds one layer of its own. */
async function runStore(maxEncodedBytes, store = createFakeTimelineStore()) {
  const entries = Array.from({ length: 120 }, (_, index) => ({
    placements: [{ layerIndex: 0 }, { layerIndex: index + 1 }],
  }));
  const layers = Array.from({ length: 121 }, () => ({ nodes: [] }));
  const encodeLayer = jest.fn(() => ({
    base64: Buffer.alloc(IMAGE_BYTES).toString("base64"),
  }));
  await storeTimeline(
    1,
    { layers, entries, maxEncodedBytes },
    { encodeLayer },
    store,
  );
  return { timeline: store.timelines.get(1), encodeLayer };
}

test("encodes each layer once", async () => {
  const { encodeLayer } = await runStore(1_000_000);
  expect(encodeLayer).toHaveBeenCalledTimes(121);
});

test("omits the drawing nodes from the stored timeline", async () => {
  const { timeline } = await runStore(1_000_000);
  expect(timeline).not.toHaveProperty("layers");
});

test("drops the entries that exceed the byte budget", async () => {
  const { timeline } = await runStore(101 * IMAGE_BYTES);
  expect(timeline.entries).toHaveLength(100);
});

test("keeps the entries that last until the next refill, whatever the budget", async () => {
  const { timeline } = await runStore(1);
  expect(timeline.entries).toHaveLength(MIN_ENTRY_COUNT);
});

test("stops without a commit when the refill is obsolete", async () => {
  const { timeline, encodeLayer } = await runStore(
    1_000_000,
    createFakeTimelineStore([1]),
  );
  expect(encodeLayer).toHaveBeenCalledTimes(1);
  expect(timeline).toBeUndefined();
});
