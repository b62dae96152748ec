/** The days of the current week in a row, with today marked. */
import type { CalendarDate } from "../../core/time/calendarDate";
import { addDays, getWeekday, toEpochDay } from "../../core/time/calendarDate";
import { getWeekdayName } from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import type { FontName } from "../fonts";
import { getSizeForCapHeight } from "../fonts";
import { withAlpha } from "../primitives/colours";
import {
  getRectPoint,
  insetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import { fillPath, strokePath } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawLabel } from "../primitives/text";
import type { Colour, Layer, Rect, SceneNode } from "../scene";

interface WeekStripStyle {
  font: FontName;
  colour: Colour;
}

function drawDay(
  date: CalendarDate,
  cell: Rect,
  isToday: boolean,
  { font, colour }: WeekStripStyle,
): SceneNode[] {
  const fill = withAlpha(colour, isToday ? 1 : 0.86);
  const drawLine = (text: string, fractionY: number, capHeight: number) =>
    drawLabel(text, getRectPoint(cell, 0.5, fractionY), {
      font,
      size: getSizeForCapHeight(font, capHeight),
      fill,
    });
  const outline = createRectPath(insetRect(cell, 0.8, 0), 3);
  return [
    ...(isToday
      ? [
          fillPath(outline, withAlpha(colour, 0.14)),
          strokePath(outline, colour, 0.5),
        ]
      : []),
    drawLine(
      getWeekdayName(getWeekday(date), "short").toUpperCase(),
      0.27,
      3.4,
    ),
    drawLine(String(date.day), 0.68, 5),
  ];
}

/** `frame` is about 16 units tall. */
export function createWeekStrip(
  stage: Stage,
  { localDateTime: today, firstWeekday }: FaceInput,
  frame: Rect,
  style: WeekStripStyle,
): Layer {
  return stage.createLayer(
    `week-${toEpochDay(today)}-${firstWeekday}`,
    insetRect(frame, -1),
    () => {
      const todayIndex = (today.weekday - firstWeekday + 7) % 7;
      return splitIntoColumns(frame, 7).flatMap((cell, index) =>
        drawDay(
          addDays(today, index - todayIndex),
          cell,
          index === todayIndex,
          style,
        ),
      );
    },
  );
}
