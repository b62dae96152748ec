/** Crowns, lugs, straps and chains. Straps run vertically; `orientStrap` turns them for the wide layout. */
import { createColumnsPath } from "../../primitives/alignedGrids";
import {
  BLACK,
  darkenColour,
  lightenColour,
  withAlpha,
} from "../../primitives/colours";
import {
  createCenteredRect,
  createRect,
  getBottom,
  getRight,
  ORIGIN,
} from "../../primitives/geometry";
import { createHorizontalGradient } from "../../primitives/gradients";
import { createDropShadows, drawBevel } from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import { createPolishedGradient } from "../../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  groupNodes,
  strokePath,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import type { Colour, Gradient, Rect, SceneNode } from "../../scene";
import type { DialView } from "./dialView";
import { drawGrain } from "./grounds";

export const GOLD: Metal = {
  highlight: "#FFF4C9",
  base: "#D8AC52",
  shade: "#7A5218",
};

/** Lays a vertical strap across the wide layout. `draw` receives the strap's length on each side of the dial. */
export function orientStrap(
  { orientation, bounds }: DialView,
  draw: (length: number) => SceneNode[],
): SceneNode {
  const length =
    Math.max(-bounds.x, getRight(bounds), -bounds.y, getBottom(bounds)) + 10;
  // Swapping the axes keeps the light at the upper left.
  return groupNodes(
    draw(length),
    orientation === "wide" ? { transform: [0, 1, 1, 0, 0, 0] } : {},
  );
}

/** Shades a vertical cylinder. */
export function createCylinderGradient(
  frame: Rect,
  { highlight, base, shade }: Metal,
): Gradient {
  return createHorizontalGradient(frame, [
    base,
    [0.25, highlight],
    [0.5, base],
    [0.82, shade],
    base,
  ]);
}

/** A fluted crown at 12 o'clock, whose base is `radius` from the centre. */
export function drawCrown(
  radius: number,
  width: number,
  height: number,
  metal: Metal,
  cornerRadius = 3,
): SceneNode[] {
  const frame = createRect(-width / 2, -radius - height, width, height);
  return [
    fillRect(createRect(-width / 4, -radius - 1, width / 2, 8), metal.shade),
    fillRect(
      frame,
      createCylinderGradient(frame, metal),
      cornerRadius,
      createDropShadows(2),
    ),
    clipNodes(createRectPath(frame, cornerRadius), [
      strokePath(createColumnsPath(frame, 2.6), withAlpha(BLACK, 0.42), 0.8),
    ]),
  ];
}

export function drawLugs(metal: Metal, strapHalfWidth = 52): SceneNode[] {
  const createSide = (sign: number) =>
    formatPath`M${sign * strapHalfWidth} -124h${sign * 10}Q${sign * (strapHalfWidth + 16)} -84 ${sign * 92} -44V44Q${sign * (strapHalfWidth + 16)} 84 ${sign * (strapHalfWidth + 10)} 124h${-sign * 10}Z`;
  const outline = createSide(1) + createSide(-1);
  const frame = createCenteredRect(ORIGIN, 190, 248);
  return [
    fillPath(
      outline,
      createPolishedGradient(frame, metal),
      createDropShadows(3),
    ),
    drawBevel(outline, frame, 1.2, 0.6),
  ];
}

export function drawLeatherStrap(
  length: number,
  colour: Colour,
  threadColour: Colour,
): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 102, 2 * length);
  const seams = formatPath`M-43 ${-length}V${length}M43 ${-length}V${length}`;
  return [
    fillRect(
      frame,
      createHorizontalGradient(frame, [
        darkenColour(colour, 0.5),
        [0.04, lightenColour(colour, 0.12)],
        [0.09, darkenColour(colour, 0.15)],
        [0.25, lightenColour(colour, 0.08)],
        [0.8, darkenColour(colour, 0.15)],
        [0.92, darkenColour(colour, 0.35)],
        [0.96, darkenColour(colour, 0.15)],
        darkenColour(colour, 0.65),
      ]),
      0,
      createDropShadows(4, 0.5),
    ),
    ...drawGrain(frame, 0.14, 1.1, 600),
    strokePath(seams, withAlpha(BLACK, 0.45), 2.4),
    strokePath(seams, threadColour, 1.4, { dash: [5, 3.4], cap: "round" }),
  ];
}

/** Oval links along `path`, alternately flat and on edge. */
export function drawChain(path: string, metal: Metal): SceneNode[] {
  const dash = [5, 11];
  return [
    strokePath(path, metal.shade, 8, {
      dash,
      cap: "round",
      shadows: createDropShadows(2),
    }),
    strokePath(path, metal.base, 6.6, { dash, cap: "round" }),
    strokePath(path, darkenColour(metal.shade, 0.6), 3, { dash, cap: "round" }),
    strokePath(path, metal.highlight, 2, {
      dash: [0.01, 5.5, 10, 0.49],
      cap: "round",
    }),
  ];
}
