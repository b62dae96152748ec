/** Painting is written as generators, so that it can pause for input, be pre-empted and be cancelled. */

/** A lower value runs first. */
export const PAINT_PRIORITIES = {
  foreground: 0,
  missingThumbnail: 1,
  staleThumbnail: 2,
  hiddenFace: 3,
};

export interface PaintJob<Result> {
  steps: Generator<void, Result>;
  priority: number;
  onResult(result: Result): void;
  onError(error: unknown): void;
}

export interface PaintQueue {
  /** Returns a function that cancels the job: its `finally` blocks run, and neither callback does. */
  enqueueJob<Result>(job: PaintJob<Result>): () => void;
  /** Runs nothing for `durationMs`, counted from the latest call. */
  pauseFor(durationMs: number): void;
}

/** Leaves half of a 60 Hz frame for taps, scroll events and renders. */
export const TIME_SLICE_MS = 8;

export function runToCompletion<Result>(
  steps: Generator<void, Result>,
): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Runs jobs in time slices, by priority and then in order of arrival. */
export function createPaintQueue(): PaintQueue {
  let jobs: PaintJob<unknown>[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function removeJob(job: PaintJob<unknown>): void {
    jobs = jobs.filter((other) => other !== job);
  }

  function runStep(job: PaintJob<unknown>): void {
    try {
      const step = job.steps.next();
      if (step.done) {
        removeJob(job);
        job.onResult(step.value);
      }
    } catch (error) {
      removeJob(job);
      job.onError(error);
    }
  }

  function runSlice(): void {
    timeoutId = undefined;
    const startMs = Date.now();
    while (jobs.length > 0 && Date.now() - startMs < TIME_SLICE_MS) {
      runStep(jobs[0]);
    }
    scheduleSlice();
  }

  function scheduleSlice(): void {
    if (jobs.length > 0) {
      timeoutId ??= setTimeout(runSlice, 0);
    }
  }

  function pauseFor(durationMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(runSlice, durationMs);
  }

  function enqueueJob(job: PaintJob<unknown>): () => void {
    jobs = [
      ...jobs.filter(({ priority }) => priority <= job.priority),
      job,
      ...jobs.filter(({ priority }) => priority > job.priority),
    ];
    scheduleSlice();
    return () => {
      removeJob(job);
      job.steps.return(undefined);
    };
  }

  return { enqueueJob, pauseFor };
}
