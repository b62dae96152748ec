/** Moonphase: an aventurine dial with tonight's moon in an aperture, beside the month's lunation. */
import { SYNODIC_MONTH_DAYS } from "../../core/astronomy/moon";
import type { FaceInput } from "../FaceInput";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createRange,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import { createMoonPhasePath, getPhaseName } from "../primitives/moon";
import {
  clipNodes,
  fillPath,
  ROUND_STROKE,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import type { Stage } from "../primitives/stage";
import { drawCurvedText } from "../primitives/text";
import type { Layer, Paint, Point, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { POLISHED_GOLD, positionHands } from "./parts/dialHands";
import { drawDots, drawTicks } from "./parts/dialMarks";
import {
  createDiscPath,
  createLitGradient,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  getDialPoint,
  turnNodes,
} from "./parts/dialShapes";
import type { Orientation } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { createSparklePath, drawMottling, drawStars } from "./parts/grounds";
import { createLeafShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";
import { drawMoon } from "./parts/lunarSurface";
import { GOLD } from "./parts/watchCase";

const GILT = "#EFD594";
const MOON_CENTER = { x: 0, y: 41 };
const LUNATION_CENTERS = { wide: { x: 234, y: 0 }, tall: { x: 0, y: 220 } };
const LUNATION_STEP_COUNT = 16;

function drawAventurine(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#1B2866", "#050820"),
    ...drawMottling(bounds, "#4B47B5", 0.13, 60, 4),
    ...drawStars(bounds, "#C9D8FF", 900),
  ];
}

function drawStarIndices(
  colour: Paint,
  radius: number,
  size: number,
): SceneNode {
  return fillPath(
    createRange(12)
      .map((hour) =>
        createSparklePath(
          getDialPoint(radius, hour * 30),
          hour % 3 === 0 ? size * 1.5 : size,
        ),
      )
      .join(""),
    colour,
  );
}

function drawDial(): SceneNode[] {
  return [
    drawDisc(105, BLACK, createDropShadows(5, 0.6)),
    clipNodes(
      createDiscPath(100),
      drawAventurine(createCenteredRect(ORIGIN, 200)),
    ),
    drawDots(60, 93, 0.8, GILT),
    drawStarIndices(createLitGradient(90, [GOLD.highlight, GOLD.base]), 81, 7),
    strokePath(
      "M-38 -40L-24 -50L-10 -46L2 -38L8 -26L30 -29L32 -45L2 -38",
      withAlpha(GILT, 0.5),
      0.5,
    ),
    strokePath(
      "M-38 -40h.01M-24 -50h.01M-10 -46h.01M2 -38h.01M8 -26h.01M30 -29h.01M32 -45h.01",
      GILT,
      2.6,
      ROUND_STROKE,
    ),
    translateNodes(MOON_CENTER, [
      drawDisc(27, "#04061A"),
      ...drawMoulding(27, 2.4, GOLD),
    ]),
    drawRimShadow(98, 6, 0.6),
    ...drawMoulding(101.5, 7, GOLD),
    drawCrystal(96, 0.12),
  ];
}

function drawLunation(): SceneNode[] {
  return [
    drawRing(102, withAlpha(GILT, 0.6), 0.6),
    drawRing(76, withAlpha(GILT, 0.6), 0.6),
    drawTicks(59, 73, 76, withAlpha(GILT, 0.6), 0.6),
    ...createRange(LUNATION_STEP_COUNT).flatMap((index) => {
      const center = getDialPoint(89, (index * 360) / LUNATION_STEP_COUNT);
      return [
        strokeCircle(center, 8, withAlpha(GILT, 0.5), 0.5),
        fillPath(
          createMoonPhasePath(
            center,
            8,
            (index * SYNODIC_MONTH_DAYS) / LUNATION_STEP_COUNT,
          ),
          GILT,
        ),
      ];
    }),
  ];
}

function drawTonight(ageDays: number): SceneNode[] {
  const phase = ageDays / SYNODIC_MONTH_DAYS;
  const name = getPhaseName(ageDays);
  return [
    drawLightPool(ORIGIN, 74, "#9FB0FF", 0.4),
    ...drawMoon(47, ageDays),
    ...drawCurvedText(name.toUpperCase(), ORIGIN, 59, 180, {
      font: "Cinzel-Bold",
      size: 13,
      letterSpacing: 1.4,
      fill: GILT,
    }),
    turnNodes(phase * 360, [fillPath("M0 -76L4 -68H-4Z", WHITE)]),
  ];
}

/** Half-day steps keep the moon to two images in a timeline. */
function getSteppedAgeDays({ moonAgeDays }: FaceInput): number {
  return Math.round(moonAgeDays * 2) / 2;
}

function createLockIndicators(stage: Stage, input: FaceInput): Layer[] {
  const ageDays = getSteppedAgeDays(input);
  return [
    stage.createLayer(
      `moon-${ageDays}`,
      createCenteredRect(ORIGIN, 128),
      () => [
        fillPath(
          createMoonPhasePath(ORIGIN, 60, ageDays),
          withAlpha(WHITE, 0.36),
        ),
      ],
    ),
  ];
}

function createIndicators(
  stage: Stage,
  input: FaceInput,
  orientation: Orientation,
): Layer[] {
  const ageDays = getSteppedAgeDays(input);
  const createMoonLayer = (
    name: string,
    center: Point,
    size: number,
    draw: () => SceneNode[],
  ) =>
    stage.createLayer(
      `${name}-${ageDays}`,
      createCenteredRect(center, size),
      () => [translateNodes(center, draw())],
    );
  const aperture = createMoonLayer("aperture", MOON_CENTER, 48, () =>
    drawMoon(23.5, ageDays),
  );
  return orientation === "square"
    ? [aperture]
    : [
        aperture,
        createMoonLayer("tonight", LUNATION_CENTERS[orientation], 156, () =>
          drawTonight(ageDays),
        ),
      ];
}

export const moonphaseFace = defineAnalogFace({
  fallbackColours: { background: "#0E1542", foreground: GILT },
  font: "Cinzel-Bold",
  seconds: {
    groundColour: "#04061A",
    font: "EBGaramond-Bold",
    digitColour: GILT,
    rimColour: "#D2A64E",
    handColour: "#DDE4FA",
    handLength: 92,
  },
  largeDate: { center: { x: 0, y: -59 }, hasWindow: true },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createLeafShape(60, 6.4),
      createLeafShape(90, 4.8),
      POLISHED_GOLD,
    ),
  drawBackground: (view) => [
    drawLitGround(view.bounds, "#141B45", "#03040F"),
    ...drawStars(view.bounds, "#9FB0E8", 300),
    ...drawDial(),
    ...positionCompanion(
      view,
      drawLunation,
      LUNATION_CENTERS.wide.x,
      LUNATION_CENTERS.tall.y,
    ),
  ],
  createIndicators,
  drawLockDial: () => [
    drawStarIndices(WHITE, 85, 11),
    drawRing(61, LOCK_FAINT, 2.4),
  ],
  createLockIndicators,
  drawWallpaper: (bounds) => [
    ...drawAventurine(bounds),
    drawLightPool(ORIGIN, 100, "#9FB0FF", 0.35),
    ...drawLunation(),
    ...drawMoon(56, 13),
  ],
});
