/** A printed circuit board and the components on it. */
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  insetRect,
  offsetPoint,
  ORIGIN,
  splitIntoColumns,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import {
  createRulingPath,
  drawDots,
  listGridPoints,
} from "../../primitives/grids";
import { createDropShadows, drawLitGround } from "../../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createLinePath, createSectorPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import { drawLabel } from "../../primitives/text";
import type { Colour, Point, Rect, SceneNode } from "../../scene";

export const PAD_COLOUR = "#DDB85E";

/** Buses of parallel traces that dog-leg at 45 degrees and end in plated holes. */
export function drawBoard(bounds: Rect): SceneNode[] {
  const random = createRandom(6);
  const traces = listGridPoints(insetRect(bounds, -10), 46, 58, 20).flatMap(
    (origin) => {
      const direction = random() < 0.5 ? -1 : 1;
      const run = random(6, 16);
      const jog = random(8, 14);
      return createRange(5).map((index) => {
        const start = offsetPoint(origin, index * 5, (index % 2) * 5);
        const bend = createPoint(
          start.x,
          origin.y + run + 10 - direction * (index - 2) * 2,
        );
        const straight = offsetPoint(bend, direction * jog, jog);
        return [
          start,
          bend,
          straight,
          createPoint(straight.x, origin.y + 45 + (index % 2) * 5),
        ];
      });
    },
  );
  const holes = traces.flatMap((trace) => [trace[0], trace[3]]);
  const path = traces.map((trace) => createLinePath(...trace)).join("");
  return [
    drawLitGround(bounds, "#11693D", "#06381F"),
    strokePath(path, "#03220F88", 2.6, ROUND_STROKE),
    strokePath(path, "#2A9A5C", 1.4, ROUND_STROKE),
    drawDots(holes, PAD_COLOUR, 3.3),
    drawDots(holes, "#06200F", 1.4),
  ];
}

function drawResistor(center: Point, bands: Colour[]): SceneNode {
  const body =
    "M-9-3.6h4q1 .7 2 .7h6q1 0 2-.7h4q2 0 2 3.6t-2 3.6h-4q-1-.7-2-.7h-6q-1 0-2 .7h-4q-2 0-2-3.6t2-3.6Z";
  return translateNodes(center, [
    drawDots([createPoint(-15, 0), createPoint(15, 0)], "#C9CED2", 4.4),
    strokePath("M-15 0H15", "#EEF1F3", 1.1, { shadows: createDropShadows(1) }),
    fillPath(body, "#DFC291", createDropShadows(1.6, 0.6)),
    clipNodes(
      body,
      bands.map((colour, index) =>
        fillRect(createRect(-7.5 + index * 4.2, -4, 1.9, 8), colour),
      ),
    ),
    fillPath(
      body,
      createVerticalGradient(createCenteredRect(ORIGIN, 7.2), [
        "#FFFFFF11",
        [0.25, "#FFFFFF77"],
        [0.5, "#00000000"],
        "#00000077",
      ]),
    ),
  ]);
}

function drawChip(center: Point): SceneNode {
  const body = createCenteredRect(ORIGIN, 40, 12);
  return translateNodes(center, [
    strokePath(
      createRulingPath(insetRect(body, 2.5, -2.8), 4.99, "vertical"),
      "#D5D9DD",
      2.2,
    ),
    fillRect(
      body,
      createVerticalGradient(body, ["#3A3B3E", [0.15, "#222326"], "#141517"]),
      1,
      createDropShadows(1.4, 0.6),
    ),
    fillPath(createSectorPath(createPoint(-20, 0), 0, 2.2, 0, 180), "#08090A"),
    drawLabel("74141", createPoint(1, 0), {
      font: "IBMPlexMono-SemiBold",
      size: 6,
      fill: "#B9BCC0",
    }),
  ]);
}

export function drawComponents(row: Rect): SceneNode[] {
  return splitIntoColumns(row, Math.round(row.width / 43)).map((cell, index) =>
    index % 2 === 1
      ? drawChip(getCenter(cell))
      : drawResistor(
          getCenter(cell),
          index % 4 === 0
            ? ["#6B3514", "#151515", "#E8731A", "#B8923A"]
            : ["#C9241C", "#6B2FA0", "#E8C21A", "#B8923A"],
        ),
  );
}
