/** A painted passenger launch with an awning, tyre fenders and the Indian flag. */
import { WHITE } from "../../primitives/colours";
import { createPoint } from "../../primitives/geometry";
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import { createCirclePath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { markFloodlit } from "../scene/grading";
import { drawStringLights } from "./streetLife";

const TRIM = "#FBF3E0";

export function drawLaunch(
  position: Point,
  scale: number,
  hullColour: Colour,
  { season }: ArtContext,
): SceneNode {
  const bunting = "M-30-11-12-29 24-19";
  return translateNodes(
    position,
    [
      strokePath("M-30 1H40M-20 3.4h44", "#FFFFFF90", 0.8, {
        dash: [12, 3, 5, 2],
      }),
      strokePath("M-13-12H22", "#E8482E", 4, { dash: [2, 5.4] }),
      strokePath("M-9-12H22", "#F8C830", 4, { dash: [2, 5.4] }),
      strokePath("M-12-15H22", "#6A4430", 1.9, {
        cap: "round",
        dash: [0.01, 3.69],
      }),
      markFloodlit([
        strokePath("M-16-13H24", TRIM, 11, { dash: [0.8, 9] }),
        fillPath(
          "M-19-18l3-3h39l3 3Z",
          season === "summer" ? "#2A78D0" : "#F8C830",
        ),
        fillPath("M-31-12Q-8-6 27-9Q26-2 22 1h-44Q-28-3-31-12Z", hullColour),
        strokePath("M-30.6-11Q-8-5.4 27-8.4", TRIM, 1.8),
        strokePath("M-12-21v-9", TRIM, 0.6),
        ...["#FF9428", WHITE, "#1C9444"].map((colour, index) =>
          strokePath(`M-12 ${index * 1.8 - 34}h8`, colour, 1.9),
        ),
      ]),
      strokePath(
        [-14, -2, 10]
          .map((x) => createCirclePath(createPoint(x, -3.4), 1.7))
          .join(""),
        "#20222A",
        1.1,
      ),
      strokePath(bunting, "#F058A0", 1.4, { dash: [1.2, 1.6] }),
      drawStringLights(bunting, 3, 0.9),
    ],
    scale,
  );
}
