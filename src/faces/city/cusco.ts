/** Cusco from an Inca wall: a llama looks over the Plaza de Armas and its cathedral, below terraced slopes. */
import { lightenColour } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawBrushMarks } from "../primitives/textures";
import type { SceneNode } from "../scene";
import {
  createOpeningPath,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawCityLights } from "./parts/cityLights";
import { drawStripes } from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawFloweringShrub } from "./parts/floweringShrub";
import { drawHazeVeil } from "./parts/hazeVeil";
import { drawLlama } from "./parts/llama";
import {
  CAST_SHADOW,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawRoofscape } from "./parts/roofscape";
import { createCornerShading, shadeColour } from "./parts/shading";
import { drawMountainRange } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const GROUND_Y = 154;
const ANDESITE = "#CE8E66";
const CARVED_STONE = "#E8B88A";
const RECESS = "#4A2C30";
const WEAVE_COLOURS = [
  "#DC2E3A",
  "#F58A1E",
  "#F7D23A",
  "#2FA55A",
  "#48B8E0",
  "#2A50B8",
  "#9A3AB0",
];

/** The slopes are green in the rains of summer, and straw-coloured in the dry winter. */
const SLOPE_COLOURS = {
  spring: "#98B058",
  summer: "#4E9E4E",
  autumn: "#8EA848",
  winter: "#C8A25E",
};

function drawBellTower(x: number): SceneNode[] {
  return [
    ...drawRibbedDome(createPoint(x, -73), 9, 9, ANDESITE),
    drawRoundTower(x, "0,-90 1.8,-85 1.8,-81", CARVED_STONE),
    strokePath(formatPath`M${x} -89v-6m-1.8 2h3.6`, RECESS, 0.6),
    drawPinnacles(
      [-12, -6, 6, 12].map((offset) => x + offset),
      -72,
      2.4,
      9,
      CARVED_STONE,
    ),
    drawSquareTower(x, "13.4,-72 13.4,-48 14.4,-48 14.4,0", ANDESITE, 10),
    ...drawLitArcade(createRect(x - 12, -70, 21, 21), {
      columns: 2,
      shape: "round",
      widthRatio: 0.58,
      heightRatio: 0.76,
      colour: RECESS,
    }),
    fillPath(
      [-6.8, 3.7]
        .map((offset) => formatPath`M${x + offset - 2} -56q.6-5 2-5t2 5Z`)
        .join(""),
      "#C8A04A",
    ),
    strokePath(
      [-12, -1.5, 9]
        .map((offset) => formatPath`M${x + offset} -70v21`)
        .join(""),
      CARVED_STONE,
      1.3,
    ),
    ...drawCornices(x, "15,-72 15.6,-48", CARVED_STONE, 1.6),
    strokePath(formatPath`M${x - 2} -36v4m0 12v4`, RECESS, 1.8),
  ];
}

function drawPortal(): SceneNode[] {
  const door = createOpeningPath(createRect(-6, -21, 12, 21));
  return [
    fillPath(
      "M-16 0V-46l7-3v-8q9-9 18 0v8l7 3V0Z",
      createCornerShading("#B8744E", 14),
    ),
    strokePath(
      "M-17-46l8-3M9-49l8 3M-10-56q10-10 20 0M-17-26h9q8-8 16 0h9M0-61v-8m-2.4 2.6h4.8",
      CARVED_STONE,
      1.5,
    ),
    ...[-15, 8].flatMap((x) => [
      ...drawColumns(createRect(x, -25, 7, 25), 2, 2.2, CARVED_STONE),
      ...drawColumns(createRect(x, -45, 7, 18), 2, 1.8, CARVED_STONE),
    ]),
    drawPinnacles([-15, -9, 9, 15], -48, 2, 9, CARVED_STONE),
    strokePath(
      door + createOpeningPath(createRect(-3.4, -45, 6.8, 11)),
      CARVED_STONE,
      2,
    ),
    ...drawLitArcade(createRect(-3.4, -45, 6.8, 11), {
      columns: 1,
      shape: "round",
      widthRatio: 1,
      heightRatio: 1,
      colour: RECESS,
    }),
    fillCircle(createPoint(0, -53), 2.2, CARVED_STONE),
    fillPath(door, "#24604E"),
    strokePath("M-3-16V0M0-19V0M3-16V0", "#D8B04A", 0.6, { dash: [0.6, 1.6] }),
  ];
}

