import { atom } from "jotai";

import { binSchedulesAtom } from "../../atoms/binScheduleAtoms";
import { servicesAtom } from "../../atoms/servicesAtom";
import type { PermissionStatus } from "../../core/platform/types";
import { pomodoroPrefsAtom, SESSION_ATOMS } from "../timers/atoms";
import { sampleClock } from "../timers/services/session";
import type { AlertSources } from "./services/alertPlan";
import { isAlertWithdrawn, planAlerts } from "./services/alertPlan";
import { createAlertScheduler } from "./services/alertScheduler";

const alertSchedulerAtom = atom((get) =>
  createAlertScheduler(get(servicesAtom)),
);

export const alertPermissionAtom = atom<PermissionStatus>("undetermined");

export const alertSourcesAtom = atom((get): AlertSources => ({
  timer: get(SESSION_ATOMS.timer),
  pomodoro: get(SESSION_ATOMS.pomodoro),
  pomodoroPrefs: get(pomodoroPrefsAtom),
  binSchedules: get(binSchedulesAtom),
}));

export const syncAlertsAtom = atom(null, async (get, set) => {
  const { clock, notifier } = get(servicesAtom);
  set(alertPermissionAtom, await notifier.permission());
  await get(alertSchedulerAtom).reconcileAlerts(
    () =>
      get(alertPermissionAtom) === "granted"
        ? planAlerts(get(alertSourcesAtom), {
            sample: sampleClock(clock),
            timeZone: clock.getTimeZone(),
          })
        : [],
    (id) => isAlertWithdrawn(id, get(alertSourcesAtom)),
  );
});

/** Prompts only if the user has not answered before. */
export const requestAlertPermissionAtom = atom(null, async (get, set) => {
  const { notifier } = get(servicesAtom);
  if ((await notifier.permission()) === "undetermined") {
    await notifier.requestPermission();
    await set(syncAlertsAtom);
  }
});
