/** Label Maker's tool chest and embossed tape. */
import { drawFontGlyph } from "../../composition/timeNumerals";
import { darkenColour, lightenColour, WHITE } from "../../primitives/colours";
import {
  createCenteredRect,
  getBottom,
  getCenter,
  getRight,
  insetRect,
  splitIntoColumns,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
} from "../../primitives/lighting";
import { fillPath, fillRect, strokePath } from "../../primitives/nodes";
import { createRectPath, formatPath } from "../../primitives/paths";
import { drawBrushMarks, drawSpeckles } from "../../primitives/textures";
import type { Colour, Rect, SceneNode } from "../../scene";

export const FONT = "Nunito-SemiBold";
export const STRESS_WHITE = "#FFF6F2";

/** A drawer front with an extruded aluminium pull along its top edge. */
function drawDrawer(front: Rect): SceneNode[] {
  const pull = { ...front, height: 9 };
  return [
    fillRect(front, createDiagonalGradient(front, ["#A9D3E8", "#6FA6C6"]), 1.5),
    drawSpeckles(front, {
      colour: "#FFFFFF30",
      count: Math.round((front.width * front.height) / 40),
      width: 0.8,
      seed: front.y,
    }),
    drawBevel(createRectPath(insetRect(front, 0.5), 1.5), front, 1, 0.4),
    fillRect(
      pull,
      createVerticalGradient(pull, [
        "#8E979F",
        [0.2, WHITE],
        [0.55, "#C5CCD2"],
        [0.8, "#69727B"],
        "#D9DEE2",
      ]),
      1,
      createDropShadows(2, 0.5, "#0C2A40"),
    ),
    drawBrushMarks(pull, {
      colour: "#3A444D24",
      count: 24,
      width: 0.3,
      seed: front.y,
    }),
  ];
}

export function drawChest(bounds: Rect, drawerYs: number[]): SceneNode[] {
  const column = insetRect(bounds, 4, 0);
  const edges = [
    Math.min(bounds.y, drawerYs[0]) - 12,
    ...drawerYs,
    getBottom(bounds) + 4,
  ];
  return [
    fillRect(bounds, createHorizontalGradient(bounds, ["#7FB2CF", "#47799A"])),
    fillRect(insetRect(column, -1.2), "#0E1D28"),
    ...edges.slice(1).flatMap((bottom, index) =>
      drawDrawer({
        ...column,
        y: edges[index],
        height: bottom - edges[index] - 1.8,
      }),
    ),
  ];
}

/** The cutter leaves each end slightly convex, with a score line for peeling near the right one. */
export function createTapePath(tape: Rect): string {
  const bulge = Math.min(2.2, tape.height * 0.06);
  return formatPath`M${tape.x + bulge} ${tape.y}H${getRight(tape) - bulge}q${2 * bulge} ${tape.height / 2} 0 ${tape.height}H${tape.x + bulge}q${-2 * bulge} ${-tape.height / 2} 0 ${-tape.height}Z`;
}

export function drawTape(tape: Rect, colour: Colour): SceneNode[] {
  const gloss = createVerticalGradient(tape, [
    lightenColour(colour, 0.45),
    [0.03, lightenColour(colour, 0.06)],
    [0.5, colour],
    [0.97, darkenColour(colour, 0.12)],
    darkenColour(colour, 0.45),
  ]);
  return [
    fillPath(createTapePath(tape), gloss, createDropShadows(1, 0.55)),
    drawGlassReflection(createTapePath(tape), tape, 0.26),
    strokePath(
      formatPath`M${getRight(tape) - tape.height * 0.17} ${tape.y}v${tape.height}`,
      "#FFFFFF40",
      0.5,
    ),
  ];
}

/** A raised character, whitened where the plastic stretched, inside the faint mark of its die. */
export function drawEmbossedGlyph(glyph: string, cell: Rect): SceneNode[] {
  const depth = cell.height * 0.035;
  const die = insetRect(cell, 0.5, -cell.height * 0.17);
  return [
    drawBevel(createRectPath(die, cell.height * 0.2), die, depth * 0.7, -0.16),
    drawFontGlyph(glyph, cell, FONT, {
      fill: STRESS_WHITE,
      shadows: [
        createShadow("#000000B0", depth * 2, depth, depth * 1.6),
        createShadow("#FFFFFF90", depth * 3, -depth * 0.4, -depth * 0.5),
      ],
    }),
  ];
}

export function drawTextTape(
  text: string,
  tape: Rect,
  colour: Colour,
): SceneNode[] {
  const height = tape.height * 0.48;
  const cells = splitIntoColumns(
    createCenteredRect(
      getCenter(tape),
      Math.min(tape.width - 12, text.length * height * 1.15),
      height,
    ),
    text.length,
  );
  return [
    ...drawTape(tape, colour),
    ...[...text].flatMap((character, index) =>
      character === " " ? [] : drawEmbossedGlyph(character, cells[index]),
    ),
  ];
}