function drawCathedral(): SceneNode {
  const wall = createRect(-56, -44, 112, 44);
  return translateNodes(
    createPoint(246, GROUND_Y - 4),
    [
      fillRect(wall, shadeColour(ANDESITE, 0.08)),
      drawPinnacles([-26, -21, 21, 26], -44, 2, 7, CARVED_STONE),
      ...drawCornices(0, "30,-44", CARVED_STONE, 1.4),
      ...[-44, 44].flatMap(drawBellTower),
      drawBrushMarks(createRect(-56, -44, 104, 42), {
        colour: "#7A403030",
        count: 70,
        width: 1.6,
        seed: 2,
      }),
      ...[-23, 23].flatMap((x) => [
        drawSquareTower(x, "0,-24 6,-19 6,0", CARVED_STONE, 5),
        fillPath(
          createOpeningPath(createRect(x - 3.6, -15, 7.2, 15)),
          "#24604E",
        ),
        fillCircle(createPoint(x, -32), 2.6, RECESS),
      ]),
      ...drawPortal(),
      drawSquareTower(0, "62,0 68,5", "#D8C0A4", 62),
      strokePath("M-63 1.4H63M-65 3.2H65", CAST_SHADOW, 0.6),
    ],
    1.08,
  );
}

function drawTerraces({ season }: ArtContext): SceneNode[] {
  const colour = SLOPE_COLOURS[season];
  return createRange(11)
    .reverse()
    .flatMap((level) => {
      const [x, y] = [376 - level * 10, 42 + level * 10.4];
      const edge = formatPath`M${x} ${y}Q${x + 14} ${y + 6} 404 ${y - 2}`;
      return [
        fillPath(
          formatPath`${edge}V${y - 13}L${x + 12} ${y - 7}Q${x + 1} ${y - 4} ${x} ${y}Z`,
          level % 2 ? colour : lightenColour(colour, 0.16),
        ),
        translateNodes(createPoint(0, 1.6), [
          strokePath(edge, "#6E6468", 4),
          strokePath(edge, "#A0948E", 1.8, { dash: [2.4, 0.9, 1.4, 0.9] }),
        ]),
      ];
    });
}

function drawArcade(): SceneNode[] {
  const balconies = createRect(0, 130, 182, 10);
  return [
    fillPath("M0 128H184v27H0Z", "#FBF4E4"),
    fillPath("M0 120H178l7 9H0Z", "#C85A34"),
    drawStripes(createRect(0, 120, 180, 9), "vertical", "#7A302460", 0.6, 2),
    strokePath("M0 129.6H184", CAST_SHADOW, 1.4),
    drawOpenings(
      balconies,
      { columns: 9, widthRatio: 0.62, heightRatio: 0.84 },
      "#2260B0",
    ),
    ...drawWindows(createRect(0, 130, 182, 7), {
      columns: 9,
      widthRatio: 0.44,
      heightRatio: 0.5,
      colour: "#22304A",
      litRatio: 0.8,
    }),
    fillPath("M0 141H184v14H0Z", "#C8A488"),
    ...drawLitArcade(createRect(0, 142, 182, 14), {
      columns: 18,
      shape: "round",
      widthRatio: 0.74,
      heightRatio: 0.84,
      colour: RECESS,
    }),
  ];
}

/** A woman in a brimmed hat, a woven shawl and a full skirt. */
function drawWeaver(): SceneNode {
  return translateNodes(
    createPoint(385, 174),
    [
      strokePath("M-2-6v6M2-6v6", "#8A5434", 1.5),
      fillPath("M-4-21H4q6 8 6 16H-10q0-8 6-16Z", "#27508F"),
      strokePath("M-10-6.4H10", "#DC2E3A", 3),
      strokePath("M-9.4-6.4H10", "#F7D23A", 1.2, { dash: [1, 1] }),
      fillPath("M-3-31H3l5 10-8 3-8-3Z", "#E02E5A"),
      strokePath("M-6-24l6 2.6L6-24", "#48C8C0", 1.1),
      fillCircle(createPoint(0, -33), 2.8, "#B87848"),
      strokePath("M2.4-34q1.6 5 .6 11", "#1A1820", 1.2),
      fillPath("M-7-37.6H7L3-34.6H-3Z", "#DC2E3A"),
      strokePath("M-7-37.6H7", "#F7D23A", 0.8),
    ],
    1.15,
  );
}

