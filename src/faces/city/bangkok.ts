/** Bangkok from the Chao Phraya: the porcelain prangs of Wat Arun, temple roofs and a long-tail boat. */
import { createPoint, createRange, createRect } from "../primitives/geometry";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createLinePath,
  createPolygonPath,
  formatPath,
} from "../primitives/paths";
import type { Colour, Point, SceneNode } from "../scene";
import {
  createProfilePath,
  drawLampGlow,
  drawWindows,
  LAMPLIGHT,
} from "./parts/architecture";
import { drawSkyline, drawStripes } from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import type { Foliage } from "./parts/plants";
import { drawPalm, drawTree, FOLIAGE } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
} from "./parts/shading";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const WATER_Y = 152;
const PORCELAIN = "#F6ECD8";
const GOLD = "#F0B830";
/** Golden shower, flame tree, monsoon green and pink trumpet. */
const TREE_FOLIAGE: Foliage = {
  spring: "#F6CC30",
  summer: "#E8562E",
  autumn: "#9CBC3C",
  winter: "#F0A0C4",
};

/** One redented tier, with a cornice and a band of porcelain inlay. */
function drawTier(
  halfWidth: number,
  topY: number,
  height: number,
  inlayColour: Colour,
): SceneNode[] {
  return [
    fillPath(
      createProfilePath(0, [
        [halfWidth, topY],
        [halfWidth - 0.8, topY + height * 0.3],
        [halfWidth + 1.2, topY + height + 0.2],
      ]),
      createRoundShading(PORCELAIN, 0, halfWidth),
    ),
    strokePath(
      formatPath`M${1 - halfWidth} ${topY + height * 0.6}H${halfWidth - 0.5}`,
      inlayColour,
      height * 0.34,
      { dash: [0.9, 0.8] },
    ),
    strokePath(
      formatPath`M${0.5 - halfWidth} ${topY + height * 0.22}H${halfWidth - 0.5}`,
      "#6A566070",
      0.5,
    ),
  ];
}

function drawNiche(y: number, scale: number): SceneNode {
  return translateNodes(
    createPoint(0, y),
    [
      fillPath("M-4 0v-8l-1-.500L0-16l5 7.500L4-8V0Z", "#FFF8E8"),
      strokePath("M-5-8.5 0-16l5 7.5", "#C8743C", 0.8),
      ...drawWindows(createRect(-2.2, -9.5, 4.4, 9.5), {
        columns: 1,
        shape: "pointed",
        widthRatio: 1,
        heightRatio: 1,
        colour: "#6A3438",
        litRatio: 1,
      }),
    ],
    scale,
  );
}

/** A prang, 144 units tall with its finial. Smaller ones need a lower `tierCount`. */
function drawPrang(tierCount: number): SceneNode[] {
  const inlayColours = ["#3C8C7C", "#C8643C", "#6C7CA8"];
  const getHalfWidth = (fraction: number) =>
    8.5 + 12 * fraction + 23 * fraction ** 2.6;
  const tiers = createRange(tierCount).flatMap((index) =>
    drawTier(
      getHalfWidth(index / (tierCount - 1)),
      -84 + (84 * index) / tierCount,
      84 / tierCount,
      inlayColours[index % 3],
    ),
  );
  const redents = [-0.72, -0.45, 0.45, 0.72]
    .map((ratio) =>
      createLinePath(
        ...createRange(7).map((index) =>
          createPoint(ratio * getHalfWidth(index / 6), -84 + index * 13.6),
        ),
      ),
    )
    .join("");
  const cob = "M-8-84l.6-14C-7.6-118-6-128 0-128S7.6-118 7.4-98L8-84Z";
  return [
    strokePath(
      "M0-127v-17M-3-137q0 3 3 3t3-3M-2.2-141q0 2.5 2.2 2.500t2.2-2.500M-3.6-133q0 3 3.6 3t3.6-3",
      GOLD,
      0.7,
      ROUND_STROKE,
    ),
    fillPath(cob, createRoundShading(PORCELAIN, 0, 7.5)),
    clipNodes(cob, [
      drawStripes(
        createRect(-8, -124, 16, 26),
        "horizontal",
        "#A8683C",
        0.9,
        3.6,
      ),
      strokePath(
        "M-2-127Q-4.6-115-4.4-98M2-127Q4.6-115 4.4-98M0-127v29",
        "#5C7C78A0",
        0.6,
      ),
    ]),
    fillPath(
      "M-11-84v-9l1.4-9 1.6 9v9ZM11-84v-9l-1.4-9L8-93v9Z",
      createCornerShading(PORCELAIN, 0),
    ),
    ...tiers,
    strokePath(redents, "#5A4C6870", 0.7),
    fillPath(
      createPolygonPath(
        [0.45, 1].flatMap((ratio, side) =>
          createRange(7).map((index) => {
            const fraction = side === 0 ? index / 6 : 1 - index / 6;
            return createPoint(
              ratio * getHalfWidth(fraction),
              -84 + fraction * 83,
            );
          }),
        ),
      ),
      "#4A3C6838",
    ),
    drawNiche(-84, 1),
  ];
}

