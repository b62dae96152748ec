/** The plants of January to June. */
import {
  createPoint,
  createRange,
  getPolarPoint,
  offsetPoint,
} from "../../primitives/geometry";
import { createEllipsePath, createPolygonPath } from "../../primitives/paths";
import type { SceneNode } from "../../scene";
import type { Sprout } from "./engraving";
import {
  drawAtSprout,
  drawCup,
  drawLeaves,
  drawRosette,
  drawSeedHead,
  drawStems,
  drawWash,
  LEAF_GREEN,
} from "./engraving";

export function drawSnowdrop(): SceneNode[] {
  const flowers: Sprout[] = [
    [22, 34, 184, 30],
    [78, 52, 174, 27],
  ];
  return [
    ...drawLeaves(
      "blade",
      [
        [48, 138, -22, 74],
        [52, 138, 20, 64],
        [50, 138, -3, 90],
      ],
      "#93B08C",
    ),
    ...drawStems(
      "M49 138C48 90 50 40 42 14 34 2 22 12 22 30M52 138C54 100 56 60 62 36 68 24 78 32 78 48",
    ),
    ...flowers.flatMap((flower) => [
      ...drawCup(flower, 30, "oval", "#FFFFFA"),
      drawWash(
        createEllipsePath(createPoint(flower[0], flower[1] - 1), 3, 4.4),
        LEAF_GREEN,
      ),
    ]),
  ];
}

export function drawCrocus(): SceneNode[] {
  return [
    ...drawLeaves("blade", [
      [48, 126, -32, 70],
      [52, 126, 34, 66],
      [50, 126, 10, 100],
    ]),
    ...drawStems(
      "M49 126C46 100 40 80 38 54M52 126C58 110 66 96 70 80",
      "#E9E2EE",
      2.6,
    ),
    ...drawLeaves(
      "lance",
      [
        [38, 40, -14, 32],
        [38, 40, 8, 33],
      ],
      "#F09A28",
    ),
    ...drawCup([38, 58, -5, 44], 24, "oval", "#A98BCB"),
    ...drawCup([70, 84, 16, 36], 17, "oval", "#F2C94C"),
    drawWash(
      "M50 120C38 126 40 137 50 137S62 126 50 120ZM46 137l-3 3M50 137v3M54 137l3 3",
      "#B98D5A",
    ),
  ];
}

export function drawDaffodil(): SceneNode[] {
  const center = createPoint(46, 36);
  const frill = createPolygonPath(
    createRange(36).map((index) =>
      getPolarPoint(
        offsetPoint(center, -3, 2),
        index % 2 ? 11 : 12.6,
        index * 10,
      ),
    ),
  );
  return [
    ...drawLeaves(
      "blade",
      [
        [50, 138, -20, 84],
        [54, 138, 17, 96],
        [52, 138, 30, 62],
      ],
      "#8FAE85",
    ),
    ...drawStems("M52 138C54 100 56 60 48 38", LEAF_GREEN, 2),
    ...drawRosette(center, 33, 6, "oval", "#F8E27A"),
    drawWash(frill, "#F0A72E"),
    ...drawSeedHead(offsetPoint(center, -2, 1), 5, "#D98218"),
  ];
}

export function drawTulip(): SceneNode[] {
  return [
    ...drawStems("M50 138C46 110 56 80 52 48", LEAF_GREEN, 2.2),
    ...drawLeaves(
      "lance",
      [
        [49, 138, -24, 88],
        [51, 138, 26, 76],
      ],
      "#8FAE85",
    ),
    ...drawLeaves(
      "oval",
      [
        [52, 50, -5, 48],
        [52, 50, 8, 47],
      ],
      "#A82E33",
    ),
    ...drawCup([52, 52, 1, 46], 17, "oval", "#DB5A55"),
  ];
}

export function drawLilyOfTheValley(): SceneNode[] {
  const bells = [
    [50, 74],
    [34, 62],
    [54, 50],
    [34, 38],
    [60, 30],
    [72, 20],
    [86, 24],
  ];
  const bell =
    "M0 0C-50 0-52 50-46 74L-62 96-28 86-14 104 4 88 26 102 34 84 62 94 46 72C52 50 50 0 0 0Z";
  return [
    ...drawLeaves("lance", [[50, 138, -19, 104]], "#6F9560"),
    ...drawLeaves("oval", [[52, 138, 26, 76]]),
    ...drawStems(
      "M51 138C44 100 38 50 52 24 60 10 80 10 86 24M43 78q5-10 7-4M43 62q-7-7-9 0M44 52q8-9 10-2M46 40q-9-9-12-2M50 28q8-5 10 2M64 15q7-1 8 5",
      LEAF_GREEN,
      0.8,
    ),
    ...bells.map(([x, y], index) =>
      drawAtSprout(
        [x, y, 0, 12 - index * 0.6],
        [drawWash(bell, "#FFFFFA", 4.5)],
      ),
    ),
  ];
}

export function drawDogRose(): SceneNode[] {
  return [
    ...drawStems(
      "M44 138C52 110 44 80 46 40M48 104Q62 96 76 70M47 92L26 84M48 120L70 116M48 128l-4-3M47 78l4-3",
      "#9A8557",
    ),
    ...drawLeaves("oval", [
      [28, 85, -72, 22],
      [34, 87, -18, 18],
      [34, 87, -130, 18],
      [68, 116, 80, 22],
      [62, 117, 30, 17],
      [62, 117, 140, 17],
    ]),
    ...drawCup([75, 73, 24, 20], 14, "oval", "#E2859A"),
    ...drawRosette(createPoint(44, 36), 31, 5, "petal", "#F4BFC6"),
    ...drawSeedHead(createPoint(44, 36), 7, "#F2CE5A"),
  ];
}
