import * as v from "valibot";

import { createSerialQueue } from "../../../core/async/createSerialQueue";
import type { Services } from "../../../core/platform/types";
import type { Alert } from "./alertPlan";

export interface AlertScheduler {
  /**
   * Makes the pending notifications equal the plan. Calls run one at a time, and each creates its plan when its turn comes.
   * An unplanned alert that is due is cancelled only if `isWithdrawn` returns true for its id.
   */
  reconcileAlerts(
    createPlan: () => Alert[],
    isWithdrawn?: (id: string) => boolean,
  ): Promise<void>;
}

/** Notifier cannot list what is pending, so each id and its `fireAt` are stored for the next launch. */
const PENDING_ALERTS_KEY = "pendingAlerts";
const pendingAlertsSchema = v.record(v.string(), v.number());

/** Absorbs the jitter between the monotonic clock and the system time. */
const FIRE_AT_TOLERANCE_MS = 500;

function parsePendingAlerts(json: string): Record<string, number> {
  try {
    return v.parse(pendingAlertsSchema, JSON.parse(json));
  } catch (error) {
    console.warn(`Discarding the invalid ${PENDING_ALERTS_KEY} value`, error);
    return {};
  }
}

function isSameAlert(alert: Alert, other: Alert | undefined): boolean {
  return (
    other !== undefined &&
    Math.abs(alert.fireAt - other.fireAt) <= FIRE_AT_TOLERANCE_MS &&
    alert.text.title === other.text.title &&
    alert.text.body === other.text.body
  );
}

export function createAlertScheduler({
  clock,
  notifier,
  preferences,
}: Pick<Services, "clock" | "notifier" | "preferences">): AlertScheduler {
  // Empty at launch, so every alert is scheduled again: a force-stop on Android discards them.
  const scheduledAlerts = new Map<string, Alert>();
  const enqueue = createSerialQueue();

  async function applyPlan(
    createPlan: () => Alert[],
    isWithdrawn?: (id: string) => boolean,
  ): Promise<void> {
    const pendingJson = (await preferences.getItem(PENDING_ALERTS_KEY)) ?? "{}";
    const pendingAlerts = parsePendingAlerts(pendingJson);
    const plan = createPlan();
    const plannedAlerts = Object.fromEntries(
      plan.map(({ id, fireAt }) => [id, fireAt]),
    );

    for (const [id, fireAt] of Object.entries(pendingAlerts)) {
      if (id in plannedAlerts) {
        continue;
      }
      scheduledAlerts.delete(id);
      // An alert that is due stays, so that a finish in the foreground still sounds.
      const isDue = fireAt <= clock.getNowMs() + FIRE_AT_TOLERANCE_MS;
      if (!isDue || isWithdrawn?.(id)) {
        await notifier.cancel(id);
      }
    }
    // Stored before scheduling, so a kill in between leaves no alert untracked.
    const plannedJson = JSON.stringify(plannedAlerts);
    if (plannedJson !== pendingJson) {
      await preferences.setItem(PENDING_ALERTS_KEY, plannedJson);
    }
    for (const alert of plan) {
      if (!isSameAlert(alert, scheduledAlerts.get(alert.id))) {
        await notifier.schedule(alert.id, alert.fireAt, alert.text);
        scheduledAlerts.set(alert.id, alert);
      }
    }
  }

  return {
    reconcileAlerts: (createPlan, isWithdrawn) =>
      enqueue(() => applyPlan(createPlan, isWithdrawn)),
  };
}