function drawWatArun(): SceneNode[] {
  const stairs = "M-1.8-62h3.600L5 0H-5Z";
  const terraces = "M-17-55h34M-27-27h54";
  return [
    ...[-40, 40].map((x) =>
      translateNodes(createPoint(x, -8), drawPrang(4), 0.38, 0.46),
    ),
    ...drawPrang(14),
    strokePath(terraces, "#FFF8E8", 3),
    strokePath(terraces, "#9C4C3C", 1.4, { dash: [0.8, 1.2] }),
    fillPath(stairs, "#B89880"),
    clipNodes(stairs, [
      drawStripes(
        createRect(-5, -62, 10, 62),
        "horizontal",
        "#6A4C48",
        0.5,
        1.5,
      ),
    ]),
    strokePath("M-1.8-62-5 0M1.8-62 5 0", "#FFF8E8", 0.9),
    drawNiche(-2, 1.7),
    ...[-62, 62].map((x) =>
      translateNodes(createPoint(x, 0), drawPrang(5), 0.42, 0.55),
    ),
  ];
}

/** An ordination hall from the side, with telescoped roofs and a finial on each gable. */
function drawOrdinationHall(): SceneNode[] {
  const drawRoofTier = (halfWidth: number, ridgeY: number) => {
    const slope = formatPath`M${-halfWidth} ${ridgeY}H${halfWidth}q1 12 5 19H${-halfWidth - 5}q4-7 5-19Z`;
    return [
      fillPath(slope, "#E4682C"),
      clipNodes(slope, [
        strokePath(slope, "#237A5C", 6),
        drawStripes(
          createRect(-50, ridgeY, 100, 19),
          "horizontal",
          "#4A202030",
          0.4,
          1.5,
        ),
      ]),
      strokePath(slope, "#FFF4DC", 0.6),
      strokePath(
        [-1, 1]
          .map(
            (side) =>
              formatPath`M${side * halfWidth} ${ridgeY}q${side * 3} -2 ${side * 1.5} -4t${side * 1.5} -4M${side * (halfWidth + 5)} ${ridgeY + 19}q${side * 3} 0 ${side * 2.5} -4`,
          )
          .join(""),
        GOLD,
        0.9,
        ROUND_STROKE,
      ),
    ];
  };
  return [
    fillRect(createRect(-40, -16, 80, 16), "#FBF4E4"),
    ...drawWindows(createRect(-39, -14, 78, 13), {
      columns: 11,
      shape: "pointed",
      colour: "#9C342C",
      heightRatio: 0.8,
      litRatio: 0.9,
    }),
    ...drawRoofTier(39, -33),
    ...drawRoofTier(28, -38),
    ...drawRoofTier(16, -43),
  ];
}

function drawChedi(): SceneNode[] {
  return [
    fillPath(
      "M0-62l1.2 18L4-31h1.600v4H4Q9-26 10-14l3 3v3h2.500v4H18v4h-36v-4h2.500v-4H-13v-3l3-3Q-9-26-4-27h-1.600v-4H-4l2.8-13Z",
      createRoundShading(GOLD, 0, 11),
    ),
    strokePath(
      "M-10-14h20M-13-10.500h26M-15-7.500h30M-3.4-34h6.800M-2.8-37h5.600M-2-40h4M-4-27h8",
      "#9C6420",
      0.5,
    ),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    ...drawSkyline(createRect(-2, 106, 190, 46), "#C6CCDC", 11),
    ...drawSkyline(createRect(340, 104, 62, 48), "#C6CCDC", 10),
    ...drawTreeLine(
      createRect(0, 136, 196, 10),
      11,
      applyHaze(FOLIAGE.evergreen[context.season], 0.25),
    ),
    ...drawTreeLine(
      createRect(300, 130, 102, 16),
      12,
      applyHaze(FOLIAGE.evergreen[context.season], 0.15),
    ),
    ...drawPalm(createPoint(12, 150), 46, 4),
    ...drawPalm(createPoint(388, 150), 58, -4),
    markEmissive([drawLightPool(createPoint(272, 104), 84, "#FFA83C", 0.3)]),
  ];
}

