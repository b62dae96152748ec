/** Turns hand shapes and finishes into rotating layers. */
import type { TimeOfDay } from "../../../core/time/zonedTime";
import { BLACK, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import type { Hand } from "../../primitives/hands";
import {
  createHandLayers,
  getHourHandDegrees,
  getMinuteHandDegrees,
} from "../../primitives/hands";
import { fillPath, ROUND_STROKE, strokePath } from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import type { Colour, Layer, Point, Rect, SceneNode } from "../../scene";
import { createLitGradient, drawDisc, drawRing } from "./dialShapes";
import type { HandShape } from "./handShapes";

export interface HandFinish {
  /** The left and right facets. */
  facets: [left: Colour, right: Colour];
  /** Omitted for a solid hand. */
  inlay?: Colour;
  edge?: Colour;
  /** Default 0.9. At most 4, which `getHandBounds` leaves room for. */
  edgeWidth?: number;
  /** The colour of the arbor's end. */
  pin?: Colour;
  /** Default 5. */
  hubRadius?: number;
}

export interface DialHand {
  name: string;
  shape: HandShape;
  finish: HandFinish;
  degrees: number | "seconds";
  /** Default: the centre of the dial. */
  pivot?: Point;
  /** Height above the dial. 0 casts no shadow. */
  elevation: number;
  /** Art over the facets, within `shape.bounds`. */
  drawDetail?: () => SceneNode[];
}

export const BLUED_STEEL: HandFinish = {
  facets: ["#2C50AE", "#0F1C4D"],
  pin: "#C9CED6",
};
export const BLACK_STEEL: HandFinish = {
  facets: ["#2E2D2C", "#0D0D0D"],
  pin: "#C79B45",
};
export const POLISHED_GOLD: HandFinish = {
  facets: ["#FFF0BC", "#C8963A"],
  edge: "#4A3210",
  pin: "#6B4A17",
};
export const POLISHED_STEEL: HandFinish = {
  facets: ["#FFFFFF", "#9CA6B2"],
  edge: "#2A3038",
  pin: "#4B525B",
};

const DEFAULT_HUB_RADIUS = 5;

export function createPaintedFinish(
  colour: Colour,
  hubRadius = DEFAULT_HUB_RADIUS,
): HandFinish {
  return { facets: [colour, colour], hubRadius };
}

/** Returns the hour hand and the minute hand, on the dial's centre. */
export function positionHands(
  time: TimeOfDay,
  hourShape: HandShape,
  minuteShape: HandShape,
  finish: HandFinish,
): DialHand[] {
  return [
    {
      name: "hour",
      shape: hourShape,
      finish,
      degrees: getHourHandDegrees(time),
      elevation: 2,
    },
    {
      name: "minute",
      shape: minuteShape,
      finish,
      degrees: getMinuteHandDegrees(time),
      elevation: 3,
    },
  ];
}

export function drawHand(shape: HandShape, finish: HandFinish): SceneNode[] {
  const {
    facets,
    inlay,
    edge,
    edgeWidth = 0.9,
    pin,
    hubRadius = DEFAULT_HUB_RADIUS,
  } = finish;
  const facetPaint = createLinearGradient(
    createPoint(-0.3, 0),
    createPoint(0.3, 0),
    facets,
  );
  return [
    ...(edge ? [strokePath(shape.outline, edge, edgeWidth, ROUND_STROKE)] : []),
    fillPath(shape.outline, facetPaint),
    ...(inlay && shape.inlay ? [fillPath(shape.inlay, inlay)] : []),
    ...(hubRadius > 0
      ? [drawDisc(hubRadius, createLitGradient(hubRadius, facets))]
      : []),
    ...(pin
      ? [
          drawRing(hubRadius, withAlpha(BLACK, 0.3), 0.4),
          drawDisc(hubRadius * 0.4, pin),
        ]
      : []),
  ];
}

/** Returns the shape's bounds with room for its hub and for an outline stroke. */
export function getHandBounds({ shape, finish }: DialHand): Rect {
  const hubRadius = finish.hubRadius ?? DEFAULT_HUB_RADIUS;
  const halfWidth = Math.max(shape.bounds.width / 2, hubRadius);
  const bottom = Math.max(getBottom(shape.bounds), hubRadius);
  return insetRect(
    createRect(
      -halfWidth,
      shape.bounds.y,
      2 * halfWidth,
      bottom - shape.bounds.y,
    ),
    -2,
  );
}

export function createDialHandLayers(
  stage: Stage,
  dialHand: DialHand,
): Layer[] {
  const {
    name,
    shape,
    finish,
    degrees,
    pivot = ORIGIN,
    elevation,
    drawDetail,
  } = dialHand;
  const hand: Hand = {
    bounds: getHandBounds(dialHand),
    draw: () => [...drawHand(shape, finish), ...(drawDetail?.() ?? [])],
    shadow: elevation > 0 ? { path: shape.outline, elevation } : undefined,
  };
  return createHandLayers(stage, name, hand, pivot, degrees);
}
