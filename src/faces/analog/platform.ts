/** Platform: a double-sided station clock on an iron bracket, under a glazed train shed. */
import { mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRect,
  insetRect,
  ORIGIN,
} from "../primitives/geometry";
import {
  createDiagonalGradient,
  createRadialGradient,
} from "../primitives/gradients";
import { createDropShadows, drawGlassReflection } from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createTurnedGradient } from "../primitives/metals";
import {
  fillPath,
  fillRect,
  ROUND_STROKE,
  strokePath,
  translateNodes,
} from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Colour, Point, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLACK_STEEL, positionHands } from "./parts/dialHands";
import {
  drawCaption,
  drawDots,
  drawRailwayTrack,
  drawTicks,
} from "./parts/dialMarks";
import {
  createDiscPath,
  createPolarPath,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  drawSphere,
  mirrorNodes,
  moveNodes,
  repeatAround,
} from "./parts/dialShapes";
import type { DialView } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { createArrowShape, createTaperShape } from "./parts/handShapes";
import { createCylinderGradient, GOLD } from "./parts/watchCase";

const INK = "#15171A";
const IRON: Metal = { highlight: "#6C8F84", base: "#203B35", shade: "#0A1613" };
const GIRDER = "#6E8C94";

function drawShed(bounds: Rect, vanishingPoint: Point): SceneNode[] {
  const drawArch = (radius: number) => {
    const depth = radius * 0.085;
    const colour = mixColours("#D9D8C4", GIRDER, Math.min(1, radius / 330));
    const lattice = createPolarPath(
      112,
      (_, index) => radius + (index % 2) * depth,
    );
    return [
      strokePath(
        createDiscPath(radius) + createDiscPath(radius + depth),
        colour,
        depth * 0.2,
      ),
      strokePath(lattice, colour, depth * 0.09),
    ];
  };
  return [
    fillRect(
      bounds,
      createRadialGradient(vanishingPoint, 420, [
        "#FFF1CF",
        [0.45, "#CFDDD8"],
        "#8FB2BF",
      ]),
    ),
    translateNodes(vanishingPoint, [
      drawTicks(72, 70, 800, withAlpha(GIRDER, 0.35), 0.6),
      drawTicks(18, 70, 800, withAlpha(GIRDER, 0.6), 1.6),
      ...[70, 96, 132, 182, 250, 345, 476].flatMap(drawArch),
    ]),
  ];
}

function drawIronwork(path: string, width: number): SceneNode[] {
  return [
    moveNodes(-0.6, -0.7, [
      strokePath(path, IRON.highlight, width, ROUND_STROKE),
    ]),
    strokePath(path, IRON.base, width, ROUND_STROKE),
  ];
}

/** An arm from the origin to a wall on the right, with a scroll over it. */
function drawBracket(wallX: number): SceneNode[] {
  const scrolls =
    "M96 -26C130 -22 150 -26 168 -36C186 -48 176 -68 160 -64C148 -60 152 -46 162 -49" +
    "M150 -26C200 -24 222 -32 240 -48C262 -70 240 -94 220 -86C202 -78 208 -56 222 -58C230 -60 229 -70 223 -70" +
    "M222 -25C270 -24 304 -32 318 -58C332 -90 300 -110 279 -96C260 -82 270 -56 289 -58C302 -60 303 -78 291 -78";
  const column = createRect(wallX, -700, 26, 1400);
  return [
    ...drawIronwork(scrolls, 4.4),
    ...drawIronwork(formatPath`M90 -18H${wallX}`, 11),
    fillRect(column, createCylinderGradient(column, IRON)),
    fillRect(
      createRect(wallX - 6, -36, 38, 36),
      createCylinderGradient(column, IRON),
      3,
    ),
    ...[120, 180, 240, 300].map((x) =>
      drawSphere(createPoint(x, -18), 2.4, GOLD),
    ),
  ];
}

