/** What a calendar shows in the room that its events leave: the month, the week or the year's progress. */
import {
  countDaysBetween,
  getDaysInMonth,
} from "../../../core/time/calendarDate";
import {
  getBottomStrip,
  getLeftStrip,
  getTopStrip,
  trimRect,
} from "../../composition/pageRegions";
import { withAlpha } from "../../primitives/colours";
import {
  createCenteredRect,
  getCenter,
  splitIntoColumns,
} from "../../primitives/geometry";
import { fillPath } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import { drawText } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";
import type { EventListStyle } from "./EventListStyle";
import type { CalendarDay } from "./monthGrid";
import { drawMonthGrid, drawWeekGrid, getDayOfYear } from "./monthGrid";

export const MIN_MONTH_HEIGHT = 92;
const MIN_WEEK_HEIGHT = 40;
const MAX_MONTH_HEIGHT = 170;
const MAX_WEEK_HEIGHT = 46;
const PROGRESS_HEIGHT = 18;

/** Draws the day of the year and the days that remain, over a bar with a segment for each month. */
export function drawYearProgress(
  { date }: CalendarDay,
  frame: Rect,
  { titleFont, gridFont = titleFont, ink, accent }: EventListStyle,
): SceneNode[] {
  const block = createCenteredRect(
    getCenter(frame),
    frame.width - 8,
    PROGRESS_HEIGHT,
  );
  const captionRow = getTopStrip(block, 9);
  const captionStyle = { font: gridFont, size: 11, fill: ink };
  const remainingDays = countDaysBetween(date, { ...date, month: 12, day: 31 });
  const segments = splitIntoColumns(getBottomStrip(block, 3), 12, 1.6);
  const currentSegment = segments[date.month - 1];
  const elapsedSegments = [
    ...segments.slice(0, date.month - 1),
    getLeftStrip(
      currentSegment,
      (currentSegment.width * date.day) / getDaysInMonth(date.year, date.month),
    ),
  ];
  const fillSegments = (rects: Rect[], colour: Colour) =>
    fillPath(rects.map((rect) => createRectPath(rect)).join(""), colour);
  return [
    drawText(`Day ${getDayOfYear(date)}`, captionRow, {
      ...captionStyle,
      align: "left",
    }),
    drawText(`${remainingDays} left`, captionRow, {
      ...captionStyle,
      align: "right",
    }),
    fillSegments(segments, withAlpha(ink, 0.2)),
    fillSegments(elapsedSegments, accent),
  ];
}

/** Draws the most that the height of `frame` allows. */
export function drawDefaultFiller(
  today: CalendarDay,
  frame: Rect,
  style: EventListStyle,
): SceneNode[] {
  const { titleFont, gridFont = titleFont, ink, accent } = style;
  const gridStyle = { font: gridFont, todayFont: gridFont, ink, accent };
  const limitHeight = (room: Rect, height: number) =>
    createCenteredRect(
      getCenter(room),
      room.width,
      Math.min(room.height, height),
    );
  if (frame.height >= MIN_MONTH_HEIGHT) {
    return drawMonthGrid(
      today,
      limitHeight(frame, MAX_MONTH_HEIGHT),
      gridStyle,
    );
  }
  if (frame.height < MIN_WEEK_HEIGHT) {
    return drawYearProgress(today, frame, style);
  }
  const progressHeight =
    frame.height >= MIN_WEEK_HEIGHT + PROGRESS_HEIGHT + 10
      ? PROGRESS_HEIGHT + 10
      : 0;
  return [
    ...drawWeekGrid(
      today,
      limitHeight(trimRect(frame, 0, 0, progressHeight), MAX_WEEK_HEIGHT),
      gridStyle,
    ),
    ...(progressHeight
      ? drawYearProgress(today, getBottomStrip(frame, progressHeight), style)
      : []),
  ];
}

/** Returns a filler that uses `draw` in a frame of `minHeight` or more, and the year's progress in a lower one. */
export function createTallFiller(
  minHeight: number,
  draw: typeof drawDefaultFiller,
): typeof drawDefaultFiller {
  return (today, frame, style) =>
    (frame.height >= minHeight ? draw : drawYearProgress)(today, frame, style);
}
