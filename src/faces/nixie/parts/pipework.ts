/** Copper pipes and their fittings. */
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getPolarPoint,
  getRectPoint,
  getRight,
  ORIGIN,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createDropShadows, drawInnerShadow } from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import {
  createTurnedGradient,
  drawBezel,
  METALS,
} from "../../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createArcPath,
  createCirclePath,
  createPolygonPath,
  createTickPath,
} from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import type { Point, Rect, SceneNode } from "../../scene";

/** `isHorizontal` is the direction of the pipe's axis. */
export function drawPipe(
  pipe: Rect,
  metal: Metal = METALS.copper,
  isHorizontal = pipe.width > pipe.height,
): SceneNode {
  const createGradient = isHorizontal
    ? createVerticalGradient
    : createHorizontalGradient;
  return fillRect(
    pipe,
    createGradient(pipe, [
      metal.shade,
      [0.24, metal.highlight],
      [0.45, metal.base],
      [0.85, metal.shade],
      "#1C0B04",
    ]),
    1,
    createDropShadows(2.6, 0.7),
  );
}

function drawValveWheel(center: Point, radius: number): SceneNode {
  const wheel =
    createCirclePath(ORIGIN, 17) +
    createTickPath(ORIGIN, 3, 17, { count: 5, startDegrees: 14 });
  return translateNodes(
    center,
    [
      strokePath(wheel, "#7A100C", 5, { shadows: createDropShadows(3, 0.7) }),
      translateNodes(createPoint(-0.5, -0.6), [
        strokePath(
          wheel,
          createDiagonalGradient(createCenteredRect(ORIGIN, 36), [
            "#F4604A",
            "#B81E16",
          ]),
          2.8,
        ),
      ]),
      strokePath(
        createArcPath(ORIGIN, 17.6, 290, 340),
        "#FFD5C8AA",
        0.9,
        ROUND_STROKE,
      ),
      fillPath(
        createPolygonPath(
          createRange(6).map((index) => getPolarPoint(ORIGIN, 5.4, index * 60)),
        ),
        createTurnedGradient(ORIGIN, METALS.brass),
      ),
      fillCircle(ORIGIN, 2, METALS.brass.shade),
    ],
    radius / 20,
  );
}

function drawPressureGauge(center: Point, radius: number): SceneNode {
  const dial = createCenteredRect(ORIGIN, 34);
  return translateNodes(
    center,
    [
      fillCircle(
        ORIGIN,
        19.5,
        createDiagonalGradient(dial, ["#F6EBCB", "#CDB684"]),
        createDropShadows(3, 0.7),
      ),
      strokePath(createArcPath(ORIGIN, 13.2, 80, 130), "#C2261B", 2.6),
      strokePath(
        createTickPath(ORIGIN, 12.6, 14.6, {
          count: 21,
          startDegrees: -130,
          stepDegrees: 13,
        }),
        "#2A1B0E",
        0.4,
      ),
      strokePath(
        createTickPath(ORIGIN, 10.8, 14.6, {
          count: 6,
          startDegrees: -130,
          stepDegrees: 52,
        }),
        "#2A1B0E",
        0.9,
      ),
      drawLabel("PSI", createPoint(0, 9), {
        font: "Oswald-Medium",
        size: 4.6,
        fill: "#2A1B0E",
      }),
      fillPath("M-4 3.4 9.5-9.5-2.4 4.8Z", "#17110B"),
      fillCircle(ORIGIN, 1.8, METALS.brass.base),
      drawInnerShadow(createCirclePath(ORIGIN, 17), dial, 1.4),
      ...drawBezel(ORIGIN, 20, 3.6, METALS.brass),
    ],
    radius / 20,
  );
}

export function drawRiser(riser: Rect): SceneNode[] {
  if (riser.width > riser.height) {
    return [
      drawPipe(riser),
      drawPressureGauge(getRectPoint(riser, 0.33, 0.5), 17),
      drawValveWheel(getRectPoint(riser, 0.67, 0.5), 16),
    ];
  }
  return [
    drawPipe(riser),
    drawPressureGauge(getRectPoint(riser, 0.5, 0.36), riser.height * 0.17),
    drawValveWheel(getRectPoint(riser, 0.5, 0.76), riser.height * 0.16),
  ];
}

/** The main below `tubes`, with a tee for each. */
export function drawManifold(bounds: Rect, tubes: Rect[]): SceneNode[] {
  const main = createBand(
    bounds,
    getBottom(tubes[0]) + 6,
    getBottom(tubes[0]) + 19,
  );
  return [
    drawPipe(main),
    ...tubes.flatMap((tube) => {
      const tee = createCenteredRect(
        createPoint(getCenter(tube).x, getCenter(main).y),
        tube.width * 0.62,
        16,
      );
      return [
        drawPipe(
          createRect(
            getCenter(tube).x - tube.width * 0.17,
            main.y - 30,
            tube.width * 0.34,
            32,
          ),
        ),
        drawPipe(tee),
        ...[tee.x, getRight(tee)].map((x) =>
          drawPipe(
            createCenteredRect(createPoint(x, getCenter(tee).y), 3.4, 18.5),
            METALS.brass,
            true,
          ),
        ),
      ];
    }),
  ];
}
