/** Sydney from the Botanic Garden: the Opera House under the Harbour Bridge, with the city centre and a ferry. */
import type { Season } from "../../core/astronomy/season";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  interpolate,
} from "../primitives/geometry";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createLinePath, formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import {
  createOpeningPath,
  drawStreetLamp,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawCurtainWall, drawSkyline } from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawFirework } from "./parts/fireworks";
import { drawMasonryTower, drawTowerRow } from "./parts/highRises";
import {
  drawCornices,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawOperaHouse, SANDSTONE } from "./parts/operaHouse";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawQuay } from "./parts/quay";
import { drawRoofscape } from "./parts/roofscape";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import { drawBlossoms, drawStringLights } from "./parts/streetLife";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 142;
const BRIDGE = { left: 201, right: 365, deckY: 92 };
const STEEL = "#36424F";

/** Waratah, agapanthus, banksia and wattle. */
const FLOWER_COLOURS: Record<Season, Colour> = {
  spring: "#DC2A3C",
  summer: "#8C9CF0",
  autumn: "#F08A2C",
  winter: "#FAD428",
};

function drawSydneyTower(): SceneNode[] {
  return [
    strokePath("M0-112v20", "#E4E4E0", 0.6),
    strokePath("M-4-76 3-30M4-76-3-30", "#D8D8D8", 0.25),
    strokePath("M0-76V0", createRoundShading("#B9B2A4", 0, 1.2), 2.4),
    markFloodlit([
      drawRoundTower(
        0,
        "1.8,-97 1.8,-90 5.6,-89.5 6,-84 4.6,-78 1.2,-75",
        "#E6B840",
      ),
    ]),
    strokePath("M-5.6-86.5H5.6M-5.4-83H5.4M-4.8-80h9.6", "#5E4A26", 0.8),
  ];
}

/** Warehouses, and the block under Sydney Tower that hides the end of the bridge's deck. */
function drawCircularQuay(): SceneNode[] {
  return [
    ...drawCurtainWall(createRect(155, 84, 23, 58), {
      colour: "#7C9CBC",
      outline: "M155 142V88h4v-4h16v4h3v54Z",
    }),
    markFloodlit([
      fillPath("M144 142v-13l6-5 6 5 6-5 6 5 6-5 6 5 6-5 6 5v13Z", SANDSTONE),
      strokePath("M144 129l6-5 6 5 6-5 6 5 6-5 6 5 6-5 6 5", "#6C5C60", 1),
      strokePath("M149 131h42M149 137h42", "#5C4844", 3, { dash: [2, 4] }),
    ]),
    ...drawQuay(0, 400, WATER_Y, SANDSTONE),
  ];
}

