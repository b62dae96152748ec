/** Towers, cornices, domes and colonnades for stone monuments. */
import { lightenColour, withAlpha } from "../../primitives/colours";
import {
  createRange,
  getBottom,
  splitIntoColumns,
  toRadians,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import { createTickPath, formatPath } from "../../primitives/paths";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { markEmissive } from "../scene/grading";
import type { OpeningGrid } from "./architecture";
import {
  createDomePath,
  createProfilePath,
  listOpeningPaths,
} from "./architecture";
import {
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./shading";

/** Space-separated "halfWidth,y" pairs from top to bottom, in the syntax of an SVG `points` attribute. */
export type Profile = string;

export const CAST_SHADOW = "#2C2F5E45";

function parseProfile(profile: Profile): [halfWidth: number, y: number][] {
  return profile.split(" ").map((pair) => {
    const [halfWidth, y] = pair.split(",").map(Number);
    return [halfWidth, y];
  });
}

/** A symmetric block whose shaded face starts `cornerOffset` to the right of `centerX`. */
export function drawSquareTower(
  centerX: number,
  profile: Profile,
  colour: Colour,
  cornerOffset = 0,
): SceneNode {
  return fillPath(
    createProfilePath(centerX, parseProfile(profile)),
    createCornerShading(colour, centerX + cornerOffset),
  );
}

export function drawRoundTower(
  centerX: number,
  profile: Profile,
  colour: Colour,
): SceneNode {
  const pairs = parseProfile(profile);
  const radius = Math.max(...pairs.map(([halfWidth]) => halfWidth));
  return fillPath(
    createProfilePath(centerX, pairs),
    createRoundShading(colour, centerX, radius),
  );
}

/** One projecting band for each pair of `levels`, with its shadow below. */
export function drawCornices(
  centerX: number,
  levels: Profile,
  colour: Colour,
  thickness = 1,
): SceneNode[] {
  const createBandPath = (offset: number) =>
    parseProfile(levels)
      .map(
        ([halfWidth, y]) =>
          formatPath`M${centerX - halfWidth + offset / 2} ${y + offset}h${2 * halfWidth - offset}`,
      )
      .join("");
  return [
    strokePath(createBandPath(thickness * 0.9), CAST_SHADOW, thickness),
    strokePath(createBandPath(0), lightenColour(colour, 0.25), thickness),
  ];
}

/** A grid of niches or arches that stay dark at night. */
export function drawOpenings(
  frame: Rect,
  grid: OpeningGrid,
  colour: Colour,
): SceneNode {
  return fillPath(listOpeningPaths(frame, grid).join(""), colour);
}

/** Slender spikes that rise from `baseY`, one at each of `xPositions`. */
export function drawPinnacles(
  xPositions: number[],
  baseY: number,
  width: number,
  height: number,
  colour: Colour,
): SceneNode {
  const outline = formatPath`v${-height * 0.45}l${width / 2} ${-height * 0.55}l${width / 2} ${height * 0.55}V${baseY}Z`;
  return fillPath(
    xPositions
      .map((x) => formatPath`M${x - width / 2} ${baseY}${outline}`)
      .join(""),
    colour,
  );
}

/** Returns `count` evenly spaced values, including `from` and `to`. */
export function createSteps(from: number, to: number, count: number): number[] {
  return createRange(count).map(
    (index) => from + ((to - from) * index) / (count - 1),
  );
}

export function drawRibbedDome(
  base: Point,
  radius: number,
  height: number,
  colour: Colour,
  ribColour = lightenColour(colour, 0.5),
): SceneNode[] {
  const ribPaths = [18, 48, 78].map((degrees) =>
    createDomePath(base, radius * Math.sin(toRadians(degrees)), height),
  );
  return [
    fillPath(
      createDomePath(base, radius, height),
      createRoundShading(colour, base.x, radius),
    ),
    strokePath(ribPaths.join(""), ribColour, radius * 0.04),
  ];
}

/** `count` round columns with capitals and bases. The caller draws what lies behind them. */
export function drawColumns(
  frame: Rect,
  count: number,
  columnWidth: number,
  colour: Colour,
): SceneNode[] {
  const gap = (frame.width - count * columnWidth) / (count - 1);
  const lefts = splitIntoColumns(frame, count, gap).map(({ x }) => x);
  const createStripPath = (offset: number) =>
    lefts
      .map(
        (x) =>
          formatPath`M${x + columnWidth * offset} ${frame.y}V${getBottom(frame)}`,
      )
      .join("");
  const capitalHeight = columnWidth * 0.3;
  const capitals = lefts.flatMap((x) =>
    [frame.y + capitalHeight / 2, getBottom(frame) - capitalHeight / 2].map(
      (y) => formatPath`M${x - columnWidth * 0.18} ${y}h${columnWidth * 1.36}`,
    ),
  );
  return [
    strokePath(createStripPath(0.5), colour, columnWidth),
    strokePath(createStripPath(0.84), shadeColour(colour), columnWidth * 0.32),
    strokePath(
      createStripPath(0.22) + createStripPath(0.48),
      withAlpha(shadeColour(colour, 0.5), 0.3),
      columnWidth * 0.07,
    ),
    strokePath(capitals.join(""), lightenColour(colour, 0.15), capitalHeight),
  ];
}

/** A tower clock whose dial is lit from dusk. */
export function drawTowerClock(
  center: Point,
  radius: number,
  rimColour: Colour,
): SceneNode[] {
  const ink = "#26304A";
  return [
    fillRect(
      {
        x: center.x - radius * 1.2,
        y: center.y - radius * 1.2,
        width: radius * 2.4,
        height: radius * 2.4,
      },
      rimColour,
    ),
    fillCircle(center, radius * 1.1, ink),
    fillCircle(center, radius, "#FBF8EC"),
    markEmissive([fillCircle(center, radius, "#FFF7CE")]),
    strokePath(
      createTickPath(center, radius * 0.68, radius * 0.92, { count: 12 }),
      ink,
      radius * 0.08,
    ),
    strokePath(
      formatPath`M${center.x - radius * 0.42} ${center.y - radius * 0.28}L${center}l${radius * 0.66} ${-radius * 0.42}`,
      ink,
      radius * 0.12,
      ROUND_STROKE,
    ),
  ];
}

/** Arches in a floodlit wall. They glow deep amber from dusk, as pale lamplight would match the wall. */
export function drawLitArcade(
  frame: Rect,
  options: OpeningGrid & { colour: Colour },
): SceneNode[] {
  const path = listOpeningPaths(frame, options).join("");
  return [
    fillPath(path, options.colour),
    markEmissive([
      fillPath(path, createVerticalGradient(frame, ["#5E2A24", "#D9741F"])),
    ]),
  ];
}
