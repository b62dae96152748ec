/** Four tubes on the lock screen: one row in the rectangle, two in the circle. */
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import {
  composeLockMargin,
  hasLockMargin,
} from "../../primitives/clockCaption";
import { getTimeDigits } from "../../primitives/digits";
import {
  createCenteredRect,
  createRect,
  getCenter,
  offsetPoint,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import { selectLayout } from "../../primitives/layout";
import { createStage } from "../../primitives/stage";
import type { Composition, Rect, SceneNode, Size } from "../../scene";
import { drawInTubeUnits } from "./tubeUnits";

/** `tube` is 60 wide, and 80 to 125 tall. `digit` is a space in an unlit tube. `index` runs from 0 to 3. */
export type DrawLockTube = (
  tube: Rect,
  digit: string,
  index: number,
) => SceneNode[];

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
  drawTube: DrawLockTube,
): Composition {
  const isRectangle = selectLayout(size) === "wide";
  const stage = createStage(size, isRectangle ? 172 : 76, 76);
  const margin =
    isRectangle && hasLockMargin(input)
      ? composeLockMargin(input, stage, font)
      : undefined;
  const panels = isRectangle
    ? splitIntoColumns(createRect(5, 5, margin ? 139 : 162, 66), 2, 9)
    : splitIntoRows(createRect(15, 8, 46, 60), 2, 2);
  const frames = panels.flatMap((panel) => splitIntoColumns(panel, 2, 2.5));
  const tubes = getTimeDigits(input).map((digit, index) =>
    stage.createSprite(
      `tube-${index}-${digit}`,
      frames[index],
      (frame) => [
        drawInTubeUnits(frame, (tube) => drawTube(tube, digit, index)),
      ],
      {
        padding: 5,
        motion: { type: "fade", id: `tube-${index}` },
      },
    ),
  );
  return { ...margin, layers: [...tubes, ...(margin?.layers ?? [])] };
}
