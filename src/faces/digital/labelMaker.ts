/** Label Maker: strips of glossy embossed tape, stuck by hand to a painted steel drawer. */
import {
  createTimeSuffix,
  formatCaptionDate,
} from "../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../primitives/clockFace";
import { defineClockFace } from "../primitives/clockFace";
import {
  darkenColour,
  lightenColour,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import {
  createDropShadows,
  createShadow,
  drawBevel,
  drawGlassReflection,
} from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawSpeckles } from "../primitives/textures";
import {
  createFontNumerals,
  createTimeLayers,
  drawFontGlyph,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";

const FONT = "Nunito-SemiBold";
const RED = "#C4161C";
const BLUE = "#14479E";
const CHARCOAL = "#1D1D20";
const STRESS_WHITE = "#FFF6F2";
const PLANS = {
  small: {
    time: { x: 9, y: 53, width: 152, height: 53 },
    date: { x: 13, y: 19, width: 136, height: 23 },
    suffix: { x: 96, y: 114, width: 62, height: 22 },
    handle: { x: 22, y: 144, width: 126, height: 11 },
  },
  wide: {
    time: { x: 36, y: 46, width: 292, height: 84 },
    date: { x: 24, y: 14, width: 152, height: 25 },
    suffix: { x: 270, y: 132, width: 70, height: 25 },
    handle: { x: 112, y: 147, width: 140, height: 11 },
  },
  tall: {
    time: { x: 7, y: 132, width: 156, height: 58 },
    date: { x: 12, y: 92, width: 140, height: 24 },
    suffix: { x: 90, y: 202, width: 66, height: 24 },
    handle: { x: 22, y: 262, width: 126, height: 13 },
  },
};

function drawDrawer(bounds: Rect): SceneNode[] {
  const front = insetRect(bounds, 4);
  return [
    fillRect(bounds, "#5E4F30"),
    fillRect(
      front,
      createDiagonalGradient(bounds, ["#F6E9C8", "#D6BF8C"]),
      18,
      createDropShadows(1, 0.7),
    ),
    drawSpeckles(front, {
      colour: "#FFFFFF40",
      count: 900,
      width: 0.9,
      seed: 1,
    }),
    drawSpeckles(front, {
      colour: "#5E4F301A",
      count: 900,
      width: 0.9,
      seed: 2,
    }),
    drawBevel(createRectPath(insetRect(front, 0.7), 17.3), front, 1.4, 0.6),
  ];
}

function drawHandle(handle: Rect): SceneNode[] {
  const chrome = createVerticalGradient(handle, [
    "#9AA2A9",
    [0.2, WHITE],
    [0.5, "#B4BBC1"],
    [0.62, "#3E454C"],
    "#B9C0C6",
  ]);
  return [
    ...[0.07, 0.93].map((fraction) =>
      fillRect(
        createCenteredRect(
          getRectPoint(handle, fraction, 0.5),
          13,
          handle.height + 5,
        ),
        chrome,
        3,
        createDropShadows(1, 0.5),
      ),
    ),
    fillRect(handle, chrome, handle.height / 2, createDropShadows(3.5, 0.5)),
  ];
}

/** The cutter leaves each end slightly convex, with a score line for peeling near the right one. */
function createTapePath(tape: Rect): string {
  const bulge = Math.min(2.2, tape.height * 0.06);
  return formatPath`M${tape.x + bulge} ${tape.y}H${getRight(tape) - bulge}q${2 * bulge} ${tape.height / 2} 0 ${tape.height}H${tape.x + bulge}q${-2 * bulge} ${-tape.height / 2} 0 ${-tape.height}Z`;
}

function drawTape(tape: Rect, colour: Colour): SceneNode[] {
  const gloss = createVerticalGradient(tape, [
    lightenColour(colour, 0.45),
    [0.03, lightenColour(colour, 0.06)],
    [0.5, colour],
    [0.97, darkenColour(colour, 0.12)],
    darkenColour(colour, 0.45),
  ]);
  return [
    fillPath(createTapePath(tape), gloss, createDropShadows(1, 0.55)),
    drawGlassReflection(createTapePath(tape), tape, 0.26),
    strokePath(
      formatPath`M${getRight(tape) - tape.height * 0.17} ${tape.y}v${tape.height}`,
      "#FFFFFF40",
      0.5,
    ),
  ];
}

/** A raised character, whitened where the plastic stretched, inside the faint mark of its die. */
function drawEmbossedGlyph(glyph: string, cell: Rect): SceneNode[] {
  const depth = cell.height * 0.035;
  const die = insetRect(cell, 0.5, -cell.height * 0.17);
  return [
    drawBevel(createRectPath(die, cell.height * 0.2), die, depth * 0.7, -0.16),
    drawFontGlyph(glyph, cell, FONT, {
      fill: STRESS_WHITE,
      shadows: [
        createShadow("#000000B0", depth * 2, depth, depth * 1.6),
        createShadow("#FFFFFF90", depth * 3, -depth * 0.4, -depth * 0.5),
      ],
    }),
  ];
}

function drawTextTape(text: string, tape: Rect, colour: Colour): SceneNode[] {
  const height = tape.height * 0.48;
  const cells = splitIntoColumns(
    createCenteredRect(
      getCenter(tape),
      Math.min(tape.width - 12, text.length * height * 1.15),
      height,
    ),
    text.length,
  );
  return [
    ...drawTape(tape, colour),
    ...[...text].flatMap((character, index) =>
      character === " " ? [] : drawEmbossedGlyph(character, cells[index]),
    ),
  ];
}

function createTiltedTape(
  stage: Stage,
  text: string,
  tape: Rect,
  colour: Colour,
  degrees: number,
): Layer {
  return stage.createLayer(`tape-${text}`, insetRect(tape, -8), () => [
    rotateNodes(getCenter(tape), degrees, drawTextTape(text, tape, colour)),
  ]);
}

/** This tape is level, since the system draws the seconds on it. */
function createSuffixParts(
  context: ClockContext,
  tape: Rect,
): CompositionPart[] {
  const { stage, period, input } = context;
  if (!input.showSeconds) {
    return period
      ? [createTiltedTape(stage, period, insetRect(tape, 10, 0), CHARCOAL, 3)]
      : [];
  }
  const strip = period ? tape : insetRect(tape, 12, 0);
  return [
    stage.createLayer("suffix-tape", insetRect(strip, -5), () =>
      drawTape(strip, CHARCOAL),
    ),
    createTimeSuffix(context, getCenter(strip), {
      font: FONT,
      size: tape.height * 0.64,
      fill: STRESS_WHITE,
    }),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  const { time, date, suffix, handle } = PLANS[layout];
  const rotation = { degrees: -3, pivot: getCenter(time) };
  const numerals = {
    ...createFontNumerals(FONT, {}, layout === "wide" ? 0.16 : 0.02),
    paddingRatio: 0.22,
    drawGlyph: drawEmbossedGlyph,
  };
  return [
    stage.createBackground("drawer", () => [
      ...drawDrawer(stage.bounds),
      ...drawHandle(handle),
      rotateNodes(rotation.pivot, rotation.degrees, drawTape(time, RED)),
    ]),
    createTimeLayers(
      context,
      numerals,
      { frame: insetRect(time, 11, time.height * 0.19) },
      { rotation },
    ),
    createTiltedTape(
      stage,
      formatCaptionDate(context).replace(",", ""),
      date,
      BLUE,
      2,
    ),
    ...createSuffixParts(context, suffix),
  ];
}

function drawLockTapes(frame: Rect, isCircular: boolean): SceneNode[] {
  const tapes = isCircular
    ? splitIntoRows(createRect(10, 12, 56, 52), 2, 2)
    : [createRect(2, 4, 168, 49), createRect(10, 56, frame.width - 20, 16)];
  return [fillPath(tapes.map(createTapePath).join(""), withAlpha(WHITE, 0.26))];
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  const labels: [string, Colour, number][] = [
    ["ODDS", BLUE, 3],
    ["AND", CHARCOAL, -4],
    ["ENDS", RED, 2],
  ];
  return [
    ...drawDrawer(insetRect(bounds, -12)),
    ...labels.map(([text, colour, degrees], index) => {
      const tape = createCenteredRect(
        createPoint(84 + index * 16, 236 + index * 42),
        text.length * 20 + 26,
        36,
      );
      return rotateNodes(
        getCenter(tape),
        degrees,
        drawTextTape(text, tape, colour),
      );
    }),
    ...drawHandle(createRect(28, 366, 144, 14)),
  ];
}

export const labelMakerFace = defineClockFace({
  fallbackColours: { background: RED, foreground: STRESS_WHITE },
  composeClock,
  composeLock: (context) =>
    composeNumeralLock(context, {
      numerals: createFontNumerals(FONT, { fill: WHITE }, 0.1),
      captionFont: FONT,
      inset: 5,
      rowGapRatio: 0.4,
      drawOrnament: drawLockTapes,
    }),
  drawWallpaper,
});
