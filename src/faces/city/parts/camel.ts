/** A saddled dromedary, 30 units tall at `scale` 1. A negative `scale` turns it to the left. */
import { createPoint } from "../../primitives/geometry";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Colour, Point, SceneNode } from "../../scene";
import { CAST_SHADOW } from "./monuments";
import { shadeColour } from "./shading";

export function drawCamel(
  position: Point,
  scale: number,
  blanketColour: Colour,
  hasRider = false,
): SceneNode {
  const coat = "#7E4A2A";
  const rider = [
    fillPath(
      "M-4.6-23q0-7 2.6-8q2.4.4 2.6 4l3 2-2.4.6L1-17h-2l-.6-5Z",
      "#FBF6EA",
    ),
    fillCircle(createPoint(-1.6, -32.2), 1.4, "#A86E48"),
    fillPath("M-.2-32.8q-1.4-2.6-3.2-.6l-1.2 4.4 2.6-1v-2.4Z", blanketColour),
  ];
  return translateNodes(
    position,
    [
      fillPath("M-10 0H8l12 2.4H-2Z", CAST_SHADOW),
      strokePath(
        "M-7-14l1.4 6-1 3L-4 0M3-13 2-6-.4 0",
        shadeColour(coat),
        1.3,
        ROUND_STROKE,
      ),
      strokePath(
        "M-8.6-14l-.4 6-2 2.4V0M4.6-14 6.4-7 7.4 0M-10.4-17q-2 2-1.6 6",
        coat,
        1.3,
        ROUND_STROKE,
      ),
      fillPath(
        "M-11-15q0-4 3.6-5.4q5-7.6 10-.6q2.4 1.6 4.4 3.4q4 1 4.4-5.4q0-3 2-3.6l.4-1 .8 1q3.6.2 4.6 2.4l-.6 1.2-4-.2q0 9.6-8 9.6L5-10.6l-2-1.6q-5 1-9-1.4L-8.6-9Z",
        coat,
      ),
      fillPath("M-7.4-21q5-7 10 0v6h-10Z", blanketColour),
      strokePath("M-7.4-17h10M-7.4-14.4h10", "#F6D26A", 1.2, {
        dash: [1, 0.8],
      }),
      ...(hasRider ? rider : []),
    ],
    scale,
  );
}
