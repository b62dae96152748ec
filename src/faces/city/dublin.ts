/** Dublin from the Liffey: the Ha'penny Bridge before Georgian fronts, the Four Courts' dome and the Spire. */
import { lightenColour, WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { SceneNode } from "../scene";
import { drawLampGlow, drawWindows } from "./parts/architecture";
import { drawBough } from "./parts/boughs";
import { drawBirds, drawFigures, drawStatue } from "./parts/figures";
import { drawGeorgianDoor } from "./parts/georgianDoor";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import {
  drawLeafMass,
  drawTree,
  FOLIAGE,
  getGrassColour,
} from "./parts/plants";
import { applyHaze, createRoundShading, SNOW } from "./parts/shading";
import { drawPaving, drawStoneCourses } from "./parts/stonework";
import { drawHills } from "./parts/terrain";
import type { TerraceStyle } from "./parts/townhouses";
import { drawSashWindows, drawTerrace } from "./parts/townhouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 152;
const QUAY_Y = 142;
const IRON = "#FCFBF4";
const GRANITE = "#D6D0C0";
const COPPER = "#5DB49A";
const PUB_RED = "#C81E28";
const TERRACE: TerraceStyle = {
  roofColour: "#525C70",
  bayWidth: 10,
  storeyHeight: 15,
};

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    drawHills(
      [
        [0, 112],
        [60, 104],
        [130, 112],
        [400, 110],
      ],
      WATER_Y,
      applyHaze(getGrassColour(context), 0.45),
      0.2,
    ),
    strokePath("M118 88v44M127 88v44", WHITE, 2.4),
    strokePath("M118 88v24M127 88v24", "#D8453A", 2.4, { dash: [4, 4] }),
    markFloodlit(drawFourCourts(context)),
    drawTricolour(),
    ...drawQuayFront(context),
    ...[156, 390].flatMap((x) =>
      drawTree(createPoint(x, 141), 44, FOLIAGE.cherry, context),
    ),
    ...drawFigures([240, 246, 318], 121, 19, context),
  ];
}

function drawHarpBridge(): SceneNode[] {
  const stays = createSteps(0, 1, 9).map(
    (fraction) =>
      formatPath`M${100 - 26 * fraction ** 2} ${122 - 36 * fraction}L${92 - 50 * fraction} 128`,
  );
  return [
    strokePath(stays.join(""), IRON, 0.4),
    strokePath(
      "M100 130Q102 102 72 84M36 130h75M91 130v22M42 130v22",
      IRON,
      2,
      ROUND_STROKE,
    ),
  ];
}

function drawSpire(): SceneNode[] {
  return [
    fillPath(
      "M303.7 6h.6l3.3 134v11h-7.2v-11Z",
      createVerticalGradient(createRect(0, 6, 1, 134), [
        [0.55, "#EEF2F8"],
        [0.8, "#565E7C"],
        [1, "#7C7C80"],
      ]),
    ),
    fillPath("M304 6h.3l3.3 134h-3Z", CAST_SHADOW),
    markEmissive([
      fillPath("M304 6l1 24h-2Z", WHITE),
      drawLightPool(createPoint(304, 14), 10, "#CFE4FF", 0.5),
    ]),
  ];
}

function drawFourCourts({ isSnowy }: ArtContext): SceneNode[] {
  return [
    fillPath(
      "M185 58q4-10 21-11q17 1 21 11Z",
      createRoundShading(isSnowy ? SNOW : COPPER, 206, 21),
    ),
    drawRoundTower(
      206,
      "22,57 22,62 24,62 24,65 22,65 22,84 25,84 25,98",
      GRANITE,
    ),
    fillPath("M185 66h42v17h-42Z", "#6E6C7C"),
    ...drawColumns(createRect(183, 66, 46, 17), 10, 2.3, GRANITE),
    ...drawCornices(206, "22.6,58 24.6,64 25.6,84", GRANITE),
    fillPath("M168 96h76v46h-76Z", GRANITE),
    fillPath("M184 102h44v34h-44Z", "#6E6C7C"),
    ...drawColumns(createRect(184, 102, 44, 34), 6, 3.4, GRANITE),
    fillPath("M181 102v-3l25-10 25 10v3Z", lightenColour(GRANITE, 0.4)),
    fillPath("M189 98.4 206 92l17 6.4Z", CAST_SHADOW),
    ...[183, 206, 229].map((x) =>
      drawStatue(createPoint(x, x === 206 ? 90 : 98), 8, IRON),
    ),
  ];
}

