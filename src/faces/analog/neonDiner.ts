/** Neon Diner: a chrome-rimmed clock with two neon rings, over a chequered dado beside a neon sign. */
import { createColumnsPath } from "../primitives/alignedGrids";
import { lightenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createGlow,
  createShadow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createArcPath, createRectPath } from "../primitives/paths";
import { drawText } from "../primitives/text";
import type { Colour, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { createPaintedFinish, positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawDots,
  drawNumerals,
  drawTicks,
  HOUR_LABELS,
} from "./parts/dialMarks";
import {
  drawDisc,
  drawMoulding,
  drawRing,
  moveNodes,
  turnNodes,
} from "./parts/dialShapes";
import { positionCompanion } from "./parts/dialView";
import { createChequerPath, createSparklePath, getBand } from "./parts/grounds";
import { createDauphineShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";

const PINK = "#FF3D8B";
const AQUA = "#25E6E0";
const YELLOW = "#FFC83D";

function drawWall(bounds: Rect, dadoTop: number): SceneNode[] {
  const dado = getBand(bounds, dadoTop);

  const trim = getBand(bounds, dadoTop - 7, dadoTop);
  return [
    drawLitGround(bounds, "#24173D", "#0B0818"),
    strokePath(createColumnsPath(bounds, 12), "#00000055", 1.6),
    moveNodes(1.4, 0, [
      strokePath(createColumnsPath(bounds, 12), "#FFFFFF0D", 1),
    ]),
    fillRect(dado, "#100C1A"),
    clipNodes(createRectPath(dado), [
      fillPath(createChequerPath(dado, 13), "#9B90B4"),
    ]),
    fillRect(
      trim,
      createVerticalGradient(trim, [
        "#FFD9EC",
        "#7C7794",
        "#23202F",
        "#A9E9EA",
      ]),
    ),
  ];
}

function drawTube(path: string, colour: Colour, width = 3.4): SceneNode[] {
  return [
    strokePath(path, colour, width, {
      ...ROUND_STROKE,
      shadows: createGlow(colour, 11, 1),
    }),
    strokePath(path, lightenColour(colour, 0.85), width * 0.45, ROUND_STROKE),
  ];
}

function drawNeonText(
  text: string,
  y: number,
  size: number,
  colour: Colour,
): SceneNode {
  return drawText(text, createCenteredRect(createPoint(0, y), 164, size), {
    font: "Pacifico-Regular",
    size,
    fill: lightenColour(colour, 0.85),
    stroke: { paint: colour, width: 1, join: "round" },
    shadows: createGlow(colour, 11, 1),
  });
}

function drawSign(heading: string, subheading: string): SceneNode[] {
  const board =
    "M-90 -72L84 -88Q102 -89 100 -70L90 32Q88 46 74 46L-84 42Q-98 42 -98 26L-101 -58Q-102 -71 -90 -72Z";
  return [
    drawLightPool(createPoint(0, -20), 150, PINK, 0.3),
    fillPath(board, "#150C26", createDropShadows(4, 0.6)),
    ...drawTube(board, AQUA, 2.6),
    turnNodes(-5, [
      drawNeonText(heading, -41, 34, PINK),
      drawNeonText(subheading, 8, 27, YELLOW),
    ]),
    ...drawTube(
      createSparklePath(createPoint(92, -84), 17) +
        createSparklePath(createPoint(-92, 44), 11),
      YELLOW,
      2,
    ),
  ];
}

function drawClock(): SceneNode[] {
  return [
    drawLightPool(ORIGIN, 170, PINK, 0.8),
    drawDisc(96, "#1A1226"),
    drawDisc(
      76,
      createRadialGradient(ORIGIN, 76, [
        "#FFFDF4",
        [0.7, "#F1FBF3"],
        "#8DF0E8",
      ]),
    ),
    drawTicks(60, 67, 71, "#1A1226", 0.8),
    ...drawNumerals(HOUR_LABELS, 55, {
      font: "Nunito-Black",
      size: 18,
      fill: "#1A1226",
    }),
    drawRing(39, "#E0246A", 1.4),
    drawCaption("Diner", -22, {
      font: "Pacifico-Regular",
      size: 11,
      fill: "#C81858",
    }),
    ...drawMoulding(90, 14, {
      highlight: "#FFFFFF",
      base: "#A9A6C4",
      shade: "#2A2440",
    }),
    ...drawTube(createArcPath(ORIGIN, 78.5, -176, 176), AQUA),
    ...drawTube(createArcPath(ORIGIN, 101, -176, 176), PINK, 4),
    turnNodes(45, [drawTicks(4, 96, 104, "#4C4663", 1.6)]),
  ];
}

export const neonDinerFace = defineAnalogFace({
  fallbackColours: { background: "#1A1226", foreground: "#FF8FBC" },
  font: "Nunito-Black",
  seconds: {
    font: "Nunito-Black",
    digitColour: "#C81858",
    groundColour: "#FBFCF4",
    rimColour: "#FF5CA0",
    handColour: "#E0246A",
    handLength: 70,
  },
  largeDate: { center: { x: 0, y: 23 } },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createDauphineShape(48, 6.6),
      createDauphineShape(70, 5),
      { ...createPaintedFinish("#1A1226", 6), pin: "#E0246A" },
    ),
  drawBackground: (view) => [
    ...drawWall(view.bounds, view.orientation === "tall" ? 299 : 78),
    ...positionCompanion(
      view,
      () => drawSign(view.date.weekdayName, view.date.dayAndMonthName),
      234,
      222,
    ),
    ...drawClock(),
  ],
  drawLockDial: () => [
    strokePath(
      createArcPath(ORIGIN, 96, -170, 170) + createArcPath(ORIGIN, 82, 10, 350),
      WHITE,
      5,
      { cap: "round", shadows: [createShadow(LOCK_MEDIUM, 5)] },
    ),
    drawDots(4, 66, 4.4, WHITE),
  ],
  drawWallpaper: (bounds) => [
    ...drawWall(bounds, 91),
    moveNodes(0, 0, drawSign("Open", "all night"), 0.86),
  ],
});
