/** Toothed wheels with jewelled arbors. */
import {
  createCenteredRect,
  createRange,
  getPolarPoint,
  getRectPoint,
  offsetPoint,
} from "../../primitives/geometry";
import { createRadialGradient } from "../../primitives/gradients";
import { createShadow, drawBevel } from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import { createTurnedGradient, METALS } from "../../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillPathWithHoles,
  strokeCircle,
} from "../../primitives/nodes";
import { createPolygonPath, createSectorPath } from "../../primitives/paths";
import type { Point, Rect, SceneNode } from "../../scene";

export function createTeethPath(center: Point, radius: number): string {
  const toothCount = Math.round(radius * 1.15);
  const profile = [
    [0, -1.6],
    [0.16, 1.5],
    [0.42, 1.5],
    [0.58, -1.6],
  ];
  return createPolygonPath(
    createRange(toothCount).flatMap((index) =>
      profile.map(([phase, height]) =>
        getPolarPoint(
          center,
          radius + height,
          ((index + phase) * 360) / toothCount,
        ),
      ),
    ),
  );
}

export function drawWheel(
  center: Point,
  radius: number,
  metal: Metal,
): SceneNode[] {
  const spokeCount = radius > 22 ? 6 : 4;
  const openings = createRange(spokeCount).map((index) => {
    const start = radius * 3 + (index * 360) / spokeCount;
    return createSectorPath(
      center,
      radius * 0.32,
      radius * 0.74,
      start,
      start + 360 / spokeCount - 17,
    );
  });
  const wheel = createTeethPath(center, radius) + openings.join("");
  return [
    fillPathWithHoles(wheel, createTurnedGradient(center, metal), [
      createShadow("#000000AA", 3, 1.2, 2),
    ]),
    drawBevel(wheel, createCenteredRect(center, 2 * radius), 0.5, 0.6),
    strokeCircle(center, radius * 0.82, "#00000044", 0.5),
    fillPath(
      createTeethPath(center, Math.max(4.5, radius * 0.18)),
      createTurnedGradient(center, METALS.steel),
    ),
    fillCircle(
      center,
      2.4,
      createRadialGradient(offsetPoint(center, -0.7, -0.7), 3, [
        "#FFA3B0",
        "#A30D2C",
      ]),
    ),
  ];
}

/** Four meshing wheels that zigzag along the longer side of `area`, over two in shadow. */
export function drawGearTrain(area: Rect): SceneNode[] {
  const isUpright = area.height > area.width;
  const unit = Math.max(area.width, area.height) / 160;
  const links = [
    { radius: 30, degrees: 0, metal: METALS.brass },
    { radius: 15, degrees: -28, metal: METALS.steel },
    { radius: 24, degrees: 34, metal: METALS.copper },
    { radius: 17, degrees: -24, metal: METALS.brass },
  ];
  let center = isUpright
    ? offsetPoint(getRectPoint(area, 0.5, 0), 0, 36 * unit)
    : offsetPoint(getRectPoint(area, 0, 0.58), 32 * unit, 0);
  const wheels = links.flatMap(({ radius, degrees, metal }, index) => {
    if (index > 0) {
      center = getPolarPoint(
        center,
        (radius + links[index - 1].radius) * unit,
        degrees + (isUpright ? 180 : 90),
      );
    }
    return drawWheel(center, radius * unit, metal);
  });
  const rearCenters = isUpright
    ? [getRectPoint(area, 0.12, 0.62), getRectPoint(area, 0.92, 0.42)]
    : [getRectPoint(area, 0.45, 0.8), getRectPoint(area, 0.9, 0.25)];
  return [
    ...rearCenters.flatMap((rearCenter) =>
      drawWheel(rearCenter, 38 * unit, METALS.bronze),
    ),
    ...wheels,
  ];
}
