/** Reykjavík from the rainbow street: Hallgrímskirkja above coloured roofs, with the harbour light and Esja across the bay. */
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { SceneNode } from "../scene";
import {
  createOpeningPath,
  drawLampGlow,
  drawStreetLamp,
} from "./parts/architecture";
import { drawFigures } from "./parts/figures";
import { drawFlowerBorder } from "./parts/flowerBorder";
import { drawOpenings, drawSquareTower } from "./parts/monuments";
import { drawNordicFlag, NORDIC_FLAGS } from "./parts/nordicFlag";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { applyHaze, shadeColour, SNOW } from "./parts/shading";
import { drawFestiveTree } from "./parts/streetLife";
import { drawHills, drawMountainRange } from "./parts/terrain";
import type { TimberHouse } from "./parts/timberHouses";
import { drawTimberHouse } from "./parts/timberHouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const CHURCH_X = 276;
const CHURCH_Y = 142;
const CONCRETE = "#E6E4DE";
const RECESS = "#4A5068";
const RAINBOW = [
  "#E23A34",
  "#F58A24",
  "#F8D434",
  "#3CA85A",
  "#2A78D0",
  "#8A48B0",
];
const FAR_HOUSES: TimberHouse[] = [
  [150, 146, -0.7, "#FBF4E4", "#D23A30"],
  [178, 144, -0.75, "#F4C440", "#2A68B0"],
  [204, 146, -0.8, "#FBF4E4", "#2E9068"],
  [346, 142, 0.8, "#FBF4E4", "#D23A30"],
  [376, 140, 0.8, "#6CB8D8", "#38445A"],
];
const NEAR_HOUSES: TimberHouse[] = [
  [138, 166, -1, "#48A088", "#D23A30"],
  [176, 166, -1.1, "#FBF4E4", "#D23A30"],
  [222, 164, -1.1, "#2E74BC", "#E8E4DC"],
  [330, 164, 1.1, "#F4C440", "#2E9068"],
  [374, 166, 1.2, "#E88A78", "#2A68B0"],
  [196, 191, -1.55, "#D23A30", "#38445A"],
  [358, 192, 1.65, "#24587E", "#D23A30"],
];

function drawEsja(context: ArtContext): SceneNode[] {
  const snowLineY = { spring: 86, summer: undefined, autumn: 80, winter: 94 }[
    context.season
  ];
  return [
    ...drawMountainRange(
      [
        [0, 104],
        [24, 92],
        [60, 88],
        [78, 96],
        [110, 85],
        [150, 83],
        [172, 88],
        [196, 74],
        [250, 72],
        [300, 73],
        [340, 71],
        [362, 80],
        [378, 77],
        [400, 88],
      ],
      {
        baseY: 124,
        colour: "#52608E",
        snowLineY,
        roughness: 0.7,
        footHaze: 0.2,
      },
    ),
    drawHills(
      [
        [0, 122],
        [80, 117],
        [200, 112],
        [400, 114],
      ],
      125,
      context.isSnowy ? "#8CA0C4" : applyHaze(getGrassColour(context), 0.35),
    ),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    fillRect(
      createRect(0, 124, 400, 46),
      createVerticalGradient(createRect(0, 124, 1, 46), ["#6CAAD0", "#1E5E94"]),
    ),
    drawBrushMarks(createRect(0, 127, 60, 34), {
      colour: "#FFFFFF50",
      count: 9,
      width: 0.5,
      seed: 2,
    }),
    ...drawEsja(context),
    fillPath(
      "M0 164q70 2 104-8q14-14 60-15l236-4v53H0Z",
      context.isSnowy ? SNOW : shadeColour(getGrassColour(context), 0.08),
    ),
  ];
}

/** Column heights decay exponentially with distance from the tower. `side` is -1 or 1. */
function drawWing(side: number): SceneNode {
  const columns = createRange(14).map((index) => {
    const x = 9 + index * 3.2;
    return { x, top: -11 - 72 * Math.exp(-index * 0.235) };
  });
  const colour = side < 0 ? CONCRETE : shadeColour(CONCRETE, 0.2);
  return translateNodes(
    ORIGIN,
    [
      fillPath(
        columns
          .map(({ x, top }) => formatPath`M${x} 0V${top - 1.6}l3.3 1.6V0Z`)
          .join(""),
        colour,
      ),
      strokePath(
        columns
          .map(({ x, top }) => formatPath`M${x + 0.4} 0V${top - 1.2}`)
          .join(""),
        shadeColour(colour, 0.32),
        0.8,
      ),
    ],
    side,
  );
}

