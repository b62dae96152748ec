/** New York from the harbour: Liberty before the Empire State and Chrysler buildings, with the Brooklyn Bridge. */
import type { Season } from "../../core/astronomy/season";
import { WHITE, withAlpha } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  fillPath,
  fillPathWithHoles,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createTickPath, formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import {
  createDomePath,
  createOpeningPath,
  drawWindows,
} from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawCurtainWall, drawSkyline } from "./parts/curtainWalls";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawMasonryTower, drawTowerRow } from "./parts/highRises";
import { createSteps, drawCornices, drawRoundTower } from "./parts/monuments";
import { drawNationalFlag } from "./parts/nationalFlags";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawQuay } from "./parts/quay";
import { createCornerShading } from "./parts/shading";
import { drawLiberty, drawPedestal } from "./parts/statueOfLiberty";
import { drawSuspensionSpan } from "./parts/suspensionSpan";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 152;
const CROWN_LIGHTS: Record<Season, Colour> = {
  spring: "#9CF0B0",
  summer: "#8CC0FF",
  autumn: "#FFA040",
  winter: "#FF5A5A",
};

function drawEmpireState({ season }: ArtContext): SceneNode[] {
  const crown = "M-9.5-84v-12h2v-8h2.5v-5H5v5h2.5v8h2v12Z";
  return [
    strokePath("M0-144v20", "#D8DEE6", 0.7),
    markFloodlit([
      drawRoundTower(
        0,
        "0.6,-130 2.2,-126 2.2,-115 3.6,-111 4,-109",
        "#DDE2E8",
      ),
    ]),
    ...drawMasonryTower(
      createRect(-21, -109, 42, 109),
      "M-21 0v-20h4v-12h3v-8h2v-44h2.5v-12h2v-8h2.5v-5H5v5h2.5v8h2v12H12v44h2v8h3v12h4V0Z",
      "#E8D8BA",
      0.63,
    ),
    fillPath("M-3.5-98h6V0h-6Z", "#3A3E6A38"),
    strokePath(
      "M-4-100V0M3-100V0M-12-84h7M-9.5-96h5M-14-40h9M-7.5-104h12",
      "#FBF2DE",
      0.8,
    ),
    markEmissive([
      drawLightPool(createPoint(0, -104), 24, CROWN_LIGHTS[season], 0.4),
      fillPath(
        crown,
        createVerticalGradient(createRect(0, -109, 0, 25), [
          "#FFFFFFE0",
          withAlpha(CROWN_LIGHTS[season], 0.85),
        ]),
      ),
      strokePath(
        "M-6-95v11M-3-103v19M0-103v19M3-103v19M6-95v11",
        "#20244C90",
        0.8,
      ),
      strokePath("M0-142v32", WHITE, 1),
    ]),
  ];
}

function drawChrysler(): SceneNode[] {
  const arches = [
    [2.6, -101],
    [4.2, -96],
    [5.8, -90.5],
    [7.2, -85],
    [8.4, -79],
  ];
  const sunburst = arches
    .map(([radius, y]) =>
      createTickPath(
        createPoint(0, y + radius * 1.15),
        radius * 0.62,
        radius * 0.95,
        { count: 5, startDegrees: -56, stepDegrees: 28 },
      ),
    )
    .join("");
  return [
    fillPath("M0-122l1.4 23h-2.8Z", "#E6ECF2"),
    ...arches.flatMap(([radius, y]) => {
      const arch = createDomePath(createPoint(0, y + 13), radius * 1.08, 13);
      return [
        fillPath(arch, createCornerShading("#E6ECF2", 2, 0.22)),
        strokePath(arch, "#66748E", 0.35),
      ];
    }),
    strokePath(sunburst, "#39445E", 0.8),
    ...drawMasonryTower(
      createRect(-14, -72, 28, 72),
      "M-14 0v-22h3v-8h2v-37h4q5-10 10 0h4v37h2v8h3V0Z",
      "#D8D8D6",
    ),
    strokePath("M-12-65l4 1.5M12-65l-4 1.5M-9-58H9M-11-30h22", "#F2F6FA", 1),
    markEmissive([
      drawLightPool(createPoint(0, -88), 18, WHITE, 0.3),
      strokePath(sunburst, WHITE, 1),
    ]),
  ];
}

function drawWorldTradeCenter(): SceneNode[] {
  return [
    strokePath("M0-122v22", "#DDE6EE", 0.7),
    strokePath("M-3.5-101.5h7", "#DDE6EE", 1.2),
    ...drawCurtainWall(createRect(-11, -100, 22, 100), {
      colour: "#7FB0D8",
      outline: "M-11 0v-12L-7-100H7l4 88V0Z",
      lightColour: "#CFE4FF",
    }),
    fillPath("M-7-100H0L-11-12ZM0-100h7L11-12Z", "#E4F4FF58"),
  ];
}

function drawBrooklynTower(): SceneNode[] {
  return [
    markFloodlit([
      fillPathWithHoles(
        "M-13 0l1.5-62h-1.5v-4h26v4h-1.5L13 0Z" +
          createOpeningPath(createRect(-8, -55, 6, 32), "pointed") +
          createOpeningPath(createRect(2, -55, 6, 32), "pointed"),
        createCornerShading("#A87C5C", 9),
      ),
      strokePath("M-10-58V0M0-58V0", "#CCA47C", 1.2),
      ...drawCornices(0, "13.6,-62 13,-20 14,-5", "#C8A07C", 1.2),
    ]),
    drawNationalFlag("unitedStates", createPoint(0, -74), 14, 0.6),
  ];
}

