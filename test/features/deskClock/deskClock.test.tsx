import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { updateDeskSettingsAtom } from "../../../src/atoms/deskSettingsAtoms";
import { addWorldTimeAtom } from "../../../src/atoms/worldTimeAtoms";
import { updateSessionAtom } from "../../../src/features/timers/atoms";
import { startPomodoro } from "../../../src/features/timers/services/pomodoro";
import { startTimer } from "../../../src/features/timers/services/session";
import { DEFAULT_POMODORO_PREFS } from "../../../src/models/PomodoroPrefs";
import { LiveFace } from "../../../src/rendering/LiveFace";
import { createPhoneWith } from "../../fixtures/storedRecords";
import {
  advanceTimers,
  enterText,
  pickValue,
  pressControl,
  renderApp,
  setAppState,
} from "../../support/renderApp";
import { expectLoggedErrors } from "../../support/screenQueries";

// Pixels are checked by the Chromium flow. These tests check what the screen asks the face to draw.
jest.mock("../../../src/rendering/LiveFace", () => ({
  LiveFace: jest.fn(() => null),
}));

const NIGHT = { now: "2027-01-15T23:00:00Z" };
const TOKYO = [addWorldTimeAtom, "Asia/Tokyo", "Tokyo"];
const PARIS = [addWorldTimeAtom, "Europe/Paris", "Paris"];
const MINUTE_TIMER = [
  updateSessionAtom,
  "timer",
  (session, sample) => startTimer(session, 60_000, sample),
];
const PORTRAIT = Dimensions.get("window");

let phone;

