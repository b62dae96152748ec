import {
  getDriftOffset,
  MAX_DRIFT,
} from "../../../src/features/deskClock/services/burnInDrift";

const START_MS = Date.parse("2027-01-15T00:00Z");
const offsets = Array.from({ length: 1440 }, (_, index) =>
  getDriftOffset(START_MS + index * 60_000),
);

describe.each(["x", "y"])("the %s offset", (axis) => {
  const values = offsets.map((offset) => offset[axis]);

  test("moves 2 points each minute", () => {
    const steps = values
      .slice(1)
      .map((value, index) => Math.abs(value - values[index]));
    expect(new Set(steps)).toEqual(new Set([2]));
  });

  test("stays within the reserved margin", () => {
    expect(Math.max(...values.map(Math.abs))).toBeLessThanOrEqual(MAX_DRIFT);
  });
});

test("the offset is constant within a minute", () => {
  expect(getDriftOffset(START_MS + 59_999)).toEqual(offsets[0]);
});
