/** The plants of July to December. */
import { createPoint, createRange } from "../../primitives/geometry";
import { strokePath } from "../../primitives/nodes";
import { createLinePath, formatPath } from "../../primitives/paths";
import type { SceneNode } from "../../scene";
import type { Sprout } from "./engraving";
import {
  drawAtSprout,
  drawBerries,
  drawLeaves,
  drawRosette,
  drawSeedHead,
  drawStems,
  drawWash,
  ENGRAVING_INK,
  LEAF_GREEN,
} from "./engraving";

export function drawPoppy(): SceneNode[] {
  return [
    ...drawStems(
      "M50 138C44 104 52 76 42 40M51 138C58 110 80 92 80 64M49 138C40 116 34 84 22 80 14 79 13 86 13 90",
      LEAF_GREEN,
      1,
    ),
    ...drawLeaves(
      "oak",
      [
        [49, 134, -52, 36],
        [52, 134, 54, 40],
        [49, 108, 22, 30],
      ],
      "#88A67E",
    ),
    ...drawLeaves("oval", [[13, 88, 180, 16]]),
    drawWash(
      "M80 66C70 62 71 52 75 50H85C89 52 90 62 80 66ZM73 50L80 46 87 50ZM77 52q-1 7 3 13M83 52q1 7-3 13",
      "#A9BC97",
    ),
    ...drawRosette(createPoint(42, 36), 32, 5, "petal", "#C8372B"),
    ...drawRosette(createPoint(42, 36), 23, 4, "petal", "#E4583E"),
    ...drawSeedHead(createPoint(42, 36), 8, "#3A3040"),
    ...drawSeedHead(createPoint(42, 36), 3.6, "#B8C79B"),
  ];
}

export function drawSunflower(): SceneNode[] {
  const center = createPoint(50, 42);
  return [
    ...drawStems(
      "M52 138C54 110 48 80 50 50M52 112l8-6M51 100l-8-4",
      LEAF_GREEN,
      3,
    ),
    ...drawLeaves(
      "oval",
      [
        [58, 107, 72, 40],
        [45, 97, -104, 40],
      ],
      "#7C9B58",
    ),
    ...drawRosette(center, 40, 17, "lance", "#E3A524"),
    ...drawRosette(center, 35, 15, "lance", "#F6CB45"),
    ...drawSeedHead(center, 16, "#8A5A2B"),
  ];
}

export function drawWheat(): SceneNode[] {
  const ears: Sprout[] = [
    [30, 72, -17, 100],
    [72, 76, 18, 100],
    [51, 60, 2, 100],
  ];
  const grains = createRange(14)
    .map((index): Sprout => [
      0,
      -Math.floor(index / 2) * 5.2,
      index % 2 ? 27 : -27,
      12,
    ])
    .reverse();
  const awns = grains
    .map(
      ([, y, degrees]) =>
        formatPath`M${degrees / 6} ${y - 9}l${degrees / 4} -17`,
    )
    .join("");
  return [
    ...drawLeaves(
      "blade",
      [
        [49, 128, -38, 54],
        [52, 124, 42, 50],
      ],
      "#C4BA72",
    ),
    ...drawStems(
      "M54 138Q42 106 30 72M46 138Q60 108 72 76M50 138L51 60",
      "#D9BC6A",
      1,
    ),
    ...ears.map((ear) =>
      drawAtSprout(ear, [
        strokePath(awns, ENGRAVING_INK, 0.3),
        ...drawLeaves("oval", grains, "#E6C46E"),
      ]),
    ),
  ];
}

export function drawOak(): SceneNode[] {
  const acorn = [
    drawWash("M-26-30C-32-70-16-96 0-100 16-96 32-70 26-30Z", "#B9A04E", 2.6),
    drawWash("M-32-36C-34 10 34 10 32-36ZM-26-22H26M-18-10H18", "#8A6A3E", 2.6),
  ];
  const acorns: Sprout[] = [
    [64, 104, 140, 22],
    [62, 100, 84, 22],
  ];
  return [
    ...drawStems("M40 138C48 112 50 84 50 58M46 112L63 102", "#8A6A3E", 2),
    ...drawLeaves(
      "oak",
      [
        [50, 66, -42, 54],
        [50, 70, 48, 52],
      ],
      "#C98B3C",
    ),
    ...drawLeaves(
      "oak",
      [
        [50, 60, 4, 58],
        [47, 102, -66, 46],
      ],
      "#B3A552",
    ),
    ...acorns.map((sprout) => drawAtSprout(sprout, acorn)),
  ];
}

export function drawFern(): SceneNode[] {
  const spine = createRange(12).map((index) =>
    createPoint(
      44 + 0.17 * index * index - index * 0.4,
      120 - index * (12 - index * 0.25),
    ),
  );
  const fronds = spine.flatMap(({ x, y }, index) =>
    [-1, 1].map((side): Sprout => [
      x,
      y,
      side * (84 - index * 3) + index * 2,
      8 + 28 * Math.sin(Math.PI * (0.3 + index / 16)),
    ]),
  );
  return [
    ...drawLeaves("lance", fronds, "#7FA060"),
    ...drawStems(
      createLinePath(createPoint(46, 138), ...spine),
      "#8A6A3E",
      0.9,
    ),
  ];
}

export function drawHolly(): SceneNode[] {
  return [
    ...drawStems("M54 138C48 110 52 80 50 48", "#8A6A3E", 2),
    ...drawLeaves(
      "holly",
      [
        [50, 52, 4, 50],
        [50, 64, -56, 48],
        [50, 66, 62, 48],
        [51, 104, -72, 44],
        [51, 110, 76, 42],
      ],
      "#5E8C5E",
    ),
    ...drawBerries(
      [
        [45, 62],
        [55, 60],
        [50, 69],
        [58, 69],
        [47, 103],
        [55, 106],
      ],
      4.6,
      "#C8302A",
    ),
  ];
}
