/** Classic: two charcoal cards with white grotesque numerals, on steel axle pins. */
import { formatDate, getTimeParts } from "../../core/time/formatting";
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { getSizeForCapHeight } from "../fonts";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import type { Layout } from "../primitives/layout";
import { selectLayout } from "../primitives/layout";
import { createShadow, drawBevel, drawLitGround } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import { clipNodes, fillRect, rotateNodes } from "../primitives/nodes";
import { createRectPath } from "../primitives/paths";
import { createStage } from "../primitives/stage";
import { drawLabel, drawTabularDigits } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Composition, Rect, SceneNode, Size } from "../scene";
import { createTwoDigitCard } from "./parts/twoDigitCard";

interface Plan extends Size {
  cards: Rect[];
  /** The date and the seconds share this strip. */
  footer: Rect;
}

const FONT = "Inter-SemiBold";
const CAPTION_COLOUR = "#A9A8A4";

function getPlan(layout: Layout): Plan {
  switch (layout) {
    case "small":
      return {
        width: 170,
        height: 170,
        cards: splitIntoColumns(createRect(10, 26, 150, 94), 2, 6),
        footer: createRect(13, 136, 144, 18),
      };
    case "large":
      return {
        width: 280,
        height: 280,
        cards: splitIntoColumns(createRect(14, 46, 252, 156), 2, 9),
        footer: createRect(18, 226, 244, 24),
      };
    case "wide":
      return {
        width: 364,
        height: 170,
        cards: splitIntoColumns(createRect(16, 13, 332, 124), 2, 10),
        footer: createRect(22, 148, 320, 16),
      };
    case "tall":
      return {
        width: 170,
        height: 340,
        cards: splitIntoRows(createRect(13, 16, 144, 280), 2, 16),
        footer: createRect(16, 311, 138, 16),
      };
  }
}

function getCornerRadius(card: Rect): number {
  return Math.min(card.width, card.height) * 0.09;
}

function drawCase(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1D1D1F", "#070708"),
    drawSpeckles(bounds, {
      colour: withAlpha(WHITE, 0.03),
      count: 700,
      width: 0.7,
      seed: 1,
    }),
  ];
}

/** The well that a card sits in, and the edges of the cards that have already fallen. */
function drawStack(card: Rect): SceneNode[] {
  const radius = getCornerRadius(card);
  const step = card.height * 0.017;
  const edgeShadow = [createShadow(withAlpha(BLACK, 0.9), step, 0, step * 0.4)];
  return [
    fillRect(card, BLACK, radius, [
      createShadow(withAlpha(BLACK, 0.9), step * 7, step, step * 4),
    ]),
    ...["#1F1F21", "#28282A", "#323235"].map((colour, index) => {
      const depth = 3 - index;
      return fillRect(
        offsetRect(insetRect(card, depth * step * 0.6, 0), 0, depth * step),
        colour,
        radius,
        edgeShadow,
      );
    }),
  ];
}

function drawCard(card: Rect, numerals: string, period: string): SceneNode[] {
  const outline = createRectPath(card, getCornerRadius(card));
  const center = getCenter(card);
  const splitHeight = card.height * 0.013;
  const size = Math.min(
    getSizeForCapHeight(FONT, card.height * 0.62),
    card.width * 0.71,
  );
  const periodSize = Math.max(8, card.height * 0.075);
  return [
    fillRect(
      card,
      createVerticalGradient(card, [
        "#3B3B3E",
        [0.5, "#29292C"],
        [0.5, "#343437"],
        "#252527",
      ]),
      getCornerRadius(card),
    ),
    ...drawTabularDigits(numerals, center, {
      font: FONT,
      size,
      letterSpacing: -size * 0.025,
      fill: createVerticalGradient(card, [
        [0.2, "#FBFAF6"],
        [0.5, "#DAD9D4"],
        [0.5, "#F7F6F1"],
        [0.85, "#E4E3DE"],
      ]),
    }),
    drawLabel(
      period,
      offsetPoint(getRectPoint(card, 0.075, 0), 0, periodSize * 1.25),
      {
        font: FONT,
        size: periodSize,
        align: "left",
        letterSpacing: 0.6,
        fill: CAPTION_COLOUR,
      },
    ),
    fillRect(createCenteredRect(center, card.width, splitHeight), "#050506"),
    fillRect(
      createRect(
        card.x,
        center.y + splitHeight / 2,
        card.width,
        splitHeight * 0.35,
      ),
      withAlpha(WHITE, 0.12),
    ),
    clipNodes(outline, [drawBevel(outline, card, 1.4, 0.2)]),
  ];
}

