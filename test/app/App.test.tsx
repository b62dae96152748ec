import { screen } from "@testing-library/react-native";

import { createFakePhone, readSnapshot } from "../fakes/createFakePhone";
import { press, renderApp } from "../support/renderApp";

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
  await renderApp({ phone: await createFakePhone() });
  await press("My Setup", "tab");
  expect(screen.getByRole("radio", { name: "Clocks" })).toBeChecked();
});
