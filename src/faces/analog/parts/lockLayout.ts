/** The lock-screen layouts: the design's dial alone, or beside the time and date. */
import { formatDate, formatTime } from "../../../core/time/formatting";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import { getSizeForCapHeight } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import {
  createCenteredRect,
  createRect,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { createHandLayers } from "../../primitives/hands";
import { ROUND_STROKE, strokePath } from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import { drawText } from "../../primitives/text";
import type { Composition, Layer, Rect, SceneNode, Size } from "../../scene";
import type { DialHand } from "./dialHands";
import { createPaintedFinish, drawHand, getHandBounds } from "./dialHands";
import { createDialStage } from "./dialStage";
import { getOrientation } from "./dialView";

export interface LockDefinition {
  font: FontName;
  /** White art within 100 units of the origin. Strokes under 2.5 units disappear at this size. */
  drawLockDial: () => SceneNode[];
  listHands: (input: FaceInput) => DialHand[];
}

export const LOCK_MEDIUM = "#FFFFFFA6";
export const LOCK_FAINT = "#FFFFFF38";

const TEXT_LEFT = 124;
const TEXT_WIDTH = 228;

function createLockHandLayers(stage: Stage, dialHand: DialHand): Layer[] {
  const { name, shape, finish, degrees, pivot = ORIGIN } = dialHand;
  const draw = () => [
    ...drawHand(
      shape,
      createPaintedFinish(WHITE, Math.min(7, finish.hubRadius ?? 7)),
    ),
    strokePath(shape.outline, WHITE, 2.4, ROUND_STROKE),
  ];
  return createHandLayers(
    stage,
    name,
    { bounds: getHandBounds(dialHand), draw },
    pivot,
    degrees,
  );
}

function createCaptionLayers(
  stage: Stage,
  input: FaceInput,
  font: FontName,
): Layer[] {
  const timeText = formatTime(input.localDateTime, input.hour24);
  const dateText = formatDate(input.localDateTime, input.locale, "short");
  const createCaption = (text: string, frame: Rect, capHeight: number) =>
    stage.createLayer(`caption-${text}`, insetRect(frame, -4), () => [
      drawText(text, frame, {
        font,
        size: getSizeForCapHeight(font, capHeight),
        align: "left",
        fill: WHITE,
      }),
    ]);
  return [
    createCaption(
      timeText,
      createRect(
        TEXT_LEFT,
        -62,
        input.showSeconds ? TEXT_WIDTH - 46 : TEXT_WIDTH,
        72,
      ),
      42,
    ),
    createCaption(dateText, createRect(TEXT_LEFT, 12, TEXT_WIDTH, 50), 25),
  ];
}

export function composeAnalogLock(
  { font, drawLockDial, listHands }: LockDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const isWide = getOrientation(size) === "wide";
  const dialFrame = createCenteredRect(ORIGIN, 208);
  const stage = createDialStage(
    size,
    isWide ? { ...dialFrame, width: 472 } : dialFrame,
  );
  return {
    layers: [
      stage.createLayer("dial", dialFrame, drawLockDial),
      ...listHands(input).flatMap((hand) => createLockHandLayers(stage, hand)),
      ...(isWide ? createCaptionLayers(stage, input, font) : []),
    ],
    seconds:
      isWide && input.showSeconds
        ? stage.createSeconds(
            createRect(TEXT_LEFT + TEXT_WIDTH - 42, -38, 48, 42),
            { font: "Inter-Medium", size: 33, colour: WHITE },
          )
        : undefined,
  };
}
