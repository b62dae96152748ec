/** Stencil's crate, sprayed numerals and handling symbols. */
import {
  darkenColour,
  lightenColour,
  mixColours,
  TRANSPARENT,
  withAlpha,
} from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getRectPoint,
  getRight,
  insetRect,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createShadow, drawLightPool } from "../../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  groupNodes,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import {
  createEllipsePath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import {
  drawBrushMarks,
  drawSpeckles,
  drawWoodGrain,
} from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { listMultiples } from "./patterns";

export const PAINT = "#17130F";
const RED_PAINT = "#9E1B12";
const BOARD_HEIGHT = 85;
/** The first seam lies above the numerals and the second below them. */
const BOARD_OFFSET = 42;
export const STROKE_WIDTH = 23;
/** Cuts across each glyph's stroke that hold the stencil together, as rectangles in the glyph's units. */
const BRIDGES: Record<string, string> = {
  "0": "M22 -20h6v140h-6Z",
  "1": "M13 -20h5.5v70h-5.5Z",
  "2": "M22 -20h6v40h-6ZM-20 83h90v5.5h-90Z",
  "3": "M22 80h6v40h-6ZM-20 11.5h90v5.5h-90Z",
  "4": "M25 56h5.5v32h-5.5Z",
  "5": "M17.5 -20h5.5v40h-5.5ZM22 80h6v40h-6Z",
  "6": "M22 36h6v84h-6Z",
  "7": "M-20 11.5h90v5.5h-90Z",
  "8": "M22 -20h6v140h-6Z",
  "9": "M22 -20h6v84h-6Z",
  ":": "",
};

export function drawStencilGlyph(
  path: string,
  glyph: string,
  colour: Colour,
): SceneNode {
  const stroke = strokePath(path, colour, STROKE_WIDTH, {
    cap: glyph === ":" ? "round" : "square",
    join: "bevel",
  });
  const body = createRectPath(
    createRect(-20, -STROKE_WIDTH / 2, 90, 100 + STROKE_WIDTH),
  );
  return clipNodes(body, [
    groupNodes([stroke], { clip: body + BRIDGES[glyph], clipRule: "evenodd" }),
  ]);
}

export function drawSprayedGlyph(path: string, glyph: string): SceneNode[] {
  const random = createRandom(glyph.charCodeAt(0));
  const box =
    glyph === ":" ? createRect(10, 15, 30, 70) : createRect(-20, -20, 90, 140);
  const dripPath = formatPath`M${glyph === "4" ? 44 : 16} 104v${random(12, 26)}`;
  return [
    strokePath(path, TRANSPARENT, STROKE_WIDTH, {
      ...ROUND_STROKE,
      shadows: [createShadow(withAlpha(PAINT, 0.3), 13)],
    }),
    drawSpeckles(box, {
      colour: withAlpha(PAINT, 0.45),
      count: box.width * 2,
      width: 1,
      seed: random(0, 99),
    }),
    drawStencilGlyph(path, glyph, withAlpha(PAINT, 0.93)),
    ...("02479".includes(glyph)
      ? [strokePath(dripPath, withAlpha(PAINT, 0.85), 2.4, ROUND_STROKE)]
      : []),
    drawBrushMarks(insetRect(box, 9), {
      colour: "#D9B27845",
      count: 36,
      width: 0.7,
      seed: random(0, 99),
    }),
  ];
}

function drawBoard(board: Rect, seed: number): SceneNode {
  const random = createRandom(seed);
  const knot = getRectPoint(board, random(0.1, 0.9), random(0.3, 0.7));
  const colour = mixColours("#E9C88E", "#D2A566", random());
  return clipNodes(createRectPath(board), [
    fillRect(
      board,
      createVerticalGradient(board, [
        lightenColour(colour, 0.4),
        [0.02, colour],
        [0.97, darkenColour(colour, 0.06)],
        darkenColour(colour, 0.4),
      ]),
    ),
    drawWoodGrain(board, {
      colour: "#A568261F",
      count: Math.ceil(board.height / 6),
      width: 2.6,
      seed,
    }),
    drawWoodGrain(board, {
      colour: "#80491547",
      count: Math.ceil(board.height / 2),
      width: 0.4,
      seed,
    }),
    strokePath(
      [1, 2, 3.2, 4.6]
        .map((radius) => createEllipsePath(knot, radius * 2.4, radius))
        .join(""),
      "#7A421559",
      0.7,
    ),
  ]);
}

function drawBatten(bounds: Rect, x: number): SceneNode[] {
  const batten = { ...bounds, x, width: 15 };
  const nails = listMultiples(bounds.y, bounds.height, BOARD_HEIGHT / 2).map(
    (y) => createPoint(x + 7.5, y + BOARD_HEIGHT / 4),
  );
  return [
    fillRect(batten, "#B98848", 0, [createShadow("#2A1500B0", 4, 1, 0)]),
    groupNodes(
      [drawBoard(createRect(bounds.y, x, bounds.height, 15), Math.round(x))],
      { transform: [0, 1, 1, 0, 0, 0] },
    ),
    ...nails.flatMap((nail) => [
      drawLightPool(nail, 5, "#6B3410", 0.6),
      fillCircle(
        nail,
        1.9,
        createDiagonalGradient(createCenteredRect(nail, 3.8), [
          "#C9CDD1",
          "#2F3236",
        ]),
      ),
    ]),
  ];
}

export function drawCrate(bounds: Rect): SceneNode[] {
  return [
    fillRect(bounds, "#2B190A"),
    ...listMultiples(bounds.y - BOARD_OFFSET, bounds.height, BOARD_HEIGHT).map(
      (y, index) =>
        drawBoard(
          { ...bounds, y: y + BOARD_OFFSET + 0.6, height: BOARD_HEIGHT - 1.2 },
          index * 7 + 3,
        ),
    ),
    ...[bounds.x - 1, getRight(bounds) - 14].flatMap((x) =>
      drawBatten(bounds, x),
    ),
    fillRect(
      bounds,
      createDiagonalGradient(bounds, [
        "#3A1E0000",
        [0.5, "#3A1E0000"],
        "#3A1E0033",
      ]),
    ),
  ];
}

/** Handling symbols, each about 28 across and centred on (0, 0): this way up, fragile and keep dry. */
const SYMBOL_PATHS = [
  "M-6.5 -14l6 9h-12ZM-8.5 -3.8h4V9h-4ZM6.5 -14l6 9h-12ZM4.5 -3.8h4V9h-4ZM-13 10.5h26V14h-26Z",
  "M-8 -14H0l-2 5l3 2l-1.5 5l4.5 -6l-2.5 -2l2 -4H8V-6A8 8 0 0 1 -8 -6ZM-1.3 3h2.6v7h-2.6ZM-7 11h14v3h-14Z",
  "M-14 -1A14 13 0 0 1 14 -1q-4.7 -3 -9.3 0q-4.7 -3 -9.4 0q-4.6 -3 -9.3 0ZM-1.2 -1h2.4V10a4.2 4.2 0 0 1 -8.4 0h2.4a1.8 1.8 0 0 0 3.6 0Z",
];

export function drawSymbols(step: Point): SceneNode[] {
  return SYMBOL_PATHS.map((path, index) =>
    translateNodes(createPoint(step.x * (index - 1), step.y * (index - 1)), [
      fillPath(path, withAlpha(RED_PAINT, 0.88), [
        createShadow(withAlpha(RED_PAINT, 0.35), 4),
      ]),
    ]),
  );
}
