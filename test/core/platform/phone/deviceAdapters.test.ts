import { createClock } from "../../../../src/core/platform/phone/createClock";
import { createDisplay } from "../../../../src/core/platform/phone/createDisplay";
import { createEvents } from "../../../../src/core/platform/phone/createEvents";
import { createWidgetBridge } from "../../../../src/core/platform/phone/createWidgetBridge";

describe("createClock", () => {
  test("reads the zone on each call", () => {
    const getTimeZone = jest
      .fn()
      .mockReturnValueOnce("Europe/London")
      .mockReturnValue("Asia/Tokyo");
    const clock = createClock({}, { getTimeZone });
    expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
      "Europe/London",
      "Asia/Tokyo",
    ]);
  });

  test("uses the first preferred locale", () => {
    const getLocales = () => [
      { languageTag: "en-GB" },
      { languageTag: "fr-FR" },
    ];
    expect(createClock({}, { getLocales }).getLocale()).toBe("en-GB");
  });

  test("forwards time changes and removes its subscription", () => {
    const [listener, remove] = [jest.fn(), jest.fn()];
    const onTimeChange = jest.fn(() => ({ remove }));
    const unsubscribe = createClock({ onTimeChange }, {}).subscribe(listener);
    onTimeChange.mock.calls[0][0]();
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe("createDisplay", () => {
  test("activates and deactivates keep-awake", () => {
    const calls = [];
    const display = createDisplay(
      {},
      {
        activateKeepAwake: () => calls.push("activate"),
        deactivateKeepAwake: () => calls.push("deactivate"),
      },
    );
    display.setKeepAwake(true);
    display.setKeepAwake(false);
    expect(calls).toEqual(["activate", "deactivate"]);
  });
});

describe("createEvents", () => {
  test.each([
    ["granted", "granted"],
    ["undetermined", "undetermined"],
    ["denied", "denied"],
    ["unrecognised", "denied"],
  ])("converts the permission %s", async (status, expected) => {
    const events = createEvents({
      getPermission: async () => status,
      requestPermission: async () => status,
    });
    expect([
      await events.permission(),
      await events.requestPermission(),
    ]).toEqual([expected, expected]);
  });
});

describe("createWidgetBridge", () => {
  test("reports the capabilities of the phone", () => {
    const bridge = createWidgetBridge(
      { canPinWidget: () => true, supportsLockWidgets: () => false },
      "android",
    );
    expect(bridge.getCapabilities()).toEqual({
      platform: "android",
      canPinWidget: true,
      supportsLockWidgets: false,
    });
  });

  test("propagates a failed snapshot write", async () => {
    const writeSnapshot = () => Promise.reject(new Error("disk full"));
    await expect(
      createWidgetBridge({ writeSnapshot }, "ios").writeSnapshot("{}"),
    ).rejects.toThrow("disk full");
  });
});
