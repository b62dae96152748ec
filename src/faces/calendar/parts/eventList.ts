/** The list of upcoming events. */
import {
  getLeftStrip,
  getRightStrip,
  getTopStrip,
  trimRect,
} from "../../composition/pageRegions";
import type { FaceEvent } from "../../FaceInput";
import { measureText } from "../../fonts";
import {
  clamp,
  createCenteredRect,
  getCenter,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import { fillPath } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import type { TextStyle } from "../../primitives/text";
import { drawText } from "../../primitives/text";
import type { Rect, SceneNode } from "../../scene";
import type { EventListStyle } from "./EventListStyle";
import { drawNotePanel, getEventNote } from "./eventNote";
import { drawDefaultFiller } from "./filler";
import type { CalendarDay } from "./monthGrid";

const MAX_ROW_COUNT = 3;
const MIN_ROW_HEIGHT = 30;
const MIN_COLUMN_WIDTH = 100;

const MIN_TABLE_WIDTH = 228;

/** Returns the part of a layer key that names `events`. */
export function getEventsKey(events: FaceEvent[] | null): string {
  return JSON.stringify(
    events?.map(({ whenText, title }) => [whenText, title]) ?? "off",
  );
}

/** Returns stacked rows, or columns where `frame` has the height for only one row. */
function layOutRows(frame: Rect): Rect[] {
  const rowCount = clamp(
    Math.floor(frame.height / MIN_ROW_HEIGHT),
    1,
    MAX_ROW_COUNT,
  );
  return rowCount > 1
    ? splitIntoRows(frame, rowCount)
    : splitIntoColumns(
        frame,
        clamp(Math.floor(frame.width / MIN_COLUMN_WIDTH), 1, MAX_ROW_COUNT),
        8,
      );
}

/** Draws the event's time above its title, before it in a low row, or after it in a long one. */
export function drawEventText(
  { whenText, title }: FaceEvent,
  row: Rect,
  style: EventListStyle,
  align: "left" | "center" = "left",
): SceneNode[] {
  const { titleFont, captionFont, ink, accent, titleSize = 14 } = style;
  const captionStyle: TextStyle = {
    font: captionFont,
    size: 10,
    fill: accent,
    align,
    minScale: 0.9,
  };
  const titleStyle: TextStyle = {
    font: titleFont,
    size: titleSize,
    fill: ink,
    align,
    minScale: 0.8,
  };
  if (row.height < 23) {
    const captionWidth = Math.min(
      measureText(whenText, captionFont, 10) + 6,
      row.width * 0.66,
    );
    return [
      drawText(whenText, getLeftStrip(row, captionWidth), {
        ...captionStyle,
        align: "left",
      }),
      drawText(title, trimRect(row, 0, 0, 0, captionWidth), {
        ...titleStyle,
        size: titleSize * 0.8,
        minScale: 10 / (titleSize * 0.8),
        align: "left",
      }),
    ];
  }
  const captionWidth =
    measureText(whenText.toUpperCase(), captionFont, 10) +
    whenText.length * 0.6 +
    10;
  const titleWidth = measureText(title, titleFont, titleSize);
  if (row.width >= MIN_TABLE_WIDTH && align === "left") {
    return [
      drawText(title, trimRect(row, 6.5, captionWidth, 6.5), {
        ...titleStyle,
        size: titleSize * 1.08,
        maxLines: 2,
        minScale: 0.65,
        lineHeight: 1.12,
      }),
      drawText(whenText.toUpperCase(), getRightStrip(row, captionWidth), {
        ...captionStyle,
        letterSpacing: 0.6,
        align: "right",
      }),
    ];
  }
  const canWrap = row.height >= 44;
  const isLong = canWrap && titleWidth * 0.85 > row.width;
  const block = createCenteredRect(getCenter(row), row.width, isLong ? 36 : 22);
  return [
    drawText(whenText.toUpperCase(), getTopStrip(block, 7), {
      ...captionStyle,
      letterSpacing: 0.6,
    }),
    drawText(title, trimRect(block, 12), {
      ...titleStyle,
      minScale: 0.75,
      verticalAlign: "top",
      maxLines: isLong ? 2 : 1,
      lineHeight: 1.1,
    }),
  ];
}

export function drawEventList(
  events: FaceEvent[] | null,
  today: CalendarDay,
  frame: Rect,
  style: EventListStyle,
): SceneNode[] {
  if (!events?.length) {
    return drawNotePanel(getEventNote(events), today, frame, style);
  }
  const {
    ruleColour,
    singleAlign,
    drawEvent,
    drawFiller = drawDefaultFiller,
  } = style;
  const rows = layOutRows(frame);
  const spareRow: Rect | undefined = rows[events.length];
  const rules = rows
    .slice(0, events.length + 1)
    .filter((row) => row.y > frame.y)
    .map((row) => createRectPath(getTopStrip(row, 0.5)))
    .join("");
  return [
    ...(ruleColour && rules ? [fillPath(rules, ruleColour)] : []),
    ...events
      .slice(0, rows.length)
      .flatMap(
        (event, index) =>
          drawEvent?.(event, rows[index], index) ??
          drawEventText(
            event,
            rows[index],
            style,
            rows.length === 1 ? singleAlign : "left",
          ),
      ),
    ...(spareRow
      ? drawFiller(
          today,
          trimRect(frame, spareRow.y - frame.y + 2, 0, 0, spareRow.x - frame.x),
          style,
        )
      : []),
  ];
}
