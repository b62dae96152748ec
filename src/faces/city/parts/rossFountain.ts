/** The turquoise and gilt Ross Fountain. */
import { createPoint, ORIGIN } from "../../primitives/geometry";
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import { createEllipsePath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { markFloodlit } from "../scene/grading";
import { drawStatue } from "./figures";
import { drawRoundTower } from "./monuments";

const GILT = "#F0C040";

/** It is 50 units tall. The water is off when `isSnowy` is true. */
export function drawRossFountain(
  base: Point,
  { isSnowy }: ArtContext,
): SceneNode {
  const jets =
    "M-9-27q-4 2-4 13M9-27q4 2 4 13M-15-14q-5 2-6 14M15-14q5 2 6 14M-10-11v11M10-11v11";
  return translateNodes(base, [
    fillPath(createEllipsePath(createPoint(0, 1), 30, 6), "#B4A488"),
    fillPath(
      createEllipsePath(ORIGIN, 27, 4.2),
      isSnowy ? "#D4E4F4" : "#62B8DC",
    ),
    markFloodlit([
      drawRoundTower(
        0,
        "3,-39 1.6,-37 2.4,-28 9.6,-28 8,-25 3,-23 4,-15 15.6,-15 13,-11 5,-9 5.6,-4 9,1",
        "#2FB4B0",
      ),
      strokePath("M-10-28h20M-16-15h32M-6-4H6", GILT, 1.1),
      strokePath("M-4-29v-6m8 6v-6M-6-16v-6m12 6v-6", "#B8783A", 2.2, {
        cap: "round",
        dash: [3.4, 2.2],
      }),
      drawStatue(createPoint(0, -38), 12, GILT),
      ...(isSnowy
        ? []
        : [strokePath(jets, "#F0FAFFC0", 0.8, { dash: [4, 1] })]),
    ]),
  ]);
}
