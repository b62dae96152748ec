/** A llama with ear tassels and a striped blanket, facing left. It is 64 units tall at `scale` 1. */
import { createRect } from "../../primitives/geometry";
import { createHorizontalGradient } from "../../primitives/gradients";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Colour, Point, SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";
import { shadeColour } from "./shading";

export function drawLlama(
  position: Point,
  scale: number,
  stripeColours: Colour[],
): SceneNode {
  const wool = "#FDF6E6";
  return translateNodes(
    position,
    [
      markFloodlit([
        strokePath(
          "M-3-18l1 17M15-18l-1 9 1 8",
          shadeColour(wool, 0.26),
          2.8,
          ROUND_STROKE,
        ),
        strokePath("M-8-18l.4 17M20-18l1.6 9-.6 8", wool, 3, ROUND_STROKE),
        fillPath(
          "M-14-55q4-3 8 0q2 10 2.6 20Q8-33 18-35q4 0 5 2q5-3 6 3q-2 3-4 1q1 8-2 14q-3 2-5-1q-3 3-6 0q-3 3-6 0q-3 3-6 1q-3 3-6 1q-4 1-5-3q-4-4-2.6-12q-1-12-.4-20l-6-.4q-2.6-2 0-4.6Z",
          createHorizontalGradient(createRect(-14, 0, 44, 0), [
            [0.4, wool],
            "#DCCCC0",
          ]),
        ),
        fillPath(
          "M-12.6-55q-2.4-6 .4-9q2 4 2 9ZM-8.6-55q-.6-6 2.6-8.4q1 5-.6 9Z",
          wool,
        ),
        ...stripeColours.map((colour, index) =>
          fillRect(createRect(index * 2.3 - 0.6, -34.6, 2.4, 14), colour),
        ),
        strokePath("M-.6-20H16M-13.6-40q5 3 9.4 0", "#E02E7A", 2, {
          cap: "round",
          dash: [0.01, 2.3],
        }),
        strokePath(
          "M-12.4-63.6l-1.6 2.6M-6-63l1.8 2.4",
          "#E02E7A",
          1.8,
          ROUND_STROKE,
        ),
        strokePath(
          "M-13.4-53h.5M-20.4-52.6h.01M-8.4-.4h1.4M20.4-.4h1.4",
          "#3A2828",
          1.3,
          ROUND_STROKE,
        ),
        strokePath("M-20.6-50.6h3", "#3A2828", 0.4),
      ]),
    ],
    scale,
  );
}
