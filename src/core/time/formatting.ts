/** English date and time text, shared by faces and screens. It avoids Intl, which is slow without a JIT. */
import type { CalendarDate } from "./calendarDate";
import { countDaysBetween, getWeekday } from "./calendarDate";
import { isMonthFirstLocale } from "./localeConventions";
import type { TimeOfDay } from "./zonedTime";

type NameLength = "long" | "short";

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];
const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

function abbreviateName(name: string, length: NameLength): string {
  return length === "short" ? name.slice(0, 3) : name;
}

export function getMonthName(
  month: number,
  length: NameLength = "long",
): string {
  return abbreviateName(MONTH_NAMES[month - 1], length);
}

export function getWeekdayName(
  weekday: number,
  length: NameLength = "long",
): string {
  return abbreviateName(WEEKDAY_NAMES[weekday - 1], length);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns 1–12. */
export function toHour12(hour: number): number {
  return hour % 12 || 12;
}

export interface TimeParts {
  /** "09" in 24-hour time, "9" in 12-hour time. */
  hours: string;
  minutes: string;
  /** Empty in 24-hour time. */
  period: "AM" | "PM" | "";
}

export function getTimeParts(time: TimeOfDay, hour24: boolean): TimeParts {
  const minutes = padTwoDigits(time.minute);
  if (hour24) {
    return { hours: padTwoDigits(time.hour), minutes, period: "" };
  }
  const period = time.hour < 12 ? "AM" : "PM";
  return { hours: String(toHour12(time.hour)), minutes, period };
}

/** Returns "21:05" or "9:05 PM". */
export function formatTime(time: TimeOfDay, hour24: boolean): string {
  const { hours, minutes, period } = getTimeParts(time, hour24);
  return `${hours}:${minutes} ${period}`.trimEnd();
}

/** Returns "15 July", or "July 15" where the locale puts the month first. */
export function formatDayAndMonth(
  date: CalendarDate,
  locale: string,
  length: NameLength = "long",
): string {
  const monthName = getMonthName(date.month, length);
  return isMonthFirstLocale(locale)
    ? `${monthName} ${date.day}`
    : `${date.day} ${monthName}`;
}

/** Returns "Thursday 15 July" or "Thu 15 Jul", in the locale's order. */
export function formatDate(
  date: CalendarDate,
  locale: string,
  length: NameLength = "long",
): string {
  const weekdayName = getWeekdayName(getWeekday(date), length);
  const separator = isMonthFirstLocale(locale) ? ", " : " ";
  return weekdayName + separator + formatDayAndMonth(date, locale, length);
}

/** Returns "Today", "Tomorrow", a weekday within the coming week, or a short date. */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
  locale: string,
): string {
  const daysUntil = countDaysBetween(today, date);
  if (daysUntil === 0) {
    return "Today";
  }
  if (daysUntil === 1) {
    return "Tomorrow";
  }
  return daysUntil > 1 && daysUntil < 7
    ? getWeekdayName(getWeekday(date))
    : formatDate(date, locale, "short");
}

/** Returns "Thu 15 Jul 2027" or "Thu, Jul 15, 2027". */
export function formatDateWithYear(date: CalendarDate, locale: string): string {
  const separator = isMonthFirstLocale(locale) ? ", " : " ";
  return formatDate(date, locale, "short") + separator + date.year;
}
