/** Parts of a round instrument. Each is centred on (0, 0). */
import type { FontName } from "../../fonts";
import {
  BLACK,
  darkenColour,
  WHITE,
  withAlpha,
} from "../../primitives/colours";
import {
  createCenteredRect,
  createRect,
  interpolate,
  ORIGIN,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
} from "../../primitives/gradients";
import type { Hand } from "../../primitives/hands";
import {
  createDropShadows,
  drawBevel,
  drawInnerShadow,
} from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import { createTurnedGradient } from "../../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  strokeCircle,
  strokePath,
} from "../../primitives/nodes";
import {
  createCirclePath,
  createTickPath,
  formatPath,
} from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import { drawDialLabels } from "../../primitives/text";
import type { Colour, Layer, SceneNode } from "../../scene";

interface Sweep {
  fromDegrees: number;
  toDegrees: number;
}

interface ArcScale extends Sweep {
  /** Outer end of the ticks. */
  radius: number;
  labels: string[];
  /** A negative inset puts the labels outside the ticks. */
  labelInset: number;
  /** Tick intervals between two labels. */
  subdivisionCount: number;
  tickLength: number;
  font: FontName;
  size: number;
  colour: Colour;
}

export function getSweepDegrees(
  { fromDegrees, toDegrees }: Sweep,
  fraction: number,
): number {
  return interpolate(fromDegrees, toDegrees, fraction);
}

/** Returns `intervalCount` + 1 radial ticks across `sweep`. */
export function createSweepTickPath(
  sweep: Sweep,
  innerRadius: number,
  outerRadius: number,
  intervalCount: number,
): string {
  return createTickPath(ORIGIN, innerRadius, outerRadius, {
    count: intervalCount + 1,
    startDegrees: sweep.fromDegrees,
    stepDegrees: (sweep.toDegrees - sweep.fromDegrees) / intervalCount,
  });
}

export function drawArcScale(scale: ArcScale): SceneNode[] {
  const {
    radius,
    labels,
    tickLength,
    colour,
    font,
    size,
    fromDegrees,
    toDegrees,
  } = scale;
  const intervalCount = labels.length - 1;
  return [
    strokePath(
      createSweepTickPath(
        scale,
        radius - tickLength * 0.55,
        radius,
        intervalCount * scale.subdivisionCount,
      ),
      colour,
      tickLength * 0.1,
    ),
    strokePath(
      createSweepTickPath(scale, radius - tickLength, radius, intervalCount),
      colour,
      tickLength * 0.24,
    ),
    ...drawDialLabels(
      labels,
      ORIGIN,
      radius - scale.labelInset,
      { font, size, fill: colour },
      fromDegrees,
      (toDegrees - fromDegrees) / intervalCount,
    ),
  ];
}

/** The shade under a bezel and the reflection in the glass, for a dial of `radius`. */
export function drawDialGlass(
  radius: number,
  reflectionAlpha = 0.2,
): SceneNode[] {
  const bounds = createCenteredRect(ORIGIN, 2 * radius);
  const outline = createCirclePath(ORIGIN, radius);
  const crescent = formatPath`M${-radius} ${radius * 0.25}Q${-radius * 0.45} ${-radius * 0.55} ${radius * 0.75} ${-radius * 0.72}V${-radius}H${-radius}Z`;
  return [
    drawInnerShadow(outline, bounds, radius * 0.05),
    clipNodes(outline, [
      fillPath(
        crescent,
        createDiagonalGradient(bounds, [
          [0.1, withAlpha(WHITE, reflectionAlpha)],
          [0.5, withAlpha(WHITE, 0.02)],
        ]),
      ),
    ]),
  ];
}

export interface NeedleOptions {
  length: number;
  tailLength: number;
  width: number;
  colour: Colour;
  /** Height above the dial. Without it the needle casts no shadow. */
  elevation?: number;
}

export function createNeedle({
  length,
  tailLength,
  width,
  colour,
  elevation,
}: NeedleOptions): Hand {
  const bounds = createRect(-width / 2, -length, width, length + tailLength);
  const path = formatPath`M${-width / 2} ${tailLength}L${-width * 0.16} ${-length}H${width * 0.16}L${width / 2} ${tailLength}Z`;
  const createFacets = () =>
    createHorizontalGradient(bounds, [
      [0.48, colour],
      [0.52, darkenColour(colour, 0.18)],
    ]);
  return {
    bounds,
    draw: () => [fillPath(path, elevation ? createFacets() : colour)],
    shadow: elevation ? { path, elevation, alpha: 0.5 } : undefined,
  };
}

export function drawHub(radius: number, metal: Metal): SceneNode[] {
  return [
    fillCircle(
      ORIGIN,
      radius,
      createTurnedGradient(ORIGIN, metal),
      createDropShadows(radius * 0.22, 0.6),
    ),
    strokeCircle(ORIGIN, radius * 0.7, withAlpha(BLACK, 0.35), radius * 0.06),
    drawBevel(
      createCirclePath(ORIGIN, radius * 0.95),
      createCenteredRect(ORIGIN, 2 * radius),
      radius * 0.1,
      0.6,
    ),
  ];
}

export function createHubLayer(
  stage: Stage,
  radius: number,
  metal: Metal,
): Layer {
  return stage.createLayer(
    "hub",
    createCenteredRect(ORIGIN, 3.6 * radius),
    () => drawHub(radius, metal),
  );
}
