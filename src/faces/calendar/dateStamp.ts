/** Date Stamp: a ruled library card in its manila pocket, with today inked in violet. */
import type { CalendarDate } from "../../core/time/calendarDate";
import { addDays } from "../../core/time/calendarDate";
import { formatDayAndMonth } from "../../core/time/formatting";
import { isMonthFirstLocale } from "../../core/time/localeConventions";
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../composition/pageRegions";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRight,
  insetRect,
  offsetRect,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
} from "../primitives/gradients";
import { drawMatteGround, drawSurfaceGrain } from "../primitives/grounds";
import { createDropShadows, createShadow } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel, drawText } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  defineCalendarFace,
} from "./parts/defineCalendarFace";

const VIOLET = "#4A2C8F";
const INK = "#2B2622";
const RULE = "#5B8BB0";
const TYPEWRITER = "SpecialElite-Regular";
const STAMP_FONT = "BarlowCondensed-SemiBold";
const CARD = "#F8F1DE";

function formatStamp(date: CalendarDate, locale: string): string {
  return `${formatDayAndMonth(date, locale, "short").toUpperCase()} ${date.year}`;
}

/** Specks of bare card where the rubber left no ink. */
function drawInkGaps(frame: Rect): SceneNode[] {
  return [0.5, 1].map((width, seed) =>
    drawSpeckles(frame, {
      colour: withAlpha(CARD, 0.62),
      count: 800 - seed * 620,
      width,
      seed,
    }),
  );
}

function drawMainStamp({
  dayText,
  monthName,
  weekdayName,
  date,
  locale,
}: CalendarText): SceneNode {
  const [dayX, monthX] = isMonthFirstLocale(locale) ? [67, 14] : [11, 68];
  const box = createRect(3, 3, 126, 66);
  const style = { font: STAMP_FONT, fill: VIOLET } as const;
  return rotateNodes(getCenter(box), -4, [
    fillRect(box, withAlpha(VIOLET, 0.04), 7),
    strokePath(createRectPath(box, 7), VIOLET, 2.6),
    strokePath(
      `${createRectPath(insetRect(box, 3.6), 4)}M${monthX} 43h50`,
      VIOLET,
      0.8,
    ),
    drawFittedText(dayText, createRect(dayX, 14, 54, 44), style),
    drawFittedText(
      abbreviateInCapitals(monthName),
      createRect(monthX, 14, 50, 24),
      style,
    ),
    drawFittedText(
      `${abbreviateInCapitals(weekdayName)} ${date.year}`,
      createRect(monthX, 48, 50, 10),
      style,
    ),
    ...drawInkGaps(insetRect(box, -1.5)),
  ]);
}

/** Faded stamps of the preceding days, one in each of `cells`. */
function drawEarlierStamps(
  date: CalendarDate,
  locale: string,
  cells: Rect[],
): SceneNode[] {
  const random = createRandom(date.day);
  return cells.flatMap((cell, index) => [
    strokePath(createRectPath(cell), withAlpha(RULE, 0.55), 0.5),
    rotateNodes(getCenter(cell), random(-4, 4), [
      drawText(
        formatStamp(addDays(date, index - cells.length), locale),
        insetRect(cell, 4, 0),
        {
          font: STAMP_FONT,
          size: 12,
          letterSpacing: 0.6,
          fill: withAlpha(
            ["#B3362B", "#27508F", VIOLET][index % 3],
            random(0.6, 0.85),
          ),
        },
      ),
    ]),
  ]);
}

function drawCard(card: Rect): SceneNode[] {
  const headerY = card.y + 21;
  return [
    fillRect(
      card,
      createDiagonalGradient(card, ["#FDF8E9", "#F0E5C9"]),
      9,
      createDropShadows(2, 0.5),
    ),
    ...drawSurfaceGrain(insetRect(card, 3)),
    drawLabel("DATE DUE", createPoint(card.x + 14, card.y + 12), {
      font: "ZillaSlab-Bold",
      size: 10,
      letterSpacing: 2,
      fill: INK,
      align: "left",
    }),
    drawLabel("529.3", createPoint(getRight(card) - 14, card.y + 12), {
      font: TYPEWRITER,
      size: 9,
      fill: "#6B6054",
      align: "right",
    }),
    strokePath(
      formatPath`M${card.x} ${headerY}h${card.width}M${card.x} ${headerY + 1.8}h${card.width}`,
      "#C8483C",
      0.6,
    ),
  ];
}

