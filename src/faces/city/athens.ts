/** Athens from Philopappos Hill: the Parthenon on the Acropolis, above the Odeon and olive trees. */
import type { Season } from "../../core/astronomy/season";
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, SceneNode } from "../scene";
import { drawBirds, drawFigures } from "./parts/figures";
import { drawCypress, drawOliveTree } from "./parts/mediterraneanTrees";
import {
  CAST_SHADOW,
  createSteps,
  drawColumns,
  drawCornices,
  drawLitArcade,
  drawRoundTower,
  drawSquareTower,
} from "./parts/monuments";
import { drawTree, FOLIAGE } from "./parts/plants";
import type { RoofscapeStyle } from "./parts/roofscape";
import { drawRoofscape } from "./parts/roofscape";
import { applyHaze, createCornerShading, shadeColour } from "./parts/shading";
import { drawBlossoms } from "./parts/streetLife";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markFloodlit } from "./scene/grading";

const GROUND_Y = 150;
const PARTHENON_BASE = { x: 262, y: 80 };
const MARBLE = "#F8E8C6";
const ROCK = "#C9A47E";
const WALL = "#E0C294";
const ROOFSCAPE: RoofscapeStyle = {
  wallColours: ["#FBF8F0", "#F4E2BE", "#FBF8F0", "#F0C8AC"],
  roofColour: "#D9784A",
  roofPitch: 0.15,
};
const GRASS: Record<Season, Colour> = {
  spring: "#8DBB58",
  summer: "#D9BE72",
  autumn: "#B9985A",
  winter: "#6E9E62",
};

/** The long side recedes to the right, so its columns shorten and close up. */
function drawParthenonFlank(): SceneNode[] {
  const shade = shadeColour(MARBLE, 0.2);
  const columns = createRange(12).map((index) => {
    const distance = 1 - (1 - (index + 1) / 12) ** 1.18;
    return {
      x: 38 + distance * 54,
      topY: -32 + distance * 8,
      width: 3.3 - distance * 1.2,
    };
  });
  return [
    fillPath(
      columns
        .map(
          ({ x, topY, width }) =>
            formatPath`M${x - width} 0l.3 ${topY}h${width - 0.6}L${x} 0Z`,
        )
        .join(""),
      shade,
    ),
    fillPath(
      "M37-42 58-38.2v4L63-33v4.6L37-32ZM70-31.4l4-.2v-3.6L93-31.6V-24L70-27.4Z",
      shade,
    ),
    strokePath("M38-39.4 58-36M75-33l18 3.2", "#A08C80", 3.2, {
      dash: [1.2, 1.8],
    }),
    fillPath("M37 0H94l2 6.5H41Z", shadeColour(MARBLE, 0.3)),
  ];
}

/** The inner walls belong to the backdrop, so that the silhouette keeps the gaps between the columns. */
function drawCella(): SceneNode {
  return translateNodes(PARTHENON_BASE, [
    fillPath("M35-32 60-28v6l6 6h8v-9l14 1V0H35Z", "#6A5452"),
    fillPath("M-33-32H35V0h-68Z", "#7E5E50"),
    fillPath("M-5-24H6V0H-5ZM-33-32H35v4h-68Z", "#523E42"),
  ]);
}

function drawParthenon(): SceneNode {
  return translateNodes(PARTHENON_BASE, [
    ...drawParthenonFlank(),

    ...drawColumns(createRect(-36, -32, 72, 32), 8, 5, MARBLE),
    fillPath("M-37.5-42h75v10h-75Z", MARBLE),
    strokePath("M-37-39H37.4", "#B89C78", 4, { dash: [2, 2.8] }),
    strokePath("M-37.5-36.4h75", "#CDB48E", 0.6),
    fillPath("M-39-42-8-52l2 3.6 5 .4 2 2.4 6-.4 2-3.6L39-42Z", "#C9AC84"),
    strokePath("M-39.5-42.4-8-52.4M9-50.2 39.5-42.4", MARBLE, 1.7),
    strokePath(
      "M-24-44h7M-14-43v-4M-10-43v-5M14-43v-3.4M18-44h6",
      MARBLE,
      1.5,
      ROUND_STROKE,
    ),
    ...drawCornices(0, "39.6,-42", MARBLE, 1.3),
    drawSquareTower(0, "38,0 38,1.7 39.6,1.7 39.6,3.4 41,3.4 41,6", MARBLE, 38),
    strokePath("M-39 1.8h78M-41 3.5h82", "#C4AA84", 0.45),
  ]);
}

