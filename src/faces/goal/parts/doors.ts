/** Arched doors, closed with a number or open on a gift. */
import {
  darkenColour,
  lightenColour,
  withAlpha,
} from "../../primitives/colours";
import { createRect, getRectPoint, insetRect } from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../../primitives/gradients";
import { drawInnerShadow, drawLightPool } from "../../primitives/lighting";
import {
  fillCircle,
  fillPath,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { drawText } from "../../primitives/text";
import type { Colour, Rect, SceneNode } from "../../scene";

export const GOLD = "#F2CF7E";
export const GIFTS: [path: string, colour: Colour][] = [
  ["M0-10L5-3H2.5L7 4H1.3V8H-1.3V4H-7L-2.5-3H-5Z", "#2F7A45"],
  ["M-9-4L-4-1A4.2 4.2 0 0 1 4-1L9-4V4L4 1A4.2 4.2 0 0 1-4 1L-9 4Z", "#A83A7A"],
  [
    "M0-9L2.6-3.2 9-2.8 4.2 1.6 5.6 8 0 4.6-5.6 8-4.2 1.6-9-2.8-2.6-3.2Z",
    "#C9601A",
  ],
  ["M0 8C-13-1-7-11 0-4 7-11 13-1 0 8Z", "#C8302A"],
  ["M3-8A8.5 8.5 0 1 0 8 4 7 7 0 0 1 3-8Z", "#2C4A8A"],
  ["M-7-3H-.8V8H-7ZM.8-3H7V8H.8ZM0-4C-9-4-4-12 0-4 4-12 9-4 0-4Z", "#1F6B62"],
  [
    "M0-8C5-8 5-1 6 2L8 5H-8L-6 2C-5-1-5-8 0-8ZM-2 6H2A2 2 0 0 1-2 6Z",
    "#8A4A14",
  ],
];

export function createArchPath(frame: Rect): string {
  return createRectPath(frame, [frame.width / 2, frame.width / 2, 0, 0]);
}

export function drawOpenDoor(
  frame: Rect,
  colour: Colour,
  doorNumber: number,
): SceneNode[] {
  const { x, y, width, height } = frame;
  const [gift, giftColour] = GIFTS[doorNumber % GIFTS.length];
  const center = getRectPoint(frame, 0.54, 0.58);
  return [
    drawLightPool(center, width * 1.15, "#FFD36B", 0.6),
    fillPath(
      createArchPath(frame),
      createRadialGradient(center, height * 0.6, ["#FFF9DC", "#FFC34F"]),
    ),
    drawInnerShadow(createArchPath(frame), frame, 1.3, "#7A3A0A99"),
    translateNodes(center, [fillPath(gift, giftColour)], width / 28),
    fillPath(
      formatPath`M${x + 1} ${y + width * 0.42}Q${x - width * 0.06} ${y} ${x - width * 0.24} ${y + width * 0.3}V${y + height + 2.5}L${x + 1} ${y + height}Z`,
      darkenColour(colour, 0.12),
    ),
  ];
}

export function drawClosedDoor(
  frame: Rect,
  colour: Colour,
  label: string,
): SceneNode[] {
  return [
    fillPath(
      createArchPath(frame),
      createDiagonalGradient(frame, [
        lightenColour(colour, 0.1),
        darkenColour(colour, 0.2),
      ]),
    ),
    strokePath(
      createArchPath(insetRect(frame, 1.8)),
      withAlpha(GOLD, 0.6),
      0.45,
    ),
    drawText(
      label,
      createRect(
        frame.x + 2.5,
        frame.y + frame.height * 0.3,
        frame.width - 5,
        frame.height * 0.32,
      ),
      {
        font: "Fraunces-SemiBold",
        size: Math.max(10, frame.width * 0.5),
        fill: "#FFF3D2",
        minScale: 0.4,
      },
    ),
    fillCircle(getRectPoint(frame, 0.76, 0.76), frame.width * 0.05, GOLD),
  ];
}
