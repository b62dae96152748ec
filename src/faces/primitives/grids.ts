/** Grids, rulings and dots for patterning a surface. */
import type { Paint, PathNode, Point, Rect } from "../scene";
import { createRange, offsetPoint } from "./geometry";
import { strokePath } from "./nodes";
import { formatPath } from "./paths";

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

/** A dot at each of `points`, to be stroked with round caps. */
export function createDotsPath(points: Point[]): string {
  return points.map((point) => formatPath`M${point}h.01`).join("");
}

/** Round dots at `points`, as one node. */
export function drawDots(
  points: Point[],
  paint: Paint,
  diameter: number,
): PathNode {
  return strokePath(createDotsPath(points), paint, diameter, { cap: "round" });
}

export function createRuledGridPath(area: Rect, step: number): string {
  return (
    createRulingPath(area, step, "horizontal") +
    createRulingPath(area, step, "vertical")
  );
}
