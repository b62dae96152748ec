/** Lisbon from an Alfama street: a yellow tram below the tiled hillside, with the 25 de Abril Bridge over the Tagus. */
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { SceneNode } from "../scene";
import {
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawBirds, drawFigures } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawOpenings,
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
} from "./parts/shading";
import { drawBlossoms, drawStringLights } from "./parts/streetLife";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 128;
const BRIDGE_RED = "#D2452F";
const TRAM_YELLOW = "#F9C31F";
const TRAM_WHITE = "#FBF6E8";
const AZULEJO_BLUE = "#2A62B4";
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#FBF4E4", "#F2B6A4", "#FBF4E4", "#F4D27A", "#A9CDE0"],
  roofColour: "#DD6A38",
  roofPitch: 0.24,
};

function drawBridgeTower(
  x: number,
  topY: number,
  halfWidth: number,
): SceneNode[] {
  const panelHeight = (104 - topY) / 4;
  const bracing = [0, 1, 2, 3, 4.5].map(
    (index) =>
      formatPath`M${x - halfWidth} ${topY + 2 + index * panelHeight}h${2 * halfWidth}l${-2 * halfWidth} ${panelHeight - 2}h${2 * halfWidth}Z`,
  );
  return [
    strokePath(
      bracing.join(""),
      shadeColour(BRIDGE_RED, 0.15),
      halfWidth * 0.2,
      { join: "bevel" },
    ),
    strokePath(
      formatPath`M${x - halfWidth} ${topY}V${WATER_Y}m${2 * halfWidth} 0V${topY}`,
      createCornerShading(BRIDGE_RED, x),
      halfWidth * 0.42,
    ),
    drawLampGlow(createPoint(x, topY), 0.7, "#FF6A5A"),
  ];
}

function drawSuspensionBridge(): SceneNode[] {
  const cable = "M-8 104Q38 101 62 81Q142 136 208 50Q240 94 300 106";
  return [
    clipNodes(`${cable}V108H-8Z`, [
      strokePath("M0 78H300", BRIDGE_RED, 60, { dash: [0.3, 3.2] }),
    ]),
    strokePath(cable, BRIDGE_RED, 1),
    strokePath("M0 107 300 105M0 109.6 300 110", BRIDGE_RED, 1.1),
    strokePath(`M0 109.6${"l2.5-3.4l2.5 3.4".repeat(60)}`, BRIDGE_RED, 0.6),
    ...drawBridgeTower(62, 81, 2.4),
    ...drawBridgeTower(208, 50, 4.4),
    drawStringLights(cable, 6, 0.9),
  ];
}

function drawCastle(): SceneNode[] {
  const stone = "#D8BE92";
  return [
    fillPath("M300 54h100v24H300Z", shadeColour(stone, 0.12)),
    strokePath("M300 53h84", shadeColour(stone, 0.12), 2.4, {
      dash: [1.8, 1.4],
    }),
    ...[304, 328, 352].flatMap((x) => [
      drawSquareTower(x, "5.6,46 5.6,76", stone, 2.4),
      strokePath(formatPath`M${x - 5.6} 45h11.2`, stone, 2.4, {
        dash: [1.7, 1.46],
      }),
      strokePath(formatPath`M${x - 1.5} 50v3`, "#6A5848", 1),
    ]),
    strokePath("M328 45V32", TRAM_WHITE, 0.5),
    fillPath("M328 32h3.4v5.4H328Z", "#1E7A45"),
    fillPath("M331.4 32h5v5.4h-5Z", "#D8302A"),
  ];
}

function drawHillside(context: ArtContext): SceneNode[] {
  const rows = [
    [296, 80, 68],
    [276, 93, 82],
    [254, 107, 96],
    [230, 122, 110],
  ];
  return [
    markFloodlit(drawCastle()),
    ...drawTreeLine(
      createRect(303, 65, 62, 8),
      9,
      FOLIAGE.evergreen[context.season],
    ),
    ...rows.flatMap(([x, leftY, rightY]) =>
      drawRoofscape(
        {
          from: createPoint(x, leftY),
          to: createPoint(400, rightY),
          houseWidth: 16,
          wallHeight: 22,
          haze: 0.1,
        },
        ROOFSCAPE,
        context,
      ),
    ),
  ];
}

