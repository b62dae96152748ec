import { mixColours } from "../../primitives/colours";
import { offsetPoint } from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Colour, Point, SceneNode } from "../../scene";
import { drawLeafMass } from "./plants";
import { shadeColour } from "./shading";

export function drawCypress(
  base: Point,
  height: number,
  colour: Colour = "#2E5E42",
): SceneNode {
  return translateNodes(
    base,
    [
      fillPath(
        "M0-40q1.6 4 1.8 8q1.5 3 1.2 7q1.6 4 1 8q1 6-.2 10Q3.4-2 1 0h-2q-3-2-3-8q-.9-5 .1-9q-.3-5 1.1-9q0-4 1.3-7q.2-4 1.5-7Z",
        shadeColour(colour, 0.36),
      ),
      fillPath(
        "M0-40q.6 6-.4 9l1 2-.9 5 1.3 2-1.2 5 1.2 3-1.4 5 .7 3L-2-1q-2-2-2-7q-.9-5 .1-9q-.3-5 1.1-9q0-4 1.3-7q.2-4 1.5-7Z",
        colour,
      ),
    ],
    height / 40,
  );
}

/** A stone pine with a tall, forked trunk and a flat crown. `direction` -1 mirrors it. */
export function drawUmbrellaPine(
  base: Point,
  height: number,
  colour: Colour = "#3F7A45",
  direction = 1,
): SceneNode {
  const bark = "#6A4636";
  return translateNodes(
    base,
    [
      fillPath("M-2.4 0Q1-30 1.6-62l3 .4Q4.6-30 2.4 0Z", bark),
      strokePath(
        "M3-60Q-2-72-18-80M3-60q0-12-3-24M3-58q6-14 22-22M10-69q1-8 0-14M-8-74l-1-9M-13-77l-14-3M19-76l13-3",
        bark,
        1.5,
        ROUND_STROKE,
      ),
      fillPath(
        "M-38-81q-3-6 5-8q2-6 11-6q5-5 14-3q8-4 17-1q10-2 15 3q10 0 12 6q8 2 6 8q-5 4-12 2q-6 3-13 0q-8 2-14-1q-8 3-15 1q-7 3-13 0q-8 2-13-1Z",
        shadeColour(colour, 0.45),
      ),
      fillPath(
        "M-38-84q0-4 5-5q2-6 11-6q5-5 14-3q8-4 17-1q10-2 15 3q10 0 12 6q-4 4-10 2q-4 4-11 1q-6 4-13 0q-5 4-12 2q-6 4-13 1q-7 3-15 0Z",
        colour,
      ),
      fillPath(
        "M-32-90q3-5 10-5q5-5 14-3q7-4 15-1q-2 4-9 3q-3 4-10 3q-4 4-10 2q-5 3-10 1ZM8-94q6-5 14-1q-6 4-14 1Z",
        mixColours(colour, "#E9F0A0", 0.3),
      ),
    ],
    (direction * height) / 100,
    height / 100,
  );
}

/** An old olive tree with a twisted trunk. */
export function drawOliveTree(
  base: Point,
  height: number,
  colour: Colour = "#86A070",
): SceneNode[] {
  return [
    translateNodes(
      base,
      [
        fillPath(
          "M-6 0q5-4 2-9t-8-15l2-1q4 7 8 10q0-6 2-12h2q-1 8 0 11q5-3 8-9l2 1Q9-15 4-11Q1-5 6 0Z",
          "#5A4A40",
        ),
        strokePath("M-2-1q3-5 0-10M1-9q0-4 4-6", "#8B7864", 0.7, ROUND_STROKE),
      ],
      height / 40,
    ),
    ...drawLeafMass(
      offsetPoint(base, 0, -height * 0.73),
      height * 0.56,
      height * 0.27,
      colour,
    ),
  ];
}
