import { createPoint, createRect, insetRect } from "../../primitives/geometry";
import { clipNodes, translateNodes } from "../../primitives/nodes";
import { createRectPath } from "../../primitives/paths";
import type { LayerOptions, Stage } from "../../primitives/stage";
import type { Layer, Rect, SceneNode } from "../../scene";

interface TwoDigitCardOptions extends Pick<LayerOptions, "rotation"> {
  name: string;
  value: string;
  /** Names whatever `drawCard` paints besides the digits. */
  cardState: string;
}

/** The halves overlap, so that no seam shows between their images. */
const OVERLAP = 0.6;

/**
 * Returns an opaque card as two halves that turn together. Sixty minutes then need sixteen
 * images instead of sixty. `drawCard` paints the whole card, with a space for the other half's digit.
 */
export function createTwoDigitCard(
  stage: Stage,
  card: Rect,
  { name, value, cardState, rotation }: TwoDigitCardOptions,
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
      `${name}-${side}-${digits}-${cardState}`,
      createRect(card.x + offset, card.y, halfWidth, card.height),
      (half) => [
        clipNodes(createRectPath(insetRect(half, -1)), [
          translateNodes(createPoint(-offset, 0), drawCard(localCard, digits)),
        ]),
      ],
      {
        rotation,
        motion: { type: "flip", id: `${name}-${side}`, half: { side, value } },
      },
    ),
  );
}
