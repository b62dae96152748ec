/** Seoul: Gwanghwamun and its guards, with N Seoul Tower on Namsan and granite peaks behind. */
import {
  createPoint,
  createRange,
  createRect,
  getRight,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawLightPool } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import { createOpeningPath, createProfilePath } from "./parts/architecture";
import { drawPrunedPine } from "./parts/boughs";
import {
  drawCurtainWall,
  drawSkyline,
  drawStripes,
} from "./parts/curtainWalls";
import { drawTree, FOLIAGE } from "./parts/plants";
import {
  applyHaze,
  createCornerShading,
  createRoundShading,
  shadeColour,
  SNOW,
} from "./parts/shading";
import { drawHills, drawMountainRange } from "./parts/terrain";
import type { RoofShape } from "./parts/tiledRoofs";
import { drawTiledRoof, drawTimberWall } from "./parts/tiledRoofs";
import type { ArtContext } from "./scene/CityArt";
import { defineCity } from "./scene/defineCity";
import { markEmissive, markFloodlit } from "./scene/grading";

const GROUND_Y = 158;
const GATE_X = 244;
const GRANITE = "#E4DAC6";
const DANCHEONG_GREEN = "#2FA088";
const LACQUER_RED = "#A8322A";

function drawSeoulTower(): SceneNode[] {
  const shaft = createProfilePath(0, [
    [2.4, -40],
    [3.2, 0],
  ]);
  return [
    strokePath("M0-54v-26", "#F6F2EC", 1),
    fillPath(
      createProfilePath(0, [
        [0.8, -70],
        [2, -52],
      ]),
      "#F6F2EC",
    ),
    strokePath("M0-55v-25", "#DB4634", 1.7, { dash: [3.4, 3.4] }),
    fillPath(shaft, createRoundShading("#F1EEE8", 0, 3)),
    markEmissive([
      drawLightPool(createPoint(0, -28), 26, "#4FB4FF", 0.35),
      fillPath(
        shaft,
        createVerticalGradient(createRect(0, -40, 0, 40), [
          "#9BE7FF",
          "#3C7BFF",
        ]),
      ),
    ]),
    markFloodlit([
      fillPath(
        createProfilePath(0, [
          [3, -54],
          [5, -53],
          [5, -50],
          [7.6, -49],
          [8, -43],
          [6, -39],
          [3, -36],
        ]),
        createRoundShading("#F1EEE8", 0, 8),
      ),
      strokePath(
        "M-7.6-46.800H7.600M-7.4-43.600H7.400M-5.6-40.400H5.6",
        "#35527A",
        1.4,
      ),
      fillPath("M-11 3v-6h5v-3H8v4h4v5Z", createCornerShading("#E4E0D8", 4)),
    ]),
  ];
}

function drawNamsan({ season }: ArtContext): SceneNode[] {
  const tones = {
    spring: ["#5C9C64", "#F3C2D2", "#8CBC68"],
    summer: ["#2C7450", "#56A060", "#3C8757"],
    autumn: ["#7C7844", "#D2602F", "#DCA038"],
    winter: ["#8498AC", "#E8EEF7", "#B4C2D4"],
  }[season];
  const random = createRandom(3);
  const createCrownPath = (row: number) =>
    createRange(2 + row)
      .map(() => {
        const offset = random(-1, 1);
        return createEllipsePath(
          createPoint(
            338 + offset * (9 + row * 7),
            94 + row * 4.6 + random(-1.5, 1.5),
          ),
          random(3.4, 5),
          3,
        );
      })
      .join("");
  return [
    translateNodes(createPoint(338, 88), drawSeoulTower()),
    drawHills(
      [
        [250, 140],
        [296, 112],
        [336, 78],
        [375, 104],
        [400, 112],
      ],
      GROUND_Y,
      tones[0],
      0.2,
    ),
    ...createRange(10).flatMap((row) =>
      [tones[1], tones[2], shadeColour(tones[0], 0.14)].map((tone) =>
        fillPath(createCrownPath(row), applyHaze(tone, 0.15)),
      ),
    ),
  ];
}

