/** A mountain range by day, over a lake that reflects it by night. */
import { listSteps } from "../../primitives/alignedGrids";
import { withAlpha } from "../../primitives/colours";
import { createRect, getRight, ORIGIN } from "../../primitives/geometry";
import { createVerticalGradient } from "../../primitives/gradients";
import { createDropShadows, drawLightPool } from "../../primitives/lighting";
import { createTurnedGradient } from "../../primitives/metals";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import { drawBrushMarks } from "../../primitives/textures";
import type { Colour, Point, Rect, SceneNode } from "../../scene";
import { drawSnailing } from "./dialMarks";
import { drawDisc, drawMoulding, moveNodes, repeatAround } from "./dialShapes";
import { drawStars, getBand } from "./grounds";
import { drawMoon } from "./lunarSurface";
import { GOLD } from "./watchCase";

type PeakColours = [
  lit: Colour,
  shaded: Colour,
  litSnow: Colour,
  shadedSnow: Colour,
];

/** One peak, 100 tall, that stands on y = 0 and is lit from the left. */
function drawPeak([
  lit,
  shaded,
  litSnow,
  shadedSnow,
]: PeakColours): SceneNode[] {
  return [
    fillPath(
      "M-120 0L-70 -42L-56 -38L-24 -80L-15 -79L0 -100L22 -72L32 -70L62 -34L74 -36L120 0Z",
      lit,
    ),
    fillPath(
      "M0 -100L22 -72L32 -70L62 -34L74 -36L120 0H-4L18 -28L2 -46L9 -66ZM-70 -42L-56 -38L-42 -14L-58 0L-62 -20Z",
      shaded,
    ),
    fillPath(
      "M0 -100L9 -66L2 -54L-6 -68L-17 -52L-21 -64L-40 -59L-24 -80L-15 -79Z",
      litSnow,
    ),
    fillPath(
      "M0 -100L22 -72L32 -70L44 -55L29 -60L25 -46L16 -60L2 -54L9 -66Z",
      shadedSnow,
    ),
  ];
}

function createPinesPath(bounds: Rect): string {
  const random = createRandom(5);
  return listSteps(bounds.x, getRight(bounds), 4.5)
    .map((x) => {
      const height = random(6, 12) * (1.1 + 0.5 * Math.sin(x / 23));
      return formatPath`M${x - 4} 0l2.4 ${-height / 2}h-1.2l2.8 ${-height / 2}l2.8 ${height / 2}h-1.2L${x + 4} 0Z`;
    })
    .join("");
}

/** Two ranges of peaks that fade into `hazeColour`, behind a shore of pines. */
function drawMountains(
  bounds: Rect,
  peakColours: PeakColours,
  hazeColour: Colour,
  pineColour: Colour,
): SceneNode[] {
  const peak = drawPeak(peakColours);
  const drawRange = (pitch: number, scale: number, hazeHeight: number) => {
    const haze = getBand(bounds, -hazeHeight, 0);
    return [
      ...listSteps(bounds.x, getRight(bounds), pitch).map((x) =>
        moveNodes(
          x + 14 * Math.sin(x),
          0,
          peak,
          scale * (1 + 0.25 * Math.cos(x * 1.7)),
        ),
      ),
      fillRect(
        haze,
        createVerticalGradient(haze, [
          withAlpha(hazeColour, 0),
          withAlpha(hazeColour, 0.75),
        ]),
      ),
    ];
  };
  return [
    ...drawRange(68, 0.5, 56),
    ...drawRange(49, 0.29, 16),
    fillPath(createPinesPath(bounds), pineColour),
  ];
}

/** Bands of stratus, lit from beneath. */
function drawCloud(x: number, y: number, scale: number): SceneNode {
  const bands =
    "M-52 0Q-20 -7 6 -4T54 0Q0 3 -52 0ZM-30 -8Q-8 -17 10 -13T38 -8Q4 -6 -30 -8ZM-14 7Q16 2 62 7Q20 10 -14 7Z";
  return moveNodes(
    x,
    y,
    [
      fillPath(
        bands,
        createVerticalGradient(createRect(0, -16, 1, 26), [
          "#FFFFFFE0",
          "#FFE6C8C0",
        ]),
      ),
    ],
    scale,
  );
}

export function drawHorizon(bounds: Rect): SceneNode[] {
  const day = getBand(bounds, bounds.y, 0);
  const night = getBand(bounds, 0);
  return [
    fillRect(
      bounds,
      createVerticalGradient(day, ["#3F97DA", [0.55, "#A9D8EE"], "#FFE2A8"]),
    ),
    ...drawMountains(
      bounds,
      ["#8497BC", "#55679A", "#FFF8EC", "#C2D0EE"],
      "#FFE6C0",
      "#1F5450",
    ),
    fillRect(
      night,
      createVerticalGradient(night, ["#5B4390", [0.4, "#1A2358"], "#070B24"]),
    ),
    ...drawStars(night, "#DDE6FF", 260),
    translateNodes(
      ORIGIN,
      drawMountains(
        bounds,
        ["#272C6C", "#151A4A", "#8F9AD8", "#565FA6"],
        "#5B4390",
        "#090D2A",
      ),
      1,
      -0.8,
    ),
    drawBrushMarks(getBand(bounds, 2, 46), {
      colour: "#C9D4FF2A",
      count: 70,
      width: 0.5,
      seed: 4,
    }),
    strokePath(formatPath`M${bounds.x} 0h${bounds.width}`, "#F3D58A", 1),
  ];
}

/** An applied gold sun, with straight and flaming rays. */
export function drawAppliedSun(radius: number): SceneNode[] {
  const rays = [
    ...repeatAround(12, () => [
      fillPath("M-3 -19L0 -40V-19Z", "#FFE9A0"),
      fillPath("M3 -19L0 -40V-19Z", "#B9791A"),
    ]),
    ...repeatAround(
      12,
      () => [
        fillPath(
          "M-2.4 -19Q-4 -24 -1 -27T0 -35Q4 -30 2 -26T2.4 -19Z",
          "#D99A2B",
        ),
      ],
      15,
    ),
  ];
  return [
    moveNodes(
      0,
      0,
      [
        ...rays,
        drawDisc(
          20,
          createTurnedGradient(ORIGIN, { ...GOLD, shade: "#B9852E" }),
          createDropShadows(1),
        ),
        drawSnailing(0, 17, "#7A521833", 2.4),
        ...drawMoulding(19, 2.4, GOLD),
      ],
      radius / 20,
    ),
  ];
}

export function drawHeavens(
  sun: Point,
  moon: Point,
  moonAgeDays: number,
): SceneNode[] {
  return [
    drawLightPool(sun, 70, "#FFF6C8", 0.9),
    translateNodes(sun, drawAppliedSun(17)),
    drawCloud(-sun.x - 14, sun.y + 2, 1),
    drawCloud(-sun.x + 28, sun.y - 22, 0.55),
    drawLightPool(moon, 54, "#9FB0FF", 0.3),
    translateNodes(moon, drawMoon(21, moonAgeDays)),
  ];
}
