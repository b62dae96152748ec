/** Washington across the water: the Capitol, the obelisk and the Jefferson Memorial among cherry trees. */
import type { Season } from "../../core/astronomy/season";
import { createPoint, createRect, toRadians } from "../primitives/geometry";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { SceneNode } from "../scene";
import {
  createDomePath,
  drawLampGlow,
  drawStreetLamp,
} from "./parts/architecture";
import type { BoughGrowth } from "./parts/boughs";
import { drawBough } from "./parts/boughs";
import { drawFigures, drawStatue } from "./parts/figures";
import { drawFirework } from "./parts/fireworks";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawNationalFlag } from "./parts/nationalFlags";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { applyHaze, createRoundShading, SNOW } from "./parts/shading";
import { drawFestiveTree } from "./parts/streetLife";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 150;
const MARBLE = "#FAF6EC";
const RECESS = "#7C809C";
const BOUGH_GROWTH: Record<Season, BoughGrowth | null> = {
  spring: { shape: "blossom", colour: "#F8B4CC" },
  summer: { shape: "leaf", colour: "#4A9A50" },
  autumn: { shape: "leaf", colour: "#E0702E" },
  winter: null,
};

/** Columns round a drum, which crowd together towards its edges. */
function drawPeristyle(
  radius: number,
  top: number,
  height: number,
  count: number,
): SceneNode[] {
  const columns = createSteps(-84, 84, count).map(
    (degrees) =>
      formatPath`M${radius * Math.sin(toRadians(degrees))} ${top}v${height}`,
  );
  const recess = createRect(-radius, top, radius * 2, height);
  return [
    fillRect(recess, RECESS),
    markEmissive([fillRect(recess, "#B8682E")]),
    strokePath(
      columns.join(""),
      createRoundShading(MARBLE, 0, radius),
      (radius / count) * 1.35,
    ),
  ];
}

function drawPortico(
  halfWidth: number,
  top: number,
  height: number,
  columnCount: number,
): SceneNode[] {
  return [
    fillRect(createRect(-halfWidth, top, halfWidth * 2, height), RECESS),
    markEmissive([
      fillRect(createRect(-halfWidth, top, halfWidth * 2, height), "#B8682E"),
    ]),
    ...drawColumns(
      createRect(-halfWidth, top, halfWidth * 2, height),
      columnCount,
      halfWidth / columnCount,
      MARBLE,
    ),
    fillPath(
      formatPath`M${-halfWidth - 1.5} ${top}v-2.5L0 ${top - 2.5 - halfWidth * 0.36}L${halfWidth + 1.5} ${top - 2.5}v2.5Z`,
      MARBLE,
    ),
    fillPath(
      formatPath`M${3 - halfWidth} ${top - 2.8}L0 ${top - 1.4 - halfWidth * 0.34}L${halfWidth - 3} ${top - 2.8}Z`,
      "#C4C2CC",
    ),
  ];
}

function drawCapitolDome(): SceneNode[] {
  return [
    drawStatue(createPoint(0, -113), 13, "#4E6460"),
    drawRoundTower(0, "1.5,-115 4.4,-112 4.4,-110.5", MARBLE),
    ...drawPeristyle(3.8, -110.5, 7, 5),
    ...drawRibbedDome(createPoint(0, -78), 20, 25, MARBLE, "#B0B0C4"),
    drawRoundTower(0, "6,-104 6,-101", MARBLE),
    strokePath("M-15-84.5q15-2 30 0", RECESS, 1.6, {
      cap: "round",
      dash: [0.01, 4.2],
    }),
    drawRoundTower(
      0,
      "20.5,-79 21,-73 22.5,-73 22.5,-62 27,-62 27,-43 29,-43 29,-32",
      MARBLE,
    ),
    strokePath("M-20-76h40", "#B0B0C4", 2.6, { dash: [0.9, 1.6] }),
    ...drawLitArcade(createRect(-21, -73, 42, 11), {
      columns: 11,
      shape: "round",
      widthRatio: 0.45,
      colour: RECESS,
    }),
    ...drawPeristyle(26, -58, 14, 15),
    ...drawCornices(0, "21.5,-79 23.5,-73 28,-61 29.5,-43", MARBLE),
  ];
}

function drawCapitol({ isSnowy }: ArtContext): SceneNode[] {
  return [
    ...drawCapitolDome(),
    fillPath("M-84-28h168V0H-84Z", "#E8E4DE"),
    fillPath("M-42-33h84V0h-84ZM-86-31h32V0h-32ZM54-31h32V0H54Z", MARBLE),
    fillPath("M42-28h5V0h-5ZM-54-28h4V0h-4Z", CAST_SHADOW),
    strokePath("M-83-23H84M-83-14H84M-83-5H84", RECESS, 4.8, {
      dash: [1.7, 3.1],
    }),
    ...drawCornices(0, "42.5,-32 86,-9", isSnowy ? SNOW : MARBLE),
    ...drawPortico(20, -28, 18, 8),
    ...[-70, 70].map((x) =>
      translateNodes(createPoint(x, 0), drawPortico(13, -27, 17, 6)),
    ),
    drawSquareTower(0, "20,-9 28,2", "#E4DED4", 18),
    strokePath("M-21-6.5h42M-23-4h46M-25-1.5h50", "#A8A6B8", 0.5),
  ];
}