function drawPavilionStorey(
  halfWidth: number,
  eaveY: number,
  wallHeight: number,
  shape: RoofShape,
  isSnowy: boolean,
): SceneNode[] {
  const brackets = formatPath`M${-halfWidth - 3} ${eaveY + 6.5}h${2 * halfWidth + 6}`;
  return [
    ...drawTimberWall(
      createRect(-halfWidth, eaveY + 7, 2 * halfWidth, wallHeight),
      6,
      LACQUER_RED,
      "#2C7A68",
    ),
    strokePath(brackets, "#1F6A62", 3.6),
    strokePath(brackets, "#F0B04A", 1.6, { dash: [1, 4] }),
    strokePath(brackets, "#7FD6C0", 2.6, { dash: [0, 2.4, 1.2, 1.4] }),
    drawTiledRoof(createPoint(0, eaveY), shape, {
      tileColour: "#4B5362",
      soffitColour: DANCHEONG_GREEN,
      ridgeColour: "#F4F0E6",
      isSnowy,
    }),
  ];
}

/** Courses of granite blocks with staggered joints. */
function drawMasonry(frame: Rect): SceneNode[] {
  const joints = createRange(Math.floor(frame.height / 4)).map(
    (index) =>
      formatPath`M${frame.x + 3 + (index % 2) * 4.5} ${frame.y + 2 + index * 4}H${getRight(frame)}`,
  );
  return [
    drawStripes(frame, "horizontal", "#7A705E50", 0.35, 4),
    strokePath(joints.join(""), "#7A705E50", 4, { dash: [0.35, 8.65] }),
  ];
}

function drawGate({ isSnowy }: ArtContext): SceneNode[] {
  const arches = [
    createRect(-43, -22, 17, 22),
    createRect(-10, -26, 20, 26),
    createRect(26, -22, 17, 22),
  ];
  const archPath = arches.map((arch) => createOpeningPath(arch)).join("");
  const base = "M-66 0l3-36H63l3 36Z";
  return [
    ...drawPavilionStorey(
      47,
      -58,
      13,
      {
        eaveHalfWidth: 68,
        ridgeHalfWidth: 42,
        height: 11,
        lift: 7,
        soffitDepth: 5.5,
      },
      isSnowy,
    ),
    ...drawPavilionStorey(
      42,
      -84,
      8,
      {
        eaveHalfWidth: 65,
        ridgeHalfWidth: 34,
        height: 21,
        lift: 8,
        soffitDepth: 5.5,
      },
      isSnowy,
    ),
    strokePath("M-34-106q34 3 68 0", "#F4F0E6", 2.4),
    fillPath("M-37-103v-7l4 1 1 5ZM37-103v-7l-4 1-1 5Z", "#3A4150"),
    strokePath("M-61-93.600l11-1.800M61-93.600l-11-1.8", "#3A4150", 1.8, {
      dash: [1, 1.2],
    }),
    fillRect(createRect(-9, -79, 18, 7), "#1C1C26"),
    strokePath("M-6.6-75.500h14", "#E9C25E", 3.6, { dash: [3.2, 1.8] }),
    fillPath(base, createCornerShading(GRANITE, 55, 0.2)),
    clipNodes(base, drawMasonry(createRect(-66, -36, 132, 36))),
    fillRect(createRect(-63, -41, 126, 5), "#B7AA98"),
    strokePath("M-61-38.600H62", "#6A5C58", 1.8, { dash: [2, 3] }),
    strokePath("M-64-41.200H64M-64-35.600H64", isSnowy ? SNOW : "#F4ECDC", 1),
    strokePath(archPath, "#F6EFDF", 4),
    fillPath(archPath, "#33283A"),
    fillPath(
      "M-41 0v-15h4V0ZM-32 0v-15h4V0ZM-8 0v-18h4.500V0ZM3.5 0v-18H8V0ZM28 0v-15h4V0ZM37 0v-15h4V0Z",
      LACQUER_RED,
    ),
    markEmissive([fillPath(archPath, "#FFB65090")]),
  ];
}

function drawPalaceWall({ isSnowy }: ArtContext): SceneNode[] {
  const wall = createRect(0, 140, 400, 18);
  return [
    fillRect(wall, "#CFC3AE"),
    ...drawMasonry(wall),
    fillRect(createRect(0, 140, 400, 3), "#4A2E3070"),
    fillRect(createRect(0, 135.5, 400, 5), isSnowy ? SNOW : "#5B6474"),
    strokePath("M0 138.600H400", "#343B4A", 3.4, { dash: [0.6, 1.5] }),
    strokePath("M0 135.400H400", "#ECE8DE", 0.9),
  ];
}

