/** Berlin at Pariser Platz: the Brandenburg Gate, with the television tower, the cathedral and the Reichstag behind it. */
import { lightenColour } from "../primitives/colours";
import {
  createPoint,
  createRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createCirclePath,
  createEllipsePath,
  formatPath,
} from "../primitives/paths";
import type { SceneNode } from "../scene";
import {
  createDomePath,
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawBirds, drawFigures } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawPaintedWall } from "./parts/paintedWall";
import { drawTree, FOLIAGE } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import {
  applyHaze,
  createCornerShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawFestiveTree, drawMarketStall } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 152;
const SANDSTONE = "#EBD7AC";
const VERDIGRIS = "#4FA48C";
const GATE_X = 256;

function drawTelevisionTower(): SceneNode[] {
  const sphere = createPoint(338, 55);
  const outline = createCirclePath(sphere, 11);
  return [
    strokePath("M338 6v26", "#F6F4F0", 1.4),
    strokePath("M338 6v26", "#D8352B", 1.4, { dash: [3.2, 3.2] }),
    markFloodlit([
      drawRoundTower(
        338,
        "1.4,31 2.6,33 2.6,46 2.8,66 4,67 4,69 2.8,70 4.4,130 7,152",
        "#DCDFE2",
      ),
      strokePath("M334.4 36h7.2M334.4 39h7.2M334.4 42h7.2", "#8A94A4", 0.7),
    ]),
    fillPath(
      outline,
      createRadialGradient(offsetPoint(sphere, -4, -5), 19, [
        "#FFFFFF",
        [0.4, "#C2CCD8"],
        "#5A6A8A",
      ]),
    ),
    clipNodes(outline, [
      strokePath(
        [3.5, 7.5]
          .map((radius) => createEllipsePath(sphere, radius, 11))
          .join("") + "M326 48q12 2 24 0M326 52q12 2 24 0M326 63q12 2 24 0",
        "#66749080",
        0.3,
      ),
      strokePath("M326 56q12 2 24 0M326 59q12 2 24 0", "#4A3A42", 1.7),
      markEmissive([
        strokePath("M326 56q12 2 24 0M326 59q12 2 24 0", LAMPLIGHT, 1.5, {
          dash: [1.4, 0.5],
        }),
      ]),
    ]),
    drawLampGlow(createPoint(338, 8), 0.8, "#FF5A4A"),
  ];
}

function drawQuadriga(): SceneNode {
  const horse =
    "M-1.6 0v-5q-1-3 .4-5l.3-3 1-1.6.5 1L3-11l-.6 1-1.4-.6q1.4 3 .8 5l1.4 1.4-.6 2.2-.6-.2.2-1.6L1-4.4V0H.2v-4h-.9v4Z";
  return translateNodes(createPoint(GATE_X, 63), [
    fillPath(
      "M-4-3v-7h2l.8-7h2.4l.8 7h2v7ZM-1-16q-5-1-6-7q5 1 7 5q2-4 7-5q-1 6-6 7ZM-1.2-19a1.2 1.3 0 1 1 0 .1Z",
      shadeColour(VERDIGRIS, 0.25),
    ),
    strokePath(
      `M2.6-10v-15${createCirclePath(createPoint(2.6, -26.6), 1.7)}M.6-30l2 1 2-1`,
      VERDIGRIS,
      0.7,
    ),
    ...[-9, -3.6, 3.6, 9].map((x) =>
      translateNodes(
        createPoint(x, 0),
        [fillPath(horse, createCornerShading(VERDIGRIS, 0.5, 0.2))],
        Math.sign(x) * 1.15,
        1,
      ),
    ),
  ]);
}

function drawGateWing(x: number, { isSnowy }: ArtContext): SceneNode[] {
  return [
    drawSquareTower(x, "15,120 15,152", shadeColour(SANDSTONE, 0.45), 15),
    ...drawColumns(createRect(x - 14.5, 124, 29, 28), 4, 3.2, SANDSTONE),
    drawSquareTower(x, "0,110 18,117.5", isSnowy ? SNOW : VERDIGRIS),
    drawSquareTower(x, "0,112 16,118 16,124", SANDSTONE, 14),
    ...drawCornices(x, "17.5,118.5", SANDSTONE),
  ];
}

