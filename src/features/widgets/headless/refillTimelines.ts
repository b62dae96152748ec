import type { Spec as TimelineStore } from "../../../core/platform/native/NativeTimelineStoreAndroid";
import type { Events } from "../../../core/platform/types";
import { createTimelineJson } from "../../../faces/createTimelineJson";
import { parseSnapshot } from "../../../models/parseSnapshot";
import { MAX_EVENT_COUNT } from "../../../models/WidgetSnapshot";
import type { LayerEncoder } from "./storeTimeline";
import { storeTimeline } from "./storeTimeline";

/** Built by RefillTask.kt. */
export interface RefillTaskData {
  snapshotJson: string | null;
  refills: { refillId: number; requestJson: string }[];
}

export interface RefillDependencies {
  events: Pick<Events, "next" | "permission">;
  store: TimelineStore;
  loadEncoder(): Promise<LayerEncoder>;
}

/** Returns the `eventsJson` argument of `createTimelineJson`. */
async function readEventsJson(
  snapshotJson: string | null,
  events: RefillDependencies["events"],
): Promise<string | null> {
  if (parseSnapshot(snapshotJson).events === null) {
    return null;
  }
  const permission = await events.permission().catch((error) => {
    console.warn("The permission query failed; hiding the events", error);
    return "undetermined";
  });
  if (permission !== "granted") {
    return "null";
  }
  try {
    return JSON.stringify(await events.next(MAX_EVENT_COUNT));
  } catch (error) {
    console.warn(
      "The calendar query failed; using the snapshot's events",
      error,
    );
    return null;
  }
}

/** Paints and stores each requested timeline. A widget whose refill fails shows the fallback clock until a retry. */
export async function refillTimelines(
  { snapshotJson, refills }: RefillTaskData,
  { events, store, loadEncoder }: RefillDependencies,
): Promise<void> {
  const [eventsJson, encoder] = await Promise.all([
    readEventsJson(snapshotJson, events),
    loadEncoder(),
  ]);
  for (const { refillId, requestJson } of refills) {
    try {
      const timelineJson = createTimelineJson(
        snapshotJson,
        requestJson,
        eventsJson,
      );
      await storeTimeline(refillId, JSON.parse(timelineJson), encoder, store);
    } catch (error) {
      console.error(`The refill for request ${requestJson} failed`, error);
    }
  }
}
