/** The fence, flowers and pavement behind a row of bins. */
import { getTopStrip, trimRect } from "../../composition/pageRegions";
import { darkenColour } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  offsetPoint,
} from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { drawSurfaceGrain } from "../../primitives/grounds";
import { drawLitGround } from "../../primitives/lighting";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import {
  createCirclePath,
  createLinePath,
  formatPath,
} from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Rect, SceneNode } from "../../scene";

const PETAL_COLOURS = ["#F29BA8", "#FFFBF0", "#DB6F86"];

/** A painted fence above a pavement that starts at `groundY`. */
export function drawYard(
  bounds: Rect,
  groundY: number,
  boardWidth = 21,
): SceneNode[] {
  const fence = getTopStrip(bounds, groundY - bounds.y);
  const pavement = trimRect(bounds, fence.height);
  const createJoints = (offset: number) =>
    createRange(Math.ceil(bounds.width / boardWidth))
      .map(
        (index) =>
          formatPath`M${bounds.x + 9 + offset + index * boardWidth} ${bounds.y}V${groundY}`,
      )
      .join("");
  const random = createRandom(4);
  const grass = createRange(Math.round(bounds.width / 2.2))
    .map(() => {
      const x = bounds.x + random(0, bounds.width);
      const height = random(2, 5) + 5 * Math.max(0, Math.sin(x / 13));
      return formatPath`M${x} ${groundY + 0.5}q0 ${-height * 0.6} ${random(-3, 3)} ${-height}`;
    })
    .join("");
  return [
    drawLitGround(bounds, "#FFF3CF", "#F0CE85"),
    strokePath(createJoints(0), "#8A621F26", 1),
    strokePath(createJoints(1), "#FFFFFF55", 1),
    fillRect(
      fence,
      createVerticalGradient(fence, [[0.75, "#8A621F00"], "#8A621F30"]),
    ),
    fillRect(
      pavement,
      createVerticalGradient(pavement, [
        "#CFC8B8",
        [0.35, "#E9E4D8"],
        "#F1EDE3",
      ]),
    ),
    ...drawSurfaceGrain(pavement, 1.6),
    strokePath(grass, "#6C9448", 0.9, ROUND_STROKE),
  ];
}

/** Hollyhocks along the fence, up to `height` tall. */
export function drawHollyhocks(
  bounds: Rect,
  groundY: number,
  height: number,
): SceneNode[] {
  const random = createRandom(5);
  const stalkCount = Math.round(bounds.width / 40);
  return createRange(stalkCount).flatMap((stalkIndex) => {
    const foot = createPoint(
      bounds.x +
        ((stalkIndex + random(0.25, 0.75)) * bounds.width) / stalkCount,
      groundY,
    );
    const length = height * random(0.72, 1);
    const lean = random(-10, 10);
    const getPosition = (fraction: number) =>
      offsetPoint(foot, lean * fraction * fraction, -length * fraction);
    const nodeCount = Math.round(length / 9);
    const stemNodes = createRange(nodeCount).map((index) => {
      const fraction = (index + 1) / nodeCount;
      return {
        fraction,
        center: offsetPoint(
          getPosition(fraction),
          (index % 2 ? 6 : -6) * (1.05 - fraction),
          0,
        ),
        radius: 1.4 + 8.5 * (1 - fraction) ** 0.7,
      };
    });
    const createDiscs = (from: number, to: number, scale: number) =>
      stemNodes
        .filter(({ fraction }) => fraction >= from && fraction < to)
        .map(({ center, radius }) => createCirclePath(center, radius * scale))
        .join("");
    const petalColour = PETAL_COLOURS[stalkIndex % PETAL_COLOURS.length];
    return [
      strokePath(
        createLinePath(...[0, 0.3, 0.6, 0.8, 1].map(getPosition)),
        "#7C9B58",
        1.3,
        ROUND_STROKE,
      ),
      fillPath(createDiscs(0, 0.42, 0.9) + createDiscs(0.9, 2, 0.9), "#A3BA74"),
      fillPath(createDiscs(0.42, 0.9, 1), petalColour),
      fillPath(createDiscs(0.42, 0.9, 0.5), darkenColour(petalColour, 0.16)),
      fillPath(createDiscs(0.42, 0.9, 0.18), "#FFF3B8"),
    ];
  });
}
