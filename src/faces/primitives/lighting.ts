/** Shadows and highlights for one light at the upper left. */
import type {
  Colour,
  PathNode,
  Point,
  Rect,
  SceneNode,
  Shadow,
} from "../scene";
import { BLACK, TRANSPARENT, WHITE, withAlpha } from "./colours";
import { getRectPoint, insetRect } from "./geometry";
import { createDiagonalGradient, createRadialGradient } from "./gradients";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillPathWithHoles,
  fillRect,
  strokePath,
} from "./nodes";
import { createRectPath } from "./paths";

export function createShadow(
  colour: Colour,
  blur: number,
  dx = 0,
  dy = 0,
): Shadow {
  return { colour, blur, dx, dy };
}

/** A soft shadow and a contact shadow for a part that stands `elevation` above its ground. They reach about 3 × `elevation`. */
export function createDropShadows(
  elevation: number,
  alpha = 0.4,
  colour: Colour = BLACK,
): Shadow[] {
  return [
    createShadow(
      withAlpha(colour, alpha),
      elevation * 1.6,
      elevation * 0.45,
      elevation,
    ),
    createShadow(
      withAlpha(colour, alpha * 0.8),
      elevation * 0.35,
      elevation * 0.1,
      elevation * 0.25,
    ),
  ];
}

/** A halo and a tight bloom. They reach about 1.5 × `radius`. */
export function createGlow(
  colour: Colour,
  radius: number,
  alpha = 0.8,
): Shadow[] {
  return [
    createShadow(withAlpha(colour, alpha * 0.7), radius),
    createShadow(withAlpha(colour, alpha), radius * 0.3),
  ];
}

export function drawSoftShape(
  path: string,
  colour: Colour,
  blur: number,
): PathNode {
  return fillPath(path, TRANSPARENT, [createShadow(colour, blur)]);
}

/** A round pool of light. It is much cheaper to paint than a blur. */
export function drawLightPool(
  center: Point,
  radius: number,
  colour: Colour,
  alpha: number,
): PathNode {
  const stops = [1, 0.62, 0.28, 0.08, 0].map((strength) =>
    withAlpha(colour, alpha * strength),
  );
  return fillCircle(
    center,
    radius,
    createRadialGradient(center, radius, stops),
  );
}

/** Shades the inside of a recess whose outline is `path` and whose bounding box is `bounds`. */
export function drawInnerShadow(
  path: string,
  bounds: Rect,
  depth: number,
  colour: Colour = withAlpha(BLACK, 0.55),
): SceneNode {
  const surround = createRectPath(insetRect(bounds, -4 * depth)) + path;
  return clipNodes(path, [
    fillPathWithHoles(surround, TRANSPARENT, [
      createShadow(colour, depth * 1.5, depth * 0.45, depth * 0.8),
    ]),
  ]);
}

/** Lights the upper left edge of `path` and shades the lower right. A negative `strength` gives a recessed edge. */
export function drawBevel(
  path: string,
  bounds: Rect,
  width: number,
  strength = 0.5,
): PathNode {
  const [start, end] = strength > 0 ? [WHITE, BLACK] : [BLACK, WHITE];
  const alpha = Math.abs(strength);
  const paint = createDiagonalGradient(bounds, [
    [0, withAlpha(start, alpha)],
    [0.5, withAlpha(start, 0)],
    [0.5, withAlpha(end, 0)],
    [1, withAlpha(end, alpha)],
  ]);
  return strokePath(path, paint, width);
}

/** A reflection across the upper left of the glass whose outline is `path`. */
export function drawGlassReflection(
  path: string,
  bounds: Rect,
  alpha = 0.16,
): PathNode {
  return fillPath(
    path,
    createDiagonalGradient(bounds, [
      [0, withAlpha(WHITE, alpha)],
      [0.42, withAlpha(WHITE, alpha * 0.3)],
      [0.425, withAlpha(WHITE, 0)],
      [1, withAlpha(WHITE, alpha * 0.15)],
    ]),
  );
}

/** Fills `bounds` with a ground that falls from `litColour` at the upper left to `shadedColour`. */
export function drawLitGround(
  bounds: Rect,
  litColour: Colour,
  shadedColour: Colour,
): PathNode {
  const radius = Math.hypot(bounds.width, bounds.height) * 0.85;
  return fillRect(
    bounds,
    createRadialGradient(getRectPoint(bounds, 0.25, 0.1), radius, [
      litColour,
      shadedColour,
    ]),
  );
}
