/** Venice from St Mark's Basin: the Campanile and the Doge's Palace, with the Salute and a gondola. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { createDomePath, drawLampGlow } from "./parts/architecture";
import { drawBirds, drawFigures, drawStatue } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import { applyHaze, shadeColour } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const WATER_Y = 142;
const BRICK = "#C2603F";
const ISTRIAN_STONE = "#F8F0E0";
const ARCADE_SHADE = "#5E4A58";
const LEAD = "#AEBCC6";
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#E9A27A", "#F2D8A8", "#CF6E56", "#F4E6D2"],
  roofColour: "#B95A3C",
  roofPitch: 0.18,
};

function drawCampanile(): SceneNode[] {
  const x = 232;
  return [
    drawStatue(createPoint(x, 13), 7, "#EDBB3C"),
    drawSquareTower(x, "0.4,12 8.6,39", ISTRIAN_STONE, 3),
    drawSquareTower(x, "0,15 7,38", "#5FAA8E", 2.4),
    drawSquareTower(x, "9,39 9,51", BRICK, 4.6),
    fillPath(
      "M226 44.4a1.3 1.3 0 0 1 2.4-.6q.6-2.6 4-2.8l-1.4 3h2.4q1.4 0 1.2-1.6h.5q.3 1.8-1.1 2.2V48h-.8l-.6-1.8h-3.4l-.4 1.8h-.8l-.4-2.4Z",
      ISTRIAN_STONE,
    ),
    drawSquareTower(x, "10.2,50 10.2,65", ISTRIAN_STONE, 5),
    ...drawLitArcade(createRect(222.6, 52, 14, 12), {
      columns: 4,
      shape: "round",
      widthRatio: 0.6,
      heightRatio: 0.75,
      colour: ARCADE_SHADE,
    }),
    drawOpenings(
      createRect(237.4, 52, 4.4, 12),
      { columns: 3, heightRatio: 0.7 },
      ARCADE_SHADE,
    ),
    drawSquareTower(x, "9.6,65 10.2,142", BRICK, 5),
    drawOpenings(
      createRect(223, 66, 13.6, 76),
      { columns: 4, shape: "round", widthRatio: 0.52, heightRatio: 0.94 },
      shadeColour(BRICK, 0.17),
    ),
    strokePath("M224.7 76v56", ISTRIAN_STONE, 0.9, { dash: [1.6, 8] }),
    ...drawCornices(x, "9.8,39 11.2,50.5 11,65", ISTRIAN_STONE, 1.3),
  ];
}

function drawBasilicaDomes(): SceneNode[] {
  return [
    [266, 10],
    [290, 12],
    [314, 9],
  ].flatMap(([x, radius]) => [
    strokePath(formatPath`M${x} ${78 - radius}v-6m-1.5 2h3`, "#E2B23C", 0.6),
    fillPath(createDomePath(createPoint(x, 81 - radius), 1.8, 6, 2), LEAD),
    fillRect(createRect(x - 1.2, 81 - radius, 2.4, 5), ISTRIAN_STONE),
    ...drawRibbedDome(
      createPoint(x, 94),
      radius,
      radius * 2 - 2 - (radius - 9),
      LEAD,
    ),
  ]);
}

function drawDogesPalace(): SceneNode[] {
  const upperWall = createRect(262, 92, 124, 24);
  const lattice = createSteps(238, 386, 26).map(
    (x) => formatPath`M${x} 92l24 24m0-24l-24 24`,
  );
  const arcade = {
    shape: "pointed",
    colour: ARCADE_SHADE,
    heightRatio: 1,
  } as const;
  return [
    fillPath("M250 97l12-5v50h-12Z", "#FBE0CC"),
    drawOpenings(
      createRect(250.6, 118, 11, 24),
      { columns: 4, rows: 2, shape: "pointed", heightRatio: 0.8 },
      "#9A8288",
    ),
    fillRect(upperWall, "#F0BBA4"),
    clipNodes(createRectPath(upperWall), [
      strokePath(lattice.join(""), "#FCE9DA", 0.7),
    ]),
    drawPinnacles(createSteps(263, 385, 36), 92.5, 1.9, 5, ISTRIAN_STONE),
    drawOpenings(
      createRect(262, 99, 124, 13),
      { columns: 7, shape: "pointed", widthRatio: 0.42, heightRatio: 1 },
      ISTRIAN_STONE,
    ),
    drawSquareTower(324, "0,80 1,86 4,91 5.4,92 5.4,116", ISTRIAN_STONE, 4),
    ...drawLitArcade(createRect(262, 100.4, 124, 10.6), {
      ...arcade,
      columns: 7,
      widthRatio: 0.29,
    }),
    drawPinnacles([262, 386], 116, 1.8, 34, ISTRIAN_STONE),
    fillPath("M261.5 115h125v27h-125Z", ISTRIAN_STONE),
    strokePath("M266.4 117.8H384", ARCADE_SHADE, 2.2, {
      cap: "round",
      dash: [0.01, 4.42],
    }),
    ...drawLitArcade(createRect(262, 119.4, 124, 8), {
      ...arcade,
      columns: 28,
      widthRatio: 0.7,
    }),
    strokePath("M262 126.4H386", ISTRIAN_STONE, 2, { dash: [0.4, 0.5] }),
    ...drawLitArcade(createRect(262, 130, 124, 11), {
      ...arcade,
      columns: 14,
      widthRatio: 0.76,
    }),
    ...drawCornices(324, "63,115 63,128", ISTRIAN_STONE, 0.7),
  ];
}

function drawLibrary(): SceneNode[] {
  return [
    drawSquareTower(190, "34,112 34,142", "#EFE4D0", 28),
    ...drawLitArcade(createRect(157, 116, 60, 26), {
      columns: 9,
      rows: 2,
      shape: "round",
      widthRatio: 0.56,
      heightRatio: 0.72,
      colour: ARCADE_SHADE,
    }),
    ...drawCornices(190, "35,112 35,115.5 35,129", ISTRIAN_STONE),
    ...createSteps(158, 218, 7).map((x) =>
      drawStatue(createPoint(x, 112), 5.5, ISTRIAN_STONE),
    ),
    drawRoundTower(245, "2.4,114 1,116 1.3,139 3,142", "#D9CCC4"),
    fillPath("M242 114v-3l1-1 1 1 3-3-.5 3.4h2V114Z", "#4F6A60"),
  ];
}

function drawSalute(): SceneNode[] {
  const stone = applyHaze(ISTRIAN_STONE, 0.22);
  return [
    drawRoundTower(104, "0,96 1.6,100 1.6,106 8,114 8,142", stone),
    ...drawRibbedDome(createPoint(104, 114), 8, 10, "#CBD5DC"),
    drawRoundTower(76, "0,80 2.6,85 2.6,93", stone),
    ...drawRibbedDome(createPoint(76, 108), 15, 17, "#CBD5DC"),
    drawRoundTower(76, "15.4,108 15.4,119 24,123 24,142", stone),
    drawOpenings(
      createRect(62, 109, 28, 10),
      { columns: 6, shape: "round" },
      "#8890A8",
    ),
    strokePath("M57 119.5h.01M95 119.5h.01", stone, 5.5, ROUND_STROKE),
    drawOpenings(
      createRect(54, 126, 44, 16),
      { columns: 3, shape: "round", widthRatio: 0.4, heightRatio: 0.8 },
      "#8890A8",
    ),
    ...drawCornices(76, "16,108 25,124", stone),
  ];
}

function drawGondola(
  position: Point,
  scale: number,
  { season }: ArtContext,
): SceneNode {
  const canopyColour = {
    spring: "#F29CB8",
    summer: "#FBF1D8",
    autumn: "#E0902E",
    winter: "#7A3FA0",
  }[season];
  return translateNodes(
    position,
    [
      fillPath("M-36 1q36 9 74-1q-38 2-74 1Z", "#0E2C4068"),
      strokePath("M-17-21 2 5", "#B98A54", 0.8),
      strokePath("M-28-6l1.6-9 2.6 10", "#23263A", 2, ROUND_STROKE),
      strokePath("M-26.4-15.5l1.2-6", "#FBF8F0", 4),
      strokePath("M-26.4-15.5l1.2-6", "#C8302E", 4, { dash: [0.8, 0.9] }),
      strokePath("M-24.5-21l4 2.5 4-1", "#FBF8F0", 1.4, ROUND_STROKE),
      strokePath(
        "M-24.7-23.8h.01M5-10.6h.01M10-10h.01",
        "#D9A07A",
        3.2,
        ROUND_STROKE,
      ),
      fillPath("M-28.5-24.6v-.7h2v-1.5h3.8v1.5h2v.7Z", "#F0D484"),
      fillPath("M0-2v-7q2-1 2 2l1 5Z", "#B8242E"),
      fillPath("M2.5-2v-5q2.5-3.5 5 0v5Z", "#27507F"),
      fillPath("M7.5-2v-5q2.5-2.5 5 0l2 5Z", canopyColour),
      strokePath("M12-6l2-10", "#3A3038", 0.4),
      fillPath("M7-16q8-8 14 2Z", canopyColour),
      fillPath(
        "M-44-14Q-34-3 0-3.4T42-13Q38 1 20 2h-42Q-38 0-44-14Z",
        "#181A26",
      ),
      strokePath("M-38-7.6Q-26-1.6 0-2T37-7", "#D9AE4A", 0.5),
      fillPath("M40-9l1-8q0-4 5-3l.5 3.5h-3.7L42-9Z", "#DDE2E8"),
      strokePath("M43.8-15.6l-.8 6", "#DDE2E8", 3, { dash: [0.5, 0.55] }),
      drawLampGlow(createPoint(32, -9), 1),
    ],
    scale,
  );
}

function drawMooringPole(x: number, topY: number, colour: Colour): SceneNode[] {
  const stripes = createSteps(topY + 6, topY + 62, 8).map(
    (y) => formatPath`M${x - 2} ${y}l4-3v4l-4 3Z`,
  );
  return [
    fillRect(createRect(x - 2, topY, 4, 70), ISTRIAN_STONE),
    fillPath(stripes.join(""), colour),
    fillRect(createRect(x + 0.8, topY, 1.2, 70), CAST_SHADOW),
    fillPath(createDomePath(createPoint(x, topY), 2.6, 5, 1.3), "#E2B23C"),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    drawSquareTower(22, "0,96 3,108 3,130", applyHaze(BRICK, 0.5), 1),
    ...drawRoofscape(
      {
        from: createPoint(-4, 126),
        to: createPoint(400, 119),
        houseWidth: 14,
        wallHeight: 24,
        haze: 0.25,
      },
      ROOFSCAPE,
      context,
    ),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const wisteria = { ...FOLIAGE.maple, spring: "#B79AE6" };
  const mist = createRect(0, 118, 400, 44);
  return [
    ...[
      [130, 24],
      [148, 32],
      [194, 27],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 142), height, wisteria, context),
    ),
    fillPath("M0 141H400v2H0Z", "#D8CCBA"),
    ...drawFigures([196, 200, 226, 252, 256, 300, 340], 141, 5.5, context),
    ...(context.season === "winter"
      ? [
          fillRect(
            mist,
            createVerticalGradient(mist, [
              "#F2F6FA00",
              "#F2F6FA58",
              "#F2F6FA00",
            ]),
          ),
        ]
      : []),
    drawStringLights("M120 138H258", 12, 1.4),
    drawGondola(createPoint(112, 157), -0.5, context),
    markFloodlit([drawGondola(createPoint(290, 178), 1.35, context)]),
    ...drawMooringPole(372, 140, "#C8302E"),
    ...drawMooringPole(387, 130, "#C8302E"),
    ...drawMooringPole(16, 134, "#24559A"),
    ...drawMooringPole(31, 146, "#24559A"),
    drawBirds(createRect(168, 76, 44, 20), 5, WHITE),
  ];
}

export const veniceFace = defineCity({
  focusX: 268,
  horizonY: 122,
  groundY: WATER_Y,
  waterColour: "#2A9A9E",
  drawBackdrop,
  drawLandmarks: () => [
    markFloodlit([
      ...drawSalute(),
      ...drawBasilicaDomes(),
      ...drawCampanile(),
      ...drawLibrary(),
      ...drawDogesPalace(),
    ]),
  ],
  drawForeground,
});
