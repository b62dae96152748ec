import type { SnapshotGoal } from "../../models/WidgetSnapshot";
import { addDays, addMonths } from "./calendarDate";
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from "./constants";
import { toInstantMs, toLocalDateTime } from "./zonedTime";

type GoalTiming = Pick<SnapshotGoal, "targetAt" | "repeat" | "createdAt">;

export interface Countdown {
  state: "active" | "today" | "done";
  /** The goal's creation, or the previous occurrence of a repeat. */
  startMs: number;
  targetMs: number;
  remainingDays: number;
  remainingHours: number;
  remainingMinutes: number;
}

const MAX_PERIOD_MS = { weekly: 7 * DAY_MS, monthly: 31 * DAY_MS };

/** Occurrences count from the original date, so 31 January gives 28 February and then 31 March. */
function findCurrentPeriod(
  goal: GoalTiming,
  nowMs: number,
  timeZone: string,
): Pick<Countdown, "startMs" | "targetMs"> {
  const firstTargetMs = Date.parse(goal.targetAt);
  if (goal.repeat === "none" || firstTargetMs > nowMs) {
    return { startMs: Date.parse(goal.createdAt), targetMs: firstTargetMs };
  }
  const first = toLocalDateTime(firstTargetMs, timeZone);
  const getOccurrenceMs = (index: number) => {
    const date =
      goal.repeat === "weekly"
        ? addDays(first, 7 * index)
        : addMonths(first, index);
    return toInstantMs({ ...first, ...date }, timeZone);
  };
  const elapsedMs = nowMs - firstTargetMs;
  let index = Math.max(1, Math.floor(elapsedMs / MAX_PERIOD_MS[goal.repeat]));
  while (getOccurrenceMs(index) <= nowMs) {
    index += 1;
  }
  return {
    startMs: getOccurrenceMs(index - 1),
    targetMs: getOccurrenceMs(index),
  };
}

function getState(remainingMs: number): Countdown["state"] {
  if (remainingMs > 0) {
    return "active";
  }
  return remainingMs > -DAY_MS ? "today" : "done";
}

/** The remaining time rounds up to the minute. */
export function getCountdown(
  goal: GoalTiming,
  nowMs: number,
  timeZone: string,
): Countdown {
  const period = findCurrentPeriod(goal, nowMs, timeZone);
  const remainingMs = period.targetMs - nowMs;
  const totalMinutes = Math.max(0, Math.ceil(remainingMs / MINUTE_MS));
  return {
    ...period,
    state: getState(remainingMs),
    remainingDays: Math.floor(totalMinutes / MINUTES_PER_DAY),
    remainingHours: Math.floor((totalMinutes % MINUTES_PER_DAY) / 60),
    remainingMinutes: totalMinutes % 60,
  };
}
