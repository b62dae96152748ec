/** Tokyo from Shiba Park: Tokyo Tower between Fuji and the Skytree, with a bullet train passing Zōjō-ji. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, createRect } from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { GradientStop, Paint, SceneNode } from "../scene";
import {
  createProfilePath,
  drawLampGlow,
  listOpeningPaths,
} from "./parts/architecture";
import { drawBough } from "./parts/boughs";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawLanterns } from "./parts/lanterns";
import { drawTree, FOLIAGE } from "./parts/plants";
import { createCornerShading, createRoundShading, SNOW } from "./parts/shading";
import { createSnowCapPath, drawHills } from "./parts/terrain";
import { drawTiledRoof, drawTimberWall } from "./parts/tiledRoofs";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 152;
const TOWER_ORANGE = "#EE4E26";
const TOWER_WHITE = "#FBF6EE";

function drawFuji({ season }: ArtContext): SceneNode[] {
  const outline =
    "M84 152V132Q166 112 205 58l4 1.5 4-1.5 5 1.5 6-1Q262 110 352 132v20Z";
  const snowLineY = { spring: 82, summer: 68, autumn: 73, winter: 92 }[season];
  return [
    fillPath(
      outline,
      createVerticalGradient(createRect(0, 58, 0, 84), [
        "#4C68AC",
        [0.5, "#7793C6"],
        "#C3D3E6",
      ]),
    ),
    clipNodes(outline, [
      fillPath(
        createSnowCapPath(150, 280, snowLineY, season === "summer" ? 5 : 10),
        SNOW,
      ),
      fillPath(
        "M218 56l2 15 4 3-1 11 8 9 1 12 14 16 8 30h100V56ZM208 62l-8 18-1 9-10 15 14-14 1-11ZM213 63l-2 20 2 8-3 17 7-17-3-9Z",
        "#33448C38",
      ),
    ]),
  ];
}

/** Returns cross-braced panels between successive [half width, y] levels, on both visible faces. */
function createLatticePath(levels: [number, number][]): string {
  return levels
    .slice(1)
    .map(([lowerWidth, lowerY], index) => {
      const [upperWidth, upperY] = levels[index];
      return formatPath`M${-upperWidth} ${upperY}H${upperWidth}L0 ${lowerY}ZM${-lowerWidth} ${lowerY}L0 ${upperY}L${lowerWidth} ${lowerY}`;
    })
    .join("");
}

function drawTowerSteel(paint: Paint): SceneNode[] {
  const levels = createRange(16).map((index): [number, number] => {
    const fraction = index / 15;
    return [
      2.2 + 5 * fraction + 12 * fraction ** 4,
      -112 + 92 * fraction * (0.75 + 0.25 * fraction),
    ];
  });
  return [
    strokePath(createLatticePath(levels), paint, 0.6),
    strokePath(
      createProfilePath(0, levels) + "M0-112V-20",
      paint,
      1.3,
      ROUND_STROKE,
    ),
    strokePath(
      "M-19-20-30 0M19-20 30 0M-19-20h38M-23 0Q-14-16 0-16T23 0",
      paint,
      1.7,
    ),
    strokePath(
      "M-30 0l9.5-4-5.5-3.6 10-1.4-6.6-5 12 1-9-7M30 0l-9.5-4 5.5-3.6-10-1.4 6.6-5-12 1 9-7M-10.5-13l-1-7L-5-15.6 0-20l5 4.4 6.5-4.4-1 7",
      paint,
      0.8,
    ),
    fillPath(
      createProfilePath(0, [
        [0.3, -144],
        [0.7, -132],
        [1.2, -132],
        [1.7, -112],
      ]),
      paint,
    ),
  ];
}

