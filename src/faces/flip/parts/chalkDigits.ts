/** Numerals as a hand writes them in chalk. */
import { withAlpha } from "../../primitives/colours";
import { getCenter, offsetPoint } from "../../primitives/geometry";
import {
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import type { Colour, Rect, SceneNode } from "../../scene";

/** Pen strokes in a box 50 wide and 100 tall, centred on the origin, indexed by digit. */
const DIGIT_STROKES = [
  "M8-48C-14-52-25-18-24 12C-23 38-13 50-1 49C16 47 25 16 24-12C23-36 14-50-4-45",
  "M-15-27Q-2-37 7-50Q3 0 0 50",
  "M-21-28C-16-54 22-56 22-26C22 0-10 24-24 48Q2 43 26 46",
  "M-19-37C-6-56 24-50 20-26C18-13 5-7-6-5C14-8 26 6 23 24C19 52-12 56-24 36",
  "M2-50Q-8-14-25 18Q0 16 26 14M15-20Q12 16 11 50",
  "M24-48Q4-46-12-47L-18-4C0-18 25-8 23 19C21 50-10 57-24 38",
  "M17-49C-8-44-25-6-23 22C-22 42-11 50 0 49C15 48 24 33 23 17C21-8-12-8-22 20",
  "M-23-45Q0-46 24-49C10-20-2 16-7 50M-13 3L19 0",
  "M18-38C10-58-22-50-19-27C-17-8 23 2 22 26C21 56-25 56-23 28C-21 4 16-8 19-32",
  "M21-36C10-60-24-48-23-19C-22 6 14 4 22-34Q20 10 10 50",
];
const CELL_WIDTH = 66;
/** The parallel strands of a stroke: each has an offset, and a dash pattern that skips where the slate's tooth shows. */
const STRANDS = [
  { x: -3.4, y: -0.6, dash: [7, 1, 2, 1.6, 11, 0.8] },
  { x: 3.4, y: 0.8, dash: [3, 1.2, 9, 0.9, 5, 2] },
  { x: 0.6, y: -3.4, dash: [12, 0.9, 4, 1.5, 2, 0.7] },
  { x: -0.8, y: 3.4, dash: [5, 0.8, 1.5, 1.2, 8, 1.8] },
  { x: -1.3, y: -1.2, dash: [17, 0.7, 6, 0.9] },
  { x: 1.3, y: 1.2, dash: [9, 0.8, 21, 0.6] },
];

/** Fills `box` with one or two of `digits`. A space leaves its cell empty. */
export function drawChalkDigits(
  box: Rect,
  digits: string,
  colour: Colour,
): SceneNode[] {
  const cellWidth = box.width / 2;
  const scaleY = box.height / 100;
  const scaleX = Math.min(scaleY, cellWidth / CELL_WIDTH);
  return [...digits].flatMap((digit, index) => {
    if (digit === " ") {
      return [];
    }
    const path = DIGIT_STROKES[Number(digit)];
    const center = offsetPoint(
      getCenter(box),
      (index - (digits.length - 1) / 2) * CELL_WIDTH * scaleX,
      0,
    );
    const strands = STRANDS.map(({ dash, ...offset }) =>
      translateNodes(offset, [
        strokePath(path, withAlpha(colour, 0.85), 2.6, { dash, join: "round" }),
      ]),
    );
    return [
      translateNodes(
        center,
        [
          strokePath(path, withAlpha(colour, 0.5), 9.5, ROUND_STROKE),
          ...strands,
        ],
        scaleX,
        scaleY,
      ),
    ];
  });
}
