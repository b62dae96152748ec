/** Starburst: teak and brass rays with no dial, over a mid-century sideboard. */
import { mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getRectPoint,
  insetRect,
  ORIGIN,
  splitIntoColumns,
  toRadians,
} from "../primitives/geometry";
import { createRadialGradient } from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
} from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  createTickPath,
} from "../primitives/paths";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import { createDotRingPath, drawCaption, drawDots } from "./parts/dialMarks";
import {
  createDomeGradient,
  drawAperture,
  drawDisc,
  drawSphere,
  getDialPoint,
  mirrorNodes,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { createLeafPath, drawVessel } from "./parts/furniture";
import { drawTimber, drawWeave } from "./parts/grounds";
import { createArrowShape, createTaperShape } from "./parts/handShapes";
import { GOLD } from "./parts/watchCase";

function drawWall(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1E7C7C", "#0A3F45"),
    ...drawWeave(bounds, 3, 0.05),
  ];
}

function drawRays(): SceneNode[] {
  const blades = createRange(12).map((hour) =>
    createPolygonPath([
      getDialPoint(20, hour * 30 - 9),
      getDialPoint(62, hour * 30 - 7.6),
      getDialPoint(108, hour * 30),
      getDialPoint(62, hour * 30 + 7.6),
      getDialPoint(20, hour * 30 + 9),
    ]),
  );
  const rods = createTickPath(ORIGIN, 20, 88, { count: 12, startDegrees: 15 });
  const shadow = [createShadow("#02191CA0", 3, 2.5, 4.5)];
  return [
    strokePath(rods, GOLD.base, 1.3, { shadows: shadow }),
    fillPath(createDotRingPath(12, 90, 4.2, 15), GOLD.base, shadow),
    ...createRange(12).map((index) =>
      drawSphere(getDialPoint(90, 15 + index * 30), 4.3, GOLD),
    ),
    fillPath(blades.join(""), "#7A4019", shadow),
    ...repeatAround(12, (hour) => {
      const light = Math.sin(toRadians(hour * 30 + 135));
      return [
        fillPath(
          "M0 -20H-3.1L-8.2 -61.5L0 -108Z",
          mixColours("#61300F", "#D48B45", 0.5 + light / 2),
        ),
        fillPath(
          "M0 -20H3.1L8.2 -61.5L0 -108Z",
          mixColours("#61300F", "#D48B45", 0.5 - light / 2),
        ),
        strokePath(
          "M-1.5 -26Q-5 -58 -2 -90M2 -30Q3 -60 1.4 -94M4 -44Q6.4 -62 4 -80M-5 -50L-6 -68",
          "#3A1A0655",
          0.4,
        ),
        fillPath("M0 -108L2.6 -93H-2.6Z", GOLD.highlight),
      ];
    }),
    drawDisc(25, createTurnedGradient(ORIGIN, GOLD), shadow),
    drawDisc(21, createDomeGradient(21, ["#38332E", "#0E0C0B"])),
  ];
}

function drawLamp(): SceneNode[] {
  const shade = "M-24 -136H24L36 -80H-36Z";
  return [
    drawLightPool(createPoint(0, -104), 96, "#FFD98A", 0.42),
    strokePath("M0 -82V-60", GOLD.base, 3),
    drawVessel(
      "M-10 0C-34 -18 -14 -36 -7 -46Q-3 -54 -4 -68H4Q3 -54 7 -46C14 -36 34 -18 10 0Z",
      22,
      "#E3682B",
    ),
    fillPath(
      shade,
      createRadialGradient(createPoint(0, -100), 46, ["#FFFBE6", "#F3CE88"]),
    ),
    strokePath("M-24 -136H24M-36 -80H36", "#8A5A22", 1.4),
    strokePath(
      "M-28 -116Q0 -100 30 -110M-32 -98Q0 -114 33 -94",
      "#B57A3355",
      0.7,
    ),
  ];
}