function drawTokyoTower(): SceneNode[] {
  const bandEdges = [0.07, 0.14, 0.22, 0.3, 0.38, 0.45];
  const bands = createVerticalGradient(
    createRect(0, -144, 0, 144),
    bandEdges.flatMap((offset, index): GradientStop[] => {
      const [above, below] =
        index % 2 === 0
          ? [TOWER_ORANGE, TOWER_WHITE]
          : [TOWER_WHITE, TOWER_ORANGE];
      return [
        [offset, above],
        [offset + 0.002, below],
      ];
    }),
  );
  return [
    fillPath("M2-112H-2Q-5-44-19-20H19Q5-44 2-112Z", "#B5351F38"),
    fillPath("M0-112h2Q5-44 19-20H0Z", "#6E1F2460"),
    ...drawTowerSteel(bands),
    markEmissive([
      drawLightPool(createPoint(0, -44), 46, "#FF8A2A", 0.35),
      ...drawTowerSteel(
        createVerticalGradient(createRect(0, -144, 0, 144), [
          "#FFE9B0",
          "#FFB23E",
          "#FF7A22",
        ]),
      ),
    ]),
    fillPath("M-19-20h38L30 0h-7Q14-16 0-16T-23 0h-7Z", "#B5351F50"),
    markFloodlit([
      fillPath(
        createProfilePath(0, [
          [9.5, -68],
          [10.5, -67],
          [9.5, -59],
          [7, -57],
        ]),
        createCornerShading(TOWER_WHITE, 3),
      ),
      strokePath("M-9.5-65h19M-9-61.500h18", "#35507A", 1.6, {
        dash: [1.5, 0.4],
      }),
      fillPath(
        createProfilePath(0, [
          [2.5, -114],
          [4.2, -112],
          [4.2, -108],
          [2.5, -106],
        ]),
        createRoundShading(TOWER_WHITE, 0, 4),
      ),
      strokePath("M-4-110h8", "#35507A", 1.3),
    ]),
  ];
}

function drawSkytree(): SceneNode[] {
  const shaft = createProfilePath(0, [
    [0.9, -124],
    [0.9, -100],
    [2, -99],
    [2.7, -70],
    [4.4, -34],
    [8, 0],
  ]);
  const lattice = createRange(16)
    .map(
      (index) => formatPath`M-8 ${-index * 6.5}l16-13M8 ${-index * 6.5}l-16-13`,
    )
    .join("");
  const decks =
    createProfilePath(0, [
      [1.8, -125],
      [1.8, -123],
    ]) +
    createProfilePath(0, [
      [3, -94],
      [4.4, -92],
      [2.4, -87],
    ]) +
    createProfilePath(0, [
      [4, -77],
      [6.6, -75],
      [3, -67],
    ]);
  return [
    fillPath(shaft, createCornerShading("#E6EEF6", 0.6, 0.22)),
    markEmissive([
      fillPath(
        shaft,
        createVerticalGradient(createRect(0, -124, 0, 124), [
          "#FFFFFF",
          "#8FDCFF",
          "#7C74F0",
        ]),
      ),
    ]),
    clipNodes(shaft, [strokePath(lattice, "#6D86AE", 0.35)]),
    fillPath(decks, createCornerShading("#F2F6FA", 1.2, 0.22)),
    strokePath("M-5.6-73.500H5.600M-4.4-71h8.800M-3.6-91h7.2", "#5673A0", 0.9),
    markEmissive([strokePath("M-6-74.500H6M-4-92H4", WHITE, 1.1)]),
  ];
}

function drawBackdrop(): SceneNode[] {
  return [
    drawHills(
      [
        [0, 118],
        [40, 106],
        [90, 124],
        [150, 116],
        [300, 126],
        [370, 112],
        [400, 118],
      ],
      GROUND_Y,
      "#9DB4D2",
    ),
    ...drawSkyline(createRect(-2, 116, 90, 36), "#AFC0D6", 10),
    ...drawCurtainWall(createRect(14, 92, 24, 60), {
      colour: "#B4BCCB",
      outline: "M14 152V98h1.500v-6h6v6H23v12h6V98h1.500v-6h6v6H38v54Z",
    }),
    ...drawCurtainWall(createRect(46, 97, 15, 55), {
      colour: "#7C9CC4",
      outline: "M48 152Q42 118 50 97l7 3Q65 120 59 152Z",
    }),
    ...drawCurtainWall(createRect(70, 86, 13, 66), {
      colour: "#C3BFC0",
      outline: "M70 152V116h2v-8h2v-7h2l.5-15 .5 15h2v7h2v8h2v36Z",
    }),
    ...drawCurtainWall(createRect(368, 100, 19, 52), {
      colour: "#7FA0C4",
      outline: "M368 152V104q9-7 19 0v48Z",
    }),
    fillRect(createRect(0, 156, 400, 34), "#4E6272"),
  ];
}

/** A bar in a railway arch, with a split curtain and a lantern. */
function drawArchwayBar(x: number, index: number): SceneNode[] {
  const doorway = createRect(x - 7, 180, 12, 10);
  return [
    fillRect(doorway, "#C8985C"),
    markEmissive([fillRect(doorway, "#FFC46A")]),
    strokePath(
      formatPath`M${x - 7} 182h12`,
      ["#24488C", "#F4EEE0", "#B83028"][index % 3],
      4.4,
      { dash: [2.6, 0.5] },
    ),
    ...drawLanterns([createPoint(x + 7.5, 182)], 1.7),
  ];
}

