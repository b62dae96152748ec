/** A steel rail of 24 hours, with sleeves for events and a rider for now. */
import type { CalendarDate } from "../../../core/time/calendarDate";
import { countDaysBetween } from "../../../core/time/calendarDate";
import { getFractionOfDay } from "../../../core/time/timeOfDay";
import type { FaceEvent } from "../../FaceInput";
import { darkenColour, lightenColour, WHITE } from "../../primitives/colours";
import {
  clamp,
  createRange,
  createRect,
  getBottom,
  getRectPoint,
  insetRect,
  offsetPoint,
} from "../../primitives/geometry";
import {
  createRadialGradient,
  createVerticalGradient,
} from "../../primitives/gradients";
import { createDropShadows } from "../../primitives/lighting";
import {
  fillCircle,
  fillRect,
  ROUND_STROKE,
  strokePath,
} from "../../primitives/nodes";
import { createLinePath, formatPath } from "../../primitives/paths";
import type { Rect, SceneNode } from "../../scene";

const TICK_COLOUR = "#14263B";
const RIDER_COLOUR = "#C92F22";
export const SLEEVE_COLOURS = ["#0B6E74", "#9A4A00", "#6B3FA8"];

export function getRailFrame(sky: Rect): Rect {
  return createRect(sky.x, getBottom(sky) + 5, sky.width, 7);
}

export function drawRail(rail: Rect): SceneNode[] {
  const ticks = createRange(25)
    .map(
      (hour) =>
        formatPath`M${getRectPoint(rail, hour / 24, 1)}m0 2v${hour % 6 ? 2.5 : 5}`,
    )
    .join("");
  return [
    fillRect(
      insetRect(rail, -3, 1),
      createVerticalGradient(rail, [
        "#8B939C",
        [0.3, WHITE],
        [0.6, "#9AA2AB"],
        "#4A5058",
      ]),
      2.5,
      createDropShadows(1.2, 0.35),
    ),
    strokePath(ticks, TICK_COLOUR, 0.6),
  ];
}

/** Returns the fractions of today that `event` covers, or nothing for an all-day event or a later day's. */
export function getSleeveSpan(event: FaceEvent, today: CalendarDate): number[] {
  if (event.allDay || event.daysUntil > 0) {
    return [];
  }
  return [event.start, event.end].map((time) =>
    clamp(countDaysBetween(today, time) + getFractionOfDay(time), 0, 1),
  );
}

export function drawSleeves(spans: number[][], rail: Rect): SceneNode[] {
  return spans.flatMap(([from, to], index) => {
    if (spans[index].length === 0) {
      return [];
    }
    const colour = SLEEVE_COLOURS[index];
    const sleeve = createRect(
      rail.x + rail.width * from,
      rail.y - 1.5,
      Math.max(5, rail.width * (to - from)),
      rail.height + 3,
    );
    return [
      fillRect(
        sleeve,
        createVerticalGradient(sleeve, [
          colour,
          [0.25, lightenColour(colour, 0.5)],
          [0.55, colour],
          darkenColour(colour, 0.3),
        ]),
        2.5,
      ),
    ];
  });
}

export function drawRider(frame: Rect): SceneNode[] {
  const knob = getRectPoint(frame, 0.5, 1);
  return [
    strokePath(createLinePath(getRectPoint(frame, 0.5, 0), knob), WHITE, 2.6, {
      ...ROUND_STROKE,
      shadows: createDropShadows(1, 0.4),
    }),
    strokePath(
      createLinePath(getRectPoint(frame, 0.5, 0), knob),
      RIDER_COLOUR,
      1.3,
      ROUND_STROKE,
    ),
    fillCircle(
      knob,
      4.6,
      createRadialGradient(offsetPoint(knob, -1.5, -1.8), 6, [
        "#FF8F7E",
        RIDER_COLOUR,
        "#7E150D",
      ]),
      createDropShadows(1, 0.5),
    ),
  ];
}
