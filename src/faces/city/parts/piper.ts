/** A piper in Highland dress, 53 units tall. */
import { WHITE } from "../../primitives/colours";
import { createPoint } from "../../primitives/geometry";
import {
  clipNodes,
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Point, SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";

export function drawPiper(base: Point): SceneNode {
  const ink = "#1C2030";
  const kilt = "M-3.6-19h7.2l1.8 9H-5.4Z";
  return translateNodes(
    base,
    [
      markFloodlit([
        strokePath("M-2-10v4M2-10l.6 4", "#E8B48E", 2.2),
        strokePath("M-2-7v6M2.5-7 3-1", WHITE, 2.4),
        strokePath("M-3.6-.4H-1M2-.4h2.6", ink, 1.3, ROUND_STROKE),
        fillPath(kilt, "#CC2A30"),
        clipNodes(kilt, [
          strokePath(
            "M-6-16.6H6M-6-12.6H6M-3-20v11M0-20v11M3-20v11",
            "#12403A99",
            1.2,
          ),
        ]),
        fillPath("M-4-28q4-2 8 0l-.4 9.4h-7.2Z", "#1E3050"),
        fillCircle(createPoint(0, -31), 2.2, "#E8B48E"),
        fillPath("M-2.6-32q-1.4-7 2.6-7t3 9l-1.4-2Z", ink),
        strokePath(
          "M2-24l5-17M3-24l7-12M3-24l9-8M-1-30l1 5M-1-23l-5 6",
          ink,
          0.8,
        ),
        strokePath("M7-40q0 5 3 5q0 3 2 3M-1-19v6", WHITE, 0.7),
        strokePath("M0-23.4l3-.6", "#CC2A30", 5, ROUND_STROKE),
      ]),
    ],
    1.3,
  );
}
