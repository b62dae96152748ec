/** A roadster bicycle with a basket. A negative `scale` turns it to the left. */
import { createPoint } from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createCirclePath, createTickPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";

export function drawBicycle(
  position: Point,
  colour: Colour,
  scale: number,
): SceneNode {
  const wheels = [-7, 7].map((x) => createPoint(x, -4.6));
  return translateNodes(
    position,
    [
      strokePath(
        wheels
          .map((hub) => createTickPath(hub, 0, 4.4, { count: 10 }))
          .join(""),
        "#D8DCE0",
        0.2,
      ),
      strokePath(
        wheels.map((hub) => createCirclePath(hub, 4.5)).join(""),
        "#14161E",
        0.9,
      ),
      strokePath(
        "M-7-4.6h5.4L-4-12.4M-7-4.6l3.6-6M-1.6-4.6Q3-6 4.8-11.4M7-4.6 4.2-14",
        colour,
        1,
        ROUND_STROKE,
      ),
      strokePath(
        "M-5.6-12.8h3M4.2-14q-1-1.4-3-.6",
        "#14161E",
        1.1,
        ROUND_STROKE,
      ),
      fillPath("M5.4-13.6h4.6l-.6 3.4H6Z", "#D2A462"),
    ],
    scale,
  );
}
