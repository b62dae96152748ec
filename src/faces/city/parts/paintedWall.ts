/** Slabs of the Berlin Wall with their murals: a sunburst, a rainbow, a heart and a dove. */
import { WHITE } from "../../primitives/colours";
import {
  createPoint,
  createRect,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  clipNodes,
  fillPath,
  fillRect,
  groupNodes,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
} from "../../primitives/nodes";
import { createRectPath, createTickPath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { CAST_SHADOW } from "./monuments";
import { SNOW } from "./shading";

export function drawPaintedWall(
  { x, y }: Point,
  { isSnowy }: ArtContext,
): SceneNode {
  const slabColours = ["#2F78C8", "#F2C53D", "#F4EEE2", "#2FA58A", "#E2582F"];
  const wall = createRect(0, -30, 110, 30);
  const murals = [
    ...splitIntoColumns(wall, 5).map((slab, index) =>
      fillRect(slab, slabColours[index]),
    ),
    strokePath(
      createTickPath(createPoint(13, -17), 0, 8, { count: 12 }),
      "#F2C53D",
      1.5,
    ),
    ...["#D8352B", "#F08A2A", "#2FA58A", "#27408B"].map((colour, index) =>
      strokeCircle(createPoint(44, 0), 21 - index * 3, colour, 3),
    ),
    fillPath("M77-7C62-17 71-27 77-20C83-27 92-17 77-7Z", "#F2708A"),
    fillPath(
      "M90-13q5 0 7-3q-4-4-2-9q5 3 6 7q2-4 5-2l2 1-2 1q-2 9-12 8Z",
      WHITE,
    ),
    strokePath("M0-15H110", CAST_SHADOW, 30, { dash: [0.7, 10.3] }),
  ];
  return groupNodes(
    [
      fillPath("M0-1H110l14 5H0Z", CAST_SHADOW),
      clipNodes(createRectPath(wall), murals),
      fillPath("M110-30h2v26l5 4h-7Z", "#8E8A94"),
      strokePath("M0-31H111", isSnowy ? SNOW : "#D8D4CE", 3.4, ROUND_STROKE),
    ],
    { transform: [1, -0.08, 0, 1, x, y] },
  );
}
