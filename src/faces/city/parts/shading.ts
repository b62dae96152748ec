import { mixColours } from "../../primitives/colours";
import { createPoint } from "../../primitives/geometry";
import { createLinearGradient } from "../../primitives/gradients";
import type { Colour, Gradient } from "../../scene";

export const SNOW = "#F7FAFF";

const SHADE_COLOUR = "#2C2F5E";
const HAZE_COLOUR = "#B9D0E4";

/** Shadows are cool, as they are lit by the sky. */
export function shadeColour(colour: Colour, fraction = 0.28): Colour {
  return mixColours(colour, SHADE_COLOUR, fraction);
}

/** Fades a colour with distance. */
export function applyHaze(colour: Colour, fraction: number): Colour {
  return mixColours(colour, HAZE_COLOUR, fraction);
}

/** A paint that is `colour` left of `cornerX` and shaded right of it, for anything with two faces. */
export function createCornerShading(
  colour: Colour,
  cornerX: number,
  fraction?: number,
): Gradient {
  return createLinearGradient(
    createPoint(cornerX - 0.1, 0),
    createPoint(cornerX + 0.1, 0),
    [colour, shadeColour(colour, fraction)],
  );
}

/** A paint for domes and round towers: a highlight, the colour and a shade, in flat bands. */
export function createRoundShading(
  colour: Colour,
  centerX: number,
  radius: number,
): Gradient {
  const highlight = mixColours(colour, "#FFFBEA", 0.25);
  const [halfShade, shade] = [0.15, 0.32].map((fraction) =>
    shadeColour(colour, fraction),
  );
  return createLinearGradient(
    createPoint(centerX - radius, 0),
    createPoint(centerX + radius, 0),
    [
      [0.3, highlight],
      [0.31, colour],
      [0.58, colour],
      [0.59, halfShade],
      [0.78, halfShade],
      [0.79, shade],
    ],
  );
}
