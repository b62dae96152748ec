/** The pavement in front of a terrace, and what stands on it. */
import { getBottomStrip, trimRect } from "../../composition/pageRegions";
import {
  createRange,
  createRect,
  insetRect,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { drawMatteGround } from "../../primitives/grounds";
import { createDropShadows } from "../../primitives/lighting";
import { clipNodes, fillRect, strokePath } from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import type { Rect, SceneNode } from "../../scene";
import { drawTerrace } from "./houseFront";
import type { FaceBin } from "./wheelieBin";
import { drawWheelieBin } from "./wheelieBin";

/** Draws the terrace, the pavement with `bins` in its first `standWidth` units, and the kerb. */
export function drawStreet(
  frame: Rect,
  standWidth: number,
  bins: Pick<FaceBin, "colour">[],
  scale: number,
): SceneNode {
  const pavement = getBottomStrip(frame, 19 * scale);
  const kerb = getBottomStrip(pavement, 4.5 * scale);
  const joints = createRange(Math.ceil(frame.width / (26 * scale)) + 1)
    .map(
      (index) =>
        formatPath`M${frame.x + index * 26 * scale} ${pavement.y}L${frame.x + (index * 26 - 7) * scale} ${kerb.y}v${kerb.height}`,
    )
    .join("");
  const binWidth = Math.min(
    33 * scale,
    (standWidth - 16) / Math.max(1, bins.length),
  );
  const rowWidth = binWidth * bins.length;
  const row = createRect(
    Math.max(
      frame.x + 8,
      Math.min(frame.x + 56 * scale, frame.x + standWidth - 8 - rowWidth),
    ),
    kerb.y - 52 * scale,
    rowWidth,
    49 * scale,
  );
  return clipNodes(createRectPath(frame), [
    drawTerrace(trimRect(frame, 0, 0, pavement.height), scale),
    fillRect(
      frame,
      createDiagonalGradient(frame, ["#FFD9A020", "#1B214A00", "#1B214A50"]),
    ),
    fillRect(
      pavement,
      createVerticalGradient(pavement, [
        "#8F8B84",
        [0.3, "#C2BDB2"],
        "#CFCABE",
      ]),
    ),
    fillRect(
      kerb,
      createVerticalGradient(kerb, ["#E5E1D6", [0.3, "#9C988F"], "#6B6862"]),
    ),
    strokePath(joints, "#00000030", 0.6),
    ...splitIntoColumns(row, bins.length, 1).map((cell, index) =>
      drawWheelieBin(bins[index].colour, cell),
    ),
  ]);
}

export function drawRoad(bounds: Rect): SceneNode[] {
  return drawMatteGround(bounds, "#333A44", "#1B1F26", 1.1);
}

/** An enamel sign on two posts that reach down to `footY`. */
export function drawSign(sign: Rect, footY: number): SceneNode[] {
  return [
    ...[0.16, 0.84].map((fraction) =>
      fillRect(
        createRect(
          sign.x + sign.width * fraction - 2,
          sign.y,
          4,
          footY - sign.y,
        ),
        "#3A3F47",
      ),
    ),
    fillRect(
      sign,
      createDiagonalGradient(sign, ["#2C3E55", "#172233"]),
      12,
      createDropShadows(3, 0.55),
    ),
    strokePath(createRectPath(insetRect(sign, 3), 9), "#FAF6ECCC", 0.9),
  ];
}
