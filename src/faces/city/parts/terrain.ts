import { withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  interpolate,
} from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import { clipNodes, fillPath } from "../../primitives/nodes";
import { createPolygonPath, formatPath } from "../../primitives/paths";
import type { Random } from "../../primitives/random";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, SceneNode } from "../../scene";
import { applyHaze, SNOW } from "./shading";

/** The summits and saddles of a skyline, from left to right. */
export type Ridge = [x: number, y: number][];

export interface MountainOptions {
  /** The y of the range's foot. */
  baseY: number;
  colour: Colour;
  /** Snow covers everything above this y. Default: no snow. */
  snowLineY?: number;
  /** The largest offset of a crag from the ridge's straight segments. Default 1.2. */
  roughness?: number;
  /** The haze fraction at `baseY`. Default 0.55. */
  footHaze?: number;
}

const FACET_SHADE = "#2F3F86";
const CRAG_SPACING = 6;

/** Returns uneven points from `from` up to, but excluding, `to`. */
function listCragPoints(
  from: Point,
  to: Point,
  roughness: number,
  random: Random,
): Point[] {
  const count = Math.ceil(
    Math.hypot(to.x - from.x, to.y - from.y) / CRAG_SPACING,
  );
  return createRange(count).map((index) => {
    const amplitude = index === 0 ? 0 : roughness;
    return createPoint(
      interpolate(from.x, to.x, index / count) + random(-amplitude, amplitude),
      interpolate(from.y, to.y, index / count) + random(-amplitude, amplitude),
    );
  });
}

/** Returns the shaded face under a descending ridge segment, and a gully on the lit face. */
function createFacetPath(
  summit: Point,
  saddle: Point,
  baseY: number,
  random: Random,
): string {
  const height = baseY - summit.y;
  const width = saddle.x - summit.x;
  const knee = createPoint(
    summit.x + height * random(-0.06, 0.1),
    summit.y + height * random(0.2, 0.32),
  );
  const foot = createPoint(saddle.x + width * random(0.1, 0.4), baseY);
  const gullyTop = createPoint(
    summit.x - height * 0.08,
    summit.y + height * 0.14,
  );
  const gullyFoot = createPoint(
    summit.x - height * random(0.2, 0.36),
    summit.y + height * random(0.5, 0.7),
  );
  return (
    createPolygonPath([
      createPoint(summit.x, summit.y - 4),
      ...listCragPoints(summit, knee, 1.8, random),
      ...listCragPoints(knee, foot, 2.6, random),
      foot,
      saddle,
      createPoint(saddle.x, summit.y - 4),
    ]) +
    createPolygonPath([
      ...listCragPoints(gullyTop, gullyFoot, 1.4, random),
      gullyFoot,
      createPoint(gullyTop.x - height * 0.02, gullyTop.y + height * 0.2),
    ])
  );
}

/** Returns the area above an uneven line whose tongues of snow reach about `tongueLength` below `snowLineY`. */
export function createSnowCapPath(
  left: number,
  right: number,
  snowLineY: number,
  tongueLength = 7,
): string {
  const random = createRandom(left + snowLineY);
  const count = Math.ceil((right - left) / 4);
  const edge = createRange(count + 1).map((index) => {
    const drift = 0.45 * Math.sin(index * 0.55) + 0.3 * Math.sin(index * 0.23);
    const tongue = index % 2 === 0 ? random() ** 2 * 1.2 : random(-0.4, 0.1);
    return createPoint(
      interpolate(left, right, index / count) + random(-2, 2),
      snowLineY + tongueLength * (drift + tongue),
    );
  });
  return createPolygonPath([
    createPoint(left, 0),
    ...edge,
    createPoint(right, 0),
  ]);
}

/** A range with lit left faces, shaded right faces, haze at its foot and optional snow caps. */
export function drawMountainRange(
  ridge: Ridge,
  {
    baseY,
    colour,
    snowLineY,
    roughness = 1.2,
    footHaze = 0.55,
  }: MountainOptions,
): SceneNode[] {
  const points = ridge.map(([x, y]) => createPoint(x, y));
  const [first, last] = [points[0], points[points.length - 1]];
  const random = createRandom(first.x + first.y * 13 + baseY);
  const segments = points.slice(1).map((to, index) => [points[index], to]);
  const outline = createPolygonPath([
    createPoint(first.x, baseY),
    ...segments.flatMap(([from, to]) =>
      listCragPoints(from, to, roughness, random),
    ),
    last,
    createPoint(last.x, baseY),
  ]);
  const facets = segments
    .filter(([from, to]) => to.y > from.y)
    .map(([from, to]) => createFacetPath(from, to, baseY, random));
  const top = createPoint(0, Math.min(...points.map(({ y }) => y)));
  const createFade = (topColour: Colour, footColour: Colour) =>
    createLinearGradient(top, createPoint(0, baseY), [
      [0.4, topColour],
      footColour,
    ]);
  return [
    fillPath(outline, createFade(colour, applyHaze(colour, footHaze))),
    clipNodes(outline, [
      ...(snowLineY === undefined
        ? []
        : [fillPath(createSnowCapPath(first.x, last.x, snowLineY), SNOW)]),
      fillPath(
        facets.join(""),
        createFade(withAlpha(FACET_SHADE, 0.32), withAlpha(FACET_SHADE, 0.04)),
      ),
    ]),
  ];
}

/** Rounded hills that pass near the points of `ridge` and fade into haze at `baseY`. */
export function drawHills(
  ridge: Ridge,
  baseY: number,
  colour: Colour,
  footHaze = 0.4,
): SceneNode {
  const [[firstX, firstY], [lastX, lastY]] = [
    ridge[0],
    ridge[ridge.length - 1],
  ];
  const curves = ridge.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = ridge[index + 2];
    return formatPath`Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  const top = createPoint(0, Math.min(...ridge.map(([, y]) => y)));
  return fillPath(
    formatPath`M${firstX} ${baseY}V${firstY}${curves.join("")}L${lastX} ${lastY}V${baseY}Z`,
    createLinearGradient(top, createPoint(0, baseY), [
      [0.3, colour],
      applyHaze(colour, footHaze),
    ]),
  );
}
