/** Matchbook: labels printed in two inks with a halftone, under a comb of matches and over a striker. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetRect,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { createShadow, drawLitGround } from "../primitives/lighting";
import {
  clipNodes,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createEllipsePath,
  createRectPath,
  createSectorPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import { drawBrushMarks, drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFallenCards, drawFlapShading, splitLockCard } from "./parts/flaps";
import { drawNumerals } from "./parts/numerals";

const FONT = "Anton-Regular";
const RED = "#D5301F";
const NAVY = "#17294D";
const PAPER = "#F6E9C9";

/** `accessory` is the comb of matches. */
const PLANS: PanelPlans = {
  square: {
    hours: [10, 44, 73, 80],
    minutes: [87, 44],
    caption: [18, 133, 134, 14],
    accessory: [14, 10, 142, 60],
  },
  wide: {
    hours: [52, 29, 126, 102],
    minutes: [186, 29],
    caption: [70, 142, 224, 13],
    accessory: [12, 4, 340, 60],
  },
  tall: {
    hours: [15, 62, 140, 110],
    minutes: [15, 181],
    caption: [18, 301, 134, 14],
    accessory: [14, 16, 142, 70],
  },
  banner: {
    hours: [14, 10, 140, 96],
    minutes: [162, 10],
    caption: [320, 44, 146, 70],
    accessory: [318, 4, 150, 60],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 1.5);
}

function drawMatches(comb: Rect, pitch = 12): SceneNode[] {
  const random = createRandom(8);
  return splitIntoColumns(
    comb,
    Math.round(comb.width / pitch),
    pitch * 0.3,
  ).flatMap((column) => {
    const stick = offsetRect(
      insetRect(column, pitch * 0.07, 0),
      0,
      random(2, 4.5),
    );
    const head = createRect(column.x, stick.y - 2, column.width, pitch * 1.1);
    return [
      fillRect(
        stick,
        createHorizontalGradient(stick, [
          "#F5DFAE",
          [0.75, "#E2C283"],
          "#A9834A",
        ]),
        1,
        [createShadow("#00000077", 2, 1.4, 1)],
      ),
      fillRect(
        head,
        createRadialGradient(
          getRectPoint(head, 0.32, 0.26),
          head.height * 0.9,
          ["#FF8D72", [0.3, RED], "#7E150C"],
        ),
        pitch * 0.34,
      ),
    ];
  });
}

/** Dots that swell from the top of `area` to the bottom. */
function drawHalftone(area: Rect, colour: Colour, step: number): SceneNode[] {
  const rowCount = Math.floor(area.height / (step / 2));
  return createRange(rowCount).map((row) =>
    strokePath(
      formatPath`M${area.x + (row % 2) * (step / 2)} ${area.y + ((row + 1) * step) / 2}H${getRight(area)}`,
      colour,
      step * (0.12 + (0.56 * row) / rowCount),
      { cap: "round", dash: [0.01, step] },
    ),
  );
}

function drawStriker(strip: Rect): SceneNode[] {
  return [
    fillRect(strip, "#4A2A22"),
    drawSpeckles(strip, {
      colour: "#B98D7488",
      count: strip.width * 4,
      width: 0.6,
      seed: 1,
    }),
    drawSpeckles(strip, {
      colour: "#150806AA",
      count: strip.width * 3,
      width: 0.8,
      seed: 2,
    }),
    drawBrushMarks(insetRect(strip, 0, 2), {
      colour: "#E9B69A66",
      count: 4,
      width: 0.7,
      seed: 6,
    }),
  ];
}

function drawFlameEmblem(center: Point): SceneNode[] {
  const flame =
    "M1-22C2-10 12-5 12 6A12 12 0 0 1-12 6C-12 0-8-3-7-8Q-4-5-3-2C0-8-3-14 1-22Z";
  return [
    translateNodes(center, [
      fillPath(flame, RED),
      translateNodes(createPoint(0, 8), [fillPath(flame, PAPER)], 0.45),
      fillRect(createRect(-2.2, 13, 4.4, 20), NAVY, 2),
    ]),
  ];
}

