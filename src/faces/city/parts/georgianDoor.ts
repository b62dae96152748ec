/** A Georgian doorway. */
import { createPoint, createRect } from "../../primitives/geometry";
import {
  fillCircle,
  fillPath,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createTickPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { markEmissive, markFloodlit } from "../scene/grading";
import { createOpeningPath, LAMPLIGHT } from "./architecture";
import { CAST_SHADOW, drawOpenings } from "./monuments";
import { shadeColour } from "./shading";

const PAINTWORK = "#FCFBF4";

/** A panelled door under a fanlight, 30 units tall at `scale` 1. */
export function drawGeorgianDoor(
  base: Point,
  scale: number,
  colour: Colour,
): SceneNode {
  const fanlight = "M-7.4-21.4a7.4 7.4 0 0 1 14.8 0Z";
  return translateNodes(
    base,
    [
      markFloodlit([
        fillPath(createOpeningPath(createRect(-9, -30, 18, 30)), PAINTWORK),
        fillPath("M-5-19.6H5V0H-5Z", colour),
        drawOpenings(
          createRect(-4.6, -19, 9.2, 18),
          { columns: 2, rows: 3, widthRatio: 0.6, heightRatio: 0.72 },
          shadeColour(colour, 0.22),
        ),
        strokePath("M-6-19V0M8-19V0", CAST_SHADOW, 0.7),
        fillCircle(createPoint(0, -10), 0.7, "#F6D060"),
      ]),
      fillPath(fanlight, "#36495E"),
      markEmissive([fillPath(fanlight, LAMPLIGHT)]),
      strokePath(
        createTickPath(createPoint(0, -21.4), 0, 7.4, {
          count: 5,
          startDegrees: -60,
          stepDegrees: 30,
        }) + "M-3-21.4a3 3 0 0 1 6 0",
        PAINTWORK,
        0.45,
      ),
    ],
    scale,
  );
}
