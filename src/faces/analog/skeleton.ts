/** Skeleton: an open movement of bridges, jewels and wheels, whose train runs on past the dial. */
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createConicGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createTurnedGradient, drawScrew, METALS } from "../primitives/metals";
import { fillPath, fillPathWithHoles, fillRect } from "../primitives/nodes";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import { drawCaption, drawTicks } from "./parts/dialMarks";
import {
  createDomeGradient,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRing,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { DARK_BRASS, drawBalance, drawBarrel } from "./parts/escapement";
import {
  createWheelPath,
  drawBridge,
  drawJewel,
  drawWheel,
} from "./parts/gears";
import { drawFalloff, listGridCells } from "./parts/grounds";
import { createSwordShape } from "./parts/handShapes";

const BLUED: Metal = {
  highlight: "#8FB0FA",
  base: "#2C50AE",
  shade: "#0F1C4D",
};
const ROSE_GOLD: Metal = {
  highlight: "#FFE0C8",
  base: "#CE8F68",
  shade: "#6E3D24",
};

const DIAL_BRIDGES =
  "M-50 -70Q-10 -56 4 -38A10 10 0 0 0 21 -39Q34 -52 66 -54L44 -76Q30 -54 12 -53Q-8 -56 -16 -84Z" +
  "M-86 -4Q-64 -16 -46 -12A8 8 0 0 0 -44 -28Q-64 -26 -78 -42Z" +
  "M86 4Q66 8 52 0A8 8 0 0 0 44 14Q56 34 26 44A8 8 0 0 0 22 58Q30 68 22 84L56 66Q40 58 46 46Q56 32 78 38Z" +
  "M-80 32Q-56 40 -33 34A8 8 0 0 1 -31 50Q-54 46 -62 60Z";
const TRAIN_BRIDGES =
  "M-170 -150Q-112 -110 -103 -68A11 11 0 0 0 -84 -62Q-60 -84 -26 -73A11 11 0 0 0 -13 -86Q-16 -120 20 -150ZM-96 -104Q-84 -82 -66 -90T-38 -106Q-66 -120 -96 -104Z" +
  "M30 -150Q66 -104 66 -58A10 10 0 0 0 84 -52Q110 -90 170 -96V-150ZM80 -78Q80 -104 72 -122L128 -112Q96 -102 80 -78Z" +
  "M-170 140Q-124 100 -122 52A10 10 0 0 1 -103 48Q-88 92 -44 78A10 10 0 0 1 -30 90Q-34 120 -10 150Z" +
  "M20 150Q70 110 73 62A11 11 0 0 1 92 54Q120 84 180 80V150ZM88 84Q86 106 74 122L128 106Q102 100 88 84Z";

function drawPerlage(bounds: Rect): SceneNode[] {
  const spot = [
    drawDisc(
      15,
      createConicGradient(
        ORIGIN,
        ["#30343A", "#14161A", "#2A2E34", "#111316", "#30343A"],
        -45,
      ),
    ),
  ];
  return [
    fillRect(bounds, "#14161A"),
    ...listGridCells(insetRect(bounds, -10), 20).map(({ x, y, row }) =>
      moveNodes(x + (row % 2) * 10, y, spot),
    ),
    drawFalloff(bounds, 0.5),
  ];
}

function drawMovement(): SceneNode[] {
  return [
    drawDisc(90, "#0B0C0ECC"),
    drawBarrel(12, -43, 40),
    drawWheel(-46, -20, 30, DARK_BRASS),
    drawWheel(0, 0, 24, ROSE_GOLD, 4),
    drawWheel(50, 8, 31, DARK_BRASS),
    drawWheel(28, 52, 22, ROSE_GOLD, 4),
    drawBalance(-32, 42, 28),
    ...drawBridge(DIAL_BRIDGES, createCenteredRect(ORIGIN, 180)),
    ...[
      [12, -43],
      [-46, -20],
      [50, 8],
      [28, 52],
      [-32, 42],
    ].map(([x, y]) => drawJewel(x, y)),
    ...[
      [-28, -68],
      [48, -58],
      [-70, -22],
      [-62, 44],
      [70, 22],
      [36, 66],
    ].flatMap(([x, y]) => drawScrew(createPoint(x, y), 2.8, BLUED, x * 3)),
    drawDisc(90, withAlpha(BLACK, 0.2)),
  ];
}

function drawChapterRing(): SceneNode[] {
  return [
    drawRing(90, "#101114", 22, { shadows: createDropShadows(3, 0.7) }),
    drawRing(79, createTurnedGradient(ORIGIN, ROSE_GOLD), 1.4),
    drawTicks(60, 92, 97, "#C9CCD1", 0.7, 5),
    ...repeatAround(12, () => [
      fillPath("M-3.6 -97H0V-80Z", ROSE_GOLD.highlight),
      fillPath("M3.6 -97H0V-80Z", ROSE_GOLD.base),
    ]),
    ...drawMoulding(102.5, 7, ROSE_GOLD),
    drawCrystal(98, 0.12),
  ];
}

/** Runs along the x axis, with room for the date wheel at the origin. */
function drawTrainWheels(): SceneNode[] {
  return [
    drawWheel(-112, 52, 50, DARK_BRASS),
    drawWheel(-92, -70, 44, ROSE_GOLD, 6),
    drawWheel(-40, 88, 32, METALS.steel, 4),
    drawBarrel(84, 62, 54),
    drawWheel(-24, -84, 28, DARK_BRASS),
    drawWheel(150, -4, 42, ROSE_GOLD),
    drawBalance(76, -58, 40),
  ];
}

function drawTrain(): SceneNode[] {
  return [
    ...drawTrainWheels(),
    ...drawBridge(TRAIN_BRIDGES, createRect(-170, -150, 350, 300)),
    ...[
      [-92, -70],
      [-24, -84],
      [76, -58],
      [-112, 52],
      [-40, 88],
      [84, 62],
    ].map(([x, y]) => drawJewel(x, y)),
    ...[
      [-104, -100],
      [-26, -104],
      [112, -92],
      [-100, 94],
      [-62, 102],
      [112, 88],
    ].flatMap(([x, y]) => drawScrew(createPoint(x, y), 3.6, BLUED, x * 3)),
  ];
}

function drawDateWheel(date: DialDate): SceneNode[] {
  const style = {
    font: "Jost-Medium",
    size: 13.5,
    letterSpacing: 2,
    fill: ROSE_GOLD.highlight,
  } as const;
  return [
    drawWheel(0, 0, 60, ROSE_GOLD),
    drawDisc(49, createDomeGradient(49, ["#25272C", "#0B0C0E"])),
    drawCaption(date.weekdayCode, -28, style),
    drawCaption(date.dayText, 0, { font: "Jost-Light", size: 44, fill: WHITE }),
    drawCaption(date.monthCode, 28, style),
  ];
}

/** The wheels that drive the date, around the lower right of the dial. */
function drawDateTrain(date: DialDate): SceneNode[] {
  return [
    drawWheel(132, 44, 38, DARK_BRASS),
    drawWheel(42, 134, 40, METALS.steel, 4),
    drawBarrel(-42, 142, 46),
    drawBalance(134, -40, 34),
    ...[
      [132, 44],
      [42, 134],
      [-42, 142],
      [134, -40],
    ].map(([x, y]) => drawJewel(x, y)),
    moveNodes(118, 118, drawDateWheel(date), 0.76),
  ];
}

export const skeletonFace = defineAnalogFace({
  fallbackColours: { background: "#14161A", foreground: ROSE_GOLD.highlight },
  font: "Jost-Medium",
  framing: { large: { x: 28, y: 28, extent: 284 } },
  seconds: {
    font: "Jost-Medium",
    digitColour: WHITE,
    groundColour: "#101114",
    rimColour: "#CE8F68",
    registerCenters: { large: { x: -90, y: -90 } },
    handColour: "#F0436F",
    handLength: 94,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createSwordShape(60, 7),
      createSwordShape(92, 5.4),
      {
        facets: ["#4C79E8", "#1F3C94"],
        edge: "#05070F",
        edgeWidth: 2,
        inlay: WHITE,
        pin: "#C3134A",
        hubRadius: 6,
      },
    ),
  drawBackground: (view) => [
    ...drawPerlage(view.bounds),
    ...positionCompanion(
      view,
      () => [
        turnNodes(view.orientation === "tall" ? 90 : 0, drawTrain()),
        ...drawDateWheel(view.date),
      ],
      222,
      212,
    ),
    ...(view.isLarge ? drawDateTrain(view.date) : []),
    ...drawMovement(),
    ...drawChapterRing(),
  ],
  drawLockDial: () => [
    drawRing(99, WHITE, 3),
    ...repeatAround(12, () => [fillPath("M-5 -99H5L0 -80Z", WHITE)]),
    ...[
      [10, -36, 40],
      [-36, 28, 36],
      [38, 34, 32],
    ].map(([x, y, radius]) =>
      moveNodes(x, y, [
        fillPathWithHoles(createWheelPath(radius), withAlpha(WHITE, 0.42)),
      ]),
    ),
  ],
  drawWallpaper: (bounds) => [
    ...drawPerlage(bounds),
    moveNodes(0, 40, [
      turnNodes(90, [drawWheel(0, 0, 62, DARK_BRASS, 6), ...drawTrainWheels()]),
      drawJewel(0, 0),
    ]),
  ],
});
