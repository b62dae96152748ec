/** Polished marble and its veins. */
import { listSteps } from "../../primitives/alignedGrids";
import { WHITE, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
  getRight,
} from "../../primitives/geometry";
import { createHorizontalGradient } from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
  drawLitGround,
} from "../../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import { createLinePath } from "../../primitives/paths";
import type { Random } from "../../primitives/random";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { drawFalloff, drawMottling } from "./grounds";

/** A crack that wanders from `start` and forks until `depth` runs out. */
function listVeins(
  random: Random,
  start: Point,
  degrees: number,
  stepCount: number,
  depth: number,
): { path: string; depth: number }[] {
  const points = [start];
  const branches = [];
  let drift = 0;
  for (let step = 0; step < stepCount; step += 1) {
    drift = drift * 0.8 + random(-26, 26);
    const point = getPolarPoint(points[step], random(2.5, 7), degrees + drift);
    points.push(point);
    if (depth > 0 && random() < 0.07) {
      branches.push(
        ...listVeins(
          random,
          point,
          degrees + random(-55, 55),
          Math.ceil(stepCount * 0.4),
          depth - 1,
        ),
      );
    }
  }
  return [{ path: createLinePath(...points), depth }, ...branches];
}

export function drawVeins(
  bounds: Rect,
  colour: Colour,
  count: number,
  seed: number,
): SceneNode[] {
  const random = createRandom(seed);
  const veins = createRange(count).flatMap((index) =>
    listVeins(
      random,
      createPoint(
        bounds.x +
          (bounds.width + bounds.height * 0.7) * ((index + random()) / count) -
          bounds.height * 0.7,
        bounds.y,
      ),
      138,
      Math.ceil(bounds.height / 3),
      2,
    ),
  );
  const getPath = (depth: number) =>
    veins
      .filter((vein) => vein.depth === depth)
      .map(({ path }) => path)
      .join("");
  return [
    strokePath(getPath(2), withAlpha(colour, 0.1), 2.6, {
      join: "round",
      shadows: [createShadow(withAlpha(colour, 0.5), 9, 2, 0)],
    }),
    ...[0.18, 0.3, 0.5].map((alpha, depth) =>
      strokePath(getPath(depth), withAlpha(colour, alpha), 0.35 + depth * 0.2, {
        join: "round",
      }),
    ),
  ];
}

export function drawFlutedWall(bounds: Rect): SceneNode[] {
  return [
    ...listSteps(bounds.x, getRight(bounds), 16).map((x) => {
      const flute = createRect(x, bounds.y, 16.3, bounds.height);
      return fillRect(
        flute,
        createHorizontalGradient(flute, [
          "#CFC9C1",
          [0.45, "#ECE8E2"],
          [0.86, "#FDFCF9"],
          [0.94, WHITE],
          "#E4DFD8",
        ]),
      );
    }),
    ...drawVeins(bounds, "#7C766F", 4, 3),
    drawFalloff(bounds, 0.14),
  ];
}

export function drawGreenStone(
  outline: string,
  frame: Rect,
  seed: number,
): SceneNode[] {
  return [
    fillPath(outline, "#0A241C", createDropShadows(5, 0.5)),
    clipNodes(outline, [
      drawLitGround(frame, "#1B5443", "#071F18"),
      ...drawMottling(frame, "#3F8F72", 0.26, 30, seed),
      ...drawMottling(frame, "#02100C", 0.45, 26, seed + 1),
      ...drawVeins(frame, "#D9F0E4", 6, seed),
      drawGlassReflection(outline, frame, 0.13),
      drawBevel(outline, frame, 3.4, 0.5),
    ]),
  ];
}
