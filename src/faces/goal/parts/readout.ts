/** The text of a countdown: its title, its count, and the hours and minutes in a small layer of their own. */
import {
  drawFittedText,
  getLeftStrip,
  getSizeForLongestWord,
  trimRect,
} from "../../composition/pageRegions";
import { FACE_TEXT } from "../../faceText";
import type { FontName } from "../../fonts";
import { getCapHeight, getSizeForCapHeight, measureText } from "../../fonts";
import {
  clamp,
  createCenteredRect,
  createRect,
  getBottom,
  getCenter,
  getRight,
  insetRect,
} from "../../primitives/geometry";
import type { Stage } from "../../primitives/stage";
import type { TextStyle } from "../../primitives/text";
import { drawText } from "../../primitives/text";
import type { Colour, Layer, Rect, SceneNode, Shadow } from "../../scene";
import type { GoalText } from "./goalStatus";
import type { ReadoutFrames, TextAlign } from "./readoutLayout";
import {
  countFullWidthCharacters,
  MIN_TEXT_SIZE,
  TITLE_LINE_HEIGHT,
} from "./readoutLayout";

export interface ReadoutStyle {
  valueFont: FontName;
  textFont: FontName;
  ink: Colour;
  accent: Colour;
  /** Default `ink`. */
  valueColour?: Colour;
  valueShadows?: Shadow[];
  /** For a unit on a line of its own. Default `accent`. */
  unitColour?: Colour;
  /** Multiplies the size of the text in `textFont`. Default 1. */
  textScale?: number;
  /** Default 19. */
  maxTitleSize?: number;
}

/** A taller count stands apart from its captions, so it is centred rather than set on their baseline. */
const MAX_BASELINE_COUNT_HEIGHT = 80;

function drawTitle(
  title: string,
  frames: ReadoutFrames,
  { textFont, ink, textScale = 1, maxTitleSize = 19 }: ReadoutStyle,
): SceneNode {
  const { title: frame, align = "left", titleAlign = align } = frames;
  const preferredSize =
    clamp(Math.min(frame.height * 0.72, frame.width / 7), 12, maxTitleSize) *
    textScale;
  const size = getSizeForLongestWord(
    title,
    textFont,
    frame.width,
    preferredSize,
    MIN_TEXT_SIZE,
  );
  return drawText(title, frame, {
    font: textFont,
    size,
    fill: ink,
    align: titleAlign,
    maxLines: clamp(Math.floor(frame.height / 10), 1, 4),
    minScale: MIN_TEXT_SIZE / size,
    // `textScale` compensates for a small Latin font, which full-width characters do not use.
    lineHeight:
      TITLE_LINE_HEIGHT / (countFullWidthCharacters(title) > 0 ? 1 : textScale),
  });
}

function getCaptionStyle(
  frame: Rect,
  align: TextAlign,
  { textFont, accent, textScale = 1 }: ReadoutStyle,
): TextStyle {
  return {
    font: textFont,
    size: Math.max(11, frame.height * 1.35) * textScale,
    fill: accent,
    align,
  };
}

/** Draws the value without its unit. In an inline count that is a word, which needs room for its descender. */
function drawValue(
  { value }: GoalText,
  { count, unit, align = "left", countAlign = align }: ReadoutFrames,
  style: ReadoutStyle,
): SceneNode {
  const frame = unit ? count : trimRect(count, 0, 0, count.height * 0.18);

  return drawFittedText(value, frame, {
    ...getValueStyle(style),
    align: countAlign,
    verticalAlign:
      unit && count.height < MAX_BASELINE_COUNT_HEIGHT ? "bottom" : "middle",
  });
}

function getValueStyle({
  valueFont,
  ink,
  valueColour = ink,
  valueShadows,
}: ReadoutStyle): Omit<TextStyle, "size"> {
  return { font: valueFont, fill: valueColour, shadows: valueShadows };
}

