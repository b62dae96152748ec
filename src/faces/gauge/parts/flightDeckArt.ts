/** Flight Deck's artificial horizon and bezel keys. */
import { BLACK, WHITE } from "../../primitives/colours";
import {
  createCenteredRect,
  createRect,
  getCenter,
  insetRect,
  ORIGIN,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { createDropShadows, drawBevel } from "../../primitives/lighting";
import {
  fillPath,
  fillRect,
  rotateNodes,
  strokePath,
} from "../../primitives/nodes";
import {
  createArcPath,
  createRectPath,
  formatPath,
} from "../../primitives/paths";
import type { Rect, SceneNode } from "../../scene";
import { createSweepTickPath } from "./dial";

const SYMBOL_YELLOW = "#FFD83D";

/** Drawn around (0, 0), with symbols that span `radius` to each side. */
export function drawAttitude(radius: number, bankDegrees: number): SceneNode[] {
  const sky = createRect(-500, -110, 1000, 220);
  const ladder = [-4, -3, -2, -1, 1, 2, 3, 4].map((step) => {
    const halfWidth = radius * (step % 2 === 0 ? 0.5 : 0.24);
    return formatPath`M${-halfWidth} ${step * 9}h${2 * halfWidth}`;
  });
  const wings =
    [-1, 1]
      .map(
        (side) =>
          formatPath`M${side * radius * 0.88} 0H${side * radius * 0.3}v5`,
      )
      .join("") + "M-1.4 0h2.8";
  return [
    rotateNodes(ORIGIN, bankDegrees, [
      fillRect(
        insetRect(sky, 0, -400),
        createVerticalGradient(sky, [
          "#0B3F9E",
          [0.5, "#3AA2F2"],
          [0.5, "#A5642A"],
          "#47260C",
        ]),
      ),
      strokePath(`M-500 0h1000${ladder.join("")}`, WHITE, 0.9),
    ]),
    strokePath(
      createSweepTickPath(
        { fromDegrees: -radius, toDegrees: radius },
        46,
        50,
        4,
      ) + createArcPath(ORIGIN, 46, -radius, radius),
      WHITE,
      0.9,
    ),
    fillPath("M0 -45l3.5 6h-7Z", SYMBOL_YELLOW),
    strokePath(wings, BLACK, 5, { cap: "square" }),
    strokePath(wings, SYMBOL_YELLOW, 2.8, { cap: "square" }),
  ];
}

export function drawSoftKey(key: Rect): SceneNode[] {
  return [
    fillRect(
      key,
      createVerticalGradient(key, ["#3D4147", "#1B1D21"]),
      2.5,
      createDropShadows(1.2, 0.7),
    ),
    drawBevel(createRectPath(key, 2.5), key, 0.7, 0.35),
    fillRect(
      createCenteredRect(getCenter(key), key.width * 0.5, 1.3),
      "#E9EDF0",
    ),
  ];
}
