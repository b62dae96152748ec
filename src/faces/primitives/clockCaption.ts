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
import { getDigitWidth, getSizeForCapHeight } from "../fonts";
import type { Colour, Composition, Rect, Shadow } from "../scene";
import type { ClockStage } from "./clockStage";
import { WHITE } from "./colours";
import {
  createCenteredRect,
  createRect,
  getCenter,
  getRight,
  insetRect,
  splitIntoRows,
} from "./geometry";
import type { Stage } from "./stage";
import { drawText } from "./text";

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
  shadows?: Shadow[];
}

const MIN_STACKED_HEIGHT = 40;
const MIN_LONG_DATE_WIDTH = 190;
const LARGE_TEXT_SCALE = 0.72;

function listCaptionLines(
  input: FaceInput,
  stage: ClockStage,
  period: string,
): string[] {
  const { localDateTime, locale } = input;
  if (stage.caption.height >= MIN_STACKED_HEIGHT) {
    const length = stage.caption.width >= 80 ? "long" : "short";
    return [
      getWeekdayName(getWeekday(localDateTime), length),
      formatDayAndMonth(localDateTime, locale, "short"),
      period,
    ].filter(Boolean);
  }
  const isLong =
    stage.caption.width >= MIN_LONG_DATE_WIDTH ||
    (stage.isLarge && stage.caption.width >= 130 && !input.showSeconds);
  const dateText = formatDate(localDateTime, locale, isLong ? "long" : "short");
  return [period ? `${period} · ${dateText}` : dateText];
}

/** Fills `stage.caption` with one line, or with a stack of lines where it is tall enough. `period` may be empty. */
export function composeCaption(
  input: FaceInput,
  stage: ClockStage,
  style: CaptionStyle,
  period: string,
): Composition {
  const { caption } = stage;
  const {
    font,
    colour,
    shadows,
    letterSpacing = 1,
    secondsColour = colour,
  } = style;
  const { showSeconds } = input;
  const isStacked = caption.height >= MIN_STACKED_HEIGHT;
  const textScale =
    (stage.isLarge ? LARGE_TEXT_SCALE : 1) *
    (stage.shape === "banner" ? 1.25 : 1);
  const size = style.size * textScale;
  const lines = listCaptionLines(input, stage, period).map((line) =>
    style.isMixedCase ? line : line.toUpperCase(),
  );
  const secondsSize = size * 1.12;
  const secondsWidth = 2 * getDigitWidth(font, secondsSize) + 2;
  const rowCount = lines.length + (isStacked && showSeconds ? 1 : 0);
  const rows = splitIntoRows(
    createCenteredRect(
      getCenter(caption),
      caption.width,
      Math.min(caption.height, rowCount * size * 1.55),
    ),
    rowCount,
  );
  const isRowShared = showSeconds && !isStacked;
  const secondsFrame = isStacked
    ? rows[rowCount - 1]
    : { ...rows[0], x: getRight(caption) - secondsWidth, width: secondsWidth };
  const drawLines = () =>
    lines.map((line, index) =>
      drawText(
        line,
        isRowShared
          ? { ...rows[0], width: caption.width - secondsWidth - 4 }
          : rows[index],
        {
          font,
          size,
          shadows,
          fill: colour,
          letterSpacing: letterSpacing * textScale,
          align: isRowShared ? "left" : "center",
        },
      ),
    );
  return {
    layers: [
      stage.createLayer(
        `caption-${lines.join("/")}-${showSeconds}`,
        insetRect(caption, -3),
        drawLines,
      ),
    ],
    seconds: showSeconds
      ? stage.createSeconds(secondsFrame, {
          font,
          size: secondsSize,
          colour: secondsColour,
        })
      : undefined,
  };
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
