import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getRight,
} from "../../primitives/geometry";
import { drawLightPool } from "../../primitives/lighting";
import { fillPath, fillRect, strokePath } from "../../primitives/nodes";
import { fillCircle } from "../../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { markEmissive } from "../scene/grading";
import { createCornerShading, shadeColour } from "./shading";

export const LAMPLIGHT = "#FFD98A";

export type OpeningShape = "square" | "round" | "pointed";

export interface OpeningGrid {
  columns: number;
  rows?: number;
  shape?: OpeningShape;
  /** The opening's share of its cell. Default 0.5 and 0.6. */
  widthRatio?: number;
  heightRatio?: number;
}

export interface WindowOptions extends OpeningGrid {
  colour: Colour;
  /** The share of windows that are lit after dusk. Default 0.5. */
  litRatio?: number;
}

/** Returns the outline of a symmetric tower from its [half width, y] pairs, top to bottom. */
export function createProfilePath(
  centerX: number,
  profile: [halfWidth: number, y: number][],
): string {
  const rightSide = profile.map(([halfWidth, y]) =>
    createPoint(centerX + halfWidth, y),
  );
  const leftSide = profile
    .map(([halfWidth, y]) => createPoint(centerX - halfWidth, y))
    .reverse();
  return createPolygonPath([...rightSide, ...leftSide]);
}

/** `base` is the middle of the dome's foot. A `bulge` above 1 swells it into an onion. */
export function createDomePath(
  base: Point,
  radius: number,
  height: number,
  bulge = 1,
): string {
  const { x, y } = base;
  const shoulder = radius * bulge;
  const crownY = y - height * (bulge > 1 ? 0.72 : 1);
  const crownX = radius * (bulge > 1 ? 0.2 : 0.55);
  const shoulderY = y - height * 0.55;
  return formatPath`M${x - radius} ${y}C${x - shoulder} ${shoulderY} ${x - crownX} ${crownY} ${x} ${y - height}C${x + crownX} ${crownY} ${x + shoulder} ${shoulderY} ${x + radius} ${y}Z`;
}

export function createOpeningPath(
  frame: Rect,
  shape: OpeningShape = "round",
): string {
  if (shape === "square") {
    return createRectPath(frame);
  }
  const radius = frame.width / 2;
  const rise = Math.min(
    frame.height,
    shape === "round" ? radius : radius * 1.7,
  );
  const head =
    shape === "round"
      ? formatPath`a${radius} ${rise} 0 0 1 ${frame.width} 0`
      : formatPath`q0 ${-rise * 0.6} ${radius} ${-rise}q${radius} ${rise * 0.4} ${radius} ${rise}`;
  return formatPath`M${frame.x} ${getBottom(frame)}V${frame.y + rise}${head}V${getBottom(frame)}Z`;
}

/** Returns one path for each opening of a regular grid in `frame`. */
export function listOpeningPaths(
  frame: Rect,
  {
    columns,
    rows = 1,
    shape = "square",
    widthRatio = 0.5,
    heightRatio = 0.6,
  }: OpeningGrid,
): string[] {
  const cellWidth = frame.width / columns;
  const cellHeight = frame.height / rows;
  return createRange(columns * rows).map((index) => {
    const x = frame.x + cellWidth * ((index % columns) + (1 - widthRatio) / 2);
    const y =
      frame.y +
      cellHeight * (Math.floor(index / columns) + (1 - heightRatio) / 2);
    return createOpeningPath(
      createRect(x, y, cellWidth * widthRatio, cellHeight * heightRatio),
      shape,
    );
  });
}

/** A grid of windows or arches, some of which light up at dusk. */
export function drawWindows(frame: Rect, options: WindowOptions): SceneNode[] {
  const paths = listOpeningPaths(frame, options);
  const random = createRandom(frame.x * 31 + frame.y * 7);
  const litPaths = paths.filter(() => random() < (options.litRatio ?? 0.5));
  return [
    fillPath(paths.join(""), options.colour),
    markEmissive([fillPath(litPaths.join(""), LAMPLIGHT)]),
  ];
}

/** A plain modern block with a shaded side and bands of glazing. It is filler, not a landmark. */
export function drawOfficeBlock(frame: Rect, colour: Colour): SceneNode[] {
  const cornerX = getRight(frame) - frame.width * 0.28;
  const glazing = createRect(
    frame.x + 0.6,
    frame.y + 2,
    frame.width - 1.2,
    frame.height - 2,
  );
  return [
    fillRect(frame, createCornerShading(colour, cornerX, 0.2)),
    ...drawWindows(glazing, {
      columns: Math.max(2, Math.round(frame.width / 3.6)),
      rows: Math.max(1, Math.round(frame.height / 3.8)),
      widthRatio: 0.7,
      heightRatio: 0.4,
      colour: shadeColour(colour, 0.3),
      litRatio: 0.34,
    }),
  ];
}

export function drawLampGlow(
  center: Point,
  radius: number,
  colour: Colour = LAMPLIGHT,
): SceneNode {
  return markEmissive([
    drawLightPool(center, radius * 6, colour, 0.55),
    fillCircle(center, radius, "#FFF6DA"),
  ]);
}

/** A cast-iron lamp post with a lantern. */
export function drawStreetLamp(
  { x, y }: Point,
  height: number,
  colour: Colour = "#27303A",
): SceneNode[] {
  const unit = height / 24;
  const top = y - height;
  return [
    strokePath(formatPath`M${x} ${y}V${top + 4 * unit}`, colour, 0.7 * unit),
    fillPath(
      createProfilePath(x, [
        [0.5 * unit, y - 6 * unit],
        [1.2 * unit, y],
      ]),
      colour,
    ),
    fillPath(
      createProfilePath(x, [
        [0, top - 2 * unit],
        [2 * unit, top],
        [1.1 * unit, top + 4.4 * unit],
      ]),
      colour,
    ),
    fillPath(
      createProfilePath(x, [
        [1.4 * unit, top + 0.5 * unit],
        [0.8 * unit, top + 3.7 * unit],
      ]),
      "#EFE8D2",
    ),
    drawLampGlow(createPoint(x, top + 2 * unit), 1.2 * unit),
  ];
}
