/** An open carriage with a coachman and a pair of greys. */
import { createPoint } from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createCirclePath,
  createEllipsePath,
  createTickPath,
} from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { drawLampGlow } from "./architecture";
import { CAST_SHADOW } from "./monuments";

function drawHorse(x: number, colour: Colour): SceneNode {
  return translateNodes(createPoint(x, 0), [
    fillPath(
      "M-7-14q5 1.4 10-.4L7-21l1-2 1 1.6 4 5-1.4 1.2L8.6-17 7-10.4q-1 2.4-4 2.4h-8q-4-1-2-6Z",
      colour,
    ),
    strokePath(
      "M-6-10l-1.4 5-1.6 4.6M-4-9l1.4 4-1 5M4-9v9M6-10l3.6 3-1.4 3.6",
      colour,
      1.3,
      ROUND_STROKE,
    ),
    strokePath(
      "M-7.4-13q-3 1-2.6 7M7.4-21 3.4-15",
      "#8A8490",
      1.3,
      ROUND_STROKE,
    ),
    strokePath("M4-15l2.4 4M0-14v6", "#3A2A2A", 0.8),
  ]);
}

export function drawCarriage(position: Point): SceneNode {
  const ink = "#1E2230";
  const wheels = [
    [-38, 6.6],
    [-19, 5],
  ].map(
    ([x, radius]) =>
      createCirclePath(createPoint(x, -radius), radius) +
      createTickPath(createPoint(x, -radius), 0, radius, { count: 12 }),
  );
  return translateNodes(
    position,
    [
      fillPath(createEllipsePath(createPoint(-14, 0), 34, 1.5), CAST_SHADOW),
      drawHorse(3.4, "#C9C6CE"),
      drawHorse(0, "#FBF8F2"),
      fillPath("M-38-13v-5q2-2 4 0v5Z", "#D2452F"),
      fillPath(
        "M-45-22q5 0 6 8h6l1 3h5l1-4h4v-2h7l2 6h-8q-2 5-9 5t-9-4q-7-2-6-12ZM-20.4-17v-6q2-1.6 3.6 0l.8 4 2 2ZM-21.2-26h1q0-2.6 1.7-2.6t1.7 2.6h1v.7h-5.4Z",
        ink,
      ),
      strokePath("M-18.5-24.4h.01M-36-20.4h.01", "#E2B08A", 2.6, ROUND_STROKE),
      strokePath("M-16-20Q-4-14 9-17M-15-10H2", ink, 0.4),
      strokePath(wheels.join(""), "#C8302A", 0.7),
      drawLampGlow(createPoint(-24, -17), 0.9),
    ],
    1.2,
  );
}
