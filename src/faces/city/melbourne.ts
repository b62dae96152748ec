/** Melbourne from Swanston Street: a green tram passes Flinders Street Station, with the Arts Centre spire beyond. */
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getBottom,
  getCenter,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import type { Paint, Rect, SceneNode } from "../scene";
import type { OpeningGrid } from "./parts/architecture";
import { drawLampGlow } from "./parts/architecture";
import { drawBicycle } from "./parts/bicycle";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawHotAirBalloon } from "./parts/hotAirBalloon";
import {
  CAST_SHADOW,
  createSteps,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import { createCornerShading, shadeColour } from "./parts/shading";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 160;
const OCHRE = "#F0C060";
const BRICK = "#B8503A";
const COPPER = "#58A890";
const GLAZING = "#34405A";
const TRAM_GREEN = "#1F7A4A";
const TRAM_CREAM = "#F7E4A4";

function drawBandedWall(frame: Rect): SceneNode[] {
  return [
    fillRect(frame, OCHRE),
    drawStripes(frame, "horizontal", BRICK, 1.7, 4.4),
  ];
}

function drawStationWing(frame: Rect, bayCount: number): SceneNode[] {
  const upperFloors = { ...frame, y: frame.y + 4, height: frame.height - 20 };
  const grid: OpeningGrid = { columns: bayCount, rows: 2, shape: "round" };
  const centerX = getCenter(frame).x;
  return [
    fillRect(frame, OCHRE),
    fillRect(upperFloors, BRICK),
    drawOpenings(
      upperFloors,
      { ...grid, widthRatio: 0.7, heightRatio: 0.86 },
      OCHRE,
    ),
    ...drawLitArcade(upperFloors, {
      ...grid,
      widthRatio: 0.42,
      heightRatio: 0.64,
      colour: GLAZING,
    }),
    ...drawLitArcade(
      createRect(frame.x, getBottom(frame) - 13, frame.width, 14),
      { columns: bayCount, widthRatio: 0.7, heightRatio: 0.8, colour: GLAZING },
    ),
    strokePath(
      formatPath`M${frame.x} ${frame.y - 1.4}h${frame.width}`,
      OCHRE,
      2.8,
      { dash: [0.8, 0.8] },
    ),
    ...drawCornices(
      centerX,
      [frame.y - 3, frame.y + 1, getBottom(frame) - 15]
        .map((y) => `${frame.width / 2},${y}`)
        .join(" "),
      OCHRE,
      1.2,
    ),
  ];
}

function drawStationEntrance(): SceneNode {
  const arch = "M-17 0V-28a17 17 0 0 1 34 0V0Z";
  return translateNodes(createPoint(292, GROUND_Y), [
    drawRoundTower(0, "0,-119 .8,-110 3.4,-107 3.4,-100 5,-98", COPPER),
    ...drawRibbedDome(createPoint(0, -76), 21, 24, COPPER),
    strokePath("M-13-83h.01M0-84h.01M13-83h.01", "#2C6A60", 3.4, ROUND_STROKE),
    drawRoundTower(0, "22,-76 22,-56", OCHRE),
    ...drawLitArcade(createRect(-21, -75, 42, 10), {
      columns: 7,
      shape: "round",
      colour: GLAZING,
    }),
    ...drawCornices(0, "23.6,-76", OCHRE, 1.6),
    ...drawBandedWall(createRect(-24, -54, 48, 54)),
    fillPath("M-25-54 0-69l25 15Z", OCHRE),
    strokePath("M-25-54 0-69l25 15Z", "#FBE4A8", 1.6),
    ...drawTowerClock(createPoint(0, -58.4), 4.2, OCHRE),
    strokePath(arch, "#FBE4A8", 6),
    strokePath(arch, BRICK, 4, { dash: [1.4, 2.4] }),
    fillPath(arch, GLAZING),
    markEmissive([
      fillPath(
        arch,
        createVerticalGradient(createRect(0, -45, 0, 45), [
          "#C8601E",
          "#F9C060",
        ]),
      ),
    ]),
    strokePath(
      `${createTickPath(createPoint(0, -28), 6, 17, { count: 7, startDegrees: -67.5, stepDegrees: 22.5 })}M-6-28a6 6 0 0 1 12 0M-12-28a12 12 0 0 1 24 0`,
      "#D8B060",
      0.7,
    ),
    fillPath("M-17-28H17v12H-17Z", "#27503E"),
    strokePath("M-14-25H14", "#F4D878", 1.8, { dash: [1.3, 0.5, 0.7, 0.5] }),
    strokePath("M-14.4-19.6H15", "#FFFDF2", 3, {
      cap: "round",
      dash: [0.01, 3.59],
    }),
    strokePath("M-14.4-20H15", GLAZING, 1.3, { dash: [0.3, 3.3] }),
    ...[-30, 30].flatMap((x) => [
      ...drawRibbedDome(createPoint(x, -62), 6.4, 9, COPPER),
      drawRoundTower(x, "0,-78 1,-70", COPPER),
      ...drawBandedWall(createRect(x - 6.4, -62, 12.8, 62)),
      fillRect(createRect(x + 3.6, -62, 2.8, 62), CAST_SHADOW),
      ...drawLitArcade(createRect(x - 5, -61, 8, 42), {
        columns: 1,
        rows: 3,
        shape: "round",
        colour: GLAZING,
      }),
      ...drawCornices(x, "7.6,-62 7.4,-48 7.4,-18", OCHRE, 1.4),
    ]),
    drawSquareTower(0, "18,-4 24,1", "#C8C0B8", 18),
    strokePath("M-19-2.6H19M-21-.8H21", CAST_SHADOW, 0.6),
  ]);
}

function drawClockTower(): SceneNode[] {
  return [
    ...drawRibbedDome(createPoint(372, 64), 4, 6, OCHRE),
    drawSquareTower(372, "0,50 .6,60 4.6,64 4.6,73 8,73 8,84", OCHRE, 3),
    drawPinnacles([365, 379], 73, 2.4, 8, OCHRE),
    ...drawBandedWall(createRect(364.6, 84, 14.8, 40)),
    fillRect(createRect(376, 84, 3.4, 40), CAST_SHADOW),
    drawOpenings(
      createRect(368, 64, 7, 9),
      { columns: 2, shape: "round" },
      GLAZING,
    ),
    ...drawTowerClock(createPoint(371, 80), 3.8, OCHRE),
    ...drawCornices(372, "9,73.4 9,86.4", OCHRE),
  ];
}

function drawArtsSpire(): SceneNode {
  const outline =
    "M0-134Q1-80 6-58Q11-38 30-30l-9 1-4 6-9-4-8 6-8-6-9 4-4-6-9-1Q-11-38-6-58Q-1-80 0-134Z";
  const lattice = createSteps(-130, -10, 25)
    .map((y) => formatPath`M-30 ${y + 36}l60-72M30 ${y + 36}l-60-72`)
    .join("");
  const drawFrame = (paint: Paint) => [
    clipNodes(outline, [strokePath(lattice, paint, 0.55)]),
    strokePath(outline, paint, 0.8),
  ];
  return translateNodes(createPoint(204, 142), [
    drawRoundTower(0, "20,-26 20,-14 27,-14 27,18", "#B89C88"),
    ...drawLitArcade(createRect(-26, -12, 52, 26), {
      columns: 9,
      rows: 2,
      shape: "round",
      colour: GLAZING,
    }),
    ...drawFrame(
      createVerticalGradient(createRect(0, -60, 0, 26), [WHITE, "#F9DC8A"]),
    ),
    markEmissive(
      drawFrame(
        createVerticalGradient(createRect(0, -134, 0, 112), [
          WHITE,
          "#58C4FF",
          "#8A7CFF",
          "#FF8AD0",
        ]),
      ),
    ),
  ]);
}

function drawCathedral(): SceneNode[] {
  const sandstone = "#D8A878";
  return [
    drawSquareTower(
      84,
      "24,126 27,134 27,160",
      shadeColour(sandstone, 0.14),
      24,
    ),
    ...[
      [84, 80, 7],
      [64, 102, 5],
      [104, 102, 5],
    ].flatMap(([x, topY, halfWidth]) => {
      const belfryY = topY + halfWidth * 4.4;
      return [
        drawSquareTower(
          x,
          `0,${topY} ${halfWidth - 1.4},${belfryY} ${halfWidth},${belfryY} ${halfWidth},160`,
          sandstone,
          0.8,
        ),
        drawPinnacles(
          [x - halfWidth + 0.8, x + halfWidth - 0.8],
          belfryY,
          1.8,
          8,
          sandstone,
        ),
        ...drawLitArcade(
          createRect(x - halfWidth + 1, belfryY + 1, 2 * halfWidth - 2, 26),
          {
            columns: 2,
            rows: 2,
            shape: "pointed",
            heightRatio: 0.76,
            colour: GLAZING,
          },
        ),
      ];
    }),
    ...drawLitArcade(createRect(78, 140, 12, 22), {
      columns: 1,
      shape: "pointed",
      widthRatio: 0.7,
      heightRatio: 0.8,
      colour: GLAZING,
    }),
  ];
}

function drawSouthbank(): SceneNode[] {
  return [
    ...drawSkyline(createRect(0, 104, 400, 58), "#B4C2D4", 13),
    ...drawCurtainWall(createRect(234, 44, 17, 116), {
      colour: "#4674AC",
      outline: "M234 160V76l2-4V46l11-2v24l4 4v88Z",
    }),
    markFloodlit([
      fillPath("M236 46l11-2v15H236Z", createCornerShading("#F2C23E", 244)),
      strokePath("M240.6 43v26", "#DC3A2C", 1.1),
    ]),
    ...drawCurtainWall(createRect(136, 84, 24, 76), {
      colour: "#4F86B8",
      outline: "M136 160V96h10V84h14v76Z",
    }),
  ];
}

function drawTram(): SceneNode {
  const glass =
    "M-48-25h5v10h-6ZM-40-25h7v10h-7ZM-31-25h7v10h-7ZM-22-25h7v10h-7ZM-3-25h6v10h-6ZM15-25h7v10h-7ZM24-25h7v10h-7ZM33-25h7v10h-7ZM43-25h5l1 10h-6Z";
  return translateNodes(createPoint(200, 182), [
    fillPath("M-52 0H52l8 3H-44Z", CAST_SHADOW),
    strokePath("M-8-33-38-51.4", "#22283A", 0.8),
    strokePath(
      "M-36-3h.01M-25-3h.01M25-3h.01M36-3h.01",
      "#1C1E28",
      6,
      ROUND_STROKE,
    ),
    markFloodlit([
      fillPath("M-50-28H50l1 14H-51Z", TRAM_CREAM),
      fillPath("M-51-14H51v8l-2 2H15v2H-15v-2H-49l-2-2Z", TRAM_GREEN),
      fillPath("M-52-27q2-6 12-6H40q10 0 12 6Z", "#5E8A6A"),
      fillPath("M-30-33v-2.4h60v2.4ZM-12-26h7V-3h-7ZM5-26h7V-3H5Z", "#24443A"),
      strokePath(
        "M-51-13H-13M13-13H51M-47-7H-16M16-7H47M-8.5-26V-3M8.5-26V-3",
        "#F2C23E",
        0.8,
      ),
      fillPath("M39-36h9v5h-9Z", "#22283A"),
      strokePath("M41-33.5h5", WHITE, 2.2, { dash: [2, 1] }),
    ]),
    fillPath(glass, "#35566E"),
    markEmissive([fillPath(glass, "#FFBE58")]),
    fillPath(
      [-36, -18, 19, 37]
        .map(
          (x) =>
            formatPath`M${x - 2.4} -15q0-3 2.4-3a1.5 1.5 0 1 1 .1 0q2.3 0 2.3 3Z`,
        )
        .join(""),
      "#22283A",
    ),
    drawLampGlow(createPoint(51, -10), 1.5),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const wattle = {
    spring: "#F4A3C0",
    summer: "#3F8A48",
    autumn: "#D2602F",
    winter: "#F7D23A",
  };
  return [
    fillPath(
      "M0 160H400v30H0Z",
      createVerticalGradient(createRect(0, 160, 0, 30), ["#A4A2B0", "#6A6C82"]),
    ),
    fillPath("M0 159H400v6H0Z", "#CCC6C4"),
    strokePath(
      "M0 179H400M0 182.4H400M230 190q70-18 170-19M262 190q60-14 138-15.6",
      "#D8DAE0",
      0.7,
    ),
    ...drawTree(createPoint(22, 164), 64, FOLIAGE.broadleaf, context),
    ...drawTree(createPoint(128, 163), 40, FOLIAGE.broadleaf, context),
    ...drawTree(createPoint(238, 163), 44, wattle, context),
    ...drawTree(createPoint(356, 164), 38, FOLIAGE.broadleaf, context),

    strokePath("M116 165V127q68 8 136 0v38", "#22283A", 0.5),
    drawTram(),
    ...drawFigures([46, 272, 284, 306, 314], 165, 14, context),
    drawBicycle(createPoint(372, 165), "#DC3A2C", 0.7),
    ...(season === "autumn"
      ? [
          drawHotAirBalloon(createPoint(334, 34), 0.9, "#DC3A2C"),
          drawHotAirBalloon(createPoint(178, 50), 0.5, "#2278D0"),
        ]
      : []),
  ];
}

export const melbourneFace = defineCity({
  focusX: 268,
  horizonY: 124,
  groundY: GROUND_Y,
  drawBackdrop: drawSouthbank,
  drawLandmarks: () => [
    drawArtsSpire(),
    markFloodlit([
      ...drawCathedral(),
      ...drawClockTower(),
      ...drawStationWing(createRect(216, 122, 42, 38), 4),
      ...drawStationWing(createRect(326, 114, 76, 46), 8),
      drawStationEntrance(),
    ]),
  ],
  drawForeground,
});
