/** Mexico City: the Angel of Independence and the Palace of Fine Arts below the two volcanoes. */
import type { Season } from "../../core/astronomy/season";
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillPathWithHoles,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { drawIndependenceColumn } from "./parts/angelOfIndependence";
import {
  createDomePath,
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawFigures, drawStatue } from "./parts/figures";
import type { Cord } from "./parts/lanterns";
import { createCordPath, getCordPoint } from "./parts/lanterns";
import {
  CAST_SHADOW,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawNationalFlag } from "./parts/nationalFlags";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { createCornerShading } from "./parts/shading";
import { drawMountainRange } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const STREET_Y = 158;
const MARBLE = "#F8F0E2";

/** Jacaranda petals, dahlias, marigolds and poinsettias. */
const FLOWER_COLOURS: Record<Season, Colour> = {
  spring: "#A888E8",
  summer: "#F0509C",
  autumn: "#FF9414",
  winter: "#DC2A30",
};
const BUNTING_COLOURS: Record<Season, Colour[]> = {
  spring: ["#F0509C", "#F6D23C", "#3CC0D8"],
  summer: ["#14945A", WHITE, "#DC2A30"],
  autumn: ["#FF8A14", "#8A3CC0", "#F0509C"],
  winter: ["#DC2A30", "#F6D23C", "#14945A"],
};

function drawVolcanoes({ season }: ArtContext): SceneNode[] {
  const snowOffset = season === "winter" ? 10 : 0;
  return [
    ...drawMountainRange(
      [
        [0, 122],
        [30, 108],
        [52, 90],
        [66, 95],
        [88, 82],
        [112, 88],
        [126, 94],
        [142, 88],
        [176, 114],
        [230, 126],
      ],
      { baseY: STREET_Y, colour: "#8C84B8", snowLineY: 96 + snowOffset },
    ),
    fillPath(
      "M366 50q-5-6 1-10 0-8 9-7 6-7 14-3 8-2 10 3-2 7-12 6-4 6-11 4-3 6-7 7Z",
      "#F4F0F4B0",
    ),
    ...drawMountainRange(
      [
        [250, 126],
        [310, 94],
        [344, 64],
        [360, 48],
        [374, 50],
        [400, 78],
      ],
      {
        baseY: STREET_Y,
        colour: "#8478B0",
        snowLineY: 66 + snowOffset,
        roughness: 0.6,
      },
    ),
  ];
}

function drawTiledDome(
  base: Point,
  radius: number,
  height: number,
): SceneNode[] {
  const outline = createDomePath(base, radius, height);
  return [
    fillPath(
      outline,
      createVerticalGradient(createRect(0, base.y - height, 0, height), [
        "#E0501E",
        [0.45, "#F8941E"],
        "#FCE47C",
      ]),
    ),
    clipNodes(outline, [
      fillRect(
        createRect(base.x + radius * 0.4, base.y - height, radius, height),
        "#5A2C5E30",
      ),
    ]),
    strokePath(
      [1, 0.7, 0.26]
        .map((ratio) => createDomePath(base, radius * ratio, height))
        .join(""),
      "#5E6454",
      0.7,
    ),
  ];
}

