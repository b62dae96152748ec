/** Havana on the Malecón: a finned convertible passes pastel arcades under the Capitolio, with El Morro across the bay. */
import type { Season } from "../../core/astronomy/season";
import { lightenColour, WHITE } from "../primitives/colours";
import { createPoint, createRect, toRadians } from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, SceneNode } from "../scene";
import {
  createDomePath,
  drawLampGlow,
  drawStreetLamp,
  drawWindows,
} from "./parts/architecture";
import { drawFeatherPalm } from "./parts/featherPalm";
import { drawBirds, drawFigures } from "./parts/figures";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawOpenings,
  drawRibbedDome,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawNationalFlag } from "./parts/nationalFlags";
import { drawTree, FOLIAGE } from "./parts/plants";
import {
  createCornerShading,
  createRoundShading,
  shadeColour,
} from "./parts/shading";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 140;
const LIMESTONE = "#F6EAD0";
const CHROME = "#EEF2F6";
const CAR_COLOURS: Record<Season, Colour> = {
  spring: "#F478A4",
  summer: "#20B4C0",
  autumn: "#F2B02C",
  winter: "#DC3434",
};

/** Northerly winds throw waves over the sea wall in winter. */
const SPRAY_SCALES: Record<Season, number> = {
  spring: 0.9,
  summer: 0.75,
  autumn: 1.15,
  winter: 1.5,
};

function drawCapitolio(): SceneNode[] {
  const columns = createSteps(-80, 80, 13).map(
    (degrees) => formatPath`M${21 * Math.sin(toRadians(degrees))} -72v19`,
  );
  return [
    markFloodlit([
      drawRoundTower(0, "0.2,-130 0.8,-123 3.4,-120 3.4,-118", "#EEB838"),
      drawRoundTower(0, "3.2,-118 3.2,-111 5,-111 5,-108", LIMESTONE),
      strokePath("M-1.6-117v5M.8-117v5", "#6E6478", 0.9),
      ...drawRibbedDome(createPoint(0, -84), 17.5, 26, "#EEBC44", LIMESTONE),
      strokePath(
        [0.95, 0.72, 0.3]
          .map((ratio) => createDomePath(createPoint(0, -84), 17.5 * ratio, 26))
          .join(""),
        LIMESTONE,
        1.5,
      ),
      drawRoundTower(
        0,
        "18.5,-85 18.5,-76 23,-76 23,-52 25,-52 25,-40",
        LIMESTONE,
      ),
      drawOpenings(createRect(-17, -84, 34, 7), { columns: 9 }, "#7C7488"),
      fillPath("M-21.5-72h43v19h-43Z", "#6E6478"),
      markEmissive([fillPath("M-21.5-72h43v19h-43Z", "#C0682A")]),
      strokePath(columns.join(""), createRoundShading(LIMESTONE, 0, 22), 2.1),
      ...drawCornices(0, "19.5,-85 24,-75 26,-52", LIMESTONE, 1.2),
      drawSquareTower(0, "28,-44 28,-38 62,-38 62,0", LIMESTONE, 54),
      fillPath("M-58-33H52v16H-58Z", "#7C7488"),
      ...drawColumns(createRect(-58, -33, 110, 16), 22, 2.2, LIMESTONE),
      ...drawCornices(0, "29,-44 63,-37", LIMESTONE),
    ]),
  ];
}

function drawMorroCastle(): SceneNode[] {
  return [
    fillPath("M0 140v-12l22-3 50 2 22 4 14 9Z", "#8C7C6C"),
    markFloodlit([
      fillPath("M0 130v-16h26v-4h22v6h22l4 4h14l4 12Z", "#D8BC8C"),
      fillPath("M40 110h8v6l3 15h-9ZM66 116h4l4 4 2 12h-8Z", CAST_SHADOW),
      strokePath("M0 114h26M26 110h22M48 116h22", "#D8BC8C", 2.6, {
        dash: [2.4, 1.4],
      }),
      drawRoundTower(
        80,
        "0,84 2.4,86.5 2.4,91 4.4,91 4.4,92.5 3,93.5 4.2,121",
        LIMESTONE,
      ),
    ]),
    strokePath("M78 88.5h4M80 99v2M80 108v2", "#40506C", 1.8),
    drawLampGlow(createPoint(80, 88.5), 1.6),
    markEmissive([
      fillPath(
        "M80 88.5 170 81v16Z",
        createHorizontalGradient(createRect(80, 0, 90, 0), [
          "#FFF0B8A0",
          "#FFF0B800",
        ]),
      ),
    ]),
  ];
}

