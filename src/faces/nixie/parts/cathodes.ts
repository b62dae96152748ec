/** The bent-wire numerals of a cold-cathode tube, and their glow. */
import {
  darkenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../../primitives/colours";
import {
  getCenter,
  getRectPoint,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { createShadow, drawLightPool } from "../../primitives/lighting";
import {
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, Rect, SceneNode } from "../../scene";

export interface GlowColours {
  /** The wire itself, close to white. */
  core: Colour;
  /** The gas that sheathes the wire. */
  sheath: Colour;
  halo: Colour;
}

export const NEON_GLOW: GlowColours = {
  core: "#FFEFC2",
  sheath: "#FF9226",
  halo: "#FF4400",
};

/** Absolute coordinate pairs in a 60 × 100 box, indexed by digit. */
const CATHODE_PATHS = [
  "M30 0C48 0 60 22 60 50C60 78 48 100 30 100C12 100 0 78 0 50C0 22 12 0 30 0Z",
  "M30 0L30 100",
  "M3 27C3 10 15 0 30 0C46 0 57 11 57 26C57 56 4 62 2 100L59 100",
  "M5 0L55 0L25 39C46 37 59 51 59 69C59 88 46 100 29 100C16 100 6 94 1 83",
  "M45 100L45 0L0 72L60 72",
  "M53 0L11 0L6 45C12 39 20 36 29 36C47 36 59 50 59 68C59 87 46 100 29 100C16 100 6 94 1 83",
  "M41 0C22 15 1 42 1 69C1 87 14 100 30 100C47 100 59 87 59 69C59 52 47 39 30 39C17 39 6 47 2 60",
  "M1 0L59 0C42 30 28 64 20 100",
  "M30 44C16 44 6 35 6 22C6 9 16 0 30 0C44 0 54 9 54 22C54 35 44 44 30 44C13 44 1 56 1 72C1 88 13 100 30 100C47 100 59 88 59 72C59 56 47 44 30 44Z",
  "M19 100C38 85 59 58 59 31C59 13 46 0 30 0C13 0 1 13 1 31C1 48 13 61 30 61C43 61 54 53 58 40",
];
/** Front to back. */
const STACK_ORDER = "3894057261";

/** Returns an empty path when `digit` is a space. */
export function createCathodePath(digit: string, box: Rect): string {
  if (digit === " ") {
    return "";
  }
  return CATHODE_PATHS[Number(digit)].replace(
    /(\d+) (\d+)/g,
    (_, x: string, y: string) =>
      formatPath`${getRectPoint(box, Number(x) / 60, Number(y) / 100)}`,
  );
}

function createStackPath(digits: string, box: Rect): string {
  return [...digits]
    .map((digit) =>
      createCathodePath(
        digit,
        insetRect(box, (STACK_ORDER.indexOf(digit) - 3) * box.width * 0.008),
      ),
    )
    .join("");
}

export function drawUnlitCathodes(
  box: Rect,
  colour: Colour = "#9A948A2E",
): SceneNode {
  return strokePath(
    createStackPath(STACK_ORDER, box),
    colour,
    box.width * 0.022,
    ROUND_STROKE,
  );
}

/** A glowing wire, `width` thick with its sheath. The halo reaches about 5 × `width`. */
export function drawGlowingPath(
  path: string,
  { core, sheath, halo }: GlowColours,
  width: number,
): SceneNode[] {
  return [
    strokePath(
      path,
      withAlpha(mixColours(sheath, halo, 0.6), 0.5),
      width * 1.3,
      {
        ...ROUND_STROKE,
        shadows: [
          createShadow(halo, width * 4.2),
          createShadow(mixColours(sheath, halo, 0.6), width * 1.3),
        ],
      },
    ),
    strokePath(path, sheath, width * 0.9, ROUND_STROKE),
    strokePath(
      path,
      mixColours(sheath, core, 0.55),
      width * 0.64,
      ROUND_STROKE,
    ),
    strokePath(path, core, width * 0.36, ROUND_STROKE),
  ];
}

/** The lit cathode, its light on those behind it, and the silhouettes of those in front. */
export function drawLitCathode(
  digit: string,
  box: Rect,
  colours: GlowColours,
  width = box.width * 0.125,
): SceneNode[] {
  const depth = STACK_ORDER.indexOf(digit);
  const frontDigits = STACK_ORDER.slice(Math.max(0, depth - 3), depth);
  return [
    drawUnlitCathodes(box, withAlpha(colours.halo, 0.16)),
    ...drawGlowingPath(createCathodePath(digit, box), colours, width),
    ...(frontDigits
      ? [
          strokePath(
            createStackPath(frontDigits, box),
            withAlpha(darkenColour(colours.halo, 0.85), 0.3),
            box.width * 0.016,
          ),
        ]
      : []),
  ];
}

/** An elliptical pool of light that fills `area`. */
export function drawSpill(
  area: Rect,
  colour: Colour,
  alpha: number,
): SceneNode {
  return translateNodes(
    getCenter(area),
    [drawLightPool(ORIGIN, 50, colour, alpha)],
    area.width / 100,
    area.height / 100,
  );
}

export function drawLockCathode(
  digit: string,
  box: Rect,
  width = 6.5,
): SceneNode {
  return strokePath(createCathodePath(digit, box), WHITE, width, ROUND_STROKE);
}
