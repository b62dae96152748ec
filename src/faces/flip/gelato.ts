/** Gelato: thick pastel cards on a parlour counter, under a striped awning. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import {
  lightenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRect,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
  ORIGIN,
  splitIntoColumns,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRuledGridPath } from "../primitives/grids";
import {
  createDropShadows,
  createShadow,
  drawLitGround,
} from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  rotateNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createArcPath, createRectPath } from "../primitives/paths";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFlapShading } from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Nunito-Black";
const COCOA = "#4A2418";
const FLAVOURS = ["#FFB7C5", "#BFE3A6", "#FFEBA8", "#9A6248"];

const PLANS: PanelPlans = {
  square: {
    hours: [10, 49, 72, 74],
    minutes: [88, 49],
    caption: [18, 147, 134, 15],
  },
  large: {
    hours: [10, 40, 72, 74],
    minutes: [88, 40],
    caption: [18, 137, 134, 11],
    week: [15, 150, 140, 16],
  },
  wide: {
    hours: [64, 42, 114, 90],
    minutes: [186, 42],
    caption: [70, 151, 224, 15],
  },
  tall: {
    hours: [20, 64, 130, 104],
    minutes: [20, 184],
    caption: [18, 314, 134, 15],
  },
  banner: {
    hours: [72, 33, 112, 80],
    minutes: [192, 33],
    caption: [372, 46, 92, 66],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, card.height * 0.2);
}

function drawAwning(awning: Rect): SceneNode[] {
  const stripes = splitIntoColumns(
    awning,
    2 * Math.round(awning.width / 48) + 1,
  );
  const createStripe = (stripe: Rect) =>
    createRectPath({ ...stripe, width: stripe.width + 0.2 }, [
      0,
      0,
      stripe.width / 2,
      stripe.width / 2,
    ]);
  const outline = stripes.map(createStripe).join("");
  const fold = 1 - 17 / awning.height;
  return [
    fillPath(outline, "#FFFAF0", createDropShadows(5, 0.35, "#0E4A48")),
    fillPath(
      stripes
        .filter((_, index) => index % 2 === 0)
        .map(createStripe)
        .join(""),
      "#F0566E",
    ),
    fillPath(
      outline,
      createVerticalGradient(awning, [
        "#5A102033",
        [fold, "#FFFFFF33"],
        [fold, "#5A102030"],
        [1, "#5A102008"],
      ]),
    ),
  ];
}

/** A cone whose tip is at `tip`, about 100 × `scale` tall. */
function drawCone(tip: Point, scale: number, flavours: Colour[]): SceneNode {
  const cone = "M-17-48H17L1.5-1Q0 1-1.5-1Z";
  const scoops = flavours.map((flavour, index) =>
    translateNodes(createPoint(index % 2, -52 - index * 21), [
      fillPath(
        "M-17-1A18 18 0 1 1 17-1q5 3 1 7q-3 3-7 0q-4 5-9 1q-4 4-8 0q-5 4-8-1q-8 0-3-7Z",
        createRadialGradient(createPoint(-7, -15), 34, [
          lightenColour(flavour, 0.55),
          [0.45, flavour],
          mixColours(flavour, COCOA, 0.3),
        ]),
        createDropShadows(1.4, 0.3, COCOA),
      ),
      strokePath(
        "M-13 0q6 3 11 1M4 1q5 1 9-2M-9-15q3-4 8-5",
        withAlpha(WHITE, 0.5),
        1.1,
        ROUND_STROKE,
      ),
    ]),
  );
  const cherry = createPoint(2, -58 - flavours.length * 21);
  return translateNodes(
    tip,
    [
      fillPath(
        cone,
        createHorizontalGradient(createRect(-17, 0, 34, 1), [
          "#F3C680",
          "#C4843A",
        ]),
        createDropShadows(2, 0.25),
      ),
      clipNodes(cone, [
        rotateNodes(ORIGIN, 45, [
          strokePath(
            createRuledGridPath(createRect(-56, -56, 60, 60), 5.5),
            "#96581EAA",
            0.8,
          ),
        ]),
      ]),
      ...scoops,
      fillCircle(
        cherry,
        4.2,
        createRadialGradient(offsetPoint(cherry, -1.4, -1.4), 6, [
          "#FF9A9A",
          [0.3, "#D8142E"],
          "#7E0618",
        ]),
      ),
    ],
    scale,
  );
}

