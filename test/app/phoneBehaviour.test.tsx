import { act, screen } from "@testing-library/react-native";
import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  Keyboard,
  Linking,
  Platform,
} from "react-native";

import { lightTheme } from "../../src/app/theme";
import { createFakePhone } from "../fakes/createFakePhone";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderApp,
} from "../support/renderApp";

const WINDOW = Dimensions.get("window");

afterEach(() => {
  Platform.OS = "ios";
  act(() => Dimensions.set({ window: WINDOW }));
});

test("a widget's link opens its design when the system is slow to report it", async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 400, "mantel://design/gauge-redline"),
      ),
  );
  await renderApp();
  await advanceTimers(400);
  expect(screen.getByRole("heading", { name: "Redline" })).toBeOnTheScreen();
});

test("the back button returns from choosing a design to My Setup", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp({ path: "surfaces" });
  await pressControl(/^Small widget/);
  act(() => {
    addListener.mock.lastCall[1]();
  });
  await advanceTimers();
  expect(screen.getByRole("tab", { name: "My Setup" })).toBeSelected();
});

test("a dialog dismisses the keyboard", async () => {
  await renderApp({ path: "goal" });
  await enterText("Title", "Trip");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  await pressControl("Back");
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("selected text has a translucent highlight on Android", async () => {
  await renderApp({ path: "goal" });
  Platform.OS = "android";
  await enterText("Title", "Trip");
  expect(screen.getByLabelText("Title").props.selectionColor).toBe(
    `${lightTheme.colors.primary}4D`,
  );
});

test("VoiceOver announces a banner", async () => {
  await renderApp({
    path: "settings",
    phone: await createFakePhone({ storeOutcome: "offline" }),
  });
  await pressControl("Restore purchases");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Store unavailable, try again",
  );
});

test.each([1, 2])(
  "a sheet has one main button at font scale %d",
  async (fontScale) => {
    Dimensions.set({ window: { ...WINDOW, fontScale } });
    await renderApp({ path: "design/flip-classic" });
    await pressControl("Use for…");
    expect(screen.getAllByRole("button", { name: "Use Classic" })).toHaveLength(
      1,
    );
  },
);

test("tab labels do not grow out of a narrow window", async () => {
  Dimensions.set({ window: { ...WINDOW, width: 320, fontScale: 2 } });
  await renderApp();
  expect(screen.getByText("Settings").props.maxFontSizeMultiplier).toBe(1);
});
