/** The curved, tiled roofs and timber halls of East Asia. */
import { lightenColour } from "../../primitives/colours";
import {
  createRange,
  createRect,
  getBottom,
  getRight,
} from "../../primitives/geometry";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { drawWindows } from "./architecture";
import { shadeColour, SNOW } from "./shading";

export interface RoofStyle {
  tileColour: Colour;
  /** The colour of the rafters under the eaves. */
  soffitColour: Colour;
  /** The colour of the ridge and hips. Default: a tint of `tileColour`. */
  ridgeColour?: Colour;
  isSnowy?: boolean;
}

export interface RoofShape {
  eaveHalfWidth: number;
  ridgeHalfWidth: number;
  height: number;
  /** The rise of the corners above the middle of the eave. */
  lift: number;
  /** The visible depth of the rafters. Default 0.35 × `height`. */
  soffitDepth?: number;
}

const TILE_SPACING = 2.2;

/** Returns `count` curves from the top edge to the eave, around the origin. */
function createTileRowPath({
  eaveHalfWidth,
  ridgeHalfWidth,
  height,
}: RoofShape): string {
  const count = Math.round((2 * eaveHalfWidth) / TILE_SPACING);
  return createRange(count)
    .map((index) => {
      const fraction = (2 * index + 1) / count - 1;
      const bendX = fraction * (0.6 * ridgeHalfWidth + 0.4 * eaveHalfWidth);
      return formatPath`M${fraction * ridgeHalfWidth} ${-height}Q${bendX} ${-height * 0.3} ${fraction * eaveHalfWidth} 0`;
    })
    .join("");
}

/** A hipped roof with upturned corners, seen from the front. `eave` is the middle of its lower edge. */
export function drawTiledRoof(
  eave: Point,
  shape: RoofShape,
  style: RoofStyle,
): SceneNode {
  const {
    eaveHalfWidth: reach,
    ridgeHalfWidth: ridge,
    height,
    lift,
    soffitDepth = height * 0.35,
  } = shape;
  const {
    tileColour,
    soffitColour,
    ridgeColour = lightenColour(tileColour, 0.25),
    isSnowy,
  } = style;
  const hipX = ridge + (reach - ridge) * 0.35;
  const hipY = -lift - (height - lift) * 0.15;
  const eaveLine = formatPath`M${-reach} ${-lift}Q${-reach * 0.7} 0 0 0T${reach} ${-lift}`;
  const hips = formatPath`Q${hipX} ${hipY} ${ridge} ${-height}H${-ridge}Q${-hipX} ${hipY} ${-reach} ${-lift}`;
  const soffit = formatPath`${eaveLine}L${reach * 0.68} ${soffitDepth}H${-reach * 0.68}Z`;
  const surfaceColour = isSnowy ? SNOW : tileColour;
  const lineWidth = Math.min(1.2, 0.3 + reach * 0.022);
  return translateNodes(eave, [
    fillPath(soffit, shadeColour(soffitColour, 0.45)),
    clipNodes(soffit, [
      strokePath(eaveLine, soffitColour, soffitDepth * 1.2, {
        dash: [0.7, 0.9],
      }),
    ]),
    fillPath(eaveLine + hips, surfaceColour),
    clipNodes(eaveLine + hips, [
      strokePath(
        createTileRowPath(shape),
        shadeColour(surfaceColour, isSnowy ? 0.12 : 0.42),
        0.55,
      ),
      fillPath(
        formatPath`M${ridge * 0.6} ${-height}Q${hipX * 0.6} ${hipY} ${reach * 0.62} 0H${reach}V${-height}Z`,
        "#1C204A38",
      ),
    ]),
    strokePath(
      eaveLine,
      shadeColour(tileColour, 0.35),
      lineWidth,
      ROUND_STROKE,
    ),
    strokePath(
      formatPath`M${reach} ${-lift}${hips}`,
      isSnowy ? SNOW : ridgeColour,
      lineWidth,
      ROUND_STROKE,
    ),
  ]);
}

/** A wall of `bayCount` bays between posts, with screens that light up at dusk. */
export function drawTimberWall(
  frame: Rect,
  bayCount: number,
  postColour: Colour,
  screenColour: Colour,
): SceneNode[] {
  const { x, y, width, height } = frame;
  const screen = formatPath`M${x} ${y + height / 2}H${getRight(frame)}`;
  return [
    fillRect(frame, postColour),
    ...drawWindows(frame, {
      columns: bayCount,
      widthRatio: 0.72,
      heightRatio: 0.74,
      colour: screenColour,
      litRatio: 0.8,
    }),
    strokePath(screen, postColour, height, { dash: [0.3, 1] }),
    strokePath(
      formatPath`M${x} ${getBottom(frame) - height * 0.3}h${width}`,
      postColour,
      0.7,
    ),
    fillRect(createRect(x, y, width, height * 0.3), "#14163A50"),
    fillRect(createRect(x + width * 0.8, y, width * 0.2, height), "#14163A38"),
  ];
}
