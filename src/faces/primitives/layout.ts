import type { Size } from "../scene";

/**
 * small: square widgets and StandBy, and the circular lock-screen widget.
 * large: big square widgets and tablets.
 * wide: medium and extra-large widgets, the landscape desk clock, and the rectangular lock-screen widget.
 * tall: the portrait desk clock and upright Android widgets.
 */
export type Layout = "small" | "large" | "wide" | "tall";

/** Returns true where there is room for fine detail and secondary text. */
export function isSpacious({ width, height }: Size): boolean {
  return Math.min(width, height) >= 250;
}

export function selectLayout(size: Size): Layout {
  const aspectRatio = size.width / size.height;
  if (aspectRatio >= 1.45) {
    return "wide";
  }
  if (aspectRatio <= 0.7) {
    return "tall";
  }
  return isSpacious(size) ? "large" : "small";
}