function drawObelisk(): SceneNode[] {
  return [
    markFloodlit([
      drawSquareTower(0, "0,-128 4.6,-117 7.2,0", "#F6EEDC", 1.6),
      fillPath("M-6.4-36H6.4L7.2 0H-7.2Z", "#8A7A6020"),
      strokePath("M-2.6-119h1M-.6-119h1", "#50546C", 1),
    ]),
    drawLampGlow(createPoint(-1, -121), 0.6, "#FF3A2A"),
    ...[-13, 10].map((x) =>
      drawNationalFlag("unitedStates", createPoint(x, -11), 30, 0.36),
    ),
  ];
}

function drawJeffersonMemorial(): SceneNode[] {
  return [
    fillPath(
      createDomePath(createPoint(0, -31), 22, 14),
      createRoundShading(MARBLE, 0, 22),
    ),
    drawRoundTower(0, "23,-33 23,-31 26,-31 26,-27 30,-27 30,-23", MARBLE),
    ...drawPeristyle(29, -23, 17, 14),
    ...drawPortico(16, -22, 16, 8),
    drawSquareTower(0, "32,-6 32,-4 36,-4 36,-2 40,-2 40,1", "#EAE4D8", 26),
  ];
}

function drawPaddleBoat(): SceneNode[] {
  return [
    strokePath("M-11 1h22", "#FFFFFF90", 0.6, ROUND_STROKE),
    strokePath("M-3-3v-2.5", "#D6452F", 2.6, ROUND_STROKE),
    strokePath("M2-3v-2.5", "#F0B93A", 2.6, ROUND_STROKE),
    strokePath("M-3-8h.01M2-8h.01", "#33303C", 2, ROUND_STROKE),
    fillPath("M-8-3.5H9L7 0H-7Z", "#3C8CDC"),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    drawHills(
      [
        [0, 126],
        [30, 118],
        [70, 130],
        [130, 120],
        [170, 130],
        [230, 124],
        [340, 128],
        [380, 116],
        [400, 122],
      ],
      WATER_Y,
      applyHaze(FOLIAGE.evergreen[context.season], 0.55),
    ),
    ...drawTreeLine(
      createRect(0, 130, 400, 7),
      8,
      applyHaze(FOLIAGE.cherry[context.season] ?? "#8C8490", 0.3),
    ),
    fillRect(createRect(0, 138, 400, 12), getGrassColour(context)),
    ...(context.season === "summer"
      ? [
          drawFirework(createPoint(222, 40), 18, "#FF6A6A"),
          drawFirework(createPoint(246, 20), 12, "#8CB8FF"),
        ]
      : []),
  ];
}

function drawLandmarks(context: ArtContext): SceneNode[] {
  return [
    fillPath(
      "M184 150v-8.5h16V150ZM202 150v-9H382v9ZM34 150v-4h84v4Z",
      getGrassColour(context),
    ),
    translateNodes(createPoint(192, 142), drawObelisk()),
    strokePath("M0 149H400", "#D8D0C0", 2),
    markFloodlit([
      translateNodes(createPoint(292, 141), drawCapitol(context), 1, 1.04),
      translateNodes(createPoint(76, 146), drawJeffersonMemorial(), 1.05),
    ]),
    drawNationalFlag("unitedStates", createPoint(362, 94), 21, 0.6),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...[
      [24, 28],
      [130, 30],
      [160, 25],
      [214, 22],
      [340, 18],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 149), height, FOLIAGE.cherry, context),
    ),
    ...(context.isSnowy
      ? [drawFestiveTree(266, 149, 0.6)]
      : [
          translateNodes(createPoint(168, 170), drawPaddleBoat()),
          translateNodes(createPoint(262, 164), drawPaddleBoat(), -0.8),
        ]),
    fillPath("M250 190q60-18 150-18v18Z", "#DCD0BC"),
    fillPath("M310 190q40-10 90-10v10Z", getGrassColour(context)),
    strokePath("M250 185q60-18 150-18", "#34404A", 0.6),
    strokePath("M250 187.5q60-18 150-18", "#34404A", 5, { dash: [0.6, 7] }),
    ...drawFigures([318, 325, 352], 183, 13, context),
    ...drawStreetLamp(createPoint(338, 182), 30),
    fillPath("M0 178q50 0 84 12H0Z", getGrassColour(context)),
    ...drawTree(createPoint(22, 188), 46, FOLIAGE.cherry, context),
    ...drawTree(createPoint(388, 188), 50, FOLIAGE.cherry, context),
    drawBough(
      createPoint(402, 30),
      1.12,
      BOUGH_GROWTH[context.season],
      context.isSnowy,
    ),
    ...(context.season === "spring"
      ? [
          drawSpeckles(createRect(120, 156, 200, 26), {
            colour: "#FCD0E0",
            count: 60,
            width: 1.1,
            seed: 2,
          }),
        ]
      : []),
  ];
}

export const washingtonFace = defineCity({
  focusX: 272,
  horizonY: 124,
  groundY: WATER_Y,
  waterColour: "#4A88B8",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks,
  drawForeground,
});
