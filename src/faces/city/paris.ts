/** Paris from a zinc rooftop: the Eiffel Tower over the Seine, with the Sacré-Cœur on Montmartre. */
import { withAlpha } from "../primitives/colours";
import { createPoint, createRect, ORIGIN } from "../primitives/geometry";
import { createLinearGradient } from "../primitives/gradients";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createLinePath, createPolygonPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import { drawArchBridge } from "./parts/archBridge";
import {
  createOpeningPath,
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawBirds } from "./parts/figures";
import { drawMansardBlock, PARIS_LIMESTONE, ZINC } from "./parts/mansardBlock";
import {
  drawCornices,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import { applyHaze, createRoundShading, shadeColour } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 153;
const TOWER_BASE = { x: 256, y: 150 };
const IRON = "#8A5F3E";
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: [PARIS_LIMESTONE, "#E3D0B2", "#F6EEDD"],
  roofColour: ZINC,
  roofPitch: 0.3,
};

/** The tower's outer half width, `height` units above the ground. */
function getOuterHalfWidth(height: number): number {
  return 0.9 + 33 * Math.exp(-height / 38);
}

/** The gap between the legs closes 84 units above the ground. */
function getInnerHalfWidth(height: number): number {
  return Math.max(0, 23.5 * Math.exp(-height / 38) - 2.6);
}

function drawTowerLeg(side: number, colour: Colour): SceneNode[] {
  const heights = [
    0, 8, 16, 23, 30, 37, 43, 49, 55, 61, 67, 73, 78, 83, 88, 93, 98, 102, 106,
    110, 114, 118, 122, 126,
  ];
  const outer = heights.map((height) =>
    createPoint(side * getOuterHalfWidth(height), -height),
  );
  const inner = heights.map((height) =>
    createPoint(side * getInnerHalfWidth(height), -height),
  );
  const outline = createPolygonPath([...outer, ...[...inner].reverse()]);
  const bracing = outer
    .slice(1)
    .map((point, index) =>
      createLinePath(inner[index], point, inner[index + 1], outer[index]),
    );
  return [
    fillPath(outline, withAlpha(colour, 0.42)),
    strokePath(bracing.join(""), colour, 0.55, ROUND_STROKE),
    strokePath(outline, colour, 1, ROUND_STROKE),
    markEmissive([
      strokePath(outline, "#FFB53A22", 6, ROUND_STROKE),
      fillPath(outline, "#F59A2690"),
      strokePath(
        bracing.join("") + outline,
        side < 0 ? "#FFDC7A" : "#FFBE4D",
        0.6,
        ROUND_STROKE,
      ),
    ]),
  ];
}

function drawEiffelTower(): SceneNode {
  const arch = "M-21-1C-17-26 17-26 21-1";
  return translateNodes(TOWER_BASE, [
    markEmissive([
      fillPath(
        "M0-131 144-144v18Z",
        createLinearGradient(ORIGIN, createPoint(144, 0), [
          "#FFF6DAB0",
          "#FFF6DA00",
        ]),
      ),
    ]),
    ...drawTowerLeg(-1, IRON),
    ...drawTowerLeg(1, shadeColour(IRON)),
    markFloodlit([
      strokePath(arch, IRON, 1.1),
      strokePath("M-21-6C-15-28 15-28 21-6", IRON, 2.6, { dash: [0.5, 0.8] }),
      strokePath("M-18-24.5h36M-9-51h18", IRON, 3, { dash: [0.7, 0.6] }),
      drawSquareTower(0, "18.5,-32 19,-29 18,-26", "#B07E4E", 7),
      drawSquareTower(0, "10,-57 11,-55 9.5,-52.5", "#B07E4E", 4),
      strokePath("M-17-30.4h34M-9-55.4h18", "#46322C", 1.3, {
        dash: [1.4, 0.6],
      }),
      drawSquareTower(
        0,
        "0.2,-144 0.5,-136 1.8,-134 2,-131 3.8,-130 4,-127 2,-124",
        "#A87648",
      ),
    ]),
    drawLampGlow(createPoint(0, -132), 1.1),
  ]);
}

function drawBasilicaDome(x: number, baseY: number, scale: number): SceneNode {
  const stone = "#FDFAF2";
  return translateNodes(
    createPoint(x, baseY),
    [
      drawRoundTower(0, "0,-35 1.4,-31 1.4,-25", stone),
      fillPath(
        "M-7.5-10C-8.5-20-3-25 0-28C3-25 8.5-20 7.5-10V2h-15Z",
        createRoundShading(stone, 0, 8),
      ),
      ...drawCornices(0, "8,-10", stone, 0.8),
      drawOpenings(
        createRect(-7, -9, 14, 8),
        { columns: 5, shape: "round" },
        "#8890A8",
      ),
    ],
    scale,
  );
}

