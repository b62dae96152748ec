/** Northern houses clad in boards or corrugated iron. */
import { createPoint } from "../../primitives/geometry";
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import type { Colour, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { markEmissive } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";
import { createCornerShading, SNOW } from "./shading";

export type TimberHouse = [
  x: number,
  baseY: number,
  scale: number,
  wallColour: Colour,
  roofColour: Colour,
];

const TRIM = "#FBF8F0";

/** The gable is 18 units wide at scale 1. The long side runs to the right, or to the left for a negative scale. */
export function drawTimberHouse(
  [x, baseY, scale, wallColour, roofColour]: TimberHouse,
  { isSnowy }: ArtContext,
): SceneNode {
  const panes =
    "M-6-10.4h3.4M2.6-10.4H6M-1.7-17h3.4M2.6-4H6M12-10.4h3M19-10.4h3M12-4h3M19-4h3";
  return translateNodes(
    createPoint(x, baseY),
    [
      fillPath("M-9 0v-14l9-9 9 9h16V0Z", createCornerShading(wallColour, 9)),
      strokePath("M-9-7H25", "#20244020", 14, { dash: [0.3, 1.2] }),
      strokePath("M11-25.6v4", "#8A7A76", 2),
      fillPath("M0-23.4h17l9.6 10H10Z", isSnowy ? SNOW : roofColour),
      strokePath("M-10-13.2 0-23l10 9.8M-8.6-14V0M9-14V0", TRIM, 1),
      strokePath(panes, TRIM, 4.4),
      strokePath(panes, "#36495E", 3.2, { dash: [0, 0.5, 1, 0.4, 1, 9] }),
      markEmissive([strokePath(panes, LAMPLIGHT, 3.2)]),
      strokePath("M-4.3 0v-6.2", roofColour, 3.2),
    ],
    scale,
  );
}
