/** Receipt's counter, coins, paper and print. */
import { drawFontGlyph } from "../../composition/timeNumerals";
import { WHITE, withAlpha } from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  getCenter,
  getRight,
  insetRect,
  splitIntoColumns,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawLitGround,
} from "../../primitives/lighting";
import {
  createPolishedGradient,
  drawBezel,
  METALS,
} from "../../primitives/metals";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
} from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { drawLabel } from "../../primitives/text";
import { drawSpeckles } from "../../primitives/textures";
import type { Point, Rect, SceneNode } from "../../scene";

export const FONT = "IBMPlexMono-SemiBold";
const LIGHT_FONT = "IBMPlexMono-Regular";
export const INK = "#25242B";
export const PAPER = "#FCFBF6";
const TOOTH_WIDTH = 6;

export function drawCounter(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#3E9C86", "#14564B"),
    drawSpeckles(bounds, {
      colour: "#E8FFF540",
      count: 700,
      width: 0.9,
      seed: 1,
    }),
    drawSpeckles(bounds, {
      colour: "#032A2350",
      count: 700,
      width: 1.3,
      seed: 2,
    }),
  ];
}

export function createTornPath(paper: Rect): string {
  const toothCount = Math.round(paper.width / TOOTH_WIDTH);
  const halfTooth = paper.width / toothCount / 2;
  return formatPath`M${paper}h${paper.width}v${paper.height}${formatPath`l${-halfTooth} 3.4l${-halfTooth} -3.4`.repeat(toothCount)}Z`;
}

export function drawPaper(paper: Rect): SceneNode[] {
  const outline = createTornPath(paper);
  return [
    fillPath(
      outline,
      createVerticalGradient(paper, [
        "#E3E2DB",
        [0.2, PAPER],
        [0.61, "#F1F0EA"],
        [0.615, WHITE],
        [0.88, PAPER],
        "#DEDDD5",
      ]),
      createDropShadows(4, 0.45),
    ),
    clipNodes(outline, [
      fillRect(
        {
          ...paper,
          x: getRight(paper) - 6,
          width: 3.5,
          height: paper.height + 4,
        },
        createVerticalGradient(paper, ["#F0608000", "#F0608070"]),
      ),
    ]),
  ];
}

export function drawCoin(center: Point, index: number): SceneNode[] {
  const metal = [METALS.brass, METALS.copper, METALS.steel][index];
  const radius = 18 - index * 2;
  return [
    fillCircle(
      center,
      radius,
      createPolishedGradient(createCenteredRect(center, 2 * radius), metal),
      createDropShadows(1.8, 0.55),
    ),
    ...drawBezel(center, radius, 2, metal),
    strokeCircle(center, radius - 4, metal.shade, 0.9, {
      cap: "round",
      dash: [0.01, 2],
    }),
    drawLabel(["10", "5", "1"][index], center, {
      font: "Fraunces-SemiBold",
      size: radius,
      fill: metal.shade,
      shadows: [createShadow(metal.highlight, 0.3, 0.5, 0.6)],
    }),
  ];
}

export function drawDashedRule(column: Rect, y: number): SceneNode {
  return strokePath(formatPath`M${column.x} ${y}h${column.width}`, INK, 0.7, {
    dash: [3, 2],
  });
}

export function drawItems(
  column: Rect,
  firstY: number,
  size: number,
  items: string[][],
): SceneNode[] {
  return items.flatMap(([name, price], index) => [
    drawLabel(name, createPoint(column.x, firstY + index * size * 1.45), {
      font: LIGHT_FONT,
      size,
      fill: INK,
      align: "left",
    }),
    drawLabel(
      price,
      createPoint(getRight(column), firstY + index * size * 1.45),
      { font: LIGHT_FONT, size, fill: INK, align: "right" },
    ),
  ]);
}

export function drawHeading(column: Rect, y: number): SceneNode[] {
  return [
    drawLabel("* THE TIME *", createPoint(getCenter(column).x, y), {
      font: FONT,
      size: 11.5,
      letterSpacing: 1.2,
      fill: INK,
    }),
    drawDashedRule(column, y + 11),
  ];
}

/** Faulty heating elements leave pale vertical lines through the print. */
export function drawThermalGlyph(glyph: string, cell: Rect): SceneNode[] {
  const strips = splitIntoColumns(insetRect(cell, -4), 7, 0.3)
    .map((strip) => createRectPath(strip))
    .join("");
  return [
    drawFontGlyph(glyph, cell, FONT, { fill: withAlpha(INK, 0.45) }),
    clipNodes(strips, [drawFontGlyph(glyph, cell, FONT, { fill: INK })]),
  ];
}
