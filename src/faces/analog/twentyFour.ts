/** Twenty-Four: one turn a day, noon at the top, on a horizon that parts the day from the night. */
import { SYNODIC_MONTH_DAYS } from "../../core/astronomy/moon";
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import { createRadialGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import { getNoonMoonAgeDays } from "../primitives/moon";
import {
  clipNodes,
  fillCircle,
  fillPath,
  translateNodes,
} from "../primitives/nodes";
import { createSectorPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import type { Colour, Paint, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { positionHands } from "./parts/dialHands";
import { drawCaption, drawNumerals, drawTicks } from "./parts/dialMarks";
import {
  createDiscPath,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  getDialPoint,
  moveNodes,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { drawStars } from "./parts/grounds";
import { createArrowShape, createTaperShape } from "./parts/handShapes";
import { drawAppliedSun, drawHeavens, drawHorizon } from "./parts/horizon";
import { LOCK_FAINT } from "./parts/lockLayout";
import { drawMoon } from "./parts/lunarSurface";
import { GOLD } from "./parts/watchCase";

const NIGHT = "#101A40";
const DAY = "#FFF6DF";
const AMBER = "#FF8A1E";

/** The centres of the sun, the moon and the date around the dial. */
const SKY_LAYOUTS = {
  large: {
    sun: { x: -108, y: -112 },
    moon: { x: 108, y: 114 },
    caption: { x: -92, y: 112 },
  },
  wide: {
    sun: { x: -170, y: -76 },
    moon: { x: 172, y: 76 },
    caption: { x: -170, y: 62 },
  },
  tall: {
    sun: { x: -50, y: -164 },
    moon: { x: 52, y: 168 },
    caption: { x: -42, y: 156 },
  },
};

function drawSky({ orientation, isLarge, date }: DialView): SceneNode[] {
  if (orientation === "square" && !isLarge) {
    return [];
  }
  const { sun, moon, caption } =
    SKY_LAYOUTS[orientation === "square" ? "large" : orientation];
  const style = {
    font: "Jost-Medium",
    size: 13.5,
    letterSpacing: 2,
    fill: "#F3D58A",
  } as const;
  return [
    ...drawHeavens(sun, moon, getNoonMoonAgeDays(date)),
    translateNodes(
      caption,
      [
        drawCaption(date.weekdayName.toUpperCase(), 0, style),
        drawCaption(date.dayAndMonthCode, 23, {
          ...style,
          font: "Jost-Light",
          size: 27,
          fill: DAY,
        }),
      ],
      isLarge ? 0.7 : 1,
    ),
  ];
}

function drawHourScale(): SceneNode[] {
  return createRange(24).flatMap((index) => {
    const isDay = index <= 6 || index >= 18;
    const isOnHorizon = index === 6 || index === 18;
    const fill = isDay ? NIGHT : DAY;
    const center = getDialPoint(index % 2 ? 76 : 74, index * 15);
    return [
      ...(isOnHorizon ? [fillCircle(center, 10.5, "#F3D58A")] : []),
      drawLabel(String((index + 12) % 24 || 24), center, {
        font: "Jost-Medium",
        size: index % 2 ? 8 : 15.5,
        fill,
      }),
    ];
  });
}

function drawDial(): SceneNode[] {
  const drawHalf = (fromDegrees: number, paint: Paint, ink: Colour) =>
    clipNodes(
      createSectorPath(ORIGIN, 0, 100, fromDegrees, fromDegrees + 180),
      [
        drawDisc(100, paint),
        drawTicks(60, 91, 96, ink, 0.7),
        drawTicks(12, 88, 96, ink, 2),
        drawTicks(96, 58, 61, ink, 0.4),
        drawTicks(24, 56, 63, ink, 1),
      ],
    );
  return [
    drawDisc(104, NIGHT, createDropShadows(5, 0.55)),
    drawHalf(
      -90,
      createRadialGradient(createPoint(0, -30), 100, [DAY, "#F6E2B4"]),
      NIGHT,
    ),
    drawHalf(
      90,
      createRadialGradient(createPoint(0, 30), 100, ["#1F2F6E", NIGHT]),
      DAY,
    ),
    clipNodes(
      createDiscPath(54),
      drawStars(createRect(-54, 2, 108, 52), DAY, 50),
    ),
    moveNodes(0, -33, drawAppliedSun(9)),
    ...drawHourScale(),
    drawRimShadow(99, 5, 0.35),
    ...drawMoulding(101.5, 6, GOLD),
  ];
}

function drawBackground(view: DialView): SceneNode[] {
  return [
    ...drawHorizon(view.bounds),
    ...drawSky(view),
    ...drawDial(),
    moveNodes(0, 33, drawMoon(13, getNoonMoonAgeDays(view.date))),
  ];
}

export const twentyFourFace = defineAnalogFace({
  fallbackColours: { background: NIGHT, foreground: DAY },
  font: "Jost-Medium",
  framing: { ...CENTERED_FRAMING, large: { x: 0, y: 0, extent: 290 } },
  seconds: {
    font: "Jost-Medium",
    digitColour: DAY,
    groundColour: "#1F2F6E",
    rimColour: "#D2A64E",
    registerCenters: { large: { x: 0, y: 125 } },
    handColour: "#D8392B",
    handLength: 92,
  },
  listHands: ({ localDateTime }) => {
    const [hour, minute] = positionHands(
      localDateTime,
      createArrowShape(64, 10),
      createTaperShape(92, 3, 16),
      { facets: [WHITE, WHITE], edge: NIGHT, edgeWidth: 2.6, pin: NIGHT },
    );
    const degrees =
      ((localDateTime.hour + 12) % 24) * 15 + localDateTime.minute / 4;
    return [
      {
        ...hour,
        degrees,
        finish: { ...hour.finish, facets: [AMBER, "#E5620C"], edgeWidth: 1.6 },
      },
      minute,
    ];
  },
  drawBackground,
  drawLockDial: () => [
    fillPath(createSectorPath(ORIGIN, 0, 101, -90, 90), LOCK_FAINT),
    drawTicks(24, 91, 101, WHITE, 2.6),
    ...drawNumerals(["12", "18", "24", "6"], 69, {
      font: "Jost-Medium",
      size: 29,
      fill: WHITE,
    }),
  ],
  drawWallpaper: (bounds) => [
    ...drawHorizon(bounds),
    ...drawHeavens(
      createPoint(-46, -104),
      createPoint(44, 96),
      SYNODIC_MONTH_DAYS / 2,
    ),
  ],
});
