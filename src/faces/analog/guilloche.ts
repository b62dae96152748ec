/** Guilloché: an engine-turned silver dial in a strut clock of red enamel and seed pearls. */
import { WHITE } from "../primitives/colours";
import { createPoint, createRange, ORIGIN } from "../primitives/geometry";
import { createConicGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createTurnedGradient } from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import type { Colour, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLUED_STEEL, positionHands } from "./parts/dialHands";
import {
  createDotRingPath,
  drawCaption,
  drawDots,
  drawRadialNumerals,
  drawSnailing,
  drawTicks,
  ROMAN_LABELS,
} from "./parts/dialMarks";
import {
  createLitGradient,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  drawSphere,
  getDialPoint,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { createSparklePath, drawFalloff } from "./parts/grounds";
import { createBreguetShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";
import { GOLD } from "./parts/watchCase";

const INK = "#1B1C22";
const PEARL: Metal = { highlight: WHITE, base: "#EFE6DA", shade: "#8F8478" };
const SILVER: Metal = {
  highlight: "#FFFFFF",
  base: "#E0E1E3",
  shade: "#B2B5BB",
};

/** Rays that waver together, as a rose engine cuts them. */
function drawEnamel(bounds: Rect, outerRadius: number): SceneNode[] {
  const ray = `M0 -20${"q3 -6 0 -12t0 -12".repeat(Math.ceil(outerRadius / 24))}`;
  const cut = (colour: Colour, startDegrees: number) =>
    repeatAround(96, () => [strokePath(ray, colour, 1.3)], startDegrees);
  return [
    fillRect(
      bounds,
      createConicGradient(
        ORIGIN,
        [
          "#C4233F",
          "#6B0A20",
          "#8E1029",
          "#5A0719",
          "#B01B36",
          "#5A0719",
          "#7C0D24",
          "#8E1029",
          "#C4233F",
        ],
        -50,
      ),
    ),
    ...cut("#2A000B66", 0),
    ...cut("#FF8A9A33", 0.8),
    drawFalloff(bounds, 0.3),
  ];
}

function drawPearlBezel(radius: number, count: number): SceneNode[] {
  return [
    drawRing(radius, GOLD.shade, 10, { shadows: createDropShadows(3, 0.55) }),
    ...drawMoulding(radius + 4.6, 2.2, GOLD),
    ...drawMoulding(radius - 4.8, 2.6, GOLD),
    ...createRange(count).map((index) =>
      drawSphere(getDialPoint(radius, (index * 360) / count), 3.5, PEARL),
    ),
  ];
}

function drawBarleycorn(radius: number): SceneNode[] {
  const cuts = createDotRingPath(60, radius * 0.54, radius * 0.46);
  return [
    moveNodes(0.4, 0.4, [strokePath(cuts, WHITE, 0.5)]),
    strokePath(cuts, "#5F646E99", 0.45),
  ];
}

function drawDial(): SceneNode[] {
  return [
    drawDisc(96, createTurnedGradient(ORIGIN, SILVER)),
    ...drawBarleycorn(60),
    drawRing(76, createLitGradient(76, ["#FAFAF8", "#DADBDC"]), 28),
    ...[61, 91].flatMap((radius) => [
      drawRing(radius, "#8B8F97", 2.6),
      drawTicks(radius * 2, radius - 1.2, radius + 1.2, WHITE, 1.2),
    ]),
    drawDots(60, 86.5, 0.8, INK),
    drawDots(12, 86.5, 1.6, INK),
    ...drawRadialNumerals(
      ROMAN_LABELS,
      73.5,
      { font: "Cinzel-Bold", size: 20, letterSpacing: -0.6, fill: INK },
      0.75,
    ),
    drawRimShadow(95, 5, 0.35),
  ];
}

function drawMedallion(
  x: number,
  y: number,
  heading: string,
  value: string,
): SceneNode {
  return moveNodes(x, y, [
    drawDisc(42, createTurnedGradient(ORIGIN, SILVER)),
    drawSnailing(0, 40, "#5F646E26"),
    heading
      ? drawCaption(heading, -17, {
          font: "Cinzel-Bold",
          size: 13.5,
          fill: "#8E1029",
        })
      : fillPath(
          [-22, 22]
            .map((starY) => createSparklePath(createPoint(0, starY), 6))
            .join(""),
          "#8E1029",
        ),
    drawCaption(value, heading ? 7 : 0, {
      font: "Cinzel-Bold",
      size: value.length > 2 ? 22 : 34,
      fill: INK,
    }),
    drawRimShadow(40, 4),
    ...drawPearlBezel(44, 36),
  ]);
}

function drawMedallions({ orientation, date }: DialView): SceneNode[] {
  if (orientation === "square") {
    return repeatAround(
      4,
      () => [drawSphere(createPoint(0, -126), 5, PEARL, 1.4)],
      45,
    );
  }
  const { x, y } = getDialPoint(168, orientation === "wide" ? 90 : 180);
  return [
    drawMedallion(-x, -y, "", date.weekdayCode),
    drawMedallion(x, y, date.monthCode, date.dayText),
  ];
}

export const guillocheFace = defineAnalogFace({
  fallbackColours: { background: "#7C0D24", foreground: "#FAFAF8" },
  font: "Cinzel-Bold",
  framing: CENTERED_FRAMING,
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: INK,
    groundColour: "#FAFAF8",
    rimColour: "#D2A64E",
    handColour: "#8E1029",
    handLength: 86,
  },
  largeDate: { center: { x: 0, y: 36 }, hasWindow: true },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createBreguetShape(60, 7.4),
      createBreguetShape(87, 6),
      { ...BLUED_STEEL, edge: "#0F1C4D" },
    ),
  drawBackground: (view) => [
    ...drawEnamel(view.bounds, Math.hypot(view.bounds.x, view.bounds.y)),
    ...drawMedallions(view),
    ...drawDial(),
    ...drawPearlBezel(100, 84),
  ],
  drawLockDial: () => [
    drawDots(48, 97, 3.6, WHITE),
    strokePath(createDotRingPath(16, 44, 38), LOCK_FAINT, 2),
    drawTicks(12, 76, 88, WHITE, 3),
  ],
  drawWallpaper: (bounds) => [
    ...drawEnamel(bounds, 380),
    drawDisc(62, createTurnedGradient(ORIGIN, SILVER)),
    ...drawBarleycorn(58),
    ...drawPearlBezel(63, 52),
    drawSphere(ORIGIN, 8, PEARL, 2),
  ],
});
