/** Flags of the Americas. */
import { WHITE } from "../../primitives/colours";
import { createPoint } from "../../primitives/geometry";
import {
  fillCircle,
  fillPath,
  groupNodes,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";

const FLAG_RED = "#D8302E";
const FLAG_BLUE = "#20408E";

/** Each flag is 12 × 7 units. */
const FLAG_PATTERNS = {
  unitedStates: () => [
    strokePath("M0 .5h12M0 2.5h12M0 4.5h12M0 6.5h12", FLAG_RED, 1),
    fillPath("M0 0h5.4v4H0Z", FLAG_BLUE),
    strokePath("M1 1h4M1.6 2h3M1 3h4", WHITE, 0.5, {
      cap: "round",
      dash: [0.01, 1.15],
    }),
  ],
  canada: () => [
    fillPath(
      "M0 0h3v7H0ZM9 0h3v7H9ZM6 .8l.6 1.2.6-.3-.3 1.7.8-.7.7.2-.2 1.2-1 .8.1.5-1.1-.1v1h-.4v-1l-1.1.1.1-.5-1-.8-.2-1.2.7-.2.8.7-.3-1.7.6.3Z",
      FLAG_RED,
    ),
  ],
  mexico: () => [
    fillPath("M0 0h4v7H0Z", "#12744A"),
    fillPath("M8 0h4v7H8Z", FLAG_RED),
    fillCircle(createPoint(6, 3.5), 1.1, "#8A6232"),
  ],
  cuba: () => [
    strokePath("M0 .7h12M0 3.5h12M0 6.3h12", FLAG_BLUE, 1.4),
    fillPath("M0 0l6 3.5L0 7Z", FLAG_RED),
    fillPath("M2 2.2l.8 2.4-2-1.5h2.4l-2 1.5Z", WHITE),
  ],
};

/** `top` is the top of the pole. `poleHeight` is measured before `scale` applies. */
export function drawNationalFlag(
  country: keyof typeof FLAG_PATTERNS,
  top: Point,
  poleHeight: number,
  scale = 1,
): SceneNode {
  return translateNodes(
    top,
    [
      strokePath(formatPath`M0-1V${poleHeight}`, "#E4E4E0", 0.5),
      groupNodes(
        [
          fillPath("M0 0h12v7H0Z", WHITE),
          ...FLAG_PATTERNS[country](),
          fillPath("M4 0h2l1 7H5ZM10 0h2v7h-1Z", "#2C2F5E20"),
        ],
        { transform: [1, 0.1, 0, 1, 0.2, 0] },
      ),
    ],
    scale,
  );
}
