import { pickValue, pressControl } from "../../dev/automation/openPreview";
import { setUpFlows } from "./support/setUpFlows";

const openApp = setUpFlows();

test("a goal needs a title, and counts down from three days", async () => {
  const page = await openApp({ path: "goals" });
  await page.getByText("Add your first countdown").waitFor();
  await pressControl(page, "Add a countdown");
  await pressControl(page, "Save");
  await page.getByText("Enter a title.").waitFor();

  await page.getByLabel("Title", { exact: true }).fill("Trip");
  await page.getByRole("button", { name: /^Date/ }).click();
  await pickValue(page, "2027-07-18");
  await pressControl(page, "Save");

  const card = page.getByRole("button", { name: /^Trip/ });
  expect(await card.innerText()).toMatch(/3\sdays\s+0\sh/);
});

test("a fortnightly bin from last Tuesday previews 2, 4, 6 and 8 weeks later", async () => {
  const page = await openApp({ path: "bins" });
  await pressControl(page, "Add a bin schedule");
  await page.getByLabel("Label", { exact: true }).fill("Recycling");
  await pressControl(page, "Tuesday", "radio");
  await pressControl(page, "More weeks between collections");
  await page.getByRole("button", { name: /^First collection/ }).click();
  await pickValue(page, "2027-07-13");

  await page.getByText("Tuesday 27 July").waitFor();
  expect(await page.getByText(/^Tuesday \d/).allInnerTexts()).toEqual([
    "Tuesday 27 July · In 12 days",
    "Tuesday 10 August · In 26 days",
    "Tuesday 24 August · In 40 days",
    "Tuesday 7 September · In 54 days",
  ]);
});