function drawLongTailBoat(context: ArtContext): SceneNode {
  return translateNodes(
    createPoint(214, 178),
    [
      strokePath(
        "M-40 2h84M34 4.500h44M52 1h24",
        "#FFFFFFB0",
        0.9,
        ROUND_STROKE,
      ),
      strokePath("M30-11 68 1", "#33303C", 0.8),
      fillRect(createRect(31, -13, 8, 5), "#4A5060", 1),
      ...drawFigures([-14, -4, 8, 27], -1, 13, context),
      strokePath("M-22-4v-13M-1-4v-13M20-4v-13", "#F4EFE4", 0.6),
      fillPath("M-25-16q1-4 5-4h38q4 0 5 4Z", "#2A78C0"),
      strokePath("M-25-16h48", "#F6CC30", 1.5, { dash: [2, 2] }),
      markFloodlit([
        fillPath("M-58-24Q-44-6-24-6H42L39 1H-28Q-48 0-58-24Z", "#7A3C24"),
        strokePath("M-55-19Q-44-5-24-5H41.5", "#E8402E", 1.6),
        strokePath("M-51-12Q-42-2.8-24-2.800H40.5", "#F6CC30", 0.9),
        ...["#F0508C", "#F6CC30", "#38C0A0"].map((colour, index) =>
          strokePath(
            formatPath`M${-53 + index * 2} ${-20 + index * 2.4}q-4 4-2.5 12`,
            colour,
            1.6,
            ROUND_STROKE,
          ),
        ),
      ]),
      drawLampGlow(createPoint(-22, -14), 0.9),
    ],
    1.3,
  );
}

function drawFruitBoat(base: Point, fruitColour: Colour): SceneNode {
  return translateNodes(base, [
    strokePath("M-24 1.400h50", "#FFFFFF80", 0.7, ROUND_STROKE),
    fillPath("M9-4l1.4-8h4L17-4Z", "#2C4C8C"),
    fillPath("M6.5-12.500l3.5-4h5l3.5 4Z", "#F0D898"),
    strokePath("M10-9 26 3", "#5A3428", 0.7),
    fillPath("M-17-4q4-9 9 0Z", fruitColour),
    fillPath("M-9-4q4-10 8 0Z", "#78B840"),
    fillPath("M-2-4q4-8 9 0Z", "#E8502E"),
    fillPath("M-26-8Q0-1 26-7 20 1 12 1h-26Q-22 0-26-8Z", "#6A3C28"),
    strokePath("M-26-8Q0-1 26-7", "#C8945C", 0.8),
    drawLampGlow(createPoint(-22, -9), 0.9),
  ]);
}

/** The floating offerings of Loy Krathong. */
function drawKrathongs(): SceneNode[] {
  return [
    [290, 164],
    [318, 183],
    [338, 166],
    [384, 168],
    [358, 178],
    [124, 174],
    [100, 184],
  ].flatMap(([x, y]) => [
    fillPath(formatPath`M${x - 5} ${y - 3}l2 3h6l2-3-3 1-2-2-2 2Z`, "#F48CB0"),
    strokePath(formatPath`M${x - 3.5} ${y}h7`, "#3F9450", 1.4, ROUND_STROKE),
    drawLampGlow(createPoint(x, y - 5), 0.9),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    fillRect(createRect(0, 149, 400, 4), "#E4D8C4"),
    strokePath("M0 152.600H400", "#6A5C58", 1),
    markEmissive([
      strokePath("M0 148H400", LAMPLIGHT, 1.2, {
        cap: "round",
        dash: [0.01, 7],
      }),
    ]),
    ...drawTree(createPoint(184, 150), 38, TREE_FOLIAGE, context),
    ...drawTree(createPoint(360, 150), 42, TREE_FOLIAGE, context),
    ...[230, 294].flatMap((x) =>
      drawTreeLine(createRect(x, 144, 22, 2), 6, "#3A8450"),
    ),
    ...(context.season === "autumn" ? drawKrathongs() : []),
    drawFruitBoat(createPoint(84, 168), "#F6CC30"),
    drawFruitBoat(createPoint(40, 182), "#F0508C"),
    drawLongTailBoat(context),
  ];
}

export const bangkokFace = defineCity({
  focusX: 270,
  horizonY: 130,
  groundY: WATER_Y,
  waterColour: "#5C9488",
  drawBackdrop,
  drawLandmarks: () => [
    markFloodlit([
      translateNodes(createPoint(42, 150), drawChedi()),
      translateNodes(createPoint(118, 150), drawOrdinationHall()),
      translateNodes(createPoint(272, 151), drawWatArun()),
    ]),
  ],
  drawForeground,
});
