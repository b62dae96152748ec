import { AlarmType, AuthorizationStatus } from "react-native-notify-kit";

import { createNotifier } from "../../../../src/core/platform/phone/createNotifier";

jest.mock("react-native-notify-kit", () =>
  jest.requireActual("react-native-notify-kit/jest-mock"),
);

const TEXT = { title: "Time is up", body: "10 minutes" };

function createFixture({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  isAndroid = true,
} = {}) {
  const pending = new Map();
  const displayed = [];
  const channels = new Map();
  const storage = new Map();
  const notifier = createNotifier({
    isAndroid,
    getChannelName: (channelId) => `Name of ${channelId}`,
    preferences: {
      getItem: async (key) => storage.get(key) ?? null,
      setItem: async (key, value) => storage.set(key, value),
    },
    library: {
      getNotificationSettings: async () => ({ authorizationStatus }),
      requestPermission: async () => ({ authorizationStatus }),
      createChannel: async (channel) => channels.set(channel.id, channel),
      createTriggerNotification: async (notification, trigger) =>
        pending.set(notification.id, { notification, trigger }),
      cancelTriggerNotification: async (id) => pending.delete(id),
      displayNotification: async (notification) => displayed.push(notification),
    },
  });
  return { notifier, pending, displayed, channels };
}

function getFutureMs() {
  return Date.now() + 600_000;
}

test("schedules a timer as an alarm clock", async () => {
  const { notifier, pending } = createFixture();
  const fireAt = getFutureMs();
  await notifier.schedule("timer", fireAt, TEXT);
  expect(pending.get("timer")).toMatchObject({
    notification: TEXT,
    trigger: {
      timestamp: fireAt,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  });
});

test("rounds an iOS trigger up to a whole second", async () => {
  const { notifier, pending } = createFixture({ isAndroid: false });
  const wholeSecondMs = Math.floor(getFutureMs() / 1000) * 1000;
  await notifier.schedule("timer", wholeSecondMs + 1, TEXT);
  expect(pending.get("timer").trigger.timestamp).toBe(wholeSecondMs + 1000);
});

test("schedules a bin reminder on its own channel, not as an alarm clock", async () => {
  const { notifier, pending } = createFixture();
  await notifier.schedule("bins-home-2027-01-12", getFutureMs(), TEXT);
  expect(pending.get("bins-home-2027-01-12")).toMatchObject({
    notification: { android: { channelId: "reminders" } },
    trigger: {
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  });
});

test("requests sound on both platforms, also in the foreground", async () => {
  const { notifier, pending, channels } = createFixture();
  await notifier.schedule("timer", getFutureMs(), TEXT);
  const { android, ios } = pending.get("timer").notification;
  expect(channels.get(android.channelId)).toMatchObject({
    name: "Name of timers",
    sound: "default",
    vibration: true,
  });
  expect(ios).toMatchObject({
    sound: "default",
    foregroundPresentationOptions: { banner: true, sound: true },
  });
});

test("displays a due notification at once, in place of the pending one", async () => {
  const { notifier, pending, displayed } = createFixture();
  await notifier.schedule("timer", getFutureMs(), TEXT);
  await notifier.schedule("timer", Date.now() - 1, TEXT);
  expect(pending.size).toBe(0);
  expect(displayed).toMatchObject([TEXT]);
});

test("cancels a pending notification", async () => {
  const { notifier, pending } = createFixture();
  await notifier.schedule("timer", getFutureMs(), TEXT);
  await notifier.cancel("timer");
  expect(pending.size).toBe(0);
});

test("schedules nothing without permission", async () => {
  const { notifier, pending } = createFixture({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await notifier.schedule("timer", getFutureMs(), TEXT);
  expect(pending.size).toBe(0);
});

test.each([
  [true, "&lt;b>Cans &amp; glass"],
  [false, "<b>Cans & glass"],
])("keeps markup as text when isAndroid is %s", async (isAndroid, expected) => {
  const { notifier, pending } = createFixture({ isAndroid });
  const text = "<b>Cans & glass";
  await notifier.schedule("timer", getFutureMs(), { title: text, body: text });
  expect(pending.get("timer").notification).toMatchObject({
    title: expected,
    body: expected,
  });
});

test("reports a denial on Android only after a request", async () => {
  const { notifier } = createFixture({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  expect(await notifier.permission()).toBe("undetermined");
  expect(await notifier.requestPermission()).toBe("denied");
  expect(await notifier.permission()).toBe("denied");
});

test.each([
  ["NOT_DETERMINED", "undetermined"],
  ["DENIED", "denied"],
  ["PROVISIONAL", "granted"],
])("converts the iOS status %s", async (name, expected) => {
  const { notifier } = createFixture({
    authorizationStatus: AuthorizationStatus[name],
    isAndroid: false,
  });
  expect(await notifier.permission()).toBe(expected);
});
