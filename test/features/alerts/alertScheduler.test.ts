import { advanceTime } from "../../../dev/standIns/clock";
import { createAlertScheduler } from "../../../src/features/alerts/services/alertScheduler";
import { createFakePhone } from "../../fakes/createFakePhone";

let phone;
let scheduler;
let alert;

const listPendingIds = () => Object.keys(phone.device.getState().notifications);

beforeEach(async () => {
  phone = await createFakePhone({ notificationPermission: "granted" });
  scheduler = createAlertScheduler(phone.services);
  alert = {
    id: "timer",
    fireAt: phone.services.clock.getNowMs() + 600_000,
    text: { title: "Title", body: "Body" },
  };
  await scheduler.reconcileAlerts(() => [alert]);
});

afterEach(() => jest.restoreAllMocks());

test("an alert that leaves the plan is cancelled", async () => {
  await scheduler.reconcileAlerts(() => []);
  expect(listPendingIds()).toEqual([]);
});

test("a stale alert is cancelled after the app was killed", async () => {
  await createAlertScheduler(phone.services).reconcileAlerts(() => []);
  expect(listPendingIds()).toEqual([]);
});

test("alerts that the system discarded are scheduled again at launch", async () => {
  phone.device.update({ notifications: {} });
  await createAlertScheduler(phone.services).reconcileAlerts(() => [alert]);
  expect(listPendingIds()).toEqual(["timer"]);
});

test("an alert that is due is left to sound", async () => {
  advanceTime(phone.device, 600_000);
  await scheduler.reconcileAlerts(() => []);
  expect(listPendingIds()).toEqual(["timer"]);
});

test("an alert that moved only by clock jitter is not scheduled again", async () => {
  const schedule = jest.spyOn(phone.services.notifier, "schedule");
  await scheduler.reconcileAlerts(() => [
    { ...alert, fireAt: alert.fireAt + 2 },
  ]);
  expect(schedule).not.toHaveBeenCalled();
});

test("an alert whose text changed is replaced", async () => {
  await scheduler.reconcileAlerts(() => [
    { ...alert, text: { title: "Title", body: "Edited" } },
  ]);
  expect(phone.device.getState().notifications.timer.body).toBe("Edited");
});

test("a failed schedule call is retried by the next run", async () => {
  const plan = [alert, { ...alert, id: "second" }];
  jest
    .spyOn(phone.services.notifier, "schedule")
    .mockRejectedValueOnce(new Error("busy"));
  await expect(scheduler.reconcileAlerts(() => plan)).rejects.toThrow("busy");
  await scheduler.reconcileAlerts(() => plan);
  expect(listPendingIds()).toEqual(["timer", "second"]);
});

test("a damaged list of pending alerts does not block scheduling", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  phone.device.update({
    notifications: {},
    preferences: { pendingAlerts: "{" },
  });
  await createAlertScheduler(phone.services).reconcileAlerts(() => [alert]);
  expect(listPendingIds()).toEqual(["timer"]);
});
