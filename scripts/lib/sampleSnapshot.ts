import { DAY_MS, HOUR_MS } from "../../src/core/time/constants";
import type { SampleData } from "../../src/faces/sampleData";
import { createSampleData } from "../../src/faces/sampleData";
import { SURFACES } from "../../src/models/Surface";
import type { WidgetSnapshot } from "../../src/models/WidgetSnapshot";
import { SNAPSHOT_VERSION } from "../../src/models/WidgetSnapshot";

/**
 * today: a goal that has just arrived, bins due today, no events.
 * done: a finished goal, a later collection, one event.
 * empty: no goal, no schedule, calendar off.
 * long: the longest titles in several scripts, a four-digit day count, twelve bins.
 */
export const SAMPLE_STATES = [
  "typical",
  "today",
  "done",
  "empty",
  "long",
] as const;

export type SampleState = (typeof SAMPLE_STATES)[number];

export interface SampleOptions {
  nowMs: number;
  timeZone: string;
  hour24: boolean;
  showSeconds: boolean;
  state: SampleState;
}

const LONG_TITLES = [
  "Grandmother’s 90th birthday in Wrocław 🎂",
  "東京で友達と夕食、それから夜の散歩と花火大会を見に行く予定です",
  "اجتماع الفريق الأسبوعي لمراجعة المشروع",
];
const BIN_COLOURS = [
  "#2F6FB5",
  "#F2C230",
  "#1E1E1E",
  "#F4F4F0",
  "#C2412D",
  "#7A4FA0",
];

function applyState(
  { goal, binSchedule, events }: SampleData,
  state: SampleState,
  nowMs: number,
): Pick<WidgetSnapshot, "goals" | "binSchedules" | "events"> {
  const moveGoal = (offsetMs: number) => ({
    ...goal,
    targetAt: new Date(nowMs + offsetMs).toISOString(),
  });
  const [firstBin, , laterBin] = binSchedule.bins;
  switch (state) {
    case "typical":
      return { goals: [goal], binSchedules: [binSchedule], events };
    case "today": {
      const todayBin = {
        ...firstBin,
        weekday: firstBin.weekday - 1 || 7,
        everyWeeks: 1,
        firstDate: "2020-01-01",
      };
      return {
        goals: [moveGoal(-HOUR_MS)],
        binSchedules: [{ ...binSchedule, bins: [todayBin] }],
        events: [],
      };
    }
    case "done":
      return {
        goals: [moveGoal(-2 * DAY_MS)],
        binSchedules: [{ ...binSchedule, bins: [laterBin] }],
        events: events.slice(-1),
      };
    case "empty":
      return { goals: [], binSchedules: [], events: null };
    case "long": {
      const bins = [...BIN_COLOURS, ...BIN_COLOURS].map((colour, index) => ({
        ...firstBin,
        colour,
        label: `Paper & cardboard ${index + 1}`,
      }));
      return {
        goals: [{ ...moveGoal(1234.99 * DAY_MS), title: LONG_TITLES[0] }],
        binSchedules: [{ ...binSchedule, bins }],
        events: events.map((event, index) => ({
          ...event,
          title: LONG_TITLES[index],
        })),
      };
    }
  }
}

/** Returns a snapshot with `designId` on every surface. */
export function createSampleSnapshot(
  designId: string,
  options: SampleOptions,
): WidgetSnapshot {
  const { nowMs, timeZone, hour24, showSeconds, state } = options;
  const data = createSampleData(nowMs, timeZone);
  return {
    version: SNAPSHOT_VERSION,
    locale: "en-GB",
    assignments: SURFACES.map((surface) => ({
      surface,
      designId,
      hour24,
      showSeconds,
      showEvents: true,
      goalId: data.goal.id,
      binScheduleId: data.binSchedule.id,
    })),
    ...applyState(data, state, nowMs),
  };
}
