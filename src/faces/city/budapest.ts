/** Budapest from the Buda bank: Parliament across the Danube, with the Chain Bridge and one of its lions. */
import type { Season } from "../../core/astronomy/season";
import { WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import {
  clipNodes,
  fillPath,
  fillPathWithHoles,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import { createOpeningPath, drawStreetLamp } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import type { BoughGrowth } from "./parts/boughs";
import { drawBough } from "./parts/boughs";
import { drawBirds, drawFigures } from "./parts/figures";
import {
  createSteps,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const WATER_Y = 140;
const LIMESTONE = "#F4E8D0";
const ROOF = "#A2443C";
const RECESS = "#6A5A66";
const BRIDGE_STONE = "#CDBB9C";
const BOUGH_GROWTH: Record<Season, BoughGrowth | null> = {
  spring: { shape: "blossom", colour: "#F8C8D8" },
  summer: { shape: "leaf", colour: "#4A9A50" },
  autumn: { shape: "leaf", colour: "#E8962A" },
  winter: null,
};
const CHAIN = "#3F6660";
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#F2E2BE", "#E2BFA2", "#EDE6DA"],
  roofColour: "#A8604C",
  roofPitch: 0.24,
};

function drawGothicWindows(
  frame: Rect,
  columns: number,
  rows: number,
): SceneNode[] {
  return drawLitArcade(frame, {
    columns,
    rows,
    shape: "pointed",
    widthRatio: 0.54,
    heightRatio: 0.76,
    colour: RECESS,
  });
}

function drawDome(): SceneNode[] {
  const dome = "M-17-66C-17-82-7-90 0-96C7-90 17-82 17-66Z";
  return [
    fillPath(dome, createRoundShading(ROOF, 0, 17)),
    strokePath(
      `${dome}M-11-66Q-11-84 0-96Q11-84 11-66M-4-66Q-4-84 0-96Q4-84 4-66`,
      LIMESTONE,
      0.7,
    ),
    drawRoundTower(0, "0,-118 0.6,-108 2,-101 3,-100 2,-99 2.4,-93", LIMESTONE),
    drawRoundTower(0, "18,-67 18,-50 21,-48 21,-30", LIMESTONE),
    drawPinnacles([-18, -11, -4, 4, 11, 18], -62, 1.8, 13, LIMESTONE),
    ...drawGothicWindows(createRect(-17, -65, 34, 15), 5, 1),
    ...drawGothicWindows(createRect(-20, -48, 40, 7), 12, 1),
    ...drawCornices(0, "19,-65.5 21.6,-49", LIMESTONE, 0.8),
  ];
}

/** One wing, from the central block to the end pavilion. `side` is -1 for the left wing. */
function drawWing(side: number, roofColour: Colour): SceneNode[] {
  const [chamberX, endX, spireX] = [58, 94, 26].map((x) => x * side);
  return [
    drawSquareTower(chamberX, "11,-53 16,-40", roofColour, 8),
    strokePath(formatPath`M${chamberX - 11} -54h22`, "#4A4450", 1.6, {
      dash: [0.4, 0.9],
    }),
    drawSquareTower(chamberX, "16,-41 16,-26", LIMESTONE, 12),
    drawPinnacles(
      [-16, -9, 9, 16].map((offset) => chamberX + offset),
      -38,
      2.2,
      20,
      LIMESTONE,
    ),
    ...drawGothicWindows(createRect(chamberX - 14, -41, 28, 8), 7, 1),
    drawSquareTower(side * 60, "40,-33 42,-26", roofColour, 42),
    drawSquareTower(side * 60, "42,-26 42,0", LIMESTONE, 42),
    drawPinnacles(
      createSteps(side * 30, side * 84, 11),
      -25,
      1.2,
      9,
      LIMESTONE,
    ),
    ...drawGothicWindows(createRect(side * 57 - 27, -24, 54, 20), 10, 2),
    ...drawCornices(side * 60, "42,-25.5 42,-14", LIMESTONE, 0.7),
    drawSquareTower(endX, "4,-42 9,-30", roofColour, 3),
    drawSquareTower(endX, "9.5,-30 9.5,0", LIMESTONE, 6),
    drawPinnacles([endX - 9, endX + 9], -28, 2, 15, LIMESTONE),
    ...drawGothicWindows(createRect(endX - 8, -28, 14, 24), 3, 2),
    drawSquareTower(spireX, "0,-85 3,-61 4.2,-60 4.2,0", LIMESTONE, 1),
    drawPinnacles([spireX - 4, spireX + 4], -56, 1.3, 12, LIMESTONE),
    ...drawGothicWindows(createRect(spireX - 3.4, -58, 5, 52), 1, 4),
  ];
}

function drawParliament({ isSnowy }: ArtContext): SceneNode {
  const roofColour = isSnowy ? SNOW : ROOF;
  return translateNodes(createPoint(292, WATER_Y - 3), [
    ...drawDome(),
    drawSquareTower(0, "18,-41 22,-32", roofColour, 16),
    drawSquareTower(0, "22,-32 22,0", LIMESTONE, 22),
    drawPinnacles(createSteps(-18, 18, 7), -31, 2.6, 7, LIMESTONE),
    ...drawLitArcade(createRect(-21, -30, 42, 26), {
      columns: 7,
      rows: 2,
      shape: "pointed",
      widthRatio: 0.66,
      heightRatio: 0.82,
      colour: RECESS,
    }),
    ...[-1, 1].flatMap((side) => drawWing(side, roofColour)),
    fillPath("M-110 3v-5h220v5Z", "#C9B89E"),
  ]);
}

/** A triumphal-arch pier of the bridge. The origin is at the deck. */
function drawBridgePier(position: Point, scale: number): SceneNode {
  return translateNodes(
    position,
    [
      fillPathWithHoles(
        createOpeningPath(createRect(-10, -34, 15, 34)) +
          createOpeningPath(createRect(-5.4, -30, 9, 30)),
        "#6E6468",
      ),
      fillPathWithHoles(
        `M-15 0v-48h30V0Z${createOpeningPath(createRect(-9, -33, 12, 33))}`,
        createCornerShading(BRIDGE_STONE, 9),
      ),
      strokePath(
        "M-15-5h6m12 0h12M-15-10h6m12 0h12M-15-15h6m12 0h12M-15-20h6m12 0h12",
        "#8A7C6C80",
        0.4,
      ),
      strokePath("M-10.6-27a7.6 7.6 0 0 1 15.2 0", "#EADDC2", 2.6, {
        dash: [1.9, 0.4],
      }),
      drawSquareTower(0, "13,-54 13,-50 17,-49 15,-45", BRIDGE_STONE, 9),
      strokePath("M-15-45h30", "#7A6C60", 1.4, { dash: [0.9, 1.1] }),
      ...drawCornices(0, "18,-48.5 16,-41 16,2", BRIDGE_STONE, 1.4),
      drawSquareTower(
        0,
        "15,3 16,17 19,18 19,24",
        shadeColour(BRIDGE_STONE, 0.12),
        9,
      ),
    ],
    scale,
  );
}

function drawChainBridge(): SceneNode[] {
  const chain = "M-6 138Q26 130 50 106H66Q128 176 180 100H206Q250 152 336 168";
  const deck = "M-6 143 400 178";
  return [
    clipNodes(`${chain}V172L-6 143Z`, [
      strokePath("M0 136H336", CHAIN, 76, { dash: [0.45, 4] }),
    ]),
    strokePath(chain, CHAIN, 1.8),
    translateNodes(createPoint(0, 2.6), [strokePath(chain, CHAIN, 0.9)]),
    strokePath(deck, shadeColour(CHAIN), 5),
    strokePath("M-6 142.5 400 177.5", "#9DBAB0", 2.4, { dash: [0.6, 1.6] }),
    drawStringLights(chain, 4, 1.3),
    drawStringLights("M-6 146 400 181", 6, 1),
    markFloodlit([
      drawBridgePier(createPoint(58, 148), 0.95),
      drawBridgePier(createPoint(193, 159), 1.36),
    ]),
  ];
}

function drawLion({ isSnowy }: ArtContext): SceneNode {
  const stone = "#DDD2BE";
  return translateNodes(createPoint(362, 170), [
    drawSquareTower(0, "29,0 29,3 26,4 26,22", BRIDGE_STONE, 17),
    ...drawCornices(0, "30,0.6", isSnowy ? SNOW : BRIDGE_STONE, 1.8),
    fillPath("M-27 0q0-3.4 4-3.4h7L-8-14q10 3 18 1.6Q24-14 24 0Z", stone),
    strokePath(
      "M22-2q6 0 5-6M8-1q-3-8 6-9M0-1h14",
      shadeColour(stone, 0.3),
      0.9,
      ROUND_STROKE,
    ),
    fillPath(
      "M-16-24q8-3 11 4q4 3 2 7q1 4-3 6q-1 4-5 3q-4 1-5-3q-4-3-3-8Z",
      shadeColour(stone, 0.24),
    ),
    strokePath(
      "M-11-22q4 3 3 7M-12-15q3 3 1 8M-7-14q2 3 0 5",
      stone,
      0.6,
      ROUND_STROKE,
    ),
    fillPath(
      "M-14-22q-5-1-6 3l-3.4 1.6v3l3 .4-2 1.4q5 2 8-2q2-4 .4-7.4Z",
      stone,
    ),
    strokePath("M-18.6-19h1M-23-17h.4", "#4A4450", 0.8, ROUND_STROKE),
  ]);
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const stone = applyHaze("#DDD0BA", 0.3);
  return [
    fillPath(
      "M0 102q40-8 90 6t130 10H400v22H0Z",
      applyHaze(getGrassColour(context), 0.62),
    ),
    markFloodlit([
      drawRoundTower(122, "0,82 1.4,88 1.4,93", stone),
      ...drawRibbedDome(createPoint(122, 103), 7.6, 11, "#8CA4AC"),
      drawRoundTower(122, "8,103 8,128", stone),
      drawOpenings(
        createRect(115, 104, 14, 9),
        { columns: 4, shape: "round" },
        "#8890A8",
      ),
      ...[106, 138].map((x) =>
        drawSquareTower(x, "0,94 2.8,102 3,128", stone, 1),
      ),
    ]),
    ...drawRoofscape(
      {
        from: createPoint(-4, 122),
        to: createPoint(400, 122),
        houseWidth: 16,
        wallHeight: 22,
        haze: 0.25,
      },
      ROOFSCAPE,
      context,
    ),
    ...[90, 156].flatMap((x) =>
      drawTree(createPoint(x, 140), 22, FOLIAGE.cherry, context),
    ),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const iceFloes =
    "M20 170l14-2 9 3-15 2ZM84 180l18-3 12 4-20 3ZM240 182l16-2 9 3-16 2ZM270 148l14-1 7 2-14 1Z";
  return [
    ...(context.isSnowy
      ? [fillPath(iceFloes, SNOW)]
      : [drawSailboat(createPoint(116, 183), 0.9, "#D2452F")]),
    strokePath("M34 171h48", "#FFFFFF90", 0.9, { dash: [14, 2, 6, 3] }),
    fillPath("M0 178q26 2 44 12H0Z", getGrassColour(context)),
    fillPath("M280 190l14-17 106-5v22Z", shadeColour(BRIDGE_STONE, 0.2)),
    strokePath(
      "M280 190l14-17 106-5",
      context.isSnowy ? SNOW : BRIDGE_STONE,
      2,
    ),
    ...drawStreetLamp(createPoint(322, 186), 40),
    ...drawFigures([304, 311], 189, 15, context),
    markFloodlit([drawLion(context)]),
    ...drawTree(createPoint(8, 186), 50, FOLIAGE.maple, context),
    drawBough(
      createPoint(402, 26),
      0.95,
      BOUGH_GROWTH[context.season],
      context.isSnowy,
    ),
    drawBirds(createRect(200, 50, 44, 18), 5, WHITE),
  ];
}

export const budapestFace = defineCity({
  focusX: 262,
  horizonY: 116,
  groundY: WATER_Y,
  waterColour: "#2E70A8",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit([drawParliament(context)]),
    ...[244, 342].flatMap((x) =>
      drawTree(createPoint(x, 139), 24, FOLIAGE.cherry, context),
    ),
    ...drawChainBridge(),
  ],
  drawForeground,
});
