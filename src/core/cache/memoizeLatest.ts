function hasSameItems(first: unknown[], second: unknown[]): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  return index === first.length && index === second.length;
}

/**
 * Caches the latest result of a pure function, comparing arguments with `===`.
 * A timeline composes 120 scenes before the widget's engine collects any garbage,
 * so work that is repeated for each minute or digit counts towards its peak memory.
 */
export function memoizeLatest<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let latest: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!latest || !hasSameItems(latest.args, args)) {
      latest = { args, result: compute(...args) };
    }
    return latest.result;
  };
}
