/** Marrakesh from the edge of the souks: the Koutoubia above the red ramparts, with the High Atlas behind. */
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  fillCircle,
  fillPath,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { drawCamel } from "./parts/camel";
import { drawStripes } from "./parts/curtainWalls";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawFigures } from "./parts/figures";
import { drawFloweringShrub } from "./parts/floweringShrub";
import { drawHazeVeil } from "./parts/hazeVeil";
import { drawLanternString } from "./parts/lanterns";
import {
  CAST_SHADOW,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { createCornerShading } from "./parts/shading";
import { drawMarketStall } from "./parts/streetLife";
import { drawHills, drawMountainRange } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 160;
const SANDSTONE = "#E6A070";
const RAMMED_EARTH = "#DC7E56";
const TILE_GREEN = "#1F9A8A";
const RECESS = "#5A2E30";

/** `base` is the middle of the threshold. */
function createHorseshoePath(
  { x, y }: Point,
  radius: number,
  height: number,
): string {
  const springY = y - height + radius * 1.7;
  return formatPath`M${x - radius * 0.76} ${y}V${springY}C${x - radius * 1.4} ${springY - radius * 0.8} ${x - radius * 0.6} ${springY - radius * 1.5} ${x} ${y - height}C${x + radius * 0.6} ${springY - radius * 1.5} ${x + radius * 1.4} ${springY - radius * 0.8} ${x + radius * 0.76} ${springY}V${y}Z`;
}

function drawKoutoubia(): SceneNode {
  const createArchRow = (
    xPositions: number[],
    y: number,
    radius: number,
    height: number,
  ) =>
    xPositions
      .map((x) => createHorseshoePath(createPoint(x, y), radius, height))
      .join("");
  const windows =
    createArchRow([-9.6, -5.2, -0.8, 3.6], -87, 1.3, 7) +
    createArchRow([-6.2, 0.2], -64, 2, 9) +
    createArchRow([-3], -42, 2.4, 10) +
    createArchRow([-3.6, 0.6], -113, 1.2, 6);
  return translateNodes(createPoint(258, GROUND_Y), [
    strokePath("M0-135v-16", "#C8962E", 0.5),
    ...[
      [-139.5, 2],
      [-143.6, 1.5],
      [-146.8, 1],
    ].map(([y, radius]) => fillCircle(createPoint(0, y), radius, "#F4C43E")),
    ...drawRibbedDome(createPoint(0, -130), 4.6, 7, "#EEC49A"),
    drawSquareTower(0, "6.4,-129 6.4,-106", SANDSTONE, 3.4),
    strokePath("M-6.4-130H6.4", createCornerShading(SANDSTONE, 3.4), 2, {
      dash: [1.4, 0.88],
    }),
    strokePath("M-6.4-127H6.4", createCornerShading(TILE_GREEN, 3.4), 2),
    strokePath(
      "M-5.4-124l2 3 2-3 2 3 2-3M-5.4-121l2-3 2 3 2-3 2 3",
      "#A85C40",
      0.5,
    ),
    drawSquareTower(0, "14,-107 14,0", SANDSTONE, 8),
    strokePath(
      "M-14-108H14M-13.2-110H14",
      createCornerShading(SANDSTONE, 8),
      2.2,
      { dash: [2.2, 1.5] },
    ),
    drawStripes(
      createRect(-14, -100, 28, 100),
      "horizontal",
      "#9A4E3424",
      0.5,
      2.4,
    ),
    strokePath("M-14-103H14", createCornerShading(TILE_GREEN, 8), 4.6),
    strokePath("M-13-103H14", "#F4F0DC", 1.5, { dash: [1.5, 1.7] }),
    fillPath(
      "M-12.4-98.5H6.4v13H-12.4ZM-11-81H5v18H-11ZM-10-58H4v17H-10Z",
      "#C47A52",
    ),
    strokePath(
      `M-12-92${"q0-4 2.25-5.5q2.25 1.5 2.25 5.5".repeat(4)}`,
      "#F8CEA0",
      0.7,
    ),
    strokePath(
      createArchRow([-3], -63.4, 7, 16.6) +
        createArchRow([-3], -41.4, 5.4, 15.4),
      "#F8CEA0",
      1.3,
      { cap: "round", dash: [0.4, 1.3] },
    ),
    fillPath(
      windows +
        createArchRow([11], -87, 1, 8) +
        createArchRow([11], -64, 1.2, 11),
      RECESS,
    ),
    markEmissive([fillPath(windows, "#E8761E")]),
  ]);
}

function drawRamparts(): SceneNode[] {
  const drawMerlons = (path: string, colour: Colour) =>
    strokePath(path, colour, 3.4, { dash: [2.4, 1.6] });
  const gateway = createHorseshoePath(createPoint(322, GROUND_Y), 10, 30);
  return [
    fillPath(
      "M0 134H400v26H0Z",
      createVerticalGradient(createRect(0, 134, 0, 26), [
        RAMMED_EARTH,
        "#C8644A",
      ]),
    ),
    drawMerlons("M0 132.5H400", RAMMED_EARTH),
    strokePath("M1 140H400M4 146H400M1 152H400", "#7A3A3090", 0.9, {
      dash: [0.9, 5],
    }),
    ...[30, 92, 154, 216, 384].flatMap((x) => [
      fillPath(formatPath`M${x + 9} 134l8 5v21h-8Z`, CAST_SHADOW),
      drawSquareTower(x, "9.2,125 10.4,160", "#E88E60", 5),
      drawMerlons(formatPath`M${x - 9.2} 123.5h18.4`, "#E88E60"),
      strokePath(formatPath`M${x - 2} 130v5`, RECESS, 1.2),
    ]),
    drawSquareTower(324, "27,110 27,160", "#E08A5E", 23),
    drawMerlons("M297 108.5h54", "#E08A5E"),
    fillPath("M302 116h40v44H302Z", "#B89A94"),
    strokePath("M302 160V116h40v44", TILE_GREEN, 2.2),
    strokePath("M302 160V116h40v44", "#F4F0DC", 0.9, { dash: [0.9, 1.5] }),
    fillPath(
      createHorseshoePath(createPoint(322, GROUND_Y), 17, 41),
      "#EEB48A",
    ),
    strokePath(
      createHorseshoePath(createPoint(322, GROUND_Y + 2), 13.6, 37.6),
      "#A8543C",
      3.6,
      { dash: [1, 1.3] },
    ),
    fillPath(gateway, RECESS),
    markEmissive([fillPath(gateway, "#F2A03A")]),
  ];
}

function drawCarpet(x: number, colour: Colour): SceneNode {
  return translateNodes(createPoint(x, 152), [
    fillPath("M-8 0H8v30H-8Z", colour),
    strokePath("M-6.4 2H6.4v26H-6.4Z", "#F6DFAE", 0.9, { dash: [1, 0.8] }),
    fillPath("M0 4l4 5-4 5-4-5ZM0 16l4 5-4 5-4-5Z", "#F6DFAE"),
    fillPath("M0 7l1.6 2L0 11-1.6 9ZM0 19l1.6 2L0 23l-1.6-2Z", "#22304A"),
    strokePath("M-8 31H8", "#F6DFAE", 2, { dash: [0.4, 0.6] }),
  ]);
}

function drawSouk(): SceneNode[] {
  const spices = ["#F2B01E", "#C8341E", "#7E9A34", "#E8741E", "#2F4FC8"];
  return [
    strokePath("M345 188V149M343 152h57", "#4A3028", 1.3),
    ...["#B8242E", "#2A48B8", "#E08A1E"].map((colour, index) =>
      drawCarpet(356 + index * 18, colour),
    ),
    ...spices.flatMap((colour, index) => {
      const x = 272 + index * 14;
      return [
        fillPath(
          formatPath`M${x - 6} 182l6-15 6 15Z`,
          createCornerShading(colour, x + 1, 0.2),
        ),
        drawRoundTower(x, "6.6,182 5.6,190", "#D8B478"),
      ];
    }),
  ];
}

function drawAtlas({ season }: ArtContext): SceneNode[] {
  const snowLineY = { spring: 88, summer: undefined, autumn: 72, winter: 100 }[
    season
  ];
  return drawMountainRange(
    [
      [0, 98],
      [34, 86],
      [66, 98],
      [112, 83],
      [150, 92],
      [200, 64],
      [236, 80],
      [290, 62],
      [308, 68],
      [334, 52],
      [372, 74],
      [400, 64],
    ],
    { baseY: 136, colour: "#8A88B8", snowLineY },
  );
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    ...drawAtlas(context),
    drawHills(
      [
        [0, 116],
        [70, 106],
        [160, 120],
        [280, 104],
        [400, 112],
      ],
      140,
      "#C0949A",
      0.2,
    ),
    ...[
      [8, 36],
      [58, 42],
      [72, 32],
      [126, 38],
      [178, 46],
      [288, 56],
      [366, 50],
    ].flatMap(([x, height]) =>
      drawFeatherPalm(createPoint(x, 150), height, {
        colour: "#4E8A5A",
        frondLength: 12,
      }),
    ),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  // The stalls keep their awnings through the mild winter.
  const stallContext: ArtContext = {
    ...context,
    season: season === "winter" ? "autumn" : season,
  };
  const blossomColour = {
    spring: "#F48AAE",
    summer: "#D82A84",
    autumn: null,
    winter: "#F8921E",
  }[season];
  return [
    fillPath(
      "M0 160H400v30H0Z",
      createVerticalGradient(createRect(0, 160, 0, 30), ["#EEC49A", "#D89C74"]),
    ),
    ...[186, 232, 284, 362].flatMap((x) => [
      strokePath(`M${x} 160v-22`, "#54382A", 1.4),
      drawRoundTower(x, "4,157 4.6,160 3,165", "#2A48B8"),
      ...drawFloweringShrub(createPoint(x, 135), 12, 11, blossomColour),
    ]),
    ...drawFeatherPalm(createPoint(206, 168), 82, {
      lean: 6,
      frondLength: 25,
      fruitColour: season === "autumn" ? "#EE8A22" : undefined,
    }),
    ...[20, 56, 92].map((x) =>
      drawMarketStall(createPoint(x, 182), 1.55, stallContext),
    ),
    ...drawLanternString(
      { from: createPoint(0, 142), to: createPoint(206, 140), sag: 8 },
      10,
      1.8,
      ["#F2B01E", "#1F9A8A", "#C8341E"],
    ),
    ...drawFigures([38, 116, 124, 222, 246], 184, 17, context),
    ...drawFigures([318, 326], 164, 12, context),
    drawCamel(createPoint(164, 184), 1.05, "#2A48B8"),
    markFloodlit(drawSouk()),
  ];
}

export const marrakeshFace = defineCity({
  focusX: 274,
  horizonY: 104,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawHazeVeil(drawAtlas(context), 52, 112),
    markFloodlit([drawKoutoubia(), ...drawRamparts()]),
  ],
  drawForeground,
});
