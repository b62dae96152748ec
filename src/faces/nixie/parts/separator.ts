/** The two small lamps between the hours and the minutes. */
import { WHITE, withAlpha } from "../../primitives/colours";
import { createCenteredRect, getRectPoint } from "../../primitives/geometry";
import { fillPath, strokePath } from "../../primitives/nodes";
import {
  createLinePath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import type { SceneNode } from "../../scene";
import type { GlowColours } from "./cathodes";
import { drawGlowingPath } from "./cathodes";
import type { NixieStage } from "./defineNixieFace";
import { TUBE_WIDTH } from "./tubeUnits";

/** Returns no nodes when the hours are above the minutes. */
export function drawSeparatorLamps(
  { rows, tubes }: NixieStage,
  colours: GlowColours,
): SceneNode[] {
  if (rows.length > 1) {
    return [];
  }
  const [row] = rows;
  const unit = tubes[0].width / TUBE_WIDTH;
  const lamps = [0.42, 0.66].map((fractionY) =>
    getRectPoint(row, 0.5, fractionY),
  );
  const bulbs = lamps
    .map((lamp) =>
      createRectPath(createCenteredRect(lamp, 8 * unit, 15 * unit), 4 * unit),
    )
    .join("");
  return [
    strokePath(
      createLinePath(lamps[0], getRectPoint(row, 0.5, 1.02)),
      "#6A655C",
      unit,
    ),
    fillPath(bulbs, "#0A0A0ACC"),
    ...drawGlowingPath(
      lamps
        .map(
          (lamp) => formatPath`M${lamp.x} ${lamp.y - 1.5 * unit}v${3 * unit}`,
        )
        .join(""),
      colours,
      3.4 * unit,
    ),
    strokePath(bulbs, withAlpha(WHITE, 0.3), 0.6 * unit),
  ];
}