function drawBrooklynBridge(): SceneNode[] {
  const deck = { from: createPoint(-4, 136), to: createPoint(84, 136), sag: 0 };
  const stays = createSteps(34, 134, 11).map(
    (x) => formatPath`M84 95L${x} 136`,
  );
  return [
    ...drawSuspensionSpan(
      { from: createPoint(-4, 130), to: createPoint(84, 94), sag: 8 },
      deck,
      20,
      "#5A4A54",
      0.9,
    ),
    ...drawSuspensionSpan(
      { from: createPoint(84, 94), to: createPoint(190, 134), sag: 10 },
      deck,
      24,
      "#5A4A54",
      0.9,
    ),
    strokePath(stays.join(""), "#5A4A54", 0.25),
    strokePath("M0 137H186", "#5A4A48", 3),
    strokePath("M0 137H186", "#B89C80", 1.4, { dash: [1.4, 1] }),
    markFloodlit([
      fillPath(
        "M174 152l1-20h17l1 3 20 9v8Z",
        createCornerShading("#B88C68", 192),
      ),
      strokePath("M174 132h19l20 11", "#DCB890", 1.2),
      strokePath("M183 144v6M197 146v4", "#54404C", 5, ROUND_STROKE),
    ]),
    ...drawQuay(0, 400, WATER_Y),
    translateNodes(createPoint(84, 159), drawBrooklynTower()),
  ];
}

function drawStatenIslandFerry(): SceneNode[] {
  return [
    strokePath("M-44 1h80M-30 3.5h34", "#FFFFFFA0", 0.8, ROUND_STROKE),
    fillPath(
      "M-3-15v-7h6v7ZM-24-14v-5h7v5ZM17-14v-5h7v5ZM-30-5v-6h3v-4h54v4h3v6l6-1-3 6h-66l-3-6Z",
      createCornerShading("#F58220", 24, 0.15),
    ),
    strokePath(
      "M-34-.5h68M-31-10.5h62M-3-21h6M-25-19h9M16-19h9",
      "#1E3560",
      1.2,
    ),
    ...drawWindows(createRect(-26, -15.5, 52, 11), {
      columns: 14,
      rows: 2,
      widthRatio: 0.7,
      heightRatio: 0.42,
      colour: "#24304E",
      litRatio: 1,
    }),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    ...drawSkyline(createRect(150, 82, 252, 70), "#BCCADC", 9),
    ...drawSkyline(createRect(-2, 118, 156, 34), "#BCC6D8", 8),
    translateNodes(createPoint(296, WATER_Y), drawWorldTradeCenter()),
    ...drawTowerRow(
      [
        [168, 86, 15, "#6E96B8"],
        [226, 80, 13, "#86A8C4"],
        [272, 92, 14, "#5A7EA4"],
        [374, 76, 16, "#7A9EC0"],
      ],
      WATER_Y,
      "glass",
    ),
    ...drawTowerRow(
      [
        [2, 104, 18, "#C8B8B0"],
        [22, 116, 16, "#C4A8A0"],
        [148, 92, 20, "#B8907C"],
        [306, 100, 18, "#C8A080"],
        [384, 104, 18, "#B07C68"],
      ],
      WATER_Y,
      "masonry",
    ),
    ...drawTreeLine(
      createRect(0, 147, 150, 2),
      7,
      FOLIAGE.evergreen[context.season],
    ),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...[222, 246, 266].flatMap((x) =>
      drawTree(createPoint(x, WATER_Y - 2), 18, FOLIAGE.cherry, context),
    ),
    translateNodes(createPoint(158, 176), drawStatenIslandFerry()),
    drawSailboat(createPoint(44, 180), 1),
    drawBirds(createRect(166, 44, 30, 14), 3, WHITE),
    fillPath("M262 190q10-12 36-13H400v13Z", "#8A8078"),
    fillPath("M268 190q10-9 32-11H400v11Z", getGrassColour(context)),
    ...drawTree(createPoint(292, 186), 36, FOLIAGE.cherry, context),
    ...drawTree(createPoint(390, 188), 48, FOLIAGE.maple, context),
    ...drawFigures([318, 324, 350, 362], 187, 8, context),
  ];
}

function drawLandmarks(context: ArtContext): SceneNode[] {
  return [
    translateNodes(createPoint(209, WATER_Y), drawChrysler()),
    translateNodes(createPoint(254, WATER_Y), drawEmpireState(context)),
    ...drawTowerRow(
      [
        [184, 120, 18, "#B86A50"],
        [218, 124, 20, "#C89468"],
        [270, 118, 20, "#A86050"],
      ],
      WATER_Y,
      "masonry",
    ),

    ...drawBrooklynBridge(),
    translateNodes(createPoint(340, 126), drawPedestal()),
    translateNodes(createPoint(340, 126), drawLiberty(), 1.18),
  ];
}

export const newYorkFace = defineCity({
  focusX: 284,
  horizonY: 116,
  groundY: WATER_Y,
  waterColour: "#2A6E96",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks,
  drawForeground,
});
