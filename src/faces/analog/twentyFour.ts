/** Twenty-Four: one turn a day, noon at the top, on a horizon that parts the day from the night. */
import { WHITE } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  getRight,
  ORIGIN,
} from "../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../primitives/gradients";
import { createDropShadows, drawLightPool } from "../primitives/lighting";
import { createTurnedGradient } from "../primitives/metals";
import { createMoonPhasePath } from "../primitives/moon";
import {
  clipNodes,
  fillCircle,
  fillPath,
  fillRect,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createPolygonPath,
  createSectorPath,
  formatPath,
} from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import type { Colour, Paint, Point, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { placeHands } from "./parts/dialHands";
import {
  drawCaption,
  drawNumerals,
  drawSnailing,
  drawTicks,
} from "./parts/dialMarks";
import {
  createDiscPath,
  createLitGradient,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  getDialPoint,
  moveNodes,
  repeatAround,
  turnNodes,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { drawStars, getBand, listSteps } from "./parts/grounds";
import { createArrowShape, createTaperShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";
import { GOLD } from "./parts/watchCase";

const NIGHT = "#101A40";
const DAY = "#FFF6DF";
const AMBER = "#FF8A1E";

function createRidgePath(bounds: Rect, height: number, seed: number): string {
  const points = listSteps(bounds.x, getRight(bounds), 6).map((x) =>
    createPoint(
      x,
      -height *
        (0.55 +
          0.3 * Math.sin(x / 31 + seed) +
          0.15 * Math.abs(Math.sin(x / 13 + seed * 3))),
    ),
  );
  return createPolygonPath([
    createPoint(bounds.x - 6, 0),
    ...points,
    createPoint(getRight(bounds) + 6, 0),
  ]);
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

function drawHorizon(bounds: Rect): SceneNode[] {
  const day = getBand(bounds, bounds.y, 0);
  const night = getBand(bounds, 0);
  const drawRidges = (colours: Colour[]) =>
    colours.map((colour, index) =>
      fillPath(createRidgePath(bounds, 40 - index * 13, index * 2.2), colour),
    );
  return [
    fillRect(
      bounds,
      createVerticalGradient(day, ["#58ABE0", [0.6, "#BFE2EE"], "#FFE2A8"]),
    ),
    ...drawRidges(["#8FB4CE", "#5E93A8", "#3C7480"]),
    fillRect(
      night,
      createVerticalGradient(night, ["#4B3A82", [0.4, "#1A2358"], "#070B24"]),
    ),
    ...drawStars(night, "#DDE6FF", 260),
    translateNodes(
      ORIGIN,
      drawRidges(["#23266A", "#171C52", "#0D1236"]),
      1,
      -1,
    ),
    strokePath(formatPath`M${bounds.x} 0h${bounds.width}`, "#F3D58A", 1),
  ];
}

/** An applied gold sun, with straight and flaming rays. */
function drawSun(radius: number): SceneNode[] {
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

function drawCrescent(radius: number): SceneNode[] {
  return [
    drawDisc(radius, "#C9D4FF1C"),
    drawRing(radius, "#C9D4FF44", 0.4),
    turnNodes(24, [
      fillPath(
        createMoonPhasePath(ORIGIN, radius, 5.4),
        createLitGradient(radius, [WHITE, "#B9C0D6"]),
      ),
    ]),
  ];
}

function drawHeavens(sun: Point, moon: Point): SceneNode[] {
  return [
    drawLightPool(sun, 70, "#FFF6C8", 0.9),
    translateNodes(sun, drawSun(17)),
    drawCloud(-sun.x - 14, sun.y + 2, 1),
    drawCloud(-sun.x + 28, sun.y - 22, 0.55),
    drawLightPool(moon, 54, "#9FB0FF", 0.3),
    translateNodes(moon, drawCrescent(21)),
  ];
}

function drawDateCaptions({ orientation, date }: DialView): SceneNode[] {
  const center =
    orientation === "wide" ? createPoint(-170, 58) : createPoint(-46, 152);
  const style = {
    font: "Jost-Medium",
    size: 14,
    letterSpacing: 2,
    fill: "#F3D58A",
  } as const;
  return orientation === "square"
    ? []
    : [
        translateNodes(center, [
          drawCaption(date.weekdayName.toUpperCase(), 0, style),
          drawCaption(`${date.dayText} ${date.monthCode}`, 24, {
            ...style,
            font: "Jost-Light",
            size: 27,
            fill: DAY,
          }),
        ]),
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
    moveNodes(0, -33, drawSun(9)),
    ...drawHourScale(),
    drawRimShadow(99, 5, 0.35),
    ...drawMoulding(101.5, 6, GOLD),
  ];
}

function drawBackground(view: DialView): SceneNode[] {
  const { bounds, orientation, hasSecondsDigits } = view;
  const heavens = {
    square: () => [],
    wide: () => drawHeavens(createPoint(-170, -68), createPoint(168, 68)),
    tall: () => drawHeavens(createPoint(-50, -164), createPoint(44, 168)),
  }[orientation];
  return [
    ...drawHorizon(bounds),
    ...heavens(),
    ...drawDateCaptions(view),
    ...drawDial(),
    ...(hasSecondsDigits ? [] : [moveNodes(-3, 33, drawCrescent(12))]),
  ];
}

export const twentyFourFace = defineAnalogFace({
  fallbackColours: { background: NIGHT, foreground: DAY },
  font: "Jost-Medium",
  framing: CENTERED_FRAMING,
  seconds: {
    center: { x: 0, y: 33 },
    font: "Jost-Medium",
    digitColour: DAY,
    groundColour: "#1F2F6E",
    handColour: "#D8392B",
    handLength: 92,
  },
  listHands: ({ localDateTime }) => {
    const [hour, minute] = placeHands(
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
    ...drawHeavens(createPoint(-46, -84), createPoint(44, 84)),
  ],
});
