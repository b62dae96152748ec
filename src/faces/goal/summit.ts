/** Summit: a climber follows a switchback trail to the flag on a peak at dawn. */
import { splitPage } from "../composition/page";
import {
  drawFitted,
  getBand,
  getLeftStrip,
  getTopStrip,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  interpolate,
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
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createLinePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";

const INK = "#FFFFFF";
const MOUNTAIN_SIZE = { width: 200, height: 150 };
const MASSIF =
  "M-70 170L-24 128-8 118 8 122 30 92 44 84 52 88 72 54 84 46 100 22 112 40 120 44 136 72 146 68 166 100 180 106 206 132 270 170Z";
const SHADED_FACE =
  "M100 22L104 48 96 62 112 84 104 104 126 128 118 170H270L206 132 180 106 166 100 146 68 136 72 120 44 112 40Z";
const SNOW =
  "M40 0H170V70L141 80 134 90 127 72 121 84 112 70 104 82 95 70 86 86 80 70 70 80 62 76 40 84Z";
const GULLIES =
  "M44 84L50 108 40 126 56 112 52 88ZM72 54L76 76 66 100 82 78 80 60ZM8 122L14 146 22 128ZM84 98L76 126 88 150 86 124Z";
const TRAIL = [
  [34, 142],
  [104, 124],
  [58, 106],
  [112, 88],
  [78, 68],
  [103, 52],
  [92, 40],
  [98, 27],
];

/** Returns the trail's corners up to `progress`, and the climber's position last. */
function listWalkedPoints(progress: number): Point[] {
  const points = TRAIL.map(([x, y]) => createPoint(x, y));
  const distance = progress * (points.length - 1);
  const index = Math.min(points.length - 2, Math.floor(distance));
  const [from, to] = points.slice(index);
  return [
    ...points.slice(0, index + 1),
    createPoint(
      interpolate(from.x, to.x, distance - index),
      interpolate(from.y, to.y, distance - index),
    ),
  ];
}

function drawClimber(walkedPoints: Point[], isCheering: boolean): SceneNode {
  const direction = walkedPoints.length % 2 === 0 ? 1 : -1;
  return translateNodes(
    walkedPoints[walkedPoints.length - 1],
    [
      strokePath(
        "M-.5-6L-2.6 0M-.5-6L2.6-4.4 3-1",
        "#171A33",
        1.9,
        ROUND_STROKE,
      ),
      fillRect(createRect(-4.8, -12.5, 4.2, 6.5), "#FFD23F", 1.6),
      strokePath("M-.4-6.5L.8-11", "#E3342A", 3.6, ROUND_STROKE),
      strokePath(
        isCheering ? "M1-11L4.5-16M0-11L-3-16" : "M1-10.5L4.8-8.5",
        "#E3342A",
        1.4,
        ROUND_STROKE,
      ),
      ...(isCheering ? [] : [strokePath("M5-9.5L6.4-1", "#171A33", 0.6)]),
      fillCircle(createPoint(1.5, -14.3), 1.8, "#F7C9A2"),
      fillPath("M-.6-14.5a2.1 2.1 0 0 1 4.2 0Z", "#171A33"),
    ],
    direction * 1.15,
  );
}

function drawPines(
  bounds: Rect,
  footY: number,
  height: number,
  colour: Colour,
  seed: number,
): SceneNode {
  const random = createRandom(seed);
  const trees = createRange(Math.ceil(bounds.width / (height * 0.32)) + 1).map(
    (index) => {
      const unit = (height * random(0.5, 1)) / 9;
      return formatPath`M${bounds.x + index * height * 0.32} ${footY - 9 * unit}l${1.4 * unit} ${3.4 * unit}h${-0.6 * unit}l${1.4 * unit} ${3 * unit}h${-0.7 * unit}l${1.6 * unit} ${3 * unit}h${-6.2 * unit}l${1.6 * unit} ${-3 * unit}h${-0.7 * unit}l${1.4 * unit} ${-3 * unit}h${-0.6 * unit}Z`;
    },
  );
  return fillPath(
    trees.join("") + createRectPath(trimRect(bounds, footY - bounds.y, 0, -4)),
    colour,
  );
}

function drawMountain(progress: number, hasClimber: boolean): SceneNode[] {
  const box = createRect(0, 20, 200, 135);
  const walkedPoints = listWalkedPoints(progress);
  return [
    drawLightPool(createPoint(26, 96), 110, "#FFD9A0", 0.75),
    fillCircle(createPoint(26, 84), 15, "#FFF3CF"),
    fillPath(
      "M-260 150L-200 120-160 132-110 108-76 122-40 100-16 110 20 98 150 112 196 92 226 112 262 104 320 128 380 116 460 150V170H-260Z",
      createVerticalGradient(box, [[0.5, "#A57FAE"], "#5C5C9C"]),
    ),
    clipNodes(MASSIF, [
      fillPath(
        MASSIF,
        createVerticalGradient(box, ["#D99A94", [0.55, "#8E6F9E"], "#474C8A"]),
      ),
      fillPath(
        SNOW,
        createVerticalGradient(box, ["#FFF8EE", [0.5, "#FBD9D2"]]),
      ),
      fillPath(GULLIES, "#3A3A7A40"),
      fillPath(SHADED_FACE, "#252F7A8C"),
      fillPath(
        "M146 68L140 100 154 126 150 96ZM120 44L122 66 130 80 126 60ZM180 106L174 132 188 150Z",
        "#141A4F40",
      ),
    ]),
    strokePath(createLinePath(...listWalkedPoints(1)), "#2A2A60B0", 0.9, {
      ...ROUND_STROKE,
      dash: [1.6, 2.4],
    }),
    strokePath(createLinePath(...walkedPoints), "#7A2E1E80", 2.6, ROUND_STROKE),
    strokePath(createLinePath(...walkedPoints), "#FFD23F", 1.5, ROUND_STROKE),
    strokePath("M100.5 23V3", "#FFF6E6", 1, ROUND_STROKE),
    fillPath(
      "M101 3C106 1 110 6 117 4L114 9 117 13C110 15 106 10 101 12Z",
      "#F2402F",
    ),
    ...(hasClimber ? [drawClimber(walkedPoints, progress === 1)] : []),
  ];
}

function drawScenery(
  bounds: Rect,
  mountain: Rect,
  progress: number,
  hasClimber: boolean,
): SceneNode[] {
  const footY = getBottom(mountain);
  const sky = getTopStrip(bounds, footY - bounds.y);
  return [
    fillRect(
      bounds,
      createVerticalGradient(sky, [
        "#1F2C69",
        [0.45, "#5A4F9A"],
        [0.75, "#E08F94"],
        "#FFC48F",
      ]),
    ),
    drawSpeckles(getBand(sky, 0, 0.35), {
      colour: "#FFFFFF99",
      count: 40,
      width: 0.7,
      seed: 3,
    }),
    drawFitted(
      mountain,
      MOUNTAIN_SIZE.width,
      MOUNTAIN_SIZE.height,
      drawMountain(progress, hasClimber),
      1,
    ),
    drawPines(bounds, footY - 3, 9, "#2B3470", 2),
    drawPines(bounds, footY + 3, 13, "#141B45", 5),
  ];
}

function drawPage({
  frame,
  art,
  layout,
  progress,
  state,
}: GoalPage): SceneNode[] {
  const isWide = layout === "wide";
  const veil = trimRect(frame, 0, 0, 0, art.width - 60);
  return [
    ...drawScenery(
      frame,
      isWide ? trimRect(art, 8, -20, 4, -14) : trimRect(art, 5, -34, 3, -34),
      progress,
      state !== "unset",
    ),
    ...(isWide
      ? [
          fillRect(
            veil,
            createHorizontalGradient(getLeftStrip(veil, 90), [
              "#141B4500",
              "#141B4560",
              "#141B45C8",
            ]),
          ),
        ]
      : []),
  ];
}

export const summitFace = defineGoalFace({
  background: "#141B45",
  getRegions: (page) =>
    splitPage(page, { small: 0.6, wide: 0.56, large: 0.66, tall: 0.56 }),
  getReadoutStyle: () => ({
    valueFont: "Jost-Bold",
    textFont: "Jost-Medium",
    ink: INK,
    accent: "#FFD98A",
  }),
  drawPage,
  drawEmblem: ({ progress }) => [
    fillPath("M1 56L19 28 24 33 33 16 59 56Z", LOCK_FAINT_COLOUR),
    fillPath(
      "M33 16L41.5 29 36 27 33 31 30 27 26 29.5ZM33 2L45 6 33 10Z",
      WHITE,
    ),
    strokePath(
      "M33 17V2M1 56L19 28 24 33 33 16 59 56Z",
      WHITE,
      1.6,
      ROUND_STROKE,
    ),
    fillCircle(
      createPoint(interpolate(14, 33, progress), interpolate(51, 20, progress)),
      3.4,
      WHITE,
    ),
  ],
  drawWallpaper: (bounds) =>
    drawScenery(bounds, createRect(-30, 196, 260, 195), 0.55, true),
});