function drawCover(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#27427A", "#101D3A"),
    ...drawHalftone(bounds, "#0B152C88", 6),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, accessory, panels, caption, shape } = stage;
  const fold = createBand(bounds, shape === "banner" ? 40 : panels[0].y + 22);
  const strip = createBand(bounds, getBottom(caption) + 4);
  return [
    ...drawCover(bounds),
    ...drawMatches(accessory),
    fillRect(fold, createDiagonalGradient(fold, ["#F3BE3C", "#DE9E1E"]), 0, [
      createShadow("#000000AA", 4, 0, -1),
    ]),
    fillRect({ ...fold, height: 0.9 }, PAPER),
    drawSpeckles(fold, {
      colour: "#8A5A1030",
      count: 700,
      width: 0.7,
      seed: 3,
    }),
    ...drawStriker(strip),
    ...(shape === "wide"
      ? [26, 338].flatMap((x) => drawFlameEmblem(createPoint(x, 100)))
      : []),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#E2D2AA", 0.45),
    ),
  ];
}

function createRaysPath(card: Rect): string {
  return createRange(16)
    .map((index) =>
      createSectorPath(
        getCenter(card),
        0,
        card.width + card.height,
        index * 22.5 - 5,
        index * 22.5 + 5,
      ),
    )
    .join("");
}

function drawCard(card: Rect, { digits, index }: CardContent): SceneNode[] {
  const [ink, secondInk] = index === 0 ? [RED, NAVY] : [NAVY, RED];
  const print = insetRect(card, card.width * 0.03 + 1);
  const style = {
    font: FONT,
    heightFraction: 0.68,
    widthFraction: 0.76,
  } as const;
  const offset = card.height * 0.028;
  return [
    fillPath(createOutline(card), PAPER),
    clipNodes(createRectPath(print), [
      fillRect(print, ink),
      fillPath(createRaysPath(card), withAlpha(PAPER, 0.13)),
      ...drawHalftone(createBand(print, card.height * 0.58), secondInk, 4.4),
    ]),
    strokePath(createRectPath(insetRect(print, 2.4)), PAPER, 0.7),
    drawNumerals(offsetRect(card, offset * 0.7, offset), digits, {
      ...style,
      fill: secondInk,
    }),
    drawNumerals(card, digits, { ...style, fill: PAPER }),
    drawFlapShading(createOutline(card), card, "#2A1A10", 0.1),
  ];
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return [
    ...drawHalftone(createRect(1, 14, 75, 40), withAlpha(WHITE, 0.32), 5),
    splitLockCard(
      card,
      [
        drawNumerals(offsetRect(card, 0, -4), digits, {
          font: FONT,
          fill: WHITE,
          heightFraction: 0.76,
        }),
      ],
      1.2,
    ),
    fillPath(
      createRectPath(createRect(0, 57, 68, 2.4)) +
        createEllipsePath(createPoint(70, 58.2), 5.5, 3.2),
      WHITE,
    ),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const fold = createBand(bounds, 330);
  const rearComb = createBand(bounds, 204, 340);
  return [
    ...drawCover(bounds),
    ...drawMatches(insetRect(rearComb, -8, 0), 20),
    ...drawMatches(offsetRect(insetRect(rearComb, 2, 0), 0, 34), 20),
    fillRect(fold, RED, 0, [createShadow("#000000AA", 8, 0, -2)]),
    ...drawHalftone(fold, NAVY, 6),
    ...drawStriker(createBand(bounds, 366, 390)),
    drawLabel("CLOSE COVER BEFORE STRIKING", createPoint(100, 348), {
      font: FONT,
      size: 11,
      letterSpacing: 1.2,
      fill: PAPER,
    }),
  ];
}

export const matchbookFace = defineFlipFace({
  backgroundColour: NAVY,
  plans: PLANS,
  caption: {
    font: "Oswald-Medium",
    size: 11.5,
    colour: NAVY,
    letterSpacing: 1.4,
  },
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
