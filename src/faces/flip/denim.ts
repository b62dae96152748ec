/** Denim: embroidered patch pockets with copper rivets, and a leather label. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { BLACK, TRANSPARENT, WHITE, withAlpha } from "../primitives/colours";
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
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createRulingPath, drawDots } from "../primitives/grids";
import { createDropShadows, createShadow } from "../primitives/lighting";
import { createTurnedGradient, METALS } from "../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  groupNodes,
  rotateNodes,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { drawText } from "../primitives/text";
import { drawBrushMarks, drawSpeckles } from "../primitives/textures";
import type { Colour, Paint, Point, Rect, SceneNode } from "../scene";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Fraunces-Black";
const THREAD = "#E9A23B";

const PLANS: PanelPlans = {
  square: {
    hours: [9, 37, 74, 88],
    minutes: [87, 37],
    caption: [28, 141, 114, 15],
  },
  wide: {
    hours: [16, 35, 122, 122],
    minutes: [146, 35],
    caption: [287, 66, 60, 62],
  },
  tall: {
    hours: [20, 44, 130, 118],
    minutes: [20, 174],
    caption: [27, 308, 116, 15],
  },
  banner: {
    hours: [30, 27, 128, 97],
    minutes: [170, 27],
    caption: [340, 42, 106, 70],
  },
};

function createOutline(card: Rect): string {
  const taper = card.width * 0.045;
  const point = card.height * 0.13;
  return createPolygonPath([
    card,
    getRectPoint(card, 1, 0),
    createPoint(getRight(card) - taper, getBottom(card) - point),
    getRectPoint(card, 0.5, 1),
    createPoint(card.x + taper, getBottom(card) - point),
  ]);
}

function createRibsPath(area: Rect, pitch: number): string {
  return createRange(Math.ceil((area.width + area.height) / pitch))
    .map(
      (index) =>
        formatPath`M${area.x + index * pitch} ${area.y}l${-area.height} ${area.height}`,
    )
    .join("");
}

function drawTwill(area: Rect, ground: Paint): SceneNode[] {
  return [
    fillRect(area, ground),
    strokePath(createRibsPath(area, 2.5), "#DCE9FA30", 0.7, {
      dash: [1.06, 0.707],
    }),
  ];
}

function drawStitches(path: string, colour: Colour = THREAD): SceneNode[] {
  return [
    strokePath(path, "#06102877", 1.7),
    strokePath(path, colour, 0.95, { cap: "round", dash: [2.8, 2.1] }),
  ];
}

function drawRivet(center: Point, radius: number): SceneNode[] {
  return [
    fillCircle(
      center,
      radius,
      createTurnedGradient(center, METALS.copper),
      createDropShadows(radius * 0.25, 0.7),
    ),
    strokeCircle(center, radius * 0.6, "#3A170899", radius * 0.16),
    fillCircle(
      center,
      radius * 0.38,
      createRadialGradient(
        offsetPoint(center, -radius * 0.15, -radius * 0.15),
        radius * 0.55,
        Object.values(METALS.copper),
      ),
    ),
  ];
}

function drawCloth(bounds: Rect): SceneNode[] {
  const transposed = createRect(
    bounds.y,
    bounds.x,
    bounds.height,
    bounds.width,
  );
  const slubs = [
    drawBrushMarks(transposed, {
      colour: "#E3EEFB22",
      count: bounds.width * 1.6,
      width: 0.5,
      seed: 4,
    }),
    drawBrushMarks(transposed, {
      colour: "#0A1A3A2A",
      count: bounds.width,
      width: 0.7,
      seed: 5,
    }),
  ];
  return [
    ...drawTwill(
      bounds,
      createRadialGradient(
        getRectPoint(bounds, 0.4, 0.55),
        Math.max(bounds.width, bounds.height) * 0.7,
        ["#6E95C2", "#335685"],
      ),
    ),
    groupNodes(slubs, { transform: [0, 1, 1, 0, 0, 0] }),
  ];
}

/** A doubled hem whose lower edge has worn pale in patches. */
function drawWaistband(band: Rect): SceneNode[] {
  const createSeam = (offset: number) =>
    formatPath`M${band.x} ${getBottom(band) - offset}h${band.width}`;
  return [
    fillRect(band, "#14284A55", 0, [createShadow("#06102888", 3, 0, 2)]),
    clipNodes(createRectPath(band), drawTwill(band, "#3A5F91")),
    strokePath(createSeam(1.4), TRANSPARENT, 2, {
      dash: [5, 4, 3, 6],
      shadows: [createShadow("#D5E4F766", 2)],
    }),
    ...drawStitches(createSeam(4) + createSeam(8)),
  ];
}

