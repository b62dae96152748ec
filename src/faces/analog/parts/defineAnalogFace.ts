/** The plumbing of every analog design. Art is in dial units: the hands turn about (0, 0), and a case is about 105 in radius. */
import type { Face } from "../../defineFace";
import { defineFace } from "../../defineFace";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import { withAlpha } from "../../primitives/colours";
import {
  createCenteredRect,
  createRect,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { selectLayout } from "../../primitives/layout";
import { drawSoftShape } from "../../primitives/lighting";
import { createRectPath } from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import { drawText } from "../../primitives/text";
import type {
  Colour,
  Composition,
  FallbackColours,
  Layer,
  Point,
  Rect,
  SceneNode,
  Size,
} from "../../scene";
import type { DialHand } from "./dialHands";
import { createDialHandLayers, createPaintedFinish } from "./dialHands";
import { drawAperture } from "./dialShapes";
import { createDialStage } from "./dialStage";
import type { DialDate, DialView, Framing, Orientation } from "./dialView";
import { createDialDate, getOrientation, getViewBox } from "./dialView";
import { createNeedleShape } from "./handShapes";
import type { LockDefinition } from "./lockLayout";
import { composeAnalogLock } from "./lockLayout";

export interface SecondsDefinition {
  /** Where a widget shows the system's two digits. */
  center: Point;
  font: FontName;
  digitColour: Colour;
  /** The colour behind the digits. */
  groundColour: Colour;
  /** Cuts an aperture of `groundColour` in the dial. */
  hasWindow?: boolean;
  handColour: Colour;
  handLength: number;
  /** The second hand turns about `center`, not about the dial's centre. */
  isSubdial?: boolean;
}

export interface AnalogDefinition extends LockDefinition {
  fallbackColours: FallbackColours;
  framing?: Framing;
  seconds: SecondsDefinition;
  /** The large layout shows the date at `seconds.center` when no digits are there. */
  hasLargeDate?: boolean;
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

/** Gives 11.5 pt digits on a 170 pt widget. */
const SECONDS_SIZE_FRACTION = 0.068;

function createSecondHand({
  center,
  handColour,
  handLength,
  isSubdial,
}: SecondsDefinition): DialHand {
  return {
    name: "second",
    shape: createNeedleShape(handLength),
    finish: createPaintedFinish(handColour, isSubdial ? 2 : 2.8),
    degrees: "seconds",
    pivot: isSubdial ? center : ORIGIN,
    elevation: isSubdial ? 1 : 3.6,
  };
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
  return seconds.isSubdial ? [secondHand, ...hands] : [...hands, secondHand];
}

/** Veils a hand that passes beneath the system's digits, which may be of the hand's own colour. */
function createSecondsVeil(stage: Stage, frame: Rect, colour: Colour): Layer {
  return stage.createLayer("seconds-veil", insetRect(frame, -2), () => [
    drawSoftShape(
      createRectPath(insetRect(frame, 2.5, 2), 3),
      withAlpha(colour, 0.8),
      1.5,
    ),
  ]);
}

function drawDialDate(date: DialDate, seconds: SecondsDefinition): SceneNode[] {
  const frame = createCenteredRect(seconds.center, 42, 14);
  return [
    ...(seconds.hasWindow ? drawAperture(frame, seconds.groundColour) : []),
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
  const { seconds, framing } = definition;
  const orientation = getOrientation(size);
  const viewBox = getViewBox(orientation, framing);
  const stage = createDialStage(size, viewBox);
  const hasSecondsDigits = input.showSeconds && !input.canAnimate;
  const hasDialDate =
    definition.hasLargeDate &&
    !hasSecondsDigits &&
    selectLayout(size) === "large";
  const digitSize =
    Math.min(viewBox.width, viewBox.height) * SECONDS_SIZE_FRACTION;
  const secondsFrame = createCenteredRect(
    seconds.center,
    digitSize * 1.7,
    digitSize * 1.2,
  );

  const drawBackground = () => {
    const date = createDialDate(input.localDateTime);
    return [
      ...definition.drawBackground({
        orientation,
        bounds: stage.bounds,
        date,
        hasSecondsDigits,
      }),
      ...(hasSecondsDigits && seconds.hasWindow
        ? drawAperture(secondsFrame, seconds.groundColour)
        : []),
      ...(hasDialDate ? drawDialDate(date, seconds) : []),
    ];
  };
  const { year, month, day } = input.localDateTime;
  return {
    layers: [
      stage.createBackground(
        `dial-${year}-${month}-${day}-${hasSecondsDigits}`,
        drawBackground,
      ),
      ...(definition.createIndicators?.(stage, input, orientation) ?? []),
      ...listAllHands(definition, input).flatMap((hand) =>
        createDialHandLayers(stage, hand),
      ),
      ...(hasSecondsDigits
        ? [createSecondsVeil(stage, secondsFrame, seconds.groundColour)]
        : []),
    ],
    seconds: hasSecondsDigits
      ? stage.createSeconds(secondsFrame, {
          font: seconds.font,
          size: digitSize,
          colour: seconds.digitColour,
        })
      : undefined,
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
