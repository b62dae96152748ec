/** Sawn timber with broad figure, fine grain and pores. */
import type { Colour, Rect, SceneNode } from "../scene";
import { lightenColour, mixColours, withAlpha } from "./colours";
import { insetRect } from "./geometry";
import { createDiagonalGradient } from "./gradients";
import { clipNodes, fillRect } from "./nodes";
import { drawBrushMarks, drawWoodGrain } from "./textures";

export interface Timber {
  light: Colour;
  dark: Colour;
}

export const TIMBERS = {
  oak: { light: "#D9AE72", dark: "#8A5A28" },
  walnut: { light: "#8A5732", dark: "#2F190C" },
} satisfies Record<string, Timber>;

/** Fills `outline`, whose bounding box is `bounds`, with horizontal grain. */
export function drawTimber(
  outline: string,
  bounds: Rect,
  { light, dark }: Timber,
  seed = 1,
): SceneNode {
  const area = insetRect(bounds, 0, -bounds.height * 0.14);
  const drawGrain = (colour: Colour, spacing: number, width: number) =>
    drawWoodGrain(area, {
      colour,
      count: Math.ceil(area.height / spacing),
      width,
      seed,
    });
  return clipNodes(outline, [
    fillRect(
      bounds,
      createDiagonalGradient(bounds, [light, mixColours(light, dark, 0.5)]),
    ),
    drawGrain(withAlpha(dark, 0.2), 16, 5),
    drawGrain(withAlpha(dark, 0.22), 5, 1.3),
    drawGrain(withAlpha(dark, 0.36), 1.8, 0.3),
    drawBrushMarks(bounds, {
      colour: withAlpha(lightenColour(light, 0.4), 0.13),
      count: Math.ceil(bounds.height),
      width: 0.3,
      seed,
    }),
  ]);
}
