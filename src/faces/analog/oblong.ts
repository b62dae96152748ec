/** Oblong: a rectangular dress dial with radiating numerals, in a stepped case that takes the frame's shape. */
import { BLACK, mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  clamp,
  createCenteredRect,
  createPoint,
  createRange,
  getRight,
  insetRect,
  ORIGIN,
  toRadians,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import {
  createDropShadows,
  drawBevel,
  drawGlassReflection,
  drawInnerShadow,
} from "../primitives/lighting";
import type { Metal } from "../primitives/metals";
import { createPolishedGradient } from "../primitives/metals";
import {
  clipNodes,
  fillPath,
  fillRect,
  groupNodes,
  strokePath,
} from "../primitives/nodes";
import {
  createLinePath,
  createPolygonPath,
  createRectPath,
} from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawText } from "../primitives/text";
import type { Colour, Point, Rect, SceneNode, Size } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLUED_STEEL, positionHands } from "./parts/dialHands";
import { drawCaption, drawTicks, HOUR_LABELS } from "./parts/dialMarks";
import {
  drawAperture,
  getDialPoint,
  moveNodes,
  turnNodes,
} from "./parts/dialShapes";
import type { DialView, Orientation } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { drawFalloff } from "./parts/grounds";
import { createSwordShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";
import { drawCrown } from "./parts/watchCase";

const INK = "#201618";
const ROSE_GOLD: Metal = {
  highlight: "#FFE8D6",
  base: "#DBA07C",
  shade: "#7E4A30",
};
const DIAL_SIZES: Record<Orientation, Size> = {
  square: { width: 152, height: 188 },
  wide: { width: 340, height: 184 },
  tall: { width: 152, height: 300 },
};

/** Where the ray at `degrees` meets the edge of `frame`, which is centred on the origin. */
function getEdgePoint(frame: Rect, degrees: number): Point {
  const { x, y } = getDialPoint(1, degrees);
  return getDialPoint(
    1 / Math.max(Math.abs(x / frame.x), Math.abs(y / frame.y)),
    degrees,
  );
}

function createRaysPath(inner: Rect, outer: Rect, count: number): string {
  return createRange(count)
    .map((index) =>
      createLinePath(
        getEdgePoint(inner, (index * 360) / count),
        getEdgePoint(outer, (index * 360) / count),
      ),
    )
    .join("");
}

/** Straw marquetry, laid in a sunburst. */
function drawMarquetry(bounds: Rect): SceneNode[] {
  const random = createRandom(3);
  const straws = createRange(120).map((index) => {
    const sheen = Math.cos(toRadians(index * 6 + 90)) * 0.3 + random(0.25, 0.7);
    return fillPath(
      createPolygonPath([
        ORIGIN,
        getDialPoint(700, index * 3),
        getDialPoint(700, index * 3 + 2.85),
      ]),
      mixColours("#250B26", "#843C78", sheen),
    );
  });
  return [fillRect(bounds, "#1C0A1C"), ...straws, drawFalloff(bounds, 0.4)];
}

function drawCase(dial: Rect): SceneNode[] {
  const drawStep = (frame: Rect, radius: number) => [
    fillRect(
      frame,
      createPolishedGradient(frame, ROSE_GOLD),
      radius,
      createDropShadows(2.4, 0.5),
    ),
    drawBevel(createRectPath(frame, radius), frame, 1, 0.6),
  ];
  return [
    moveNodes(getRight(dial) + 22, 0, [
      turnNodes(90, drawCrown(0, 22, 9, ROSE_GOLD)),
    ]),
    ...drawStep(insetRect(dial, -23, 28), 3),
    ...drawStep(insetRect(dial, -16, 10), 3),
    ...drawStep(insetRect(dial, -9), 8),
    fillRect(insetRect(dial, -2), INK, 4),
    fillRect(dial, createDiagonalGradient(dial, ["#FFFCF3", "#EDE2CE"]), 3),
    clipNodes(createRectPath(dial), [drawTicks(120, 6, 220, "#8C6A4420", 0.6)]),
    drawInnerShadow(createRectPath(dial, 3), dial, 3, withAlpha(BLACK, 0.35)),
  ];
}

function drawTrack(
  outer: Rect,
  width: number,
  ink: Colour,
  lineWidth: number,
): SceneNode[] {
  const inner = insetRect(outer, width);
  return [
    strokePath(
      createRectPath(outer) +
        createRectPath(inner) +
        createRaysPath(inner, outer, 60),
      ink,
      lineWidth,
    ),
    strokePath(createRaysPath(inner, outer, 12), ink, lineWidth * 3.6),
  ];
}

/** Numerals that grow taller towards the corners, on rays from the centre. */
function drawRadiatingNumerals(dial: Rect): SceneNode[] {
  const inner = createCenteredRect(ORIGIN, 22, 30);
  return [
    strokePath(
      createRaysPath(inner, insetRect(dial, 40, 52), 12),
      ROSE_GOLD.base,
      0.8,
    ),
    strokePath(createRectPath(insetRect(dial, 40, 52)), ROSE_GOLD.base, 0.8),
    ...HOUR_LABELS.map((label, hour) => {
      const center = getEdgePoint(insetRect(dial, 25, 31), hour * 30);
      const isOnEnd = Math.abs(center.y) > dial.height / 2 - 32;
      const lean = isOnEnd ? clamp(center.x / center.y, -1, 1) * 0.3 : 0;
      return groupNodes(
        [
          drawCaption(label, 0, {
            font: "Oswald-Light",
            size: 23,
            fill: INK,
            stroke: { paint: INK, width: 0.4 },
          }),
        ],
        {
          transform: [1, 0, lean, isOnEnd ? 1.5 : 1, center.x, center.y],
        },
      );
    }),
  ];
}

function drawCalendarWindow(center: Point, text: string): SceneNode[] {
  const frame = createCenteredRect(center, 52, 24);
  return [
    fillRect(insetRect(frame, -2), ROSE_GOLD.base, 2),
    ...drawAperture(frame, "#45193F"),
    drawText(text, insetRect(frame, 3), {
      font: "Jost-Medium",
      size: 15,
      letterSpacing: 0.5,
      fill: "#FFE8D6",
    }),
  ];
}

function drawBackground({ bounds, orientation, date }: DialView): SceneNode[] {
  const dial = createCenteredRect(
    ORIGIN,
    DIAL_SIZES[orientation].width,
    DIAL_SIZES[orientation].height,
  );
  const windowCenter =
    orientation === "wide" ? createPoint(90, 0) : createPoint(0, 80);
  return [
    ...drawMarquetry(bounds),
    ...drawCase(dial),
    ...drawTrack(insetRect(dial, 5), 5, INK, 0.5),
    ...drawRadiatingNumerals(dial),
    ...(orientation === "square"
      ? []
      : [
          ...drawCalendarWindow(
            createPoint(-windowCenter.x, -windowCenter.y),
            date.weekdayCode,
          ),
          ...drawCalendarWindow(windowCenter, date.dayAndMonthCode),
        ]),
    drawGlassReflection(createRectPath(dial), dial, 0.14),
  ];
}

export const oblongFace = defineAnalogFace({
  fallbackColours: { background: "#F6EEDD", foreground: INK },
  font: "Oswald-Medium",
  framing: { ...CENTERED_FRAMING, extent: 216 },
  seconds: {
    font: "Jost-Medium",
    digitColour: "#6A2360",
    groundColour: "#F5EDDE",
    rimColour: "#D9A184",
    registerCenters: {
      wide: { x: 134, y: 34 },
      tall: { x: 0, y: 182 },
      small: { x: 85, y: 85 },
    },
    handColour: "#9A3A8A",
    handLength: 64,
  },
  largeDate: { center: { x: 0, y: 29 } },
  listHands: ({ localDateTime }) =>
    positionHands(
      localDateTime,
      createSwordShape(47, 5.6),
      createSwordShape(70, 4.2),
      BLUED_STEEL,
    ),
  drawBackground,
  drawLockDial: () => [
    strokePath(
      createRectPath(createCenteredRect(ORIGIN, 128, 156), 5),
      WHITE,
      5,
    ),
    strokePath("M-73 -56V56M73 -56V56M-82 -34V34M82 -34V34", LOCK_MEDIUM, 4),
    strokePath(
      createRaysPath(
        createCenteredRect(ORIGIN, 88, 112),
        createCenteredRect(ORIGIN, 116, 144),
        12,
      ),
      WHITE,
      3,
    ),
  ],
  drawWallpaper: (bounds) => [
    ...drawMarquetry(bounds),
    ...[3, 2, 1, 0].flatMap((step) => {
      const frame = createCenteredRect(ORIGIN, 44 + step * 30, 190 - step * 40);
      return [
        fillRect(
          frame,
          createPolishedGradient(frame, ROSE_GOLD),
          2,
          createDropShadows(3, 0.6),
        ),
        fillRect(insetRect(frame, 3), step % 2 ? "#F6EEDD" : "#2A0E2A"),
      ];
    }),
    strokePath("M0 -84V84M-8 -64V64M8 -64V64", ROSE_GOLD.base, 1),
  ],
});
