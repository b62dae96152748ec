/** Terrazzo: arches of polished stone chips, with numerals inlaid in brass. */
import { memoizeLatest } from "../../core/cache/memoizeLatest";
import { getCaptionBand } from "../composition/panelCaption";
import type { PanelPlans, PanelStage } from "../composition/panelStage";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createRange,
  createRect,
  getPolarPoint,
  getRight,
  insetRect,
  offsetPoint,
  offsetRect,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { listGridPoints } from "../primitives/grids";
import { createShadow } from "../primitives/lighting";
import { METALS } from "../primitives/metals";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createPolygonPath, createRectPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Colour, Rect, SceneNode } from "../scene";
import type { CardContent } from "./parts/defineFlipFace";
import { defineFlipFace } from "./parts/defineFlipFace";
import { drawFallenCards, drawFlapShading } from "./parts/flaps";
import { drawLockNumerals, drawNumerals } from "./parts/numerals";

const FONT = "Jost-Medium";

interface Mix {
  cement: Colour;
  chips: Colour[];
}

const FLOOR_MIX: Mix = {
  cement: "#F1E4D8",
  chips: ["#D9845E", "#2D5A50", "#E8B9A0", "#B9B0A4", "#D8A848", "#FFFFFF"],
};
const CARD_MIXES: Mix[] = [
  { cement: "#173F39", chips: ["#2F6559", "#0C2724", "#4C8172", "#7A5040"] },
  { cement: "#6E2A1C", chips: ["#93432C", "#4A180F", "#A65F45", "#3B3F36"] },
];

const PLANS: PanelPlans = {
  square: {
    hours: [10, 18, 72, 110],
    minutes: [88, 18],
    caption: [18, 145, 134, 15],
  },
  large: {
    hours: [10, 7, 72, 114],
    minutes: [88, 7],
    caption: [18, 134, 134, 11],
    week: [15, 149, 140, 16],
  },
  wide: {
    hours: [60, 9, 118, 128],
    minutes: [186, 9],
    caption: [70, 150, 224, 15],
  },
  tall: {
    hours: [24, 14, 122, 136],
    minutes: [24, 162],
    caption: [18, 313, 134, 15],
  },
  banner: {
    hours: [70, 8, 110, 112],
    minutes: [190, 8],
    caption: [368, 28, 100, 76],
  },
};

function createOutline(card: Rect): string {
  return createRectPath(card, [card.width / 2, card.width / 2, 1.5, 1.5]);
}

function createChipPaths(
  x: number,
  y: number,
  width: number,
  height: number,
  colourCount: number,
  chipSize: number,
): string[] {
  const area = createRect(x, y, width, height);
  const random = createRandom(chipSize * 10);
  const chipsByColour = createRange(colourCount).map((): string[] => []);
  [chipSize * 0.28, chipSize].forEach((size) => {
    const pitch = size * 1.6 + 7.5;
    listGridPoints(area, pitch, pitch, pitch / 2).forEach((point) => {
      const center = offsetPoint(
        point,
        random(-0.35, 0.35) * pitch,
        random(-0.35, 0.35) * pitch,
      );
      const radius = size * random(0.3, 1);
      const start = random(0, 360);
      const cornerCount = size === chipSize ? 5 : 3;
      const corners = createRange(cornerCount).map((index) =>
        getPolarPoint(
          center,
          radius * random(0.5, 1),
          start + (index * 360) / cornerCount + random(-24, 24),
        ),
      );
      chipsByColour[Math.floor(random(0, colourCount))].push(
        createPolygonPath(corners),
      );
    });
  });
  return chipsByColour.map((chips) => chips.join(""));
}

/** Every card is cut from the same slab. */
const getChipPaths = memoizeLatest(createChipPaths);

function drawTerrazzo(
  outline: string,
  area: Rect,
  { cement, chips }: Mix,
  chipSize: number,
): SceneNode {
  const paths = getChipPaths(
    area.x,
    area.y,
    area.width,
    area.height,
    chips.length,
    chipSize,
  );
  return clipNodes(outline, [
    fillRect(area, cement),
    ...paths.map((path, index) => fillPath(path, chips[index])),
  ]);
}

