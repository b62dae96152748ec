/** Trees of the Pacific coast. */
import { lightenColour } from "../../primitives/colours";
import {
  createRange,
  getBottom,
  getPolarPoint,
  offsetPoint,
} from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createTickPath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { createCornerShading, SNOW } from "./shading";

/** A Douglas fir with drooping boughs. */
export function drawFir(
  base: Point,
  height: number,
  { isSnowy }: ArtContext,
  colour: Colour = "#24594A",
): SceneNode {
  const random = createRandom(base.x + base.y);
  const tiers = createRange(11).map((index) => ({
    y: -92 + index * 7.6,
    left: (3 + index * 1.7) * random(0.8, 1.15),
    right: (3 + index * 1.7) * random(0.8, 1.15),
  }));
  const boughs = tiers.map(
    ({ y, left, right }) =>
      formatPath`M0 ${y - 9}Q${-left * 0.3} ${y} ${-left} ${y + 3}l${left * 0.35} .4-.6 2L0 ${y + 3}l${right * 0.7} 2.6-.6-2L${right} ${y + 3}Q${right * 0.3} ${y} 0 ${y - 9}Z`,
  );
  const highlights = tiers.map(
    ({ y, left }) =>
      formatPath`M0 ${y - 5}Q${-left * 0.3} ${y} ${-left * 0.9} ${y + 2.6}L${left * 0.3} ${y}Z`,
  );
  return translateNodes(
    base,
    [
      fillPath("M-1.8 0 0-96 1.8 0Z", "#4A342C"),
      fillPath(boughs.join(""), createCornerShading(colour, 1)),
      fillPath(
        highlights.join(""),
        isSnowy ? SNOW : lightenColour(colour, 0.16),
      ),
    ],
    height / 100,
  );
}

/** A wood of pointed conifers whose crowns fill `frame`. */
export function drawFirWood(frame: Rect, colour: Colour): SceneNode {
  const random = createRandom(frame.x + frame.y);
  const count = Math.round(frame.width / 3.2);
  const crowns = createRange(count).map((index) => {
    const rise =
      frame.height * random(0.3, 0.6) * Math.min(1, (count - index) / 6);
    return formatPath`l1.6 ${-rise} 1.6 ${rise}`;
  });
  return fillPath(
    formatPath`M${frame.x} ${getBottom(frame)}v${-frame.height * 0.4}${crowns.join("")}l4 ${frame.height * 0.4}Z`,
    colour,
  );
}

/** A slender fan palm with a skirt of dry fronds. `lean` is the crown's horizontal offset from `base`. */
export function drawFanPalm(
  base: Point,
  height: number,
  lean: number,
  radius = 11,
): SceneNode[] {
  const crown = offsetPoint(base, lean, -height);
  const drawFans = (angles: number[], reach: number, colour: Colour) =>
    strokePath(
      angles
        .map((degrees) => {
          const hub = getPolarPoint(crown, reach * 0.5, degrees);
          return (
            formatPath`M${crown}L${hub}` +
            createTickPath(hub, 0, reach * 0.52, {
              count: 5,
              startDegrees: degrees - 44,
              stepDegrees: 22,
            })
          );
        })
        .join(""),
      colour,
      radius * 0.075,
      ROUND_STROKE,
    );
  return [
    strokePath(
      formatPath`M${base}Q${offsetPoint(base, 0, -height * 0.6)} ${crown}`,
      "#80624A",
      radius * 0.15,
    ),
    drawFans([160, 180, 200], radius, "#A07C48"),
    drawFans([-125, -80, -35, 10, 55, 95, 130], radius, "#1F5A40"),
    drawFans([-100, -55, -12, 35, 80], radius * 0.8, "#4E9A52"),
  ];
}
