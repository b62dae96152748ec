import type { Colour, Gradient, Point, Rect, SceneNode } from "../scene";
import { BLACK, withAlpha } from "./colours";
import { createCenteredRect, getPolarPoint } from "./geometry";
import { createConicGradient, createDiagonalGradient } from "./gradients";
import { createDropShadows, drawBevel } from "./lighting";
import { fillCircle, strokeCircle, strokePath } from "./nodes";
import { createCirclePath, createLinePath } from "./paths";

export interface Metal {
  highlight: Colour;
  base: Colour;
  shade: Colour;
}

export const METALS = {
  brass: { highlight: "#FBEBB5", base: "#C79B45", shade: "#6B4A17" },
  bronze: { highlight: "#B08D5E", base: "#5E452A", shade: "#21160C" },
  chrome: { highlight: "#FFFFFF", base: "#AEB5BC", shade: "#3B4047" },
  copper: { highlight: "#FAD0AE", base: "#BC6D3F", shade: "#5A2A14" },
  gunmetal: { highlight: "#858B93", base: "#3A3E44", shade: "#121417" },
  steel: { highlight: "#F1F3F5", base: "#B4B9BF", shade: "#6C7279" },
} satisfies Record<string, Metal>;

/** Bands of reflection across a flat polished part. */
export function createPolishedGradient(
  bounds: Rect,
  { highlight, base, shade }: Metal,
): Gradient {
  return createDiagonalGradient(bounds, [
    base,
    [0.18, highlight],
    [0.45, base],
    [0.68, shade],
    [0.86, base],
    shade,
  ]);
}

/** Lobes of reflection around a part turned on a lathe. */
export function createTurnedGradient(
  center: Point,
  { highlight, base, shade }: Metal,
): Gradient {
  return createConicGradient(
    center,
    [
      highlight,
      base,
      shade,
      base,
      [0.5, highlight],
      shade,
      shade,
      base,
      highlight,
    ],
    -45,
  );
}

/** A raised ring that runs inwards from `outerRadius`. */
export function drawBezel(
  center: Point,
  outerRadius: number,
  width: number,
  metal: Metal,
): SceneNode[] {
  const bounds = createCenteredRect(center, 2 * outerRadius);
  const { highlight, base, shade } = metal;
  return [
    strokeCircle(
      center,
      outerRadius - width / 2,
      createTurnedGradient(center, metal),
      width,
    ),
    strokeCircle(
      center,
      outerRadius - width * 0.82,
      createDiagonalGradient(bounds, [shade, shade, base, highlight]),
      width * 0.36,
    ),
    drawBevel(
      createCirclePath(center, outerRadius - width * 0.06),
      bounds,
      width * 0.12,
      0.7,
    ),
  ];
}

export function drawScrew(
  center: Point,
  radius: number,
  metal: Metal,
  slotDegrees = 35,
): SceneNode[] {
  const slot = createLinePath(
    getPolarPoint(center, radius * 0.85, slotDegrees),
    getPolarPoint(center, -radius * 0.85, slotDegrees),
  );
  const head = createDiagonalGradient(createCenteredRect(center, 2 * radius), [
    metal.highlight,
    metal.base,
    metal.shade,
  ]);
  return [
    fillCircle(center, radius, head, createDropShadows(radius * 0.3, 0.6)),
    strokePath(slot, withAlpha(BLACK, 0.7), radius * 0.28),
  ];
}
