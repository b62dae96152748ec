import type { WidgetSnapshot } from "../models/WidgetSnapshot";
import { assembleTimeline } from "./assembleTimeline";
import { createScene } from "./createScene";
import type { Timeline, TimelineRequest } from "./timeline";

/** Returns the next two hours of the design that `snapshot` assigns to `request.surface`. */
export function createTimeline(
  snapshot: WidgetSnapshot,
  request: TimelineRequest,
): Timeline {
  return assembleTimeline(createScene, snapshot, request);
}
