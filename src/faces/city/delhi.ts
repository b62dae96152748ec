/** Delhi along the ceremonial avenue: India Gate, the Qutb Minar, the Lotus Temple, Humayun's Tomb and kites. */
import { lightenColour, WHITE } from "../primitives/colours";
import { createPoint, createRect, ORIGIN } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  fillPath,
  fillPathWithHoles,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { createOpeningPath, drawStreetLamp } from "./parts/architecture";
import { drawAutoRickshaw } from "./parts/autoRickshaw";
import { drawFigures } from "./parts/figures";
import {
  createSteps,
  drawCornices,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import type { Foliage } from "./parts/plants";
import { drawTree, FOLIAGE } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import { drawStoneCourses } from "./parts/stonework";
import { drawStringLights } from "./parts/streetLife";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const LAWN_Y = 150;
const GATE_X = 252;
const SANDSTONE = "#EDBC82";
const RED_STONE = "#C2603E";
const MARBLE = "#FBF6EC";
const SAFFRON = "#FF9428";
const GREEN = "#1C9444";
/** Silk-cotton flowers in spring, and laburnum in summer. */
const AVENUE_TREE: Foliage = {
  spring: "#E2483A",
  summer: "#F4CC30",
  autumn: "#3D8B4D",
  winter: "#8A9A68",
};

function drawIndiaGate(): SceneNode {
  const arch = createOpeningPath(createRect(-15, -70, 30, 70));
  const body = `M-39 0v-88h78V0Z${arch}`;
  const piers = "M-39 0v-88h24V0ZM15 0v-88h24V0Z";
  return translateNodes(createPoint(GATE_X, LAWN_Y + 2), [
    fillPath("M-13-115q13-9 26 0Z", shadeColour(SANDSTONE, 0.12)),
    drawSquareTower(
      3,
      "19,-115 19,-111 26,-111 26,-106 35,-106 35,-88",
      SANDSTONE,
      27,
    ),
    fillPath("M39-88l8 3V0h-8Z", shadeColour(SANDSTONE, 0.34)),
    fillPath(
      "M-15 0v-55a15 15 0 0 1 15-15q-9 4-9 16V0Z",
      shadeColour(SANDSTONE, 0.42),
    ),
    fillPathWithHoles(
      body,
      createVerticalGradient(createRect(0, -88, 1, 88), [
        [0.5, SANDSTONE],
        "#DE9468",
      ]),
    ),
    drawStoneCourses(piers, createRect(-39, -88, 78, 88), 2.4),
    strokePath(
      "M-17.4-55a17.4 17.4 0 0 1 34.8 0",
      lightenColour(SANDSTONE, 0.4),
      2,
    ),
    strokePath(
      "M-33-48h12v32h-12ZM21-48h12v32H21Z" +
        [-27, 27]
          .map((x) => createCirclePath(createPoint(x, -68), 4.4))
          .join(""),
      shadeColour(SANDSTONE, 0.26),
      1,
    ),
    ...[-27, 27].flatMap((x) => [
      ...drawCornices(x, "13,-55 13,-10", SANDSTONE, 1.4),
      drawSquareTower(x, "13,-8 14,0", RED_STONE, 13),
    ]),
    strokePath("M-39-84H46", shadeColour(SANDSTONE, 0.36), 2.4, {
      dash: [1.4, 1.4],
    }),
    ...drawCornices(3, "20,-115 27,-111 36,-106 43,-79", SANDSTONE, 1.1),
    ...drawCornices(3, "48,-88", SANDSTONE, 2.8),
    strokePath(
      "M-11-101v6M-8-95v-6l4 6v-6M-1-101v6q4.6 0 4.6-3T-1-101M6-101v6M8.4-95l2.4-6 2.4 6M9.4-97h3",
      "#8A5634",
      0.8,
    ),
    markEmissive([
      fillPathWithHoles(
        body,
        createVerticalGradient(createRect(0, -88, 1, 88), [
          [0.3, "#FF7A10B8"],
          [0.38, "#FFFFFF98"],
          [0.62, "#FFFFFF98"],
          [0.7, "#0C9440C0"],
        ]),
      ),
    ]),
  ]);
}

function drawCanopy(): SceneNode[] {
  const x = GATE_X + 3;
  const stone = applyHaze(SANDSTONE, 0.2);
  return [
    ...drawRibbedDome(createPoint(x, 123), 4.4, 6, stone),
    drawSquareTower(x, "5,123 7.4,127", stone),
    strokePath(formatPath`M${x - 4} 127v18m8 0v-18`, stone, 1.4),
    drawSquareTower(x, "6,143 7,150", stone, 3),
  ];
}

function drawQutbMinar(): SceneNode[] {
  const x = 336;
  const getHalfWidth = (y: number) => 2.8 + (y - 14) * 0.072;
  const flutes = createSteps(-0.85, 0.85, 7).map(
    (offset) =>
      formatPath`M${x + offset * getHalfWidth(46)} 46L${x + offset * getHalfWidth(LAWN_Y)} ${LAWN_Y}`,
  );
  const createBandPath = (levels: number[], overhang: number) =>
    levels
      .map(
        (y) =>
          formatPath`M${x - getHalfWidth(y) - overhang} ${y}q${getHalfWidth(y) + overhang} -2 ${2 * (getHalfWidth(y) + overhang)} 0`,
      )
      .join("");
  const balconies = [15, 30, 47, 70, 100];
  return [
    drawRoundTower(x, "2.8,14 12.6,150", RED_STONE),
    drawRoundTower(x, "3.2,20 4.8,43", "#F2E2CC"),
    strokePath(flutes.join(""), "#5A242450", 0.8),
    strokePath(createBandPath([25, 37], 0), RED_STONE, 1.6),
    strokePath(createBandPath([57, 80, 90, 112, 126], 0), "#E8A878", 2.2, {
      dash: [1.2, 0.4],
    }),
    strokePath(
      createBandPath(
        balconies.map((y) => y + 2.4),
        0.9,
      ),
      "#6E3430",
      2.6,
    ),
    strokePath(createBandPath(balconies, 2.4), "#E09468", 2.4),
  ];
}

function drawLotusTemple(): SceneNode {
  const drawPetal = (path: string, cornerX: number, side: number) =>
    translateNodes(
      ORIGIN,
      [
        fillPath(path, createCornerShading(MARBLE, cornerX, 0.2)),
        strokePath(path, "#A8B0C8", 0.4),
      ],
      side,
    );
  const pairs: [string, number][] = [
    ["M0 0Q22-20 9-42Q0-34 0 0Z", 9],
    ["M4 0Q30-10 25-33Q8-26 4 0Z", 19],
    ["M16 0Q38 0 43-19Q24-19 16 0Z", 33],
  ];
  return translateNodes(createPoint(66, 146), [
    ...pairs.flatMap(([path, cornerX]) =>
      [-1, 1].map((side) => drawPetal(path, cornerX, side)),
    ),
    drawPetal("M-9 0Q-16-22 0-38Q16-22 9 0Z", 0, 1),
    drawPetal("M-15 0Q-12-14 0-20Q12-14 15 0Z", 0, 1),
    fillPath("M-8 0Q0-16 8 0Z", "#4A5878"),
    fillPath("M-44 0h88v4h-88Z", RED_STONE),
  ]);
}

function drawHumayunsTomb(): SceneNode {
  const red = applyHaze(RED_STONE, 0.16);
  return translateNodes(createPoint(166, 146), [
    strokePath("M0-52v-8", "#E9B840", 0.7),
    fillPath(
      "M-9-28v-6C-17-46-4-50 0-54C4-50 17-46 9-34v6Z",
      createRoundShading(MARBLE, 0, 12),
    ),
    ...[-19, 19].flatMap((x) => [
      ...drawRibbedDome(createPoint(x, -31), 4, 5, MARBLE),
      strokePath(`M${x - 3.6} -28h8`, red, 6, { dash: [1, 2.1] }),
    ]),
    drawSquareTower(0, "9,-30 9,-25 28,-25 28,-7 36,-7 36,4", red, 24),
    ...[-18, 18].map((x) =>
      drawOpenings(
        createRect(x - 9, -24, 18, 17),
        {
          columns: 3,
          rows: 2,
          shape: "pointed",
          widthRatio: 0.6,
          heightRatio: 0.75,
        },
        "#7A4446",
      ),
    ),
    fillPath(
      createOpeningPath(createRect(-5.6, -26, 11.2, 19), "pointed"),
      "#7A4446",
    ),
    strokePath("M-8-7v-22H8v22M-28-25h19M9-25h19M-36-7h72", MARBLE, 0.8),
    drawOpenings(
      createRect(-35, -5, 70, 8),
      { columns: 13, shape: "pointed", heightRatio: 0.8 },
      "#7A4446",
    ),
  ]);
}

function drawKite(
  position: Point,
  degrees: number,
  scale: number,
  [left, right]: Colour[],
): SceneNode {
  return translateNodes(
    position,
    [
      rotateNodes(ORIGIN, degrees, [
        fillPath("M0-7-7 0 0 7ZM0 6l-2.4 4h4.8Z", left),
        fillPath("M0-7 7 0 0 7Z", right),
        strokePath("M-7 0Q0-6 7 0", "#00000040", 0.4),
      ]),
    ],
    scale,
  );
}

/** The strings end behind the tree line. */
function drawKites(): SceneNode[] {
  return [
    strokePath(
      "M192 34Q176 100 128 138M308 26q2 70-8 112M374 48q-6 56-20 90M200 72q-2 40-12 66",
      "#FFFFFF80",
      0.3,
    ),
    drawKite(createPoint(192, 34), 18, 1.3, ["#F0408A", "#FAD020"]),
    drawKite(createPoint(308, 26), -8, 0.9, [SAFFRON, WHITE]),
    drawKite(createPoint(374, 48), 22, 1.1, ["#FAD020", GREEN]),
    drawKite(createPoint(200, 72), 10, 0.7, [WHITE, "#E2382E"]),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const lawnColour = {
    spring: "#8FC260",
    summer: "#B8B45C",
    autumn: "#4EA04C",
    winter: "#86A878",
  }[season];
  const marigolds = "M208 155 96 190M302 155l76 35";
  return [
    fillPath("M0 150H400v40H0Z", lawnColour),
    fillPath("M214 150h82l72 40H108Z", "#CC7A56"),
    fillPath("M236 150h36l62 40H168Z", "#7C7884"),
    strokePath("M254 153l-3 37", MARBLE, 1, { dash: [4, 4] }),
    fillPath(
      "M0 158l170-3-44 12L0 178Z",
      createVerticalGradient(createRect(0, 155, 1, 24), ["#A8D4E4", "#3E94C0"]),
    ),
    strokePath("M0 158l170-3-44 12L0 178", "#E8C8A0", 1.4),
    strokePath(marigolds, "#2F6E44", 4),
    strokePath(marigolds, season === "spring" ? "#F058A0" : SAFFRON, 2.6, {
      cap: "round",
      dash: [0.01, 3.4],
    }),
    ...(season === "autumn" ? [drawStringLights(marigolds, 5, 1.6)] : []),
    ...[
      [120, 26],
      [200, 32],
      [310, 32],
      [362, 38],
      [390, 56],
      [10, 40],
    ].flatMap(([x, height]) =>
      drawTree(
        createPoint(x, 148 + height * 0.18),
        height,
        AVENUE_TREE,
        context,
      ),
    ),
    ...[
      [216, 162, 20],
      [184, 178, 32],
      [330, 176, 32],
    ].flatMap(([x, y, height]) => drawStreetLamp(createPoint(x, y), height)),
    ...drawFigures([156, 164, 208], 184, 17, context),
    ...drawFigures([244, 248, 264], 158, 8, context),
    drawAutoRickshaw(createPoint(286, 186)),
  ];
}

export const delhiFace = defineCity({
  focusX: 274,
  horizonY: 132,
  groundY: LAWN_Y,
  drawBackdrop: ({ season }) => [
    fillPath("M0 140H400v10H0Z", applyHaze("#3D7B4D", 0.5)),
    ...drawKites(),
    ...drawTreeLine(
      createRect(0, 135, 400, 7),
      11,
      applyHaze(FOLIAGE.evergreen[season], season === "winter" ? 0.7 : 0.45),
    ),
  ],
  drawLandmarks: () => [
    markFloodlit([
      drawLotusTemple(),
      drawHumayunsTomb(),
      ...drawCanopy(),
      ...drawQutbMinar(),
      drawIndiaGate(),
    ]),
  ],
  drawForeground,
});