function drawBackdrop(context: ArtContext): SceneNode[] {
  return [
    ...drawMountainRange(
      [
        [0, 100],
        [30, 86],
        [58, 100],
        [92, 84],
        [128, 102],
        [184, 72],
        [214, 92],
        [262, 84],
        [330, 122],
        [400, 126],
      ],
      {
        baseY: 150,
        colour: "#A9B6C0",
        snowLineY: context.isSnowy ? 100 : undefined,
      },
    ),
    drawHills(
      [
        [0, 116],
        [50, 104],
        [110, 122],
        [170, 102],
        [260, 130],
      ],
      150,
      applyHaze(
        context.isSnowy ? "#9FB2C0" : FOLIAGE.evergreen[context.season],
        0.4,
      ),
    ),
    ...drawCurtainWall(createRect(380, 62, 13, 80), {
      colour: "#B4CCE0",
      outline: "M380 142q0-52 4.5-80l2 7 2-7q4.5 28 4.5 80Z",
    }),
    ...drawSkyline(createRect(0, 110, 184, 32), "#BCC8D6", 11),
    ...drawTree(createPoint(152, 150), 46, FOLIAGE.cherry, context),
  ];
}

function drawGuard(
  x: number,
  robeColour: Colour,
  flagColour: Colour,
): SceneNode {
  return translateNodes(createPoint(x, 170), [
    strokePath("M4 0v-30", "#4A3028", 0.5),
    fillPath("M4-30h9l-2 2 2 2-2 2 2 2H4Z", flagColour),
    fillPath(
      "M-1.6 0v-3h3.200v3ZM-3.4-14.200h6.800l-2-.9q-1.4-3-2.8 0Z",
      "#22202A",
    ),
    fillPath("M-3.2-2l1-9.500q2.2-1.6 4.4 0l1 9.500Z", robeColour),
    fillCircle(createPoint(0, -13.1), 1.1, "#E5B98E"),
    strokePath("M-2.4-8h4.8", "#F0C850", 0.8),
  ]);
}

function drawHanbokFigure(base: Point, skirtColour: Colour): SceneNode {
  return translateNodes(base, [
    fillPath(
      "M-2-13Q-7-6-6.5 0q6.5 2 13 0Q7-6 2-13Z",
      createCornerShading(skirtColour, 2, 0.18),
    ),
    fillPath("M-4.6-11.500Q-3-17 0-16.500T4.6-11.500L2-12.800h-4Z", "#FFF6E0"),
    fillCircle(createPoint(0, -18), 1.7, "#221E28"),
  ]);
}

function drawForeground(context: ArtContext): SceneNode[] {
  const plaza = createRect(0, GROUND_Y, 400, 32);
  const joints = createRange(21)
    .map(
      (index) =>
        formatPath`M${GATE_X + (index - 13) * 20} ${GROUND_Y}l${(index - 13) * 22} 32`,
    )
    .join("");
  return [
    clipNodes("M0 130H180.300L178 158H0ZM307.7 130H400v28H310Z", [
      markFloodlit(drawPalaceWall(context)),
    ]),
    fillRect(
      plaza,
      createVerticalGradient(
        plaza,
        context.isSnowy ? [SNOW, "#CCD7EA"] : ["#D8CBB2", "#AFA294"],
      ),
    ),
    strokePath(`${joints}M0 162H400M0 169H400M0 179H400`, "#6A5E5830", 0.5),
    fillPath("M232 158h24l22 32h-68Z", "#FFF8E860"),
    markEmissive([
      translateNodes(
        createPoint(GATE_X, 162),
        [drawLightPool(ORIGIN, 90, "#FFC070", 0.4)],
        1,
        0.25,
      ),
    ]),
    drawGuard(188, "#2A56A8", "#F0C030"),
    drawGuard(224, "#CF3030", "#2A56A8"),
    drawGuard(260, "#CF3030", "#F4F0E6"),
    drawGuard(296, "#2A56A8", "#CF3030"),
    drawHanbokFigure(createPoint(132, 182), "#E8608C"),
    drawHanbokFigure(createPoint(146, 180), "#58B4C8"),
    ...drawTree(createPoint(344, 180), 46, FOLIAGE.ginkgo, context),
    ...drawTree(createPoint(388, 194), 56, FOLIAGE.cherry, context),
    ...drawTree(createPoint(84, 176), 62, FOLIAGE.ginkgo, context),
    drawPrunedPine(createPoint(28, 192), 1.6, context),
  ];
}

export const seoulFace = defineCity({
  focusX: 266,
  horizonY: 112,
  groundY: GROUND_Y,
  hasSnow: true,
  drawBackdrop,
  drawLandmarks: (context) => [
    ...drawNamsan(context),
    markFloodlit([
      translateNodes(createPoint(GATE_X, GROUND_Y), drawGate(context)),
    ]),
  ],
  drawForeground,
});
