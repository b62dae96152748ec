/** The glazed trunk of a regulator, with its mercury pendulum and driving weight. */
import {
  createCenteredRect,
  createPoint,
  createRect,
  ORIGIN,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  drawGlassReflection,
  drawInnerShadow,
} from "../../primitives/lighting";
import { createPolishedGradient, METALS } from "../../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import {
  createRectPath,
  createSectorPath,
  createTickPath,
} from "../../primitives/paths";
import type { Rect, SceneNode } from "../../scene";
import { drawEngraving, drawTicks } from "./dialMarks";
import { drawMoulding, moveNodes } from "./dialShapes";
import type { DialDate } from "./dialView";
import { createCylinderGradient } from "./watchCase";

export function drawPendulum(top: number): SceneNode[] {
  const drawJar = (x: number) => {
    const jar = createRect(x, -28, 24, 76);
    return [
      fillRect(
        jar,
        createHorizontalGradient(jar, ["#FFFFFF55", "#FFFFFF11", "#FFFFFF33"]),
        3,
      ),
      fillRect(
        createRect(x + 1.5, -10, 21, 57),
        createCylinderGradient(jar, METALS.chrome),
        3,
      ),
    ];
  };
  const drawBrass = (frame: Rect) =>
    fillRect(
      frame,
      createCylinderGradient(frame, METALS.brass),
      1.5,
      createDropShadows(4, 0.5),
    );
  return [
    drawBrass(createRect(-2.5, top, 5, 66 - top)),
    ...drawJar(-29),
    ...drawJar(5),
    drawBrass(createRect(-33, -34, 66, 8)),
    drawBrass(createRect(-33, 46, 66, 8)),
    drawBrass(createRect(-7, -46, 14, 10)),
    fillPath("M-2.5 66H2.5L0 76Z", METALS.brass.highlight),
    fillPath(
      createSectorPath(createPoint(0, -120), 197, 209, 168, 192),
      "#E4E4E0",
    ),
    strokePath(
      createTickPath(createPoint(0, -120), 197, 204, {
        count: 11,
        startDegrees: 170,
        stepDegrees: 2,
      }),
      "#17181B",
      0.7,
    ),
  ];
}

/** The glazed trunk, with the date engraved on the driving weight. */
export function drawTrunk(date: DialDate): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 204, 200);
  const outline = createRectPath(frame, [40, 40, 6, 6]);
  const weight = createRect(22, -32, 60, 108);
  const style = {
    font: "EBGaramond-Bold",
    size: 16,
    letterSpacing: 1,
    fill: "#2B1B05",
  } as const;
  return [
    fillPath(outline, createDiagonalGradient(frame, ["#17352F", "#0A1916"])),
    clipNodes(outline, [
      moveNodes(-40, 0, drawPendulum(-100)),
      strokePath("M39 -100V-54M65 -100V-54", "#CDBB8E", 0.9),
      moveNodes(52, -54, [
        ...drawMoulding(11.5, 4, METALS.brass),
        drawTicks(5, 0, 11, METALS.brass.base, 2),
        strokePath("M0 0V24", METALS.brass.highlight, 3),
      ]),
      fillRect(
        weight,
        createHorizontalGradient(weight, [
          "#A97F32",
          [0.25, "#FBEBB5"],
          [0.75, "#D3A850"],
          "#6B4A17",
        ]),
        4,
        createDropShadows(5, 0.6),
      ),
      strokePath("M22 -24h60M22 68h60", "#6B4A17", 1),
      moveNodes(51, 0, [
        ...drawEngraving(date.weekdayCode, -7, style),
        ...drawEngraving(date.dayText, 22, {
          ...style,
          size: 40,
          letterSpacing: 0,
        }),
        ...drawEngraving(date.monthCode, 51, style),
      ]),
    ]),
    drawInnerShadow(outline, frame, 5),
    drawGlassReflection(outline, frame, 0.12),
    strokePath(outline, createPolishedGradient(frame, METALS.brass), 2.4),
  ];
}