function drawAxlePins(card: Rect): SceneNode[] {
  const { highlight, base, shade } = METALS.steel;
  return [0, 1].flatMap((side) => {
    const pin = createCenteredRect(
      offsetPoint(
        getRectPoint(card, side, 0.5),
        (0.5 - side) * card.height * 0.014,
        0,
      ),
      card.height * 0.024,
      card.height * 0.115,
    );
    return [
      fillRect(insetRect(pin, -card.height * 0.008), "#060607", 1.5),
      fillRect(
        pin,
        createVerticalGradient(pin, [
          "#25272A",
          [0.28, highlight],
          [0.5, base],
          [0.8, shade],
          "#17181A",
        ]),
        1,
      ),
    ];
  });
}

function composeColour(input: FaceInput, size: Size): Composition {
  const layout = selectLayout(size);
  const { width, height, cards, footer } = getPlan(layout);
  const stage = createStage(size, width, height);
  const { hours, minutes, period } = getTimeParts(
    input.localDateTime,
    input.hour24,
  );
  const isFooterWide = footer.width > 200;
  const dateText = formatDate(
    input.localDateTime,
    input.locale,
    isFooterWide ? "long" : "short",
  ).toUpperCase();
  const captionStyle = {
    font: FONT,
    size: layout === "large" ? 11 : 10.5,
  } as const;
  const dateAlignment = input.showSeconds ? "left" : "center";
  const secondsFrame = createRect(
    getRight(footer) - 20,
    footer.y,
    20,
    footer.height,
  );
  const pinFrame = createRect(
    0,
    getCenter(cards[0]).y - 14,
    width,
    getCenter(cards[1]).y - getCenter(cards[0]).y + 28,
  );

  return {
    layers: [
      stage.createBackground("case", () => [
        ...drawCase(stage.bounds),
        ...cards.flatMap(drawStack),
      ]),
      stage.createSprite(
        `hours-${hours}-${period}`,
        cards[0],
        (card) => drawCard(card, hours, period),
        { motion: { type: "flip", id: "hours", delayMs: 90 } },
      ),
      ...createTwoDigitCard(
        stage,
        "minutes",
        cards[1],
        minutes,
        (card, digits) => drawCard(card, digits, ""),
      ),
      stage.createLayer("pins", pinFrame, () => cards.flatMap(drawAxlePins)),
      stage.createLayer(`date-${dateText}-${dateAlignment}`, footer, () => [
        drawLabel(
          dateText,
          getRectPoint(footer, input.showSeconds ? 0.01 : 0.5, 0.5),
          {
            ...captionStyle,
            align: dateAlignment,
            letterSpacing: 1.6,
            fill: CAPTION_COLOUR,
          },
        ),
      ]),
    ],
    seconds: input.showSeconds
      ? stage.createSeconds(secondsFrame, {
          font: FONT,
          size: 13,
          colour: "#F4F3EE",
        })
      : undefined,
  };
}

function drawLockCard(card: Rect, numerals: string): SceneNode[] {
  const flaps = splitIntoRows(card, 2, card.height * 0.03);
  const size = Math.min(card.height * 0.74, card.width * 0.72);
  return [
    clipNodes(flaps.map((flap) => createRectPath(flap)).join(""), [
      fillRect(card, withAlpha(WHITE, 0.22), card.width * 0.13),
      ...drawTabularDigits(numerals, getCenter(card), {
        font: FONT,
        size,
        fill: WHITE,
      }),
    ]),
  ];
}

function composeLock(input: FaceInput, size: Size): Composition {
  const isWide = selectLayout(size) === "wide";
  const stage = isWide ? createStage(size, 172, 76) : createStage(size, 76, 76);
  const hasSeconds = isWide && input.showSeconds;
  const cardRow = isWide
    ? createRect(2, 5, hasSeconds ? 140 : 168, 66)
    : createRect(6, 20, 64, 36);
  const cards = splitIntoColumns(cardRow, 2, isWide ? 6 : 2);
  const { hours, minutes } = getTimeParts(input.localDateTime, input.hour24);
  return {
    layers: [hours, minutes].map((numerals, index) =>
      stage.createSprite(`card-${numerals}`, cards[index], (card) =>
        drawLockCard(card, numerals),
      ),
    ),
    seconds: hasSeconds
      ? stage.createSeconds(createRect(145, 50, 26, 20), {
          font: FONT,
          size: 18,
          colour: WHITE,
        })
      : undefined,
  };
}

/** Blank cards fan out from the bottom edge, as if the drum were caught mid-turn. */
function composeWallpaper(_input: FaceInput, size: Size): Composition {
  const stage = createStage(size, 200, 420);
  const card = createRect(40, 215, 150, 190);
  const drawFan = () =>
    createRange(5).map((index) =>
      rotateNodes(createPoint(70, 470), 24 - index * 10, [
        ...drawStack(card),
        ...drawCard(card, "", ""),
        ...drawAxlePins(card),
      ]),
    );
  return {
    layers: [
      stage.createBackground("fan", () => [
        ...drawCase(stage.bounds),
        ...drawFan(),
      ]),
    ],
  };
}

export const classicFace = defineFace({
  fallbackColours: { background: "#141415", foreground: "#F4F3EE" },
  composeColour,
  composeLock,
  composeWallpaper,
});
