/** A green and yellow three-wheeler that heads left. */
import { WHITE } from "../../primitives/colours";
import { createPoint, ORIGIN } from "../../primitives/geometry";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createEllipsePath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";
import { drawLampGlow } from "./architecture";
import { CAST_SHADOW } from "./monuments";
import { createCornerShading } from "./shading";

export function drawAutoRickshaw(position: Point): SceneNode {
  return translateNodes(position, [
    fillPath(createEllipsePath(ORIGIN, 22, 1.6), CAST_SHADOW),
    markFloodlit([
      fillPath("M-12-23h26v16h-26Z", "#2E3038"),
      fillPath("M-15-22q1-5 7-5h19q7 0 7 9v5H9v-9Z", "#FAD020"),
      fillPath("M-15-22h3l-2 9h-3.6Z", "#BCDCEC"),
      fillPath(
        "M-18-13h6l2 7H3l2-7h13v10h-34q-3-4-2-10Z",
        createCornerShading("#1C9444", 13),
      ),
      strokePath("M-1-22v16M6-10h12", "#FAD020", 0.9),
      fillPath("M-8-9l1-7h4l1 7Z", WHITE),
      fillCircle(createPoint(-5, -18), 2, "#B07A52"),
    ]),
    strokePath("M-15-3h.01M11-3h.01", "#20222A", 7, ROUND_STROKE),
    strokePath("M-15-3h.01M11-3h.01", "#D8DCE0", 2.6, ROUND_STROKE),
    drawLampGlow(createPoint(-18, -11), 1.2),
  ]);
}
