/** Almanac: the month's moons in gold leaf on a midnight star chart. */
import { SYNODIC_MONTH_DAYS } from "../../core/astronomy/moon";
import { getDaysInMonth } from "../../core/time/calendarDate";
import { formatDate } from "../../core/time/formatting";
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  getBottomStrip,
  getFittedRect,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getCenter,
  getPolarPoint,
  getRectPoint,
  insetRect,
} from "../primitives/geometry";
import {
  createGlow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import {
  createMoonPhasePath,
  getNoonMoonAgeDays,
  getPhaseName,
} from "../primitives/moon";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, createTickPath } from "../primitives/paths";
import { drawLabel, drawText } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import { createTallFiller } from "./parts/filler";
import { drawMoon, GOLD } from "./parts/giltMoon";
import type { CalendarDay } from "./parts/monthGrid";
import { drawWeekdayInitials, layOutMonth } from "./parts/monthGrid";

const INK = "#F5EEDC";
const FONT = "Cinzel-Bold";

function drawTonightsMoon({ date }: CalendarDay, frame: Rect): SceneNode[] {
  const ageDays = getNoonMoonAgeDays(date);
  const disc = getFittedRect(trimRect(frame, 5, 20, 22, 20), 1, 1);
  return [
    ...drawMoon(getCenter(disc), disc.width / 2, ageDays),
    drawText(getPhaseName(ageDays).toUpperCase(), getBottomStrip(frame, 16), {
      font: FONT,
      size: 10.5,
      letterSpacing: 1,
      fill: GOLD,
    }),
  ];
}

function drawNightSky(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1B2755", "#080C22"),
    drawSpeckles(bounds, {
      colour: "#FFFFFF40",
      count: 160,
      width: 0.5,
      seed: 4,
    }),
    drawSpeckles(bounds, {
      colour: withAlpha(GOLD, 0.5),
      count: 24,
      width: 1,
      seed: 9,
    }),
  ];
}

/** The month's moons in a ring about the date, in a box of 140 by 140. */
function drawMoonRing({
  date,
  dayText,
  monthName,
  weekdayName,
}: CalendarText): SceneNode[] {
  const center = createPoint(70, 70);
  const dayCount = getDaysInMonth(date.year, date.month);
  const getPosition = (day: number) =>
    getPolarPoint(center, 61, ((day - 1) * 360) / dayCount);
  return [
    drawLightPool(center, 56, "#4A62B8", 0.45),
    strokeCircle(center, 51.5, withAlpha(GOLD, 0.7), 0.5),
    strokePath(
      createTickPath(center, 48.5, 51.5, { count: dayCount }),
      GOLD,
      0.5,
    ),
    ...createRange(dayCount).flatMap((index) =>
      drawMoon(
        getPosition(index + 1),
        4.9,
        getNoonMoonAgeDays({ ...date, day: index + 1 }),
      ),
    ),
    strokeCircle(getPosition(date.day), 7.3, WHITE, 1.1, {
      shadows: createGlow(GOLD, 4),
    }),
    drawText(monthName.toUpperCase(), createRect(36, 39, 68, 9), {
      font: FONT,
      size: 11.5,
      letterSpacing: 0.5,
      fill: GOLD,
    }),
    drawFittedText(dayText, createRect(35, 54, 70, 33), {
      font: "Cinzel-Regular",
      fill: INK,
    }),
    drawLabel(weekdayName, createPoint(70, 99), {
      font: "EBGaramond-MediumItalic",
      size: 13,
      fill: GOLD,
    }),
  ];
}

function drawMoonTable(page: CalendarPage, frame: Rect): SceneNode[] {
  const { date, locale } = page;
  const { header, cells } = layOutMonth(page, trimRect(frame, 14));
  return [
    drawFittedText(
      formatDate(date, locale).toUpperCase(),
      getTopStrip(frame, 11),
      { font: FONT, letterSpacing: 1.2, fill: INK },
    ),
    ...drawWeekdayInitials(page, header, { font: FONT, size: 9, fill: GOLD }),
    fillRect(
      getBottomStrip(trimRect(header, 0, 0, 3), 0.5),
      withAlpha(GOLD, 0.6),
    ),
    ...cells.flatMap(({ day, frame: cell }) => [
      ...(day === date.day
        ? [
            fillRect(cell, "#4A62B866", 6),
            strokePath(createRectPath(cell, 6), GOLD, 0.9),
          ]
        : []),
      ...drawMoon(
        getRectPoint(cell, 0.66, 0.5),
        Math.min(cell.height * 0.38, 9),
        getNoonMoonAgeDays({ ...date, day }),
      ),
      drawLabel(String(day), getRectPoint(cell, 0.22, 0.5), {
        font: "EBGaramond-Medium",
        size: 10,
        fill: INK,
      }),
    ]),
  ];
}

export const almanacFace = defineCalendarFace({
  background: "#121A3C",
  getRegions: (page) =>
    splitPage(page, { small: 0.83, wide: 0.48, large: 0.65, tall: 0.54 }),
  drawPage: (page) => [
    ...drawNightSky(page.frame),
    ...(page.layout === "large"
      ? drawMoonTable(page, trimRect(page.art, 18, 14, 4, 14))
      : [
          drawFitted(
            page.layout === "small"
              ? trimRect(page.art, 6)
              : insetRect(page.art, 8),
            140,
            140,
            drawMoonRing(page),
          ),
        ]),
  ],
  getListStyle: () => ({
    titleFont: "EBGaramond-Medium",
    titleSize: 16,
    captionFont: FONT,
    drawFiller: createTallFiller(50, drawTonightsMoon),
    ink: INK,
    accent: GOLD,
    singleAlign: "center",
    ruleColour: withAlpha(GOLD, 0.3),
  }),
  drawEmblem: ({ date, dayText }) => [
    ...createRange(12).flatMap((index) => {
      const center = getPolarPoint(createPoint(30, 30), 26, index * 30);
      const ageDays =
        (getNoonMoonAgeDays(date) + (index * SYNODIC_MONTH_DAYS) / 12) %
        SYNODIC_MONTH_DAYS;
      return [
        fillCircle(center, 5, LOCK_FAINT_COLOUR),
        fillPath(createMoonPhasePath(center, 5, ageDays), WHITE),
      ];
    }),
    drawLabel(dayText, createPoint(30, 30), {
      font: FONT,
      size: 24,
      fill: WHITE,
    }),
  ],
  drawWallpaper: (bounds) => {
    const center = createPoint(100, 296);
    return [
      ...drawNightSky(bounds),
      drawLightPool(center, 110, "#4A62B8", 0.5),
      ...[56, 60, 90].map((radius) =>
        strokeCircle(center, radius, withAlpha(GOLD, 0.6), 0.4),
      ),
      strokePath(createTickPath(center, 56, 60, { count: 90 }), GOLD, 0.4),
      ...createRange(16).flatMap((index) =>
        drawMoon(
          getPolarPoint(center, 75, 180 + index * 22.5),
          10,
          (index * SYNODIC_MONTH_DAYS) / 16,
        ),
      ),
      ...drawMoon(center, 42, 5.5),
    ];
  },
});
