/** Binary's panel, lamps and switches. */
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawLightPool,
  drawLitGround,
} from "../../primitives/lighting";
import { drawBezel, METALS } from "../../primitives/metals";
import { fillCircle, fillRect, strokePath } from "../../primitives/nodes";
import { createTickPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Point, Rect, SceneNode } from "../../scene";
import { drawRecess } from "./patterns";

export const FONT = "IBMPlexMono-SemiBold";
const LAMP_COLOUR = "#FF9A2E";
export const CREAM = "#F3ECDA";
/** The bits that each digit of the time can need. */
const BIT_COUNTS = [2, 4, 3, 4];

interface Lamp {
  center: Point;
  digitIndex: number;
  weight: number;
}

export function listColumns(field: Rect): Rect[] {
  return splitIntoColumns(field, 2, field.width * 0.05).flatMap((pair) =>
    splitIntoColumns(pair, 2),
  );
}

function getRowY(field: Rect, bit: number): number {
  return getRectPoint(field, 0, (3.5 - bit) / 4).y;
}

export function listLamps(field: Rect): Lamp[] {
  return listColumns(field).flatMap((column, digitIndex) =>
    createRange(BIT_COUNTS[digitIndex]).map((bit) => ({
      center: createPoint(getCenter(column).x, getRowY(field, bit)),
      digitIndex,
      weight: 2 ** bit,
    })),
  );
}

export function drawUnlitLamp(center: Point, radius: number): SceneNode[] {
  return [
    fillCircle(offsetPoint(center, 0.5, 1.1), radius * 1.3, "#00000059"),
    ...drawBezel(center, radius * 1.25, radius * 0.3, METALS.chrome),
    fillCircle(
      center,
      radius,
      createRadialGradient(
        offsetPoint(center, -radius * 0.3, -radius * 0.35),
        radius * 1.4,
        ["#5A3322", "#130806"],
      ),
    ),
    fillCircle(
      offsetPoint(center, -radius * 0.35, -radius * 0.4),
      radius * 0.17,
      "#FFFFFF80",
    ),
  ];
}

export function drawLitLamp(center: Point, radius: number): SceneNode[] {
  return [
    drawLightPool(center, radius * 2.6, LAMP_COLOUR, 0.75),
    fillCircle(
      center,
      radius,
      createRadialGradient(center, radius, [
        WHITE,
        [0.35, "#FFF0B0"],
        [0.75, "#FFB03D"],
        "#F0600F",
      ]),
    ),
    strokePath(
      createTickPath(center, radius * 0.5, radius, { count: 12 }),
      "#FFFFFF45",
      0.5,
    ),
  ];
}

export function drawPanel(
  bounds: Rect,
  field: Rect,
  radius: number,
  stripY: number,
): SceneNode[] {
  const columns = listColumns(field);
  const strip = { ...bounds, y: stripY, height: getBottom(bounds) - stripY };
  return [
    drawLitGround(bounds, "#3B2F63", "#191230"),
    ...["#8B2F6B", "#B83A47"].map((colour, index) =>
      fillRect(
        { ...bounds, x: columns[2 * index].x, width: 2 * columns[0].width },
        withAlpha(colour, 0.6),
      ),
    ),
    ...createRange(4).flatMap((bit) => [
      fillRect(
        createRect(
          field.x - 5,
          getRowY(field, bit) - 0.3,
          field.width + 5,
          0.6,
        ),
        withAlpha(CREAM, 0.4),
      ),
      drawLabel(
        String(2 ** bit),
        createPoint(field.x - 12, getRowY(field, bit)),
        { font: FONT, size: 10.5, fill: CREAM },
      ),
    ]),
    ...listLamps(field).flatMap(({ center }) => drawUnlitLamp(center, radius)),
    fillRect(
      strip,
      createVerticalGradient(strip, [WHITE, [0.04, CREAM], "#D8CEB4"]),
      0,
      [createShadow("#00000090", 3, 0, -1)],
    ),
  ];
}

/** A bank of paddle switches, for the side of the wide layout. */
export function drawSwitchBank(bank: Rect): SceneNode[] {
  const paddles = splitIntoColumns(insetRect(bank, 3), 6, 2.5).flatMap(
    (slot, index) => {
      const colour = index < 3 ? "#B8458F" : "#E5525A";
      const isRaised = [0, 2, 3].includes(index);
      const paddle = {
        ...slot,
        y: slot.y + (isRaised ? -5 : 13),
        height: slot.height - 8,
      };
      const ridge = isRaised ? 0.2 : 0.74;
      return [
        fillRect(
          paddle,
          createVerticalGradient(paddle, [
            lightenColour(colour, 0.45),
            [ridge, lightenColour(colour, 0.15)],
            [ridge + 0.02, darkenColour(colour, 0.25)],
            darkenColour(colour, 0.5),
          ]),
          2,
          createDropShadows(2.5, 0.6),
        ),
        drawLabel(
          String(5 - index),
          offsetPoint(getRectPoint(slot, 0.5, 1), 0, 15),
          { font: FONT, size: 7, fill: CREAM },
        ),
      ];
    },
  );
  return [
    drawLabel(
      "SWITCH REGISTER",
      offsetPoint(getRectPoint(bank, 0.5, 0), 0, -19),
      { font: FONT, size: 9, letterSpacing: 2, fill: CREAM },
    ),
    ...drawRecess(bank, 3, "#0B0716", 2),
    ...paddles,
  ];
}