function drawPropylaea(): SceneNode[] {
  return [
    fillPath("M172 82h36v18h-36Z", "#8A6A58"),
    ...drawColumns(createRect(172, 83, 27, 15), 6, 2.3, MARBLE),
    fillPath(
      "M170 83v-4h9l2-2h20l9 2v21h-10V83Z",
      createCornerShading(MARBLE, 200),
    ),
    fillPath("M152 96h14v11h-14Z", "#8A6A58"),
    ...drawColumns(createRect(152, 96, 14, 10), 4, 1.6, MARBLE),
    drawSquareTower(159, "0,90.5 8.6,93.5 8,96", MARBLE, 8),
  ];
}

function drawAcropolis(): SceneNode[] {
  const cliff = "M96 150l24-14 14-12 14-6 22-14 46-10H370l8 14 10 8 12 16v18Z";
  const wall =
    "M150 106h18v-8h44V86H366l5 18-22 4-26-4-30 5-34-5-26 4-22-1-30 7-32 7Z";
  const random = createRandom(8);
  const createCragPath = () =>
    createRange(22)
      .map(
        (index) =>
          formatPath`M${128 + index * 12 + random(-4, 4)} ${random(102, 120)}l${random(3, 7)} ${random(-3, 2)}l${random(0, 3)} ${random(8, 14)}l-3 ${random(3, 9)}l${random(-6, -2)} -7Z`,
      )
      .join("");
  return [
    fillPath(cliff, createCornerShading(ROCK, 356, 0.2)),
    clipNodes(cliff, [
      fillPath(createCragPath(), "#E6C8A0"),
      fillPath(createCragPath(), shadeColour(ROCK, 0.2)),
      fillPath(createCragPath(), shadeColour(ROCK, 0.38)),
    ]),
    fillPath(wall, createCornerShading(WALL, 346, 0.2)),
    clipNodes(wall, [
      strokePath(
        createSteps(90, 118, 9)
          .map((y, index) => formatPath`M${140 + index * 3.7} ${y}H372`)
          .join(""),
        "#A8886880",
        0.4,
        { dash: [14, 3, 6, 2] },
      ),
      strokePath("M226 101H350", CAST_SHADOW, 24, { dash: [2, 15] }),
      strokePath("M224 101H350", "#F2DAB0", 24, { dash: [2, 15] }),
    ]),
    strokePath("M150 106h18v-8h44V86H366", "#F6E4C0", 1),
  ];
}

function drawFlag(): SceneNode[] {
  const blue = "#1F62BE";
  return [
    strokePath("M364 86V56", "#EDEAE4", 0.6),
    fillPath("M364 56h13.5v9H364Z", WHITE),
    strokePath("M370.7 56v9", blue, 13.5, { dash: [1, 1] }),
    fillPath("M364 56h5v5h-5Z", blue),
    strokePath("M364 58.5h5M366.5 56v5", WHITE, 1),
  ];
}

