/** Terminal: a prompt in green phosphor, with scan lines, on the curved glass of a beige monitor. */
import { createCaptionRow } from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import type { Numerals } from "../composition/timeNumerals";
import { createTimeLayers } from "../composition/timeNumerals";
import { createRowsPath } from "../primitives/alignedGrids";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getBottom,
  getCenter,
  getRectPoint,
  insetRect,
  offsetPoint,
  offsetRect,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createGlow,
  createShadow,
  drawBevel,
  drawInnerShadow,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import { drawSpeckles } from "../primitives/textures";
import type { Colour, Point, Rect, SceneNode, Shadow } from "../scene";
import { createBitmapNumerals, LARGE_DIGITS } from "./parts/bitmapFonts";
import { composeNumeralLock } from "./parts/lockLayout";

const FONT = "IBMPlexMono-SemiBold";
const PHOSPHOR = "#4DFF7C";
const PLANS = {
  small: {
    screen: { x: 10, y: 10, width: 150, height: 138 },
    rowGapRatio: undefined,
  },
  wide: {
    screen: { x: 12, y: 10, width: 296, height: 150 },
    rowGapRatio: undefined,
  },
  tall: { screen: { x: 10, y: 14, width: 150, height: 300 }, rowGapRatio: 0.2 },
};

/** A rounded rectangle whose sides bow outwards. */
function createTubePath(screen: Rect): string {
  const { x, y, width, height } = insetRect(screen, 3);
  const [right, bottom] = [x + width, y + height];
  const center = getCenter(screen);
  return (
    formatPath`M${x + 14} ${y}Q${center.x} ${y - 6} ${right - 14} ${y}Q${right - 1} ${y + 1} ${right} ${y + 14}Q${right + 6} ${center.y} ${right} ${bottom - 14}` +
    formatPath`Q${right - 1} ${bottom - 1} ${right - 14} ${bottom}Q${center.x} ${bottom + 6} ${x + 14} ${bottom}Q${x + 1} ${bottom - 1} ${x} ${bottom - 14}Q${x - 6} ${center.y} ${x} ${y + 14}Q${x + 1} ${y + 1} ${x + 14} ${y}Z`
  );
}

function drawPhosphorGround(screen: Rect): SceneNode[] {
  return [
    fillRect(
      screen,
      createRadialGradient(
        getCenter(screen),
        Math.hypot(screen.width, screen.height) / 2,
        ["#0F3A1C", [0.7, "#082211"], "#020A05"],
      ),
    ),
    strokePath(createRowsPath(screen, 2), "#00000047", 0.8),
  ];
}

function drawMonitor(bounds: Rect, screen: Rect, isWide: boolean): SceneNode[] {
  const tube = createTubePath(screen);
  const vents = isWide
    ? createRect(322, 22, 28, 84)
    : createRect(24, getBottom(screen) + 8, 62, screen.height > 200 ? 24 : 8);
  const lamp = isWide
    ? createPoint(336, 140)
    : createPoint(140, getCenter(vents).y);
  return [
    drawLitGround(bounds, "#EDE4CC", "#B9AC8C"),
    drawSpeckles(bounds, {
      colour: "#5A4A2A1F",
      count: 1200,
      width: 0.6,
      seed: 2,
    }),
    drawBevel(tube, screen, 9, -0.42),
    clipNodes(tube, [
      ...drawPhosphorGround(screen),
      drawLightPool(getRectPoint(screen, 0.2, 0.08), 70, "#D6FFE0", 0.14),
    ]),
    drawInnerShadow(tube, screen, 4, "#000000D0"),
    strokePath(tube, "#16130C", 1.4),
    ...splitIntoRows(vents, Math.round(vents.height / 4.6), 2.8).flatMap(
      (vent) => [
        fillRect(offsetRect(vent, 0, 0.7), "#FFFFFF90", 1),
        fillRect(vent, "#514832", 1),
      ],
    ),
    fillCircle(lamp, 2.6, "#FF7A1F", createGlow("#FF5A00", 4)),
  ];
}

