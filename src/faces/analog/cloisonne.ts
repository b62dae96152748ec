/** Cloisonné: a lotus of enamel petals in gold wire, on turquoise with cloud scrolls and blossom. */
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  getPolarPoint,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createLinearGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import { fillPath, ROUND_STROKE, strokePath } from "../primitives/nodes";
import {
  createCirclePath,
  createEllipsePath,
  createLinePath,
  formatPath,
} from "../primitives/paths";
import type { Colour, Paint, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import { drawCaption, drawDots, drawTicks } from "./parts/dialMarks";
import {
  createDiscPath,
  createScallopPath,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  mirrorNodes,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { createLeafPath } from "./parts/furniture";
import { drawGrain, listGridCells } from "./parts/grounds";
import { createCathedralShape, createSwordShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";
import { GOLD } from "./parts/watchCase";

const WIRE = "#EBC873";
const COBALT = "#142A72";

function drawCell(path: string, fill: Paint, wireWidth = 1.1): SceneNode[] {
  return [
    fillPath(path, fill),
    moveNodes(0.35, 0.45, [
      strokePath(path, "#5A3A0AB0", wireWidth, ROUND_STROKE),
    ]),
    strokePath(path, WIRE, wireWidth, ROUND_STROKE),
  ];
}

function drawCloudGround(bounds: Rect): SceneNode[] {
  const scrolls = listGridCells(insetRect(bounds, -20), 26, 17).map(
    ({ x, y, row }) =>
      formatPath`M${x + (row % 2) * 13} ${y}a2 2 0 1 1 3 2a4.5 4.5 0 1 1 2 -7q4 -5 8 0a4.5 4.5 0 1 1 2 7a2 2 0 1 1 3 -2`,
  );
  return [
    drawLitGround(bounds, "#2FB5B8", "#0D6F80"),
    strokePath(scrolls.join(""), withAlpha(WIRE, 0.7), 0.6),
    ...drawGrain(bounds, 0.14),
  ];
}

function drawPetalRing(
  tipRadius: number,
  halfWidth: number,
  colours: Colour[],
  startDegrees: number,
): SceneNode[] {
  const baseY = -tipRadius * 0.45;
  const petal = formatPath`M0 ${baseY}C${-halfWidth * 1.3} ${-tipRadius * 0.62} ${-halfWidth * 1.4} ${-tipRadius * 0.88} 0 ${-tipRadius}C${halfWidth * 1.4} ${-tipRadius * 0.88} ${halfWidth * 1.3} ${-tipRadius * 0.62} 0 ${baseY}Z`;
  const paint = createLinearGradient(
    createPoint(0, -tipRadius),
    createPoint(0, -tipRadius * 0.58),
    colours,
  );
  return repeatAround(12, () => drawCell(petal, paint), startDegrees);
}

function drawLotus(): SceneNode[] {
  return [
    drawDisc(104, COBALT, createDropShadows(4, 0.5)),
    ...drawPetalRing(98, 15, ["#7CC45A", "#0F5E42"], 15),
    ...drawPetalRing(99, 17, ["#B81E38", "#F08C98", "#FFE9E0"], 0),
    ...repeatAround(12, (hour) =>
      drawCell(
        hour % 3 === 0
          ? createLeafPath(createPoint(0, -70), 22, 4.4, 0)
          : createCirclePath(createPoint(0, -81), 3.6),
        COBALT,
        1,
      ),
    ),
    ...drawPetalRing(72, 13, ["#F7C9C6", "#FFF6EA"], 15),
    ...drawPetalRing(52, 9.4, ["#FFFDF6", "#F7EBCB"], 0),
    ...drawCell(
      createScallopPath(12, 23),
      createRadialGradient(ORIGIN, 26, ["#FFF6D0", "#F3CF5E"]),
    ),
    drawDots(12, 18, 1.3, "#B98A2A"),
    drawRimShadow(100, 6, 0.35),
    ...drawMoulding(102, 6, GOLD),
    drawCrystal(98, 0.18),
  ];
}

function drawBlossom(
  x: number,
  y: number,
  scale: number,
  tipColour: Colour,
): SceneNode {
  return moveNodes(
    x,
    y,
    [
      ...drawCell(
        createScallopPath(5, 11, 1),
        createRadialGradient(ORIGIN, 16, [[0.3, "#FFF6EA"], tipColour]),
      ),
      turnNodes(36, [drawTicks(5, 0, 11, WIRE, 0.9)]),
      drawDots(10, 6.4, 0.8, "#8A1426"),
      ...drawCell(createDiscPath(3), "#F3C53A"),
    ],
    scale,
  );
}

function drawButterfly(): SceneNode[] {
  return [
    ...mirrorNodes([
      ...drawCell("M0 2C-22 0 -26 20 -14 24C-5 25 -2 12 0 2Z", "#F08A3A"),
      ...drawCell(
        "M0 0C-8 -22 -30 -30 -33 -18C-33 -2 -16 4 0 0Z",
        createRadialGradient(ORIGIN, 34, ["#FFF6EA", "#F3C53A"]),
      ),
      ...drawCell(
        createCirclePath(createPoint(-22, -14), 4.4) +
          createCirclePath(createPoint(-13, 14), 3),
        COBALT,
        0.8,
      ),
      strokePath("M0 -8Q-3 -20 -9 -22", WIRE, 0.9),
    ]),
    ...drawCell(createEllipsePath(ORIGIN, 2.6, 12), COBALT),
  ];
}

function drawBranch(): SceneNode[] {
  const branch =
    "M170 136Q70 90 30 78T-90 70M70 94Q96 40 86 -10T96 -90M-20 68Q-70 50 -84 0";
  const leaves = [
    [-50, 66, 215],
    [-78, 20, 300],
    [10, 70, 200],
    [86, 30, 50],
    [88, -30, 320],
    [92, -66, 40],
    [54, 88, 210],
    [-80, 10, 20],
  ];
  return [
    strokePath(branch, WIRE, 7, ROUND_STROKE),
    strokePath(branch, "#4A2438", 5, ROUND_STROKE),
    ...leaves.flatMap(([x, y, degrees]) => [
      ...drawCell(createLeafPath(createPoint(x, y), 30, 7, degrees), "#1C7F45"),
      strokePath(
        createLinePath(
          createPoint(x, y),
          getPolarPoint(createPoint(x, y), 26, degrees),
        ),
        WIRE,
        0.7,
      ),
    ]),
    drawBlossom(-84, 68, 1.1, "#E0506A"),
    drawBlossom(-84, -6, 0.9, "#F29AA0"),
    drawBlossom(-14, 74, 1.35, "#F29AA0"),
    drawBlossom(78, 70, 1.6, "#D8344C"),
    drawBlossom(88, 0, 1.1, "#F29AA0"),
    drawBlossom(94, -84, 1, "#E0506A"),
    moveNodes(-66, -72, [turnNodes(-28, drawButterfly())], 0.9),
  ];
}

function drawCartouche(date: DialDate): SceneNode {
  return moveNodes(4, -14, [
    ...drawCell(createScallopPath(8, 48, 1.25), COBALT, 2.4),
    strokePath(createScallopPath(8, 43, 1.25), WIRE, 0.6),
    drawCaption(date.dayText, -8, {
      font: "Fraunces-SemiBold",
      size: 46,
      fill: "#FFF6EA",
      stroke: { paint: WIRE, width: 0.8 },
    }),
    drawCaption(date.monthCode, 26, {
      font: "Fraunces-SemiBold",
      size: 15,
      letterSpacing: 2,
      fill: WIRE,
    }),
  ]);
}

function drawCornerSprays(date: DialDate): SceneNode[] {
  return [
    moveNodes(-22, 84, drawBranch(), 0.8),
    moveNodes(136, -58, [turnNodes(-24, drawButterfly())], 0.8),
    drawBlossom(144, 4, 0.9, "#F29AA0"),
    drawBlossom(130, 46, 1.2, "#E0506A"),
    moveNodes(116, 130, [drawCartouche(date)], 0.76),
  ];
}

export const cloisonneFace = defineAnalogFace({
  fallbackColours: { background: COBALT, foreground: "#FFF6EA" },
  font: "Fraunces-SemiBold",
  framing: { large: { x: 28, y: 28, extent: 284 } },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: "#FFF6EA",
    groundColour: "#0D1B50",
    rimColour: "#D2A64E",
    registerCenters: { large: { x: -90, y: -90 } },
    handColour: "#0F5E42",
    handLength: 92,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createCathedralShape(62, 8.5),
      createSwordShape(92, 4.8),
      {
        facets: ["#1F3C9A", "#0B1648"],
        edge: "#F6E0A4",
        edgeWidth: 1.4,
        pin: WIRE,
        hubRadius: 7,
      },
    ),
  drawBackground: (view) => [
    ...drawCloudGround(view.bounds),
    ...positionCompanion(
      view,
      () => [...drawBranch(), drawCartouche(view.date)],
      230,
      222,
    ),
    ...(view.isLarge ? drawCornerSprays(view.date) : []),
    ...drawLotus(),
  ],
  drawLockDial: () =>
    repeatAround(12, () => [
      {
        ...fillPath(createLeafPath(createPoint(0, -52), 48, 13, 0), LOCK_FAINT),
        stroke: { paint: WHITE, width: 2.6 },
      },
    ]),
  drawWallpaper: (bounds) => [
    ...drawCloudGround(bounds),
    moveNodes(-6, 30, [
      ...drawBranch(),
      moveNodes(
        0,
        -8,
        [...drawLotus(), drawBlossom(0, 0, 1.3, "#F3C53A")],
        0.56,
      ),
    ]),
  ],
});
