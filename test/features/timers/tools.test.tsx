import { act, screen } from "@testing-library/react-native";
import { Vibration } from "react-native";

import {
  advanceTime,
  restartDevice,
  setSystemTime,
} from "../../../dev/standIns/clock";
import { MINUTE_MS } from "../../../src/core/time/constants";
import { updateSessionAtom } from "../../../src/features/timers/atoms";
import * as toolLayoutModule from "../../../src/features/timers/components/ToolLayout";
import { runSession } from "../../../src/features/timers/services/session";
import { fireDueNotifications } from "../../fakes/fireDueNotifications";
import { createPhoneWith } from "../../fixtures/storedRecords";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderApp,
  setAppState,
} from "../../support/renderApp";
import { expectLoggedErrors } from "../../support/screenQueries";

let phone;
let vibrate;

async function openTool(name, deviceOptions = {}, writes = []) {
  phone = await createPhoneWith(writes, {
    now: "2027-01-15T10:00:00Z",
    ...deviceOptions,
  });
  await renderApp({ path: "tools", phone });
  await pressControl(name, "radio");
}

async function typeDigits(digits) {
  for (const digit of digits) {
    await pressControl(digit);
  }
}

async function startPreset(preset, deviceOptions = {}) {
  await openTool("Timer", deviceOptions);
  await pressControl(preset, "radio");
  await pressControl("Start");
}

/** Lets time pass while no JavaScript runs, as when the phone is locked. */
async function suspendApp(durationMs) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState("active");
}

const getDialLabel = () => screen.getByRole("timer").props["aria-label"];
const listAlertTimes = () =>
  Object.values(phone.device.getState().notifications)
    .map(({ fireAt }) => new Date(fireAt).toISOString().slice(11, 19))
    .sort();

beforeEach(() => {
  vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation().mockClear();
});

