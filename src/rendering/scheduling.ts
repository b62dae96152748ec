/** Lets pending taps, scroll events and renders run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

const TIME_SLICE_MS = 12;

export function runToCompletion<Result>(
  steps: Generator<void, Result>,
): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Returns a function that runs `steps`, yielding whenever its calls have used up a time slice between them. */
export function createSlicedRunner() {
  let sliceStartMs = Date.now();
  return async <Result>(steps: Generator<void, Result>): Promise<Result> => {
    let step = steps.next();
    while (!step.done) {
      if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartMs = Date.now();
      }
      step = steps.next();
    }
    return step.value;
  };
}
