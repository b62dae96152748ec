/** What the static art of an analog design may read, and where its layouts put things. */
import type { CalendarDate } from "../../../core/time/calendarDate";
import { getWeekday } from "../../../core/time/calendarDate";
import {
  formatDayAndMonth,
  getMonthName,
  getWeekdayName,
} from "../../../core/time/formatting";
import { createCenteredRect, createPoint } from "../../primitives/geometry";
import type { Layout } from "../../primitives/layout";
import { selectLayout } from "../../primitives/layout";
import type { Rect, SceneNode, Size } from "../../scene";
import { moveNodes } from "./dialShapes";

export type Orientation = "square" | "wide" | "tall";

export interface DialDate extends CalendarDate {
  /** ISO weekday: 1 is Monday. */
  weekday: number;
  dayText: string;
  weekdayName: string;
  monthName: string;
  /** "THU". */
  weekdayCode: string;
  /** "JUL". */
  monthCode: string;
  /** "15 July" or "July 15", in the locale's order. */
  dayAndMonthName: string;
  /** "15 JUL" or "JUL 15", in the locale's order. */
  dayAndMonthCode: string;
}

export interface DialView {
  orientation: Orientation;
  /** The whole scene, in dial units. */
  bounds: Rect;
  date: DialDate;
  /** True on a big square, which has room for more detail. */
  isLarge: boolean;
  hasSecondHand: boolean;
}

/** Lengths are in dial units. */
export interface Framing {
  /** The shorter side of every layout. Default 224. */
  extent?: number;
  /** The view's vertical centre in the square and wide layouts. Default 0. */
  centerY?: number;
  /** The view's horizontal centre in the wide layout. Default 118. */
  wideCenterX?: number;
  /** The view's vertical centre in the tall layout. Default 106. */
  tallCenterY?: number;
  /** The large layout's square view. Default: the small layout's. */
  large?: { x: number; y: number; extent: number };
}

export const CENTERED_FRAMING: Framing = { wideCenterX: 0, tallCenterY: 0 };

export function getOrientation(size: Size): Orientation {
  const layout = selectLayout(size);
  return layout === "wide" || layout === "tall" ? layout : "square";
}

export function getViewBox(
  layout: Layout,
  {
    extent = 224,
    centerY = 0,
    wideCenterX = 118,
    tallCenterY = 106,
    large = { x: 0, y: centerY, extent },
  }: Framing = {},
): Rect {
  switch (layout) {
    case "large":
      return createCenteredRect(large, large.extent);
    case "small":
      return createCenteredRect(createPoint(0, centerY), extent);
    case "wide":
      return createCenteredRect(
        createPoint(wideCenterX, centerY),
        Math.round(extent * 2.1),
        extent,
      );
    case "tall":
      return createCenteredRect(
        createPoint(0, tallCenterY),
        extent,
        extent * 2,
      );
  }
}

export function createDialDate(date: CalendarDate, locale: string): DialDate {
  const { year, month, day } = date;
  const weekday = getWeekday(date);
  return {
    year,
    month,
    day,
    weekday,
    dayText: String(day),
    weekdayName: getWeekdayName(weekday),
    monthName: getMonthName(month),
    weekdayCode: getWeekdayName(weekday, "short").toUpperCase(),
    monthCode: getMonthName(month, "short").toUpperCase(),
    dayAndMonthName: formatDayAndMonth(date, locale),
    dayAndMonthCode: formatDayAndMonth(date, locale, "short").toUpperCase(),
  };
}

/** Draws a companion object at `wideX` beside the dial or at `tallY` below it. The square layout has none. */
export function positionCompanion(
  { orientation }: DialView,
  draw: () => SceneNode[],
  wideX = 232,
  tallY = 218,
): SceneNode[] {
  if (orientation === "square") {
    return [];
  }
  return [
    orientation === "wide"
      ? moveNodes(wideX, 0, draw())
      : moveNodes(0, tallY, draw()),
  ];
}
