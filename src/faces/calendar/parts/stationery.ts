/** Cork, pins and the papers that are pinned to it. */
import { darkenColour, lightenColour, WHITE } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  offsetPoint,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createDropShadows, drawLitGround } from "../../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";

export const PIN_COLOURS = ["#2563C9", "#1F9A5B", "#F08A1C"];

export function drawCork(bounds: Rect): SceneNode[] {
  const count = Math.min(1200, Math.round((bounds.width * bounds.height) / 45));
  const grains: [colour: Colour, width: number][] = [
    ["#E6BC8338", 2.8],
    ["#7A4A1E30", 2.2],
    ["#F5D6A570", 1.4],
    ["#4E2A0E78", 1],
  ];
  return [
    drawLitGround(bounds, "#D2A062", "#B47F45"),
    ...grains.map(([colour, width], seed) =>
      drawSpeckles(bounds, { colour, count, width, seed: seed * 7 }),
    ),
  ];
}

export function drawPin(
  center: Point,
  colour: Colour,
  radius = 4,
): SceneNode[] {
  const head = offsetPoint(center, -radius * 0.2, -radius * 0.3);
  return [
    fillCircle(
      center,
      radius,
      darkenColour(colour, 0.22),
      createDropShadows(radius * 0.5, 0.5),
    ),
    fillCircle(
      head,
      radius * 0.74,
      createRadialGradient(
        offsetPoint(head, -radius * 0.25, -radius * 0.3),
        radius,
        [
          lightenColour(colour, 0.75),
          [0.35, colour],
          darkenColour(colour, 0.2),
        ],
      ),
    ),
  ];
}

/** A slip of paper whose lower right corner lifts off the board. */
export function drawSlip(frame: Rect, colour: Colour): SceneNode {
  const { x, y, width, height } = frame;
  return fillPath(
    formatPath`M${x} ${y}h${width}q0 ${height * 0.7} 1 ${height - 1.4}q${-width * 0.3} 2 ${-width - 1} 1.4Z`,
    createDiagonalGradient(frame, [
      lightenColour(colour, 0.3),
      colour,
      darkenColour(colour, 0.05),
    ]),
    createDropShadows(1.8, 0.45, "#2E1604"),
  );
}

/** A leaf of squared paper, torn from a spiral pad. */
export function drawSquaredLeaf(leaf: Rect): SceneNode[] {
  const { x, y, width, height } = leaf;
  const outline = formatPath`M${x} ${y}h${width}v${height}H${x}${"v-4h3a2.6 2.6 0 1 0 0-2.4h-3v-4".repeat(Math.round(height / 10.4))}Z`;
  const squares = createRange(16)
    .map(
      (index) =>
        formatPath`M${x + index * 7.4} ${y}v${height}M${x} ${y + index * 7.4}h${width}`,
    )
    .join("");
  return [
    fillPath(
      outline,
      createDiagonalGradient(leaf, [WHITE, "#F0EDE2"]),
      createDropShadows(2, 0.5, "#2E1604"),
    ),
    clipNodes(outline, [strokePath(squares, "#5B93C748", 0.45)]),
  ];
}

/** An instant photograph of the sea, in a box of 70 by 82. */
export function drawSnapshot(): SceneNode[] {
  const picture = createRect(5, 5, 60, 58);
  return [
    drawSlip(createRect(0, 0, 70, 82), "#FBFAF5"),
    fillRect(
      picture,
      createVerticalGradient(picture, [
        "#6FA9D6",
        [0.6, "#FFD3A1"],
        [0.6, "#2F7FA3"],
        "#1B5578",
      ]),
    ),
    fillCircle(createPoint(44, 31), 6, "#FFF4D0"),
    fillPath("M5 40V26C14 25 20 33 30 40Z", "#3D5B5A"),
    fillPath("M39 52V40l7 12ZM38 52v-9l-5 9ZM32 53h15l-3 3h-9Z", WHITE),
    ...drawPin(createPoint(35, 3), PIN_COLOURS[1]),
  ];
}
