/** Radar's console, scope and readout panel. */
import { padTwoDigits } from "../../../core/time/formatting";
import { BLACK, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  getCenter,
  ORIGIN,
} from "../../primitives/geometry";
import { createRadialGradient } from "../../primitives/gradients";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../../primitives/lighting";
import { drawBezel, METALS } from "../../primitives/metals";
import { fillCircle, ROUND_STROKE, strokePath } from "../../primitives/nodes";
import {
  createArcPath,
  createCirclePath,
  createTickPath,
} from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import { drawDialLabels, drawLabel } from "../../primitives/text";
import { drawSpeckles } from "../../primitives/textures";
import type { Rect, SceneNode } from "../../scene";
import { drawDialGlass } from "./dial";
import { drawKnob, drawSurround, drawWindow } from "./panel";

export const FONT = "IBMPlexMono-SemiBold";
export const PHOSPHOR = "#5CFF9D";
export const SCOPE_RADIUS = 70;
const TIME_WINDOW = { x: -78, y: -66, width: 156, height: 84 };
export const HEADING_WINDOW = { x: -78, y: 32, width: 78, height: 28 };

export function drawConsole(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#66705F", "#283027"),
    drawSpeckles(bounds, {
      colour: "#0A100A38",
      count: 1600,
      width: 0.9,
      seed: 6,
    }),
  ];
}

/** Echoes from a coast to the west and an island to the north-east, as short arcs along the sweep. */
function drawCoastReturns(): SceneNode {
  const random = createRandom(11);
  const createEcho = (radius: number, degrees: number) =>
    createArcPath(ORIGIN, radius, degrees, degrees + random(2, 7));
  const coast = createRange(170).map(() => {
    const degrees = random(195, 325);
    const shoreRadius =
      37 + 6 * Math.sin(degrees / 9) + ((degrees - 258) / 15) ** 2;
    return createEcho(shoreRadius + 16 * random() ** 2, degrees);
  });
  const island = createRange(26).map(() =>
    createEcho(random(32, 41), random(48, 66)),
  );
  return strokePath(
    [...coast, ...island].join(""),
    withAlpha(PHOSPHOR, 0.26),
    1.5,
    ROUND_STROKE,
  );
}

export function drawScope(): SceneNode[] {
  const rings = [17, 34, 51]
    .map((radius) => createCirclePath(ORIGIN, radius))
    .join("");
  const labels = createRange(12).map((index) => padTwoDigits(index * 3));
  return [
    fillCircle(ORIGIN, 80, BLACK, createDropShadows(3.5, 0.7)),
    fillCircle(
      ORIGIN,
      74,
      createRadialGradient(ORIGIN, 74, [
        "#0D4A2A",
        [0.7, "#062B18"],
        "#02130A",
      ]),
    ),
    drawCoastReturns(),
    strokePath(
      rings + createTickPath(ORIGIN, 0, 51, { count: 12 }),
      withAlpha(PHOSPHOR, 0.3),
      0.45,
    ),
    strokePath(
      createTickPath(ORIGIN, 67, SCOPE_RADIUS, { count: 60 }),
      withAlpha(PHOSPHOR, 0.7),
      0.6,
    ),
    strokePath(
      createTickPath(ORIGIN, 64, SCOPE_RADIUS, { count: 12 }),
      PHOSPHOR,
      1.2,
    ),
    ...drawDialLabels(labels, ORIGIN, 58, {
      font: FONT,
      size: 6.5,
      fill: withAlpha(PHOSPHOR, 0.8),
    }),
    ...drawDialGlass(72, 0.14),
    ...drawBezel(ORIGIN, 80, 8.5, METALS.gunmetal),
    strokePath(
      createTickPath(ORIGIN, 76.5, 79.5, { count: 120 }),
      "#00000080",
      0.9,
    ),
  ];
}

export function drawPanel(): SceneNode[] {
  const glow = drawLightPool(getCenter(TIME_WINDOW), 90, PHOSPHOR, 0.16);
  return [
    ...[TIME_WINDOW, HEADING_WINDOW].flatMap((rect) => [
      ...drawSurround(rect, 5, 3, METALS.gunmetal),
      ...drawWindow(rect, 5, "#03180D", [glow]),
    ]),
    ...["GAIN", "RANGE"].flatMap((label, index) => [
      ...drawKnob(
        createPoint(26 + index * 38, 43),
        12.5,
        METALS.gunmetal,
        index * 95 - 50,
      ),
      drawLabel(label, createPoint(26 + index * 38, 65), {
        font: FONT,
        size: 6.5,
        letterSpacing: 0.8,
        fill: "#E6E9D8",
      }),
    ]),
  ];
}
