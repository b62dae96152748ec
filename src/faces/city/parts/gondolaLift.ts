/** A glazed cabin that hangs from a cable at `grip`. It is 12 units wide at `scale` 1. */
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Colour, Point, SceneNode } from "../../scene";
import { markEmissive } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";
import { createCornerShading } from "./shading";

export function drawGondolaCabin(
  grip: Point,
  scale: number,
  colour: Colour,
): SceneNode {
  const glass = "M-5 6.2H5l.7 3.6H-5.7Z";
  return translateNodes(
    grip,
    [
      strokePath("M-2.4 0h4.8M0 0-2 5M0 0l2 5", "#2A3040", 0.7, ROUND_STROKE),
      fillPath(
        "M-4 4.6H4q1.6 0 2.3 5.4Q6 14 4 14H-4q-2 0-2.3-4Q-5.6 4.6-4 4.6Z",
        createCornerShading(colour, 3, 0.2),
      ),
      fillPath(glass, "#2F5675"),
      markEmissive([fillPath(glass, LAMPLIGHT)]),
      strokePath("M-2 6v4M2 6v4", colour, 0.5),
    ],
    scale,
  );
}
