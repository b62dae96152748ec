/** Builders of SVG path data. Concatenate paths to paint many shapes as one node. */
import type { Point, Rect } from "../scene";
import { createRange, getBottom, getPolarPoint, getRight } from "./geometry";

export type CornerRadii = [
  topLeft: number,
  topRight: number,
  bottomRight: number,
  bottomLeft: number,
];

/** Rounds to two decimals, which keeps timelines small. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Shared by all calls of `formatPath`: growing a new array for each would allocate more than its result. */
const pathParts: (number | string)[] = [];

/** A template tag that rounds the numbers in path data. */
export function formatPath(
  literals: TemplateStringsArray,
  ...values: (number | string | Point)[]
): string {
  pathParts.length = 0;
  pathParts.push(literals[0]);
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (typeof value === "object") {
      pathParts.push(roundCoordinate(value.x), " ", roundCoordinate(value.y));
    } else {
      pathParts.push(
        typeof value === "number" ? roundCoordinate(value) : value,
      );
    }
    pathParts.push(literals[index + 1]);
  }
  // Joining makes one flat string. Concatenating would leave the widget's engine a tree of fragments.
  return pathParts.join("");
}

function createCornerArc(radius: number, endX: number, endY: number): string {
  return radius > 0
    ? formatPath`A${radius} ${radius} 0 0 1 ${endX} ${endY}`
    : "";
}

export function createRectPath(
  rect: Rect,
  radius: number | CornerRadii = 0,
): string {
  const { x, y } = rect;
  const right = getRight(rect);
  const bottom = getBottom(rect);
  if (radius === 0) {
    return formatPath`M${x} ${y}H${right}V${bottom}H${x}Z`;
  }
  const [topLeft, topRight, bottomRight, bottomLeft] =
    typeof radius === "number"
      ? new Array<number>(4).fill(
          Math.min(radius, rect.width / 2, rect.height / 2),
        )
      : radius;
  return [
    formatPath`M${x + topLeft} ${y}H${right - topRight}`,
    createCornerArc(topRight, right, y + topRight),
    formatPath`V${bottom - bottomRight}`,
    createCornerArc(bottomRight, right - bottomRight, bottom),
    formatPath`H${x + bottomLeft}`,
    createCornerArc(bottomLeft, x, bottom - bottomLeft),
    formatPath`V${y + topLeft}`,
    createCornerArc(topLeft, x + topLeft, y),
    "Z",
  ].join("");
}

export function createEllipsePath(
  center: Point,
  radiusX: number,
  radiusY: number,
): string {
  const roundedX = roundCoordinate(radiusX);
  const arc = formatPath`a${roundedX} ${radiusY} 0 1 1 `;
  return formatPath`M${center.x - roundedX} ${center.y}${arc}${2 * roundedX} 0${arc}${-2 * roundedX} 0Z`;
}

export function createCirclePath(center: Point, radius: number): string {
  return createEllipsePath(center, radius, radius);
}

/** An open path through `points`. */
export function createLinePath(...points: Point[]): string {
  return points
    .map((point, index) => formatPath`${index === 0 ? "M" : "L"}${point}`)
    .join("");
}

export function createPolygonPath(points: Point[]): string {
  return `${createLinePath(...points)}Z`;
}

/** Two arcs, so that a full turn works. The current point must be at `fromDegrees`. */
function createArcCommands(
  center: Point,
  radius: number,
  fromDegrees: number,
  toDegrees: number,
): string {
  const sweepFlag = toDegrees > fromDegrees ? 1 : 0;
  return [(fromDegrees + toDegrees) / 2, toDegrees]
    .map(
      (degrees) =>
        formatPath`A${radius} ${radius} 0 0 ${sweepFlag} ${getPolarPoint(center, radius, degrees)}`,
    )
    .join("");
}

/** Angles run clockwise from 12 o'clock. */
export function createArcPath(
  center: Point,
  radius: number,
  fromDegrees: number,
  toDegrees: number,
): string {
  return formatPath`M${getPolarPoint(center, radius, fromDegrees)}${createArcCommands(center, radius, fromDegrees, toDegrees)}`;
}

/** A closed segment of a ring, or a pie slice when `innerRadius` is 0. */
export function createSectorPath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  fromDegrees: number,
  toDegrees: number,
): string {
  const innerArc =
    innerRadius > 0
      ? createArcCommands(center, innerRadius, toDegrees, fromDegrees)
      : "";
  return formatPath`${createArcPath(center, outerRadius, fromDegrees, toDegrees)}L${getPolarPoint(center, innerRadius, toDegrees)}${innerArc}Z`;
}

export interface TickOptions {
  count: number;
  /** Default 0. */
  startDegrees?: number;
  /** Default: `count` equal steps around the circle. */
  stepDegrees?: number;
  /** Leaves out every nth tick, starting with the first. */
  skipEvery?: number;
}

/** Radial lines to be stroked. */
export function createTickPath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  options: TickOptions,
): string {
  const {
    count,
    startDegrees = 0,
    stepDegrees = 360 / count,
    skipEvery,
  } = options;
  return createRange(count)
    .filter((index) => !skipEvery || index % skipEvery !== 0)
    .map((index) => {
      const degrees = startDegrees + index * stepDegrees;
      return formatPath`M${getPolarPoint(center, innerRadius, degrees)}L${getPolarPoint(center, outerRadius, degrees)}`;
    })
    .join("");
}
