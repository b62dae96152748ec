/** Sunray: a radially brushed blue dial that fills the frame, with faceted batons along its edge. */
import { WHITE } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  insetRect,
  ORIGIN,
  toRadians,
} from "../primitives/geometry";
import { createConicGradient } from "../primitives/gradients";
import { createDropShadows } from "../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
  METALS,
} from "../primitives/metals";
import {
  fillCircle,
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import {
  createArcPath,
  createLinePath,
  createRectPath,
  formatPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawLabel } from "../primitives/text";
import type { Point, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { POLISHED_STEEL, positionHands } from "./parts/dialHands";
import { drawCaption, drawTicks } from "./parts/dialMarks";
import {
  drawAperture,
  drawDisc,
  getDialPoint,
  turnNodes,
} from "./parts/dialShapes";
import type { DialDate, DialView } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { createDauphineShape } from "./parts/handShapes";
import { LOCK_FAINT } from "./parts/lockLayout";

function drawBrushing(bounds: Rect): SceneNode[] {
  const random = createRandom(9);
  const createRays = () =>
    createRange(260)
      .map(() => {
        const degrees = random(0, 360);
        return createLinePath(
          getDialPoint(random(2, 40), degrees),
          getDialPoint(520, degrees),
        );
      })
      .join("");
  return [
    fillRect(
      bounds,
      createConicGradient(
        ORIGIN,
        [
          [0, "#4A93EA"],
          [0.07, "#1A53AE"],
          [0.2, "#071C4C"],
          [0.32, "#081F52"],
          [0.43, "#174AA0"],
          [0.5, "#3479D4"],
          [0.58, "#14408F"],
          [0.72, "#05153C"],
          [0.82, "#0A2560"],
          [0.93, "#1C58B4"],
          [1, "#4A93EA"],
        ],
        -38,
      ),
    ),
    strokePath(createRays(), "#BFDDFF1C", 0.4),
    strokePath(createRays(), "#00081F30", 0.45),
  ];
}

/** A baton that is lit according to the angle it points at. */
function drawBaton(
  outerRadius: number,
  length: number,
  degrees: number,
  x = 0,
): SceneNode {
  const isLeftLit = Math.sin(toRadians(degrees + 135)) > 0;
  const [left, right] = isLeftLit ? [WHITE, "#7D8CA3"] : ["#7D8CA3", WHITE];
  const top = -outerRadius;
  const shadowOffset = getDialPoint(1.8, 150 - degrees);
  const outline = createRectPath(createRect(x - 3.4, top, 6.8, length));
  return turnNodes(degrees, [
    translateNodes(shadowOffset, [
      strokePath(outline, "#00061A30", 2, ROUND_STROKE),
      fillPath(outline, "#00061A88"),
    ]),
    fillPath(outline, "#C3CDDB"),
    fillPath(formatPath`M${x - 3.4} ${top}l3.4 3v${length - 6}l-3.4 3Z`, left),
    fillPath(formatPath`M${x + 3.4} ${top}l-3.4 3v${length - 6}l3.4 3Z`, right),
  ]);
}

/** The distance from the centre to a superellipse that fits `frame`. */
function getEdgeRadius(frame: Rect, degrees: number): number {
  const { x, y } = getDialPoint(1, degrees);
  return (Math.abs(x / frame.x) ** 6 + Math.abs(y / frame.y) ** 6) ** (-1 / 6);
}

function drawScale(frame: Rect): SceneNode[] {
  const minuteTicks = createRange(60).map((minute) => {
    const radius = getEdgeRadius(frame, minute * 6);
    return createLinePath(
      getDialPoint(radius, minute * 6),
      getDialPoint(radius * 0.955, minute * 6),
    );
  });
  return [
    strokePath(minuteTicks.join(""), "#DCE8FA", 0.9),
    ...createRange(12).flatMap((hour) => {
      const radius = getEdgeRadius(frame, hour * 30) * 0.925;
      return (hour === 0 ? [-4.4, 4.4] : [0]).map((x) =>
        drawBaton(radius, radius * 0.27, hour * 30, x),
      );
    }),
  ];
}

function drawDateWindow(
  text: string,
  center: Point,
  width: number,
): SceneNode[] {
  const frame = createCenteredRect(center, width, 21);
  return [
    fillRect(
      insetRect(frame, -2),
      createPolishedGradient(frame, METALS.chrome),
      2,
      createDropShadows(1.2, 0.6),
    ),
    ...drawAperture(frame, "#F8F8F5", 1),
    drawLabel(text, center, {
      font: "Jost-Medium",
      size: 15,
      letterSpacing: 0.4,
      fill: "#0B1B3E",
    }),
  ];
}

/** The initials of the week along a sunk arc, with today's on a polished stud. */
function drawWeekdayArc({ weekday }: DialDate): SceneNode[] {
  return [
    strokePath(
      createArcPath(ORIGIN, 54, 132, 228),
      "#9DBBE8",
      17,
      ROUND_STROKE,
    ),
    strokePath(
      createArcPath(ORIGIN, 54, 132, 228),
      "#06163D",
      15.6,
      ROUND_STROKE,
    ),
    ...[..."MTWTFSS"].flatMap((initial, index) => {
      const center = getDialPoint(54, 228 - index * 16);
      const isToday = index + 1 === weekday;
      return [
        ...(isToday ? [fillCircle(center, 6.6, "#F8F8F5")] : []),
        drawLabel(initial, center, {
          font: "Jost-Medium",
          size: 8.5,
          fill: isToday ? "#0B1B3E" : "#DCE8FA",
        }),
      ];
    }),
  ];
}

function drawBackground({
  bounds,
  orientation,
  isLarge,
  date,
}: DialView): SceneNode[] {
  const axisDegrees = orientation === "wide" ? 90 : 180;
  return [
    ...drawBrushing(bounds),
    ...drawScale(insetRect(bounds, 9)),
    drawCaption("MANTEL", -42, {
      font: "Jost-Medium",
      size: 9.5,
      letterSpacing: 3,
      fill: WHITE,
    }),
    ...(isLarge ? drawWeekdayArc(date) : []),
    ...(orientation === "square"
      ? drawDateWindow(date.dayText, createPoint(51, 0), 24)
      : [
          ...drawDateWindow(
            date.weekdayCode,
            getDialPoint(-116, axisDegrees),
            50,
          ),
          ...drawDateWindow(
            date.dayAndMonthCode,
            getDialPoint(116, axisDegrees),
            60,
          ),
        ]),
  ];
}

export const sunrayFace = defineAnalogFace({
  fallbackColours: { background: "#123B86", foreground: WHITE },
  font: "Jost-Medium",
  framing: CENTERED_FRAMING,
  seconds: {
    font: "Jost-Medium",
    digitColour: WHITE,
    groundColour: "#06163D",
    rimColour: "#B4BBC3",
    registerCenters: {
      small: { x: 83, y: 83 },
      large: { x: 84, y: 84 },
      wide: { x: 116, y: 36 },
      tall: { x: 0, y: 146 },
    },
    handColour: "#F3F6FA",
    handLength: 98,
  },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createDauphineShape(64, 7.6),
      createDauphineShape(96, 6.4),
      POLISHED_STEEL,
    ),
  drawBackground,
  drawLockDial: () => [
    drawTicks(60, 22, 68, LOCK_FAINT, 1.6),
    drawTicks(12, 74, 101, WHITE, 7, 12),
    strokePath("M-6 -101v27M6 -101v27", WHITE, 7),
  ],
  drawWallpaper: (bounds) => [
    ...drawBrushing(bounds),
    ...createRange(12).map((hour) => drawBaton(96, 34, hour * 30)),
    drawDisc(
      5,
      createTurnedGradient(ORIGIN, METALS.chrome),
      createDropShadows(1.5),
    ),
  ],
});
