/** A countdown reduced to the values that its art and its text show. */
import { DAY_MS } from "../../../core/time/constants";
import { formatDate } from "../../../core/time/formatting";
import type { FaceCountdown, FaceInput } from "../../FaceInput";
import { FACE_TEXT, formatCount } from "../../faceText";

export interface GoalStatus {
  state: FaceCountdown["state"] | "unset";
  /** From 0 to 1, in steps of 1 / PROGRESS_STEP_COUNT. */
  progress: number;
  remainingDays: number;
  /** Days from the start to the target, at least 1. */
  totalDays: number;
}

export interface GoalText {
  title: string;
  /** The count of days, or of hours on the last day, or the state's word. Empty without a goal. */
  value: string;
  unit: string;
  /** The rest of the remaining time, or the target's date once it has passed. */
  detail: string;
  targetText: string;
}

const PROGRESS_STEP_COUNT = 40;

export function getGoalStatus({ countdown }: FaceInput): GoalStatus {
  if (!countdown) {
    return { state: "unset", progress: 0, remainingDays: 0, totalDays: 1 };
  }
  const { state, progress, remainingDays, startMs, targetMs } = countdown;
  return {
    state,
    progress: Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
    remainingDays,
    totalDays: Math.max(1, Math.ceil((targetMs - startMs) / DAY_MS)),
  };
}

export function hasArrived({ state }: GoalStatus): boolean {
  return state === "today" || state === "done";
}

/** Returns the part of a layer key that names `status`. */
export function getStatusKey(status: GoalStatus): string {
  return Object.values(status).join("-");
}

export function getGoalText({ countdown, locale }: FaceInput): GoalText {
  if (!countdown) {
    return { title: "", value: "", unit: "", detail: "", targetText: "" };
  }
  const {
    title,
    state,
    target,
    remainingDays,
    remainingHours,
    remainingMinutes,
  } = countdown;
  const targetText = formatDate(target, locale, "short");
  if (state !== "active") {
    return {
      title,
      value: FACE_TEXT[state],
      unit: "",
      detail: targetText,
      targetText,
    };
  }
  const isLastDay = remainingDays === 0;
  const [value, unit] = (
    isLastDay
      ? formatCount(remainingHours, "hour")
      : formatCount(remainingDays, "day")
  ).split(" ");
  const minutesText = `${remainingMinutes} min`;
  return {
    title,
    value,
    unit,
    detail: isLastDay ? minutesText : `${remainingHours} h ${minutesText}`,
    targetText,
  };
}
