/** Kuala Lumpur: the Petronas Towers and KL Tower above the park, with the Sultan Abdul Samad Building and the monorail. */
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, formatPath } from "../primitives/paths";
import type { Point, SceneNode } from "../scene";
import {
  createDomePath,
  createOpeningPath,
  createProfilePath,
  drawWindows,
  listOpeningPaths,
} from "./parts/architecture";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawLeafMass, drawPalm, drawTree, FOLIAGE } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
} from "./parts/shading";
import { drawHills } from "./parts/terrain";
import { drawTreeLine } from "./parts/treeLine";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 156;
const STEEL = "#D4DEE6";
const BRICK = "#C8683E";
const COPPER = "#A8542C";
/** Tecoma, flame tree, monsoon green and yellow flame. */
const TREE_FOLIAGE = {
  spring: "#F4AECB",
  summer: "#E8562E",
  autumn: "#4AA058",
  winter: "#F2C430",
};

function drawPetronasTower(): SceneNode[] {
  const setbacks = [
    [2.6, -129],
    [4.2, -125],
    [6, -120],
    [8, -112],
    [10, -101],
    [11.6, -86],
  ];
  const outline = createProfilePath(
    0,
    setbacks.flatMap(([halfWidth, y], index): [number, number][] => [
      [halfWidth - 0.7, y],
      [halfWidth, y + 2],
      [halfWidth, setbacks[index + 1]?.[1] ?? 0],
    ]),
  );
  const frame = createRect(-12, -129, 24, 129);
  const ledges = setbacks
    .map(
      ([halfWidth, y]) => formatPath`M${-halfWidth} ${y + 1}h${2 * halfWidth}`,
    )
    .join("");
  const pinnacle =
    createProfilePath(0, [
      [0.2, -149],
      [0.6, -135],
      [1.8, -129],
    ]) + createCirclePath(createPoint(0, -135.5), 1.5);
  const flutes = [-0.75, -0.3, 0.3, 0.75]
    .map(
      (ratio) =>
        formatPath`M${ratio * 2} -129Q${ratio * 11.6} -108 ${ratio * 11.6} -80V0`,
    )
    .join("");
  return [
    fillPath(pinnacle, createCornerShading(STEEL, 0.2)),
    fillPath(outline, createRoundShading(STEEL, 0, 11.6)),
    markEmissive([
      drawLightPool(createPoint(0, -112), 32, "#CFE4FF", 0.4),
      fillPath(
        outline + pinnacle,
        createVerticalGradient(frame, [
          WHITE,
          [0.3, "#E4F0FF"],
          [0.6, "#9CB4DC"],
          "#E8D8B0",
        ]),
      ),
    ]),
    clipNodes(outline, [
      drawStripes(frame, "horizontal", "#1F5470B0", 0.75, 1.9),
      strokePath(flutes, "#2C3F6860", 1),
      translateNodes(createPoint(-0.9, 0), [
        strokePath(flutes, "#FFFFFF90", 0.5),
      ]),
    ]),
    strokePath(ledges, "#F8FBFF", 0.8),
    markEmissive([strokePath(ledges, WHITE, 1.3)]),
  ];
}

function drawTwinTowers(): SceneNode[] {
  const bridge = "M-12-61h24M-12-57.500h24M-12-38 0-57l12 19";
  return [
    fillRect(createRect(-12, -61, 24, 3.5), "#4C7090"),
    strokePath(bridge, "#EEF4F8", 1.1),
    markEmissive([strokePath(bridge, WHITE, 1.1)]),
    ...[-23, 23].map((x) =>
      translateNodes(createPoint(x, 0), drawPetronasTower()),
    ),
    markFloodlit([
      fillPath(
        "M-42 0v-12h28q14-10 28 0h28V0Z",
        createCornerShading("#E8DCC8", 26, 0.2),
      ),
      strokePath("M-40-8h80M-40-4h80", "#4C7090", 1.6, { dash: [2.4, 0.8] }),
    ]),
  ];
}

function drawKlTower(): SceneNode[] {
  const pod = "M-4-84l-4 3-1.6 6Q-8-68-2.4-65h4.800Q8-68 9.6-75L8-81l-4-3Z";
  return [
    fillPath(
      createProfilePath(0, [
        [0.3, -114],
        [0.7, -98],
        [1.5, -98],
        [2, -84],
        [2.4, -66],
        [3.6, 0],
      ]),
      createRoundShading("#F2EEE6", 0, 3),
    ),
    strokePath("M0-113v14", "#D8443A", 1.1, { dash: [2.4, 2.4] }),
    markEmissive([
      strokePath(
        "M0-66V0",
        createVerticalGradient(createRect(0, -66, 0, 66), [
          "#FF6CD0",
          "#6C7CFF",
        ]),
        4.4,
      ),
    ]),
    markFloodlit([
      fillPath(pod, createRoundShading("#E6DED4", 0, 9.6)),
      strokePath("M-8.4-79H8.400M-9.4-75.600H9.4", "#34587C", 1.7),
      strokePath(
        "M-8-72.500l2 3.5 2-3.5 2 4 2-4 2 4 2-4 2 3.5 2-3.5",
        "#8C6C8C",
        0.6,
      ),
    ]),
    markEmissive([strokePath("M-9.4-75.600H9.4", "#FF8CE0", 1.7)]),
  ];
}

