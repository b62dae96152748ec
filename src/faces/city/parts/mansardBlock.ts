/** Parisian apartment blocks with zinc roofs, dormers and iron balconies. */
import { createRect } from "../../primitives/geometry";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { drawWindows } from "./architecture";
import { createSteps, drawCornices, drawOpenings } from "./monuments";
import { createCornerShading, shadeColour, SNOW } from "./shading";

export const PARIS_LIMESTONE = "#F0E2C6";
export const ZINC = "#66788F";

/** A Haussmann block with one bay of 12 units for each of `bayCount`. The origin is the left end of its cornice. */
export function drawMansardBlock(
  position: Point,
  bayCount: number,
  scale: number,
  context: ArtContext,
): SceneNode {
  const width = bayCount * 12;
  const bays = createSteps(6, width - 6, bayCount);
  const chimneys = bays.filter((_, index) => index % 3 === 1);
  const flowers = {
    spring: "#F4A3C0",
    summer: "#DE3B3B",
    autumn: "#E0932F",
    winter: "#4F6B5C",
  }[context.season];
  const glazing = { columns: bayCount, widthRatio: 0.36, colour: "#3C475E" };
  return translateNodes(
    position,
    [
      fillPath(
        chimneys.map((x) => formatPath`M${x} -16v-9h11v9Z`).join(""),
        "#DDC9A8",
      ),
      strokePath(
        chimneys.map((x) => formatPath`M${x + 0.8} -26.5h10`).join(""),
        "#C4643E",
        3,
        { dash: [1.4, 1.2] },
      ),
      fillPath(
        formatPath`M4-15l8-5H${width - 12}l8 5Z`,
        context.isSnowy ? SNOW : "#9DADBE",
      ),
      fillPath(
        formatPath`M0 0q1-10 4-15H${width - 4}q3 5 4 15Z`,
        createCornerShading(ZINC, width - 5),
      ),
      strokePath(formatPath`M4-7.5H${width - 4}`, shadeColour(ZINC, 0.25), 15, {
        dash: [0.3, 2.7],
      }),
      drawOpenings(
        createRect(0, -12, width, 12),
        { columns: bayCount, shape: "round", heightRatio: 0.9 },
        PARIS_LIMESTONE,
      ),
      ...drawWindows(createRect(0, -11, width, 11), {
        ...glazing,
        widthRatio: 0.3,
        heightRatio: 0.7,
        shape: "round",
      }),
      fillRect(
        createRect(0, 0, width, 52),
        createCornerShading(PARIS_LIMESTONE, width - 3),
      ),
      ...drawWindows(createRect(0, 2, width, 48), {
        ...glazing,
        rows: 3,
        heightRatio: 0.66,
      }),
      strokePath(
        bays.map((x) => formatPath`M${x} -10V50`).join(""),
        PARIS_LIMESTONE,
        0.4,
      ),
      ...drawCornices(
        width / 2,
        [0, 16, 32].map((y) => `${width / 2 + 1},${y}`).join(" "),
        PARIS_LIMESTONE,
        1.3,
      ),
      strokePath(formatPath`M0 13.5H${width}M0 29.5H${width}`, "#2B3040", 3.6, {
        dash: [0.35, 0.75],
      }),
      strokePath(formatPath`M0 11.7H${width}M0 27.7H${width}`, "#2B3040", 0.45),
      strokePath(formatPath`M4 11.3H${width}`, flowers, 2, {
        cap: "round",
        dash: [0.6, 1.4, 0.6, 1.4, 0.1, 7.9],
      }),
    ],
    scale,
  );
}