function drawIncaWall(): SceneNode[] {
  const wall = "M262 190l4-16H400v16Z";
  const joints =
    "M264 183l18-1 2-8M282 182l3 8M284 179l14 1v4h16l1-10M298 184l-1 6M314 184l8 1 1 5M315 178h14l2-4M329 178l2 6-9 1M331 184l19-1 1-9M344 183l1 7M351 180l15 1 2 9M366 181l3-7M367 184l20-2-1-8M387 182l13 2M384 183v7";
  return [
    fillPath(
      wall,
      createVerticalGradient(createRect(0, 174, 0, 16), ["#B0A49C", "#827880"]),
    ),
    translateNodes(createPoint(0.8, 0.8), [
      strokePath(joints, "#D8CEC270", 1.4, ROUND_STROKE),
    ]),
    strokePath(joints, "#443C4C", 0.8, ROUND_STROKE),
    strokePath("M266 174H400", "#D8CEC2", 1.2),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const blossomColour = {
    spring: "#F27FA5",
    summer: "#E03A3A",
    autumn: "#F7CE2A",
    winter: null,
  }[context.season];
  const flagPositions = context.season === "winter" ? [48, 118, 172] : [118];
  return [
    fillPath(
      "M0 155H400v35H0Z",
      createVerticalGradient(createRect(0, 155, 0, 35), ["#DCC8B0", "#B8A090"]),
    ),
    fillPath(
      "M0 166H92L54 186H0ZM150 166h80l14 20H130Z",
      SLOPE_COLOURS[context.season],
    ),
    ...[
      [30, 176],
      [188, 177],
    ].flatMap(([x, y]) =>
      drawFloweringShrub(createPoint(x, y), 32, 6, blossomColour),
    ),
    ...flagPositions.flatMap((x) => [
      strokePath(`M${x} 164V96`, "#3A3440", 0.7),
      ...WEAVE_COLOURS.map((colour, index) =>
        strokePath(
          formatPath`M${x} ${97 + index * 1.7}q4-2 9 0t9 0`,
          colour,
          1.8,
        ),
      ),
    ]),
    ...drawStreetLamp(createPoint(78, 180), 36),
    ...drawFigures([104, 112, 240, 266, 273], 168, 13, context),
    ...drawIncaWall(),
    drawLlama(createPoint(340, 174), 1.16, WEAVE_COLOURS),
    markFloodlit([drawWeaver()]),
  ];
}

function drawAndes({ season }: ArtContext): SceneNode[] {
  return drawMountainRange(
    [
      [120, 100],
      [176, 62],
      [198, 66],
      [236, 40],
      [268, 58],
      [306, 36],
      [350, 60],
      [400, 44],
    ],
    { baseY: 130, colour: "#7C88B4", snowLineY: season === "winter" ? 64 : 52 },
  );
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const style = {
    wallColours: ["#FBF4E4", "#E8CCA4"],
    roofColour: "#C85A34",
    roofPitch: 0.3,
  };
  return [
    ...drawAndes(context),
    ...drawMountainRange(
      [
        [0, 92],
        [40, 82],
        [90, 94],
        [140, 84],
        [200, 96],
        [250, 78],
        [320, 96],
      ],
      {
        baseY: 156,
        colour: shadeColour(SLOPE_COLOURS[context.season], 0.16),
        footHaze: 0.2,
      },
    ),
    fillRect(createRect(300, 140, 100, 16), SLOPE_COLOURS[context.season]),
    ...[108, 117].flatMap((y) =>
      drawRoofscape(
        {
          from: createPoint(-3, y - 3),
          to: createPoint(190, y + 2),
          houseWidth: 11,
          wallHeight: 10,
          haze: 0.1,
        },
        style,
        context,
      ),
    ),
    drawCityLights(createRect(0, 96, 190, 10), 60),
  ];
}

export const cuscoFace = defineCity({
  focusX: 274,
  horizonY: 96,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawHazeVeil(drawAndes(context), 36, 96),
    ...drawTerraces(context),
    ...drawArcade(),
    markFloodlit([drawCathedral()]),
  ],
  drawForeground,
});
