/** A clock's secondary text: the date, AM or PM, and the seconds. */
import { formatDate } from "../../core/time/formatting";
import { getDigitWidth, measureText } from "../fonts";
import type { Colour, Composition, Layer, Point } from "../scene";
import type { ClockContext } from "./clockFace";
import {
  createCenteredRect,
  createRect,
  insetRect,
  offsetPoint,
} from "./geometry";
import { roundCoordinate } from "./paths";
import type { TextStyle } from "./text";
import { drawLabel } from "./text";

export interface CaptionStyle extends Pick<
  TextStyle,
  "font" | "align" | "letterSpacing" | "shadows"
> {
  fill: Colour;
  /** Default: the context's `captionSize`. */
  size?: number;
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const MIN_SECONDS_POINTS = 11;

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
  const {
    font,
    size = context.captionSize,
    letterSpacing = 0,
    align = "center",
  } = style;
  const width = measureText(text, font, size) + text.length * letterSpacing;
  const line = createRect(
    anchor.x - width * ALIGNMENT_FRACTIONS[align],
    anchor.y,
    width,
    0,
  );
  return [
    context.stage.createLayer(
      `${name}-${text}-${align}-${roundCoordinate(anchor.x)},${roundCoordinate(anchor.y)}`,
      insetRect(line, -0.5 * size, -0.9 * size),
      () => [drawLabel(text, anchor, { ...style, size })],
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

/** Returns the seconds followed by AM or PM, as far as the options show them, aligned together at `anchor`. */
export function createTimeSuffix(
  context: ClockContext,
  anchor: Point,
  style: CaptionStyle,
): Composition {
  const { period, input, captionSize } = context;
  const {
    font,
    size = captionSize,
    letterSpacing = 0,
    align = "center",
  } = style;
  const secondsWidth = input.showSeconds
    ? 2 * getDigitWidth(font, getSecondsSize(context, style))
    : 0;
  const periodWidth = period
    ? measureText("AM", font, size) + 2 * letterSpacing
    : 0;
  const width =
    secondsWidth +
    periodWidth +
    (period && input.showSeconds ? 0.45 * size : 0);
  const left = offsetPoint(anchor, -width * ALIGNMENT_FRACTIONS[align], 0);
  return {
    ...createSecondsCaption(
      context,
      offsetPoint(left, secondsWidth / 2, 0),
      style,
    ),
    layers: createCaption(
      context,
      "period",
      period,
      offsetPoint(left, width - periodWidth / 2, 0),
      { ...style, align: "center" },
    ),
  };
}

/** Sets the date at `left` and the time suffix `width` to its right. A date on its own follows `style.align`. */
export function createCaptionRow(
  context: ClockContext,
  left: Point,
  width: number,
  style: CaptionStyle,
): Composition {
  const hasSuffix = context.period !== "" || context.input.showSeconds;
  const align = hasSuffix ? "left" : (style.align ?? "center");
  const hasRoom = width > 26 * (style.size ?? context.captionSize);
  const dateText = formatCaptionDate(context, hasRoom ? "long" : "short");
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
