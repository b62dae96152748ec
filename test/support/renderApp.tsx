import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

import { App } from "../../src/app/App";
import { createFakePhone } from "../fakes/createFakePhone";
import { FakeDatePicker } from "../fakes/FakeDatePicker";

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse("2027-01-01T00:00:00Z"),
    doNotFake: ["nextTick", "queueMicrotask"],
  });
  AppState.currentState = "active";
  AppState.addEventListener = (type, listener) => {
    if (type === "change") {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  };
});

/** Runs timers for `durationMs` and lets the resulting promises and renders finish. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at the deep link `path`. Pass the same `phone` again to relaunch. */
export async function renderApp({ path = "", phone = undefined } = {}) {
  const fakePhone = phone ?? (await createFakePhone());
  Linking.getInitialURL.mockResolvedValue(`mantel://${path}`);
  render(
    <App
      services={{
        DatePicker: FakeDatePicker,
        loadFonts: async () => [],
        ...fakePhone.services,
      }}
    />,
  );
  await advanceTimers();
  await advanceTimers();
  return fakePhone;
}

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Confirms the open date picker with "YYYY-MM-DD" or "HH:mm". */
export function pickValue(text) {
  return enterText("Picker value", text);
}

/** `state` is "active" or "background". */
export async function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTimers();
}
