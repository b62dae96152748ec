/** A stage whose origin is the centre of the dial, so that dial art needs no offsets. */
import {
  createPoint,
  offsetPoint,
  offsetRect,
} from "../../primitives/geometry";
import { translateNodes } from "../../primitives/nodes";
import type { SpriteOptions, Stage } from "../../primitives/stage";
import { createStage } from "../../primitives/stage";
import type { Rect, SceneNode, Size } from "../../scene";

/** `viewBox` is the region, in dial units, that is always visible. */
export function createDialStage(size: Size, viewBox: Rect): Stage {
  const stage = createStage(size, viewBox.width, viewBox.height);
  const origin = createPoint(-viewBox.x, -viewBox.y);
  const toStageRect = (rect: Rect) => offsetRect(rect, origin.x, origin.y);
  const toStageDrawing = (draw: () => SceneNode[]) => () => [
    translateNodes(origin, draw()),
  ];
  const toStageOptions = (options: SpriteOptions = {}): SpriteOptions => ({
    ...options,
    clip: options.clip && toStageRect(options.clip),
    rotation: options.rotation && {
      degrees: options.rotation.degrees,
      pivot: offsetPoint(options.rotation.pivot, origin.x, origin.y),
    },
  });
  return {
    frame: viewBox,
    bounds: offsetRect(stage.bounds, viewBox.x, viewBox.y),
    scale: stage.scale,
    createBackground: (key, draw, options) =>
      stage.createBackground(
        key,
        toStageDrawing(draw),
        toStageOptions(options),
      ),
    createLayer: (key, frame, draw, options) =>
      stage.createLayer(
        key,
        toStageRect(frame),
        toStageDrawing(draw),
        toStageOptions(options),
      ),
    createSprite: (key, frame, draw, options) =>
      stage.createSprite(
        key,
        toStageRect(frame),
        draw,
        toStageOptions(options),
      ),
    createSeconds: (frame, style) =>
      stage.createSeconds(toStageRect(frame), style),
  };
}
