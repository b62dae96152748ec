import { pressControl, readDevice } from "../../dev/automation/openPreview";
import { setUpFlows } from "./support/setUpFlows";
import { waitUntil } from "./support/waitUntil";

const openApp = setUpFlows();

function waitForTile(page, name) {
  return page.getByRole("button", { name, exact: true }).waitFor();
}

async function readAssignment(page, surface) {
  const { assignments } = JSON.parse((await readDevice(page)).snapshotJson);
  return assignments.find((assignment) => assignment.surface === surface);
}

async function assignDesign(page, name) {
  await pressControl(page, "Use for…");
  const { snapshotJson } = await readDevice(page);
  await pressControl(page, `Use ${name}`);
  await waitUntil(
    `the snapshot holds ${name}`,
    async () => (await readDevice(page)).snapshotJson !== snapshotJson,
  );
}

function findPreview(page) {
  return page.getByRole("img").filter({ has: page.locator("canvas") });
}

/** A blank canvas has one colour, so its PNG is a small fraction of a face's. */
function waitUntilPainted(locator) {
  const minByteCount = 15_000;
  return waitUntil(
    `the screenshot exceeds ${minByteCount} bytes`,
    async () => (await locator.screenshot()).length > minByteCount,
  );
}

test("a fresh install marks seven designs as free and Redline as locked", async () => {
  const page = await openApp({ viewport: { width: 390, height: 2400 } });
  await pressControl(page, "Gauges", "radio");
  await waitForTile(page, "Redline, Locked");
  await pressControl(page, "All", "radio");
  await pressControl(page, "Free", "checkbox");
  for (const name of [
    "Classic",
    "Hinge",
    "Ivory Chapter",
    "Still",
    "Letterpress",
    "Veridian",
    "Grand Tourer",
  ]) {
    await waitForTile(page, `${name}, Free`);
  }
  expect(
    await page.getByRole("button", { name: /, (Free|Locked)$/ }).count(),
  ).toBe(7);
});

test("the Gallery builds only the designs in view, also behind another screen", async () => {
  const page = await openApp();
  const tiles = page.locator(
    "[aria-label$=', Free'], [aria-label$=', Locked']",
  );
  await pressControl(page, "Classic, Free");
  await waitUntilPainted(findPreview(page));
  await pressControl(page, "Back");
  await waitForTile(page, "Classic, Free");
  expect(await tiles.count()).toBeLessThan(16);
});

test("Redline previews in each size, and Use opens the Pro sheet", async () => {
  const page = await openApp({ path: "design/gauge-redline" });
  await waitUntilPainted(findPreview(page));
  await page.mouse.move(340, 220);
  await page.mouse.down();
  await page.mouse.move(40, 220, { steps: 8 });
  await page.mouse.up();
  // How far the swipe carries depends on its velocity.
  await page
    .getByRole("radio", { name: "Medium widget", checked: false })
    .waitFor();
  await waitUntilPainted(findPreview(page));
  await pressControl(page, "Desk clock", "radio");
  await waitUntilPainted(findPreview(page));
  await pressControl(page, "Use for…");
  expect(await page.getByRole("dialog").getAttribute("aria-label")).toBe(
    "Mantel Pro",
  );
});

test("Grand Tourer in 24-hour time reaches My Setup and the snapshot", async () => {
  const page = await openApp({
    path: "surfaces",
    device: { uses24HourClock: false },
  });
  await pressControl(page, "Medium widget, Classic, 12-hour");
  await page.getByRole("searchbox").fill("grand");
  await pressControl(page, "Grand Tourer, Free");
  await pressControl(page, "24-hour", "radio");
  await assignDesign(page, "Grand Tourer");
  await pressControl(page, "In your setup, Medium widget");
  await waitForTile(page, "Medium widget, Grand Tourer, 24-hour");
  expect(await readAssignment(page, "widget_m")).toMatchObject({
    designId: "gauge-grand-tourer",
    hour24: true,
    showSeconds: false,
  });
});

test("Grand Tourer survives a reload and ticks on the home screen", async () => {
  const page = await openApp({ path: "design/gauge-grand-tourer" });
  await pressControl(page, "Seconds", "switch");
  await assignDesign(page, "Grand Tourer");
  await page.goto("/surfaces");
  await waitForTile(page, "Medium widget, Grand Tourer, 24-hour, Seconds");
  await page.goto("/device.html");
  const widget = page.locator("[data-surface=widget_m]");
  await widget.filter({ hasNotText: await widget.innerText() }).waitFor();
  expect(await widget.getAttribute("data-design-id")).toBe(
    "gauge-grand-tourer",
  );
});

test("Sydney in July is assigned in winter without any prompt", async () => {
  const page = await openApp({
    path: "design/city-sydney",
    device: { purchase: "owned" },
  });
  await assignDesign(page, "Sydney");
  await page.goto("/device.html");
  expect(
    await page.locator("[data-surface=widget_m]").getAttribute("aria-label"),
  ).toMatch(/Sydney.*winter/i);
  expect((await readDevice(page)).prompts).toEqual([]);
});

test("a calendar design shows the date and Calendar off when access is denied", async () => {
  const page = await openApp({
    path: "design/calendar-letterpress",
    device: { promptAnswer: "denied" },
  });
  await pressControl(page, "Show my events", "switch");
  await page.getByText("wasn’t allowed to read your calendar").waitFor();
  expect(await findPreview(page).getAttribute("aria-label")).toMatch(
    /15 July.*Calendar off/,
  );
});
