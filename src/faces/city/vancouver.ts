/** Vancouver: a seaplane climbs over the sails of Canada Place and the North Shore peaks, seen from Stanley Park. */
import type { Season } from "../../core/astronomy/season";
import { WHITE } from "../primitives/colours";
import { createPoint, createRect, ORIGIN } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import { drawLampGlow, drawWindows, LAMPLIGHT } from "./parts/architecture";
import { drawSailboat } from "./parts/boats";
import { drawSkyline } from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawMasonryTower, drawTowerRow } from "./parts/highRises";
import { drawRoundTower, drawSquareTower } from "./parts/monuments";
import { drawFir, drawFirWood } from "./parts/pacificTrees";
import { drawTree, FOLIAGE, getGrassColour } from "./parts/plants";
import { drawQuay } from "./parts/quay";
import { createCornerShading } from "./parts/shading";
import { drawSuspensionSpan } from "./parts/suspensionSpan";
import { drawMountainRange } from "./parts/terrain";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 146;
const BRIDGE_GREEN = "#2E9C7C";
const SNOW_LINES: Record<Season, number> = {
  spring: 64,
  summer: 42,
  autumn: 52,
  winter: 84,
};
const SAIL_LIGHTS = ["#6CB8FF", "#8C9CFF", "#C88CFF", "#FF8CC8", "#FFB08C"];

function drawNorthShore({ season }: ArtContext): SceneNode[] {
  return [
    ...drawMountainRange(
      [
        [0, 104],
        [46, 88],
        [90, 98],
        [136, 84],
        [170, 74],
        [204, 54],
        [232, 62],
        [264, 50],
        [274, 30],
        [282, 32],
        [290, 48],
        [300, 46],
        [308, 28],
        [316, 32],
        [326, 52],
        [360, 42],
        [400, 62],
      ],
      { baseY: WATER_Y, colour: "#5E84B0", snowLineY: SNOW_LINES[season] },
    ),
    ...drawMountainRange(
      [
        [0, 120],
        [60, 108],
        [130, 116],
        [186, 96],
        [236, 84],
        [290, 94],
        [350, 74],
        [400, 88],
      ],
      { baseY: WATER_Y, colour: "#2E6E6C", roughness: 0.7, footHaze: 0.35 },
    ),
    markEmissive([
      strokePath("M350 76l-6 12M352 77l4 12M348 80l2 10", "#F4F8FF", 0.9, {
        cap: "round",
        dash: [0.01, 2],
      }),
    ]),
    ...drawSkyline(createRect(120, 132, 90, 14), "#C4D0D8", 5),
  ];
}

function drawLionsGateBridge(): SceneNode[] {
  const points = [
    createPoint(30, 130),
    createPoint(72, 102),
    createPoint(142, 102),
    createPoint(184, 132),
  ];
  return [
    ...points
      .slice(1)
      .flatMap((to, index) =>
        drawSuspensionSpan(
          { from: points[index], to, sag: index === 1 ? 24 : 3 },
          { from: createPoint(0, 130), to: createPoint(400, 130), sag: 0 },
          14,
          "#7CD8B4",
          0.8,
        ),
      ),
    ...[72, 142].map((x) =>
      translateNodes(createPoint(x, WATER_Y), [
        strokePath(
          "M-3.5 0-2-45H2L3.5 0M-2-44l4 8-4.6 8 5.4 9M2-44l-4 8 4.6 8-5.4 9M-3-14 3-2M3-14-3-2",
          "#58C4A0",
          1,
        ),
      ]),
    ),
    strokePath("M20 130H190", BRIDGE_GREEN, 2),
  ];
}

