import type { Countdown } from "../../../core/time/countdown";
import { getCountdown } from "../../../core/time/countdown";
import type { Goal } from "../../../models/Goal";

export interface GoalCountdown extends Goal {
  countdown: Countdown;
}

/** Returns the soonest goal first, and finished goals last with the most recent of them first. */
export function sortGoals(
  goals: Goal[],
  nowMs: number,
  timeZone: string,
): GoalCountdown[] {
  const sorted = goals
    .map((goal) => ({
      ...goal,
      countdown: getCountdown(goal, nowMs, timeZone),
    }))
    .sort((left, right) => left.countdown.targetMs - right.countdown.targetMs);
  return [
    ...sorted.filter(({ countdown }) => countdown.state !== "done"),
    ...sorted.filter(({ countdown }) => countdown.state === "done").reverse(),
  ];
}
