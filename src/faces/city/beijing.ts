/** Beijing: the Hall of Prayer for Good Harvests on its marble terraces, with the Great Wall on the ridges behind. */
import {
  createPoint,
  createRange,
  createRect,
  interpolate,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import type { Point, SceneNode } from "../scene";
import { drawWindows, LAMPLIGHT } from "./parts/architecture";
import { drawPrunedPine } from "./parts/boughs";
import { drawStripes } from "./parts/curtainWalls";
import { drawFigures } from "./parts/figures";
import { drawLanterns, drawLanternString } from "./parts/lanterns";
import { drawTree, FOLIAGE } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  SNOW,
} from "./parts/shading";
import { drawMountainRange } from "./parts/terrain";
import { drawTiledRoof, drawTimberWall } from "./parts/tiledRoofs";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markDaylit, markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 166;
const HALL_X = 248;
const GLAZE_BLUE = "#24449C";
const PALACE_RED = "#BE3428";
const GOLD = "#EDBB45";
const MARBLE = "#F4F0E6";

/** Returns a horizontal circle's near half, which arches because it is above eye level. */
function createRingPath(radius: number, y: number): string {
  return formatPath`M${-radius} ${y}Q0 ${y - radius * 0.12} ${radius} ${y}`;
}

function drawConicalRoof(
  radius: number,
  topRadius: number,
  eaveY: number,
  height: number,
  isSnowy: boolean,
): SceneNode[] {
  const topY = eaveY - height;
  const createSlope = (fraction: number) =>
    formatPath`Q${fraction * interpolate(topRadius, radius, 0.35)} ${eaveY - height * 0.3} ${fraction * radius} ${eaveY}`;
  const outline = formatPath`M${-topRadius} ${topY}${createSlope(-1)}Q0 ${eaveY - radius * 0.06} ${radius} ${eaveY}Q${interpolate(topRadius, radius, 0.35)} ${eaveY - height * 0.3} ${topRadius} ${topY}Z`;
  const ribs = createRange(29).map((index) => {
    const fraction = Math.sin((index - 14) / 10);
    return formatPath`M${fraction * topRadius} ${topY}${createSlope(fraction)}`;
  });
  const eave = formatPath`M${-radius} ${eaveY}Q0 ${eaveY - radius * 0.06} ${radius} ${eaveY}`;
  return [
    fillPath(
      formatPath`${eave}L${radius * 0.78} ${eaveY + 4.5}Q0 ${eaveY + 1} ${-radius * 0.78} ${eaveY + 4.5}Z`,
      "#1B3550",
    ),
    fillPath(outline, createRoundShading(GLAZE_BLUE, 0, radius * 0.8)),
    clipNodes(outline, [
      strokePath(ribs.join(""), "#0E1C4CA0", 0.45),
      strokePath(ribs.slice(3, 10).join(""), "#B4D4FF90", 0.6),
      ...(isSnowy
        ? [
            fillPath(
              createEllipsePath(
                createPoint(0, topY),
                radius * 0.9,
                height * 0.55,
              ),
              createCornerShading(SNOW, radius * 0.2, 0.15),
            ),
          ]
        : []),
    ]),
    strokePath(outline, "#A8C8F0", 0.5),
    strokePath(eave, "#1C3678", 1.5, ROUND_STROKE),
    markEmissive([
      fillPath(
        outline,
        createVerticalGradient(createRect(0, topY, 0, height), [
          "#3C6CE830",
          "#5C94FFA0",
        ]),
      ),
      strokePath(eave, LAMPLIGHT, 0.9),
    ]),
    translateNodes(createPoint(0, 1.2), [
      strokePath(eave, GOLD, 0.6, { dash: [0.6, 0.9] }),
    ]),
  ];
}

function drawPaintedDrum(
  radius: number,
  topY: number,
  height: number,
): SceneNode[] {
  return [
    fillRect(
      createRect(-radius, topY, 2 * radius, height),
      createRoundShading("#1F8C86", 0, radius),
    ),
    strokePath(
      createRingPath(radius, topY + 7) + createRingPath(radius, topY + 11.5),
      "#234AA0",
      2.4,
    ),
    strokePath(createRingPath(radius, topY + 7), GOLD, 1.1, {
      dash: [3, 1.5, 0.8, 1.5],
    }),
    strokePath(createRingPath(radius, topY + 11.5), GOLD, 1.1, {
      dash: [0.8, 1.5, 3, 1.5],
    }),
    fillRect(
      createRect(radius * 0.55, topY, radius * 0.45, height),
      "#14163A40",
    ),
  ];
}

