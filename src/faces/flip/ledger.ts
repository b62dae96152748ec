/** Ledger: typewritten index cards on two brass rings, over a cloth-bound account book. */
import type { PanelPlans } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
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
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRulingPath, drawDots } from "../primitives/grids";
import {
  createDropShadows,
  createShadow,
  drawInnerShadow,
  drawLitGround,
} from "../primitives/lighting";
import { createPolishedGradient, METALS } from "../primitives/metals";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import {
  createEllipsePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawLabel, drawText } from "../primitives/text";
import type { Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace, getHingeFrame } from "./parts/defineFlipFace";
import { drawFallenCards, drawFlapShading } from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "SpecialElite-Regular";
const INK = "#1D1A1C";

const PLANS: PanelPlans = {
  square: {
    hours: [20, 10, 134, 60],
    minutes: [20, 78],
    caption: [28, 149, 118, 12],
  },
  wide: {
    hours: [34, 13, 154, 116],
    minutes: [198, 13],
    caption: [94, 146, 198, 14],
  },
  tall: {
    hours: [21, 22, 138, 118],
    minutes: [21, 158],
    caption: [30, 302, 120, 16],
  },
  banner: {
    hours: [22, 11, 152, 102],
    minutes: [184, 11],
    caption: [360, 30, 100, 70],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 2.5);
}

function drawBinding(bounds: Rect): SceneNode[] {
  const spine = { ...bounds, width: 13 };
  return [
    drawLitGround(bounds, "#3C6157", "#172C28"),
    strokePath(createRulingPath(bounds, 1.5, "vertical"), "#00000022", 0.5),
    strokePath(createRulingPath(bounds, 1.5, "horizontal"), "#FFFFFF0E", 0.5),
    fillRect(
      spine,
      createHorizontalGradient(spine, ["#4A1210", "#96332A", "#5B1814"]),
      0,
      createDropShadows(1.6, 0.7),
    ),
    strokePath(
      formatPath`M${getRight(spine) - 3} ${bounds.y}v${bounds.height}`,
      "#E0B860",
      0.6,
    ),
  ];
}

function drawLabelHolder(label: Rect): SceneNode[] {
  const holder = insetRect(label, -7, -3.5);
  const slip = insetRect(label, -2.5, -1.2);
  return [
    fillRect(
      holder,
      createPolishedGradient(holder, METALS.brass),
      2.5,
      createDropShadows(1.4, 0.6),
    ),
    fillRect(slip, "#F3EAD2"),
    drawInnerShadow(createRectPath(slip), slip, 0.9),
    drawDots(
      [0, 1].map((side) => getRectPoint(insetRect(holder, 2.3), side, 0.5)),
      "#4A3210",
      2,
    ),
  ];
}

function drawRuledPaper(card: Rect): SceneNode[] {
  const headerHeight = Math.min(17, card.height * 0.14);
  return [
    fillPath(
      createOutline(card),
      createVerticalGradient(card, ["#FBF5E3", "#F1E6C9"]),
    ),
    strokePath(
      createRulingPath(
        createRect(
          card.x,
          card.y + headerHeight + 8,
          card.width,
          card.height - headerHeight - 10,
        ),
        8.5,
        "horizontal",
      ),
      "#6FA3C877",
      0.45,
    ),
    strokePath(
      formatPath`M${card.x} ${card.y + headerHeight}h${card.width}m0 1.5h${-card.width}M${card.x + 20} ${card.y}v${card.height}`,
      "#CF4A42BB",
      0.55,
    ),
  ];
}

function drawCard(
  card: Rect,
  { digits, index, period }: CardContent,
): SceneNode[] {
  const noteStyle = { font: FONT, align: "right", fill: "#A82820" } as const;
  return [
    ...drawRuledPaper(card),
    drawNumerals(card, digits, {
      font: FONT,
      fill: INK,
      heightFraction: 0.64,
      widthFraction: 0.68,
      shadows: [createShadow("#1D1A1C66", 1)],
    }),
    drawLabel(
      period || ["hrs", "min"][index],
      offsetPoint(getRectPoint(card, 1, 1), -4, -7),
      { ...noteStyle, size: 10.5 },
    ),
    drawFlapShading(createOutline(card), card, "#6B5B3A", 0.12),
  ];
}

function createRingPath(center: Point, radius: number): string {
  return formatPath`M${center.x} ${center.y - radius}c${-radius * 0.55} ${-radius * 0.3} ${-radius * 0.55} ${radius * 2.3} 0 ${2 * radius}`;
}

function drawRings(card: Rect): SceneNode[] {
  return [card.x + 11, getRight(card) - 9].flatMap((x) => {
    const center = createPoint(x, getCenter(card).y);
    const ring = createRingPath(center, 8);
    return [
      drawDots(
        [offsetPoint(center, 0, -8), offsetPoint(center, 0, 8)],
        "#23302A",
        5.4,
      ),
      strokePath(
        ring,
        createVerticalGradient(createCenteredRect(center, 20), [
          "#7A5519",
          "#F0D089",
          "#B98C36",
          "#5C3E10",
        ]),
        3,
        { ...ROUND_STROKE, shadows: createDropShadows(1.6) },
      ),
      strokePath(
        createRingPath(offsetPoint(center, -1.3, -1), 5.5),
        "#FFF6D8AA",
        0.6,
        ROUND_STROKE,
      ),
    ];
  });
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  return [
    fillRect(card, withAlpha(WHITE, 0.14), 2),
    strokePath(
      createRulingPath(createRect(0, 18, 76, 40), 9, "horizontal"),
      withAlpha(WHITE, 0.3),
      0.7,
    ),
    strokePath("M0 9H76", WHITE, 1),
    strokePath(
      [18, 58]
        .map((x) => createEllipsePath(createPoint(x, 0.5), 2.4, 5))
        .join(""),
      WHITE,
      1.6,
    ),
    drawLockNumerals(offsetRect(card, 0, 4), digits, FONT),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const tabColours = ["#C9584B", "#E0B860", "#7FA6BD", "#E9DDBE"];
  const cards = createRange(8).flatMap((index) => {
    const card = createRect(28, 214 + index * 21, 158, 120);
    const tab = createRect(card.x + 4 + (index % 4) * 38, card.y - 10, 36, 14);
    return [
      fillPath(
        createRectPath(tab, 4) + createOutline(card),
        tabColours[index % 4],
        [createShadow("#00000077", 5, 0, -1)],
      ),
      ...drawRuledPaper(card),
      drawText(
        "ABCDEFGH"[index],
        { ...tab, height: 11 },
        { font: FONT, size: 8, fill: INK },
      ),
    ];
  });
  return [...drawBinding(bounds), ...cards];
}

export const ledgerFace = defineFlipFace({
  backgroundColour: "#29473F",
  plans: PLANS,
  caption: {
    font: FONT,
    size: 11,
    colour: INK,
    isMixedCase: true,
    letterSpacing: 0.3,
    secondsColour: "#A82820",
  },
  hasPeriodOnCard: true,
  drawBackground: ({ bounds, panels, caption }) => [
    ...drawBinding(bounds),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#E9DDBE", 0.5),
    ),
    ...drawLabelHolder(caption),
  ],
  drawCard,
  hardware: { getFrame: getHingeFrame, draw: drawRings },
  drawLockCard,
  drawWallpaper,
});
