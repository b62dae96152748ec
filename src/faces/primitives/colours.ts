import type { Colour } from "../scene";
import { clamp, interpolate } from "./geometry";

export const WHITE = "#FFFFFF";
export const BLACK = "#000000";
export const TRANSPARENT = "#00000000";

/** Returns red, green and blue from 0 to 255. */
export function parseColour(colour: Colour): number[] {
  return [1, 3, 5].map((index) => parseInt(colour.slice(index, index + 2), 16));
}

export function formatColour(channels: number[]): Colour {
  return `#${channels
    .map((channel) =>
      Math.round(clamp(channel, 0, 255))
        .toString(16)
        .padStart(2, "0"),
    )
    .join("")}`;
}

/** Replaces the colour's alpha. Fade a gradient to `withAlpha(colour, 0)`, as black would grey it. */
export function withAlpha(colour: Colour, alpha: number): Colour {
  return colour.slice(0, 7) + formatColour([alpha * 255]).slice(1);
}

/** Returns an opaque colour. */
export function mixColours(from: Colour, to: Colour, fraction: number): Colour {
  const toChannels = parseColour(to);
  return formatColour(
    parseColour(from).map((channel, index) =>
      interpolate(channel, toChannels[index], fraction),
    ),
  );
}

export function lightenColour(colour: Colour, fraction: number): Colour {
  return mixColours(colour, WHITE, fraction);
}

export function darkenColour(colour: Colour, fraction: number): Colour {
  return mixColours(colour, BLACK, fraction);
}

export function isLightColour(colour: Colour): boolean {
  const [red, green, blue] = parseColour(colour);
  return 0.299 * red + 0.587 * green + 0.114 * blue > 150;
}