function drawQuayFront(context: ArtContext): SceneNode[] {
  return [
    fillPath("M290 96h28v46h-28Z", "#8A8CA0"),
    ...drawTerrace(
      createPoint(112, QUAY_Y),
      [
        [28, 30, "parapet", "#A8604C"],
        [28, 42, "parapet", "#4C8A78"],
      ],
      { ...TERRACE, bayWidth: 7, storeyHeight: 10 },
      context,
    ),
    ...drawTerrace(
      createPoint(242, QUAY_Y),
      [
        [26, 62, "parapet", "#A2442F"],
        [28, 74, "parapet", "#23705A"],
      ],
      TERRACE,
      context,
    ),
    ...drawTerrace(
      createPoint(312, QUAY_Y),
      [
        [30, 72, "parapet", "#8A3A30"],
        [30, 64, "parapet", "#C8843E"],
        [30, 76, "parapet", "#9C4A38"],
      ],
      TERRACE,
      context,
    ),
    fillPath(
      "M168 96h74V80h54v16h16V78h88v64H168Z",
      createVerticalGradient(createRect(0, 80, 1, 34), [
        "#1C244400",
        "#1C2444B8",
      ]),
    ),
    fillPath("M0 140H400v12H0Z", "#7C7C80"),
    drawStoneCourses("M0 140H400v12H0Z", createRect(0, 140, 400, 12), 3),
    strokePath("M0 151H400", "#3E5A44", 2.4),
  ];
}

function drawLanternArch(x: number, y: number): SceneNode {
  return translateNodes(createPoint(x, y), [
    strokePath(
      "M-10 0C-12-14-8-17-3-18q3-1 3-4q0 3 3 4C8-17 12-14 10 0M-10-9q5 0 4-4t-3-1M10-9q-5 0-4-4t3-1",
      IRON,
      1.3,
      ROUND_STROKE,
    ),
    fillPath("M0-34l4 3.4L2.4-22h-4.8L-4-30.6Z", IRON),
    fillPath("M-2.6-30h5.2l-1.1 6.6h-3Z", "#8FB0C4"),
    drawLampGlow(createPoint(0, -27), 2.1),
  ]);
}

function drawHapennyBridge(): SceneNode[] {
  const createDeckPath = (y: number) =>
    formatPath`M142 ${y + 26}Q272 ${y - 26} 402 ${y + 26}`;
  const rib = "M146 172C170 112 374 112 398 172";
  const spandrel = `${createDeckPath(120)}L398 172C374 112 170 112 146 172Z`;
  const railing = `${createDeckPath(106)}v14Q272 94 142 146Z`;
  return [
    markEmissive([
      strokePath(rib, "#3CE08A50", 10),
      strokePath("M160 170Q272 196 384 170", "#3CE08A60", 5, {
        dash: [9, 2, 4, 2],
      }),
    ]),
    strokePath("M152 170C178 117 366 117 392 170", "#8E9CAE", 3),
    markFloodlit([
      clipNodes(spandrel, [
        strokePath("M142 145H402", IRON, 60, { dash: [1.5, 7] }),
        strokePath("M142 159Q272 88 402 159", IRON, 1.3),
      ]),
      clipNodes(railing, [
        strokePath("M142 125H402", IRON, 50, { dash: [0.85, 1.75] }),
      ]),
      strokePath(rib + createDeckPath(120), IRON, 3),
      strokePath(createDeckPath(106) + createDeckPath(109), IRON, 1.1),
      ...[
        [208, 113],
        [272, 107],
        [336, 113],
      ].map(([x, y]) => drawLanternArch(x, y)),
    ]),
    ...[140, 402].flatMap((x) => [
      drawSquareTower(x, "0,124 7,128 7,131 6,131 7,160 10,178", GRANITE, 3),
      ...drawCornices(x, "8,131 8,148", GRANITE),
    ]),
  ];
}

