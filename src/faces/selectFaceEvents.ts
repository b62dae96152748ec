import { countDaysBetween, parseIsoDate } from "../core/time/calendarDate";
import { formatRelativeDay, formatTime } from "../core/time/formatting";
import { toInstantMs, toLocalDateTime } from "../core/time/zonedTime";
import type { CalendarEvent } from "../models/WidgetSnapshot";
import { MAX_EVENT_COUNT } from "../models/WidgetSnapshot";
import type { FaceEvent, FaceInput } from "./FaceInput";

type EventContext = Pick<
  FaceInput,
  "nowMs" | "localDateTime" | "locale" | "hour24"
>;

const UNTITLED_EVENT = "Untitled event";

/** An all-day event runs between midnights of the phone's zone, wherever it was created. */
function getEventSpan(event: CalendarEvent, timeZone: string) {
  const parseBoundary = (value: string) =>
    event.allDay
      ? toInstantMs({ ...parseIsoDate(value), hour: 0, minute: 0 }, timeZone)
      : Date.parse(value);
  return {
    event,
    startMs: parseBoundary(event.start),
    endMs: parseBoundary(event.end),
  };
}

function formatWhen(
  event: Omit<FaceEvent, "whenText">,
  hasStarted: boolean,
  context: EventContext,
): string {
  if (hasStarted) {
    return event.allDay ? "All day" : "Now";
  }
  const timeText = formatTime(event.start, context.hour24);
  if (event.daysUntil === 0) {
    return timeText;
  }
  const dayText = formatRelativeDay(
    event.start,
    context.localDateTime,
    context.locale,
  );
  return event.allDay ? dayText : `${dayText} ${timeText}`;
}

/** Returns the first events that have not ended, soonest first. */
export function selectFaceEvents(
  events: CalendarEvent[],
  timeZone: string,
  context: EventContext,
): FaceEvent[] {
  return events
    .map((event) => getEventSpan(event, timeZone))
    .filter(({ endMs }) => endMs > context.nowMs)
    .sort((first, second) => first.startMs - second.startMs)
    .slice(0, MAX_EVENT_COUNT)
    .map(({ event, startMs, endMs }) => {
      const start = toLocalDateTime(startMs, timeZone);
      const faceEvent = {
        title: event.title.replace(/\s+/g, " ").trim() || UNTITLED_EVENT,
        allDay: event.allDay,
        start,
        end: toLocalDateTime(endMs, timeZone),
        daysUntil: Math.max(0, countDaysBetween(context.localDateTime, start)),
      };
      return {
        ...faceEvent,
        whenText: formatWhen(faceEvent, startMs <= context.nowMs, context),
      };
    });
}
