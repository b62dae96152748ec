import { WHITE, withAlpha } from "../../primitives/colours";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Colour, Point, SceneNode } from "../../scene";
import { shadeColour } from "./shading";

/** A sloop, 20 units tall at `scale` 1, with its waterline at `position`. A negative `scale` turns it about. */
export function drawSailboat(
  position: Point,
  scale: number,
  jibColour: Colour = "#F4F1E8",
): SceneNode {
  return translateNodes(
    position,
    [
      strokePath(
        "M-8 .8h15M-4 2.2h7",
        withAlpha(WHITE, 0.5),
        0.5,
        ROUND_STROKE,
      ),
      fillPath("M-.4-20Q-5.5-12-7-3.2h6.6Z", "#FFFDF6"),
      fillPath("M.5-17.5Q6-11 7.5-3Q3.5-4.2.5-3Z", shadeColour(jibColour, 0.1)),
      fillPath("M-7.5-2.3h16L5.5.3h-12Z", "#26344A"),
    ],
    scale,
  );
}