function drawHall({ isSnowy }: ArtContext): SceneNode[] {
  const doors = createRect(-39, -42, 78, 18);
  return [
    ...drawPaintedDrum(39, -55, 15),
    fillRect(doors, createRoundShading(PALACE_RED, 0, 39)),
    ...drawWindows(createRect(-36, -42, 72, 13), {
      columns: 7,
      widthRatio: 0.72,
      heightRatio: 0.8,
      colour: "#DD9440",
      litRatio: 1,
    }),
    drawStripes(doors, "vertical", "#8E241E", 0.5, 1.7),
    drawStripes(doors, "horizontal", "#8E241E", 0.4, 1.7),
    fillRect(createRect(-4, -39, 8, 15), "#3A1C24"),
    ...drawPaintedDrum(31, -80, 16),
    ...drawConicalRoof(53, 31, -55, 12, isSnowy),
    ...drawPaintedDrum(23, -105, 16),
    ...drawConicalRoof(44, 23, -80, 11, isSnowy),
    ...drawConicalRoof(35, 2.5, -105, 27, isSnowy),
    fillPath(
      "M-3.6-131l1.6-3q-3.6-7 2-8.5 5.6 1.5 2 8.500l1.6 3Z",
      createRoundShading(GOLD, 0, 3.6),
    ),
    fillRect(createRect(-3.6, -104, 7.2, 11.5), GOLD, 1),
    fillRect(createRect(-2.2, -102.6, 4.4, 8.7), "#1C3C94"),
    strokePath("M0-101.600v7", GOLD, 1.8, { dash: [1.6, 0.9] }),
  ];
}

function drawTerrace(radius: number, topY: number): SceneNode[] {
  const frame = createRect(-radius, topY, 2 * radius, 9);
  const rail = formatPath`M${-radius} ${topY - 1.6}H${radius}`;
  return [
    fillRect(frame, createRoundShading("#DDD6C8", 0, radius)),
    strokePath(formatPath`M${-radius} ${topY + 1.6}H${radius}`, "#7C7888", 1, {
      dash: [1.2, 2.8],
    }),
    strokePath(rail, "#A6A2AC", 3),
    strokePath(
      formatPath`M${-radius} ${topY - 2.8}H${radius}M${-radius} ${topY - 0.3}H${radius}`,
      MARBLE,
      1.1,
    ),
    strokePath(
      formatPath`M${-radius} ${topY - 2.3}H${radius + 1}`,
      MARBLE,
      4.8,
      { dash: [1.1, 2.9] },
    ),
  ];
}

function drawTerraces(): SceneNode[] {
  const stairs = "M-10-25h20l8 25h-36Z";
  return [
    ...drawTerrace(58, -24),
    ...drawTerrace(78, -16),
    ...drawTerrace(98, -8),
    fillPath(stairs, "#E9E3D6"),
    clipNodes(stairs, [
      drawStripes(
        createRect(-18, -25, 36, 25),
        "horizontal",
        "#9A96A2",
        0.5,
        1.6,
      ),
    ]),
    fillPath("M-2.5-25h5l2 25h-9Z", "#CFC8BC"),
    strokePath("M-10-27l-9 26M10-27l9 26", MARBLE, 2),
  ];
}

function drawWatchtower({ x, y }: Point, scale: number): SceneNode {
  return translateNodes(
    createPoint(x, y),
    [
      fillPath(
        "M-7 5l1-15v-2.400h2v1.600h1.400v-1.600h2v1.600h1.400v-1.600h2v1.600H4v-1.600h2V-10l1 15Z",
        createCornerShading("#DDC79C", 2.4, 0.3),
      ),
      ...drawWindows(createRect(-5.5, -8.5, 11, 5), {
        columns: 3,
        shape: "round",
        colour: "#4A3E44",
        litRatio: 1,
        heightRatio: 0.7,
      }),
    ],
    scale,
  );
}

function drawGreatWall(
  route: string,
  width: number,
  towers: Point[],
): SceneNode {
  return markFloodlit([
    translateNodes(createPoint(0, width * 0.45), [
      strokePath(route, "#8E7C6C", width, { join: "round" }),
    ]),
    strokePath(route, "#DDC79C", width * 0.6, { join: "round" }),
    translateNodes(createPoint(0, -width * 0.4), [
      strokePath(route, "#DDC79C", width * 0.4, {
        dash: [width * 0.3, width * 0.25],
      }),
    ]),
    ...towers.map((tower) => drawWatchtower(tower, width / 5)),
  ]);
}

