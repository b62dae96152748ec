/** Buenos Aires: the Obelisk at the end of an avenue of jacarandas, with a corner of La Boca and a tango. */
import { lightenColour, WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  getCenter,
  getRight,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath } from "../primitives/paths";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import {
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawSkyline, drawStripes } from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import {
  CAST_SHADOW,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree, getGrassColour } from "./parts/plants";
import { createCornerShading, shadeColour } from "./parts/shading";
import { drawBlossoms, drawStringLights } from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 150;
const STUCCO = "#EEDFC4";
const SLATE = "#56647E";
const IRON = "#22283A";
const FLAG_BLUE = "#74B8EC";

function drawObelisk(): SceneNode {
  return translateNodes(createPoint(244, GROUND_Y), [
    drawSquareTower(0, "0,-140 5.6,-130 9.6,0", "#FBF6EA", 1.6),
    strokePath("M-5.6-130H5.6", "#2C2F5E30", 0.5),
    clipNodes("M-5.6-130H5.6L9.6 0H-9.6Z", [
      drawStripes(
        createRect(-10, -126, 20, 126),
        "horizontal",
        "#2C2F5E14",
        0.4,
        6,
      ),
    ]),
    fillPath("M-3-127h2v3h-2ZM-6 0v-7h4v7Z", IRON),
    strokePath("M-7-24h7M-7-21.6h7M-6-19.2h5", "#A89C8C", 0.7, {
      dash: [1.2, 0.5],
    }),
    markEmissive([
      fillPath(
        "M0-140l5.6 10L9.6 0H-9.6L-5.6-130Z",
        createVerticalGradient(createRect(0, -140, 0, 140), [
          [0.3, "#58B4FFB0"],
          [0.4, "#FFFFFF80"],
          [0.6, "#FFFFFF80"],
          [0.7, "#58B4FFB0"],
        ]),
      ),
    ]),
  ]);
}

function drawCongress(): SceneNode {
  return translateNodes(createPoint(84, GROUND_Y), [
    drawSquareTower(0, "46,-24 46,0", STUCCO, 42),
    drawSquareTower(0, "13,-32 13,-24", STUCCO, 8),
    drawRoundTower(0, "9,-44 9,-32", STUCCO),
    ...drawRibbedDome(createPoint(0, -44), 8.4, 17, "#4FA890"),
    drawRoundTower(0, "0,-71 1.8,-64 1.8,-59", "#4FA890"),
    ...drawLitArcade(createRect(-8, -43, 16, 10), {
      columns: 5,
      shape: "round",
      colour: SLATE,
    }),
    ...drawLitArcade(createRect(-44, -22, 88, 16), {
      columns: 20,
      heightRatio: 0.8,
      colour: SLATE,
    }),
    fillPath("M-14-22 0-29l14 7Z", lightenColour(STUCCO, 0.4)),
    ...drawCornices(0, "10,-44 47,-23", STUCCO),
  ]);
}

function drawDomedBlock(
  frame: Rect,
  colour: Colour,
  domeColour: Colour,
): SceneNode[] {
  const domeX = getRight(frame) - 7;
  return [
    fillRect(createRect(frame.x + 1, frame.y - 5, frame.width - 2, 5), SLATE),
    ...drawRibbedDome(createPoint(domeX, frame.y - 4), 6.4, 12, domeColour),
    drawRoundTower(domeX, `0,${frame.y - 24} 1.4,${frame.y - 15}`, domeColour),
    drawRoundTower(domeX, `7,${frame.y - 4} 7,${frame.y}`, colour),
    fillRect(frame, createCornerShading(colour, domeX, 0.2)),
    ...drawWindows(insetRect(frame, 1, 2), {
      columns: Math.round(frame.width / 4.6),
      rows: Math.round(frame.height / 7),
      shape: "round",
      colour: SLATE,
    }),
    ...drawCornices(
      getCenter(frame).x,
      [0, 9, 23]
        .map((depth) => `${frame.width / 2 + 0.8},${frame.y + depth}`)
        .join(" "),
      colour,
    ),
  ];
}

