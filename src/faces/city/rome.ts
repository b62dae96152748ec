/** Rome from the Via dei Fori Imperiali: the Colosseum under umbrella pines, with St Peter's beyond the roofs. */
import { createPoint, createRect } from "../primitives/geometry";
import {
  clipNodes,
  fillPath,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { SceneNode } from "../scene";
import { drawStreetLamp } from "./parts/architecture";
import {
  COLOSSEUM_BASE_Y,
  cutOutArches,
  drawColosseum,
  drawColosseumInterior,
  ROMAN_BRICK,
} from "./parts/colosseum";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawCypress, drawUmbrellaPine } from "./parts/mediterraneanTrees";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import {
  drawLeafMass,
  drawTree,
  FOLIAGE,
  getGrassColour,
} from "./parts/plants";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import { drawScooter } from "./parts/scooter";
import { applyHaze, createCornerShading } from "./parts/shading";
import { drawBlossoms } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#EDB56E", "#D9835A", "#F2DDB4"],
  roofColour: "#B85F3E",
  roofPitch: 0.18,
};

function drawStPeters(): SceneNode {
  const stone = "#EDE3D2";
  const lead = "#9DB2C2";
  return translateNodes(createPoint(186, 124), [
    strokePath("M0-72v8M-1.6-70h3.2", "#D9B04A", 0.7),
    drawRoundTower(0, "0.4,-66 2,-61 3.6,-60 3,-59 3,-54 4.4,-52", stone),
    drawOpenings(createRect(-2.7, -59.5, 5.4, 6), { columns: 3 }, "#7D8098"),
    ...drawRibbedDome(createPoint(0, -31), 17, 22, lead, stone),
    strokePath("M-12.4-36h25M-8.4-43h18", "#66748E", 1, {
      cap: "round",
      dash: [0.2, 8],
    }),
    drawRoundTower(0, "17.5,-31 17.5,-26 19,-26 19,-10", stone),
    drawOpenings(
      createRect(-18, -26, 36, 11),
      { columns: 7, widthRatio: 0.4 },
      "#7D8098",
    ),
    ...drawCornices(0, "18.2,-31 19.8,-26.5 20,-15", stone),
    ...[-27, 27].flatMap((x) => [
      drawRoundTower(x, "0,-28 1.2,-24 1.2,-20 5.6,-16 5.6,-9", stone),
      ...drawRibbedDome(createPoint(x, -16), 5.6, 6.5, lead),
    ]),
    drawSquareTower(0, "36,-11 36,28", stone, 30),
    drawOpenings(
      createRect(-34, -5, 68, 14),
      { columns: 11, widthRatio: 0.4, heightRatio: 0.8 },
      "#9A98A8",
    ),
    drawSquareTower(0, "0,-12 13,-6", "#D2C8BA", 13),
    ...drawCornices(0, "37,-5.5", stone),
  ]);
}

function drawTempleRuin(): SceneNode[] {
  const marble = "#F0E4CC";
  return [
    ...drawColumns(createRect(74, 116, 28, 40), 3, 4.4, marble),
    fillPath(
      "M72 116v-5l3-1v-3h19l3 3 7 1v5Z",
      createCornerShading(marble, 99),
    ),
    ...drawCornices(87, "15,111.5", marble),
    fillPath(
      "M68 156h40v3h5v7H63v-7h5Z",
      createCornerShading(ROMAN_BRICK, 102),
    ),
    fillPath("M118 166v-15l3 2 2-1v14ZM127 166v-7l5 1v6Z", marble),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    fillPath("M0 112q40-10 90-2t130 4 180-4v44H0Z", applyHaze("#5E8A6A", 0.6)),
    ...[52, 128, 140].map((x) =>
      drawUmbrellaPine(createPoint(x, 116), 18, applyHaze("#3F7A45", 0.45)),
    ),
    ...drawRoofscape(
      {
        from: createPoint(-4, 122),
        to: createPoint(400, 122),
        houseWidth: 13,
        wallHeight: 31,
        haze: 0.35,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawColosseumInterior(),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const road = "M132 190Q210 165 400 163v10q-70 3-104 17Z";
  const flowers = {
    spring: ["#E23B2E", "#FFF3F0"],
    summer: ["#F26FA0"],
    autumn: ["#D9782A", "#F0C23E"],
    winter: [],
  }[context.season];
  return [
    ...drawRoofscape(
      {
        from: createPoint(-6, 137),
        to: createPoint(192, 136),
        houseWidth: 20,
        wallHeight: 17,
      },
      ROOFSCAPE,
      context,
    ),
    fillPath(
      "M0 151.5H400V190H0Z",
      context.season === "summer" ? "#B5B45A" : getGrassColour(context),
    ),
    fillPath("M208 152H386l14 5H230Z", CAST_SHADOW),
    fillPath("M110 190Q190 160 400 159v19q-50 2-80 12Z", "#E6D4B2"),
    fillPath(road, "#77717E"),
    clipNodes(road, [
      strokePath(
        createSteps(0, 27, 10)
          .map(
            (offset) =>
              formatPath`M${110 + offset * 3} 190Q${200 + offset * 3} ${162 + offset * 0.5} 400 ${160 + offset * 0.6}`,
          )
          .join(""),
        "#9A939C",
        1.3,
        { dash: [3, 0.9] },
      ),
    ]),
    fillPath(
      "M104 176h30v3h4v4h-40v-4h6ZM146 174v-7h13v7ZM163 171v-4h7v4Z",
      "#E4D2B0",
    ),
    strokePath("M104 179h30M98 183h40M146 174h13M163 171h7", CAST_SHADOW, 1.2),
    ...drawLeafMass(
      createPoint(356, 190),
      52,
      11,
      FOLIAGE.evergreen[context.season],
    ),
    ...drawBlossoms(createRect(316, 183, 84, 7), flowers),
    ...drawTree(
      createPoint(196, 162),
      42,
      { ...FOLIAGE.broadleaf, spring: "#E58AC0" },
      context,
    ),
    ...[
      [140, 44],
      [151, 34],
      [52, 50],
    ].map(([x, height]) => drawCypress(createPoint(x, 163), height)),
    markFloodlit(drawTempleRuin()),
    ...drawFigures([232, 236, 300, 318, 322], 161, 8, context),
    drawScooter(createPoint(296, 180), context),
    ...drawStreetLamp(createPoint(346, 186), 30),
    drawUmbrellaPine(createPoint(22, 182), 96),
    drawUmbrellaPine(createPoint(384, 194), 166, "#376F42", -1),
    ...drawLeafMass(
      createPoint(50, 188),
      66,
      12,
      FOLIAGE.evergreen[context.season],
    ),
    ...drawBlossoms(createRect(0, 180, 104, 10), flowers),
    drawBirds(createRect(226, 40, 60, 16), 7, "#34405A", 3.6),
  ];
}

export const romeFace = defineCity({
  focusX: 256,
  horizonY: 112,
  groundY: COLOSSEUM_BASE_Y,
  drawBackdrop,
  drawLandmarks: () => [
    cutOutArches([markFloodlit([drawStPeters(), ...drawColosseum()])]),
  ],
  drawForeground,
});
