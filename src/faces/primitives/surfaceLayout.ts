/** Rectangles, grids and rulings for laying out and patterning a surface. */
import type { Paint, PathNode, Point, Rect } from "../scene";
import {
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  getRight,
  offsetPoint,
} from "./geometry";
import { strokePath } from "./nodes";
import { formatPath } from "./paths";

export function getBoundingRect(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return createRect(
    x,
    y,
    Math.max(...rects.map(getRight)) - x,
    Math.max(...rects.map(getBottom)) - y,
  );
}

/** Returns a strip from `top` to `bottom` that spans the width of `bounds`. */
export function createBand(
  bounds: Rect,
  top: number,
  bottom = getBottom(bounds),
): Rect {
  return createRect(bounds.x, top, bounds.width, bottom - top);
}

/** Returns the points of a grid that covers `bounds`. Odd rows move right by `rowShift`. */
export function listGridPoints(
  bounds: Rect,
  stepX: number,
  stepY = stepX,
  rowShift = 0,
): Point[] {
  return createRange(Math.ceil(bounds.height / stepY) + 1).flatMap((row) =>
    createRange(Math.ceil(bounds.width / stepX) + 1).map((column) =>
      offsetPoint(bounds, column * stepX + (row % 2) * rowShift, row * stepY),
    ),
  );
}

/** Returns the corners of `rect`, clockwise from the top left. */
export function listCorners(rect: Rect): Point[] {
  return [
    getRectPoint(rect, 0, 0),
    getRectPoint(rect, 1, 0),
    getRectPoint(rect, 1, 1),
    getRectPoint(rect, 0, 1),
  ];
}

/** Parallel lines across `rect`, `step` apart, to be stroked. */
export function createRulingPath(
  rect: Rect,
  step: number,
  direction: "horizontal" | "vertical",
): string {
  const isHorizontal = direction === "horizontal";
  return createRange(
    Math.floor((isHorizontal ? rect.height : rect.width) / step) + 1,
  )
    .map((index) =>
      isHorizontal
        ? formatPath`M${rect.x} ${rect.y + index * step}h${rect.width}`
        : formatPath`M${rect.x + index * step} ${rect.y}v${rect.height}`,
    )
    .join("");
}

/** Round dots at `points`, as one node. */
export function drawDots(
  points: Point[],
  paint: Paint,
  diameter: number,
): PathNode {
  return strokePath(
    points.map((point) => formatPath`M${point}h.01`).join(""),
    paint,
    diameter,
    { cap: "round" },
  );
}

export function createGridPath(area: Rect, step: number): string {
  return (
    createRulingPath(area, step, "horizontal") +
    createRulingPath(area, step, "vertical")
  );
}