function drawEnamelSign(heading: string, text: string): SceneNode[] {
  const frame = createRect(-92, 6, 184, 82);
  const style = {
    font: "Jost-Bold",
    fill: "#FFF8E8",
    letterSpacing: 1.5,
  } as const;
  return [
    ...drawIronwork("M-64 -16V10M64 -16V10", 2.6),
    fillRect(
      frame,
      createDiagonalGradient(frame, ["#A32B2B", "#681518"]),
      12,
      createDropShadows(2, 0.3),
    ),
    strokePath(createRectPath(insetRect(frame, 5), 8), "#FFF8E8", 1.6),
    drawCaption(heading, 28, {
      ...style,
      size: 17,
      letterSpacing: 3,
    }),
    drawCaption(text, 57, { ...style, size: 33 }),
    drawGlassReflection(createRectPath(frame, 12), frame, 0.2),
  ];
}

function drawHourMarks(ink: Colour): SceneNode[] {
  return repeatAround(12, (index) => [
    fillPath(
      index % 3 === 0
        ? "M-7 -82h5.5l-.6 25h-4ZM7 -82h-5.5l.6 25h4Z"
        : "M0 -83l4.6 8L0 -59l-4.6 -16Z",
      ink,
    ),
  ]);
}

function drawDrum(): SceneNode[] {
  return [
    // The rim of the far dial shows past the drum.
    moveNodes(9, 2, [drawDisc(99, IRON.shade), ...drawMoulding(97, 6, IRON)]),
    moveNodes(4, 1, [drawRing(98, GOLD.shade, 2)]),
    drawDisc(
      92,
      createRadialGradient(ORIGIN, 92, [
        "#FFFFFA",
        [0.7, "#FBF5E1"],
        "#EADFC0",
      ]),
    ),
    ...drawRailwayTrack(84, 89, INK, 0.9),
    ...drawHourMarks(INK),
    drawCaption("PLATFORM 1", -34, {
      font: "Jost-Bold",
      size: 7.5,
      letterSpacing: 1.6,
      fill: "#8E2323",
    }),
    drawRimShadow(91, 7, 0.35),
    ...drawMoulding(96, 10, IRON),
    drawRing(91, createTurnedGradient(ORIGIN, GOLD), 1.4),
    drawDots(8, 96.5, 1.7, GOLD.base, 22.5),
  ];
}

function drawBackground(view: DialView): SceneNode[] {
  const isWide = view.orientation === "wide";
  return [
    ...drawShed(
      view.bounds,
      isWide
        ? createPoint(170, 150)
        : createPoint(0, view.orientation === "tall" ? 310 : 130),
    ),
    ...(isWide
      ? drawBracket(332)
      : [
          ...drawIronwork("M0 -90V-400", 12),
          ...mirrorNodes(
            drawIronwork(
              "M7 -150C10 -112 50 -116 74 -106C96 -96 92 -76 82 -79C76 -82 80 -90 84 -88",
              4,
            ),
          ),
        ]),
    ...(view.orientation === "tall"
      ? drawIronwork("M-64 60V150M64 60V150", 2.6)
      : []),
    ...positionCompanion(
      view,
      () =>
        drawEnamelSign(
          view.date.weekdayName.toUpperCase(),
          view.date.dayAndMonthCode,
        ),
      220,
      150,
    ),
    ...drawDrum(),
  ];
}

export const platformFace = defineAnalogFace({
  fallbackColours: { background: "#FBF5E1", foreground: INK },
  font: "Jost-Bold",
  framing: { tallCenterY: 60 },
  seconds: {
    font: "Jost-Bold",
    digitColour: "#FFF8E8",
    groundColour: "#8E2323",
    rimColour: "#1F3A31",
    handColour: "#A32B2B",
    handLength: 84,
  },
  largeDate: { center: { x: 0, y: 36 }, hasWindow: true },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createArrowShape(56, 9),
      createTaperShape(84, 4.6, 24),
      { ...BLACK_STEEL, hubRadius: 7 },
    ),
  drawBackground,
  drawLockDial: () => [drawRing(95, WHITE, 9), ...drawHourMarks(WHITE)],
  drawWallpaper: (bounds) => [
    ...drawShed(bounds, createPoint(0, 110)),
    moveNodes(
      -186,
      10,
      [
        ...drawBracket(332),
        moveNodes(214, 0, drawEnamelSign("PLATFORM", "No. 1")),
      ],
      0.82,
    ),
  ],
});
