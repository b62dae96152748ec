/** Oak: an end-grain slice with burned numerals, in a stack of split and branded logs. */
import {
  darkenColour,
  lightenColour,
  mixColours,
  WHITE,
  withAlpha,
} from "../primitives/colours";
import {
  createRange,
  getPolarPoint,
  insetRect,
  ORIGIN,
  toRadians,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows, createShadow } from "../primitives/lighting";
import {
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createPolygonPath, createTickPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import type { TextStyle } from "../primitives/text";
import type { Colour, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawDots,
  drawNumerals,
  drawSnailing,
  QUARTER_LABELS,
} from "./parts/dialMarks";
import {
  createDomeGradient,
  createLitGradient,
  createPolarPath,
  drawDisc,
  getDialPoint,
  moveNodes,
} from "./parts/dialShapes";
import { positionCompanion } from "./parts/dialView";
import { listGridCells } from "./parts/grounds";
import { createLeafShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";

const CHAR = "#2A1407";

function createGrowthRingPath(
  radius: number,
  seed: number,
  pointCount = 48,
  roughness = 0,
): string {
  const random = createRandom(seed);
  return createPolarPath(pointCount, (degrees) => {
    const angle = toRadians(degrees);
    return (
      radius *
        (1 +
          0.022 * Math.sin(2 * angle + seed) +
          0.018 * Math.sin(3 * angle + seed * 2) +
          0.01 * Math.sin(7 * angle + radius * 0.04)) +
      random(-roughness, roughness)
    );
  });
}

function drawChecks(radius: number, seed: number): SceneNode {
  const random = createRandom(seed);
  const cracks = createRange(3).map((index) => {
    const degrees = seed * 47 + index * 120 + 12;
    const endRadius = radius * random(0.45, 0.8);
    const bend = getDialPoint((radius + endRadius) / 2, degrees + 1.2);
    return createPolygonPath([
      getDialPoint(radius, degrees - 0.9),
      bend,
      getDialPoint(endRadius, degrees - 1),
      getPolarPoint(bend, 0.9, degrees + 90),
      getDialPoint(radius, degrees + 0.9),
    ]);
  });
  return fillPath(cracks.join(""), "#3D220D");
}

function drawLog(radius: number, seed: number, tint: Colour): SceneNode[] {
  const random = createRandom(seed);
  const woodRadius = radius * 0.91;
  const ringCount = Math.round(radius / 5.4);
  const createRings = (offset: number) =>
    createRange(ringCount)
      .map((index) =>
        createGrowthRingPath(
          (woodRadius * (index + offset + random(0, 0.5))) / (ringCount + 0.4),
          seed,
          radius > 70 ? 40 : 20,
        ),
      )
      .join("");
  const bark = createGrowthRingPath(
    radius,
    seed,
    Math.round(radius * 1.3),
    radius * 0.018,
  );
  return [
    moveNodes(1.5, 3, [fillPath(bark, "#0A0502AA")]),
    fillPath(bark, createLitGradient(radius, ["#6B4B30", "#2B1A0E"])),
    strokePath(
      createGrowthRingPath(radius * 0.955, seed),
      "#150B04AA",
      radius * 0.07,
      { dash: [1, 3, 0.6, 5, 1.6, 2.4] },
    ),
    fillPath(
      createGrowthRingPath(woodRadius, seed),
      createRadialGradient(ORIGIN, woodRadius, [
        mixColours(tint, "#9A5420", 0.5),
        [0.72, tint],
        [0.84, lightenColour(tint, 0.35)],
        [0.95, lightenColour(tint, 0.3)],
        darkenColour(tint, 0.15),
      ]),
    ),
    strokePath(createRings(0.3), "#6E3A1277", 0.7, { join: "round" }),
    strokePath(createRings(0.6), "#8A4A162E", 2, { join: "round" }),
    strokePath(
      createTickPath(ORIGIN, radius * 0.12, radius * 0.84, { count: 37 }),
      "#FFF0D233",
      0.5,
      { dash: [9, 6, 16, 11] },
    ),
    drawChecks(woodRadius, seed),
  ];
}

/** A log in the pile, with circular rings, which keep the drawing small. */
function drawStackedLog(
  radius: number,
  seed: number,
  tint: Colour,
): SceneNode[] {
  const pith = getDialPoint(radius * 0.14, seed * 67);
  return [
    {
      ...fillPath(
        createGrowthRingPath(radius - 1.5, seed, 20),
        createDomeGradient(radius, [tint, darkenColour(tint, 0.3)]),
      ),
      stroke: { paint: "#3D2816", width: 3.4, join: "round" },
    },
    translateNodes(pith, [drawSnailing(0, radius * 0.76, "#5A2F1066", 3.8)]),
    drawChecks(radius - 2, seed),
  ];
}

function drawWoodpile(bounds: Rect, shadeAlpha: number): SceneNode[] {
  const random = createRandom(7);
  return [
    fillRect(bounds, "#140B05"),
    ...listGridCells(insetRect(bounds, -20), 78, 68).map(
      ({ x, y, row }, index) =>
        moveNodes(
          x + (row % 2) * 39 + Math.round(random(-3, 3)),
          y + Math.round(random(-3, 3)),
          drawStackedLog(
            Math.round(random(33, 41)),
            index,
            mixColours("#B5733A", "#E3BC82", random()),
          ),
        ),
    ),
    fillRect(bounds, withAlpha("#140B05", shadeAlpha)),
  ];
}

function createBrandStyle(size: number): TextStyle {
  return {
    font: "Fraunces-Black",
    size,
    fill: CHAR,
    shadows: [createShadow("#7A3408CC", size * 0.12)],
  };
}

function drawBrandedLog(
  x: number,
  y: number,
  radius: number,
  text: string,
  size: number,
): SceneNode {
  return moveNodes(x, y, [
    drawDisc(radius * 0.96, CHAR, createDropShadows(5, 0.7)),
    ...drawLog(radius, radius, "#DDB27A"),
    drawCaption(text, 0, createBrandStyle(size)),
  ]);
}

export const oakFace = defineAnalogFace({
  fallbackColours: { background: "#E2BC86", foreground: CHAR },
  font: "Fraunces-Black",
  framing: { large: { x: 28, y: 28, extent: 284 } },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: "#F7E6C4",
    groundColour: CHAR,
    rimColour: "#C8955A",
    registerCenters: { large: { x: 144, y: -88 } },
    handColour: "#9A2B12",
    handLength: 84,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createLeafShape(54, 7),
      createLeafShape(82, 5),
      {
        facets: ["#35523A", "#14241A"],
        pin: "#D9A066",
      },
    ),
  drawBackground: (view) => [
    ...drawWoodpile(view.bounds, 0.42),
    ...positionCompanion(
      view,
      () => [
        drawBrandedLog(-58, -52, 43, view.date.weekdayCode, 24),
        drawBrandedLog(-52, 54, 41, view.date.monthCode, 24),
        drawBrandedLog(42, 0, 63, view.date.dayText, 66),
      ],
      228,
      214,
    ),
    ...(view.isLarge
      ? [
          drawBrandedLog(134, 44, 29, view.date.weekdayCode, 16),
          drawBrandedLog(44, 136, 29, view.date.monthCode, 16),
          drawBrandedLog(119, 119, 43, view.date.dayText, 45),
        ]
      : []),
    drawDisc(101, CHAR, createDropShadows(6, 0.8)),
    ...drawLog(105, 3, "#E0B77F"),
    ...drawNumerals(QUARTER_LABELS, 72, createBrandStyle(30)),
    strokePath(
      createTickPath(ORIGIN, 71, 81, { count: 12, skipEvery: 3 }),
      CHAR,
      4,
      { cap: "round", shadows: [createShadow("#7A3408", 4)] },
    ),
  ],
  drawLockDial: () => [
    strokePath(createGrowthRingPath(94, 3, 70, 1.6), WHITE, 7),
    strokePath(
      [18, 34, 48, 62, 76]
        .map((radius) => createGrowthRingPath(radius, 3))
        .join(""),
      LOCK_FAINT,
      3,
    ),
    drawDots(12, 76, 4, WHITE),
  ],
  drawWallpaper: (bounds) => [
    ...drawWoodpile(bounds, 0.1),
    fillRect(
      bounds,
      createVerticalGradient(bounds, [
        [0.15, "#140B05EE"],
        [0.75, "#140B0522"],
      ]),
    ),
    moveNodes(20, 40, [
      drawDisc(68, CHAR, createDropShadows(6, 0.8)),
      ...drawLog(72, 3, "#E0B77F"),
    ]),
  ],
});
