/** Lacquer: a vermilion sun rising from gold-dust waves on black, with cranes in flight. */
import { listSteps } from "../primitives/alignedGrids";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getRight,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { drawLitGround } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createArcPath, createRectPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import { drawCaption, drawDots } from "./parts/dialMarks";
import {
  createDiscPath,
  createDomeGradient,
  drawCrystal,
  drawDisc,
  drawRing,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialDate, DialView } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { createLeafPath } from "./parts/furniture";
import { getBand } from "./parts/grounds";
import { createDauphineShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";

const GOLD_DUST = "#E6C16A";
const URUSHI = "#0D0908";

function drawGround(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#2A1D1A", "#050303"),
    drawSpeckles(bounds, {
      colour: "#C79B4588",
      count: 600,
      width: 0.6,
      seed: 21,
    }),
  ];
}

/** Overlapping fans of concentric arcs, from `top` to the bottom of `bounds`. */
function drawWaves(bounds: Rect, top: number): SceneNode[] {
  const radius = 24;
  const fan = [
    drawDisc(
      radius,
      createRadialGradient(ORIGIN, radius, [
        [0.45, URUSHI],
        [0.85, "#3D2C10"],
        "#96722A",
      ]),
    ),
    strokePath(
      [24, 19, 14, 9]
        .map((arcRadius) => createArcPath(ORIGIN, arcRadius, -90, 90))
        .join(""),
      GOLD_DUST,
      0.8,
    ),
  ];
  const sea = getBand(bounds, top + 6);
  return [
    ...createRange(Math.ceil((getBottom(bounds) - top) / 12) + 1).flatMap(
      (row) =>
        listSteps(bounds.x - radius, getRight(bounds), 2 * radius).map((x) =>
          moveNodes(x + (row % 2) * radius, top + radius + row * 12, fan),
        ),
    ),
    drawSpeckles(sea, {
      colour: withAlpha(GOLD_DUST, 0.7),
      count: 800,
      width: 0.5,
      seed: 3,
    }),
  ];
}

function drawSun(): SceneNode[] {
  return [
    drawDisc(
      96,
      createDomeGradient(96, ["#CC3119", [0.55, "#A81B10"], "#650D08"]),
    ),
    clipNodes(createDiscPath(96), [
      ...[14, 34, 52, 66].map((top, index) =>
        drawSpeckles(createRect(-96, top, 192, 96 - top), {
          colour: withAlpha(GOLD_DUST, 0.55),
          count: 300,
          width: 0.6,
          seed: index,
        }),
      ),
      drawMist(-108, 28, 62),
      drawMist(44, -36, 60),
    ]),
    drawRing(96, GOLD_DUST, 1.2),
    drawCrystal(93, 0.16),
  ];
}

function drawMist(x: number, y: number, width: number): SceneNode {
  const frame = createRect(x, y, width, 16);
  const bands =
    createRectPath({ ...frame, height: 7 }, 3.5) +
    createRectPath(createRect(x + width * 0.3, y + 6.5, width * 0.3, 3)) +
    createRectPath(createRect(x + width * 0.22, y + 9, width * 0.9, 7), 3.5);
  return fillPath(
    bands,
    createHorizontalGradient(frame, [
      withAlpha(GOLD_DUST, 0.85),
      withAlpha("#96722A", 0.35),
    ]),
  );
}

function drawCrane(x: number, y: number, scale: number): SceneNode {
  const drawWing = (
    startDegrees: number,
    stepDegrees: number,
    length: number,
  ) =>
    createRange(9)
      .map((index) => ({
        ...fillPath(
          createLeafPath(
            createPoint(-4 + index * 1.6, -1),
            length - index * 3.4,
            4,
            startDegrees + index * stepDegrees,
          ),
          index > 5 ? "#3A2C18" : "#F6EEDB",
        ),
        stroke: { paint: "#B8923F", width: 0.6 },
      }))
      .reverse();
  return moveNodes(
    x,
    y,
    [
      ...drawWing(178, -8, 46),
      strokePath("M18 4L56 13M18 5L54 18", GOLD_DUST, 1, ROUND_STROKE),
      fillPath(
        "M-42 -10C-30 -10 -26 -3 -12 -5C0 -8 16 -4 28 6C12 10 -4 9 -14 2C-26 1 -32 -6 -43 -6Z",
        "#F6EEDB",
      ),
      fillPath("M-42 -9.5L-57 -6L-42 -6.5Z", GOLD_DUST),
      fillCircle(createPoint(-40, -10), 2, "#E2452A"),
      ...drawWing(-6, 9, 58),
    ],
    scale,
  );
}

function drawSeal(date: DialDate): SceneNode {
  const frame = createRect(-23, -35, 46, 70);
  const style = {
    font: "EBGaramond-Bold",
    size: 13.5,
    fill: "#FFF3D6",
  } as const;
  return moveNodes(80, -46, [
    fillRect(frame, "#A81F13", 4),
    strokePath(createRectPath(insetRect(frame, 2.6), 2), GOLD_DUST, 0.7),
    drawCaption(date.weekdayCode, -22, style),
    drawCaption(date.dayText, 0, { ...style, size: 29 }),
    drawCaption(date.monthCode, 22, style),
  ]);
}

function drawBackground(view: DialView): SceneNode[] {
  const { bounds, orientation } = view;
  return [
    ...drawGround(bounds),
    ...positionCompanion(
      view,
      () => [
        drawMist(-110, 28, 110),
        drawMist(-30, -90, 70),
        drawCrane(-46, -30, 1.05),
        drawCrane(40, 30, 0.62),
        drawSeal(view.date),
      ],
      232,
      200,
    ),
    ...drawSun(),
    ...drawWaves(bounds, orientation === "tall" ? 270 : 84),
    ...repeatAround(12, (hour) => [
      fillPath(
        createLeafPath(
          createPoint(0, hour % 3 === 0 ? -64 : -72),
          hour % 3 === 0 ? 20 : 12,
          2.8,
          0,
        ),
        "#FBE3A0",
      ),
    ]),
  ];
}

export const lacquerFace = defineAnalogFace({
  fallbackColours: { background: URUSHI, foreground: GOLD_DUST },
  font: "EBGaramond-Bold",
  framing: { centerY: 6 },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: "#FFF3D6",
    groundColour: "#96170E",
    rimColour: "#D2A64E",
    handColour: URUSHI,
    handLength: 84,
  },
  largeDate: { center: { x: 0, y: 42 } },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createDauphineShape(56, 6.4),
      createDauphineShape(84, 5),
      { facets: ["#FFF8DC", "#F0CF7C"], edge: URUSHI, pin: URUSHI },
    ),
  drawBackground,
  drawLockDial: () => [
    strokePath(createArcPath(ORIGIN, 98, -122, 122), WHITE, 3.4),
    drawDots(12, 84, 3, WHITE),
    clipNodes(createDiscPath(101), [
      strokePath(
        [-60, 0, 60]
          .flatMap((x) =>
            [30, 20, 10].map((radius) =>
              createArcPath(createPoint(x, x === 0 ? 94 : 80), radius, -90, 90),
            ),
          )
          .join(""),
        LOCK_MEDIUM,
        3,
      ),
    ]),
  ],
  drawWallpaper: (bounds) => [
    ...drawGround(bounds),
    moveNodes(20, 20, drawSun(), 0.72),
    drawMist(-100, 16, 100),
    drawCrane(-30, -70, 0.85),
    drawCrane(56, -116, 0.5),
    ...drawWaves(bounds, 60),
  ],
});
