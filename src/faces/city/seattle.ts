/** Seattle: the Space Needle before downtown and Mount Rainier, with a ferry and a dock of floating homes. */
import type { Season } from "../../core/astronomy/season";
import { WHITE, withAlpha } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import { drawLampGlow, drawWindows, LAMPLIGHT } from "./parts/architecture";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawMasonryTower, drawTowerRow } from "./parts/highRises";
import { drawOpenings, drawRoundTower } from "./parts/monuments";
import { drawFir, drawFirWood } from "./parts/pacificTrees";
import {
  drawLeafMass,
  drawTree,
  FOLIAGE,
  getGrassColour,
} from "./parts/plants";
import { drawQuay } from "./parts/quay";
import { createCornerShading, SNOW } from "./parts/shading";
import { createSnowCapPath, drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;

const SNOW_LINES: Record<Season, number> = {
  spring: 92,
  summer: 78,
  autumn: 84,
  winter: 108,
};

function drawRainier({ season }: ArtContext): SceneNode[] {
  const outline =
    "M226 134q40-18 62-44l9-5 13-19 9-9 7-2 6-5 9-1 9 2 7 5 9 12 10 9 4-3 6 11 14 12v37Z";
  return [
    fillPath(
      outline,
      createVerticalGradient(createRect(0, 70, 0, 64), ["#7C8CC0", "#B4C6E0"]),
    ),
    clipNodes(outline, [
      fillPath(createSnowCapPath(226, 400, SNOW_LINES[season], 12), SNOW),
      fillPath(
        "M320 62l-9 14-3 12 6-9 3 3ZM331 60l-5 12 1 8-6 13 9-10-1-8ZM340 68l-3 14 3 14 2-13ZM300 86l-10 14 12-7ZM356 66l4 16 8 10-5-13Z",
        "#7484B8",
      ),
      fillPath(
        "M342 46l4 14-3 8 7 12-2 10 10 18-2 26h46V46ZM326 55l-2 9 4-4ZM314 70l2 16-8 18 13-14Z",
        "#3C4C9C44",
      ),
    ]),
  ];
}

function drawSpaceNeedle(): SceneNode[] {
  const legs =
    "M-13 0Q-2-66-3.4-90q-.6-14-7.6-28h2.6q7 14 7 28Q-.6-62-9 0ZM13 0Q2-66 3.4-90q.6-14 7.6-28H8.4q-7 14-7 28Q.6-62 9 0Z";
  return [
    markFloodlit([
      fillPath("M-2.4 0v-118h4.8V0Z", "#6E7484"),
      strokePath("M0 0v-118", "#C8CCD4", 3, { dash: [0.5, 2] }),
      fillPath(legs, createCornerShading("#FCFAF2", 0, 0.16)),
      strokePath("M-2 0-.6-88-2-118M2 0 .6-88 2-118", "#FCFAF2", 1),
      strokePath("M-6-50H6M-4.4-68h8.8M-3.4-88h6.8", "#FCFAF2", 1.1),
      drawRoundTower(0, "6,-33 12,-31 12,-29 7,-26", "#F4F2EA"),
      drawRoundTower(0, "18,-122 10,-117 5,-115.5", "#E4E2DC"),
      strokePath(
        "M-15-121l7 4M-8-121l4 5M0-121v5M8-121l-4 5M15-121l-7 4",
        "#8A90A4",
        0.5,
      ),
      drawRoundTower(
        0,
        "0.25,-152 0.7,-141 3.6,-140.5 2.6,-138 4.6,-137",
        "#F4F2EA",
      ),
      drawRoundTower(0, "4.6,-137 9,-133.5 17.5,-130.5", "#F0A83C"),
      drawRoundTower(0, "19,-130.5 18,-127", "#F4F2EA"),
    ]),
    strokePath("M-17.5-129h35M-16.5-123.4h33M-11-30h22", "#2C4460", 2),
    strokePath("M-22-125.6h44", "#FCFAF2", 1.3, ROUND_STROKE),
    markEmissive([
      strokePath("M-17.5-129h35M-16.5-123.4h33", LAMPLIGHT, 1.6, {
        dash: [1.4, 0.5],
      }),
    ]),
    drawLampGlow(createPoint(0, -151), 0.8, "#FF4A3A"),
  ];
}

function drawGreatWheel(): SceneNode[] {
  const hub = createPoint(0, -21);
  const spokes = createTickPath(hub, 0, 18, { count: 20 });
  return [
    strokePath(spokes, WHITE, 0.3),
    strokeCircle(hub, 18, WHITE, 0.9),
    strokeCircle(hub, 19, "#34405A", 2, { cap: "round", dash: [0.01, 5.96] }),
    strokePath("M-7 0 0-21 7 0", WHITE, 1.1),
    markEmissive([
      strokePath(spokes, "#6CF0B0", 0.5),
      strokeCircle(hub, 18, "#6CB8FF", 1),
    ]),
  ];
}

function drawDowntown(context: ArtContext): SceneNode[] {
  return [
    drawHills(
      [
        [200, 130],
        [280, 122],
        [340, 116],
        [400, 122],
      ],
      WATER_Y,
      "#7FA4B0",
    ),
    ...drawSkyline(createRect(130, 102, 156, 44), "#B4C4D6", 9),
    ...drawCurtainWall(createRect(172, 54, 20, 92), {
      colour: "#2E3C50",
      outline: "M172 146V72h5V54h9v9h6v83Z",
    }),
    ...drawMasonryTower(
      createRect(197, 64, 16, 82),
      "M197 146V80l2.5-2v-5L205 64l5.5 9v5l2.5 2v66Z",
      "#D8C8B8",
    ),
    fillPath("M199.5 73 205 64l5.5 9Z", createCornerShading("#5AA49C", 205)),
    ...drawTowerRow(
      [
        [154, 84, 15, "#7CA8C4"],
        [216, 88, 14, "#6A98B4"],
        [256, 96, 15, "#8AB4C4"],
        [132, 98, 17, "#9AB0C8"],
        [184, 102, 20, "#B8C8D0"],
      ],
      WATER_Y,
      "glass",
    ),
    ...drawMasonryTower(
      createRect(272, 100, 16, 46),
      "M272 146v-20h4v-14l4-12 4 12v14h4v20Z",
      "#F4F0E4",
    ),
    drawFirWood(createRect(284, 128, 120, 18), "#4E8478"),
    strokePath(
      "M356 146v-16h7v16M350 132h22l8-11M359 130v-6l13 8M378 146v-14h6v14M374 134h24M381 132v-6l14 8",
      "#E8603C",
      0.9,
    ),
    ...drawTreeLine(
      createRect(144, 141, 140, 2),
      5,
      FOLIAGE.cherry[context.season] ?? "#6C7C78",
    ),
    ...drawQuay(106, 400, WATER_Y),
  ];
}

function drawFerry(): SceneNode[] {
  return [
    strokePath("M-58 1h108M-40 4h50", "#FFFFFFA0", 0.9, ROUND_STROKE),
    fillPath("M-4-18l1-9h7l1 9Z", "#F8F8F2"),
    strokePath("M-3.4-24h7.8", "#14704C", 2.6),
    strokePath("M-3-27h7", "#22262E", 1.2),
    markFloodlit([
      fillPath(
        "M-48-5l8-6h3v-7h7v-5h10v5h40v-5h10v5h7v7h3l8 6Z",
        createCornerShading("#FAFAF4", 34, 0.15),
      ),
    ]),
    strokePath("M-38-18h76M-31-23h12M19-23h12M-41-11h82", "#14704C", 1.1),
    strokePath("M-29-21h8M21-21h8", "#24384A", 1.4),
    ...drawWindows(createRect(-35, -17.5, 70, 6), {
      columns: 18,
      widthRatio: 0.66,
      heightRatio: 0.5,
      colour: "#24384A",
      litRatio: 1,
    }),
    drawOpenings(
      createRect(-34, -10.5, 68, 5.5),
      { columns: 8, widthRatio: 0.76 },
      "#24384A",
    ),
    fillPath("M-50-5H50l-7 5h-86Z", "#14704C"),
  ];
}

/** A shingled house on a log raft, 36 units wide. `outline` is its front wall and `roof` the top edge of that wall. */
function drawFloatingHome(
  outline: string,
  roof: string,
  colour: Colour,
  context: ArtContext,
): SceneNode[] {
  return [
    fillPath("M-16 2h32l-2 9h-28Z", withAlpha(colour, 0.3)),
    fillPath(outline, createCornerShading(colour, 10)),
    clipNodes(outline, [
      drawStripes(
        createRect(-15, -40, 30, 38),
        "horizontal",
        "#20243C28",
        0.4,
        2,
      ),
    ]),
    strokePath(roof, "#F6F2E8", 1.8, ROUND_STROKE),
    strokePath("M-11-11h19M-6-23H4", "#F6F2E8", 8.4),
    strokePath("M-10-11H7M-5-23H3", "#2C4460", 6.6, { dash: [3.5, 1] }),
    markEmissive([
      strokePath("M-10-11H7M-5-23H3", LAMPLIGHT, 6.6, { dash: [3.5, 1] }),
    ]),
    strokePath("M-17 .5h35", "#54382A", 3.2, {
      cap: "round",
      dash: [0.01, 3.4],
    }),
    strokePath("M-19-2h38", "#C8A078", 1.8),
    strokePath(
      "M-16-4h8M8-4h8",
      FOLIAGE.cherry[context.season] ?? "#44705A",
      3,
      { cap: "round", dash: [0.01, 2.4] },
    ),
  ];
}

function drawFloatingHomes(context: ArtContext): SceneNode[] {
  const homes = [
    ["M-15-2v-22L0-38l15 14v22Z", "M-17-22 0-38l17 16", "#C8483C"],
    ["M-15-2v-22q15-18 30 0v22Z", "M-16-23q16-20 32 0", "#E8B440"],
    ["M-15-2v-32l30 6v26Z", "M-17-34.5l34 7", "#3C8C94"],
  ];
  return [
    ...homes.map(([outline, roof, colour], index) =>
      translateNodes(
        createPoint(20 + index * 39, 172),
        drawFloatingHome(outline, roof, colour, context),
      ),
    ),
    strokePath("M0 184h128", "#54382A", 8, { dash: [1.6, 14] }),
    strokePath("M0 182h130", "#C8A078", 2.4),
    ...drawFigures([40, 116, 123], 181, 12, context),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    translateNodes(createPoint(334, 163), drawFerry(), 0.9),
    drawBirds(createRect(272, 28, 34, 14), 3, WHITE),
    ...drawFloatingHomes(context),
    fillPath("M150 190q30-14 90-14t90 14Z", getGrassColour(context)),
    drawFir(createPoint(180, 186), 58, context),
    drawFir(createPoint(198, 190), 42, context),
    ...drawTree(createPoint(218, 190), 34, FOLIAGE.maple, context),
    ...drawTree(createPoint(268, 190), 40, FOLIAGE.cherry, context),
    ...drawLeafMass(
      createPoint(244, 186),
      24,
      8,
      FOLIAGE.evergreen[context.season],
    ),
    drawFir(createPoint(394, 196), 104, context),
    drawFir(createPoint(376, 200), 44, context),
  ];
}

export const seattleFace = defineCity({
  focusX: 284,
  horizonY: 118,
  groundY: WATER_Y,
  waterColour: "#286C88",
  drawBackdrop: () => [
    drawHills(
      [
        [0, 126],
        [70, 118],
        [160, 126],
        [260, 122],
      ],
      WATER_Y,
      "#7FA4B0",
    ),
    drawFirWood(createRect(-2, 128, 110, 18), "#4E8478"),
  ],
  drawLandmarks: (context) => [
    ...drawRainier(context),
    ...drawDowntown(context),
    translateNodes(createPoint(126, WATER_Y), drawGreatWheel()),
    translateNodes(createPoint(240, 178), drawSpaceNeedle(), 1.2, 1.12),
  ],
  drawForeground,
});
