/** Nairobi from its national park: giraffes and an acacia in front of the KICC tower and Upper Hill. */
import { lightenColour, mixColours, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
  getRectPoint,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createEllipsePath,
  createPolygonPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import { drawOfficeBlock } from "./parts/architecture";
import {
  drawCurtainWall,
  drawLitFloors,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawBirds } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { createRoundShading, shadeColour } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const GROUND_Y = 140;
const TERRACOTTA = "#C8825A";

/** The long rains fall in the southern autumn, and the short rains in its spring. */
const SAVANNA_COLOURS = {
  spring: "#B4BE58",
  summer: "#E2BC5A",
  autumn: "#7FB450",
  winter: "#E0B070",
};

function drawConferenceCentre(): SceneNode {
  const shaft = createRect(-12, -92, 24, 86);
  const ribs = createSteps(-50, -14, 9).map(
    (x) => formatPath`M-32-33L${x} -12`,
  );
  return translateNodes(createPoint(246, GROUND_Y), [
    markFloodlit([
      strokePath("M0-114v-12", "#E8E4DC", 0.7),
      drawRoundTower(0, "12,-94 12,0", TERRACOTTA),
      drawStripes(shaft, "horizontal", "#4A2C30B0", 1.5, 3.3),
      strokePath(
        [-11.6, -9.4, -5.4, 0, 5.4, 9.4, 11.6]
          .map((x) => `M${x} -94V0`)
          .join(""),
        createRoundShading("#E8AE82", 0, 12),
        1.1,
      ),
      drawRoundTower(
        0,
        "7,-116 10,-116 10,-114.6 6,-112 6,-110 19,-108 19,-105.6 14,-102 14,-98 9,-95 9,-93",
        "#DDA678",
      ),
      strokePath("M-14-100.4H14", "#3A3448", 2.6, { dash: [2, 0.5] }),
      strokePath("M-19-107.6H19M-10-115.6H10", "#F8E0BC", 0.9),
      fillPath(
        "M-34-33h4q6 13 20 21H-54q14-8 20-21Z",
        createRoundShading("#A86A48", -32, 20),
      ),
      strokePath(ribs.join(""), "#E8B88C", 0.5),
      drawRoundTower(-32, "0,-39 2.6,-33", "#E8B88C"),
      drawSquareTower(-14, "42,-12 40,-8 40,0", "#DDA678", 30),
    ]),
    drawLitFloors(shaft, 3.3, "#FFF0C0"),
    drawStringLights("M-18-107H19", 2.4, 1.2, "#FF5A4A"),
    drawStringLights("M-13-100.4H14", 2.4, 1.2, "#5CF0A0"),
  ]);
}

function drawTowers(): SceneNode[] {
  return [
    ...drawCurtainWall(createRect(164, 66, 20, 74), {
      colour: "#7FA8C8",
      outline: "M164 140l3-60 7-12 7 12 3 60Z",
    }),
    fillPath("M174 68l-10 72h20Z", "#E4F0F860"),
    strokePath("M174 68V52", "#E8ECF0", 0.8),
    ...drawCurtainWall(createRect(192, 62, 19, 78), {
      colour: "#C4CAD0",
      outline: "M192 140V76h3v-7h4v-6h5v6h4v7h3v64Z",
    }),
    strokePath("M201.5 72v68", "#3F78A8", 4),
    ...drawCurtainWall(createRect(126, 90, 17, 50), {
      colour: "#4F94B0",
      outline: "M126 140v-38q3-9 8-11v-9h1v9q5 2 8 11v38Z",
    }),
    ...drawOfficeBlock(createRect(146, 104, 15, 36), "#E8DCC4"),
    ...drawOfficeBlock(createRect(98, 108, 20, 32), "#D8B494"),
    ...drawOfficeBlock(createRect(266, 112, 16, 28), "#E8DCC4"),
  ];
}

function drawGiraffe(position: Point, scale: number): SceneNode {
  const coat = "#F6DCA4";
  const body =
    "M-17-44q1-7 9-9q8-3 12-8L19-92l5 3Q17-70 14-52q1 7-3 12L10-22 10.4 0H8L7-22 5-38q-7 1-13-2l-4 17 1 23h-2.4L-15.6-23l.6-9Z";
  const random = createRandom(7);
  const patches = createRange(170).flatMap((index) => {
    const row = Math.floor(index / 10);
    const center = createPoint(
      -17 + (index % 10) * 4.4 + (row % 2) * 2.2,
      -90 + row * 3.9,
    );
    const isOnBody =
      center.y > -62
        ? center.x < 17
        : Math.abs(center.x - 10 + (center.y + 62) * 0.42) < 7;
    return isOnBody
      ? [
          createPolygonPath(
            createRange(5).map((corner) =>
              getPolarPoint(center, random(1.6, 2.3), corner * 72 + index * 31),
            ),
          ),
        ]
      : [];
  });
  return translateNodes(
    position,
    [
      fillPath(createEllipsePath(createPoint(0, 0), 20, 1.6), CAST_SHADOW),
      strokePath(
        "M9-42l6 19-1.6 22M-10-42l3 19 3 22",
        "#C49A64",
        2.3,
        ROUND_STROKE,
      ),
      strokePath("M-16.6-46q-3 8-2.6 17", "#A8602E", 0.7),
      strokePath(
        "M-19.2-29v5M20.4-94l-1-4.4M22.6-94l-.2-4.6",
        "#4A2E24",
        1.4,
        ROUND_STROKE,
      ),
      strokePath("M2-59.6 18.6-92", "#7A4222", 1.8),
      fillPath(body, coat),
      clipNodes(body, [fillPath(patches.join(""), "#B05E26")]),
      fillPath(
        "M18.6-92q2-4.4 6-2.4l7.4 6q.6 2.4-2 2.6l-9-2.4ZM19.6-92q-4 .4-5.4-3q4-1 5.4 3Z",
        "#E8BC7A",
      ),
      strokePath(
        "M24-91.6h.01M31-87.4h.01M8.8-.6h.8M-12.6-.6h.8",
        "#3A2420",
        1.3,
        ROUND_STROKE,
      ),
    ],
    -scale,
  );
}

function drawAcacia(base: Point, scale: number, colour: Colour): SceneNode {
  const createPadPath = (rise: number, lobeRadius: number) =>
    [
      [-48, -68, 7],
      [2, -72, 8],
      [-32, -79, 11],
    ]
      .map(
        ([x, y, lobeCount]) =>
          `M${x} ${y - rise}l3-2${createRange(lobeCount - 1)
            .map(
              (index) =>
                formatPath`a${lobeRadius} 2.6 0 0 1 6 ${(index - lobeCount / 2 + 1) * 0.42}`,
            )
            .join("")}l3 2${"q-3 2.4-6 0".repeat(lobeCount)}Z`,
      )
      .join("");
  return translateNodes(
    base,
    [
      fillPath("M-3 0Q0-20-3-34l3-1 3-3Q2-18 4 0Z", "#54382A"),
      strokePath(
        "M-1-32Q-8-50-28-68M1-34Q10-50 26-71M-1-34Q-3-56-8-78",
        "#54382A",
        1.9,
        ROUND_STROKE,
      ),
      strokePath(
        "M10-49q-1-14 5-30M-14-53q-14-4-26-15M17-59q14-3 24-13M-18-58l2-11M-5-62q-8-10-16-16M-6-66l7-13",
        "#54382A",
        0.9,
        ROUND_STROKE,
      ),
      fillPath(createPadPath(0, 3.4), shadeColour(colour, 0.42)),
      fillPath(createPadPath(1.8, 3.4), colour),
      strokePath(
        "M-40-74h22M12-78.4h26M-20-85.4h30",
        mixColours(colour, "#FFF8D8", 0.3),
        1.3,
        { cap: "round", dash: [3, 3] },
      ),
    ],
    scale,
  );
}

function drawZebra(position: Point, scale: number): SceneNode {
  const body =
    "M-8-12q6 1 11-.6L7-17l1-1.6.8 1.6 4 4-1.2 1.4-3.4-1.6L6-7 5.6 0H4.4L3.6-6h-8L-6.6-3-6 0h-1.4L-8.6-4l.6-2q-2-4 0-6Z";
  return translateNodes(
    position,
    [
      fillPath(body, "#FBF8F0"),
      clipNodes(body, [
        strokePath("M-10-8Q2-6 13-17", "#24222A", 18, { dash: [0.8, 0.9] }),
      ]),
      strokePath("M2.6-13 7-17.4M-8.6-11l-1.6 6", "#24222A", 0.9, ROUND_STROKE),
    ],
    scale,
  );
}

function createGrassPath(area: Rect, tuftCount: number): string {
  const random = createRandom(area.y);
  return createRange(tuftCount)
    .map(() => {
      const { x, y } = getRectPoint(area, random(), random());
      return `M${Math.round(x)} ${Math.round(y)}l-2-4 3 3v-6l1 6 3-4-2 5Z`;
    })
    .join("");
}

function drawBackdrop({ season }: ArtContext): SceneNode[] {
  const grass = SAVANNA_COLOURS[season];
  return [
    drawHills(
      [
        [0, 116],
        [18, 102],
        [32, 112],
        [46, 100],
        [60, 112],
        [74, 103],
        [110, 122],
        [300, 120],
        [400, 114],
      ],
      146,
      "#7FA0B4",
    ),
    ...drawSkyline(createRect(76, 110, 220, 32), "#B8C4D0", 11),
    fillPath(
      "M0 139H400v51H0Z",
      createVerticalGradient(createRect(0, 142, 0, 48), [
        lightenColour(grass, 0.25),
        grass,
      ]),
    ),
    fillPath(
      "M0 168q90-12 190-2t210-6v30H0Z",
      mixColours(grass, "#A8642A", 0.2),
    ),
    fillPath("M120 190q50-16 44-26t46-21q-30 11-26 20t-6 27Z", "#C4683E"),
  ];
}

function drawLandmarks({ season }: ArtContext): SceneNode[] {
  const leafColour = season === "winter" ? "#8A9448" : "#54923E";
  const blossomColour = {
    spring: "#9D7FDB",
    summer: "#E5602E",
    autumn: "#F2C83A",
    winter: "#8A9A58",
  }[season];
  return [
    ...drawTowers(),
    drawConferenceCentre(),
    ...drawTreeLine(createRect(0, 137, 400, 4), 6, "#3F7A50"),
    ...[96, 172, 252].flatMap((x) =>
      drawTreeLine(createRect(x, 133, 20, 6), 5, blossomColour),
    ),
    drawAcacia(createPoint(48, 160), 0.72, leafColour),
    drawAcacia(createPoint(372, 172), 1.62, leafColour),
    markFloodlit([drawGiraffe(createPoint(324, 180), 1.14)]),
  ];
}

function drawForeground({ season }: ArtContext): SceneNode[] {
  const grass = SAVANNA_COLOURS[season];
  return [
    drawZebra(createPoint(92, 176), 1.15),
    drawZebra(createPoint(128, 166), -0.9),
    drawZebra(createPoint(214, 164), -0.8),
    markFloodlit([drawGiraffe(createPoint(280, 182), 0.6)]),
    fillPath(
      createGrassPath(createRect(0, 164, 400, 22), 44),
      lightenColour(grass, 0.35),
    ),
    fillPath(
      createGrassPath(createRect(0, 183, 400, 9), 64),
      shadeColour(grass, 0.34),
    ),
    drawBirds(createRect(186, 36, 36, 16), 4, WHITE),
  ];
}

export const nairobiFace = defineCity({
  focusX: 278,
  horizonY: 122,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks,
  drawForeground,
});
