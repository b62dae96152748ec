/** Close foliage: a framing bough, a pruned pine and a weeping willow. */
import { lightenColour } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  getPolarPoint,
  offsetPoint,
} from "../../primitives/geometry";
import {
  fillPath,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, Point, SceneNode } from "../../scene";
import type { ArtContext } from "../scene/CityArt";
import { shadeColour, SNOW } from "./shading";

export interface BoughGrowth {
  shape: "blossom" | "leaf" | "fruit";
  colour: Colour;
}

const BARK = "#47322E";
const LIMB = "M2-3Q-14 0-26 8T-58 15Q-40 19-25 11.5T2 4Z";
const TWIGS =
  "M-12 4Q-20-6-36-7M-24-4l-6-9M-26 9q-4 12-16 19M-32 20l1 11M-40 14q-10-9-22-9M-56 15l-14 6M-8 3q0 14-11 25M-11 16l5 14M-4-1q-3-9-12-14";
const TWIG_TIPS = [
  [-36, -7],
  [-30, -13],
  [-22, -3],
  [-42, 28],
  [-31, 30],
  [-31, 18],
  [-62, 5],
  [-50, 8],
  [-69, 20],
  [-56, 16],
  [-19, 28],
  [-6, 29],
  [-10, 14],
  [-15, -14],
  [-5, -5],
  [-42, 13],
  [-20, 8],
];

function createSprigPath(
  center: Point,
  shape: BoughGrowth["shape"],
  degrees: number,
): string {
  if (shape === "leaf") {
    const [left, tip, right] = [
      [3.6, -48],
      [5.6, 0],
      [3.6, 48],
    ].map(([radius, angle]) => getPolarPoint(center, radius, degrees + angle));
    return formatPath`M${center}Q${left} ${tip}Q${right} ${center}`;
  }
  const radius = shape === "blossom" ? 1.25 : 0.5;
  const corners = createRange(6).map((index) =>
    getPolarPoint(center, radius, degrees + index * 72),
  );
  return formatPath`M${corners[0]}${corners
    .slice(1)
    .map((corner) => formatPath`A.85.85 0 1 1 ${corner}`)
    .join("")}`;
}

/** A bough that reaches 72 units left of `base` at `scale` 1. A null `growth` leaves it bare. */
export function drawBough(
  base: Point,
  scale: number,
  growth: BoughGrowth | null,
  isSnowy = false,
): SceneNode {
  const random = createRandom(base.x + base.y);
  const drawSprigs = ({ shape, colour }: BoughGrowth) =>
    [shadeColour(colour, 0.2), colour, lightenColour(colour, 0.35)].map(
      (tone) => {
        const centers = TWIG_TIPS.flatMap(([x, y]) =>
          createRange({ leaf: 2, blossom: 2, fruit: 1 }[shape]).map(() =>
            createPoint(x + random(-5, 5), y + random(-4, 4)),
          ),
        );
        return fillPath(
          centers
            .map((center) => createSprigPath(center, shape, random(120, 300)))
            .join(""),
          tone,
        );
      },
    );
  const drawWood = (colour: Colour) => [
    fillPath(LIMB, colour),
    strokePath(TWIGS, colour, 0.9, ROUND_STROKE),
  ];
  return translateNodes(
    base,
    [
      ...(isSnowy ? [translateNodes(createPoint(0, -1), drawWood(SNOW))] : []),
      ...drawWood(BARK),
      ...(growth ? drawSprigs(growth) : []),
    ],
    scale,
  );
}

/** A pine with a crooked trunk and flat pads of needles, 50 units tall at `scale` 1. */
export function drawPrunedPine(
  base: Point,
  scale: number,
  { isSnowy }: ArtContext,
): SceneNode {
  const pads = [
    [2, -45, 11],
    [-11, -36, 11],
    [13, -33, 12],
    [-15, -23, 10],
    [17, -20, 9],
  ];
  const createPadPath = (size: number, rise: number) =>
    pads
      .map(([x, y, halfWidth]) => {
        const step = (halfWidth * size) / 2;
        return formatPath`M${x - halfWidth} ${y - rise}q0 ${-step * 0.5} ${step * 0.8} ${-step * 0.45}q${step * 0.3} ${-step * 0.7} ${step * 1.2} ${-step * 0.35}q${step} ${-step * 0.3} ${step * 1.2} ${step * 0.35}q${step * 0.8} 0 ${step * 0.8} ${step * 0.45}q${-step * 2} ${step * 0.5} ${-step * 4} 0Z`;
      })
      .join("");
  return translateNodes(
    base,
    [
      fillPath("M-2.6 0Q3-10-2-20T1-45h1.4Q-2-30 1.5-21T2.6 0Z", "#6B4434"),
      strokePath(
        "M0-17q-8-1-14-6M1-14q9 0 15-6M-1-27q8-1 13-6M-1-31l-9-5",
        "#6B4434",
        1.1,
        ROUND_STROKE,
      ),
      fillPath(createPadPath(1, 0), "#24503F"),
      fillPath(createPadPath(0.84, 1.4), isSnowy ? SNOW : "#3F7C52"),
    ],
    scale,
  );
}

/** A weeping willow, 60 units tall at `scale` 1. */
export function drawWillow(
  base: Point,
  scale: number,
  colour: Colour,
): SceneNode {
  const random = createRandom(base.x + base.y);
  const createStrandPath = () =>
    createRange(26)
      .map(() => {
        const crown = getPolarPoint(
          createPoint(0, -38),
          random(8, 22),
          random(-75, 75),
        );
        const reach = crown.x * 0.55;
        return formatPath`M${crown}Q${offsetPoint(crown, reach, -2)} ${offsetPoint(crown, reach * 1.15, random(18, 38))}`;
      })
      .join("");
  const drawStrands = (tone: Colour) =>
    strokePath(createStrandPath(), tone, 1.3, {
      cap: "round",
      dash: [1.6, 1.2],
    });
  return translateNodes(
    base,
    [
      drawStrands(shadeColour(colour, 0.35)),
      fillPath(
        "M-3.5 0Q1-16-3-30l-9-16 11 13 2-20 1.5 21 11-14-10 18Q4-14 3 0Z",
        BARK,
      ),
      drawStrands(colour),
      drawStrands(lightenColour(colour, 0.25)),
    ],
    scale,
  );
}
