import { getCapHeight, getDigitWidth, measureText } from "../fonts";
import type { Point, Rect, SceneNode, TextNode } from "../scene";
import { createRect, getPolarPoint, offsetPoint } from "./geometry";
import { rotateNodes } from "./nodes";

export type TextStyle = Omit<TextNode, "type" | "text" | "frame">;

/** The fraction of a line's width that lies to the left of its anchor. */
export const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Draws text that wraps, shrinks and then truncates to fit `frame`. Use it for users' text. */
export function drawText(
  text: string,
  frame: Rect,
  style: TextStyle,
): TextNode {
  return { type: "text", text, frame, ...style };
}

/** Draws one line at its natural width. `anchor` is halfway up the capitals, at the edge or centre that `style.align` names. */
export function drawLabel(
  text: string,
  anchor: Point,
  style: TextStyle,
): TextNode {
  const width =
    (text.length + 1) * (1.5 * style.size + Math.abs(style.letterSpacing ?? 0));
  const height = getCapHeight(style.font, style.size);
  const x = anchor.x - width * ALIGNMENT_FRACTIONS[style.align ?? "center"];
  return drawText(
    text,
    createRect(x, anchor.y - height / 2, width, height),
    style,
  );
}

/** Draws each of `digits` in a cell of equal width, centred on `center`, so that nothing shifts in any font. */
export function drawTabularDigits(
  digits: string,
  center: Point,
  { letterSpacing = 0, ...style }: TextStyle,
): TextNode[] {
  const pitch = getDigitWidth(style.font, style.size) + letterSpacing;
  return [...digits].map((digit, index) =>
    drawLabel(
      digit,
      offsetPoint(center, (index - (digits.length - 1) / 2) * pitch, 0),
      style,
    ),
  );
}

/** Draws upright labels around a dial, the first at `startDegrees` from 12 o'clock. */
export function drawDialLabels(
  labels: string[],
  center: Point,
  radius: number,
  style: TextStyle,
  startDegrees = 0,
  stepDegrees = 360 / labels.length,
): TextNode[] {
  return labels.flatMap((label, index) =>
    label
      ? [
          drawLabel(
            label,
            getPolarPoint(center, radius, startDegrees + index * stepDegrees),
            style,
          ),
        ]
      : [],
  );
}

/** Sets ASCII text along a circle, centred on `degrees`. In the lower half it is turned to read left to right. */
export function drawCurvedText(
  text: string,
  center: Point,
  radius: number,
  degrees: number,
  style: TextStyle,
): SceneNode[] {
  const { letterSpacing = 0, ...glyphStyle } = style;
  const direction = getPolarPoint(center, 1, degrees).y > center.y ? -1 : 1;
  const baseDegrees = direction === 1 ? degrees : degrees + 180;
  const anchor = offsetPoint(center, 0, -direction * radius);
  const measureAdvance = (part: string) =>
    measureText(part, style.font, style.size) + part.length * letterSpacing;
  return [...text].map((character, index) => {
    const distance =
      measureAdvance(text.slice(0, index)) +
      (measureAdvance(character) - measureAdvance(text)) / 2;
    const offsetDegrees = (direction * distance * 180) / (Math.PI * radius);
    return rotateNodes(center, baseDegrees + offsetDegrees, [
      drawLabel(character, anchor, glyphStyle),
    ]);
  });
}
