/** Prague on the Vltava: Charles Bridge and its Old Town tower, between the castle and the Týn spires. */
import { lightenColour, WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import {
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Point, SceneNode } from "../scene";
import type { ArchBridge } from "./parts/archBridge";
import { drawArchBridge, getBridgeSection } from "./parts/archBridge";
import {
  createOpeningPath,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawBirds, drawFigures, drawStatue } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawCornices,
  drawOpenings,
  drawPinnacles,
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
import {
  applyHaze,
  createCornerShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 148;
const SANDSTONE = "#A88C6C";
const SLATE = "#3E4860";
const VERDIGRIS = "#5AA890";
const GILT = "#F0C24A";
const RECESS = "#3A3038";
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#F6E2B4", "#EDB9A2", "#FBF2DE", "#CFDDB8"],
  roofColour: "#CF5532",
  roofPitch: 0.42,
};
const BRIDGE: ArchBridge = {
  left: { x: -8, deckY: 142, waterY: 154 },
  right: { x: 420, deckY: 141, waterY: 192 },
  pierPositions: [-8, 18, 49, 86, 131, 186, 252, 330, 420],
  colour: "#A8906E",
  pierColour: "#967E62",
};

function drawStVitus(): SceneNode {
  const stone = "#9A8A7C";
  return translateNodes(createPoint(204, 96), [
    fillPath("M-22-20l2-9h44l6 9Z", "#6E9C98"),
    fillPath("M-26 0v-20h56l5 9V0Z", stone),
    drawPinnacles(createSteps(12, 34, 6), -10, 1.4, 17, shadeColour(stone)),
    drawOpenings(
      createRect(-16, -20, 46, 13),
      { columns: 9, shape: "pointed", heightRatio: 0.76 },
      RECESS,
    ),
    ...[-28, -20].flatMap((x) => [
      drawSquareTower(x, "0,-56 2.6,-37 3.6,-36 3.6,0", stone, 1),
      drawPinnacles([x - 3.2, x + 3.2], -33, 1.1, 9, stone),
      drawOpenings(
        createRect(x - 2.6, -35, 4, 24),
        { columns: 1, rows: 2, shape: "pointed", heightRatio: 0.75 },
        RECESS,
      ),
    ]),
    drawSquareTower(2, "5.4,-38 5.4,0", "#BBA688", 2.4),
    drawRoundTower(
      2,
      "0,-64 0.5,-57 2.2,-54 1.2,-52 1.4,-49 3,-48 2,-46 5,-43 5.6,-40 4.4,-38",
      VERDIGRIS,
    ),
    drawPinnacles([-3.4, 7.4], -37, 1.8, 8, VERDIGRIS),
    drawOpenings(
      createRect(-2, -36, 6, 26),
      { columns: 1, rows: 2, shape: "pointed", heightRatio: 0.75 },
      RECESS,
    ),
    ...drawCornices(2, "6.2,-37.5 6,-23", stone, 0.8),
  ]);
}

function drawCastle({ isSnowy }: ArtContext): SceneNode[] {
  return [
    drawStVitus(),
    fillPath("M96 95l3-5h62l2-3h92l4 6v3Z", isSnowy ? SNOW : "#B9553C"),
    fillPath("M96 95h66v-2h97v16H96Z", "#F4E4C6"),
    ...drawWindows(createRect(98, 96, 160, 10), {
      columns: 40,
      rows: 2,
      widthRatio: 0.36,
      heightRatio: 0.5,
      colour: "#8A7E82",
      litRatio: 0,
    }),
    strokePath("M130 95v14M162 93v16M222 93v16", CAST_SHADOW, 1.6),
  ];
}

/** A Týn tower, with two tiers of turrets around its spire. */
function drawTynTower(x: number): SceneNode[] {
  return [
    drawSquareTower(x, "0.2,30 0.5,42 5.6,74", SLATE, 1),
    strokePath(formatPath`M${x - 4} 60h8`, SLATE, 1.4),
    drawPinnacles([x - 4, x + 4], 61, 1.9, 12, SLATE),
    drawPinnacles([x - 6.6, x + 6.6], 76, 2.8, 17, SLATE),
    strokePath(
      formatPath`M${x} 33h.01M${x - 4} 49h.01M${x + 4} 49h.01M${x - 6.6} 59h.01M${x + 6.6} 59h.01`,
      GILT,
      1.3,
      ROUND_STROKE,
    ),
    drawSquareTower(x, "7.6,73 7.6,77 6.4,79 6.4,148", "#B8A084", 3),
    drawOpenings(
      createRect(x - 5, 80, 7, 34),
      { columns: 1, rows: 2, shape: "pointed", heightRatio: 0.66 },
      RECESS,
    ),
    ...drawCornices(x, "8,76.5 6.9,97", SANDSTONE, 0.8),
  ];
}

function drawTynChurch(): SceneNode[] {
  return [
    drawSquareTower(346, "0,76 8,98 8,148", "#9A846C", 8),
    fillCircle(createPoint(346, 91), 1.8, GILT),
    fillPath(createOpeningPath(createRect(343, 100, 6, 18), "pointed"), RECESS),
    ...[333, 359].flatMap(drawTynTower),
  ];
}

function drawBridgeTower({ isSnowy }: ArtContext): SceneNode[] {
  const x = 286;
  const gateway = createOpeningPath(createRect(273, 114, 18, 34), "pointed");
  return [
    strokePath("M280 28V17M290 28V17", SLATE, 0.6),
    strokePath("M280 20h.01M290 20h.01", GILT, 2, ROUND_STROKE),
    fillPath(
      "M279 26h12l5 34h-25Z",
      isSnowy ? "#D8E0EE" : lightenColour(SLATE, 0.12),
    ),
    fillPath("M291 26l12 34h-8Z", shadeColour(SLATE)),
    drawPinnacles([279, 284, 289], 52, 1.8, 5, "#232A3C"),
    drawSquareTower(x, "18,58 18,68 17,69 17,148", SANDSTONE, 10),
    drawOpenings(
      createRect(270, 59, 25, 8),
      { columns: 8, shape: "pointed", heightRatio: 0.76 },
      "#5E4C44",
    ),
    ...[268.4, 296, 303.6].flatMap((turretX) => [
      drawSquareTower(turretX, "0,41 2.8,57", SLATE),
      drawRoundTower(turretX, "2.3,57 2.3,67 0,71", SANDSTONE),
    ]),
    drawOpenings(
      createRect(271, 71, 23, 16),
      { columns: 4, shape: "pointed", widthRatio: 0.7, heightRatio: 0.86 },
      "#77604E",
    ),
    fillPath("M272 106q0-10 10.5-17q10.5 7 10.5 17Z", "#77604E"),
    ...[277, 282.5, 288].map((statueX) =>
      drawStatue(
        createPoint(statueX, 106),
        statueX === 282.5 ? 13 : 9,
        "#E2D0AC",
      ),
    ),
    strokePath("M272.5 110.6H294", "#D9B878", 2, {
      cap: "round",
      dash: [0.01, 3.3],
    }),
    drawOpenings(
      createRect(297, 74, 5, 54),
      {
        columns: 1,
        rows: 3,
        shape: "pointed",
        widthRatio: 0.4,
        heightRatio: 0.4,
      },
      RECESS,
    ),
    ...drawCornices(x, "17.6,69.5 17.6,88 17.6,107.5", SANDSTONE),
    fillPath(gateway, RECESS),
    markEmissive([fillPath(gateway, "#E89A40")]),
    strokePath(gateway, "#CDB48E", 1.3),
  ];
}

function drawStNicholas(): SceneNode[] {
  return [
    drawRoundTower(62, "0,86 1.6,91 1.6,97", VERDIGRIS),
    ...drawRibbedDome(createPoint(62, 106), 8, 10, VERDIGRIS),
    drawRoundTower(62, "8.6,106 8,108 8,130", "#F2E8D4"),
    drawOpenings(
      createRect(55, 108, 14, 10),
      { columns: 3, shape: "round" },
      "#7A7A90",
    ),
    drawSquareTower(77, "3.2,102 3.2,130", "#F2E8D4", 1),
    drawRoundTower(77, "0,86 1,95 3.6,99 3,102", VERDIGRIS),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const woodColour = FOLIAGE.cherry[context.season] ?? "#D4DCE8";
  return [
    fillPath(
      "M0 94q40-6 90 12H260q60 14 140 10v32H0Z",
      applyHaze(getGrassColour(context), 0.4),
    ),
    ...drawLeafMass(createPoint(16, 110), 40, 12, applyHaze(woodColour, 0.3)),
    markFloodlit(drawStNicholas()),
  ];
}

/** A robed saint with a gilded halo, or with a cross when `hasCross` is set. */
function drawSaint(base: Point, height: number, hasCross: boolean): SceneNode {
  const bronze = "#2C323C";
  return translateNodes(
    base,
    [
      drawSquareTower(0, "4.4,-8 4.4,-7 3.4,-6 3.6,-1 4.6,0", "#7C6C5C", 1.4),
      hasCross
        ? strokePath("M3.4-8 4.6-26M2-23l5 .4", GILT, 0.7)
        : strokeCircle(createPoint(0, -21.4), 2.7, GILT, 0.6),
      fillPath(
        "M-3.4-8q1.4-4 .4-7q-.4-3.6 2.2-4.4a1.5 1.7 0 1 1 1.6 0q2 .6 2.2 3l1.4.4-.2 1.2-1.8.4Q2-11 3.2-8Z",
        createCornerShading(lightenColour(bronze, 0.12), 0.4),
      ),
    ],
    height / 24,
  );
}

function drawSwan(x: number, y: number): SceneNode {
  return translateNodes(createPoint(x, y), [
    fillPath("M-5 0q-2-2-2-4.4q3 2 6 .6q3 0 4.6 1.4L5 0Z", WHITE),
    strokePath("M4-.8q1.4-1.6-.2-4t1.4-2", WHITE, 1.1, ROUND_STROKE),
    strokePath("M5.7-6.5l1 .7", "#F0802A", 0.7),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const woodColour = FOLIAGE.cherry[context.season];
  const piers = BRIDGE.pierPositions
    .slice(1, -1)
    .map((x) => getBridgeSection(BRIDGE, x));
  return [
    ...(woodColour
      ? drawLeafMass(createPoint(180, 113), 86, 8, woodColour)
      : drawLeafMass(createPoint(180, 113), 86, 8, "#9AA4BA")),
    ...drawRoofscape(
      {
        from: createPoint(-4, 126),
        to: createPoint(252, 123),
        houseWidth: 13,
        wallHeight: 20,
        haze: 0.18,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(-8, 137),
        to: createPoint(252, 135),
        houseWidth: 17,
        wallHeight: 12,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(304, 126),
        to: createPoint(400, 120),
        houseWidth: 21,
        wallHeight: 28,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawTree(createPoint(388, 150), 52, FOLIAGE.maple, context),
    ...drawFigures(
      [158, 204, 208, 236, 281, 285, 312, 350, 356],
      144,
      10,
      context,
    ),
    markFloodlit(drawArchBridge(BRIDGE)),
    markFloodlit(
      piers.map(({ top, height }, index) =>
        drawSaint(top, height * 0.72, index % 2 === 1),
      ),
    ),
    ...[108, 160, 220, 372].flatMap((x) =>
      drawStreetLamp(createPoint(x, 142), 8 + x * 0.05),
    ),
    drawSwan(98, 180),
    drawSwan(116, 184),
    drawSwan(44, 174),
    drawBirds(createRect(226, 44, 34, 16), 4),
  ];
}

export const pragueFace = defineCity({
  focusX: 272,
  horizonY: 112,
  groundY: WATER_Y,
  waterColour: "#3E7C94",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    fillPath(
      "M96 108H259q8 6 11 14v26H40q30-8 56-40Z",
      applyHaze(getGrassColour(context), 0.4),
    ),
    markFloodlit([
      ...drawCastle(context),
      ...drawTynChurch(),
      ...drawBridgeTower(context),
    ]),
  ],
  drawForeground,
});
