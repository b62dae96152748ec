/** A landscape that is day above the horizon and night below it. */
import { WHITE } from "../../primitives/colours";
import {
  createPoint,
  createRect,
  getRight,
  ORIGIN,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { createDropShadows, drawLightPool } from "../../primitives/lighting";
import { createTurnedGradient } from "../../primitives/metals";
import { createMoonPhasePath } from "../../primitives/moon";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createPolygonPath, formatPath } from "../../primitives/paths";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { drawSnailing } from "./dialMarks";
import {
  createLitGradient,
  drawDisc,
  drawMoulding,
  drawRing,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./dialShapes";
import { drawStars, getBand, listSteps } from "./grounds";
import { GOLD } from "./watchCase";

function createRidgePath(bounds: Rect, height: number, seed: number): string {
  const points = listSteps(bounds.x, getRight(bounds), 6).map((x) =>
    createPoint(
      x,
      -height *
        (0.55 +
          0.3 * Math.sin(x / 31 + seed) +
          0.15 * Math.abs(Math.sin(x / 13 + seed * 3))),
    ),
  );
  return createPolygonPath([
    createPoint(bounds.x - 6, 0),
    ...points,
    createPoint(getRight(bounds) + 6, 0),
  ]);
}

/** Bands of stratus, lit from beneath. */
function drawCloud(x: number, y: number, scale: number): SceneNode {
  const bands =
    "M-52 0Q-20 -7 6 -4T54 0Q0 3 -52 0ZM-30 -8Q-8 -17 10 -13T38 -8Q4 -6 -30 -8ZM-14 7Q16 2 62 7Q20 10 -14 7Z";
  return moveNodes(
    x,
    y,
    [
      fillPath(
        bands,
        createVerticalGradient(createRect(0, -16, 1, 26), [
          "#FFFFFFE0",
          "#FFE6C8C0",
        ]),
      ),
    ],
    scale,
  );
}

export function drawHorizon(bounds: Rect): SceneNode[] {
  const day = getBand(bounds, bounds.y, 0);
  const night = getBand(bounds, 0);
  const drawRidges = (colours: Colour[]) =>
    colours.map((colour, index) =>
      fillPath(createRidgePath(bounds, 40 - index * 13, index * 2.2), colour),
    );
  return [
    fillRect(
      bounds,
      createVerticalGradient(day, ["#58ABE0", [0.6, "#BFE2EE"], "#FFE2A8"]),
    ),
    ...drawRidges(["#8FB4CE", "#5E93A8", "#3C7480"]),
    fillRect(
      night,
      createVerticalGradient(night, ["#4B3A82", [0.4, "#1A2358"], "#070B24"]),
    ),
    ...drawStars(night, "#DDE6FF", 260),
    translateNodes(
      ORIGIN,
      drawRidges(["#23266A", "#171C52", "#0D1236"]),
      1,
      -1,
    ),
    strokePath(formatPath`M${bounds.x} 0h${bounds.width}`, "#F3D58A", 1),
  ];
}

/** An applied gold sun, with straight and flaming rays. */
export function drawAppliedSun(radius: number): SceneNode[] {
  const rays = [
    ...repeatAround(12, () => [
      fillPath("M-3 -19L0 -40V-19Z", "#FFE9A0"),
      fillPath("M3 -19L0 -40V-19Z", "#B9791A"),
    ]),
    ...repeatAround(
      12,
      () => [
        fillPath(
          "M-2.4 -19Q-4 -24 -1 -27T0 -35Q4 -30 2 -26T2.4 -19Z",
          "#D99A2B",
        ),
      ],
      15,
    ),
  ];
  return [
    moveNodes(
      0,
      0,
      [
        ...rays,
        drawDisc(
          20,
          createTurnedGradient(ORIGIN, { ...GOLD, shade: "#B9852E" }),
          createDropShadows(1),
        ),
        drawSnailing(0, 17, "#7A521833", 2.4),
        ...drawMoulding(19, 2.4, GOLD),
      ],
      radius / 20,
    ),
  ];
}

export function drawCrescent(radius: number): SceneNode[] {
  return [
    drawDisc(radius, "#C9D4FF1C"),
    drawRing(radius, "#C9D4FF44", 0.4),
    turnNodes(24, [
      fillPath(
        createMoonPhasePath(ORIGIN, radius, 5.4),
        createLitGradient(radius, [WHITE, "#B9C0D6"]),
      ),
    ]),
  ];
}

export function drawHeavens(sun: Point, moon: Point): SceneNode[] {
  return [
    drawLightPool(sun, 70, "#FFF6C8", 0.9),
    translateNodes(sun, drawAppliedSun(17)),
    drawCloud(-sun.x - 14, sun.y + 2, 1),
    drawCloud(-sun.x + 28, sun.y - 22, 0.55),
    drawLightPool(moon, 54, "#9FB0FF", 0.3),
    translateNodes(moon, drawCrescent(21)),
  ];
}