function drawBrandenburgGate(context: ArtContext): SceneNode[] {
  const columnPositions = [-49, -31, -12.5, 12.5, 31, 49].map(
    (offset) => GATE_X + offset,
  );
  const passageWalls = columnPositions.map(
    (x) =>
      formatPath`M${x} 94h${(GATE_X - x) * 0.11 + Math.sign(GATE_X - x) * 3}V149L${x} 152Z`,
  );
  return [
    ...drawGateWing(GATE_X - 68, context),
    ...drawGateWing(GATE_X + 68, context),
    fillPath(passageWalls.join(""), shadeColour(SANDSTONE, 0.48)),
    fillPath("M206 94H306v4H206Z", shadeColour(SANDSTONE, 0.58)),
    ...columnPositions.flatMap((x) => [
      drawRoundTower(
        x,
        "4,94 4,95.6 2.7,97 3.4,149 4.3,150 4.3,152",
        SANDSTONE,
      ),
      strokePath(
        formatPath`M${x - 1.4} 98v51M${x + 0.2} 98v51`,
        "#B89E7480",
        0.3,
      ),
    ]),
    drawSquareTower(GATE_X, "48,73 48,80 53,81 53,94", SANDSTONE, 50),
    strokePath("M204 86.4H308", shadeColour(SANDSTONE, 0.32), 4.4, {
      dash: [2.2, 3.4],
    }),
    drawSquareTower(
      GATE_X,
      "15,63 15,69 24,69 24,71.5 32,71.5 32,74 40,74 40,76.5 46,76.5 46,80",
      lightenColour(SANDSTONE, 0.2),
      46,
    ),
    strokePath(
      "M216 76.6h80M224 74h64M232 71.6h48",
      shadeColour(SANDSTONE, 0.2),
      0.5,
    ),
    fillPath("M241 65h30v14h-30Z", SANDSTONE),
    fillPath("M243.5 68h25v8.5h-25Z", shadeColour(SANDSTONE, 0.22)),
    strokePath("M245.5 73.4h22", lightenColour(SANDSTONE, 0.3), 5, {
      dash: [1.2, 1.1, 2, 0.9],
    }),
    ...drawCornices(
      GATE_X,
      "17,63.6 56,81",
      context.isSnowy ? SNOW : SANDSTONE,
      1.8,
    ),
    ...drawCornices(GATE_X, "53.6,89.6", SANDSTONE, 0.7),
    drawQuadriga(),
  ];
}

function drawReichstag(): SceneNode[] {
  const stone = applyHaze("#BFA888", 0.2);
  const dome = createDomePath(createPoint(84, 112), 17, 17);
  return [
    ...drawRibbedDome(createPoint(84, 112), 17, 17, "#8FBAD6", "#F2F8FC"),
    markEmissive([fillPath(dome, "#FFE9B0A0")]),
    clipNodes(dome, [
      strokePath("M64 108l40-2M64 104l40-2M64 100l40-2", "#F2F8FC", 0.6),
    ]),
    drawSquareTower(84, "20,112 20,119 50,119 50,152", stone, 50),
    ...drawWindows(createRect(44, 123, 80, 22), {
      columns: 12,
      rows: 2,
      shape: "round",
      colour: "#7A8098",
    }),
    ...[36, 132].flatMap((x) => [
      drawSquareTower(x, "7,107 7,110 9,110 9,152", stone, 5),
      drawOpenings(
        createRect(x - 7, 112, 11, 32),
        { columns: 2, rows: 3, shape: "round" },
        "#7A8098",
      ),
      ...drawCornices(x, "10,111 10,122", stone),
      strokePath(formatPath`M${x} 107V94`, "#5A6070", 0.5),
      ...["#22222A", "#D8302A", "#F5C52A"].map((colour, index) =>
        fillRect(createRect(x, 94 + index * 1.8, 9, 1.8), colour),
      ),
    ]),
    ...drawCornices(84, "40,119.5", stone),
    fillPath("M66 122h36v28H66Z", shadeColour(stone, 0.6)),
    ...drawColumns(
      createRect(66, 124, 36, 26),
      6,
      2.8,
      lightenColour(stone, 0.4),
    ),
    drawSquareTower(84, "0,113 20,120 19,124", lightenColour(stone, 0.4), 18),
    drawSquareTower(84, "0,115 13,119.6", shadeColour(stone, 0.15), 13),
  ];
}

