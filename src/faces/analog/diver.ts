/** Diver: a steel diving watch with a toothed bezel, on its bracelet under water. */
import { listSteps } from "../primitives/alignedGrids";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { createVerticalGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createTurnedGradient, METALS } from "../primitives/metals";
import { clipNodes, fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createCirclePath, createTickPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import { drawBrushMarks } from "../primitives/textures";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { POLISHED_STEEL, positionHands } from "./parts/dialHands";
import { drawCaption, drawRadialNumerals, drawTicks } from "./parts/dialMarks";
import {
  createDiscPath,
  createDomeGradient,
  createLitGradient,
  createPolarPath,
  drawAperture,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  drawSphere,
  getDialPoint,
  moveNodes,
  turnNodes,
} from "./parts/dialShapes";
import type { DialDate, DialView } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { createArrowShape, createSwordShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";
import { drawWater } from "./parts/underwater";
import { drawCrown, drawLugs, orientStrap } from "./parts/watchCase";

const LUME = "#E4F7DC";
const ORANGE = "#FF7A21";

function drawBracelet(length: number): SceneNode[] {
  const drawLink = (frame: Rect, metal: Metal) => [
    fillRect(
      frame,
      createVerticalGradient(frame, [
        metal.highlight,
        [0.35, metal.base],
        [0.85, metal.shade],
        "#2B3138",
      ]),
      2.5,
    ),
    drawBrushMarks(frame, {
      colour: withAlpha(WHITE, 0.2),
      count: 16,
      width: 0.4,
      seed: 2,
    }),
  ];
  return [
    fillRect(
      createCenteredRect(ORIGIN, 100, 2 * length),
      "#11161B",
      0,
      createDropShadows(6, 0.5),
    ),
    ...listSteps(-length, length, 30)
      .filter((y) => Math.abs(y + 15) > 60)
      .flatMap((y) => [
        ...drawLink(createRect(-51, y, 29, 29), METALS.steel),
        ...drawLink(createRect(22, y, 29, 29), METALS.steel),
        ...drawLink(createRect(-21, y + 15, 42, 29), METALS.chrome),
      ]),
  ];
}

function drawTimingBezel(): SceneNode[] {
  const teeth = createPolarPath(240, (_, index) =>
    index % 4 < 2 ? 106 : 102.5,
  );
  return [
    fillPath(
      teeth,
      createTurnedGradient(ORIGIN, METALS.chrome),
      createDropShadows(4, 0.55),
    ),
    drawDisc(101.5, createLitGradient(101, [WHITE, "#6C7279"])),
    drawDisc(
      100,
      createTurnedGradient(ORIGIN, {
        highlight: "#3A5F8A",
        base: "#10253F",
        shade: "#060E1B",
      }),
    ),
    strokePath(
      createTickPath(ORIGIN, 84, 89, {
        count: 8,
        startDegrees: 6,
        stepDegrees: 6,
      }) +
        createTickPath(ORIGIN, 84, 89, {
          count: 3,
          startDegrees: 72,
          stepDegrees: 6,
        }),
      ORANGE,
      1.5,
    ),
    strokePath(
      createTickPath(ORIGIN, 84, 97, { count: 6, startDegrees: 30 }),
      "#E9EEF2",
      3,
    ),
    ...drawRadialNumerals(["", "10", "20", "30", "40", "50"], 90.5, {
      font: "Michroma-Regular",
      size: 13,
      fill: "#E9EEF2",
      stroke: { paint: "#E9EEF2", width: 0.5 },
    }),
    fillPath("M-10 -98H10L0 -83Z", ORANGE),
    drawSphere(createPoint(0, -92.5), 3.2, {
      highlight: WHITE,
      base: LUME,
      shade: "#93AE8C",
    }),
  ];
}

function createPlotsPath(): string {
  const roundPlots = [1, 2, 4, 5, 7, 8, 10, 11].map((hour) =>
    createCirclePath(getDialPoint(61, hour * 30), 6),
  );
  return `${roundPlots.join("")}M-9 -69H9L3 -50H-3ZM-69 -5L-50 -3V3L-69 5ZM-5 69L-3 50H3L5 69Z`;
}

function drawWeekdayWindow({ weekdayCode }: DialDate): SceneNode[] {
  return [
    ...drawAperture(createRect(16, -8.5, 28, 17), "#F7F7F2"),
    drawLabel(weekdayCode, createPoint(30, 0), {
      font: "Inter-Bold",
      size: 9.5,
      fill: "#B8400A",
    }),
  ];
}

function drawDial({ date, isLarge }: DialView): SceneNode[] {
  const waves = listSteps(-80, 80, 7)
    .map((y) => `M-84 ${y}q14 -6 28 0t28 0t28 0t28 0t28 0t28 0`)
    .join("");
  return [
    drawDisc(80, createDomeGradient(80, ["#16304B", "#050B14"])),
    clipNodes(createDiscPath(78), [
      strokePath(waves, withAlpha(BLACK, 0.35), 1),
    ]),
    drawTicks(60, 71, 76, "#D5DEE6", 0.8),
    strokePath(
      createPlotsPath(),
      createLitGradient(70, [WHITE, "#8E98A3"]),
      2.4,
      { join: "round", shadows: createDropShadows(1.2, 0.7) },
    ),
    fillPath(createPlotsPath(), LUME),
    ...drawAperture(createRect(45, -8.5, 24, 17), "#F7F7F2"),
    drawLabel(date.dayText, createPoint(57, 0), {
      font: "Inter-Bold",
      size: 13.5,
      fill: "#10151B",
    }),
    ...(isLarge ? drawWeekdayWindow(date) : []),
    drawCaption("MANTEL", -31, {
      font: "Michroma-Regular",
      size: 7.5,
      letterSpacing: 1,
      fill: WHITE,
    }),
    drawCaption("300 METRES", 31, {
      font: "Michroma-Regular",
      size: 5.5,
      fill: ORANGE,
    }),
    drawRimShadow(79, 6, 0.7),
    ...drawMoulding(80, 3, METALS.chrome),
    drawCrystal(78, 0.16),
  ];
}

export const diverFace = defineAnalogFace({
  fallbackColours: { background: "#0A1A2C", foreground: LUME },
  font: "Inter-Bold",
  framing: { ...CENTERED_FRAMING, large: { x: 0, y: 0, extent: 256 } },
  seconds: {
    font: "Inter-Bold",
    digitColour: ORANGE,
    groundColour: "#0A1727",
    rimColour: "#B4BBC3",
    registerCenters: {
      small: { x: -90, y: 90 },
      tall: { x: -88, y: 98 },
      wide: { x: 208, y: 86 },
    },
    handColour: ORANGE,
    handLength: 74,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createArrowShape(50, 10),
      createSwordShape(74, 5.6),
      { ...POLISHED_STEEL, inlay: LUME },
    ),
  drawBackground: (view) => [
    ...drawWater(view.bounds),
    orientStrap(view, (length) => [
      ...drawBracelet(length),
      ...drawLugs(METALS.steel),
    ]),
    turnNodes(130, drawCrown(105, 28, 14, METALS.chrome)),
    ...drawTimingBezel(),
    ...drawDial(view),
  ],
  drawLockDial: () => [
    strokePath(
      createPolarPath(96, (_, index) => (index % 4 < 2 ? 100 : 94)),
      WHITE,
      3,
    ),
    drawRing(86, LOCK_FAINT, 14),
    fillPath(`${createPlotsPath()}M69 -5L50 -3V3L69 5Z`, WHITE),
  ],
  drawWallpaper: (bounds) => [
    ...drawWater(bounds),
    moveNodes(
      0,
      24,
      [
        turnNodes(-35, drawTimingBezel()),
        clipNodes(
          createDiscPath(80),
          drawWater(createCenteredRect(ORIGIN, 160)),
        ),
        drawRimShadow(80, 10),
        ...drawMoulding(80, 3, METALS.chrome),
        drawCrystal(78),
      ],
      0.82,
    ),
  ],
});
