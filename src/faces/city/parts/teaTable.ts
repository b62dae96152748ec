/** A copper tray with a tulip glass of tea and a sesame ring. */
import { WHITE } from "../../primitives/colours";
import { createPoint, ORIGIN } from "../../primitives/geometry";
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import { createEllipsePath } from "../../primitives/paths";
import type { Point, SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";
import { createRoundShading } from "./shading";

export function drawTeaTable(position: Point): SceneNode {
  return translateNodes(position, [
    fillPath(createEllipsePath(createPoint(6, 4), 54, 11), "#8A5A34"),
    markFloodlit([
      fillPath(createEllipsePath(createPoint(6, 3), 52, 9.6), "#D2964E"),
      fillPath(createEllipsePath(ORIGIN, 14, 3.4), WHITE),
      strokePath(createEllipsePath(ORIGIN, 12, 2.6), "#DE2630", 1.5, {
        dash: [3, 3],
      }),
      fillPath(
        "M-7.4-29C-6-22-3-19-5.4-13S-8-1-3 0h6C8-1 7.8-7 5.4-13S6-22 7.4-29Z",
        "#FFFFFFB0",
      ),
      fillPath(
        "M-5.6-24C-4-20-3-18-4.8-13S-7-2-3-1.4h6C7-2 6.6-8 4.8-13S4-20 5.6-24Z",
        createRoundShading("#C2340F", 0, 7),
      ),
      strokePath(
        createEllipsePath(createPoint(0, -29), 7.4, 1.1),
        "#EDBB45",
        0.7,
      ),
      strokePath(createEllipsePath(createPoint(31, -2), 11, 4), "#A4561E", 4.6),
      strokePath(
        createEllipsePath(createPoint(31, -3), 11, 4),
        "#F6DCA0",
        2.2,
        { dash: [0.4, 1.2] },
      ),
    ]),
  ]);
}
