/** The split, shading and hardware of a card that is made of two flaps. */
import {
  BLACK,
  darkenColour,
  WHITE,
  withAlpha,
} from "../../primitives/colours";
import {
  clamp,
  createCenteredRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
  splitIntoRows,
} from "../../primitives/geometry";
import {
  createHorizontalGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
} from "../../primitives/lighting";
import type { Metal } from "../../primitives/metals";
import { clipNodes, fillPath, fillRect } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import type { Colour, Gradient, Rect, SceneNode } from "../../scene";

function getSplitHeight(card: Rect): number {
  return Math.max(0.45, card.height * 0.012);
}

/** Shades each flap of `outline` as if it leaned towards the light, and cuts the split between them. */
export function drawFlapShading(
  outline: string,
  card: Rect,
  splitColour: Colour,
  strength = 0.14,
): SceneNode {
  const split = createCenteredRect(
    getCenter(card),
    card.width,
    getSplitHeight(card),
  );
  return clipNodes(outline, [
    fillRect(
      card,
      createVerticalGradient(card, [
        withAlpha(splitColour, 0),
        [0.25, withAlpha(splitColour, 0)],
        [0.5, withAlpha(splitColour, strength)],
        [0.5, withAlpha(splitColour, 0)],
        withAlpha(splitColour, strength * 0.8),
      ]),
    ),
    fillRect(
      { ...split, y: getBottom(split), height: split.height * 0.4 },
      withAlpha(WHITE, 0.2),
    ),
    fillRect(split, splitColour),
    drawBevel(outline, card, 1.4, 0.24),
  ]);
}

/** The edges of the cards that have already fallen, from `edgeColour` at the front into shadow. */
export function drawFallenCards(
  card: Rect,
  createOutline: (card: Rect) => string,
  edgeColour: Colour,
  shadowAlpha = 0.6,
): SceneNode[] {
  const step = clamp(card.height * 0.018, 1.4, 2.2);
  return [3, 2, 1, 0].map((depth) =>
    fillPath(
      createOutline(
        offsetRect(
          insetRect(card, depth * step * 0.5 + 0.2, 0.2),
          0,
          depth * step,
        ),
      ),
      darkenColour(edgeColour, depth * 0.1),
      depth === 3
        ? createDropShadows(step * 2, shadowAlpha)
        : [
            createShadow(
              withAlpha(BLACK, shadowAlpha),
              step * 0.7,
              0,
              step * 0.35,
            ),
          ],
    ),
  );
}

/** Shades a cylinder whose axis runs along `axis`. */
export function createRodGradient(
  rod: Rect,
  { highlight, base, shade }: Metal,
  axis: "horizontal" | "vertical",
): Gradient {
  const createGradient =
    axis === "horizontal" ? createVerticalGradient : createHorizontalGradient;
  return createGradient(rod, [
    shade,
    [0.28, highlight],
    [0.52, base],
    [0.85, shade],
    darkenColour(shade, 0.4),
  ]);
}

/** The ends of the axle, let into each side of `card`. */
export function drawAxlePins(
  card: Rect,
  metal: Metal,
  slotColour: Colour,
): SceneNode[] {
  const width = clamp(card.width * 0.026, 2, 3.4);
  return [0, 1].flatMap((side) => {
    const pin = createCenteredRect(
      offsetPoint(getRectPoint(card, side, 0.5), (0.5 - side) * width * 0.5, 0),
      width,
      width * 4.4,
    );
    return [
      fillRect(insetRect(pin, -0.7), slotColour, 1.4),
      fillRect(pin, createRodGradient(pin, metal, "horizontal"), 0.9),
    ];
  });
}

/** Cuts a transparent split through `nodes`, for the lock screen. */
export function splitLockCard(
  card: Rect,
  nodes: SceneNode[],
  gap = 1.8,
): SceneNode {
  const flaps = splitIntoRows(insetRect(card, -8), 2, gap);
  return clipNodes(flaps.map((flap) => createRectPath(flap)).join(""), nodes);
}
