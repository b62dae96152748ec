/** A glass dome on a marble stand. */
import { withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { drawDots } from "../../primitives/grids";
import { createDropShadows, createShadow } from "../../primitives/lighting";
import { METALS } from "../../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import {
  createArcPath,
  createRectPath,
  createSectorPath,
} from "../../primitives/paths";
import { drawWoodGrain } from "../../primitives/textures";
import type { Colour, Rect, SceneNode } from "../../scene";

function getShoulderRadius(dome: Rect): number {
  return Math.min(dome.width / 2, dome.height * 0.62);
}

export function createDomePath(dome: Rect): string {
  const radius = getShoulderRadius(dome);
  return createRectPath(dome, [radius, radius, 0, 0]);
}

export function drawStand(dome: Rect, height: number): SceneNode[] {
  const ring = createRect(dome.x - 4, getBottom(dome) - 1, dome.width + 8, 5);
  const block = createRect(
    dome.x - 8,
    getBottom(ring),
    dome.width + 16,
    height,
  );
  const brass = createHorizontalGradient(ring, [
    METALS.brass.shade,
    [0.2, METALS.brass.highlight],
    [0.5, METALS.brass.base],
    METALS.brass.shade,
  ]);
  return [
    fillRect(
      block,
      createHorizontalGradient(block, [
        "#A9A398",
        [0.2, "#FAF6EC"],
        [0.7, "#DDD6C8"],
        "#8C867A",
      ]),
      3,
      createDropShadows(3, 0.7),
    ),
    clipNodes(createRectPath(block, 3), [
      rotateNodes(getCenter(block), -18, [
        drawWoodGrain(insetRect(block, -10, -50), {
          colour: "#6B675E26",
          count: 14,
          width: 0.7,
          seed: 5,
        }),
      ]),
    ]),
    fillRect(ring, brass, 2, createDropShadows(1)),
    fillRect(
      { ...offsetRect(insetRect(block, -2, 0), 0, height - 1), height: 3.4 },
      brass,
      1.7,
    ),
  ];
}

export function drawDomeInterior(dome: Rect, light: Colour): SceneNode[] {
  const knob = offsetPoint(getRectPoint(dome, 0.5, 0), 0, -5.5);
  return [
    fillPath(createDomePath(dome), "#050B0EDD", [
      createShadow(withAlpha(light, 0.3), 16),
    ]),
    clipNodes(createDomePath(dome), [
      strokePath(
        createDomePath(dome),
        createVerticalGradient(dome, [
          withAlpha(light, 0.08),
          withAlpha(light, 0.4),
        ]),
        5,
      ),
    ]),
    fillCircle(
      knob,
      6,
      createRadialGradient(offsetPoint(knob, -1, -2), 8, [
        "#FFFFFF10",
        [0.6, "#FFFFFF30"],
        "#FFD38ACC",
      ]),
    ),
    drawDots([offsetPoint(knob, -2, -2.4)], "#FFFFFFDD", 2),
  ];
}

export function drawDomeGlass(dome: Rect): SceneNode[] {
  const radius = getShoulderRadius(dome);
  const shoulder = offsetPoint(dome, radius, radius);
  const fade = createVerticalGradient({ ...dome, height: radius * 1.1 }, [
    "#FFFFFF99",
    "#FFFFFF08",
  ]);
  return [
    fillPath(
      createDomePath(dome),
      createHorizontalGradient(dome, [
        "#FFFFFF30",
        [0.03, "#FFFFFF08"],
        [0.1, "#FFFFFF14"],
        [0.24, "#FFFFFF00"],
        [0.94, "#FFFFFF00"],
        "#FFFFFF24",
      ]),
    ),
    strokePath(
      createDomePath(dome),
      createDiagonalGradient(dome, ["#FFFFFFBB", "#FFFFFF33", "#FFFFFF55"]),
      0.8,
    ),
    fillPath(
      createSectorPath(shoulder, radius - 12, radius - 5, 284, 312) +
        createSectorPath(shoulder, radius - 12, radius - 5, 314, 340),
      fade,
    ),
    strokePath(
      createArcPath(
        createPoint(getRight(dome) - radius, shoulder.y),
        radius - 5,
        35,
        80,
      ),
      fade,
      1.2,
      ROUND_STROKE,
    ),
  ];
}
