import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakePhone } from "../../fakes/createFakePhone";
import {
  advanceTimers,
  pressControl,
  renderApp,
} from "../../support/renderApp";
import {
  expectLoggedErrors,
  readAssignment,
} from "../../support/screenQueries";

const BUY = "Buy for £9.99";

async function openProSheet(phone) {
  await renderApp({ phone, path: "design/gauge-redline?surface=widget_l" });
  await pressControl("Use for…");
}

test("a purchase closes the sheet and applies the pending choice", async () => {
  const phone = await createFakePhone();
  await openProSheet(phone);
  await pressControl(BUY);
  expect(screen.queryByText("Mantel Pro")).toBeNull();
  expect(readAssignment(phone, "widget_l").designId).toBe("gauge-redline");
});

test("a cancelled purchase leaves the sheet open with no message", async () => {
  await openProSheet(await createFakePhone({ storeOutcome: "cancel" }));
  await pressControl(BUY);
  expect(screen.getByRole("button", { name: BUY })).toBeEnabled();
  expect(screen.queryByText(/Store unavailable/)).toBeNull();
});

test("Buy is disabled while the price loads", async () => {
  const phone = await createFakePhone();
  phone.services.billing.getProduct = () => new Promise(() => undefined);
  await openProSheet(phone);
  expect(
    screen.getByRole("button", { name: "Checking the price…" }),
  ).toBeDisabled();
});

test("a double tap on Buy starts one purchase", async () => {
  const phone = await createFakePhone();
  phone.services.billing.buy = jest.fn(() => new Promise(() => undefined));
  await openProSheet(phone);
  const button = screen.getByRole("button", { name: BUY });
  fireEvent.press(button);
  fireEvent.press(button);
  expect(phone.services.billing.buy).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Purchasing…")).toBeOnTheScreen();
});

test("Buy reports an outage and works once the store is back", async () => {
  const phone = await createFakePhone({ storeOutcome: "offline" });
  await openProSheet(phone);
  await pressControl("Buy");
  expect(screen.getByText("Store unavailable, try again")).toBeOnTheScreen();
  phone.device.update({ storeOutcome: "success" });
  await pressControl("Buy");
  expect(readAssignment(phone, "widget_l").designId).toBe("gauge-redline");
});

test("a pending purchase applies the choice when it is approved", async () => {
  const phone = await createFakePhone({ storeOutcome: "pending" });
  await openProSheet(phone);
  await pressControl(BUY);
  expect(screen.getByText(/awaiting approval/)).toBeOnTheScreen();
  act(() => phone.device.update({ purchase: "owned" }));
  await advanceTimers();
  expect(readAssignment(phone, "widget_l").designId).toBe("gauge-redline");
});

test("Restore says when there is nothing to restore", async () => {
  await openProSheet(await createFakePhone());
  await pressControl("Restore purchases");
  expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

test("a purchase that cannot be saved is recovered by Restore", async () => {
  expectLoggedErrors();
  const phone = await createFakePhone({ isStorageFull: true });
  await openProSheet(phone);
  await pressControl(BUY);
  expect(screen.getByText(/Pro status couldn’t be saved/)).toBeOnTheScreen();
  phone.device.update({ isStorageFull: false });
  await pressControl("Restore purchases");
  expect(readAssignment(phone, "widget_l").designId).toBe("gauge-redline");
});

test("closing the sheet assigns nothing", async () => {
  const phone = await createFakePhone();
  await openProSheet(phone);
  await pressControl("Close");
  expect(screen.queryByText("Mantel Pro")).toBeNull();
  expect(readAssignment(phone, "widget_l").designId).toBe("flip-classic");
});

test("an older Android phone is told about the lock screen before paying", async () => {
  await openProSheet(await createFakePhone({ platform: "android" }));
  expect(
    screen.getByText(/can’t show widgets on its lock screen/),
  ).toBeOnTheScreen();
});

describe("a purchase that is approved after the sheet closed", () => {
  let phone;

  beforeEach(async () => {
    phone = await createFakePhone({ storeOutcome: "pending" });
    await openProSheet(phone);
    await pressControl(BUY);
    await pressControl("Close");
  });

  async function approvePurchase() {
    act(() => phone.device.update({ purchase: "owned" }));
    await advanceTimers();
    await advanceTimers();
  }

  test("applies the choice", async () => {
    await approvePurchase();
    expect(readAssignment(phone, "widget_l").designId).toBe("gauge-redline");
  });

  test("applies the choice at the next launch", async () => {
    screen.unmount();
    phone.device.update({ purchase: "owned" });
    await renderApp({ phone });
    await advanceTimers();
    expect(readAssignment(phone, "widget_l").designId).toBe("gauge-redline");
  });

  test("drops a choice whose design this version lacks, without an error", async () => {
    screen.unmount();
    const { preferences } = phone.device.getState().preferences;
    phone.device.update({
      purchase: "owned",
      preferences: {
        preferences: preferences.replace("gauge-redline", "gauge-future"),
      },
    });
    await renderApp({ phone });
    await advanceTimers();
    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
    expect(phone.device.getState().preferences.preferences).not.toContain(
      "gauge-future",
    );
  });

  test("keeps a design that was chosen in the meantime", async () => {
    screen.unmount();
    await renderApp({
      phone,
      path: "design/gauge-grand-tourer?surface=widget_l",
    });
    await pressControl("Use for…");
    await pressControl("Use Grand Tourer");
    await approvePurchase();
    expect(readAssignment(phone, "widget_l").designId).toBe(
      "gauge-grand-tourer",
    );
  });
});
