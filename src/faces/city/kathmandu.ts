/** Kathmandu: the stupa of Boudhanath under its prayer flags, among Newar brick houses, with the Himalaya behind. */
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import type { Colour, SceneNode } from "../scene";
import {
  createDomePath,
  createProfilePath,
  drawWindows,
} from "./parts/architecture";
import { drawStripes } from "./parts/curtainWalls";
import { drawBirds, drawFigures } from "./parts/figures";
import type { Cord } from "./parts/lanterns";
import { createCordPath, getCordPoint } from "./parts/lanterns";
import type { Foliage } from "./parts/plants";
import { drawTree } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
} from "./parts/shading";
import { drawHills, drawMountainRange } from "./parts/terrain";
import { drawTimberWall } from "./parts/tiledRoofs";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 168;
const STUPA_X = 272;
const GOLD = "#EEB634";
const WHITEWASH = "#FBF8F0";
const FLAG_COLOURS = ["#2468D0", "#FBF8F0", "#E03430", "#2C9C54", "#F8CC28"];
/** Jacaranda blossom, monsoon green and autumn gold. */
const TREE_FOLIAGE: Foliage = {
  spring: "#A484E0",
  summer: "#3F9450",
  autumn: "#EEA028",
  winter: null,
};

function drawEyes(): SceneNode[] {
  const drawEye = (side: number) =>
    translateNodes(
      ORIGIN,
      [
        fillPath("M2.4 0Q6-3.6 9-2.200T13.4-2Q11 2 7 1.200T2.4 0Z", WHITE),
        fillCircle(createPoint(7.4, -0.7), 1.8, "#1C48A0"),
        strokePath("M2.4 0Q6-3.6 9-2.200T13.4-2", "#1A1830", 0.9, ROUND_STROKE),
        strokePath("M2.4 0Q9 3.4 13.4-2", "#B82C28", 0.4),
        strokePath("M2.4-4Q7-8 13.4-5", "#1A2860", 1, ROUND_STROKE),
      ],
      side,
    );
  return [
    drawEye(1),
    drawEye(-1),
    strokePath(
      "M-1 3.400q-1-2 1-2t1.4 2-1.4 2 0 2.6",
      "#B82C28",
      0.8,
      ROUND_STROKE,
    ),
    fillCircle(createPoint(0, -5), 0.9, "#B82C28"),
  ];
}

function drawSpire(): SceneNode[] {
  const steps = createRange(13).map((index) =>
    createRect(-5 - index * 0.85, -137 + index * 2.6, 10 + index * 1.7, 2.7),
  );
  return [
    fillPath(
      steps.map((step) => createRectPath(step)).join(""),
      createCornerShading(GOLD, 4, 0.24),
    ),
    strokePath(
      steps
        .map(({ x, y, width }) => formatPath`M${x} ${y + 2.3}h${width}`)
        .join(""),
      "#8C5418",
      0.6,
    ),
    fillPath(
      "M0-161l1.2 5q3 3 1 5L8-147H-8l5.8-4q-2-2 1-5Z",
      createRoundShading(GOLD, 0, 6),
    ),
    strokePath("M-5-142v6M0-142v6M5-142v6", "#8C5418", 0.8),
    fillRect(createRect(-9, -147, 18, 3), createRoundShading(GOLD, 0, 9)),
    fillRect(createRect(-9, -144, 18, 4.4), "#D03430"),
    strokePath("M-9-140h18", "#F8CC28", 1.4, { dash: [1.4, 0.5] }),
    fillRect(
      createRect(-16, -103, 32, 23),
      createCornerShading("#F4C850", 14, 0.24),
    ),
    translateNodes(createPoint(0, -89.5), drawEyes(), 1.08),
    fillRect(createRect(-18, -104, 36, 5.6), "#D03430"),
    strokePath("M-18-103.600h36", "#2468D0", 1.2),
    strokePath("M-18-102.200h36", "#F8CC28", 1),
    strokePath("M-18-99.600h36", "#8C1C24", 2.4, { dash: [0.4, 1.4] }),
  ];
}

