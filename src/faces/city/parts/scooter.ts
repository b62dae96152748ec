/** A red scooter and its rider, heading right. */
import { createPoint } from "../../primitives/geometry";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { drawLampGlow } from "./architecture";

export function drawScooter(position: Point, context: ArtContext): SceneNode {
  return translateNodes(position, [
    strokePath("M-7-2.4h.01M8-2.4h.01", "#24242C", 5, ROUND_STROKE),
    strokePath("M-7-2.4h.01M8-2.4h.01", "#E4E4E0", 2, ROUND_STROKE),
    fillPath(
      "M-12-3q0-6 7-6h5q-1 5 2 5h2q2-4 .5-10H7q1 5 1 7.5q3 0 3.5 3.5Z",
      "#DC3A30",
    ),
    strokePath("M-3-10l5 .5-.5 5", "#2A3552", 2, ROUND_STROKE),
    strokePath(
      "M-3.5-11l1-5.5 4 2.5h3",
      context.season === "summer" ? "#FBF6E8" : "#2E7D6B",
      2.6,
      ROUND_STROKE,
    ),
    fillCircle(createPoint(-2, -20), 2, "#F4EAD2"),
    drawLampGlow(createPoint(7.5, -13.5), 0.9),
  ]);
}
