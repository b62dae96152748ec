/** The text of a countdown: its title, its count, and the hours and minutes in a small layer of their own. */
import { FACE_TEXT } from "../../faceText";
import type { FontName } from "../../fonts";
import { getCapHeight, getSizeForCapHeight, measureText } from "../../fonts";
import {
  clamp,
  createCenteredRect,
  getCenter,
  insetRect,
} from "../../primitives/geometry";
import {
  getBottomStrip,
  getLeftStrip,
  getTopStrip,
  trimRect,
} from "../../primitives/pageRegions";
import type { Stage } from "../../primitives/stage";
import { drawText } from "../../primitives/text";
import type { Colour, Layer, Rect, SceneNode, Shadow } from "../../scene";
import type { GoalText } from "./goalStatus";

export interface ReadoutFrames {
  title: Rect;
  count: Rect;
  detail: Rect;
}

export interface ReadoutStyle {
  valueFont: FontName;
  textFont: FontName;
  ink: Colour;
  accent: Colour;
  /** Default `ink`. */
  valueColour?: Colour;
  valueShadows?: Shadow[];
  /** Multiplies the size of the title and the detail. Default 1. */
  textScale?: number;
  /** Default 19. */
  maxTitleSize?: number;
  /** Default "left". */
  align?: "left" | "center";
}

/** Stacks the title, the count and the detail in the middle of `panel`. */
export function layOutReadout(panel: Rect): ReadoutFrames {
  const gap = clamp(panel.height * 0.075, 5, 11);
  const detailHeight = clamp(panel.height * 0.1, 8, 12);
  const titleHeight =
    panel.height < 80
      ? 10
      : clamp(panel.height * 0.25, 24, panel.width < 110 ? 38 : 32);
  const countHeight = Math.min(
    panel.height - titleHeight - detailHeight - 2 * gap,
    panel.width * 0.4,
  );
  const block = createCenteredRect(
    getCenter(panel),
    panel.width,
    titleHeight + countHeight + detailHeight + 2 * gap,
  );
  return {
    title: getTopStrip(block, titleHeight),
    count: trimRect(block, titleHeight + gap, 0, detailHeight + gap),
    detail: getBottomStrip(block, detailHeight),
  };
}

function drawTitle(
  title: string,
  frame: Rect,
  {
    textFont,
    ink,
    textScale = 1,
    maxTitleSize = 19,
    align = "left",
  }: ReadoutStyle,
): SceneNode {
  const size = clamp(
    Math.min(frame.height * 1.25, frame.width / 7),
    12,
    maxTitleSize,
  );
  return drawText(title, frame, {
    font: textFont,
    size: size * textScale,
    fill: ink,
    align,
    verticalAlign: "bottom",
    maxLines: clamp(Math.floor(frame.height / 10), 1, 3),
    minScale: 10 / size,
    lineHeight: 1.12 / textScale,
  });
}

/** Sets the value as large as `frame` allows, with its unit on the same baseline. */
function drawCount(
  { value, unit }: GoalText,
  frame: Rect,
  style: ReadoutStyle,
): SceneNode[] {
  const {
    valueFont,
    textFont,
    ink,
    accent,
    valueColour = ink,
    valueShadows,
    textScale = 1,
    align = "left",
  } = style;
  const unitSize =
    clamp(Math.min(frame.height * 0.36, frame.width * 0.12), 11, 22) *
    textScale;
  const unitWidth = unit ? measureText(unit, textFont, unitSize) + 5 : 0;
  const valueWidthPerPoint = measureText(value, valueFont, 1) * 1.02;
  const capHeight = frame.height * (unit ? 1 : 0.78);
  const size = Math.min(
    getSizeForCapHeight(valueFont, capHeight),
    (frame.width - unitWidth) / valueWidthPerPoint,
  );
  const valueWidth = size * valueWidthPerPoint;
  const spareHeight = frame.height - getCapHeight(valueFont, size);
  const line = trimRect(
    frame,
    0,
    0,
    spareHeight * (unit ? 0.5 : 0.75),
    align === "center" ? (frame.width - valueWidth - unitWidth) / 2 : 0,
  );
  const lineStyle = { align: "left", verticalAlign: "bottom" } as const;
  return [
    drawText(value, getLeftStrip(line, valueWidth + 2), {
      ...lineStyle,
      font: valueFont,
      size,
      fill: valueColour,
      shadows: valueShadows,
    }),
    drawText(unit, trimRect(line, 0, -4, 0, valueWidth + 4), {
      ...lineStyle,
      font: textFont,
      size: unitSize,
      fill: accent,
    }),
  ];
}

function drawPrompt(
  frame: Rect,
  { valueFont, ink, align = "left" }: ReadoutStyle,
): SceneNode {
  const size = Math.min(
    Math.max(22, frame.height * 0.4),
    (0.94 * frame.width) / measureText("countdown", valueFont, 1),
  );
  return drawText(FACE_TEXT.noGoal, frame, {
    font: valueFont,
    size,
    fill: ink,
    align,
    maxLines: 2,
    minScale: 0.4,
    lineHeight: 1.15,
  });
}

export function createReadoutLayers(
  stage: Stage,
  text: GoalText,
  frames: ReadoutFrames,
  style: ReadoutStyle,
): Layer[] {
  const { title, count, detail } = frames;
  if (!text.value) {
    const promptFrame = insetRect(count, 0, -6);
    return [
      stage.createLayer("prompt", insetRect(promptFrame, -8), () => [
        drawPrompt(promptFrame, style),
      ]),
    ];
  }
  const { textFont, accent, textScale = 1, align = "left" } = style;
  const detailSize = Math.max(11, detail.height * 1.35) * textScale;
  const detailWidth = Math.min(detail.width, detailSize * 8);
  const detailFrame =
    align === "left"
      ? getLeftStrip(detail, detailWidth)
      : createCenteredRect(getCenter(detail), detailWidth, detail.height);
  return [
    stage.createLayer(`title-${text.title}`, insetRect(title, -7), () => [
      drawTitle(text.title, title, style),
    ]),
    stage.createLayer(
      `count-${text.value}-${text.unit}`,
      insetRect(count, -14, -Math.max(14, count.height * 0.2)),
      () => drawCount(text, count, style),
      { motion: { type: "fade", id: "count" } },
    ),
    stage.createLayer(
      `detail-${text.detail}`,
      insetRect(detailFrame, -2, -5),
      () => [
        drawText(text.detail, detailFrame, {
          font: textFont,
          size: detailSize,
          fill: accent,
          align,
        }),
      ],
      { motion: { type: "fade", id: "detail" } },
    ),
  ];
}