function drawCathedral(): SceneNode[] {
  const stone = applyHaze("#BDB2A2", 0.35);
  const copper = applyHaze(VERDIGRIS, 0.25);
  return [
    drawRoundTower(376, "0,80 0.6,86 2,88 2,95", "#E2B84A"),
    ...drawRibbedDome(createPoint(376, 109), 13, 16, copper),
    drawRoundTower(376, "14,109 13.4,111 13.4,122 26,122 26,152", stone),
    drawOpenings(
      createRect(364, 111, 24, 10),
      { columns: 5, shape: "round" },
      "#7A8098",
    ),
    ...[356, 396].flatMap((x) =>
      drawRibbedDome(createPoint(x, 122), 5, 9, copper),
    ),
  ];
}

function drawTrabant(): SceneNode {
  const paint = "#86CFDC";
  return translateNodes(createPoint(322, 182), [
    fillPath(createEllipsePath(createPoint(2, 0), 24, 1.8), CAST_SHADOW),
    fillPath("M-20-3v-6q1-2 10-2.4L-6-18h17l4 6.4 6-.4v9Z", paint),
    fillPath("M-8-11.6-5-16.6h7v5ZM3.4-16.6h6.8l2.8 5H3.4Z", "#30485E"),
    strokePath(
      "M-6.4-18.2h18M-21-4h3M19-4h3M-19-8.4h39",
      "#FBF8F0",
      0.9,
      ROUND_STROKE,
    ),
    strokePath("M-12-3h.01M12-3h.01", "#1E2028", 7, ROUND_STROKE),
    strokePath("M-12-3h.01M12-3h.01", "#EDE8DC", 3.4, ROUND_STROKE),
    drawLampGlow(createPoint(-20, -8), 1.1),
  ]);
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    ...drawRoofscape(
      {
        from: createPoint(-4, 130),
        to: createPoint(400, 132),
        houseWidth: 18,
        wallHeight: 24,
        haze: 0.55,
      },
      {
        wallColours: ["#E4DAC6", "#C9B8A8"],
        roofColour: "#A8644A",
        roofPitch: 0.14,
      },
      context,
    ),
    markFloodlit([...drawReichstag(), ...drawCathedral()]),
    ...[218, 238, 276, 296].flatMap((x) =>
      drawTree(createPoint(x, 152), 32, FOLIAGE.cherry, context),
    ),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const square = createRect(0, GROUND_Y, 400, 38);
  const joints = createSteps(-500, 1000, 31)
    .map((x) => formatPath`M${GATE_X + (x - GATE_X) * 0.36} 152L${x} 190`)
    .join("");
  const columnShadows = [-49, -31, -12.5, 12.5, 31, 49]
    .map(
      (offset) =>
        formatPath`M${GATE_X + offset - 4} 152h8l${14 + offset * 0.3} 15h-11Z`,
    )
    .join("");
  return [
    fillRect(
      square,
      createVerticalGradient(
        square,
        context.isSnowy ? [SNOW, "#D4DEF0"] : ["#DDD2C0", "#A39C9E"],
      ),
    ),
    strokePath(
      `${joints}M0 156H400M0 162H400M0 170H400M0 181H400`,
      "#6A648030",
      0.4,
    ),
    fillPath(columnShadows, "#2C2F5E28"),
    markEmissive([
      translateNodes(
        createPoint(GATE_X, 156),
        [drawLightPool(ORIGIN, 100, LAMPLIGHT, 0.5)],
        1,
        0.16,
      ),
    ]),

    ...drawTree(createPoint(6, 172), 66, FOLIAGE.ginkgo, context),
    drawPaintedWall(createPoint(-2, 188), context),
    ...drawTree(createPoint(156, 162), 50, FOLIAGE.cherry, context),
    ...drawTree(createPoint(392, 174), 58, FOLIAGE.ginkgo, context),
    ...(context.isSnowy ? [drawFestiveTree(GATE_X, 164, 1.2)] : []),
    drawMarketStall(createPoint(142, 170), 1.1, context),
    ...drawFigures([214, 219, 284, 236], 163, 10, context),
    ...drawFigures([134, 196, 203], 184, 16, context),
    ...[176, 356].flatMap((x) => drawStreetLamp(createPoint(x, 174), 42)),
    drawTrabant(),
    drawBirds(createRect(182, 48, 40, 16), 4),
  ];
}

export const berlinFace = defineCity({
  focusX: 268,
  horizonY: 128,
  groundY: GROUND_Y,
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawTelevisionTower(),
    markFloodlit(drawBrandenburgGate(context)),
  ],
  drawForeground,
});
