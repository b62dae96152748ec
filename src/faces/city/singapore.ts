/** Singapore across Marina Bay: the three towers under their SkyPark, the Supertrees, and shophouses on the quay. */
import type { Season } from "../../core/astronomy/season";
import { WHITE, withAlpha } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, SceneNode } from "../scene";
import {
  drawCurtainWall,
  drawLaserBeams,
  drawSkyline,
} from "./parts/curtainWalls";
import { drawLanterns, drawLanternString } from "./parts/lanterns";
import { drawLeafMass, FOLIAGE } from "./parts/plants";
import { drawQuay } from "./parts/quay";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
} from "./parts/shading";
import { drawBlossoms } from "./parts/streetLife";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 144;
const CLADDING = "#F4F2EA";
/** Trumpet trees, yellow flame, ixora and bougainvillea. */
const FLOWER_COLOURS: Record<Season, Colour> = {
  spring: "#F6B0CC",
  summer: "#F4C430",
  autumn: "#F07A3A",
  winter: "#D63C94",
};

/** One hotel tower: a glazed face, and an end wall whose two slabs splay by `splay` units. */
function drawHotelTower(x: number, splay: number): SceneNode {
  const endWall = formatPath`M0-88Q1-34 ${-splay} 0h5Q4-28 4.4-52L5 0h4V-88Z`;
  return translateNodes(createPoint(x, WATER_Y), [
    fillPath(formatPath`M${-splay + 3} 0 4-60 7 0Z`, "#35587C"),
    ...drawCurtainWall(createRect(8, -88, 21, 88), {
      colour: "#6AA4C8",
      outline: "M8 0V-88H29Q27-44 28 0Z",
      cornerRatio: 0.7,
    }),
    fillPath("M9-30 28-62v12L9-18Z", "#FFFFFF28"),
    markFloodlit([
      fillPath(endWall, CLADDING),
      strokePath("M4.4-86v36", "#7C98B4", 1),
      strokePath("M29-88Q27-44 28 0", "#C8D2DE", 0.8),
    ]),
    strokePath("M4-88v-4M14-88v-4M25-88v-4", "#6C7890", 1.6),
  ]);
}

function drawSkyPark(): SceneNode[] {
  const palms = createRange(15)
    .map(
      (index) =>
        formatPath`M${206 + index * 7.4} 47v-3.400m-2 .6q1-1.6 2-.6 1-1 2 .6`,
    )
    .join("");
  return [
    fillPath("M218 47v-5h13v5ZM290 47v-5h13v5Z", "#DDE0E2"),
    strokePath(palms, "#2F8450", 0.9, ROUND_STROKE),
    markFloodlit([
      fillPath(
        "M182 46.500H322q1 5-6 7H214Q192 53 182 46.500Z",
        createVerticalGradient(createRect(0, 46, 0, 8), [
          [0.35, WHITE],
          [0.36, "#D2D6DE"],
          "#929CB4",
        ]),
      ),
    ]),
    drawLaserBeams(createPoint(224, 42), [186, 214], "#8CFFD0"),
    drawLaserBeams(createPoint(296, 42), [306, 334], "#8CFFD0"),
    markEmissive([strokePath("M186 49.600q10 4 26 4H316", "#B48CFF", 1.1)]),
  ];
}

function drawArtScienceMuseum(): SceneNode[] {
  return [
    strokePath("M-6 0l2-7M6 0 4-7M0 0v-7", "#6C7890", 1.2),
    fillPath(
      "M0-5Q-12-12-13-29l7 1Q-4-14 4-8ZM0-5Q12-10 13-21l-6-.500Q5-12-2-8Z",
      "#C4CAD8",
    ),
    fillPath(
      "M3-4Q-24-4-30-28l7-1Q-16-14 3-11ZM-2-4Q20-3 27-16l-6-2Q12-10-2-11Z",
      createCornerShading(CLADDING, 6, 0.14),
    ),
    fillPath(
      "M0-4Q-12-6-15-18l8-.500Q-3-12 2-11Q6-12 7-15l7 1Q11-5 0-4Z",
      WHITE,
    ),
    strokePath(
      "M-29-27.600l5.4-.800M-14-17.600l6.4-.400M7.6-14.600l5.6.800M21.4-17.400l4.6 1.5",
      "#4C6488",
      1.1,
    ),
  ];
}

