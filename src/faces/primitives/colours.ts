import type { Colour } from "../scene";
import { clamp, interpolate } from "./geometry";

export const WHITE = "#FFFFFF";
export const BLACK = "#000000";
export const TRANSPARENT = "#00000000";

/** `channelIndex` is 0 for red, 1 for green and 2 for blue. */
function parseChannel(colour: Colour, channelIndex: number): number {
  const start = 1 + 2 * channelIndex;
  return parseInt(colour.slice(start, start + 2), 16);
}

function formatChannel(channel: number): string {
  return Math.round(clamp(channel, 0, 255))
    .toString(16)
    .padStart(2, "0");
}

/** Returns red, green and blue from 0 to 255. */
export function parseColour(colour: Colour): number[] {
  return [
    parseChannel(colour, 0),
    parseChannel(colour, 1),
    parseChannel(colour, 2),
  ];
}

export function formatColour(channels: number[]): Colour {
  return `#${channels.map(formatChannel).join("")}`;
}

/** Replaces the colour's alpha. Fade a gradient to `withAlpha(colour, 0)`, as black would grey it. */
export function withAlpha(colour: Colour, alpha: number): Colour {
  return colour.slice(0, 7) + formatChannel(alpha * 255);
}

/** Returns an opaque colour. */
export function mixColours(from: Colour, to: Colour, fraction: number): Colour {
  return formatColour(
    parseColour(from).map((channel, index) =>
      interpolate(channel, parseChannel(to, index), fraction),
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
