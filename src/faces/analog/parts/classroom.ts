/** A classroom wall and its blackboard. */
import { createColumnsPath } from "../../primitives/alignedGrids";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  insetRect,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawInnerShadow,
  drawLitGround,
} from "../../primitives/lighting";
import {
  clipNodes,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { drawText } from "../../primitives/text";
import { drawSpeckles } from "../../primitives/textures";
import type { Rect, SceneNode } from "../../scene";
import { moveNodes } from "./dialShapes";
import { drawGrain, drawMottling, getBand } from "./grounds";

const CHALK = "#F3F1E7";

export function drawClassroomWall(bounds: Rect, railY: number): SceneNode[] {
  const wainscot = getBand(bounds, railY);
  const rail = getBand(bounds, railY - 4, railY + 4);
  return [
    drawLitGround(bounds, "#F0E6C8", "#CDBF98"),
    fillRect(wainscot, "#7E9C86"),
    strokePath(createColumnsPath(wainscot, 15), "#4E6B58", 1.4),
    moveNodes(1.4, 0, [
      strokePath(createColumnsPath(wainscot, 15), "#A4BDAA", 0.7),
    ]),
    fillRect(
      insetRect(rail, -10, 0),
      createVerticalGradient(rail, ["#B3C9B7", "#5E7C68"]),
      0,
      createDropShadows(2),
    ),
    ...drawGrain(bounds, 0.07),
  ];
}

export function drawBlackboard(frame: Rect, lines: string[]): SceneNode[] {
  const { x, y } = getCenter(frame);
  const tray = createRect(
    frame.x - 9,
    getBottom(frame) + 3,
    frame.width + 18,
    7,
  );
  const pitch = frame.height * 0.28;
  return [
    fillRect(insetRect(frame, -6), "#A96C2E", 1, createDropShadows(3, 0.45)),
    drawBevel(createRectPath(insetRect(frame, -5.4)), frame, 1.2, 0.4),
    clipNodes(createRectPath(frame), [
      drawLitGround(frame, "#31473D", "#1A2822"),
      ...drawMottling(frame, CHALK, 0.07, 36, 2),
      ...lines.map((line, index) =>
        drawText(
          line,
          createCenteredRect(
            createPoint(x, y + (index - 0.5) * pitch * 1.25 - 8),
            frame.width - 24,
            pitch,
          ),
          { font: "Caveat-SemiBold", size: pitch * 1.1, fill: CHALK },
        ),
      ),
      strokePath(
        formatPath`M${x - 62} ${y + pitch * 1.14}q60 -7 126 -2`,
        "#F1D77E",
        1.6,
        ROUND_STROKE,
      ),
      drawSpeckles(frame, {
        colour: "#24362ECC",
        count: 1500,
        width: 0.8,
        seed: 2,
      }),
    ]),
    drawInnerShadow(createRectPath(frame), frame, 2),
    fillRect(createRect(x + 26, tray.y - 4, 22, 4), CHALK, 1.5),
    fillRect(createRect(x - 70, tray.y - 11, 38, 7), "#D2A564", 1.5),
    fillRect(createRect(x - 70, tray.y - 4.5, 38, 4.5), "#6D6F70"),
    fillRect(
      tray,
      createVerticalGradient(tray, ["#D29A58", "#7A4818"]),
      1.5,
      createDropShadows(2.5),
    ),
  ];
}