describe("timer", () => {
  test("starts from the keypad and counts down", async () => {
    await openTool("Timer");
    await typeDigits("1309");
    await pressControl("Delete the last digit");
    await pressControl("Start");
    await advanceTimers(2000);
    expect(screen.getByText("01:28")).toBeVisible();
  });

  test.each([
    ["", "Enter a length, or choose one below."],
    ["999999", "The longest timer is 99:59:59."],
  ])("refuses the digits %j", async (digits, message) => {
    await openTool("Timer");
    await typeDigits(digits);
    await pressControl("Start");
    expect(screen.getByText(message)).toBeVisible();
  });

  test("refuses to extend past 99:59:59", async () => {
    await openTool("Timer");
    await typeDigits("995959");
    await pressControl("Start");
    await pressControl("+1 min");
    expect(
      screen.getByText("The longest timer is 99:59:59."),
    ).toBeOnTheScreen();
  });

  test("asks for permission at the first start and not before", async () => {
    await openTool("Timer");
    await pressControl("5 min", "radio");
    expect(phone.device.getState().prompts).toEqual([]);
    await pressControl("Start");
    expect(phone.device.getState().prompts).toEqual(["notificationPermission"]);
  });

  test("ignores the second half of a double tap on Start", async () => {
    await startPreset("5 min");
    await pressControl("Pause");
    expect(listAlertTimes()).toEqual(["10:05:00"]);
  });

  test("removes its alert on pause and moves it on resume", async () => {
    await startPreset("5 min");
    await advanceTimers(1000);
    await pressControl("Pause");
    expect(listAlertTimes()).toEqual([]);
    await advanceTimers(10_000);
    await pressControl("Resume");
    expect(listAlertTimes()).toEqual(["10:05:10"]);
  });

  test.each([
    ["Cancel", []],
    ["+1 min", ["10:06:00"]],
  ])("%s leaves the alerts %j", async (name, expected) => {
    await startPreset("5 min");
    await pressControl(name);
    expect(listAlertTimes()).toEqual(expected);
  });

  test("survives a kill and a restart of the phone", async () => {
    await startPreset("30 min");
    screen.unmount();
    advanceTime(phone.device, 12 * MINUTE_MS);
    restartDevice(phone.device);
    await renderApp({ path: "tools", phone });
    expect(screen.getByText("18:00")).toBeVisible();
    expect(listAlertTimes()).toEqual(["10:30:00"]);
  });

  test("keeps its time left and moves its alert when the system time changes", async () => {
    await startPreset("10 min");
    await suspendApp(2 * MINUTE_MS);
    act(() => setSystemTime(phone.device, Date.parse("2027-01-15T11:02Z")));
    await advanceTimers();
    expect(screen.getByText("08:00")).toBeVisible();
    expect(listAlertTimes()).toEqual(["11:10:00"]);
  });

  test("survives a change of the system time followed by a restart", async () => {
    await startPreset("10 min");
    act(() => setSystemTime(phone.device, Date.parse("2027-01-15T11:00Z")));
    await advanceTimers();
    screen.unmount();
    restartDevice(phone.device);
    await renderApp({ path: "tools", phone });
    expect(screen.getByText("10:00")).toBeVisible();
  });

  test("sounds and vibrates when it finishes in the foreground", async () => {
    await openTool("Timer");
    await typeDigits("3");
    await pressControl("Start");
    await advanceTimers(3000);
    expect(getDialLabel()).toMatch(/^Time’s up/);
    expect(fireDueNotifications(phone.device)).toMatchObject([
      { title: "Time’s up" },
    ]);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test("does not vibrate on return for a finish in the background", async () => {
    await startPreset("1 min");
    await suspendApp(5 * MINUTE_MS);
    expect(getDialLabel()).toMatch(/^Time’s up/);
    expect(vibrate).not.toHaveBeenCalled();
  });

  test("repeats after finishing", async () => {
    await startPreset("5 min");
    await suspendApp(6 * MINUTE_MS);
    await pressControl("Repeat");
    expect(getDialLabel()).toBe("5 min, 5 min left, Ends 10:11");
  });

  test("runs with a banner when alerts are denied", async () => {
    await startPreset("5 min", { promptAnswer: "denied" });
    await advanceTimers(1000);
    expect(screen.getByText("04:59")).toBeVisible();
    expect(screen.getByText(/Alerts are off/)).toBeVisible();
  });

  test("gets its alert once permission is granted in the system's settings", async () => {
    await startPreset("5 min", { promptAnswer: "denied" });
    phone.device.update({ notificationPermission: "granted" });
    await suspendApp(MINUTE_MS);
    expect(listAlertTimes()).toEqual(["10:05:00"]);
    expect(screen.queryByText(/Alerts are off/)).toBeNull();
  });

  test("stays idle and says so when the start cannot be saved", async () => {
    expectLoggedErrors();
    await openTool("Timer");
    await pressControl("5 min", "radio");
    phone.device.update({ isStorageFull: true });
    await pressControl("Start");
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Timer length: 5 min")).toBeVisible();
  });
});

describe("stopwatch", () => {
  test("keeps counting while the phone is locked", async () => {
    await openTool("Stopwatch");
    await pressControl("Start");
    await suspendApp(21 * MINUTE_MS);
    expect(screen.getByText("21:00")).toBeVisible();
  });

  test("marks the fastest and slowest laps", async () => {
    await openTool("Stopwatch");
    await pressControl("Start");
    for (const splitMs of [2000, 1250]) {
      await advanceTimers(splitMs);
      await pressControl("Lap");
    }
    expect(
      screen.getByLabelText("Lap 1, 00:02.00, total 00:02.00, Slowest"),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Lap 2, 00:01.25, total 00:03.25, Fastest"),
    ).toBeOnTheScreen();
  });

  test("resets once stopped", async () => {
    await openTool("Stopwatch");
    await pressControl("Start");
    await advanceTimers(2000);
    await pressControl("Stop");
    await pressControl("Reset");
    expect(getDialLabel()).toBe("Stopwatch, 0 s");
  });

  test("re-renders only its dial while running", async () => {
    const renderLayout = jest.spyOn(toolLayoutModule, "ToolLayout");
    await openTool("Stopwatch");
    await pressControl("Start");
    const renderCount = renderLayout.mock.calls.length;
    await advanceTimers(5000);
    expect(screen.getByText("00:05")).toBeVisible();
    expect(renderCount).toBeGreaterThan(0);
    expect(renderLayout).toHaveBeenCalledTimes(renderCount);
    renderLayout.mockRestore();
  });

  describe("with 999 laps", () => {
    const addLaps = (session, sample) =>
      runSession({ ...session, laps: Array(999).fill(0) }, sample);
    beforeEach(() =>
      openTool("Stopwatch", {}, [[updateSessionAtom, "stopwatch", addLaps]]),
    );

    test("renders only the rows in view", () => {
      expect(screen.getAllByLabelText(/^Lap \d+,/).length).toBeLessThan(40);
    });

    test("refuses another lap with a message", () => {
      expect(screen.getByRole("button", { name: "Lap" })).toBeDisabled();
      expect(
        screen.getByText("The stopwatch keeps up to 999 laps."),
      ).toBeOnTheScreen();
    });
  });
});

describe("Pomodoro", () => {
  beforeEach(() => openTool("Pomodoro"));

  async function saveLength(label, text) {
    await pressControl(/^Change lengths/);
    await enterText(label, text);
    await pressControl("Save");
  }

  test("is in its break after 27 minutes locked", async () => {
    await pressControl("Start");
    await suspendApp(27 * MINUTE_MS);
    expect(getDialLabel()).toBe("Break, 3 min left, Round 1 of 4");
    expect(screen.getByText("Up next: Focus, 25 min")).toBeVisible();
  });

  test("stops after the long break", async () => {
    await pressControl("Start");
    await suspendApp(129 * MINUTE_MS);
    expect(screen.getByText("Up next: you’re done")).toBeVisible();
    await suspendApp(MINUTE_MS);
    expect(getDialLabel()).toMatch(/^Complete/);
  });

  test("reschedules its alerts on Skip", async () => {
    await pressControl("Start");
    await pressControl("Skip");
    expect(listAlertTimes()).toEqual([
      "10:05:00",
      "10:30:00",
      "10:35:00",
      "11:00:00",
      "11:05:00",
      "11:30:00",
      "11:45:00",
    ]);
  });

  test("holds its time while paused", async () => {
    await pressControl("Start");
    await advanceTimers(1000);
    await pressControl("Pause");
    await advanceTimers(3000);
    await pressControl("Resume");
    expect(screen.getByText("24:59")).toBeVisible();
  });

  test("cancels its alerts on Reset", async () => {
    await pressControl("Start");
    await pressControl("Reset");
    expect(listAlertTimes()).toEqual([]);
  });

  test("applies an edited length from the next phase", async () => {
    await pressControl("Start");
    await saveLength("Focus, in minutes", "50");
    expect(listAlertTimes().slice(0, 3)).toEqual([
      "10:25:00",
      "10:30:00",
      "11:20:00",
    ]);
  });

  test("shows the whole of a 120-minute focus at any text size", async () => {
    await saveLength("Focus, in minutes", "120");
    expect(screen.getByText("2:00:00").props.allowFontScaling).toBe(false);
  });

  test("steps a length", async () => {
    await pressControl(/^Change lengths/);
    await pressControl("Increase: Rounds");
    await pressControl("Save");
    expect(getDialLabel()).toMatch(/Round 1 of 5$/);
  });

  test.each([
    ["Focus, in minutes", "121", 120],
    ["Break, in minutes", "0", 60],
    ["Long break, in minutes", "2.5", 60],
    ["Rounds", "", 10],
  ])("refuses %s of %j and keeps it", async (label, text, max) => {
    await saveLength(label, text);
    expect(
      screen.getByText(`Enter a whole number from 1 to ${max}.`),
    ).toBeVisible();
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  test("runs beside the timer and the stopwatch", async () => {
    await pressControl("Start");
    await pressControl("Stopwatch", "radio");
    await pressControl("Start");
    await pressControl("Timer", "radio");
    await pressControl("10 min", "radio");
    await pressControl("Start");
    await suspendApp(MINUTE_MS);
    for (const [tool, readout] of [
      ["Timer", "09:00"],
      ["Stopwatch", "01:00"],
      ["Pomodoro", "24:00"],
    ]) {
      await pressControl(tool, "radio");
      expect(screen.getByText(readout)).toBeVisible();
    }
  });
});

test.each(["Pause", "Cancel"])(
  "%s in the last half second removes the alert",
  async (action) => {
    await startPreset("1 min");
    await advanceTimers(MINUTE_MS - 200);
    await pressControl(action);
    expect(phone.device.getState().notifications).toEqual({});
  },
);
