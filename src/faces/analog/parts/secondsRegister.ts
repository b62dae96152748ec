/** The seconds of an analog design: a sweeping hand on the desk clock, and a round register for the system's digits in a widget. */
import type { FontName } from "../../fonts";
import { darkenColour, lightenColour } from "../../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  getRectPoint,
} from "../../primitives/geometry";
import type { Layout } from "../../primitives/layout";
import { isSpacious, selectLayout } from "../../primitives/layout";
import { createDropShadows } from "../../primitives/lighting";
import { translateNodes } from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import type {
  Colour,
  Point,
  Rect,
  SceneNode,
  SecondsText,
  Size,
} from "../../scene";
import type { DialHand } from "./dialHands";
import { createPaintedFinish } from "./dialHands";
import { drawDisc, drawMoulding, drawRimShadow } from "./dialShapes";
import { createNeedleShape } from "./handShapes";

export interface SecondsDefinition {
  font: FontName;
  digitColour: Colour;
  /** The colour behind the digits. */
  groundColour: Colour;
  rimColour: Colour;
  /** Overrides the register's centre, which must stay outside the sweep of every hand. */
  registerCenters?: Partial<Record<Layout, Point>>;
  handColour: Colour;
  handLength: number;
  /** The second hand's pivot. Default: the centre of the dial. */
  subdialCenter?: Point;
}

export interface SecondsRegister {
  center: Point;
  digitSize: number;
}

/** Fractions of the view's shorter side. Each gives digits of 11 pt or more. */
const COMPACT_DIGIT_FRACTION = 0.068;
const SPACIOUS_DIGIT_FRACTION = 0.05;

export function createSecondHand({
  subdialCenter,
  handColour,
  handLength,
}: SecondsDefinition): DialHand {
  return {
    name: "second",
    shape: createNeedleShape(handLength),
    finish: createPaintedFinish(handColour, subdialCenter ? 2 : 2.8),
    degrees: "seconds",
    pivot: subdialCenter,
    elevation: subdialCenter ? 1 : 3.6,
  };
}

/** Returns a point at the lower right of the dial, or of the whole view in the large layout. */
function getDefaultRegisterCenter(layout: Layout, viewBox: Rect): Point {
  return {
    small: createPoint(90, 90),
    large: getRectPoint(viewBox, 0.91, 0.91),
    wide: createPoint(106, 91),
    tall: createPoint(91, 95),
  }[layout];
}

export function layOutSecondsRegister(
  { registerCenters }: SecondsDefinition,
  size: Size,
  viewBox: Rect,
): SecondsRegister {
  const layout = selectLayout(size);
  return {
    center:
      registerCenters?.[layout] ?? getDefaultRegisterCenter(layout, viewBox),
    digitSize:
      Math.min(viewBox.width, viewBox.height) *
      (isSpacious(size) ? SPACIOUS_DIGIT_FRACTION : COMPACT_DIGIT_FRACTION),
  };
}

export function drawSecondsRegister(
  { groundColour, rimColour }: SecondsDefinition,
  { center, digitSize }: SecondsRegister,
): SceneNode {
  const radius = digitSize * 0.92;
  return translateNodes(center, [
    drawDisc(radius, groundColour, createDropShadows(1.6, 0.55)),
    drawRimShadow(radius, radius * 0.22, 0.3),
    ...drawMoulding(radius, radius * 0.17, {
      highlight: lightenColour(rimColour, 0.6),
      base: rimColour,
      shade: darkenColour(rimColour, 0.45),
    }),
  ]);
}

export function createSecondsDigits(
  stage: Stage,
  { font, digitColour }: SecondsDefinition,
  { center, digitSize }: SecondsRegister,
): SecondsText {
  return stage.createSeconds(
    createCenteredRect(center, digitSize * 1.7, digitSize * 1.2),
    { font, size: digitSize, colour: digitColour },
  );
}
