import { getTimeParts } from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import type { Layer, Rect, SceneNode } from "../scene";
import type { SpriteOptions, Stage } from "./stage";

/** Returns the four digits of the time. The first is a space for a one-digit hour in 12-hour time. */
export function getTimeDigits(input: FaceInput): string[] {
  const { hours, minutes } = getTimeParts(input.localDateTime, input.hour24);
  return [...hours.padStart(2, " "), ...minutes];
}

export interface DigitRowOptions extends Omit<SpriteOptions, "motion"> {
  motionType?: "flip" | "fade";
}

/** Returns one sprite for each of `digits`, in the frame of the same index. Equal digits share an image. */
export function createDigitSprites(
  stage: Stage,
  name: string,
  digits: string[],
  frames: Rect[],
  drawDigit: (digit: string, localFrame: Rect) => SceneNode[],
  { motionType, ...options }: DigitRowOptions = {},
): Layer[] {
  return digits.map((digit, index) =>
    stage.createSprite(
      `${name}-${digit}`,
      frames[index],
      (localFrame) => drawDigit(digit, localFrame),
      {
        ...options,
        motion: motionType && {
          type: motionType,
          id: `${name}-${index}`,
          delayMs: 70 * (digits.length - 1 - index),
        },
      },
    ),
  );
}
