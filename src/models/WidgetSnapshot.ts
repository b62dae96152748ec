import type { Surface } from "./Surface";

export const SNAPSHOT_VERSION = 1;
export const MAX_EVENT_COUNT = 3;
export const REPEATS = ["none", "weekly", "monthly"] as const;

export type Repeat = (typeof REPEATS)[number];

export interface SnapshotAssignment {
  surface: Surface;
  designId: string;
  showSeconds: boolean;
  hour24: boolean;
  showEvents: boolean;
  goalId?: string;
  binScheduleId?: string;
  cityId?: string;
}

export interface SnapshotGoal {
  id: string;
  title: string;
  /** ISO 8601 instant. */
  targetAt: string;
  repeat: Repeat;
  /** ISO 8601 instant. */
  createdAt: string;
}

export interface SnapshotBin {
  id: string;
  label: string;
  /** "#RRGGBB". */
  colour: string;
  /** ISO weekday: 1 is Monday. */
  weekday: number;
  everyWeeks: number;
  /** "YYYY-MM-DD". */
  firstDate: string;
}

export interface SnapshotBinSchedule {
  id: string;
  name: string;
  bins: SnapshotBin[];
}

/**
 * `start` and `end` are ISO 8601 instants, or "YYYY-MM-DD" when `allDay` is true.
 * `end` is exclusive: an all-day event on 10 March ends on 11 March.
 */
export interface CalendarEvent {
  title: string;
  start: string;
  end: string;
  allDay: boolean;
}

/** Everything that a widget needs. The app writes it as JSON after each change. */
export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  /** BCP 47 tag, such as "en-GB". */
  locale: string;
  assignments: SnapshotAssignment[];
  goals: SnapshotGoal[];
  binSchedules: SnapshotBinSchedule[];
  /** Null when calendar access is off. */
  events: CalendarEvent[] | null;
}
