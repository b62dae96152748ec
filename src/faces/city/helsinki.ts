/** Helsinki from the South Harbour: the white cathedral above its steps, Uspenski, a tram and the market's orange tents. */
import { lightenColour, WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createCirclePath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { SceneNode } from "../scene";
import {
  createDomePath,
  createOpeningPath,
  drawWindows,
} from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawBirds, drawFigures, drawStatue } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRoundTower,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawNordicFlag, NORDIC_FLAGS } from "./parts/nordicFlag";
import { drawTree, FOLIAGE } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { createCornerShading, createRoundShading, SNOW } from "./parts/shading";
import { drawSteamer } from "./parts/steamer";
import { drawStoneCourses } from "./parts/stonework";
import { drawStringLights } from "./parts/streetLife";
import { drawTerrace } from "./parts/townhouses";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const QUAY_Y = 164;
const PLASTER = "#FDFCF6";
const COPPER = "#3FA088";
const GILT = "#F6CA40";
const RECESS = "#6C7C9C";
const BRICK = "#B04E38";

function drawCross(x: number, y: number, height: number): SceneNode {
  return strokePath(
    formatPath`M${x} ${y}v${-height}m${-height * 0.24} ${height * 0.3}h${height * 0.48}`,
    GILT,
    height * 0.12,
  );
}

function drawCornerTower(x: number): SceneNode[] {
  return [
    drawCross(x, -72, 6),
    fillPath(
      createDomePath(createPoint(x, -65), 6, 8),
      createRoundShading(COPPER, x, 6),
    ),
    drawSquareTower(x, "6,-65 6,-50 7,-50 7,-36", PLASTER, 3.4),
    drawOpenings(
      createRect(x - 5.4, -63, 8.4, 12),
      { columns: 2, shape: "round", heightRatio: 0.8 },
      RECESS,
    ),
    ...drawCornices(x, "7,-65 7.6,-50", PLASTER),
  ];
}

function drawCathedral({ isSnowy }: ArtContext): SceneNode {
  return translateNodes(createPoint(266, 120), [
    drawCross(0, -104, 9),
    drawRoundTower(0, "0.6,-106 2.2,-103 2.2,-99 3.4,-97", GILT),
    fillPath("M-15-81a15 17 0 0 1 30 0Z", createRoundShading(COPPER, 0, 15)),
    strokePath("M-12-84H13M-9.6-88.6H11M-7-93H8", GILT, 1, {
      cap: "round",
      dash: [0.01, 4.7],
    }),
    drawRoundTower(0, "15.4,-81 15.4,-57 17.4,-57 17.4,-50", PLASTER),
    drawOpenings(
      createRect(-14, -76, 28, 17),
      { columns: 5, shape: "round", widthRatio: 0.44, heightRatio: 0.76 },
      RECESS,
    ),
    strokePath("M-14.3-67.6H15", CAST_SHADOW, 19, { dash: [0.5, 5.1] }),
    drawSquareTower(0, "20,-52 20,-34", PLASTER, 15),
    ...drawCornices(0, "16.6,-81 16.2,-78 18,-57 21,-52", PLASTER),
    drawSquareTower(0, "30,-40 52,-32", isSnowy ? SNOW : COPPER),
    ...[-29, 29].flatMap(drawCornerTower),
    drawSquareTower(0, "51,-32 51,0", PLASTER, 38),
    ...drawCornices(0, "52.4,-32 51.6,-27", PLASTER),
    strokePath("M-44-21v13M-33-21v13M33-21v13M44-21v13", RECESS, 3.6),
    fillPath("M-25-28h52V0h-52Z", "#8E9CBA"),
    ...drawLitArcade(createRect(-14, -17, 28, 17), {
      columns: 3,
      heightRatio: 1,
      widthRatio: 0.42,
      colour: "#4A5068",
    }),
    ...drawColumns(createRect(-24, -28, 48, 28), 6, 3.6, PLASTER),
    fillPath("M-27-28v-4L0-44l27 12v4Z", PLASTER),
    fillPath("M-19-33 0-41.4 19-33Z", "#C4CEE0"),
    strokePath("M-28-32 0-44.4 28-32", isSnowy ? SNOW : COPPER, 1),
    ...[
      [-26, -33],
      [0, -44],
      [26, -33],
      [-49, -33],
      [49, -33],
    ].map(([x, y]) => drawStatue(createPoint(x, y), 7, "#5A6A74")),
    fillPath("M-58 0H58l12 24H-70Z", isSnowy ? "#E4EAF4" : "#C4A89C"),
    clipNodes("M-58 0H58l12 24H-70Z", [
      strokePath("M0 1V24", CAST_SHADOW, 140, { dash: [0.6, 1.3] }),
    ]),
  ]);
}

