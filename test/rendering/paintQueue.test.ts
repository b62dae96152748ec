import {
  createPaintQueue,
  TIME_SLICE_MS,
} from "../../src/rendering/paintQueue";

let queue;
let events;

beforeEach(() => {
  jest.useFakeTimers();
  queue = createPaintQueue();
  events = [];
});

/** Each of the job's two steps takes a whole time slice. */
function enqueueJob(name, priority = 0) {
  function* runSteps() {
    try {
      events.push(`start ${name}`);
      jest.setSystemTime(Date.now() + TIME_SLICE_MS);
      yield;
      jest.setSystemTime(Date.now() + TIME_SLICE_MS);
      return name;
    } finally {
      events.push(`clean up ${name}`);
    }
  }
  return queue.enqueueJob({
    steps: runSteps(),
    priority,
    onResult: (result) => events.push(`finish ${result}`),
    onError: (error) => events.push(error.message),
  });
}

function getFinishEvents() {
  return events.filter((event) => event.startsWith("finish"));
}

test("runs jobs by priority, then in order of arrival", () => {
  enqueueJob("a", 1);
  enqueueJob("b", 1);
  enqueueJob("c", 0);
  jest.runAllTimers();
  expect(getFinishEvents()).toEqual(["finish c", "finish a", "finish b"]);
});

test("a more urgent job pre-empts one that has started", () => {
  enqueueJob("thumbnail", 1);
  jest.runOnlyPendingTimers();
  enqueueJob("face", 0);
  jest.runAllTimers();
  expect(getFinishEvents()).toEqual(["finish face", "finish thumbnail"]);
});

test("a job that is cancelled midway cleans up and gives no result", () => {
  const cancel = enqueueJob("a");
  jest.runOnlyPendingTimers();
  cancel();
  jest.runAllTimers();
  expect(events).toEqual(["start a", "clean up a"]);
});

test("a failure is reported and does not stop later jobs", () => {
  function* failAfterOneStep() {
    yield;
    throw new Error("Invalid path");
  }
  queue.enqueueJob({
    steps: failAfterOneStep(),
    priority: 0,
    onError: (error) => events.push(error.message),
  });
  enqueueJob("a");
  jest.runAllTimers();
  expect(events).toEqual(["Invalid path", "start a", "clean up a", "finish a"]);
});

test("a pause holds back a job that arrives during it", () => {
  queue.pauseFor(100);
  enqueueJob("a");
  jest.advanceTimersByTime(99);
  expect(events).toEqual([]);
  jest.runAllTimers();
  expect(getFinishEvents()).toEqual(["finish a"]);
});
