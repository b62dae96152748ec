/** Cairo across the Nile: the pyramids and the Sphinx, Mamluk minarets and a felucca. */
import { lightenColour, WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { Colour, Point, SceneNode } from "../scene";
import { createDomePath } from "./parts/architecture";
import { drawCamel } from "./parts/camel";
import { drawStripes } from "./parts/curtainWalls";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawBirds } from "./parts/figures";
import { drawHotAirBalloon } from "./parts/hotAirBalloon";
import {
  createSteps,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree } from "./parts/plants";
import {
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const WATER_Y = 150;
const DESERT_Y = 132;
const LIMESTONE = "#F0C47C";
const MOSQUE_STONE = "#EAD2A6";
/** Jacaranda, flame tree and cassia blossom. */
const BANK_FOLIAGE = {
  spring: "#B08AE8",
  summer: "#EC4E2A",
  autumn: "#F4B830",
  winter: "#4E9456",
};

function drawPyramid(
  apex: Point,
  colour: Colour,
  hasCasing = false,
): SceneNode[] {
  const height = DESERT_Y - apex.y;
  const halfWidth = height * 0.98;
  const frame = createRect(
    apex.x - halfWidth,
    apex.y,
    2 * halfWidth,
    height + 4,
  );
  const outline = formatPath`M${apex}l${halfWidth} ${height}l${-halfWidth * 0.7} 4L${frame.x} ${DESERT_Y}Z`;
  const casing = formatPath`M${apex}m-24 0v19h10v2h7v-3h6v3h7v-2h6v2h12v-21Z`;
  return [
    fillPath(
      outline,
      createVerticalGradient(frame, [colour, lightenColour(colour, 0.3)]),
    ),
    clipNodes(outline, [
      drawStripes(frame, "horizontal", "#9A5E3048", 0.5, 2.6),
      drawBrushMarks(frame, {
        colour: "#A8683440",
        count: height,
        width: 1.2,
        seed: apex.x,
      }),
      ...(hasCasing
        ? [
            translateNodes(createPoint(0, 1.2), [
              fillPath(casing, "#9A5E3080"),
            ]),
            fillPath(casing, "#FBE4B2"),
          ]
        : []),
      fillPath(
        formatPath`M${apex}l${halfWidth * 0.3} ${height + 4}h${halfWidth}V${apex.y}Z`,
        "#64303C78",
      ),
    ]),
  ];
}

function drawSphinx(): SceneNode {
  const stone = "#CC8850";
  const headdress = "M-6-42q6-3 12 0q5 4 9 17l-8 2v7H-7v-7l-8-2q4-13 9-17Z";
  return translateNodes(createPoint(204, 147), [
    fillPath("M6-19q18 3 30 1q14-1 16 12l1 6H6Z", shadeColour(stone, 0.16)),
    fillPath("M30 0q0-4 6-4q-2-10 7-10t10 10V0Z", stone),
    strokePath("M30 0q0-4 6-4q-2-10 7-10", "#7A442C", 0.6),
    fillPath("M-11-21H11l3 21H-14Z", createCornerShading(stone, 7, 0.18)),
    strokePath("M-11-15H12l28 1M-12-11H13l34 1M14-6h22", "#8A543460", 0.7),
    fillPath(
      "M-31 0q0-6 6-6l16-2v8ZM-12 1.5q0-6 6-6L12-8V0L0 1.5Z",
      lightenColour(stone, 0.1),
    ),
    strokePath("M-28 0v-3m3 3v-3M-9 1.5v-3m3 3v-3M-13-1l4-4", "#8A5434", 0.5),
    fillPath(headdress, createCornerShading(stone, 4)),
    clipNodes(headdress, [
      drawStripes(
        createRect(-16, -43, 32, 28),
        "horizontal",
        "#7A442C80",
        0.9,
        2.2,
      ),
    ]),
    fillPath("M-6.4-37H5.4v8Q4-21-.8-21T-6.4-29Z", "#7A442C"),
    fillPath(
      "M-6.4-38H4.4v8Q3-22.6-1.2-22.6T-6.4-30Z",
      createCornerShading("#F4C888", 2, 0.16),
    ),
    strokePath(
      "M-5.4-33.6q1.4-1 2.8 0M-.2-33.6q1.4-1 2.8 0M-4.6-32.4h1.4M.5-32.4h1.4M-1.3-32v3h-1M-3.2-26.4h3.6M-6.4-37.4h11M-1-38v-3",
      "#6A3A26",
      0.6,
      ROUND_STROKE,
    ),
  ]);
}

function drawMinaret(x: number, scale: number): SceneNode {
  const opening = "#5A4044";
  return translateNodes(
    createPoint(x, WATER_Y),
    [
      drawSquareTower(0, "7,-48 7,0", MOSQUE_STONE, 2.6),
      drawRoundTower(
        0,
        "3.4,-108 3.4,-93 6.4,-93 6.4,-90 4.2,-86 4.2,-72 8,-72 8,-69 5.4,-64 5.4,-51 7,-48",
        MOSQUE_STONE,
      ),
      fillPath(
        createDomePath(createPoint(0, -110), 2.2, 10, 2.6),
        createRoundShading(MOSQUE_STONE, 0, 4),
      ),
      strokePath("M0-108v-15m-1.2-2.6a1.5 1.5 0 1 0 2.4 0", "#B88A34", 0.7),
      strokePath(
        "M-4-83l2-2 2 2 2-2 2 2M-4-79l2-2 2 2 2-2 2 2M-4-75l2-2 2 2 2-2 2 2",
        "#A87850",
        0.6,
      ),
      ...drawCornices(0, "4.6,-109 6.8,-93 8.4,-72 7.6,-48", MOSQUE_STONE, 1.2),
      strokePath("M-5.4-89H5.4M-7-67.6H7", "#8A6048", 2.2, {
        dash: [0.8, 0.9],
      }),
      drawOpenings(
        createRect(-3.2, -107, 6.4, 13),
        { columns: 2, shape: "round", heightRatio: 0.8 },
        opening,
      ),
      drawOpenings(
        createRect(-5, -64, 10, 14),
        { columns: 3, shape: "pointed" },
        opening,
      ),
      drawStripes(
        createRect(-7, -44, 14, 44),
        "horizontal",
        "#B4583C90",
        2,
        4.4,
      ),
      drawStringLights("M-6-94.4H7M-8-73.4H9M-7-49.4H8", 2, 1.1, "#5CF0A0"),
    ],
    scale,
  );
}

function drawMosque(): SceneNode[] {
  const dome = "M357 104C354 88 366 80 372 74C378 80 390 88 387 104Z";
  const chevrons = createSteps(80, 102, 6).map(
    (y) => `M354 ${y}${"l3-3l3 3".repeat(6)}`,
  );
  return [
    fillPath(dome, createRoundShading(MOSQUE_STONE, 372, 16)),
    clipNodes(dome, [strokePath(chevrons.join(""), "#9A704C", 0.6)]),
    strokePath("M372 75v-7", "#B88A34", 0.8),
    drawRoundTower(372, "15.4,104 15.4,113 19,121", MOSQUE_STONE),
    ...drawLitArcade(createRect(358, 104, 28, 10), {
      columns: 6,
      shape: "round",
      colour: "#5A4044",
    }),
    fillPath("M326 122h74v28H326Z", MOSQUE_STONE),
    strokePath("M326 121h74", MOSQUE_STONE, 3, { dash: [1.6, 1.2] }),
    drawStripes(
      createRect(326, 124, 74, 26),
      "horizontal",
      "#B4583C90",
      2,
      4.4,
    ),
    ...drawLitArcade(createRect(352, 126, 48, 24), {
      columns: 4,
      shape: "pointed",
      heightRatio: 0.8,
      colour: "#5A4044",
    }),
    drawMinaret(395, 0.76),
    drawMinaret(343, 1.04),
  ];
}

function drawFelucca(position: Point, scale: number): SceneNode {
  const sail = "M-26-10Q-8-52 20-76Q12-40 22-11Q0-15-26-10Z";
  return translateNodes(
    position,
    [
      fillPath("M-22 2H20L6 14H-6Z", "#FFFFFF30"),
      strokePath("M-7-4V-46", "#5A3E2C", 1.1),
      markFloodlit([
        fillPath(
          sail,
          createHorizontalGradient(createRect(-26, 0, 48, 0), [
            [0.4, "#FFFDF4"],
            "#E0D6CC",
          ]),
        ),
        clipNodes(sail, [
          strokePath(
            "M-14-10Q-8-40 4-62M-3-10Q0-44 12-70M9-10Q7-44 17-74",
            "#B8A894",
            0.4,
          ),
        ]),
      ]),
      strokePath("M-28-7Q-8-53 22-78", "#5A3E2C", 0.9),
      fillPath("M11-4q0-6 2-6t2 6ZM11.8-11.4a1.2 1.2 0 1 1 0 .1Z", "#27507F"),
      fillPath("M-29-8Q-10-2 25-5L22 2H-18Q-26-1-29-8Z", "#FBF6EA"),
      strokePath("M-28-7Q-10-2 25-4.6", "#C8402E", 1.4),
      strokePath("M-20 1H22", "#1F6A7A", 1.8),
      drawStringLights("M-28-7Q-10-2 25-4.6", 4, 1.2, "#FF8AC8"),
    ],
    scale,
  );
}

function drawPapyrus(): SceneNode[] {
  const heads = [
    [6, 158],
    [16, 166],
    [25, 155],
    [34, 168],
    [45, 163],
    [56, 174],
    [68, 178],
  ].map(([x, y]) => createPoint(x, y));
  const rays = heads
    .map((head) =>
      createTickPath(head, 0, 7.4, {
        count: 11,
        startDegrees: -58,
        stepDegrees: 13,
      }),
    )
    .join("");
  return [
    strokePath(
      heads
        .map(
          (head) =>
            formatPath`M${head.x * 0.7} 190Q${head.x * 0.8} 176 ${head}`,
        )
        .join(""),
      "#2E6A3E",
      0.9,
    ),
    strokePath(rays, "#A8D45E", 0.6, ROUND_STROKE),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const fruitColour = season === "autumn" ? "#D8452A" : undefined;

  return [
    ...[
      [16, 34],
      [34, 26],
      [84, 24],
      [98, 31],
    ].flatMap(([x, height]) =>
      drawFeatherPalm(createPoint(x, 148), height, { fruitColour }),
    ),
    ...drawTreeLine(createRect(0, 145, 112, 2), 6, "#3A7F48"),
    ...[
      [58, 26],
      [272, 32],
      [326, 48],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 149), height, BANK_FOLIAGE, context),
    ),
    ...(season === "winter"
      ? [
          drawHotAirBalloon(createPoint(200, 40), 1.1, "#D8452A"),
          drawHotAirBalloon(createPoint(306, 52), 0.7, "#1F7A78"),
        ]
      : []),
    drawCamel(createPoint(132, 143), 0.5, "#C8302E", true),
    drawCamel(createPoint(150, 144), 0.5, "#1F7A78"),
    drawFelucca(createPoint(116, 166), 0.42),
    drawFelucca(createPoint(292, 183), 0.92),
    fillPath("M0 180q36-2 74 10H0Z", "#4A7A44"),
    ...drawPapyrus(),
    drawBirds(createRect(176, 58, 40, 14), 3, WHITE),
  ];
}

export const cairoFace = defineCity({
  focusX: 268,
  horizonY: 126,
  groundY: WATER_Y,
  waterColour: "#238FA8",
  drawBackdrop: () => [
    drawHills(
      [
        [0, 126],
        [70, 118],
        [200, 128],
        [400, 120],
      ],
      WATER_Y,
      "#ECCC9A",
      0,
    ),
    fillPath("M0 134Q120 126 400 132v18H0Z", "#F2CE8E"),
  ],
  drawLandmarks: () => [
    markFloodlit([
      ...drawPyramid(createPoint(72, 102), "#E8C490"),
      ...drawPyramid(createPoint(166, 72), "#EEC688"),
      ...drawPyramid(createPoint(252, 40), LIMESTONE, true),
    ]),
    fillPath(
      "M0 150V142q40-11 90-8t110-1t200 1v16Z",
      createVerticalGradient(createRect(0, 132, 0, 18), ["#F4D294", "#DEAA68"]),
    ),
    strokePath("M0 149H400", "#5E9448", 2.6),
    markFloodlit([drawSphinx(), ...drawMosque()]),
  ],
  drawForeground,
});
