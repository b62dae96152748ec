/** Embroidery stitches in stranded cotton. */
import { darkenColour, lightenColour } from "../../primitives/colours";
import { createRange, offsetPoint, ORIGIN } from "../../primitives/geometry";
import {
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createTickPath, formatPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { createDotRingPath } from "./dialMarks";
import { getDialPoint, moveNodes, turnNodes } from "./dialShapes";

/** Rows of five stitches, one bit a stitch, for the digits 0 to 9. */
const DIGIT_CHARTS = [
  [14, 17, 17, 17, 17, 17, 14],
  [4, 12, 4, 4, 4, 4, 14],
  [14, 17, 1, 2, 4, 8, 31],
  [30, 1, 1, 14, 1, 1, 30],
  [2, 6, 10, 18, 31, 2, 2],
  [31, 16, 30, 1, 1, 17, 14],
  [6, 8, 16, 30, 17, 17, 14],
  [31, 1, 2, 4, 8, 8, 8],
  [14, 17, 17, 14, 17, 17, 14],
  [14, 17, 17, 15, 1, 2, 12],
];

/** A thread with its shadow on the cloth and the sheen of its twist. */
export function drawThread(
  path: string,
  colour: Colour,
  width: number,
  dash?: number[],
): SceneNode[] {
  const options = { ...ROUND_STROKE, dash };
  return [
    moveNodes(0.4, 0.7, [strokePath(path, "#3A2A1855", width + 0.3, options)]),
    strokePath(path, darkenColour(colour, 0.15), width, options),
    moveNodes(-0.15, -0.2, [
      strokePath(path, lightenColour(colour, 0.22), width * 0.4, options),
    ]),
  ];
}

export function drawCrossStitches(
  centers: Point[],
  pitch: number,
  colour: Colour,
): SceneNode[] {
  const reach = pitch * 0.34;
  return [1, -1].flatMap((slope) =>
    drawThread(
      centers
        .map(
          ({ x, y }) =>
            formatPath`M${x - reach} ${y - slope * reach}l${2 * reach} ${2 * slope * reach}`,
        )
        .join(""),
      colour,
      pitch * 0.36,
    ),
  );
}

/** Cross-stitches `digits`, centred on `center`. */
export function drawStitchedDigits(
  digits: string,
  center: Point,
  pitch: number,
  colour: Colour,
): SceneNode[] {
  const centers = [...digits].flatMap((digit, index) =>
    DIGIT_CHARTS[Number(digit)].flatMap((bits, row) =>
      createRange(5)
        .filter((column) => bits & (16 >> column))
        .map((column) =>
          offsetPoint(
            center,
            (index * 6 + column + 1 - digits.length * 3) * pitch,
            (row - 3) * pitch,
          ),
        ),
    ),
  );
  return drawCrossStitches(centers, pitch, colour);
}

/** A leaf in fishbone stitch that grows from `base` towards `degrees`. */
export function drawStitchedLeaf(
  base: Point,
  length: number,
  degrees: number,
  colour: Colour,
): SceneNode {
  const count = Math.round(length / 1.8);
  const stitches = createRange(count).map((index) => {
    const y = (-length * 0.8 * index) / count;
    const halfWidth =
      length * 0.24 * Math.sin((Math.PI * (index + 1.5)) / (count + 1));
    return formatPath`M${-halfWidth} ${y - length * 0.2}L0 ${y}L${halfWidth} ${y - length * 0.2}`;
  });
  return translateNodes(base, [
    turnNodes(degrees, drawThread(stitches.join(""), colour, 1.1)),
  ]);
}

/** A rose of overlapping stitches, woven round its centre. */
export function drawWovenRose(
  center: Point,
  radius: number,
  colour: Colour,
): SceneNode {
  const ringCount = Math.round(radius / 1.7);
  return translateNodes(
    center,
    createRange(ringCount).flatMap((index) => {
      const ringRadius = radius * (1 - index / ringCount);
      const petals = createRange(5).map((petal) => {
        const degrees = index * 41 + petal * 72;
        return formatPath`M${getDialPoint(ringRadius * 0.78, degrees)}Q${getDialPoint(ringRadius * 1.3, degrees + 45)} ${getDialPoint(ringRadius * 0.86, degrees + 92)}`;
      });
      return drawThread(
        petals.join(""),
        darkenColour(colour, (0.35 * index) / ringCount),
        2.1,
      );
    }),
  );
}

export function drawDaisy(
  center: Point,
  radius: number,
  colour: Colour,
): SceneNode {
  return translateNodes(center, [
    ...drawThread(
      createTickPath(ORIGIN, radius * 0.35, radius, { count: 11 }),
      colour,
      radius * 0.28,
    ),
    ...drawThread(createDotRingPath(3, 1, 0.4), "#E9A91F", 1.8),
  ]);
}
