/** The days of a month or a week in columns, starting on the locale's first weekday. */
import type { CalendarDate } from "../../../core/time/calendarDate";
import {
  addDays,
  countDaysBetween,
  getDaysInMonth,
  getWeekday,
} from "../../../core/time/calendarDate";
import { getWeekdayName } from "../../../core/time/formatting";
import type { FontName } from "../../fonts";
import { getSizeForCapHeight } from "../../fonts";
import {
  clamp,
  createRange,
  getCenter,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import { fillCircle, strokeCircle } from "../../primitives/nodes";
import type { TextStyle } from "../../primitives/text";
import { drawLabel } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";

export interface CalendarDay {
  date: CalendarDate;
  /** ISO weekday on which the week starts. */
  firstWeekday: number;
}

export interface GridStyle {
  font: FontName;
  todayFont: FontName;
  ink: Colour;
  accent: Colour;
  /** The colour of today's numeral on a disc of `accent`. Without it, today has a ring. */
  onAccent?: Colour;
}

export interface DayCell {
  day: number;
  frame: Rect;
}

function getColumnIndex({ date, firstWeekday }: CalendarDay): number {
  return (getWeekday(date) - firstWeekday + 7) % 7;
}

export function listWeekDates(today: CalendarDay): CalendarDate[] {
  return createRange(7).map((index) =>
    addDays(today.date, index - getColumnIndex(today)),
  );
}

/** Returns the row for the weekday initials, the rows of the weeks, and a cell for each day of the month. */
export function layOutMonth(
  { date, firstWeekday }: CalendarDay,
  frame: Rect,
): { header: Rect; weeks: Rect[]; cells: DayCell[] } {
  const offset = getColumnIndex({ date: { ...date, day: 1 }, firstWeekday });
  const dayCount = getDaysInMonth(date.year, date.month);
  const [header, ...weeks] = splitIntoRows(
    frame,
    1 + Math.ceil((offset + dayCount) / 7),
  );
  const frames = weeks.flatMap((week) => splitIntoColumns(week, 7));
  return {
    header,
    weeks,
    cells: createRange(dayCount).map((index) => ({
      day: index + 1,
      frame: frames[offset + index],
    })),
  };
}

export function drawWeekdayInitials(
  today: CalendarDay,
  row: Rect,
  style: TextStyle,
): SceneNode[] {
  const columns = splitIntoColumns(row, 7);
  return listWeekDates(today).map((date, index) =>
    drawLabel(
      getWeekdayName(getWeekday(date))[0],
      getCenter(columns[index]),
      style,
    ),
  );
}

function drawDayGrid(
  today: CalendarDay,
  header: Rect,
  cells: DayCell[],
  style: GridStyle,
): SceneNode[] {
  const { font, todayFont, ink, accent, onAccent } = style;
  const pitch = Math.min(header.height, header.width / 7);
  const size = Math.min(
    getSizeForCapHeight(font, clamp(pitch * 0.44, 7.3, 10)),
    header.width / 10,
  );
  const radius = clamp(pitch * 0.48, 7.8, 13);
  return [
    ...drawWeekdayInitials(today, header, {
      font: todayFont,
      size: Math.max(10, size * 0.85),
      fill: accent,
    }),
    ...cells.flatMap(({ day, frame }) => {
      const center = getCenter(frame);
      if (day !== today.date.day) {
        return [drawLabel(String(day), center, { font, size, fill: ink })];
      }
      return [
        onAccent
          ? fillCircle(center, radius, accent)
          : strokeCircle(center, radius, accent, 1.1),
        drawLabel(String(day), center, {
          font: todayFont,
          size,
          fill: onAccent ?? accent,
        }),
      ];
    }),
  ];
}

export function drawMonthGrid(
  today: CalendarDay,
  frame: Rect,
  style: GridStyle,
): SceneNode[] {
  const { header, cells } = layOutMonth(today, frame);
  return drawDayGrid(today, header, cells, style);
}

export function drawWeekGrid(
  today: CalendarDay,
  frame: Rect,
  style: GridStyle,
): SceneNode[] {
  const [header, week] = splitIntoRows(frame, 2);
  const columns = splitIntoColumns(week, 7);
  return drawDayGrid(
    today,
    header,
    listWeekDates(today).map(({ day }, index) => ({
      day,
      frame: columns[index],
    })),
    style,
  );
}

/** 1 January is day 1. */
export function getDayOfYear(date: CalendarDate): number {
  return countDaysBetween({ ...date, month: 1, day: 1 }, date) + 1;
}