function drawBackdrop({ season, isSnowy }: ArtContext): SceneNode[] {
  const colour = {
    spring: "#84AE6C",
    summer: "#45885A",
    autumn: "#BC7A40",
    winter: "#BCC6D4",
  }[season];
  return [
    ...drawMountainRange(
      [
        [0, 98],
        [40, 88],
        [84, 102],
        [134, 86],
        [186, 70],
        [230, 92],
        [300, 62],
        [340, 78],
        [384, 48],
        [400, 56],
      ],
      { baseY: 150, colour: "#93A9C6", snowLineY: isSnowy ? 88 : undefined },
    ),
    ...drawMountainRange(
      [
        [0, 122],
        [46, 102],
        [92, 124],
        [140, 108],
        [182, 98],
        [240, 130],
      ],
      { baseY: 166, colour: applyHaze(colour, 0.25) },
    ),
    drawGreatWall(
      "M0 124Q26 118 46 103Q66 120 92 125Q118 122 140 109Q162 110 182 99L220 120",
      3.2,
      [
        createPoint(46, 103),
        createPoint(92, 125),
        createPoint(140, 109),
        createPoint(182, 99),
      ],
    ),
    ...drawMountainRange(
      [
        [270, 128],
        [306, 100],
        [338, 72],
        [366, 92],
        [400, 80],
      ],
      { baseY: 166, colour, footHaze: 0.3 },
    ),
    drawGreatWall("M400 82Q384 92 366 93Q350 86 338 74", 3.6, [
      createPoint(378, 91),
    ]),
    drawGreatWall("M338 74Q332 88 318 98T340 116T374 142", 5, [
      createPoint(338, 74),
      createPoint(340, 117),
    ]),
  ];
}

function drawPalaceWall({ isSnowy }: ArtContext): SceneNode[] {
  const style = { tileColour: "#E8A92E", soffitColour: "#1F8C86", isSnowy };
  return [
    fillRect(createRect(0, 153, 400, 13), "#A93428"),
    fillRect(createRect(0, 150, 400, 3.4), isSnowy ? SNOW : "#E0A22E"),
    strokePath("M0 152H400", "#8A5620", 2.6, { dash: [0.5, 1.5] }),
    ...drawTimberWall(createRect(46, 150, 64, 16), 5, PALACE_RED, "#5A2426"),
    drawTiledRoof(
      createPoint(78, 147),
      { eaveHalfWidth: 43, ridgeHalfWidth: 24, height: 14, lift: 4 },
      style,
    ),
    ...drawLanterns(
      [59, 72, 84, 97].map((x) => createPoint(x, 156)),
      2.2,
    ),
  ];
}

function drawSwallowKite(): SceneNode {
  return translateNodes(createPoint(194, 36), [
    strokePath("M0 2Q-8 80-46 134", "#FFFFFF70", 0.25),
    rotateNodes(ORIGIN, 16, [
      fillPath(
        "M-2 0-7 13Q-1 10 0 4 1 10 7 13L2 0ZM0-5Q8-8 13-6q1 6-4 7H-9q-5-1-4-7 5-2 13 1Z",
        "#20243C",
      ),
      fillPath(
        "M3-4q5-2 8-1 0 4-3 4.600H3ZM-3-4q-5-2-8-1 0 4 3 4.600h5ZM-2.4 2v-9q2.4-4 4.8 0v9L0 5Z",
        "#FFF2D8",
      ),
      strokePath(
        "M-7.4-2.600h.01M7.4-2.600h.01M0-6.400h.01M0-1v2",
        "#D8342C",
        2.6,
        ROUND_STROKE,
      ),
    ]),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const court = createRect(0, GROUND_Y, 400, 24);
  return [
    fillRect(
      court,
      createVerticalGradient(
        court,
        context.isSnowy ? [SNOW, "#CCD7EA"] : ["#C4BCB4", "#948E98"],
      ),
    ),
    strokePath("M0 170H400M0 176H400M0 184H400", "#4A445830", 0.4),
    fillPath("M230 166h36l22 24h-80Z", "#F4F0E690"),
    ...drawFigures([146, 204, 210, 282, 300, 306], 177, 11, context),
    markDaylit([drawSwallowKite()]),
    ...drawTree(createPoint(134, 170), 40, FOLIAGE.ginkgo, context),
    ...drawTree(createPoint(342, 182), 44, FOLIAGE.cherry, context),
    drawPrunedPine(createPoint(386, 194), 1.25, context),
    ...drawTree(createPoint(18, 192), 62, FOLIAGE.cherry, context),
    ...(context.season === "winter"
      ? [
          strokePath("M318 178v-52", "#8C2822", 1.2, ROUND_STROKE),
          ...drawLanternString(
            { from: createPoint(318, 127), to: createPoint(400, 120), sag: 9 },
            6,
            3,
          ),
        ]
      : []),
  ];
}

export const beijingFace = defineCity({
  focusX: 268,
  horizonY: 100,
  groundY: GROUND_Y,
  hasSnow: true,
  drawBackdrop: (context) => [
    ...drawBackdrop(context),
    ...drawPalaceWall(context),
  ],
  drawLandmarks: (context) => [
    markFloodlit([
      translateNodes(createPoint(HALL_X, GROUND_Y), [
        ...drawHall(context),
        ...drawTerraces(),
      ]),
    ]),
  ],
  drawForeground,
});
