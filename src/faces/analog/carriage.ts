/** Carriage: a gilt carriage clock with columns and a handle, on a mantelpiece with books and tulips. */
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import { createPoint, createRect, insetRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawLitGround,
} from "../primitives/lighting";
import { createPolishedGradient } from "../primitives/metals";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLACK_STEEL, positionHands } from "./parts/dialHands";
import { drawDots, drawNumerals, HOUR_LABELS } from "./parts/dialMarks";
import {
  createDomeGradient,
  createScallopPath,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawSphere,
  mirrorNodes,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { createLeafPath, drawShelf } from "./parts/furniture";
import { getBand, listGridCells } from "./parts/grounds";
import { createTrefoilShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";
import { drawMantelStillLife } from "./parts/stillLife";
import { createCylinderGradient, GOLD } from "./parts/watchCase";

const INK = "#1C1A1A";
const SHELF_TOP = 98;

function drawWallPaper(bounds: Rect): SceneNode[] {
  const sprigs = listGridCells(insetRect(bounds, -20), 44, 30).map(
    ({ x, y, row }) => {
      const base = createPoint(x + (row % 2) * 22, y);
      return (
        [-62, 0, 62]
          .map((degrees) =>
            createLeafPath(base, degrees === 0 ? 17 : 11, 2.8, degrees),
          )
          .join("") + createLeafPath(base, 7, 1.6, 180)
      );
    },
  );
  return [
    drawLitGround(bounds, "#3E6E84", "#17313F"),
    fillPath(sprigs.join(""), "#CFE6EE22"),
  ];
}

function drawCornice(y: number, halfWidth: number, height: number): SceneNode {
  const frame = createRect(-halfWidth, y, 2 * halfWidth, height);
  return fillRect(
    frame,
    createVerticalGradient(frame, [
      GOLD.highlight,
      [0.4, GOLD.base],
      GOLD.shade,
    ]),
    Math.min(2.5, height / 2),
  );
}

function drawColumn(x: number): SceneNode {
  const shaft = createRect(-6, -58, 12, 124);
  const paint = createCylinderGradient(shaft, GOLD);
  return moveNodes(x, 0, [
    fillRect(shaft, paint, 0, createDropShadows(2, 0.5)),
    strokePath(
      "M-3.6 -54V62M0 -54V62M3.6 -54V62",
      withAlpha(GOLD.shade, 0.8),
      0.9,
    ),
    fillPath("M-6 -58Q-6 -66 -10 -72H10Q6 -66 6 -58Z", paint),
    strokePath("M-4 -60L-6 -69M0 -60V-69M4 -60L6 -69", GOLD.shade, 0.7),
    drawCornice(-59, 7.5, 3),
    drawCornice(64, 8, 4),
    drawCornice(68, 10, 5),
  ]);
}

function drawCase(): SceneNode[] {
  const body = createRect(-86, -74, 172, 150);
  const handle =
    "M-40 -88C-58 -104 -40 -116 -24 -110Q0 -117 24 -110C40 -116 58 -104 40 -88";
  const scroll =
    "M0 -72C-8 -80 -17 -72 -12 -69M0 -72C-2 -80 -10 -84 -5 -88L0 -96";
  return [
    strokePath(handle, GOLD.shade, 5.4, {
      ...ROUND_STROKE,
      shadows: createDropShadows(3),
    }),
    moveNodes(-0.4, -0.7, [
      strokePath(handle, GOLD.base, 3.6, ROUND_STROKE),
      strokePath(handle, GOLD.highlight, 1.2, ROUND_STROKE),
    ]),
    ...[
      [-40, -89],
      [0, -113],
      [40, -89],
      [-82, -88],
      [82, -88],
    ].map(([x, y]) => drawSphere(createPoint(x, y), 5, GOLD)),
    fillRect(body, "#3A270A", 0, [
      createShadow(withAlpha(BLACK, 0.5), 12, 10, 6),
    ]),
    fillRect(
      insetRect(body, 13, 1),
      createPolishedGradient(body, { ...GOLD, shade: "#A97A2C" }),
    ),
    ...repeatAround(
      4,
      () => mirrorNodes([strokePath(scroll, GOLD.shade, 0.9)]),
      45,
    ),
    drawColumn(-82),
    drawColumn(82),
    drawCornice(-86, 88, 5),
    drawCornice(-81, 96, 6),
    drawCornice(-75, 92, 4),
    drawCornice(73, 93, 5),
    drawCornice(78, 97, 9),
    drawCornice(87, 100, 6),
    strokePath("M-92 82.5H93", GOLD.shade, 2.6, {
      dash: [0.01, 4.6],
      cap: "round",
    }),
    ...mirrorNodes([fillPath("M-99 93h30l-5 7h-25Z", GOLD.base)]),
  ];
}

function drawDial(): SceneNode[] {
  return [
    drawDisc(68, createDomeGradient(68, [WHITE, "#F0EBDF"])),
    drawDots(60, 62.5, 0.7, INK),
    drawDots(12, 62.5, 1.5, "#A32B3A"),
    ...drawNumerals(HOUR_LABELS, 50, {
      font: "EBGaramond-MediumItalic",
      size: 20,
      fill: INK,
      stroke: { paint: INK, width: 0.3 },
    }),
    strokePath(createScallopPath(12, 33), "#7FA07A", 1.4, {
      dash: [0.01, 2.2],
      cap: "round",
    }),
    drawDots(12, 33, 1.7, "#D9738A", 15),
    drawRimShadow(67, 4, 0.3),
    ...drawMoulding(68.5, 4.4, GOLD),
  ];
}

function drawBackground({ bounds, orientation, date }: DialView): SceneNode[] {
  const drawCompanions = () =>
    drawMantelStillLife([
      date.weekdayName,
      `No. ${date.dayText}`,
      date.monthName,
    ]);
  const shelfTop = orientation === "tall" ? SHELF_TOP + 212 : SHELF_TOP;
  return [
    ...drawWallPaper(bounds),
    ...drawShelf(bounds, shelfTop, "#E9E4DA", "#A8A195"),
    ...(orientation === "wide"
      ? [moveNodes(228, shelfTop + 2, drawCompanions())]
      : []),
    ...(orientation === "tall"
      ? [
          fillRect(
            getBand(bounds, SHELF_TOP, SHELF_TOP + 9),
            "#DAD4C8",
            0,
            createDropShadows(4),
          ),
          moveNodes(2, shelfTop + 2, drawCompanions(), 0.9),
        ]
      : []),
    ...drawCase(),
    ...drawDial(),
  ];
}

export const carriageFace = defineAnalogFace({
  fallbackColours: { background: "#27495A", foreground: GOLD.highlight },
  font: "EBGaramond-Bold",
  framing: { extent: 234, centerY: -6, wideCenterX: 122 },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: "#8E2333",
    groundColour: "#F8F5EE",
    rimColour: "#D2A64E",
    registerCenters: {
      small: { x: 0, y: 87 },
      large: { x: 0, y: 87 },
      wide: { x: 0, y: 87 },
      tall: { x: 0, y: 87 },
    },
    handColour: "#A32B3A",
    handLength: 60,
  },
  largeDate: { center: { x: 0, y: 20 } },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createTrefoilShape(42, 6),
      createTrefoilShape(61, 4.4),
      { ...BLACK_STEEL, hubRadius: 4 },
    ),
  drawBackground,
  drawLockDial: () => [
    strokePath(
      "M-30 -74C-44 -104 44 -104 30 -74M-70 -70H70M-72 72H72",
      WHITE,
      6,
      ROUND_STROKE,
    ),
    strokePath("M-67 -70V72M67 -70V72", LOCK_MEDIUM, 6),
    drawDots(12, 54, 3.4, WHITE),
  ],
  drawWallpaper: (bounds) => [
    ...drawWallPaper(bounds),
    ...drawShelf(bounds, 90, "#E9E4DA", "#A8A195"),
    moveNodes(
      0,
      92,
      drawMantelStillLife(["Poems", "Letters", "Voyages"]),
      0.82,
    ),
  ],
});
