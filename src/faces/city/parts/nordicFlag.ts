/** A flag with an offset cross. */
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";

export const NORDIC_FLAGS = {
  denmark: ["#D2202F", "#FFFFFF"],
  sweden: ["#1668B0", "#FDCB1E"],
  finland: ["#FFFFFF", "#12408E"],
  iceland: ["#12489C", "#FFFFFF", "#DC2436"],
  norway: ["#CE1F32", "#FFFFFF", "#142C6E"],
} satisfies Record<string, Colour[]>;

/** `top` is the top of the pole. The flag is 14 units wide at `scale` 1. */
export function drawNordicFlag(
  top: Point,
  poleHeight: number,
  [fieldColour, ...crossColours]: Colour[],
  scale = 1,
): SceneNode {
  return translateNodes(
    top,
    [
      strokePath(formatPath`M0-1V${poleHeight / scale}`, "#ECE8E0", 0.6),
      markFloodlit([
        fillPath("M0 0q3.5-1.4 7 0t7 0v9.6q-3.5 1.4-7 0t-7 0Z", fieldColour),
        ...crossColours.map((colour, index) =>
          strokePath(
            "M0 4.8q3.5-1.4 7 0t7 0M5-.55v9.6",
            colour,
            2.2 - index * 1.05,
          ),
        ),
      ]),
    ],
    scale,
  );
}
