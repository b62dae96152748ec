/** Candle: a beeswax pillar in a brass chamberstick, which burns down to the date. */
import {
  drawFitted,
  getFittedRect,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_SECONDARY_COLOUR } from "../composition/pageVariants";
import { BLACK, WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  interpolate,
  offsetPoint,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawMatteGround } from "../primitives/grounds";
import {
  createGlow,
  createShadow,
  drawLightPool,
  drawSoftShape,
} from "../primitives/lighting";
import { createTurnedGradient, METALS } from "../primitives/metals";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createEllipsePath, formatPath } from "../primitives/paths";
import type { Point, Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import {
  layOutBesideUprightArt,
  splitBesideUprightArt,
} from "./parts/readoutLayout";

const CANDLE_SIZE = { width: 96, height: 170 };
const SOCKET_Y = 142;
const FLAME =
  "M0-30C2-20 7.5-14 7.5-6.5 7.5-1 4 2 0 2S-7.5-1-7.5-6.5C-7.5-15-2-19 0-30Z";

function getWaxTopY(progress: number): number {
  return interpolate(40, SOCKET_Y - 12, progress ** 1.2);
}

function drawWax(topY: number, isLit: boolean): SceneNode[] {
  const body = createRect(28, topY, 32, SOCKET_Y - topY + 2);
  const reach = Math.min(1, body.height / 44);
  const drips = formatPath`M27 ${topY}V${topY + 16 * reach}a2.2 2.2 0 0 0 4.4 0V${topY + 8 * reach}a2 2 0 0 1 4 0V${topY + 32 * reach}a2.6 2.6 0 0 0 5.2 0V${topY + 9 * reach}q3-5 7-2t5.4 0V${topY + 20 * reach}a2.2 2.2 0 0 0 4.4 0V${topY + 7 * reach}q3.6 0 3.6-3V${topY}Z`;
  const rings = createRange(9)
    .map((index) => 52 + index * 10)
    .filter((y) => y > topY + 6)
    .map((y) => formatPath`M46 ${y + 1.6}q8 0 14-1.6`)
    .join("");
  return [
    fillRect(
      body,
      createHorizontalGradient(body, [
        "#C79C5C",
        [0.28, "#F3DCA8"],
        [0.6, "#DDB877"],
        "#8A6031",
      ]),
    ),
    fillRect(
      body,
      createVerticalGradient(body, [
        isLit ? "#FFC15ECC" : "#FFC15E00",
        [0.4, "#FFC15E00"],
        [0.4, "#2A120000"],
        "#2A120055",
      ]),
    ),
    strokePath(rings, "#8E2418", 0.9),
    fillPath(
      drips,
      createHorizontalGradient(body, ["#F3D08E", [0.3, "#FFF0C4"], "#D9A55B"]),
      [createShadow("#6B3A0E70", 1.4, 0.3, 0.9)],
    ),
    fillPath(createEllipsePath(createPoint(44, topY), 17, 3.6), "#FFEEC0"),
    fillPath(
      createEllipsePath(createPoint(44, topY + 0.2), 13, 2.3),
      isLit ? "#FFC861" : "#D9B676",
    ),
    strokePath(
      formatPath`M44 ${topY}q-.4-5 1.4-8`,
      "#2A1608",
      1.3,
      ROUND_STROKE,
    ),
  ];
}

function drawFlame(base: Point): SceneNode {
  const box = createRect(-8, -30, 16, 32);
  return translateNodes(base, [
    fillPath(
      FLAME,
      createVerticalGradient(box, [
        "#FF9A2E",
        [0.4, "#FFD56B"],
        [0.8, "#FFB13B"],
        "#5A6CFFA0",
      ]),
      createGlow("#FF9A2E", 12),
    ),
    translateNodes(createPoint(0, -4), [fillPath(FLAME, "#FFFDF0")], 0.62),
    fillPath(createEllipsePath(createPoint(0.4, -2), 2.2, 3.6), "#B4531E90"),
  ]);
}

function drawChamberstick(): SceneNode[] {
  const brass = (x: number, width: number) =>
    createHorizontalGradient(createRect(x, 0, width, 1), [
      "#6B4A17",
      [0.25, "#FBE5A0"],
      [0.5, "#C08F36"],
      [0.8, "#4F340D"],
      "#8A6424",
    ]);
  return [
    drawSoftShape(createEllipsePath(createPoint(46, 166), 42, 4), BLACK, 5),
    strokeCircle(
      createPoint(83, 149),
      8.5,
      createTurnedGradient(createPoint(83, 149), METALS.brass),
      3,
    ),
    fillPath("M4 158Q10 168 44 168T84 158Z", brass(4, 80)),
    fillPath(createEllipsePath(createPoint(44, 158), 40, 5.5), "#E9C976"),
    fillPath(
      createEllipsePath(createPoint(44, 158), 37.5, 4.3),
      createVerticalGradient(createRect(0, 153, 1, 10), ["#4F340D", "#B98A34"]),
    ),
    fillPath(
      "M26 142H62Q61 150 52 152L51 155Q58 157 58 159 44 163 30 159 30 157 37 155L36 152Q27 150 26 142Z",
      brass(26, 36),
    ),
    fillRect(createRect(23, 140, 42, 4), brass(23, 42), 2),
  ];
}

function drawCandle(progress: number, isLit: boolean): SceneNode[] {
  const topY = getWaxTopY(progress);
  const flameBase = createPoint(44.5, topY - 5);
  const smoke = formatPath`M45.5 ${topY - 9}c-8-12 10-16 2-30s-14-14-2-30 2-18 4-24`;
  return [
    drawLightPool(
      offsetPoint(flameBase, 0, -10),
      150,
      "#D9661A",
      isLit ? 0.5 : 0.14,
    ),
    ...(isLit
      ? [drawLightPool(offsetPoint(flameBase, 0, -12), 44, "#FFC15E", 0.6)]
      : []),
    ...drawWax(topY, isLit),
    ...drawChamberstick(),
    ...(isLit ? [drawFlame(flameBase)] : []),
    ...(progress === 1 && !isLit
      ? [
          strokePath(
            smoke,
            createVerticalGradient(createRect(0, topY - 94, 1, 85), [
              "#E8DDD000",
              "#E8DDD0B0",
            ]),
            1.4,
            { cap: "round", shadows: createGlow("#E8DDD0", 4, 0.3) },
          ),
        ]
      : []),
  ];
}

function drawDarkRoom(bounds: Rect, tableY: number): SceneNode[] {
  const table = trimRect(bounds, tableY - bounds.y);
  return [
    ...drawMatteGround(bounds, "#22120E", "#0C0607", 0.5),
    fillRect(
      table,
      createVerticalGradient(getTopStrip(table, 34), ["#3A1E10", "#120907"]),
    ),
  ];
}

function drawPage({ frame, art, progress, state }: GoalPage): SceneNode[] {
  const box = getFittedRect(
    trimRect(art, 5, 0, 9, 8),
    CANDLE_SIZE.width,
    CANDLE_SIZE.height,
    1,
  );
  return [
    ...drawDarkRoom(frame, getBottom(box) - box.height * 0.08),
    drawFitted(
      box,
      CANDLE_SIZE.width,
      CANDLE_SIZE.height,
      drawCandle(progress, state === "active" || state === "today"),
    ),
  ];
}

export const candleFace = defineGoalFace({
  background: "#190D0B",
  getRegions: splitBesideUprightArt,
  getReadoutFrames: layOutBesideUprightArt,
  getReadoutStyle: () => ({
    valueFont: "BodoniModa-ExtraBold",
    textFont: "EBGaramond-MediumItalic",
    textScale: 1.2,
    ink: "#FFEFD2",
    accent: "#FFC775",
  }),
  drawPage,
  drawEmblem: ({ progress, state }) => {
    const topY = interpolate(23, 46, progress);
    return [
      fillRect(createRect(23, topY, 14, 52 - topY), LOCK_SECONDARY_COLOUR, 1.5),
      strokePath(
        formatPath`M10 53q20 9 40 0ZM30 ${topY}v-4M49 52a4.5 4.5 0 1 1 3 1.5`,
        WHITE,
        2,
        ROUND_STROKE,
      ),
      ...(state === "done"
        ? []
        : [
            translateNodes(
              createPoint(30, topY - 5),
              [fillPath(FLAME, WHITE)],
              0.6,
            ),
          ]),
    ];
  },
  drawWallpaper: (bounds) => [
    ...drawDarkRoom(bounds, 368),
    translateNodes(createPoint(104, 232), drawCandle(0.45, true), 0.88),
    translateNodes(createPoint(16, 190), drawCandle(0.1, true), 1.2),
  ],
});
