import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../../src/core/time/constants";
import { createFakePhone, readSnapshot } from "../../fakes/createFakePhone";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
} from "../../support/renderApp";
import {
  expectLoggedErrors,
  getPreviewInput,
  readAssignment,
} from "../../support/screenQueries";

async function enableCalendar() {
  const phone = await renderApp({ path: "settings" });
  await pressControl("Calendar access", "switch");
  expect(readSnapshot(phone).events).toHaveLength(3);
  return phone;
}

test("the design's toggle prompts and then shows events", async () => {
  const { device } = await renderApp({ path: "design/calendar-agenda" });
  await pressControl("Show my events", "switch");
  expect(device.getState().prompts).toEqual(["calendarPermission"]);
  expect(getPreviewInput().events).toHaveLength(3);
});

test("a refused prompt leaves the calendar off and links to settings", async () => {
  const phone = await createFakePhone({ promptAnswer: "denied" });
  await renderApp({ path: "design/calendar-agenda", phone });
  await pressControl("Show my events", "switch");
  await pressControl("Open settings");
  expect(getPreviewInput().events).toBeNull();
  expect(phone.device.getState().settingsOpenCount).toBe(1);
});

test("events chosen for a widget stay off the lock screen", async () => {
  const phone = await createFakePhone({ purchase: "owned" });
  await renderApp({ path: "design/calendar-agenda", phone });
  await pressControl("Show my events", "switch");
  await pressControl("Use for…");
  await pressControl(/^Lock screen/, "checkbox");
  await pressControl("Use Agenda");
  expect(
    ["widget_m", "lock"].map(
      (surface) => readAssignment(phone, surface).showEvents,
    ),
  ).toEqual([true, false]);
});

test("the lock screen has its own toggle", async () => {
  await renderApp({ path: "design/calendar-dateline" });
  await pressControl("Show events when locked", "switch");
  expect(getPreviewInput().events).toHaveLength(3);
});

test("turning access off erases events from the snapshot", async () => {
  const phone = await enableCalendar();
  await pressControl("Calendar access", "switch");
  expect(readSnapshot(phone).events).toBeNull();
});

test("a permission revoked in the background erases events on foreground", async () => {
  const phone = await enableCalendar();
  phone.device.update({ calendarPermission: "denied" });
  await setAppState("active");
  expect(readSnapshot(phone).events).toBeNull();
});

test("a permission revoked while the app was closed erases events and is explained", async () => {
  const phone = await enableCalendar();
  screen.unmount();
  phone.device.update({ calendarPermission: "denied" });
  await renderApp({ phone, path: "surfaces" });
  expect(readSnapshot(phone).events).toBeNull();
  expect(screen.getByText(/Calendar access was turned off/)).toBeOnTheScreen();
});

test("a failed read can be retried", async () => {
  expectLoggedErrors();
  const phone = await createFakePhone();
  jest
    .spyOn(phone.services.events, "next")
    .mockRejectedValueOnce(new Error("provider crashed"));
  await renderApp({ phone, path: "settings" });
  await pressControl("Calendar access", "switch");
  await pressControl("Try again");
  expect(readSnapshot(phone).events).toHaveLength(3);
});

test("a later event replaces those that end while the app stays open", async () => {
  const calendarEvents = ["09:10", "09:11", "09:12", "15:00"].map((time) => ({
    title: `Ends ${time}`,
    start: "2027-07-15T09:00:00Z",
    end: `2027-07-15T${time}:00Z`,
    allDay: false,
  }));
  const phone = await createFakePhone({ calendarEvents });
  await renderApp({ phone, path: "settings" });
  await pressControl("Calendar access", "switch");
  await advanceTimers(5 * MINUTE_MS);
  expect(readSnapshot(phone).events).toEqual([calendarEvents[3]]);
});

test("the calendar is not read in the background", async () => {
  const phone = await enableCalendar();
  const readEvents = jest.spyOn(phone.services.events, "next");
  await setAppState("background");
  await advanceTimers(15 * MINUTE_MS);
  expect(readEvents).not.toHaveBeenCalled();
});
