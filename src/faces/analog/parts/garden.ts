/** Weathered stone, ivy and patina. */
import {
  darkenColour,
  lightenColour,
  mixColours,
} from "../../primitives/colours";
import {
  createPoint,
  createRange,
  getPolarPoint,
  offsetPoint,
  toRadians,
} from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import { drawLitGround } from "../../primitives/lighting";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createLinePath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { createPolarPath, getDialPoint, turnNodes } from "./dialShapes";
import { drawGrain, drawMottling } from "./grounds";

export function drawGardenStone(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#E6D6B4", "#B5A17A"),
    ...drawMottling(bounds, "#7C6A48", 0.18, 36, 2),
    ...drawMottling(bounds, "#8C9A4E", 0.22, 14, 7),
    ...drawGrain(bounds, 0.24, 1.3, 1100),
  ];
}

/** A trailing stem from `start`, with leaves on alternate sides. */
export function drawIvy(
  start: Point,
  degrees: number,
  leafCount: number,
  seed: number,
): SceneNode[] {
  const random = createRandom(seed);
  const leaf =
    "M0 0C-4 4 -10 3 -13 -1Q-9 -4 -8 -7Q-11 -10 -11 -15Q-7 -14 -5 -15Q-3 -20 0 -25Q3 -20 5 -15Q7 -14 11 -15Q11 -10 8 -7Q9 -4 13 -1C10 3 4 4 0 0Z";
  const joints = createRange(leafCount).map((index) =>
    getPolarPoint(
      getPolarPoint(start, index * 14, degrees),
      Math.sin(index * 0.8 + seed) * 6,
      degrees + 90,
    ),
  );
  return [
    strokePath(createLinePath(...joints), "#5B4326", 1.5, ROUND_STROKE),
    ...joints.flatMap((joint, index) => {
      const leafDegrees = degrees + (index % 2 ? 1 : -1) * random(35, 80);
      const scale = 1.05 - (index / leafCount) * 0.5;
      const colour = mixColours("#1F4D26", "#5C8F3A", random());
      return [
        translateNodes(
          offsetPoint(joint, 2, 3.4),
          [turnNodes(leafDegrees, [fillPath(leaf, "#2A200F55")])],
          scale,
        ),
        translateNodes(
          joint,
          [
            turnNodes(leafDegrees, [
              fillPath(
                leaf,
                createLinearGradient(createPoint(-8, 0), createPoint(8, 0), [
                  lightenColour(colour, 0.12),
                  darkenColour(colour, 0.2),
                ]),
              ),
              strokePath(
                "M0 0V-21M0 -1L-9 -13M0 -1L9 -13M0 -1H-10M0 -1H10",
                "#D5E6A8AA",
                0.5,
              ),
            ]),
          ],
          scale,
        ),
      ];
    }),
  ];
}

/** Streaks of pale crust, and ragged patches where the bronze shows through. */
export function drawPatina(): SceneNode[] {
  const random = createRandom(12);
  const drawPatches = (
    colour: Colour,
    count: number,
    minimumDistance: number,
    size: number,
  ) =>
    createRange(count).map(() => {
      const radius = size * random(0.3, 1);
      const phase = random(0, 6);
      const outline = createPolarPath(
        22,
        (degrees) =>
          radius *
          (random(0.7, 1.1) + 0.3 * Math.sin(toRadians(degrees) * 2 + phase)),
      );
      return translateNodes(
        getDialPoint(random(minimumDistance, 102), random(0, 360)),
        [fillPath(outline, colour)],
      );
    });
  return [
    ...drawPatches("#DDF7E833", 26, 20, 20),
    ...drawPatches("#2E7C6C24", 22, 20, 16),
    ...drawPatches("#7A562A66", 26, 90, 11),
    ...drawPatches("#7A562A55", 20, 20, 3),
  ];
}
