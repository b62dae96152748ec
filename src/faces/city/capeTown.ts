/** Cape Town from a Bo-Kaap street: painted houses below Devil's Peak, Table Mountain and Lion's Head. */
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, Point, SceneNode } from "../scene";
import { createDomePath, drawStreetLamp } from "./parts/architecture";
import { drawCityLights } from "./parts/cityLights";
import { drawSkyline } from "./parts/curtainWalls";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawFigures } from "./parts/figures";
import { drawFloweringShrub } from "./parts/floweringShrub";
import { drawGondolaCabin } from "./parts/gondolaLift";
import {
  drawCornices,
  drawLitArcade,
  drawSquareTower,
} from "./parts/monuments";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 146;
const TRIM = "#FFFCF2";
const FYNBOS_COLOURS = {
  spring: "#7CA858",
  summer: "#94A058",
  autumn: "#A09858",
  winter: "#549460",
};

function drawTableMountain({ season }: ArtContext): SceneNode[] {
  const fynbos = FYNBOS_COLOURS[season];
  const outline =
    "M0 146V132Q80 124 128 100L160 80l9-12 7-7 5-1 6 8 12 8 8-3 3-13 4-6 40-1.4 3 4 3-4L322 52l5 2 2 10 4 8Q344 96 400 122v24Z";
  const random = createRandom(11);
  const gullies = [214, 224, 230, 242, 268, 275, 288, 299, 305, 316].map(
    (x) => {
      const drift = (x - 268) * 0.09;
      return formatPath`M${x + random(-2, 2)} ${random(55, 62)}l${drift * 0.3 - 1} 9l1 4l${drift} ${random(12, 22)}l${random(3, 6)} -6l-2.4-11l.4-6Z`;
    },
  );
  const talus =
    "l12 5 7-4 9 6 10-1 9-8 5 6 9 5 12-3 6 2 11-7 7 6 12 2 8-5 9 5 12-2";
  const ravines =
    "M215 85q-2 18-20 40q24-14 29-34ZM243 82q2 22-12 46q20-16 26-35ZM286 85q8 22 4 42q14-16 15-34ZM313 88q10 16 12 34l20-30Z";
  return [
    markFloodlit([
      fillPath(
        outline,
        createVerticalGradient(createRect(0, 52, 0, 44), [
          "#C4B0A4",
          "#8E8490",
        ]),
      ),
      clipNodes(outline, [
        strokePath(
          "M160 59H334M160 64.5H334M160 69H334M160 75H340M160 81H340",
          "#5A547050",
          0.8,
          { dash: [14, 2, 6, 3] },
        ),
        fillPath(
          `${gullies.join("")}M257 56l-6 18-9 16 12-4 6-18ZM181 60l-3 14 8 18 14-16ZM323 52l1 20 8 20 14-4-10-36Z`,
          "#38386870",
        ),
      ]),
    ]),
    clipNodes(outline, [
      fillPath(
        `M0 146V90H150l14-10 5 4 8-8 9 10 10-4${talus}L400 100v46Z`,
        createVerticalGradient(createRect(0, 76, 0, 64), [
          shadeColour(fynbos, 0.16),
          applyHaze(fynbos, 0.3),
        ]),
      ),
      fillPath(
        `${ravines}M177 77q-4 24-30 48q30-12 39-39ZM150 90q-16 24-56 42q44-8 56-42Z`,
        "#28485838",
      ),
    ]),
    fillPath("M319 53v-4h5v4Z", "#E8E0D4"),
    strokePath("M321 51Q312 84 288 117", "#3A3C50", 0.3),
    drawGondolaCabin(createPoint(313, 73), 0.4, "#D8352B"),
  ];
}