function drawOdeon(): SceneNode[] {
  const arches = {
    shape: "round",
    widthRatio: 0.5,
    heightRatio: 0.72,
    colour: "#54403E",
  } as const;
  return [
    fillPath(
      "M196 162v-26h10v-9l4-2h22l2 6 4 5h26v-7l14-1 2 8 6 2v24Z",
      createCornerShading("#DDB27C", 279),
    ),
    ...drawLitArcade(createRect(208, 126, 24, 10), { ...arches, columns: 3 }),
    ...drawLitArcade(createRect(199, 137, 80, 24), {
      ...arches,
      columns: 10,
      rows: 2,
    }),
    ...drawCornices(240, "44,137 44,149", WALL, 0.7),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    fillPath(
      "M0 106l36-9 44 8 50-5 90 10 110-16 70-8v64H0Z",
      applyHaze("#8A86B0", 0.56),
    ),
    markFloodlit([drawCella()]),
    fillPath(
      "M4 130q30-10 44-24l8-3 7-12 4-2h7l5 8 9 3 6 8q14 14 40 22Z",
      createCornerShading(applyHaze("#A8A078", 0.36), 70, 0.12),
    ),
    markFloodlit([fillPath("M65 89.5v-3h2a2 2.4 0 0 1 4 0h2v3Z", WHITE)]),
    ...drawTreeLine(createRect(36, 118, 70, 8), 6, applyHaze("#4A7A52", 0.4)),
    ...[
      [127, 8, 0.45],
      [135, 11, 0.25],
      [146, 16, 0.05],
    ].flatMap(([y, houseWidth, haze]) =>
      drawRoofscape(
        {
          from: createPoint(-4, y),
          to: createPoint(150, y),
          houseWidth,
          wallHeight: 22,
          haze,
        },
        ROOFSCAPE,
        context,
      ),
    ),
  ];
}

function drawFallenColumn(): SceneNode[] {
  return [
    drawRoundTower(150, "6,160 6.6,182 8.6,183 8.6,186", MARBLE),
    strokePath("M146 161v21M149 161v21M152 161v21", "#B8A08080", 0.5),
    fillPath("M144 160l4-3 3 2 5-4v6h-12Z", MARBLE),
    fillPath("M164 187v-8h15v8Z", shadeColour(MARBLE, 0.15)),
    fillPath(createEllipsePath(createPoint(164, 183), 2.6, 4), MARBLE),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const { season } = context;
  const grass = GRASS[season];
  const shrubs = {
    spring: "#E58AC0",
    summer: "#D8368A",
    autumn: "#D9902E",
    winter: "#3F7A4A",
  }[season];
  const wildflowers = {
    spring: ["#E2302A", "#FFF8E8"],
    summer: ["#F2DE9A"],
    autumn: ["#E48AB8"],
    winter: ["#F6D84A"],
  }[season];
  return [
    fillPath("M0 166q70-4 130-20t270-4v48H0Z", shadeColour(grass, 0.18)),
    ...[createRect(122, 141, 80, 16), createRect(282, 138, 118, 18)].flatMap(
      (area) => drawTreeLine(area, 11, FOLIAGE.evergreen[season]),
    ),
    markFloodlit(drawOdeon()),
    ...[
      [188, 44],
      [292, 48],
      [302, 36],
      [118, 34],
    ].map(([x, height]) => drawCypress(createPoint(x, 164), height)),
    ...drawTree(
      createPoint(318, 162),
      44,
      { spring: shrubs, summer: shrubs, autumn: shrubs, winter: null },
      context,
    ),
    fillPath("M0 170q100-2 200-8t200-2v30H0Z", grass),
    fillPath("M196 190q50-12 44-29h8q22 14 10 29Z", "#EFDFBE"),
    ...drawBlossoms(createRect(0, 174, 196, 16), wildflowers, 1.7),
    ...drawBlossoms(createRect(268, 172, 132, 18), wildflowers, 1.7),
    ...drawFigures([243, 250], 176, 12, context),
    ...drawFallenColumn(),
    ...drawOliveTree(createPoint(30, 188), 64),
    ...drawOliveTree(createPoint(96, 182), 40),
    ...drawOliveTree(createPoint(370, 190), 70),
    drawBirds(createRect(176, 44, 40, 16), 4, WHITE),
  ];
}

export const athensFace = defineCity({
  focusX: 286,
  horizonY: 104,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: () => [
    markFloodlit([
      drawParthenon(),
      ...drawPropylaea(),
      ...drawFlag(),
      ...drawAcropolis(),
    ]),
  ],
  drawForeground,
});
