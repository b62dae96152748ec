import { countHourlyRuns } from "../../scripts/bench/countHourlyRuns";

const MINUTES = [...Array(120).keys()];

test.each([
  [120, 1],
  [60, 2],
])(
  "a budget for %d of 120 minutes needs %d runs an hour",
  (maxEncodedBytes, expected) => {
    const entries = MINUTES.map((layerIndex) => ({
      placements: [{ layerIndex }],
    }));
    expect(
      countHourlyRuns(
        { entries, maxEncodedBytes },
        MINUTES.map(() => 1),
      ),
    ).toBe(expected);
  },
);
