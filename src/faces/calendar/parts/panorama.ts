/** A day's sky and hills, from midnight on the left to midnight on the right. */
import { WHITE } from "../../primitives/colours";
import {
  clamp,
  createRange,
  getRectPoint,
  offsetPoint,
  ORIGIN,
} from "../../primitives/geometry";
import type { Stops } from "../../primitives/gradients";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { drawInnerShadow, drawLightPool } from "../../primitives/lighting";
import { createMoonPhasePath } from "../../primitives/moon";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { Rect, SceneNode } from "../../scene";

/** An elliptical glow that rises from the bottom edge of `sky`. Its sizes are fractions of that frame. */
function drawHorizonGlow(
  sky: Rect,
  fractionX: number,
  widthFraction: number,
  heightFraction: number,
  stops: Stops,
): SceneNode {
  return translateNodes(
    getRectPoint(sky, fractionX, 1),
    [fillCircle(ORIGIN, 100, createRadialGradient(ORIGIN, 100, stops))],
    (sky.width * widthFraction) / 100,
    (sky.height * heightFraction) / 100,
  );
}

/** The whole day as one landscape: night at both ends, and a dome of daylight between dawn and dusk. */
export function drawPanorama(sky: Rect): SceneNode[] {
  const sun = getRectPoint(sky, 0.5, 0.3);
  const radius = clamp(sky.height * 0.11, 4, 10);
  const rise = Math.min(sky.height * 0.17, sky.width * 0.06);
  const createHills = (scale: number, phase: number) =>
    createPolygonPath([
      getRectPoint(sky, 0, 1),
      ...createRange(61).map((index) =>
        offsetPoint(
          getRectPoint(sky, index / 60, 1),
          0,
          -rise *
            scale *
            (1.3 +
              Math.sin(index * 0.27 + phase) * 0.45 +
              Math.sin(index * 0.62) * 0.15),
        ),
      ),
      getRectPoint(sky, 1, 1),
    ]);
  return [
    fillRect(sky, createVerticalGradient(sky, ["#0D1436", "#2B2F70"])),
    drawSpeckles(sky, {
      colour: "#FFFFFFCC",
      count: Math.round(sky.width / 2.4),
      width: 0.75,
      seed: 4,
    }),
    drawHorizonGlow(sky, 0.51, 0.42, 2, [
      "#D5F0FF",
      [0.4, "#79C2F2"],
      [0.62, "#4C8FD8F0"],
      "#3B4FA000",
    ]),
    drawHorizonGlow(sky, 0.25, 0.18, 1, [
      "#FFE3A8",
      [0.35, "#FF9E8AC0"],
      "#C86BA800",
    ]),
    drawHorizonGlow(sky, 0.78, 0.19, 1.05, [
      "#FFD36B",
      [0.35, "#FF7E4FC8"],
      "#B4458E00",
    ]),
    strokePath(
      formatPath`M${getRectPoint(sky, 0.25, 1)}Q${getRectPoint(sky, 0.49, -0.4)} ${getRectPoint(sky, 0.78, 1)}`,
      "#FFFFFFB0",
      0.7,
      { dash: [1.5, 2] },
    ),
    drawLightPool(sun, radius * 3.5, WHITE, 0.7),
    fillCircle(sun, radius, "#FFF3B8"),
    fillPath(
      createMoonPhasePath(getRectPoint(sky, 0.07, 0.32), radius * 0.75, 24),
      "#F5EEDC",
    ),
    fillPath(
      createHills(1.1, 0),
      createHorizontalGradient(sky, [
        "#1A2050",
        "#7A5C86",
        "#6FA58E",
        "#7A4E6E",
        "#1A2050",
      ]),
    ),
    fillPath(
      createHills(0.6, 2.4),
      createHorizontalGradient(sky, [
        "#0B1030",
        "#33355C",
        "#35785A",
        "#3A2C4C",
        "#0B1030",
      ]),
    ),
  ];
}

export function drawSkyStrip(sky: Rect): SceneNode {
  const outline = createRectPath(sky, 6);
  return clipNodes(outline, [
    ...drawPanorama(sky),
    drawInnerShadow(outline, sky, 1.6),
  ]);
}
