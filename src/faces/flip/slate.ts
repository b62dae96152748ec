/** Slate: chalk numerals on school slates, in an oak frame with counting beads. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawBevel, drawInnerShadow } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createArcPath,
  createEllipsePath,
  createLinePath,
  createRectPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import { drawSpeckles, drawWoodGrain } from "../primitives/textures";
import { drawTimber, TIMBERS } from "../primitives/timber";
import type { Rect, SceneNode } from "../scene";
import { drawChalkDigits } from "./parts/chalkDigits";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFallenCards, drawFlapShading } from "./parts/flaps";

const FONT = "Caveat-SemiBold";
const CHALK = "#F4F2E9";
const STONE = "#30373C";

/** `accessory` is the opening for the beads. */
const PLANS: PanelPlans = {
  square: {
    hours: [13, 42, 69, 78],
    minutes: [88, 42],
    caption: [18, 136, 134, 18],
    accessory: [13, 14, 144, 19],
  },
  wide: {
    hours: [16, 14, 130, 110],
    minutes: [156, 14],
    caption: [22, 139, 258, 18],
    accessory: [298, 14, 52, 144],
  },
  tall: {
    hours: [15, 58, 140, 108],
    minutes: [15, 179],
    caption: [20, 304, 130, 19],
    accessory: [15, 15, 140, 34],
  },
  banner: {
    hours: [12, 12, 128, 102],
    minutes: [150, 12],
    caption: [296, 14, 100, 102],
    accessory: [412, 12, 56, 106],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 2);
}

function drawStone(slab: Rect, seed: number): SceneNode {
  const random = createRandom(seed);
  const wipes = createRange(5).map(() =>
    createArcPath(
      getRectPoint(slab, random(0.3, 0.7), random(0.7, 1.2)),
      slab.height * random(0.3, 0.9),
      -60,
      50,
    ),
  );
  return clipNodes(createOutline(slab), [
    fillRect(slab, createVerticalGradient(slab, ["#394147", "#262C31"])),
    ...wipes.map((wipe, index) =>
      strokePath(wipe, withAlpha(CHALK, 0.022), 6 + index * 4, ROUND_STROKE),
    ),
    drawWoodGrain(slab, { colour: "#0000001F", count: 9, width: 0.5, seed }),
  ]);
}

function drawOpening(opening: Rect, content: SceneNode[]): SceneNode[] {
  const outline = createOutline(opening);
  return [
    drawBevel(createRectPath(insetRect(opening, -1), 3), opening, 2, -0.5),
    fillPath(outline, "#1B130B"),
    ...content,
    drawInnerShadow(outline, opening, 2),
  ];
}

function drawBeads(opening: Rect, beadSize = 11): SceneNode[] {
  const colours = ["#C8452F", "#E9B949", "#3F7EA6", "#EFE6D0", "#4F8F5A"];
  return splitIntoRows(
    opening,
    Math.floor(opening.height / (beadSize * 1.45)),
  ).flatMap((row, rowIndex) => {
    const beadWidth = beadSize * 0.8;
    const beadCount = Math.floor((row.width * 0.72) / beadWidth);
    const leftCount = 1 + ((rowIndex * 3 + 6) % beadCount);
    const beads = createRange(beadCount).map((index) => {
      const x =
        index < leftCount
          ? row.x + (index + 0.5) * beadWidth
          : getRight(row) - (beadCount - index - 0.5) * beadWidth;
      const center = createPoint(x, getCenter(row).y);
      const colour =
        colours[(rowIndex + Math.floor(index / 4)) % colours.length];
      return fillPath(
        createEllipsePath(center, beadWidth / 2, beadSize * 0.56),
        createRadialGradient(offsetPoint(center, -1.4, -2.4), beadSize * 0.85, [
          lightenColour(colour, 0.55),
          [0.35, colour],
          darkenColour(colour, 0.55),
        ]),
      );
    });
    return [
      strokePath(
        createLinePath(getRectPoint(row, 0, 0.5), getRectPoint(row, 1, 0.5)),
        "#A9A59B",
        0.9,
      ),
      ...beads,
    ];
  });
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, caption, accessory } = stage;
  const strip = insetRect(caption, -5, -1.5);
  return [
    drawTimber(createRectPath(bounds), bounds, TIMBERS.oak, 3),
    drawBevel(createRectPath(bounds, 10), bounds, 5, 0.3),
    ...drawOpening(accessory, drawBeads(accessory)),
    ...drawOpening(strip, [drawStone(strip, 4)]),
    ...panels.flatMap((card) =>
      drawOpening(
        insetRect(offsetRect(card, 0, 2), -1.5, -3.5),
        drawFallenCards(card, createOutline, "#485158"),
      ),
    ),
  ];
}

/** The same on every card. */
const drawChalkGrain = memoizeLatest(
  (x: number, y: number, width: number, height: number) =>
    drawSpeckles(createRect(x, y, width, height), {
      colour: withAlpha(STONE, 0.7),
      count: 700,
      width: height / 110,
      seed: 9,
    }),
);

function drawCard(card: Rect, { digits, index }: CardContent): SceneNode[] {
  const writing = insetRect(card, card.width * 0.06, card.height * 0.16);
  return [
    drawStone(card, index + 1),
    ...drawChalkDigits(writing, digits, index === 0 ? CHALK : "#FFE9A0"),
    drawChalkGrain(writing.x, writing.y, writing.width, writing.height),
    drawFlapShading(createOutline(card), card, "#0C0E10", 0.12),
  ];
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return [
    strokePath(
      "M3 4Q38 0 74 3M72 1q3 28 1 57M75 56Q36 60 1 57M4 59Q1 30 3 1",
      withAlpha(WHITE, 0.7),
      1.5,
      ROUND_STROKE,
    ),
    ...drawChalkDigits(insetRect(card, 7, 10), digits, WHITE),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const frame = createBand(bounds, 286);
  const opening = createRect(bounds.x + 12, 306, bounds.width - 24, 98);
  const chalk = createRect(122, 279, 40, 7);
  return [
    drawStone(insetRect(bounds, -3), 6),
    drawLabel("Aa Bb Cc", createPoint(82, 240), {
      font: FONT,
      size: 40,
      fill: withAlpha(CHALK, 0.85),
    }),
    strokePath("M14 260q70-6 140-2", withAlpha(CHALK, 0.6), 1.2, ROUND_STROKE),
    drawSpeckles(createBand(bounds, 218, 264), {
      colour: STONE,
      count: 2200,
      width: 0.6,
      seed: 2,
    }),
    fillRect(chalk, createVerticalGradient(chalk, [WHITE, "#B9B7AE"]), 1.5),
    drawTimber(createRectPath(frame), frame, TIMBERS.oak, 3),
    ...drawOpening(opening, drawBeads(opening, 16)),
  ];
}

export const slateFace = defineFlipFace({
  backgroundColour: STONE,
  plans: PLANS,
  caption: {
    font: FONT,
    size: 17,
    colour: CHALK,
    isMixedCase: true,
    letterSpacing: 0.3,
  },
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
