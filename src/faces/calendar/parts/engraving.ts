/** Leaves, petals and stems in the manner of a tinted engraving: a wash, an outline and hatching. */
import { darkenColour, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  getPolarPoint,
} from "../../primitives/geometry";
import {
  fillCircle,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createCirclePath, formatPath } from "../../primitives/paths";
import type { Colour, PathNode, Point, SceneNode } from "../../scene";

export const ENGRAVING_INK = "#2C3323";
export const LEAF_GREEN = "#8FA866";

/** The base, the direction from 12 o'clock and the length of a leaf or a flower. */
export type Sprout = [x: number, y: number, degrees: number, length: number];

/** Leaf outlines, 100 long, that point up from (0, 0). */
const LEAF_OUTLINES = {
  blade: "M0 0C-9-30-8-70 6-100 5-70 9-30 0 0Z",
  lance: "M0 0C-22-25-16-70 2-100 14-68 20-25 0 0Z",
  oval: "M0 0C-38-14-34-66 0-100 34-66 38-14 0 0Z",
  petal: "M0 0C-46-40-52-104-12-100L0-94 12-100C52-104 46-40 0 0Z",
  oak: "M0 0C-8-10-24-14-18-26-40-32-36-48-20-48-42-62-30-76-15-70-24-90-8-100 0-100 8-100 24-90 15-70 30-76 42-62 20-48 36-48 40-32 18-26 24-14 8-10 0 0Z",
  holly:
    "M0 0Q-8-16-27-16-18-34-36-44-18-54-28-74-6-76 0-100 6-76 28-74 18-54 36-44 18-34 27-16 8-16 0 0Z",
};

export type LeafShape = keyof typeof LEAF_OUTLINES;

const HATCH_WIDTHS: Record<LeafShape, number> = {
  blade: 4,
  lance: 11,
  oval: 23,
  petal: 22,
  oak: 19,
  holly: 20,
};

export function drawWash(
  path: string,
  colour: Colour,
  lineWidth = 0.5,
): PathNode {
  return {
    ...strokePath(path, ENGRAVING_INK, lineWidth, ROUND_STROKE),
    fill: colour,
  };
}

/** Positions `nodes`, drawn 100 long and pointing up from (0, 0). */
export function drawAtSprout(
  [x, y, degrees, length]: Sprout,
  nodes: SceneNode[],
): SceneNode {
  return rotateNodes(createPoint(x, y), degrees, [
    translateNodes(createPoint(x, y), nodes, length / 100),
  ]);
}

export function drawLeaves(
  shape: LeafShape,
  sprouts: Sprout[],
  colour: Colour = LEAF_GREEN,
): SceneNode[] {
  return sprouts.map((sprout) => {
    const length = sprout[3];
    const lineCount = Math.round(length / 2.4);
    const hatching = createRange(lineCount).map((index) => {
      const fraction = (index + 0.5) / lineCount;
      const reach =
        HATCH_WIDTHS[shape] * Math.sin(Math.PI * (0.12 + 0.8 * fraction));
      return formatPath`M0 ${-78 * fraction}l${reach} ${-reach * 0.6}${index % 3 ? "" : formatPath`M0 ${-78 * fraction}l${-reach} ${-reach * 0.6}`}`;
    });
    return drawAtSprout(sprout, [
      drawWash(LEAF_OUTLINES[shape], colour, 50 / length),
      strokePath(
        `M0 0V-84${hatching.join("")}`,
        withAlpha(ENGRAVING_INK, shape === "petal" ? 0.3 : 0.65),
        28 / length,
      ),
    ]);
  });
}

export function drawStems(
  path: string,
  colour: Colour = LEAF_GREEN,
  width = 1.3,
): SceneNode[] {
  return [
    strokePath(path, ENGRAVING_INK, width + 0.9, ROUND_STROKE),
    strokePath(path, colour, width, ROUND_STROKE),
  ];
}

/** A flower seen from the front. */
export function drawRosette(
  center: Point,
  radius: number,
  petalCount: number,
  shape: LeafShape,
  colour: Colour,
): SceneNode[] {
  return drawLeaves(
    shape,
    createRange(petalCount).map((index) => [
      center.x,
      center.y,
      12 + (index * 360) / petalCount,
      radius,
    ]),
    colour,
  );
}

/** A flower seen from the side: two outer petals and one in front. */
export function drawCup(
  [x, y, degrees, length]: Sprout,
  spreadDegrees: number,
  shape: LeafShape,
  colour: Colour,
): SceneNode[] {
  return [
    ...drawLeaves(
      shape,
      [-1, 1].map((side) => [x, y, degrees + side * spreadDegrees, length]),
      darkenColour(colour, 0.08),
    ),
    ...drawLeaves(shape, [[x, y, degrees, length * 0.96]], colour),
  ];
}

export function drawSeedHead(
  center: Point,
  radius: number,
  colour: Colour,
): SceneNode[] {
  const seeds = createRange(Math.round(radius * radius * 0.9))
    .map(
      (index) =>
        formatPath`M${getPolarPoint(center, Math.sqrt(index + 0.5), index * 137.5)}h.01`,
    )
    .join("");
  return [
    drawWash(createCirclePath(center, radius), colour),
    strokePath(seeds, ENGRAVING_INK, 0.75, ROUND_STROKE),
  ];
}

export function drawBerries(
  centers: number[][],
  radius: number,
  colour: Colour,
): SceneNode[] {
  return centers.flatMap(([x, y]) => [
    drawWash(createCirclePath(createPoint(x, y), radius), colour),
    fillCircle(
      createPoint(x - radius * 0.3, y - radius * 0.35),
      radius * 0.25,
      "#FFFFFFB0",
    ),
  ]);
}
