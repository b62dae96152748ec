/** Scoreboard: painted tin plates on hooks, against the green boards of a cricket pavilion. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { getSizeForCapHeight } from "../fonts";
import { mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
} from "../primitives/lighting";
import { createTurnedGradient, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  groupNodes,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import {
  drawBrushMarks,
  drawSpeckles,
  drawWoodGrain,
} from "../primitives/textures";
import { drawTimber } from "../primitives/timber";
import type { Point, Rect, SceneNode } from "../scene";
import { defineFlipFace } from "./parts/defineFlipFace";
import { createRodGradient } from "./parts/flaps";

const FONT = "ZillaSlab-Bold";
const NUMERAL_FONT = "Oswald-Medium";
const PAINT = "#F5F0DF";
const PLATE_GAP = 2.5;

const PLANS: PanelPlans = {
  square: {
    hours: [8, 46, 71, 76],
    minutes: [91, 46],
    caption: [18, 141, 134, 15],
  },
  wide: {
    hours: [34, 33, 134, 102],
    minutes: [196, 33],
    caption: [70, 149, 224, 14],
  },
  tall: {
    hours: [17, 40, 136, 106],
    minutes: [17, 184],
    caption: [18, 312, 134, 15],
  },
  banner: {
    hours: [22, 32, 136, 90],
    minutes: [178, 32],
    caption: [344, 28, 116, 74],
  },
};

function drawBoards(bounds: Rect): SceneNode[] {
  const random = createRandom(5);
  const boards = splitIntoColumns(bounds, Math.round(bounds.width / 27), 1.1);
  const transposed = createRect(
    bounds.y,
    bounds.x,
    bounds.height,
    bounds.width,
  );
  return [
    fillRect(bounds, "#07200F"),
    ...boards.flatMap((board) => [
      fillRect(board, mixColours("#1E6B3A", "#2C8049", random())),
      fillRect({ ...board, width: 0.7 }, "#FFFFFF30"),
    ]),
    groupNodes(
      [
        drawWoodGrain(transposed, {
          colour: "#04200E30",
          count: bounds.width,
          width: 0.5,
          seed: 2,
        }),
        drawBrushMarks(transposed, {
          colour: "#DFF5D818",
          count: 200,
          width: 0.4,
          seed: 3,
        }),
      ],
      { transform: [0, 1, 1, 0, 0, 0] },
    ),
    fillRect(
      bounds,
      createDiagonalGradient(bounds, ["#00000000", "#00140866"]),
    ),
  ];
}

function listPlates(card: Rect): Rect[] {
  return splitIntoColumns(card, 2, PLATE_GAP);
}

function getHolePoint(plate: Rect): Point {
  return offsetPoint(getRectPoint(plate, 0.5, 0), 0, 6);
}

function drawPlate(plate: Rect, character: string, seed: number): SceneNode[] {
  const outline = createRectPath(plate, 2.5);
  const size = Math.min(
    getSizeForCapHeight(NUMERAL_FONT, plate.height * 0.66),
    plate.width * 1.55,
  );
  return [
    fillPath(outline, createVerticalGradient(plate, ["#2D2D2B", "#151514"])),
    drawLabel(character, getRectPoint(plate, 0.5, 0.55), {
      font: NUMERAL_FONT,
      size,
      fill: PAINT,
    }),
    drawSpeckles(insetRect(plate, 2), {
      colour: "#222220BB",
      count: 70,
      width: 0.8,
      seed,
    }),
    drawBrushMarks(insetRect(plate, 1), {
      colour: "#77777030",
      count: 26,
      width: 0.4,
      seed,
    }),
    strokePath(createRectPath(insetRect(plate, 0.6), 2.2), "#9A6238AA", 1.1, {
      dash: [9, 17, 2, 5, 1, 26, 5, 11],
    }),
    drawBevel(createRectPath(insetRect(plate, 0.5), 2.2), plate, 1, 0.3),
    fillCircle(getHolePoint(plate), 2.7, "#8C8A80"),
    fillCircle(getHolePoint(plate), 2, "#0A2412"),
  ];
}

function drawHook(plate: Rect): SceneNode[] {
  const hole = getHolePoint(plate);
  const hook = createRect(hole.x - 1.1, hole.y - 10, 2.2, 11);
  return [
    fillCircle(
      offsetPoint(hole, 0, -10),
      2.4,
      createTurnedGradient(offsetPoint(hole, 0, -10), METALS.steel),
      createDropShadows(0.8),
    ),
    fillRect(
      hook,
      createRodGradient(hook, METALS.steel, "vertical"),
      1.1,
      createDropShadows(1, 0.6),
    ),
  ];
}

function drawPlateShadow(plate: Rect): SceneNode {
  return fillRect(plate, "#111110", 2.5, createDropShadows(3, 0.6));
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, caption, shape } = stage;
  const rail =
    shape === "banner"
      ? insetRect(caption, -6)
      : createBand(bounds, caption.y - 5, getBottom(caption) + 4);
  return [
    ...drawBoards(bounds),
    ...panels.map((card, index) =>
      drawLabel(
        ["HOURS", "MINS"][index],
        offsetPoint(getRectPoint(card, 0.5, 0), 0, -17),
        {
          font: FONT,
          size: 15,
          letterSpacing: 2.5,
          fill: "#FFE27A",
          shadows: [createShadow("#04200E", 0.3, 0.9, 0.9)],
        },
      ),
    ),
    ...panels.flatMap(listPlates).map(drawPlateShadow),
    fillRect(rail, PAINT, 0, createDropShadows(2.4, 0.6)),
    drawTimber(createRectPath(rail), rail, {
      light: "#FAF6E8",
      dark: "#C4BCA2",
    }),
  ];
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return listPlates(card).flatMap((plate, index) => [
    strokePath(
      createRectPath(insetRect(plate, 0.7), 2),
      withAlpha(WHITE, 0.75),
      1.3,
    ),
    strokePath(
      formatPath`M${getHolePoint(plate)}v-10`,
      WHITE,
      2.4,
      ROUND_STROKE,
    ),
    drawLabel(digits.padStart(2)[index], getRectPoint(plate, 0.5, 0.56), {
      font: NUMERAL_FONT,
      size: 48,
      fill: WHITE,
    }),
  ]);
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const rows = ["NOT", "OUT"].flatMap((word, rowIndex) =>
    splitIntoColumns(
      createRect(24, 212 + rowIndex * 90, 152, 72),
      3,
      7,
    ).flatMap((plate, index) => [
      rotateNodes(getHolePoint(plate), [1.5, -1, 2.5, -2][index + rowIndex], [
        drawPlateShadow(plate),
        ...drawPlate(plate, word[index], index),
      ]),
      ...drawHook(plate),
    ]),
  );
  return [...drawBoards(bounds), ...rows];
}

export const scoreboardFace = defineFlipFace({
  backgroundColour: "#1C6236",
  plans: PLANS,
  caption: {
    font: NUMERAL_FONT,
    size: 11.5,
    letterSpacing: 1.6,
    colour: "#12401F",
    secondsColour: "#A3241B",
  },
  drawBackground,
  drawCard: (card, { digits }) =>
    listPlates(card).flatMap((plate, index) =>
      drawPlate(
        plate,
        digits.padStart(2)[index],
        digits.padStart(2).charCodeAt(index),
      ),
    ),
  hardware: {
    getFrame: (card) => createRect(card.x, card.y - 9, card.width, 22),
    draw: (card) => listPlates(card).flatMap(drawHook),
  },
  drawLockCard,
  drawWallpaper,
});
