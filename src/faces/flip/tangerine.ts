/** Tangerine: a glossy orange barrel on a white tulip foot. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { TRANSPARENT, WHITE } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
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
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { createArcPath, createRectPath, formatPath } from "../primitives/paths";
import type { Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFallenCards, drawFlapShading, splitLockCard } from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Jost-Bold";

/** `accessory` is the barrel. */
const PLANS: PanelPlans = {
  square: {
    hours: [25, 35, 58, 60],
    minutes: [87, 35],
    caption: [20, 152, 130, 13],
    accessory: [7, 14, 156, 104],
  },
  wide: {
    hours: [74, 26, 105, 76],
    minutes: [185, 26],
    caption: [84, 155, 196, 12],
    accessory: [30, 7, 304, 116],
  },
  tall: {
    hours: [37, 54, 96, 78],
    minutes: [37, 142],
    caption: [20, 316, 130, 14],
    accessory: [12, 16, 146, 244],
  },
  banner: {
    hours: [62, 21, 98, 66],
    minutes: [166, 21],
    caption: [352, 18, 112, 84],
    accessory: [20, 5, 286, 100],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, 7);
}

/** Concentric stripes that rise from the floor and turn over at `center`. */
function drawWallStripes(
  center: Point,
  bottom: number,
  innerRadius: number,
): SceneNode[] {
  return ["#1F7F7C", "#4BA596", "#9CCFB6", "#F3D894"].map((colour, index) => {
    const radius = innerRadius + index * 13;
    return strokePath(
      formatPath`M${center.x - radius} ${bottom}V${center.y}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${bottom}`,
      colour,
      13.3,
    );
  });
}

function drawFoot(top: Point, height: number, radius: number): SceneNode[] {
  const box = createRect(top.x - radius, top.y, 2 * radius, height);
  const floor = getBottom(box);
  const path = formatPath`M${top.x - 20} ${top.y - 3}Q${top.x - 7} ${top.y} ${top.x - 7} ${top.y + height * 0.35}C${top.x - 7} ${floor - 5} ${top.x - radius * 0.5} ${floor - 5} ${box.x} ${floor - 2}q${radius} 8 ${2 * radius} 0C${top.x + radius * 0.5} ${floor - 5} ${top.x + 7} ${floor - 5} ${top.x + 7} ${top.y + height * 0.35}Q${top.x + 7} ${top.y} ${top.x + 20} ${top.y - 3}Z`;
  return [
    fillPath(
      path,
      createHorizontalGradient(box, [
        "#E9E4DA",
        [0.45, WHITE],
        [0.56, "#C3BBAC"],
        "#E3DCCF",
      ]),
      createDropShadows(2, 0.5),
    ),
    fillPath(
      path,
      createVerticalGradient(box, [
        "#B33F00AA",
        [0.45, "#FF7A1A00"],
        "#FF7A1A00",
      ]),
    ),
  ];
}

