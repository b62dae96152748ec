/** A rocket and its gantry, before, during and after lift-off. */
import { mixColours, WHITE, withAlpha } from "../../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
} from "../../primitives/geometry";
import {
  createDiagonalGradient,
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import {
  createGlow,
  createShadow,
  drawLightPool,
} from "../../primitives/lighting";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../../primitives/nodes";
import { createCirclePath, formatPath } from "../../primitives/paths";
import { createRandom } from "../../primitives/random";
import type { Colour, SceneNode } from "../../scene";
import type { GoalStatus } from "./goalStatus";

export const AMBER = "#FFB638";
export const PAD_SIZE = { width: 96, height: 170 };
const HULL =
  "M52 8C58 16 62 28 62 40V58L64 64V132H40V64L42 58V40C42 28 46 16 52 8Z";
const FINS = "M40 112L29 130V140L40 132ZM64 112L75 130V140L64 132Z";

function drawRocket(): SceneNode[] {
  const box = createRect(40, 8, 24, 124);
  return [
    fillPath(
      "M45 132H59L62 141H42Z",
      createHorizontalGradient(box, ["#2A2E36", "#8C939E", "#16181D"]),
    ),
    fillPath(
      FINS,
      createHorizontalGradient(createRect(29, 0, 46, 1), [
        "#F2603A",
        "#8E2415",
      ]),
    ),
    clipNodes(HULL, [
      fillRect(box, "#F7F5EF"),
      fillPath("M40 0H64V23Q52 26 40 23ZM40 96H64V99H40Z", "#E4482A"),
      fillPath(
        "M40 58H52V65H40ZM52 65H64V72H52ZM40 116H46V132H40ZM58 116H64V132H58Z",
        "#1C2029",
      ),
      strokePath(
        "M40 48H64M40 58H64M40 72H64M40 86H64M40 108H64M57 73V108",
        "#1C202950",
        0.4,
      ),
      fillRect(
        box,
        createHorizontalGradient(box, [
          "#16224A40",
          [0.25, "#FFFFFF30"],
          [0.5, "#16224A00"],
          "#0A1230B0",
        ]),
      ),
    ]),
    fillCircle(createPoint(52, 36), 4, "#9AA3B0"),
    fillCircle(
      createPoint(52, 36),
      2.8,
      createDiagonalGradient(createRect(49, 33, 6, 6), ["#9FE0FF", "#12306B"]),
    ),
    fillPath("M51 112H53L53.5 139H50.5Z", "#D6401F"),
  ];
}

function drawGantry(hasArms: boolean): SceneNode[] {
  const bracing = createRange(11)
    .map(
      (index) =>
        formatPath`M10 ${30 + index * 11}h13l-13 11M10 ${30 + index * 11}l13 11`,
    )
    .join("");
  return [
    strokePath(bracing, "#C9533A", 0.7),
    strokePath("M10 30V152M23 30V152M7 30H26M16.5 30V14", "#E06A48", 1.4),
    ...(hasArms
      ? [
          strokePath(
            "M23 50H42M23 53H42M23 53l5-3 5 3 5-3M23 90H40M23 93H40M23 93l5-3 5 3 5-3",
            "#B9C0CC",
            0.8,
          ),
        ]
      : []),
    ...[14, 63, 107].flatMap((y) => [
      drawLightPool(createPoint(16.5, y), 7, "#FF5A3C", 0.8),
      fillCircle(createPoint(16.5, y), 1.1, "#FFE1D2"),
    ]),
    fillPath(
      "M0 158L6 150H90L96 158ZM32 140H37V150H32ZM67 140H72V150H67Z",
      createVerticalGradient(createRect(0, 140, 1, 18), ["#6C7690", "#39415A"]),
    ),
  ];
}

/** A bank of cloud about the foot of the rocket, lit from the middle. */
function drawVapour(
  radius: number,
  litColour: Colour,
  shadedColour: Colour,
): SceneNode[] {
  const random = createRandom(8);
  return [1, 0.72, 0.45].map((scale) => {
    const puffs = createRange(15).map((index) => {
      const offset = (index - 7) / 7;
      const puffRadius =
        radius *
        scale *
        random(0.7, 1.1) *
        (0.55 + 0.6 * Math.sin(Math.abs(offset) * 2.6));
      return createCirclePath(
        createPoint(
          52 + offset * radius * (4 + scale),
          157 - puffRadius * random(0.7, 1.2),
        ),
        puffRadius,
      );
    });
    return fillPath(
      puffs.join(""),
      createRadialGradient(createPoint(52, 150), radius * 5.5, [
        litColour,
        mixColours(litColour, shadedColour, scale),
      ]),
      [createShadow(withAlpha(shadedColour, 0.7), 3, 0, -0.5)],
    );
  });
}

export function drawLaunchPad(state: GoalStatus["state"]): SceneNode[] {
  const beam = createVerticalGradient(createRect(0, -10, 1, 166), [
    "#BFD9FF00",
    "#BFD9FF48",
  ]);
  const beams = [
    fillPath("M-2 156L52-10H100Z", beam),
    fillPath("M98 156L4-10H50Z", beam),
  ];
  if (state === "done") {
    const trail = createVerticalGradient(createRect(0, 20, 1, 130), [
      "#FFE9C2",
      "#FFFFFF10",
    ]);
    return [
      fillPath("M46 150C44 96 46 56 62 24 50 58 52 98 60 150Z", trail),
      drawLightPool(createPoint(62, 24), 18, AMBER, 0.9),
      fillCircle(createPoint(62, 24), 2.2, WHITE),
      ...drawGantry(false),
    ];
  }
  if (state === "today") {
    const exhaust = fillPath(
      "M46 112C40 130 44 146 52 162 60 146 64 130 58 112Z",
      createVerticalGradient(createRect(0, 112, 1, 46), [
        WHITE,
        "#FFE27A",
        "#FF7A1E",
      ]),
      createGlow("#FF9A2E", 10),
    );
    return [
      drawLightPool(createPoint(52, 140), 110, "#FF8A2E", 0.7),
      ...drawGantry(false),
      exhaust,
      translateNodes(createPoint(9.4, -4), drawRocket(), 0.82),
      ...drawVapour(14, "#FFF3D6", "#A5604A"),
    ];
  }
  return [
    ...beams,
    ...drawGantry(true),
    ...drawRocket(),
    ...(state === "active" ? drawVapour(6.5, "#E8EFFB", "#5A6E9E") : []),
  ];
}
