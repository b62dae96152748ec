/** A sailing outrigger and a surfer on a wave, each with its waterline at the origin. */
import { WHITE } from "../../primitives/colours";
import { createPoint, createRect } from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import {
  clipNodes,
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";

const SKIN = "#A8663C";

export function drawOutrigger(): SceneNode[] {
  const paddlers = [-24, -11, 2, 24];
  const createCrewPath = (createPath: (x: number) => string) =>
    paddlers.map(createPath).join("");
  const sail = "M12-8Q-8-34-6-66q12 16 36 8Q30-30 12-8Z";
  return [
    strokePath("M-46 1q12 2 24 0t30 1 44-2", "#FFFFFFC0", 1.3, ROUND_STROKE),
    markFloodlit([
      fillPath(sail, "#FBEED0"),
      clipNodes(sail, [
        strokePath("M-10-50q20 12 44 4", "#E0482E", 5),
        strokePath("M-10-41q20 11 44 4", "#F2B030", 2.6),
      ]),
      strokePath(
        "M12-5Q-9-34-6-69M12-5Q31-30 30.5-61",
        "#6A4028",
        1.1,
        ROUND_STROKE,
      ),
      strokePath(
        createCrewPath((x) => formatPath`M${x} -5l-1.5-6`),
        SKIN,
        3.4,
        ROUND_STROKE,
      ),
      strokePath(
        createCrewPath((x) => formatPath`M${x - 2.4} -15h.01`),
        "#33282C",
        3.2,
        ROUND_STROKE,
      ),
      fillPath(
        "M-44-12q6 6 16 6h56q10 0 15-7-1 13-15 13h-54q-14 0-18-12Z",
        "#F6BC2C",
      ),
      strokePath("M-44-12q6 6 16 6h56q10 0 15-7", "#C8382A", 1.5, ROUND_STROKE),
      strokePath(
        createCrewPath((x) => formatPath`M${x - 1} -11l-5 1-1 9`),
        "#7A4A2A",
        1,
        ROUND_STROKE,
      ),
      strokePath("M-17-6q-5-1-7 12M17-6q-5-1-7 12", "#6A4028", 1.3),
      strokePath("M-36 4q4 3 10 3h46", "#C8382A", 2.4, ROUND_STROKE),
    ]),
  ];
}

export function drawSurfBreak(): SceneNode[] {
  return [
    fillPath(
      "M-84 8Q-40 4-20-16-4-32 14-24q10 6 6 15-4-8-11-4Q0-4 18 4q12 4 34 4-60 10-136 0Z",
      createVerticalGradient(createRect(0, -28, 0, 40), [
        "#2CC8C8",
        [0.3, "#0C7CA8"],
        [0.7, "#0A6494"],
        "#0A649400",
      ]),
    ),
    strokePath(
      "M-56 4Q-24-2-10-18M-36 6Q-14 0-2-16M-14 7Q-4 0 2-10",
      "#D8FCF470",
      0.8,
      ROUND_STROKE,
    ),
    fillPath(
      "M-26-11Q-8-34 12-28q6 0 8 5 6 3 4 9 2 4-3 8 0-6-4-5-1-5-6-4-2-4-7-3-3-4-8-2-6-2-10 3-6 0-12 6Z",
      WHITE,
    ),
    drawSpeckles(createRect(8, -31, 22, 24), {
      colour: WHITE,
      count: 22,
      width: 1.1,
      seed: 3,
    }),
    strokePath("M8 6q8 3 16 1t24 1", WHITE, 1.6, ROUND_STROKE),
    translateNodes(createPoint(32, 2), [
      strokePath("M-11-2 12 2", "#F2502E", 2.2, ROUND_STROKE),
      strokePath(
        "M-4-2l3-4 1-3 4 4v5M0-10l2-6M-6-17l8 1 7 3",
        SKIN,
        1.9,
        ROUND_STROKE,
      ),
      strokePath("M-1-7l1-3 2.5 3", "#FAD030", 2.8, ROUND_STROKE),
      fillCircle(createPoint(3, -19.5), 1.8, "#33282C"),
    ]),
  ];
}
