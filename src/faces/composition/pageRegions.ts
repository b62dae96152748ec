/** Divides rectangles into regions, and scales drawings and text to fill them. */
import type { FontName } from "../fonts";
import { getSizeForCapHeight, measureText } from "../fonts";
import {
  clamp,
  createRect,
  getBottom,
  getRight,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import { translateNodes } from "../primitives/nodes";
import type { TextStyle } from "../primitives/text";
import { drawText } from "../primitives/text";
import type { Rect, SceneNode, TextNode } from "../scene";

export function getTopStrip(rect: Rect, height: number): Rect {
  return { ...rect, height };
}

export function getBottomStrip(rect: Rect, height: number): Rect {
  return { ...rect, y: getBottom(rect) - height, height };
}

export function getLeftStrip(rect: Rect, width: number): Rect {
  return { ...rect, width };
}

export function getRightStrip(rect: Rect, width: number): Rect {
  return { ...rect, x: getRight(rect) - width, width };
}

export function trimRect(
  rect: Rect,
  top: number,
  right = 0,
  bottom = 0,
  left = 0,
): Rect {
  return createRect(
    rect.x + left,
    rect.y + top,
    rect.width - left - right,
    rect.height - top - bottom,
  );
}

/** Returns the full-width band between two fractions of the rectangle's height. */
export function getBand(
  rect: Rect,
  fromFraction: number,
  toFraction: number,
): Rect {
  return createRect(
    rect.x,
    rect.y + rect.height * fromFraction,
    rect.width,
    rect.height * (toFraction - fromFraction),
  );
}

/** Returns equal cells in reading order. */
export function splitIntoCells(
  rect: Rect,
  columnCount: number,
  rowCount: number,
  gap = 0,
): Rect[] {
  return splitIntoRows(rect, rowCount, gap).flatMap((row) =>
    splitIntoColumns(row, columnCount, gap),
  );
}

/** Returns the largest rectangle of the given proportions in `frame`. `alignY` 1 rests it on the bottom edge. */
export function getFittedRect(
  frame: Rect,
  width: number,
  height: number,
  alignY = 0.5,
): Rect {
  const scale = Math.min(frame.width / width, frame.height / height);
  return createRect(
    frame.x + (frame.width - width * scale) / 2,
    frame.y + (frame.height - height * scale) * alignY,
    width * scale,
    height * scale,
  );
}

/** Scales `nodes`, drawn in a box of `width` by `height`, to fit `frame`. */
export function drawFitted(
  frame: Rect,
  width: number,
  height: number,
  nodes: SceneNode[],
  alignY = 0.5,
): SceneNode {
  const box = getFittedRect(frame, width, height, alignY);
  return translateNodes(box, nodes, box.width / width);
}

/** Draws one line of ASCII text whose capitals are as tall as `frame` allows. */
export function drawFittedText(
  text: string,
  frame: Rect,
  style: Omit<TextStyle, "size">,
): TextNode {
  const availableWidth = frame.width - text.length * (style.letterSpacing ?? 0);
  const size = Math.min(
    getSizeForCapHeight(style.font, frame.height),
    (0.99 * availableWidth) / Math.max(0.01, measureText(text, style.font, 1)),
  );
  return drawText(text, frame, { ...style, size });
}

/** Returns `size`, reduced as far as `minSize` so that wrapping never splits a Latin word of `text`. */
export function getSizeForLongestWord(
  text: string,
  font: FontName,
  width: number,
  size: number,
  minSize: number,
): number {
  const wordWidths =
    text.match(/[!-~À-ž’]+/g)?.map((word) => measureText(word, font, 1)) ?? [];
  return clamp((0.97 * width) / Math.max(0.01, ...wordWidths), minSize, size);
}
