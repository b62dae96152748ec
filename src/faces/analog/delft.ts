/** Delft: a scalloped blue and white plate on a wall of hand-painted tiles. */
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  offsetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { createDropShadows, drawBevel } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  groupNodes,
  strokePath,
} from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import type { Colour, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import { drawCaption, drawNumerals, HOUR_LABELS } from "./parts/dialMarks";
import {
  createDomeGradient,
  createLitGradient,
  createScallopPath,
  drawCrystal,
  drawDisc,
  drawRimShadow,
  drawRing,
  mirrorNodes,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { createLeafPath } from "./parts/furniture";
import { drawFalloff, listGridCells } from "./parts/grounds";
import { createLeafShape, createTrefoilShape } from "./parts/handShapes";

const COBALT = "#1B3A94";
const WASH = "#5C7FCB";
const PALE_WASH = "#B9CBEC";
const TILE_SIZE = 74;

function drawTulip(): SceneNode[] {
  return [
    strokePath("M0 22V-4", COBALT, 1.2),
    ...mirrorNodes([
      fillPath("M0 21Q-4 4 -17 0Q-12 16 0 21Z", WASH),
      strokePath("M0 21Q-7 8 -17 0", COBALT, 0.7),
      fillPath("M0 -3C-12 -4 -8 -14 -12 -21Q-1 -17 0 -3Z", COBALT),
    ]),
    fillPath("M0 -4Q-8 -14 0 -25Q8 -14 0 -4Z", WASH),
  ];
}

function drawWindmill(): SceneNode[] {
  return [
    fillPath("M-26 19Q-10 12 6 16T26 18Q4 27 -26 19Z", PALE_WASH),
    fillPath("M-9 17L-5 -5Q0 -12 5 -5L9 17Z", WASH),
    fillPath("M9 17L5 -5L2 -7L4 17ZM-3 17v-6h4v6Z", COBALT),
    moveNodes(
      0,
      -6,
      repeatAround(
        4,
        () => [
          strokePath("M0 0V-22h5V-6H0M0 -10h5M0 -14h5M0 -18h5", COBALT, 0.8),
        ],
        32,
      ),
    ),
    strokePath(
      "M-22 21h14M2 23h16M14 16v-5m3 5v-5m3 6v-5M13 13h9M-24 -14q2 -2 4 0q2 -2 4 0",
      COBALT,
      0.7,
    ),
  ];
}

function drawShip(): SceneNode[] {
  return [
    fillPath("M-2 8V-22Q-14 -12 -19 7Z", PALE_WASH),
    fillPath("M1 8V-17L12 -21Q20 -6 18 7Z", WASH),
    fillPath("M-22 8Q0 13 21 8L16 17H-14ZM0 -26l9 1.5l-9 2Z", COBALT),
    strokePath(
      "M0 10V-26M-2 -22Q-14 -12 -19 7M-26 19q4 -3 8 0t8 0t8 0t8 0t8 0t8 0M-14 23q4 -3 8 0t8 0t8 0",
      COBALT,
      0.8,
    ),
  ];
}

function drawTile(
  x: number,
  y: number,
  tint: Colour,
  motif: SceneNode[],
): SceneNode {
  const frame = createCenteredRect(ORIGIN, TILE_SIZE - 1.4);
  return moveNodes(x, y, [
    fillRect(frame, createDiagonalGradient(frame, [WHITE, tint]), 2),
    ...repeatAround(
      4,
      () => [
        fillPath(
          "M0 -50q-6 4 -3 8q-6 -2 -6 3q5 3 7 -1L0 -35L2 -40q2 4 7 1q0 -5 -6 -3q3 -4 -3 -8Z",
          WASH,
        ),
      ],
      45,
    ),
    ...motif,
    drawBevel(createRectPath(frame, 2), frame, 1.2, 0.25),
  ]);
}

/** `getMotif` may override the picture on a tile. */
function drawTiledWall(
  bounds: Rect,
  getMotif: (column: number, row: number) => SceneNode[] | undefined,
): SceneNode[] {
  const motifs = [drawWindmill(), drawTulip(), drawShip()];
  return [
    fillRect(bounds, "#A9A69A"),
    ...listGridCells(
      offsetRect(bounds, TILE_SIZE / 2, TILE_SIZE / 2),
      TILE_SIZE,
    ).map(({ x, y, column, row }) =>
      drawTile(
        x,
        y,
        ["#E4E6E0", "#E9E5D6", "#DDE3E6", "#ECEBE3"][
          Math.abs(column * 3 + row) % 4
        ],
        getMotif(column, row) ?? motifs[Math.abs(column + 2 * row + 300) % 3],
      ),
    ),
  ];
}

function drawPlate(): SceneNode[] {
  const sprig = [
    fillPath(
      [-72, 72]
        .map((degrees) => createLeafPath(createPoint(0, -87), 15, 2.8, degrees))
        .join("") + createLeafPath(createPoint(0, -86), 15, 3.4, 0),
      PALE_WASH,
    ),
    strokePath(
      "M0 -86Q-8 -84 -8 -95q0 -4 -4 -3M0 -86Q8 -84 8 -95q0 -4 4 -3",
      WHITE,
      0.7,
    ),
  ];
  return [
    fillPath(
      createScallopPath(24, 101),
      "#F4F5F2",
      createDropShadows(6, 0.6, "#0A1230"),
    ),
    fillPath(
      createScallopPath(24, 98.5),
      createLitGradient(100, ["#16307E", "#2B4FB0"]),
    ),
    ...repeatAround(12, () => sprig, 15),
    ...repeatAround(12, () => [
      moveNodes(0, -93, [
        fillPath(createScallopPath(6, 5, 1), WHITE),
        drawDisc(2, COBALT),
      ]),
    ]),
    drawDisc(81, createDomeGradient(81, [WHITE, "#E7EBEE"])),
    strokePath(createScallopPath(60, 76.5, 1), WASH, 0.8),
    drawRimShadow(81, 9, 0.2),
    drawCrystal(100, 0.24),
  ];
}

function drawDateTile(text: string, size: number): SceneNode[] {
  return [
    drawDisc(29, COBALT),
    drawRing(26.5, PALE_WASH, 0.7),
    drawCaption(text, 0, { font: "Fraunces-SemiBold", size, fill: WHITE }),
  ];
}

function drawBackground({ bounds, orientation, date }: DialView): SceneNode[] {
  const dateTiles = [
    drawDateTile(date.weekdayCode, 18),
    ...date.dayAndMonthCode
      .split(" ")
      .map((text) => drawDateTile(text, text === date.dayText ? 32 : 18)),
  ];
  const getMotif = (column: number, row: number) => {
    if (Math.abs(column) < 2 && Math.abs(row) < 2) {
      return [];
    }
    if (orientation === "wide") {
      return row === 0 ? dateTiles[column - 2] : undefined;
    }
    return row === 3 ? dateTiles[column + 1] : undefined;
  };
  return [
    ...drawTiledWall(bounds, getMotif),
    drawFalloff(bounds, 0.16),
    ...drawPlate(),
    ...drawNumerals(HOUR_LABELS, 62, {
      font: "Fraunces-SemiBold",
      size: 19,
      fill: COBALT,
    }),
    groupNodes([moveNodes(0, -22, drawWindmill(), 0.8)], { opacity: 0.5 }),
  ];
}

export const delftFace = defineAnalogFace({
  fallbackColours: { background: "#F4F5F2", foreground: COBALT },
  font: "Fraunces-SemiBold",
  framing: { wideCenterX: 108, tallCenterY: 108, extent: 226 },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: COBALT,
    groundColour: "#F3F5F7",
    rimColour: "#2748A8",
    handColour: "#D9731F",
    handLength: 76,
  },
  largeDate: { center: { x: 0, y: 32 } },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createTrefoilShape(50, 7.4),
      createLeafShape(76, 3.8),
      { facets: ["#24243A", "#0B0B18"], pin: "#D9A545" },
    ),
  drawBackground,
  drawLockDial: () => [
    strokePath(createScallopPath(24, 94), WHITE, 3),
    ...repeatAround(12, () => [
      fillPath(
        "M0 -68C-12 -70 -8 -80 -9 -86L-3 -81L0 -89L3 -81L9 -86C8 -80 12 -70 0 -68Z",
        WHITE,
      ),
    ]),
  ],
  drawWallpaper: (bounds) => [
    ...drawTiledWall(bounds, (_column, row) => (row < -1 ? [] : undefined)),
    drawFalloff(bounds, 0.16),
    moveNodes(
      0,
      20,
      [...drawPlate(), moveNodes(0, 4, drawWindmill(), 2.3)],
      0.8,
    ),
  ],
});