function drawCityCentre(): SceneNode[] {
  return [
    ...drawSkyline(createRect(-2, 100, 160, 42), "#BCCADC", 9),

    ...drawCurtainWall(createRect(132, 80, 16, 62), {
      colour: "#A4CCE4",
      outline: "M132 142q-1-40 7-60l5-2q6 26 4 62Z",
    }),
    ...drawCurtainWall(createRect(14, 84, 18, 58), {
      colour: "#6C94B8",
      outline: "M14 142V96q4-7 12-8l1-7 1 7h4v54Z",
    }),
    ...drawCurtainWall(createRect(38, 92, 15, 50), {
      colour: "#7C8C9C",
      outline: "M38 142v-40h4v-5h4v-5h7v50Z",
    }),
    strokePath("M42 97V84M46 92V81M42 88l4 4", "#E4E8EE", 0.5),
    ...drawCurtainWall(createRect(60, 86, 19, 56), {
      colour: "#5C94B0",
      outline:
        "M62 142l-2-14 3-1-3-13 3-1-2-13 3-1-1-13h14l2 13-2 1 2 13-2 1 2 28Z",
    }),
    ...drawMasonryTower(
      createRect(88, 90, 15, 52),
      "M88 142V92q7.5-4 15 0v50Z",
      "#F0EADC",
    ),
    ...drawTowerRow([[108, 94, 16, "#4C6C90"]], WATER_Y, "glass"),
    ...drawTowerRow(
      [
        [28, 116, 22, "#D8B484"],
        [76, 118, 20, "#C8946C"],
        [118, 118, 24, "#DCC098"],
      ],
      WATER_Y,
      "masonry",
    ),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const woodColour = FOLIAGE.evergreen[context.season];
  return [
    drawHills(
      [
        [130, 132],
        [220, 122],
        [300, 126],
        [360, 114],
        [400, 116],
      ],
      WATER_Y,
      applyHaze(woodColour, 0.55),
    ),
    ...drawSkyline(createRect(322, 104, 80, 32), "#C3D0DA", 8),
    ...drawRoofscape(
      {
        from: createPoint(316, 134),
        to: createPoint(400, 128),
        houseWidth: 8,
        wallHeight: 12,
        haze: 0.2,
      },
      {
        wallColours: ["#F6ECD8", "#E8C8A0"],
        roofColour: "#C8603C",
        roofPitch: 0.35,
      },
      context,
    ),
    ...drawTreeLine(createRect(322, 137, 78, 3), 5, applyHaze(woodColour, 0.2)),
    ...drawCityCentre(),
    translateNodes(createPoint(167, 130), drawSydneyTower()),
    ...drawTreeLine(createRect(0, 137, 144, 2), 7, applyHaze(woodColour, 0.15)),
    ...(context.season === "summer"
      ? [
          drawFirework(createPoint(222, 26), 16, "#FF7AB0"),
          drawFirework(createPoint(346, 26), 18, "#FFD05A"),
          drawFirework(createPoint(378, 44), 11, "#7CE0FF"),
        ]
      : []),
  ];
}

function drawPylon(x: number): SceneNode[] {
  return [
    drawSquareTower(
      x,
      "4,68 4,70 5.2,70 5.2,73 6,73 6.6,92 8,142",
      "#DCC8A4",
      2.8,
    ),
    ...drawCornices(x, "6.6,74 7.2,93", "#DCC8A4"),
    fillPath(
      createOpeningPath(createRect(x - 3.4, 82, 4, 10)) +
        formatPath`M${x - 3.6} 77h4.4v1.6h-4.4Z`,
      "#6E6254",
    ),
  ];
}

function drawHarbourBridge(): SceneNode[] {
  const panelCount = 22;
  const getChordPoint = (index: number, endY: number, crownY: number) => {
    const fraction = index / panelCount;
    return createPoint(
      interpolate(BRIDGE.left, BRIDGE.right, fraction),
      interpolate(crownY, endY, (2 * fraction - 1) ** 2),
    );
  };
  const upperChord = createRange(panelCount + 1).map((index) =>
    getChordPoint(index, 80, 42),
  );
  const lowerChord = createRange(panelCount + 1).map((index) =>
    getChordPoint(index, 126, 52),
  );
  const posts = upperChord.map(
    (point, index) =>
      formatPath`M${point}V${Math.max(BRIDGE.deckY, lowerChord[index].y)}`,
  );
  const diagonals = createRange(panelCount).map((index) =>
    index < panelCount / 2
      ? createLinePath(upperChord[index], lowerChord[index + 1])
      : createLinePath(lowerChord[index], upperChord[index + 1]),
  );
  return [
    markFloodlit([
      strokePath(posts.join("") + diagonals.join(""), STEEL, 0.75),
      strokePath(createLinePath(...upperChord), STEEL, 2, ROUND_STROKE),
      strokePath(createLinePath(...lowerChord), STEEL, 2.6, ROUND_STROKE),
      fillRect(
        createRect(176, BRIDGE.deckY, 224, 3.4),
        shadeColour(STEEL, 0.2),
      ),
      strokePath("M279 42v-8M286 42v-8", STEEL, 0.4),
      fillPath("M279 34h5v3h-5Z", "#24408E"),
      fillPath("M286 34h5v3h-5Z", "#C2352B"),
      ...drawPylon(BRIDGE.left - 5),
      ...drawPylon(BRIDGE.right + 5),
    ]),
    strokePath("M390 95v47", "#B8A88C", 2.4),
    drawStringLights(createLinePath(...upperChord), 4, 0.9, "#D8F0FF"),
    drawStringLights(createLinePath(...lowerChord), 4, 0.7, "#D8F0FF"),
    markEmissive([
      strokePath(formatPath`M180 ${BRIDGE.deckY - 0.6}H400`, LAMPLIGHT, 1, {
        cap: "round",
        dash: [0.01, 5],
      }),
    ]),
  ];
}

function drawFerry(): SceneNode {
  return translateNodes(
    createPoint(312, 172),
    [
      strokePath(
        "M-34 1h16M-28 3h40M20 .6h8",
        withAlpha(WHITE, 0.65),
        0.8,
        ROUND_STROKE,
      ),
      fillPath("M-3-16h5l.5 5h-6Z", "#1F6B45"),
      fillPath(
        "M-17-4v-4h3v-3.5h21v-2.5h6l1 6h3v4Z",
        createCornerShading("#F6E2A4", 13, 0.12),
      ),
      ...drawWindows(createRect(-13, -11.2, 26, 6.8), {
        columns: 10,
        rows: 2,
        widthRatio: 0.65,
        colour: "#35505C",
        litRatio: 1,
      }),
      fillPath("M-21-4.6q21 1.5 43-.6L19 1h-38Z", "#1F6B45"),
      strokePath("M-20.5-3.2q21 1.4 41.6-.5", "#F2C94C", 0.5),
    ],
    1.25,
  );
}

/** A sulphur-crested cockatoo, perched at the origin. */
function drawCockatoo(): SceneNode[] {
  return [
    strokePath(
      "M1-15q-3-4-6-3M1-15q-1-5-4-6M1.5-15q1-4-1-6.5",
      "#FAD428",
      1.1,
      ROUND_STROKE,
    ),
    fillPath("M-7 6l3-10q0-6 3-8 0-4 3.5-3.5T5-11q1 8-4 11Z", "#FFFFFA"),
    fillPath("M-6 3q1-10 5-12 3 5-5 12Z", "#D4D8E4"),
    fillPath("M4.4-13.6q3 .6 1.4 3.6l-1.6-1Z", "#33303C"),
    fillCircle(createPoint(3, -13.2), 0.5, "#22222A"),
  ];
}

function drawGardenShore(context: ArtContext): SceneNode[] {
  const seaWall = "M0 162q60-2 104 9t84 19";
  return [
    fillPath(`${seaWall}H0Z`, "#E8D8B8"),
    strokePath(seaWall, SANDSTONE, 4),
    strokePath(seaWall, shadeColour(SANDSTONE, 0.35), 4, { dash: [0.4, 5] }),
    fillPath("M0 171q56-2 92 8l34 11H0Z", getGrassColour(context)),
    ...drawStreetLamp(createPoint(108, 178), 28),
    ...drawFigures([120, 127], 184, 12, context),
    ...drawTree(createPoint(22, 182), 68, FOLIAGE.broadleaf, context),
    ...drawTree(createPoint(68, 182), 48, FOLIAGE.jacaranda, context),
    ...drawTreeLine(
      createRect(0, 185, 90, 5),
      10,
      FOLIAGE.evergreen[context.season],
    ),
    ...drawBlossoms(
      createRect(2, 181, 84, 9),
      [FLOWER_COLOURS[context.season]],
      2.2,
    ),
    fillPath("M340 190l8-7 22-2 8-5h22v14Z", SANDSTONE),
    strokePath("M348 186h30M372 182h28", shadeColour(SANDSTONE), 0.7),
    ...drawTree(createPoint(390, 182), 50, FOLIAGE.jacaranda, context),
    ...drawBlossoms(
      createRect(372, 183, 28, 7),
      [FLOWER_COLOURS[context.season]],
      2,
    ),
    translateNodes(createPoint(356, 182.5), drawCockatoo(), 0.8),
  ];
}

export const sydneyFace = defineCity({
  focusX: 283,
  horizonY: 126,
  groundY: WATER_Y,
  waterColour: "#1F7FB2",
  drawBackdrop,
  drawLandmarks: () => [
    ...drawHarbourBridge(),
    ...drawCircularQuay(),
    translateNodes(createPoint(24, 14), drawOperaHouse(), 0.98, 0.98),
  ],
  drawForeground: (context) => [
    drawFerry(),
    drawSailboat(createPoint(232, 184), 1.1, "#E2573F"),
    drawSailboat(createPoint(122, 156), -0.7),
    ...drawGardenShore(context),
  ],
});
