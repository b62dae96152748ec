import type { SnapshotBin } from "../../models/WidgetSnapshot";
import type { CalendarDate } from "./calendarDate";
import {
  formatIsoDate,
  fromEpochDay,
  getWeekday,
  parseIsoDate,
  toEpochDay,
} from "./calendarDate";

type BinTiming = Pick<SnapshotBin, "weekday" | "everyWeeks" | "firstDate">;

export interface BinCollection<Bin> {
  /** "YYYY-MM-DD". */
  date: string;
  bins: Bin[];
}

function findNextDueEpochDay(bin: BinTiming, earliestEpochDay: number): number {
  const firstDate = parseIsoDate(bin.firstDate);
  const daysToWeekday = (bin.weekday - getWeekday(firstDate) + 7) % 7;
  const firstDueEpochDay = toEpochDay(firstDate) + daysToWeekday;
  const periodDays = 7 * bin.everyWeeks;
  const periodCount = Math.ceil(
    (earliestEpochDay - firstDueEpochDay) / periodDays,
  );
  return firstDueEpochDay + Math.max(0, periodCount) * periodDays;
}

/** Returns the next `count` collection days on or after `today`, each with every bin that is due. */
export function getBinCollections<Bin extends BinTiming>(
  bins: Bin[],
  today: CalendarDate,
  count: number,
): BinCollection<Bin>[] {
  const collections: BinCollection<Bin>[] = [];
  let earliestEpochDay = toEpochDay(today);
  while (bins.length > 0 && collections.length < count) {
    const dueDays = bins.map((bin) =>
      findNextDueEpochDay(bin, earliestEpochDay),
    );
    const epochDay = Math.min(...dueDays);
    collections.push({
      date: formatIsoDate(fromEpochDay(epochDay)),
      bins: bins.filter((_, index) => dueDays[index] === epochDay),
    });
    earliestEpochDay = epochDay + 1;
  }
  return collections;
}
