/** Chicago from the river: an elevated train passes under the Willis and Hancock towers, with Buckingham Fountain on the bank. */
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { drawLightPool } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import { drawWindows } from "./parts/architecture";
import {
  drawCurtainWall,
  drawLitFloors,
  drawSkyline,
} from "./parts/curtainWalls";
import { drawElevatedTrain, RIVER_Y } from "./parts/elevatedTrain";
import { drawFigures } from "./parts/figures";
import { drawMasonryTower, drawTowerRow } from "./parts/highRises";
import {
  drawCornices,
  drawPinnacles,
  drawRoundTower,
  drawSquareTower,
  drawTowerClock,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import { drawQuay } from "./parts/quay";
import { createRoundShading, shadeColour, SNOW } from "./parts/shading";
import { drawStringLights } from "./parts/streetLife";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

function drawWillisTower(): SceneNode[] {
  return [
    strokePath("M-3.5-152v24M3-150v22", "#F4F6FA", 0.9),
    strokePath("M-3.5-136v8M3-136v8", "#F4F6FA", 1.8),
    ...drawCurtainWall(createRect(-16, -128, 32, 128), {
      colour: "#2C3448",
      outline: "M-16 0v-62h3v-44h6v-22H7v22h3v24h6V0Z",
      cornerRatio: 0.62,
    }),
    strokePath("M-7-106V0M-13-62V0M3.5-128V0M10-82V0", "#8494B480", 0.5),
    strokePath("M-7-124H7M-13-103h23M-13-79h29M-16-42h32", "#12162A", 2.4),
    markEmissive([
      strokePath("M-16-30v-32h3v-44h6v-22H7v22h3v24h6v50", "#8CA8E0A0", 0.6),
      strokePath("M-3.5-152v24M3-150v22", "#8CD0FF", 1.2),
      drawLightPool(createPoint(0, -138), 16, "#8CD0FF", 0.35),
    ]),
  ];
}

function drawHancockCenter(): SceneNode[] {
  const getLevel = (index: number) => ({
    y: -118 + index * 21,
    left: -9 - index * 1.25,
    corner: 4 + index * 0.8,
    right: 9 + index * 1.25,
  });
  const bracing = createRange(5).map((index) => {
    const top = getLevel(index);
    const foot = getLevel(index + 1);
    return formatPath`M${top.left} ${top.y}L${foot.corner} ${foot.y}L${top.right} ${top.y}M${foot.left} ${foot.y}L${top.corner} ${top.y}L${foot.right} ${foot.y}H${foot.left}M${top.corner} ${top.y}L${foot.corner} ${foot.y}`;
  });
  return [
    strokePath("M-4.5-146v24M4.5-146v24", "#F4F6FA", 0.9),
    strokePath("M-4.5-130v8M4.5-130v8", "#F4F6FA", 1.8),
    fillPath("M-6.5-123h13v4h-13Z", "#222838"),
    ...drawCurtainWall(createRect(-16, -120, 32, 120), {
      colour: "#283044",
      outline: "M-16 0-9-120H9L16 0Z",
      cornerRatio: 0.68,
    }),
    strokePath(bracing.join(""), "#A4B0C8", 0.8),
    strokePath("M-9-118H9", "#D8E0EC", 1.6),
    markEmissive([
      strokePath(bracing.join(""), "#8CA8E090", 0.6),
      strokePath("M-9-118H9", WHITE, 2.4),
      drawLightPool(createPoint(0, -118), 16, WHITE, 0.4),
    ]),
  ];
}

function drawMarinaTower(): SceneNode[] {
  const balconies = createRange(22).map(
    (index) =>
      formatPath`M-10 ${-76 + index * 3.4}q1 1.6 3 0 2 2 4.5 0 2.5 2 5 0 2.5 2 4.5 0 2 1.6 3 0`,
  );
  return [
    fillPath("M-3-83h6v8h-6Z", createRoundShading("#F0E8D8", 0, 3)),
    fillPath("M-9-77H9V0H-9Z", "#566078"),
    drawLitFloors(createRect(-9, -76, 18, 74), 3.4),
    strokePath(
      balconies.join("") + "M-7-76V0M-2.5-76V0M2.5-76V0M7-76V0",
      createRoundShading("#F0E8D8", 0, 10),
      1.1,
    ),
  ];
}

function drawWrigleyBuilding(): SceneNode[] {
  return [
    markFloodlit([
      drawRoundTower(0, "0,-104 1.6,-97 1.6,-94 3.6,-92 3.6,-84", "#FAF6EA"),
      drawSquareTower(0, "5.5,-84 5.5,-80 7,-80 7,-58", "#FAF6EA", 4.5),
      ...drawMasonryTower(
        createRect(-15, -58, 30, 58),
        "M-15 0v-58h30V0Z",
        "#FAF6EA",
        0.75,
      ),
      drawPinnacles([-14, -9, 9, 14], -58, 1.8, 5, "#FAF6EA"),
      ...drawCornices(0, "4.4,-91 7.8,-79 15.8,-57", "#FAF6EA"),
      strokePath(
        "M-2-90v5M0-90v5M2-90v5M-3.5-67v7M-1-67v7M1.5-67v7",
        "#6A7490",
        0.8,
      ),
    ]),
    ...drawTowerClock(createPoint(-1, -73), 3.4, "#FAF6EA"),
  ];
}

function drawBuckinghamFountain({ isSnowy }: ArtContext): SceneNode[] {
  const marble = "#E8B8A4";
  const basins = [
    [9, -31],
    [19, -21],
    [31, -10],
  ];
  const jets =
    "M0-32v-38M0-32q-3-52-9-8M0-32q3-52 9-8M-40-3q8-34 20-19M40-3q-8-34-20-19M-17-22q4-22 10-10M17-22q-4-22-10-10";
  const cascades = "M-9-26H9M-19-15.5h38M-31-4h62";
  const drawWater = (colour: Colour) => [
    fillPath("M-5-32Q-4-62 0-73 4-62 5-32Z", withAlpha(colour, 0.5)),
    strokePath(jets, colour, 0.9, ROUND_STROKE),
    strokePath(cascades, withAlpha(colour, 0.7), 8, { dash: [0.6, 2.4] }),
  ];
  return [
    fillPath(createEllipsePath(ORIGIN, 52, 8), shadeColour(marble, 0.15)),
    fillPath(
      createEllipsePath(createPoint(0, -1), 49, 6),
      isSnowy ? "#DCE8F6" : "#4CB8CC",
    ),
    markFloodlit([
      ...basins.map(([radius, y]) =>
        drawRoundTower(
          0,
          `${radius},${y} ${radius - 1},${y + 3} ${radius - 6},${y + 6} ${radius - 5},${y + 11}`,
          marble,
        ),
      ),
      strokePath(
        "M-9-31H9M-19-21h38M-31-10h62",
        isSnowy ? SNOW : "#FBE6D8",
        1.6,
        ROUND_STROKE,
      ),
      ...[-1, 1].map((side) =>
        translateNodes(
          ORIGIN,
          [
            fillPath(
              "M35 1q4-3 3-7l-3 1v-2l4-3q4 2 3 8l4-3q1 5-3 6Z",
              "#2E7C6C",
            ),
          ],
          side,
        ),
      ),
    ]),
    // The fountain is drained and strung with lights in winter.
    ...(isSnowy
      ? [drawStringLights(jets, 2.4)]
      : [...drawWater(WHITE), markEmissive(drawWater("#FFC8E8"))]),
  ];
}

function drawBackdrop(): SceneNode[] {
  return [
    ...drawSkyline(createRect(150, 80, 252, 80), "#B8C6DA", 11),
    ...drawSkyline(createRect(-2, 98, 156, 62), "#BCC8DA", 10),
    ...drawTowerRow(
      [
        [16, 96, 18, "#7CA4C4"],
        [67, 92, 22, "#3C6C94"],
        [146, 84, 16, "#8AB0D0"],
        [312, 72, 13, "#8CB8D8"],
        [380, 62, 18, "#6E9CC4"],
      ],
      RIVER_Y,
      "glass",
    ),
    ...drawTowerRow(
      [
        [40, 108, 26, "#D4B898"],
        [90, 104, 22, "#B87C64"],
        [206, 86, 17, "#C89C80"],
        [362, 92, 22, "#D8C4A0"],
      ],
      RIVER_Y,
      "masonry",
    ),
    ...drawCurtainWall(createRect(117, 88, 18, 72), {
      colour: "#E4E8EC",
      outline: "M117 160V102l9-14 9 14v58Z",
    }),
    fillPath("M117 102l9-14 9 14-9 12Z", "#6A8CB8"),
    strokePath("M126 88v26", WHITE, 0.7),
  ];
}

function drawTourBoat(context: ArtContext): SceneNode[] {
  return [
    strokePath("M-40 1h72M-26 3.5h30", "#FFFFFFA0", 0.8, ROUND_STROKE),
    ...drawFigures([-20, -15, -9, -3, 3, 8], -7, 8, context),
    fillPath("M-26-3v-6h38v-4h8l3 10Z", "#FAF6EA"),
    ...drawWindows(createRect(-25, -8.5, 44, 5), {
      columns: 10,
      widthRatio: 0.7,
      colour: "#26384E",
      litRatio: 1,
    }),
    fillPath("M-29-3.5 32-5l-5 6h-54Z", "#1E3560"),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...(context.season === "spring"
      ? [fillRect(createRect(0, RIVER_Y, 400, 30), "#1CD05A70")]
      : []),
    ...(context.isSnowy
      ? [
          fillPath(
            "M190 172l22-2 12 3-20 3ZM240 182l30-3 14 4-28 4ZM290 168l24-1 8 3-24 2ZM232 166l18-1 6 2-18 2Z",
            "#EEF6FFE0",
          ),
        ]
      : [translateNodes(createPoint(268, 179), drawTourBoat(context))]),
    fillPath("M0 166h132l44 24H0Z", context.isSnowy ? SNOW : "#DCD0BC"),
    strokePath("M0 166h132l44 24", "#A89C90", 1.4),
    ...drawTree(createPoint(14, 172), 48, FOLIAGE.ginkgo, context),
    translateNodes(createPoint(78, 178), drawBuckinghamFountain(context)),
    ...drawFigures([22, 136, 143], 187, 10, context),
    fillPath("M330 190l20-14h50v14Z", context.isSnowy ? SNOW : "#CCC0AC"),
    ...drawTree(createPoint(388, 186), 56, FOLIAGE.cherry, context),
    ...drawTreeLine(
      createRect(348, 184, 52, 4),
      8,
      FOLIAGE.maple[context.season] ?? SNOW,
    ),
  ];
}

function drawLandmarks(): SceneNode[] {
  return [
    translateNodes(createPoint(188, RIVER_Y), drawWrigleyBuilding()),
    translateNodes(createPoint(240, RIVER_Y), drawWillisTower()),
    translateNodes(createPoint(342, RIVER_Y), drawHancockCenter()),
    translateNodes(createPoint(276, RIVER_Y), drawMarinaTower(), 1.1),
    translateNodes(createPoint(301, RIVER_Y), drawMarinaTower(), 1.16),
    ...drawQuay(0, 400, RIVER_Y - 1),
    ...drawElevatedTrain(),
  ];
}

export const chicagoFace = defineCity({
  focusX: 274,
  horizonY: 116,
  groundY: RIVER_Y,
  waterColour: "#1E8C94",
  hasSnow: true,
  drawBackdrop,
  drawLandmarks,
  drawForeground,
});