/** A wall of corrugated iron with shuttered windows. */
function drawIronFront(
  frame: Rect,
  colour: Colour,
  shutterColour: Colour,
): SceneNode[] {
  const grid = { columns: Math.round(frame.width / 20), heightRatio: 0.56 };
  return [
    fillRect(frame, colour),
    drawStripes(
      frame,
      "vertical",
      withAlpha(shadeColour(colour, 0.6), 0.3),
      0.6,
      1.9,
    ),
    drawOpenings(frame, { ...grid, widthRatio: 0.72 }, shutterColour),
    drawOpenings(
      frame,
      { ...grid, widthRatio: 0.4, heightRatio: 0.62 },
      "#FBF6EA",
    ),
    ...drawWindows(frame, {
      ...grid,
      widthRatio: 0.28,
      heightRatio: 0.52,
      colour: "#2A3450",
      litRatio: 0.8,
    }),
    ...drawCornices(
      getCenter(frame).x,
      `${frame.width / 2 + 1.4},${frame.y}`,
      shutterColour,
      1.8,
    ),
  ];
}

function drawLaBoca(): SceneNode[] {
  const railing = "M322 133h42M362 98h38";
  return [
    fillPath("M318 80l24-14 24 14Z", "#E8682E"),
    strokePath("M316 81l26-15.4L368 81", "#FBF6EA", 1.8),
    fillCircle(createPoint(342, 74.5), 2.6, "#1F6AC0"),
    ...drawIronFront(createRect(320, 81, 44, 28), "#F9C82A", "#1F8A5E"),
    ...drawIronFront(createRect(320, 109, 44, 30), "#2278D0", "#F9C82A"),
    ...drawIronFront(createRect(320, 139, 44, 34), "#DC3A2E", "#2AA8C4"),
    ...drawIronFront(createRect(364, 68, 40, 36), "#22A078", "#E8452F"),
    ...drawIronFront(createRect(364, 104, 40, 34), "#F07EA4", "#2256A8"),
    ...drawIronFront(createRect(364, 138, 40, 37), "#F9A82A", "#1F8A5E"),
    ...drawIronFront(createRect(298, 118, 22, 26), "#48B878", "#DC3A2E"),
    ...drawIronFront(createRect(298, 144, 22, 26), "#F9D85A", "#2278D0"),
    strokePath(railing, IRON, 8, { dash: [0.5, 1.5] }),
    strokePath("M321 129h44M321 137h44M361 94h39M361 102h39", IRON, 1),
  ];
}

function drawTangoCouple(): SceneNode {
  const skin = "#E8B48C";
  return translateNodes(
    createPoint(268, 186),
    [
      fillPath(createEllipsePath(ORIGIN, 21, 1.8), CAST_SHADOW),
      markEmissive([
        translateNodes(
          ORIGIN,
          [drawLightPool(ORIGIN, 38, LAMPLIGHT, 0.7)],
          1,
          0.26,
        ),
      ]),
      markFloodlit([
        fillPath(
          "M-6-33q4-2 7 0l-1 12 5 9-1 11 3 1H1l-.4-11L-4-16-9-8-17 0h-4l3-2 6-9 4.6-10Z",
          IRON,
        ),
        strokePath(
          "M5-17l3 8-1 8.4M8-16l6 8 7 7M4-31l-7-1M8-31l5-2 1-5",
          skin,
          1.7,
          ROUND_STROKE,
        ),
        fillPath(
          "M3-31l6-1q0 6-2.6 10Q13-18 17-10q-5 1-7-3L4-10q-3-6-1.4-12Z",
          "#DC2434",
        ),
        strokePath("M-1-32l8-3 6.4-3", IRON, 2, ROUND_STROKE),
        strokePath("M-2-36.4h.01M6.4-35h.01", skin, 4.4, ROUND_STROKE),
        fillPath(
          "M-6-37l1.4-1 .2-2.6 4.4-.4.6 2.4 2 .6ZM4.4-36.4q3-3 4.6.4q3 1 1 3q-2 .4-2.6-2.4Z",
          IRON,
        ),
        strokePath("M6-.4h2.4M20-1.4l2 1.2", "#DC2434", 1.3, ROUND_STROKE),
      ]),
    ],
    1.1,
  );
}

function drawTaxi(position: Point, scale: number): SceneNode {
  return translateNodes(
    position,
    [
      fillPath("M-15-2v-4q0-2 4-2.4H10q5 .6 5 3V-2Z", IRON),
      fillPath("M-10-8l3-5H4l4 5Z", "#F9CE2A"),
      fillPath("M-8-8.4l2-3.2h3.6v3.2ZM-1.4-8.4v-3.2h4.6L6-8.4Z", "#4E7894"),
      strokePath("M-9-2h.01M9-2h.01", "#14161E", 5, ROUND_STROKE),
      strokePath("M-9-2h.01M9-2h.01", "#D8DCE0", 2, ROUND_STROKE),
      drawLampGlow(createPoint(14.6, -5), 0.9),
    ],
    scale,
  );
}

