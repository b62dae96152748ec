/** Playing Card: two cards dealt on green baize. The suit changes each quarter hour. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import type { FaceInput } from "../FaceInput";
import { darkenColour, WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import { createRuledGridPath } from "../primitives/grids";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawLitGround,
} from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, createRectPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Fraunces-SemiBold";
const INKS = ["#17161A", "#C4162A"];

/** Spades, hearts, clubs and diamonds, 20 tall and centred on the origin. */
const SUIT_PATHS = [
  "M0-10C3-5 9-2 9 2.5C9 7 3 8 .8 4Q1.2 8 3.5 10H-3.5Q-1.2 8-.8 4C-3 8-9 7-9 2.5C-9-2-3-5 0-10Z",
  "M0 10C-3 4-9.5 0-9.5-4.5C-9.5-10.5-1.5-11 0-5C1.5-11 9.5-10.5 9.5-4.5C9.5 0 3 4 0 10Z",
  "M-2.6-1.8A4.6 4.6 0 1 1 2.6-1.8A4.6 4.6 0 1 1 .8 3.6Q1.2 8 3.5 10H-3.5Q-1.2 8-.8 3.6A4.6 4.6 0 1 1-2.6-1.8Z",
  "M0-10.5Q3.4-4.5 8 0Q3.4 4.5 0 10.5Q-3.4 4.5-8 0Q-3.4-4.5 0-10.5Z",
];

/** `accessory` is where the chips lie. */
const PLANS: PanelPlans = {
  square: {
    hours: [9, 19, 72, 108],
    minutes: [89, 22],
    caption: [18, 146, 134, 15],
    accessory: [132, -18, 40, 40],
  },
  large: {
    hours: [9, 12, 72, 108],
    minutes: [89, 15],
    caption: [18, 133, 134, 11],
    week: [15, 148, 140, 16],
    accessory: [132, -22, 40, 40],
  },
  wide: {
    hours: [72, 9, 104, 130],
    minutes: [188, 10],
    caption: [70, 152, 224, 14],
    accessory: [300, 70, 50, 50],
  },
  tall: {
    hours: [22, 16, 112, 136],
    minutes: [36, 162],
    caption: [18, 314, 134, 15],
    accessory: [130, 110, 40, 40],
  },
  banner: {
    hours: [84, 8, 104, 112],
    minutes: [196, 8],
    caption: [330, 26, 124, 80],
    accessory: [18, 56, 44, 44],
  },
};
const TILT_DEGREES = [-3.5, 3];

function drawSuit(
  suit: number,
  center: Point,
  height: number,
  colour = INKS[suit % 2],
): SceneNode {
  return translateNodes(
    center,
    [fillPath(SUIT_PATHS[suit], colour)],
    height / 20,
  );
}

function drawBaize(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1B8552", "#073A22"),
    drawSpeckles(bounds, {
      colour: "#A5F0C218",
      count: 2400,
      width: 0.7,
      seed: 1,
    }),
    drawSpeckles(bounds, {
      colour: "#00180A30",
      count: 2400,
      width: 0.8,
      seed: 2,
    }),
  ];
}

function drawChip(center: Point, radius: number, colour: Colour): SceneNode[] {
  const dashLength = (Math.PI * radius * 0.88) / 9;
  return [
    fillCircle(
      offsetPoint(center, 0.4, 1.8),
      radius,
      darkenColour(colour, 0.45),
      createDropShadows(2, 0.5),
    ),
    fillCircle(center, radius, colour),
    strokeCircle(center, radius * 0.88, "#F6F0E0", radius * 0.24, {
      dash: [dashLength, 2 * dashLength],
    }),
    strokeCircle(center, radius * 0.62, "#F6F0E0", 0.7, { dash: [2, 1.4] }),
    drawSuit(0, center, radius * 0.66, "#E8CB82"),
    drawBevel(
      createCirclePath(center, radius - 0.4),
      createCenteredRect(center, 2 * radius),
      0.9,
      0.5,
    ),
  ];
}

