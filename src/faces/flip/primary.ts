/** Primary: the hours on a red disc and the minutes on a blue square, with a yellow bar between. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { darkenColour, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  getRight,
  offsetRect,
} from "../primitives/geometry";
import { createRulingPath } from "../primitives/grids";
import { createDropShadows, drawLitGround } from "../primitives/lighting";
import {
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import {
  createCirclePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawSpeckles } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFlapShading } from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Jost-Bold";
const RED = "#DA291C";
const BLUE = "#15449E";
const YELLOW = "#F8C300";
const INK = "#16140F";
const PAPER = "#F4EEDF";

/** `accessory` is the yellow bar, which the square layout replaces with a diagonal one. */
const PLANS: PanelPlans = {
  square: {
    hours: [8, 8, 80, 80],
    minutes: [80, 80],
    caption: [9, 106, 62, 56],
  },
  wide: {
    hours: [18, 12, 128, 128],
    minutes: [184, 12],
    caption: [20, 151, 292, 14],
    accessory: [156, -20, 18, 160],
  },
  tall: {
    hours: [14, 14, 126, 126],
    minutes: [30, 174],
    caption: [18, 315, 138, 14],
    accessory: [-40, 148, 196, 17],
  },
  banner: {
    hours: [20, 10, 110, 110],
    minutes: [166, 10],
    caption: [344, 22, 116, 86],
    accessory: [140, -20, 16, 140],
  },
};

function createOutline(card: Rect, index: number): string {
  return index === 0
    ? createCirclePath(getCenter(card), card.width / 2)
    : createRectPath(card);
}

function drawPaper(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#FAF5E8", "#E9E0CB"),
    drawSpeckles(bounds, {
      colour: "#6B5A3518",
      count: 1400,
      width: 0.7,
      seed: 2,
    }),
  ];
}

function drawRules({
  shape,
  bounds,
  panels,
  caption,
}: PanelStage): SceneNode[] {
  if (shape === "square") {
    return [
      strokePath(
        createRulingPath(createRect(138, 34, 60, 25), 8, "horizontal"),
        INK,
        3.6,
      ),
      fillCircle(createPoint(102, 17), 5, INK),
    ];
  }
  if (shape === "tall") {
    return [
      strokePath(
        createRulingPath(createRect(6, 196, 15, 104), 7, "vertical"),
        INK,
        3,
      ),
      fillCircle(createPoint(151, 22), 8, INK),
    ];
  }
  const left = getRight(panels[1]) + 12;
  return [
    strokePath(
      createRulingPath(
        createRect(left, bounds.y, 25, 96 - bounds.y),
        8,
        "vertical",
      ),
      INK,
      3.6,
    ),
    fillCircle(
      createPoint(left + 12, shape === "wide" ? 126 : 112),
      shape === "wide" ? 14 : 9,
      INK,
    ),
    strokePath(
      formatPath`M${shape === "wide" ? bounds.x : caption.x} ${shape === "wide" ? 146 : 116}H${getRight(bounds)}`,
      INK,
      1.6,
    ),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, accessory, panels, shape } = stage;
  return [
    ...drawPaper(bounds),
    ...drawRules(stage),
    shape === "square"
      ? fillPath(
          "M52 96 230-82l10 10L62 106Z",
          YELLOW,
          createDropShadows(1.2, 0.3),
        )
      : fillRect(accessory, YELLOW, 0, createDropShadows(1.2, 0.3)),
    ...panels.map((card, index) =>
      fillPath(
        createOutline(offsetRect(card, 0, 1.4), index),
        darkenColour([RED, BLUE][index], 0.4),
        createDropShadows(2.2, 0.3),
      ),
    ),
  ];
}

function drawCard(card: Rect, { digits, index }: CardContent): SceneNode[] {
  const outline = createOutline(card, index);
  const colour = [RED, BLUE][index];
  return [
    fillPath(outline, colour),
    drawNumerals(card, digits, {
      font: FONT,
      fill: "#FFFCF2",
      widthFraction: 0.78,
    }),
    drawFlapShading(outline, card, darkenColour(colour, 0.6), 0.16),
  ];
}

function drawLockCard(card: Rect, digits: string, index: number): SceneNode[] {
  const shape = createCenteredRect(getCenter(card), index === 0 ? 62 : 58);
  return [
    strokePath(createOutline(shape, index), WHITE, 2.6),
    drawLockNumerals(card, digits, FONT, 0.62),
    ...(index === 1
      ? [fillRect(createRect(-4, 0, 6, 60), withAlpha(WHITE, 0.6))]
      : []),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const shadows = createDropShadows(1.6, 0.25);
  return [
    ...drawPaper(bounds),
    rotateNodes(createPoint(100, 310), -28, [
      strokePath(
        createRulingPath(createRect(20, 340, 26, 260), 8, "vertical"),
        INK,
        3.6,
      ),
      fillCircle(createPoint(78, 250), 58, RED, shadows),
      fillRect(createRect(82, 332, 96, 96), BLUE, 0, shadows),
      fillRect(createRect(-400, 308, 590, 20), YELLOW, 0, shadows),
      strokePath("M152 196V308M-400 336H60", INK, 1.6),
      fillCircle(createPoint(172, 286), 12, INK),
    ]),
  ];
}

export const primaryFace = defineFlipFace({
  backgroundColour: PAPER,
  plans: PLANS,
  caption: {
    font: FONT,
    size: 12,
    colour: INK,
    isMixedCase: true,
    letterSpacing: 0.3,
    secondsColour: "#C01F14",
  },
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
