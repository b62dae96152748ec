/** The entry point of the widget script. */
import { parseEvents, parseSnapshot } from "../models/parseSnapshot";
import { createTimeline } from "./createTimeline";
import type { TimelineRequest } from "./timeline";

/**
 * `eventsJson` holds events that native code has just read, or "null" if access was revoked.
 * They replace the snapshot's events only while the app's calendar setting is on.
 */
export function createTimelineJson(
  snapshotJson: string | null,
  requestJson: string,
  eventsJson: string | null,
): string {
  const snapshot = parseSnapshot(snapshotJson);
  const events =
    snapshot.events && eventsJson !== null
      ? parseEvents(eventsJson)
      : snapshot.events;
  const request = JSON.parse(requestJson) as TimelineRequest;
  return JSON.stringify(createTimeline({ ...snapshot, events }, request));
}