function drawFineArtsPalace(): SceneNode[] {
  return [
    markFloodlit([
      drawStatue(createPoint(0, -83), 11, "#3E4C48"),
      strokePath("M-4-94l4 2 4-2", "#3E4C48", 1.2),
      drawRoundTower(0, "2.5,-85 5,-79", "#5E6454"),
      ...[-23, 23].flatMap((x) => drawTiledDome(createPoint(x, -42), 14, 17)),
      ...drawTiledDome(createPoint(0, -53), 20, 28),
      drawSquareTower(0, "21.5,-53 21.5,-42 38,-42 38,-34", MARBLE, 16),
      drawOpenings(
        createRect(-19, -52, 38, 7),
        { columns: 9, shape: "round" },
        "#7C7080",
      ),
      drawSquareTower(0, "58,-34 58,0", "#EEE2D0", 52),
      ...drawCornices(0, "22.5,-53 59,-34 58,-29 58,-14", MARBLE),
      ...[-55, 23].flatMap((x) => [
        ...drawLitArcade(createRect(x, -29, 32, 15), {
          columns: 4,
          shape: "round",
          widthRatio: 0.45,
          heightRatio: 0.7,
          colour: "#5E586C",
        }),
        ...drawLitArcade(createRect(x, -13, 32, 12), {
          columns: 4,
          widthRatio: 0.45,
          colour: "#5E586C",
        }),
        drawStripes(
          createRect(x - 0.7, -29, 34, 29),
          "vertical",
          WHITE,
          1.4,
          8,
        ),
      ]),
      fillPath("M21-34h4V0h-4Z", CAST_SHADOW),
      fillPath("M-21 0v-41h5q16-15 32 0h5V0Z", MARBLE),
      fillPath("M-13-31a13 12 0 0 1 26 0Z", "#B8A8A4"),
      ...[-7, 0, 7].map((x) =>
        drawStatue(createPoint(x, -31), x === 0 ? 10 : 7, WHITE),
      ),
      ...[-19, 19].map((x) => drawStatue(createPoint(x, -41), 8, MARBLE)),
      fillPath("M-15-28h30V0h-30Z", "#5E586C"),
      markEmissive([fillPath("M-15-28h30V0h-30Z", "#C8682A")]),
      ...drawColumns(createRect(-16, -28, 32, 28), 6, 2.2, MARBLE),
      ...drawCornices(0, "22,-29.5 19,-15", MARBLE, 2),
    ]),
  ];
}

function drawLatinAmericanTower(): SceneNode[] {
  return [
    strokePath("M0-112v22", "#E4E8EE", 0.8),
    ...drawCurtainWall(createRect(-10, -92, 20, 92), {
      colour: "#8CA8BC",
      outline: "M-10 0v-46h2v-24h2.5v-13H-3v-9h6v9h2.5v13H8v24h2V0Z",
      floorHeight: 3,
    }),
    strokePath("M-6-83H6M-8.5-70h17M-10.5-46h21", "#F0F0EC", 1),
  ];
}

function drawColonialFronts(): SceneNode[] {
  return [
    "#E8588C",
    "#F2B43C",
    "#3C6CC8",
    "#D8683C",
    "#48B0A4",
    "#F2D49C",
    "#C8485C",
  ].flatMap((colour, index) => {
    const frame = createRect(
      index * 26 - 2,
      126 + (index % 3) * 4,
      26,
      32 - (index % 3) * 4,
    );
    return [
      fillRect(frame, createCornerShading(colour, frame.x + 23)),
      ...drawCornices(frame.x + 13, formatPath`13,${frame.y} 13,145`, MARBLE),
      ...drawWindows(
        createRect(frame.x + 1, frame.y + 2, 22, frame.height - 2),
        {
          columns: 3,
          rows: 2,
          shape: "round",
          heightRatio: 0.66,
          colour: "#40304C",
        },
      ),
    ];
  });
}

function drawPaperBunting(
  cord: Cord,
  count: number,
  colours: Colour[],
): SceneNode[] {
  const createFlagPath = (index: number) =>
    formatPath`M${getCordPoint(cord, (index + 0.2) / count)}h7v8l-1.75-1.2-1.75 1.2-1.75-1.2-1.75 1.2Zm3.5 1.6 1.5 2-1.5 2-1.5-2Z`;
  return [
    strokePath(createCordPath(cord), "#27303A", 0.5),
    ...colours.map((colour, colourIndex) =>
      fillPathWithHoles(
        createRange(count)
          .filter((index) => index % colours.length === colourIndex)
          .map(createFlagPath)
          .join(""),
        colour,
      ),
    ),
  ];
}

