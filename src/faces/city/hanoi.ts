/** Hanoi's Hoàn Kiếm Lake: Turtle Tower on its islet and the red Húc Bridge, before the cathedral and the Flag Tower. */
import type { Season } from "../../core/astronomy/season";
import {
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createCirclePath,
  createEllipsePath,
  createPolygonPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, Rect, SceneNode } from "../scene";
import {
  createOpeningPath,
  drawStreetLamp,
  LAMPLIGHT,
  listOpeningPaths,
} from "./parts/architecture";
import type { BoughGrowth } from "./parts/boughs";
import { drawBough, drawWillow } from "./parts/boughs";
import { drawSkyline } from "./parts/curtainWalls";
import type { Cord } from "./parts/lanterns";
import { createCordPath, getCordPoint } from "./parts/lanterns";
import {
  drawCornices,
  drawOpenings,
  drawPinnacles,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawLeafMass, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawQuay } from "./parts/quay";
import { applyHaze, createCornerShading, shadeColour } from "./parts/shading";
import { drawTiledRoof } from "./parts/tiledRoofs";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 142;
const STUCCO = "#DDD2B4";
const BRIDGE_RED = "#E03424";
/** Sưa blossom, flame tree, yellowing leaves and the peach blossom of Tết. */
const BOUGH_GROWTH: Record<Season, BoughGrowth> = {
  spring: { shape: "blossom", colour: "#FBF6EA" },
  summer: { shape: "blossom", colour: "#EE4A28" },
  autumn: { shape: "leaf", colour: "#F0B02E" },
  winter: { shape: "blossom", colour: "#F478A4" },
};

/** A storey with a lit front, a shaded side, moss stains and a cornice with curled corners. */
function drawStorey(
  halfWidth: number,
  topY: number,
  height: number,
): SceneNode[] {
  const cornerX = halfWidth * 0.5;
  const random = createRandom(halfWidth);
  const stains = createRange(Math.round(halfWidth * 0.7))
    .map(
      () =>
        formatPath`M${random(1 - halfWidth, halfWidth - 1)} ${topY}v${random(3, height * 0.5)}`,
    )
    .join("");
  return [
    fillRect(
      createRect(-halfWidth, topY, 2 * halfWidth, height),
      createCornerShading(STUCCO, cornerX, 0.34),
    ),
    strokePath(stains, "#4E5C4438", 1.8),
    strokePath(
      formatPath`M${1 - halfWidth} ${topY}v${height}M${cornerX - 1} ${topY}v${height}`,
      "#F4ECD4",
      2,
    ),
    strokePath(
      formatPath`M${-halfWidth} ${topY + 2}H${halfWidth}`,
      "#3A3C4060",
      2,
    ),
    fillPath(
      formatPath`M${-halfWidth - 5} ${topY - 5}q2 3 6 3H${halfWidth - 1}q4 0 6-3q0 5-4 6H${-halfWidth - 1}q-4-1-4-6Z`,
      createCornerShading("#B4AC90", cornerX),
    ),
  ];
}

function drawTurtleTower(): SceneNode[] {
  const drawArches = (frame: Rect, columns: number) => {
    const arches = listOpeningPaths(frame, {
      columns,
      shape: "pointed",
      widthRatio: 0.58,
      heightRatio: 1,
    }).join("");
    return [
      strokePath(arches, "#F4ECD490", 1.8),
      fillPath(arches, "#34383A"),
      markEmissive([
        fillPath(arches, createVerticalGradient(frame, ["#5A2C1C", "#F09430"])),
      ]),
    ];
  };
  const balustrades = "M-30-32h60M-23-57h46";
  return [
    ...drawStorey(13, -76, 24),
    fillCircle(createPoint(-3, -66), 5, "#F4ECD4"),
    fillCircle(createPoint(-3, -66), 3.8, "#34383A"),
    fillRect(
      createRect(-9, -85, 18, 8),
      createCornerShading(STUCCO, 4.5, 0.34),
    ),
    fillRect(createRect(-7, -82.5, 9, 3), "#7C7460"),
    drawTiledRoof(
      createPoint(0, -86),
      {
        eaveHalfWidth: 17,
        ridgeHalfWidth: 7,
        height: 8,
        lift: 5,
        soffitDepth: 2,
      },
      { tileColour: "#8C8068", soffitColour: STUCCO },
    ),
    strokePath(
      "M-7-94q-4-1-3-4t3 0M7-94q4-1 3-4t-3 0M0-94v-4M-17-91q-2-3 1-3.600M17-91q2-3-1-3.6",
      "#B4AC90",
      1.1,
      ROUND_STROKE,
    ),
    fillCircle(createPoint(0, -99), 1.6, "#B4AC90"),
    ...drawStorey(24, -53, 25),
    ...drawArches(createRect(-22, -47, 32, 15), 3),
    ...drawArches(createRect(13, -47, 10, 15), 2),
    ...drawStorey(32, -28, 28),
    ...drawArches(createRect(-30, -21, 44, 21), 3),
    ...drawArches(createRect(17, -21, 14, 21), 2),
    strokePath(balustrades, createCornerShading("#C8BEA0", 14), 3.4, {
      dash: [1.2, 1.2],
    }),
    translateNodes(createPoint(0, -2), [
      strokePath(balustrades, createCornerShading("#F4ECD4", 14), 0.9),
    ]),
  ];
}