function drawBulletTrain(): SceneNode[] {
  const body = "M176 163c8-4 15-3 21-7 4-2.5 9-3 16-3H400v11H180Z";
  return [
    fillRect(createRect(0, 164, 400, 4), "#C9C6C4"),
    fillPath("M0 168H400v22H0Z", "#A8705C"),
    drawStripes(
      createRect(0, 168, 400, 22),
      "horizontal",
      "#4A283030",
      0.4,
      1.8,
    ),
    fillPath(
      listOpeningPaths(createRect(0, 171, 400, 20), {
        columns: 14,
        shape: "round",
        widthRatio: 0.78,
        heightRatio: 1,
      }).join(""),
      "#3A3044",
    ),
    ...createRange(8).flatMap((index) =>
      drawArchwayBar((index + 6.5) * (400 / 14), index),
    ),
    markFloodlit([
      fillPath(
        body,
        createVerticalGradient(createRect(0, 153, 0, 11), [
          [0.6, WHITE],
          "#B9C4D6",
        ]),
      ),
      fillPath("M196 157q5-3 11-2.8-2 3-11 2.800Z", "#1E2C48"),
      strokePath("M200 160H400M194 161.600H400", "#1B56B8", 0.9),
      strokePath("M218 157H400", "#24344F", 1.8, { dash: [1.8, 1.5] }),
      strokePath("M272 153v11M336 153v11", "#8794AC", 0.7),
    ]),
    markEmissive([
      strokePath("M218 157H400", "#FFF3C4", 1.8, { dash: [1.8, 1.5] }),
    ]),
    drawLampGlow(createPoint(184, 161), 1),
  ];
}

function drawZojoji({ isSnowy }: ArtContext): SceneNode[] {
  const style = { tileColour: "#566274", soffitColour: "#C8432C", isSnowy };
  return [
    ...drawTimberWall(createRect(42, 168, 76, 22), 5, "#B93A28", "#4A2426"),
    drawTiledRoof(
      createPoint(80, 166),
      {
        eaveHalfWidth: 54,
        ridgeHalfWidth: 34,
        height: 9,
        lift: 4,
        soffitDepth: 4,
      },
      style,
    ),
    ...drawTimberWall(createRect(47, 147, 66, 10), 5, "#B93A28", "#F2E6D0"),
    drawTiledRoof(
      createPoint(80, 144),
      {
        eaveHalfWidth: 52,
        ridgeHalfWidth: 28,
        height: 20,
        lift: 5,
        soffitDepth: 4.5,
      },
      style,
    ),
    fillPath("M50 125q-2-5 2-7-1 4 3 5h50q4-1 3-5 4 2 2 7Z", "#3A4356"),
    ...drawLanterns([createPoint(65, 177), createPoint(95, 177)], 3),
  ];
}

function drawForeground(context: ArtContext): SceneNode[] {
  const colour = FOLIAGE.cherry[context.season];
  return [
    ...[196, 356].flatMap((x) =>
      drawTree(createPoint(x, 158), 36, FOLIAGE.cherry, context),
    ),
    ...drawTreeLine(
      createRect(208, 150, 130, 3),
      6,
      FOLIAGE.ginkgo[context.season] ?? FOLIAGE.evergreen.winter,
    ),
    ...drawBulletTrain(),
    markFloodlit(drawZojoji(context)),
    ...drawTree(createPoint(10, 194), 58, FOLIAGE.cherry, context),
    ...drawTree(createPoint(148, 198), 46, FOLIAGE.ginkgo, context),

    drawBough(
      createPoint(404, 21),
      0.72,
      colour
        ? { shape: context.season === "spring" ? "blossom" : "leaf", colour }
        : null,
      context.isSnowy,
    ),
  ];
}

export const tokyoFace = defineCity({
  focusX: 268,
  horizonY: 124,
  groundY: GROUND_Y,
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    translateNodes(createPoint(14, 0), drawFuji(context), 0.92, 1),
    ...drawSkyline(createRect(84, 122, 282, 30), "#A5B8D2", 8),
    translateNodes(createPoint(340, GROUND_Y), drawSkytree(), 0.92),
    ...drawSkyline(createRect(-4, 131, 408, 26), "#D9D4D0", 14),
    translateNodes(createPoint(292, GROUND_Y), drawTokyoTower()),
  ],
  drawForeground,
});
