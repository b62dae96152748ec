/** Deco: black lacquer cards in a stepped gilt frame, under a fan. */
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createPoint,
  createRange,
  getBottom,
  getCenter,
  getPolarPoint,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { listGridPoints } from "../primitives/grids";
import { createDropShadows } from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createPolishedGradient } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import {
  createArcPath,
  createPolygonPath,
  createRectPath,
  createSectorPath,
  createTickPath,
  formatPath,
} from "../primitives/paths";
import type { Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFallenCards, drawFlapShading } from "./parts/flaps";
import { drawNumerals } from "./parts/numerals";

const FONT = "BodoniModa-ExtraBold";
const GOLD: Metal = { highlight: "#FFF0BE", base: "#D8AE58", shade: "#87621F" };

/** `accessory` is the fan. */
const PLANS: PanelPlans = {
  square: {
    hours: [20, 59, 63, 72],
    minutes: [87, 59],
    caption: [20, 150, 130, 13],
    accessory: [40, 6, 90, 45],
  },
  wide: {
    hours: [72, 42, 107, 94],
    minutes: [185, 42],
    caption: [70, 153, 224, 13],
    accessory: [150, 3, 64, 32],
  },
  tall: {
    hours: [30, 80, 110, 102],
    minutes: [30, 190],
    caption: [18, 314, 134, 14],
    accessory: [27, 14, 116, 58],
  },
  banner: {
    hours: [66, 19, 104, 92],
    minutes: [176, 19],
    caption: [360, 62, 104, 62],
    accessory: [368, 12, 88, 44],
  },
};

function createSteppedPath(rect: Rect, step: number): string {
  return formatPath`M${rect.x + 2 * step} ${rect.y}H${getRight(rect) - 2 * step}v${step}h${step}v${step}h${step}V${getBottom(rect) - 2 * step}h${-step}v${step}h${-step}v${step}H${rect.x + 2 * step}v${-step}h${-step}v${-step}h${-step}V${rect.y + 2 * step}h${step}v${-step}h${step}Z`;
}

function createOutline(card: Rect): string {
  return createSteppedPath(card, 2.4);
}

function drawFan(hub: Point, radius: number): SceneNode[] {
  const bladeCount = 11;
  const step = 180 / bladeCount;
  const blades = createRange(bladeCount).flatMap((index) => {
    const degrees = -90 + (index + 0.5) * step;
    const tip = getPolarPoint(
      hub,
      radius * (index % 2 === 1 ? 1 : 0.88),
      degrees,
    );
    return [-1, 1].map((side) =>
      fillPath(
        createPolygonPath([
          hub,
          tip,
          getPolarPoint(hub, radius * 0.8, degrees + side * step * 0.46),
        ]),
        createRadialGradient(
          hub,
          radius,
          side < 0 ? [GOLD.base, GOLD.highlight] : ["#4A330C", "#B98F3C"],
        ),
      ),
    );
  });
  return [
    fillPath(
      createSectorPath(hub, 0, radius * 0.84, -90, 90),
      "#050606",
      createDropShadows(2, 0.6),
    ),
    ...blades,
    fillPath(createSectorPath(hub, 0, radius * 0.36, -90, 90), "#060707"),
    strokePath(createArcPath(hub, radius * 0.3, -90, 90), GOLD.base, 0.8),
    fillPath(
      createSectorPath(hub, 0, radius * 0.22, -90, 90),
      createRadialGradient(
        offsetPoint(hub, -radius * 0.06, -radius * 0.14),
        radius * 0.26,
        ["#7BE8C0", "#06583F"],
      ),
    ),
  ];
}

function drawWall(bounds: Rect, hub: Point): SceneNode[] {
  const reach = Math.hypot(bounds.width, bounds.height);
  return [
    fillRect(
      bounds,
      createRadialGradient(hub, reach * 0.6, ["#0F5546", "#03140F"]),
    ),
    strokePath(
      createTickPath(hub, 20, reach, { count: 60 }),
      createRadialGradient(hub, reach * 0.6, [
        withAlpha(GOLD.base, 0.6),
        withAlpha(GOLD.base, 0.1),
      ]),
      0.45,
    ),
  ];
}

