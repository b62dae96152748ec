import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
} from "../support/renderApp";

/** Outlasts the timeouts of toasts and of the desk clock's controls. */
const SETTLE_MS = 10_000;

async function countTimersInBackground() {
  await setAppState("background");
  await advanceTimers(SETTLE_MS);
  // React renders after each advance, which is when the controls start their exit animation.
  await advanceTimers(SETTLE_MS);
  return jest.getTimerCount();
}

test.each([
  "",
  "design/flip-classic",
  "surfaces",
  "goals",
  "bins",
  "tools",
  "desk-clock",
])("no timer is pending in the background at mantel://%s", async (path) => {
  await renderApp({ path });
  expect(await countTimersInBackground()).toBe(0);
});

test("a running stopwatch has no timer pending in the background", async () => {
  await renderApp({ path: "tools" });
  await pressControl("Stopwatch", "radio");
  await pressControl("Start");
  expect(await countTimersInBackground()).toBe(0);
});

test.each(["design/flip-classic", "desk-clock"])(
  "the minute timeout at mantel://%s resumes on foreground",
  async (path) => {
    await renderApp({ path });
    await countTimersInBackground();
    await setAppState("active");
    await advanceTimers(SETTLE_MS);
    expect(jest.getTimerCount()).toBe(1);
  },
);
