/** Lines at the multiples of a pitch, so that their positions do not depend on the bounds that they cover. */
import type { Rect } from "../scene";
import { createRange, getBottom, getRight } from "./geometry";
import { formatPath } from "./paths";

/** Returns the multiples of `pitch` from just before `start` to `end`. */
export function listSteps(start: number, end: number, pitch: number): number[] {
  const firstIndex = Math.floor(start / pitch);
  return createRange(Math.ceil(end / pitch) - firstIndex + 1).map(
    (index) => (firstIndex + index) * pitch,
  );
}

export function createRowsPath(bounds: Rect, pitch: number): string {
  return listSteps(bounds.y, getBottom(bounds), pitch)
    .map((y) => formatPath`M${bounds.x} ${y}h${bounds.width}`)
    .join("");
}

export function createColumnsPath(bounds: Rect, pitch: number): string {
  return listSteps(bounds.x, getRight(bounds), pitch)
    .map((x) => formatPath`M${x} ${bounds.y}v${bounds.height}`)
    .join("");
}

export function createGridPath(bounds: Rect, pitch: number): string {
  return createRowsPath(bounds, pitch) + createColumnsPath(bounds, pitch);
}
