/** Wheels, jewels and bridges of a movement. */
import { listSteps } from "../../primitives/alignedGrids";
import { BLACK, withAlpha } from "../../primitives/colours";
import { createRange, getBottom, ORIGIN } from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import { createTurnedGradient, METALS } from "../../primitives/metals";
import {
  fillPathWithHoles,
  fillRect,
  groupNodes,
  strokePath,
} from "../../primitives/nodes";
import { createArcPath, formatPath } from "../../primitives/paths";
import type { Rect, SceneNode } from "../../scene";
import {
  createLitGradient,
  createPolarPath,
  drawDisc,
  drawRing,
  drawSphere,
  getDialPoint,
  moveNodes,
} from "./dialShapes";
import { getBand } from "./grounds";
import { GOLD } from "./watchCase";

const RUBY: Metal = { highlight: "#FF9DB4", base: "#C3134A", shade: "#55041E" };
const TOOTH_PITCH = 5.2;

/** A toothed rim with open crossings, for the even-odd rule. */
export function createWheelPath(radius: number, spokeCount = 5): string {
  const toothCount = Math.round((2 * Math.PI * radius) / TOOTH_PITCH);
  const teeth = createPolarPath(toothCount * 4, (_, index) =>
    index % 4 < 2 ? radius : radius - 3,
  );
  const stepDegrees = 360 / spokeCount;
  const rimRadius = radius * 0.88 - 3;
  const hubRadius = radius * 0.24;
  const crossings = createRange(spokeCount).map((index) => {
    const degrees = index * stepDegrees;
    return formatPath`${createArcPath(ORIGIN, rimRadius, degrees + 4, degrees + stepDegrees - 4)}L${getDialPoint(hubRadius, degrees + stepDegrees - 18)}L${getDialPoint(hubRadius, degrees + 18)}Z`;
  });
  return teeth + crossings.join("");
}

export function drawWheel(
  x: number,
  y: number,
  radius: number,
  metal: Metal,
  spokeCount = 5,
): SceneNode {
  const outline = createWheelPath(radius, spokeCount);
  return moveNodes(x, y, [
    moveNodes(1.2, 2.2, [fillPathWithHoles(outline, withAlpha(BLACK, 0.5))]),
    fillPathWithHoles(outline, createTurnedGradient(ORIGIN, metal)),
    drawRing(radius * 0.94 - 3, withAlpha(metal.shade, 0.6), 0.5),
    drawDisc(radius * 0.14, createTurnedGradient(ORIGIN, METALS.steel)),
  ]);
}

export function drawJewel(x: number, y: number): SceneNode {
  return moveNodes(x, y, [
    drawDisc(5.4, createLitGradient(5.4, [GOLD.shade, GOLD.highlight])),
    drawSphere(ORIGIN, 3.7, RUBY),
    drawDisc(0.9, "#E9E9EE"),
  ]);
}

/** A plate with Geneva stripes and a polished chamfer. `frame` contains `outline`, whose inner subpaths are holes. */
export function drawBridge(outline: string, frame: Rect): SceneNode[] {
  const stripes = listSteps(frame.y, getBottom(frame), 11).map((y) => {
    const stripe = getBand(frame, y, y + 11.2);
    return fillRect(
      stripe,
      createVerticalGradient(stripe, ["#80878F", "#5A6068", "#454A52"]),
    );
  });
  return [
    fillPathWithHoles(outline, "#454A52", createDropShadows(3, 0.8)),
    groupNodes(
      [
        ...stripes,
        strokePath(outline, "#23262B", 3),
        moveNodes(0.5, 0.6, [strokePath(outline, "#E9EDF2", 1.4)]),
      ],
      { clip: outline, clipRule: "evenodd" },
    ),
  ];
}
