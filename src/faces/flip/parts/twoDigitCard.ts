import { createPoint, createRect } from "../../primitives/geometry";
import { translateNodes } from "../../primitives/nodes";
import type { Stage } from "../../primitives/stage";
import type { Layer, Rect, SceneNode } from "../../scene";

/** The halves overlap, so that no seam shows between their images. */
const OVERLAP = 0.6;

/**
 * Returns an opaque card as two halves that turn together. Sixty minutes then need sixteen
 * images instead of sixty. `drawCard` paints the whole card, with a space for the other half's digit.
 */
export function createTwoDigitCard(
  stage: Stage,
  name: string,
  card: Rect,
  value: string,
  drawCard: (localCard: Rect, digits: string) => SceneNode[],
): Layer[] {
  const localCard = createRect(0, 0, card.width, card.height);
  const halfWidth = card.width / 2 + OVERLAP;
  const halves = [
    { side: "left", offset: 0, digits: `${value[0]} ` },
    { side: "right", offset: card.width - halfWidth, digits: ` ${value[1]}` },
  ] as const;
  return halves.map(({ side, offset, digits }) =>
    stage.createSprite(
      `${name}-${side}-${digits}`,
      createRect(card.x + offset, card.y, halfWidth, card.height),
      () => [
        translateNodes(createPoint(-offset, 0), drawCard(localCard, digits)),
      ],
      {
        motion: { type: "flip", id: `${name}-${side}`, half: { side, value } },
      },
    ),
  );
}