function drawHucBridge(): SceneNode[] {
  const deck: Cord = {
    from: createPoint(104, 136),
    to: createPoint(244, 136),
    sag: -17,
  };
  const deckPath = createCordPath(deck);
  const piers = createRange(12)
    .map((index) => {
      const top = getCordPoint(deck, (index + 0.5) / 12);
      return formatPath`M${top}L${top.x - 1} ${WATER_Y + 1}M${top.x + 3} ${top.y}L${top.x + 4} ${WATER_Y + 1}M${top.x - 1} ${top.y + 6}h5`;
    })
    .join("");
  const posts = createRange(25)
    .map((index) => formatPath`M${getCordPoint(deck, index / 24)}v-10`)
    .join("");
  return [
    markFloodlit([
      strokePath(piers, shadeColour(BRIDGE_RED, 0.25), 1.2),
      strokePath(deckPath, BRIDGE_RED, 3),
      strokePath(posts, BRIDGE_RED, 1.2, ROUND_STROKE),
      ...[-4.5, -8].map((y) =>
        translateNodes(createPoint(0, y), [
          strokePath(deckPath, BRIDGE_RED, 1),
        ]),
      ),
    ]),
    markEmissive([strokePath(deckPath, "#FFC070", 0.8)]),
    fillPath("M240 143v-8h8l12 5v3Z", createCornerShading(STUCCO, 248)),
  ];
}

function drawTempleGate(): SceneNode[] {
  const style = { tileColour: "#A85838", soffitColour: "#6A3428" };
  return [
    fillRect(createRect(-15, -22, 30, 22), createCornerShading("#F0DCA4", 9)),
    fillPath(createOpeningPath(createRect(-6, -16, 10, 16)), "#8C2822"),
    strokePath("M-11-16v12M8-16v12", "#B8322A", 1.6, { dash: [1.6, 1] }),
    fillRect(createRect(-9, -36, 18, 11), createCornerShading("#F0DCA4", 5)),
    fillCircle(createPoint(-1, -30.5), 2.8, "#8C2822"),
    drawTiledRoof(
      createPoint(0, -21),
      { eaveHalfWidth: 21, ridgeHalfWidth: 10, height: 5, lift: 4 },
      style,
    ),
    drawTiledRoof(
      createPoint(0, -36),
      { eaveHalfWidth: 16, ridgeHalfWidth: 7, height: 7, lift: 4 },
      style,
    ),
  ];
}

/** St Joseph's Cathedral: two square towers of weathered stone beside a gable with a rose window. */
function drawCathedral(): SceneNode[] {
  const stone = "#B4B4B0";
  const recess = "#4C5468";
  return [
    fillPath("M-8 0v-44l8-10 8 10V0Z", shadeColour(stone, 0.1)),
    strokePath("M0-54v-7M-2-58.5h4", stone, 0.9),
    fillCircle(createPoint(0, -36), 4.6, "#E4E0D4"),
    fillCircle(createPoint(0, -36), 3.6, recess),
    strokePath(
      createTickPath(createPoint(0, -36), 0, 3.6, { count: 8 }),
      "#E4E0D4",
      0.4,
    ),
    ...[-13, 13].flatMap((x) => [
      drawSquareTower(x, "6,-62 6.6,0", stone, 3.6),
      drawPinnacles([x - 5, x, x + 5], -62, 2, 4, stone),
      ...drawCornices(x, "6.8,-62 7,-45 7,-31", "#D8D6CC"),
      drawOpenings(
        createRect(x - 5, -60, 8.6, 28),
        { columns: 2, rows: 2, shape: "pointed", heightRatio: 0.72 },
        recess,
      ),
    ]),
  ];
}

/** The citadel's octagonal brick tower on three terraces. */
function drawFlagTower(): SceneNode[] {
  const brick = "#B87858";
  const star = createRange(5).map((index) =>
    getPolarPoint(createPoint(9, -92), 3.6, index * 144),
  );
  return [
    strokePath("M0-76v-23", "#E8E4DC", 0.6),
    fillPath("M0-98q5-2 9 0t9 0v12q-5 2-9 0t-9 0Z", "#DA251D"),
    fillPath(createPolygonPath(star), "#FFDE30"),
    drawRoundTower(0, "2,-79 6,-76 6,-68 4.4,-67 6,-38", brick),
    drawSquareTower(0, "9,-38 10,-29 16,-29 17,-19 23,-19 25,0", brick, 6),
    ...drawCornices(0, "6.8,-76 6.8,-68 10,-38 17,-29 24,-19", "#DCB898"),
    strokePath("M-4.4-72h9", "#44303C", 3.6, { dash: [1.8, 1.6] }),
    strokePath("M-.5-62v22", "#44303C", 1.4, { cap: "round", dash: [0.01, 6] }),
    fillPath(createOpeningPath(createRect(-3, -36, 4, 7)), "#44303C"),
  ];
}