function drawCanadaPlace(): SceneNode[] {
  const sail = "M-17 0Q0-14 7-44 10-16 22 0q-20-5-39 0Z";
  return [
    ...SAIL_LIGHTS.map((light, index) =>
      translateNodes(createPoint(index * 23 - 48, -17), [
        strokePath("M7-47-22 0M7-47 26 0", "#E8EEF4", 0.3),
        fillPath(sail, "#FFFFFA"),
        markEmissive([
          fillPath(
            sail,
            createVerticalGradient(createRect(0, -44, 0, 44), [WHITE, light]),
          ),
        ]),
        fillPath("M7-44Q10-16 22 0L6-2.5Q8-20 7-44Z", "#3C4C8C48"),
        strokePath("M7-44Q2-16-6-2M7-48v6", "#B8C2D4", 0.5),
      ]),
    ),
    markFloodlit([fillPath("M-82-18H72V-5H-72Z", "#F0F0EA")]),
    ...drawWindows(createRect(-70, -17, 140, 11), {
      columns: 24,
      rows: 2,
      widthRatio: 0.82,
      heightRatio: 0.5,
      colour: "#3C6C8C",
      litRatio: 0.8,
    }),
    fillPath("M-74-5H72v5H-70Z", "#2C3C50"),
    strokePath("M-70-2.5H72", "#C8CCD0", 5, { dash: [1, 5] }),
  ];
}

function drawHarbourCentre(): SceneNode[] {
  return [
    ...drawMasonryTower(
      createRect(-9, -62, 18, 62),
      "M-9 0v-62H9V0Z",
      "#D8CCB8",
    ),
    strokePath("M0-96v18", "#E8ECF0", 0.6),
    markFloodlit([
      drawRoundTower(
        0,
        "2,-80 7,-78 8,-75 13,-73 13,-71 10,-67 4,-66 4,-62",
        "#E4DCCC",
      ),
    ]),
    strokePath("M-12-71.4h24M-7-76H7", "#2C4460", 1.5),
    markEmissive([strokePath("M-12-71.4h24", LAMPLIGHT, 1.4)]),
  ];
}

function drawSeaplane(): SceneNode[] {
  return [
    strokePath("M-9 3l-2 8M3 3l3 8M-9 11 3 3", "#4A5468", 0.7),
    fillPath(
      "M-21 9.5h34q-6 4-18 4h-11q-4-1-5-4Z",
      createCornerShading("#E4E8EE", 4, 0.15),
    ),
    fillPath("M-3-6 8-15h6L6-6Z", "#C8D0DC"),
    fillPath("M-19-3l6-1 4-3H3l19 3 4-9h4l1 12L2 4h-16q-5 0-5-7Z", "#FCFCF8"),
    fillPath("M-19-.5 30.8-3 31-1 2 2h-19.5Z", "#1E4484"),
    fillPath("M22-4l4-9h4l.8 10Z", "#F2B824"),
    fillPath("M-19.5-3.4l4.5-.6v8q-5 0-4.5-7.4Z", "#F2B824"),
    strokePath("M-10-3.8H4", "#2C4460", 2.6, { dash: [3.6, 1] }),
    fillPath("M-10-7.5H3L-4-1.5h-12Z", "#F2B824"),
    strokePath("M22-2.5h12M-10-1.5-5 3", "#C8D0DC", 1, ROUND_STROKE),
    fillPath(createEllipsePath(createPoint(-21, 0), 1, 8), "#FFFFFF90"),
    drawLampGlow(createPoint(-16, -1.5), 0.8, "#FF5A4A"),
  ];
}

