/** A sub-stage lets a part use coordinates of its own, at any position and scale on its parent stage. */
import type { Point, Rect, SceneNode } from "../scene";
import { createRect, offsetPoint, ORIGIN } from "./geometry";
import { translateNodes } from "./nodes";
import type { SpriteOptions, Stage } from "./stage";

export interface SubStageOrigin extends Point {
  /** Parent units per sub-stage unit. Default 1. */
  scale?: number;
}

/** Moves nodes from a sub-stage's coordinates into its parent's. */
export function drawAtOrigin(
  origin: SubStageOrigin,
  nodes: SceneNode[],
): SceneNode {
  return translateNodes(origin, nodes, origin.scale);
}

function toParentRect(origin: SubStageOrigin, rect: Rect): Rect {
  const { scale = 1 } = origin;
  return createRect(
    origin.x + rect.x * scale,
    origin.y + rect.y * scale,
    rect.width * scale,
    rect.height * scale,
  );
}

function toParentOptions(
  origin: SubStageOrigin,
  options: SpriteOptions,
): SpriteOptions {
  const { scale = 1 } = origin;
  const { padding = 0, clip, rotation } = options;
  return {
    ...options,
    padding: padding * scale,
    clip: clip && toParentRect(origin, clip),
    rotation: rotation && {
      degrees: rotation.degrees,
      pivot: offsetPoint(
        origin,
        rotation.pivot.x * scale,
        rotation.pivot.y * scale,
      ),
    },
  };
}

/** `frame`, `bounds` and `createBackground` stay in the parent's coordinates. */
export function createSubStage(stage: Stage, origin: SubStageOrigin): Stage {
  const { scale = 1 } = origin;
  return {
    ...stage,
    scale: stage.scale * scale,
    createLayer: (key, frame, draw, options) =>
      stage.createLayer(
        key,
        toParentRect(origin, frame),
        () => [drawAtOrigin(origin, draw())],
        options && toParentOptions(origin, options),
      ),
    createSprite: (key, frame, draw, options) =>
      stage.createSprite(
        key,
        toParentRect(origin, frame),
        () => [translateNodes(ORIGIN, draw({ ...frame, ...ORIGIN }), scale)],
        options && toParentOptions(origin, options),
      ),
    createSeconds: (frame, style) =>
      stage.createSeconds(toParentRect(origin, frame), {
        ...style,
        size: style.size * scale,
      }),
  };
}
