/** Mumbai from the harbour: the Gateway of India, the domed Taj hotel, painted launches and the Sea Link. */
import { lightenColour, WHITE } from "../primitives/colours";
import { createPoint, createRect, ORIGIN } from "../primitives/geometry";
import {
  fillPath,
  fillPathWithHoles,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import {
  createDomePath,
  drawLampGlow,
  drawOfficeBlock,
  drawWindows,
} from "./parts/architecture";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawLaunch } from "./parts/harbourLaunch";
import {
  createSteps,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import type { Foliage } from "./parts/plants";
import { drawPalm, drawTree } from "./parts/plants";
import { applyHaze, createRoundShading, shadeColour } from "./parts/shading";
import { drawPaving, drawStoneCourses } from "./parts/stonework";
import { drawStringLights } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 148;
const BASALT = "#DDB070";
const RECESS = "#5A4238";
const DOME_RED = "#CC4630";
const HOTEL_STONE = "#A8A09C";
const TRIM = "#FBF3E0";
const SAFFRON = "#FF9428";
const GULMOHAR: Foliage = {
  spring: "#EE4E28",
  summer: "#2F9048",
  autumn: "#7CA844",
  winter: "#D060A8",
};

function drawSeaLink(): SceneNode[] {
  const stays = [30, 82]
    .flatMap((x) =>
      createSteps(5, 26, 6).map(
        (reach) =>
          formatPath`M${x - reach} 134L${x} ${114 - reach * 0.7}L${x + reach} 134`,
      ),
    )
    .join("");
  return [
    strokePath(stays, "#7C8CA8", 0.3),
    markEmissive([strokePath(stays, "#B8A0FF", 0.5)]),
    strokePath(
      "M30 92v20l-4 22 3 14m1-36 4 22-3 14M82 92v20l-4 22 3 14m1-36 4 22-3 14M0 135h104",
      "#94A2B8",
      1.5,
    ),
    drawStringLights("M0 134h104", 4, 0.9),
  ];
}

function drawBackdrop(): SceneNode[] {
  const towers = [
    [104, 108],
    [116, 92],
    [129, 102],
    [142, 86],
    [155, 98],
    [168, 80],
  ];
  return [
    fillPath("M0 143H400v5H0Z", applyHaze("#6A8A84", 0.5)),
    ...towers.flatMap(([x, y]) =>
      drawOfficeBlock(
        createRect(x, y, 11, WATER_Y - y),
        applyHaze("#C8C4C8", 0.5),
      ),
    ),
  ];
}

function drawOnionDome(x: number, y: number, radius: number): SceneNode[] {
  return [
    strokePath(formatPath`M${x} ${y}v${-radius * 2.4}`, TRIM, 0.6),
    fillPath(
      createDomePath(createPoint(x, y), radius, radius * 1.9, 1.6),
      createRoundShading(DOME_RED, x, radius),
    ),
    ...drawCornices(x, `${radius + 1.4},${y}`, TRIM),
  ];
}

function drawTajHotel(): SceneNode[] {
  const x = 338;
  return [
    drawRoundTower(x, "0.2,30 0.6,36 2.6,39 2.6,45", TRIM),
    ...drawRibbedDome(createPoint(x, 68), 15, 25, DOME_RED, TRIM),
    drawSquareTower(x, "15,68 15,96", "#D8CCB8", 8),
    ...drawLitArcade(createRect(x - 14, 71, 28, 11), {
      columns: 5,
      shape: "pointed",
      heightRatio: 0.85,
      colour: RECESS,
    }),
    ...drawCornices(x, "16.6,68 16.6,83", TRIM, 1.3),
    ...[-17, 17].flatMap((offset) => [
      drawRoundTower(x + offset, "3,82 3,98", TRIM),
      ...drawOnionDome(x + offset, 82, 3.2),
    ]),
    fillPath("M288 98l4-7h104l4 7Z", DOME_RED),
    fillPath("M288 98H400v46H288Z", HOTEL_STONE),
    drawOpenings(
      createRect(300, 100, 78, 40),
      {
        columns: 12,
        rows: 5,
        shape: "round",
        widthRatio: 0.72,
        heightRatio: 0.8,
      },
      TRIM,
    ),
    ...drawWindows(createRect(300, 100.4, 78, 40), {
      columns: 12,
      rows: 5,
      shape: "round",
      widthRatio: 0.44,
      colour: "#44404E",
      litRatio: 0.4,
    }),
    strokePath("M288 108h112M288 124h112", DOME_RED, 0.9),
    fillPath(
      createSteps(307, 359, 5)
        .map((left) => `M${left} 99l5-7 5 7Z`)
        .join(""),
      TRIM,
    ),
    ...[294, 384].flatMap((towerX) => [
      drawRoundTower(towerX, "7,90 7,144", "#D8CCB8"),
      ...drawWindows(createRect(towerX - 6, 92, 12, 48), {
        columns: 3,
        rows: 6,
        shape: "round",
        colour: "#44404E",
      }),
      ...drawOnionDome(towerX, 90, 6.6),
    ]),
  ];
}

function drawTurret(x: number, topY: number, colour: Colour): SceneNode {
  return translateNodes(createPoint(x, topY), [
    strokePath("M0-5v-5", colour, 0.7),
    fillPath(createDomePath(ORIGIN, 4, 6.4), createRoundShading(colour, 0, 4)),
    drawSquareTower(
      0,
      `4,0 4,10 5.4,10 5.4,12 3.8,15 3.8,${-topY}`,
      colour,
      1.4,
    ),
    strokePath("M-2.8 5H4", RECESS, 5, { dash: [1.3, 0.9] }),
    ...drawCornices(0, "5.6,0 5.8,10 4.6,28 4.6,50", colour),
  ]);
}

function drawGatewayWing(side: number): SceneNode {
  return translateNodes(
    ORIGIN,
    [
      fillPath("M26-49h32V0H26Z", shadeColour(BASALT, side < 0 ? 0.04 : 0.16)),
      strokePath("M27-50h31", BASALT, 3, { dash: [1.8, 1] }),
      ...drawLitArcade(createRect(31, -28, 20, 28), {
        columns: 1,
        shape: "pointed",
        widthRatio: 0.8,
        heightRatio: 1,
        colour: RECESS,
      }),
      fillPath("M32-41h18v9H32Z", RECESS),
      strokePath(
        `M32-41${"l3 9 3-9".repeat(3)}M32-32${"l3-9 3 9".repeat(3)}M32-36.5h18M31 0v-30h20V0`,
        lightenColour(BASALT, 0.25),
        0.7,
      ),
      ...drawCornices(43, "17,-45", BASALT, 1.6),
      drawSquareTower(56, "0,-60 2.4,-57 2.4,0", BASALT, 1),
    ],
    side,
  );
}

function drawGateway(): SceneNode {
  const archway = "M-15 0v-33q0-12 15-20q15 8 15 20V0Z";
  const opening = "M-8 0v-27q0-8 9-13q9 5 9 13V0Z";
  return translateNodes(createPoint(228, 143), [
    ...[-17, 17].map((x) => drawTurret(x, -85, shadeColour(BASALT, 0.24))),
    drawGatewayWing(-1),
    drawGatewayWing(1),
    fillPathWithHoles(`M-24 0v-74h48V0Z${opening}`, BASALT),
    drawStoneCourses(
      "M-24 0v-74h48V0h-9v-54h-30V0Z",
      createRect(-24, -74, 48, 74),
      2,
    ),
    fillPathWithHoles(archway + opening, RECESS),
    markEmissive([fillPathWithHoles(archway + opening, "#B8388A")]),
    strokePath(
      `${archway}M-18.6 0v-56h37.2V0`,
      lightenColour(BASALT, 0.36),
      1.3,
    ),
    strokePath(
      "M-13-50.4h.01M13-50.4h.01",
      shadeColour(BASALT),
      3.4,
      ROUND_STROKE,
    ),
    strokePath("M-21-60H22", RECESS, 3.4, { dash: [1.4, 2] }),
    strokePath("M-16-69H17", shadeColour(BASALT), 2, {
      dash: [2.4, 0.6, 1, 0.6],
    }),
    strokePath("M-22-75H22", BASALT, 3.4, { dash: [2, 1] }),
    ...[-25, 25].map((x) => drawTurret(x, -88, BASALT)),
    ...drawCornices(0, "23,-63.6", BASALT, 2),
  ]);
}

function drawTaxi(): SceneNode {
  return translateNodes(createPoint(48, 183), [
    markFloodlit([
      fillPath("M-13-10l4-7.6h17l5 7.6ZM-6-19.6H6v1H-6Z", "#FAD020"),
      fillPath("M-10.4-10.4l2.6-5.4h6.4v5.4ZM0-15.8h7l3.4 5.4H0Z", "#8CB4CC"),
      fillPath("M-22-3v-7h33l10 1q2 2 1 6Z", "#22242E"),
      strokePath("M-22-7.6h43M-23-3.4h4m38 0h4", "#E4E8EC", 0.6),
    ]),
    strokePath("M-13-3h.01M13-3h.01", "#14161E", 6.6, ROUND_STROKE),
    strokePath("M-13-3h.01M13-3h.01", "#E4E8EC", 3, ROUND_STROKE),
    drawLampGlow(createPoint(22, -7), 1),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const seaWall = "M132 143H400v7H132Z";
  const garland = "M203 84q12 12 25 2q13 10 25-2";
  return [
    ...[
      [160, 36],
      [304, 28],
      [336, 24],
      [368, 28],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 144), height, GULMOHAR, context),
    ),
    fillPath("M96 149l5-5h32v5Z", "#8C9494"),
    fillPath(seaWall, "#8A7868"),
    drawStoneCourses(seaWall, createRect(132, 143, 268, 7), 2.3),
    strokePath("M228 143v8", "#D8BE94", 46, { dash: [1.1, 0.8] }),
    ...drawFigures([176, 180, 208, 226, 231, 252, 280], 143, 8, context),
    drawStringLights("M134 142H200M256 142H400", 7, 1.4),
    ...(context.season === "autumn"
      ? [
          strokePath(garland, SAFFRON, 2.4, { cap: "round", dash: [0.01, 2] }),
          drawStringLights(garland, 4, 1),
        ]
      : []),
    drawLaunch(createPoint(366, 163), 0.7, "#1C9470", context),
    drawLaunch(createPoint(170, 169), -0.85, "#1E64B8", context),
    drawLaunch(createPoint(296, 183), 1.3, "#D8382C", context),
    ...drawPaving(
      "M-2 172q70 0 124 20H-2Z",
      createRect(0, 172, 122, 18),
      "#BCAC9C",
      context,
    ),
    ...drawPalm(createPoint(8, 180), 66, 8),
    drawTaxi(),
    drawBirds(createRect(262, 36, 50, 34), 7, WHITE, 7),
  ];
}

export const mumbaiFace = defineCity({
  focusX: 266,
  horizonY: 126,
  groundY: WATER_Y,
  waterColour: "#2E8C94",
  drawBackdrop,
  drawLandmarks: () => [
    ...drawSeaLink(),
    markFloodlit([...drawTajHotel(), drawGateway()]),
  ],
  drawForeground,
});
