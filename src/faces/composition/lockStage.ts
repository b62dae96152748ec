/** The stage of a lock-screen widget: 172 × 76 for the rectangle and 76 × 76 for the circle. */
import { getTimeParts } from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import type { FontName } from "../fonts";
import { getDigitWidth, getSizeForCapHeight } from "../fonts";
import { WHITE } from "../primitives/colours";
import { createRect } from "../primitives/geometry";
import { selectLayout } from "../primitives/layout";
import type { Stage } from "../primitives/stage";
import { createStage } from "../primitives/stage";
import { drawText } from "../primitives/text";
import type { Composition, Rect, Size } from "../scene";

export function createLockStage(size: Size): Stage {
  return createStage(size, selectLayout(size) === "wide" ? 172 : 76, 76);
}

export function isLockRectangle({ frame }: Stage): boolean {
  return frame.width > frame.height;
}

/** Returns AM or PM above the seconds in the right 26 units of the rectangle, or undefined if there is nothing to show or `stage` is the circle. */
export function composeLockMargin(
  input: FaceInput,
  stage: Stage,
  font: FontName,
): Composition | undefined {
  if (!isLockRectangle(stage) || (input.hour24 && !input.showSeconds)) {
    return undefined;
  }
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
