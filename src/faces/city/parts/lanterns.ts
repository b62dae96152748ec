import { lightenColour, mixColours } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  interpolate,
  offsetPoint,
} from "../../primitives/geometry";
import { drawLightPool } from "../../primitives/lighting";
import { fillPath, strokePath } from "../../primitives/nodes";
import { createEllipsePath, formatPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { markEmissive } from "../scene/grading";

export const LANTERN_RED = "#DC3A2C";

const CORD = "#3B2E33";

/** Paper lanterns of one `colour` that glow from dusk. */
export function drawLanterns(
  centers: Point[],
  radius: number,
  colour: Colour = LANTERN_RED,
): SceneNode[] {
  const createBodyPath = (widthRatio: number, heightRatio: number) =>
    centers
      .map((center) =>
        createEllipsePath(center, radius * widthRatio, radius * heightRatio),
      )
      .join("");
  const createAxisPath = (from: number, to: number) =>
    centers
      .map(
        (center) =>
          formatPath`M${offsetPoint(center, 0, from * radius)}v${(to - from) * radius}`,
      )
      .join("");
  return [
    strokePath(createAxisPath(-1.5, 2.1), "#D9A441", radius * 0.2),
    strokePath(createAxisPath(-1.12, 1.12), CORD, radius * 0.9),
    fillPath(createBodyPath(1, 0.94), colour),
    fillPath(createBodyPath(0.48, 0.92), lightenColour(colour, 0.2)),
    markEmissive([
      ...centers.map((center) =>
        drawLightPool(
          center,
          radius * 3.2,
          mixColours(colour, "#FFB04A", 0.5),
          0.45,
        ),
      ),
      fillPath(createBodyPath(1, 0.94), mixColours(colour, "#FF9A3C", 0.3)),
      fillPath(createBodyPath(0.5, 0.74), mixColours(colour, "#FFEFA8", 0.75)),
    ]),
  ];
}

/** A cord that hangs `sag` below the straight line between its ends. */
export interface Cord {
  from: Point;
  to: Point;
  sag: number;
}

export function getCordPoint({ from, to, sag }: Cord, fraction: number): Point {
  return createPoint(
    interpolate(from.x, to.x, fraction),
    interpolate(from.y, to.y, fraction) + 4 * sag * fraction * (1 - fraction),
  );
}

export function createCordPath(cord: Cord): string {
  return formatPath`M${cord.from}Q${offsetPoint(getCordPoint(cord, 0.5), 0, cord.sag)} ${cord.to}`;
}

/** Hangs `count` lanterns from `cord`, cycling through `colours`. */
export function drawLanternString(
  cord: Cord,
  count: number,
  radius: number,
  colours: Colour[] = [LANTERN_RED],
): SceneNode[] {
  const centers = createRange(count).map((index) =>
    offsetPoint(getCordPoint(cord, (index + 0.5) / count), 0, radius * 1.5),
  );
  return [
    strokePath(createCordPath(cord), CORD, 0.3),
    ...colours.flatMap((colour, colourIndex) =>
      drawLanterns(
        centers.filter((_, index) => index % colours.length === colourIndex),
        radius,
        colour,
      ),
    ),
  ];
}
