/** Carbon: chamfered cards of woven fibre on a red anodised axle, against machined titanium. */
import { getCaptionBand } from "../composition/panelCaption";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createBand,
  createCenteredRect,
  createPoint,
  createRange,
  getBottom,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createRulingPath,
  drawDots,
  listGridPoints,
} from "../primitives/grids";
import { createDropShadows, createShadow } from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  groupNodes,
  rotateNodes,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Point, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import {
  createRodGradient,
  drawFallenCards,
  drawFlapShading,
  splitLockCard,
} from "./parts/flaps";
import { drawNumerals } from "./parts/numerals";

const FONT = "Michroma-Regular";
const ANODISED: Metal = {
  highlight: "#FF9C94",
  base: "#E0101F",
  shade: "#650510",
};

const PLANS: PanelPlans = {
  square: {
    hours: [27, 10, 116, 62],
    minutes: [27, 79],
    caption: [20, 152, 130, 12],
  },
  wide: {
    hours: [30, 16, 144, 114],
    minutes: [190, 16],
    caption: [70, 150, 224, 13],
  },
  tall: {
    hours: [20, 24, 130, 120],
    minutes: [20, 162],
    caption: [16, 311, 138, 14],
  },
  banner: {
    hours: [24, 12, 142, 102],
    minutes: [182, 12],
    caption: [366, 28, 104, 74],
  },
};

function createOutline(card: Rect): string {
  const major = Math.min(card.width, card.height) * 0.2;
  const minor = major * 0.3;
  return formatPath`M${card.x + major} ${card.y}H${getRight(card) - minor}l${minor} ${minor}V${getBottom(card) - major}l${-major} ${major}H${card.x + minor}l${-minor} ${-minor}V${card.y + major}Z`;
}

/** A two-by-two twill: each row's tows are dashes that step along by one cell. */
function drawTwill(area: Rect, cell: number): SceneNode[] {
  const createTows = (inset: number) =>
    createRange(Math.ceil(area.height / cell))
      .map(
        (row) =>
          formatPath`M${area.x - (row % 4) * cell + inset} ${area.y + (row + 0.5) * cell}H${getRight(area)}`,
      )
      .join("");
  return [
    fillRect(area, "#0E0F11"),
    strokePath(createRulingPath(area, cell, "vertical"), "#1A1C1F", cell * 0.5),
    ...["#23262A", "#30343A", "#41464D"].map((colour, index) => {
      const inset = index * cell * 0.33;
      return strokePath(createTows(inset), colour, cell * 0.88, {
        dash: [2 * cell - 2 * inset, 2 * cell + 2 * inset],
      });
    }),
  ];
}

function slantNodes(center: Point, nodes: SceneNode[]): SceneNode {
  return groupNodes(nodes, { transform: [1, 0, -0.14, 1, 0.14 * center.y, 0] });
}

function drawSlantedNumerals(card: Rect, digits: string): SceneNode {
  return slantNodes(getCenter(card), [
    drawNumerals(card, digits, {
      font: FONT,
      fill: WHITE,
      stroke: { paint: WHITE, width: card.height * 0.022 },
      heightFraction: 0.54,
      widthFraction: 0.8,
      minScaleX: 0.7,
    }),
  ]);
}

function drawCard(card: Rect, { digits }: CardContent): SceneNode[] {
  const outline = createOutline(card);
  return [
    clipNodes(outline, [
      ...drawTwill(card, 3.5),
      fillRect(
        card,
        createVerticalGradient(card, [
          "#FFFFFF1A",
          [0.2, "#00000000"],
          "#00000066",
        ]),
      ),
      strokePath(outline, "#08090A", 3.6),
    ]),
    drawSlantedNumerals(card, digits),
    drawFlapShading(outline, card, "#020203"),
  ];
}

function drawAxle(axle: Rect): SceneNode {
  return fillRect(
    axle,
    createRodGradient(axle, ANODISED, "horizontal"),
    1,
    createDropShadows(3, 0.45),
  );
}

function drawLockNut(center: Point, scale = 1): SceneNode {
  const nut = createCenteredRect(ORIGIN, 8, 21);
  return translateNodes(
    center,
    [
      drawAxle(nut),
      strokePath(
        createRulingPath(insetRect(nut, 1.4, 1), 1.5, "horizontal"),
        "#40020888",
        0.6,
      ),
    ],
    scale,
  );
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, shape } = stage;
  const isBanner = shape === "banner";
  const band = getCaptionBand(stage, 4);
  const hexagons = listGridPoints(bounds, 9, 7.8, 4.5);
  return [
    fillRect(
      bounds,
      createDiagonalGradient(bounds, [
        "#AEB4BB",
        [0.25, "#E6E9EC"],
        [0.6, "#A5ABB3"],
        "#7A818A",
      ]),
    ),
    drawDots(
      hexagons.map((point) => offsetPoint(point, 0.3, 0.5)),
      "#FFFFFF88",
      3.4,
    ),
    drawDots(hexagons, "#545B65", 3.2),
    ...panels.map((card) =>
      drawAxle(
        createCenteredRect(
          createPoint(getCenter(bounds).x, getCenter(card).y),
          bounds.width + 4,
          10,
        ),
      ),
    ),
    fillRect(band, "#121316", 0, [createShadow("#00000088", 4)]),
    fillRect(
      isBanner ? { ...band, width: 1.6 } : { ...band, height: 1.6 },
      ANODISED.base,
    ),
    ...panels.flatMap((card) =>
      drawFallenCards(card, createOutline, "#2A2D32"),
    ),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const axle = createBand(insetRect(bounds, -80), 300, 316);
  return [
    ...drawTwill(bounds, 5),
    fillRect(
      bounds,
      createDiagonalGradient(bounds, [
        "#000000DD",
        [0.45, "#00000044"],
        [0.62, "#00000000"],
        "#000000AA",
      ]),
    ),
    rotateNodes(getCenter(axle), -24, [
      drawAxle(axle),
      drawLockNut(offsetPoint(getCenter(axle), 36, 0), 1.7),
      drawLockNut(offsetPoint(getCenter(axle), 52, 0), 1.3),
      fillRect({ ...axle, y: 346, height: 1.2 }, "#C9CED4"),
    ]),
  ];
}

export const carbonFace = defineFlipFace({
  backgroundColour: "#17181B",
  plans: PLANS,
  caption: {
    font: "Inter-SemiBold",
    size: 10,
    colour: "#E9ECEF",
    letterSpacing: 2,
    secondsColour: "#FF6B66",
  },
  drawBackground,
  drawCard,
  hardware: {
    getFrame: (card) =>
      createCenteredRect(getCenter(card), card.width + 36, 44),
    draw: (card) =>
      [0, 1].map((side) =>
        drawLockNut(getRectPoint(insetRect(card, -3), side, 0.5)),
      ),
  },
  drawLockCard: (card, digits) => [
    splitLockCard(
      card,
      [
        fillPath(createOutline(card), withAlpha(WHITE, 0.14)),
        strokePath(createOutline(card), WHITE, 1.3),
        drawSlantedNumerals(card, digits),
      ],
      1.2,
    ),
    strokePath("M-2 30h6M72 30h6", WHITE, 6),
  ],
  drawWallpaper,
});
