/** Rio de Janeiro from the forest: Christ the Redeemer on Corcovado, with Sugarloaf and its cable car across Botafogo Bay. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { createHorizontalGradient } from "../primitives/gradients";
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
import type { Colour, SceneNode } from "../scene";
import { createDomePath } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawCityLights } from "./parts/cityLights";
import { drawSkyline } from "./parts/curtainWalls";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawBirds } from "./parts/figures";
import { drawFloweringShrub } from "./parts/floweringShrub";
import { drawGondolaCabin } from "./parts/gondolaLift";
import { createSteps, drawSquareTower } from "./parts/monuments";
import { drawLeafMass } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { applyHaze, createCornerShading, shadeColour } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 132;
const SOAPSTONE = "#EEF0E4";
const FOREST = {
  spring: "#48A050",
  summer: "#2C8A48",
  autumn: "#468A44",
  winter: "#5A8A54",
};

function drawSugarloaf(forest: Colour): SceneNode[] {
  const dome =
    "M200 132Q211 116 216 88Q220 58 234 56Q246 56 254 82Q262 112 282 132Z";
  const cable = "M174 98Q208 84 232 57";
  return [
    markFloodlit([
      fillPath(
        dome,
        createHorizontalGradient(createRect(210, 0, 60, 0), [
          "#B8A090",
          "#8A7C80",
        ]),
      ),
      clipNodes(dome, [
        fillPath("M237 54q7 24 3 42t6 38h40V54Z", "#2C2F5E58"),
        strokePath(
          "M226 66q-5 18-6 38M231 64q-1 20-4 34M235 74q1 16-2 36M246 76q5 16 6 34M224 96l-3 18",
          "#4A446058",
          1,
          { dash: [12, 2, 5, 3] },
        ),
      ]),
      fillPath(
        "M128 132q16-8 24-22q8-13 22-12t24 18l14 16Z",
        createHorizontalGradient(createRect(150, 0, 50, 0), [
          "#B09C8C",
          "#7A7080",
        ]),
      ),
    ]),
    fillPath(
      "M226 61q8-9 17-1q-3 3-6 1q-5 4-11 0ZM157 104q15-12 32 1q-8-1-13 2q-9-4-19-3Z",
      forest,
    ),
    fillPath(
      "M120 132q20-8 30-13q10 4 20-1q12 3 22-6q10 4 18-2q8 8 18 4q10 8 20 2q8 2 17-4l21 20Z",
      applyHaze(shadeColour(forest, 0.15), 0.16),
    ),
    fillPath("M229 57v-3h7v3ZM170 99v-3h8v3Z", "#F4EEE0"),
    strokePath(cable, "#2A3040", 0.45),
    drawStringLights(cable, 5, 0.7),
    drawGondolaCabin(createPoint(201, 83.4), 0.85, "#F7F4EA"),
  ];
}

function drawChrist(): SceneNode {
  const robe =
    "M-2-50-7-48.6-22-48.4v5.2L-9-40.6l3.4-.8L-5-30-5.6-6H5.6L5-30l.6-11.4 3.4.8 13-2.6v-5.2L7-48.6 2-50Z";
  return translateNodes(
    createPoint(318, 84),
    [
      markEmissive([drawLightPool(createPoint(0, -36), 36, "#CFE6FF", 0.4)]),
      markFloodlit([
        drawSquareTower(0, "5,-6 6.4,2", "#6A6E78", 2),
        fillPath(
          "M-21-48l-6-.4-.6 1.2 2.6 1.6h4ZM21-48l6-.4.6 1.2-2.6 1.6h-4Z",
          SOAPSTONE,
        ),
        fillPath(robe, SOAPSTONE),
        fillPath(
          "M2.4-48 3-30 2.4-6h3.2L5-30l.6-11.4 3.4.8 13-2.6v-1.6L6-44ZM-22-43.2-9-40.6l3.4-.8V-44L-22-44.6Z",
          shadeColour(SOAPSTONE, 0.24),
        ),
        strokePath(
          "M-3-28l-.4 22M-.6-29v23M1.4-28v22M-5-31q5 1.6 10-1M4-47Q1-38-5-34M-11-48v6.6M-16-48v5.6M11-48v6.6M16-48v5.6",
          shadeColour(SOAPSTONE, 0.3),
          0.4,
        ),
        fillPath(
          "M-3-49v-5q0-3.6 3-3.6t3 3.6v5Z",
          shadeColour(SOAPSTONE, 0.22),
        ),
        fillPath("M-2-54.6q1.6-2.4 3.4 0v2.6L-.3-49-2-52Z", SOAPSTONE),
      ]),
    ],
    1.26,
  );
}

function drawCorcovado(forest: Colour): SceneNode[] {
  const peak =
    "M262 190Q290 150 297 116q3-22 11-29h22q12 6 22 22q20 18 48 24v57Z";
  return [
    fillPath(
      peak,
      createHorizontalGradient(createRect(290, 0, 50, 0), [
        "#AC9484",
        "#6E6470",
      ]),
    ),
    strokePath(
      "M306 94q-5 18-6 36M311 96q-2 20-7 44M316 92l-2 26",
      "#4A446060",
      1,
      { dash: [10, 2] },
    ),
    fillPath(
      "M274 190Q296 150 312 132q8-18 8-42l10-3q12 6 22 22q20 18 48 24v57Z",
      shadeColour(forest, 0.3),
    ),

    strokePath("M305 87h27", "#E4E0D4", 2),
  ];
}

function drawBotafogo(context: ArtContext): SceneNode[] {
  const shore = "M0 146Q70 140 62 152T130 172Q220 176 290 146";
  const style = {
    wallColours: ["#F4B43A", "#E8684A", "#FBF0DC", "#4AB4C8", "#E888A8"],
    roofColour: "#B8603E",
    roofPitch: 0.08,
  };
  return [
    fillPath(`${shore}H330v44H0Z`, "#F7E2B0"),
    strokePath(shore, "#FFFFFFC0", 1.6),
    drawStringLights(shore, 4, 1.1),
    ...drawSkyline(createRect(-2, 130, 50, 22), "#F4EEE2", 8),
    ...[
      [256, 158, 144],
      [236, 171, 157],
      [210, 185, 172],
    ].flatMap(([x, leftY, rightY]) =>
      drawRoofscape(
        {
          from: createPoint(x, leftY),
          to: createPoint(330, rightY),
          houseWidth: 11,
          wallHeight: 16,
        },
        style,
        context,
      ),
    ),
  ];
}

/** The black and white waves of the beach promenade. */
function drawPromenade(): SceneNode[] {
  const paving = "M0 164Q40 168 80 178t130 8v4H0Z";
  const waves = createSteps(166, 191, 6).map(
    (y) => `M-4 ${y}q4-4 8 0${"t8 0".repeat(26)}`,
  );
  return [
    fillPath(paving, "#FBF8F0"),
    clipNodes(paving, [strokePath(waves.join(""), "#2A2C38", 2.1)]),
  ];
}

