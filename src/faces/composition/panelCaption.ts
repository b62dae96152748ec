/** The date, AM or PM, and seconds that accompany the panels of a `PanelStage`. */
import { getWeekday } from "../../core/time/calendarDate";
import {
  formatDate,
  formatDayAndMonth,
  getWeekdayName,
} from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import type { FontName } from "../fonts";
import { getDigitWidth, measureText } from "../fonts";
import {
  clamp,
  createBand,
  createCenteredRect,
  getCenter,
  getRectPoint,
  getRight,
  insetRect,
  offsetPoint,
  splitIntoRows,
} from "../primitives/geometry";
import { drawLabel, drawText } from "../primitives/text";
import type { Colour, Composition, Rect } from "../scene";
import type { PanelStage } from "./panelStage";
import { createWeekStrip } from "./weekStrip";

export interface PanelCaptionStyle {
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
  { isLarge, shape }: PanelStage,
  style: PanelCaptionStyle,
): PanelCaptionStyle {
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
  { font, size }: PanelCaptionStyle,
  width: number,
): number {
  return Math.min(
    ...lines.map(
      (line) => (width - measureText(line, font, size)) / line.length,
    ),
  );
}

/** Fills `stage.caption` with one line, or with a stack of lines where it is tall enough, and `stage.week` if there is one. `period` may be empty. */
export function composePanelCaption(
  input: FaceInput,
  stage: PanelStage,
  baseStyle: PanelCaptionStyle,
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
      ...(stage.week ? [createWeekStrip(stage, input, stage.week, style)] : []),
    ],
    seconds: showSeconds
      ? stage.createSeconds(secondsFrame, secondsStyle)
      : undefined,
  };
}

/** The strip behind the caption: along the bottom of the scene, or down its right on a banner. */
export function getCaptionBand(
  { bounds, caption, shape }: PanelStage,
  margin: number,
): Rect {
  return shape === "banner"
    ? { ...bounds, x: caption.x - 2 * margin }
    : createBand(bounds, caption.y - margin);
}