function drawLionsHead({ season }: ArtContext): SceneNode[] {
  const fynbos = shadeColour(FYNBOS_COLOURS[season], 0.1);
  return [
    markFloodlit([
      fillPath(
        "M351 90l3-11 3-2 2-8q4-4 8 0l2 9 3 3 2 10Z",
        createCornerShading("#B49C88", 364, 0.36),
      ),
    ]),
    fillPath("M296 146Q336 118 351 87l6 2 5-4 6 4 6-1q8 16 26 22v36Z", fynbos),
    fillPath(
      "M364 86q6 30-8 60h44v-36q-18-6-26-22l-6 1Z",
      shadeColour(fynbos, 0.24),
    ),
  ];
}

/** The cloud that the summer south-easter spills over the plateau. */
function drawTableclothCloud(): SceneNode[] {
  const paint = createVerticalGradient(createRect(0, 49, 0, 22), [
    [0.2, "#FFFFFFF0"],
    [0.5, "#F4F8FF80"],
    "#F4F8FF00",
  ]);
  return [
    fillPath(
      "M206 56q4-6 14-5q8-3 18-1q10-3 20-.6q12-2 22 0q12-1 20 2q-8 4-10 20h-9q0-10-4-12q-4 4-5 12H246q2-10-2-12q-5 4-7 12H204q4-8 2-15.4Z",
      paint,
    ),
    strokePath(
      "M196 58h22M226 53.6h34M270 52.4h38",
      "#FFFFFFB0",
      1.8,
      ROUND_STROKE,
    ),
  ];
}

/** The origin is the left end of the stoep. The house is 44 units wide. */
function drawHouse(
  position: Point,
  scale: number,
  colour: Colour,
  parapet: string,
): SceneNode {
  const panes = "M5-23h8v13H5ZM31-23h8v13h-8Z";
  return translateNodes(
    position,
    [
      markFloodlit([
        fillPath(`${parapet}V16H0Z`, colour),
        fillPath("M0-29H44V16H42V-27H0Z", "#2C2F5E30"),
        strokePath(`${parapet}M0-29.5H44`, TRIM, 1.3, { join: "round" }),
        strokePath(`${panes}M18.5-4v-17a3.5 3.5 0 0 1 7 0v17`, TRIM, 2.2),
      ]),
      fillPath("M18.5-4v-17a3.5 3.5 0 0 1 7 0v17Z", "#6A3A2A"),
      fillPath(panes, "#2C4462"),
      markEmissive([fillPath(`${panes}M19-20a3 3.6 0 0 1 6 0Z`, "#FFBE55")]),
      strokePath(
        "M9-23v13M35-23v13M5-18.6h8m18 0h8M5-14.3h8m18 0h8M18.5-19.6h7",
        TRIM,
        0.5,
      ),
      fillPath("M0-5H16V16H0ZM28-5H44V16H28Z", shadeColour(colour, 0.16)),
      strokePath(
        "M0-5H16M28-5H44M17-3H27M17-.6H27M17 1.8H27M17 4.2H27",
        TRIM,
        1.1,
      ),
    ],
    scale,
    scale * 1.1,
  );
}

function drawMosque(): SceneNode {
  const mint = "#9CE0C0";
  return translateNodes(createPoint(212, 146), [
    markFloodlit([
      drawSquareTower(0, "4,-46 4,-32 6,-32 6,0", mint, 2),
      fillPath(
        createDomePath(createPoint(0, -46), 3.6, 10, 1.9),
        createRoundShading("#2FA57A", 0, 5),
      ),
      strokePath("M0-56v-3m-1-2.4a1.3 1.3 0 1 0 2 0", "#E8C45A", 0.6),
      ...drawCornices(0, "5,-46 7.6,-33 6.6,-20", TRIM, 1.4),
      ...drawLitArcade(createRect(-4, -45, 7, 11), {
        columns: 2,
        shape: "pointed",
        colour: "#2C5452",
      }),
      ...drawLitArcade(createRect(-4, -31, 6, 10), {
        columns: 1,
        shape: "pointed",
        colour: "#2C5452",
      }),
    ]),
  ]);
}

