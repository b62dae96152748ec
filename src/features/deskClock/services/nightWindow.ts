import { formatIsoTime } from "../../../core/time/timeOfDay";
import type { TimeOfDay } from "../../../core/time/zonedTime";
import type { DeskSettings } from "../../../models/DeskSettings";

type NightWindow = Pick<DeskSettings, "nightStart" | "nightEnd">;

/** The window includes its start and excludes its end, so equal times give no window. */
export function isInNightWindow(
  { nightStart, nightEnd }: NightWindow,
  timeOfDay: TimeOfDay,
): boolean {
  // "HH:mm" text sorts in time order.
  const time = formatIsoTime(timeOfDay);
  return nightStart <= nightEnd
    ? time >= nightStart && time < nightEnd
    : time >= nightStart || time < nightEnd;
}
