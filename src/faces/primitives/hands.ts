import { MINUTE_MS } from "../../core/time/constants";
import type { TimeOfDay } from "../../core/time/zonedTime";
import type { Layer, Motion, Point, Rect, SceneNode } from "../scene";
import { BLACK, withAlpha } from "./colours";
import { createPoint, insetRect, offsetPoint, offsetRect } from "./geometry";
import { drawSoftShape } from "./lighting";
import { translateNodes } from "./nodes";
import type { Stage } from "./stage";

/** A hand or needle, drawn pointing up with its pivot at (0, 0). */
export interface Hand {
  /** Contains all that `draw` paints. */
  bounds: Rect;
  draw: () => SceneNode[];
  /** The outline that casts a shadow, and its height above the dial. */
  shadow?: { path: string; elevation: number; alpha?: number };
}

export function getHourHandDegrees({ hour, minute }: TimeOfDay): number {
  return (hour % 12) * 30 + minute / 2;
}

export function getMinuteHandDegrees({ minute }: TimeOfDay): number {
  return minute * 6;
}

function createHandMotion(id: string, isSweeping: boolean): Motion {
  return isSweeping
    ? { type: "rotate", id, periodMs: MINUTE_MS }
    : { type: "spring", id };
}

/**
 * Returns the hand's layer, after that of its shadow, which stays to the lower right as the hand turns.
 * With `degrees` "seconds" it sweeps once a minute; use that only when `input.canAnimate` is true.
 */
export function createHandLayers(
  stage: Stage,
  name: string,
  hand: Hand,
  pivot: Point,
  degrees: number | "seconds",
): Layer[] {
  const isSweeping = degrees === "seconds";
  const createRotatedSprite = (
    id: string,
    bounds: Rect,
    spritePivot: Point,
    draw: () => SceneNode[],
  ) =>
    stage.createSprite(
      id,
      offsetRect(bounds, spritePivot.x, spritePivot.y),
      () => [translateNodes(createPoint(-bounds.x, -bounds.y), draw())],
      {
        padding: 1,
        rotation: { degrees: isSweeping ? 0 : degrees, pivot: spritePivot },
        motion: createHandMotion(id, isSweeping),
      },
    );
  const handLayer = createRotatedSprite(name, hand.bounds, pivot, hand.draw);
  if (!hand.shadow) {
    return [handLayer];
  }
  const { path, elevation, alpha = 0.38 } = hand.shadow;
  const shadowLayer = createRotatedSprite(
    `${name}-shadow`,
    insetRect(hand.bounds, -2 * elevation),
    offsetPoint(pivot, elevation * 0.5, elevation),
    () => [drawSoftShape(path, withAlpha(BLACK, alpha), elevation * 1.1)],
  );
  return [shadowLayer, handLayer];
}
