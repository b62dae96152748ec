/** Two cards on the lock screen: side by side in the rectangle, stacked in the circle. */
import { getTimeParts } from "../../../core/time/formatting";
import {
  composeLockMargin,
  createLockStage,
  isLockRectangle,
} from "../../composition/lockStage";
import type { FaceInput } from "../../FaceInput";
import type { FontName } from "../../fonts";
import {
  createCenteredRect,
  createRect,
  getCenter,
  ORIGIN,
  splitIntoColumns,
  splitIntoRows,
} from "../../primitives/geometry";
import { translateNodes } from "../../primitives/nodes";
import type { Composition, Rect, SceneNode, Size } from "../../scene";

/** `card` is always 76 × 60, and ornaments may reach 6 beyond it. `index` is 0 for hours and 1 for minutes. */
export type DrawLockCard = (
  card: Rect,
  digits: string,
  index: number,
) => SceneNode[];

const CARD: Rect = { x: 0, y: 0, width: 76, height: 60 };

export function composeCardLock(
  input: FaceInput,
  size: Size,
  font: FontName,
  drawCard: DrawLockCard,
): Composition {
  const stage = createLockStage(size);
  const margin = composeLockMargin(input, stage, font);
  const cells = isLockRectangle(stage)
    ? splitIntoColumns(createRect(3, 0, margin ? 142 : 166, 76), 2, 5)
    : splitIntoRows(createRect(18.5, 6, 39, 64), 2, 2);
  const scale = cells[0].width / CARD.width;
  const { hours, minutes } = getTimeParts(input.localDateTime, input.hour24);
  const cards = [hours, minutes].map((digits, index) =>
    stage.createSprite(
      `card-${index}-${digits}`,
      createCenteredRect(
        getCenter(cells[index]),
        cells[index].width,
        CARD.height * scale,
      ),
      () => [translateNodes(ORIGIN, drawCard(CARD, digits, index), scale)],
      { padding: 6 * scale, motion: { type: "flip", id: `card-${index}` } },
    ),
  );
  return { ...margin, layers: [...cards, ...(margin?.layers ?? [])] };
}
