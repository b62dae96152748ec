/** Label Maker: strips of glossy embossed tape, stuck by hand to the drawers of a blue steel tool chest. */
import {
  createTimeSuffix,
  formatCaptionDate,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import {
  createFontNumerals,
  createTimeLayers,
} from "../composition/timeNumerals";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  getCenter,
  insetRect,
  splitIntoRows,
} from "../primitives/geometry";
import { fillPath, rotateNodes } from "../primitives/nodes";
import type { Stage } from "../primitives/stage";
import type { Colour, Layer, Rect, SceneNode } from "../scene";
import {
  createTapePath,
  drawChest,
  drawEmbossedGlyph,
  drawTape,
  drawTextTape,
  FONT,
  STRESS_WHITE,
} from "./parts/labelMakerArt";
import { composeNumeralLock } from "./parts/lockLayout";

const RED = "#C4161C";
const GREEN = "#0E6B45";
const CHARCOAL = "#1D1D20";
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
