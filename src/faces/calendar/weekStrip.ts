/** Week Strip: seven ivory keys in a sage console, with today's raised in coral. */
import type { CalendarDate } from "../../core/time/calendarDate";
import { getWeekday } from "../../core/time/calendarDate";
import { getWeekdayName } from "../../core/time/formatting";
import { darkenColour, lightenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import { fillRect } from "../primitives/nodes";
import { splitAboveFooter } from "../primitives/page";
import { drawMatteGround } from "../primitives/pageGrounds";
import { drawFittedText, trimRect } from "../primitives/pageRegions";
import { drawLabel, drawText } from "../primitives/text";
import type { Colour, Rect, SceneNode } from "../scene";
import type { CalendarPage } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  defineCalendarFace,
} from "./parts/defineCalendarFace";
import { listWeekDates } from "./parts/monthGrid";

const INK = "#1F3029";
const CORAL = "#C8402A";
const FONT = "Jost-Medium";

function drawKey(frame: Rect, colour: Colour, elevation: number): SceneNode[] {
  const radius = Math.min(9, frame.width * 0.28);
  const cap = trimRect(frame, 0, 0, elevation);
  const dish = insetRect(cap, Math.min(3, frame.width * 0.1));
  return [
    fillRect(
      frame,
      darkenColour(colour, 0.3),
      radius,
      createDropShadows(elevation * 0.7, 0.42, "#10251B"),
    ),
    fillRect(
      cap,
      createDiagonalGradient(cap, [
        lightenColour(colour, 0.22),
        darkenColour(colour, 0.04),
      ]),
      radius,
    ),
    fillRect(
      dish,
      createVerticalGradient(dish, [
        darkenColour(colour, 0.07),
        lightenColour(colour, 0.08),
      ]),
      radius * 0.75,
    ),
  ];
}

function drawDayKey(
  date: CalendarDate,
  frame: Rect,
  isToday: boolean,
): SceneNode[] {
  const name = abbreviateInCapitals(getWeekdayName(getWeekday(date)));
  const fill = isToday ? WHITE : INK;
  return [
    ...drawKey(frame, isToday ? CORAL : "#F7F2E4", isToday ? 7 : 3),
    drawLabel(
      frame.width < 28 ? name[0] : name,
      getRectPoint(frame, 0.5, 0.24),
      { font: FONT, size: isToday ? 12 : 10, fill },
    ),
    drawFittedText(
      String(date.day),
      insetRect(
        createCenteredRect(
          getRectPoint(frame, 0.5, 0.58),
          frame.width,
          Math.min(frame.height * (isToday ? 0.33 : 0.22), frame.width * 0.45),
        ),
        frame.width * 0.13 - (frame.width < 20 ? 1 : 0),
        0,
      ),
      { font: isToday ? "Jost-Bold" : FONT, fill },
    ),
  ];
}

function drawWeek(page: CalendarPage, well: Rect): SceneNode[] {
  const dates = listWeekDates(page);
  const todayIndex = dates.findIndex(({ day }) => day === page.date.day);
  const row = insetRect(well, 2.5);
  const extraWidth = row.width < 200 ? 27 : 20;
  const keys = splitIntoColumns(trimRect(row, 0, extraWidth), 7, 1.5).map(
    (key, index) => offsetRect(key, index > todayIndex ? extraWidth : 0, 0),
  );
  const todayKey = trimRect(keys[todayIndex], -9, -extraWidth, -1);
  return [
    fillRect(offsetRect(well, 0.4, 0.9), "#FFFFFF80", 9),
    fillRect(well, "#3D5547", 9),
    ...dates.flatMap((date, index) =>
      index === todayIndex ? [] : drawDayKey(date, keys[index], false),
    ),
    ...drawDayKey(page.date, todayKey, true),
  ];
}

function drawConsole(bounds: Rect): SceneNode[] {
  return drawMatteGround(bounds, "#D2E0CB", "#A9C1A8");
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, monthName, date, layout } = page;
  const headerHeight = layout === "large" || layout === "tall" ? 17 : 11;
  const header = createRect(
    16,
    headerHeight + (frame.height < 140 ? -2 : 3),
    art.width - 32,
    headerHeight,
  );
  return [
    ...drawConsole(frame),
    drawFittedText(monthName, trimRect(header, 0, 34), {
      font: "Jost-Bold",
      fill: INK,
      align: "left",
      verticalAlign: "bottom",
    }),
    drawText(String(date.year), header, {
      font: FONT,
      size: 12,
      fill: INK,
      align: "right",
      verticalAlign: "bottom",
    }),
    ...drawWeek(
      page,
      trimRect(art, getBottom(header) + headerHeight + 3, 9, 5, 9),
    ),
  ];
}

export const weekStripFace = defineCalendarFace({
  background: "#BFD2BB",
  getRegions: (page) =>
    splitAboveFooter(page, {
      small: 0.73,
      wide: 0.72,
      large: 0.56,
      tall: 0.46,
    }),
  drawPage,
  getListStyle: () => ({
    titleFont: FONT,
    titleSize: 15,
    captionFont: "Jost-Bold",
    ink: INK,
    accent: "#8A2413",
    ruleColour: "#1F302933",
  }),
  drawEmblem: (text) => {
    const todayIndex = listWeekDates(text).findIndex(
      ({ day }) => day === text.date.day,
    );
    return [
      drawFittedText(text.dayText, createRect(4, 3, 52, 26), {
        font: "Jost-Bold",
        fill: WHITE,
      }),
      ...splitIntoColumns(createRect(2, 42, 56, 13), 7, 2.2).map(
        (key, index) =>
          index === todayIndex
            ? fillRect(trimRect(key, -7), WHITE, 2.5)
            : fillRect(key, "#FFFFFF66", 2.5),
      ),
    ];
  },
  drawWallpaper: (bounds) => [
    ...drawConsole(bounds),
    fillRect(createRect(7, 262, 186, 106), "#3D5547", 10),
    ...splitIntoColumns(createRect(10, 265, 180, 100), 7, 2).flatMap(
      (key, index) =>
        index === 4
          ? drawKey(trimRect(key, -20), CORAL, 12)
          : drawKey(key, "#F7F2E4", 4),
    ),
  ],
});
