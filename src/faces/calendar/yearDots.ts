/** Year Dots: a graphite plate drilled with a lamp for each day of the year, lit up to today. */
import { getDaysInMonth } from "../../core/time/calendarDate";
import { formatDayAndMonth } from "../../core/time/formatting";
import { splitPage } from "../composition/page";
import {
  drawFittedText,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  getPolarPoint,
  getRectPoint,
} from "../primitives/geometry";
import { createDotsPath } from "../primitives/grids";
import { drawLightPool, drawLitGround } from "../primitives/lighting";
import {
  fillCircle,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { drawLabel, drawText } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import type { Point, Rect, SceneNode } from "../scene";
import type { CalendarPage } from "./parts/defineCalendarFace";
import { defineCalendarFace } from "./parts/defineCalendarFace";
import { getDayOfYear } from "./parts/monthGrid";

const AMBER = "#FFB13B";
const INK = "#F2F0EA";
const FONT = "IBMPlexMono-SemiBold";

/** Returns a point for each day: a row for each month, or a column for each month in an upright `frame`. */
function layOutYear(year: number, frame: Rect): Point[] {
  return createRange(12).flatMap((monthIndex) =>
    createRange(getDaysInMonth(year, monthIndex + 1)).map((dayIndex) => {
      const monthFraction = (monthIndex + 0.5) / 12;
      const dayFraction = (dayIndex + 0.5) / 31;
      return frame.height > frame.width
        ? getRectPoint(frame, monthFraction, dayFraction)
        : getRectPoint(frame, dayFraction, monthFraction);
    }),
  );
}

function drawLamps(
  points: Point[],
  litCount: number,
  diameter: number,
): SceneNode[] {
  const holes = createDotsPath(points);
  const lit = createDotsPath(points.slice(0, litCount));
  const current = points[litCount - 1];
  return [
    translateNodes(createPoint(diameter * 0.08, diameter * 0.14), [
      strokePath(holes, "#FFFFFF38", diameter, ROUND_STROKE),
    ]),
    strokePath(holes, "#060709", diameter, ROUND_STROKE),
    strokePath(lit, "#CFE6FF1C", diameter * 1.5, ROUND_STROKE),
    strokePath(lit, "#DDEBF7", diameter * 0.74, ROUND_STROKE),
    drawLightPool(current, diameter * 5.5, "#FF8A1E", 0.85),
    fillCircle(current, diameter * 0.85, AMBER),
    fillCircle(current, diameter * 0.42, "#FFF6DC"),
  ];
}

function drawPlate(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#353942", "#15171B"),
    drawBrushMarks(bounds, {
      colour: "#FFFFFF08",
      count: 380,
      width: 0.4,
      seed: 2,
    }),
  ];
}

function drawPage({
  frame,
  art,
  layout,
  date,
  locale,
}: CalendarPage): SceneNode[] {
  const block = trimRect(
    art,
    16,
    layout === "wide" ? 8 : 15,
    layout === "wide" ? 14 : 4,
    15,
  );
  const header = getTopStrip(block, layout === "large" ? 24 : 15);
  const lamps = trimRect(block, header.height + 10);
  const points = layOutYear(date.year, lamps);
  const dayOfYear = getDayOfYear(date);
  const pitch = Math.min(
    Math.max(lamps.width, lamps.height) / 31,
    Math.min(lamps.width, lamps.height) / 12,
  );
  return [
    ...drawPlate(frame),
    drawFittedText(
      formatDayAndMonth(date, locale, block.width < 200 ? "short" : "long"),
      trimRect(header, 0, 50),
      {
        font: "Inter-Light",
        fill: INK,
        align: "left",
        verticalAlign: "bottom",
      },
    ),
    drawText(`${dayOfYear}/${points.length}`, header, {
      font: FONT,
      size: 10.5,
      fill: AMBER,
      align: "right",
      verticalAlign: "bottom",
    }),
    ...drawLamps(points, dayOfYear, pitch * 0.76),
  ];
}

/** The lamps of a year, in the spiral of a seed head. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const points = createRange(365).map((index) =>
    getPolarPoint(
      createPoint(100, 292),
      4.7 * Math.sqrt(index + 0.5),
      index * 137.508,
    ),
  );
  return [...drawPlate(bounds), ...drawLamps(points, 190, 4.6)];
}

export const yearDotsFace = defineCalendarFace({
  background: "#22252B",
  getRegions: (page) =>
    splitPage(page, { small: 0.74, wide: 0.58, large: 0.6, tall: 0.66 }),
  drawPage,
  getListStyle: () => ({
    titleFont: "Inter-Regular",
    titleSize: 13,
    captionFont: FONT,
    ink: INK,
    accent: AMBER,
    ruleColour: "#FFFFFF24",
  }),
  drawEmblem: ({ date, dayText }) => {
    const weeks = createRange(52).map((index) =>
      getPolarPoint(
        createPoint(30, 30),
        index % 2 ? 25.5 : 30,
        (index * 360) / 52,
      ),
    );
    return [
      strokePath(createDotsPath(weeks), LOCK_FAINT_COLOUR, 3.2, ROUND_STROKE),
      strokePath(
        createDotsPath(weeks.slice(0, Math.ceil(getDayOfYear(date) / 7))),
        WHITE,
        3.2,
        ROUND_STROKE,
      ),
      drawLabel(dayText, createPoint(30, 30), {
        font: "Inter-Regular",
        size: 27,
        fill: WHITE,
      }),
    ];
  },
  drawWallpaper,
});