function drawStupa(): SceneNode[] {
  const dome = "M-62-34C-60-66-32-81 0-81S60-66 62-34Z";
  const petals = createRange(8)
    .map((index) => {
      const getX = (offset: number, radius: number) =>
        radius * Math.sin((index + offset - 4) * 0.36);
      return formatPath`M${getX(0, 40)} ${-76 + Math.abs(index - 4) ** 2 * 0.5}Q${getX(0.5, 72)} -38 ${getX(1, 40)} ${-76 + Math.abs(index - 3) ** 2 * 0.5}`;
    })
    .join("");
  const drawPlinth = (halfWidth: number, y: number) => [
    fillRect(
      createRect(-halfWidth, y, 2 * halfWidth, 10),
      createCornerShading("#F0EADC", halfWidth * 0.62, 0.2),
    ),
    strokePath(
      formatPath`M${-halfWidth} ${y + 1.6}h${2 * halfWidth}M${-halfWidth * 0.62} ${y}v10M${halfWidth * 0.3} ${y}v10M${-halfWidth * 0.3} ${y}v10`,
      "#5C609040",
      1,
    ),
    strokePath(
      formatPath`M${-halfWidth - 1} ${y}h${2 * halfWidth + 2}`,
      "#E8B048",
      1,
    ),
  ];
  return [
    fillPath(dome, WHITEWASH),
    clipNodes(dome, [
      strokePath(petals, "#F0B030B0", 1.2),
      fillPath("M14-82Q44-62 38-34h30v-48Z", "#3C488C24"),
      fillPath("M16-82Q56-62 52-34h30v-48Z", "#3C488C20"),
    ]),
    fillRect(
      createRect(-64, -36, 128, 7),
      createRoundShading("#F0EADC", 0, 64),
    ),
    strokePath("M-62-32.400H63", "#9C3C30", 3, { dash: [1.8, 1.8] }),
    ...drawSpire(),
    ...drawPlinth(72, -29),
    ...drawPlinth(84, -20),
    ...drawPlinth(96, -10),
    fillPath("M-6-29H6L11 0h-22Z", "#C8C0B8"),
    strokePath("M0-29V0", "#7C7888", 12, { dash: [0.5, 1.5] }),
    strokePath("M-6-29-11 0M6-29 11 0", WHITEWASH, 2),
    ...[-78, 78].flatMap((x) => [
      fillPath(
        createDomePath(createPoint(x, -20), 6, 8),
        createRoundShading(WHITEWASH, x, 6),
      ),
      fillPath(
        createProfilePath(x, [
          [0, -41],
          [2.2, -31],
          [2.2, -27],
        ]),
        GOLD,
      ),
    ]),
  ];
}

function drawPrayerFlags(cords: Cord[]): SceneNode[] {
  const flagCount = 25;
  const createFlagPath = (cord: Cord, index: number) => {
    const [start, end] = [index, index + 0.8].map((position) =>
      getCordPoint(cord, position / flagCount),
    );
    const drop = 1.8 + (3.4 * index) / flagCount;
    // Flags swing towards the stupa, so that those on steep cords keep their width.
    const swing = Math.sign(start.x - end.x) * drop * 0.6;
    return createPolygonPath([
      start,
      end,
      offsetPoint(end, swing, drop * 0.8),
      offsetPoint(start, swing, drop * 0.8),
    ]);
  };
  return [
    strokePath(cords.map(createCordPath).join(""), "#F4EEE0", 0.25),
    ...FLAG_COLOURS.map((colour, colourIndex) =>
      fillPath(
        cords
          .flatMap((cord) =>
            createRange(flagCount / 5).map((index) =>
              createFlagPath(cord, index * 5 + colourIndex),
            ),
          )
          .join(""),
        colour,
      ),
    ),
  ];
}

function drawNewarHouse(
  x: number,
  top: number,
  width: number,
  colour: Colour,
): SceneNode[] {
  const storeyCount = Math.floor((GROUND_Y - top) / 11);
  return [
    fillRect(
      createRect(x, top, width, GROUND_Y - top),
      createCornerShading(colour, x + width * 0.8, 0.22),
    ),
    drawStripes(
      createRect(x, top + 2, width, GROUND_Y - top - 2),
      "horizontal",
      "#4A282470",
      1,
      11,
    ),
    ...drawWindows(
      createRect(x + 1, top + 3, width * 0.8 - 1, storeyCount * 11),
      {
        columns: 3,
        rows: storeyCount,
        colour: "#3E2624",
        widthRatio: 0.6,
        heightRatio: 0.5,
      },
    ),
    drawStripes(
      createRect(x + 1, top + 3, width * 0.8 - 1, storeyCount * 11),
      "vertical",
      colour,
      0.35,
      1.3,
    ),
    fillPath(
      formatPath`M${x} ${top + 15}l2-3h${width * 0.8 - 4}l2 3Z`,
      "#5A3028",
    ),
    fillRect(
      createRect(x + 2, GROUND_Y - 11, width * 0.8 - 4, 3),
      FLAG_COLOURS[x % 5],
    ),
    fillPath(formatPath`M${x - 3} ${top + 1}l6-7h${width - 6}l6 7Z`, "#8C4A34"),
    strokePath(formatPath`M${x - 3} ${top + 1.4}h${width + 6}`, "#3E2624", 1),
  ];
}