/** A carved cedar pole with a thunderbird at its top. */
function drawTotemPole(): SceneNode[] {
  const drawMask = (y: number, colour: Colour) =>
    translateNodes(createPoint(0, y), [
      fillRect(createRect(-5, -6, 10, 13), createCornerShading(colour, 3), 2),
      strokePath("M-3.4-2h1.6M1.8-2h1.6", "#FBF4E4", 2.6, ROUND_STROKE),
      strokePath("M-2.5-2h.01M2.5-2h.01", "#1E1E26", 1.7, ROUND_STROKE),
      strokePath("M-4.5-4.4h3.4M1.1-4.4h3.4", "#1E1E26", 1),
      strokePath("M-3 3.4H3", "#C8302A", 3, ROUND_STROKE),
      strokePath("M-3 3.4H3", "#FBF4E4", 1.2, { dash: [1, 0.4] }),
    ]);
  const wing = [
    fillPath("M4-66l20-4-2 6-3 1-1 4-4 .5-2 3.5H4Z", "#FBF4E4"),
    strokePath("M6-64.5l16-3.5", "#1E1E26", 2),
    strokePath("M6-61l12-2", "#C8302A", 1.6),
    strokePath("M6-58l7-1", "#2A9C94", 1.6),
  ];
  return [
    drawSquareTower(0, "4.5,-68 5.5,0", "#A86C40", 3),
    ...[1, -1].map((side) => translateNodes(ORIGIN, wing, side)),
    fillPath("M-5-76v-5l3 3h4l3-3v5Z", "#1E1E26"),
    drawMask(-71, "#2A9C94"),
    fillPath("M-2.5-70h5L0-62Z", "#F2B824"),
    drawMask(-46, "#C88C50"),
    drawMask(-29, "#2A9C94"),
    drawMask(-12, "#C88C50"),
  ];
}

function drawOrca(): SceneNode[] {
  return [
    fillPath("M-18 0q6-8 16-8l3-11q4 5 4 12Q14-5 19 0Z", "#1A2030"),
    fillPath(createEllipsePath(createPoint(-10, -3), 2.6, 1.1), WHITE),
    fillPath("M5-6q4 0 6 3L5-3.5Z", "#9AA4B8"),
    strokePath("M-22 .5h45M-12 3h20", "#FFFFFFB0", 0.9, ROUND_STROKE),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...[340, 362].flatMap((x) =>
      drawTree(createPoint(x, WATER_Y - 2), 24, FOLIAGE.cherry, context),
    ),
    translateNodes(createPoint(316, 174), drawOrca()),
    translateNodes(createPoint(350, 168), drawOrca(), 0.6),
    drawSailboat(createPoint(222, 172), 0.9, "#F2B824"),
    fillPath("M0 160q80 0 150 30H0Z", "#8C8884"),
    fillPath("M0 158q84 2 146 32H0Z", "#DCD0BC"),
    fillPath("M0 162q60 2 112 28H0Z", getGrassColour(context)),
    drawFir(createPoint(8, 172), 90, context),
    drawFir(createPoint(26, 168), 66, context),
    markFloodlit([translateNodes(createPoint(50, 184), drawTotemPole(), 1.05)]),
    ...drawTree(createPoint(88, 186), 38, FOLIAGE.cherry, context),
    ...drawFigures([114, 121], 183, 11, context),
    fillPath("M352 190q20-12 48-12v12Z", getGrassColour(context)),
    ...drawTree(createPoint(386, 188), 46, FOLIAGE.cherry, context),
  ];
}

function drawLandmarks(): SceneNode[] {
  return [
    ...drawLionsGateBridge(),
    drawFirWood(createRect(-2, 120, 64, 26), "#24594A"),
    fillPath("M150 146q10-3 16-13t30-6v19Z", "#3C7458"),
    drawFirWood(createRect(160, 134, 32, 12), "#24594A"),
    translateNodes(
      createPoint(212, 30),
      [rotateNodes(ORIGIN, 9, drawSeaplane())],
      1.1,
    ),
    ...drawTowerRow(
      [
        [372, 78, 14, "#7CBCBC"],
        [387, 92, 14, "#9CC8CC"],
        [326, 100, 14, "#8CC4C4"],
      ],
      WATER_Y,
      "glass",
    ),
    translateNodes(createPoint(352, WATER_Y), drawHarbourCentre()),
    translateNodes(createPoint(262, WATER_Y), drawCanadaPlace()),
    ...drawQuay(334, 400, WATER_Y),
  ];
}

export const vancouverFace = defineCity({
  focusX: 274,
  horizonY: 96,
  groundY: WATER_Y,
  waterColour: "#1E6C84",
  drawBackdrop: (context) => [...drawNorthShore(context)],
  drawLandmarks,
  drawForeground,
});
