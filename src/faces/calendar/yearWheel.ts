/** Year Wheel: a paper volvelle on plum cloth, whose month and day rings turn under a brass cursor. */
import type { CalendarDate } from "../../core/time/calendarDate";
import { getDaysInMonth } from "../../core/time/calendarDate";
import { getMonthName } from "../../core/time/formatting";
import { splitPage } from "../composition/page";
import {
  drawFitted,
  drawFittedText,
  trimRect,
} from "../composition/pageRegions";
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getPolarPoint,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { drawMatteGround } from "../primitives/grounds";
import {
  createDropShadows,
  createShadow,
  drawBevel,
} from "../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
  drawScrew,
  METALS,
} from "../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  rotateNodes,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createCirclePath,
  createPolygonPath,
  createRectPath,
  createSectorPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { TextStyle } from "../primitives/text";
import { drawLabel } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import type { Colour, Rect, SceneNode } from "../scene";
import type { CalendarPage, CalendarText } from "./parts/defineCalendarFace";
import {
  abbreviateInCapitals,
  defineCalendarFace,
} from "./parts/defineCalendarFace";

const INK = "#2B1F1C";
const IVORY = "#F7EEDA";
const CENTER = { x: 80, y: 80 };
const SEASON_COLOURS = ["#A9C6D8", "#B9D39A", "#F0CB6E", "#E39B6B"];

function drawDisc(radius: number, colour: Colour): SceneNode[] {
  const bounds = createCenteredRect(CENTER, 2 * radius);
  return [
    fillCircle(
      CENTER,
      radius,
      createDiagonalGradient(bounds, [
        lightenColour(colour, 0.12),
        darkenColour(colour, 0.1),
      ]),
      createDropShadows(1.8, 0.5),
    ),
    drawBevel(createCirclePath(CENTER, radius - 0.3), bounds, 0.6, 0.6),
  ];
}

/** Sets `labels` around the wheel, turned so that the one at `topIndex` is under the cursor. */
function drawRingLabels(
  labels: string[],
  topIndex: number,
  radius: number,
  style: TextStyle,
): SceneNode[] {
  return labels.map((label, index) =>
    rotateNodes(CENTER, ((index - topIndex) * 360) / labels.length, [
      drawLabel(label, offsetPoint(CENTER, 0, -radius), style),
    ]),
  );
}

function drawRings(date: CalendarDate): SceneNode[] {
  const dayCount = getDaysInMonth(date.year, date.month);
  const monthIndexes = createRange(12);
  return [
    ...drawDisc(78, IVORY),
    strokeCircle(CENTER, 75, INK, 0.4),
    strokePath(
      createTickPath(CENTER, 60, 75, {
        count: dayCount,
        startDegrees: 180 / dayCount,
      }),
      withAlpha(INK, 0.5),
      0.35,
    ),
    ...drawRingLabels(
      createRange(dayCount).map((index) => String(index + 1)),
      date.day - 1,
      68,
      { font: "EBGaramond-Bold", size: 9.5, fill: INK },
    ),
    ...drawDisc(61, IVORY),
    ...monthIndexes.map((index) => {
      const degrees = (index - date.month + 1) * 30;
      return fillPath(
        createSectorPath(CENTER, 40, 59.5, degrees - 14.6, degrees + 14.6),
        SEASON_COLOURS[Math.floor(((index + 1) % 12) / 3)],
      );
    }),
    ...drawRingLabels(
      monthIndexes.map((index) =>
        abbreviateInCapitals(getMonthName(index + 1)),
      ),
      date.month - 1,
      51,
      { font: "EBGaramond-Bold", size: 9.5, fill: INK },
    ),
    ...drawDisc(42, "#1E3B45"),
    strokeCircle(CENTER, 39, "#D9B25E", 0.6),
    strokePath(
      createTickPath(CENTER, 36.5, 39, { count: 72 }),
      "#D9B25E",
      0.35,
    ),
  ];
}

function drawCursor(): SceneNode[] {
  const aperture =
    "M72.6 4.5Q80 3.6 87.4 4.5L86.4 19.5 95 21.5 90.5 39Q80 36.5 69.5 39L65 21.5 73.6 19.5Z";
  return [
    fillPath(aperture, "#FFFFFF30"),
    strokePath(
      aperture,
      createPolishedGradient(createRect(60, 0, 40, 44), METALS.brass),
      1.5,
      { ...ROUND_STROKE, shadows: createDropShadows(1, 0.55) },
    ),
    fillPath("M74-2H86L80 6Z", "#C73A2B", createDropShadows(0.7, 0.5)),
  ];
}

