/** Kyoto's Higashiyama: a lane of wooden townhouses runs down to the Yasaka pagoda, beside a tunnel of torii. */
import { mixColours } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  offsetPoint,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createLinePath,
  createPolygonPath,
  formatPath,
} from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import { drawLampGlow, drawWindows } from "./parts/architecture";
import { drawPrunedPine } from "./parts/boughs";
import { drawStripes } from "./parts/curtainWalls";
import { drawLanterns } from "./parts/lanterns";
import { drawLeafMass, drawTree, FOLIAGE } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawHills } from "./parts/terrain";
import { drawTiledRoof, drawTimberWall } from "./parts/tiledRoofs";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 148;
const VANISHING_POINT = { x: 272, y: 118 };
/** The scale of a townhouse's far end relative to its near end. */
const DEPTH_RATIO = 0.72;
const TIMBER = "#6A402B";
const TILE = "#69748A";
const VERMILION = "#EE4B22";

function drawPagodaStorey(index: number, { isSnowy }: ArtContext): SceneNode[] {
  const eaveY = -22 - index * 18;
  const halfWidth = 15.5 - index * 1.3;
  const isTop = index === 4;
  return [
    ...drawTimberWall(
      createRect(-halfWidth, eaveY + 3, 2 * halfWidth, index === 0 ? 19 : 10),
      3,
      "#8A4A28",
      "#F0D8A8",
    ),
    strokePath(
      formatPath`M${-halfWidth - 3} ${eaveY + 9}h${2 * halfWidth + 6}`,
      "#48291F",
      0.7,
    ),
    drawTiledRoof(
      createPoint(0, eaveY),
      {
        eaveHalfWidth: 35 - index * 1.9,
        ridgeHalfWidth: isTop ? 2 : halfWidth - 2,
        height: isTop ? 13 : 7,
        lift: 3.6,
        soffitDepth: 5,
      },
      {
        tileColour: "#565E70",
        soffitColour: "#C8803C",
        ridgeColour: "#D4DAE2",
        isSnowy,
      },
    ),
  ];
}

function drawPagoda(context: ArtContext): SceneNode[] {
  return [
    ...createRange(5).flatMap((index) => drawPagodaStorey(index, context)),
    strokePath("M0-107v-34", "#A8B890", 0.9),
    strokePath("M0-113v-18", "#A8B890", 4, { dash: [1, 1] }),
    fillPath("M-3-106v-3q3-4 6 0v3ZM0-139q3.5 4 0 7-3.5-3 0-7Z", "#A8B890"),
  ];
}

/** Returns the surface swept by the edge from `from` to `to` as it recedes along the lane. */
function createRecedingPath(from: Point, to: Point): string {
  return createPolygonPath([
    from,
    to,
    ...[to, from].map(({ x, y }) =>
      createPoint(x * DEPTH_RATIO, y * DEPTH_RATIO),
    ),
  ]);
}

/** Returns `count` copies of the edge from `from` to `to`, receding along the lane. */
function createRecedingLinePath(from: Point, to: Point, count: number): string {
  return createRange(count)
    .map((index) => {
      const scale = DEPTH_RATIO ** ((index + 0.5) / count);
      return formatPath`M${from.x * scale} ${from.y * scale}L${to.x * scale} ${to.y * scale}`;
    })
    .join("");
}