function drawCardBack(card: Rect): SceneNode[] {
  const panel = insetRect(card, 5);
  const lattice = createRuledGridPath(insetRect(card, -card.height / 2), 4.5);
  return [
    fillRect(card, "#F8F4E8", 6, createDropShadows(1.6, 0.5)),
    clipNodes(createRectPath(panel, 3), [
      fillRect(panel, "#A8182A"),
      rotateNodes(getCenter(card), 45, [strokePath(lattice, "#F8E4D8AA", 0.7)]),
    ]),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, accessory, shape } = stage;
  const deck =
    shape === "wide"
      ? [-20, -13].map((degrees) =>
          rotateNodes(
            createPoint(20, 150),
            degrees,
            drawCardBack(createRect(-16, 24, 84, 118)),
          ),
        )
      : [];
  const radius = accessory.width / 2;
  return [
    ...drawBaize(bounds),
    ...deck,
    ...drawChip(
      offsetPoint(getCenter(accessory), radius * 0.7, -radius * 1.7),
      radius * 0.9,
      "#1E2430",
    ),
    ...drawChip(
      offsetPoint(getCenter(accessory), radius * 0.5, radius * 0.6),
      radius * 0.9,
      "#1F4FA8",
    ),
    ...drawChip(getCenter(accessory), radius * 0.9, INKS[1]),
    ...panels.map((card, index) =>
      rotateNodes(getCenter(card), TILT_DEGREES[index], [
        rotateNodes(getCenter(card), TILT_DEGREES[index], drawCardBack(card)),
        fillRect(card, "#E4DECB", 6, createDropShadows(2, 0.5)),
      ]),
    ),
  ];
}

function drawCard(
  card: Rect,
  { digits, index, cardState }: CardContent,
): SceneNode[] {
  const suit = Number(cardState);
  const ink = INKS[suit % 2];
  const unit = card.height / 104;
  const markings = [
    drawLabel("HM"[index], createPoint(9 * unit, 10 * unit), {
      font: FONT,
      size: 12 * unit,
      fill: ink,
    }),
    drawSuit(suit, createPoint(9 * unit, 21 * unit), 8.5 * unit),
    drawSuit(suit, getRectPoint(card, 0.5, 0.145), 17 * unit),
  ];
  return [
    fillRect(card, "#FCF9F0", 6),
    ...markings,
    rotateNodes(getCenter(card), 180, markings),
    drawNumerals(card, digits, {
      font: FONT,
      fill: ink,
      heightFraction: 0.42,
      widthFraction: 0.88,
      minScaleX: 0.78,
    }),
    clipNodes(createRectPath(card, 6), [
      drawBevel(createRectPath(card, 6), card, 1.2, 0.2),
    ]),
  ];
}

function getSuitIndex({ localDateTime }: FaceInput): string {
  return String(Math.floor(localDateTime.minute / 15));
}

function drawLockCard(card: Rect, digits: string, index: number): SceneNode[] {
  return [
    rotateNodes(getCenter(card), TILT_DEGREES[index], [
      strokePath(createRectPath(insetRect(card, 2, 0), 6), WHITE, 1.4),
      ...[0, 180].map((degrees) =>
        rotateNodes(getCenter(card), degrees, [
          drawSuit(index, createPoint(10, 9), 10, WHITE),
        ]),
      ),
      drawLockNumerals(card, digits, FONT, 0.64),
    ]),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const card = createRect(58, 226, 84, 120);
  const aces = [3, 2, 1, 0].map((suit, index) =>
    rotateNodes(createPoint(96, 384), -24 + index * 15, [
      fillRect(card, "#FCF9F0", 6, [createShadow("#00000066", 5, -1, 2)]),
      drawLabel("A", offsetPoint(card, 11, 13), {
        font: FONT,
        size: 16,
        fill: INKS[suit % 2],
      }),
      drawSuit(suit, offsetPoint(card, 11, 28), 11),
      drawSuit(suit, getCenter(card), 42),
    ]),
  );
  return [
    ...drawBaize(bounds),
    strokeCircle(createPoint(100, 420), 226, "#E8CB8288", 0.9),
    strokeCircle(createPoint(100, 420), 230, "#E8CB8255", 0.4),
    ...aces,
    ...drawChip(createPoint(32, 384), 20, "#1F4FA8"),
    ...drawChip(createPoint(56, 396), 20, INKS[1]),
  ];
}

export const playingCardFace = defineFlipFace({
  backgroundColour: "#0F5C37",
  plans: PLANS,
  caption: { font: FONT, size: 11.5, colour: "#F6E2A6", letterSpacing: 1.4 },
  tiltDegrees: TILT_DEGREES,
  getCardState: getSuitIndex,
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
