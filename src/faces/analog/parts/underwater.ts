/** Sunlit water with rising bubbles. */
import { withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  getRectPoint,
} from "../../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  fillCircle,
  fillPath,
  fillRect,
  translateNodes,
} from "../../primitives/nodes";
import { createSectorPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Rect, SceneNode } from "../../scene";
import { createLitGradient, drawRing, getDialPoint } from "./dialShapes";

export function drawWater(bounds: Rect): SceneNode[] {
  const random = createRandom(5);
  const source = createPoint(bounds.x, bounds.y - 160);
  const rays = createRange(16).map((index) => {
    const degrees = 108 + index * 4.6;
    return fillPath(
      createSectorPath(source, 0, 900, degrees, degrees + random(0.8, 3.4)),
      createRadialGradient(source, 640, [
        withAlpha("#D8FFFA", 0.3),
        withAlpha("#D8FFFA", 0),
      ]),
    );
  });
  const bubbles = createRange(44).map(() => {
    const radius = 1 + random() ** 3 * 6;
    return translateNodes(getRectPoint(bounds, random(), random()), [
      drawRing(
        radius,
        createLitGradient(radius, ["#FFFFFFCC", "#FFFFFF22", "#BFF7FF88"]),
        0.6,
      ),
      fillCircle(getDialPoint(radius * 0.5, -45), radius * 0.2, "#FFFFFFCC"),
    ]);
  });
  return [
    fillRect(
      bounds,
      createVerticalGradient(bounds, ["#12A3B4", "#076384", "#04294A"]),
    ),
    ...rays,
    ...bubbles,
  ];
}
