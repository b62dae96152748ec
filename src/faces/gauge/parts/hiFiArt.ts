/** Hi-Fi's faceplate and meters. */
import { getRectPoint, offsetPoint, ORIGIN } from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import { METALS } from "../../primitives/metals";
import { fillRect, strokePath } from "../../primitives/nodes";
import { createArcPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import { drawBrushMarks } from "../../primitives/textures";
import type { Rect, SceneNode } from "../../scene";
import { drawArcScale, getSweepDegrees } from "./dial";
import { drawSurround, drawWindow } from "./panel";
import { listScaleLabels } from "./readings";

export const FONT = "Jost-Medium";
const INK = "#2A1A08";
const RED = "#C8231A";
export const SWEEP = { fromDegrees: -34, toDegrees: 34 };
const SCALE_RADIUS = 92;

export function drawFaceplate(bounds: Rect): SceneNode[] {
  return [
    fillRect(
      bounds,
      createHorizontalGradient(bounds, [
        "#C3C6C9",
        [0.25, "#F1F2F2"],
        [0.6, "#C6C9CC"],
        [0.82, "#DDDFE0"],
        "#A8ACB1",
      ]),
    ),
    drawBrushMarks(bounds, {
      colour: "#FFFFFF59",
      count: 420,
      width: 0.3,
      seed: 1,
    }),
    drawBrushMarks(bounds, {
      colour: "#3A404721",
      count: 420,
      width: 0.3,
      seed: 2,
    }),
  ];
}

export function drawMeter(
  opening: Rect,
  maximum: number,
  legend: string,
): SceneNode[] {
  const redDegrees = getSweepDegrees(SWEEP, 5 / 6);
  return [
    ...drawSurround(opening, 4, 2.2, METALS.gunmetal),
    ...drawWindow(
      opening,
      4,
      createRadialGradient(getRectPoint(opening, 0.5, 0.9), 105, [
        "#FFF3C2",
        [0.5, "#FFD777"],
        "#D98A26",
      ]),
      [
        strokePath(
          createArcPath(
            ORIGIN,
            SCALE_RADIUS - 6,
            SWEEP.fromDegrees,
            redDegrees,
          ),
          INK,
          0.9,
        ),
        ...drawArcScale({
          ...SWEEP,
          radius: SCALE_RADIUS,
          labels: listScaleLabels(maximum, 6),
          labelInset: -7,
          subdivisionCount: maximum === 60 ? 5 : maximum / 6,
          tickLength: 6,
          font: FONT,
          size: 9.5,
          colour: INK,
        }),
        strokePath(
          createArcPath(
            ORIGIN,
            SCALE_RADIUS - 7.5,
            redDegrees,
            SWEEP.toDegrees + 0.4,
          ),
          RED,
          3.6,
        ),
        drawLabel(legend, offsetPoint(getRectPoint(opening, 0, 1), 7, -7), {
          font: FONT,
          size: 6.5,
          letterSpacing: 1,
          fill: INK,
          align: "left",
        }),
      ],
    ),
  ];
}
