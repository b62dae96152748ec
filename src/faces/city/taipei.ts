/** Taipei: Taipei 101 over the basin, with a temple's swallowtail roof, lanterns and the Memorial Hall. */
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import {
  createProfilePath,
  drawLampGlow,
  drawWindows,
} from "./parts/architecture";
import { drawCurtainWall, drawSkyline } from "./parts/curtainWalls";
import { drawLanterns, drawLanternString, LANTERN_RED } from "./parts/lanterns";
import type { Foliage } from "./parts/plants";
import { drawLeafMass, drawPalm, drawTree, FOLIAGE } from "./parts/plants";
import { applyHaze, createCornerShading, shadeColour } from "./parts/shading";
import { drawHills, drawMountainRange } from "./parts/terrain";
import { drawTiledRoof, drawTimberWall } from "./parts/tiledRoofs";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 156;
const JADE_GLASS = "#3CA49C";
const GOLD = "#EDBB45";
const TREE_FOLIAGE: Foliage = {
  spring: "#F08CB0",
  summer: "#3F9A50",
  autumn: "#E0A838",
  winter: "#EAD4DC",
};

function drawTaipei101(): SceneNode[] {
  const moduleTops = createRange(8).map((index) => -115 + index * 10.4);
  const outline = createProfilePath(0, [
    [3.4, -131],
    [2.6, -125],
    [4.6, -125],
    [3.8, -119],
    [6.4, -119],
    [6.4, -115],
    ...moduleTops.flatMap((y): [number, number][] => [
      [12, y],
      [9.2, y + 10.4],
    ]),
    [10, -31.8],
    [14.5, 0],
  ]);
  const ledges = moduleTops.map((y) => formatPath`M-12 ${y}h24`).join("");
  return [
    fillPath(
      createProfilePath(0, [
        [0.25, -149],
        [0.8, -135],
        [2, -133],
        [2, -131],
      ]),
      createCornerShading("#E6EEEE", 0),
    ),
    ...drawCurtainWall(createRect(-15, -131, 30, 131), {
      colour: JADE_GLASS,
      outline,
      cornerRatio: 0.64,
      floorHeight: 1.3,
      lightColour: "#B8F0E0",
    }),
    fillPath(
      moduleTops
        .map((y) => formatPath`M-9.6 ${y + 8.6}h19.200l-.4 1.800h-18.400Z`)
        .join(""),
      "#12405060",
    ),
    fillPath(
      moduleTops
        .map((y) => formatPath`M-12 ${y}h3.400l2 10.400h-2.600Z`)
        .join(""),
      "#E8FFF870",
    ),
    markEmissive([
      ...moduleTops.map((y) =>
        fillPath(
          formatPath`M-12 ${y}h24l-2 7h-20Z`,
          createVerticalGradient(createRect(0, y, 0, 7), [
            "#5CFFC8E0",
            "#2CC8FF00",
          ]),
        ),
      ),
      drawLightPool(createPoint(0, -130), 13, "#FFC860", 0.8),
      strokePath("M0-148v22", "#FFD98A", 1),
    ]),
    markFloodlit([
      strokePath(ledges, "#E6F2EE", 0.8),
      strokePath("M-2-113.400V-36", "#E6F2EE", 3.2, { dash: [1.1, 9.3] }),
      fillCircle(createPoint(-2, -31), 4, "#E6EEEA"),
      fillRect(createRect(-3.3, -32.3, 2.6, 2.6), "#2E6E70"),
    ]),
  ];
}

function drawMemorialHall(): SceneNode[] {
  const style = { tileColour: "#2A58B8", soffitColour: "#E8E8EC" };
  return [
    fillPath(
      "M-40 0l4-5h5l2-5h58l2 5h5l4 5Z",
      createCornerShading("#E2E0DC", 24, 0.18),
    ),
    fillPath("M-22-10l3-25h38l3 25Z", createCornerShading("#FAF8F2", 12, 0.2)),
    strokePath("M-13-10l1-24M-19-32h38", "#B8BACA", 0.5),
    ...drawWindows(createRect(-7, -29, 11, 19), {
      columns: 1,
      shape: "round",
      widthRatio: 1,
      heightRatio: 1,
      colour: "#4A4258",
      litRatio: 1,
    }),
    fillPath("M-8-10H5L9 0h-21Z", "#FAF8F2"),
    fillRect(createRect(-12, -47, 24, 6), "#E8E8EC"),
    drawTiledRoof(
      createPoint(0, -37),
      { eaveHalfWidth: 24, ridgeHalfWidth: 12, height: 5, lift: 2 },
      style,
    ),
    drawTiledRoof(
      createPoint(0, -46),
      {
        eaveHalfWidth: 20,
        ridgeHalfWidth: 1,
        height: 12,
        lift: 2,
        soffitDepth: 2,
      },
      style,
    ),
    fillCircle(createPoint(0, -59.5), 1.8, GOLD),
  ];
}

