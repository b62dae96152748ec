/** Single Hand: one needle over a five-minute scale, with the present hour enlarged on a rule. */
import { getTimeParts } from "../../core/time/formatting";
import type { FaceInput } from "../FaceInput";
import { BLACK, WHITE, withAlpha } from "../primitives/colours";
import {
  createCenteredRect,
  createPoint,
  createRange,
  createRect,
  insetRect,
  offsetPoint,
  ORIGIN,
} from "../primitives/geometry";
import { createDiagonalGradient } from "../primitives/gradients";
import { getHourHandDegrees } from "../primitives/hands";
import { createDropShadows, drawInnerShadow } from "../primitives/lighting";
import {
  createPolishedGradient,
  createTurnedGradient,
  METALS,
} from "../primitives/metals";
import { fillPath, fillRect, strokePath } from "../primitives/nodes";
import { createRectPath, formatPath } from "../primitives/paths";
import type { Stage } from "../primitives/stage";
import { drawLabel, drawText } from "../primitives/text";
import type { Layer, Rect, SceneNode } from "../scene";
import { defineAnalogFace } from "./parts/defineAnalogFace";
import { BLACK_STEEL } from "./parts/dialHands";
import {
  drawCaption,
  drawNumerals,
  drawRadialNumerals,
  drawSecondsDial,
  drawSnailing,
  drawTicks,
  HOUR_LABELS,
} from "./parts/dialMarks";
import {
  createDomeGradient,
  createLitGradient,
  drawCrystal,
  drawDisc,
  drawMoulding,
  drawRimShadow,
  drawRing,
  moveNodes,
} from "./parts/dialShapes";
import type { DialDate, Orientation } from "./parts/dialView";
import { positionCompanion } from "./parts/dialView";
import { drawFalloff, drawTimber } from "./parts/grounds";
import type { HandShape } from "./parts/handShapes";
import { createHandShape } from "./parts/handShapes";
import { LOCK_MEDIUM } from "./parts/lockLayout";

const INK = "#1B1A18";
const RED = "#B3170F";
const SAFFRON = "#F6BE2C";
const RULE_CENTERS = { wide: { x: 234, y: 0 }, tall: { x: 0, y: 216 } };
const RULE_HALF_LENGTH = 84;

function drawGround(bounds: Rect): SceneNode[] {
  return [
    drawTimber(bounds, "#4A3626", "#1C130C", 9),
    drawFalloff(bounds, 0.2),
  ];
}

function drawScale(): SceneNode[] {
  return [
    drawDisc(105, BLACK, createDropShadows(4, 0.7)),
    drawDisc(102, createDomeGradient(102, ["#FFD75A", SAFFRON, "#E39F12"])),
    drawTicks(144, 91, 97, INK, 0.6, 3),
    drawTicks(48, 87, 97, INK, 0.9, 2),
    drawTicks(24, 83, 97, INK, 1.2),
    drawTicks(12, 79, 97, INK, 2.4),
    drawRimShadow(101, 5, 0.35),
    ...drawMoulding(103, 4.4, METALS.chrome),
    drawCrystal(99, 0.26),
  ];
}

function drawQuarterLabels(): SceneNode[] {
  return drawRadialNumerals(
    createRange(48).map((index) => (index % 4 ? String((index % 4) * 15) : "")),
    79,
    { font: "Inter-SemiBold", size: 5, fill: "#5C3A00" },
  );
}

function drawRule(date: DialDate): SceneNode[] {
  const frame = createCenteredRect(ORIGIN, 208, 124);
  const createTicks = (stepMinutes: number, length: number) =>
    createRange(60 / stepMinutes + 1)
      .map(
        (index) =>
          formatPath`M${RULE_HALF_LENGTH * ((index * stepMinutes) / 30 - 1)} 22v${-length}`,
      )
      .join("");
  return [
    fillRect(
      insetRect(frame, -3.5),
      createPolishedGradient(frame, METALS.chrome),
      17,
      createDropShadows(4, 0.7),
    ),
    fillRect(frame, createDiagonalGradient(frame, ["#FFFBEE", "#EBE2C8"]), 14),
    fillPath(
      createRectPath(createRect(-104, 30, 208, 32), [0, 0, 14, 14]),
      SAFFRON,
    ),
    strokePath(createTicks(1, 9), INK, 0.6),
    strokePath(createTicks(5, 17), INK, 1.1),
    strokePath(createTicks(15, 26), INK, 1.7),
    strokePath(createTicks(60, 38), INK, 2.6),
    ...[15, 30, 45].map((minute) =>
      drawLabel(
        String(minute),
        createPoint(RULE_HALF_LENGTH * (minute / 30 - 1), -15),
        { font: "Inter-Medium", size: 13.5, fill: INK },
      ),
    ),
    drawCaption(`${date.weekdayName} ${date.dayAndMonthName}`, 46, {
      font: "Inter-SemiBold",
      size: 14,
      fill: INK,
    }),
    drawInnerShadow(
      createRectPath(frame, 14),
      frame,
      2.4,
      withAlpha(BLACK, 0.35),
    ),
  ];
}

