/** The Arch of Constantine and the ruins of the Roman Forum. */
import { createRect } from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Point, SceneNode } from "../../scene";
import { CAST_SHADOW, drawCornices, drawSquareTower } from "./monuments";
import { createCornerShading, shadeColour } from "./shading";
import { drawStoneCourses } from "./stonework";

const MARBLE = "#F0E4CC";
const BRICK = "#C47A50";

/** It is 48 units wide and 38 units tall. */
export function drawArchOfConstantine(base: Point): SceneNode {
  return translateNodes(base, [
    fillPath("M-22 0H26l12 3H-14Z", CAST_SHADOW),
    drawSquareTower(2, "24,-38 24,0", "#E6C28C", 20),
    fillPath(
      "M-6 0v-16a6 6 0 0 1 12 0V0ZM-17.4 0v-9a3.2 3.2 0 0 1 6.4 0v9ZM11 0v-9a3.2 3.2 0 0 1 6.4 0v9Z",
      "#5E4444",
    ),
    strokePath("M-18-19h8M10-19h8", "#A8584C", 5),
    strokePath(
      "M-16-19h.1m3.6 0h.1M12.4-19h.1m3.6 0h.1",
      MARBLE,
      3,
      ROUND_STROKE,
    ),
    strokePath(
      "M-6-34H6M-6-32H6M-6-30H6M-17-33h7m-7 2h7M10-33h7m-7 2h7",
      "#A08462",
      0.9,
      { dash: [1.6, 0.6] },
    ),
    strokePath("M-19-36V0M-7.4-36V0M9.4-36V0M21-36V0", CAST_SHADOW, 1.6),
    strokePath("M-20-35V0M-8.4-35V0M8.4-35V0M20-35V0", "#FCF4E0", 1.9),
    ...drawCornices(2, "25,-38 25.4,-26", MARBLE, 1.4),
  ]);
}

/** A brick wall, column stumps and a fallen column, over 100 units to the right of `position`. */
export function drawForumRuins(position: Point): SceneNode {
  const wall = "M0 0v-13h7v-3h13v3h6v4h9v3h22v2h14v4Z";
  return translateNodes(position, [
    fillPath("M0 0h72l9 3H6ZM52 8h44l5 2H56Z", CAST_SHADOW),
    fillPath(wall, BRICK),
    drawStoneCourses(wall, createRect(0, -16, 71, 16), 1.6),
    fillPath("M9 0v-7a4 4 0 0 1 8 0v7Z", shadeColour(BRICK, 0.55)),
    fillPath(
      "M38-6v-17l3 2 2-1v16ZM49-6v-9l5 2v7ZM61-4v-13l2-2 3 2v13Z",
      MARBLE,
    ),
    strokePath("M42.2-21v15M53.2-13v7M65.2-17v13", CAST_SHADOW, 1.6),
    fillPath(
      "M52 1.6 84 2v6.6L52 8q-2-3.2 0-6.4ZM88 9l-2-7h-1V0h12v2h-1l-2 7Z",
      createCornerShading(MARBLE, 93),
    ),
    strokePath(
      "M52 3.6h31M52 5.4h31M52 7.2h31M88 4q1.5 3 3 0q1.5 3 3 0M80 2q-2 3.2 0 6.4",
      shadeColour(MARBLE),
      0.6,
    ),
  ]);
}
