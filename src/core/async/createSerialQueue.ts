export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A rejection reaches only that task's caller. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}