function drawSacreCoeur(): SceneNode[] {
  return [
    drawBasilicaDome(334, 88, 1.1),
    drawSquareTower(334, "19,90 19,108", "#F6F2E8", 13),
    drawBasilicaDome(319.5, 93, 0.6),
    drawBasilicaDome(348.5, 93, 0.6),
    drawSquareTower(334, "0,83 9,90 9,108", "#FFFDF6", 8),
    ...drawCornices(334, "19.5,97", "#F6F2E8", 0.8),
    drawOpenings(
      createRect(325.5, 98, 17, 10),
      { columns: 3, shape: "round", widthRatio: 0.62, heightRatio: 0.8 },
      "#747C98",
    ),
    fillPath(createOpeningPath(createRect(332.5, 88.5, 3, 6)), "#8890A8"),
  ];
}

function drawMontmartre(context: ArtContext): SceneNode[] {
  return [
    fillPath(
      "M290 150v-28q10-12 24-15h42q24 8 44 10v33Z",
      applyHaze(getGrassColour(context), 0.3),
    ),
    fillPath("M329 107h10l4 14h-18Z", "#EDE8DC"),
    ...[
      [122, 11, 0.35],
      [134, 15, 0.2],
    ].flatMap(([y, houseWidth, haze]) =>
      drawRoofscape(
        {
          from: createPoint(290, y + 2),
          to: createPoint(400, y - 2),
          houseWidth,
          wallHeight: 17,
          haze,
        },
        ROOFSCAPE,
        context,
      ),
    ),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  const dome = createPoint(112, 108);
  return [
    fillPath("M0 124H400v29H0Z", applyHaze(getGrassColour(context), 0.4)),
    markFloodlit([
      drawRoundTower(112, "0,82 0.8,92 2,93 2,98", "#E2B84A"),
      ...drawRibbedDome(dome, 8, 12, "#8D9AA6", "#F2CB55"),
      drawRoundTower(112, "9,108 8.4,110 8.4,126", "#DCD8D0"),
      drawOpenings(
        createRect(104, 110, 16, 8),
        { columns: 5, shape: "round" },
        "#98A0B2",
      ),
    ]),
    ...drawRoofscape(
      {
        from: createPoint(-4, 123),
        to: createPoint(400, 120),
        houseWidth: 11,
        wallHeight: 16,
        haze: 0.5,
      },
      ROOFSCAPE,
      context,
    ),
    ...drawRoofscape(
      {
        from: createPoint(-8, 134),
        to: createPoint(400, 133),
        houseWidth: 17,
        wallHeight: 20,
        haze: 0.22,
      },
      ROOFSCAPE,
      context,
    ),
    fillPath("M222 124h68v18h-68Z", applyHaze(PARIS_LIMESTONE, 0.55)),
    drawSquareTower(
      256,
      "0,129 3.4,133 4,135 24,136 24,142",
      applyHaze(ZINC, 0.45),
      24,
    ),
    fillPath("M196 150l26-10h68l26 10Z", getGrassColour(context)),
    fillPath("M246 150l8-10h4l8 10Z", "#F4ECDA"),
    fillPath("M0 149H400v4H0Z", "#CDBFA6"),
  ];
}

function drawRiverboat(): SceneNode {
  return translateNodes(createPoint(262, 164), [
    fillPath("M-22-3v-5h34l7 5Z", "#F6F4EE"),
    ...drawWindows(createRect(-21, -7.6, 33, 4), {
      columns: 9,
      widthRatio: 0.75,
      colour: "#4A7A98",
      litRatio: 1,
    }),
    fillPath("M-26-3h54l-5 4h-48Z", "#24365A"),
    strokePath("M-38 1.6h24m6 0h30", "#FFFFFF90", 0.6),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...[168, 190, 211, 302, 322].flatMap((x) =>
      drawTree(createPoint(x, 150), 31, FOLIAGE.cherry, context),
    ),
    fillPath("M0 149H400v5H0Z", "#DCCDB2"),
    drawStringLights("M150 150H330", 9, 1.2),
    drawRiverboat(),
    ...drawArchBridge({
      left: { x: 130, deckY: 165, waterY: 183 },
      right: { x: 354, deckY: 171, waterY: 200 },
      pierPositions: [130, 176, 228, 288, 354],
      colour: "#E2D2B2",
      pierColour: PARIS_LIMESTONE,
    }),
    ...drawStreetLamp(createPoint(228, 167.6), 19),
    ...drawStreetLamp(createPoint(288, 169), 22),
    drawMansardBlock(createPoint(84, 152), 6, 0.95, context),
    drawMansardBlock(createPoint(-10, 140), 6, 1.4, context),
    drawMansardBlock(createPoint(322, 148), 6, 1.25, context),
    ...drawTree(createPoint(160, 208), 50, FOLIAGE.broadleaf, context),
    drawBirds(createRect(184, 74, 40, 18), 4),
  ];
}

export const parisFace = defineCity({
  focusX: 274,
  horizonY: 120,
  groundY: WATER_Y,
  waterColour: "#4A8A9C",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawMontmartre(context),
    markFloodlit(drawSacreCoeur()),

    drawEiffelTower(),
  ],
  drawForeground,
});
