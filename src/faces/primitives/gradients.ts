import type { Colour, Gradient, GradientStop, Point, Rect } from "../scene";
import { getRectPoint } from "./geometry";
import { roundCoordinate } from "./paths";

/** Bare colours are spaced evenly. */
export type Stops = (Colour | GradientStop)[];

function toGradientStops(stops: Stops): GradientStop[] {
  return stops.map((stop, index) =>
    typeof stop === "string"
      ? [roundCoordinate(index / (stops.length - 1)), stop]
      : stop,
  );
}

export function createLinearGradient(
  from: Point,
  to: Point,
  stops: Stops,
): Gradient {
  return { type: "linear", from, to, stops: toGradientStops(stops) };
}

export function createVerticalGradient(rect: Rect, stops: Stops): Gradient {
  return createLinearGradient(
    getRectPoint(rect, 0, 0),
    getRectPoint(rect, 0, 1),
    stops,
  );
}

export function createHorizontalGradient(rect: Rect, stops: Stops): Gradient {
  return createLinearGradient(
    getRectPoint(rect, 0, 0),
    getRectPoint(rect, 1, 0),
    stops,
  );
}

/** Runs from the lit corner at the top left to the bottom right. */
export function createDiagonalGradient(rect: Rect, stops: Stops): Gradient {
  return createLinearGradient(
    getRectPoint(rect, 0, 0),
    getRectPoint(rect, 1, 1),
    stops,
  );
}

export function createRadialGradient(
  center: Point,
  radius: number,
  stops: Stops,
): Gradient {
  return { type: "radial", center, radius, stops: toGradientStops(stops) };
}

export function createConicGradient(
  center: Point,
  stops: Stops,
  startDegrees = 0,
): Gradient {
  return { type: "conic", center, startDegrees, stops: toGradientStops(stops) };
}