function drawTentRoofTower(x: number, y: number, scale: number): SceneNode {
  return translateNodes(
    createPoint(x, y),
    [
      drawCross(0, -27, 6),
      fillPath(createDomePath(createPoint(0, -20), 1.6, 8, 3.2), GILT),
      drawSquareTower(0, "1.2,-20 9.4,0", COPPER, 2),
      drawRoundTower(0, "8.4,0 8.4,30", BRICK),
      drawOpenings(
        createRect(-8, 2, 16, 10),
        { columns: 4, shape: "round", heightRatio: 0.8 },
        "#43282E",
      ),
      strokePath("M-8.4 13.4h17", "#E8C8A8", 0.8, { dash: [1, 0.6] }),
    ],
    scale,
  );
}

function drawUspenski(): SceneNode[] {
  return [
    drawTentRoofTower(356, 84, 1.15),
    ...[338, 374, 388].map((x) => drawTentRoofTower(x, 102, 0.62)),
    drawSquareTower(358, "12,103 26,112", COPPER, 8),
    fillPath("M332 112h62v33h-62Z", createCornerShading(BRICK, 378)),
    fillPath(
      createOpeningPath(createRect(347, 103, 18, 30)),
      lightenColour(BRICK, 0.14),
    ),
    ...drawLitArcade(createRect(333, 114, 46, 12), {
      columns: 7,
      shape: "round",
      heightRatio: 0.8,
      colour: "#43282E",
    }),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const hub = createPoint(40, 110);
  const rim = createCirclePath(hub, 25);
  return [
    ...drawRoofscape(
      {
        from: createPoint(-4, 128),
        to: createPoint(400, 124),
        houseWidth: 18,
        wallHeight: 36,
        haze: 0.4,
      },
      {
        wallColours: ["#F0DCB0", "#F4EEE0", "#D9A890"],
        roofColour: "#5E8E84",
        roofPitch: 0.2,
      },
      context,
    ),
    markFloodlit([
      drawSquareTower(142, "0,82 3,85 4.6,90 4.6,93", COPPER, 2),
      drawSquareTower(142, "5,93 5.6,128", "#C8A090", 2),
      ...drawTowerClock(createPoint(140.6, 98), 2, "#C8A090"),
    ]),
    strokePath(rim + createTickPath(hub, 0, 25, { count: 20 }), PLASTER, 0.5),
    strokePath("M26 145l14-35 14 35M30.4 134h19.2", "#3A4C6C", 2, {
      join: "round",
    }),
    fillPath("M20 139h40v6H20Z", "#1E5CB8"),
    strokePath(rim, "#1E5CB8", 3.8, { cap: "round", dash: [0.01, 7.84] }),
    drawStringLights(rim, 3.92, 1.1, "#8AD0FF"),
  ];
}

function drawTram(): SceneNode {
  return translateNodes(createPoint(262, 156), [
    strokePath(
      "M-14-16l5-4-4-3.4M-66-23.4H62M-66-1v-24M62-1v-24",
      "#2A2C38",
      0.6,
    ),
    strokePath("M-262-.6H138M-262 1.6H138", "#6A6470", 0.7),
    strokePath("M-23-.6h.1m6 0h.1M17-.6h.1m6 0h.1", "#2A2C38", 4, ROUND_STROKE),
    markFloodlit([
      fillPath("M-32-1l1.6-13q.4-2 3-2h55q2.6 0 3 2L32-1Z", "#F8D048"),
      fillPath("M-31.4-7h62.8l.8 6h-64.4Z", "#12844E"),
    ]),
    ...drawWindows(createRect(-30, -14, 60, 6), {
      columns: 10,
      widthRatio: 0.78,
      heightRatio: 0.9,
      colour: "#2C3A4E",
      litRatio: 1,
    }),
    strokePath("M0-16v15M-31-1h62", "#2A2C38", 1.3),
  ]);
}

function drawMarketTent(x: number, { season, isSnowy }: ArtContext): SceneNode {
  const produceColour = {
    spring: "#F27FA5",
    summer: "#E02A34",
    autumn: "#F4B428",
    winter: "#2C6B50",
  }[season];
  return translateNodes(createPoint(x, QUAY_Y + 2), [
    fillPath("M-11-13h22V0h-22Z", "#5A3E34"),
    markEmissive([fillPath("M-11-13h22v8h-22Z", "#FFC86A")]),
    strokePath("M-9-5.6H10", produceColour, 2.6, {
      cap: "round",
      dash: [0.01, 3],
    }),
    strokePath("M-11-2.2h22", "#E8D4B0", 4.4),
    markFloodlit([
      fillPath(
        "M-13-11v-2.6L-6-21H6l7 7.4v2.6Z",
        createCornerShading("#FA7A1C", 6, 0.16),
      ),
      strokePath("M-13-11.4h26", "#FFD8A8", 1, { dash: [1.6, 1] }),
      ...(isSnowy ? [fillPath("M-10-16.6-6-21.6H6l4 5Z", SNOW)] : []),
    ]),
  ]);
}

function drawHarbour({ isSnowy }: ArtContext): SceneNode[] {
  const floes = createSteps(0, 380, 11).map(
    (x, index) =>
      formatPath`M${x} ${175 + ((index * 5) % 12)}l7-2.4 17 .6 5 2.4-9 2.4-15-.6Z`,
  );
  return [
    fillPath("M0 166H400v5H0Z", "#8A7670"),
    drawStoneCourses("M0 166H400v5H0Z", createRect(0, 166, 400, 5), 2.5),
    ...(isSnowy
      ? [fillPath(floes.join(""), "#EAF2FA")]
      : [drawSailboat(createPoint(150, 185), 1.2, "#1E5CB8")]),
    drawSteamer(createPoint(70, 183), 0.8, {
      hullColour: "#1C4C94",
      funnelColour: "#F8D048",
      stripeColour: "#1C4C94",
    }),
  ];
}

function drawGull(): SceneNode {
  return translateNodes(createPoint(300, 180), [
    drawRoundTower(0, "4.4,0 4.4,12", "#5A4638"),
    strokePath("M-1 0v-4M1.4 0v-4", "#F0A030", 0.6),
    markFloodlit([
      fillPath("M-7-13q0-3.4 3-3.4t3 5Q6-11 13-6Q4-2-2-3.6Q-7-6-6-11Z", WHITE),
      fillPath("M-2-10Q6-12 15-6Q2-3-2-10Z", "#94A2B8"),
      fillPath("M-6.8-14.4l-4 1.4 4.2 .6Z", "#F6B820"),
    ]),
    fillPath("M10-8.4 16-6l-6 .8ZM-5.4-14.6h1v1h-1Z", "#22242E"),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const style = { roofColour: "#4E6068", bayWidth: 6, storeyHeight: 9 };
  return [
    ...[
      [190, 140],
      [330, 146],
    ].flatMap(([x, y]) =>
      drawTree(
        createPoint(x, y),
        40,
        { ...FOLIAGE.ginkgo, spring: "#F5C0D0" },
        context,
      ),
    ),
    fillPath("M0 144H400v22H0Z", context.isSnowy ? SNOW : "#CDBDB0"),
    markFloodlit([
      ...drawTerrace(
        createPoint(62, 152),
        [
          [44, 24, "parapet", "#F0D08A"],
          [52, 27, "parapet", "#9CC4E0"],
          [40, 23, "parapet", "#F4C660"],
        ],
        style,
        context,
      ),
    ]),
    drawNordicFlag(createPoint(200, 78), 50, NORDIC_FLAGS.finland, 1.3),
    ...drawFigures([232, 236, 290], 134, 7, context),
    drawTram(),
    ...[16, 150, 180, 210, 322, 352, 382].map((x) =>
      drawMarketTent(x, context),
    ),
    ...drawFigures([36, 104, 112, 128, 226, 302], 165, 13, context),
    ...drawHarbour(context),
    drawGull(),
    drawBirds(createRect(306, 30, 50, 18), 4, WHITE, 7),
  ];
}

export const helsinkiFace = defineCity({
  focusX: 282,
  horizonY: 122,
  groundY: 144,
  waterColour: "#2468A4",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    markFloodlit([...drawUspenski(), drawCathedral(context)]),
  ],
  drawForeground,
});