/** A three-storey house, 30 × 46 units, with a street arcade, shutters and iron balconies. */
function drawArcadedHouse(colour: Colour, hasPediment: boolean): SceneNode[] {
  return [
    fillPath(
      "M0 0v-46h30V0Z" +
        (hasPediment ? "M7-45.5q3-1 4-4 4-3 8 0 1 3 4 4Z" : ""),
      createCornerShading(colour, 27.5, 0.2),
    ),
    fillPath("M2-33h6v3H5v3H2ZM19-18h8v4h-4v-2h-4Z", "#FFF8E860"),
    ...drawCornices(15, "15.6,-45 15,-30 15,-16", LIMESTONE, 1.1),
    drawOpenings(
      createRect(1, -44, 27, 28),
      {
        columns: 3,
        rows: 2,
        shape: "round",
        widthRatio: 0.66,
        heightRatio: 0.84,
      },
      LIMESTONE,
    ),
    ...drawWindows(createRect(1, -43.5, 27, 28), {
      columns: 3,
      rows: 2,
      shape: "round",
      widthRatio: 0.44,
      heightRatio: 0.72,
      colour: "#2C586C",
      litRatio: 0.65,
    }),
    strokePath("M2-32.5h25M2-18.5h25", "#2C2C3C", 3.4, { dash: [0.35, 1] }),
    strokePath("M2-34.2h25M2-20.2h25", "#2C2C3C", 0.4),
    ...drawLitArcade(createRect(0.5, -14.5, 28, 15), {
      columns: 3,
      shape: "round",
      widthRatio: 0.7,
      heightRatio: 0.92,
      colour: shadeColour(colour, 0.66),
    }),
  ];
}

function drawSeafront(): SceneNode[] {
  const houses: [x: number, scale: number, colour: Colour][] = [
    [138, 0.55, "#F2D08C"],
    [154, 0.64, "#9CD0D8"],
    [173, 0.72, "#F2A08C"],
    [194, 0.8, "#F8DC78"],
    [218, 0.86, "#78C8B4"],
    [244, 0.92, "#F498B0"],
    [271, 1, "#F8E8C4"],
    [301, 1.15, "#64ACDC"],
    [335, 1.36, "#F6B84C"],
    [375, 1.66, "#E8786C"],
  ];
  return houses.map(([x, scale, colour], index) =>
    translateNodes(
      createPoint(x, WATER_Y + 2 + index * 0.95),
      drawArcadedHouse(colour, index % 2 === 0),
      scale,
    ),
  );
}

function drawConvertible(colour: Colour): SceneNode[] {
  const body = "M-54-9l-1-11q2-4 12-4.5L-14-25l4 2h32l34-6-3 12 1 8Z";
  return [
    fillPath(createEllipsePath(createPoint(0, 0), 58, 2.8), "#1E1E3860"),
    strokePath("M-2-23v-4", "#1E3C6C", 6, ROUND_STROKE),
    strokePath("M17-23v-4", "#FAD030", 5.4, ROUND_STROKE),
    strokePath("M-2-32.5h.01M17-32.5h.01", "#8A5638", 4.6, ROUND_STROKE),
    strokePath("M-6.5-34h9M-3.5-35.4h3", "#F2DC9C", 1.6, ROUND_STROKE),
    strokePath("M18-34q4 0 6 3", "#DC3434", 2.4, ROUND_STROKE),
    fillPath("M-19-24l7-12h5l-3 13Z", "#C4E8F8A0"),
    strokePath("M-19-24l7-12h5l-3 13", CHROME, 0.9),
    markFloodlit([
      fillPath(
        body,
        createVerticalGradient(createRect(0, -28, 0, 20), [
          lightenColour(colour, 0.35),
          [0.35, colour],
          shadeColour(colour, 0.25),
        ]),
      ),
      fillPath("M12-19.5 55-26.5l-2 9.5Z", "#FCF8EE"),
      strokePath("M-52-19.5H12l41 3M12-19.5l43-7M-44-22.5h14", CHROME, 0.8),
      strokePath("M-14-24v14h26l1-13", shadeColour(colour, 0.45), 0.4),
      strokePath(
        "M-57-10h9M48-10h9M-55.5-15v4M6-21h3",
        CHROME,
        2.4,
        ROUND_STROKE,
      ),
    ]),
    ...[-34, 32].flatMap((x) => [
      fillPath(formatPath`M${x - 10} -8.5a10 9 0 0 1 20 0Z`, "#1A1A26"),
      fillCircle(createPoint(x, -7.5), 7.5, "#24242E"),
      fillCircle(createPoint(x, -7.5), 5.4, "#FCF8EE"),
      fillCircle(createPoint(x, -7.5), 3.6, colour),
      fillCircle(createPoint(x, -7.5), 2.3, CHROME),
    ]),
    fillPath(createEllipsePath(createPoint(-55, -20), 1.4, 2.6), "#FFF8DC"),
    drawLampGlow(createPoint(-56, -20), 2),
    drawLampGlow(createPoint(54, -19), 0.9, "#FF3A2A"),
  ];
}

