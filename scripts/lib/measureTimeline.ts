import { getAstronomy } from "../../src/core/astronomy/getAstronomy";
import { MINUTE_MS } from "../../src/core/time/constants";
import { toLocalDateTime } from "../../src/core/time/zonedTime";
import {
  assembleTimeline,
  MAX_ENCODED_BYTES,
} from "../../src/faces/assembleTimeline";
import type { Face } from "../../src/faces/defineFace";
import type { Timeline, TimelineRequest } from "../../src/faces/timeline";
import { getCity } from "../../src/models/City";
import type { Design } from "../../src/models/Design";
import type { Surface } from "../../src/models/Surface";
import { SURFACE_SIZES } from "../../src/models/Surface";
import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";
import type { Renderer } from "../../src/rendering/createRenderer";
import { createSampleSnapshot } from "./sampleSnapshot";

export const TIMELINE_BUDGETS = {
  placementCount: 20,
  decodedBytes: 10_000_000,
  encodedBytes: MAX_ENCODED_BYTES,
  /** Not a platform limit: it keeps the script's time and memory within theirs. */
  jsonLength: 700_000,
};

export type TimelineMeasures = Partial<
  Record<keyof typeof TIMELINE_BUDGETS, number>
>;

/** Two hours from here cross noon and an hour that loses a digit. */
const DEFAULT_START_MS = Date.parse("2027-03-20T11:30:00Z");

export function listWidgetSurfaces(design: Design): Surface[] {
  return design.surfaces.filter(
    (surface) => surface !== "desk" && surface !== "standby",
  );
}

/** Starts a city 50 minutes before sunset, when its light changes most. */
function getHardestStartMs(design: Design): number {
  if (!design.cityId) {
    return DEFAULT_START_MS;
  }
  const city = getCity(design.cityId);
  const { sunsetMs } = getAstronomy(
    city,
    DEFAULT_START_MS,
    toLocalDateTime(DEFAULT_START_MS, city.tz),
  );
  return (sunsetMs ?? DEFAULT_START_MS) - 50 * MINUTE_MS;
}

export function createSampleRequest(
  design: Design,
  surface: Surface,
  startMs = getHardestStartMs(design),
): { snapshot: WidgetSnapshot; request: TimelineRequest } {
  const timeZone = "Europe/London";
  return {
    snapshot: createSampleSnapshot(design.id, {
      nowMs: startMs,
      timeZone,
      hour24: false,
      showSeconds: true,
      state: "typical",
    }),
    request: {
      surface,
      size: SURFACE_SIZES[surface],
      displayScale: 3,
      startMs,
      timeZone,
    },
  };
}

export function createSampleTimeline(
  face: Face,
  design: Design,
  surface: Surface,
  startMs?: number,
): Timeline {
  const { snapshot, request } = createSampleRequest(design, surface, startMs);
  return assembleTimeline(face, snapshot, request);
}

/** Measures all that needs no painting. */
export function measureTimeline(
  timeline: Timeline,
): Required<Omit<TimelineMeasures, "encodedBytes">> {
  const getDecodedBytes = (layerIndex: number) =>
    4 *
    timeline.layers[layerIndex].pixelWidth *
    timeline.layers[layerIndex].pixelHeight;
  return {
    placementCount: Math.max(
      ...timeline.entries.map(({ placements }) => placements.length),
    ),
    decodedBytes: Math.max(
      ...timeline.entries.map(({ placements }) =>
        placements.reduce(
          (sum, { layerIndex }) => sum + getDecodedBytes(layerIndex),
          0,
        ),
      ),
    ),
    jsonLength: JSON.stringify(timeline).length,
  };
}

export function measureLayerBytes(
  renderer: Renderer,
  timeline: Timeline,
): number[] {
  return timeline.layers.map((layer) =>
    Buffer.byteLength(renderer.encodeLayer(layer).base64, "base64"),
  );
}

export function measureEncodedBytes(
  renderer: Renderer,
  timeline: Timeline,
): number {
  return measureLayerBytes(renderer, timeline).reduce(
    (sum, bytes) => sum + bytes,
    0,
  );
}

export function findBudgetProblems(measures: TimelineMeasures): string[] {
  return Object.entries(measures).flatMap(([name, value]) => {
    const budget = TIMELINE_BUDGETS[name as keyof TimelineMeasures];
    return value > budget
      ? [`${name} is ${value}, over the budget of ${budget}`]
      : [];
  });
}
