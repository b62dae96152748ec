import { strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, SceneNode } from "../../scene";
import { shadeColour } from "./shading";

/** A distant sea wall from `left` to `right` that covers the waterline at `waterY`. */
export function drawQuay(
  left: number,
  right: number,
  waterY: number,
  colour: Colour = "#DCD2C0",
): SceneNode[] {
  return [
    strokePath(
      formatPath`M${left} ${waterY + 1}H${right}`,
      shadeColour(colour, 0.45),
      2,
    ),
    strokePath(formatPath`M${left} ${waterY - 0.4}H${right}`, colour, 1.6),
  ];
}