function drawStreet(): SceneNode[] {
  const parapets = [
    "M0-34H44",
    "M0-33h8q5 0 7-3q7-7 14 0q2 3 7 3h8",
    "M0-33h12v-3h20v3h12",
    "M0-35q6 4 11 0t11-2q6-2 11 2t11 0",
  ];
  const colours = [
    "#F58A2E",
    "#38B8D8",
    "#F7D23A",
    "#9A6AD4",
    "#8ED04A",
    "#F0529A",
    "#22B4C4",
    "#F9C42E",
    "#EE5A3E",
  ];
  const houses = colours.map((colour, index) => {
    const scale = 0.74 + index * 0.075;
    const x = 44 * (0.74 * index + 0.0375 * index * (index - 1)) - 4;
    return drawHouse(
      createPoint(x, 170 + index * 0.4),
      scale,
      colour,
      parapets[index % parapets.length],
    );
  });
  return [
    ...houses,
    fillPath("M0 173 400 181v9H0Z", "#8E8898"),
    strokePath("M0 173.6 400 181.6", "#E4DCD0", 2),
    strokePath(
      "M0 178 400 185M3 182 400 188.4M0 186l400 6M2 189.6l200 3",
      "#ACA6B0",
      1.8,
      { dash: [3.4, 1.2] },
    ),
  ];
}

function drawProtea(position: Point, scale: number, colour: Colour): SceneNode {
  return translateNodes(
    position,
    [
      fillPath(
        "M-.6 4h1.2v24H-.6ZM0 14Q-10 13-12 4Q-2 5 0 14ZM0 12Q10 12 13 3Q3 3 0 12ZM0 22Q-10 22-14 13Q-3 13 0 22ZM0 21Q11 21 14 12Q3 12 0 21Z",
        "#2E6A4E",
      ),
      fillPath("M-6-2Q-5-11 0-11T6-2Z", "#FBE8DA"),
      fillPath(
        "M0 6Q-9 3-11-8l4 3 0-5 3.4 6L-2.4-8 0-3l2.4-5 1.2 4L7-10v5l4-3Q9 3 0 6Z",
        colour,
      ),
      fillPath(
        "M0 6Q-6 4-7-2l4 3L0-3l3 4 4-3Q6 4 0 6Z",
        shadeColour(colour, 0.24),
      ),
    ],
    scale,
  );
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const blossomColour = {
    spring: "#F7C42E",
    summer: "#D82A84",
    autumn: "#E8862E",
    winter: null,
  }[season];
  const proteaColour = {
    spring: "#F2708E",
    summer: "#F4B4A8",
    autumn: "#E8683E",
    winter: "#D83A5A",
  }[season];
  return [
    ...(season === "summer" ? drawTableclothCloud() : []),
    ...[
      [150, 134],
      [246, 126],
      [330, 120],
    ].flatMap(([x, y]) =>
      drawFloweringShrub(createPoint(x, y), 17, 9, blossomColour),
    ),
    ...drawFeatherPalm(createPoint(62, 160), 42, { lean: 2 }),
    drawMosque(),
    ...drawStreet(),
    ...drawStreetLamp(createPoint(105, 177), 36),
    ...drawFigures([140, 149, 264], 183, 17, context),
    drawProtea(createPoint(366, 174), 0.9, proteaColour),
    drawProtea(createPoint(387, 162), 1.2, proteaColour),
  ];
}

export const capeTownFace = defineCity({
  focusX: 286,
  horizonY: 122,
  groundY: GROUND_Y,
  drawBackdrop: () => [
    drawHills(
      [
        [0, 116],
        [30, 110],
        [70, 120],
        [140, 118],
      ],
      150,
      "#9CB0CC",
    ),
    fillRect(createRect(0, 144, 400, 30), "#4E7A58"),
  ],
  drawLandmarks: (context) => [
    ...drawTableMountain(context),
    ...drawLionsHead(context),
    ...drawTreeLine(createRect(150, 116, 170, 9), 4.4, "#5A8E68"),
    ...drawTreeLine(createRect(160, 129, 240, 6), 6, "#44805A"),
    drawCityLights(createRect(130, 116, 260, 22), 160),
    ...drawSkyline(createRect(0, 118, 186, 32), "#D8DCE0", 10),
  ],
  drawForeground,
});
