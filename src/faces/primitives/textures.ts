/** Seeded vector marks. Each texture is one node; clip it to the shape that it covers. */
import type { Colour, PathNode, Rect } from "../scene";
import { createRange, getRectPoint } from "./geometry";
import { strokePath } from "./nodes";
import { formatPath } from "./paths";
import { createRandom } from "./random";

export interface TextureOptions {
  colour: Colour;
  count: number;
  /** Thickness of a mark. */
  width: number;
  seed: number;
}

/** Round specks, for paper tooth, pores, dust and stars. */
export function drawSpeckles(
  rect: Rect,
  { colour, count, width, seed }: TextureOptions,
): PathNode {
  const random = createRandom(seed);
  const path = createRange(count)
    .map(() => formatPath`M${getRectPoint(rect, random(), random())}h.01`)
    .join("");
  return strokePath(path, colour, width, { cap: "round" });
}

/** Short horizontal scratches, for brushed metal and fibres. */
export function drawBrushMarks(
  rect: Rect,
  { colour, count, width, seed }: TextureOptions,
): PathNode {
  const random = createRandom(seed);
  const path = createRange(count)
    .map(() => {
      const length = random(0.1, 0.5);
      return formatPath`M${getRectPoint(rect, random(0, 1 - length), random())}h${rect.width * length}`;
    })
    .join("");
  return strokePath(path, colour, width);
}

/** Horizontal lines that wander together, like the figure of sawn wood. */
export function drawWoodGrain(
  rect: Rect,
  { colour, count, width, seed }: TextureOptions,
): PathNode {
  const random = createRandom(seed);
  const phases = createRange(4).map(() => random(0, 2 * Math.PI));
  const amplitude = Math.min(rect.height * 0.12, rect.width * 0.03);
  const path = createRange(count)
    .map(() => {
      const row = random();
      const getPoint = (column: number, phaseIndex: number) => {
        const point = getRectPoint(rect, column, row);
        return {
          x: point.x,
          y: point.y + amplitude * Math.sin(phases[phaseIndex] + row * 5),
        };
      };
      return formatPath`M${getPoint(0, 0)}C${getPoint(0.2, 1)} ${getPoint(0.35, 2)} ${getPoint(0.55, 2)}S${getPoint(0.85, 3)} ${getPoint(1, 0)}`;
    })
    .join("");
  return strokePath(path, colour, width);
}
