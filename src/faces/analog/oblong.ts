/** Oblong: a rectangular dress dial with radiating numerals, in a stepped case that takes the frame's shape. */
import { BLACK, mixColours, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  getRight,
  insetRect,
  ORIGIN,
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
  fillRect,
  groupNodes,
  strokePath,
} from "../primitives/nodes";
import { createLinePath, createRectPath } from "../primitives/paths";
import { createRandom } from "../primitives/random";
import { drawText } from "../primitives/text";
import type { Colour, Point, Rect, SceneNode, Size } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLUED_STEEL, placeHands } from "./parts/dialHands";
import { drawCaption, drawTicks, HOUR_LABELS } from "./parts/dialMarks";
import {
  drawAperture,
  getDialPoint,
  moveNodes,
  turnNodes,
} from "./parts/dialShapes";
import type { DialView, Orientation } from "./parts/dialView";
import { CENTERED_FRAMING } from "./parts/dialView";
import { drawFalloff, listGridCells } from "./parts/grounds";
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
  square: { width: 146, height: 184 },
  wide: { width: 340, height: 184 },
  tall: { width: 146, height: 300 },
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

function drawAlligator(bounds: Rect): SceneNode[] {
  const random = createRandom(3);
  return [
    fillRect(bounds, "#1C0A1C"),
    ...listGridCells(insetRect(bounds, -20, 0), 27, 17).map(({ x, y, row }) => {
      const scale = createRect(
        x + Math.sin(row * 2.4) * 9,
        y + random(-0.6, 0.6),
        random(25, 26.4),
        random(15, 16.2),
      );
      return fillRect(
        scale,
        createDiagonalGradient(scale, [
          mixColours("#5C2A58", "#753A6C", random()),
          "#3A1638",
        ]),
        random(3, 6),
      );
    }),
    drawFalloff(bounds, 0.55),
  ];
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

/** Upright numerals that lean and stretch along the ray of their hour. */
function drawRadiatingNumerals(dial: Rect): SceneNode[] {
  return HOUR_LABELS.map((label, hour) => {
    const { x, y } = getEdgePoint(insetRect(dial, 25, 30), hour * 30);
    const isBesideTwelveOrSix = [1, 5, 7, 11].includes(hour);
    const lean =
      hour % 3 === 0
        ? 0
        : Math.sign(x * y) * (isBesideTwelveOrSix ? 0.36 : 0.2);
    const stretch = isBesideTwelveOrSix || hour % 6 === 0 ? 1.34 : 1;
    return groupNodes(
      [
        drawCaption(label, 0, {
          font: "BodoniModa-ExtraBold",
          size: 27,
          letterSpacing: -1.5,
          fill: INK,
        }),
      ],
      {
        transform: [0.74, 0, lean * stretch, stretch, x, y],
      },
    );
  });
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
    orientation === "wide" ? createPoint(90, 0) : createPoint(0, 58);
  return [
    ...drawAlligator(bounds),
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
          ...drawCalendarWindow(
            windowCenter,
            `${date.dayText} ${date.monthCode}`,
          ),
        ]),
    drawGlassReflection(createRectPath(dial), dial, 0.14),
  ];
}

export const oblongFace = defineAnalogFace({
  fallbackColours: { background: "#F6EEDD", foreground: INK },
  font: "BodoniModa-Medium",
  framing: { ...CENTERED_FRAMING, extent: 216 },
  seconds: {
    center: { x: 0, y: 29 },
    font: "Jost-Medium",
    digitColour: "#6A2360",
    handColour: "#9A3A8A",
    handLength: 64,
  },
  listHands: ({ localDateTime }) =>
    placeHands(
      localDateTime,
      createSwordShape(44, 4.6),
      createSwordShape(65, 3.6),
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
  drawWallpaper: (bounds) => {
    const dial = createCenteredRect(ORIGIN, 110, 170);
    return [
      ...drawAlligator(bounds),
      ...drawCase(dial),
      ...[5, 24, 43].flatMap((inset) =>
        drawTrack(insetRect(dial, inset), 4, ROSE_GOLD.shade, 0.4),
      ),
    ];
  },
});
