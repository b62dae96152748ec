/** The list of upcoming events, and the notes that replace it. */
import type { FaceEvent } from "../../FaceInput";
import { FACE_TEXT } from "../../faceText";
import type { FontName } from "../../fonts";
import { measureText } from "../../fonts";
import {
  clamp,
  createCenteredRect,
  createRect,
  getCenter,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import { fillPath, ROUND_STROKE, strokePath } from "../../primitives/nodes";
import {
  drawFitted,
  getBottomStrip,
  getLeftStrip,
  getRightStrip,
  getTopStrip,
  trimRect,
} from "../../primitives/pageRegions";
import { createRectPath } from "../../primitives/paths";
import type { TextStyle } from "../../primitives/text";
import { drawText } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";
import type { CalendarDay } from "./monthGrid";
import { drawMonthGrid, drawWeekGrid } from "./monthGrid";

export interface EventListStyle {
  titleFont: FontName;
  captionFont: FontName;
  ink: Colour;
  accent: Colour;
  /** Default 14. */
  titleSize?: number;
  /** Applies to a list with room for one event. Default "left". */
  singleAlign?: "left" | "center";
  /** Separates the rows, with or without an event in them. */
  ruleColour?: Colour;
  /** The font of the month or the week that fills the room above a note. Default `titleFont`. */
  gridFont?: FontName;
  /** Replaces the drawing of an event. */
  drawEvent?: (event: FaceEvent, row: Rect, index: number) => SceneNode[];
  /** Fills the room above a note with something other than a grid. */
  drawAboveNote?: (today: CalendarDay, frame: Rect) => SceneNode[];
  /** Replaces the drawing of a note, and of all that goes with it. */
  drawNote?: (note: string, frame: Rect) => SceneNode[];
}

const MAX_ROW_COUNT = 3;
const MIN_ROW_HEIGHT = 30;
const MIN_COLUMN_WIDTH = 100;
const MIN_MONTH_HEIGHT = 96;
const MIN_TABLE_WIDTH = 228;

export function getEventNote(events: FaceEvent[] | null): string {
  return events ? FACE_TEXT.noEvents : FACE_TEXT.calendarOff;
}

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
  const isLong = canWrap && titleWidth > row.width;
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

/** A calendar leaf, struck through when the calendar is off and ticked when it has no events. */
function drawNoteIcon(note: string, frame: Rect, colour: Colour): SceneNode {
  const mark =
    note === FACE_TEXT.calendarOff
      ? "M0 0.5L12 12"
      : "M3.8 7.8l1.6 1.5 2.8-2.8";
  return drawFitted(frame, 12, 12, [
    strokePath(
      `${createRectPath(createRect(1, 2, 10, 9.5), 2)}M1 4.8h10M3.8 0.6v2M8.2 0.6v2${mark}`,
      colour,
      1,
      ROUND_STROKE,
    ),
  ]);
}

function drawNoteLine(
  note: string,
  row: Rect,
  { titleFont, titleSize = 14, ink, accent }: EventListStyle,
): SceneNode[] {
  const size = titleSize * 0.88;
  const line = createCenteredRect(
    getCenter(row),
    Math.min(row.width, measureText(note, titleFont, size) + 19),
    12,
  );
  return [
    drawNoteIcon(note, getLeftStrip(line, 11), accent),
    drawText(note, trimRect(line, 0, 0, 0, 16), {
      font: titleFont,
      size,
      fill: ink,
      align: "left",
    }),
  ];
}

function drawFillerGrid(
  today: CalendarDay,
  frame: Rect,
  { titleFont, gridFont = titleFont, ink, accent }: EventListStyle,
): SceneNode[] {
  const style = { font: gridFont, todayFont: gridFont, ink, accent };
  return frame.height >= MIN_MONTH_HEIGHT
    ? drawMonthGrid(today, frame, style)
    : drawWeekGrid(
        today,
        createCenteredRect(
          getCenter(frame),
          frame.width,
          Math.min(frame.height, 48),
        ),
        style,
      );
}

function drawNotePanel(
  note: string,
  today: CalendarDay,
  frame: Rect,
  style: EventListStyle,
): SceneNode[] {
  if (frame.height < 58) {
    return drawNoteLine(note, frame, style);
  }
  const room = trimRect(frame, 0, 0, 22);
  return [
    ...(style.drawAboveNote?.(today, room) ??
      drawFillerGrid(today, room, style)),
    ...drawNoteLine(note, getBottomStrip(frame, 16), style),
  ];
}

export function drawEventList(
  events: FaceEvent[] | null,
  today: CalendarDay,
  frame: Rect,
  style: EventListStyle,
): SceneNode[] {
  if (!events?.length) {
    const note = getEventNote(events);
    return (
      style.drawNote?.(note, frame) ?? drawNotePanel(note, today, frame, style)
    );
  }
  const { ruleColour, singleAlign, drawEvent } = style;
  const rows = layOutRows(frame);
  const rules = rows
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
  ];
}
