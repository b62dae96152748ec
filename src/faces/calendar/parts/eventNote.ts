/** The note that replaces an empty list of events. */
import {
  drawFitted,
  getBottomStrip,
  getLeftStrip,
  trimRect,
} from "../../composition/pageRegions";
import type { FaceEvent } from "../../FaceInput";
import { FACE_TEXT } from "../../faceText";
import { measureText } from "../../fonts";
import {
  createCenteredRect,
  createRect,
  getCenter,
} from "../../primitives/geometry";
import { ROUND_STROKE, strokePath } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import { drawText } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";
import type { EventListStyle } from "./EventListStyle";
import { drawDefaultFiller } from "./filler";
import type { CalendarDay } from "./monthGrid";

const NOTE_HEIGHT = 16;
const MIN_STACKED_HEIGHT = 58;
const MIN_SIDE_BY_SIDE_WIDTH = 280;

export function getEventNote(events: FaceEvent[] | null): string {
  return events ? FACE_TEXT.noEvents : FACE_TEXT.calendarOff;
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

/** Draws the note under a filler, beside it in a long low `frame`, or alone in a small one. */
export function drawNotePanel(
  note: string,
  today: CalendarDay,
  frame: Rect,
  style: EventListStyle,
): SceneNode[] {
  const { drawFiller = drawDefaultFiller, drawNote } = style;
  const drawNoteRow = (row: Rect) =>
    drawNote?.(note, row) ?? drawNoteLine(note, row, style);
  if (frame.height >= MIN_STACKED_HEIGHT) {
    return [
      ...drawFiller(today, trimRect(frame, 0, 0, NOTE_HEIGHT + 6), style),
      ...drawNoteRow(getBottomStrip(frame, NOTE_HEIGHT)),
    ];
  }
  if (frame.width < MIN_SIDE_BY_SIDE_WIDTH) {
    return drawNoteRow(frame);
  }
  const fillerFrame = getLeftStrip(frame, frame.width * 0.52);
  return [
    ...drawFiller(today, fillerFrame, style),
    ...drawNoteRow(trimRect(frame, 0, 0, 0, fillerFrame.width + 12)),
  ];
}
