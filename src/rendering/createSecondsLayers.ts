import { getDigitWidth } from "../faces/fonts";
import {
  createCenteredRect,
  createPoint,
  createRange,
  getCenter,
  offsetPoint,
} from "../faces/primitives/geometry";
import { drawLabel } from "../faces/primitives/text";
import type { Layer, Rect, SecondsText } from "../faces/scene";

/** Returns the frames of the two digits and a layer for each of 0–9, so that ticking needs no text layout. */
export function createSecondsLayers({
  frame,
  font,
  size,
  colour,
}: SecondsText): { frames: Rect[]; digitLayers: Layer[] } {
  const frames = [-0.5, 0.5].map((offset) =>
    createCenteredRect(
      offsetPoint(getCenter(frame), offset * getDigitWidth(font, size), 0),
      1.4 * size,
    ),
  );
  const digitLayers = createRange(10).map((digit) => ({
    key: `seconds-${digit}-${font}-${size}-${colour}`,
    frame: frames[0],
    draw: () => [
      drawLabel(String(digit), createPoint(0.7 * size, 0.7 * size), {
        font,
        size,
        fill: colour,
      }),
    ],
  }));
  return { frames, digitLayers };
}