function drawToucan(): SceneNode {
  return translateNodes(createPoint(372, 156), [
    strokePath("M30 6Q6 0-16 4", "#54382A", 2, ROUND_STROKE),
    markFloodlit([
      fillPath("M-5-22q9-4 11 6q4 10 3 16l3 12H7L3 2Q-8-2-6-14Z", "#1A1C28"),
      fillPath("M-5-21q6-1 5 5q0 7-5 7q-2-6 0-12Z", "#FFF6DA"),
      fillPath("M-4.6-22Q-18-25-23-15q8-2 17.6-1Z", "#F9A01E"),
      fillPath("M-19.4-19.8Q-22-18-23-15l4.4-.9Z", "#1A1C28"),
      strokePath("M-6-18q-7-1-12 1M3 1l2 2", "#DC3A2C", 1, ROUND_STROKE),
      fillCircle(createPoint(-2.4, -19), 0.9, "#1F4AA8"),
    ]),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const blossomColour = {
    spring: "#F9CE2A",
    summer: "#EC4E2A",
    autumn: "#A45AD4",
    winter: "#F484B8",
  }[season];
  const parasols = [
    [52, 162],
    [92, 175],
    [150, 180],
    [178, 179],
  ].slice(0, season === "winter" ? 1 : 4);
  return [
    ...[
      [116, 150],
      [164, 158],
      [196, 146],
      [226, 150],
    ].map(([x, y]) =>
      drawSailboat(createPoint(x, y), (y - 120) / 56, "#F9CE2A"),
    ),
    ...[
      [322, 91, 14],
      [321, 99, 24],
      [319, 108, 33],
      [316, 117, 48],
      [313, 126, 74],
      [304, 136, 98],
    ].flatMap(([x, y, width]) =>
      drawTreeLine(createRect(x, y, width, 5), 6.4, FOREST[season]),
    ),
    ...drawTreeLine(
      createRect(142, 125, 130, 4),
      3.6,
      applyHaze(FOREST[season], 0.16),
    ),
    ...drawBotafogo(context),
    ...drawPromenade(),
    ...parasols.flatMap(([x, y]) => [
      strokePath(formatPath`M${x} ${y + 2}v-7`, WHITE, 0.5),
      fillPath(
        createDomePath(createPoint(x, y - 4), 5, 3),
        createCornerShading("#E8452F", x),
      ),
    ]),
    ...drawFeatherPalm(createPoint(20, 180), 66, { lean: 9 }),
    ...drawLeafMass(createPoint(372, 170), 52, 30, FOREST[season]),
    ...drawFloweringShrub(createPoint(336, 120), 15, 8, blossomColour),
    ...drawFloweringShrub(createPoint(330, 178), 28, 16, blossomColour),
    drawToucan(),
    drawBirds(createRect(176, 40, 40, 16), 3, WHITE),
  ];
}

export const rioDeJaneiroFace = defineCity({
  focusX: 272,
  horizonY: 124,
  groundY: WATER_Y,
  waterColour: "#1C9CC0",
  drawBackdrop: () => [
    drawHills(
      [
        [0, 120],
        [22, 100],
        [44, 122],
        [70, 106],
        [96, 126],
        [126, 116],
        [200, 128],
        [280, 112],
        [330, 124],
        [380, 100],
        [400, 110],
      ],
      WATER_Y,
      "#7CA4B8",
    ),
    drawCityLights(createRect(0, 127, 124, 4), 50),
  ],
  drawLandmarks: ({ season }) => [
    ...drawSugarloaf(FOREST[season]),
    ...drawCorcovado(FOREST[season]),
    drawChrist(),
  ],
  drawForeground,
});