function drawTiledWall(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#9FE0DA", "#5FBDBB"),
    strokePath(createRuledGridPath(bounds, 17), "#FFFFFF55", 0.8),
  ];
}

function drawCounter(counter: Rect): SceneNode[] {
  return [
    fillRect(counter, "#FFF3DD", 0, [createShadow("#0E4A4866", 4)]),
    fillRect(
      { ...counter, height: 5 },
      createVerticalGradient({ ...counter, height: 5 }, [
        WHITE,
        "#F7DCC4",
        "#D9A98A",
      ]),
    ),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, caption, shape } = stage;
  const counter = createBand(bounds, shape === "banner" ? 122 : caption.y - 9);
  const coneXs =
    shape === "wide" || shape === "banner"
      ? [panels[0].x - 32, getRight(panels[1]) + 32]
      : [];
  return [
    ...drawTiledWall(bounds),
    ...coneXs.map((x, index) =>
      drawCone(
        createPoint(x, counter.y + 2),
        shape === "wide" ? 0.96 : 0.84,
        index === 0 ? [FLAVOURS[3], FLAVOURS[1]] : [FLAVOURS[2], FLAVOURS[0]],
      ),
    ),
    ...drawCounter(counter),
    ...(shape === "banner"
      ? [
          fillRect(
            insetRect(caption, -4),
            "#FFF3DD",
            10,
            createDropShadows(2, 0.25),
          ),
        ]
      : []),
    ...panels.flatMap((card, index) => [
      fillPath(
        createOutline(offsetRect(card, 0, 8)),
        "#D99F55",
        createDropShadows(2.4, 0.35, "#0E4A48"),
      ),
      fillPath(createOutline(offsetRect(card, 0, 5.5)), "#FFF6E4"),
      fillPath(
        createOutline(offsetRect(card, 0, 3)),
        mixColours(FLAVOURS[index], COCOA, 0.22),
      ),
    ]),
    ...drawAwning(createBand(bounds, bounds.y, panels[0].y - 11)),
  ];
}

function drawCard(card: Rect, { digits, index }: CardContent): SceneNode[] {
  const flavour = FLAVOURS[index];
  const outline = createOutline(card);
  return [
    fillPath(
      outline,
      createVerticalGradient(card, [lightenColour(flavour, 0.45), flavour]),
    ),
    strokePath(
      createArcPath(
        offsetPoint(card, card.height * 0.22, card.height * 0.22),
        card.height * 0.16,
        275,
        355,
      ),
      "#FFFFFFCC",
      2.4,
      ROUND_STROKE,
    ),
    drawNumerals(card, digits, {
      font: FONT,
      fill: COCOA,
      widthFraction: 0.84,
      shadows: [createShadow("#FFFFFFCC", 0.4, 0.5, 1)],
    }),
    drawFlapShading(outline, card, mixColours(flavour, COCOA, 0.4), 0.25),
  ];
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  const scallops = splitIntoColumns(createRect(0, -2, 76, 13), 5).map(
    (stripe, index) =>
      fillPath(
        createRectPath(stripe, [0, 0, 7.6, 7.6]),
        withAlpha(WHITE, index % 2 === 0 ? 0.95 : 0.4),
      ),
  );
  return [
    ...scallops,
    drawLockNumerals(offsetRect(card, 0, 8), digits, FONT, 0.9),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    ...drawTiledWall(bounds),
    rotateNodes(createPoint(70, 400), -14, [
      drawCone(createPoint(70, 400), 1.3, [FLAVOURS[3], FLAVOURS[2]]),
    ]),
    rotateNodes(createPoint(130, 400), 14, [
      drawCone(createPoint(130, 400), 1.3, [FLAVOURS[0], FLAVOURS[3]]),
    ]),
    drawCone(createPoint(100, 404), 1.6, [
      FLAVOURS[1],
      FLAVOURS[2],
      FLAVOURS[0],
    ]),
    ...drawCounter(createBand(bounds, 380)),
    ...drawAwning(createBand(bounds, 385, 410)),
  ];
}

export const gelatoFace = defineFlipFace({
  backgroundColour: "#9FE0DA",
  plans: PLANS,
  caption: {
    font: FONT,
    size: 12.5,
    colour: COCOA,
    isMixedCase: true,
    letterSpacing: 0.2,
    secondsColour: "#C22747",
  },
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