function drawSpray(): SceneNode[] {
  return [
    fillPath(
      "M-22 0q4-6 2-12 5 2 6-6 4 1 5-10 5 3 7-5 3 8 7 6 0 8 6 8-1 8 5 9 0 6 6 10Z",
      createVerticalGradient(createRect(0, -33, 0, 33), [
        "#FFFFFFF0",
        "#C8ECF0B0",
      ]),
    ),
    drawSpeckles(createRect(-18, -38, 34, 24), {
      colour: WHITE,
      count: 30,
      width: 1.2,
      seed: 5,
    }),
  ];
}

function drawMalecon(context: ArtContext): SceneNode[] {
  return [
    translateNodes(
      createPoint(62, 172),
      drawSpray(),
      SPRAY_SCALES[context.season],
    ),
    fillPath("M0 190v-4Q90 164 138 141l262 8v41Z", "#E0CCA8"),
    fillPath(
      "M48 190q70-20 100-46l252 11v18q-34 5-40 17Z",
      createVerticalGradient(createRect(0, 144, 0, 46), ["#948890", "#5E5868"]),
    ),
    fillPath("M0 190v-10Q90 160 136 139l2 3Q96 168 16 190Z", "#B09C84"),
    strokePath("M0 180Q90 160 136 139", "#F6EAD0", 1.8),
    strokePath("M132 190q30-22 46-36", "#F6EAD0", 0.8, { dash: [6, 5] }),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    ...drawMalecon(context),
    ...[
      [40, 187, 40],
      [100, 168, 28],
      [128, 152, 18],
    ].flatMap(([x, y, height]) => drawStreetLamp(createPoint(x, y), height)),
    ...drawFigures([66, 74], 180, 14, context),
    ...drawTree(createPoint(204, 148), 34, FOLIAGE.flameTree, context),
    drawNationalFlag("cuba", createPoint(326, 56), 29, 1.5),
    ...drawFeatherPalm(createPoint(392, 186), 134, {
      lean: -6,
      frondLength: 31,
    }),
    translateNodes(createPoint(182, 166), drawConvertible("#7CC868"), 0.36),
    translateNodes(
      createPoint(292, 186),
      drawConvertible(CAR_COLOURS[context.season]),
      1.2,
    ),
    drawBirds(createRect(170, 40, 36, 16), 3, WHITE),
  ];
}

export const havanaFace = defineCity({
  focusX: 276,
  horizonY: 132,
  groundY: WATER_Y,
  waterColour: "#1494AC",
  drawBackdrop: () => [
    fillRect(createRect(0, 134, 400, 6), "#62B8CC"),
    ...drawFeatherPalm(createPoint(196, 140), 62, {
      lean: -3,
      frondLength: 16,
    }),
    ...drawFeatherPalm(createPoint(180, 140), 48, {
      lean: -2,
      frondLength: 15,
    }),
  ],
  drawLandmarks: () => [
    ...drawMorroCastle(),
    translateNodes(createPoint(258, 138), drawCapitolio()),
    ...drawSeafront(),
  ],
  drawForeground,
});