async function openDeskClock(writes = [], deviceOptions = {}) {
  phone = await createPhoneWith(writes, {
    now: "2027-01-15T12:00:00Z",
    ...deviceOptions,
  });
  await renderApp({ path: "tools", phone });
  await pressControl("Open the desk clock");
  fireEvent(screen.getByTestId("desk-face"), "layout", {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
}

const getDeviceState = () => phone.device.getState();
const getFaceProps = () => LiveFace.mock.lastCall[0];
const listWorldTimes = () =>
  screen
    .queryAllByLabelText(/(ahead|behind)$/)
    .map(({ props }) => props["aria-label"]);

afterEach(() => {
  act(() => Dimensions.set({ window: PORTRAIT }));
});

describe("display", () => {
  const ACTIVE = {
    isKeptAwake: true,
    areSystemBarsHidden: true,
    brightness: 0.2,
  };
  const RESTORED = {
    isKeptAwake: false,
    areSystemBarsHidden: false,
    brightness: null,
  };

  test("is restored on exit", async () => {
    await openDeskClock([], NIGHT);
    expect(getDeviceState()).toMatchObject(ACTIVE);
    await pressControl("Close the desk clock");
    expect(getDeviceState()).toMatchObject(RESTORED);
  });

  test("is restored in the background and applied again on return", async () => {
    await openDeskClock([], NIGHT);
    await setAppState("background");
    expect(getDeviceState()).toMatchObject(RESTORED);
    await setAppState("active");
    expect(getDeviceState()).toMatchObject(ACTIVE);
  });

  test("is restored on leaving to choose a design", async () => {
    await openDeskClock([], NIGHT);
    await pressControl("Design");
    expect(getDeviceState()).toMatchObject(RESTORED);
  });

  test.each([
    ["2027-01-15T21:59:59Z", null, 0.2],
    ["2027-01-15T06:59:59Z", 0.2, null],
  ])("at %s changes brightness from %s to %s", async (now, before, after) => {
    await openDeskClock([], { now });
    expect(getDeviceState().brightness).toBe(before);
    await advanceTimers(1000);
    expect(getDeviceState().brightness).toBe(after);
  });

  test("can be undimmed at night", async () => {
    await openDeskClock([], NIGHT);
    await pressControl("Dim", "switch");
    expect(getDeviceState().brightness).toBeNull();
  });

  test("follows the dim level by day", async () => {
    await openDeskClock();
    await pressControl("Brighter");
    expect(getDeviceState().brightness).toBe(0.25);
    await pressControl("Dimmer");
    expect(getDeviceState().brightness).toBe(0.2);
  });

  test.each([
    [-30, 0.05],
    [100, 0.5],
    [900, 1],
  ])(
    "a drag to x = %i of 200 sets brightness %d",
    async (offsetX, expected) => {
      await openDeskClock();
      const slider = screen.getByLabelText("Dimmed brightness");
      fireEvent(slider, "layout", { nativeEvent: { layout: { width: 200 } } });
      fireEvent(slider, "responderGrant", {
        nativeEvent: { locationX: 10, pageX: 70 },
      });
      // Android reports `locationX` within whichever view the finger has moved onto.
      fireEvent(slider, "responderMove", {
        nativeEvent: { locationX: 3, pageX: 60 + offsetX },
      });
      await advanceTimers();
      expect(getDeviceState().brightness).toBe(expected);
    },
  );

  test("a screen reader can step the dim level", async () => {
    await openDeskClock();
    fireEvent(
      screen.getByRole("adjustable", { name: "Dimmed brightness" }),
      "accessibilityAction",
      { nativeEvent: { actionName: "decrement" } },
    );
    await advanceTimers();
    expect(getDeviceState().brightness).toBe(0.15);
  });
});

describe("controls", () => {
  test("hide after a few seconds and return on a tap", async () => {
    await openDeskClock();
    await advanceTimers(6000);
    expect(screen.queryByText("Red mode")).toBeNull();
    await pressControl("Show controls");
    expect(screen.getByText("Red mode")).toBeVisible();
  });

  test("leave the clock only the height that their panel does not cover", async () => {
    await openDeskClock();
    fireEvent(screen.getByTestId("desk-panel"), "layout", {
      nativeEvent: { layout: { height: 300 } },
    });
    await advanceTimers(1000);
    const [{ translateY }, { scale }] = getAnimatedStyle(
      screen.getByTestId("controls-inset"),
    ).transform;
    const contentBottom = (PORTRAIT.height * (1 + scale)) / 2 + translateY;
    expect(contentBottom).toBeLessThan(PORTRAIT.height - 300);
  });

  test("stay when a screen reader opened them", async () => {
    await openDeskClock();
    await pressControl("Hide controls");
    fireEvent(screen.getByLabelText("Show controls"), "accessibilityAction");
    await advanceTimers(10_000);
    expect(screen.getByText("Red mode")).toBeVisible();
  });
});

describe("face", () => {
  test("renders once a minute", async () => {
    await openDeskClock([], { now: "2027-01-15T12:00:50Z" });
    await pressControl("Hide controls");
    LiveFace.mockClear();
    await advanceTimers(30_000);
    expect(LiveFace).toHaveBeenCalledTimes(1);
  });

  test("follows a move from London to Tokyo", async () => {
    await openDeskClock();
    act(() => phone.device.update({ timeZone: "Asia/Tokyo" }));
    await advanceTimers();
    expect(getFaceProps().input.localDateTime.hour).toBe(21);
  });

  test("drifts at the minute boundary", async () => {
    await openDeskClock([], { now: "2027-01-15T12:00:59Z" });
    const getTransform = () =>
      StyleSheet.flatten(screen.getByTestId("desk-content").props.style)
        .transform;
    const before = getTransform();
    await advanceTimers(1000);
    expect(getTransform()).not.toEqual(before);
  });

  test("is not rendered again by a running timer", async () => {
    await openDeskClock([MINUTE_TIMER]);
    await pressControl("Hide controls");
    LiveFace.mockClear();
    await advanceTimers(10_000);
    expect(screen.getByText("00:50")).toBeVisible();
    expect(LiveFace).not.toHaveBeenCalled();
  });

  test("says so when a timer ends", async () => {
    await openDeskClock([MINUTE_TIMER]);
    await advanceTimers(61_000);
    expect(screen.getByText("Time’s up")).toBeVisible();
  });

  test("shows a running timer and Pomodoro", async () => {
    await openDeskClock([
      MINUTE_TIMER,
      [
        updateSessionAtom,
        "pomodoro",
        (session, sample) =>
          startPomodoro(session, DEFAULT_POMODORO_PREFS, sample),
      ],
    ]);
    await advanceTimers(1000);
    expect(
      screen.getAllByRole("timer").map(({ props }) => props["aria-label"]),
    ).toEqual(["Timer, 59 s left", "Focus, 24 min 59 s left"]);
  });
});

describe("red mode", () => {
  const AUTO_RED = [updateDeskSettingsAtom, { autoRedMode: true }];

  test("is red from the first frame of the next visit", async () => {
    await openDeskClock();
    await pressControl("Red mode", "switch");
    screen.unmount();
    LiveFace.mockClear();
    await renderApp({ path: "desk-clock", phone });
    fireEvent(screen.getByTestId("desk-face"), "layout", {
      nativeEvent: { layout: { width: 360, height: 600 } },
    });
    expect(LiveFace.mock.calls[0][0].isRedMode).toBe(true);
  });

  test("can follow the night window", async () => {
    await openDeskClock([AUTO_RED], { now: "2027-01-15T21:59:59Z" });
    expect(getFaceProps().isRedMode).toBe(false);
    await advanceTimers(1000);
    expect(getFaceProps().isRedMode).toBe(true);
  });

  test("can be turned off for the rest of the night", async () => {
    await openDeskClock([AUTO_RED], NIGHT);
    await pressControl("Red mode", "switch");
    expect(getFaceProps().isRedMode).toBe(false);
  });

  test("leaves colour emoji out of labels", async () => {
    await openDeskClock([
      [addWorldTimeAtom, "Asia/Tokyo", "🇯🇵 Office 2 👍🏽"],
      [updateDeskSettingsAtom, { redMode: true }],
    ]);
    expect(screen.getByText("Office 2")).toBeVisible();
  });

  test("shows a failed save in a toast without green or blue", async () => {
    expectLoggedErrors();
    await openDeskClock([[updateDeskSettingsAtom, { redMode: true }]]);
    phone.device.update({ isStorageFull: true });
    await pressControl("Brighter");
    expect(screen.getByText(/Couldn’t save/)).toHaveStyle({ color: "#000000" });
  });
});

describe("world times", () => {
  async function openWorldTimes(writes) {
    await openDeskClock(writes);
    await pressControl("World times");
  }

  test("show in landscape in 12-hour time", async () => {
    Dimensions.set({ window: { ...PORTRAIT, width: 844, height: 390 } });
    await openDeskClock([TOKYO], { uses24HourClock: false });
    expect(listWorldTimes()).toEqual(["Tokyo, 9:00 PM, 9 h ahead"]);
  });

  test("are added from a search, once on a double tap", async () => {
    await openWorldTimes([]);
    await pressControl("Add a world time");
    await enterText("Search city or country", "mumbai");
    fireEvent.press(screen.getByRole("button", { name: /^Mumbai/ }));
    await pressControl(/^Mumbai/);
    await pressControl("Back");
    expect(listWorldTimes()).toEqual(["Mumbai, 17:30, 5 h 30 min ahead"]);
  });

  test("cannot be added twice", async () => {
    await openWorldTimes([TOKYO]);
    await pressControl("Add a world time");
    await enterText("Search city or country", "japan");
    expect(
      screen.getByRole("button", { name: "Tokyo, Japan, Added" }),
    ).toBeDisabled();
  });

  test("offer a way on from a search without matches", async () => {
    await openWorldTimes([]);
    await pressControl("Add a world time");
    await enterText("Search city or country", "atlantis");
    await pressControl("Show every place");
    expect(screen.getByText("Abidjan")).toBeOnTheScreen();
  });

  test("are limited to four", async () => {
    await openDeskClock([TOKYO, PARIS, TOKYO, PARIS, TOKYO]);
    expect(listWorldTimes()).toHaveLength(4);
    await pressControl("World times");
    expect(screen.queryByText("Add a world time")).toBeNull();
  });

  test.each(["Move Paris up", "Move Tokyo down"])(
    "are reordered by %s",
    async (name) => {
      await openWorldTimes([TOKYO, PARIS]);
      await pressControl(name);
      await pressControl("Back");
      expect(listWorldTimes()).toEqual([
        "Paris, 13:00, 1 h ahead",
        "Tokyo, 21:00, 9 h ahead",
      ]);
    },
  );

  test("are renamed", async () => {
    await openWorldTimes([TOKYO, PARIS]);
    await pressControl("Rename Tokyo");
    await enterText("Name", " 東京 ");
    await pressControl("Save");
    await pressControl("Back");
    expect(listWorldTimes()).toEqual([
      "東京, 21:00, 9 h ahead",
      "Paris, 13:00, 1 h ahead",
    ]);
  });

  test("need a name", async () => {
    await openWorldTimes([TOKYO]);
    await pressControl("Rename Tokyo");
    await enterText("Name", " ");
    await pressControl("Save");
    expect(screen.getByText("Enter a name.")).toBeVisible();
  });

  test.each([
    ["Remove", 1],
    ["Cancel", 2],
  ])("answering %s to a removal leaves %i", async (answer, expectedCount) => {
    await openWorldTimes([TOKYO, PARIS]);
    await pressControl("Remove Tokyo");
    await pressControl(answer);
    await pressControl("Back");
    expect(listWorldTimes()).toHaveLength(expectedCount);
  });

  test("with a zone that the phone does not know are skipped and kept", async () => {
    phone = await createPhoneWith([TOKYO]);
    phone.database.run(
      "INSERT INTO world_times VALUES ('mars', 'Mars/Olympus', 'Mars', 1)",
    );
    await renderApp({ path: "desk-clock", phone });
    await pressControl("World times");
    await pressControl("Remove Tokyo");
    await pressControl("Remove");
    expect(
      await phone.services.sql.execute("SELECT id FROM world_times"),
    ).toEqual([{ id: "mars" }]);
  });
});

describe("night window settings", () => {
  beforeEach(async () => {
    phone = await createPhoneWith([], { now: "2027-01-15T12:00:00Z" });
    await renderApp({ path: "settings", phone });
  });

  test("apply to the desk clock", async () => {
    await pressControl(/^Starts/);
    await pickValue("11:00");
    await pressControl("Red mode at night", "switch");
    await pressControl("Dim at night", "switch");
    await pressControl("Tools", "tab");
    await pressControl("Open the desk clock");
    expect(screen.getByRole("switch", { name: "Red mode" })).toBeChecked();
    expect(getDeviceState().brightness).toBeNull();
  });

  test("explain that equal times mean no window", async () => {
    await pressControl(/^Ends/);
    await pickValue("22:00");
    expect(screen.getByText(/there is no night window/)).toBeVisible();
  });
});
