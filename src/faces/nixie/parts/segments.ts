/** The geometry of a seven-segment numeral. */
import { getRectPoint, offsetPoint } from "../../primitives/geometry";
import { createLinePath, createPolygonPath } from "../../primitives/paths";
import type { Point, Rect } from "../../scene";

type Segment = [from: Point, to: Point];

/** The lit segments of each digit, lettered clockwise from the top with "g" in the middle. */
const DIGIT_SEGMENTS = [
  "abcdef",
  "bc",
  "abdeg",
  "abcdg",
  "bcfg",
  "acdfg",
  "acdefg",
  "abc",
  "abcdefg",
  "abcdfg",
];
/** The ends of segments "a" to "g", as fractions of the numeral's box. */
const SEGMENT_ENDS = [
  [0, 0, 1, 0],
  [1, 0, 1, 0.5],
  [1, 0.5, 1, 1],
  [0, 1, 1, 1],
  [0, 0.5, 0, 1],
  [0, 0, 0, 0.5],
  [0, 0.5, 1, 0.5],
];
const SLANT = 0.09;

/** Returns the segments of `digit` in a slanted `box`, each shortened by `gap` at both ends. A space has none. */
export function listSegments(digit: string, box: Rect, gap: number): Segment[] {
  const getEnd = (fractionX: number, fractionY: number) =>
    offsetPoint(
      getRectPoint(box, fractionX, fractionY),
      (0.5 - fractionY) * box.height * SLANT,
      0,
    );
  const letters = digit === " " ? "" : DIGIT_SEGMENTS[Number(digit)];
  return [...letters].map((letter) => {
    const [fromX, fromY, toX, toY] = SEGMENT_ENDS["abcdefg".indexOf(letter)];
    const [gapX, gapY] =
      fromY === toY ? [gap / box.width, 0] : [0, gap / box.height];
    return [getEnd(fromX + gapX, fromY + gapY), getEnd(toX - gapX, toY - gapY)];
  });
}

export function createSegmentLines(
  digit: string,
  box: Rect,
  gap: number,
): string {
  return listSegments(digit, box, gap)
    .map((segment) => createLinePath(...segment))
    .join("");
}

/** Segments as bars with pointed ends. */
export function createBarsPath(segments: Segment[], thickness: number): string {
  return segments
    .map(([from, to]) => {
      const scale = thickness / 2 / Math.hypot(to.x - from.x, to.y - from.y);
      const dx = (to.x - from.x) * scale;
      const dy = (to.y - from.y) * scale;
      return createPolygonPath([
        from,
        offsetPoint(from, dx - dy, dy + dx),
        offsetPoint(to, -dx - dy, -dy + dx),
        to,
        offsetPoint(to, -dx + dy, -dy - dx),
        offsetPoint(from, dx + dy, dy - dx),
      ]);
    })
    .join("");
}