function drawPocket(bounds: Rect, top: number): SceneNode[] {
  const pocket = formatPath`M${bounds.x} ${top - 5}L${bounds.x + 18} ${top}H${getCenter(bounds).x - 20}q20 11 40 0H${getRight(bounds) - 18}L${getRight(bounds)} ${top - 5}V${getBottom(bounds)}H${bounds.x}Z`;
  return [
    fillPath(pocket, createHorizontalGradient(bounds, ["#E6C283", "#C99C55"]), [
      createShadow("#3A250A80", 3, 0, -0.5),
    ]),
    strokePath(pocket, "#FFF1CF88", 0.6),
  ];
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout, date, panel } = page;
  const area = trimRect(
    art,
    32,
    layout === "wide" ? 6 : 13,
    layout === "wide" ? 16 : 2,
    13,
  );
  const hasHistory = area.height > 105;
  const history = getTopStrip(
    area,
    hasHistory ? Math.min(area.height * 0.3, 42) : 0,
  );
  const divider =
    layout === "wide"
      ? formatPath`M${art.width} 29V${frame.height}`
      : formatPath`M6 ${panel.y}H${frame.width - 6}`;
  return [
    ...drawMatteGround(frame, "#2F5541", "#17301F", 2),
    ...drawCard(trimRect(frame, 6, 6, -10, 6)),
    strokePath(divider, RULE, 0.7),
    ...(hasHistory
      ? drawEarlierStamps(
          date,
          page.locale,
          splitIntoCells(history, layout === "large" ? 3 : 2, 2),
        )
      : []),
    drawFitted(trimRect(area, history.height + 3, 0, 3), 132, 72, [
      drawMainStamp(page),
    ]),
    ...drawPocket(frame, frame.height - 10),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const card = createRect(32, 186, 136, 220);
  return [
    ...drawMatteGround(bounds, "#2F5541", "#17301F", 2),
    rotateNodes(getCenter(card), 7, drawCard(offsetRect(card, 6, -4))),
    rotateNodes(getCenter(card), -4, [
      ...drawCard(card),
      ...drawEarlierStamps(
        { year: 1974, month: 3, day: 9 },
        "en-GB",
        splitIntoCells(createRect(32, 212, 136, 140), 2, 7),
      ),
    ]),
    ...drawPocket(bounds, 344),
  ];
}

export const dateStampFace = defineCalendarFace({
  background: CARD,
  getRegions: (page) => {
    const { art, panel } = splitPage(
      page,
      { small: 0.69, wide: 0.5, large: 0.6, tall: 0.54 },
      18,
    );
    return {
      art,
      panel: trimRect(
        panel,
        page.layout === "wide" ? 15 : 0,
        0,
        page.layout === "small" ? 1 : 0,
        page.layout === "wide" ? 3 : 0,
      ),
    };
  },
  drawPage,
  getListStyle: () => ({
    titleFont: TYPEWRITER,
    titleSize: 13.5,
    captionFont: STAMP_FONT,
    gridFont: TYPEWRITER,
    ink: INK,
    accent: "#A92E24",
    ruleColour: RULE,
  }),
  drawEmblem: ({ dayText, monthName }) => [
    rotateNodes(createPoint(30, 30), -7, [
      strokePath(createRectPath(createRect(6, 4, 48, 52), 6), WHITE, 2.2, {
        dash: [38, 1.5, 17, 1, 52, 2],
      }),
      drawFittedText(dayText, createRect(10, 10, 40, 25), {
        font: STAMP_FONT,
        fill: WHITE,
      }),
      drawLabel(abbreviateInCapitals(monthName), createPoint(30, 45), {
        font: STAMP_FONT,
        size: 14,
        letterSpacing: 2,
        fill: WHITE,
      }),
    ]),
  ],
  drawWallpaper,
});