function createRuleIndicators(
  stage: Stage,
  { localDateTime, hour24 }: FaceInput,
  orientation: Orientation,
): Layer[] {
  if (orientation === "square") {
    return [];
  }
  const center = RULE_CENTERS[orientation];
  const hourLabels = [0, 1].map((index) => {
    const { hours } = getTimeParts(
      { hour: (localDateTime.hour + index) % 24, minute: 0 },
      hour24,
    );
    const frame = createCenteredRect(
      offsetPoint(center, (2 * index - 1) * (RULE_HALF_LENGTH - 4), -36),
      42,
      28,
    );
    return stage.createSprite(`hour-${hours}`, frame, (localFrame) => [
      drawText(hours, localFrame, {
        font: "Inter-SemiBold",
        size: 28,
        fill: INK,
      }),
    ]);
  });
  const cursorFrame = createCenteredRect(
    offsetPoint(center, RULE_HALF_LENGTH * (localDateTime.minute / 30 - 1), 6),
    10,
    48,
  );
  const drawCursor = () => [
    fillPath("M4.4 0H5.6L6.4 38L10 48H0L3.6 38Z", RED, createDropShadows(1.5)),
  ];
  return [
    ...hourLabels,
    stage.createSprite("cursor", cursorFrame, drawCursor, {
      padding: 5,
      motion: { type: "slide", id: "cursor" },
    }),
  ];
}

function createSingleNeedleShape(): HandShape {
  return createHandShape(
    "M4.6 13Q0 18 -4.6 13L-3.6 -4L-.4 -97H.4L3.6 -4Z",
    97,
    5,
    16,
  );
}

export const singleHandFace = defineAnalogFace({
  fallbackColours: { background: SAFFRON, foreground: INK },
  font: "Inter-SemiBold",
  seconds: {
    font: "Inter-SemiBold",
    digitColour: INK,
    groundColour: "#FFF3CC",
    rimColour: "#B4BBC3",
    handColour: RED,
    handLength: 16,
    subdialCenter: { x: 0, y: 30 },
  },
  listHands: ({ localDateTime }) => [
    {
      name: "hour",
      shape: createSingleNeedleShape(),
      finish: { ...BLACK_STEEL, pin: RED, hubRadius: 8 },
      degrees: getHourHandDegrees(localDateTime),
      elevation: 3,
    },
  ],
  drawBackground: (view) => [
    ...drawGround(view.bounds),
    ...drawScale(),
    ...drawNumerals(HOUR_LABELS, 66, {
      font: "Inter-Medium",
      size: 18,
      fill: INK,
    }),
    drawSnailing(0, 52, "#8A5A0022", 2),
    drawRing(52, createLitGradient(52, ["#8A5A0088", "#FFF3C4"]), 1),
    ...(view.isLarge ? drawQuarterLabels() : []),
    ...(view.isLarge || view.hasSecondHand
      ? [moveNodes(0, 30, drawSecondsDial(19, "#FFF3CC", INK, view))]
      : []),
    ...positionCompanion(
      view,
      () => drawRule(view.date),
      RULE_CENTERS.wide.x,
      RULE_CENTERS.tall.y,
    ),
  ],
  createIndicators: createRuleIndicators,
  drawLockDial: () => [
    drawTicks(48, 91, 101, LOCK_MEDIUM, 2.2, 2),
    drawTicks(24, 84, 101, LOCK_MEDIUM, 2.6),
    drawTicks(12, 72, 101, WHITE, 4),
  ],
  drawWallpaper: (bounds) => [
    ...drawGround(bounds),
    moveNodes(
      40,
      90,
      [
        ...drawScale(),
        drawSnailing(0, 66, "#8A5A0033", 2),
        drawDisc(5, createTurnedGradient(ORIGIN, METALS.chrome)),
      ],
      1.6,
    ),
  ],
});
