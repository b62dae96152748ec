/** Week Strip: seven ivory keys in a sage console, with today's raised in coral. */
import type { CalendarDate } from "../../core/time/calendarDate";
import { getWeekday } from "../../core/time/calendarDate";
import { getWeekdayName } from "../../core/time/formatting";
import { splitAboveFooter } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  getBottomStrip,
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../composition/pageRegions";
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { drawMatteGround } from "../primitives/grounds";
import { createDropShadows } from "../primitives/lighting";
import { fillRect, rotateNodes } from "../primitives/nodes";
import { drawLabel, drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  defineCalendarFace,
} from "./parts/defineCalendarFace";
import {
  createTallFiller,
  drawDefaultFiller,
  MIN_MONTH_HEIGHT,
} from "./parts/filler";
import { drawKey } from "./parts/keycap";
import { listWeekDates } from "./parts/monthGrid";

const INK = "#1F3029";
const CORAL = "#C8402A";
const IVORY = "#F7F2E4";
const WELL_COLOUR = "#3D5547";
const FONT = "Jost-Medium";

function drawDayKey(
  date: CalendarDate,
  frame: Rect,
  isToday: boolean,
): SceneNode[] {
  const name = abbreviateInCapitals(getWeekdayName(getWeekday(date)));
  const fill = isToday ? WHITE : INK;
  return [
    ...drawKey(frame, isToday ? CORAL : IVORY, isToday ? 7 : 3),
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
    fillRect(well, WELL_COLOUR, 9),
    ...dates.flatMap((date, index) =>
      index === todayIndex ? [] : drawDayKey(date, keys[index], false),
    ),
    ...drawDayKey(page.date, todayKey, true),
  ];
}

/** On a narrow page, today is one big key above a row of seven small ones. */
function drawCompactWeek(page: CalendarPage): SceneNode[] {
  const { date, dayText, weekdayName, monthName } = page;
  const todayKey = createRect(13, 13, 68, 68);
  const names = createRect(89, 22, 70, 48);
  const well = createRect(10, 88, 150, 37);
  const keys = splitIntoColumns(insetRect(well, 2), 7, 1.2);
  return [
    fillRect(insetRect(todayKey, -2), WELL_COLOUR, 11),
    ...drawKey(todayKey, CORAL, 6),
    drawFittedText(dayText, trimRect(todayKey, 16, 8, 22, 8), {
      font: "Jost-Bold",
      fill: WHITE,
    }),
    drawFittedText(abbreviateInCapitals(weekdayName), getTopStrip(names, 22), {
      font: "Jost-Bold",
      fill: INK,
      align: "left",
    }),
    drawFittedText(monthName, getBottomStrip(names, 14), {
      font: FONT,
      fill: INK,
      align: "left",
    }),
    fillRect(well, WELL_COLOUR, 7),
    ...listWeekDates(page).flatMap((keyDate, index) => {
      const isToday = keyDate.day === date.day;
      const style = {
        font: FONT,
        size: 10,
        fill: isToday ? WHITE : INK,
      } as const;
      return [
        ...drawKey(keys[index], isToday ? CORAL : IVORY, 2),
        drawLabel(
          getWeekdayName(getWeekday(keyDate))[0],
          getRectPoint(keys[index], 0.5, 0.27),
          style,
        ),
        drawLabel(String(keyDate.day), getRectPoint(keys[index], 0.5, 0.65), {
          ...style,
          font: "Jost-Bold",
          size: 11,
        }),
      ];
    }),
  ];
}

function drawConsole(bounds: Rect): SceneNode[] {
  return drawMatteGround(bounds, "#D2E0CB", "#A9C1A8");
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, monthName, date, layout } = page;
  if (layout === "small" || layout === "tall") {
    return [
      ...drawConsole(frame),
      drawFitted(art, 170, 127, drawCompactWeek(page)),
    ];
  }
  const headerHeight = layout === "large" ? 17 : 11;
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

/** A month of keys on a tilted console, with one raised in coral. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const well = createRect(8, 238, 184, 146);
  const keys = splitIntoCells(insetRect(well, 3), 7, 5, 1.8);
  const todayIndex = 17;
  const drawNumberedKey = (frame: Rect, index: number) => {
    const isToday = index === todayIndex;
    const isWeekend = index % 7 > 4;
    return [
      ...drawKey(
        frame,
        isToday ? CORAL : isWeekend ? "#B9CDB4" : IVORY,
        isToday ? 7 : 3,
      ),
      drawLabel(String((index % 31) + 1), getRectPoint(frame, 0.5, 0.43), {
        font: isToday ? "Jost-Bold" : FONT,
        size: isToday ? 15 : 10.5,
        fill: isToday ? WHITE : "#5B7365",
      }),
    ];
  };
  return [
    ...drawMatteGround(bounds, "#6F9079", "#3F5C4B"),
    rotateNodes(createPoint(100, 312), -8, [
      fillRect(
        insetRect(well, -7),
        createDiagonalGradient(well, ["#DCE8D5", "#A9C1A8"]),
        15,
        createDropShadows(8, 0.5, "#10251B"),
      ),
      fillRect(well, "#24372C", 9),
      ...keys.flatMap((key, index) =>
        index === todayIndex ? [] : drawNumberedKey(key, index),
      ),
      ...drawNumberedKey(
        trimRect(keys[todayIndex], -7, -1.5, 0, -1.5),
        todayIndex,
      ),
    ]),
  ];
}

export const weekStripFace = defineCalendarFace({
  background: "#BFD2BB",
  getRegions: (page) =>
    splitAboveFooter(page, {
      small: 0.745,
      wide: 0.72,
      large: 0.56,
      tall: 0.4,
    }),
  drawPage,
  getListStyle: () => ({
    titleFont: FONT,
    titleSize: 15,
    captionFont: "Jost-Bold",
    ink: INK,
    accent: "#8A2413",
    ruleColour: "#1F302933",
    drawFiller: createTallFiller(MIN_MONTH_HEIGHT, drawDefaultFiller),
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
  drawWallpaper,
});
