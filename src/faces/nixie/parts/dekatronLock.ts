/** Dekatron on the lock screen: a ring of pins for each counter in the rectangle, and the minutes' ring in the circle. */
import { getTimeParts } from "../../../core/time/formatting";
import {
  composeLockMargin,
  createLockStage,
  isLockRectangle,
} from "../../composition/lockStage";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import { WHITE, withAlpha } from "../../primitives/colours";
import { createDigitSprites } from "../../primitives/digits";
import {
  createCenteredRect,
  createRange,
  createRect,
  getCenter,
  getPolarPoint,
  insetRect,
  offsetPoint,
  splitIntoColumns,
} from "../../primitives/geometry";
import { drawDots } from "../../primitives/grids";
import { fillCircle } from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import type { Composition, Layer, Point, SceneNode, Size } from "../../scene";
import { drawLockCathode } from "./cathodes";

const RING_RADIUS = 32;

/** A ring of pins, of which every third is heavier. */
function drawRing(center: Point): SceneNode[] {
  const listPins = (count: number) =>
    createRange(count).map((index) =>
      getPolarPoint(center, RING_RADIUS, (index * 360) / count),
    );
  return [
    drawDots(listPins(36), withAlpha(WHITE, 0.6), 1.7),
    drawDots(listPins(12), WHITE, 2.6),
  ];
}

function createRingLayers(
  stage: Stage,
  id: string,
  center: Point,
  litDegrees: number,
): Layer[] {
  return [
    stage.createSprite("ring", createCenteredRect(center, 70), (frame) =>
      drawRing(getCenter(frame)),
    ),
    stage.createSprite(
      "lit-pin",
      createCenteredRect(getPolarPoint(center, RING_RADIUS, litDegrees), 9),
      (frame) => [fillCircle(getCenter(frame), 3.5, WHITE)],
      { motion: { type: "slide", id } },
    ),
  ];
}

function createReadout(
  stage: Stage,
  name: string,
  digits: string,
  center: Point,
  height: number,
): Layer[] {
  const frames = splitIntoColumns(
    createCenteredRect(center, digits.length * height * 0.72, height),
    digits.length,
  );
  return createDigitSprites(
    stage,
    name,
    digits.split(""),
    frames,
    (digit, cell) => [
      drawLockCathode(digit, insetRect(cell, height * 0.11, 0), height * 0.125),
    ],
    { padding: 3, motionType: "fade" },
  );
}

export function composeDekatronLock(
  input: FaceInput,
  size: Size,
  font: FontName,
): Composition {
  const stage = createLockStage(size);
  const { hour, minute } = input.localDateTime;
  const { hours, minutes } = getTimeParts(input.localDateTime, input.hour24);
  if (!isLockRectangle(stage)) {
    const center = getCenter(stage.frame);
    return {
      layers: [
        ...createRingLayers(stage, "minute-pin", center, minute * 6),
        ...createReadout(
          stage,
          "hours",
          hours,
          offsetPoint(center, 0, -12),
          18.5,
        ),
        ...createReadout(
          stage,
          "minutes",
          minutes,
          offsetPoint(center, 0, 12),
          18.5,
        ),
      ],
    };
  }
  const margin = composeLockMargin(input, stage, font);
  const [left, right] = splitIntoColumns(
    createRect(0, 0, margin ? 147 : 172, 76),
    2,
  ).map(getCenter);
  return {
    ...margin,
    layers: [
      ...createRingLayers(stage, "hour-pin", left, (hour % 12) * 30),
      ...createRingLayers(stage, "minute-pin", right, minute * 6),
      ...createReadout(stage, "hours", hours, left, 29),
      ...createReadout(stage, "minutes", minutes, right, 29),
      ...(margin?.layers ?? []),
    ],
  };
}
