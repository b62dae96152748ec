/** The date, AM or PM, and seconds that accompany a clock's numerals. */
import { getWeekday } from "../../core/time/calendarDate";
import {
  formatDate,
  formatDayAndMonth,
  getTimeParts,
  getWeekdayName,
} from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import type { FontName } from "../fonts";
import { getDigitWidth, getSizeForCapHeight, measureText } from "../fonts";
import type { Colour, Composition, Rect } from "../scene";
import type { ClockStage } from "./clockStage";
import { WHITE } from "./colours";
import {
  clamp,
  createCenteredRect,
  createRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  splitIntoRows,
} from "./geometry";
import type { Stage } from "./stage";
import { createBand } from "./surfaceLayout";
import { drawLabel, drawText } from "./text";

export interface CaptionStyle {
  font: FontName;
  size: number;
  colour: Colour;
  /** Default 1. */
  letterSpacing?: number;
  /** Default: capitals. */
  isMixedCase?: boolean;
  /** Default `colour`. */
  secondsColour?: Colour;
}

const MIN_STACKED_HEIGHT = 40;
const SECONDS_SCALE = 1.12;

function scaleStyle(
  { isLarge, shape }: ClockStage,
  style: CaptionStyle,
): CaptionStyle {
  const scale = (isLarge ? 0.72 : 1) * (shape === "banner" ? 1.25 : 1);
  return {
    ...style,
    size: style.size * scale,
    letterSpacing: (style.letterSpacing ?? 1) * scale,
  };
}

function listLines(
  { localDateTime, locale }: FaceInput,
  period: string,
  isStacked: boolean,
  length: "long" | "short",
): string[] {
  const lines = isStacked
    ? [
        getWeekdayName(getWeekday(localDateTime), length),
        formatDayAndMonth(localDateTime, locale, length),
        period,
      ]
    : [
        [period, formatDate(localDateTime, locale, length)]
          .filter(Boolean)
          .join(" · "),
      ];
  return lines.filter(Boolean);
}

/** Returns the most letter spacing with which each of `lines` fits `width`. It is negative when one is too long. */
function getSpareSpacing(
  lines: string[],
  { font, size }: CaptionStyle,
  width: number,
): number {
  return Math.min(
    ...lines.map(
      (line) => (width - measureText(line, font, size)) / line.length,
    ),
  );
}

/** Fills `stage.caption` with one line, or with a stack of lines where it is tall enough. `period` may be empty. */
export function composeCaption(
  input: FaceInput,
  stage: ClockStage,
  baseStyle: CaptionStyle,
  period: string,
): Composition {
  const { caption } = stage;
  const { showSeconds } = input;
  const style = scaleStyle(stage, baseStyle);
  const {
    font,
    size,
    colour,
    letterSpacing = 0,
    secondsColour = colour,
  } = style;
  const isStacked = caption.height >= MIN_STACKED_HEIGHT;
  const isRowShared = showSeconds && !isStacked;
  const secondsStyle = {
    font,
    size: size * SECONDS_SCALE,
    colour: secondsColour,
  };
  const secondsWidth = 2 * getDigitWidth(font, secondsStyle.size) + 1;
  const textWidth = caption.width - (isRowShared ? secondsWidth + size : 0);

  const [longLines, shortLines] = (["long", "short"] as const).map((length) =>
    listLines(input, period, isStacked, length).map((line) =>
      style.isMixedCase ? line : line.toUpperCase(),
    ),
  );
  const lines =
    getSpareSpacing(longLines, style, textWidth) >= letterSpacing
      ? longLines
      : shortLines;
  const rowCount = lines.length + (isStacked && showSeconds ? 1 : 0);
  const rows = splitIntoRows(
    createCenteredRect(
      getCenter(caption),
      caption.width,
      Math.min(caption.height, rowCount * size * 1.55),
    ),
    rowCount,
  );
  const secondsFrame = {
    ...rows[rowCount - 1],
    x: isStacked
      ? getCenter(caption).x - secondsWidth / 2
      : getRight(caption) - secondsWidth,
    width: secondsWidth,
  };

  const drawCaption = () => [
    ...lines.map((line, index) =>
      drawText(
        line,
        { ...rows[index], width: textWidth },
        {
          font,
          size,
          fill: colour,
          letterSpacing: clamp(
            getSpareSpacing(lines, style, textWidth - 2),
            0,
            letterSpacing,
          ),
          align: isRowShared ? "left" : "center",
        },
      ),
    ),
    drawLabel(
      showSeconds ? ":" : "",
      offsetPoint(
        getRectPoint(secondsFrame, 0, 0.5),
        -size * 0.15,
        -size * 0.08,
      ),
      { font, size: secondsStyle.size, fill: secondsColour },
    ),
  ];
  return {
    layers: [
      stage.createLayer(
        `caption-${lines.join("/")}-${showSeconds}`,
        insetRect(caption, -3),
        drawCaption,
      ),
    ],
    seconds: showSeconds
      ? stage.createSeconds(secondsFrame, secondsStyle)
      : undefined,
  };
}

/** The strip behind the caption: along the bottom of the scene, or down its right on a banner. */
export function getCaptionBand(
  { bounds, caption, shape }: ClockStage,
  margin: number,
): Rect {
  return shape === "banner"
    ? { ...bounds, x: caption.x - 2 * margin }
    : createBand(bounds, caption.y - margin);
}

/** Returns true when the rectangular lock-screen widget needs its right 26 units for `composeLockMargin`. */
export function hasLockMargin(input: FaceInput): boolean {
  return input.showSeconds || !input.hour24;
}

/** AM or PM above the seconds, at the right edge of a 172 × 76 stage. */
export function composeLockMargin(
  input: FaceInput,
  stage: Stage,
  font: FontName,
): Composition {
  const { period } = getTimeParts(input.localDateTime, input.hour24);
  const isStacked = period !== "" && input.showSeconds;
  const periodFrame = createRect(148, isStacked ? 17 : 29, 23, 18);
  const drawPeriod = (frame: Rect) => [
    drawText(period, frame, {
      font,
      size: getSizeForCapHeight(font, 9),
      fill: WHITE,
    }),
  ];
  return {
    layers: period
      ? [stage.createSprite(`period-${period}`, periodFrame, drawPeriod)]
      : [],
    seconds: input.showSeconds
      ? stage.createSeconds(createRect(147, isStacked ? 40 : 29, 25, 18), {
          font,
          size: Math.min(17, 11.5 / getDigitWidth(font, 1)),
          colour: WHITE,
        })
      : undefined,
  };
}
