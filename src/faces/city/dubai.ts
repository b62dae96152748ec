/** Dubai from the dunes: a caravan passes the Burj Khalifa, with the Burj Al Arab on its island. */
import { lightenColour, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createLinearGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillPathWithHoles,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { SceneNode } from "../scene";
import { drawLampGlow } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawCamel } from "./parts/camel";
import {
  drawCurtainWall,
  drawLitFloors,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawFloweringShrub } from "./parts/floweringShrub";
import { drawHotAirBalloon } from "./parts/hotAirBalloon";
import { createSteps } from "./parts/monuments";
import { createCornerShading, createRoundShading } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 142;
const STEEL = "#B4CFE2";
const SAIL_WHITE = "#FDFCF6";

/** Each tube is [x, width, height]. They step back on alternate sides, in a spiral. */
function drawBurjKhalifa(): SceneNode {
  const tubes = [
    [-17, 4, 17],
    [13, 4, 25],
    [-14, 4, 35],
    [10, 4, 45],
    [-11, 3.6, 55],
    [7, 3.6, 65],
    [-8, 3.4, 75],
    [4, 3.4, 85],
    [-5.4, 3, 94],
    [1.6, 3, 102],
    [-3, 2.6, 109],
    [-0.6, 2.8, 115],
    [-1.1, 2, 123],
  ];
  const createTubePath = (widthRatio: number) =>
    tubes
      .map(
        ([x, width, height]) =>
          formatPath`M${x + width} 0V${-height}h${-width * widthRatio}V0Z`,
      )
      .join("");
  const outline = createTubePath(1);
  const frame = createRect(-18, -124, 36, 124);
  return translateNodes(createPoint(238, WATER_Y), [
    fillPath("M-.7-122-.15-136h.3L.7-122Z", "#E6EEF4"),
    fillPath(
      outline,
      createHorizontalGradient(frame, [
        "#D4E4EE",
        [0.5, "#E4EEF4"],
        [0.51, "#84A6C6"],
        "#5E80A8",
      ]),
    ),
    markEmissive([
      fillPath(
        outline,
        createVerticalGradient(frame, [
          "#FFFFFF",
          "#BFE6FF",
          "#5A94E8",
          "#3A4CA8",
        ]),
      ),
    ]),
    fillPath(createTubePath(0.32), "#2A4A8048"),
    clipNodes(outline, [
      drawStripes(frame, "horizontal", "#2A4A8030", 0.45, 1.6),
      strokePath("M-18-30h36m0-27h-36m0-24h36m0-18h-36", "#44597A90", 1.3),
      drawLitFloors(createRect(-16, -60, 32, 60), 2.4, WHITE),
    ]),
    drawLampGlow(createPoint(0, -133), 0.5, "#FF6A5A"),
  ]);
}

function drawBurjAlArab(): SceneNode {
  const sail = "M5-72H23C45-52 50-24 42 0H28C35-28 28-52 14-72Z";
  const glass = "M2-73H20C36-50 38-26 31 0H2Z";
  const frame = createRect(0, -74, 50, 74);
  return translateNodes(createPoint(306, 148), [
    ...drawCurtainWall(frame, {
      colour: "#2670B4",
      outline: glass,
      cornerRatio: 1,
      floorHeight: 2.8,
    }),
    fillPath(
      sail,
      createHorizontalGradient(frame, [[0.6, SAIL_WHITE], "#C4D0E4"]),
    ),
    markEmissive([
      fillPath(
        sail,
        createVerticalGradient(frame, ["#FF9AD8", "#A46AF0", "#48C4F4"]),
      ),
    ]),
    clipNodes(sail, [drawStripes(frame, "horizontal", "#56689450", 0.5, 6)]),
    markFloodlit([
      fillPath("M-1-92C30-70 42-34 32 0H28C37-34 26-66 2-85Z", SAIL_WHITE),
      strokePath("M32 0C39-26 35-50 21-70", "#8C9CBC", 0.5),
      fillPath(
        "M-2 0V-92l1.2-18h.7L2.4-88V0Z",
        createCornerShading(SAIL_WHITE, 1, 0.18),
      ),
      strokePath("M1-20H33M1-40H32M1-59H24", SAIL_WHITE, 2),
      strokePath("M1-20 31-1M1-40 33-21M1-59 31-41", SAIL_WHITE, 0.8),
      fillPath("M-15-70H0v5q-10 0-15-3Z", "#DCE4EE"),
      strokePath("M-13-68.4H-2", "#2670B4", 1),
      strokePath("M22-68l9-6M26-64l7-10", SAIL_WHITE, 0.9),
      fillPath("M23-76H41q-9 5-18 0Z", SAIL_WHITE),
    ]),
    strokePath("M23-76.3H41", "#3E9A78", 0.8),
    fillPath("M-12-1H54l5 5H-17Z", "#E4D6BA"),
    strokePath("M-9-1.4H52", "#3C8A4A", 2.6, { cap: "round", dash: [2, 3] }),
    strokePath("M52 0q26-3 44-2", "#F2EEE4", 1.6),
    drawStringLights("M-12 2H54Q78-3 96-2", 3.4, 0.9),
  ]);
}

