/** Toronto from the islands: the CN Tower and the domed stadium before the bank towers, with a ferry and maples. */
import type { Season } from "../../core/astronomy/season";
import { lightenColour, WHITE, withAlpha } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import type { Colour, SceneNode } from "../scene";
import { drawWindows, LAMPLIGHT } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import type { BoughGrowth } from "./parts/boughs";
import { drawBough } from "./parts/boughs";
import { drawCurtainWall, drawSkyline } from "./parts/curtainWalls";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawMasonryTower, drawTowerRow } from "./parts/highRises";
import { drawRoundTower } from "./parts/monuments";
import { drawNationalFlag } from "./parts/nationalFlags";
import { drawFir } from "./parts/pacificTrees";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import {
  createCornerShading,
  createRoundShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive } from "./scene/grading";

const WATER_Y = 144;
const CONCRETE = "#DCD4C6";
const TOWER_LIGHTS: Record<Season, Colour> = {
  spring: "#C07CFF",
  summer: "#FF4A5A",
  autumn: "#FF9A3C",
  winter: "#5AB4FF",
};
const BOUGH_GROWTH: Record<Season, BoughGrowth | null> = {
  spring: { shape: "leaf", colour: "#B4D868" },
  summer: { shape: "leaf", colour: "#3F9048" },
  autumn: { shape: "leaf", colour: "#DC3426" },
  winter: null,
};

function drawCnTower({ season }: ArtContext): SceneNode[] {
  return [
    fillPath(
      "M-9 0Q-3.6-40-3-82h6Q3.6-40 9 0Z",
      createCornerShading(CONCRETE, 1),
    ),
    strokePath("M0 0v-82", "#5E6C84", 1.1),
    drawRoundTower(0, "1.7,-112 2.2,-92", CONCRETE),
    drawRoundTower(
      0,
      "0.4,-138 0.5,-130 0.9,-130 1,-121 1.4,-121 1.4,-113",
      "#FAFAF6",
    ),
    strokePath("M0-137v3M0-129v2M0-122v1.5", "#D8302E", 1.5),
    drawRoundTower(0, "1.6,-115 3.2,-113.5 3.2,-111 1.8,-109", "#E8E8E8"),
    drawRoundTower(
      0,
      "4,-97 6.5,-96.5 6.5,-93.5 10,-92.5 11.5,-89 11,-85 8,-83.5",
      "#C8D0DA",
    ),
    fillRect(
      createRect(-9.5, -84.5, 19, 4.4),
      createRoundShading("#FCFCF8", 0, 9.5),
      2.2,
    ),
    strokePath("M-10.6-90h21.2M-11-87h22M-3-112.3h6", "#2C3C58", 1.3),
    strokePath("M-6.5-94h13", "#D8302E", 0.8),
    markEmissive([
      drawLightPool(createPoint(0, -86), 24, TOWER_LIGHTS[season], 0.5),
      strokePath("M0 0v-80M0-97v-40", withAlpha(TOWER_LIGHTS[season], 0.3), 5),
      strokePath("M0 0v-80M0-97v-40", TOWER_LIGHTS[season], 1.4),
      strokePath("M-7.5-82.3h15", TOWER_LIGHTS[season], 3.6, ROUND_STROKE),
      strokePath("M-10.6-90h21.2M-11-87h22", LAMPLIGHT, 1, {
        dash: [1.2, 0.5],
      }),
    ]),
  ];
}

function drawStadium({ season }: ArtContext): SceneNode[] {
  const roof = "M-36-14Q-26-34 2-34T38-14Z";
  return [
    fillPath(roof, createCornerShading("#FCFCF8", 16, 0.14)),
    markEmissive([
      fillPath(
        roof,
        createVerticalGradient(createRect(0, -34, 0, 20), [
          lightenColour(TOWER_LIGHTS[season], 0.5),
          TOWER_LIGHTS[season],
        ]),
      ),
    ]),
    fillPath("M-28-14q8-15 28-15t28 15h-3Q18-26.5 0-26.5T-25-14Z", "#8C98B480"),
    strokePath(
      "M-16-14q4-10 16-12.5M-6-14q1-8 6-12.5M6-14q-1-8-6-12.5M16-14Q12-24 0-26.5",
      "#A8B2C6",
      0.4,
    ),
    fillPath("M-38-14h78V0h-78Z", createCornerShading("#C8C0B4", 26)),
    ...drawWindows(createRect(-36, -12, 74, 10), {
      columns: 9,
      widthRatio: 0.7,
      colour: "#46709C",
      litRatio: 1,
    }),
    strokePath("M-39-14h80", "#ECE8E0", 1.2),
  ];
}

function drawBankTowers(): SceneNode[] {
  return [
    ...drawMasonryTower(
      createRect(306, 58, 18, 86),
      "M306 144V58h18v86Z",
      "#F4F4F0",
    ),
    strokePath("M311 58v-9M318 58v-12", "#E4E8EE", 0.6),
    ...drawCurtainWall(createRect(327, 66, 15, 78), {
      colour: "#A4483C",
      outline: "M327 144V66h6v3h3v4h3v4h3v67Z",
    }),
    ...drawCurtainWall(createRect(352, 62, 18, 82), {
      colour: "#5AA0A4",
      outline: "M352 144V90h2V80h3v-6h3l1-14 1 14h3v6h3v10h2v54Z",
    }),
    ...drawTowerRow(
      [
        [286, 80, 17, "#2A3040"],
        [338, 94, 16, "#D8AC4C"],
        [374, 84, 14, "#6C9CC4"],
        [390, 98, 14, "#8CB4CC"],
        [274, 106, 13, "#7CB0C0"],
      ],
      WATER_Y,
      "glass",
    ),
    ...drawMasonryTower(
      createRect(298, 104, 36, 40),
      "M298 144v-24h8v-6h5v-6h10v6h5v6h8v24Z",
      "#DCC49C",
    ),
    fillPath(
      "M310 108l3-7h6l3 7ZM297 120l2-3h7v3ZM326 120v-3h7l2 3Z",
      "#5AA48C",
    ),
  ];
}

