/** Ion's shell, ring and battery. */
import {
  createPoint,
  createRect,
  getRectPoint,
  ORIGIN,
} from "../../primitives/geometry";
import { createRadialGradient } from "../../primitives/gradients";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../../primitives/lighting";
import { drawBezel, METALS } from "../../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createTickPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { drawDialGlass } from "./dial";
import { drawSurround, drawWindow } from "./panel";

export const FONT = "Jost-Medium";
export const RING = { radius: 63, width: 11 };
export const GLASS_COLOUR = "#08121F";
export const BATTERY = { x: 0, y: 14, width: 140, height: 20 };

export function drawBolt(
  center: Point,
  scale: number,
  colour: Colour,
): SceneNode {
  return translateNodes(
    center,
    [fillPath("M1.8 -7L-4.4 1.2H-.6L-1.8 7L4.4 -1.4H.6Z", colour)],
    scale,
  );
}

export function drawShell(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#FFFFFF", "#C5D0DC"),
    drawLightPool(
      getRectPoint(bounds, 0.9, 1),
      bounds.height * 0.7,
      "#BFEFFF",
      0.5,
    ),
  ];
}

export function drawDisplay(): SceneNode[] {
  return [
    fillCircle(ORIGIN, 79, "#9AA7B6", createDropShadows(4, 0.4, "#17304D")),
    fillCircle(ORIGIN, 76, GLASS_COLOUR),
    drawLightPool(ORIGIN, 62, "#1673B8", 0.4),
    strokeCircle(ORIGIN, RING.radius, "#182B3F", RING.width),
    strokePath(createTickPath(ORIGIN, 52, 54, { count: 24 }), "#5C7C99", 0.7),
    strokePath(createTickPath(ORIGIN, 50, 54, { count: 4 }), "#BBD6EC", 1.2),
    ...drawDialGlass(75, 0.16),
    ...drawBezel(ORIGIN, 79, 4.5, METALS.steel),
  ];
}

/** Divides the ring into 48 cells of half an hour, and rounds them like a light guide. */
export function drawCellMask(): SceneNode[] {
  return [
    strokeCircle(
      ORIGIN,
      RING.radius,
      createRadialGradient(ORIGIN, 69, [
        [0.83, "#0058D080"],
        [0.92, "#FFFFFF1F"],
        [1, "#00407F40"],
      ]),
      RING.width,
    ),
    strokePath(
      createTickPath(ORIGIN, 57, 69, { count: 48 }),
      GLASS_COLOUR,
      1.5,
    ),
  ];
}

export function drawBattery(): SceneNode[] {
  return [
    fillRect(createRect(141, 20, 5, 8), "#8795A5", 2),
    ...drawSurround(BATTERY, 6, 1.5, METALS.steel),
    ...drawWindow(BATTERY, 6, GLASS_COLOUR),
    drawLabel("OF TODAY CHARGED", createPoint(0, -4), {
      font: FONT,
      size: 10.5,
      letterSpacing: 1.6,
      fill: "#4A5C70",
      align: "left",
    }),
  ];
}
