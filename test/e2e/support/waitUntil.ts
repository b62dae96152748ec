import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Polls `checkCondition` until it resolves true. `description` completes the timeout's message. */
export async function waitUntil(description, checkCondition) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(
        `Timed out after ${TIMEOUT_MS} ms waiting until ${description}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
