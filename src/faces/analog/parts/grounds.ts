/** Materials that fill a rectangle. */
import { createGridPath, createRowsPath } from "../../primitives/alignedGrids";
import { BLACK, TRANSPARENT, WHITE, withAlpha } from "../../primitives/colours";
import {
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  getRight,
} from "../../primitives/geometry";
import { drawLightPool, drawLitGround } from "../../primitives/lighting";
import { clipNodes, strokePath } from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import {
  drawBrushMarks,
  drawSpeckles,
  drawWoodGrain,
} from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";

/** Returns the top left corner of each grid cell that touches `bounds`. One cell's corner is the origin. */
export function listGridCells(
  bounds: Rect,
  width: number,
  height = width,
): (Point & { column: number; row: number })[] {
  const firstColumn = Math.floor(bounds.x / width);
  const firstRow = Math.floor(bounds.y / height);
  const columnCount = Math.ceil(getRight(bounds) / width) - firstColumn;
  const rowCount = Math.ceil(getBottom(bounds) / height) - firstRow;
  return createRange(columnCount * rowCount).map((index) => {
    const column = firstColumn + (index % columnCount);
    const row = firstRow + Math.floor(index / columnCount);
    return { x: column * width, y: row * height, column, row };
  });
}

export function createChequerPath(bounds: Rect, pitch: number): string {
  return listGridCells(bounds, pitch)
    .filter(({ column, row }) => (column + row) % 2 === 0)
    .map(({ x, y }) => createRectPath(createRect(x, y, pitch, pitch)))
    .join("");
}

/** Returns the part of `bounds` between `top` and `bottom`. */
export function getBand(
  bounds: Rect,
  top: number,
  bottom = getBottom(bounds),
): Rect {
  return createRect(bounds.x, top, bounds.width, Math.max(1, bottom - top));
}

/** Light and dark specks, for leather, plaster and stone. */
export function drawGrain(
  bounds: Rect,
  alpha: number,
  width = 1,
  count = 700,
): SceneNode[] {
  return [
    drawSpeckles(bounds, {
      colour: withAlpha(BLACK, alpha),
      count,
      width: width * 0.75,
      seed: 3,
    }),
    drawSpeckles(bounds, {
      colour: withAlpha(WHITE, alpha * 0.5),
      count,
      width: width * 0.6,
      seed: 4,
    }),
  ];
}

/** Overlapping pools of `colour`, for stains and patina. */
export function drawMottling(
  bounds: Rect,
  colour: Colour,
  alpha: number,
  radius: number,
  seed: number,
): SceneNode[] {
  const random = createRandom(seed);
  return createRange(26).map(() =>
    drawLightPool(
      getRectPoint(bounds, random(), random()),
      radius * random(0.4, 1.2),
      colour,
      alpha * random(0.4, 1),
    ),
  );
}

export function drawWeave(
  bounds: Rect,
  pitch: number,
  alpha: number,
): SceneNode[] {
  return [
    strokePath(
      createGridPath(bounds, pitch),
      withAlpha(BLACK, alpha),
      pitch * 0.3,
    ),
    strokePath(
      createRowsPath(bounds, pitch * 1.5),
      withAlpha(WHITE, alpha * 0.8),
      pitch * 0.4,
      { dash: [pitch, pitch] },
    ),
    drawBrushMarks(bounds, {
      colour: withAlpha(WHITE, alpha * 0.7),
      count: 70,
      width: pitch * 0.3,
      seed: 8,
    }),
  ];
}

/** A board with horizontal grain. */
export function drawTimber(
  bounds: Rect,
  litColour: Colour,
  shadedColour: Colour,
  seed = 1,
): SceneNode {
  const count = Math.ceil(bounds.height / 3) + 4;
  return clipNodes(createRectPath(bounds), [
    drawLitGround(bounds, litColour, shadedColour),
    drawWoodGrain(bounds, {
      colour: withAlpha(BLACK, 0.08),
      count: Math.ceil(count / 4),
      width: 3.5,
      seed,
    }),
    drawWoodGrain(bounds, {
      colour: withAlpha(BLACK, 0.2),
      count,
      width: 0.5,
      seed,
    }),
    drawBrushMarks(bounds, {
      colour: withAlpha(WHITE, 0.06),
      count,
      width: 0.6,
      seed,
    }),
  ]);
}

/** Darkens `bounds` away from the light. */
export function drawFalloff(bounds: Rect, alpha: number): SceneNode {
  return drawLitGround(bounds, TRANSPARENT, withAlpha(BLACK, alpha));
}

export function drawStars(
  bounds: Rect,
  colour: Colour,
  count: number,
): SceneNode[] {
  return [0.5, 0.9, 1.5].map((width, index) =>
    drawSpeckles(bounds, {
      colour: withAlpha(colour, 0.45 + index * 0.25),
      count: Math.ceil(count / 4 ** index),
      width,
      seed: 21 + index,
    }),
  );
}

/** A four-pointed star. */
export function createSparklePath({ x, y }: Point, radius: number): string {
  return formatPath`M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;
}
