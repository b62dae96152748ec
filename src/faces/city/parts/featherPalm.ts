/** Palms and tree ferns whose fronds show their leaflets. */
import {
  clamp,
  createPoint,
  createRange,
  getPolarPoint,
  offsetPoint,
  ORIGIN,
} from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { shadeColour } from "./shading";

export interface FeatherPalmOptions {
  /** The crown's horizontal offset from the base. Default 0. */
  lean?: number;
  colour?: Colour;
  /** Default: 0.36 of the height. */
  frondLength?: number;
  /** Default: no fruit. */
  fruitColour?: Colour;
}

function createFrondPath(degrees: number, leafletCount: number): string {
  const reach = getPolarPoint(ORIGIN, 100, degrees);
  const droop = 12 + Math.abs(reach.x) * 0.34;
  const getSpinePoint = (fraction: number) =>
    createPoint(reach.x * fraction, reach.y * fraction + droop * fraction ** 3);
  const listEdgePoints = (side: number) =>
    createRange(leafletCount).flatMap((index) => {
      const fraction = (index + 0.6) / leafletCount;
      const spine = getSpinePoint(fraction);
      const length = 5 + 13 * Math.sin(fraction * 2.9);
      return [
        getPolarPoint(spine, 1.6, degrees + side * 90),
        getPolarPoint(
          spine,
          length,
          degrees * (1 + fraction * 0.3) + side * 42,
        ),
      ];
    });
  const outline = [
    ORIGIN,
    ...listEdgePoints(-1),
    getSpinePoint(1.04),
    ...listEdgePoints(1).reverse(),
  ];
  return `M${outline.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join(" ")}Z`;
}

export function drawFeatherPalm(
  base: Point,
  height: number,
  {
    lean = 0,
    colour = "#3C8A4A",
    frondLength = height * 0.36,
    fruitColour,
  }: FeatherPalmOptions = {},
): SceneNode[] {
  const crown = offsetPoint(base, lean, -height);
  const trunk = formatPath`M${base}Q${offsetPoint(base, lean * 0.1, -height * 0.55)} ${crown}`;
  const leafletCount = clamp(Math.round(frondLength * 0.45), 5, 12);
  const drawFronds = (angles: number[], tone: Colour) =>
    fillPath(
      angles.map((degrees) => createFrondPath(degrees, leafletCount)).join(""),
      tone,
    );
  return [
    strokePath(trunk, "#8A6644", frondLength * 0.12),
    strokePath(trunk, "#5A4030", frondLength * 0.13, { dash: [0.5, 1.5] }),
    translateNodes(
      crown,
      [
        drawFronds(
          [-122, -76, -28, 14, 56, 98, 126],
          shadeColour(colour, 0.36),
        ),
        ...(fruitColour
          ? [
              strokePath(
                "M-13 16l-3 12M12 16l3 12",
                fruitColour,
                17,
                ROUND_STROKE,
              ),
            ]
          : []),
        drawFronds([-98, -52, -8, 34, 76], colour),
      ],
      frondLength / 100,
    ),
  ];
}