/** A ridge dragon in cut porcelain that faces right. */
function drawDragon(base: Point, scale: number): SceneNode {
  const body = "M-14-7q-2 7 3 6t4-6 5 1 5 1 0-7";
  return translateNodes(
    base,
    [
      strokePath(body, "#E8502E", 3.8, { dash: [0.7, 1.1] }),
      strokePath(body, "#22A080", 2.2, ROUND_STROKE),
      strokePath(body, "#F6E08A", 0.6, { dash: [0.6, 0.9] }),
      fillPath("M1-14l3-1 5 1-3 1.4 2.6 1.4-6.6.400Z", "#22A080"),
      strokePath(
        "M3-14.500l-3-3.500M4-15l-1-3.500M-14-7l-2-3M-14-7l1-3.600M-3-3l-1 4M3-3l2 4",
        GOLD,
        0.7,
        ROUND_STROKE,
      ),
    ],
    scale,
  );
}

function drawSwallowtailRidge(halfWidth: number, y: number): SceneNode[] {
  const ridge = formatPath`M${-halfWidth} ${y - 9}Q${-halfWidth * 0.72} ${y} 0 ${y}T${halfWidth} ${y - 9}`;
  return [
    fillPath(
      formatPath`M${-halfWidth - 4} ${y - 16}Q${-halfWidth * 0.85} ${y - 2} 0 ${y - 2.5}Q${halfWidth * 0.85} ${y - 2} ${halfWidth + 4} ${y - 16}Q${halfWidth * 0.95} ${y + 4} 0 ${y + 3}Q${-halfWidth * 0.95} ${y + 4} ${-halfWidth - 4} ${y - 16}Z`,
      "#C23428",
    ),
    strokePath(ridge, "#38B8B0", 1.6, { dash: [2.4, 1.6] }),
    strokePath(ridge, "#FFE9A0", 1, { dash: [0, 2.8, 0.8, 0.4] }),
  ];
}

function drawTemple(): SceneNode[] {
  const style = {
    tileColour: "#E8843A",
    soffitColour: "#22A080",
    ridgeColour: "#C23428",
  };
  return [
    ...drawTimberWall(createRect(-54, -26, 108, 26), 7, "#B82E26", "#D9A048"),
    drawTiledRoof(
      createPoint(0, -29),
      {
        eaveHalfWidth: 72,
        ridgeHalfWidth: 54,
        height: 14,
        lift: 7,
        soffitDepth: 5,
      },
      style,
    ),
    ...drawSwallowtailRidge(62, -42),
    ...drawTimberWall(createRect(-28, -53, 56, 10), 5, "#B82E26", GOLD),
    drawTiledRoof(
      createPoint(0, -55),
      {
        eaveHalfWidth: 46,
        ridgeHalfWidth: 32,
        height: 15,
        lift: 7,
        soffitDepth: 4,
      },
      style,
    ),
    ...drawSwallowtailRidge(38, -69),
    drawDragon(createPoint(-15, -72), 1),
    drawDragon(createPoint(15, -72), -1),
    fillPath("M0-85q5 6 2 9l1 5h-6l1-5q-3-3 2-9Z", "#E8502E"),
    fillCircle(createPoint(0, -78), 1.6, GOLD),
    ...drawLanterns(
      [-46, -23, 0, 23, 46].map((x) => createPoint(x, -18)),
      3.6,
      "#F2B030",
    ),
  ];
}

function drawSkyLanterns(count: number): SceneNode[] {
  const positions = [
    [206, 52, 1],
    [300, 34, 0.8],
    [186, 28, 0.65],
    [222, 20, 0.5],
    [330, 52, 0.6],
    [366, 26, 0.9],
    [284, 64, 0.5],
    [318, 16, 0.45],
  ];
  const shell = "M-3 5-5.4-3Q-5-7 0-7t5.4 4L3 5Z";
  return positions
    .slice(0, count)
    .map(([x, y, scale]) =>
      translateNodes(
        createPoint(x, y),
        [
          fillPath(
            shell,
            createVerticalGradient(createRect(0, -7, 0, 12), [
              "#E8503A",
              "#FFC060",
            ]),
          ),
          markEmissive([
            drawLightPool(ORIGIN, 15, "#FF9A3C", 0.5),
            fillPath(
              shell,
              createVerticalGradient(createRect(0, -7, 0, 12), [
                "#FF7A34",
                "#FFF0A8",
              ]),
            ),
          ]),
          strokePath("M0-7V5M-3 5h6", "#8A2A2060", 0.5),
        ],
        scale,
      ),
    );
}

