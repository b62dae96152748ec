/** A striped balloon whose envelope is 20 units wide at `scale` 1. Its burner lights it from dusk. */
import { createPoint } from "../../primitives/geometry";
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import type { Colour, Point, SceneNode } from "../../scene";
import { markFloodlit } from "../scene/grading";
import { drawLampGlow } from "./architecture";
import { createRoundShading } from "./shading";

export function drawHotAirBalloon(
  center: Point,
  scale: number,
  colour: Colour,
): SceneNode {
  const createGorePath = (halfWidth: number) =>
    formatPath`M${-halfWidth * 0.24} 13C${-halfWidth * 0.5} 8 ${-halfWidth} 5 ${-halfWidth} -1A${halfWidth} 9.5 0 0 1 ${halfWidth} -1C${halfWidth} 5 ${halfWidth * 0.5} 8 ${halfWidth * 0.24} 13Z`;
  return translateNodes(
    center,
    [
      strokePath("M-2.2 13l1 3.4M2.2 13l-1 3.4", "#4A3A34", 0.3),
      fillPath("M-1.6 16h3.2l-.3 2.6h-2.6Z", "#7A5434"),
      markFloodlit(
        [10, 6.6, 2.4].map((halfWidth, index) =>
          fillPath(
            createGorePath(halfWidth),
            createRoundShading(index === 1 ? "#FBEFD0" : colour, 0, 10),
          ),
        ),
      ),
      drawLampGlow(createPoint(0, 14), 0.9),
    ],
    scale,
  );
}