function drawBeetleTaxi(): SceneNode[] {
  return [
    fillPath(createEllipsePath(createPoint(0, 0), 19, 1.3), CAST_SHADOW),
    fillPath("M-17-3q1-8 9-8.5l3-5.5q14-4 22 14Z", "#2CA850"),
    fillPath("M-8-11.5l3-5.5q10-3 16.5 5.5Z", "#FAF8F0"),
    fillPath("M-6-11.5l2-4h4v4ZM1.4-11.5v-4q5 0 7 4Z", "#2C4460"),
    fillPath("M-3-20h5v2.4h-5Z", "#F6D23C"),
    strokePath("M-15.5-3a5 5 0 0 1 10 0h10a5 5 0 0 1 10 0", "#1A7C3C", 1.4),
    strokePath("M-10.5-2.6h.01M9.5-2.6h.01", "#24242E", 6, ROUND_STROKE),
    strokePath("M-10.5-2.6h.01M9.5-2.6h.01", "#E4E8EE", 2.8, ROUND_STROKE),
    drawLampGlow(createPoint(-16, -7), 1),
  ];
}

function drawAvenue(context: ArtContext): SceneNode[] {
  return [
    fillRect(createRect(0, STREET_Y - 0.5, 400, 33), "#DCC4A8"),
    fillPath("M0 166H400v24H0Z", "#6E6878"),
    strokePath("M0 180H150M300 180H400", "#F0E8D8", 0.7, { dash: [7, 6] }),

    fillPath(createEllipsePath(createPoint(220, 175), 60, 10), "#E8DCC8"),
    fillPath(
      createEllipsePath(createPoint(220, 174), 56, 8),
      getGrassColour(context),
    ),
    strokePath("M168 175q52 13 104 0", FLOWER_COLOURS[context.season], 4, {
      cap: "round",
      dash: [0.01, 3],
    }),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...[
      [30, 36],
      [96, 32],
      [166, 44],
      [256, 32],
      [386, 52],
    ].flatMap(([x, height]) =>
      drawTree(
        createPoint(x, 164),
        height,
        { ...FOLIAGE.jacaranda, winter: "#9CA060" },
        context,
      ),
    ),
    ...drawFigures([48, 132, 296, 303, 340], 165, 9, context),
    ...[274, 358].flatMap((x) => drawStreetLamp(createPoint(x, 165), 30)),
    translateNodes(createPoint(326, 185), drawBeetleTaxi(), 1.15),
    translateNodes(createPoint(92, 183), drawBeetleTaxi(), -1),
    drawNationalFlag("mexico", createPoint(116, 98), 42, 1.6),
    strokePath(
      "M8 165v-50M62 165v-50M116 165v-50",
      "#27303A",
      1.1,
      ROUND_STROKE,
    ),
    ...[8, 62].flatMap((x) =>
      drawPaperBunting(
        { from: createPoint(x, 116), to: createPoint(x + 54, 116), sag: 4 },
        5,
        BUNTING_COLOURS[context.season],
      ),
    ),
    strokePath("M252 163h22M354 163h46", FLOWER_COLOURS[context.season], 4, {
      cap: "round",
      dash: [0.01, 3],
    }),
  ];
}

export const mexicoCityFace = defineCity({
  focusX: 278,
  horizonY: 116,
  groundY: STREET_Y,
  drawBackdrop: (context) => [
    ...drawVolcanoes(context),
    ...drawSkyline(createRect(130, 114, 272, 44), "#D0C4D0", 9),
    translateNodes(createPoint(186, STREET_Y), drawLatinAmericanTower()),
    ...drawColonialFronts(),
    ...drawAvenue(context),
  ],
  drawLandmarks: () => [
    translateNodes(
      createPoint(314, STREET_Y),
      drawFineArtsPalace(),
      1.08,
      1.14,
    ),
    translateNodes(createPoint(220, 172), drawIndependenceColumn(), 1.05),
  ],
  drawForeground,
});
