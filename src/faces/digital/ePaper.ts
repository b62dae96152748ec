/** E-Paper: a dithered mountain landscape and the time on a matte grey panel, in a thin white bezel. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createPoint,
  getBottom,
  getRectPoint,
  insetRect,
} from "../primitives/geometry";
import { drawLitGround } from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokeCircle,
  strokePath,
} from "../primitives/nodes";
import {
  createCirclePath,
  createPolygonPath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { Point, Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import { drawDotGrid, drawRecess, listMultiples } from "./parts/patterns";

const FONT = "Fraunces-SemiBold";
const INK = "#232426";
const PAPER = "#DADBD3";
const PIXEL_PITCH = 1;
/** Ordered-dither thresholds, row by row. */
const BAYER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];
const PLANS = {
  small: {
    time: { frame: { x: 17, y: 36, width: 136, height: 42 } },
    caption: { x: 21, y: 24, width: 128 },
    horizonY: 118,
    sun: { x: 98, y: 104 },
  },
  wide: {
    time: { frame: { x: 22, y: 40, width: 204, height: 56 }, alignX: 0 },
    caption: { x: 26, y: 26, width: 196 },
    horizonY: 124,
    sun: { x: 292, y: 62 },
  },
  tall: {
    time: {
      frame: { x: 22, y: 52, width: 126, height: 146 },
      rowGapRatio: 0.2,
    },
    caption: { x: 22, y: 32, width: 126 },
    horizonY: 270,
    sun: { x: 116, y: 240 },
  },
};

/** Inks `level` sixteenths of the pixels in `outline`, which lies within `bounds`. */
function drawDithered(outline: string, bounds: Rect, level: number): SceneNode {
  const tileSize = 4 * PIXEL_PITCH;
  const [left] = listMultiples(bounds.x, 0, tileSize);
  const rows = listMultiples(bounds.y, bounds.height, tileSize).flatMap((top) =>
    BAYER_MATRIX.flatMap((threshold, index) =>
      threshold < level
        ? [
            formatPath`M${left + (index % 4) * PIXEL_PITCH} ${top + Math.floor(index / 4) * PIXEL_PITCH}h${bounds.width + tileSize}`,
          ]
        : [],
    ),
  );
  return clipNodes(outline, [
    fillRect(bounds, PAPER),
    strokePath(rows.join(""), INK, PIXEL_PITCH, {
      dash: [PIXEL_PITCH, 3 * PIXEL_PITCH],
    }),
  ]);
}

/** The ridge rises towards the right by up to `rise`, away from the numerals. */
function createRidgePath(
  land: Rect,
  baseY: number,
  amplitude: number,
  rise: number,
  seed: number,
): string {
  const random = createRandom(seed);
  const peaks = listMultiples(land.x, land.width, 9).map((x) => {
    const wave = Math.abs((((x + 900 + seed * 31) / 44) % 2) - 1);
    return createPoint(
      x,
      baseY -
        amplitude * (wave + random(-0.14, 0.14)) -
        rise * clamp((x - 190) / 130, 0, 1),
    );
  });
  return createPolygonPath([
    ...peaks,
    getRectPoint(land, 1.2, 1),
    getRectPoint(land, -0.2, 1),
  ]);
}

function createPinePath(base: Point, height: number): string {
  return [0, 1, 2]
    .map(
      (tier) =>
        formatPath`M${base.x} ${base.y - height * (1 - tier * 0.24)}l${height * (0.13 + tier * 0.05)} ${height * 0.44}h${-height * (0.26 + tier * 0.1)}Z`,
    )
    .join("");
}

function drawLandscape(
  panel: Rect,
  horizonY: number,
  sun: Point,
  rise: number,
): SceneNode[] {
  const land = {
    ...panel,
    y: horizonY - 60,
    height: getBottom(panel) - horizonY + 60,
  };
  const depth = getBottom(panel) - horizonY;
  const random = createRandom(5);
  const pines = listMultiples(panel.x, panel.width, 8).map((x) =>
    createPinePath(
      createPoint(x + random(-2, 2), getBottom(panel) + 3),
      random(0.3, 0.62) * Math.min(depth, 60),
    ),
  );
  const sunRadius = 15 + rise * 0.3;
  return [
    drawDithered(
      createCirclePath(sun, sunRadius + 7),
      createCenteredRect(sun, 2 * sunRadius + 14),
      1,
    ),
    fillCircle(sun, sunRadius, PAPER),
    strokeCircle(sun, sunRadius, INK, 1),
    ...[3, 6, 10].map((level, index) =>
      drawDithered(
        createRidgePath(
          land,
          horizonY + (index * depth) / 3.6,
          24 - index * 4,
          rise / (index + 1),
          index + 1,
        ),
        land,
        level,
      ),
    ),
    fillPath(pines.join(""), INK),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { time, caption, horizonY, sun } = PLANS[layout];
  const panel = insetRect(stage.bounds, 8);
  return [
    stage.createBackground("panel", () => [
      drawLitGround(stage.bounds, WHITE, "#E2E1DC"),
      ...drawRecess(
        panel,
        14,
        PAPER,
        1.2,
        drawLandscape(panel, horizonY, sun, layout === "wide" ? 26 : 0),
      ),
    ]),
    createTimeLayers(
      context,
      createFontNumerals(FONT, { fill: INK }, -0.04),
      time,
    ),
    createCaptionRow(context, caption, caption.width, {
      font: "Inter-SemiBold",
      fill: INK,
      letterSpacing: 0.6,
    }),
  ];
}

function drawLockRidge(frame: Rect, isCircular: boolean): SceneNode[] {
  const outline = isCircular
    ? createRectPath(frame, 38)
    : createRectPath({ ...frame, height: 57 });
  return [
    clipNodes(outline, [
      clipNodes(createRidgePath(frame, isCircular ? 62 : 50, 26, 0, 2), [
        drawDotGrid(frame, 3, 1.3, withAlpha(WHITE, 0.4)),
      ]),
    ]),
  ];
}

export const ePaperFace = defineClockFace({
  fallbackColours: { background: PAPER, foreground: INK },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createFontNumerals(FONT, { fill: WHITE }),
      captionFont: "Inter-Bold",
      drawOrnament: drawLockRidge,
      inset: 1,
    }),
  drawWallpaper: (bounds) => [
    fillRect(bounds, PAPER),
    ...drawLandscape(bounds, 290, createPoint(132, 250), 0),
  ],
});