function drawHallgrimskirkja(): SceneNode {
  const window = createOpeningPath(createRect(-3, -52, 5, 28), "pointed");
  return translateNodes(createPoint(CHURCH_X, CHURCH_Y), [
    strokePath("M0-126v-9m-2.4 3h4.8", CONCRETE, 1),
    drawWing(-1),
    drawWing(1),
    drawSquareTower(
      0,
      "0.6,-128 2,-121 3,-121 3.6,-115 4.8,-115 5.4,-109 6.6,-109 7.2,-103 8.4,-103 9.4,-92 9.4,0",
      CONCRETE,
      5,
    ),
    strokePath(
      "M-6.4-100V0M0-125v14M-2.6-118v9M2.4-118v9",
      shadeColour(CONCRETE, 0.2),
      0.6,
    ),
    drawOpenings(
      createRect(-5.4, -106, 10, 11),
      { columns: 3, shape: "pointed", heightRatio: 0.9 },
      RECESS,
    ),
    strokePath(
      createTickPath(createPoint(-0.5, -86), 3, 4.2, { count: 12 }) +
        "M-2.4-87.4l1.9 1.4 2.4-2",
      RECESS,
      0.7,
    ),
    strokePath("M-.5-76v16", RECESS, 1, { dash: [4, 3] }),
    fillPath(window, RECESS),
    markEmissive([
      fillPath(
        window,
        createVerticalGradient(createRect(0, -52, 1, 28), [
          "#3A6AE0",
          "#E0503A",
        ]),
      ),
    ]),
    fillPath(
      createOpeningPath(createRect(-5.5, -19, 10, 19), "pointed"),
      shadeColour(CONCRETE, 0.3),
    ),
    fillPath(
      createOpeningPath(createRect(-3.5, -14, 6, 14), "pointed"),
      "#7A2E2C",
    ),
  ]);
}

function drawRainbowStreet(context: ArtContext): SceneNode[] {
  const createLanePath = (from: number, to: number) =>
    formatPath`M${CHURCH_X + from * 2.4} ${CHURCH_Y + 1}h${(to - from) * 2.4}L${CHURCH_X + to * 15} 190h${(from - to) * 15}Z`;
  return [
    fillPath(
      createLanePath(-5.4, 5.4),
      context.isSnowy ? "#D8E2F0" : "#8A8C98",
    ),
    markFloodlit(
      RAINBOW.map((colour, index) =>
        fillPath(createLanePath(index - 3, index - 2), colour),
      ),
    ),
    ...drawFigures([268, 272], 158, 11, context),
    ...drawFigures([294], 176, 18, context),
  ];
}

function drawHarbourLight(): SceneNode {
  return translateNodes(createPoint(26, 170), [
    fillPath("M-26 2v-5l8-3 7 1 8-2 10 1 7 2 6 6Z", "#4A4E62"),
    markFloodlit([
      drawSquareTower(
        0,
        "4.6,-34 4.6,-27 7.6,-27 7.6,-25 6,-24 7.4,-5",
        "#F8C828",
        2.4,
      ),
      drawSquareTower(0, "0,-40 6.4,-34", "#D23A30", 1),
    ]),
    strokePath("M-3.4-30.6h7M-2.6-9v4", RECESS, 4),
    drawLampGlow(createPoint(0, -30.6), 2),
  ]);
}

function drawTrawler(): SceneNode {
  return translateNodes(createPoint(74, 153), [
    strokePath("M-9-6v-19l-11 16M-9-25 8-16v-6", "#2A2C38", 0.7),
    markFloodlit([
      fillPath("M2-5v-11h11l1 11Z", "#FBF4E4"),
      fillPath("M-21-10Q-4-4 20-6L18 0h-33Z", "#D23A30"),
      strokePath("M-21-10Q-4-4 20-6M-18 .4h44", WHITE, 0.9),
    ]),
    strokePath("M3.4-12.6h9", RECESS, 2.6, { dash: [2, 1] }),
  ]);
}

function drawPuffin(): SceneNode {
  return translateNodes(createPoint(122, 185), [
    fillPath("M-14 6q2-7 12-7t16 7Z", "#3E4050"),
    strokePath("M-1-4v3h-3M2-4v3H0", "#F5701C", 1.2),
    fillPath("M-5-19q0-5 4.6-5T4-17q5 6 6 14H-1Q-8-8-5-19Z", "#1C1E2A"),
    markFloodlit([
      fillPath(
        "M-5-15.4q5-1 6 4T4-3H-1Q-7-6-5-15.4ZM-5-20q3-4 6.4-1.4Q2-16-5-17.4Z",
        WHITE,
      ),
      fillPath("M-4.6-22q-4 .6-5 4 2 1.6 5 1Z", "#F5601C"),
    ]),
    strokePath("M-2-20h.01", "#1C1E2A", 1, ROUND_STROKE),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const flowerColours = {
    spring: ["#F8D838"],
    summer: ["#6A58D8", "#9C8AF0"],
    autumn: ["#C8502E", "#E0A030"],
    winter: [],
  }[context.season];

  return [
    ...drawRainbowStreet(context),
    ...[242, 312].flatMap((x) =>
      drawTree(createPoint(x, 154), 26, FOLIAGE.maple, context),
    ),
    ...NEAR_HOUSES.map((house) => drawTimberHouse(house, context)),
    ...[236, 318].flatMap((x) => drawStreetLamp(createPoint(x, 174), 26)),
    drawNordicFlag(createPoint(346, 98), 28, NORDIC_FLAGS.iceland, 1.1),
    drawTrawler(),
    drawHarbourLight(),
    ...(context.isSnowy
      ? [drawFestiveTree(128, 188, 0.9)]
      : [
          ...drawFlowerBorder(
            createRect(0, 183, 96, 7),
            "spike",
            flowerColours,
          ),
          drawPuffin(),
        ]),
  ];
}

export const reykjavikFace = defineCity({
  focusX: CHURCH_X,
  horizonY: 84,
  groundY: CHURCH_Y,
  hasSnow: true,
  hasAurora: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit([drawHallgrimskirkja()]),
    ...FAR_HOUSES.map((house) => drawTimberHouse(house, context)),
  ],
  drawForeground,
});
