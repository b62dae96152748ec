/** Seasonal street furniture. */
import type { Season } from "../../../core/astronomy/season";
import {
  createPoint,
  createRange,
  createRect,
} from "../../primitives/geometry";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { drawSpeckles } from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { markEmissive } from "../scene/grading";
import { LAMPLIGHT } from "./architecture";
import { createCornerShading, SNOW } from "./shading";

const STALL_COLOURS: Record<Season, [awning: Colour, goods: Colour]> = {
  spring: ["#5BA56F", "#F27FA5"],
  summer: ["#E2503A", "#F7D046"],
  autumn: ["#D98A26", "#E2662A"],
  winter: ["#9E2B2B", "#E9C25A"],
};

/** Bulbs along `path` that appear from dusk. */
export function drawStringLights(
  path: string,
  spacing: number,
  size = 1,
  colour: Colour = LAMPLIGHT,
): SceneNode {
  const dash = [0.01, spacing];
  return markEmissive([
    strokePath(path, `${colour}38`, size * 2.8, { cap: "round", dash }),
    strokePath(path, colour, size, { cap: "round", dash }),
  ]);
}

/** A stall, 20 units wide at `scale` 1. It has a striped awning, or a pitched roof in winter. */
export function drawMarketStall(
  base: Point,
  scale: number,
  { season, isSnowy }: ArtContext,
): SceneNode {
  const [awning, goods] = STALL_COLOURS[season];
  const interior = createRect(-8, -12, 16, 7);
  const stripes = createRange(4).map(
    (index) =>
      formatPath`M${index * 4.5 - 7.9}-16h2.2L${index * 5.7 - 7.1}-11.5q-1.4 2-2.9 0Z`,
  );
  const roof =
    season === "winter"
      ? [
          fillPath("M-10-11.5 0-18l10 6.5Z", awning),
          strokePath(
            "M-10.5-11.5 0-18.3l10.5 6.8",
            isSnowy ? SNOW : "#2C6150",
            1.6,
            { cap: "round" },
          ),
        ]
      : [
          fillPath("M-8-16H8l2 4.5v.8h-20v-.8Z", "#FBF5E6"),
          fillPath(stripes.join(""), awning),
        ];
  return translateNodes(
    base,
    [
      fillPath("M-9 0v-12H9V0Z", createCornerShading("#A3714A", 6)),
      fillRect(interior, "#4A3630"),
      markEmissive([fillRect(interior, "#F7B75A")]),
      strokePath("M-6.5-5.8H7", goods, 2.2, {
        cap: "round",
        dash: [0.01, 2.6],
      }),
      strokePath("M-9.5-4.6h19", "#D9B88A", 0.9),
      ...roof,
    ],
    scale,
  );
}

/** Dots of blossom, fruit or fallen leaves, in one layer for each of `colours`. */
export function drawBlossoms(
  area: Rect,
  colours: Colour[],
  size = 1.5,
): SceneNode[] {
  const count = Math.round(
    (area.width * area.height) / (size * size * 5 * colours.length),
  );
  return colours.map((colour, index) =>
    drawSpeckles(area, {
      colour,
      count,
      width: size,
      seed: Math.round(area.x) + index * 17,
    }),
  );
}

/** A decorated fir for winter markets, 40 units tall at `scale` 1. */
export function drawFestiveTree(
  x: number,
  baseY: number,
  scale: number,
): SceneNode {
  const garland = "M-3-30l7 3M-6-22l13 4M-9-13l19 5M-11-5l9 2";
  return translateNodes(
    createPoint(x, baseY),
    [
      fillPath(
        "M0-38l6 11H3.5L9-17H6l6 9H9l5 8h-28l5-8h-3l6-9h-3l5.5-10H-6Z",
        createCornerShading("#2C6B50", 1),
      ),
      strokePath(garland, "#E2503A", 1.6, { cap: "round", dash: [0.01, 3.4] }),
      drawStringLights(garland, 1.7, 1.1),
      fillPath("M0-42l1 2.2 2.2 1-2.2 1-1 2.2-1-2.2-2.2-1 2.2-1Z", "#F2C94C"),
    ],
    scale,
  );
}
