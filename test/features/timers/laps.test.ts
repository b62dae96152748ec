import { listLaps } from "../../../src/features/timers/services/laps";

test("laps are listed newest first with split, total and rank", () => {
  expect(listLaps([5000, 7000, 16_000])).toEqual([
    { lapNumber: 3, splitMs: 9000, totalMs: 16_000, rank: "slowest" },
    { lapNumber: 2, splitMs: 2000, totalMs: 7000, rank: "fastest" },
    { lapNumber: 1, splitMs: 5000, totalMs: 5000, rank: null },
  ]);
});

test.each([[[5000]], [[5000, 10_000]]])(
  "the totals %j have no ranks",
  (totalsMs) => {
    expect(listLaps(totalsMs).map(({ rank }) => rank)).toEqual(
      totalsMs.map(() => null),
    );
  },
);
