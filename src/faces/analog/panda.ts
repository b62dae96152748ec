/** Panda: a racing watch with three dark registers for weekday, date and 24 hours, on a striped bonnet. */
import { getWeekday } from "../../core/time/calendarDate";
import { getFractionOfDay } from "../../core/time/timeOfDay";
import type { FaceInput } from "../FaceInput";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createDropShadows } from "../primitives/lighting";
import { createTurnedGradient, METALS } from "../primitives/metals";
import { fillCircle, fillRect, translateNodes } from "../primitives/nodes";
import { drawCurvedText, drawDialLabels } from "../primitives/text";
import type { Point, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import type { DialHand } from "./parts/dialHands";
import { createPaintedFinish, positionHands } from "./parts/dialHands";
import { drawCaption, drawSnailing, drawTicks } from "./parts/dialMarks";
import {
  createDomeGradient,
  createLitGradient,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  getDialPoint,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { createBatonShape, createTaperShape } from "./parts/handShapes";
import {
  drawChequeredBand,
  drawPaintwork,
  drawRoundel,
  drawStripes,
  RACING_BLACK,
  RACING_CREAM,
} from "./parts/racingLivery";
import { drawCrown, orientStrap } from "./parts/watchCase";

const RED = "#E0301E";
const WEEKDAY_CENTER = { x: -40, y: 0 };
const DATE_CENTER = { x: 40, y: 0 };
const DAY_CENTER = { x: 0, y: 42 };
const TACHYMETER_SPEEDS = [400, 240, 180, 140, 120, 100, 90, 80, 70, 65, 60];

function drawRegister(
  center: Point,
  labels: string[],
  tickCount: number,
  startDegrees = 0,
): SceneNode {
  return translateNodes(center, [
    drawDisc(
      25,
      createTurnedGradient(ORIGIN, {
        highlight: "#41444B",
        base: "#1D1F23",
        shade: "#0C0D0F",
      }),
    ),
    drawSnailing(2, 12, "#FFFFFF18"),
    drawTicks(tickCount, 21.5, 24, RACING_CREAM, 0.6),
    ...drawDialLabels(
      labels,
      ORIGIN,
      16,
      { font: "BarlowCondensed-SemiBold", size: 9, fill: RACING_CREAM },
      startDegrees,
    ),
    drawRing(25, createLitGradient(25, ["#8D9096", WHITE]), 0.9),
  ]);
}

function drawCase(): SceneNode[] {
  return [
    ...[52, 128].map((degrees) =>
      turnNodes(degrees, drawCrown(106, 19, 13, METALS.chrome, 2)),
    ),
    turnNodes(90, drawCrown(103, 26, 9, METALS.chrome)),
    drawDisc(
      103,
      createTurnedGradient(ORIGIN, METALS.chrome),
      createDropShadows(6, 0.6),
    ),
    drawDisc(
      100,
      createTurnedGradient(ORIGIN, {
        highlight: "#45484F",
        base: "#1B1C20",
        shade: "#0A0A0C",
      }),
    ),
    ...TACHYMETER_SPEEDS.flatMap((speed) => [
      ...drawCurvedText(String(speed), ORIGIN, 93.5, 21600 / speed, {
        font: "BarlowCondensed-SemiBold",
        size: 10.5,
        letterSpacing: 0.6,
        fill: RACING_CREAM,
      }),
      fillCircle(getDialPoint(87, 21600 / speed), 0.9, RACING_CREAM),
    ]),
    ...drawCurvedText("TACHY", ORIGIN, 93.5, 26, {
      font: "BarlowCondensed-SemiBold",
      size: 9,
      letterSpacing: 1,
      fill: "#FF6A55",
    }),
  ];
}

function drawDial(): SceneNode[] {
  return [
    drawDisc(84, createDomeGradient(84, [WHITE, "#E9E4D5"])),
    drawTicks(60, 76, 81, RACING_BLACK, 0.7),
    drawTicks(240, 79, 81, RACING_BLACK, 0.3),
    ...repeatAround(12, (hour) => {
      const baton = createRect(
        -2.8,
        -75,
        5.6,
        hour > 0 && hour % 3 === 0 ? 6 : 17,
      );
      return [
        fillRect(baton, RACING_BLACK, 0.6),
        fillRect(insetRect(baton, 2, 1.2), RACING_CREAM),
      ];
    }),
    drawRegister(WEEKDAY_CENTER, [..."MTWTFSS"], 7),
    drawRegister(DATE_CENTER, ["31", "8", "16", "23"], 31),
    drawRegister(DAY_CENTER, ["24", "6", "12", "18"], 24),
    drawRimShadow(83, 5, 0.35),
    ...drawMoulding(84, 2.6, METALS.chrome),
  ];
}

function drawDateRoundels({
  orientation,
  isLarge,
  date,
}: DialView): SceneNode[] {
  if (orientation === "square" && !isLarge) {
    return [];
  }
  const axisDegrees = orientation === "wide" ? 90 : 180;
  const roundels = [
    drawRoundel(
      getDialPoint(-172, isLarge ? 90 : axisDegrees),
      date.weekdayCode,
      36,
    ),
    drawRoundel(
      getDialPoint(174, isLarge ? 90 : axisDegrees),
      date.dayText,
      60,
    ),
  ];
  return isLarge ? [moveNodes(0, 118, roundels, 0.56)] : roundels;
}

function drawBackground(view: DialView): SceneNode[] {
  return [
    ...drawPaintwork(view.bounds, [
      orientStrap(view, drawStripes),
      ...drawDateRoundels(view),
    ]),
    ...drawCase(),
    ...drawDial(),
    drawCaption("MANTEL", -42, {
      font: "Michroma-Regular",
      size: 7.5,
      fill: RACING_BLACK,
    }),
    drawCaption("RALLYE", -32, {
      font: "Michroma-Regular",
      size: 5.5,
      letterSpacing: 1.5,
      fill: RED,
    }),
  ];
}

function listHands({ localDateTime, surface }: FaceInput): DialHand[] {
  const positionPointer = (
    name: string,
    pivot: Point,
    turns: number,
  ): DialHand => ({
    name,
    pivot,
    shape: createTaperShape(20, 1.2, 4),
    finish: createPaintedFinish("#C9CCD1", 2.4),
    degrees: turns * 360,
    elevation: 0,
  });
  const pointers = [
    positionPointer(
      "weekday",
      WEEKDAY_CENTER,
      (getWeekday(localDateTime) - 1) / 7,
    ),
    positionPointer("date", DATE_CENTER, localDateTime.day / 31),
    positionPointer("day", DAY_CENTER, getFractionOfDay(localDateTime)),
  ];
  return [
    ...(surface === "lock" ? [] : pointers),
    ...positionHands(
      localDateTime,
      createBatonShape(55, 4.8),
      createBatonShape(80, 3.6),
      {
        facets: ["#E8301A", "#BC1A0E"],
        edge: WHITE,
        edgeWidth: 2,
        pin: RACING_BLACK,
        hubRadius: 6,
      },
    ),
  ];
}

export const pandaFace = defineAnalogFace({
  fallbackColours: { background: RACING_CREAM, foreground: RACING_BLACK },
  font: "Oswald-Medium",
  framing: { ...CENTERED_FRAMING, large: { x: 0, y: 22, extent: 272 } },
  seconds: {
    font: "BarlowCondensed-SemiBold",
    digitColour: RACING_CREAM,
    groundColour: RACING_BLACK,
    rimColour: "#B4BBC3",
    registerCenters: { large: { x: 0, y: 133 } },
    handColour: "#F0A81E",
    handLength: 80,
  },
  listHands,
  drawBackground,
  drawLockDial: () => [
    drawRing(98, WHITE, 5),
    drawTicks(12, 78, 90, WHITE, 5),
    ...[WEEKDAY_CENTER, DATE_CENTER, DAY_CENTER].map((center) =>
      fillCircle(center, 25, withAlpha(WHITE, 0.36)),
    ),
  ],
  drawWallpaper: (bounds) =>
    drawPaintwork(bounds, [
      moveNodes(0, 40, [
        turnNodes(24, [
          moveNodes(30, 0, drawStripes(620)),
          ...drawChequeredBand(),
        ]),
      ]),
      drawRoundel(createPoint(38, 28), "M", 56),
    ]),
});