/** Each row of pixels is drawn as two scan lines. */
function createRasterPath(
  pixels: Point[],
  origin: Point,
  pitch: number,
): string {
  return pixels
    .map(
      ({ x, y }) =>
        formatPath`M${offsetPoint(origin, x * pitch, (y + 0.25) * pitch)}h${pitch * 1.25}m0 ${pitch / 2}h${-pitch * 1.25}`,
    )
    .join("");
}

function createRasterNumerals(colour: Colour, shadows?: Shadow[]): Numerals {
  return {
    ...createBitmapNumerals(LARGE_DIGITS, (pixels, origin, pitch) => [
      strokePath(
        createRasterPath(pixels, origin, pitch),
        colour,
        pitch * 0.38,
        { shadows },
      ),
    ]),
    paddingRatio: 0.25,
  };
}

function drawPrompt(command: string, anchor: Point, size: number): SceneNode[] {
  const shadows = [createShadow(withAlpha(PHOSPHOR, 0.7), 3)];
  const cursor = createRect(
    anchor.x + size * 1.2,
    anchor.y - size * 0.5,
    size * 0.6,
    size,
  );
  return [
    drawLabel(`$ ${command}`, anchor, {
      font: FONT,
      size,
      fill: PHOSPHOR,
      align: "left",
      shadows,
    }),
    ...(command ? [] : [fillRect(cursor, PHOSPHOR, 0, shadows)]),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { screen, rowGapRatio } = PLANS[layout];
  const text = insetRect(screen, layout === "wide" ? 22 : 14, 21);
  const frame = createRect(
    text.x - 2,
    text.y + 13,
    text.width + 4,
    text.height - 42,
  );
  return [
    stage.createBackground("monitor", () => [
      ...drawMonitor(stage.bounds, screen, layout === "wide"),
      ...drawPrompt("date", text, 11),
      ...drawPrompt("", getRectPoint(text, 0, 1), 11),
    ]),
    createTimeLayers(
      context,
      createRasterNumerals("#A5FFBC", createGlow(PHOSPHOR, 5)),
      { frame, rowGapRatio, alignX: 0 },
    ),
    createCaptionRow(
      context,
      offsetPoint(getRectPoint(text, 0, 1), 0, -16),
      text.width,
      { font: FONT, size: 11, fill: PHOSPHOR, align: "left" },
    ),
  ];
}

/** The output of a program that prints one of two diagonals at random. */
function drawWallpaper(bounds: Rect): SceneNode[] {
  const random = createRandom(10);
  const maze = createRange(20 * 22).map((index) => {
    const corner = createPoint(
      (index % 20) * 10,
      210 + Math.floor(index / 20) * 10,
    );
    return random() < 0.5
      ? formatPath`M${corner}l10 10`
      : formatPath`M${corner}m10 0l-10 10`;
  });
  return [
    ...drawPhosphorGround(bounds),
    ...drawPrompt("run", createPoint(12, 196), 10),
    strokePath(
      maze.join(""),
      createVerticalGradient(createRect(0, 210, 0, 210), [
        PHOSPHOR,
        withAlpha(PHOSPHOR, 0.15),
      ]),
      1.4,
      ROUND_STROKE,
    ),
  ];
}

export const terminalFace = defineClockFace({
  fallbackColours: { background: "#082211", foreground: PHOSPHOR },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createRasterNumerals(WHITE),
      captionFont: FONT,
      inset: 6,
      drawOrnament: (frame, isCircular) => [
        strokePath(
          isCircular
            ? "M7 33l5 5l-5 5M63 50h7"
            : createTubePath(insetRect(frame, 1)),
          withAlpha(WHITE, 0.7),
          1.5,
        ),
      ],
    }),
  drawWallpaper,
});
