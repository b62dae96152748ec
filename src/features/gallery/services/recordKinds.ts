export const RECORD_ICONS = {
  goal: "flag-outline",
  binSchedule: "trash-can-outline",
} as const;

export const RECORD_ROUTES = {
  goal: "GoalEditor",
  binSchedule: "BinScheduleEditor",
} as const;
