import { v4 as createUuid } from "uuid";

import type { CalendarDate } from "../../../core/time/calendarDate";
import {
  addDays,
  countDaysBetween,
  formatIsoDate,
  getWeekday,
  parseIsoDate,
} from "../../../core/time/calendarDate";
import type { Bin, BinSchedule } from "../../../models/BinSchedule";

export type BinDay = Pick<Bin, "weekday" | "firstDate">;

/** In the order in which new bins take them. */
export const BIN_COLOURS = [
  { name: "green", hex: "#3E8E5A" },
  { name: "blue", hex: "#2F6FBA" },
  { name: "black", hex: "#2E3033" },
  { name: "brown", hex: "#86573A" },
  { name: "grey", hex: "#8D9298" },
  { name: "yellow", hex: "#EDC033" },
  { name: "red", hex: "#C8402F" },
  { name: "purple", hex: "#7A4FA3" },
  { name: "orange", hex: "#E5832C" },
  { name: "white", hex: "#F4F2EC" },
] as const;

export function getBinDay(firstDate: CalendarDate): BinDay {
  return {
    weekday: getWeekday(firstDate),
    firstDate: formatIsoDate(firstDate),
  };
}

/** Moves `firstDate` to `weekday` within its week. Weeks start at `today`, so a future date stays in the future. */
export function moveToWeekday(
  firstDate: string,
  weekday: number,
  today: CalendarDate,
): BinDay {
  const weekIndex = Math.floor(
    countDaysBetween(today, parseIsoDate(firstDate)) / 7,
  );
  const dayIndex = (weekday - getWeekday(today) + 7) % 7;
  return getBinDay(addDays(today, 7 * weekIndex + dayIndex));
}

/** A new bin takes an unused colour and the previous bin's collection day. */
export function createDraftBin(bins: Bin[], today: CalendarDate): Bin {
  const previousBin: Bin | undefined = bins[bins.length - 1];
  const unusedColour = BIN_COLOURS.find(({ hex }) =>
    bins.every(({ colour }) => colour !== hex),
  );
  return {
    id: createUuid(),
    label: "",
    colour: (unusedColour ?? BIN_COLOURS[0]).hex,
    everyWeeks: 1,
    ...getBinDay(previousBin ? parseIsoDate(previousBin.firstDate) : today),
  };
}

export function createDraftSchedule(
  nowMs: number,
  today: CalendarDate,
): BinSchedule {
  return {
    id: createUuid(),
    name: "",
    bins: [createDraftBin([], today)],
    reminderTime: null,
    createdAt: new Date(nowMs).toISOString(),
  };
}
