import { i18n } from "../../../core/i18n";
import type { CalendarDate } from "../../../core/time/calendarDate";
import { countDaysBetween } from "../../../core/time/calendarDate";

/** Returns "Today", "Tomorrow" or "In 5 days". */
export function describeCollectionDay(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, date);
  return dayCount > 1
    ? i18n.t("bins:inDays", { dayCount })
    : i18n.t(dayCount === 0 ? "bins:today" : "bins:tomorrow");
}