function drawPagoda(): SceneNode[] {
  return [
    fillPath(
      "M-26 0v-4h4v-4h4v-4h36v4h4v4h4v4Z",
      createCornerShading("#B86848", 12),
    ),
    ...[
      [13, -28],
      [10, -45],
      [7, -60],
    ].flatMap(([halfWidth, y], index) => {
      const reach = halfWidth * 1.5 + 8;
      return [
        ...drawTimberWall(
          createRect(-halfWidth, y, 2 * halfWidth, index === 0 ? 16 : 10),
          3,
          "#9C4830",
          "#3E2624",
        ),
        strokePath(
          formatPath`M${-halfWidth} ${y + 8}L${3 - reach} ${y}M${halfWidth} ${y + 8}L${reach - 3} ${y}`,
          "#3E2624",
          0.9,
        ),
        fillPath(
          createProfilePath(0, [
            [index === 2 ? 1 : halfWidth - 3, y - 9],
            [reach, y],
          ]),
          createCornerShading(index === 2 ? GOLD : "#7C4836", halfWidth * 0.6),
        ),
        strokePath(
          formatPath`M${-reach} ${y + 0.8}h${2 * reach}`,
          "#D83030",
          1.8,
        ),
      ];
    }),
    fillPath("M0-78l2.6 9h-5.200Z", GOLD),
  ];
}

function drawBackdrop({ season }: ArtContext): SceneNode[] {
  const snowLineY = { spring: 84, summer: 72, autumn: 80, winter: 92 }[season];
  const hillColour = {
    spring: "#7CA468",
    summer: "#3C8C58",
    autumn: "#A89C4C",
    winter: "#8C9088",
  }[season];
  return [
    ...drawMountainRange(
      [
        [0, 96],
        [26, 83],
        [52, 100],
        [72, 92],
        [100, 81],
        [124, 96],
        [146, 82],
        [190, 104],
      ],
      { baseY: 140, colour: "#8498C4", snowLineY: snowLineY + 18 },
    ),
    ...drawMountainRange(
      [
        [120, 134],
        [150, 102],
        [170, 72],
        [180, 68],
        [198, 42],
        [216, 62],
        [230, 56],
        [270, 82],
        [314, 54],
        [328, 60],
        [350, 32],
        [378, 62],
        [390, 52],
        [400, 58],
      ],
      { baseY: 140, colour: "#566CA4", snowLineY, roughness: 1.6 },
    ),
    drawHills(
      [
        [0, 118],
        [50, 106],
        [120, 122],
        [190, 104],
        [280, 126],
        [360, 100],
        [400, 110],
      ],
      GROUND_Y,
      applyHaze(hillColour, 0.25),
    ),
    ...[
      [128, 134, 26],
      [156, 126, 24],
      [182, 132, 26],
      [338, 128, 26],
      [368, 120, 32],
    ].flatMap(([x, top, width], index) =>
      drawNewarHouse(
        x,
        top,
        width,
        ["#C87850", "#E8C888", "#B85C44"][index % 3],
      ),
    ),
    ...drawNewarHouse(0, 120, 30, "#B85C44"),
    ...drawNewarHouse(32, 130, 28, "#E0B078"),
    ...drawNewarHouse(100, 140, 28, "#B85C44"),
  ];
}

function drawMonk(x: number, y: number): SceneNode {
  return translateNodes(createPoint(x, y), [
    fillPath("M-2.6 0l.4-10.500q2.2-2 4.4 0L2.8 0Z", "#8C1E2C"),
    strokePath("M-1.8-10.4 2-6", "#F4A428", 1.3),
    fillCircle(createPoint(0, -12.8), 1.5, "#6A4028"),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const square = createRect(0, GROUND_Y, 400, 22);
  const cords = [
    [134, 128, 18],
    [164, 140, 12],
    [194, 142, 4],
    [350, 142, 4],
    [384, 140, 12],
    [404, 104, 14],
  ].map(([x, y, sag]) => ({
    from: createPoint(STUPA_X + Math.sign(x - STUPA_X) * 8, 28),
    to: createPoint(x, y),
    sag,
  }));
  return [
    fillRect(square, createVerticalGradient(square, ["#C89878", "#946860"])),
    strokePath("M0 172H400M0 177H400M0 184H400", "#4A282430", 0.5),
    markFloodlit([translateNodes(createPoint(80, 172), drawPagoda(), 1.1)]),
    markFloodlit(drawPrayerFlags(cords)),
    markEmissive([
      strokePath(
        "M176 157.400H368M188 147.400H356M200 138.400H344",
        "#FFC050",
        1.3,
        { cap: "round", dash: [0.01, 3.6] },
      ),
    ]),
    ...drawTree(createPoint(362, 182), 64, TREE_FOLIAGE, context),
    ...drawTree(createPoint(16, 192), 54, TREE_FOLIAGE, context),
    drawMonk(206, 182),
    drawMonk(215, 183),
    drawMonk(300, 181),
    drawMonk(146, 184),
    ...drawFigures([122, 244, 318], 181, 13, context),
    drawBirds(createRect(172, 22, 56, 18), 5, "#F4F0E8"),
  ];
}

export const kathmanduFace = defineCity({
  focusX: STUPA_X,
  horizonY: 86,
  groundY: GROUND_Y,
  drawBackdrop,
  drawLandmarks: () => [
    markFloodlit([translateNodes(createPoint(STUPA_X, GROUND_Y), drawStupa())]),
  ],
  drawForeground,
});
