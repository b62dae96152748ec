/** Sydney from the Botanic Garden: the Opera House before the Harbour Bridge, with a ferry on the water. */
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  interpolate,
} from "../primitives/geometry";
import { createLinearGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createLinePath, formatPath } from "../primitives/paths";
import type { Point, SceneNode } from "../scene";
import {
  createOpeningPath,
  createProfilePath,
  drawOfficeBlock,
  drawStreetLamp,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import {
  drawLeafMass,
  drawTree,
  FOLIAGE,
  getGrassColour,
} from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

/** A roof shell: the x of its foot, its tip, and the point where its ridge meets the next shell. */
type Shell = [footX: number, tip: Point, heel: Point];

const WATER_Y = 142;
const PODIUM_Y = 129;
const BRIDGE = { left: 226, right: 382, deckY: 108 };
const STEEL = "#4A5A6B";
const SANDSTONE = "#D2A97C";

function drawCityCentre(): SceneNode[] {
  const towers: [x: number, top: number, width: number, colour: string][] = [
    [-2, 100, 15, "#8FA9BF"],
    [24, 92, 14, "#7F9DB8"],
    [56, 98, 16, "#B7BFC6"],
    [88, 90, 13, "#86A6C0"],
    [118, 108, 14, "#A9B6C2"],
    [10, 110, 18, "#D8CDBB"],
    [38, 104, 15, "#6E93B3"],
    [70, 113, 20, "#C9B79E"],
    [100, 116, 17, "#E0D8C8"],
    [130, 123, 20, "#C8AE8C"],
  ];
  return towers.flatMap(([x, top, width, colour]) =>
    drawOfficeBlock(
      createRect(x, top, width, WATER_Y - top),
      applyHaze(colour, 0.15),
    ),
  );
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const woodColour = FOLIAGE.evergreen[context.season];
  return [
    fillPath(
      "M130 142V132q50-9 110-5t90-5q40-7 70-9V142Z",
      applyHaze(woodColour, 0.62),
    ),
    ...[
      [312, 119, 9],
      [323, 114, 8],
      [356, 117, 10],
      [390, 104, 10],
    ].flatMap(([x, top, width]) =>
      drawOfficeBlock(createRect(x, top, width, 136 - top), "#C3D0DA"),
    ),
    ...drawLeafMass(createPoint(360, 138), 48, 7, applyHaze(woodColour, 0.35)),
    ...drawCityCentre(),
    ...drawLeafMass(createPoint(70, 139), 80, 6, applyHaze(woodColour, 0.15)),
  ];
}

function drawPylon(x: number): SceneNode[] {
  return [
    fillPath(
      createProfilePath(x, [
        [3.6, 83],
        [3.6, 85],
        [4.8, 85],
        [4.8, 88],
        [5.4, 88],
        [6.2, 108],
        [7.6, WATER_Y],
      ]),
      createCornerShading("#D8C6A6", x + 2.4),
    ),
    fillPath(
      createOpeningPath(createRect(x - 2.8, 98, 3.4, 9)) +
        "M" +
        (x - 3) +
        " 90h4v1.2h-4Z",
      "#7D705F",
    ),
  ];
}

function drawHarbourBridge(): SceneNode[] {
  const panelCount = 22;
  const getChordPoint = (index: number, endY: number, crownY: number) => {
    const fraction = index / panelCount;
    return createPoint(
      interpolate(BRIDGE.left, BRIDGE.right, fraction),
      interpolate(crownY, endY, (2 * fraction - 1) ** 2),
    );
  };
  const upperChord = createRange(panelCount + 1).map((index) =>
    getChordPoint(index, 96, 50),
  );
  const lowerChord = createRange(panelCount + 1).map((index) =>
    getChordPoint(index, 134, 61),
  );
  const posts = upperChord.map(
    (point, index) =>
      formatPath`M${point}V${Math.max(BRIDGE.deckY, lowerChord[index].y)}`,
  );
  const diagonals = createRange(panelCount).map((index) =>
    index < panelCount / 2
      ? createLinePath(upperChord[index], lowerChord[index + 1])
      : createLinePath(lowerChord[index], upperChord[index + 1]),
  );
  return [
    markFloodlit([
      strokePath(posts.join("") + diagonals.join(""), STEEL, 0.55),
      strokePath(createLinePath(...upperChord), STEEL, 1.5, ROUND_STROKE),
      strokePath(createLinePath(...lowerChord), STEEL, 2.1, ROUND_STROKE),
      fillRect(
        createRect(190, BRIDGE.deckY, 210, 2.8),
        shadeColour(STEEL, 0.2),
      ),
      strokePath("M301 50v-7M307 50v-7", STEEL, 0.4),
      fillPath("M301 43h4v2.4h-4Z", "#24408E"),
      fillPath("M307 43h4v2.4h-4Z", "#C2352B"),
      ...drawPylon(BRIDGE.left - 5),
      ...drawPylon(BRIDGE.right + 5),
    ]),
    markEmissive([
      strokePath(formatPath`M228 ${BRIDGE.deckY - 0.6}H380`, LAMPLIGHT, 1, {
        cap: "round",
        dash: [0.01, 5],
      }),
    ]),
  ];
}

function drawShell([footX, tip, heel]: Shell): SceneNode[] {
  const foot = createPoint(footX, PODIUM_Y);
  const ridgeControl = createPoint(
    interpolate(tip.x, heel.x, 0.68),
    interpolate(tip.y, heel.y, 0.08),
  );
  const lipControl = createPoint(
    interpolate(tip.x, footX, 0.25),
    interpolate(tip.y, PODIUM_Y, 0.55),
  );
  const outline = formatPath`M${foot}Q${lipControl} ${tip}Q${ridgeControl} ${heel}Z`;
  const glassFootX = tip.x + (tip.x - footX) * 0.1;
  const glass = formatPath`M${foot}L${interpolate(tip.x, footX, 0.1)} ${interpolate(tip.y, PODIUM_Y, 0.14)}Q${lipControl.x} ${PODIUM_Y - 8} ${glassFootX} ${PODIUM_Y}Z`;
  const ribs = createRange(7).map((index) =>
    createLinePath(
      foot,
      createPoint(
        interpolate(tip.x, heel.x, (index + 1) / 6),
        interpolate(tip.y - 8, heel.y - 12, index / 7),
      ),
    ),
  );
  return [
    fillPath(glass, "#4A3B36"),
    markEmissive([fillPath(glass, "#F5A94A")]),
    fillPath(formatPath`M${foot}L${heel}V${PODIUM_Y}Z`, "#B9B6BC"),
    fillPath(
      outline,
      createLinearGradient(ridgeControl, foot, [
        "#FFFFFA",
        [0.5, "#F8F1E0"],
        "#CFC8C4",
      ]),
    ),
    clipNodes(outline, [strokePath(ribs.join(""), "#B8AE9C70", 0.3)]),
    strokePath(outline, "#9C98A4", 0.3, ROUND_STROKE),
  ];
}

function drawOperaHouse(): SceneNode[] {
  const shells: Shell[] = [
    [252, createPoint(263, 66), createPoint(217, 108)],
    [203, createPoint(187, 84), createPoint(225, 108)],
    [273, createPoint(288, 82), createPoint(247, 112)],
    [291, createPoint(310, 99), createPoint(270, 118)],
    [238, createPoint(247, 85), createPoint(211, 117)],
    [258, createPoint(271, 100), createPoint(236, 121)],
    [199, createPoint(185, 101), createPoint(216, 117)],
    [175, createPoint(163, 111), createPoint(190, 123)],
  ];
  const backToFront = [
    shells[3],
    shells[2],
    shells[0],
    shells[1],
    shells[5],
    shells[4],
    shells[6],
    shells[7],
  ];
  return [
    markFloodlit([
      ...backToFront.flatMap(drawShell),
      fillPath(
        formatPath`M148 ${WATER_Y}l16-13H314l5 4v9Z`,
        createCornerShading(SANDSTONE, 300, 0.2),
      ),
      strokePath(
        "M176 132.6H316M200 136H296",
        shadeColour(SANDSTONE, 0.6),
        1.1,
      ),
      fillRect(createRect(140, 139, 186, 3), shadeColour(SANDSTONE, 0.25)),
    ]),
    markEmissive([
      strokePath("M142 138.4H326", LAMPLIGHT, 1.1, {
        cap: "round",
        dash: [0.01, 6],
      }),
    ]),
  ];
}

function drawSydneyTower(): SceneNode[] {
  return [
    strokePath("M165 52V120", "#7C7F86", 0.5),
    strokePath("M165 74V130", createRoundShading("#B9B2A4", 165, 1), 2),
    markFloodlit([
      fillPath(
        createProfilePath(165, [
          [1.4, 60],
          [1.4, 65],
          [4.6, 65.5],
          [4.8, 70],
          [3.6, 75],
          [1, 77],
        ]),
        createRoundShading("#DBB04E", 165, 4.8),
      ),
    ]),
    strokePath("M160.4 68h9.2M160.7 71h8.6", "#5E4A26", 0.7),
  ];
}

function drawFerry(): SceneNode {
  return translateNodes(createPoint(318, 160), [
    strokePath(
      "M-34 1h16M-28 3h40M20 .6h8",
      withAlpha(WHITE, 0.65),
      0.8,
      ROUND_STROKE,
    ),
    fillPath("M-3-16h5l.5 5h-6Z", "#1F6B45"),
    fillPath(
      "M-17-4v-4h3v-3.5h21v-2.5h6l1 6h3v4Z",
      createCornerShading("#F6E2A4", 13, 0.12),
    ),
    ...drawWindows(createRect(-13, -11.2, 26, 6.8), {
      columns: 10,
      rows: 2,
      widthRatio: 0.65,
      colour: "#35505C",
      litRatio: 1,
    }),
    fillPath("M-21-4.6q21 1.5 43-.6L19 1h-38Z", "#1F6B45"),
    strokePath("M-20.5-3.2q21 1.4 41.6-.5", "#F2C94C", 0.5),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const shore = "M0 194V160q60-2 104 10t92 24Z";
  return [
    drawFerry(),
    drawSailboat(createPoint(372, 172), 1.15, "#E2573F"),
    drawSailboat(createPoint(128, 156), -0.7),
    translateNodes(createPoint(0, -3), [
      fillPath(shore, shadeColour(SANDSTONE, 0.12)),
    ]),
    fillPath(shore, getGrassColour(context)),
    ...drawStreetLamp(createPoint(104, 176), 26),
    ...drawTree(createPoint(26, 182), 72, FOLIAGE.jacaranda, context),
    ...drawTree(createPoint(72, 180), 44, FOLIAGE.broadleaf, context),
    ...drawLeafMass(
      createPoint(40, 189),
      52,
      10,
      FOLIAGE.evergreen[context.season],
    ),
    ...drawTree(createPoint(150, 192), 38, FOLIAGE.jacaranda, context),
  ];
}

export const sydneyFace = defineCity({
  focusX: 258,
  horizonY: 126,
  groundY: WATER_Y,
  waterColour: "#1F7FB2",
  drawBackdrop,
  drawLandmarks: () => [
    ...drawSydneyTower(),
    ...drawHarbourBridge(),
    ...drawOperaHouse(),
  ],
  drawForeground,
});
