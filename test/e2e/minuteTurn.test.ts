import { updateDevice } from "../../dev/automation/openPreview";
import { setUpFlows } from "./support/setUpFlows";

const openApp = setUpFlows();

/** Runs the page's timers and animation frames for `durationMs`, then captures the face. */
async function captureAfter(page, durationMs) {
  await page.clock.runFor(durationMs);
  const clip = await page
    .getByRole("img")
    .filter({ has: page.locator("canvas") })
    .boundingBox();
  return (await page.screenshot({ clip })).toString("base64");
}

test("Classic's card turns on the minute boundary", async () => {
  const page = await openApp({
    path: "privacy",
    reducedMotion: "no-preference",
  });
  await updateDevice(page, { clockOffsetMs: 0 });
  await page.clock.install({ time: "2027-07-15T09:09:00Z" });
  await page.goto("/design/flip-classic");
  await page.locator("canvas").first().waitFor();
  await page.clock.pauseAt("2027-07-15T09:09:58Z");

  const resting = await captureAfter(page, 1000);
  const beforeBoundary = await captureAfter(page, 950);
  const turning = await captureAfter(page, 350);
  const landed = await captureAfter(page, 1500);

  expect(beforeBoundary === resting).toBe(true);
  expect(new Set([resting, turning, landed]).size).toBe(3);
});
