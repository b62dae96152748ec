import { act, screen } from "@testing-library/react-native";

import { advanceTime } from "../../../dev/standIns/clock";
import { DAY_MS } from "../../../src/core/time/constants";
import { createVersion1Phone } from "../../fixtures/createVersion1Phone";
import {
  advanceTimers,
  pressControl,
  renderApp,
  setAppState,
} from "../../support/renderApp";
import { readAssignment } from "../../support/screenQueries";

test("a store outage keeps Pro and its designs", async () => {
  const phone = await createVersion1Phone({ storeOutcome: "offline" });
  await renderApp({ phone, path: "settings" });
  await pressControl("Restore purchases");
  expect(screen.getByText("You have Pro")).toBeOnTheScreen();
  expect(readAssignment(phone, "lock").designId).toBe("city-sydney");
});

test("a refund reverts the locked assignments and keeps the free one", async () => {
  const phone = await renderApp({ phone: await createVersion1Phone() });
  act(() => phone.device.update({ purchase: "refunded" }));
  await advanceTimers();
  expect(
    await phone.services.sql.execute(
      "SELECT id, design_id FROM surface_assignments",
    ),
  ).toEqual([
    { id: "widget_s", design_id: "flip-classic" },
    { id: "widget_m", design_id: "gauge-grand-tourer" },
    { id: "widget_l", design_id: "flip-classic" },
    { id: "lock", design_id: "flip-hinge" },
  ]);
  expect(readAssignment(phone, "lock").designId).toBe("flip-hinge");
});

test("a refund made while the app was closed is explained until dismissed", async () => {
  await renderApp({
    phone: await createVersion1Phone({ purchase: "refunded" }),
    path: "surfaces",
  });
  await advanceTimers(7000);
  expect(
    screen.getByText(/no longer lists your Pro purchase/),
  ).toBeOnTheScreen();
  await pressControl("Dismiss");
  expect(screen.queryByText(/no longer lists/)).toBeNull();
});

test("Google Play's first absence is remembered across a relaunch", async () => {
  const phone = await createVersion1Phone({
    platform: "android",
    purchase: "none",
  });
  await renderApp({ phone });
  expect(readAssignment(phone, "lock").designId).toBe("city-sydney");
  screen.unmount();
  advanceTime(phone.device, DAY_MS);
  await renderApp({ phone });
  expect(readAssignment(phone, "lock").designId).toBe("flip-hinge");
});

test("a purchase on another device unlocks on foreground", async () => {
  const phone = await renderApp({ path: "settings" });
  phone.device.update({ purchase: "owned" });
  await setAppState("active");
  expect(screen.getByText("You have Pro")).toBeOnTheScreen();
});
