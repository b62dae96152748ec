/** Scales, numerals and lettering, centred on the origin. */
import { BLACK, WHITE, withAlpha } from "../../primitives/colours";
import { createPoint, createRange, ORIGIN } from "../../primitives/geometry";
import { fillPath, strokePath, translateNodes } from "../../primitives/nodes";
import { createCirclePath, createTickPath } from "../../primitives/paths";
import type { TextStyle } from "../../primitives/text";
import { drawDialLabels, drawLabel } from "../../primitives/text";
import type { Colour, Paint, SceneNode } from "../../scene";
import {
  createDiscPath,
  createLitGradient,
  drawDisc,
  drawRimShadow,
  drawRing,
  getDialPoint,
  repeatAround,
} from "./dialShapes";
import type { DialView } from "./dialView";

export const HOUR_LABELS = [
  "12",
  "1",
  "2",
  "3",
  "4",
  "5",
  "6",
  "7",
  "8",
  "9",
  "10",
  "11",
];
export const ROMAN_LABELS = [
  "XII",
  "I",
  "II",
  "III",
  "IIII",
  "V",
  "VI",
  "VII",
  "VIII",
  "IX",
  "X",
  "XI",
];
export const MINUTE_LABELS = [
  "60",
  "5",
  "10",
  "15",
  "20",
  "25",
  "30",
  "35",
  "40",
  "45",
  "50",
  "55",
];
export const QUARTER_LABELS = ["12", "3", "6", "9"];

/** Blanks the labels at `indices`. */
export function omitLabels(labels: string[], ...indices: number[]): string[] {
  return labels.map((label, index) => (indices.includes(index) ? "" : label));
}

export function drawTicks(
  count: number,
  innerRadius: number,
  outerRadius: number,
  paint: Paint,
  width: number,
  skipEvery?: number,
): SceneNode {
  return strokePath(
    createTickPath(ORIGIN, innerRadius, outerRadius, { count, skipEvery }),
    paint,
    width,
  );
}

export function createDotRingPath(
  count: number,
  radius: number,
  dotRadius: number,
  startDegrees = 0,
): string {
  return createRange(count)
    .map((index) =>
      createCirclePath(
        getDialPoint(radius, startDegrees + (index * 360) / count),
        dotRadius,
      ),
    )
    .join("");
}

export function drawDots(
  count: number,
  radius: number,
  dotRadius: number,
  paint: Paint,
  startDegrees = 0,
): SceneNode {
  return fillPath(
    createDotRingPath(count, radius, dotRadius, startDegrees),
    paint,
  );
}

/** Two rings joined by 60 ticks, with a heavier tick every five. */
export function drawRailwayTrack(
  innerRadius: number,
  outerRadius: number,
  ink: Paint,
  width = 0.6,
): SceneNode[] {
  return [
    strokePath(
      createDiscPath(innerRadius) + createDiscPath(outerRadius),
      ink,
      width,
    ),
    drawTicks(60, innerRadius, outerRadius, ink, width, 5),
    drawTicks(12, innerRadius, outerRadius, ink, width * 3.2),
  ];
}

export function drawNumerals(
  labels: string[],
  radius: number,
  style: TextStyle,
): SceneNode[] {
  return drawDialLabels(labels, ORIGIN, radius, style);
}

/** Labels whose feet point at the centre, narrowed to `widthScale`. */
export function drawRadialNumerals(
  labels: string[],
  radius: number,
  style: TextStyle,
  widthScale = 1,
): SceneNode[] {
  return repeatAround(labels.length, (index) =>
    labels[index]
      ? [
          translateNodes(
            createPoint(0, -radius),
            [drawLabel(labels[index], ORIGIN, style)],
            widthScale,
            1,
          ),
        ]
      : [],
  );
}

/** One line of text, centred on the vertical axis. */
export function drawCaption(
  text: string,
  y: number,
  style: TextStyle,
): SceneNode {
  return drawLabel(text, createPoint(0, y), style);
}

/** A caption cut into the surface, whose lower right edge catches the light. */
export function drawEngraving(
  text: string,
  y: number,
  style: TextStyle,
  lipAlpha = 0.55,
): SceneNode[] {
  const depth = 0.4 + style.size * 0.012;
  return [
    drawLabel(text, createPoint(depth * 0.7, y + depth), {
      ...style,
      fill: withAlpha(WHITE, lipAlpha),
    }),
    drawCaption(text, y, style),
  ];
}

/** Concentric turning marks, as on a sub-dial. */
export function drawSnailing(
  innerRadius: number,
  outerRadius: number,
  colour: Colour,
  pitch = 1.8,
): SceneNode {
  const path = createRange(Math.floor((outerRadius - innerRadius) / pitch))
    .map((index) => createDiscPath(outerRadius - index * pitch))
    .join("");
  return strokePath(path, colour, pitch * 0.3);
}

/** A sunk seconds dial. In the large layout without a second hand, it shows the date. */
export function drawSecondsDial(
  radius: number,
  colour: Colour,
  ink: Colour,
  { isLarge, hasSecondHand, date }: DialView,
): SceneNode[] {
  const font = "EBGaramond-Bold";
  const drawDate = () => [
    drawCaption(date.weekdayCode, -radius * 0.36, {
      font,
      size: radius * 0.3,
      letterSpacing: 0.5,
      fill: "#9A2B20",
    }),
    drawCaption(date.dayText, radius * 0.16, {
      font,
      size: radius * 0.76,
      fill: ink,
    }),
  ];
  return [
    drawDisc(radius, colour),
    drawRimShadow(radius, 2.2, 0.3),
    drawRing(
      radius,
      createLitGradient(radius, [
        withAlpha(BLACK, 0.25),
        withAlpha(WHITE, 0.8),
      ]),
      0.7,
    ),
    drawTicks(60, radius * 0.84, radius * 0.94, ink, 0.35, 5),
    drawTicks(12, radius * 0.77, radius * 0.94, ink, 0.8),
    ...(isLarge && !hasSecondHand
      ? drawDate()
      : [
          drawSnailing(2, radius * 0.7, withAlpha(ink, 0.18)),
          drawDisc(1.4, ink),
        ]),
  ];
}
