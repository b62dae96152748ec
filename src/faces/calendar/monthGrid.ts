/** Month Grid: a strict modernist grid on white, with today on a red disc. */
import { getWeekday } from "../../core/time/calendarDate";
import { formatDayAndMonth, getWeekdayName } from "../../core/time/formatting";
import { splitPage } from "../composition/page";
import {
  drawFittedText,
  getBand,
  getLeftStrip,
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../composition/pageRegions";
import { WHITE } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createRange,
  createRect,
  getCenter,
  insetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import { drawLitGround } from "../primitives/lighting";
import { fillCircle, fillPath, fillRect } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import { drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import type { EventListStyle } from "./parts/EventListStyle";
import { createTallFiller, drawYearProgress } from "./parts/filler";
import type { CalendarDay } from "./parts/monthGrid";
import { drawMonthGrid, layOutMonth } from "./parts/monthGrid";

const INK = "#121212";
const RED = "#D81E12";

function drawHeader(
  { monthName, date }: CalendarText,
  frame: Rect,
): SceneNode[] {
  return [
    drawFittedText(monthName, trimRect(frame, 0, 36), {
      font: "Inter-Black",
      fill: INK,
      align: "left",
      verticalAlign: "bottom",
    }),
    drawText(String(date.year), frame, {
      font: "Inter-SemiBold",
      size: 11,
      fill: RED,
      align: "right",
      verticalAlign: "bottom",
    }),
  ];
}

function drawRuledGrid(page: CalendarPage, frame: Rect): SceneNode[] {
  const { weeks } = layOutMonth(page, frame);
  const weekendBands = splitIntoColumns(trimRect(frame, 0), 7).filter(
    (_, index) => (page.firstWeekday + index - 1) % 7 >= 5,
  );
  return [
    fillPath(
      weekendBands.map((band) => createRectPath(band)).join(""),
      "#1212120B",
    ),
    fillRect(getTopStrip(frame, 1.6), INK),
    fillPath(
      weeks.map((week) => createRectPath(getTopStrip(week, 0.45))).join(""),
      "#12121245",
    ),
    ...drawMonthGrid(page, frame, {
      font: "Inter-Medium",
      todayFont: "Inter-Bold",
      ink: INK,
      accent: RED,
      onAccent: WHITE,
    }),
  ];
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout } = page;
  const block = trimRect(
    art,
    layout === "large" ? 19 : 14,
    layout === "wide" ? 10 : 14,
    layout === "wide" ? 11 : 2,
    14,
  );
  const headerHeight = clamp(block.height * 0.11, 10, 22);
  return [
    drawLitGround(frame, WHITE, "#F0EFEB"),
    ...drawHeader(page, insetRect(getTopStrip(block, headerHeight), 2, 0)),
    ...drawRuledGrid(page, trimRect(block, headerHeight * 1.5)),
    ...(layout === "wide"
      ? [fillRect(createRect(page.panel.x, block.y, page.panel.width, 3), RED)]
      : []),
  ];
}

function drawLargeDate({ date }: CalendarDay, frame: Rect): SceneNode[] {
  const block = createCenteredRect(
    getCenter(trimRect(frame, 10)),
    frame.width,
    Math.min(frame.height - 16, 90),
  );
  return [
    drawFittedText(String(date.day), getBand(block, 0, 0.7), {
      font: "Inter-Black",
      fill: INK,
    }),
    drawFittedText(getWeekdayName(getWeekday(date)), getBand(block, 0.85, 1), {
      font: "Inter-Bold",
      fill: RED,
    }),
  ];
}

/** The large date, with the year's progress beside it where `frame` is long and low. */
function drawFiller(
  today: CalendarDay,
  frame: Rect,
  style: EventListStyle,
): SceneNode[] {
  if (frame.width < 2.8 * frame.height) {
    return drawLargeDate(today, frame);
  }
  return [
    ...drawLargeDate(today, getLeftStrip(frame, frame.width * 0.36)),
    ...drawYearProgress(
      today,
      trimRect(frame, 10, 0, 0, frame.width * 0.4),
      style,
    ),
  ];
}

function drawEmblem(text: CalendarText): SceneNode[] {
  const { cells } = layOutMonth(text, createRect(1, 14, 58, 46));
  return [
    drawText(
      formatDayAndMonth(text.date, text.locale, "short").toUpperCase(),
      createRect(2, 3, 56, 12),
      { font: "Inter-Black", size: 15, fill: WHITE },
    ),
    ...cells.map(({ day, frame }) =>
      day === text.date.day
        ? fillCircle(getCenter(frame), 4.2, WHITE)
        : fillRect(createCenteredRect(getCenter(frame), 4.4), "#FFFFFF73"),
    ),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const cells = splitIntoCells(createRect(2, 196, 196, 224), 7, 8);
  return [
    drawLitGround(bounds, WHITE, "#ECEBE6"),
    fillPath(
      createRange(9)
        .map((index) =>
          createRectPath(
            createRect(
              bounds.x,
              196 + index * 28,
              bounds.width,
              index ? 0.4 : 3,
            ),
          ),
        )
        .join(""),
      INK,
    ),
    ...cells
      .slice(3)
      .map((cell, index) =>
        index === 22
          ? fillCircle(getCenter(cell), 20, RED)
          : fillCircle(getCenter(cell), 1 + index * 0.17, INK),
      ),
  ];
}

export const monthGridFace = defineCalendarFace({
  background: "#FAFAF8",
  getRegions: (page) =>
    splitPage(page, { small: 0.83, wide: 0.55, large: 0.65, tall: 0.56 }),
  drawPage,
  getListStyle: () => ({
    titleFont: "Inter-SemiBold",
    titleSize: 13.5,
    captionFont: "Inter-Bold",
    ink: INK,
    accent: RED,
    ruleColour: "#12121245",
    drawFiller: createTallFiller(60, drawFiller),
  }),
  drawEmblem,
  drawWallpaper,
});
