/** The lock-screen layouts: the design's dial alone, or beside the time and date. */
import { formatDate, getTimeParts } from "../../../core/time/formatting";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import { getSizeForCapHeight, measureText } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import {
  createCenteredRect,
  createRect,
  insetRect,
  offsetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { createHandLayers } from "../../primitives/hands";
import { ROUND_STROKE, strokePath } from "../../primitives/nodes";
import { roundCoordinate } from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import type { TextStyle } from "../../primitives/text";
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
  /** Layers between the lock dial and the hands. */
  createLockIndicators?: (stage: Stage, input: FaceInput) => Layer[];
  listHands: (input: FaceInput) => DialHand[];
}

export const LOCK_MEDIUM = "#FFFFFFA6";
export const LOCK_FAINT = "#FFFFFF38";

const TEXT_LEFT = 124;
const TEXT_WIDTH = 232;
const SIDE_COLUMN_WIDTH = 50;
const SIDE_COLUMN_FONT = "Inter-Medium";
const SECONDS_FRAME = {
  x: TEXT_LEFT + TEXT_WIDTH - SIDE_COLUMN_WIDTH,
  y: -29,
  width: SIDE_COLUMN_WIDTH,
  height: 38,
};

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

/** The time, with AM or PM above the seconds in a column to its right, and the date beneath. */
function createCaptionLayers(
  stage: Stage,
  input: FaceInput,
  font: FontName,
): Layer[] {
  const { hours, minutes, period } = getTimeParts(
    input.localDateTime,
    input.hour24,
  );
  const dateText = formatDate(input.localDateTime, input.locale, "short");
  const timeText = `${hours}:${minutes}`;
  const timeWidth =
    period || input.showSeconds
      ? TEXT_WIDTH - SIDE_COLUMN_WIDTH - 4
      : TEXT_WIDTH;
  // Sizing for the widest time keeps the digits from changing size between minutes.
  const timeSize = Math.min(
    getSizeForCapHeight(font, 54),
    timeWidth / measureText("00:00", font, 1),
  );
  const createCaption = (text: string, frame: Rect, style: TextStyle) =>
    stage.createLayer(
      `caption-${text}-${roundCoordinate(style.size)}`,
      insetRect(frame, -4),
      () => [drawText(text, frame, { ...style, fill: WHITE })],
    );
  const periodFrame = offsetRect(
    SECONDS_FRAME,
    0,
    input.showSeconds ? -32 : -10,
  );
  return [
    createCaption(timeText, createRect(TEXT_LEFT, -66, timeWidth, 80), {
      font,
      size: timeSize,
      align: "left",
    }),
    ...(period
      ? [
          createCaption(period, periodFrame, {
            font: SIDE_COLUMN_FONT,
            size: 28,
          }),
        ]
      : []),
    createCaption(dateText, createRect(TEXT_LEFT, 18, TEXT_WIDTH, 50), {
      font,
      size: getSizeForCapHeight(font, 25),
      align: "left",
    }),
  ];
}

export function composeAnalogLock(
  { font, drawLockDial, createLockIndicators, listHands }: LockDefinition,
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
      ...(createLockIndicators?.(stage, input) ?? []),
      ...listHands(input).flatMap((hand) => createLockHandLayers(stage, hand)),
      ...(isWide ? createCaptionLayers(stage, input, font) : []),
    ],
    seconds:
      isWide && input.showSeconds
        ? stage.createSeconds(SECONDS_FRAME, {
            font: SIDE_COLUMN_FONT,
            size: 32,
            colour: WHITE,
          })
        : undefined,
  };
}
