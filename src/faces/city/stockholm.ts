/** Stockholm across Riddarfjärden: the City Hall with its three crowns, Gamla Stan, a steamer and a Dala horse. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { drawStreetLamp, drawWindows } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawBirds } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRoundTower,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawNordicFlag, NORDIC_FLAGS } from "./parts/nordicFlag";
import { drawTree, FOLIAGE } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { createCornerShading, createRoundShading, SNOW } from "./parts/shading";
import { drawSteamer } from "./parts/steamer";
import { drawPaving, drawStoneCourses } from "./parts/stonework";
import { drawStringLights } from "./parts/streetLife";
import type { Townhouse } from "./parts/townhouses";
import { drawTerrace } from "./parts/townhouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;
const BRICK = "#A8442F";
const COPPER = "#58B49A";
const GILT = "#F8CA3A";
const RECESS = "#43282E";
const GAMLA_STAN_HOUSES: Townhouse[] = [
  [20, 22, "dormered", "#EFC470"],
  [18, 28, "gable", "#D9784A"],
  [22, 24, "dormered", "#F0DCB0"],
  [18, 30, "scrolled", "#E8A83C"],
  [22, 26, "dormered", "#D98C74"],
  [18, 29, "gable", "#F0C860"],
  [22, 25, "dormered", "#C8603E"],
];
const STORTORGET_HOUSES: Townhouse[] = [
  [24, 50, "scrolled", "#C83E34"],
  [24, 44, "scrolled", "#F0A238"],
  [26, 48, "dormered", "#8FA078"],
];

function drawRiddarholmenChurch(): SceneNode[] {
  const iron = "#46444E";
  const spire = "M187 32l6 58h-12Z";
  return [
    clipNodes(spire, [
      strokePath(
        createSteps(40, 85, 10)
          .map((y) => `M181 ${y}l12 7m0-7-12 7`)
          .join(""),
        iron,
        0.7,
      ),
    ]),
    strokePath(`${spire}V25m-2 3h4`, iron, 0.9),
    markEmissive([
      strokePath(spire, "#D9B078", 0.7),
      fillPath(spire, "#D9B07850"),
    ]),
    drawPinnacles([180.6, 193.4], 92, 2, 17, iron),
    markFloodlit([
      fillPath("M146 116l5-10h32v10Z", COPPER),
      fillPath("M146 116h36v26h-36Z", "#BC6448"),
      drawSquareTower(187, "7.4,90 7.4,142", "#BC6448", 3),
      drawOpenings(
        createRect(181, 93, 9, 26),
        { columns: 2, rows: 2, shape: "pointed", heightRatio: 0.75 },
        RECESS,
      ),
      ...drawCornices(187, "8,90 8,106", "#D9B898"),
      ...[150, 168].flatMap((x) => [
        drawRoundTower(x, "0,108 1.4,113 1.4,116 5,119 7,125", "#3E5A5E"),
        drawRoundTower(x, "6.6,125 6.6,142", "#D9C4A0"),
      ]),
    ]),
  ];
}

function drawThreeCrowns(x: number): SceneNode[] {
  const crowns = [
    [0, 11],
    [-4.6, 17],
    [4.6, 17],
  ]
    .map(
      ([offset, y]) =>
        formatPath`M${x + offset - 2.2} ${y}l-1-4 2 1.8 1.2-2.6 1.2 2.6 2-1.8-1 4Z`,
    )
    .join("");
  return [
    strokePath(formatPath`M${x} 28V11m0 10-4.6-4m4.6 4 4.6-4`, GILT, 0.7),
    fillPath(crowns, GILT),
    markEmissive([
      drawLightPool(createPoint(x, 14), 14, GILT, 0.5),
      fillPath(crowns, "#FFE27A"),
    ]),
  ];
}

function drawCityHallTower(): SceneNode[] {
  const x = 300;
  const shaft = "M288 57h24l1.6 87h-27.2Z";
  return [
    ...drawThreeCrowns(x),
    drawRoundTower(x, "0.4,23 1.4,26 1,27 4.4,29 5.8,32 7.4,33.4", COPPER),
    fillPath("M295 33h10v12h-10Z", "#2A3038"),
    ...drawColumns(createRect(293.6, 33.4, 12.8, 11), 5, 1.2, COPPER),
    drawRoundTower(x, "8.6,44 8.6,45.4 7.6,46 7.6,54", BRICK),
    strokePath("M293 50h15", RECESS, 3.4, { dash: [1.4, 1.7] }),
    drawSquareTower(x, "8.6,53 13.4,57.4", COPPER, 5),
    fillPath(shaft, createCornerShading(BRICK, x + 6)),
    drawStoneCourses(shaft, createRect(286, 58, 28, 86), 1.5),
    strokePath(
      "M287.4 54.6h.01M306 54.6h.01M312.6 54.6h.01M291.4 43h.01M308.6 43h.01",
      GILT,
      1.8,
      ROUND_STROKE,
    ),
    drawOpenings(
      createRect(290, 60, 14, 8),
      { columns: 3, shape: "round", widthRatio: 0.4 },
      RECESS,
    ),
    strokePath("M291 72v62M303 72v62", CAST_SHADOW, 0.8),
    strokePath("M297 76v56M309.4 64v68", RECESS, 1.4, { dash: [3.4, 9] }),
  ];
}

function drawCityHall({ isSnowy }: ArtContext): SceneNode[] {
  const wall = "M204 108h84v36h-84Z";
  return [
    fillPath("M203 108l5-10h80v10Z", isSnowy ? SNOW : COPPER),
    strokePath("M209 103h78", CAST_SHADOW, 10, { dash: [0.3, 2.4] }),
    fillPath(wall, BRICK),
    drawStoneCourses(wall, createRect(204, 108, 84, 36), 1.5),
    ...drawCornices(246, "42.6,108", GILT, 0.8),
    ...drawWindows(createRect(216, 111, 70, 17), {
      columns: 13,
      shape: "round",
      widthRatio: 0.4,
      heightRatio: 0.76,
      colour: RECESS,
      litRatio: 0.8,
    }),
    ...drawLitArcade(createRect(216, 131, 70, 12), {
      columns: 9,
      shape: "round",
      widthRatio: 0.76,
      heightRatio: 1,
      colour: RECESS,
    }),
    strokePath("M215.4 139.6h72", "#E4D8C4", 7, { dash: [1.2, 6.58] }),
    drawSquareTower(209, "5.4,97 5.4,144", BRICK, 2.6),
    ...[209, 252].flatMap((x) => [
      drawRoundTower(x, "0.2,78 0.6,85 2.4,88 1.4,90 2,93 6,98", COPPER),
      fillCircle(createPoint(x, 78), 1.3, GILT),
    ]),
    ...drawCityHallTower(),
  ];
}

function drawBalloon(
  position: Point,
  scale: number,
  colour: Colour,
): SceneNode {
  return translateNodes(
    position,
    [
      markFloodlit([
        fillPath(
          "M-2 11C-16-2-8-11 0-11S16-2 2 11Z",
          createRoundShading(colour, 0, 10),
        ),
        fillPath("M-1 11C-6-2-4-11 0-11S6-2 1 11Z", "#FDF4DC"),
        strokePath("M-2 11l1 3h2l1-3M-1.4 15h2.8", "#5A4030", 0.9),
      ]),
    ],
    scale,
  );
}

function drawDalaHorse(): SceneNode {
  return translateNodes(
    createPoint(340, 185),
    [
      markFloodlit([
        fillPath(
          "M-11 0l.6-15q-2-4-2.6-8l-5 1.6q-3-1-2-4l6-6.6 1-4 2.6 3Q-4-31-1-21h10q6 1 6 8V0h-5L8-9Q2-12-4-9L-6 0Z",
          "#E2341E",
        ),
        fillPath("M-1-21h9q1 8-4.5 9Q-2-13-1-21Z", WHITE),
        fillPath("M1-21h5q.6 5-2.5 6Q.4-16 1-21Z", "#2A7CC8"),
        strokePath(
          "M-17-28l3 4.6M-14-31l2 7M-11-17Q-6-15-1-18M8-18q4 0 6.6 3",
          WHITE,
          0.9,
        ),
        strokePath("M-9.6-31Q-5-29-3-22", "#FDCB1E", 2.6, { dash: [1, 0.7] }),
        strokePath("M-10-14.6q5 2 9-1M9-15.6q3 1 5 3", "#4CB070", 1.4, {
          cap: "round",
          dash: [0.01, 2.2],
        }),
      ]),
    ],
    1.1,
  );
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const style = {
    wallColours: ["#EFC470", "#F0DCB0", "#D98C64"],
    roofColour: "#4E5C66",
    roofPitch: 0.3,
  };
  return [
    markFloodlit([
      drawRoundTower(104, "0,80 1.4,92 2.4,93 2.4,98 4.6,102 4.6,106", COPPER),
      drawSquareTower(104, "4.6,106 4.6,130", "#B87458", 2),
      drawRoundTower(52, "0,86 0.6,90 2,92 2,96 5,99 5.4,102", COPPER),
      drawSquareTower(52, "5,102 5,130", "#EDB884", 2),
      ...drawTowerClock(createPoint(50.6, 106), 1.8, GILT),
    ]),
    ...drawRoofscape(
      {
        from: createPoint(-4, 114),
        to: createPoint(400, 122),
        houseWidth: 15,
        wallHeight: 32,
        haze: 0.35,
      },
      style,
      context,
    ),
  ];
}

function drawLandmarks(context: ArtContext): SceneNode[] {
  const style = { roofColour: "#3E4A56", bayWidth: 6.4, storeyHeight: 8.6 };
  return [
    ...drawRiddarholmenChurch(),
    ...drawTerrace(createPoint(0, 144), GAMLA_STAN_HOUSES, style, context),
    markFloodlit([
      ...drawTerrace(createPoint(328, 144), STORTORGET_HOUSES, style, context),
      ...drawCityHall(context),
    ]),
    ...[
      [198, 30],
      [320, 34],
      [142, 24],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 144), height, FOLIAGE.cherry, context),
    ),
    fillPath("M0 143H400v3.6H0Z", context.isSnowy ? SNOW : "#A89E94"),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    drawStringLights("M2 141H400", 12, 1.4),
    drawSailboat(createPoint(44, 170), 1.5, "#FDCB1E"),
    drawSailboat(createPoint(86, 157), 0.8),
    drawSteamer(createPoint(186, 174), 1.1, {
      hullColour: WHITE,
      funnelColour: "#30343E",
      stripeColour: "#1668B0",
    }),
    drawNordicFlag(createPoint(228, 154), 14, NORDIC_FLAGS.sweden, 0.9),
    ...drawPaving(
      "M276 192q30-13 126-15v15Z",
      createRect(276, 176, 124, 14),
      "#B8AEA4",
      context,
    ),
    drawDalaHorse(),
    ...drawStreetLamp(createPoint(378, 186), 38),
    drawNordicFlag(createPoint(340, 54), 22, NORDIC_FLAGS.sweden, 1.3),
    ...(context.season === "summer"
      ? [
          drawBalloon(createPoint(240, 50), 1.1, "#E8503A"),
          drawBalloon(createPoint(214, 30), 0.6, "#F8C028"),
        ]
      : [drawBirds(createRect(212, 44, 50, 20), 5, WHITE)]),
  ];
}

export const stockholmFace = defineCity({
  focusX: 268,
  horizonY: 116,
  groundY: WATER_Y,
  waterColour: "#1F5E9E",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks,
  drawForeground,
});