function drawSupertree(
  base: Point,
  height: number,
  flowerColour: Colour,
): SceneNode {
  const ribs = createRange(11)
    .map((index) => {
      const spread = Math.sin((index - 5) / 3.4);
      return formatPath`M${spread * 2.6} -28Q${spread * 3} -50 ${spread * 17} -55l${spread * 6 - 1.2} -4.500m${1.2 - spread * 6} 4.500l${spread * 6 + 1.2} -3`;
    })
    .join("");
  const canopy = `${ribs}M-17-55q17 3 34 0M-9-50.500q9 2 18 0M-24-58.500q24-4 48 0`;
  const trunk = "M-5.5 0Q-2.4-20-3-40h6Q2.4-20 5.5 0Z";
  return translateNodes(
    base,
    [
      fillPath(
        "M-2-36Q-3-50-10-55h20Q3-50 2-36Z",
        createRoundShading("#DDE4D4", 0, 8),
      ),
      fillPath(trunk, createRoundShading("#3C8C50", 0, 4.5)),
      clipNodes(trunk, [
        drawSpeckles(createRect(-5, -40, 10, 40), {
          colour: flowerColour,
          count: 26,
          width: 1.3,
          seed: height,
        }),
      ]),
      strokePath(canopy, "#A82C74", 0.6, ROUND_STROKE),
      markEmissive([
        drawLightPool(createPoint(0, -52), 28, "#C84CFF", 0.5),
        strokePath(canopy, "#FF8CF0", 0.6),
        strokePath("M-3 0q2-20 1.5-38M3 0Q1-20 1.5-38", "#6CE8FF", 0.9, {
          cap: "round",
          dash: [0.01, 2.4],
        }),
      ]),
    ],
    height / 60,
  );
}

/** A Peranakan shophouse, 26 units wide, with louvred shutters above its covered walkway. */
function drawShophouse(colour: Colour, shutterColour: Colour): SceneNode[] {
  const shutters =
    "M3.5-27v-11q2.5-4 5 0v11ZM10.5-27v-11q2.5-4 5 0v11ZM17.5-27v-11q2.5-4 5 0v11Z";
  const walkway = "M3 0v-12q10-9 20 0V0Z";
  return [
    fillPath("M0-46l2-9h22l2 9Z", "#C45C38"),
    strokePath("M2-50.5h22", "#7C302860", 9, { dash: [0.5, 1.5] }),
    markFloodlit([
      fillPath("M0 0v-46h26V0Z", colour),
      strokePath(
        `${shutters}M1 0v-46M25 0v-46M0-45h26M0-20h26`,
        "#FFFBF0",
        1.7,
      ),
      fillPath(shutters, shutterColour),
      strokePath("M13-37v10", withAlpha(colour, 0.6), 19, { dash: [0.4, 1.1] }),
      strokePath("M4-23.4h19", shutterColour, 2, { dash: [2, 1.2] }),
    ]),
    fillPath(walkway, "#44344C"),
    markEmissive([fillPath(walkway, "#F0A048")]),
    strokePath("M13 0v-11", shutterColour, 6),
    strokePath("M0-18.5h26", "#2E8468", 2, { dash: [1.4, 0.4] }),
  ];
}

function drawShophouseQuay(): SceneNode[] {
  const colours = [
    ["#F4A0B4", "#2C8478"],
    ["#7CD0C4", "#C84468"],
    ["#F8D068", "#3468B0"],
    ["#A8B0EC", "#A83C48"],
  ];
  return [
    fillPath("M0 170h112l12 9v6H0Z", "#9C9088"),
    fillPath("M0 168h110l14 11H0Z", "#E8DCC4"),
    ...colours.map(([colour, shutterColour], index) =>
      translateNodes(
        createPoint(index * 26, 172),
        drawShophouse(colour, shutterColour),
      ),
    ),
    ...drawLanterns(
      [26, 52, 78].map((x) => createPoint(x, 158)),
      2.2,
    ),
  ];
}

