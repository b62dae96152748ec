export interface Lap {
  /** Starts at 1. */
  lapNumber: number;
  splitMs: number;
  totalMs: number;
  rank: "fastest" | "slowest" | null;
}

/** Returns the newest lap first. Laps are ranked once their splits differ, and a tie goes to the earlier lap. */
export function listLaps(totalsMs: number[]): Lap[] {
  const splitsMs = totalsMs.map(
    (totalMs, index) => totalMs - (totalsMs[index - 1] ?? 0),
  );
  const fastestIndex = splitsMs.indexOf(Math.min(...splitsMs));
  const slowestIndex = splitsMs.indexOf(Math.max(...splitsMs));
  const ranks: Record<number, Lap["rank"]> =
    fastestIndex === slowestIndex
      ? {}
      : { [fastestIndex]: "fastest", [slowestIndex]: "slowest" };
  return totalsMs
    .map((totalMs, index) => ({
      lapNumber: index + 1,
      splitMs: splitsMs[index],
      totalMs,
      rank: ranks[index] ?? null,
    }))
    .reverse();
}
