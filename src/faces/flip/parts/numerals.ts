/** Numerals fitted to a card. */
import type { FontName } from "../../fonts";
import { getDigitWidth, getSizeForCapHeight } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import { createPoint, getCenter } from "../../primitives/geometry";
import { translateNodes } from "../../primitives/nodes";
import type { TextStyle } from "../../primitives/text";
import { drawTabularDigits } from "../../primitives/text";
import type { Rect, SceneNode } from "../../scene";

interface NumeralStyle extends Omit<TextStyle, "size" | "letterSpacing"> {
  /** The greatest cap height, as a fraction of the card's height. Default 0.62. */
  heightFraction?: number;
  /** The greatest width of two digits, as a fraction of the card's width. Default 0.8. */
  widthFraction?: number;
  /** How far the digits may be condensed on a narrow card. Default 0.9. */
  minScaleX?: number;
}

export function drawNumerals(
  card: Rect,
  digits: string,
  {
    heightFraction = 0.62,
    widthFraction = 0.8,
    minScaleX = 0.9,
    ...style
  }: NumeralStyle,
): SceneNode {
  const center = getCenter(card);
  const sizeForWidth =
    (card.width * widthFraction) / (2 * getDigitWidth(style.font, 1));
  const size = Math.min(
    getSizeForCapHeight(style.font, card.height * heightFraction),
    sizeForWidth / minScaleX,
  );
  const numerals = drawTabularDigits(digits, createPoint(0, center.y), {
    ...style,
    size,
  });
  return translateNodes(
    createPoint(center.x, 0),
    numerals,
    Math.min(1, sizeForWidth / size),
    1,
  );
}

/** White numerals for the lock screen. */
export function drawLockNumerals(
  card: Rect,
  digits: string,
  font: FontName,
  widthFraction = 0.8,
): SceneNode {
  return drawNumerals(card, digits, {
    font,
    fill: WHITE,
    heightFraction: 0.64,
    widthFraction,
  });
}
