/** The lights of distant streets, scattered over `area`. They appear from dusk. */
import { drawSpeckles } from "../../primitives/textures";
import type { Rect, SceneNode } from "../../scene";
import { markEmissive } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";

export function drawCityLights(area: Rect, count: number): SceneNode {
  return markEmissive(
    [LAMPLIGHT, "#FFA95A"].map((colour, index) =>
      drawSpeckles(area, {
        colour,
        count: Math.round(count / 2),
        width: 0.8,
        seed: area.x + index,
      }),
    ),
  );
}
