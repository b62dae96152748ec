/** A dial is drawn in a square of this many units, centred on the origin. */
export const DIAL_UNITS = 300;
export const DIAL_VIEW_BOX = "-150 -150 300 300";
export const RING_RADIUS = 109;

/** `turn` is the clockwise fraction of a circle from twelve o'clock. */
export function getDialPoint(turn: number, radius: number) {
  const angle = turn * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

function formatPoint(turn: number, radius: number): string {
  const { x, y } = getDialPoint(turn, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createTickPath(
  tickCount: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const turn = index / tickCount;
    return `M${formatPoint(turn, innerRadius)}L${formatPoint(turn, outerRadius)}`;
  }).join("");
}

/** Returns an engine-turned lattice: two sets of lines that cross between the radii. */
export function createGuillochePath(
  lineCount: number,
  innerRadius: number,
  outerRadius: number,
): string {
  const twist = 2 / lineCount;
  return Array.from({ length: lineCount }, (_, index) => {
    const turn = index / lineCount;
    return `M${formatPoint(turn - twist, outerRadius)}L${formatPoint(turn, innerRadius)}L${formatPoint(turn + twist, outerRadius)}`;
  }).join("");
}