function drawPlant(): SceneNode[] {
  return [
    ...[
      [-20, 62],
      [18, 70],
      [-9, 88],
      [8, 78],
      [0, 56],
    ].map(([degrees, length], index) => ({
      ...fillPath(
        createLeafPath(createPoint(degrees * 0.3, -20), length, 6, degrees),
        index % 2 ? "#4C8A45" : "#2F6636",
      ),
      stroke: { paint: "#D7D47A", width: 0.9 },
    })),
    drawVessel("M-13 0L-18 -30H18L13 0Z", 18, "#EFE6D2"),
  ];
}

/** A brass drum between two uprights, on a plinth that stands on y = 0. */
function drawTumblerCalendar(date: DialDate): SceneNode[] {
  const drum = createRect(-23, -60, 46, 36);
  return [
    strokePath("M-27 -16V-42H27V-16", GOLD.base, 2.2, ROUND_STROKE),
    fillRect(drum, createPolishedGradient(drum, GOLD), 7, createDropShadows(2)),
    ...drawAperture(insetRect(drum, 5, 4), "#1A1714", 4),
    drawCaption(date.dayText, -42, {
      font: "Jost-Medium",
      size: 24,
      fill: "#F7F0DD",
    }),
    fillPath("M-33 0L-30 -18H30L33 0Z", "#1A1714"),
    drawCaption(date.weekdayCode, -9, {
      font: "Jost-Medium",
      size: 13.5,
      letterSpacing: 2,
      fill: GOLD.highlight,
    }),
  ];
}

/** Its top is at y = 0. */
function drawSideboard(date?: DialDate): SceneNode[] {
  const body = createRect(-104, 0, 208, 62);

  return [
    moveNodes(64, 0, drawLamp()),
    moveNodes(-70, 0, drawPlant()),
    ...mirrorNodes([fillPath("M-84 60h11L-92 110h-4Z", "#4A240B")]),
    fillRect(body, "#4A240B", 3, createDropShadows(4)),
    ...splitIntoColumns(insetRect(body, 4), 3, 2).flatMap((door, index) => [
      ...(index === 1
        ? [
            fillRect(door, "#DDA52F"),
            ...drawWeave(insetRect(door, 2), 2, 0.14).map((node) =>
              clipNodes(createRectPath(door), [node]),
            ),
          ]
        : [drawTimber(door, "#C07A38", "#8A4A1C", index + 2)]),
      drawSphere(
        getRectPoint(door, index === 2 ? 0.14 : 0.86, 0.3),
        3,
        GOLD,
        1,
      ),
    ]),
    fillRect({ ...body, height: 3 }, "#D89652", 1.5),
    ...(date ? [moveNodes(-6, 0, drawTumblerCalendar(date))] : []),
  ];
}

export const starburstFace = defineAnalogFace({
  fallbackColours: { background: "#125C60", foreground: "#F7F0DD" },
  font: "Jost-Bold",
  framing: { large: { x: 30, y: 34, extent: 292 } },
  seconds: {
    font: "Jost-Medium",
    digitColour: "#F7F0DD",
    groundColour: "#1A1714",
    rimColour: "#D2A64E",
    registerCenters: { large: { x: -86, y: 158 } },
    handColour: "#FF7A3A",
    handLength: 90,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createArrowShape(60, 11),
      createTaperShape(92, 4.6, 22),
      {
        facets: [WHITE, "#EDE5D0"],
        edge: "#1A1714",
        pin: "#E3682B",
        hubRadius: 7,
      },
    ),
  drawBackground: (view) => [
    ...drawWall(view.bounds),
    ...positionCompanion(
      view,
      () => [moveNodes(0, 56, drawSideboard(view.date))],
      234,
      218,
    ),
    ...(view.isLarge
      ? [moveNodes(88, 166, drawSideboard(view.date), 0.76)]
      : []),
    ...drawRays(),
  ],
  drawLockDial: () => [
    ...repeatAround(12, () => [
      fillPath("M0 -30L7 -62L0 -103L-7 -62Z", withAlpha(WHITE, 0.45)),
    ]),
    drawDots(12, 88, 4.6, WHITE, 15),
  ],
  drawWallpaper: (bounds) => [
    ...drawWall(bounds),
    moveNodes(-34, -96, drawRays(), 0.52),
    moveNodes(0, 56, drawSideboard(), 0.86),
  ],
});
