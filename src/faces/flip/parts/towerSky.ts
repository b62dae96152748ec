/** The dusk behind Tower: sky, cloud, two ranks of buildings and overhead cables. */
import { mixColours, withAlpha } from "../../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getBottom,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { createDotsPath, listGridPoints } from "../../primitives/grids";
import { drawLightPool } from "../../primitives/lighting";
import { fillPath, fillRect, strokePath } from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";

interface SkylineRank {
  maxHeight: number;
  /** The walls that face the sunset, and the fronts. */
  litColour: Colour;
  shadedColour: Colour;
  seed: number;
}

/** Thin banks of cloud that the sun lights from below. */
function drawCloudBanks(
  bounds: Rect,
  horizonY: number,
  skylineHeight: number,
): SceneNode[] {
  const random = createRandom(11);
  return createRange(Math.ceil(bounds.width / 22)).map((index) => {
    const center = createPoint(
      bounds.x + index * 22 + random(0, 22),
      horizonY - skylineHeight * random(0.9, 2.5),
    );
    const length = random(26, 58);
    const thickness = random(1.6, 4);
    return fillPath(
      formatPath`M${center.x - length} ${center.y}q${length * 0.7} ${-thickness * 2.2} ${length * 2} 0q${-length} ${thickness} ${-length * 2} 0Z`,
      createVerticalGradient(
        createCenteredRect(center, length, thickness * 2),
        ["#8E78B422", "#FFC79AB0"],
      ),
    );
  });
}

function listWindows(blocks: Rect[]): Point[] {
  return blocks.flatMap((block) =>
    listGridPoints(
      createRect(block.x + 5.5, block.y + 4, block.width - 11, block.height),
      3,
      4,
    ),
  );
}

function drawSkyline(
  bounds: Rect,
  { maxHeight, litColour, shadedColour, seed }: SkylineRank,
): SceneNode[] {
  const random = createRandom(seed);
  const blocks = splitIntoColumns(bounds, Math.round(bounds.width / 16)).map(
    (column) => {
      const height = maxHeight * random(0.35, 1);
      return createRect(
        column.x,
        getBottom(bounds) - height,
        column.width + 0.3,
        height,
      );
    },
  );
  const roofs = blocks
    .filter((_, index) => index % 3 === 1)
    .map((block) => formatPath`M${block.x + 4} ${block.y}v-3h4l.5-7 .5 7h4v3Z`);
  const band = createBand(bounds, getBottom(bounds) - maxHeight);
  const litWindows = listWindows(blocks).filter(() => random() < 0.36);
  return [
    fillPath(
      blocks.map((block) => createRectPath(block)).join("") + roofs.join(""),
      createVerticalGradient(band, [
        shadedColour,
        mixColours(shadedColour, litColour, 0.25),
      ]),
    ),
    fillPath(
      blocks.map((block) => createRectPath({ ...block, width: 3.2 })).join(""),
      createVerticalGradient(band, [litColour, withAlpha(litColour, 0.1)]),
    ),
    strokePath(createDotsPath(litWindows), "#FFDC94D0", 1.3, { cap: "square" }),
  ];
}

export function drawSky(bounds: Rect, skylineHeight: number): SceneNode[] {
  const horizonY = getBottom(bounds);
  return [
    fillRect(
      bounds,
      createVerticalGradient(bounds, [
        "#14275E",
        [0.36, "#3D5AA0"],
        [0.62, "#B889A6"],
        [0.8, "#FBB07A"],
        "#FFD88E",
      ]),
    ),
    drawLightPool(
      createPoint(
        bounds.x + bounds.width * 0.08,
        horizonY - skylineHeight * 0.8,
      ),
      skylineHeight * 2.2,
      "#FFE2A0",
      0.85,
    ),
    ...drawCloudBanks(bounds, horizonY, skylineHeight),
    ...drawSkyline(bounds, {
      maxHeight: skylineHeight,
      litColour: "#FFC08C",
      shadedColour: "#7C6694",
      seed: 2,
    }),
    ...drawSkyline(insetRect(bounds, -7, 0), {
      maxHeight: skylineHeight * 0.58,
      litColour: "#C9806C",
      shadedColour: "#24254A",
      seed: 5,
    }),
  ];
}

/** Two sagging cables that leave each side of the post at `anchor`, with birds on the upper one. */
export function drawCables(anchor: Point, span: number): SceneNode[] {
  const sag = 18;
  const cables = [-1, 1].flatMap((side) =>
    [0, 7].map(
      (drop) =>
        formatPath`M${anchor.x} ${anchor.y + drop}q${(side * span) / 2} ${2 * sag} ${side * span} 0`,
    ),
  );
  const birds = [-0.36, -0.42, 0.5, 0.56, 0.7].map((fraction) => {
    const perch = offsetPoint(
      anchor,
      span * fraction,
      4 * sag * Math.abs(fraction) * (1 - Math.abs(fraction)),
    );
    return formatPath`M${perch}l-3.4 3 1.2-4q0-3 2.2-4a1.5 1.5 0 0 1 3-.6l1.4.5-1.4.6q.6 3.5-3 4.5Z`;
  });
  return [
    strokePath(cables.join(""), "#141A33", 0.5),
    fillPath(birds.join(""), "#11152B"),
  ];
}