function drawFlyer(): SceneNode[] {
  const center = createPoint(134, 112);
  return [
    strokePath(createTickPath(center, 1, 25, { count: 28 }), "#F0F4F8A0", 0.25),
    strokeCircle(center, 25, "#F0F4F8", 0.9),
    strokePath(createTickPath(center, 25.4, 27.4, { count: 28 }), "#6C8CB0", 2),
    strokePath("M127 144l7-32 7 32", "#F0F4F8", 1.2),
    markEmissive([strokeCircle(center, 25, "#6CE8FF", 1)]),
  ];
}

function drawBackdrop({ season }: ArtContext): SceneNode[] {
  return [
    ...drawSkyline(createRect(-2, 100, 104, 44), "#AEC4D8", 11),
    ...[
      [2, 84, 14],
      [22, 92, 13],
      [40, 86, 11],
    ].flatMap(([x, top, width]) =>
      drawCurtainWall(createRect(x, top, width, WATER_Y - top), {
        colour: "#7CA4C4",
        outline: formatPath`M${x} ${WATER_Y}V${top + 5}l${width} -5V${WATER_Y}Z`,
      }),
    ),
    ...drawSkyline(createRect(100, 128, 302, 16), "#C0D2DE", 10),
    ...drawFlyer(),
    ...drawTreeLine(
      createRect(100, 139, 90, 2),
      6,
      applyHaze(FOLIAGE.evergreen[season], 0.25),
    ),
  ];
}

function drawBumboat(): SceneNode {
  return translateNodes(createPoint(262, 172), [
    strokePath("M-22 1.200h48", "#FFFFFFA0", 0.7, ROUND_STROKE),
    fillPath("M-19-7Q-6-2 18-5L15 1h-29Z", "#5A3428"),
    strokePath("M-18-6Q-6-1.5 17.5-4", "#E8503A", 1.2),
    strokePath("M-7-6.500h21", "#E9D9B0", 5, { dash: [0.9, 3.1] }),
    fillPath("M-10-8.500q2-3 5-3h18q3 0 4 3Z", "#2C7A5C"),
    fillCircle(createPoint(-13, -2.4), 1, WHITE),
    ...drawLanterns(
      [-5, 3, 11].map((x) => createPoint(x, -7)),
      1.1,
    ),
  ]);
}

function drawForeground({ season }: ArtContext): SceneNode[] {
  const flowerColour = FLOWER_COLOURS[season];
  return [
    drawBumboat(),
    ...drawShophouseQuay(),
    ...drawTreeLine(createRect(304, 138, 98, 4), 6, FOLIAGE.evergreen[season]),
    ...drawBlossoms(createRect(304, 136, 96, 6), [flowerColour]),
    ...drawQuay(104, 400, WATER_Y),
    fillPath("M304 190q30-12 96-14v14Z", "#D8CCB0"),
    ...drawLeafMass(createPoint(382, 182), 30, 14, FOLIAGE.evergreen[season]),
    ...drawLeafMass(createPoint(346, 187), 20, 9, flowerColour),
    ...(season === "winter"
      ? drawLanternString(
          { from: createPoint(341, 122), to: createPoint(380, 120), sag: 5 },
          5,
          2.2,
        )
      : []),
  ];
}

function drawGardens({ season }: ArtContext): SceneNode[] {
  const flowerColour = FLOWER_COLOURS[season];
  return [
    drawSupertree(createPoint(380, WATER_Y), 84, flowerColour),
    drawSupertree(createPoint(362, WATER_Y), 40, flowerColour),
    strokePath("M340 114q20 3 40-4", "#F0B030", 1.2),
    drawSupertree(createPoint(341, WATER_Y), 64, flowerColour),
  ];
}

export const singaporeFace = defineCity({
  focusX: 274,
  horizonY: 132,
  groundY: WATER_Y,
  waterColour: "#1E98A8",
  drawBackdrop,
  drawLandmarks: (context) => [
    drawHotelTower(208, 14),
    drawHotelTower(247, 10),
    drawHotelTower(286, 7),
    ...drawSkyPark(),
    markFloodlit([
      fillPath("M214 144v-6q14-7 30-1 14-6 30 0 14-6 30 1v6Z", "#E4E8EA"),
      strokePath("M218 141h84", "#4C7898", 2.6, { dash: [2, 0.5] }),
      translateNodes(createPoint(172, WATER_Y), drawArtScienceMuseum(), 0.85),
    ]),
    ...drawGardens(context),
  ],
  drawForeground,
});