function drawMerdekaTower(): SceneNode[] {
  return [
    strokePath("M182 76l1-32", "#C4D8E8", 0.8),
    ...drawCurtainWall(createRect(170, 70, 17, 86), {
      colour: "#94B8D8",
      outline: "M171 156l-1-44 4-34 9-8 4 40-1 46Z",
      lightColour: "#CFE6FF",
    }),
    fillPath(
      "M174 78l7 20-11 14ZM181 98l6 12-10 20ZM170 112l7 18-6 26Z",
      "#F0FAFF70",
    ),
  ];
}

function drawDomedTower(
  x: number,
  halfWidth: number,
  height: number,
): SceneNode[] {
  const shaft = createRect(x - halfWidth, -height, 2 * halfWidth, height);
  return [
    fillRect(shaft, createCornerShading(BRICK, x + halfWidth * 0.45)),
    drawStripes(shaft, "horizontal", "#FBF0DC", 1.1, 3.4),
    fillPath(
      createDomePath(
        createPoint(x, -height - 1),
        halfWidth * 0.8,
        halfWidth * 2.2,
        1.9,
      ),
      createRoundShading(COPPER, x, halfWidth),
    ),
    strokePath(
      formatPath`M${x} ${-height - halfWidth * 2.2}v-4`,
      "#E0B050",
      0.6,
    ),
    strokePath(
      formatPath`M${x - halfWidth - 1} ${-height}h${2 * halfWidth + 2}`,
      "#FBF0DC",
      2,
    ),
  ];
}

function drawSultanAbdulSamad(): SceneNode[] {
  const arcade = createRect(-74, -22, 148, 22);
  const arches = {
    columns: 20,
    rows: 2,
    shape: "pointed",
    widthRatio: 0.58,
    heightRatio: 0.7,
  } as const;
  return [
    fillPath("M-75-22l5-6H70l5 6Z", "#7C4434"),
    fillRect(arcade, BRICK),
    strokePath(
      formatPath`M-75-22H75M-75-11H75${listOpeningPaths(arcade, arches).join("")}`,
      "#FBF0DC",
      1.4,
    ),
    ...drawWindows(arcade, { ...arches, colour: "#4E3038", litRatio: 0.8 }),
    ...drawDomedTower(-44, 6, 34),
    ...drawDomedTower(44, 6, 34),
    ...drawDomedTower(0, 7.5, 62),
    fillCircle(createPoint(-0.5, -51), 5.4, "#FBF0DC"),
    strokeCircle(createPoint(-0.5, -51), 4.2, "#4E3038", 0.5),
    strokePath("M-.5-54v3l2 1.4", "#33303C", 0.6),
    fillPath(
      createOpeningPath(createRect(-4.5, -15, 8, 15), "pointed") +
        createOpeningPath(createRect(-3, -39, 5, 11), "pointed"),
      "#4E3038",
    ),
  ];
}

function drawBackdrop({ season }: ArtContext): SceneNode[] {
  return [
    drawHills(
      [
        [0, 110],
        [50, 92],
        [120, 116],
        [200, 98],
        [290, 116],
        [370, 88],
        [400, 100],
      ],
      GROUND_Y,
      "#8CB4C0",
    ),
    ...drawSkyline(createRect(-2, 112, 404, 44), "#B4C8D4", 10),
    ...drawMerdekaTower(),
    ...drawCurtainWall(createRect(198, 98, 17, 58), {
      colour: "#6CA8B0",
      outline: "M198 156v-50q4-8 17-8v58Z",
    }),
    ...drawCurtainWall(createRect(304, 92, 15, 64), {
      colour: "#88A8C4",
      outline: "M304 156V98h3v-6h9v6h3v58Z",
    }),
    ...drawCurtainWall(createRect(368, 102, 18, 54), {
      colour: "#E4E0D8",
      outline: "M368 156q5-14 4-50l5-4 5 4q-1 36 4 50Z",
    }),
    ...drawTreeLine(
      createRect(150, 149, 252, 3),
      9,
      applyHaze(FOLIAGE.evergreen[season], 0.25),
    ),
    fillRect(
      createRect(0, 154, 400, 36),
      createVerticalGradient(createRect(0, 154, 0, 36), [
        "#A4CC6C",
        FOLIAGE.evergreen[season],
      ]),
    ),
    fillPath("M0 181q90-5 190 3v6H0ZM300 160q60 2 100 10v-8Z", "#1E5C3C38"),
    fillPath(
      "M0 166h160q50-5 110-4t130 8v4q-70-9-130-8t-106 8H0ZM76 174h12l10 16H64Z",
      "#EADCC0",
    ),
  ];
}

