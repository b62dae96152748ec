/** Shelves, leaves and turned vessels for the scenes around mantel and wall clocks. */
import {
  BLACK,
  darkenColour,
  lightenColour,
  TRANSPARENT,
  withAlpha,
} from "../../primitives/colours";
import {
  createCenteredRect,
  getPolarPoint,
  ORIGIN,
} from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createShadow } from "../../primitives/lighting";
import { fillPath, fillRect } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { drawBrushMarks } from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { getBand } from "./grounds";

/** A slab that runs edge to edge, with its top at `top`. */
export function drawShelf(
  bounds: Rect,
  top: number,
  litColour: Colour,
  shadedColour: Colour,
): SceneNode[] {
  const slab = getBand(bounds, top, top + 16);
  return [
    fillRect(getBand(bounds, top), darkenColour(shadedColour, 0.25)),
    fillRect(
      getBand(bounds, top + 16, top + 34),
      createVerticalGradient(getBand(bounds, top + 16, top + 34), [
        "#00000080",
        TRANSPARENT,
      ]),
    ),
    fillRect(
      slab,
      createVerticalGradient(slab, [
        lightenColour(litColour, 0.4),
        [0.25, litColour],
        [0.3, lightenColour(litColour, 0.5)],
        [0.4, litColour],
        shadedColour,
      ]),
    ),
    drawBrushMarks(slab, {
      colour: withAlpha(BLACK, 0.1),
      count: 24,
      width: 0.5,
      seed: 6,
    }),
  ];
}

/** A pointed leaf or petal that grows from `base` towards `degrees`. */
export function createLeafPath(
  base: Point,
  length: number,
  halfWidth: number,
  degrees: number,
): string {
  const middle = getPolarPoint(base, length * 0.5, degrees);
  return formatPath`M${base}Q${getPolarPoint(middle, 2 * halfWidth, degrees - 90)} ${getPolarPoint(base, length, degrees)}Q${getPolarPoint(middle, 2 * halfWidth, degrees + 90)} ${base}Z`;
}

/** A glazed vessel whose `outline` is symmetrical about the vertical axis. */
export function drawVessel(
  outline: string,
  halfWidth: number,
  colour: Colour,
): SceneNode {
  return fillPath(
    outline,
    createHorizontalGradient(createCenteredRect(ORIGIN, 2 * halfWidth), [
      darkenColour(colour, 0.12),
      [0.28, lightenColour(colour, 0.32)],
      [0.45, colour],
      [0.88, darkenColour(colour, 0.45)],
      darkenColour(colour, 0.3),
    ]),
    [createShadow(withAlpha(BLACK, 0.3), 6, 6, 1)],
  );
}
