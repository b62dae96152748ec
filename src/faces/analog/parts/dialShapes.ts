/** Discs, rings and their lighting, centred on the origin. */
import { BLACK, TRANSPARENT, WHITE, withAlpha } from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  getPolarPoint,
  ORIGIN,
} from "../../primitives/geometry";
import type { Stops } from "../../primitives/gradients";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawInnerShadow,
} from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import { createTurnedGradient } from "../../primitives/metals";
import type { StrokeOptions } from "../../primitives/nodes";
import {
  fillCircle,
  fillPath,
  rotateNodes,
  strokeCircle,
  translateNodes,
} from "../../primitives/nodes";
import {
  createCirclePath,
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import type {
  Colour,
  Gradient,
  Paint,
  Point,
  Rect,
  SceneNode,
  Shadow,
} from "../../scene";

export function moveNodes(
  x: number,
  y: number,
  nodes: SceneNode[],
  scale = 1,
): SceneNode {
  return translateNodes(createPoint(x, y), nodes, scale);
}

export function turnNodes(degrees: number, nodes: SceneNode[]): SceneNode {
  return rotateNodes(ORIGIN, degrees, nodes);
}

/** Returns `nodes` and their reflection in the vertical axis. */
export function mirrorNodes(nodes: SceneNode[]): SceneNode[] {
  return [...nodes, translateNodes(ORIGIN, nodes, -1)];
}

/** Repeats art that is drawn at 12 o'clock `count` times around the dial. */
export function repeatAround(
  count: number,
  draw: (index: number) => SceneNode[],
  startDegrees = 0,
): SceneNode[] {
  return createRange(count).map((index) =>
    turnNodes(startDegrees + (index * 360) / count, draw(index)),
  );
}

export function getDialPoint(radius: number, degrees: number): Point {
  return getPolarPoint(ORIGIN, radius, degrees);
}

export function createDiscPath(radius: number): string {
  return createCirclePath(ORIGIN, radius);
}

/** Returns a closed path through `count` points at the radius that `getRadius` gives for each. */
export function createPolarPath(
  count: number,
  getRadius: (degrees: number, index: number) => number,
  startDegrees = 0,
): string {
  return createPolygonPath(
    createRange(count).map((index) => {
      const degrees = startDegrees + (index * 360) / count;
      return getDialPoint(getRadius(degrees, index), degrees);
    }),
  );
}

/** Returns a ring of `count` arcs that bulge outwards from `radius`. A `flatness` of 1 gives semicircles. */
export function createScallopPath(
  count: number,
  radius: number,
  flatness = 1.3,
): string {
  const arcRadius = radius * Math.sin(Math.PI / count) * flatness;
  const getCusp = (index: number) =>
    getDialPoint(radius, ((index + 0.5) * 360) / count);
  const arcs = createRange(count).map(
    (index) =>
      formatPath`A${arcRadius} ${arcRadius} 0 0 1 ${getCusp(index + 1)}`,
  );
  return formatPath`M${getCusp(0)}${arcs.join("")}Z`;
}

/** Runs from the lit upper left of a disc to its lower right. */
export function createLitGradient(radius: number, stops: Stops): Gradient {
  return createDiagonalGradient(
    createCenteredRect(ORIGIN, radius * 1.42),
    stops,
  );
}

/** Shades a disc as a dome. */
export function createDomeGradient(radius: number, stops: Stops): Gradient {
  return createRadialGradient(
    createPoint(-radius * 0.35, -radius * 0.4),
    radius * 1.5,
    stops,
  );
}

export function drawDisc(
  radius: number,
  paint: Paint,
  shadows?: Shadow[],
): SceneNode {
  return fillCircle(ORIGIN, radius, paint, shadows);
}

export function drawRing(
  radius: number,
  paint: Paint,
  width: number,
  options?: StrokeOptions,
): SceneNode {
  return strokeCircle(ORIGIN, radius, paint, width, options);
}

export function drawSphere(
  center: Point,
  radius: number,
  { highlight, base, shade }: Metal,
  elevation = 0,
): SceneNode {
  return translateNodes(center, [
    drawDisc(
      radius,
      createDomeGradient(radius, [highlight, [0.4, base], shade]),
      elevation > 0 ? createDropShadows(elevation) : undefined,
    ),
  ]);
}

/** The shadow that a rim of height `depth` casts on the dial inside it. */
export function drawRimShadow(
  radius: number,
  depth = 6,
  alpha = 0.4,
): SceneNode {
  const gradientRadius = radius + depth * 0.45;
  return drawDisc(
    radius,
    createRadialGradient(
      createPoint(depth * 0.25, depth * 0.4),
      gradientRadius,
      [
        [1 - (depth * 1.3) / gradientRadius, TRANSPARENT],
        [1 - (depth * 0.6) / gradientRadius, withAlpha(BLACK, alpha * 0.3)],
        [1, withAlpha(BLACK, alpha)],
      ],
    ),
  );
}

/** The crescent of window light on a domed crystal. */
export function drawCrystal(radius: number, alpha = 0.2): SceneNode {
  const start = getDialPoint(radius, 245);
  return fillPath(
    formatPath`M${start}A${radius} ${radius} 0 0 1 ${getDialPoint(radius, 35)}A${radius * 1.7} ${radius * 1.7} 0 0 0 ${start}Z`,
    createLitGradient(radius, [
      [0, withAlpha(WHITE, alpha)],
      [0.36, withAlpha(WHITE, alpha * 0.12)],
    ]),
  );
}

/** A half-round polished moulding whose centre line is at `radius`. */
export function drawMoulding(
  radius: number,
  width: number,
  metal: Metal,
): SceneNode[] {
  const { highlight, base, shade } = metal;
  return [
    drawRing(radius, createTurnedGradient(ORIGIN, metal), width),
    drawRing(
      radius + width * 0.36,
      createLitGradient(radius, [highlight, base, shade, shade]),
      width * 0.28,
    ),
    drawRing(
      radius - width * 0.36,
      createLitGradient(radius, [shade, shade, base, highlight]),
      width * 0.28,
    ),
    drawRing(
      radius + width * 0.08,
      createLitGradient(radius, [
        withAlpha(WHITE, 0.8),
        [0.3, withAlpha(WHITE, 0)],
      ]),
      width * 0.16,
    ),
  ];
}

/** A window cut in the dial. */
export function drawAperture(
  frame: Rect,
  colour: Colour,
  radius = 2,
): SceneNode[] {
  const outline = createRectPath(frame, radius);
  return [
    fillPath(outline, colour),
    drawInnerShadow(outline, frame, 1.6),
    drawBevel(outline, frame, 1, -0.55),
  ];
}
