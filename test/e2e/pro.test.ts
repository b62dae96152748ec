import { pressControl, updateDevice } from "../../dev/automation/openPreview";
import { setUpFlows } from "./support/setUpFlows";

const openApp = setUpFlows();

test("offline, Buy reports the store unavailable and a free design still works", async () => {
  const page = await openApp({ path: "design/nixie-veridian?surface=lock" });
  await pressControl(page, "Use for…");
  await pressControl(page, "Use Veridian");
  await page.getByText("Buy for £9.99").waitFor();
  await updateDevice(page, { storeOutcome: "offline" });
  await pressControl(page, "Buy for £9.99");
  await page.getByText("Store unavailable, try again").waitFor();
  await pressControl(page, "Close");
  await pressControl(page, "Desk clock", "radio");
  await pressControl(page, "Use for…");
  await pressControl(page, "Use Veridian");
  expect(
    await page.getByRole("button", { name: "In your setup" }).innerText(),
  ).toContain("Desk clock");
});

test("Restore on a second device removes the locks", async () => {
  // Launching offline keeps the automatic query from unlocking first.
  const page = await openApp({
    device: { purchase: "owned", storeOutcome: "offline" },
  });
  await page.getByRole("button", { name: "Departure, Locked" }).waitFor();
  await updateDevice(page, { storeOutcome: "success" });
  await pressControl(page, "Settings", "tab");
  await pressControl(page, "Restore purchases");
  await page.getByText("You have Pro").waitFor();
  await pressControl(page, "Gallery", "tab");
  await page.getByRole("button", { name: "Departure", exact: true }).waitFor();
  expect(await page.getByRole("button", { name: "Locked" }).count()).toBe(0);
});
