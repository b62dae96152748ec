/** Fireworks for festival nights. */
import { drawLightPool } from "../../primitives/lighting";
import { ROUND_STROKE, strokePath } from "../../primitives/nodes";
import { createTickPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { markEmissive } from "../scene/grading";

/** A burst of sparks that appears from dusk. */
export function drawFirework(
  center: Point,
  radius: number,
  colour: Colour,
): SceneNode {
  return markEmissive([
    drawLightPool(center, radius * 1.4, colour, 0.3),
    strokePath(
      createTickPath(center, radius * 0.5, radius, { count: 20 }),
      colour,
      0.6,
      { cap: "round", dash: [radius * 0.3, 1.4, 0.01, 1.4] },
    ),
    strokePath(
      createTickPath(center, radius * 0.15, radius * 0.62, {
        count: 10,
        startDegrees: 9,
      }),
      "#FFF6DA",
      0.5,
      ROUND_STROKE,
    ),
  ]);
}
