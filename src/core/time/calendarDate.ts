/** Arithmetic on calendar dates, which have no zone and no daylight saving. */
import { DAY_MS } from "./constants";

export interface CalendarDate {
  year: number;
  /** 1–12. */
  month: number;
  day: number;
}

/** Returns the number of days since 1 January 1970. */
export function toEpochDay({ year, month, day }: CalendarDate): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  const date = new Date(epochDay * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  };
}

/** Parses "YYYY-MM-DD". */
export function parseIsoDate(isoDate: string): CalendarDate {
  const [year, month, day] = isoDate.split("-").map(Number);
  return { year, month, day };
}

export function formatIsoDate(date: CalendarDate): string {
  return new Date(toEpochDay(date) * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the ISO weekday: 1 is Monday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(toEpochDay(date) * DAY_MS).getUTCDay() || 7;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  const monthIndex = date.year * 12 + date.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return { year, month, day: Math.min(date.day, getDaysInMonth(year, month)) };
}
