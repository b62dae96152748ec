/** Red paintwork with racing stripes and roundels. */
import { createRect } from "../../primitives/geometry";
import { createDiagonalGradient } from "../../primitives/gradients";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Point, Rect, SceneNode } from "../../scene";
import { drawCaption } from "./dialMarks";
import { drawDisc } from "./dialShapes";
import { createChequerPath } from "./grounds";

export const RACING_BLACK = "#141518";
export const RACING_CREAM = "#F7F4EA";

/** The stripes run vertically. */
export function drawStripes(length: number): SceneNode[] {
  return [
    strokePath(
      formatPath`M-19 ${-length}V${length}M19 ${-length}V${length}`,
      RACING_CREAM,
      30,
    ),
    strokePath(
      formatPath`M-41 ${-length}V${length}M41 ${-length}V${length}`,
      RACING_BLACK,
      5,
    ),
  ];
}

export function drawPaintwork(bounds: Rect, livery: SceneNode[]): SceneNode[] {
  return [
    fillRect(bounds, "#C81E16"),
    ...livery,
    fillRect(
      bounds,
      createDiagonalGradient(bounds, [
        "#FFFFFF10",
        [0.2, "#FFFFFF40"],
        [0.24, "#FFFFFF08"],
        [0.24, "#00000008"],
        [0.7, "#00000030"],
        "#00000055",
      ]),
    ),
  ];
}

export function drawChequeredBand(): SceneNode[] {
  const band = createRect(-440, 66, 880, 44);
  return [
    fillRect(band, RACING_CREAM),
    fillPath(createChequerPath(band, 11), RACING_BLACK),
  ];
}

export function drawRoundel(
  center: Point,
  text: string,
  size: number,
): SceneNode {
  return translateNodes(center, [
    drawDisc(49, RACING_BLACK),
    drawDisc(46, RACING_CREAM),
    drawCaption(text, 0, { font: "Oswald-Medium", size, fill: RACING_BLACK }),
  ]);
}
