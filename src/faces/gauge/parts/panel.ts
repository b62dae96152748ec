/** Hardware on an instrument panel. */
import {
  darkenColour,
  isLightColour,
  lightenColour,
  WHITE,
} from "../../primitives/colours";
import {
  createRange,
  createRect,
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../../primitives/geometry";
import { createRadialGradient } from "../../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawGlassReflection,
  drawInnerShadow,
  drawLightPool,
} from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import {
  createPolishedGradient,
  drawBezel,
  drawScrew,
  METALS,
} from "../../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createRectPath,
  createTickPath,
  formatPath,
} from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import type { TextStyle } from "../../primitives/text";
import { drawLabel } from "../../primitives/text";
import type { Colour, Layer, Paint, Point, Rect, SceneNode } from "../../scene";
import { drawHub } from "./dial";

export function drawCornerScrews(
  panel: Rect,
  inset: number,
  radius: number,
  metal: Metal,
): SceneNode[] {
  const rect = insetRect(panel, inset);
  return createRange(4).flatMap((index) =>
    drawScrew(
      getRectPoint(rect, index % 2, Math.floor(index / 2)),
      radius,
      metal,
      20 + index * 47,
    ),
  );
}

/** A recessed, glazed window. `contents` are drawn beneath its shade and reflection. */
export function drawWindow(
  rect: Rect,
  radius: number,
  fill: Paint,
  contents: SceneNode[] = [],
): SceneNode[] {
  const outline = createRectPath(rect, radius);
  return [
    drawBevel(outline, rect, 2, -0.55),
    fillPath(outline, fill),
    clipNodes(outline, contents),
    drawInnerShadow(outline, rect, 2.2),
    drawGlassReflection(outline, rect, 0.12),
  ];
}

/** A raised metal surround that extends `width` beyond `rect`. */
export function drawSurround(
  rect: Rect,
  radius: number,
  width: number,
  metal: Metal,
): SceneNode[] {
  const outer = insetRect(rect, -width);
  return [
    fillRect(
      outer,
      createPolishedGradient(outer, metal),
      radius + width,
      createDropShadows(width * 0.7, 0.5),
    ),
    drawBevel(
      createRectPath(insetRect(outer, 0.4), radius + width),
      outer,
      0.8,
      0.7,
    ),
  ];
}

export function drawPilotLamp(
  center: Point,
  radius: number,
  colour: Colour,
): SceneNode[] {
  const filament = offsetPoint(center, -radius * 0.2, -radius * 0.25);
  return [
    ...drawBezel(center, radius * 1.4, radius * 0.45, METALS.chrome),
    fillCircle(
      center,
      radius,
      createRadialGradient(filament, radius * 1.3, [
        lightenColour(colour, 0.85),
        [0.4, colour],
        darkenColour(colour, 0.55),
      ]),
    ),
    drawLightPool(center, radius * 3, colour, 0.3),
  ];
}

export function drawKnob(
  center: Point,
  radius: number,
  metal: Metal,
  pointerDegrees: number,
): SceneNode[] {
  const pointer = createTickPath(center, radius * 0.3, radius * 0.78, {
    count: 1,
    startDegrees: pointerDegrees,
  });
  return [
    fillCircle(
      center,
      radius,
      metal.shade,
      createDropShadows(radius * 0.28, 0.55),
    ),
    strokePath(
      createTickPath(center, radius * 0.8, radius, { count: 36 }),
      metal.base,
      radius * 0.07,
    ),
    translateNodes(center, drawHub(radius * 0.84, metal)),
    strokePath(
      pointer,
      isLightColour(metal.base) ? "#22252A" : WHITE,
      radius * 0.11,
      ROUND_STROKE,
    ),
  ];
}

/** Returns `layers` with their `clip` set to `rect`, which is in stage units. */
export function clipLayers(stage: Stage, layers: Layer[], rect: Rect): Layer[] {
  const { clip } = stage.createSprite("clip", rect, () => [], { clip: rect });
  return layers.map((layer) => ({ ...layer, clip }));
}

/** Returns the part of `rect` that a bar covers when it is filled to `fraction`, from the left. */
export function getFilledRect(rect: Rect, fraction: number): Rect {
  return { ...rect, width: rect.width * fraction };
}

/** Returns `intervalCount` + 1 vertical ticks, as tall as `rect`, from its left edge to its right. */
export function createLinearTickPath(
  rect: Rect,
  intervalCount: number,
): string {
  return createRange(intervalCount + 1)
    .map(
      (index) =>
        formatPath`M${getRectPoint(rect, index / intervalCount, 0)}v${rect.height}`,
    )
    .join("");
}

/** Spaces `labels` evenly from `from` to `to`. */
export function drawLinearLabels(
  labels: string[],
  from: Point,
  to: Point,
  style: TextStyle,
): SceneNode[] {
  const span = createRect(from.x, from.y, to.x - from.x, to.y - from.y);
  return labels.map((label, index) => {
    const fraction = index / (labels.length - 1);
    return drawLabel(label, getRectPoint(span, fraction, fraction), style);
  });
}