function drawTram(): SceneNode {
  const glass = "M-15-47h7v17h-7ZM-6-48H8v18H-6ZM10-47h7v17h-7Z";
  const sideGlass = createRange(6)
    .map(
      (index) =>
        formatPath`M${21 + index * 6.4} ${-47 + index * 0.5}l4.6 .4v${16 - index * 0.9}l-4.6 .3Z`,
    )
    .join("");
  return translateNodes(
    createPoint(262, 166),
    [
      fillPath("M-20 3 24 5 74-8 56-12Z", CAST_SHADOW),
      strokePath("M22-57 44-87", "#2A2C38", 0.9),
      fillPath("M-14-8h32l38-6v5L19 1h-33Z", "#2A2C38"),
      strokePath("M29-4h.01M47-8h.01", "#1C1E28", 7, ROUND_STROKE),
      markFloodlit([
        fillPath("M18-52 60-47v20l-42 2Z", shadeColour(TRAM_WHITE, 0.2)),
        fillPath("M18-28 60-31v17L18-6Z", shadeColour(TRAM_YELLOW, 0.16)),
        fillPath("M-17-52h36v26h-36Z", TRAM_WHITE),
        fillPath(
          "M-17-28q18 2 36 0V-7Q1-3-17-7Z",
          createRoundShading(TRAM_YELLOW, 9, 26),
        ),
        fillPath(
          "M-19-51q1-7 12-8h20l43 7q5 1 6 5l-42-4Z",
          createCornerShading("#E8E4DC", 18, 0.2),
        ),
        strokePath(
          "M-17-27.5q18 2 36 0l41-3.3M-17-9q18 4 36 0l41-7",
          "#7A4A22",
          0.7,
        ),
        fillPath("M-5-65H7v8H-5Z", "#2A2C38"),
        strokePath(
          "M-2.4-62.4q1.4-1.6 2.4 0q0 1-2.4 3h2.8M3.4-61.4a1 1 0 1 1 .01 0a1.1 1.1 0 1 1-.01 0",
          WHITE,
          0.7,
        ),
        strokePath("M-6-53H8", "#2A2C38", 2.6),
        strokePath("M-4-53H6", WHITE, 0.9, { dash: [1.2, 0.5] }),
      ]),
      fillPath(glass + sideGlass, "#35566E"),
      markEmissive([fillPath(glass + sideGlass, "#FFCE78")]),
      fillPath("M-6-48h8l-8 12Z", "#FFFFFF38"),
      fillPath("M-3-30q0-5 4-5t4 5ZM-1-38a2 2.2 0 1 1 0 .1Z", "#22283A"),
      strokePath(glass + sideGlass, "#8A4E2A", 0.7),
      fillCircle(createPoint(1, -17), 3.4, "#6A6258"),
      fillCircle(createPoint(1, -17), 2.5, "#FFFBEA"),
      drawLampGlow(createPoint(1, -17), 2.5),
      strokePath("M-11-13h.01M13-13h.01", "#D8452F", 2, ROUND_STROKE),
      strokePath("M-17-5q18 4 36 0", "#22242E", 2.2, ROUND_STROKE),
    ],
    1.12,
  );
}

