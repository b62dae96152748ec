/** Angle dimensions that follow a hand. */
import { createRect, ORIGIN } from "../../primitives/geometry";
import { fillPath, strokePath } from "../../primitives/nodes";
import { createArcPath, formatPath } from "../../primitives/paths";
import type { Stage } from "../../primitives/stage";
import type { Colour, Layer } from "../../scene";

/** The dimension arc for `degrees`, whose arrowhead touches the hand. Two clipped half arcs make any angle from fixed images. */
export function createDimensionLayers(
  stage: Stage,
  radius: number,
  degrees: number,
  colour: Colour,
): Layer[] {
  const extent = radius + 4;
  const frame = createRect(-extent, -extent, extent + 1, 2 * extent);
  const createHalf = (halfDegrees: number, clipX: number, hasArrow: boolean) =>
    stage.createLayer(
      `arc-${radius}-${hasArrow}`,
      frame,
      () => [
        strokePath(createArcPath(ORIGIN, radius, -180, 0), colour, 1),
        ...(hasArrow
          ? [fillPath(formatPath`M-2.5 ${-radius}l-8 -1.8l.8 5Z`, colour)]
          : []),
      ],
      {
        rotation: { degrees: halfDegrees, pivot: ORIGIN },
        clip: createRect(clipX, -extent, extent, 2 * extent),
      },
    );
  return degrees > 180
    ? [createHalf(180, 0, false), createHalf(degrees, -extent, true)]
    : [createHalf(degrees, 0, true)];
}
