/** Pilot: a navigator's watch with outer minutes and inner hours, strapped across an air chart. */
import { createGridPath } from "../primitives/alignedGrids";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  insetRect,
  ORIGIN,
  toRadians,
} from "../primitives/geometry";
import { createDropShadows, createShadow } from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createTurnedGradient, METALS } from "../primitives/metals";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawNumerals,
  drawRadialNumerals,
  drawTicks,
  HOUR_LABELS,
  MINUTE_LABELS,
  omitLabels,
} from "./parts/dialMarks";
import {
  createDomeGradient,
  createPolarPath,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  drawSphere,
  moveNodes,
  turnNodes,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { drawFalloff } from "./parts/grounds";
import { createSwordShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";
import {
  drawCrown,
  drawLeatherStrap,
  drawLugs,
  orientStrap,
} from "./parts/watchCase";

const LUME = "#F2EFD8";
const CHART_BLUE = "#1F4E86";
const CHART_MAGENTA = "#8E2F63";
const CASE_METAL: Metal = {
  highlight: "#B9BDC2",
  base: "#6E737A",
  shade: "#2F3237",
};

function drawHill(x: number, y: number, radius: number): SceneNode {
  const tints = ["#D9E0B4", "#E8E2B0", "#E9D19A", "#DDB780", "#CD9D68"];
  return moveNodes(
    x,
    y,
    tints.flatMap((tint, level) => {
      const contour = createPolarPath(60, (degrees) => {
        const angle = toRadians(degrees);
        return (
          radius *
          (1 - level * 0.19) *
          (1 +
            0.2 * Math.sin(2 * angle + x) +
            0.11 * Math.sin(5 * angle + level * 0.5) +
            0.05 * Math.sin(9 * angle + y))
        );
      });
      return [
        {
          ...fillPath(contour, tint),
          stroke: { paint: "#8B6B3D66", width: 0.5 },
        },
      ];
    }),
  );
}

function drawCompassRose(x: number, y: number): SceneNode {
  return moveNodes(x, y, [
    drawRing(62, CHART_BLUE, 0.9),
    drawTicks(72, 58, 62, CHART_BLUE, 0.6),
    drawTicks(12, 53, 62, CHART_BLUE, 1),
    ...drawRadialNumerals(
      createRange(12).map((index) => String(index * 3)),
      47,
      { font: "Jost-Medium", size: 8, fill: CHART_BLUE },
    ),
    drawRing(27, withAlpha(CHART_MAGENTA, 0.3), 6),
    drawDisc(6, CHART_MAGENTA),
    strokePath("M-4 3L4 -3", WHITE, 1.8),
    strokePath(
      "M-400 190L400 -190M-130 -400L130 400",
      withAlpha(CHART_BLUE, 0.4),
      1.6,
    ),
  ]);
}

function drawChart(bounds: Rect, rosePositions: number[][]): SceneNode[] {
  const terrain = [
    fillRect(bounds, "#CBDAB5"),
    drawHill(-170, -70, 110),
    drawHill(150, 110, 120),
    drawHill(-60, 190, 100),
    drawHill(70, -250, 130),
    strokePath(
      "M-300 100C-200 60 -170 120 -110 92S-20 -40 70 -84S190 -60 300 -130",
      "#7DB2CE",
      3,
    ),
    strokePath(createGridPath(bounds, 76), "#33403A66", 0.5),
    strokePath(createGridPath(bounds, 76), "#33403A66", 3, {
      dash: [0.5, 7.1],
    }),
    ...rosePositions.map(([x, y]) => drawCompassRose(x, y)),
  ];
  return [
    clipNodes(createRectPath(insetRect(bounds, -1)), terrain),
    drawFalloff(bounds, 0.22),
  ];
}

function drawStrap(length: number): SceneNode[] {
  return [
    ...drawLeatherStrap(length, "#6F3D1E", "#EBDDBB"),
    ...[-134, 134].flatMap((y) =>
      [-21, 21].map((x) => drawSphere(createPoint(x, y), 7, METALS.steel, 1.4)),
    ),
    ...drawLugs(CASE_METAL),
  ];
}

function drawStamp(text: string, x: number, y: number): SceneNode {
  return moveNodes(x, y, [
    drawCaption(text, 0, {
      font: "Jost-Bold",
      size: 18,
      letterSpacing: 1,
      fill: "#F0D9A4",
      shadows: [createShadow("#1E0E04", 0.8, -0.5, -0.7)],
    }),
  ]);
}

function drawDateStamps({ orientation, date }: DialView): SceneNode[] {
  if (orientation === "wide") {
    return [
      drawStamp(date.weekdayCode, -186, 0),
      drawStamp(date.dayAndMonthCode, 186, 0),
    ];
  }
  return orientation === "tall"
    ? [
        drawStamp(date.weekdayCode, 0, -180),
        drawStamp(date.dayAndMonthCode, 0, 180),
      ]
    : [];
}

function drawDial(): SceneNode[] {
  return [
    drawDisc(
      104,
      createTurnedGradient(ORIGIN, CASE_METAL),
      createDropShadows(5, 0.5),
    ),
    drawDisc(96, createDomeGradient(96, ["#27292C", "#0B0C0D"])),
    drawTicks(60, 85, 93, LUME, 1.1, 5),
    drawTicks(12, 81, 93, LUME, 3),
    ...drawNumerals(omitLabels(MINUTE_LABELS, 0), 68, {
      font: "Jost-Medium",
      size: 18,
      fill: LUME,
    }),
    fillPath("M0 -79L9 -62H1.4V-51H-1.4V-62H-9Z", LUME),
    drawRing(49, LUME, 0.8),
    ...drawNumerals(HOUR_LABELS, 41, {
      font: "Jost-Medium",
      size: 10.5,
      fill: LUME,
    }),
    drawRimShadow(96, 5, 0.7),
    ...drawMoulding(97.5, 4, CASE_METAL),
    drawCrystal(94, 0.14),
  ];
}

export const pilotFace = defineAnalogFace({
  fallbackColours: { background: "#141517", foreground: LUME },
  font: "Jost-Medium",
  framing: CENTERED_FRAMING,
  seconds: {
    font: "Jost-Medium",
    digitColour: "#F3B54A",
    groundColour: "#17181A",
    rimColour: "#8D9299",
    handColour: WHITE,
    handLength: 90,
  },
  largeDate: { center: { x: 0, y: 23 } },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createSwordShape(48, 8),
      createSwordShape(88, 6.4),
      { facets: ["#4F79D8", "#24408F"], inlay: LUME, pin: "#C9CED6" },
    ),
  drawBackground: (view) => [
    ...drawChart(view.bounds, [
      [-168, 78],
      [176, -84],
      [-70, -160],
    ]),
    orientStrap(view, drawStrap),
    ...drawDateStamps(view),
    turnNodes(45, drawCrown(106, 34, 22, CASE_METAL, 11)),
    ...drawDial(),
  ],
  drawLockDial: () => [
    drawTicks(60, 91, 100, LOCK_MEDIUM, 2.4, 5),
    drawTicks(12, 78, 100, WHITE, 6, 12),
    fillPath("M0 -101L15 -72H-15Z", WHITE),
    drawRing(52, LOCK_MEDIUM, 2.6),
  ],
  drawWallpaper: (bounds) =>
    drawChart(bounds, [
      [-30, 60],
      [64, -80],
    ]),
});
