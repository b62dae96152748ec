/** Hairline: fine ticks and hands beside the date, for the lock screen. */
import { defineFace } from "../defineFace";
import type { FaceInput } from "../FaceInput";
import { WHITE, withAlpha } from "../primitives/colours";
import {
  createPoint,
  createRange,
  createRect,
  ORIGIN,
} from "../primitives/geometry";
import type { Hand } from "../primitives/hands";
import {
  createHandLayers,
  getHourHandDegrees,
  getMinuteHandDegrees,
} from "../primitives/hands";
import { drawLightPool, drawLitGround } from "../primitives/lighting";
import { ROUND_STROKE, strokePath } from "../primitives/nodes";
import { formatPath } from "../primitives/paths";
import { drawLabel } from "../primitives/text";
import type { Composition, Rect, SceneNode, Size } from "../scene";
import { composeAnalogWallpaper } from "./parts/defineAnalogFace";
import { drawTicks } from "./parts/dialMarks";
import { drawRing, moveNodes } from "./parts/dialShapes";
import { createDialStage } from "./parts/dialStage";
import type { DialDate } from "./parts/dialView";
import { createDialDate, getOrientation } from "./parts/dialView";
import { LOCK_MEDIUM } from "./parts/lockLayout";

function drawTickRing(): SceneNode[] {
  return [
    drawTicks(60, 94, 101, LOCK_MEDIUM, 1.6, 5),
    drawTicks(12, 80, 101, WHITE, 2.4),
  ];
}

function createLineHand(length: number, width: number): Hand {
  return {
    bounds: createRect(-9, -length - 3, 18, length + 12),
    draw: () => [
      strokePath(formatPath`M0 -7V${-length}`, WHITE, width, ROUND_STROKE),
      drawRing(6, WHITE, 2.4),
    ],
  };
}

function drawDate(date: DialDate): SceneNode[] {
  const style = {
    font: "Inter-Regular",
    size: 29,
    letterSpacing: 2,
    align: "left",
    fill: WHITE,
  } as const;
  return [
    strokePath("M122 -66V66", LOCK_MEDIUM, 1.6),
    drawLabel(date.dayText, createPoint(198, 0), {
      font: "Inter-ExtraLight",
      size: 100,
      letterSpacing: -4,
      fill: WHITE,
    }),
    drawLabel(date.weekdayCode, createPoint(272, -24), style),
    drawLabel(date.monthCode, createPoint(272, 24), style),
  ];
}

function composeLock(
  { localDateTime, locale }: FaceInput,
  size: Size,
): Composition {
  const isWide = getOrientation(size) === "wide";
  const stage = createDialStage(
    size,
    createRect(-104, -104, isWide ? 472 : 208, 208),
  );
  const { year, month, day } = localDateTime;
  return {
    layers: [
      stage.createLayer(`dial-${year}-${month}-${day}`, stage.frame, () => [
        ...drawTickRing(),
        ...(isWide ? drawDate(createDialDate(localDateTime, locale)) : []),
      ]),
      ...createHandLayers(
        stage,
        "hour",
        createLineHand(52, 4.4),
        ORIGIN,
        getHourHandDegrees(localDateTime),
      ),
      ...createHandLayers(
        stage,
        "minute",
        createLineHand(86, 3),
        ORIGIN,
        getMinuteHandDegrees(localDateTime),
      ),
    ],
  };
}

function drawWallpaper(bounds: Rect): SceneNode[] {
  return [
    drawLitGround(bounds, "#2B3440", "#0B0E13"),
    drawLightPool(createPoint(30, 50), 190, "#7C9CC4", 0.22),
    moveNodes(
      30,
      50,
      createRange(7).flatMap((index) => {
        const radius = 30 + index * 24;
        const colour = withAlpha(WHITE, 0.8 - index * 0.1);
        return [
          drawTicks(
            60 * (1 + Math.floor(index / 2)),
            radius - 4,
            radius,
            colour,
            0.25,
          ),
          drawTicks(12, radius - 12, radius, colour, 0.45),
        ];
      }),
    ),
  ];
}

export const hairlineFace = defineFace({
  fallbackColours: { background: "#161B22", foreground: WHITE },
  composeLock,
  composeWallpaper: (_input, size) =>
    composeAnalogWallpaper(drawWallpaper, size),
});
