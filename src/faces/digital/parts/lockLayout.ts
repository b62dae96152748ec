/** The lock-screen arrangement that most Digital designs share. */
import type { FontName } from "../../fonts";
import { createCaptionRow } from "../../primitives/captionLayers";
import type { ClockContext, CompositionPart } from "../../primitives/clockFace";
import { WHITE, withAlpha } from "../../primitives/colours";
import {
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../../primitives/geometry";
import type { StrokeOptions } from "../../primitives/nodes";
import { strokePath } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import type { Numerals } from "../../primitives/timeNumerals";
import { createTimeLayers } from "../../primitives/timeNumerals";
import type { Rect, SceneNode } from "../../scene";

interface LockOptions {
  numerals: Numerals;
  captionFont: FontName;
  /** Static art behind the time. `frame` is the whole widget. */
  drawOrnament?: (frame: Rect, isCircular: boolean) => SceneNode[];
  /** Extra margin around the time and its captions, for an ornament's sake. */
  inset?: number;
  /** Gap between the circular widget's two rows, as a fraction of their height. Default 0.2. */
  rowGapRatio?: number;
}

export function composeNumeralLock(
  context: ClockContext,
  {
    numerals,
    captionFont,
    drawOrnament,
    inset = 0,
    rowGapRatio = 0.2,
  }: LockOptions,
): CompositionPart[] {
  const { stage, layout } = context;
  const isCircular = layout !== "wide";
  const ornament = drawOrnament
    ? stage.createLayer("ornament", stage.frame, () =>
        drawOrnament(stage.frame, isCircular),
      )
    : [];
  if (isCircular) {
    return [
      ornament,
      createTimeLayers(context, numerals, {
        frame: insetRect(stage.frame, 12 + inset / 2),
        rowGapRatio,
      }),
    ];
  }
  const content = insetRect(stage.frame, 6 + 1.5 * inset, 5 + inset);
  return [
    ornament,
    createTimeLayers(context, numerals, {
      frame: { ...content, height: content.height - 17 },
    }),
    createCaptionRow(
      context,
      offsetPoint(getRectPoint(content, 0, 1), 4, -4),
      content.width - 8,
      { font: captionFont, size: 11, fill: WHITE },
    ),
  ];
}

/** Strokes the widget's outline, `inset` from its edge. */
export function drawLockOutline(
  frame: Rect,
  isCircular: boolean,
  inset: number,
  radius: number,
  width: number,
  options?: StrokeOptions,
): SceneNode {
  return strokePath(
    createRectPath(insetRect(frame, inset), isCircular ? frame.width : radius),
    withAlpha(WHITE, 0.6),
    width,
    options,
  );
}