function drawFountains(): SceneNode[] {
  const lake = "M172 192q-2-9 18-11 8-11 50-12 56-2 78 5 14 4 10 9 16 3 16 9Z";
  const jets = createRange(9)
    .map(
      (index) =>
        formatPath`M${222 + index * 10} 182q${(index - 4) * 0.6} ${-46 + Math.abs(index - 4) * 7} ${(index - 4) * 2} -2`,
    )
    .join("");
  return [
    fillPath(
      lake,
      createVerticalGradient(createRect(0, 163, 0, 27), ["#9CDCE4", "#2C90B4"]),
    ),
    strokePath(lake, "#EDE4D0", 1.4),
    strokePath("M239 171v19M285 172v18", "#FFFFFF40", 20, { dash: [1.2, 1.4] }),
    strokePath(jets, "#FFFFFFD0", 0.9, ROUND_STROKE),
    markEmissive([
      strokePath(
        jets,
        createHorizontalGradient(createRect(214, 0, 96, 0), [
          "#FF6CB0",
          "#FFD86C",
          "#6CE8FF",
          "#B48CFF",
        ]),
        1.3,
        ROUND_STROKE,
      ),
    ]),
  ];
}

function drawMonorail(): SceneNode[] {
  return [
    strokePath(
      "M178 147v13M216 147v12M308 147v13M348 147v15M388 147v18",
      "#B8B4B0",
      2.6,
    ),
    strokePath("M156 147.6H400", "#8C8C98", 2),
    strokePath("M156 146H400", "#E4E0D8", 2),
    markFloodlit([
      fillPath("M312 145q1-9 9-9h79v9Z", "#F8F6F0"),
      fillPath("M312 145l.6-2.600H400v2.600Z", "#D8342C"),
    ]),
    ...drawWindows(createRect(318, 137, 82, 5), {
      columns: 12,
      widthRatio: 0.8,
      heightRatio: 0.7,
      colour: "#2C4460",
      litRatio: 1,
    }),
  ];
}

function drawHibiscus(center: Point, scale: number): SceneNode {
  return translateNodes(
    center,
    [
      fillPath("M0 0Q-16-2-19 9-6 12 0 0Q14 4 18-8 6-12 0 0Z", "#1F6444"),
      ...createRange(5).map((index) =>
        rotateNodes(ORIGIN, index * 72, [
          fillPath(
            "M0 0Q-9-7-4-10.5 1-13 5-9.5 7-5 0 0Z",
            index % 2 === 0 ? "#EE3A38" : "#D62A34",
          ),
        ]),
      ),
      fillCircle(ORIGIN, 2.6, "#7C1428"),
      strokePath("M0 0q2-5 6-7", "#FFD86C", 0.9, ROUND_STROKE),
      fillCircle(createPoint(6, -7), 1.2, "#FFD86C"),
    ],
    scale,
  );
}

function drawForeground(context: ArtContext): SceneNode[] {
  return [
    strokePath("M0 177h72M92 177h70", "#24603C", 4, ROUND_STROKE),
    strokePath(
      "M0 176.400h72M92 176.400h70",
      TREE_FOLIAGE[context.season],
      1.6,
      { cap: "round", dash: [0.01, 2.6] },
    ),

    ...drawFountains(),
    ...drawMonorail(),
    ...drawTree(createPoint(194, 174), 54, TREE_FOLIAGE, context),
    ...drawLeafMass(createPoint(340, 174), 15, 7, TREE_FOLIAGE[context.season]),
    ...drawPalm(createPoint(164, 186), 52, -4),
    ...drawPalm(createPoint(12, 190), 62, 5),
    ...drawFigures([48, 56, 112], 173, 9, context),
    ...drawFigures([296, 302], 166, 8, context),
    ...drawTreeLine(createRect(346, 178, 56, 12), 13, "#2F7D48"),
    markFloodlit([
      drawHibiscus(createPoint(384, 172), 1.05),
      drawHibiscus(createPoint(355, 181), 0.8),
    ]),
  ];
}

export const kualaLumpurFace = defineCity({
  focusX: 272,
  horizonY: 112,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: () => [
    markFloodlit([
      translateNodes(createPoint(82, 168), drawSultanAbdulSamad()),
    ]),
    translateNodes(createPoint(342, GROUND_Y), drawKlTower()),
    translateNodes(createPoint(262, GROUND_Y), drawTwinTowers()),
  ],
  drawForeground,
});
