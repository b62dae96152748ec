/** Gingham, hoops and spools. */
import {
  createColumnsPath,
  createRowsPath,
} from "../../primitives/alignedGrids";
import { darkenColour, lightenColour } from "../../primitives/colours";
import {
  createCenteredRect,
  createRect,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import { METALS } from "../../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import type { Colour, Rect, SceneNode } from "../../scene";
import {
  createDiscPath,
  createDomeGradient,
  createLitGradient,
  drawDisc,
  drawMoulding,
  drawRing,
  mirrorNodes,
  moveNodes,
  turnNodes,
} from "./dialShapes";
import { drawFalloff, drawWeave } from "./grounds";
import { createCylinderGradient, drawCrown } from "./watchCase";

const BEECH: Metal = {
  highlight: "#F6DDAE",
  base: "#D9AE6E",
  shade: "#A87A3E",
};

export function drawGingham(bounds: Rect): SceneNode[] {
  return [
    fillRect(bounds, "#F6E3DD"),
    strokePath(createRowsPath(bounds, 24), "#D2626A77", 12),
    strokePath(createColumnsPath(bounds, 24), "#D2626A77", 12),
    ...drawWeave(bounds, 2, 0.07),
    drawFalloff(bounds, 0.2),
  ];
}

export function drawHoop(radius: number, claspDegrees: number): SceneNode[] {
  const screw = createRect(-19, -radius - 14, 38, 3.4);
  return [
    turnNodes(claspDegrees, [
      fillRect(
        screw,
        createVerticalGradient(screw, Object.values(METALS.brass)),
        1,
        createDropShadows(2),
      ),
      ...mirrorNodes([
        fillRect(
          createRect(2, -radius - 18, 9, 20),
          BEECH.base,
          2,
          createDropShadows(1.5),
        ),
      ]),
      moveNodes(16, -radius - 12.3, [
        turnNodes(90, drawCrown(0, 12, 8, METALS.brass)),
      ]),
    ]),
    drawDisc(radius, BEECH.shade, createDropShadows(4, 0.5)),
    ...drawMoulding(radius - 3, 6.4, BEECH),
    drawRing(radius - 3, "#8A5E2A55", 0.5, { dash: [40, 12, 18, 25] }),
    clipNodes(createDiscPath(radius - 6.6), [
      drawDisc(radius, createDomeGradient(radius, ["#FCF7EA", "#EADFC6"])),
      ...drawWeave(createCenteredRect(ORIGIN, 2 * radius), 1.9, 0.075),
      drawRing(
        radius - 8,
        createLitGradient(radius, ["#FFFFFF99", "#5A452655"]),
        3.4,
      ),
    ]),
  ];
}

export function drawSpool(
  x: number,
  y: number,
  degrees: number,
  colour: Colour,
): SceneNode {
  const thread = createRect(-14, -18, 28, 36);
  return moveNodes(x, y, [
    turnNodes(degrees, [
      fillPath(
        "M-18 -26H18v4l-5 5V17l5 5v4H-18v-4l5 -5V-17l-5 -5Z",
        createCylinderGradient(insetRect(thread, -4), BEECH),
        createDropShadows(3, 0.5),
      ),
      fillRect(
        thread,
        createCylinderGradient(thread, {
          highlight: lightenColour(colour, 0.35),
          base: colour,
          shade: darkenColour(colour, 0.4),
        }),
        2,
      ),
      strokePath(
        createRowsPath(insetRect(thread, 0, 2), 1.6),
        "#00000033",
        0.5,
      ),
    ]),
  ]);
}
