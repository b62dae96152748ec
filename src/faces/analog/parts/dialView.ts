/** What the static art of an analog design may read, and where its layouts put things. */
import type { CalendarDate } from "../../../core/time/calendarDate";
import { getWeekday } from "../../../core/time/calendarDate";
import { getMonthName, getWeekdayName } from "../../../core/time/formatting";
import { createCenteredRect, createPoint } from "../../primitives/geometry";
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
}

export interface DialView {
  orientation: Orientation;
  /** The whole scene, in dial units. */
  bounds: Rect;
  date: DialDate;
  /** True when the system draws seconds on the dial, so that their area must stay clear. */
  hasSecondsDigits: boolean;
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
}

export const CENTERED_FRAMING: Framing = { wideCenterX: 0, tallCenterY: 0 };

export function getOrientation(size: Size): Orientation {
  const layout = selectLayout(size);
  return layout === "wide" || layout === "tall" ? layout : "square";
}

export function getViewBox(
  orientation: Orientation,
  {
    extent = 224,
    centerY = 0,
    wideCenterX = 118,
    tallCenterY = 106,
  }: Framing = {},
): Rect {
  switch (orientation) {
    case "square":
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

export function createDialDate({ year, month, day }: CalendarDate): DialDate {
  const weekday = getWeekday({ year, month, day });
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
  };
}

/** Draws a companion object at `wideX` beside the dial or at `tallY` below it. The square layout has none. */
export function placeCompanion(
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
