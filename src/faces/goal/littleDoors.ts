/** Little Doors: a card house front whose numbered doors open on a small gift as the days pass. */
import { splitPage } from "../composition/page";
import {
  getTopStrip,
  splitIntoCells,
  trimRect,
} from "../composition/pageRegions";
import { LOCK_FAINT_COLOUR } from "../composition/pageVariants";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawMatteGround, drawSurfaceGrain } from "../primitives/grounds";
import { createDropShadows } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, formatPath } from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { GoalPage } from "./parts/defineGoalFace";
import { defineGoalFace } from "./parts/defineGoalFace";
import {
  createArchPath,
  drawClosedDoor,
  drawOpenDoor,
  GIFTS,
  GOLD,
} from "./parts/doors";
import type { GoalStatus } from "./parts/goalStatus";

const DOOR_COLOURS = ["#A82C33", "#1F6B62", "#2C4A8A", "#8A4A14"];

function drawRoof(frame: Rect): SceneNode[] {
  const { x, y, width, height } = frame;
  const outline = formatPath`M${x + height * 0.6} ${y}h${width - height * 1.2}l${height * 0.6} ${height}h${-width}Z`;
  const tiles = splitIntoRows(frame, Math.max(2, Math.round(height / 6)))
    .map(
      (row, index) =>
        formatPath`M${x - (index % 2) * 4} ${row.y + 2}${"q4 7 8 0".repeat(Math.ceil(width / 8) + 1)}`,
    )
    .join("");
  return [
    fillRect(createRect(x + width * 0.74, y - 5, 10, 8), "#B9573F"),
    fillRect(
      createRect(x + width * 0.74 - 1.5, y - 6.5, 13, 2.6),
      "#F6E8CE",
      1,
    ),
    fillPath(
      outline,
      createVerticalGradient(frame, ["#D2664A", "#9E3A2B"]),
      createDropShadows(1.6, 0.5),
    ),
    clipNodes(outline, [strokePath(tiles, "#5E1A1280", 0.6)]),
    fillRect(createRect(x - 1, y + height - 1, width + 2, 2.6), "#FFF6E2", 1.3),
  ];
}

/** A gable with a round window, in the middle of the roof. */
function drawGable(roof: Rect): SceneNode {
  const verge = "M-25 20L0-5 25 20";
  return translateNodes(
    getRectPoint(roof, 0.5, 0),
    [
      fillPath(`${verge}v3h-50Z`, "#F3E1C2"),
      strokePath("M-23 20.5L0-2.5 23 20.5", "#B9573F", 3, {
        cap: "round",
        dash: [0.01, 4],
      }),
      strokePath(verge, "#FFFBF0", 2.6, {
        ...ROUND_STROKE,
        shadows: createDropShadows(0.8, 0.5),
      }),
      fillCircle(createPoint(0, 13), 5.4, "#FFD36B"),
      strokePath(
        `${createCirclePath(createPoint(0, 13), 5.4)}M0 8v10M-5 13H5`,
        "#8A4A14",
        1,
      ),
    ],
    roof.height / 20,
  );
}

/** Doors count down in batches, so the house always holds the one for `remainingDays`. Each higher number is open. */
function drawHouse(
  frame: Rect,
  { state, remainingDays, totalDays }: Omit<GoalStatus, "progress">,
): SceneNode[] {
  const roof = getTopStrip(frame, clamp(frame.height * 0.15, 12, 28));
  const wall = trimRect(frame, roof.height, 4, 0, 4);
  const columnCount = frame.width > frame.height * 0.9 ? 5 : 4;
  const rowCount = clamp(
    Math.round((wall.height / wall.width) * columnCount * 0.85),
    2,
    5,
  );
  const doorCount = columnCount * rowCount;
  const firstNumber = Math.max(
    doorCount,
    Math.min(totalDays, Math.ceil(remainingDays / doorCount) * doorCount),
  );
  const isUnset = state === "unset";
  const cells = splitIntoCells(insetRect(wall, 4, 3), columnCount, rowCount);
  return [
    fillRect(
      wall,
      createDiagonalGradient(wall, ["#F9EAD0", "#E0C49C"]),
      0,
      createDropShadows(3, 0.5),
    ),
    ...drawSurfaceGrain(wall),
    ...cells.flatMap((cell, index) => {
      const width = Math.min(cell.width * 0.72, cell.height * 0.72);
      const door = createCenteredRect(
        getCenter(cell),
        width,
        Math.min(cell.height * 0.8, width * 1.45),
      );
      const doorNumber = firstNumber - index;
      const colour =
        DOOR_COLOURS[
          (index + (columnCount === 4 ? Math.floor(index / 4) : 0)) %
            DOOR_COLOURS.length
        ];
      return [
        fillPath(
          createArchPath(trimRect(door, -1.6, -1.6, 0, -1.6)),
          "#FFFBF0",
        ),
        fillRect(
          createRect(door.x - 3, getBottom(door), width + 6, 1.6),
          "#A5845A",
          0.8,
        ),
        ...(doorNumber > remainingDays && !isUnset
          ? drawOpenDoor(door, colour, doorNumber)
          : drawClosedDoor(door, colour, isUnset ? "" : String(doorNumber))),
      ];
    }),
    ...drawRoof(roof),
    drawGable(roof),
  ];
}

function drawEvening(bounds: Rect, groundY: number): SceneNode[] {
  return [
    ...drawMatteGround(bounds, "#5A2A5E", "#27123A", 0.5),
    drawSpeckles(getTopStrip(bounds, groundY - bounds.y), {
      colour: withAlpha(GOLD, 0.45),
      count: 50,
      width: 0.9,
      seed: 5,
    }),
    fillRect(trimRect(bounds, groundY - bounds.y), "#1D0C2CB0"),
  ];
}

function drawPage(page: GoalPage): SceneNode[] {
  const { frame, art, layout } = page;
  const house = trimRect(
    art,
    layout === "small" ? 12 : 19,
    layout === "wide" ? 8 : 13,
    layout === "wide" ? 11 : 4,
    13,
  );
  return [...drawEvening(frame, getBottom(house)), ...drawHouse(house, page)];
}

export const littleDoorsFace = defineGoalFace({
  background: "#3C1C4A",
  getRegions: (page) =>
    splitPage(page, { small: 0.6, wide: 0.56, large: 0.66, tall: 0.6 }),
  getReadoutStyle: () => ({
    valueFont: "Fraunces-Black",
    textFont: "Fraunces-SemiBold",
    ink: "#FFF6E2",
    accent: GOLD,
  }),
  drawPage,
  drawEmblem: () => [
    fillPath(createArchPath(createRect(19, 5, 34, 50)), LOCK_FAINT_COLOUR),
    strokePath(createArchPath(createRect(19, 5, 34, 50)), WHITE, 2),
    fillPath("M19 20Q14 4 5 16V60L19 55Z", WHITE),
    translateNodes(createPoint(36, 33), [fillPath(GIFTS[2][0], WHITE)], 1.2),
  ],
  drawWallpaper: (bounds) => [
    ...drawEvening(bounds, 392),
    ...drawHouse(createRect(20, 196, 160, 196), {
      state: "active",
      remainingDays: 9,
      totalDays: 16,
    }),
  ],
});
