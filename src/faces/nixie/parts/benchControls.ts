/** The switches, knob and socket on the front of a bench instrument. */
import { BLACK, WHITE } from "../../primitives/colours";
import {
  createCenteredRect,
  createRange,
  getPolarPoint,
  getRectPoint,
  offsetPoint,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
} from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import {
  createTurnedGradient,
  drawBezel,
  METALS,
} from "../../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../../primitives/nodes";
import {
  createPolygonPath,
  createTickPath,
  formatPath,
} from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Point, Rect, SceneNode } from "../../scene";

const LEGEND_COLOUR = "#23282C";

export function drawLegend(text: string, anchor: Point, size = 6.5): SceneNode {
  return drawLabel(text, anchor, {
    font: "BarlowCondensed-SemiBold",
    size,
    letterSpacing: 0.7,
    fill: LEGEND_COLOUR,
  });
}

function drawToggle(center: Point, direction: number): SceneNode[] {
  const tip = offsetPoint(center, 0, direction * 9);
  return [
    fillPath(
      createPolygonPath(
        createRange(6).map((index) =>
          getPolarPoint(center, 7.4, 30 + index * 60),
        ),
      ),
      createTurnedGradient(center, METALS.chrome),
      createDropShadows(1, 0.5),
    ),
    fillCircle(center, 4.4, "#5B6168"),
    fillCircle(center, 3, "#15181B"),
    fillPath(
      formatPath`M${center.x - 1.5} ${center.y}L${tip.x - 2.7} ${tip.y}a2.7 2.7 0 0 ${direction < 0 ? 1 : 0} 5.4 0L${center.x + 1.5} ${center.y}Z`,
      createHorizontalGradient(createCenteredRect(center, 5.4), [
        "#8A9098",
        [0.3, WHITE],
        "#4A5057",
      ]),
      createDropShadows(2.6, 0.45),
    ),
  ];
}

function drawRangeKnob(center: Point): SceneNode[] {
  return [
    strokePath(
      createTickPath(center, 12.4, 14.6, {
        count: 7,
        startDegrees: -120,
        stepDegrees: 40,
      }),
      LEGEND_COLOUR,
      0.7,
    ),
    fillCircle(
      center,
      10.6,
      createDiagonalGradient(createCenteredRect(center, 21), [
        "#4A4E53",
        "#0B0C0E",
      ]),
      createDropShadows(2, 0.5),
    ),
    rotateNodes(center, 40, [
      fillRect(
        createCenteredRect(center, 6.4, 23),
        createHorizontalGradient(createCenteredRect(center, 6.4), [
          "#5C6167",
          "#17191C",
        ]),
        2.6,
        createDropShadows(1, 0.6),
      ),
      strokePath(formatPath`M${center.x} ${center.y - 3}v-8`, WHITE, 1),
    ]),
  ];
}

function drawInputSocket(center: Point): SceneNode[] {
  return [
    fillCircle(center, 8.6, "#EDE8D8", createDropShadows(2, 0.5)),
    ...drawBezel(center, 8.6, 4.2, METALS.chrome),
    fillCircle(center, 1.7, METALS.brass.base),
    fillCircle(center, 0.9, BLACK),
  ];
}

export function drawControls(row: Rect): SceneNode[] {
  const cells = splitIntoColumns(row, 4);
  const centers = cells.map((cell) => getRectPoint(cell, 0.5, 0.4));
  return [
    ...["POWER", "HOLD", "RANGE", "INPUT"].map((legend, index) =>
      drawLegend(legend, getRectPoint(cells[index], 0.5, 0.9)),
    ),
    ...drawToggle(centers[0], -1),
    ...drawToggle(centers[1], 1),
    ...drawRangeKnob(centers[2]),
    ...drawInputSocket(centers[3]),
  ];
}
