import { screen } from "@testing-library/react-native";

import { createFakePhone, readSnapshot } from "../fakes/createFakePhone";
import { pressControl, renderApp } from "../support/renderApp";
import { expectLoggedErrors } from "../support/screenQueries";

test("a fresh install writes the free default for every surface", async () => {
  const phone = await renderApp();
  expect(
    readSnapshot(phone).assignments.map(({ designId }) => designId),
  ).toEqual([
    ...Array(4).fill("flip-classic"),
    "flip-hinge",
    "flip-classic",
    "flip-classic",
  ]);
});

test("launch requests no permission", async () => {
  const { device } = await renderApp();
  expect(device.getState().prompts).toEqual([]);
});

test.each([
  ["goals", "Goals"],
  ["bins", "Bin schedules"],
])("the deep link %s opens that section of My Setup", async (path, name) => {
  await renderApp({ path });
  expect(screen.getByRole("radio", { name })).toBeChecked();
});

test("a tab opens its screen", async () => {
  await renderApp();
  await pressControl("My Setup", "tab");
  expect(screen.getByRole("radio", { name: "Clocks" })).toBeChecked();
});

test("the launch screen shows until the fonts have loaded", async () => {
  const phone = await createFakePhone();
  phone.services.loadFonts = () => new Promise(() => undefined);
  await renderApp({ phone });
  expect(screen.getByLabelText("Opening Mantel")).toBeOnTheScreen();
});

test("a failed start can be retried", async () => {
  expectLoggedErrors();
  const phone = await createFakePhone({
    databaseDump: "",
    isStorageFull: true,
  });
  await renderApp({ phone });
  expect(screen.getByText("Mantel couldn’t open")).toBeOnTheScreen();
  phone.device.update({ isStorageFull: false });
  await pressControl("Try again");
  expect(screen.getByRole("tab", { name: "Gallery" })).toBeSelected();
});

test("a newer database shows a message and leaves the snapshot alone", async () => {
  expectLoggedErrors();
  const phone = await createFakePhone({
    databaseDump: "PRAGMA user_version = 99",
    snapshotJson: '{"version":2}',
  });
  await renderApp({ phone });
  expect(screen.getByText("Please update Mantel")).toBeOnTheScreen();
  expect(readSnapshot(phone)).toEqual({ version: 2 });
});

test("a render error shows a way back into the app", async () => {
  expectLoggedErrors();
  const phone = await renderApp({
    phone: await createFakePhone({ timeZone: "Nowhere/Land" }),
  });
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  phone.device.update({ timeZone: "Europe/London" });
  await pressControl("Try again");
  expect(screen.getByRole("tab", { name: "Gallery" })).toBeSelected();
});
