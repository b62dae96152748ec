import { addDays, formatIsoDate, getWeekday } from "../core/time/calendarDate";
import { toInstantMs, toLocalDateTime } from "../core/time/zonedTime";
import type {
  CalendarEvent,
  SnapshotBin,
  SnapshotBinSchedule,
  SnapshotGoal,
} from "../models/WidgetSnapshot";

export interface SampleData {
  goal: SnapshotGoal;
  binSchedule: SnapshotBinSchedule;
  events: CalendarEvent[];
}

/** Returns records for previews, relative to today and constant within a day. */
export function createSampleData(nowMs: number, timeZone: string): SampleData {
  const today = toLocalDateTime(nowMs, timeZone);
  const createInstant = (dayOffset: number, hour: number, minute = 0) =>
    new Date(
      toInstantMs({ ...addDays(today, dayOffset), hour, minute }, timeZone),
    ).toISOString();
  const createIsoDate = (dayOffset: number) =>
    formatIsoDate(addDays(today, dayOffset));
  const createBin = (
    label: string,
    colour: string,
    dayOffset: number,
    everyWeeks: number,
  ): SnapshotBin => ({
    id: `sample-${label}`,
    label,
    colour,
    weekday: getWeekday(addDays(today, dayOffset)),
    everyWeeks,
    firstDate: createIsoDate(dayOffset),
  });
  return {
    goal: {
      id: "sample-goal",
      title: "Trip to Lisbon",
      targetAt: createInstant(24, 18, 30),
      repeat: "none",
      createdAt: createInstant(-36, 9),
    },
    binSchedule: {
      id: "sample-bins",
      name: "Home",
      bins: [
        createBin("Recycling", "#2F6FB5", 1, 2),
        createBin("Garden", "#3F8A4B", 1, 2),
        createBin("General", "#4A4D52", 8, 2),
      ],
    },
    events: [
      {
        title: "Lunch in the park",
        start: createInstant(0, 12, 30),
        end: createInstant(0, 13, 30),
        allDay: false,
      },
      {
        title: "Piano lesson",
        start: createInstant(0, 17),
        end: createInstant(0, 18),
        allDay: false,
      },
      {
        title: "Flower market",
        start: createIsoDate(1),
        end: createIsoDate(2),
        allDay: true,
      },
    ],
  };
}
