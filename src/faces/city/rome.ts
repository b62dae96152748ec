/** Rome from the Via dei Fori Imperiali: the Colosseum under umbrella pines, with St Peter's beyond the roofs. */
import { createPoint, createRect, ORIGIN } from "../primitives/geometry";
import { fillPath, strokePath, translateNodes } from "../primitives/nodes";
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
  drawColumns,
  drawCornices,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawArchOfConstantine, drawForumRuins } from "./parts/romanForum";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import { drawScooter } from "./parts/scooter";
import { applyHaze, createCornerShading } from "./parts/shading";
import { drawPaving } from "./parts/stonework";
import { drawBlossoms } from "./parts/streetLife";
import { drawTreeLine } from "./parts/treeLine";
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
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    fillPath("M0 112q40-10 90-2t130 4 180-4v44H0Z", applyHaze("#5E8A6A", 0.6)),
    ...[52, 128, 140].map((x) =>
      drawUmbrellaPine(createPoint(x, 119), 18, applyHaze("#3F7A45", 0.45)),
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
  const road = "M160 190Q230 165 400 163v27Z";
  const hedgeColour = FOLIAGE.evergreen[context.season];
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
    fillPath("M0 168q80-8 150-7t250-3v32H0Z", "#E2CCA2"),
    ...drawPaving(road, createRect(160, 163, 240, 27), "#837C88", context),
    ...drawTreeLine(createRect(0, 151, 206, 4), 7, hedgeColour),
    ...drawTree(
      createPoint(200, 161),
      38,
      { ...FOLIAGE.broadleaf, spring: "#E58AC0" },
      context,
    ),
    ...[
      [112, 50],
      [177, 38],
      [52, 50],
    ].map(([x, height]) => drawCypress(createPoint(x, 163), height)),
    markFloodlit([
      ...drawTempleRuin(),
      drawArchOfConstantine(createPoint(142, 168)),
      drawForumRuins(createPoint(58, 177)),
    ]),
    ...drawFigures([232, 236, 300, 318, 322], 161, 8, context),
    translateNodes(createPoint(290, 186), [drawScooter(ORIGIN, context)], 1.5),
    ...drawStreetLamp(createPoint(338, 163), 30),
    drawUmbrellaPine(createPoint(22, 182), 96),
    drawUmbrellaPine(createPoint(384, 194), 166, "#376F42", -1),
    ...[0, 346].flatMap((x) => [
      ...drawTreeLine(createRect(x, 184, 58, 6), 10, hedgeColour),
      ...drawBlossoms(createRect(x, 181, 56, 9), flowers),
    ]),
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
