import { screen } from "@testing-library/react-native";

import { createFakePhone, readSnapshot } from "../../fakes/createFakePhone";
import { createVersion1Phone } from "../../fixtures/createVersion1Phone";
import { pressControl, renderApp, setAppState } from "../../support/renderApp";
import {
  expectLoggedErrors,
  getPreviewInput,
  getThumbnailInputs,
} from "../../support/screenQueries";

test("a surface names its design and options", async () => {
  await renderApp({ path: "surfaces", phone: await createVersion1Phone() });
  expect(
    screen.getByRole("button", {
      name: "Medium widget, Grand Tourer, 12-hour, Seconds",
    }),
  ).toBeOnTheScreen();
});

test("a surface leads to the Gallery, filtered to it", async () => {
  await renderApp({ path: "surfaces" });
  await pressControl(/^Desk clock, Classic/);
  expect(new Set(getThumbnailInputs().map(({ surface }) => surface))).toEqual(
    new Set(["desk"]),
  );
});

test("the options button opens the assigned design on that surface", async () => {
  await renderApp({ path: "surfaces" });
  await pressControl("Options: Standby");
  expect(getPreviewInput()).toMatchObject({
    designId: "flip-classic",
    surface: "standby",
  });
});

test("an iPhone gets instructions and no pin button", async () => {
  await renderApp({ path: "surfaces" });
  expect(screen.getByText(/Stand your iPhone/)).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Add to home screen/ }),
  ).toBeNull();
});

test("Android can pin a widget", async () => {
  const { device } = await renderApp({
    path: "surfaces",
    phone: await createFakePhone({ platform: "android" }),
  });
  await pressControl("Add to home screen: Large widget");
  expect(device.getState().pinnedSurfaces).toEqual(["widget_l"]);
});

test("a launcher's refusal to pin is explained", async () => {
  const phone = await createFakePhone({ platform: "android" });
  phone.services.widgetBridge.pinWidget = async () => false;
  await renderApp({ path: "surfaces", phone });
  await pressControl("Add to home screen: Large widget");
  expect(screen.getByText(/didn’t accept the widget/)).toBeOnTheScreen();
});

test("a damaged row is reported", async () => {
  const phone = await createVersion1Phone();
  phone.database.exec("UPDATE goals SET title = ''");
  await renderApp({ path: "surfaces", phone });
  expect(screen.getByText(/2 saved items couldn’t be read/)).toBeOnTheScreen();
});

test.each([
  ["Try again", () => pressControl("Try again")],
  ["foreground", () => setAppState("active")],
])(
  "a failed snapshot write is reported and retried on %s",
  async (_name, retryWrite) => {
    expectLoggedErrors();
    const phone = await createFakePhone({ isSnapshotWriteFailing: true });
    await renderApp({ path: "surfaces", phone });
    expect(screen.getByText(/widgets couldn’t be updated/)).toBeOnTheScreen();
    phone.device.update({ isSnapshotWriteFailing: false });
    await retryWrite();
    expect(readSnapshot(phone).assignments).toHaveLength(7);
    expect(screen.queryByText(/aren’t showing your latest/)).toBeNull();
  },
);

test("a 12-hour assignment reads 12:05 AM on a phone in 24-hour time", async () => {
  const phone = await createVersion1Phone({
    now: "2027-01-15T00:05:00Z",
    uses24HourClock: true,
  });
  await renderApp({ path: "design/gauge-grand-tourer", phone });
  expect(screen.getByTestId("live-face").props["aria-label"]).toContain(
    "12:05 AM",
  );
});
