/**
 * A translucent copy of the outline of a backdrop's mountain `range` that fades from `topY` to `bottomY`.
 * Among the landmarks, it shows the range faintly behind the lock screen's skyline.
 */
import { createPoint } from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import { fillPath } from "../../primitives/nodes";
import type { SceneNode } from "../../scene";

export function drawHazeVeil(
  range: SceneNode[],
  topY: number,
  bottomY: number,
): SceneNode[] {
  const paint = createLinearGradient(
    createPoint(0, topY),
    createPoint(0, bottomY),
    ["#E4ECFA66", "#E4ECFA00"],
  );
  return range.flatMap((node) =>
    node.type === "path" ? [fillPath(node.path, paint)] : [],
  );
}
