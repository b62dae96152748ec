/** Four tubes on the lock screen: one row in the rectangle, two in the circle. */
import {
  composeLockMargin,
  createLockStage,
  isLockRectangle,
} from "../../composition/lockStage";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import { WHITE } from "../../primitives/colours";
import { getTimeDigits } from "../../primitives/digits";
import {
  createCenteredRect,
  createRect,
  getBoundingRect,
  getCenter,
  getRectPoint,
  offsetPoint,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import { drawDots } from "../../primitives/grids";
import type { Composition, Rect, SceneNode, Size } from "../../scene";
import { drawInTubeUnits } from "./tubeUnits";

export interface TubeLockArt {
  /** `tube` is 60 wide, and 60 to 125 tall. `digit` is a space in an unlit tube. `index` runs from 0 to 3. */
  drawLockTube: (tube: Rect, digit: string, index: number) => SceneNode[];
  /** The box of the four tubes in the circle. Default: one for upright tubes. */
  circleDisplay?: Rect;
  /** Draws what the tubes share. `display` is their bounding box, in points. */
  drawLockSurround?: (display: Rect) => SceneNode[];
}

/** The box of a numeral that leaves room for a tube's outline. */
export function getLockCathodeBox(tube: Rect): Rect {
  return createCenteredRect(
    offsetPoint(getCenter(tube), 0, 2),
    34,
    Math.min(62, tube.height * 0.62),
  );
}

export function composeTubeLock(
  input: FaceInput,
  size: Size,
  font: FontName,
  {
    drawLockTube,
    drawLockSurround,
    circleDisplay = createRect(16, 9, 44, 58),
  }: TubeLockArt,
): Composition {
  const stage = createLockStage(size);
  const isRectangle = isLockRectangle(stage);
  const margin = composeLockMargin(input, stage, font);
  const panels = isRectangle
    ? splitIntoColumns(createRect(7, 7, margin ? 137 : 158, 61), 2, 11)
    : splitIntoRows(circleDisplay, 2, 2);
  const frames = panels.flatMap((panel) => splitIntoColumns(panel, 2, 2.5));
  const tubes = getTimeDigits(input).map((digit, index) =>
    stage.createSprite(
      `tube-${index}-${digit}`,
      frames[index],
      (frame) => [
        drawInTubeUnits(frame, (tube) => drawLockTube(tube, digit, index)),
      ],
      {
        padding: 5,
        motion: { type: "fade", id: `tube-${index}` },
      },
    ),
  );
  const display = getBoundingRect(panels);
  const drawSurround = () => [
    ...(drawLockSurround?.(display) ?? []),
    ...(isRectangle
      ? [
          drawDots(
            [0.4, 0.64].map((fractionY) =>
              getRectPoint(display, 0.5, fractionY),
            ),
            WHITE,
            3.2,
          ),
        ]
      : []),
  ];
  return {
    ...margin,
    layers: [
      stage.createLayer(`surround-${display.width}`, stage.frame, drawSurround),
      ...tubes,
      ...(margin?.layers ?? []),
    ],
  };
}
