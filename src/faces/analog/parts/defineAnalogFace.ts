/** The plumbing of every analog design. Art is in dial units: the hands turn about (0, 0), and a case is about 105 in radius. */
import type { Face } from "../../defineFace";
import { defineFace } from "../../defineFace";
import type { FaceInput } from "../../FaceInput";
import {
  createCenteredRect,
  createRect,
  insetRect,
} from "../../primitives/geometry";
import { selectLayout } from "../../primitives/layout";
import type { Stage } from "../../primitives/stage";
import { drawText } from "../../primitives/text";
import type {
  Composition,
  FallbackColours,
  Layer,
  Point,
  Rect,
  SceneNode,
  Size,
} from "../../scene";
import type { DialHand } from "./dialHands";
import { createDialHandLayers } from "./dialHands";
import { drawAperture } from "./dialShapes";
import { createDialStage } from "./dialStage";
import type { DialDate, DialView, Framing, Orientation } from "./dialView";
import { createDialDate, getOrientation, getViewBox } from "./dialView";
import type { LockDefinition } from "./lockLayout";
import { composeAnalogLock } from "./lockLayout";
import type { SecondsDefinition } from "./secondsRegister";
import {
  createSecondHand,
  createSecondsDigits,
  drawSecondsRegister,
  layOutSecondsRegister,
} from "./secondsRegister";

/** The weekday and day on the dial, in the font and colours of the seconds. */
interface DialDateDefinition {
  center: Point;
  /** Cuts an aperture in the dial. */
  hasWindow?: boolean;
}

export interface AnalogDefinition extends LockDefinition {
  fallbackColours: FallbackColours;
  framing?: Framing;
  seconds: SecondsDefinition;
  /** Shown in the large layout only. */
  largeDate?: DialDateDefinition;
  /** Everything that changes no more than once a day. */
  drawBackground: (view: DialView) => SceneNode[];
  /** Layers between the background and the hands. */
  createIndicators?: (
    stage: Stage,
    input: FaceInput,
    orientation: Orientation,
  ) => Layer[];
  /** The origin is about 70% of the way down `bounds`, which is 220 units wide on a phone. */
  drawWallpaper: (bounds: Rect) => SceneNode[];
}

/** Returns the hands from the lowest to the highest. */
function listAllHands(
  { listHands, seconds }: AnalogDefinition,
  input: FaceInput,
): DialHand[] {
  const hands = listHands(input);
  if (!input.showSeconds || !input.canAnimate) {
    return hands;
  }
  const secondHand = createSecondHand(seconds);
  return seconds.subdialCenter
    ? [secondHand, ...hands]
    : [...hands, secondHand];
}

function drawDialDate(
  date: DialDate,
  { center, hasWindow }: DialDateDefinition,
  seconds: SecondsDefinition,
): SceneNode[] {
  const frame = createCenteredRect(center, 42, 14);
  return [
    ...(hasWindow ? drawAperture(frame, seconds.groundColour) : []),
    drawText(`${date.weekdayCode} ${date.dayText}`, insetRect(frame, 2), {
      font: seconds.font,
      size: 9.5,
      letterSpacing: 0.4,
      fill: seconds.digitColour,
    }),
  ];
}

function composeColour(
  definition: AnalogDefinition,
  input: FaceInput,
  size: Size,
): Composition {
  const { seconds, framing, largeDate } = definition;
  const { localDateTime, locale, showSeconds, canAnimate } = input;
  const orientation = getOrientation(size);
  const layout = selectLayout(size);
  const isLarge = layout === "large";
  const viewBox = getViewBox(layout, framing);
  const stage = createDialStage(size, viewBox);
  const hasSecondHand = showSeconds && canAnimate;
  const register =
    showSeconds && !canAnimate
      ? layOutSecondsRegister(seconds, size, viewBox)
      : undefined;

  const drawBackground = () => {
    const date = createDialDate(localDateTime, locale);
    return [
      ...definition.drawBackground({
        orientation,
        isLarge,
        bounds: stage.bounds,
        date,
        hasSecondHand,
      }),
      ...(isLarge && largeDate ? drawDialDate(date, largeDate, seconds) : []),
      ...(register ? [drawSecondsRegister(seconds, register)] : []),
    ];
  };
  const { year, month, day } = localDateTime;
  return {
    layers: [
      stage.createBackground(
        `dial-${year}-${month}-${day}-${locale}-${showSeconds}-${canAnimate}`,
        drawBackground,
      ),
      ...(definition.createIndicators?.(stage, input, orientation) ?? []),
      ...listAllHands(definition, input).flatMap((hand) =>
        createDialHandLayers(stage, hand),
      ),
    ],
    seconds: register && createSecondsDigits(stage, seconds, register),
  };
}

export function composeAnalogWallpaper(
  drawWallpaper: (bounds: Rect) => SceneNode[],
  size: Size,
): Composition {
  const stage = createDialStage(size, createRect(-110, -330, 220, 470));
  return {
    layers: [
      stage.createBackground("wallpaper", () => drawWallpaper(stage.bounds)),
    ],
  };
}

export function defineAnalogFace(definition: AnalogDefinition): Face {
  return defineFace({
    fallbackColours: definition.fallbackColours,
    composeColour: (input, size) => composeColour(definition, input, size),
    composeLock: (input, size) => composeAnalogLock(definition, input, size),
    composeWallpaper: (_input, size) =>
      composeAnalogWallpaper(definition.drawWallpaper, size),
  });
}
