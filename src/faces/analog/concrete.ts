/** Concrete: a cast disc with recessed marks, on a board-formed wall that has the date cast into it. */
import { padTwoDigits } from "../../core/time/formatting";
import { listSteps } from "../primitives/alignedGrids";
import { mixColours, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createRange,
  createRect,
  getBottom,
  getPolarPoint,
  getRight,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillPathWithHoles,
  fillRect,
} from "../primitives/nodes";
import {
  createCirclePath,
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawSpeckles, drawWoodGrain } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { createPaintedFinish, positionHands } from "./parts/dialHands";
import { drawCaption } from "./parts/dialMarks";
import {
  createDiscPath,
  createLitGradient,
  drawDisc,
  drawRing,
  getDialPoint,
  moveNodes,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawMottling, getBand, listGridCells } from "./parts/grounds";
import { createBatonShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";

const ORANGE = "#F2490C";

function drawPores(bounds: Rect, count: number): SceneNode[] {
  return [0.7, 1.3, 2.3].flatMap((width, index) => {
    const options = {
      count: Math.ceil(count / 5 ** index),
      width,
      seed: 11 + index,
    };
    return [
      moveNodes(0.3, 0.4, [
        drawSpeckles(bounds, { ...options, colour: "#FFFFFF55" }),
      ]),
      drawSpeckles(bounds, { ...options, colour: "#2B2A2877" }),
    ];
  });
}

function drawWall(bounds: Rect): SceneNode[] {
  const random = createRandom(2);
  const boards = listSteps(bounds.y, getBottom(bounds), 38).map((y, index) => {
    const board = getBand(bounds, y, y + 38);
    return clipNodes(createRectPath(board), [
      fillRect(board, mixColours("#94938E", "#A9A8A2", random())),
      drawWoodGrain(board, {
        colour: "#00000014",
        count: 16,
        width: 0.8,
        seed: index,
      }),
      drawWoodGrain(board, {
        colour: "#FFFFFF12",
        count: 10,
        width: 1.2,
        seed: index + 40,
      }),
      fillRect({ ...board, height: 1 }, "#00000044"),
      fillRect({ ...board, y: y + 1, height: 0.7 }, "#FFFFFF33"),
    ]);
  });
  return [
    ...boards,
    ...drawMottling(bounds, "#2B2A28", 0.1, 50, 6),
    ...drawPores(bounds, 400),
  ];
}

function drawTieHole(x: number, y: number): SceneNode {
  return moveNodes(x, y, [
    drawDisc(6.5, createLitGradient(6.5, ["#2E2D2B", "#B9B8B2"])),
    drawDisc(3.6, "#262523"),
  ]);
}

function drawRecess(path: string): SceneNode[] {
  return [
    moveNodes(0.6, 0.8, [fillPath(path, "#FFFFFFBB")]),
    fillPath(path, "#45443F"),
    clipNodes(path, [moveNodes(2, 2.6, [fillPath(path, "#94928B")])]),
  ];
}

function createMarksPath(): string {
  return createRange(12)
    .map((hour) => {
      const degrees = hour * 30;
      const getCorner = (radius: number, side: number) =>
        getPolarPoint(getDialPoint(radius, degrees), side, degrees + 90);
      return hour % 3 === 0
        ? createPolygonPath([
            getCorner(93, -5),
            getCorner(93, 5),
            getCorner(64, 5),
            getCorner(64, -5),
          ])
        : createCirclePath(getDialPoint(84, degrees), 5);
    })
    .join("");
}

function drawCastDisc(): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 206);
  return [
    moveNodes(2, 3, [drawDisc(101, "#5B5A56", createDropShadows(7, 0.6))]),
    drawDisc(102, createLitGradient(102, ["#F6F5F0", "#84827C"])),
    clipNodes(createDiscPath(100), [
      drawDisc(100, createLitGradient(100, ["#EAE8E2", "#C9C7C0"])),
      ...drawMottling(frame, "#77756E", 0.16, 30, 1),
      ...drawMottling(frame, WHITE, 0.2, 24, 9),
      ...drawPores(frame, 420),
    ]),
    drawDisc(
      52,
      createLitGradient(52, ["#00000040", [0.55, "#00000008"], "#FFFFFF55"]),
    ),
    drawRing(52, createLitGradient(52, ["#00000055", "#FFFFFFCC"]), 0.9),
    ...drawRecess(createMarksPath()),
  ];
}

function drawCastDate(date: DialDate): SceneNode[] {
  const style = { font: "Inter-Black", size: 138, letterSpacing: -4 } as const;
  const text = padTwoDigits(date.day);
  return [
    moveNodes(1.2, -17.5, [
      drawCaption(text, 0, { ...style, fill: "#E4E2DB" }),
    ]),
    moveNodes(-1.4, -21, [drawCaption(text, 0, { ...style, fill: "#141413" })]),
    drawCaption(text, -19, {
      ...style,
      fill: createDiagonalGradient(createCenteredRect(ORIGIN, 170, 130), [
        "#1B1A19",
        "#302F2C",
      ]),
    }),
    fillRect(createRect(-84, 46, 168, 26), ORANGE, 1, createDropShadows(1.5)),
    drawCaption(`${date.weekdayCode}  /  ${date.monthCode}`, 59, {
      font: "Inter-Black",
      size: 17,
      letterSpacing: 3,
      fill: "#141413",
    }),
  ];
}

/** A wedge of sunlight across the wall. */
function drawSunlight(bounds: Rect): SceneNode {
  const right = getRight(bounds);
  return fillPath(
    formatPath`M${right - 250} ${bounds.y}H${right - 90}l${bounds.height * 0.7} ${bounds.height}h-160Z`,
    "#FFF3D626",
  );
}

export const concreteFace = defineAnalogFace({
  fallbackColours: { background: "#CFCDC6", foreground: "#1D1C1B" },
  font: "Inter-Black",
  seconds: {
    font: "Inter-Bold",
    digitColour: "#1D1C1B",
    groundColour: "#D3D1CB",
    rimColour: "#9C9A95",
    registerCenters: { wide: { x: 118, y: 92 } },
    handColour: "#3A3936",
    handLength: 90,
  },
  largeDate: { center: { x: 0, y: 33 } },
  listHands: ({ localDateTime }) => {
    const [hour, minute] = positionHands(
      localDateTime,
      createBatonShape(58, 5.4),
      createBatonShape(90, 3.8),
      createPaintedFinish("#1D1C1B", 8),
    );
    return [
      hour,
      {
        ...minute,
        finish: { facets: [ORANGE, "#D63C05"], pin: "#1D1C1B", hubRadius: 6.4 },
      },
    ];
  },
  drawBackground: (view) => [
    ...drawWall(view.bounds),
    ...[-92, 92, 328].flatMap((x) =>
      [-94, 94, 322].map((y) => drawTieHole(x, y)),
    ),
    drawSunlight(view.bounds),
    ...positionCompanion(view, () => drawCastDate(view.date)),
    ...drawCastDisc(),
  ],
  drawLockDial: () => [
    fillPathWithHoles(createDiscPath(102) + createDiscPath(52), LOCK_FAINT),
    fillPath(createMarksPath(), WHITE),
  ],
  drawWallpaper: (bounds) => [
    ...drawWall(bounds),
    ...listGridCells(bounds, 140, 152).map(({ x, y }) =>
      drawTieHole(x + 70, y + 19),
    ),
    drawSunlight(bounds),
    moveNodes(44, 60, drawCastDisc(), 1.1),
  ],
});