/** A townhouse on the right of the lane, relative to the vanishing point. */
function drawTownhouse(
  plasterColour: Colour,
  { isSnowy }: ArtContext,
): SceneNode[] {
  const drawRoofSlope = (eave: Point, top: Point) => [
    fillPath(createRecedingPath(eave, top), isSnowy ? SNOW : "#8792A6"),
    strokePath(
      createRecedingLinePath(eave, top, 11),
      isSnowy ? "#CBD6EA" : "#4A5368",
      0.7,
    ),
    fillPath(createRecedingPath(eave, offsetPoint(eave, 0, 2)), "#333A4C"),
    strokePath(createLinePath(eave, top), "#3D4558", 2.2, ROUND_STROKE),
  ];
  const screens =
    createRecedingPath(createPoint(80, 46), createPoint(80, 68)) +
    createRecedingPath(createPoint(88, 10), createPoint(88, 22));
  return [
    fillPath("M80 80V36l8-8V-4l42-26 42 26v84Z", plasterColour),
    fillPath("M80 80V38h92v42Z", TIMBER),
    strokePath("M88 2h84M89 0v28", "#48291F", 1.8),
    ...drawWindows(createRect(92, 6, 36, 16), {
      columns: 2,
      widthRatio: 0.72,
      heightRatio: 0.8,
      colour: "#6A4A34",
      litRatio: 1,
    }),
    drawStripes(createRect(93, 7, 34, 14), "vertical", plasterColour, 0.8, 2.2),
    drawStripes(createRect(80, 44, 92, 36), "vertical", "#48291F", 0.6, 4),
    strokePath("M92 52h30", "#2C4484", 16, { dash: [9.4, 0.8] }),
    strokeCircle(createPoint(107, 52), 3.4, "#F4EEE0", 1),
    fillPath("M80 38h92v4H80Z", "#2A1A1880"),
    fillPath("M88 26h84v12H78Z", isSnowy ? SNOW : TILE),
    strokePath("M88 32h84", isSnowy ? "#CBD6EA" : "#444C60", 12, {
      dash: [0.7, 2.3],
    }),
    fillPath(
      createRecedingPath(createPoint(88, 0), createPoint(88, 30)) +
        createRecedingPath(createPoint(80, 34), createPoint(80, 80)),
      "#54321F",
    ),
    fillPath(screens, "#CFA468"),
    markEmissive([fillPath(screens, "#FFC46A")]),
    strokePath(
      createRecedingLinePath(createPoint(80, 40), createPoint(80, 80), 12) +
        createRecedingLinePath(createPoint(88, 4), createPoint(88, 28), 9),
      "#3E231A",
      0.9,
    ),
    ...drawRoofSlope(createPoint(68, 39), createPoint(89, 26)),
    strokePath("M130-30l50 32", "#3D4558", 3),
    ...drawRoofSlope(createPoint(77, 3), createPoint(130, -30)),
    ...drawLanterns([createPoint(70, 48)], 3.4),
  ];
}

function drawTorii(colour: Colour): SceneNode[] {
  return [
    fillPath(
      "M-24 0l3-66h5L-18 0ZM18 0l-2-66h5L24 0ZM-31-55h62v4.600h-62ZM-2-66h4v12h-4ZM-33-69q33 4 66 0l-1.5 5q-31.5 3-63 0Z",
      colour,
    ),
    fillPath(
      "M-20 0l2.5-50h1L-18 0ZM22 0l-2-50h1.700L24 0ZM-21-63.500h42v1.600h-42Z",
      shadeColour(colour, 0.3),
    ),
    fillPath(
      "M-38-74q38 7 76 0l-2 4.600q-36 5-72 0ZM-24.6 0l.4-9h7l-.2 9ZM24.6 0l-.4-9h-7l.2 9Z",
      "#26222E",
    ),
  ];
}

function drawToriiTunnel(): SceneNode[] {
  const depthCount = 6;
  return [
    fillPath("M-22 0-8-20V-40L-20-64H20L8-40v20L22 0Z", "#3A161C"),
    fillPath("M-7-19v-19H7v19Z", "#F4DC9C"),
    fillPath("M-22 0l15-20H7L22 0Z", "#B8AAA0"),
    ...createRange(depthCount)
      .reverse()
      .map((depth) => {
        const scale = 0.8 ** depth;
        return translateNodes(
          createPoint(0, -29 * (1 - scale)),
          drawTorii(
            mixColours(
              VERMILION,
              "#6A1A1C",
              depth === 0 ? 0 : 0.22 + (depth % 2) * 0.16,
            ),
          ),
          scale,
        );
      }),
    fillRect(createRect(-3.2, -65, 6.4, 10), "#26222E"),
    strokePath("M0-63.400v7", "#E7BC55", 2.4, { dash: [1.6, 0.9] }),
  ];
}

function drawStoneLantern(base: Point): SceneNode {
  return translateNodes(base, [
    fillPath(
      "M-4 0l2.4-3v-7L-4-12v-1h1.400v-5H-6.500Q-2-20-1-22.500L0-25l1 2.500Q2-20 6.5-18H2.600v5H4v1l-2.4 2v7L4 0Z",
      createCornerShading("#C4C0B4", 0.8),
    ),
    fillRect(createRect(-1.4, -17, 2.4, 3), "#3A3440"),
    drawLampGlow(createPoint(0, -15.5), 1.2),
  ]);
}