/** Tiers that shorten as they step out from each side of `frame`. */
function drawWings(
  frame: Rect,
  tierCount: number,
  tierWidth: number,
): SceneNode[] {
  return createRange(tierCount).flatMap((index) => {
    const depth = tierCount - index;
    const tier = insetRect(
      frame,
      -depth * tierWidth,
      depth * frame.height * 0.1,
    );
    return [
      fillRect(
        tier,
        index % 2 === 0
          ? createVerticalGradient(tier, [
              GOLD.base,
              [0.25, GOLD.highlight],
              GOLD.shade,
            ])
          : createVerticalGradient(tier, ["#26292A", "#040505"]),
        0,
        createDropShadows(1.6, 0.6),
      ),
      strokePath(
        createRectPath(insetRect(tier, 2.2)),
        index % 2 === 0 ? "#4A330C" : GOLD.base,
        0.5,
      ),
    ];
  });
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, display, accessory, panels, caption, shape } = stage;
  const frame = insetRect(offsetRect(display, 0, 1), -8, -9);
  const isHorizontal = shape === "wide" || shape === "banner";
  const band =
    shape === "banner"
      ? insetRect(caption, -4, -3)
      : createBand(bounds, caption.y - 4);
  return [
    ...drawWall(bounds, getCenter(display)),
    fillRect(band, "#040706"),
    fillRect({ ...band, height: 0.9 }, GOLD.base),
    ...drawFan(getRectPoint(accessory, 0.5, 1), accessory.height),
    ...drawWings(frame, 3, isHorizontal ? 16 : 3.4),
    fillPath(
      createSteppedPath(frame, 3.4),
      createPolishedGradient(frame, GOLD),
      createDropShadows(2, 0.7),
    ),
    fillPath(createSteppedPath(insetRect(frame, 3.2), 3), "#030404"),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#5E4718").slice(2),
    ),
  ];
}

function drawCard(card: Rect, { digits }: CardContent): SceneNode[] {
  const outline = createOutline(card);
  return [
    fillPath(
      outline,
      createVerticalGradient(card, [
        "#2C2F30",
        [0.22, "#111313"],
        [0.5, "#060707"],
        [0.5, "#191B1C"],
        [0.7, "#080909"],
        "#050606",
      ]),
    ),
    strokePath(createSteppedPath(insetRect(card, 2.6), 2.4), GOLD.base, 0.55),
    drawNumerals(card, digits, {
      font: FONT,
      fill: createVerticalGradient(card, [
        [0.2, "#FFF5CF"],
        [0.5, "#DDB45E"],
        [0.52, "#FBE9AE"],
        [0.85, "#CFA24A"],
      ]),
      stroke: { paint: GOLD.highlight, width: 0.35 },
      heightFraction: 0.6,
      widthFraction: 0.82,
      minScaleX: 0.72,
    }),
    drawFlapShading(outline, card, BLACK, 0.08),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const fans = listGridPoints(
    createBand(offsetRect(bounds, -36, 0), 344, getBottom(bounds) + 24),
    68,
    24,
    34,
  ).flatMap((hub) => drawFan(hub, 34));
  return [
    ...drawWall(bounds, createPoint(100, 330)),
    ...drawFan(createPoint(100, 330), 112),
    ...fans,
  ];
}

export const decoFace = defineFlipFace({
  backgroundColour: "#07241C",
  plans: PLANS,
  caption: {
    font: "Jost-Medium",
    size: 10.5,
    colour: "#EBCD86",
    letterSpacing: 1.8,
  },
  drawBackground,
  drawCard,
  drawLockCard: (card, digits) => [
    strokePath(createSteppedPath(card, 4), WHITE, 1.4),
    strokePath(
      createSteppedPath(insetRect(card, 3), 4),
      withAlpha(WHITE, 0.55),
      0.7,
    ),
    drawNumerals(card, digits, {
      font: FONT,
      fill: WHITE,
      stroke: { paint: WHITE, width: 0.6 },
      widthFraction: 0.74,
      minScaleX: 0.8,
    }),
  ],
  drawWallpaper,
});