function drawBackdrop({ season }: ArtContext): SceneNode[] {
  const hillColour = {
    spring: "#6FB078",
    summer: "#3A8C62",
    autumn: "#A09C5C",
    winter: "#6E9088",
  }[season];
  return [
    ...drawMountainRange(
      [
        [0, 100],
        [44, 84],
        [96, 100],
        [150, 86],
        [204, 72],
        [270, 96],
        [330, 68],
        [372, 80],
        [400, 72],
      ],
      { baseY: 140, colour: "#86A8C0", roughness: 0.8, footHaze: 0.9 },
    ),
    drawHills(
      [
        [0, 112],
        [60, 100],
        [130, 120],
        [200, 96],
        [280, 118],
        [350, 90],
        [400, 104],
      ],
      GROUND_Y,
      applyHaze(shadeColour(hillColour, 0.2), 0.5),
    ),
    ...drawSkyline(createRect(-2, 122, 404, 34), "#C2CCD6", 9),
    ...drawCurtainWall(createRect(270, 96, 14, 60), {
      colour: "#8CA8C4",
      outline: "M270 156l2-54 5-6 5 3 2 57Z",
    }),
    ...drawSkyline(createRect(120, 136, 282, 26), "#E0CFC0", 13),
    fillRect(
      createRect(0, 156, 400, 34),
      createVerticalGradient(createRect(0, 156, 0, 34), ["#CFC8BE", "#9C98A0"]),
    ),
    fillRect(createRect(0, 173, 400, 17), "#5E6274"),
    strokePath("M0 173H400", "#EDE6D8", 1),
    strokePath("M0 186H400", "#EDE6D8", 0.6, { dash: [8, 7] }),
  ];
}

function drawScooter(x: number, colour: Colour): SceneNode {
  return translateNodes(createPoint(x, 184), [
    strokePath("M-4.5-1.600h.01M4.5-1.600h.01", "#26242E", 3.2, ROUND_STROKE),
    fillPath("M-7-2q0-3.6 5-3.600V-3h4l1.4-5h1L6.6-3 2-1.600Z", colour),
    strokePath(
      "M-2.6-6.400l.8-4 4.6 2M-2.6-6.400H.600L1-3.4",
      "#33405C",
      1.5,
      ROUND_STROKE,
    ),
    fillCircle(createPoint(-1.4, -12.4), 1.6, "#F6F0E4"),
    drawLampGlow(createPoint(5.4, -6.4), 0.7),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...drawTree(createPoint(204, 170), 56, TREE_FOLIAGE, context),
    ...drawTree(createPoint(138, 168), 34, FOLIAGE.evergreen, context),
    ...drawLeafMass(
      createPoint(236, 162),
      32,
      9,
      FOLIAGE.evergreen[context.season],
    ),
    drawScooter(86, "#E8503A"),
    drawScooter(112, "#58C0C8"),
    drawScooter(160, "#F2C230"),
    drawScooter(232, "#F08CB0"),
    ...drawPalm(createPoint(22, 174), 66, 3, "#2F7D4F", 18),
    ...drawTree(createPoint(6, 180), 40, TREE_FOLIAGE, context),
    strokePath("M152 174v-42", "#3B2E33", 1),
    ...drawLanternString(
      { from: createPoint(152, 133), to: createPoint(296, 123), sag: 14 },
      10,
      3.2,
      context.season === "autumn" ? [LANTERN_RED, "#F2B030"] : [LANTERN_RED],
    ),
    ...drawSkyLanterns(context.season === "winter" ? 8 : 3),
  ];
}

export const taipeiFace = defineCity({
  focusX: 286,
  horizonY: 100,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: () => [
    markFloodlit([
      translateNodes(createPoint(80, 162), drawMemorialHall(), 1.1),
    ]),
    translateNodes(createPoint(248, GROUND_Y), drawTaipei101()),
    markFloodlit([
      translateNodes(createPoint(342, 188), drawTemple(), 1.04),
      fillRect(createRect(280, 187, 120, 3), "#C8C0B4"),
    ]),
  ],
  drawForeground,
});