function drawBackdrop(): SceneNode[] {
  return [
    ...drawSkyline(createRect(-2, 110, 180, 34), "#BCCCDC", 8),
    ...drawSkyline(createRect(170, 94, 232, 50), "#B4C6DA", 8),
    ...drawTowerRow(
      [
        [52, 104, 13, "#8CB8C8"],
        [92, 96, 13, "#7CACC8"],
        [108, 102, 13, "#7CACC8"],
        [136, 88, 14, "#94BCD0"],
        [160, 98, 14, "#6CA0B8"],
      ],
      WATER_Y,
      "glass",
    ),
  ];
}

function drawLandmarks(context: ArtContext): SceneNode[] {
  return [
    ...drawBankTowers(),
    translateNodes(createPoint(218, WATER_Y), drawStadium(context)),
    translateNodes(createPoint(262, WATER_Y), drawCnTower(context), 1.15, 1),
    fillRect(createRect(0, 142.5, 400, 1.5), "#C8C4BC"),
  ];
}

function drawIslandFerry(): SceneNode[] {
  return [
    strokePath("M-34 1h64M-24 3.5h28", "#FFFFFFA0", 0.8, ROUND_STROKE),
    fillPath("M-2-14v-10h4v10Z", "#22262E"),
    fillPath(
      "M-25-4v-10h6v-4h6v4h26v-4h6v4h6v10Z",
      createCornerShading("#FCFAF2", 19, 0.15),
    ),
    ...drawWindows(createRect(-24, -14, 48, 10), {
      columns: 13,
      rows: 2,
      widthRatio: 0.7,
      heightRatio: 0.5,
      colour: "#2C3C50",
      litRatio: 1,
    }),
    strokePath("M-27-14h54M-20-18h8M12-18h8", "#C8302E", 1),
    fillPath("M-29-4h58l-4 5h-50Z", "#22262E"),
  ];
}

function drawMuskokaChair(colour: Colour): SceneNode[] {
  return [
    strokePath(
      "M-6 0v-8M6 0v-8M-4-1v-4M4-1v-4",
      shadeColour(colour, 0.35),
      1.3,
    ),
    strokePath(
      "M-3-4l-1.4-12M-1-4l-.5-13.5M1-4l.5-13.5M3-4l1.4-12",
      colour,
      2,
      ROUND_STROKE,
    ),
    strokePath(
      "M-8.5-8h17M-5-4H5",
      shadeColour(colour, 0.15),
      1.3,
      ROUND_STROKE,
    ),
  ];
}

function drawCanoe(): SceneNode[] {
  return [
    strokePath("M-20 1h40", "#FFFFFF90", 0.6, ROUND_STROKE),
    strokePath("M-8-3v-4M7-3v-4", "#F0B93A", 3, ROUND_STROKE),
    strokePath("M-8-10.4h.01M7-10.4h.01", "#33303C", 2.4, ROUND_STROKE),
    strokePath("M-5-8l-6 10M10-8 4 2", "#C89858", 0.7),
    fillPath("M-18-6q18 5 36 0 0 6-6 6h-24q-6 0-6-6Z", "#D8302E"),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...[createRect(0, 139, 172, 2), createRect(296, 139, 104, 2)].flatMap(
      (area) => drawTreeLine(area, 5, FOLIAGE.maple[context.season] ?? SNOW),
    ),
    ...(context.isSnowy
      ? [
          fillPath("M0 168q80-8 170-2t230-6v30H0Z", "#D4E6F4"),
          strokePath("M180 178q20-8 44-2t36-2", WHITE, 0.5),
          ...drawFigures([196, 214, 244], 178, 11, context),
        ]
      : [
          translateNodes(createPoint(224, 175), drawCanoe()),
          drawSailboat(createPoint(330, 160), 0.8, "#D8302E"),
        ]),
    translateNodes(createPoint(140, 159), drawIslandFerry()),
    fillPath("M0 170q60-2 120 20H0ZM250 190q50-22 150-22v22Z", "#D8C8A4"),
    fillPath(
      "M0 173q50-1 100 17H0ZM268 190q44-18 132-19v19Z",
      getGrassColour(context),
    ),
    drawFir(createPoint(12, 180), 76, context),
    ...drawTree(createPoint(44, 184), 56, FOLIAGE.maple, context),
    translateNodes(createPoint(306, 187), drawMuskokaChair("#E03430")),
    translateNodes(createPoint(326, 185), drawMuskokaChair("#E03430")),
    ...drawTree(createPoint(386, 186), 60, FOLIAGE.maple, context),
    drawNationalFlag("canada", createPoint(342, 116), 36, 1.9),
    drawBough(
      createPoint(404, 22),
      0.9,
      BOUGH_GROWTH[context.season],
      context.isSnowy,
    ),
    drawBirds(createRect(176, 36, 44, 14), 5),
  ];
}

export const torontoFace = defineCity({
  focusX: 274,
  horizonY: 120,
  groundY: WATER_Y,
  waterColour: "#2678AC",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks,
  drawForeground,
});
