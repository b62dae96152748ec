import { pressControl, readDevice } from "../../dev/automation/openPreview";
import { setUpFlows } from "./support/setUpFlows";
import { waitUntil } from "./support/waitUntil";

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

/** Every frame must lack green and blue, also those before the content is painted. */
function expectRedOnBlack(page, options = {}) {
  return waitUntil("over 200 pixels are red", async () => {
    const { red, greenOrBlue } = await countPixels(page, options);
    expect(greenOrBlue).toBe(0);
    return red > 200;
  });
}

function waitUntilColoured(page) {
  return waitUntil(
    "over 1000 pixels have green or blue",
    async () => (await countPixels(page)).greenOrBlue > 1000,
  );
}

/** The controls hide by themselves, so a slow machine may have to reveal them again. */
async function pressDeskControl(page, name, role) {
  const revealButton = page.getByRole("button", { name: "Show controls" });
  await page.addLocatorHandler(revealButton, () => revealButton.click());
  await pressControl(page, name, role);
  await page.removeLocatorHandler(revealButton);
}

async function addWorldTime(page, city) {
  await pressControl(page, "Add a world time");
  await page.getByRole("searchbox").fill(city);
  await page
    .getByRole("button", { name: new RegExp(`^${city},`) })
    .first()
    .click();
  await page.getByRole("button", { name: `Remove ${city}` }).waitFor();
}

async function openDeskClock() {
  const page = await openApp({ path: "tools" });
  await pressControl(page, "Open the desk clock");
  return page;
}

test("four world times hide the add button, and red mode leaves only red on black", async () => {
  const page = await openDeskClock();
  await pressDeskControl(page, "World times");
  for (const city of ["Tokyo", "Mumbai", "Paris", "Sydney"]) {
    await addWorldTime(page, city);
  }
  expect(await page.getByText("Add a world time").count()).toBe(0);

  await pressControl(page, "Back");
  await page.getByLabel(/^Sydney, /).waitFor();
  await waitUntilColoured(page);

  await pressDeskControl(page, "Red mode", "switch");
  await page.getByRole("button", { name: "Show controls" }).click();
  await expectRedOnBlack(page);
  await expectRedOnBlack(page, {
    clip: await page.getByTestId("desk-face").boundingBox(),
  });
});

test("red mode covers the zone picker, the rename field and dialogs", async () => {
  const page = await openDeskClock();
  await pressDeskControl(page, "Red mode", "switch");
  await pressDeskControl(page, "World times");
  await pressControl(page, "Add a world time");
  await page.getByRole("searchbox").fill("san");
  await page.getByText("Santiago", { exact: true }).waitFor();
  await expectRedOnBlack(page);

  await pressControl(page, "Back");
  await addWorldTime(page, "Tokyo");
  await pressControl(page, "Rename Tokyo");
  await page.getByRole("textbox", { name: "Name" }).waitFor();
  await expectRedOnBlack(page);

  await pressControl(page, "Cancel");
  await pressControl(page, "Remove Tokyo");
  await page.getByText("Remove Tokyo?").waitFor();
  await expectRedOnBlack(page, { animations: "disabled" });
});

test("the clock stays dimmed at night after its controls hide", async () => {
  const page = await openApp({
    path: "desk-clock",
    now: "2027-01-15T23:10:00Z",
  });
  await page.getByRole("button", { name: "Show controls" }).waitFor();
  await waitUntilColoured(page);
  expect((await countPixels(page)).red).toBe(0);
  expect((await readDevice(page)).brightness).toBe(0.2);
});
