/** Sector: a two-tone scientific dial in a cushion case, with a twin calendar dial, on pigskin. */
import { getWeekdayName } from "../../core/time/formatting";
import { BLACK, WHITE } from "../primitives/colours";
import {
  createRange,
  createRect,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
  METALS,
} from "../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, createSectorPath } from "../primitives/paths";
import { drawCurvedText } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import type { Colour, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLUED_STEEL, positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawNumerals,
  drawRadialNumerals,
  drawRailwayTrack,
  drawSnailing,
  drawTicks,
  MINUTE_LABELS,
  QUARTER_LABELS,
} from "./parts/dialMarks";
import {
  createDiscPath,
  createDomeGradient,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  getDialPoint,
  moveNodes,
  turnNodes,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawGrain } from "./parts/grounds";
import { createSyringeShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";

const INK = "#22252B";
const BLUE = "#1E4F9C";
const SALMON = "#EDBFA0";

function drawPigskin(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#3D4A5E", "#151B26"),
    ...drawGrain(bounds, 0.25, 1.2, 900),
  ];
}

function drawCushion(frame: Rect): SceneNode[] {
  const top = insetRect(frame, 4);
  return [
    fillRect(
      frame,
      createPolishedGradient(frame, METALS.chrome),
      46,
      createDropShadows(4, 0.6),
    ),
    fillRect(
      top,
      createDiagonalGradient(top, ["#E7E9EC", "#B4B9BF", "#D3D6DA", "#8C9299"]),
      43,
    ),
    clipNodes(createRectPath(top, 43), [
      drawBrushMarks(top, {
        colour: "#FFFFFF40",
        count: 300,
        width: 0.4,
        seed: 1,
      }),
      drawBrushMarks(top, {
        colour: "#00000018",
        count: 300,
        width: 0.4,
        seed: 2,
      }),
    ]),
  ];
}

function drawTwoToneGround(): SceneNode[] {
  return [
    drawDisc(95, createDomeGradient(95, ["#FBF6EA", "#E5DDCB"])),
    drawRing(
      66,
      createTurnedGradient(ORIGIN, {
        highlight: "#FBDFC9",
        base: SALMON,
        shade: "#D69C79",
      }),
      30,
    ),
    drawSnailing(51, 81, "#7A452418", 1.4),
    strokePath([51, 81].map(createDiscPath).join(""), INK, 0.8),
    drawRing(54, INK, 2),
  ];
}

function drawGlazing(): SceneNode[] {
  return [
    drawRimShadow(94, 5, 0.35),
    ...drawMoulding(96.5, 6, METALS.chrome),
    drawCrystal(92, 0.22),
  ];
}

function drawSectorLines(ink: Colour, width: number): SceneNode[] {
  return [
    drawTicks(12, 54, 81, ink, width * 4, 3),
    drawTicks(4, 0, 54, ink, width),
  ];
}

function drawTimeDial(): SceneNode[] {
  return [
    ...drawTwoToneGround(),
    ...drawSectorLines(INK, 0.55),
    ...drawNumerals(QUARTER_LABELS, 68, {
      font: "Jost-Medium",
      size: 23,
      fill: INK,
    }),
    drawTicks(60, 81, 90, INK, 0.6, 5),
    drawTicks(240, 87, 90, INK, 0.3, 20),
    drawRing(90, INK, 0.5),
    ...drawRadialNumerals(MINUTE_LABELS, 85.5, {
      font: "Jost-Bold",
      size: 7,
      fill: BLUE,
    }),
    ...drawGlazing(),
  ];
}

/** The weekday's sector is inked, and a pointer marks the day on the outer track. */
function drawCalendarDial(date: DialDate): SceneNode[] {
  const sectorDegrees = 360 / 7;
  const todayDegrees = (date.weekday - 1) * sectorDegrees;
  return [
    ...drawTwoToneGround(),
    fillPath(
      createSectorPath(
        ORIGIN,
        55,
        81,
        todayDegrees - sectorDegrees / 2,
        todayDegrees + sectorDegrees / 2,
      ),
      BLUE,
    ),
    turnNodes(sectorDegrees / 2, [drawTicks(7, 54, 81, INK, 1.4)]),
    ...createRange(7).flatMap((index) =>
      drawCurvedText(
        getWeekdayName(index + 1, "short").toUpperCase(),
        ORIGIN,
        68,
        index * sectorDegrees,
        {
          font: "Jost-Medium",
          size: 14,
          letterSpacing: 1,
          fill: index + 1 === date.weekday ? WHITE : INK,
        },
      ),
    ),
    fillCircle(getDialPoint(86.5, ((date.day - 1) * 360) / 31), 5.4, "#E8A63C"),
    ...drawRadialNumerals(
      createRange(31).map((index) => String(index + 1)),
      86.5,
      { font: "Jost-Medium", size: 7, fill: INK },
    ),
    drawCaption(date.dayText, -9, { font: "Jost-Medium", size: 50, fill: INK }),
    drawCaption(date.monthCode, 26, {
      font: "Jost-Medium",
      size: 15,
      letterSpacing: 3,
      fill: BLUE,
    }),
    ...drawGlazing(),
  ];
}

export const sectorFace = defineAnalogFace({
  fallbackColours: { background: "#F3ECDC", foreground: INK },
  font: "Jost-Medium",
  framing: { wideCenterX: 112, tallCenterY: 106 },
  seconds: {
    font: "Jost-Medium",
    digitColour: BLUE,
    groundColour: "#FBF6EA",
    rimColour: "#B4BBC3",
    registerCenters: { wide: { x: 112, y: 80 }, tall: { x: 82, y: 106 } },
    handColour: "#B5382A",
    handLength: 88,
  },
  largeDate: { center: { x: 0, y: 31 }, hasWindow: true },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createSyringeShape(58, 4),
      createSyringeShape(87, 3),
      BLUED_STEEL,
    ),
  drawBackground: (view) => [
    ...drawPigskin(view.bounds),
    ...drawCushion(
      createRect(
        -106,
        -106,
        view.orientation === "wide" ? 436 : 212,
        view.orientation === "tall" ? 424 : 212,
      ),
    ),
    ...drawTimeDial(),
    ...positionCompanion(view, () => drawCalendarDial(view.date), 224, 212),
  ],
  drawLockDial: () => [
    drawRing(98, WHITE, 3),
    drawRing(56, WHITE, 3),
    drawTicks(12, 56, 98, WHITE, 4, 3),
    drawTicks(4, 0, 56, LOCK_MEDIUM, 2),
    ...drawNumerals(QUARTER_LABELS, 77, {
      font: "Jost-Medium",
      size: 32,
      fill: WHITE,
    }),
  ],
  drawWallpaper: (bounds) => [
    ...drawPigskin(bounds),
    moveNodes(
      50,
      60,
      [
        drawDisc(98, BLACK, createDropShadows(5)),
        ...drawTwoToneGround(),
        ...drawSectorLines(INK, 0.5),
        ...drawRailwayTrack(81, 90, INK, 0.4),
        ...drawGlazing(),
      ],
      1.5,
    ),
  ],
});
