/** Records what the headless task stores. Refills in `obsoleteRefillIds` are refused. */
export function createFakeTimelineStore(obsoleteRefillIds = []) {
  const images = new Map();
  const timelines = new Map();
  return {
    images,
    timelines,
    async writeImage(refillId, layerIndex, base64) {
      images.set(`${refillId}/${layerIndex}`, base64);
      return !obsoleteRefillIds.includes(refillId);
    },
    async commitTimeline(refillId, timelineJson) {
      timelines.set(refillId, JSON.parse(timelineJson));
    },
  };
}
