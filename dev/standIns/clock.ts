import type { Clock } from "../../src/core/platform/types";
import type { Device } from "./device";
import { getDeviceNowMs } from "./device";

export function createClock(device: Device): Clock {
  return {
    getNowMs: () => getDeviceNowMs(device),
    getMonotonicMs: () => Date.now() - device.getState().bootMs,
    getBootId: () => device.getState().bootId,
    getTimeZone: () => device.getState().timeZone,
    getLocale: () => device.getState().locale,
    uses24HourClock: () => device.getState().uses24HourClock,
    subscribe: (listener) =>
      device.subscribe((state, previous) => {
        if (
          state.clockOffsetMs !== previous.clockOffsetMs ||
          state.timeZone !== previous.timeZone ||
          state.uses24HourClock !== previous.uses24HourClock
        ) {
          listener();
        }
      }),
  };
}

/** Changes the system time, leaving the monotonic clock alone. */
export function setSystemTime(device: Device, nowMs: number): void {
  device.update({ clockOffsetMs: nowMs - Date.now() });
}

/** Lets `durationMs` pass on both clocks. */
export function advanceTime(device: Device, durationMs: number): void {
  const { clockOffsetMs, bootMs } = device.getState();
  device.update({
    clockOffsetMs: clockOffsetMs + durationMs,
    bootMs: bootMs - durationMs,
  });
}

export function restartDevice(device: Device): void {
  device.update({
    bootMs: Date.now(),
    bootId: `boot-${getDeviceNowMs(device)}`,
  });
}