function drawNearQuay(context: ArtContext): SceneNode[] {
  const wall = "M0 92h46v90H0Z";
  const ivyColour = {
    spring: "#8FC860",
    summer: "#3F8A48",
    autumn: "#C8382A",
    winter: "#44705A",
  }[context.season];
  return [
    ...drawPaving(
      "M-2 172H132l24 20H-2Z",
      createRect(0, 172, 156, 18),
      "#B4AEA6",
      context,
    ),
    fillPath("M46 116h48v62H46Z", "#7A3A30"),
    ...drawSashWindows(createRect(48, 121, 44, 22), 3, 1),
    strokePath("M46 116h49M0 92h47", context.isSnowy ? SNOW : GRANITE, 2.4),
    markFloodlit([
      fillPath("M46 141h50v37H46Z", PUB_RED),
      fillPath("M49 143h44v7H49Z", "#1C2024"),
      strokePath("M54 146.5h34", "#F0C850", 2.2, {
        dash: [1.6, 0.8, 2.4, 0.8, 1.6, 2.4],
      }),
    ]),
    ...drawWindows(createRect(48, 152, 46, 20), {
      columns: 3,
      widthRatio: 0.76,
      heightRatio: 0.85,
      colour: "#2C3440",
      litRatio: 1,
    }),
    fillPath(wall, "#A8543C"),
    drawStoneCourses(wall, createRect(0, 92, 46, 90), 1.6),
    ...drawSashWindows(createRect(2, 100, 42, 34), 2, 1),
    drawGeorgianDoor(createPoint(23, 180), 1.55, "#F6C21E"),
    ...drawLeafMass(createPoint(45, 124), 7, 22, ivyColour),
    ...drawFigures([104, 113], 182, 20, context),
  ];
}

function drawTricolour(): SceneNode {
  return translateNodes(createPoint(324, 46), [
    strokePath("M0-1v28", IRON, 0.6),
    markFloodlit(
      ["#169B62", WHITE, "#FF883E"].map((colour, index) =>
        fillPath(
          `M${index * 6} 0q3 ${index % 2 ? 1.4 : -1.4} 6 0v10q-3 ${index % 2 ? 1.4 : -1.4}-6 0Z`,
          colour,
        ),
      ),
    ),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...drawNearQuay(context),
    translateNodes(createPoint(276, 180), [
      strokePath("M-22 0h44", "#F0C850", 2, ROUND_STROKE),
      strokePath("M-12-3h28", "#169B62", 4.4, { dash: [2.6, 5.4] }),
      strokePath("M-10.7-6.4h27", "#E8B48E", 2.2, {
        cap: "round",
        dash: [0.01, 7.99],
      }),
      strokePath("M-10-2l-7 6m15-6-7 6M6-2l-7 6m15-6-7 6", IRON, 0.6),
    ]),
    drawBough(
      createPoint(402, 14),
      0.8,
      context.season === "winter"
        ? null
        : {
            shape: context.season === "spring" ? "blossom" : "leaf",
            colour: FOLIAGE.cherry[context.season],
          },
      context.isSnowy,
    ),
    drawBirds(createRect(236, 36, 44, 18), 4, WHITE, 7),
  ];
}

export const dublinFace = defineCity({
  focusX: 272,
  horizonY: 110,
  groundY: WATER_Y,
  waterColour: "#1F6E6C",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: () => [
    markFloodlit([...drawSpire(), ...drawHarpBridge()]),
    ...drawHapennyBridge(),
  ],
  drawForeground,
});
