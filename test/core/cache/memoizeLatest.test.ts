import { memoizeLatest } from "../../../src/core/cache/memoizeLatest";

test("returns the same result while the arguments stay the same", () => {
  const createPair = memoizeLatest((first, second) => [first, second]);
  expect(createPair(1, 2)).toBe(createPair(1, 2));
});

test("recomputes when any argument changes", () => {
  const createPair = memoizeLatest((first, second) => [first, second]);
  createPair(1, 2);
  expect(createPair(1, 3)).toEqual([1, 3]);
});

test("recomputes when the argument count changes", () => {
  const countArguments = memoizeLatest((...values) => values.length);
  countArguments(1);
  expect(countArguments(1, undefined)).toBe(2);
  expect(countArguments(1)).toBe(1);
});

test("keeps only the latest result", () => {
  const compute = jest.fn((value) => value);
  const getValue = memoizeLatest(compute);
  [1, 2, 1].forEach((value) => getValue(value));
  expect(compute).toHaveBeenCalledTimes(3);
});
