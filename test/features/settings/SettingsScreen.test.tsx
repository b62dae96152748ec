import { screen } from "@testing-library/react-native";

import { dependencies } from "../../../package.json";
import licences from "../../../src/data/licences.json";
import { createFakePhone } from "../../fakes/createFakePhone";
import { pressControl, renderApp } from "../../support/renderApp";
import {
  expectLoggedErrors,
  readAssignment,
} from "../../support/screenQueries";

test("the 12-hour default reaches the surfaces that have no choice yet", async () => {
  const phone = await renderApp({ path: "settings" });
  await pressControl("12 h", "radio");
  expect(readAssignment(phone, "widget_s").hour24).toBe(false);
});

test("the dark theme survives a relaunch", async () => {
  const phone = await renderApp({ path: "settings" });
  await pressControl("Dark", "radio");
  screen.unmount();
  await renderApp({ path: "settings", phone });
  expect(screen.getByText("Display")).toHaveStyle({ color: "#F1E9DA" });
});

test("a setting that cannot be saved is not shown as saved", async () => {
  expectLoggedErrors();
  await renderApp({
    path: "settings",
    phone: await createFakePhone({ isStorageFull: true }),
  });
  await pressControl("Dark", "radio");
  expect(screen.getByRole("radio", { name: "Dark" })).not.toBeChecked();
  expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
});

test("Pro can be bought from Settings", async () => {
  await renderApp({ path: "settings" });
  await pressControl(/^Unlock all 188 designs/);
  await pressControl("Buy for £9.99");
  expect(screen.getByText("You have Pro")).toBeOnTheScreen();
});

test("the privacy statement opens", async () => {
  await renderApp({ path: "settings" });
  await pressControl(/^Privacy/);
  expect(screen.getByText("No location, ever")).toBeOnTheScreen();
});

test("the licences screen credits GeoNames", async () => {
  await renderApp({ path: "settings" });
  await pressControl("Licences");
  expect(screen.getByText(/come from GeoNames/)).toBeOnTheScreen();
});

test("a font's licence expands to its full text", async () => {
  await renderApp({ path: "licences" });
  await pressControl("Fonts", "radio");
  await pressControl("Anton, OFL-1.1");
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test("`npm run build:licences` has been run for every dependency", () => {
  expect(licences.libraries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
