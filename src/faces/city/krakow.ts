/** Kraków's Main Square: St Mary's unequal towers, the Cloth Hall, flower stalls, pigeons and a carriage. */
import { lightenColour, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { drawLightPool } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, createRectPath } from "../primitives/paths";
import type { SceneNode } from "../scene";
import {
  createOpeningPath,
  drawStreetLamp,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawCarriage } from "./parts/carriage";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawFlowerBorder } from "./parts/flowerBorder";
import {
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRoundTower,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import {
  createCornerShading,
  createRoundShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawPaving, drawStoneCourses } from "./parts/stonework";
import { drawFestiveTree, drawMarketStall } from "./parts/streetLife";
import { drawTerrace } from "./parts/townhouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const SQUARE_Y = 152;
const BRICK = "#B4553A";
const LIMESTONE = "#F0E0BC";
const LEAD = "#46566A";
const COPPER = "#58A090";
const GILT = "#F6C83C";
const RECESS = "#40303A";

function drawTowerShaft(x: number, topY: number): SceneNode[] {
  const frame = createRect(x - 11, topY, 22, SQUARE_Y - topY);
  const storeyCount = Math.round((frame.height - 18) / 15);
  const windows = createRect(x - 9, topY + 1, 14, storeyCount * 15);
  return [
    fillRect(frame, createCornerShading(BRICK, x + 6)),
    drawStoneCourses(createRectPath(frame), frame, 1.5),
    drawOpenings(
      windows,
      {
        columns: 2,
        rows: storeyCount,
        shape: "pointed",
        widthRatio: 0.64,
        heightRatio: 0.74,
      },
      LIMESTONE,
    ),
    drawOpenings(
      windows,
      {
        columns: 2,
        rows: storeyCount,
        shape: "pointed",
        widthRatio: 0.38,
        heightRatio: 0.6,
      },
      RECESS,
    ),
    ...drawCornices(
      x,
      createRange(storeyCount + 1)
        .map((index) => `11.6,${topY + index * 15}`)
        .join(" "),
      LIMESTONE,
      0.7,
    ),
  ];
}

/** The taller tower ends in a ring of turrets around a crowned spire. */
function drawBugleTower(): SceneNode[] {
  const x = 282;
  return [
    strokePath("M282 6v8", GILT, 0.7),
    drawSquareTower(x, "0.2,10 2.4,32 6,50", LEAD),
    fillPath("M279 26l-1.2-5 2.4 2 1.8-3 1.8 3 2.4-2-1.2 5Z", GILT),
    drawPinnacles([277.6, 286.4], 46, 2.2, 15, shadeColour(LEAD)),
    drawSquareTower(x, "9,50 9,68", BRICK, 4.4),
    drawPinnacles(
      [272.6, 278.8, 285.2, 291.4],
      53,
      3.4,
      17,
      lightenColour(LEAD, 0.14),
    ),
    strokePath("M272.6 36h19.4", GILT, 1.3, {
      cap: "round",
      dash: [0.01, 6.25],
    }),
    ...drawLitArcade(createRect(274, 55, 16, 11), {
      columns: 3,
      shape: "pointed",
      heightRatio: 0.85,
      colour: RECESS,
    }),
    ...drawTowerShaft(x, 67),
  ];
}

function drawBellTower(): SceneNode[] {
  const x = 326;
  return [
    strokePath("M326 38v9m-1.6-6.4h3.2", GILT, 0.7),
    drawRoundTower(
      x,
      "0.3,44 1.6,47 3.6,49 4,52 3,52 3,59 5,60 7.6,63 8.4,67 7,69 7,76",
      COPPER,
    ),
    strokePath("M324 55.6h5M321 72.6h11", RECESS, 4.4, { dash: [1.4, 1.3] }),
    ...[316.6, 335.4].map((turretX) =>
      drawRoundTower(turretX, "0,63 0.6,67 2.4,70 1.8,72 1.8,77", COPPER),
    ),
    ...drawTowerShaft(x, 76),
  ];
}

function drawBasilica({ isSnowy }: ArtContext): SceneNode[] {
  const westWindow = createOpeningPath(
    createRect(298.5, 102, 11, 28),
    "pointed",
  );
  return [
    fillPath("M336 92l38 8 8 18-46-4Z", isSnowy ? SNOW : COPPER),
    fillPath("M336 113l45 4v35h-45Z", shadeColour(BRICK)),
    ...drawLitArcade(createRect(339, 119, 41, 26), {
      columns: 4,
      shape: "pointed",
      widthRatio: 0.4,
      heightRatio: 0.9,
      colour: RECESS,
    }),
    fillPath("M292 96l12-14 12 14v56h-24Z", shadeColour(BRICK, 0.12)),
    strokePath("M293 95l11-13 11 13M293 98h22", LIMESTONE, 0.9),
    fillPath(westWindow, "#3A4468"),
    strokePath(
      `${westWindow}M302.2 110v20M305.8 110v20${createCirclePath(createPoint(304, 108.4), 2.4)}`,
      LIMESTONE,
      0.7,
    ),
    ...drawBugleTower(),
    ...drawBellTower(),
    drawRoundTower(304, "0,126 1.4,129 1.4,132 6,134 9.6,139", COPPER),
    drawSquareTower(304, "9,139 9,152", LIMESTONE, 5),
    fillPath(createOpeningPath(createRect(300, 141.4, 6.4, 10.6)), RECESS),
  ];
}

function drawTownHallTower(): SceneNode[] {
  const x = 186;
  return [
    drawRoundTower(
      x,
      "0.2,38 0.6,46 2.8,49 2,51 2,56 5,59 3.8,61 3.8,66 7.6,69 8.6,74",
      COPPER,
    ),
    strokePath("M183.4 63.4h6", RECESS, 3.6, { dash: [1.2, 0.9] }),
    drawSquareTower(x, "8.6,74 8.6,130", "#CC9470", 4.6),
    ...drawTowerClock(createPoint(184, 81), 3.6, LIMESTONE),
    drawOpenings(
      createRect(178.4, 89, 11.4, 18),
      { columns: 2, shape: "pointed", widthRatio: 0.4, heightRatio: 0.8 },
      RECESS,
    ),
    ...drawCornices(x, "9.4,74 9.2,88", LIMESTONE),
  ];
}

function drawClothHall({ isSnowy }: ArtContext): SceneNode[] {
  const plaster = "#F2CE84";
  return [
    fillPath(
      `M44 109${"q5 0 5-4q0 4 5 4".repeat(21)}v13H44Z`,
      isSnowy ? SNOW : LIMESTONE,
    ),
    strokePath("M49 104H250", LIMESTONE, 2, {
      cap: "round",
      dash: [0.01, 9.99],
    }),
    drawOpenings(
      createRect(44, 110, 210, 10),
      { columns: 35, shape: "round", widthRatio: 0.66, heightRatio: 0.86 },
      "#C2704C",
    ),
    fillPath("M44 121H254v16H44Z", plaster),
    ...drawWindows(createRect(46, 123, 206, 10), {
      columns: 18,
      widthRatio: 0.32,
      colour: RECESS,
    }),
    fillPath("M38 137l5-4H255l5 4Z", isSnowy ? SNOW : COPPER),
    fillPath("M39 137H259v15H39Z", LIMESTONE),
    ...drawLitArcade(createRect(40, 139, 218, 13), {
      columns: 19,
      shape: "pointed",
      widthRatio: 0.78,
      heightRatio: 1,
      colour: "#6A4A44",
    }),
    ...drawCornices(149, "106,121", LIMESTONE),
    ...[149, 238].flatMap((x) => [
      drawSquareTower(
        x,
        "0,92 1,97 5,99 6,104 10,105 11,110 14,111 14,152",
        plaster,
        11,
      ),
      ...drawCornices(x, "7,104 14.6,111 14.6,132", LIMESTONE),
      ...drawLitArcade(createRect(x - 12, 113, 22, 17), {
        columns: 3,
        shape: "round",
        heightRatio: 0.7,
        colour: RECESS,
      }),
      ...drawLitArcade(createRect(x - 12, 135, 22, 17), {
        columns: 1,
        shape: "round",
        widthRatio: 0.64,
        heightRatio: 1,
        colour: "#6A4A44",
      }),
    ]),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const style = { roofColour: "#B0563C", bayWidth: 7, storeyHeight: 10 };
  return [
    ...drawTerrace(
      createPoint(0, SQUARE_Y),
      [
        [22, 42, "scrolled", "#E8B0A0"],
        [26, 36, "dormered", "#C4D4C0"],
      ],
      style,
      context,
    ),
    ...drawTerrace(
      createPoint(250, SQUARE_Y),
      [[24, 34, "dormered", "#E8D0C0"]],
      style,
      context,
    ),
    ...drawTerrace(
      createPoint(378, SQUARE_Y),
      [[24, 44, "scrolled", "#F0D08A"]],
      style,
      context,
    ),
  ];
}

function drawFlowerStall(x: number, context: ArtContext): SceneNode[] {
  const flowerColours = {
    spring: ["#F27FA5", WHITE],
    summer: ["#E2303A", "#F8D030"],
    autumn: ["#E8862A", "#A8382E"],
    winter: [],
  }[context.season];
  if (context.isSnowy) {
    return [drawMarketStall(createPoint(x, 180), 1.4, context)];
  }
  return [
    strokePath(`M${x} 180v-24`, "#5A4638", 0.8),
    markFloodlit([
      fillPath(
        `M${x - 17} 160q17-15 34 0Z`,
        createRoundShading("#FAD028", x, 17),
      ),
    ]),
    ...drawFlowerBorder(createRect(x - 14, 169, 28, 4), "cup", flowerColours),
    strokePath(`M${x - 15} 178.6h32`, "#5E7A8A", 4.4, { dash: [4.6, 0.8] }),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const pigeons = [
    [166, 184],
    [178, 187],
    [192, 182],
    [204, 186],
    [318, 186],
    [330, 183],
  ].map(([x, y]) => `M${x} ${y}q-3 0-3-3.4l-1-.4q1.4-2 2.6 .4l6 3Z`);
  return [
    ...drawPaving(
      "M0 152H400v38H0Z",
      createRect(0, 152, 400, 38),
      "#CDBFAE",
      context,
    ),
    markEmissive([
      translateNodes(
        createPoint(270, 160),
        [drawLightPool(ORIGIN, 130, LAMPLIGHT, 0.5)],
        1,
        0.16,
      ),
    ]),
    ...[
      [262, 34],
      [356, 40],
      [14, 44],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 156), height, FOLIAGE.cherry, context),
    ),
    ...drawFigures([110, 116, 196, 214, 316, 322], 163, 12, context),
    ...[36, 78, 366].flatMap((x) => drawFlowerStall(x, context)),
    ...(context.isSnowy ? [drawFestiveTree(206, 166, 1.4)] : []),
    ...drawStreetLamp(createPoint(136, 182), 42),
    markFloodlit([drawCarriage(createPoint(284, 185))]),
    fillPath(pigeons.join(""), "#626C88"),
    drawBirds(createRect(204, 46, 58, 34), 8, "#E4E8F0", 6),
    translateNodes(createPoint(238, 74), [
      strokePath("M0-1v20", LEAD, 0.6),
      markFloodlit([
        strokePath("M0 2q3.5-1.4 7 0t7 0", WHITE, 4.2),
        strokePath("M0 6q3.5-1.4 7 0t7 0", "#DC203C", 4.2),
      ]),
    ]),
  ];
}

export const krakowFace = defineCity({
  focusX: 264,
  horizonY: 112,
  groundY: SQUARE_Y,
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit([
      ...drawTownHallTower(),
      ...drawClothHall(context),
      ...drawBasilica(context),
    ]),
  ],
  drawForeground,
});
