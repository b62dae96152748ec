/** Assembles a calendar: a page painted once a day, the events over it, and the time on the desk clock. */
import { getWeekday, toEpochDay } from "../../../core/time/calendarDate";
import {
  formatDate,
  getMonthName,
  getWeekdayName,
} from "../../../core/time/formatting";
import type { Page, PageRegions } from "../../composition/page";
import { createPage } from "../../composition/page";
import {
  createClockLayers,
  reserveClockFrame,
} from "../../composition/pageClock";
import { getTopStrip, trimRect } from "../../composition/pageRegions";
import type { PageDefinition } from "../../composition/pageVariants";
import {
  createLockPage,
  definePageFace,
  drawEmblemInFrame,
  LOCK_FAINT_COLOUR,
  LOCK_SECONDARY_COLOUR,
} from "../../composition/pageVariants";
import type { Face } from "../../defineFace";
import type { FaceEvent, FaceInput } from "../../FaceInput";
import { WHITE } from "../../primitives/colours";
import { createRect, insetRect } from "../../primitives/geometry";
import { fillRect } from "../../primitives/nodes";
import type { TextStyle } from "../../primitives/text";
import { drawText } from "../../primitives/text";
import type { Composition, Layer, Rect, SceneNode, Size } from "../../scene";
import { drawEventList, getEventsKey } from "./eventList";
import type { EventListStyle } from "./EventListStyle";
import { getEventNote } from "./eventNote";
import type { CalendarDay } from "./monthGrid";

export interface CalendarText extends CalendarDay {
  locale: string;
  dayText: string;
  weekdayName: string;
  monthName: string;
}

export interface CalendarPage extends Page, PageRegions, CalendarText {}

export interface CalendarDefinition extends PageDefinition {
  getRegions: (page: Page) => PageRegions;
  drawPage: (page: CalendarPage) => SceneNode[];
  getListStyle: () => EventListStyle;
  /** Layers that change within a day. */
  createLiveLayers?: (page: CalendarPage, input: FaceInput) => Layer[];
  /** Draws the date for the lock screen in a box of 60 by 60. */
  drawEmblem: (text: CalendarText) => SceneNode[];
}

export function getCalendarText({
  localDateTime,
  firstWeekday,
  locale,
}: FaceInput): CalendarText {
  const { year, month, day } = localDateTime;
  return {
    date: { year, month, day },
    firstWeekday,
    locale,
    dayText: String(day),
    weekdayName: getWeekdayName(getWeekday(localDateTime)),
    monthName: getMonthName(month),
  };
}

/** Returns the part of a layer key that names a `CalendarText`. */
export function getDateKey({
  date,
  firstWeekday,
  locale,
}: CalendarText): string {
  return `${toEpochDay(date)}-${firstWeekday}-${locale}`;
}

/** Returns "JUL" for "July". */
export function abbreviateInCapitals(name: string): string {
  return name.slice(0, 3).toUpperCase();
}

/** Draws the next event, or the note that replaces it, in white. */
function drawLockEvent(
  events: FaceEvent[] | null,
  frame: Rect,
  { titleFont, captionFont, titleSize = 14 }: EventListStyle,
): SceneNode[] {
  const event = events?.[0];
  const titleStyle: TextStyle = {
    font: titleFont,
    size: titleSize * 0.94,
    fill: WHITE,
    align: "left",
    maxLines: 2,
    minScale: 0.75,
    lineHeight: 1.05,
  };
  if (!event) {
    return [
      drawText(getEventNote(events), trimRect(frame, 0, 0, 4), {
        ...titleStyle,
        fill: LOCK_SECONDARY_COLOUR,
      }),
    ];
  }
  return [
    drawText(event.whenText, getTopStrip(frame, 8), {
      font: captionFont,
      size: 11,
      fill: LOCK_SECONDARY_COLOUR,
      align: "left",
      minScale: 0.9,
    }),
    drawText(event.title, trimRect(frame, 14), {
      ...titleStyle,
      verticalAlign: "top",
    }),
  ];
}

function composeColour(
  definition: CalendarDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const blankPage = createPage(size);
  const page = {
    ...blankPage,
    ...definition.getRegions(blankPage),
    ...getCalendarText(input),
  };
  const { stage } = page;
  const { panel, clock } = reserveClockFrame(page.panel, input);
  const style = definition.getListStyle();
  const dateKey = getDateKey(page);
  return {
    layers: [
      stage.createBackground(`page-${dateKey}`, () =>
        definition.drawPage(page),
      ),
      stage.createLayer(
        `events-${dateKey}-${getEventsKey(input.events)}`,
        insetRect(panel, -9),
        () => drawEventList(input.events, page, panel, style),
        { motion: { type: "fade", id: "events" } },
      ),
      ...(definition.createLiveLayers?.(page, input) ?? []),
      ...createClockLayers(stage, input, clock, {
        font: style.titleFont,
        fill: style.ink,
      }),
    ],
  };
}

function composeLock(
  definition: CalendarDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const { layout, stage, frame } = createLockPage(size);
  const text = getCalendarText(input);
  const style = definition.getListStyle();
  const drawCircular = () => [
    drawEmblemInFrame(insetRect(frame, 9), definition.drawEmblem(text)),
  ];
  const drawRectangular = () => [
    drawEmblemInFrame(createRect(4, 13, 50, 50), definition.drawEmblem(text)),
    drawText(
      formatDate(text.date, text.locale, "short").toUpperCase(),
      createRect(60, 9, 106, 9),
      {
        font: style.captionFont,
        size: 12,
        fill: WHITE,
        align: "left",
        letterSpacing: 0.6,
      },
    ),
    fillRect(createRect(60, 23, 106, 0.7), LOCK_FAINT_COLOUR),
    ...drawLockEvent(input.events, createRect(60, 29, 109, 39), style),
  ];
  return {
    layers: [
      stage.createLayer(
        `lock-${getDateKey(text)}-${getEventsKey(input.events)}`,
        frame,
        layout === "wide" ? drawRectangular : drawCircular,
      ),
    ],
  };
}

export function defineCalendarFace(definition: CalendarDefinition): Face {
  return definePageFace(definition, composeColour, composeLock);
}
