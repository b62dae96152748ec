/** Leaded glass and the stone that holds it. */
import { mixColours } from "../../primitives/colours";
import { createRect, getRectPoint, insetRect } from "../../primitives/geometry";
import { drawLightPool } from "../../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Rect, SceneNode } from "../../scene";
import { drawFalloff, drawGrain, listGridCells } from "./grounds";

export const LEAD = "#12101A";
const STONE = "#8D8477";

export function drawMasonry(bounds: Rect): SceneNode[] {
  const random = createRandom(4);
  return [
    fillRect(bounds, "#17141A"),
    ...listGridCells(insetRect(bounds, -30, 0), 56, 28).map(({ x, y, row }) =>
      fillRect(
        createRect(x + (row % 2) * 28, y, 54.8, 26.8),
        mixColours("#2F2B30", "#47403F", random()),
        1.5,
      ),
    ),
    ...drawGrain(bounds, 0.2, 1.4),
    drawFalloff(bounds, 0.4),
  ];
}

/** Leaded diamonds of `colours`, clipped to `outline`. */
export function drawQuarries(
  outline: string,
  frame: Rect,
  colours: Colour[],
  seed: number,
  pitch = 14,
): SceneNode {
  const random = createRandom(seed);
  const paths = colours.map(() => "");
  for (const { x, y, row } of listGridCells(
    insetRect(frame, -pitch / 2, -pitch * 0.75),
    pitch,
    pitch * 0.75,
  )) {
    paths[Math.floor(random(0, colours.length))] +=
      formatPath`M${x + ((row % 2) * pitch) / 2} ${y}l${pitch / 2} ${pitch * 0.75}l${-pitch / 2} ${pitch * 0.75}l${-pitch / 2} ${-pitch * 0.75}Z`;
  }
  return clipNodes(outline, [
    fillPath(outline, colours[0]),
    ...paths.flatMap((path, index) =>
      path
        ? [
            {
              ...fillPath(path, colours[index]),
              stroke: { paint: LEAD, width: 0.9 },
            },
          ]
        : [],
    ),
    drawLightPool(
      getRectPoint(frame, 0.45, 0.35),
      frame.height * 0.5,
      "#CFE2FF",
      0.25,
    ),
  ]);
}

export function drawLeadedPiece(path: string, colour: Colour): SceneNode {
  return {
    ...fillPath(path, colour),
    stroke: { paint: LEAD, width: 1.2, join: "round" },
  };
}

export function drawTracery(path: string, width: number): SceneNode[] {
  return [
    strokePath(path, LEAD, width + 2, ROUND_STROKE),
    strokePath(path, "#5A534C", width, ROUND_STROKE),
    strokePath(path, STONE, width * 0.35, ROUND_STROKE),
  ];
}
