/** The cables of suspension bridges. */
import { createRange } from "../../primitives/geometry";
import { strokePath } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, SceneNode } from "../../scene";
import type { Cord } from "./lanterns";
import { createCordPath, getCordPoint } from "./lanterns";
import { drawStringLights } from "./streetLife";

/** A main cable, with `hangerCount` hangers that drop to `deck` and lights that appear from dusk. */
export function drawSuspensionSpan(
  cable: Cord,
  deck: Cord,
  hangerCount: number,
  colour: Colour,
  width: number,
): SceneNode[] {
  const hangers = createRange(hangerCount).map((index) => {
    const fraction = (index + 0.5) / hangerCount;
    return formatPath`M${getCordPoint(cable, fraction)}V${getCordPoint(deck, fraction).y}`;
  });
  return [
    strokePath(hangers.join(""), colour, width * 0.28),
    strokePath(createCordPath(cable), colour, width),
    drawStringLights(createCordPath(cable), 6, 0.9),
  ];
}