function drawDowntown(): SceneNode[] {
  const createFrame = (x: number, y: number, width: number) =>
    createRect(x, y, width, WATER_Y - y);
  return [
    ...drawCurtainWall(createFrame(166, 70, 14), {
      colour: STEEL,
      outline: "M166 142V88l13-13v-11h.6V142Z",
    }),
    ...drawCurtainWall(createFrame(185, 80, 13), {
      colour: STEEL,
      outline: "M185 142V76h.6v10L198 98v44Z",
    }),
    ...drawCurtainWall(createFrame(204, 92, 13), {
      colour: "#4F94B4",
      outline: "M204 142v-40q6-12 13-10v50Z",
    }),
    ...drawCurtainWall(createFrame(260, 84, 14), {
      colour: "#D8C6A4",
      outline: "M260 142v-40h2V94h2.4l2.2-7V78h.8v9l2.2 7h2.4v8h2v40Z",
    }),
    ...drawCurtainWall(createFrame(278, 100, 14), {
      colour: "#5AA4B4",
      outline: "M278 142q5-22 0-40l13-2q-3 20 2 42Z",
    }),
    markFloodlit([
      fillPathWithHoles(
        "M44 142V94H72v48ZM48 142H68V99H48Z",
        createCornerShading("#E8BA48", 68, 0.2),
      ),
      strokePath("M46 142V96.5H70V142", "#FBE6A0", 1.6, { dash: [0.8, 1.2] }),
      fillPathWithHoles(
        "M112 130c-2-14 18-24 34-21s12 20-2 26s-31 6-32-5ZM127 126c2 5 20 0 20-6s-21-2-20 6Z",
        createRoundShading("#DCE2EA", 134, 23),
      ),
      strokePath(
        "M116 130q2-13 22-17q14-1 14 7M119 134q18 3 31-6M121 127q1-8 14-11",
        "#3A4A68",
        1.1,
        { dash: [3, 1.2, 0.6, 1, 1.6, 1.4] },
      ),
    ]),
    fillPath("M104 142q28-13 58 0Z", "#4E9A58"),
  ];
}

function drawDunes({ season }: ArtContext): SceneNode[] {
  const sand = {
    spring: "#F2B466",
    summer: "#F7C47A",
    autumn: "#EEA050",
    winter: "#EDA862",
  }[season];
  const ripples = createRange(8).map(
    (index) =>
      formatPath`M${4 + index * 13} ${189 - index * 0.4}q10-2 14-6t15-6`,
  );
  return [
    fillPath(
      "M0 146Q30 134 66 139T150 150Q200 148 250 166L0 190Z",
      lightenColour(sand, 0.2),
    ),
    fillPath(
      "M66 139q-14 10 10 16t40 12l70-14q-18-4-36-3Q104 143 66 139Z",
      "#D48650",
    ),
    fillPath(
      "M0 170Q70 164 120 157T214 160Q270 166 310 174T400 170v20H0Z",
      sand,
    ),
    fillPath(
      "M168 153q-20 8 10 16t-6 21H330q-20-12-44-20Q250 164 214 160Q190 154 168 153Z",
      createLinearGradient(createPoint(170, 0), createPoint(330, 0), [
        "#B8623E",
        "#DE8C4E",
      ]),
    ),
    fillPath("M230 190Q310 170 400 180v10Z", lightenColour(sand, 0.12)),
    strokePath(ripples.join(""), "#C8783E70", 0.6),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const fountainJets = createSteps(214, 264, 11).map(
    (x, index) =>
      formatPath`M${x} 146q0-8 ${(index - 5) * 0.8} ${-15 + Math.abs(index - 5) * 1.6}`,
  );
  const blossomColour = {
    spring: "#E23A8C",
    summer: "#EC5A2A",
    autumn: null,
    winter: "#F7CE3A",
  }[season];
  return [
    markEmissive([
      strokePath(fountainJets.join(""), "#FFF2D0C0", 1, ROUND_STROKE),
    ]),
    ...(season === "autumn"
      ? [
          drawSailboat(createPoint(290, 160), 1.1),
          drawSailboat(createPoint(348, 166), 0.9, "#E2573F"),
        ]
      : []),
    strokePath("M0 142H298", "#E8DCC0", 1.6),
    ...drawDunes(context),
    markEmissive([
      translateNodes(
        createPoint(160, 176),
        [drawLightPool(ORIGIN, 90, "#FFA850", 0.5)],
        1,
        0.2,
      ),
    ]),
    markFloodlit([
      drawCamel(createPoint(122, 175), 0.85, "#1F7A78"),
      drawCamel(createPoint(160, 178), 0.95, "#C8302E", true),
      drawCamel(createPoint(202, 182), 1.1, "#C8302E", true),
    ]),
    ...drawFeatherPalm(createPoint(22, 178), 56, { lean: 5 }),
    ...drawFeatherPalm(createPoint(388, 186), 72, {
      lean: -6,
      fruitColour: season === "summer" ? "#EE9A2A" : undefined,
    }),
    ...drawFloweringShrub(createPoint(366, 183), 36, 11, blossomColour),
    ...drawFloweringShrub(createPoint(22, 178), 18, 7, blossomColour),
    ...drawFloweringShrub(createPoint(280, 138), 15, 4.6, blossomColour),
    ...(season === "winter"
      ? [
          drawHotAirBalloon(createPoint(200, 48), 0.9, "#D8452F"),
          drawHotAirBalloon(createPoint(276, 60), 0.5, "#1F8A88"),
        ]
      : []),
  ];
}

export const dubaiFace = defineCity({
  focusX: 274,
  horizonY: 134,
  groundY: WATER_Y,
  waterColour: "#1FB0BE",
  drawBackdrop: () => drawSkyline(createRect(0, 108, 296, 34), "#B4C4D6", 9),
  drawLandmarks: () => [...drawDowntown(), drawBurjKhalifa(), drawBurjAlArab()],
  drawForeground,
});
