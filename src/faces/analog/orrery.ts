/** Orrery: an hour planet and a minute planet on brass orbits, geared to the outer planets over a star chart. */
import { getDaysInMonth } from "../../core/time/calendarDate";
import { getMonthName } from "../../core/time/formatting";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  offsetPoint,
  offsetRect,
  ORIGIN,
} from "../primitives/geometry";
import { createRadialGradient } from "../primitives/gradients";
import { getHourHandDegrees, getMinuteHandDegrees } from "../primitives/hands";
import {
  createDropShadows,
  drawLightPool,
  drawLitGround,
} from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createTurnedGradient, METALS } from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillPathWithHoles,
  strokeCircle,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createCirclePath, formatPath } from "../primitives/paths";
import { drawCurvedText } from "../primitives/text";
import type { Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import type { DialHand } from "./parts/dialHands";
import {
  drawDots,
  drawNumerals,
  drawTicks,
  ROMAN_LABELS,
} from "./parts/dialMarks";
import {
  createDiscPath,
  createPolarPath,
  drawDisc,
  drawRing,
  drawSphere,
  getDialPoint,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialDate } from "./parts/dialView";
import { drawWheel } from "./parts/gears";
import { drawStars } from "./parts/grounds";
import { createHandShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";
import { drawOrbit, drawOuterPlanets } from "./parts/planets";
import { GOLD } from "./parts/watchCase";

const GILT = "#EDD08A";
const HOUR_ORBIT = 50;
const MINUTE_ORBIT = 96;
const EARTH: Metal = {
  highlight: "#C9F1FF",
  base: "#2A8FE0",
  shade: "#0A2860",
};
const MOON: Metal = { highlight: WHITE, base: "#E3E1DA", shade: "#6D6C70" };

function drawStarChart(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#12383F", "#040F14"),
    ...drawStars(bounds, GILT, 300),
    drawTicks(24, 20, 600, withAlpha(GILT, 0.12), 0.4),
    strokePath(
      createRange(12)
        .map((index) => createDiscPath(130 + index * 36))
        .join(""),
      withAlpha(GILT, 0.1),
      0.4,
    ),
  ];
}

function drawSun(): SceneNode[] {
  return [
    drawLightPool(ORIGIN, 44, "#FFB63D", 0.6),
    drawSphere(ORIGIN, 15, {
      highlight: "#FFFBD6",
      base: "#FFC93D",
      shade: "#B8560C",
    }),
  ];
}

function drawMechanism(): SceneNode[] {
  const darkBrass = { highlight: "#8C7238", base: "#5E4820", shade: "#33260F" };
  return [
    drawDisc(104, "#030B0FB0"),
    drawWheel(0, 0, 30, darkBrass, 6),
    ...repeatAround(3, () => [drawWheel(0, -38, 11, darkBrass, 3)], 60),
    ...drawOrbit(HOUR_ORBIT, 3),
    ...drawNumerals(ROMAN_LABELS, 73, {
      font: "Cinzel-Bold",
      size: 14,
      letterSpacing: -0.5,
      fill: GILT,
    }),
    fillPathWithHoles(
      createPolarPath(400, (_, index) => (index % 4 < 2 ? 107 : 104)) +
        createDiscPath(92),
      createTurnedGradient(ORIGIN, { ...METALS.brass, shade: "#8E6824" }),
      createDropShadows(3, 0.7),
    ),
    drawTicks(60, 92, 97, "#33260F", 0.7),
    drawTicks(12, 92, 102, "#33260F", 1.8),
  ];
}

/** The year as a ring of months outside the mechanism, with a red planet at today. */
function drawMonthRing(date: DialDate): SceneNode[] {
  const degrees =
    30 *
    (date.month - 1 + (date.day - 0.5) / getDaysInMonth(date.year, date.month));
  return [
    drawRing(118, "#030B0FD0", 20),
    drawTicks(12, 108, 128, GILT, 0.6),
    drawTicks(120, 125, 128, GILT, 0.4),
    ...drawOrbit(129, 2),
    ...createRange(12).flatMap((index) =>
      drawCurvedText(
        getMonthName(index + 1).toUpperCase(),
        ORIGIN,
        117,
        index * 30 + 15,
        {
          font: "Cinzel-Bold",
          size: 7.5,
          letterSpacing: 0.6,
          fill: index + 1 === date.month ? WHITE : "#BFA567",
        },
      ),
    ),
    drawSphere(
      getDialPoint(128, degrees),
      4.6,
      { highlight: "#FFC9A0", base: "#D0532B", shade: "#4F1608" },
      2,
    ),
  ];
}

/** An arm whose planet is shaded on the side away from the sun. */
function createPlanetArm(
  name: string,
  orbit: number,
  radius: number,
  degrees: number,
  colours: Metal,
): DialHand {
  const center = createPoint(0, -orbit);
  const outline =
    formatPath`M-2.2 0L-1.4 ${-orbit}H1.4L2.2 0Z` +
    createCirclePath(center, radius);
  const shading = createRadialGradient(
    offsetPoint(center, 0, radius * 0.45),
    radius * 1.6,
    [colours.highlight, [0.45, colours.base], colours.shade],
  );
  return {
    name,
    degrees,
    elevation: 3,
    shape: createHandShape(outline, orbit + radius, 15, 15),
    finish: { facets: [GOLD.highlight, GOLD.base], hubRadius: 7 },
    drawDetail: () => [
      strokeCircle(center, radius, "#030B0F", 1.6),
      fillCircle(center, radius, shading),
      ...(colours === EARTH
        ? [
            translateNodes(center, [
              fillPath(
                "M-9 -3q3 -7 7 -5q-1 4 -3 5q4 2 2 8q-5 -1 -6 -8ZM2 -6q6 -1 8 4q-2 2 -2 7q-4 1 -3 -5q-4 -1 -3 -6Z",
                "#5FC27ACC",
              ),
            ]),
          ]
        : []),
      drawDisc(
        14,
        createRadialGradient(ORIGIN, 14, [
          "#FFFBD6",
          [0.6, "#FFD24D"],
          "#E8881A",
        ]),
      ),
    ],
  };
}

export const orreryFace = defineAnalogFace({
  fallbackColours: { background: "#0A2228", foreground: GILT },
  font: "Cinzel-Bold",
  framing: { large: { x: 0, y: 0, extent: 268 } },
  seconds: {
    font: "EBGaramond-Bold",
    digitColour: GILT,
    groundColour: "#030B0F",
    rimColour: "#D2A64E",
    handColour: "#FF8E5A",
    handLength: 90,
  },
  listHands: ({ localDateTime }) => [
    createPlanetArm(
      "minute",
      MINUTE_ORBIT - 3,
      8,
      getMinuteHandDegrees(localDateTime),
      MOON,
    ),
    createPlanetArm(
      "hour",
      HOUR_ORBIT,
      12,
      getHourHandDegrees(localDateTime),
      EARTH,
    ),
  ],
  drawBackground: ({ bounds, orientation, isLarge, date }) => [
    ...drawStarChart(bounds),
    ...(orientation === "square"
      ? drawOrbit(isLarge ? 156 : 132, 2.4)
      : drawOuterPlanets(orientation === "wide" ? 90 : 180)),
    ...(isLarge ? drawMonthRing(date) : []),
    ...drawMechanism(),
    ...drawSun(),
  ],
  drawLockDial: () => [
    drawRing(HOUR_ORBIT, LOCK_MEDIUM, 2.4),
    drawRing(93, LOCK_MEDIUM, 2.4),
    drawDots(12, 93, 3.4, WHITE),
    drawDisc(15, WHITE),
  ],
  drawWallpaper: (bounds) => [
    moveNodes(0, 76, drawStarChart(offsetRect(bounds, 0, -76))),
    moveNodes(
      0,
      76,
      [...drawOuterPlanets(0), ...drawMechanism(), ...drawSun()],
      0.72,
    ),
  ],
});
