/** The plumbing of every analog design. Art is in dial units: the hands turn about (0, 0), and a case is about 105 in radius. */
import type { Face } from "../../defineFace";
import { defineFace } from "../../defineFace";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import {
  createCenteredRect,
  createRect,
  ORIGIN,
} from "../../primitives/geometry";
import type { Stage } from "../../primitives/stage";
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
import type { DialView, Framing, Orientation } from "./dialView";
import { createDialDate, getOrientation, getViewBox } from "./dialView";
import { createNeedleShape } from "./handShapes";
import type { LockDefinition } from "./lockLayout";
import { composeAnalogLock } from "./lockLayout";

export interface SecondsDefinition {
  /** Where a widget shows the system's two digits. */
  center: Point;
  font: FontName;
  digitColour: Colour;
  /** Draws an aperture of this colour behind the digits. */
  windowColour?: Colour;
  handColour: Colour;
  handLength: number;
  /** The second hand turns about `center`, not about the dial's centre. */
  isSubdial?: boolean;
}

export interface AnalogDefinition extends LockDefinition {
  fallbackColours: FallbackColours;
  framing?: Framing;
  seconds: SecondsDefinition;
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
  const digitSize =
    Math.min(viewBox.width, viewBox.height) * SECONDS_SIZE_FRACTION;
  const secondsFrame = createCenteredRect(
    seconds.center,
    digitSize * 1.7,
    digitSize * 1.2,
  );
  const { year, month, day } = input.localDateTime;

  const hands = definition.listHands(input);
  if (input.showSeconds && input.canAnimate) {
    hands.splice(
      seconds.isSubdial ? 0 : hands.length,
      0,
      createSecondHand(seconds),
    );
  }
  const drawBackground = () => [
    ...definition.drawBackground({
      orientation,
      bounds: stage.bounds,
      date: createDialDate(input.localDateTime),
      hasSecondsDigits,
    }),
    ...(hasSecondsDigits && seconds.windowColour
      ? drawAperture(secondsFrame, seconds.windowColour)
      : []),
  ];
  return {
    layers: [
      stage.createBackground(
        `dial-${year}-${month}-${day}-${hasSecondsDigits}`,
        drawBackground,
      ),
      ...(definition.createIndicators?.(stage, input, orientation) ?? []),
      ...hands.flatMap((hand) => createDialHandLayers(stage, hand)),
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
