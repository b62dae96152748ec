/** Tear-Off: a day pad with a red binding, torn stubs and a lifting corner, hung on a teal wall. */
import type { CalendarDate } from "../../core/time/calendarDate";
import { countDaysBetween, getWeekday } from "../../core/time/calendarDate";
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  trimRect,
} from "../composition/pageRegions";
import { WHITE } from "../primitives/colours";
import {
  clamp,
  createPoint,
  createRange,
  createRect,
} from "../primitives/geometry";
import { drawMatteGround } from "../primitives/grounds";
import { createDropShadows } from "../primitives/lighting";
import {
  fillPath,
  fillPathWithHoles,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createCirclePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawLabel, drawText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import { drawBinding, drawPadBlock, drawSheet } from "./parts/dayPad";
import type { CalendarText } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import { getDayOfYear } from "./parts/monthGrid";

const RED = "#C0291F";
const INK = "#1C1B1A";
const PAD_HEIGHT = 128;
const MIN_PAD_WIDTH = 120;
const MAX_PAD_WIDTH = 190;

/** The days gone and the days left in the year, on either side of the numeral. */
function drawYearCounts(date: CalendarDate, width: number): SceneNode[] {
  const counts: [label: string, count: number, x: number][] = [
    ["DAY", getDayOfYear(date), 24],
    [
      "LEFT",
      countDaysBetween(date, { ...date, month: 12, day: 31 }),
      width - 24,
    ],
  ];
  return counts.flatMap(([label, count, x]) => [
    strokePath(formatPath`M${x - 13} 52h26m-26 32h26`, RED, 0.7),
    drawLabel(String(count), createPoint(x, 63), {
      font: "Oswald-Medium",
      size: 13,
      fill: INK,
    }),
    drawLabel(label, createPoint(x, 76), {
      font: "Oswald-Medium",
      size: 7.5,
      letterSpacing: 1,
      fill: RED,
    }),
  ]);
}

function drawPad(
  { dayText, weekdayName, monthName, date }: CalendarText,
  frame: Rect,
): SceneNode {
  const width = clamp(
    (frame.width / frame.height) * PAD_HEIGHT,
    MIN_PAD_WIDTH,
    MAX_PAD_WIDTH,
  );
  const createLine = (y: number, height: number) =>
    createRect(20, y, width - 40, height);
  return drawFitted(frame, width, PAD_HEIGHT, [
    ...drawPadBlock(width),
    drawFittedText(dayText, createLine(37, 62), {
      font: "Anton-Regular",
      fill: getWeekday(date) === 7 ? RED : INK,
    }),
    drawText(weekdayName.toUpperCase(), createLine(106, 10), {
      font: "Oswald-Medium",
      size: 12.5,
      letterSpacing: 1,
      fill: RED,
    }),
    ...(width > 165
      ? drawYearCounts(date, width)
      : [
          strokePath(
            formatPath`M8 66h13m-13 3h13M${width - 8} 66h-13m13 3h-13`,
            RED,
            0.7,
          ),
        ]),
    ...drawBinding(width),
    drawText(monthName.toUpperCase(), createLine(5, 11), {
      font: "Oswald-Medium",
      size: 12.5,
      letterSpacing: 2,
      fill: "#FFF6E2",
    }),
  ]);
}

function drawWall(bounds: Rect): SceneNode[] {
  const stripes = createRange(Math.ceil(bounds.width / 18))
    .map((index) =>
      createRectPath(
        createRect(bounds.x + 4 + index * 18, bounds.y, 9, bounds.height),
      ),
    )
    .join("");
  return [
    ...drawMatteGround(bounds, "#1C6668", "#0B373C"),
    fillPath(stripes, "#FFFFFF07"),
  ];
}

/** Torn sheets flutter down the wall. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const sheets = [
    [8, 186, -22],
    [116, 216, 17],
    [30, 268, 8],
    [120, 312, -14],
    [40, 346, -7],
  ];
  return [
    ...drawWall(bounds),
    ...sheets.map(([x, y, degrees], index) =>
      rotateNodes(createPoint(x + 36, y + 36), degrees, [
        translateNodes(
          createPoint(x, y),
          [
            ...drawSheet(MIN_PAD_WIDTH, createDropShadows(8, 0.4, "#021416")),
            strokePath("M0 20H120", "#FFFEF8", 3, { dash: [3, 2] }),
            drawFittedText(String(index + 5), createRect(20, 37, 80, 62), {
              font: "Anton-Regular",
              fill: index === 2 ? RED : INK,
            }),
            strokePath(
              "M12 66h18M12 70h18M90 66h18M90 70h18M36 111h48",
              RED,
              1.4,
            ),
          ],
          0.6,
        ),
      ]),
    ),
  ];
}

export const tearOffFace = defineCalendarFace({
  background: "#135054",
  getRegions: (page) =>
    splitPage(page, { small: 0.79, wide: 0.45, large: 0.62, tall: 0.55 }),
  drawPage: (page) => [
    ...drawWall(page.frame),
    drawPad(
      page,
      trimRect(
        page.art,
        page.layout === "small" ? 10 : 15,
        page.layout === "wide" ? 10 : 18,
        page.layout === "wide" ? 16 : 5,
        16,
      ),
    ),
  ],
  getListStyle: () => ({
    titleFont: "Inter-Medium",
    titleSize: 13.5,
    captionFont: "Oswald-Medium",
    gridFont: "Oswald-Medium",
    ink: "#FBF5E6",
    accent: "#FFCF8A",
    singleAlign: "center",
    ruleColour: "#FFFFFF2E",
  }),
  drawEmblem: ({ dayText }) => [
    fillPathWithHoles(
      `M6 1H54V12L50 14 45 11.5 39 14 33 12 27 14.5 20 12 13 14 6 12Z${createCirclePath(createPoint(13, 6), 2)}${createCirclePath(createPoint(47, 6), 2)}`,
      WHITE,
    ),
    fillPath("M6 17H54V48L43 59H6Z", "#FFFFFF33"),
    fillPath("M54 48H43V59Z", WHITE),
    drawFittedText(dayText, createRect(9, 22, 38, 28), {
      font: "Anton-Regular",
      fill: WHITE,
    }),
  ],
  drawWallpaper,
});
