import {
  advanceTime,
  pressControl,
  readDevice,
  setAppState,
} from "../../dev/automation/openPreview";
import { setUpFlows } from "./support/setUpFlows";
import { waitUntil } from "./support/waitUntil";

const openApp = setUpFlows();

/** Stops Date.now(), so that only `advanceTime` moves the phone's clocks. */
async function openTool(name, options = {}) {
  const page = await openApp({ path: "tools", ...options });
  await pressControl(page, name, "radio");
  await page.clock.setFixedTime(Date.now());
  return page;
}

async function saveLengths(page, lengths) {
  await page.getByRole("button", { name: /^Change lengths/ }).click();
  for (const [name, text] of Object.entries(lengths)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
  await pressControl(page, "Save");
}

test("a backgrounded Pomodoro alerts after a minute and reopens on Break", async () => {
  const page = await openTool("Pomodoro");
  await saveLengths(page, {
    "Focus, in minutes": "1",
    "Break, in minutes": "1",
  });
  await pressControl(page, "Start");
  await page.getByRole("button", { name: "Pause" }).waitFor();
  await setAppState(page, "background");
  await waitUntil(
    "an alert is scheduled",
    async () => (await readDevice(page)).notifications?.["pomodoro-1-focus"],
  );

  const { notifications, clockOffsetMs } = await readDevice(page);
  const nowMs = (await page.evaluate("Date.now()")) + clockOffsetMs;
  expect(notifications["pomodoro-1-focus"]).toMatchObject({
    title: "Time for a break",
    fireAt: nowMs + 60_000,
  });

  await advanceTime(page, 61_000);
  await setAppState(page, "active");
  const dial = page.getByRole("timer", { name: /^Break/ });
  expect(await dial.innerText()).toMatch(/Break\s+00:59/i);
});

test("the stopwatch lists a 5-second lap, and Reset clears it", async () => {
  const page = await openTool("Stopwatch");
  await pressControl(page, "Start");
  await page.getByRole("button", { name: "Stop" }).waitFor();
  await advanceTime(page, 5000);
  await pressControl(page, "Lap");
  await pressControl(page, "Stop");
  const laps = page.getByLabel(/^Lap \d/);
  expect(await laps.getAttribute("aria-label")).toBe(
    "Lap 1, 00:05.00, total 00:05.00",
  );

  await pressControl(page, "Reset");
  await page.getByRole("timer", { name: "Stopwatch, 0 s" }).waitFor();
  expect(await laps.count()).toBe(0);
});

test("a 120-minute focus fits inside the dial at 320 points", async () => {
  const page = await openTool("Pomodoro", {
    viewport: { width: 320, height: 568 },
  });
  await saveLengths(page, { "Focus, in minutes": "120" });
  const dial = await page.getByRole("timer").boundingBox();
  const readout = await page.getByText("2:00:00").boundingBox();
  expect(readout.width).toBeLessThan(dial.width * 0.58);
});
