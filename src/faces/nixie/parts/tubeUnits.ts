import { createRect } from "../../primitives/geometry";
import { translateNodes } from "../../primitives/nodes";
import type { Rect, SceneNode } from "../../scene";

export const TUBE_WIDTH = 60;

/** Calls `draw` with a tube of `TUBE_WIDTH` at the origin, and scales its nodes into `frame`. */
export function drawInTubeUnits(
  frame: Rect,
  draw: (tube: Rect) => SceneNode[],
): SceneNode {
  const scale = frame.width / TUBE_WIDTH;
  return translateNodes(
    frame,
    draw(createRect(0, 0, TUBE_WIDTH, frame.height / scale)),
    scale,
  );
}
