import { isLightColour } from "../faces/primitives/colours";

const ZERO_ROW = [0, 0, 0, 0, 0];
const ALPHA_ROW = [0, 0, 0, 1, 0];
/** Red is weighted above its luminance, so that red and orange numerals stay bright. */
const BRIGHTNESS_ROW = [0.55, 0.45, 0.15, 0, -0.05];
const INVERTED_BRIGHTNESS_ROW = [-0.35, -0.6, -0.15, 0, 0.95];

/** Returns a colour matrix that leaves no green or blue. A light face is inverted, so that it is red on black too. */
export function createRedModeMatrix(background: string): number[] {
  const redRow = isLightColour(background)
    ? INVERTED_BRIGHTNESS_ROW
    : BRIGHTNESS_ROW;
  return [...redRow, ...ZERO_ROW, ...ZERO_ROW, ...ALPHA_ROW];
}
