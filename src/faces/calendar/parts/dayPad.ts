/** The block, sheets and binding of a tear-off pad. */
import { WHITE } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  interpolate,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createLinearGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { drawSurfaceGrain } from "../../primitives/grounds";
import { createDropShadows, createShadow } from "../../primitives/lighting";
import { drawScrew, METALS } from "../../primitives/metals";
import { fillPath, fillRect, translateNodes } from "../../primitives/nodes";
import { createPolygonPath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { SceneNode, Shadow } from "../../scene";

function createTornEdgePath(
  y: number,
  fromX: number,
  toX: number,
  seed: number,
): string {
  const random = createRandom(seed);
  const points = createRange(33).map((index) =>
    createPoint(
      interpolate(fromX, toX, index / 32),
      y + random(-1.1, 1.1) + 2 * Math.sin(index / 5 + seed),
    ),
  );
  return createPolygonPath([
    createPoint(fromX, 10),
    ...points,
    createPoint(toX, 10),
  ]);
}

/** The top sheet, with its lower right corner turned up. */
export function drawSheet(width: number, shadows: Shadow[]): SceneNode[] {
  const curl =
    "M0 102C-4 106-12 106-19 103-16 111-17 119-22 124-12 119-4 111 0 102Z";
  return [
    fillPath(
      formatPath`M0 20H${width}V102l-22 22H0Z`,
      createDiagonalGradient(createRect(0, 20, width, 104), [
        "#FFFEF8",
        "#F1EBDA",
      ]),
      shadows,
    ),
    translateNodes(createPoint(width, 0), [
      fillPath(
        curl,
        createLinearGradient(createPoint(-19, 103), createPoint(-9, 115), [
          WHITE,
          [0.55, "#F1EBDC"],
          "#B5AC97",
        ]),
        [createShadow("#00000055", 3, -0.6, 0.8)],
      ),
    ]),
  ];
}

export function drawPadBlock(width: number): SceneNode[] {
  return [
    fillRect(
      createRect(0, 4, width + 2, 124),
      "#B9B09C",
      1.5,
      createDropShadows(5, 0.55, "#021416"),
    ),
    ...createRange(4).map((index) =>
      fillRect(
        createRect(0, 4, width + 1.6 - index * 0.5, 123.4 - index),
        index % 2 ? "#CFC7B4" : "#F5F0E3",
        1,
      ),
    ),
    fillRect(createRect(0, 20, width, 104), "#ECE6D6"),
    ...drawSheet(width, [createShadow("#00000055", 5, 1, 1.5)]),
    ...drawSurfaceGrain(createRect(0, 20, width - 2, 100), 0.7),
  ];
}

export function drawBinding(width: number): SceneNode[] {
  const binding = createRect(-1.5, 0, width + 4, 21);
  const stubShadow = [createShadow("#00000050", 1.6, 0.2, 0.9)];
  return [
    fillPath(createTornEdgePath(27, 0, width, 2), "#F1EBDB", stubShadow),
    fillPath(createTornEdgePath(26, 0, width * 0.62, 7), "#FFFEF9", stubShadow),
    fillPath(
      createTornEdgePath(24.5, width * 0.43, width, 11),
      "#FAF6EA",
      stubShadow,
    ),
    fillRect(
      binding,
      createVerticalGradient(binding, [
        "#EE6350",
        [0.18, "#CC3124"],
        [0.8, "#B0231A"],
        "#7C140E",
      ]),
      2.5,
      [createShadow("#00000070", 2.5, 0.3, 1.4)],
    ),
    ...[9, width - 8].flatMap((x) =>
      drawScrew(createPoint(x, 10.5), 3.4, METALS.brass, x),
    ),
  ];
}
