/** A sub-stage lets a part use coordinates of its own, at any position and scale on its parent stage. */
import type { Point, Rect, SceneNode } from "../scene";
import type { ClockContext } from "./clockFace";
import { offsetPoint, ORIGIN } from "./geometry";
import { translateNodes } from "./nodes";
import type { LayerOptions, Stage } from "./stage";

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

/** `frame`, `bounds` and `createBackground` stay in the parent's coordinates. */
export function createSubStage(stage: Stage, origin: SubStageOrigin): Stage {
  const { scale = 1 } = origin;
  const toParentPoint = ({ x, y }: Point) =>
    offsetPoint(origin, x * scale, y * scale);
  const toParentRect = (rect: Rect) => ({
    ...toParentPoint(rect),
    width: rect.width * scale,
    height: rect.height * scale,
  });
  const toParentOptions = (options: LayerOptions) => ({
    ...options,
    clip: options.clip && toParentRect(options.clip),
    rotation: options.rotation && {
      ...options.rotation,
      pivot: toParentPoint(options.rotation.pivot),
    },
  });
  return {
    ...stage,
    scale: stage.scale * scale,
    createLayer: (key, frame, draw, options = {}) =>
      stage.createLayer(
        key,
        toParentRect(frame),
        () => [drawAtOrigin(origin, draw())],
        toParentOptions(options),
      ),
    createSprite: (key, frame, draw, { padding = 0, ...options } = {}) =>
      stage.createSprite(
        key,
        toParentRect(frame),
        () => [translateNodes(ORIGIN, draw({ ...frame, ...ORIGIN }), scale)],
        { ...toParentOptions(options), padding: padding * scale },
      ),
    createSeconds: (frame, style) =>
      stage.createSeconds(toParentRect(frame), {
        ...style,
        size: style.size * scale,
      }),
  };
}

export function createSubContext(
  context: ClockContext,
  origin: SubStageOrigin,
): ClockContext {
  return { ...context, stage: createSubStage(context.stage, origin) };
}