function drawBarrel(barrel: Rect, radius: number): SceneNode[] {
  const outline = createRectPath(barrel, radius);
  const glint = createRect(
    barrel.x + radius * 0.7,
    barrel.y + 4,
    barrel.width - radius * 1.5,
    4.5,
  );
  return [
    fillPath(
      outline,
      createVerticalGradient(barrel, [
        "#FF9A3C",
        [0.16, "#FF8214"],
        [0.7, "#F25C00"],
        [0.92, "#C43C00"],
        "#F0752A",
      ]),
      createDropShadows(6, 0.4),
    ),
    clipNodes(outline, [
      strokePath(outline, TRANSPARENT, 5, {
        shadows: [createShadow("#8F2300CC", 9, -2, -2)],
      }),
    ]),
    fillRect(
      glint,
      createHorizontalGradient(glint, [
        "#FFFFFF00",
        [0.08, "#FFFFFFEE"],
        [0.5, "#FFFFFF88"],
        "#FFFFFF00",
      ]),
      2.2,
    ),
    strokePath(
      createArcPath(offsetPoint(barrel, radius, radius), radius - 6, 284, 322),
      "#FFFFFFAA",
      2.6,
      ROUND_STROKE,
    ),
  ];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, accessory: barrel, display, panels, caption, shape } = stage;
  const floor = shape === "banner" ? 124 : caption.y - 6;
  const table = createBand(bounds, floor - 8);
  const recess = insetRect(offsetRect(display, 0, 1.5), -9, -8);
  const recessOutline = createRectPath(recess, 18);
  const stripeCenter = createPoint(
    getCenter(barrel).x,
    shape === "tall" ? 80 : 112,
  );
  return [
    drawLitGround(bounds, "#15686A", "#083A3F"),
    ...drawWallStripes(
      stripeCenter,
      floor,
      shape === "banner" ? 118 : barrel.width / 2 - 22,
    ),
    fillRect(
      table,
      createVerticalGradient(table, ["#A9884F", [0.3, "#E2C78F"], "#F1DDB0"]),
    ),
    ...(shape === "banner"
      ? [fillRect(insetRect(caption, -2), "#F1DDB0", 16, createDropShadows(2))]
      : []),
    ...drawFoot(getRectPoint(barrel, 0.5, 1), floor - getBottom(barrel), 46),
    ...drawBarrel(barrel, Math.min(barrel.width, barrel.height) * 0.44),
    strokePath(
      recessOutline,
      createVerticalGradient(recess, ["#A82F00", "#FFB673"]),
      4,
    ),
    fillPath(recessOutline, "#170B06"),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#CFC2AC"),
    ),
  ];
}

function drawCard(card: Rect, { digits }: CardContent): SceneNode[] {
  return [
    fillPath(
      createOutline(card),
      createVerticalGradient(card, ["#E3D7C2", [0.2, "#FFF9EC"], "#FBF1DE"]),
    ),
    drawNumerals(card, digits, {
      font: FONT,
      fill: "#2B140A",
      heightFraction: 0.66,
      widthFraction: 0.84,
      minScaleX: 0.82,
    }),
    drawFlapShading(createOutline(card), card, "#5A3A22"),
  ];
}

/** Each card is one end of the barrel. */
function drawLockCard(card: Rect, digits: string, index: number): SceneNode[] {
  const outline = createRectPath(
    insetRect(card, 1.5),
    index === 0 ? [28, 5, 5, 28] : [5, 28, 28, 5],
  );
  return [
    strokePath(outline, WHITE, 3),
    splitLockCard(card, [
      drawLockNumerals(
        offsetRect(card, index === 0 ? 2 : -2, 0),
        digits,
        FONT,
        0.72,
      ),
    ]),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const globe = createCenteredRect(createPoint(100, 306), 92);
  return [
    drawLitGround(bounds, "#FF8F2B", "#DB4A00"),
    fillRect(createRect(44, 240, 112, 260), "#0C4A4E", 56),
    ...drawWallStripes(createPoint(100, 296), getBottom(bounds), 60),
    fillRect(
      createBand(bounds, 392),
      createVerticalGradient(createBand(bounds, 392), ["#CDB88E", "#F4E8CD"]),
    ),
    ...drawFoot(getRectPoint(globe, 0.5, 0.98), 52, 40),
    fillCircle(
      getCenter(globe),
      46,
      createRadialGradient(getRectPoint(globe, 0.33, 0.28), 74, [
        "#FFC078",
        [0.25, "#FF8214"],
        [0.8, "#C43C00"],
        "#F0752A",
      ]),
      createDropShadows(5),
    ),
    strokePath(
      createArcPath(getCenter(globe), 37, 296, 338),
      "#FFFFFFCC",
      4,
      ROUND_STROKE,
    ),
  ];
}

export const tangerineFace = defineFlipFace({
  backgroundColour: "#0F5559",
  plans: PLANS,
  caption: { font: FONT, size: 10.5, colour: "#08393C" },
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