function drawKimonoFigure(
  base: Point,
  scale: number,
  robeColour: Colour,
  parasolColour: Colour,
): SceneNode {
  return translateNodes(
    base,
    [
      fillPath(
        "M-2.6 0l.8-8-2.4.6.6-6Q0-17 3.6-13.400l.6 6L1.8-8l.8 8Z",
        robeColour,
      ),
      fillPath("M-2-11.500h4v3.600h-4Z", "#EFC65A"),
      fillCircle(createPoint(0, -16.6), 1.8, "#221E28"),
      fillPath("M-6-16.500Q-1-23 8-20.500Z", parasolColour),
    ],
    scale,
  );
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const woodColour = context.isSnowy
    ? "#C6D2E0"
    : FOLIAGE.evergreen[context.season];
  const beacon = "M52 99h17M61 93q0 11-11 17M61 99q3 7 11 11";
  return [
    drawHills(
      [
        [0, 100],
        [90, 104],
        [150, 96],
        [215, 70],
        [280, 100],
        [350, 62],
        [400, 80],
      ],
      GROUND_Y,
      "#8FA6C8",
    ),
    drawHills(
      [
        [0, 112],
        [20, 104],
        [60, 78],
        [115, 112],
        [200, 98],
        [290, 120],
        [400, 92],
      ],
      160,
      applyHaze(woodColour, 0.35),
    ),
    strokePath(beacon, "#D9CFA2", 1.3, ROUND_STROKE),
    markEmissive([
      strokePath(beacon, "#FF9A3C", 1.5, { cap: "round", dash: [0.01, 1.8] }),
    ]),
    fillRect(
      createRect(0, 146, 400, 44),
      context.isSnowy ? "#DFE6F2" : "#5F7A52",
    ),
    ...drawTree(createPoint(218, 134), 62, FOLIAGE.maple, context),
    ...drawTree(createPoint(322, 140), 62, FOLIAGE.cherry, context),
  ];
}

function drawLane(context: ArtContext): SceneNode[] {
  const joints =
    createRange(11)
      .map(
        (index) => formatPath`M180 ${148 + 0.36 * index * index + index}h190`,
      )
      .join("") +
    createRange(9)
      .map((index) => formatPath`M${VANISHING_POINT}L${192 + index * 20} 198`)
      .join("");
  const paving = "M243 146h58l52 44H206Z";
  const houseScales = [-0.37, 0.37, 0.52, 0.72, 1];
  return [
    fillPath(
      paving,
      createVerticalGradient(
        createRect(0, 146, 0, 44),
        context.isSnowy ? [SNOW, "#C9D3E6"] : ["#DCD2C2", "#A0989A"],
      ),
    ),
    clipNodes(paving, [
      strokePath(joints, "#5C566050", 0.4),
      fillPath("M301 146l52 44h-40l-6-16h-10l-2-14h-6Z", "#2C2F5E30"),
    ]),
    markEmissive([drawLightPool(createPoint(272, 168), 44, "#FFB860", 0.35)]),
    ...houseScales.map((scale, index) =>
      translateNodes(
        VANISHING_POINT,
        drawTownhouse(index % 2 === 0 ? "#EFE4CC" : "#DDBF8C", context),
        scale,
      ),
    ),
    drawKimonoFigure(createPoint(264, 172), 1.15, "#7C4C9C", "#D8342C"),
    drawKimonoFigure(createPoint(279, 163), 0.85, "#E58CA4", "#F6EEDC"),
  ];
}

function drawTempleHall({ isSnowy }: ArtContext): SceneNode[] {
  return [
    fillRect(createRect(22, 164, 84, 5), "#A9A39C"),
    ...drawTimberWall(createRect(30, 148, 68, 16), 7, TIMBER, "#F2E6D0"),
    drawTiledRoof(
      createPoint(64, 145),
      {
        eaveHalfWidth: 50,
        ridgeHalfWidth: 22,
        height: 22,
        lift: 5,
        soffitDepth: 4,
      },
      { tileColour: TILE, soffitColour: "#A8703F", isSnowy },
    ),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...drawTree(createPoint(126, 156), 70, FOLIAGE.cherry, context),
    ...drawLeafMass(createPoint(184, 126), 48, 30, "#2A5844"),
    ...drawTempleHall(context),
    ...drawLane(context),
    ...drawLeafMass(createPoint(222, 162), 10, 8, "#3C7450"),
    markFloodlit([
      translateNodes(createPoint(190, 166), drawToriiTunnel(), 0.98),
    ]),
    fillPath("M168 166h44l8 24h-62Z", context.isSnowy ? SNOW : "#B8AAA0"),
    strokePath("M167 170h46M165 175h50M162 182h55", "#5C566070", 1),
    drawStoneLantern(createPoint(152, 180)),
    drawPrunedPine(createPoint(116, 192), 0.9, context),
    ...drawTree(createPoint(12, 196), 66, FOLIAGE.maple, context),
    ...drawLeafMass(
      createPoint(66, 187),
      38,
      10,
      {
        spring: "#E279A4",
        summer: "#7C8FD8",
        autumn: "#C9772F",
        winter: "#EAF0F8",
      }[context.season],
    ),
  ];
}

export const kyotoFace = defineCity({
  focusX: 244,
  horizonY: 104,
  groundY: GROUND_Y,
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit([
      translateNodes(createPoint(272, GROUND_Y), drawPagoda(context)),
    ]),
  ],
  drawForeground,
});
