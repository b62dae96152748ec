/** Glass towers of any outline, and dense skylines in a few nodes. */
import { lightenColour, withAlpha } from "../../primitives/colours";
import {
  createRange,
  createRect,
  getBottom,
  getRight,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { markEmissive } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";
import { applyHaze, shadeColour } from "./shading";

export interface CurtainWallOptions {
  colour: Colour;
  /** The path that is filled and clipped to. Default: `frame`. */
  outline?: string;
  /** The fraction of the width at which the shaded face starts. Default 0.62. */
  cornerRatio?: number;
  /** Default 2.2. */
  floorHeight?: number;
  /** The colour of lit floors. Default `LAMPLIGHT`. */
  lightColour?: Colour;
}

/** Covers `frame` with parallel lines, as one dashed stroke. */
export function drawStripes(
  frame: Rect,
  direction: "horizontal" | "vertical",
  colour: Colour,
  lineWidth: number,
  spacing: number,
): SceneNode {
  const { x, y, width, height } = frame;
  const options = { dash: [lineWidth, spacing - lineWidth] };
  return direction === "horizontal"
    ? strokePath(
        formatPath`M${x + width / 2} ${y}v${height}`,
        colour,
        width,
        options,
      )
    : strokePath(
        formatPath`M${x} ${y + height / 2}h${width}`,
        colour,
        height,
        options,
      );
}

/** Runs of lit windows on random floors of `frame`. They appear from dusk. */
export function drawLitFloors(
  frame: Rect,
  floorHeight: number,
  colour: Colour = LAMPLIGHT,
): SceneNode {
  const random = createRandom(frame.x * 17 + frame.y * 5);
  const runs = createRange(
    Math.round((frame.width * frame.height) / (floorHeight * 11)),
  ).map(() => {
    const x = Math.round(random(frame.x + 0.5, getRight(frame) - 2));
    const floor = Math.floor(random(0, frame.height / floorHeight - 0.5));
    return formatPath`M${x} ${frame.y + (floor + 0.6) * floorHeight}h${Math.min(Math.round(random(1, 7)), getRight(frame) - x - 0.5)}`;
  });
  return markEmissive([
    strokePath(runs.join(""), withAlpha(colour, 0.85), floorHeight * 0.4, {
      dash: [1.1, 0.4],
    }),
  ]);
}

export function drawCurtainWall(
  frame: Rect,
  {
    colour,
    outline = createRectPath(frame),
    cornerRatio = 0.62,
    floorHeight = 2.2,
    lightColour,
  }: CurtainWallOptions,
): SceneNode[] {
  return [
    fillPath(
      outline,
      createVerticalGradient(frame, [
        lightenColour(colour, 0.28),
        colour,
        shadeColour(colour, 0.12),
      ]),
    ),
    clipNodes(outline, [
      drawStripes(
        frame,
        "horizontal",
        withAlpha(shadeColour(colour, 0.7), 0.3),
        floorHeight * 0.3,
        floorHeight,
      ),
      drawStripes(frame, "vertical", "#FFFFFF30", 0.35, 2),
      fillRect(
        { ...frame, x: frame.x + frame.width * cornerRatio },
        "#1E275A48",
      ),
      drawLitFloors(frame, floorHeight, lightColour),
    ]),
  ];
}

/** Fills `frame` with a row of blocks of random height, up to `blockWidth` wide, that fade into haze. */
export function drawSkyline(
  frame: Rect,
  colour: Colour,
  blockWidth = 10,
): SceneNode[] {
  const random = createRandom(frame.x * 3 + frame.y * 11);
  const blocks: Rect[] = [];
  for (let x = frame.x; x < getRight(frame);) {
    const width = Math.round(blockWidth * random(0.5, 1));
    const height = Math.round(frame.height * random(0.35, 1));
    blocks.push(createRect(x, getBottom(frame) - height, width, height));
    x += width;
  }
  const outline = blocks
    .map(
      ({ x, y, width, height }) =>
        formatPath`M${x} ${y}h${width * 0.2}v-1.2h${width * 0.4}v1.2h${width * 0.34}v${height}H${x}Z`,
    )
    .join("");
  const sides = blocks.map(
    ({ x, y, width, height }) =>
      formatPath`M${x + width * 0.64} ${y}h${width * 0.3}v${height}h${-width * 0.3}Z`,
  );
  return [
    fillPath(
      outline,
      createVerticalGradient(frame, [[0.4, colour], applyHaze(colour, 0.3)]),
    ),
    clipNodes(outline, [
      drawStripes(
        frame,
        "horizontal",
        withAlpha(shadeColour(colour, 0.7), 0.28),
        0.9,
        2.4,
      ),
      drawStripes(frame, "vertical", withAlpha(colour, 0.8), 0.6, 2.1),
      fillPath(sides.join(""), "#1E275A30"),
      drawLitFloors(frame, 2.4),
    ]),
  ];
}

/** Laser beams that fade out from `source` towards each of `endXPositions` at the top of the panorama. */
export function drawLaserBeams(
  source: Point,
  endXPositions: number[],
  colour: Colour,
): SceneNode {
  const extent = createRect(0, 6, 0, source.y - 6);
  const beams = endXPositions.map(
    (x) => formatPath`M${source}L${x - 2} ${extent.y}h4Z`,
  );
  return markEmissive([
    fillPath(
      beams.join(""),
      createVerticalGradient(extent, [
        withAlpha(colour, 0),
        withAlpha(colour, 0.75),
      ]),
    ),
  ]);
}
