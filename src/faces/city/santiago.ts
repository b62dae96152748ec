/** Santiago from a vineyard: the Gran Torre against the Andes, with the cathedral, La Moneda and San Cristóbal hill. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRect, interpolate } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createLinePath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Point, SceneNode } from "../scene";
import { drawCityLights } from "./parts/cityLights";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawGondolaCabin } from "./parts/gondolaLift";
import { drawHazeVeil } from "./parts/hazeVeil";
import { drawCypress } from "./parts/mediterraneanTrees";
import {
  createSteps,
  drawCornices,
  drawLitArcade,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import { createCornerShading, shadeColour } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawMountainRange } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 156;
const VINE_COLOURS = {
  spring: "#9CCC54",
  summer: "#3F9244",
  autumn: "#D8782E",
  winter: "#7A5A44",
};

function drawGranTorre(): SceneNode {
  const outline = "M-14 0Q-14.6-70-9-139l7 4v6h3v-6l8-5Q14.6-70 14 0Z";
  const crown = "M-10.2-123-9-139l7 4v6h3v-6l8-5 1.2 17Z";
  return translateNodes(createPoint(262, GROUND_Y - 6), [
    ...drawCurtainWall(createRect(-15, -140, 30, 140), {
      colour: "#4A9CBC",
      outline,
      cornerRatio: 0.5,
      floorHeight: 2.6,
    }),
    fillPath("M-13.8-20Q-13-80-9.4-128L-4-90Q-8-60-8-8Z", "#FFFFFF38"),
    fillPath(crown, createCornerShading("#D4ECF4", 0, 0.2)),
    markEmissive([
      drawLightPool(createPoint(0, -130), 22, "#BFE6FF", 0.5),
      fillPath(
        outline,
        createVerticalGradient(createRect(0, -124, 0, 110), [
          "#7AD0FFB0",
          "#3A78E020",
        ]),
      ),
      fillPath(crown, "#F0FAFF"),
    ]),
    clipNodes(crown, [
      drawStripes(
        createRect(-11, -140, 22, 18),
        "vertical",
        "#3A6A90",
        0.4,
        1.8,
      ),
      drawStripes(
        createRect(-11, -140, 22, 18),
        "horizontal",
        "#3A6A90",
        0.4,
        3,
      ),
    ]),
    strokePath("M-.5-129V0", "#1E3E66", 1.8),
    strokePath("M-2-135-2.2 0M1.2-135 1.4 0", "#E4F4FA", 0.5),
  ]);
}

function drawEntelTower(): SceneNode {
  return translateNodes(createPoint(336, GROUND_Y), [
    strokePath("M0-66v-14", "#D8452F", 0.8),
    markFloodlit([
      drawRoundTower(0, "3,-68 3,-50 3.6,0", "#E4DED2"),
      drawRoundTower(0, "7,-58 8,-56 8,-50 3,-46", "#E4DED2"),
      ...drawCornices(0, "6,-67 7.4,-62.5", "#E4DED2", 1.3),
      strokePath("M-5-64.6H6M-6-60H7", "#FBF8F0", 2.2, {
        cap: "round",
        dash: [0.01, 3.4],
      }),
    ]),
    strokePath("M-8-53.4H8", "#2A4A78", 3),
    drawStringLights("M-7-53.4H8", 2, 1.6, "#58B4FF"),
  ]);
}

function drawSanCristobal({ season }: ArtContext): SceneNode[] {
  const slope = {
    spring: "#5C9E54",
    summer: "#7C9450",
    autumn: "#94904C",
    winter: "#4C8460",
  }[season];
  return [
    fillPath("M60 156Q130 140 160 114q20-18 34-6q16 22 50 48Z", slope),
    fillPath("M186 104q8 26-6 52h64q-34-26-50-48Z", shadeColour(slope, 0.22)),
    ...[
      [172, 110, 16],
      [154, 123, 22],
      [136, 134, 30],
      [188, 126, 16],
    ].flatMap(([x, y, width]) =>
      drawTreeLine(createRect(x, y, width, 4), 3, "#4E8458"),
    ),
    markEmissive([drawLightPool(createPoint(183, 92), 16, WHITE, 0.45)]),
    markFloodlit([
      drawSquareTower(183, "3,98 4,105", "#E8E2D4", 1),
      fillPath(
        "M180.4 98l.8-8-2.6 1.4-.4-1 3.4-3.4q-.6-3.6 1.4-3.6t1.4 3.6l3.4 3.4-.4 1-2.6-1.4.8 8Z",
        createCornerShading("#FFF4DC", 183, 0.4),
      ),
    ]),
  ];
}

function drawCathedral(): SceneNode[] {
  const stone = "#E8CCA0";
  return [
    ...[-13, 13].flatMap((x) => [
      strokePath(formatPath`M${x}-52v-6m-1.5 2h3`, "#5A5460", 0.5),
      drawRoundTower(x, "0.8,-53 1.2,-50 3.2,-48 4,-45", "#7C9490"),
      drawSquareTower(x, "3.6,-45 3.6,-36 5.2,-36 5.2,-22", stone, 2.2),
      ...drawCornices(x, "4.4,-45 6,-36", "#FBF0DA"),
      strokePath(
        formatPath`M${x - 0.5}-42v3.4m0 6v5`,
        "#54404C",
        2.4,
        ROUND_STROKE,
      ),
    ]),
    fillPath("M-19 0v-23h12l7-6 7 6h12V0Z", createCornerShading(stone, 16)),
    strokePath("M0-29v-4", "#FBF0DA", 1.6, ROUND_STROKE),
    strokePath(
      "M-20-23h13l7-6 7 6h13M-19-20h38M-17-20V0M-8-20V0M7-20V0M16-20V0",
      "#FBF0DA",
      1.1,
    ),
    strokePath("M-12.5-12V0M-.5-14V0M11.5-12V0", "#54404C", 4.6, ROUND_STROKE),
  ];
}

function drawLaMoneda(): SceneNode[] {
  const stucco = "#F6F2E8";
  return [
    drawSquareTower(0, "52,-20 52,0", stucco, 48),
    strokePath("M-52-21.5H52", stucco, 3, { dash: [0.8, 1] }),
    strokePath("M-52-23H52M-52-19H52", "#C8C4C4", 0.7),
    strokePath("M-48-14.5H48M-48-7H48", "#4C5470", 4.4, { dash: [2.4, 3.8] }),
    fillPath("M-11 0v-27h6l5-4 5 4h6V0Z", createCornerShading(WHITE, 9)),
    strokePath(
      "M-12-26h24M-12-16h24M-8-25V0M-5-25V0M4-25V0M7-25V0",
      "#B0B0BC",
      0.7,
    ),
    strokePath("M-.5-11V0M-.5-22v2.5", "#44384C", 4, ROUND_STROKE),
  ];
}

function drawDowntown(): SceneNode[] {
  return [
    ...drawSkyline(createRect(276, 130, 126, 28), "#DCD8D4", 9),
    fillPath("M242 158v-14h40v14Z", createCornerShading("#E4E0D8", 274)),
    strokePath("M243 147h38M243 151h38", "#4A7C9C", 1.6),
    ...drawCurtainWall(createRect(282, 96, 17, 60), {
      colour: "#6A9CBC",
      outline: "M282 156v-52q8-9 17-7v59Z",
    }),
    markFloodlit([
      translateNodes(createPoint(84, GROUND_Y), drawLaMoneda()),
      translateNodes(createPoint(222, GROUND_Y), drawCathedral(), 1.08),
    ]),
  ];
}

function drawCondor(): SceneNode {
  return translateNodes(
    createPoint(206, 26),
    [
      fillPath(
        "M0-1Q-8-6-17-5l-5-2 3 3-4-.6 4 2-3 .6 4 1Q-10 3-2 3l-1 4h6L2 3Q10 2 18-3l4-2h-3l3-3-4 1 2-3-4 3Q8-6 0-1Z",
        "#1E2230",
      ),
      strokePath("M-14-1.6Q-8 1-3 1M3 .6Q9 0 14-3", "#E8ECF0", 1.1, {
        dash: [1.2, 0.3],
      }),
      strokePath("M-1-1.6h2", WHITE, 1.6, ROUND_STROKE),
      strokePath("M0-3.2h.01", "#B86A5A", 1.8, ROUND_STROKE),
    ],
    0.9,
  );
}

function drawVineyard({ season }: ArtContext): SceneNode[] {
  const colour = VINE_COLOURS[season];
  const random = createRandom(5);
  const footPositions = createSteps(-260, 540, 21);
  const getRowPoint = (footX: number, depth: number) =>
    createPoint(
      interpolate(interpolate(footX, 230, 0.48), footX, depth),
      interpolate(166, 193, depth),
    );
  const listVines = (depths: number[]) =>
    footPositions
      .flatMap((footX) =>
        depths.map((depth) => getRowPoint(footX, depth + random(-0.02, 0.02))),
      )
      .filter(({ x }) => x > -6 && x < 406);
  const createVinePath = (vines: Point[], mark: string) =>
    vines
      .map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}${mark}`)
      .join("");
  const bands: [depths: number[], size: number][] = [
    [[0.04, 0.14, 0.25], 1.9],
    [[0.38, 0.53], 2.7],
    [[0.7, 0.9], 3.6],
  ];
  return [
    fillPath("M0 162H400v28H0Z", season === "winter" ? "#8CAC68" : "#E0BC84"),
    strokePath(
      footPositions
        .map((footX) =>
          createLinePath(getRowPoint(footX, 0), getRowPoint(footX, 1)),
        )
        .join(""),
      "#6A483860",
      2.6,
    ),
    ...bands.flatMap(([depths, size]) => {
      const vines = listVines(depths);
      const leaves = formatPath`m${-size} ${-size * 1.2}h${size * 2}m${-size * 1.4} ${-size * 0.6}h${size * 0.7}`;
      const trunks = strokePath(
        createVinePath(
          vines,
          formatPath`v${-size * 1.4}m${-size} ${-size * 0.3}l${size} ${size * 0.4}l${size} ${-size * 0.4}`,
        ),
        "#54382A",
        size * 0.28,
      );
      const foliage = createVinePath(vines, leaves);
      return season === "winter"
        ? [trunks]
        : [
            trunks,
            strokePath(
              foliage,
              shadeColour(colour, 0.3),
              size * 1.1,
              ROUND_STROKE,
            ),
            translateNodes(createPoint(-0.5, -0.7), [
              strokePath(foliage, colour, size * 0.85, {
                cap: "round",
                dash: [0.01, size * 0.8],
              }),
            ]),
          ];
    }),
  ];
}

function drawHacienda(): SceneNode {
  return translateNodes(createPoint(334, 168), [
    strokePath("M22-16v-26", "#E8ECF0", 0.7),
    markFloodlit([
      fillPath("M22-42h18v12H22Z", WHITE),
      fillPath("M22-36h18v6H22Z", "#D8302A"),
      fillPath("M22-42h6v6h-6Z", "#1F48A0"),
      fillPath("M25-41l1.2 3.7-3.1-2.3h3.8l-3.1 2.3Z", WHITE),
      fillPath("M-22-13H46V0H-22Z", "#FBF0DA"),
    ]),
    ...drawLitArcade(createRect(-21, -12, 66, 13), {
      columns: 8,
      shape: "round",
      widthRatio: 0.7,
      heightRatio: 0.8,
      colour: "#7A4638",
    }),
    fillPath("M-25-12l7-8H42l7 8Z", "#CC6038"),
    drawStripes(createRect(-18, -20, 61, 8), "vertical", "#8A3C2C70", 0.5, 2),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const poplar = {
    spring: "#8CC45A",
    summer: "#4A8E4A",
    autumn: "#F0BE2E",
    winter: "#8A8478",
  }[context.season];
  return [
    strokePath("M0 96 178 112", "#2A3040", 0.45),
    fillPath("M174 117v-7h8v7Z", createCornerShading("#E8E2D4", 180)),
    strokePath("M173 110h10", "#C8482E", 1.4),
    drawGondolaCabin(createPoint(44, 100), 1.35, "#DC3A2C"),
    drawGondolaCabin(createPoint(98, 104.8), 0.95, "#2A9A68"),
    drawGondolaCabin(createPoint(136, 108.2), 0.65, "#2278D0"),
    ...drawTreeLine(
      createRect(0, 156, 400, 5),
      6,
      FOLIAGE.evergreen[context.season],
    ),
    ...drawVineyard(context),
    drawHacienda(),
    ...[
      [10, 44],
      [21, 36],
      [292, 38],
      [302, 46],
      [392, 54],
    ].map(([x, height]) => drawCypress(createPoint(x, 167), height, poplar)),
    ...drawTree(createPoint(184, 166), 30, FOLIAGE.cherry, context),
    drawCondor(),
  ];
}

function drawAndes({ season }: ArtContext): SceneNode[] {
  const snowLineY = { spring: 80, summer: 62, autumn: 72, winter: 98 }[season];
  return drawMountainRange(
    [
      [0, 96],
      [26, 84],
      [56, 96],
      [96, 82],
      [130, 92],
      [164, 80],
      [192, 58],
      [206, 64],
      [226, 44],
      [256, 66],
      [296, 42],
      [308, 48],
      [328, 28],
      [356, 54],
      [378, 42],
      [400, 56],
    ],
    { baseY: 140, colour: "#7C80B4", snowLineY, roughness: 1.7 },
  );
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    ...drawAndes(context),
    ...drawMountainRange(
      [
        [0, 118],
        [40, 108],
        [90, 122],
        [150, 110],
        [230, 116],
        [302, 92],
        [330, 106],
        [372, 86],
        [400, 100],
      ],
      { baseY: 158, colour: "#8E7890" },
    ),
    drawCityLights(createRect(0, 132, 400, 20), 120),
    fillRect(createRect(0, 154, 400, 10), "#3F6A50"),
  ];
}

export const santiagoFace = defineCity({
  focusX: 270,
  horizonY: 100,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawHazeVeil(drawAndes(context), 28, 120),
    translateNodes(createPoint(6, 6), drawSanCristobal(context)),
    drawGranTorre(),
    drawEntelTower(),
    ...drawDowntown(),
  ],
  drawForeground,
});