function drawFloor(bounds: Rect): SceneNode[] {
  return [
    drawTerrazzo(createRectPath(bounds), bounds, FLOOR_MIX, 7),
    fillRect(
      bounds,
      createDiagonalGradient(bounds, ["#FFFFFF55", "#FFFFFF00", "#5A3A2022"]),
    ),
  ];
}

function drawBrassEdge(card: Rect): SceneNode {
  return strokePath(
    createOutline(insetRect(card, 0.8)),
    createVerticalGradient(card, ["#FBEBB5", "#B98C36", "#EBCB7E"]),
    1.6,
  );
}

function drawInlaidArch(arch: Rect, mix: Mix): SceneNode[] {
  return [drawTerrazzo(createOutline(arch), arch, mix, 5), drawBrassEdge(arch)];
}

function drawBackground(stage: PanelStage): SceneNode[] {
  const { bounds, panels, shape } = stage;
  const step = getCaptionBand(stage, 6);
  const rose = { cement: "#DE9F88", chips: ["#F6E3D6", "#C57458", "#EBC0AE"] };
  const sideArches =
    shape === "wide" || shape === "banner"
      ? [panels[0].x - 54, getRight(panels[1]) + 8].map((x) =>
          createRect(x, 62, 46, 82),
        )
      : [];
  return [
    ...drawFloor(bounds),
    ...sideArches.flatMap((arch) => drawInlaidArch(arch, rose)),
    fillRect(step, createVerticalGradient(step, ["#FBF4EA", "#E8DACB"]), 0, [
      createShadow("#3A201055", 3),
    ]),
    strokePath(createRectPath(step), METALS.brass.base, 1.4),
    ...panels.flatMap((card, index) =>
      drawFallenCards(card, createOutline, CARD_MIXES[index].cement, 0.4),
    ),
  ];
}

function drawCard(card: Rect, { digits, index }: CardContent): SceneNode[] {
  const brass = createVerticalGradient(card, [
    [0.3, "#FFF4CC"],
    [0.55, "#EFCF82"],
    [0.68, "#FFF0BE"],
    [0.9, "#E2BA64"],
  ]);
  return [
    ...drawInlaidArch(card, CARD_MIXES[index]),
    drawNumerals(offsetRect(card, 0, card.height * 0.1), digits, {
      font: FONT,
      fill: brass,
      heightFraction: 0.52,
      widthFraction: 0.82,
      minScaleX: 0.8,
      shadows: [createShadow("#000000CC", 0.7, -0.4, -0.5)],
    }),
    drawFlapShading(createOutline(card), card, "#140A06", 0.1),
  ];
}

function drawLockCard(card: Rect, digits: string): SceneNode[] {
  const arch = insetRect(card, 3, -2);
  const mix = {
    cement: withAlpha(WHITE, 0.12),
    chips: [withAlpha(WHITE, 0.14), withAlpha(WHITE, 0.26)],
  };
  return [
    drawTerrazzo(createOutline(arch), arch, mix, 4),
    strokePath(createOutline(arch), WHITE, 1.3),
    drawLockNumerals(offsetRect(card, 0, 7), digits, FONT, 0.72),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const mixes = [
    CARD_MIXES[1],
    { ...FLOOR_MIX, cement: "#E5B39E" },
    CARD_MIXES[0],
    { ...FLOOR_MIX, cement: "#E3B65A" },
  ];
  return [
    ...drawFloor(bounds),
    fillRect(
      bounds,
      createVerticalGradient(bounds, [
        "#F3E7DCF0",
        [0.3, "#F3E7DCC8"],
        [0.6, "#F3E7DC00"],
      ]),
    ),
    ...mixes.flatMap((mix, index) =>
      drawInlaidArch(insetRect(createRect(12, 214, 176, 340), index * 21), mix),
    ),
  ];
}

export const terrazzoFace = defineFlipFace({
  backgroundColour: FLOOR_MIX.cement,
  plans: PLANS,
  caption: {
    font: FONT,
    size: 11,
    colour: "#173F39",
    letterSpacing: 1.6,
    secondsColour: "#8A3320",
  },
  drawBackground,
  drawCard,
  drawLockCard,
  drawWallpaper,
});
