/** Stone-clad skyscrapers and rows of office towers. */
import { lightenColour, withAlpha } from "../../primitives/colours";
import { createRect } from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { clipNodes, fillPath, fillRect } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, Rect, SceneNode } from "../../scene";
import { drawCurtainWall, drawLitFloors, drawStripes } from "./curtainWalls";
import { shadeColour } from "./shading";

/** The left edge, top, width and colour of a tower. */
export type TowerSpec = [x: number, top: number, width: number, colour: Colour];

/** Fills `outline` with piers and columns of windows. `frame` is the outline's bounding box. */
export function drawMasonryTower(
  frame: Rect,
  outline: string,
  colour: Colour,
  cornerRatio = 0.66,
): SceneNode[] {
  return [
    fillPath(
      outline,
      createVerticalGradient(frame, [lightenColour(colour, 0.15), colour]),
    ),
    clipNodes(outline, [
      drawStripes(frame, "vertical", shadeColour(colour, 0.45), 0.9, 2.3),
      drawStripes(frame, "horizontal", withAlpha(colour, 0.6), 0.8, 2.4),
      fillRect(
        { ...frame, x: frame.x + frame.width * cornerRatio },
        "#1E275A48",
      ),
      drawLitFloors(frame, 2.4),
    ]),
  ];
}

/** Towers with set-back tops that stand on `baseY`, from back to front. */
export function drawTowerRow(
  towers: TowerSpec[],
  baseY: number,
  cladding: "glass" | "masonry",
): SceneNode[] {
  return towers.flatMap(([x, top, width, colour]) => {
    const frame = createRect(x, top, width, baseY - top);
    const step = width * 0.14;
    return cladding === "glass"
      ? drawCurtainWall(frame, {
          colour,
          outline: formatPath`M${x} ${baseY}V${top + 2}h${step}v-2h${step * 4}v2H${x + width}V${baseY}Z`,
        })
      : drawMasonryTower(
          frame,
          formatPath`M${x} ${baseY}V${top + 9}h${step}v-5h${step}v-4h${width - 4 * step}v4h${step}v5h${step}V${baseY}Z`,
          colour,
        );
  });
}