function drawLeatherLabel(label: Rect): SceneNode[] {
  return [
    fillRect(
      label,
      createDiagonalGradient(label, ["#DDAE72", "#BC8646"]),
      2.5,
      createDropShadows(1.4, 0.6),
    ),
    drawSpeckles(insetRect(label, 1), {
      colour: "#5A301030",
      count: 500,
      width: 0.7,
      seed: 6,
    }),
    strokePath(createRectPath(insetRect(label, 2.4), 1.5), "#5E3514", 0.7, {
      dash: [2.4, 1.6],
    }),
  ];
}

function drawBackground({ bounds, panels, caption }: PanelStage): SceneNode[] {
  const band = createBand(bounds, bounds.y, panels[0].y - 12);
  const loops = [0.14, 0.86].map((fractionX) =>
    createRect(
      getRectPoint(bounds, fractionX, 0).x - 6,
      bounds.y - 2,
      12,
      band.height + 8,
    ),
  );
  return [
    ...drawCloth(bounds),
    ...drawWaistband(band),
    ...loops.flatMap((loop) => [
      fillRect(loop, "#2C4C79", 1.5, createDropShadows(1.6, 0.6)),
      ...drawStitches(createRulingPath(insetRect(loop, 3, 5), 5.9, "vertical")),
      strokePath(
        formatPath`M${loop.x + 1} ${getBottom(loop) - 3}h10`,
        THREAD,
        1.8,
        { dash: [0.6, 0.3] },
      ),
    ]),
    ...panels.map((card) =>
      fillPath(createOutline(card), "#101E3A", createDropShadows(2.2, 0.6)),
    ),
    ...drawLeatherLabel(insetRect(caption, -7, -4.5)),
  ];
}

function drawPocket(card: Rect, embroidery: SceneNode[]): SceneNode[] {
  const outline = createOutline(card);
  return [
    clipNodes(outline, [
      fillRect(card, "#1A2F54"),
      strokePath(createRibsPath(card, 3), "#2B4673", 0.9),
      strokePath(outline, "#8FB0DA44", 2.6),
    ]),
    ...drawStitches(
      createOutline(insetRect(card, 3.4)) +
        formatPath`M${card.x + 4} ${card.y + card.height * 0.12}h${card.width - 8}`,
    ),
    ...embroidery,
    ...[0, 1].flatMap((side) =>
      drawRivet(getRectPoint(insetRect(card, 6), side, 0), 3.6),
    ),
  ];
}

/** Satin stitch: a gradient of close light and dark bands across the numerals. */
function drawEmbroidery(card: Rect, digits: string): SceneNode[] {
  const bands = createRange(Math.round(card.height * 1.3)).map((index) =>
    index % 2 === 0 ? "#FFFAEA" : "#DCCFAE",
  );
  const style = {
    font: FONT,
    heightFraction: 0.5,
    widthFraction: 0.8,
    minScaleX: 0.78,
  } as const;
  return [
    drawNumerals(card, digits, {
      ...style,
      stroke: { paint: "#B8452B", width: 2.6, join: "round" },
      shadows: [createShadow("#000000AA", 1.4, 0.5, 1)],
    }),
    drawNumerals(card, digits, {
      ...style,
      fill: createVerticalGradient(card, bands),
    }),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const pocket = createRect(34, 246, 136, 144);
  const label = createRect(112, 172, 62, 36);
  return [
    ...drawCloth(bounds),
    fillRect(
      bounds,
      createVerticalGradient(bounds, ["#0B1A38CC", [0.5, "#0B1A3800"]]),
    ),
    ...drawStitches(
      formatPath`M${bounds.x} 216L${getRight(bounds)} 228m0 4L${bounds.x} 220`,
    ),
    rotateNodes(getCenter(pocket), 4, [
      fillPath(createOutline(pocket), BLACK, createDropShadows(2.4, 0.6)),
      ...drawPocket(
        pocket,
        drawStitches(
          "M42 318l20-14 20 14 20-14 20 14 20-14 20 14M42 324l20-14 20 14 20-14 20 14 20-14 20 14",
        ),
      ),
    ]),
    rotateNodes(getCenter(label), 3, [
      ...drawLeatherLabel(label),
      drawText("14 OZ", label, { font: FONT, size: 15, fill: "#4A240A" }),
    ]),
  ];
}

export const denimFace = defineFlipFace({
  backgroundColour: "#2F5080",
  plans: PLANS,
  caption: { font: FONT, size: 10.5, colour: "#351805", letterSpacing: 0.5 },
  drawBackground,
  drawCard: (card, { digits }) =>
    drawPocket(card, drawEmbroidery(card, digits)),
  drawLockCard: (card, digits) => [
    fillPath(createOutline(insetRect(card, 0, -2)), withAlpha(WHITE, 0.16)),
    strokePath(createOutline(insetRect(card, 3, 1)), WHITE, 1.3, {
      dash: [4, 2.6],
    }),
    drawDots([createPoint(4, 2), createPoint(72, 2)], WHITE, 6),
    drawLockNumerals(offsetRect(card, 0, -2), digits, FONT, 0.72),
  ],
  drawWallpaper,
});