function drawBackdrop({ season }: ArtContext): SceneNode[] {
  const woodColour = FOLIAGE.evergreen[season];
  return [
    ...drawSkyline(createRect(280, 96, 122, 46), "#C4D0DA", 12),
    markFloodlit([
      translateNodes(createPoint(180, 134), drawCathedral()),
      translateNodes(createPoint(236, 134), drawFlagTower()),
    ]),
    fillRect(
      createRect(0, 126, 400, 16),
      applyHaze(shadeColour(woodColour), 0.35),
    ),
    ...drawTreeLine(
      createRect(104, 124, 170, 8),
      10,
      applyHaze(woodColour, 0.55),
    ),
    ...drawTreeLine(
      createRect(274, 118, 130, 14),
      12,
      applyHaze(woodColour, 0.3),
    ),
    ...drawLeafMass(createPoint(48, 114), 62, 28, applyHaze(woodColour, 0.08)),
    markEmissive([
      strokePath("M260 140H400", LAMPLIGHT, 1.2, {
        cap: "round",
        dash: [0.01, 9],
      }),
    ]),
  ];
}

function drawFlowerSeller(flowerColour: Colour): SceneNode {
  return translateNodes(createPoint(128, 185), [
    strokePath(
      createCirclePath(createPoint(-10, -6), 6) +
        createCirclePath(createPoint(11, -6), 6),
      "#2A2A34",
      0.8,
    ),
    strokePath(
      "M-10-6H-1L8-14H-5ZM-1-6l-5-11M11-6 7-19H4",
      "#2C5C7C",
      0.8,
      ROUND_STROKE,
    ),
    ...drawLeafMass(createPoint(-12, -22), 10, 6, flowerColour),
    ...drawLeafMass(createPoint(13, -21), 5, 4, "#F6CC30"),
    fillPath("M-21-18h18l-2 5h-14ZM9-18h8l-1 4h-6Z", "#C89850"),
    fillPath("M-2 0l1-14h4L5 0H3L1-9 0 0Z", "#2A2A34"),
    fillPath("M-1-25h4l4 6-1 1-3-3 1.5 14-3.5-8-4 8Z", "#FBF6EA"),
    fillPath(
      "M-5.5-25.5 1-31.500l6.5 6q-6.5 1.6-13 0Z",
      createCornerShading("#F0D898", 2.5, 0.18),
    ),
  ]);
}

function drawForeground({ season }: ArtContext): SceneNode[] {
  const shore = "M0 172q110-2 206 20";
  const willowColour = {
    spring: "#A8D060",
    summer: "#5CA848",
    autumn: "#C8BC48",
    winter: "#8C9C68",
  }[season];
  return [
    fillPath(`${shore}H0Z`, "#B8A490"),
    strokePath(shore, "#ECE0C8", 1.8),
    drawWillow(createPoint(26, 184), 1.55, willowColour),
    ...drawStreetLamp(createPoint(74, 180), 32),
    markEmissive([drawLightPool(createPoint(126, 172), 34, LAMPLIGHT, 0.3)]),
    markFloodlit([drawFlowerSeller(BOUGH_GROWTH[season].colour)]),
    fillPath(
      [
        [330, 178, 9],
        [352, 184, 11],
        [376, 175, 8],
        [388, 185, 10],
        [306, 185, 7],
      ]
        .map(([x, y, radius]) =>
          createEllipsePath(createPoint(x, y), radius, radius * 0.28),
        )
        .join(""),
      willowColour,
    ),
    ...(season === "summer"
      ? [
          [330, 178],
          [352, 184],
          [376, 175],
        ].map(([x, y]) =>
          fillPath(
            formatPath`M${x} ${y}q-6-1-6-6l4 2 2-5 2 5 4-2q0 5-6 6Z`,
            "#F890B4",
          ),
        )
      : []),
    drawBough(createPoint(406, 23), 0.9, BOUGH_GROWTH[season]),
  ];
}

export const hanoiFace = defineCity({
  focusX: 272,
  horizonY: 112,
  groundY: WATER_Y,
  waterColour: "#3C9478",
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawQuay(0, 400, WATER_Y, "#B8B498"),
    ...drawHucBridge(),
    markFloodlit([
      translateNodes(createPoint(96, WATER_Y), drawTempleGate()),
      translateNodes(createPoint(312, 144), drawTurtleTower(), 1.14),
    ]),

    fillPath("M262 150q4 4 50 4t52-4l-8-4h-86Z", "#6C6450"),
    fillPath(
      "M262 149q6-6 18-6h64q14 0 20 6-50 6-102 0Z",
      getGrassColour(context),
    ),
  ],
  drawForeground,
});
