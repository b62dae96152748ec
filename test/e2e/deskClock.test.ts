import { press, readDevice } from "../../dev/automation/openPreview";
import { setUpFlows } from "./support/setUpFlows";

const openApp = setUpFlows();

/** Counts the pixels of a screenshot that are bright red, and those that have any green or blue. */
async function countPixels(page, options = {}) {
  const png = (await page.screenshot(options)).toString("base64");
  return page.evaluate(async (base64) => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext(
      "2d",
    );
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const counts = { red: 0, greenOrBlue: 0 };
    for (let index = 0; index < data.length; index += 4) {
      counts.red += Number(data[index] > 150);
      counts.greenOrBlue += Number(data[index + 1] + data[index + 2] > 0);
    }
    return counts;
  }, png);
}

async function expectRedOnBlack(page, options = {}) {
  const { red, greenOrBlue } = await countPixels(page, options);
  expect(greenOrBlue).toBe(0);
  expect(red).toBeGreaterThan(200);
}

/** The controls hide by themselves, so a slow machine may have to reveal them again. */
async function pressControl(page, name, role) {
  const revealButton = page.getByRole("button", { name: "Show controls" });
  await page.addLocatorHandler(revealButton, () => revealButton.click());
  await press(page, name, role);
  await page.removeLocatorHandler(revealButton);
}

async function addWorldTime(page, city) {
  await press(page, "Add a world time");
  await page.getByRole("searchbox").fill(city);
  await page
    .getByRole("button", { name: new RegExp(`^${city},`) })
    .first()
    .click();
  await page.getByRole("button", { name: `Remove ${city}` }).waitFor();
}

async function openDeskClock() {
  const page = await openApp({ path: "tools" });
  await press(page, "Open the desk clock");
  return page;
}

test("four world times hide the add button, and red mode leaves only red on black", async () => {
  const page = await openDeskClock();
  await pressControl(page, "World times");
  for (const city of ["Tokyo", "Mumbai", "Paris", "Sydney"]) {
    await addWorldTime(page, city);
  }
  expect(await page.getByText("Add a world time").count()).toBe(0);

  await press(page, "Back");
  await page.getByLabel(/^Sydney, /).waitFor();
  expect((await countPixels(page)).greenOrBlue).toBeGreaterThan(1000);

  await pressControl(page, "Red mode", "switch");
  await page.getByRole("button", { name: "Show controls" }).click();
  await expectRedOnBlack(page);
  await expectRedOnBlack(page, {
    clip: await page.getByTestId("desk-face").boundingBox(),
  });
});

test("red mode covers the zone picker, the rename field and dialogs", async () => {
  const page = await openDeskClock();
  await pressControl(page, "Red mode", "switch");
  await pressControl(page, "World times");
  await press(page, "Add a world time");
  await page.getByRole("searchbox").fill("san");
  await page.getByText("Santiago", { exact: true }).waitFor();
  await expectRedOnBlack(page);

  await press(page, "Back");
  await addWorldTime(page, "Tokyo");
  await press(page, "Rename Tokyo");
  await page.getByRole("textbox", { name: "Name" }).waitFor();
  await expectRedOnBlack(page);

  await press(page, "Cancel");
  await press(page, "Remove Tokyo");
  await page.getByText("Remove Tokyo?").waitFor();
  await expectRedOnBlack(page, { animations: "disabled" });
});

test("the clock stays dimmed at night after its controls hide", async () => {
  const page = await openApp({
    path: "desk-clock",
    now: "2027-01-15T23:10:00Z",
  });
  await page.getByRole("button", { name: "Show controls" }).waitFor();
  const { red, greenOrBlue } = await countPixels(page);
  expect(red).toBe(0);
  expect(greenOrBlue).toBeGreaterThan(1000);
  expect((await readDevice(page)).brightness).toBe(0.2);
});