function drawTiledHouse(): SceneNode[] {
  const wall = "M352 44 400 30V176L352 160Z";
  const lattice = createSteps(-20, 190, 36)
    .map((y) => formatPath`M352 ${y}l48 48m0-48l-48 48`)
    .join("");
  const windows = createRect(356, 50, 44, 102);
  return [
    fillPath(wall, "#EEF3F8"),
    clipNodes(wall, [
      strokePath(lattice, AZULEJO_BLUE, 0.7),
      strokePath(
        createSteps(355, 397, 8)
          .map((x) => `M${x} 28V176`)
          .join(""),
        AZULEJO_BLUE,
        2,
        { cap: "round", dash: [0.01, 5.99] },
      ),
    ]),
    strokePath("M353 44V160", "#E6DAC2", 3),
    fillPath("M346 44 400 28V18L354 36Z", "#D8622F"),
    strokePath("M348 44.5 400 29", "#FBF4E4", 2.2),
    drawOpenings(
      windows,
      { columns: 2, rows: 3, widthRatio: 0.62, heightRatio: 0.7 },
      "#F4E8CE",
    ),
    ...drawWindows(windows, {
      columns: 2,
      rows: 3,
      widthRatio: 0.42,
      colour: "#2A4A52",
      litRatio: 0.7,
    }),
    strokePath("M367 57v90M389 57v90", "#F4E8CE", 0.7, { dash: [20, 14] }),
    strokePath("M359 75h41M359 109h41", "#22302E", 8, { dash: [0.5, 1.3] }),
    strokePath("M358 71h42M358 79h42M358 105h42M358 113h42", "#22302E", 1),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const grass = getGrassColour(context);
  return [
    fillPath("M0 114q60-5 110 0t290 4v10H0Z", applyHaze(grass, 0.55)),
    fillPath(
      "M0 99q18-4 34 0q10 10 22 16t30 13H0Z",
      applyHaze(shadeColour(grass), 0.36),
    ),
    markFloodlit([
      fillPath("M15 99l1-12h4l1 12h-2.2v-9h-1.6v9Z", TRAM_WHITE),
      strokePath("M18 87v-7M15 82h6", TRAM_WHITE, 1.3, ROUND_STROKE),
    ]),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const street = "M100 190Q210 170 290 148h64l46 22v20Z";
  const bunting = "M232 82Q296 96 352 76";
  return [
    drawSailboat(createPoint(104, 141), 0.7, "#E2573F"),
    ...drawRoofscape(
      {
        from: createPoint(128, 148),
        to: createPoint(350, 126),
        houseWidth: 20,
        wallHeight: 40,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(-6, 154),
        to: createPoint(220, 158),
        houseWidth: 23,
        wallHeight: 30,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(-12, 176),
        to: createPoint(140, 177),
        houseWidth: 32,
        wallHeight: 30,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawTree(createPoint(204, 172), 54, FOLIAGE.jacaranda, context),
    strokePath("M100 187Q210 167 290 145", "#F4ECDC", 8),
    strokePath("M100 187Q210 167 290 145", AZULEJO_BLUE, 3, { dash: [3, 1.4] }),
    fillPath(street, "#A9A2A4"),
    clipNodes(street, [
      strokePath(
        createSteps(152, 188, 11)
          .map((y, index) => formatPath`M${100 + index * 1.7} ${y}H400`)
          .join(""),
        "#C4BDB8",
        2.2,
        { dash: [3.6, 1.2] },
      ),
    ]),
    strokePath(
      "M150 191 251 167.4 320 152M198 191 281 168.6 352 152.6",
      "#4A4654",
      1.3,
    ),
    ...drawTiledHouse(),
    ...drawBlossoms(
      createRect(358, 101, 42, 5),
      {
        spring: ["#F29CB8"],
        summer: ["#3F8A48", "#E0368A"],
        autumn: ["#E0902E"],
        winter: [],
      }[context.season],
      2.4,
    ),
    ...(context.season === "summer"
      ? [
          strokePath(bunting, "#E2453A", 2.4, { dash: [2, 5] }),
          strokePath(bunting, "#2FA56A", 2.4, { dash: [0, 3.5, 2, 1.5] }),
        ]
      : []),
    strokePath("M232 164V72m0 6Q300 73 352 62", "#2A2C38", 0.5),
    strokePath("M232 164V76", "#2A2C38", 1.3),
    markEmissive([
      translateNodes(
        createPoint(244, 177),
        [drawLightPool(ORIGIN, 44, LAMPLIGHT, 0.55)],
        1,
        0.26,
      ),
    ]),
    drawTram(),
    ...drawStreetLamp(createPoint(146, 184), 42),
    ...drawFigures([346, 356], 180, 24, context),
    drawBirds(createRect(226, 52, 44, 16), 4, WHITE),
  ];
}

export const lisbonFace = defineCity({
  focusX: 276,
  horizonY: 116,
  groundY: WATER_Y,
  waterColour: "#2A8CC0",
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit(drawSuspensionBridge()),
    ...drawHillside(context),
  ],
  drawForeground,
});
