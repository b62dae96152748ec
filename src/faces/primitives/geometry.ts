import type { Point, Rect } from "../scene";

export const ORIGIN: Point = { x: 0, y: 0 };

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolate(
  from: number,
  to: number,
  fraction: number,
): number {
  return from + (to - from) * fraction;
}

/** Returns [0, 1, …, count − 1]. */
export function createRange(count: number): number[] {
  // Array.from would grow its result in steps, and allocate twice as much.
  const range = new Array<number>(Math.max(0, Math.trunc(count)));
  for (let index = 0; index < range.length; index++) {
    range[index] = index;
  }
  return range;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function createPoint(x: number, y: number): Point {
  return { x, y };
}

export function offsetPoint(point: Point, dx: number, dy: number): Point {
  return { x: point.x + dx, y: point.y + dy };
}

/** `degrees` runs clockwise from 12 o'clock. */
export function getPolarPoint(
  center: Point,
  radius: number,
  degrees: number,
): Point {
  const radians = toRadians(degrees);
  return offsetPoint(
    center,
    radius * Math.sin(radians),
    -radius * Math.cos(radians),
  );
}

export function createRect(
  x: number,
  y: number,
  width: number,
  height: number,
): Rect {
  return { x, y, width, height };
}

export function createCenteredRect(
  center: Point,
  width: number,
  height = width,
): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** A negative inset grows the rectangle. */
export function insetRect(rect: Rect, insetX: number, insetY = insetX): Rect {
  return createRect(
    rect.x + insetX,
    rect.y + insetY,
    rect.width - 2 * insetX,
    rect.height - 2 * insetY,
  );
}

export function offsetRect(rect: Rect, dx: number, dy: number): Rect {
  return createRect(rect.x + dx, rect.y + dy, rect.width, rect.height);
}

/** Returns the point at the given fractions of the rectangle's width and height. */
export function getRectPoint(
  rect: Rect,
  fractionX: number,
  fractionY: number,
): Point {
  return {
    x: rect.x + rect.width * fractionX,
    y: rect.y + rect.height * fractionY,
  };
}

export function getCenter(rect: Rect): Point {
  return getRectPoint(rect, 0.5, 0.5);
}

export function getRight(rect: Rect): number {
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.y + rect.height;
}

export function splitIntoColumns(rect: Rect, count: number, gap = 0): Rect[] {
  const width = (rect.width - gap * (count - 1)) / count;
  return createRange(count).map((index) =>
    createRect(rect.x + index * (width + gap), rect.y, width, rect.height),
  );
}

export function splitIntoRows(rect: Rect, count: number, gap = 0): Rect[] {
  const height = (rect.height - gap * (count - 1)) / count;
  return createRange(count).map((index) =>
    createRect(rect.x, rect.y + index * (height + gap), rect.width, height),
  );
}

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

/** Returns the corners of `rect`, clockwise from the top left. */
export function listCorners(rect: Rect): Point[] {
  return [
    getRectPoint(rect, 0, 0),
    getRectPoint(rect, 1, 0),
    getRectPoint(rect, 1, 1),
    getRectPoint(rect, 0, 1),
  ];
}
