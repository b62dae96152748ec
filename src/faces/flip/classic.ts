/** Classic: two charcoal cards with white grotesque numerals, on steel axle pins. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { BLACK, mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  clamp,
  createPoint,
  createRange,
  createRect,
  getBottom,
  insetRect,
  offsetPoint,
  offsetRect,
  toRadians,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawLitGround,
} from "../primitives/lighting";
import { createTurnedGradient, drawBezel, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace, getHingeFrame } from "./parts/defineFlipFace";
import {
  drawAxlePins,
  drawFallenCards,
  drawFlapShading,
  splitLockCard,
} from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Inter-SemiBold";
const CAPTION_COLOUR = "#B4B3AE";
const SPLIT_COLOUR = "#050506";

const PLANS: PanelPlans = {
  square: {
    hours: [9, 22, 73, 92],
    minutes: [88, 22],
    caption: [19, 135, 132, 18],
  },
  large: {
    hours: [9, 10, 73, 104],
    minutes: [88, 10],
    caption: [19, 128, 132, 10],
    week: [15, 147, 140, 16],
  },
  wide: {
    hours: [16, 13, 161, 124],
    minutes: [187, 13],
    caption: [24, 149, 316, 16],
  },
  tall: {
    hours: [13, 16, 144, 132],
    minutes: [13, 164],
    caption: [18, 312, 134, 16],
  },
  banner: {
    hours: [14, 11, 152, 103],
    minutes: [175, 11],
    caption: [340, 20, 128, 90],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, Math.min(card.width, card.height) * 0.09);
}

function drawCase(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#28282B", "#0C0C0D"),
    drawSpeckles(bounds, {
      colour: withAlpha(WHITE, 0.03),
      count: 1800,
      width: 0.35,
      seed: 1,
    }),
  ];
}

/** The cards hang in a well, and the date has a window of its own where there is room. */
function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, caption, shape } = stage;
  const dateWindow = insetRect(caption, -8, -2);
  const wells = [
    ...panels.map((card) => insetRect(offsetRect(card, 0, 2.5), -1.5, -4)),
    ...(shape === "square" ? [dateWindow] : []),
  ];
  return [
    ...drawCase(bounds),
    ...wells.map((well) =>
      fillRect(
        well,
        "#070708",
        clamp(Math.min(well.width, well.height) * 0.11, 7, 14),
        [createShadow("#FFFFFF2E", 0.5, 0, 0.6)],
      ),
    ),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#414145", 0.9),
    ),
  ];
}

function drawCard(card: Rect, { digits, period }: CardContent): SceneNode[] {
  const outline = createOutline(card);
  const periodSize = clamp(card.height * 0.11, 9, 10.5);
  return [
    fillPath(
      outline,
      createVerticalGradient(card, [
        "#3E3E41",
        [0.5, "#2E2E31"],
        [0.5, "#353538"],
        "#29292B",
      ]),
    ),
    drawNumerals(card, digits, {
      font: FONT,
      fill: "#FBFAF6",
      heightFraction: 0.6,
      widthFraction: 0.8,
      minScaleX: 0.84,
    }),
    drawLabel(period, offsetPoint(card, periodSize * 0.8, periodSize * 1.1), {
      font: FONT,
      size: periodSize,
      align: "left",
      letterSpacing: 0.5,
      fill: CAPTION_COLOUR,
    }),
    drawFlapShading(outline, card, SPLIT_COLOUR),
  ];
}

/** The drum of cards seen end on, with each flap's edge catching the light. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const hub = createPoint(100, 330);
  const flapCount = 40;
  const flaps = createRange(flapCount).map((index) => {
    const degrees = 180 + (index * 360) / flapCount;
    const light = (1 + Math.cos(toRadians(degrees + 40))) / 2;
    const flap = createRect(hub.x + 16, hub.y - 150, 34, 130);
    return rotateNodes(hub, degrees - 14, [
      fillRect(
        flap,
        createVerticalGradient(flap, [
          mixColours("#18181A", "#55555A", light),
          "#0E0E0F",
        ]),
        6,
        [createShadow(withAlpha(BLACK, 0.8), 5, -2, 0)],
      ),
      strokePath(
        formatPath`M${flap.x} ${getBottom(flap)}V${flap.y + 6}q0-6 6-6`,
        createVerticalGradient(flap, [
          withAlpha(WHITE, 0.15 + 0.7 * light),
          withAlpha(WHITE, 0.04),
        ]),
        0.6,
      ),
    ]);
  });
  return [
    ...drawCase(bounds),
    ...flaps,
    fillCircle(
      hub,
      34,
      createTurnedGradient(hub, METALS.gunmetal),
      createDropShadows(6, 0.8),
    ),
    ...drawBezel(hub, 34, 3, METALS.steel),
    fillCircle(
      hub,
      9,
      createTurnedGradient(hub, METALS.steel),
      createDropShadows(2, 0.7),
    ),
  ];
}

export const classicFace = defineFlipFace({
  backgroundColour: "#141415",
  plans: PLANS,
  caption: {
    font: FONT,
    size: 10.5,
    colour: CAPTION_COLOUR,
    secondsColour: "#F4F3EE",
    letterSpacing: 1.5,
  },
  hasPeriodOnCard: true,
  drawBackground,
  drawCard,
  hardware: {
    getFrame: getHingeFrame,
    draw: (card) => drawAxlePins(card, METALS.steel, SPLIT_COLOUR),
  },
  drawLockCard: (card, digits) => [
    splitLockCard(card, [
      fillRect(card, withAlpha(WHITE, 0.24), 9),
      drawLockNumerals(card, digits, FONT, 0.84),
    ]),
  ],
  drawWallpaper,
});