/** A colectivo with painted scrollwork. */
function drawBus(): SceneNode {
  const windows = createRect(-29, -20, 49, 8);
  return translateNodes(createPoint(112, 185), [
    fillPath("M-30 0H34l5 2H-24Z", CAST_SHADOW),
    fillPath("M-31-12v-7q0-6 8-6H15q6 0 7 5l1 8Z", "#FBF6EA"),
    fillPath("M-31-12H23l8 1q3 1 3 4v4H-31Z", "#D8302E"),
    strokePath("M-30-21.4H21M-31-4H34", "#2256A8", 1.4),
    strokePath(
      "M-11-8c-3-3-5 2-2 1.6q3-3 9-1.6q6-1.4 9 1.6c3 .4 1-4.6-2-1.6M-31-11.6H23",
      "#F9D85A",
      0.7,
    ),
    ...drawWindows(windows, {
      columns: 7,
      widthRatio: 0.76,
      heightRatio: 0.8,
      colour: "#35566E",
      litRatio: 1,
    }),
    strokePath("M-20-3h.01M24-3h.01", "#14161E", 7.4, ROUND_STROKE),
    strokePath("M-20-3h.01M24-3h.01", "#E8ECF0", 3.4, ROUND_STROKE),
    drawLampGlow(createPoint(33.6, -8), 1.1),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  // Jacarandas flower again in late summer, and lapachos turn pink at the end of winter.
  const foliage = {
    spring: "#9D74E0",
    summer: "#8A7CD4",
    autumn: "#D8B03A",
    winter: null,
  };
  const lapacho = {
    spring: "#B08AE8",
    summer: "#4C9A55",
    autumn: "#E886B0",
    winter: "#F09AC0",
  };
  return [
    fillPath(
      "M0 150H400v40H0Z",
      createVerticalGradient(createRect(0, 150, 0, 40), ["#A4A0AC", "#6E6C80"]),
    ),
    fillPath("M0 149H216v6Q110 164 0 178Z", getGrassColour(context)),
    strokePath("M216 155Q110 164 0 178", "#E8DCC8", 2),
    strokePath(
      "M226 158Q120 170 10 188M240 160Q170 172 100 190M256 161Q214 174 176 190",
      "#F4F0E4",
      0.8,
      { dash: [7, 6] },
    ),
    ...drawBlossoms(
      createRect(0, 156, 110, 8),
      context.season === "winter" ? [] : [foliage[context.season]],
      1.4,
    ),
    fillPath(
      createEllipsePath(createPoint(258, 152), 48, 5),
      getGrassColour(context),
    ),
    fillPath("M216 190Q250 168 298 162l102 8v20Z", "#A88C80"),
    strokePath("M216 190Q250 168 298 162", "#F4E8D4", 1.6),
    strokePath("M216 151V104", "#E8ECF0", 0.7),
    markFloodlit([
      fillPath("M216 104q4-2 8 0t8 0v11q-4 2-8 0t-8 0Z", FLAG_BLUE),
      strokePath("M216 109.5q4-2 8 0t8 0", WHITE, 3.6),
      fillCircle(createPoint(224, 109.5), 1.3, "#F4B82A"),
    ]),
    ...drawTree(createPoint(290, 154), 40, lapacho, context),
    ...drawTree(createPoint(200, 154), 34, foliage, context),
    ...drawTree(createPoint(166, 158), 44, lapacho, context),
    ...drawTree(createPoint(132, 160), 46, foliage, context),
    ...drawTree(createPoint(20, 172), 72, foliage, context),

    markFloodlit(drawLaBoca()),
    drawStringLights("M298 118q11 8 22-8q22 12 44-6q18 10 36 0", 4, 1.4),
    markFloodlit([drawTaxi(createPoint(196, 170), 0.85), drawBus()]),
    ...drawStreetLamp(createPoint(312, 178), 44),
    drawTangoCouple(),
    ...drawFigures([350, 360], 184, 22, context),
  ];
}

export const buenosAiresFace = defineCity({
  focusX: 274,
  horizonY: 128,
  groundY: GROUND_Y,
  drawBackdrop: () => drawSkyline(createRect(0, 104, 400, 48), "#C4CCD8", 13),
  drawLandmarks: () => [
    markFloodlit([drawCongress()]),
    ...drawDomedBlock(createRect(140, 104, 32, 46), "#E4C8A8", SLATE),
    ...drawDomedBlock(createRect(174, 90, 36, 60), STUCCO, "#B8483A"),
    ...drawDomedBlock(createRect(268, 94, 36, 56), STUCCO, SLATE),
    markFloodlit([drawObelisk()]),
  ],
  drawForeground,
});
