/** Porcelain: glazed tiles with cobalt serif numerals and a painted border. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  getRectPoint,
  insetRect,
  listCorners,
  offsetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { drawDots, listGridPoints } from "../primitives/grids";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Colour, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFallenCards, drawFlapShading, splitLockCard } from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "EBGaramond-Bold";
const COBALT = "#16318C";

const PLANS: PanelPlans = {
  square: {
    hours: [9, 26, 74, 88],
    minutes: [87, 26],
    caption: [24, 132, 122, 18],
  },
  wide: {
    hours: [44, 12, 134, 118],
    minutes: [186, 12],
    caption: [84, 144, 196, 16],
  },
  tall: {
    hours: [20, 18, 130, 128],
    minutes: [20, 158],
    caption: [24, 305, 122, 18],
  },
  banner: {
    hours: [22, 10, 136, 106],
    minutes: [166, 10],
    caption: [336, 28, 112, 74],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 5);
}

/** A fan of brush strokes that points up from the origin, 20 long. */
function drawPalmette(colour: Colour): SceneNode[] {
  return [-2, -1, 0, 1, 2].map((index) =>
    rotateNodes(ORIGIN, index * 27, [
      translateNodes(
        ORIGIN,
        [fillPath("M0-2C-5-11-3-17 0-20C3-17 5-11 0-2Z", colour)],
        1 - Math.abs(index) * 0.2,
      ),
    ]),
  );
}

/** One wall tile, 60 square and centred on the origin. */
function drawWallTile(ink: Colour): SceneNode[] {
  const tile = createCenteredRect(ORIGIN, 60);
  return [
    ...[0, 90, 180, 270].map((degrees) =>
      rotateNodes(ORIGIN, degrees, [
        translateNodes(createPoint(0, -3), drawPalmette(ink)),
        strokePath("M0-30C8-22 14-26 17-17C26-14 22-8 30 0", ink, 1.1),
        fillPath("M30-30h-9q1 8 9 9ZM19-19q1-5 5-5q0 4-5 5Z", ink),
      ]),
    ),
    fillCircle(ORIGIN, 2.6, "#E9B949"),
    drawBevel(createRectPath(insetRect(tile, 0.8), 2), tile, 1, 0.35),
    strokePath(createRectPath(tile), "#0A143C88", 0.6),
  ];
}

function drawWall(area: Rect, tileSize: number, ink: Colour): SceneNode[] {
  const tile = drawWallTile(ink);
  return listGridPoints(area, tileSize).map((point) =>
    translateNodes(point, tile, tileSize / 60),
  );
}

function drawBackground({ bounds, panels, caption }: PanelStage): SceneNode[] {
  const plaque = insetRect(caption, -11, -2);
  return [
    drawLitGround(bounds, "#2447B0", "#0E1F63"),
    ...drawWall(offsetRect(bounds, 4, 4), 64, "#9DB5F0"),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#DDE1E8", 0.7),
    ),
    fillRect(
      plaque,
      createVerticalGradient(plaque, [WHITE, "#E3E8EF"]),
      11,
      createDropShadows(2, 0.6),
    ),
    strokePath(createRectPath(insetRect(plaque, 1.8), 9.2), COBALT, 0.6),
  ];
}

function drawPaintedBorder(
  card: Rect,
  colour: Colour,
  unit: number,
): SceneNode[] {
  const inner = insetRect(card, 6 * unit);
  return [
    strokePath(
      createRectPath(insetRect(card, 2.4 * unit), 3),
      colour,
      1.1 * unit,
    ),
    strokePath(
      createRectPath(insetRect(card, 4.7 * unit), 2),
      colour,
      1.3 * unit,
      { cap: "round", dash: [0.01, 2.8 * unit] },
    ),
    ...listCorners(inner).map((corner, index) =>
      rotateNodes(corner, 135 + index * 90, [
        translateNodes(corner, drawPalmette(colour), 0.62 * unit),
      ]),
    ),
  ];
}

function drawCard(card: Rect, { digits }: CardContent): SceneNode[] {
  const outline = createOutline(card);
  return [
    fillPath(outline, createVerticalGradient(card, ["#FDFDFA", "#ECF0F4"])),
    ...drawPaintedBorder(
      card,
      "#2A4BB2",
      Math.min(card.width, card.height) / 88,
    ),
    drawNumerals(card, digits, {
      font: FONT,
      fill: createVerticalGradient(card, ["#2446B4", "#0F2270"]),
      heightFraction: 0.5,
      widthFraction: 0.76,
      shadows: [createShadow("#3558CC77", 1.2)],
    }),
    drawFlapShading(outline, card, "#6E7C9C", 0.16),
    fillPath(
      formatPath`M${card.x + 2} ${card.y + 2}h${card.width * 0.42}Q${getRectPoint(card, 0.1, 0.12)} ${card.x + 2} ${card.height * 0.44}Z`,
      "#FFFFFF55",
    ),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const dado = createBand(bounds, 222);
  const rail = createBand(bounds, 210, 222);
  return [
    drawLitGround(bounds, "#2447B0", "#0C1B58"),
    fillRect(dado, createDiagonalGradient(dado, [WHITE, "#D9E0EC"])),
    ...drawWall(offsetRect(dado, 100 / 3, 100 / 3), 200 / 3, COBALT),
    fillRect(
      rail,
      createVerticalGradient(rail, ["#DCE3EE", [0.3, WHITE], "#9AA7C2"]),
      0,
      createDropShadows(2),
    ),
    drawDots(listGridPoints(createBand(bounds, 216, 216), 6), COBALT, 2.6),
  ];
}

export const porcelainFace = defineFlipFace({
  backgroundColour: "#1A3590",
  plans: PLANS,
  caption: {
    font: FONT,
    size: 13,
    colour: COBALT,
    isMixedCase: true,
    letterSpacing: 0.2,
  },
  drawBackground,
  drawCard,
  drawLockCard: (card, digits) => [
    splitLockCard(
      card,
      [
        ...drawPaintedBorder(insetRect(card, -2), withAlpha(WHITE, 0.8), 0.9),
        drawLockNumerals(card, digits, FONT, 0.66),
      ],
      1.2,
    ),
  ],
  drawWallpaper,
});
