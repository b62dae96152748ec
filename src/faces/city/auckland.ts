/** Auckland across the Waitematā: the Sky Tower, racing sails and Rangitoto, framed by pōhutukawa. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, SceneNode } from "../scene";
import { drawLampGlow, drawOfficeBlock } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawCurtainWall, drawSkyline } from "./parts/curtainWalls";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawBirds } from "./parts/figures";
import { drawFloweringShrub } from "./parts/floweringShrub";
import {
  drawCornices,
  drawLitArcade,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { createRoundShading } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawHills } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;
const CONCRETE = "#E8E6E0";

function drawSkyTower(): SceneNode {
  const shaft = "M-2.8-78H2.8V-16L7 0H-7l4.2-16Z";
  const pod =
    "4.2,-103 4.2,-98 7,-97 7,-94 5.4,-93 6,-90 10.6,-88 10.6,-85 8.6,-80 5.6,-78 5,-70 2.8,-66";
  return translateNodes(createPoint(236, WATER_Y), [
    fillPath(shaft, createRoundShading(CONCRETE, 0, 3.4)),
    markEmissive([
      fillPath(
        shaft,
        createVerticalGradient(createRect(0, -78, 0, 78), [
          "#FF7AC8",
          "#9A6AF4",
          "#3A58C8",
        ]),
      ),
    ]),
    strokePath("M-.6-66V-10", "#4A6080", 0.6),
    markFloodlit([
      drawRoundTower(
        0,
        ".2,-140 .5,-126 1,-126 1,-115 1.8,-115 2,-105 4.2,-103",
        "#F4F4F0",
      ),
      strokePath("M0-138v12", "#D8452F", 0.8, { dash: [2.4, 2.4] }),
      drawRoundTower(0, pod, "#D4DCE4"),
      ...drawCornices(0, "2,-126 3,-115 3.4,-109 12.6,-88.4", WHITE, 0.8),
    ]),
    strokePath("M-7-95.4H7M-10.2-85.6H10.2M-9-82H9", "#245078", 2, {
      dash: [1.7, 0.3],
    }),
    strokePath("M-5.4-76H5.4M-5.2-73.4H5.2M-5-71H5", "#6A7C98", 0.7),
    drawStringLights("M-6-95.4H7M-10-85.6H11M-8-82H9", 2, 1.1, "#8AE4FF"),
    drawLampGlow(createPoint(0, -138), 0.6, "#FF6A5A"),
  ]);
}

function drawWaterfront(): SceneNode[] {
  const sandstone = "#EEB468";
  return [
    ...drawSkyline(createRect(140, 116, 150, 30), "#C8D2DC", 9),
    ...drawCurtainWall(createRect(176, 92, 15, 54), {
      colour: "#5A9CC0",
      outline: "M176 146V98q7-6 15-4v52Z",
    }),
    strokePath(
      "M176 93a8 2 -14 1 0 15-4a8 2 -14 1 0-15 4M177 93v5M190 89v5",
      "#E8F0F4",
      0.8,
    ),
    ...drawOfficeBlock(createRect(194, 106, 14, 40), "#E8DCC8"),
    ...drawCurtainWall(createRect(211, 98, 15, 48), { colour: "#3F8C9C" }),
    ...drawCurtainWall(createRect(248, 90, 17, 56), {
      colour: "#4A80B8",
      outline: "M248 146V98l17-8v56Z",
    }),
    ...drawOfficeBlock(createRect(157, 112, 15, 34), "#DCE0E4"),
    markFloodlit([
      drawSquareTower(220, "21,130 21,146", sandstone, 18),
      drawSquareTower(220, "19,127 22,130", "#B8543A", 18),
      drawSquareTower(220, "0,110 3,115 3.6,119 3.6,130", sandstone, 1.6),
      fillCircle(createPoint(219.4, 121.6), 1.9, WHITE),
      ...drawLitArcade(createRect(200, 131, 38, 14), {
        columns: 9,
        rows: 2,
        shape: "round",
        colour: "#8A4434",
      }),
    ]),
    fillPath("M136 144.6H294v2.4H136Z", "#59606E"),
  ];
}

function drawHarbourBridge(): SceneNode[] {
  const steel = "#7E8C9C";
  const deck = "M0 136Q70 120 142 138";
  const arch = "M38 130Q70 100 104 131";
  return [
    strokePath("M16 133v13M38 130v16M104 131v15M124 134v12", "#C8CCD0", 2.6),
    clipNodes(`${arch}Z`, [
      strokePath(`M38 130${"l4-18l4 18".repeat(9)}`, steel, 0.7),
    ]),
    strokePath(
      "M0 137l8 3 8-6 8 6 7-8 7 8 10-10M94 130l10 11 7-8 6 7 7-5 6 6 8-3M0 140H38L50 130M92 130l12 11h34",
      steel,
      0.7,
    ),
    strokePath(arch + deck, steel, 1.7),
    drawStringLights(arch + deck, 3, 1, "#6AD4FF"),
  ];
}

function drawRangitoto(): SceneNode[] {
  const outline =
    "M250 146Q306 136 326 119l5-2 6 .6 4-4.6h9l4 4.6 6-.6 5 2Q380 130 400 134v12Z";
  return [
    fillPath(
      outline,
      createVerticalGradient(createRect(0, 104, 0, 42), ["#3E7868", "#5E9488"]),
    ),
    clipNodes(outline, [
      fillPath(
        "M347 112q2 18 22 34h40V112ZM334 118q-4 14-26 26q26-6 30-25Z",
        "#24405E38",
      ),
      drawSpeckles(createRect(260, 118, 140, 28), {
        colour: "#2C605850",
        count: 40,
        width: 2,
        seed: 4,
      }),
    ]),
  ];
}

/** A racing sloop with a silver fern on its black mainsail. */
function drawRacingYacht(spinnakerColour: Colour): SceneNode {
  const spinnaker = "M-3-84C-34-80-52-48-38-16Q-24-24-8-14Q-16-48-3-84Z";
  const leaflets = createRange(10).map((index) => {
    const length = 6.4 - index * 0.5;
    return formatPath`M${12 - index * 1.1 + index * index * 0.06} ${-22 - index * 3.2}m${-length} ${-length * 0.4}l${length} ${length * 0.4}l${length * 0.8} ${-length * 0.8}`;
  });
  return translateNodes(
    createPoint(300, 178),
    [
      fillPath("M-26 2H26L8 14H-8Z", "#10284830"),
      markFloodlit([
        fillPath(spinnaker, spinnakerColour),
        clipNodes(spinnaker, [
          strokePath("M-54-58Q-30-62-6-50", WHITE, 8),
          fillPath("M-3-84Q-34-56-24-18H0Z", "#2C2F5E28"),
        ]),
        fillPath("M-1-90h7Q24-54 28-11H-1Z", "#20242E"),
        strokePath("M-1-78H11M-1-64H17", "#566070", 0.5),
        strokePath(
          `M14-16Q6-36 7-55${leaflets.join("")}`,
          "#F4F6F8",
          1.2,
          ROUND_STROKE,
        ),
        strokePath("M-1.4-92V-5M-1-10H29M-38-16l6 10", "#D8DCE4", 0.9),
        strokePath("M10-6v-2M15-6v-2M21-6v-2", "#DC3A2C", 2.2, ROUND_STROKE),
        fillPath("M-34-7 30-5 28 1H-26Z", "#FBFAF4"),
        strokePath("M-30-3.4 29-2", "#DC3A2C", 1.1),
      ]),
      strokePath(
        "M-32 0q5 3 12 1.4H30q12-2 24 0M20 4h26",
        WHITE,
        1.2,
        ROUND_STROKE,
      ),
    ],
    0.92,
  );
}

