/** Label Maker: strips of glossy embossed tape, stuck by hand to the drawers of a blue steel tool chest. */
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
  getBottom,
  getCenter,
  getRight,
  insetRect,
  splitIntoColumns,
  splitIntoRows,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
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
import { drawBrushMarks, drawSpeckles } from "../primitives/textures";
import {
  createFontNumerals,
  createTimeLayers,
  drawFontGlyph,
} from "../primitives/timeNumerals";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";

const FONT = "Nunito-SemiBold";
const RED = "#C4161C";
const GREEN = "#0E6B45";
const CHARCOAL = "#1D1D20";
const STRESS_WHITE = "#FFF6F2";
/** `drawerYs` are the top edges of the drawers. */
const PLANS = {
  small: {
    time: { x: 9, y: 67, width: 152, height: 50 },
    date: { x: 15, y: 17, width: 136, height: 22 },
    suffix: { x: 92, y: 141, width: 62, height: 21 },
    drawerYs: [2, 47, 127],
  },
  wide: {
    time: { x: 44, y: 28, width: 276, height: 82 },
    date: { x: 26, y: 138, width: 152, height: 24 },
    suffix: { x: 268, y: 138, width: 70, height: 24 },
    drawerYs: [3, 122],
  },
  tall: {
    time: { x: 9, y: 158, width: 152, height: 56 },
    date: { x: 14, y: 86, width: 140, height: 24 },
    suffix: { x: 88, y: 260, width: 66, height: 24 },
    drawerYs: [-4, 60, 126, 234, 300],
  },
};

/** A drawer front with an extruded aluminium pull along its top edge. */
function drawDrawer(front: Rect): SceneNode[] {
  const pull = { ...front, height: 9 };
  return [
    fillRect(front, createDiagonalGradient(front, ["#A9D3E8", "#6FA6C6"]), 1.5),
    drawSpeckles(front, {
      colour: "#FFFFFF30",
      count: Math.round((front.width * front.height) / 40),
      width: 0.8,
      seed: front.y,
    }),
    drawBevel(createRectPath(insetRect(front, 0.5), 1.5), front, 1, 0.4),
    fillRect(
      pull,
      createVerticalGradient(pull, [
        "#8E979F",
        [0.2, WHITE],
        [0.55, "#C5CCD2"],
        [0.8, "#69727B"],
        "#D9DEE2",
      ]),
      1,
      createDropShadows(2, 0.5, "#0C2A40"),
    ),
    drawBrushMarks(pull, {
      colour: "#3A444D24",
      count: 24,
      width: 0.3,
      seed: front.y,
    }),
  ];
}

function drawChest(bounds: Rect, drawerYs: number[]): SceneNode[] {
  const column = insetRect(bounds, 4, 0);
  const edges = [
    Math.min(bounds.y, drawerYs[0]) - 12,
    ...drawerYs,
    getBottom(bounds) + 4,
  ];
  return [
    fillRect(bounds, createHorizontalGradient(bounds, ["#7FB2CF", "#47799A"])),
    fillRect(insetRect(column, -1.2), "#0E1D28"),
    ...edges
      .slice(1)
      .flatMap((bottom, index) =>
        drawDrawer({
          ...column,
          y: edges[index],
          height: bottom - edges[index] - 1.8,
        }),
      ),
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
  const { time, date, suffix, drawerYs } = PLANS[layout];
  const rotation = { degrees: -2, pivot: getCenter(time) };
  const numerals = {
    ...createFontNumerals(FONT, {}, layout === "wide" ? 0.16 : 0.02),
    paddingRatio: 0.22,
    drawGlyph: drawEmbossedGlyph,
  };
  return [
    stage.createBackground("chest", () => [
      ...drawChest(stage.bounds, drawerYs),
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
      GREEN,
      1.2,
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
    ["ODDS", GREEN, 3],
    ["AND", CHARCOAL, -4],
    ["ENDS", RED, 2],
  ];
  return [
    ...drawChest(bounds, [190, 262, 334, 406]),
    ...labels.map(([text, colour, degrees], index) => {
      const tape = createCenteredRect(
        createPoint(76 + index * 24, 230 + index * 72),
        text.length * 20 + 26,
        36,
      );
      return rotateNodes(
        getCenter(tape),
        degrees,
        drawTextTape(text, tape, colour),
      );
    }),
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
