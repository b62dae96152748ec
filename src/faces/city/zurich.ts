/** Zurich up the Limmat: the Grossmünster, the Fraumünster and St Peter's clock, with a tram, the lake and the Alps. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import {
  fillPath,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import type { Point, SceneNode } from "../scene";
import type { ArchBridge } from "./parts/archBridge";
import {
  createBridgeArchPath,
  drawArchBridge,
  getBridgeSection,
} from "./parts/archBridge";
import { createOpeningPath, drawStreetLamp } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawFigures } from "./parts/figures";
import {
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRibbedDome,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { applyHaze, shadeColour, SNOW } from "./parts/shading";
import { drawSteamer } from "./parts/steamer";
import { drawStringLights } from "./parts/streetLife";
import { drawHills, drawMountainRange } from "./parts/terrain";
import { drawTerrace } from "./parts/townhouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 132;
const SANDSTONE = "#DCCBA8";
const COPPER = "#48B09A";
const GILT = "#F0C040";
const RECESS = "#4C4658";
const TRAM_BLUE = "#1A62C4";
const BRIDGE: ArchBridge = {
  left: { x: -6, deckY: 152, waterY: 168 },
  right: { x: 410, deckY: 160, waterY: 188 },
  pierPositions: [-6, 48, 108, 174, 246, 324, 410],
  colour: "#C8C0B0",
  pierColour: "#DCD4C4",
};

function drawBackdrop(context: ArtContext): SceneNode[] {
  const snowLineY = { spring: 90, summer: 80, autumn: 86, winter: 96 }[
    context.season
  ];
  return [
    ...drawMountainRange(
      [
        [0, 98],
        [22, 84],
        [48, 96],
        [76, 82],
        [104, 94],
        [138, 82],
        [158, 88],
        [184, 62],
        [204, 76],
        [232, 50],
        [254, 72],
        [270, 64],
        [306, 80],
        [352, 52],
        [376, 72],
        [400, 62],
      ],
      { baseY: 128, colour: "#6480B8", footHaze: 0.35, snowLineY },
    ),
    drawHills(
      [
        [0, 108],
        [70, 112],
        [150, 124],
        [230, 128],
        [300, 108],
        [400, 96],
      ],
      WATER_Y,
      applyHaze(getGrassColour(context), 0.3),
      0.2,
    ),
    drawStringLights("M120 130H280", 3, 0.7),
  ];
}

function drawGrossmunsterTower(x: number): SceneNode {
  return translateNodes(createPoint(x, 0), [
    strokePath("M0 10v10", GILT, 0.7),
    fillPath("M-2.4 21l-1-4.4 2 1.4L0 15l1.4 3 2-1.4-1 4.4Z", GILT),
    ...drawRibbedDome(createPoint(0, 38), 9, 18, "#7A8288", "#D8D0B8"),
    drawSquareTower(0, "9.4,38 9.4,58", SANDSTONE, 4.4),
    drawPinnacles([-8, -3, 3, 8], 40, 2, 6, SANDSTONE),
    ...drawLitArcade(createRect(-8.6, 42, 17.2, 14), {
      columns: 3,
      shape: "pointed",
      heightRatio: 0.9,
      colour: RECESS,
    }),
    drawSquareTower(0, "11.4,58 11.4,146", SANDSTONE, 6),
    strokePath("M-12 56.6h24", SANDSTONE, 2.6, { dash: [0.7, 0.9] }),
    ...drawLitArcade(createRect(-9.4, 61, 14, 34), {
      columns: 2,
      rows: 2,
      shape: "round",
      heightRatio: 0.68,
      colour: RECESS,
    }),
    drawOpenings(
      createRect(-9.4, 98, 14, 12),
      { columns: 3, shape: "round" },
      shadeColour(SANDSTONE),
    ),
    strokePath("M8.7 64v44", RECESS, 1.6, { dash: [11, 6] }),
    ...drawCornices(0, "10.4,40 12.4,58 12,78 12,96 12,113", SANDSTONE),
  ]);
}

function drawGrossmunster({ isSnowy }: ArtContext): SceneNode[] {
  const roofColour = isSnowy ? SNOW : "#9A523C";
  return [
    drawSquareTower(362, "0,56 1.8,82 2.4,94", "#8A4A3A"),
    fillPath("M324 88h54l10 18h-64Z", roofColour),
    fillPath("M324 106h62v40h-62Z", shadeColour(SANDSTONE, 0.2)),
    drawOpenings(
      createRect(338, 108, 46, 12),
      { columns: 5, shape: "round", widthRatio: 0.36 },
      RECESS,
    ),
    fillPath("M296 96l11-9 11 9v50h-22Z", shadeColour(SANDSTONE, 0.14)),
    fillPath(createOpeningPath(createRect(303.6, 100, 7, 18)), RECESS),
    ...[289, 325].map(drawGrossmunsterTower),
  ];
}

function drawFraumunster({ isSnowy }: ArtContext): SceneNode[] {
  return [
    strokePath("M204 16v8", GILT, 0.7),
    drawSquareTower(204, "0.2,21 3.6,62 8.4,82", COPPER, 1),
    drawSquareTower(204, "8,82 8,146", "#E8DEC8", 4.4),
    fillPath("M196 83l6.2-13 6.2 13Z", "#E8DEC8"),
    strokePath("M195.4 83l6.8-14 6.8 14", COPPER, 1),
    ...drawTowerClock(createPoint(202.2, 88), 4, GILT),
    drawOpenings(
      createRect(197, 97, 10.4, 30),
      { columns: 2, rows: 2, shape: "pointed", heightRatio: 0.75 },
      RECESS,
    ),
    fillPath("M164 120l5-13h27v13Z", isSnowy ? SNOW : "#A85A40"),
    fillPath("M165 120h31v26h-31Z", "#E8DEC8"),
    ...drawLitArcade(createRect(167, 122, 28, 20), {
      columns: 4,
      shape: "pointed",
      widthRatio: 0.4,
      heightRatio: 0.8,
      colour: RECESS,
    }),
  ];
}

function drawStPeter(): SceneNode[] {
  return [
    drawSquareTower(112, "0.2,79 4,94 11.4,103", "#6A4A40", 4),
    drawSquareTower(112, "10.4,103 10.4,148", "#E8DEC8", 7.4),
    ...drawTowerClock(createPoint(110.6, 113), 6.8, "#E8DEC8"),
    strokeCircle(createPoint(110.6, 113), 7, GILT, 0.8),
  ];
}

function drawGuildHouses(context: ArtContext): SceneNode[] {
  const style = { roofColour: "#A0523A", bayWidth: 6.4, storeyHeight: 8.4 };
  return [
    ...drawTerrace(
      createPoint(0, 152),
      [
        [26, 30, "dormered", "#E8C8A0"],
        [22, 34, "gable", "#A8C4CC"],
        [28, 26, "dormered", "#F2E8D4"],
        [24, 22, "dormered", "#E0A490"],
        [30, 16, "dormered", "#F0D488"],
        [28, 19, "dormered", "#C8D4B4"],
      ],
      style,
      context,
    ),
    ...drawTerrace(
      createPoint(272, 160),
      [
        [28, 24, "dormered", "#F2E8D4"],
        [24, 27, "dormered", "#E8B4A0"],
        [24, 30, "gable", "#F0D488"],
        [28, 28, "dormered", "#B8CCD4"],
        [26, 34, "gable", "#F2E8D4"],
      ],
      style,
      context,
    ),
    fillPath("M0 146H214l4 8H0Z", "#A8A094"),
  ];
}

function drawTram(): SceneNode {
  return translateNodes(createPoint(262, 157.6), [
    strokePath("M8-16l6-4-5-3M-47 0v-24m0 1H52m0-1V2", "#2A2C38", 0.6),
    markFloodlit([
      fillPath("M-42 0q-1-15 6-16h72q6 1 6 16Z", WHITE),
      fillPath("M-42.2-5.6h84.2V0h-84ZM-39-14.6l3-1.8h72l3 1.8Z", TRAM_BLUE),
    ]),
    strokePath("M-39-10.4H40", "#22324A", 5.6, { dash: [5.4, 1.2] }),
    markEmissive([
      strokePath("M-39-10.4H40", "#FFB84E", 5.6, { dash: [5.4, 1.2] }),
    ]),
    strokePath("M-13.2-16V0M13.2-16V0", "#5A6070", 1.4),
  ]);
}

function drawSwissFlag(top: Point): SceneNode {
  return translateNodes(top, [
    strokePath("M0-1v52", "#ECE8E0", 0.7),
    markFloodlit([
      fillPath("M0 0q4-1.4 8 0t8 0v15q-4 1.4-8 0t-8 0Z", "#E2242A"),
      strokePath("M8 2.7v9.6M3.2 7.5h9.6", WHITE, 3),
    ]),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    drawSailboat(createPoint(232, 138), 0.8, "#E2242A"),
    drawSailboat(createPoint(250, 135), 0.5),
    ...[
      [160, 152],
      [190, 154],
      [392, 162],
    ].flatMap(([x, y]) =>
      drawTree(createPoint(x, y), 30, FOLIAGE.cherry, context),
    ),
    ...drawTree(createPoint(270, 158), 38, FOLIAGE.cherry, context),
    drawSwissFlag(createPoint(346, 108)),
    drawTram(),
    ...drawFigures([70, 76, 134], 155, 12, context),
    ...drawArchBridge(BRIDGE),
    markEmissive([strokePath(createBridgeArchPath(BRIDGE), "#FFC86A70", 2.4)]),
    ...[48, 108, 174, 380].flatMap((x) =>
      drawStreetLamp(getBridgeSection(BRIDGE, x).top, 20),
    ),
    drawSteamer(createPoint(96, 186), 0.72, {
      hullColour: WHITE,
      funnelColour: "#E8C890",
      stripeColour: TRAM_BLUE,
    }),
  ];
}

export const zurichFace = defineCity({
  focusX: 274,
  horizonY: 84,
  groundY: WATER_Y,
  waterColour: "#1C9CB4",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit([
      ...drawStPeter(),
      ...drawFraumunster(context),
      ...drawGrossmunster(context),
    ]),
  ],
  drawForeground: (context) => [
    ...drawGuildHouses(context),
    ...drawForeground(context),
  ],
});
