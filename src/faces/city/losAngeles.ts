/** Los Angeles from Griffith Park: the observatory on its hill among fan palms, above the basin and downtown. */
import type { Season } from "../../core/astronomy/season";
import { mixColours, WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import { drawLampGlow, drawStreetLamp } from "./parts/architecture";
import {
  drawCurtainWall,
  drawLaserBeams,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawMasonryTower, drawTowerRow } from "./parts/highRises";
import {
  CAST_SHADOW,
  createSteps,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawFanPalm } from "./parts/pacificTrees";
import { drawLeafMass, drawTree, FOLIAGE } from "./parts/plants";
import { drawRoofscape } from "./parts/roofscape";
import { applyHaze } from "./parts/shading";
import { drawBlossoms, drawStringLights } from "./parts/streetLife";
import { drawMountainRange } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const LAWN_Y = 142;
const STUCCO = "#FBF4E4";
const COPPER = "#5C5650";
const HILL_COLOURS: Record<Season, Colour> = {
  spring: "#8CB456",
  summer: "#CCA85C",
  autumn: "#B47C48",
  winter: "#5A9460",
};
const FLOWER_COLOURS: Record<Season, Colour> = {
  spring: "#FF9A1E",
  summer: "#E0388C",
  autumn: "#D8502A",
  winter: "#F4E8D8",
};

function drawTelescopeDome(): SceneNode[] {
  return [
    ...drawRibbedDome(createPoint(0, -30), 12, 13, COPPER, "#80847A"),
    fillPath("M-3-42.6h3.5l-1 12.6h-4.5Z", "#A8A89C"),
    drawRoundTower(0, "13,-30 13,-26 14,-26 14,0", STUCCO),
    ...drawCornices(0, "13.6,-30 14.6,-24", STUCCO),
    ...drawLitArcade(createRect(-11, -21, 22, 16), {
      columns: 3,
      widthRatio: 0.34,
      colour: "#3E5458",
    }),
  ];
}

function drawObservatory(): SceneNode[] {
  return [
    markFloodlit([
      ...drawRibbedDome(createPoint(0, -48), 28, 28, COPPER, "#80847A"),
      strokePath("M-26.5-56q26.5-3 53 0M-21-65q21-3 42 0", "#80847A", 0.5),
      drawRoundTower(0, "3,-79 4,-75.5", "#6E9C88"),
      drawRoundTower(0, "29,-49 29,-45 32,-45 32,-24", STUCCO),
      drawOpenings(
        createRect(-30, -44, 60, 11),
        { columns: 11, shape: "round", widthRatio: 0.45 },
        "#9A98A8",
      ),
      ...drawCornices(0, "30,-49 33,-45", STUCCO),
      fillPath("M-60-24H60V0H-60Z", "#F0E6D4"),
      fillPath("M21-24h6l3 24h-9Z", CAST_SHADOW),
      ...drawCornices(0, "60,-24", STUCCO, 1.4),
      strokePath("M-58-20.6H58", "#B8AC9C", 1, { dash: [1, 1] }),
      ...[-55, 23].flatMap((x) => [
        ...drawLitArcade(createRect(x, -20, 32, 20), {
          columns: 5,
          widthRatio: 0.44,
          heightRatio: 0.72,
          colour: "#3E5458",
        }),
        drawStripes(
          createRect(x - 0.6, -25, 34, 25),
          "vertical",
          WHITE,
          1.2,
          6.4,
        ),
      ]),
      drawRoundTower(0, "0,-38 9,-36 13,-33", "#6E9C88"),
      drawSquareTower(0, "16,-34 16,-31 21,-31 21,0", STUCCO, 18),
      strokePath("M-19-27.5H17", "#B8AC9C", 1.4, { dash: [1.2, 1] }),
      ...drawLitArcade(createRect(-15, -25, 28, 26), {
        columns: 3,
        widthRatio: 0.55,
        heightRatio: 0.8,
        colour: "#4A4438",
      }),
      strokePath("M-15-17h28M-15-11h28", STUCCO, 0.4),
      translateNodes(createPoint(-68, 0), drawTelescopeDome()),
      translateNodes(createPoint(68, 0), drawTelescopeDome()),
      drawSquareTower(0, "22,0 27,3", "#DCD0C0", 20),
    ]),
  ];
}

function drawDowntown(): SceneNode[] {
  return [
    ...drawSkyline(createRect(290, 88, 112, 54), "#B4BCD8", 8),
    ...drawCurtainWall(createRect(348, 40, 16, 102), {
      colour: "#7CA8D4",
      outline: "M348 142V56q4-13 14-14l1-16 1 16v100Z",
      lightColour: "#9CD8FF",
    }),
    ...drawMasonryTower(
      createRect(320, 40, 20, 102),
      "M320 142V72h1.5V60h2V50h2v-4h-1v-6h11v6h-1v4h2v10h2v12h1.5v70Z",
      "#DCD8DC",
    ),
    strokePath("M324.5 42.5h11", "#5AA8A0", 3, { dash: [1.2, 0.5] }),
    markEmissive([
      drawLightPool(createPoint(330, 42), 12, "#B8FFE0", 0.6),
      strokePath("M324.5 42.5h11", WHITE, 3, { dash: [1.2, 0.5] }),
    ]),
    ...drawTowerRow(
      [
        [304, 68, 13, "#7484A8"],
        [368, 60, 14, "#5E6C94"],
        [338, 78, 14, "#B8948C"],
        [386, 80, 13, "#98B0CC"],
      ],
      LAWN_Y,
      "glass",
    ),
  ];
}

function drawBasin(context: ArtContext): SceneNode[] {
  const avenues =
    createSteps(-260, 420, 12)
      .map((x) => formatPath`M${100 + (x - 100) * 0.3} 120L${x} 176`)
      .join("") + "M0 124H400M0 131H400M0 141H400M0 155H400";
  return [
    ...drawMountainRange(
      [
        [0, 104],
        [40, 90],
        [78, 100],
        [122, 84],
        [176, 98],
        [240, 88],
        [300, 102],
        [400, 92],
      ],
      {
        baseY: 122,
        colour: "#A498C4",
        snowLineY: context.season === "winter" ? 95 : undefined,
      },
    ),
    fillRect(
      createRect(0, 118, 400, 72),
      createVerticalGradient(createRect(0, 118, 0, 60), ["#E0CCCC", "#9CA4A8"]),
    ),
    strokePath(avenues, "#F6ECE0A0", 0.5),
    ...drawSkyline(createRect(84, 108, 40, 16), "#B4B4D0", 5),
    ...[0, 1, 2, 3].flatMap((row) => [
      ...drawRoofscape(
        {
          from: createPoint(-4 - row * 3, 127 + row * (7 + row)),
          to: createPoint(170, 127 + row * (7 + row)),
          houseWidth: 6 + row * 2.4,
          wallHeight: 3 + row * 1.5,
          haze: 0.55 - row * 0.15,
        },
        {
          wallColours: [STUCCO, "#F2D0B8"],
          roofColour: "#CC6C48",
          roofPitch: 0.22,
        },
        context,
      ),
      strokePath(
        formatPath`M${row * 7} ${130 + row * (8.5 + row)}H170`,
        applyHaze("#3E7C50", 0.5 - row * 0.14),
        3.4 + row * 1.2,
        { cap: "round", dash: [0.01, 3 + row, 1, 14 + row * 5] },
      ),
    ]),
    drawStringLights(avenues, 2.4, 0.7, "#FFB85A"),
    drawLaserBeams(createPoint(200, 116), [172, 214], "#DCE8FF"),
    drawLaserBeams(createPoint(300, 116), [286, 312], "#DCE8FF"),
  ];
}

function drawConvertible(): SceneNode[] {
  return [
    fillPath(createEllipsePath(createPoint(0, 0), 21, 1.4), CAST_SHADOW),
    strokePath("M-4-10.5h.01M1-10.5h.01", "#4A342C", 3, ROUND_STROKE),
    strokePath("M8-8 5-13", "#DCEAF6", 1),
    fillPath("M-20-3v-6.5l10 1.5h24q6 0 6.5 5Z", "#E03A38"),
    strokePath("M-18-6H6", WHITE, 0.8),
    strokePath("M-21-3h42", "#DCE0E6", 1),
    strokePath("M-12-2.5h.01M12-2.5h.01", "#24242E", 6, ROUND_STROKE),
    strokePath("M-12-2.5h.01M12-2.5h.01", "#F4F0E8", 3, ROUND_STROKE),
    drawLampGlow(createPoint(20, -5.5), 1.1),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const hillColour = HILL_COLOURS[context.season];
  return [
    fillPath(
      "M0 190v-26q70 4 116-10 20-12 40-13H340q34-6 60-14v63Z",
      hillColour,
    ),
    fillPath(
      "M160 142H330l26 20H134Z",
      mixColours(hillColour, "#4E9C4A", 0.65),
    ),
    fillPath("M234 144h22l12 18h-46Z", "#EADCC4"),
    markFloodlit([
      drawSquareTower(206, "1.4,122 2,146 3.6,147 3.6,154 6,156", STUCCO, 0.4),
      strokeCircle(createPoint(206, 120), 1.9, "#8A7448", 0.6),
    ]),
    ...drawFigures([238, 252, 258, 290], 156, 8, context),
    ...[228, 266].flatMap((x) => drawStreetLamp(createPoint(x, 158), 13)),
    drawStringLights("M0 181q120 2 170-14t230-6", 16, 1.2, "#FFB85A"),
    fillPath(
      "M0 182q120 2 170-14t230-6v13q-160-10-220 6-24 7-70 9H0Z",
      "#625E70",
    ),
    strokePath("M60 187q76-1 114-13t226-6", "#F6CE54", 0.6, { dash: [5, 4] }),
    translateNodes(createPoint(276, 169), drawConvertible(), 1.1),
    ...drawLeafMass(createPoint(250, 189), 60, 9, "#3E7048"),
    ...drawBlossoms(
      createRect(204, 182, 96, 8),
      [FLOWER_COLOURS[context.season]],
      2,
    ),
    ...drawTree(createPoint(346, 160), 40, FOLIAGE.jacaranda, context),
    ...drawTree(createPoint(140, 164), 28, FOLIAGE.jacaranda, context),

    ...drawFanPalm(createPoint(22, 180), 84, -3),
    ...drawFanPalm(createPoint(76, 178), 80, 2, 10),
    ...drawFanPalm(createPoint(186, 163), 129, -4, 12),
    ...drawFanPalm(createPoint(168, 166), 98, 3, 10),
    ...drawFanPalm(createPoint(372, 180), 156, 5, 13),
    ...drawFanPalm(createPoint(390, 180), 128, 2, 12),
    ...drawLeafMass(
      createPoint(372, 184),
      38,
      12,
      FLOWER_COLOURS[context.season],
    ),
  ];
}

export const losAngelesFace = defineCity({
  focusX: 268,
  horizonY: 104,
  groundY: LAWN_Y,
  drawBackdrop: drawBasin,
  drawLandmarks: () => [
    ...drawDowntown(),
    translateNodes(createPoint(245, LAWN_Y), drawObservatory(), 1.04, 1.12),
    ...drawFanPalm(createPoint(112, 158), 68, 2, 9),
  ],
  drawForeground,
});
