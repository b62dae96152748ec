/** Vienna: St Stephen's with its patterned roof and the Prater's giant wheel, with a carriage on the square. */
import { lightenColour } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getPolarPoint,
  offsetPoint,
} from "../primitives/geometry";
import {
  clipNodes,
  fillCircle,
  fillPath,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createCirclePath,
  createPolygonPath,
  createRectPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { SceneNode } from "../scene";
import { createDomePath, drawStreetLamp } from "./parts/architecture";
import { drawCarriage } from "./parts/carriage";
import { drawBirds, drawFigures } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawPinnacles,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import {
  drawLeafMass,
  drawTree,
  FOLIAGE,
  getGrassColour,
} from "./parts/plants";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import {
  applyHaze,
  createCornerShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import {
  drawBlossoms,
  drawFestiveTree,
  drawMarketStall,
  drawStringLights,
} from "./parts/streetLife";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 154;
const LIMESTONE = "#DCCDB2";
const RECESS = "#4E4654";
const VERDIGRIS = "#5FAE96";
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#F8EEDA", "#F2D486", "#EBCFC4"],
  roofColour: "#B4604A",
  roofPitch: 0.26,
};

function drawGiantWheel(): SceneNode[] {
  const hub = createPoint(344, 88);
  const steel = "#4A4652";
  const rims = createCirclePath(hub, 48) + createCirclePath(hub, 42);
  const truss = createPolygonPath(
    createRange(60).map((index) =>
      getPolarPoint(hub, index % 2 ? 48 : 42, index * 6),
    ),
  );
  const cabins = createRange(15).map((index) =>
    getPolarPoint(hub, 47, index * 24),
  );
  const cabinWindows = cabins
    .map((point) => formatPath`M${offsetPoint(point, -4, 3)}h8`)
    .join("");
  return [
    strokePath(createTickPath(hub, 2, 42, { count: 60 }), steel, 0.22),
    strokePath(truss, steel, 0.5),
    strokePath(rims, steel, 1),
    markEmissive([
      strokePath(createTickPath(hub, 2, 42, { count: 30 }), "#FFD98A70", 0.3),
    ]),
    drawStringLights(rims, 3.4, 0.9),
    strokePath("M324 154 344 88l20 66M332 154l12-66 12 66", steel, 1.2),
    strokePath(
      "M339 104l8 8-13 9 19 10-26 12h34l-26-12 19-10-13-9 8-8",
      steel,
      0.5,
    ),
    fillCircle(hub, 3, steel),
    markFloodlit([
      fillPath(
        cabins
          .map((point) =>
            createRectPath(
              createRect(point.x - 5, point.y + 0.6, 10, 6.4),
              0.6,
            ),
          )
          .join(""),
        "#D2302C",
      ),
      strokePath(
        cabins
          .map(
            (point) =>
              formatPath`M${offsetPoint(point, -5.4, 0.6)}q5.4-1.4 10.8 0`,
          )
          .join(""),
        "#F6F0E4",
        1,
      ),
      strokePath(cabinWindows, "#FBF4DC", 2, { dash: [1.4, 0.8] }),
    ]),
  ];
}

function drawPatternedRoof({ isSnowy }: ArtContext): SceneNode[] {
  const nave = "M184 114l8-46h66v46Z";
  const chevronColours = ["#F2C53D", "#27343A", "#F6F0DC", "#2E8A5E"];
  const chevron = "l5.5-6l5.5 6".repeat(8);
  const choir = "M266 116V82h32l13 34Z";
  return [
    fillPath(nave, "#2E8A5E"),
    clipNodes(nave, [
      ...chevronColours.map((colour, index) =>
        strokePath(
          createRange(5)
            .map(
              (row) =>
                formatPath`M180 ${70 + row * 11 + index * 2.75}${chevron}`,
            )
            .join(""),
          colour,
          1.95,
        ),
      ),
      strokePath("M180 88H260", "#27343A", 9),
      fillPath(`M180 88${"l4-4l4 4l-4 4l-4-4m8 0".repeat(10)}`, "#F2C53D"),
      strokePath("M184 88H260", "#2E8A5E", 2.6, {
        cap: "round",
        dash: [0.01, 7.99],
      }),
    ]),
    fillPath(choir, "#D9C98E"),
    clipNodes(choir, [
      strokePath("M266 85h46M266 110h46", "#2E8A5E", 3.4),
      strokePath("M266 85h46M266 110h46", "#F6F0DC", 1.4, { dash: [1.4, 1.4] }),
    ]),
    fillPath(
      "M289 94l-2-4-2.6 1 1.6 1 .6 3-5.6-3.4.6 7 4.8 1.4-2.4 4 3.4-1.4 1.6 4 1.6-4 3.4 1.4-2.4-4 4.8-1.4.6-7-5.6 3.4.6-3 1.6-1-2.6-1Z",
      "#27303A",
    ),
    strokePath(
      "M191.5 68H258M266 82h32",
      isSnowy ? SNOW : "#27343A",
      isSnowy ? 3.4 : 1,
      ROUND_STROKE,
    ),
  ];
}

function drawSouthTower(): SceneNode[] {
  const x = 264;
  const tiers = [
    [62, 5, 15],
    [82, 7.6, 18],
    [104, 10.4, 20],
    [126, 12.6, 20],
  ];
  return [
    strokePath("M264 6v8M262.4 8.4h3.2", "#E9B840", 0.8),
    strokePath(
      "M263.4 15 259.4 60M264.6 15l4 45",
      shadeColour(LIMESTONE, 0.1),
      1.7,
      { dash: [0.9, 2.1] },
    ),
    drawSquareTower(
      x,
      "0.4,12 4.4,60 6.6,80 9.4,102 11.6,124 13,154",
      LIMESTONE,
      2.4,
    ),
    strokePath("M263.4 28v30", RECESS, 0.9, { dash: [4, 2] }),
    ...tiers.flatMap(([y, halfWidth, height]) => [
      drawPinnacles(
        [x - halfWidth],
        y + 6,
        2.2,
        height + 4,
        lightenColour(LIMESTONE, 0.2),
      ),
      drawPinnacles(
        [x + halfWidth, x + halfWidth * 0.42],
        y + 6,
        2.2,
        height + 4,
        shadeColour(LIMESTONE, 0.36),
      ),
      strokePath(
        formatPath`M${x - halfWidth * 0.8} ${y + 4}l${halfWidth * 0.56} ${-height * 0.62}l${halfWidth * 0.56} ${height * 0.62}`,
        "#8E8278",
        0.7,
      ),
      ...drawLitArcade(
        createRect(x - halfWidth * 0.72, y + 1, halfWidth, height * 0.72),
        {
          columns: 2,
          shape: "pointed",
          heightRatio: 0.94,
          colour: RECESS,
        },
      ),
    ]),
  ];
}

function drawCathedral(context: ArtContext): SceneNode[] {
  const gables = [197, 213, 229, 245];
  return [
    ...drawPatternedRoof(context),
    ...[175, 183].flatMap((x) => [
      drawSquareTower(
        x,
        "0,62 3.4,82 4.4,82 4.4,85 3.6,85 3.6,154",
        shadeColour(LIMESTONE, x === 175 ? 0.14 : 0),
        1.2,
      ),
      drawOpenings(
        createRect(x - 2.6, 87, 4, 36),
        { columns: 1, rows: 4, shape: "round" },
        RECESS,
      ),
    ]),
    fillPath("M180 114H311v40H180Z", createCornerShading(LIMESTONE, 302)),
    ...gables.map((x) =>
      drawSquareTower(x, "0,99 7.4,116", lightenColour(LIMESTONE, 0.2), 8),
    ),
    drawOpenings(
      createRect(189, 106, 64, 9),
      { columns: 4, shape: "pointed", widthRatio: 0.28, heightRatio: 0.9 },
      "#8E8278",
    ),
    ...drawLitArcade(createRect(189, 119, 120, 28), {
      columns: 15,
      shape: "pointed",
      widthRatio: 0.46,
      heightRatio: 0.9,
      colour: RECESS,
    }),
    drawPinnacles([189, 205, 221, 237, 285, 301, 310], 154, 2, 50, "#BFB09A"),
    ...drawCornices(245, "66,116.5", LIMESTONE),
    ...drawSouthTower(),
  ];
}

function drawKarlskirche(): SceneNode[] {
  const stucco = "#F6EEDC";
  return [
    drawRoundTower(84, "0,81 2,87 2,94", VERDIGRIS),
    ...drawRibbedDome(createPoint(84, 111), 13, 19, VERDIGRIS),
    drawRoundTower(84, "14,111 13,113 13,130", stucco),
    drawOpenings(
      createRect(72, 113, 24, 12),
      { columns: 5, shape: "round" },
      "#8486A0",
    ),
    drawSquareTower(84, "40,130 40,154", stucco, 36),
    fillPath("M71 135h26v19H71Z", shadeColour(stucco, 0.45)),
    ...drawColumns(createRect(71, 136, 26, 18), 6, 2, stucco),
    drawSquareTower(84, "0,126 15,133 14,136", "#E6D8BC", 15),
    ...[60, 108].flatMap((x) => [
      drawRoundTower(x, "0,97 2.2,101 2.2,106 4.4,106 3,109 3.2,154", stucco),
      strokePath(
        createSteps(113, 149, 9)
          .map((y) => formatPath`M${x - 3} ${y}l6-2`)
          .join(""),
        "#A89E98",
        0.5,
      ),
      fillPath(createDomePath(createPoint(x, 101.5), 2.6, 5), "#E2B84A"),
    ]),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    fillPath(
      "M0 116q50-14 110-4t130 6 160 4v32H0Z",
      applyHaze(getGrassColour(context), 0.66),
    ),
    ...drawRoofscape(
      {
        from: createPoint(-4, 128),
        to: createPoint(400, 134),
        houseWidth: 19,
        wallHeight: 28,
        haze: 0.3,
      },
      ROOFSCAPE,
      context,
    ),
    markFloodlit(drawKarlskirche()),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const paving = context.isSnowy ? "#E8EEF8" : "#D2C4B2";
  const roses = {
    spring: ["#B58AE0", "#FBF0F4"],
    summer: ["#E0304A", "#F8A8BC"],
    autumn: ["#E8962A"],
    winter: [SNOW],
  }[context.season];
  return [
    fillPath("M0 154H400v36H0Z", paving),
    strokePath(
      createSteps(158, 188, 8)
        .map((y, index) => formatPath`M${-index * 2.3} ${y}H400`)
        .join(""),
      shadeColour(paving, 0.09),
      2.6,
      { dash: [6, 1.4] },
    ),
    fillPath("M176 154H312l26 7H196Z", CAST_SHADOW),
    ...[
      [326, 36],
      [356, 30],
      [388, 44],
      [154, 48],
    ].flatMap(([x, height]) =>
      drawTree(createPoint(x, 160), height, FOLIAGE.cherry, context),
    ),
    ...drawTree(createPoint(14, 176), 72, FOLIAGE.maple, context),
    ...[196, 222].map((x) =>
      drawMarketStall(createPoint(x, 164), 1.1, context),
    ),
    ...(context.isSnowy ? [drawFestiveTree(172, 168, 1.2)] : []),
    ...drawFigures([130, 137, 208, 244, 250], 172, 13, context),
    ...[110, 368].flatMap((x) => drawStreetLamp(createPoint(x, 184), 42)),
    ...drawLeafMass(
      createPoint(40, 186),
      58,
      11,
      FOLIAGE.evergreen[context.season],
    ),
    ...drawBlossoms(createRect(0, 179, 88, 11), roses, 2),
    markFloodlit([drawCarriage(createPoint(318, 185))]),
    drawBirds(createRect(200, 36, 44, 16), 4),
  ];
}

export const viennaFace = defineCity({
  focusX: 276,
  horizonY: 118,
  groundY: GROUND_Y,
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawGiantWheel(),
    markFloodlit(drawCathedral(context)),
  ],
  drawForeground,
});