/** Sets the value as large as `frame` allows, with its unit on the same baseline. */
function drawInlineCount(
  text: GoalText,
  frame: Rect,
  align: TextAlign,
  style: ReadoutStyle,
): SceneNode[] {
  const { valueFont, textFont, accent, textScale = 1 } = style;
  const unitSize =
    clamp(Math.min(frame.height * 0.36, frame.width * 0.12), 11, 22) *
    textScale;
  const unitWidth = measureText(text.unit, textFont, unitSize) + 5;
  const valueWidthPerPoint = measureText(text.value, valueFont, 1) * 1.02;
  const size = Math.min(
    getSizeForCapHeight(valueFont, frame.height),
    (frame.width - unitWidth) / valueWidthPerPoint,
  );
  const valueWidth = size * valueWidthPerPoint;
  const line = trimRect(
    frame,
    0,
    0,
    (frame.height - getCapHeight(valueFont, size)) / 2,
    align === "center" ? (frame.width - valueWidth - unitWidth) / 2 : 0,
  );
  const lineStyle = { align: "left", verticalAlign: "bottom" } as const;
  return [
    drawText(text.value, getLeftStrip(line, valueWidth + 2), {
      ...getValueStyle(style),
      ...lineStyle,
      size,
    }),
    drawText(text.unit, trimRect(line, 0, -4, 0, valueWidth + 4), {
      ...lineStyle,
      font: textFont,
      size: unitSize,
      fill: accent,
    }),
  ];
}

function createCountLayers(
  stage: Stage,
  text: GoalText,
  frames: ReadoutFrames,
  style: ReadoutStyle,
): Layer[] {
  const { count, unit, align = "left", countAlign = align } = frames;
  const drawCount = () =>
    text.unit && !unit
      ? drawInlineCount(text, count, countAlign, style)
      : [drawValue(text, frames, style)];
  return [
    stage.createLayer(
      `count-${text.value}-${text.unit}`,
      trimRect(count, -12, -14, -Math.max(14, count.height * 0.3), -14),
      drawCount,
      { motion: { type: "fade", id: "count" } },
    ),
    ...(unit && text.unit
      ? [
          stage.createLayer(
            `unit-${text.unit}`,
            insetRect(unit, -2, -8),
            () => [
              drawText(text.unit, unit, {
                ...getCaptionStyle(unit, align, style),
                fill: style.unitColour ?? style.accent,
              }),
            ],
          ),
        ]
      : []),
  ];
}

/** Crops the layer to the text, as it is the one image that each minute adds. */
function createDetailLayer(
  stage: Stage,
  detailText: string,
  { detail, align = "left" }: ReadoutFrames,
  style: ReadoutStyle,
): Layer {
  const textStyle = getCaptionStyle(detail, align, style);
  const width = Math.min(detail.width, textStyle.size * 7.5);
  const frame =
    align === "left"
      ? getLeftStrip(detail, width)
      : createCenteredRect(getCenter(detail), width, detail.height);
  return stage.createLayer(
    `detail-${detailText}`,
    insetRect(frame, -2, -6),
    () => [drawText(detailText, frame, textStyle)],
    { motion: { type: "fade", id: "detail" } },
  );
}

function createPromptLayer(
  stage: Stage,
  { count, detail, prompt, align = "left", titleAlign = align }: ReadoutFrames,
  { valueFont, ink }: ReadoutStyle,
): Layer {
  const frame =
    prompt ??
    createRect(
      count.x,
      count.y - 4,
      Math.max(getRight(count), getRight(detail)) - count.x,
      Math.max(getBottom(count), getBottom(detail)) - count.y + 4,
    );
  const size = Math.min(
    Math.max(20, frame.height * 0.36),
    (0.94 * frame.width) / measureText("countdown", valueFont, 1),
  );
  return stage.createLayer("prompt", insetRect(frame, -8), () => [
    drawText(FACE_TEXT.noGoal, frame, {
      font: valueFont,
      size,
      fill: ink,
      align: titleAlign,
      maxLines: 2,
      lineHeight: 1.15,
    }),
  ]);
}

export function createReadoutLayers(
  stage: Stage,
  text: GoalText,
  frames: ReadoutFrames,
  style: ReadoutStyle,
): Layer[] {
  if (!text.value) {
    return [createPromptLayer(stage, frames, style)];
  }
  return [
    stage.createLayer(
      `title-${text.title}`,
      insetRect(frames.title, -8),
      () => [drawTitle(text.title, frames, style)],
    ),
    ...createCountLayers(stage, text, frames, style),
    createDetailLayer(stage, text.detail, frames, style),
  ];
}
