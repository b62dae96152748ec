/** Coursed walls and paving. */
import { createRange, getRight } from "../../primitives/geometry";
import { clipNodes, fillPath, strokePath } from "../../primitives/nodes";
import { formatPath, roundCoordinate } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Rect, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { shadeColour, SNOW } from "./shading";

/** Scatters lighter and darker blocks, `courseHeight` tall, over the part of `frame` inside `outline`. */
export function drawStoneCourses(
  outline: string,
  frame: Rect,
  courseHeight: number,
): SceneNode {
  const random = createRandom(frame.x + frame.y);
  const createCoursePath = () =>
    createRange(Math.ceil(frame.height / courseHeight))
      .map(
        (row) =>
          formatPath`M${Math.round(frame.x - random(0, 14) * courseHeight)} ${frame.y + (row + 0.5) * courseHeight}H${getRight(frame)}`,
      )
      .join("");
  const strokeBlocks = (colour: Colour, pattern: number[]) =>
    strokePath(
      createCoursePath(),
      colour,
      roundCoordinate(courseHeight * 0.8),
      {
        dash: pattern.map((length) => roundCoordinate(length * courseHeight)),
      },
    );
  return clipNodes(outline, [
    strokeBlocks("#FFF4DC22", [2, 3, 2.6, 6]),
    strokeBlocks("#2C20401C", [2.4, 4, 1.8, 3]),
  ]);
}

/** A stone quay or square. It is white when `isSnowy` is true. */
export function drawPaving(
  outline: string,
  frame: Rect,
  colour: Colour,
  { isSnowy }: ArtContext,
): SceneNode[] {
  return [
    strokePath(outline, shadeColour(colour, 0.4), 2),
    fillPath(outline, isSnowy ? SNOW : colour),
    drawStoneCourses(outline, frame, 2.6),
  ];
}
