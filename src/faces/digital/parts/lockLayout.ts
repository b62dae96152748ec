/** The lock-screen arrangement that most Digital designs share. */
import { createCaptionRow } from "../../composition/captionLayers";
import type {
  ClockContext,
  CompositionPart,
} from "../../composition/clockFace";
import type { Numerals } from "../../composition/timeNumerals";
import { createTimeLayers } from "../../composition/timeNumerals";
import type { FontName } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import {
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../../primitives/geometry";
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