function drawForeground({ season }: ArtContext): SceneNode[] {
  // Kōwhai flowers yellow in spring, and pōhutukawa crimson in summer.
  const blossomColour = {
    spring: "#F7CE2A",
    summer: "#E0242E",
    autumn: "#E8683A",
    winter: null,
  }[season];
  const spinnakerColour = {
    spring: "#22A8C8",
    summer: "#E8352E",
    autumn: "#F59A22",
    winter: "#2A58B8",
  }[season];
  const leafColour = "#356E4A";
  return [
    ...[
      [110, 156, 0.7],
      [150, 166, 1.15],
      [196, 174, 1.6],
      [240, 158, 0.7],
      [356, 154, 0.6],
    ].map(([x, y, scale]) =>
      drawSailboat(
        createPoint(x, y),
        -scale,
        scale > 1 ? spinnakerColour : undefined,
      ),
    ),
    drawRacingYacht(spinnakerColour),
    fillPath("M0 172q44-4 92 18H0Z", "#EED8A8"),
    fillPath("M0 168q34 0 62 22H0ZM338 190q24-16 62-18v18Z", "#4E8A4E"),
    ...drawFeatherPalm(createPoint(16, 182), 36, {
      lean: 3,
      frondLength: 22,
      colour: "#5CA848",
    }),
    ...drawFloweringShrub(
      createPoint(34, 183),
      24,
      9,
      blossomColour,
      leafColour,
    ),
    fillPath(
      "M384 190q12-40 8-76q-2-30-22-60l3-2q16 20 22 40l5-40v138Z",
      "#4E3A34",
    ),
    strokePath(
      "M382 72Q366 52 344 44M392 104q-6-14-16-18",
      "#4E3A34",
      2,
      ROUND_STROKE,
    ),
    ...[
      [384, 38, 28, 24],
      [346, 40, 25, 13],
      [384, 82, 19, 8],
      [376, 184, 26, 10],
    ].flatMap(([x, y, radiusX, radiusY]) =>
      drawFloweringShrub(
        createPoint(x, y),
        radiusX,
        radiusY,
        blossomColour,
        leafColour,
      ),
    ),
    drawBirds(createRect(176, 52, 44, 18), 3, WHITE),
  ];
}

export const aucklandFace = defineCity({
  focusX: 276,
  horizonY: 136,
  groundY: WATER_Y,
  waterColour: "#1E9CB0",
  drawBackdrop: () => [
    drawHills(
      [
        [0, 132],
        [50, 126],
        [100, 136],
        [150, 120],
        [200, 134],
        [400, 138],
      ],
      WATER_Y,
      "#8CB4B0",
    ),
  ],
  drawLandmarks: () => [
    ...drawRangitoto(),
    ...drawHarbourBridge(),
    drawSkyTower(),
    ...drawWaterfront(),
  ],
  drawForeground,
});
