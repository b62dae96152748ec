/** Tally: chalk marks on a slate in an oak frame, struck off as the days pass. */
import { splitPage } from "../composition/page";
import { splitIntoCells, trimRect } from "../composition/pageRegions";
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { drawMatteGround, drawWoodBoard } from "../primitives/grounds";
import {
  createDropShadows,
  drawBevel,
  drawInnerShadow,
} from "../primitives/lighting";
import {
  fillRect,
  groupNodes,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import type { GoalStatus } from "./parts/goalStatus";

const CHALK = "#F4F2E8";
const YELLOW = "#F7DE7C";
const SLATE = "#2A3433";
const HAND = "Caveat-SemiBold";
const MARKS_PER_GATE = 5;

function drawSlate(bounds: Rect): SceneNode[] {
  const random = createRandom(6);
  const wipes = createRange(14).map(
    () =>
      formatPath`M${getRectPoint(bounds, random(-0.1, 0.8), random())}q${random(20, 50)} ${random(-30, 10)} ${random(60, 110)} ${random(-16, 16)}`,
  );
  return [
    ...drawMatteGround(bounds, "#354140", "#1B2323", 0.8),
    ...wipes.map((path) =>
      strokePath(path, "#FFFFFF04", random(14, 30), ROUND_STROKE),
    ),
  ];
}

function drawOakFrame(frame: Rect): SceneNode[] {
  const opening = insetRect(frame, 7);
  const openingPath = createRectPath(opening, 15);
  return [
    drawInnerShadow(openingPath, opening, 2.4),
    groupNodes([drawWoodBoard(insetRect(frame, -2), "#C99858", 0, 4)], {
      clip: createRectPath(frame) + openingPath,
      clipRule: "evenodd",
    }),
    drawBevel(openingPath, opening, 1, -0.5),
  ];
}

/** Returns the grid in the middle of `frame` that makes `gateCount` gates largest. */
function layOutGates(frame: Rect, gateCount: number): Rect[] {
  const grids = createRange(gateCount).map((index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(gateCount / columnCount);
    return {
      columnCount,
      rowCount,
      width: Math.min(
        frame.width / columnCount,
        (frame.height / rowCount) * 1.5,
        90,
      ),
    };
  });
  const { columnCount, rowCount, width } = grids.reduce((best, grid) =>
    grid.width > best.width ? grid : best,
  );
  return splitIntoCells(
    createCenteredRect(
      getCenter(frame),
      width * columnCount,
      Math.min(frame.height, width * rowCount),
    ),
    columnCount,
    rowCount,
  );
}

/** Returns the strokes of `markCount` marks in gates of five, in reading order. */
function listMarkPaths(frame: Rect, markCount: number): string[] {
  const random = createRandom(9);
  const gates = layOutGates(frame, Math.ceil(markCount / MARKS_PER_GATE)).map(
    (cell) => insetRect(cell, cell.width * 0.13, cell.height * 0.15),
  );
  return createRange(markCount).map((index) => {
    const gate = gates[Math.floor(index / MARKS_PER_GATE)];
    const markIndex = index % MARKS_PER_GATE;
    const getPoint = (x: number, y: number) =>
      getRectPoint(gate, x + random(-0.035, 0.035), y + random(-0.06, 0.06));
    const x = 0.14 + markIndex * 0.24;
    return markIndex === MARKS_PER_GATE - 1
      ? formatPath`M${getPoint(-0.04, 0.8)}Q${getPoint(0.5, 0.46)} ${getPoint(1.04, 0.22)}`
      : formatPath`M${getPoint(x + 0.02, 0)}Q${getPoint(x, 0.5)} ${getPoint(x - 0.02, 1)}`;
  });
}

/** A mark stands for a day, or for an equal share of the days when they outnumber the room. */
function drawMarks(
  frame: Rect,
  {
    state,
    totalDays,
    remainingDays,
  }: Pick<GoalStatus, "state" | "totalDays" | "remainingDays">,
): SceneNode[] {
  const capacity =
    Math.max(2, Math.round(frame.width / 44)) *
    Math.max(1, Math.round(frame.height / 36)) *
    MARKS_PER_GATE;
  const markCount =
    state === "unset" ? capacity : Math.min(totalDays, capacity);
  const elapsedDays = totalDays - remainingDays - (state === "active" ? 1 : 0);
  const struckCount =
    state === "unset"
      ? 0
      : Math.max(0, Math.floor((markCount * elapsedDays) / totalDays));
  const paths = listMarkPaths(frame, markCount);
  const struck = paths.slice(0, struckCount);
  return [
    strokePath(
      paths.slice(struckCount).join(""),
      withAlpha(CHALK, 0.2),
      2.2,
      ROUND_STROKE,
    ),
    strokePath(struck.join(""), withAlpha(CHALK, 0.1), 5.5, ROUND_STROKE),
    strokePath(
      struck.filter((_, index) => index % MARKS_PER_GATE < 4).join(""),
      CHALK,
      2.5,
      ROUND_STROKE,
    ),
    strokePath(
      struck.filter((_, index) => index % MARKS_PER_GATE === 4).join(""),
      "#F5A3A3",
      2.7,
      ROUND_STROKE,
    ),
    drawSpeckles(frame, {
      colour: withAlpha(SLATE, 0.75),
      count: Math.min(3000, Math.round((frame.width * frame.height) / 4)),
      width: 0.65,
      seed: 2,
    }),
  ];
}

function drawChalkStick(
  position: Point,
  colour: Colour,
  degrees: number,
): SceneNode {
  const stick = createRect(position.x, position.y, 28, 5.5);
  return rotateNodes(position, degrees, [
    fillRect(
      stick,
      createVerticalGradient(stick, [
        lightenColour(colour, 0.5),
        colour,
        darkenColour(colour, 0.3),
      ]),
      1.6,
      createDropShadows(1.2, 0.6),
    ),
  ]);
}

function drawPage(page: GoalPage): SceneNode[] {
  const { frame, art, layout } = page;
  return [
    ...drawSlate(frame),
    ...drawMarks(
      trimRect(
        art,
        15,
        layout === "wide" ? 6 : 15,
        layout === "wide" ? 17 : 2,
        15,
      ),
      page,
    ),
    ...drawOakFrame(frame),
    ...(layout === "small"
      ? []
      : [
          drawChalkStick(
            createPoint(frame.width - 58, frame.height - 12),
            CHALK,
            0,
          ),
        ]),
  ];
}

export const tallyFace = defineGoalFace({
  background: SLATE,
  getRegions: (page) =>
    splitPage(page, { small: 0.57, wide: 0.56, large: 0.64, tall: 0.56 }, 20),
  getReadoutStyle: () => ({
    valueFont: HAND,
    textFont: HAND,
    textScale: 1.35,
    ink: CHALK,
    accent: YELLOW,
  }),
  drawPage,
  drawEmblem: () => [
    strokePath(
      listMarkPaths(createRect(0, 2, 60, 56), MARKS_PER_GATE).join(""),
      WHITE,
      3.8,
      ROUND_STROKE,
    ),
  ],
  drawWallpaper: (bounds) => [
    ...drawSlate(bounds),
    ...drawMarks(createRect(12, 196, 176, 176), {
      state: "active",
      totalDays: 100,
      remainingDays: 27,
    }),
    drawChalkStick(createPoint(132, 388), CHALK, -14),
    drawChalkStick(createPoint(100, 386), "#F5A3A3", 9),
  ],
});
