/** Grained materials for the ground of a page. */
import type { Colour, Rect, SceneNode } from "../scene";
import {
  BLACK,
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "./colours";
import { createDiagonalGradient } from "./gradients";
import { drawBevel, drawLitGround } from "./lighting";
import { clipNodes, fillRect } from "./nodes";
import { createRectPath } from "./paths";
import { drawSpeckles, drawWoodGrain } from "./textures";

/** Light and dark specks, for paper, plaster and cloth. */
export function drawSurfaceGrain(rect: Rect, strength = 1): SceneNode[] {
  const count = Math.min(1300, Math.round((rect.width * rect.height) / 40));
  return [
    drawSpeckles(rect, {
      colour: withAlpha(BLACK, 0.06 * strength),
      count,
      width: 0.7,
      seed: 3,
    }),
    drawSpeckles(rect, {
      colour: withAlpha(WHITE, 0.07 * strength),
      count,
      width: 0.8,
      seed: 8,
    }),
  ];
}

/** A lit, finely grained ground. */
export function drawMatteGround(
  bounds: Rect,
  litColour: Colour,
  shadedColour: Colour,
  strength = 0.7,
): SceneNode[] {
  return [
    drawLitGround(bounds, litColour, shadedColour),
    ...drawSurfaceGrain(bounds, strength),
  ];
}

/** A board of sawn wood with a lit edge. */
export function drawWoodBoard(
  rect: Rect,
  colour: Colour,
  radius = 0,
  seed = 1,
): SceneNode {
  const outline = createRectPath(rect, radius);
  const count = Math.min(60, Math.ceil(rect.height * 0.6));
  return clipNodes(outline, [
    fillRect(
      rect,
      createDiagonalGradient(rect, [
        lightenColour(colour, 0.12),
        darkenColour(colour, 0.14),
      ]),
    ),
    drawWoodGrain(rect, {
      colour: withAlpha(darkenColour(colour, 0.55), 0.2),
      count,
      width: 0.45,
      seed,
    }),
    drawWoodGrain(rect, {
      colour: withAlpha(WHITE, 0.07),
      count: Math.ceil(count / 3),
      width: 1.5,
      seed,
    }),
    drawBevel(outline, rect, 1.8, 0.4),
  ]);
}
