/** Outline: numerals built from concentric inline strokes, like the lanes of a running track. */
import { getMonthName, getWeekdayName } from "../../core/time/formatting";
import type { CaptionStyle } from "../composition/captionLayers";
import {
  createCaption,
  createCaptionRow,
  createTimeSuffix,
} from "../composition/captionLayers";
import type { ClockContext, CompositionPart } from "../composition/clockFace";
import { defineClockFace } from "../composition/clockFace";
import { createTimeLayers } from "../composition/timeNumerals";
import { WHITE } from "../primitives/colours";
import { createPoint, createRect } from "../primitives/geometry";
import {
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import type { Colour, Rect, SceneNode } from "../scene";
import { composeNumeralLock } from "./parts/lockLayout";
import {
  createStrokeNumerals,
  GEOMETRIC_STROKES,
} from "./parts/strokeNumerals";

const GROUND = "#0E3B33";
const LANE_COLOURS = ["#FFF6DF", "#FFC93F", "#FF7046"];
const STROKE_WIDTH = 25;
const PLANS = {
  small: {
    time: {
      frame: { x: 14, y: 13, width: 100, height: 144 },
      rowGapRatio: 0.07,
    },
  },
  wide: { time: { frame: { x: 16, y: 16, width: 332, height: 116 } } },
  tall: {
    time: {
      frame: { x: 14, y: 30, width: 142, height: 232 },
      rowGapRatio: 0.08,
    },
  },
};

/** Paints ever narrower strokes in turn, which leaves one line for each colour on both sides of the centre line. */
function drawLanes(
  path: string,
  width: number,
  colours: Colour[],
): SceneNode[] {
  const lanePitch = width / (2 * colours.length - 1.3);
  return colours.flatMap((colour, index) => {
    const outerWidth = width - 2 * index * lanePitch;
    const lane = strokePath(path, colour, outerWidth, ROUND_STROKE);
    const gapWidth = outerWidth - 1.4 * lanePitch;
    return index < colours.length - 1
      ? [lane, strokePath(path, GROUND, gapWidth, ROUND_STROKE)]
      : [lane];
  });
}

function drawGround(bounds: Rect): SceneNode {
  return fillRect(bounds, GROUND);
}

function createSideCaptions(
  context: ClockContext,
  style: CaptionStyle,
): CompositionPart[] {
  const { weekday, day, month } = context.input.localDateTime;
  const lines = [
    getWeekdayName(weekday, "short"),
    String(day),
    getMonthName(month, "short"),
  ];
  return [
    ...lines.map((line, index) =>
      createCaption(
        context,
        `date${index}`,
        line.toUpperCase(),
        createPoint(139, 27 + index * 16),
        { ...style, size: 13 },
      ),
    ),
    createTimeSuffix(context, createPoint(139, 78), style),
  ];
}

function composeClock(context: ClockContext): CompositionPart[] {
  const { stage, layout } = context;
  // Three colours would blur together in the small widget.
  const colours =
    layout === "small" && !context.isDetailed
      ? [LANE_COLOURS[0], LANE_COLOURS[2]]
      : LANE_COLOURS;
  const numerals = createStrokeNumerals(
    GEOMETRIC_STROKES,
    STROKE_WIDTH,
    6,
    (path) => drawLanes(path, STROKE_WIDTH, colours),
  );
  const style: CaptionStyle = {
    font: "Jost-Medium",
    fill: LANE_COLOURS[0],
    letterSpacing: 1.4,
  };
  const trackPath = {
    small: "M139 300V128a22 22 0 0 1 22 -22H400",
    wide: "M-300 151H66M298 151H700",
    tall: "M-99 330H269",
  }[layout];
  const caption =
    layout === "wide"
      ? createRect(86, 151, 192, 0)
      : createRect(22, 288, 126, 0);
  return [
    stage.createBackground("track", () => [
      drawGround(stage.bounds),
      ...drawLanes(trackPath, layout === "wide" ? 13 : 22, colours),
    ]),
    createTimeLayers(context, numerals, PLANS[layout].time),
    ...(layout === "small"
      ? createSideCaptions(context, style)
      : [createCaptionRow(context, caption, caption.width, style)]),
  ];
}

/** There is no ground to paint gaps with, so the lanes are thin copies of the centre line, side by side. */
function composeLock(context: ClockContext): CompositionPart[] {
  const numerals = createStrokeNumerals(
    GEOMETRIC_STROKES,
    STROKE_WIDTH,
    8,
    (path, glyph) =>
      glyph === ":"
        ? [strokePath(path, WHITE, 14, ROUND_STROKE)]
        : [-6, 6].map((offset) =>
            translateNodes(createPoint(offset, offset * 0.8), [
              strokePath(path, WHITE, 6.5, ROUND_STROKE),
            ]),
          ),
  );
  return composeNumeralLock(context, {
    numerals,
    captionFont: "Jost-Medium",
    rowGapRatio: 0.06,
  });
}

export const outlineFace = defineClockFace({
  fallbackColours: { background: GROUND, foreground: LANE_COLOURS[0] },
  composeClock,
  composeLock,
  drawWallpaper: (bounds) => [
    drawGround(bounds),
    ...[
      "M-60 226H104a46 46 0 0 1 46 46V500",
      "M50 500V372a46 46 0 0 1 46 -46H260",
    ].flatMap((path) =>
      drawLanes(path, 62, [...LANE_COLOURS, "#E0486B", "#7FD1B9"]),
    ),
  ],
});
