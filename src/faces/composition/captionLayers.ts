/** A clock's secondary text: the date, AM or PM, and the seconds. */
import { formatDate, getWeekdayName } from "../../core/time/formatting";
import { getDigitWidth, measureText } from "../fonts";
import {
  createCenteredRect,
  createPoint,
  createRect,
  insetRect,
  offsetPoint,
} from "../primitives/geometry";
import { roundCoordinate } from "../primitives/paths";
import type { TextStyle } from "../primitives/text";
import { ALIGNMENT_FRACTIONS, drawLabel } from "../primitives/text";
import type { Colour, Composition, Layer, Point } from "../scene";
import type { ClockContext } from "./clockFace";

export interface CaptionStyle extends Pick<
  TextStyle,
  "font" | "align" | "letterSpacing" | "shadows"
> {
  fill: Colour;
  /** Default: the context's `captionSize`. */
  size?: number;
}

const MIN_SECONDS_POINTS = 11;

function measureCaption(
  { captionSize }: ClockContext,
  text: string,
  { font, size = captionSize, letterSpacing = 0 }: CaptionStyle,
): number {
  return measureText(text, font, size) + text.length * letterSpacing;
}

/** Returns a layer cropped to one line of ASCII `text`, or none if `text` is empty. `name` must identify `style`. */
export function createCaption(
  context: ClockContext,
  name: string,
  text: string,
  anchor: Point,
  style: CaptionStyle,
): Layer[] {
  if (!text) {
    return [];
  }
  const { size = context.captionSize, align = "center" } = style;
  const width = measureCaption(context, text, style);
  const position = createPoint(
    roundCoordinate(anchor.x),
    roundCoordinate(anchor.y),
  );
  const line = createRect(
    position.x - width * ALIGNMENT_FRACTIONS[align],
    position.y,
    width,
    0,
  );
  return [
    context.stage.createLayer(
      `${name}-${text}-${align}-${position.x},${position.y}`,
      insetRect(line, -0.5 * size, -0.9 * size),
      () => [drawLabel(text, position, { ...style, size })],
      { motion: { type: "fade", id: name } },
    ),
  ];
}

export function formatCaptionDate(
  { input }: ClockContext,
  length: "long" | "short" = "short",
): string {
  return formatDate(input.localDateTime, input.locale, length).toUpperCase();
}

export function createDateCaption(
  context: ClockContext,
  anchor: Point,
  style: CaptionStyle,
): Layer[] {
  return createCaption(
    context,
    "date",
    formatCaptionDate(context),
    anchor,
    style,
  );
}

function getSecondsSize(
  { stage, captionSize }: ClockContext,
  { size = captionSize }: CaptionStyle,
): number {
  return Math.max(size, MIN_SECONDS_POINTS / Math.max(1, stage.scale));
}

/** Returns the seconds centred on `center`, if they are on. */
export function createSecondsCaption(
  context: ClockContext,
  center: Point,
  style: CaptionStyle,
): Composition {
  const size = getSecondsSize(context, style);
  const frame = createCenteredRect(
    center,
    2.1 * getDigitWidth(style.font, size),
    1.5 * size,
  );
  return {
    layers: [],
    seconds: context.input.showSeconds
      ? context.stage.createSeconds(frame, {
          font: style.font,
          size,
          colour: style.fill,
        })
      : undefined,
  };
}

export function hasTimeSuffix({ period, input }: ClockContext): boolean {
  return period !== "" || input.showSeconds;
}

/** Returns the width of each part of the time suffix, which is 0 for a part that is not shown. */
function measureSuffix(context: ClockContext, style: CaptionStyle) {
  const { period, input } = context;
  const size = getSecondsSize(context, style);
  const colonWidth = input.showSeconds ? 0.32 * size : 0;
  const secondsWidth = input.showSeconds
    ? 2 * getDigitWidth(style.font, size)
    : 0;
  const periodWidth = period ? measureCaption(context, "AM", style) : 0;
  const gap = period && input.showSeconds ? 0.35 * size : 0;
  return {
    colonWidth,
    secondsWidth,
    periodWidth,
    width: colonWidth + secondsWidth + gap + periodWidth,
  };
}

/** Returns ":37 PM", as far as the options show it, aligned at `anchor`. */
export function createTimeSuffix(
  context: ClockContext,
  anchor: Point,
  style: CaptionStyle,
): Composition {
  const { colonWidth, secondsWidth, periodWidth, width } = measureSuffix(
    context,
    style,
  );
  const left = offsetPoint(
    anchor,
    -width * ALIGNMENT_FRACTIONS[style.align ?? "center"],
    0,
  );
  const centeredStyle: CaptionStyle = { ...style, align: "center" };
  return {
    ...createSecondsCaption(
      context,
      offsetPoint(left, colonWidth + secondsWidth / 2, 0),
      style,
    ),
    layers: [
      ...createCaption(
        context,
        "colon",
        context.input.showSeconds ? ":" : "",
        offsetPoint(left, colonWidth / 2, 0),
        { ...centeredStyle, letterSpacing: 0 },
      ),
      ...createCaption(
        context,
        "period",
        context.period,
        offsetPoint(left, width - periodWidth / 2, 0),
        centeredStyle,
      ),
    ],
  };
}

/** Returns the longest form of the date that is well within `width`, down to "THU 15". */
function formatFittingDate(
  context: ClockContext,
  width: number,
  style: CaptionStyle,
): string {
  const { weekday, day } = context.input.localDateTime;
  // The widest date decides, so that the form stays the same from day to day.
  const fitsWidth = (text: string) =>
    measureCaption(context, `${text}  `, style) <= width;
  if (fitsWidth("WEDNESDAY, SEPTEMBER 30")) {
    return formatCaptionDate(context, "long");
  }
  return fitsWidth("WED, MAY 30")
    ? formatCaptionDate(context)
    : `${getWeekdayName(weekday, "short")} ${day}`.toUpperCase();
}

/** Sets the date at `left` and the time suffix `width` to its right. A date on its own follows `style.align`. */
export function createCaptionRow(
  context: ClockContext,
  left: Point,
  width: number,
  style: CaptionStyle,
): Composition {
  const align = hasTimeSuffix(context) ? "left" : (style.align ?? "center");
  const dateText = formatFittingDate(
    context,
    width - measureSuffix(context, style).width,
    style,
  );
  const dateAnchor = offsetPoint(left, width * ALIGNMENT_FRACTIONS[align], 0);
  const suffix = createTimeSuffix(context, offsetPoint(left, width, 0), {
    ...style,
    align: "right",
  });
  return {
    ...suffix,
    layers: [
      ...createCaption(context, "date", dateText, dateAnchor, {
        ...style,
        align,
      }),
      ...suffix.layers,
    ],
  };
}