/** Sets the date in the middle of the hub, or higher where the sleeve hides the wheel's lower part. */
function drawWheel(
  { date, dayText, weekdayName, monthName }: CalendarText,
  isInSleeve: boolean,
): SceneNode[] {
  const numeralFrame = isInSleeve
    ? createRect(56, 54, 48, 26)
    : createRect(52, 59, 56, 30);
  return [
    ...drawRings(date),
    ...drawCursor(),
    drawFittedText(dayText, numeralFrame, {
      font: "EBGaramond-Bold",
      fill: IVORY,
    }),
    drawLabel(
      `${weekdayName.slice(0, 3)} · ${monthName.slice(0, 3)}`,
      createPoint(80, getBottom(numeralFrame) + 9.5),
      { font: "EBGaramond-Medium", size: 11.5, fill: "#F0D594" },
    ),
  ];
}

function drawCloth(bounds: Rect): SceneNode[] {
  return [
    ...drawMatteGround(bounds, "#63304F", "#2E1226", 1.2),
    drawBrushMarks(bounds, {
      colour: "#FFFFFF0A",
      count: 300,
      width: 0.5,
      seed: 6,
    }),
  ];
}

/** A cloth sleeve with a gilt edge, from `top` to the bottom of `frame`. */
function drawSleeve(frame: Rect, top: number): SceneNode[] {
  const edge = formatPath`M0 ${top - 7}Q${frame.width / 2} ${top + 5} ${frame.width} ${top - 7}`;
  const outline = formatPath`${edge}V${frame.height}H0Z`;
  return [
    fillPath(outline, "#3A1830", [createShadow("#000000B0", 7, 0, -1.5)]),
    clipNodes(outline, drawCloth(trimRect(frame, top - 8))),
    strokePath(edge, "#D9B25E", 1.2),
  ];
}

function drawPage(page: CalendarPage): SceneNode[] {
  const { frame, art, layout } = page;
  if (layout === "wide" || layout === "tall") {
    return [
      ...drawCloth(frame),
      drawFitted(insetRect(art, 7), 160, 160, drawWheel(page, false)),
    ];
  }
  const diameter = Math.min(frame.width * 1.1, ((art.height - 8) * 160) / 102);
  const wheel = createRect((frame.width - diameter) / 2, 9, diameter, diameter);
  return [
    ...drawCloth(frame),
    clipNodes(createRectPath(art), [
      drawFitted(wheel, 160, 160, drawWheel(page, true)),
    ]),
    ...drawSleeve(frame, art.height),
  ];
}

export const yearWheelFace = defineCalendarFace({
  background: "#48203A",
  getRegions: (page) =>
    splitPage(page, { small: 0.74, wide: 0.48, large: 0.63, tall: 0.54 }),
  drawPage,
  getListStyle: () => ({
    titleFont: "Fraunces-Regular",
    captionFont: "EBGaramond-Bold",
    gridFont: "EBGaramond-Medium",
    ink: IVORY,
    accent: "#F0CB6E",
    singleAlign: "center",
    ruleColour: "#FFFFFF2B",
  }),
  drawEmblem: ({ date, dayText }) => {
    const center = createPoint(30, 30);
    return [
      ...createRange(12).map((index) =>
        fillPath(
          createSectorPath(center, 21, 27, index * 30 + 2, index * 30 + 28),
          index === date.month - 1 ? WHITE : "#FFFFFF55",
        ),
      ),
      strokePath(createTickPath(center, 29, 31.5, { count: 31 }), WHITE, 1),
      drawLabel(dayText, center, {
        font: "EBGaramond-Bold",
        size: 29,
        fill: WHITE,
      }),
    ];
  },
  drawWallpaper: (bounds) => [
    ...drawCloth(bounds),
    drawFitted(createRect(4, 204, 192, 192), 160, 160, [
      ...drawRings({ year: 2000, month: 1, day: 1 }),
      fillPath(
        createPolygonPath(
          createRange(32).map((index) =>
            getPolarPoint(
              CENTER,
              index % 2 ? 11 : 33 - (index % 4) * 5,
              index * 11.25,
            ),
          ),
        ),
        createTurnedGradient(CENTER, METALS.brass),
        createDropShadows(1, 0.5),
      ),
      ...drawScrew(CENTER, 5, METALS.brass),
    ]),
  ],
});
