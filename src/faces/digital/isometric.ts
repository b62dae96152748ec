/** Isometric: numerals built from extruded blocks, which cast long shadows across a mint floor. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import type { Numerals, TimeArea } from "../composition/timeNumerals";
import { createTimeLayers, layOutGlyphs } from "../composition/timeNumerals";
import { createGridPath } from "../primitives/alignedGrids";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createLinearGradient } from "../primitives/gradients";
import {
  fillPath,
  fillRect,
  groupNodes,
  strokePath,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import type { Layer, Point, Rect, SceneNode } from "../scene";
import {
  createBitmapNumerals,
  createPixelPath,
  parseBitmap,
  SMALL_GLYPHS,
} from "./parts/bitmapFonts";
import { composeNumeralLock } from "./parts/lockLayout";

const FLOOR = "#A6E6CF";
const SHADOW = "#1B7F7A";
const BLOCK_COLOURS = { front: "#26296B", top: "#FFFBF0", side: "#FF6B57" };
const LOCK_COLOURS = { front: WHITE, top: "#FFFFFF59", side: "#FFFFFF26" };
/** Rise of a block's front edge for each unit of its width. */
const SLOPE = 0.18;
const SHADOW_LENGTH = 6;
const DEPTH = { x: 0.62, y: -0.5 };
const PLANS = {
  small: {
    time: {
      frame: { x: 22, y: 18, width: 120, height: 120 },
      rowGapRatio: 0.34,
    },
    caption: { x: 18, y: 156, width: 134 },
  },
  wide: {
    time: { frame: { x: 36, y: 36, width: 284, height: 86 } },
    caption: { x: 22, y: 154, width: 320 },
  },
  tall: {
    time: {
      frame: { x: 20, y: 66, width: 126, height: 216 },
      rowGapRatio: 0.42,
    },
    caption: { x: 20, y: 28, width: 130 },
  },
};

type BlockColours = typeof BLOCK_COLOURS;

/** Returns the faces of `pixels` in block units. Faces that touch a neighbouring block are left out. */
function drawBlocks(pixels: Point[], colours: BlockColours): SceneNode[] {
  const isSet = (x: number, y: number) =>
    pixels.some((pixel) => pixel.x === x && pixel.y === y);
  const tops = pixels
    .filter(({ x, y }) => !isSet(x, y - 1))
    .map((pixel) => formatPath`M${pixel}l${DEPTH}h1l${-DEPTH.x} ${-DEPTH.y}Z`);
  const sides = pixels
    .filter(({ x, y }) => !isSet(x + 1, y))
    .map(
      ({ x, y }) =>
        formatPath`M${x + 1} ${y}l${DEPTH}v1l${-DEPTH.x} ${-DEPTH.y}Z`,
    );
  return [
    fillPath(sides.join(""), colours.side),
    fillPath(tops.join(""), colours.top),
    fillPath(createPixelPath(pixels, ORIGIN, 1), colours.front),
  ];
}

/** Maps block units to the stage, with the front face sloping down to the right. */
function projectBlocks(
  origin: Point,
  pitch: number,
  nodes: SceneNode[],
): SceneNode {
  return groupNodes(nodes, {
    transform: [
      pitch,
      pitch * SLOPE,
      0,
      pitch,
      origin.x,
      origin.y - 1.5 * pitch * SLOPE,
    ],
  });
}

function createShadowPath(pixels: Point[], length: number): string {
  return pixels
    .map(
      (pixel) =>
        formatPath`M${pixel}h1l${length} ${length * 0.7}v1h-1l${-length} ${-length * 0.7}Z`,
    )
    .join("");
}

function createBlockNumerals(colours: BlockColours): Numerals {
  return {
    ...createBitmapNumerals(SMALL_GLYPHS, (pixels, origin, pitch) => [
      projectBlocks(origin, pitch, drawBlocks(pixels, colours)),
    ]),
    paddingRatio: 0.2,
  };
}

function drawFloor(bounds: Rect): SceneNode[] {
  return [
    fillRect(bounds, FLOOR),
    groupNodes(
      [
        strokePath(
          createGridPath(insetRect(bounds, -260), 17),
          "#FFFFFF59",
          0.6,
        ),
      ],
      { transform: [1, SLOPE, DEPTH.x * 1.6, DEPTH.y * 1.6, -60, 180] },
    ),
  ];
}

/** The shadow fades out over `length` blocks. */
function drawLongShadow(pixels: Point[], length: number): SceneNode {
  const fade = createLinearGradient(
    createPoint(1, 3),
    createPoint(1 + length, 3 + length * 0.7),
    [withAlpha(SHADOW, 0.42), withAlpha(SHADOW, 0)],
  );
  return fillPath(createShadowPath(pixels, length + 2), fade);
}

function createShadowLayers(context: ClockContext, area: TimeArea): Layer[] {
  return layOutGlyphs(context, createBlockNumerals(BLOCK_COLOURS), area).map(
    ({ glyph, cell, id }) => {
      const pitch = cell.height / 5;
      const frame = createRect(
        cell.x,
        cell.y - pitch,
        (SHADOW_LENGTH + 5) * pitch,
        (SHADOW_LENGTH + 7) * pitch,
      );
      const drawShadow = () => [
        projectBlocks(createPoint(pitch / 2, pitch), pitch, [
          drawLongShadow(
            parseBitmap(SMALL_GLYPHS[glyph]).pixels,
            SHADOW_LENGTH,
          ),
        ]),
      ];
      return context.stage.createSprite(`shadow-${glyph}`, frame, drawShadow, {
        clip: context.stage.bounds,
        rasterScale: 0.45,
        motion: { type: "fade", id: `shadow-${id}` },
      });
    },
  );
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { time, caption } = PLANS[layout];
  return [
    stage.createBackground("floor", () => drawFloor(stage.bounds)),
    createShadowLayers(context, time),
    createTimeLayers(context, createBlockNumerals(BLOCK_COLOURS), time),
    createCaptionRow(context, caption, caption.width, {
      font: "Jost-Bold",
      fill: BLOCK_COLOURS.front,
      letterSpacing: 1,
    }),
  ];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const { pixels } = parseBitmap(
    "......# ....#.# ....### ..#.#.# ..##### #.#.#.# #######",
  );
  return [
    ...drawFloor(bounds),
    projectBlocks(createPoint(22, 220), 20, [
      drawLongShadow(pixels, 12),
      ...drawBlocks(pixels, BLOCK_COLOURS),
    ]),
  ];
}

export const isometricFace = defineClockFace({
  fallbackColours: { background: FLOOR, foreground: BLOCK_COLOURS.front },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createBlockNumerals(LOCK_COLOURS),
      captionFont: "Jost-Bold",
      inset: 4,
      rowGapRatio: 0.32,
    }),
  drawWallpaper,
});
