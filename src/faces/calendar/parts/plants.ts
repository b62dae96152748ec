/** One plant for each month, drawn in a box of 100 by 140 with its foot near (50, 138). */
import {
  createPoint,
  createRange,
  getPolarPoint,
  offsetPoint,
} from "../../primitives/geometry";
import { strokePath } from "../../primitives/nodes";
import {
  createEllipsePath,
  createLinePath,
  createPolygonPath,
  formatPath,
} from "../../primitives/paths";
import type { SceneNode } from "../../scene";
import type { Sprout } from "./engraving";
import {
  drawAtSprout,
  drawBerries,
  drawCup,
  drawLeaves,
  drawRosette,
  drawSeedHead,
  drawStems,
  drawWash,
  ENGRAVING_INK,
  LEAF_GREEN,
} from "./engraving";

export interface Plant {
  latinName: string;
  draw: () => SceneNode[];
}

export const PLANT_SIZE = { width: 100, height: 140 };

function drawSnowdrop(): SceneNode[] {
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

function drawCrocus(): SceneNode[] {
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

function drawDaffodil(): SceneNode[] {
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

function drawTulip(): SceneNode[] {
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

function drawLilyOfTheValley(): SceneNode[] {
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

function drawDogRose(): SceneNode[] {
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

function drawPoppy(): SceneNode[] {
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

function drawSunflower(): SceneNode[] {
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

function drawWheat(): SceneNode[] {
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

function drawOak(): SceneNode[] {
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

function drawFern(): SceneNode[] {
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

function drawHolly(): SceneNode[] {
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

const PLANTS: Plant[] = [
  { latinName: "Galanthus nivalis", draw: drawSnowdrop },
  { latinName: "Crocus vernus", draw: drawCrocus },
  { latinName: "Narcissus", draw: drawDaffodil },
  { latinName: "Tulipa", draw: drawTulip },
  { latinName: "Convallaria majalis", draw: drawLilyOfTheValley },
  { latinName: "Rosa canina", draw: drawDogRose },
  { latinName: "Papaver rhoeas", draw: drawPoppy },
  { latinName: "Helianthus annuus", draw: drawSunflower },
  { latinName: "Triticum aestivum", draw: drawWheat },
  { latinName: "Quercus robur", draw: drawOak },
  { latinName: "Polypodium vulgare", draw: drawFern },
  { latinName: "Ilex aquifolium", draw: drawHolly },
];

/** `month` runs from 1 to 12. */
export function getPlant(month: number): Plant {
  return PLANTS[month - 1];
}
