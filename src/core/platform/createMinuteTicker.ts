import { MINUTE_MS } from "../time/constants";
import { floorToMinute } from "../time/zonedTime";
import type { Clock, Unsubscribe } from "./types";

export interface ClockReading {
  /** The start of the current minute. */
  nowMs: number;
  timeZone: string;
  /** `clock.getNowMs() - Date.now()`, for animations that read the time on the UI thread. */
  clockOffsetMs: number;
}

export interface MinuteTicker {
  /** Returns the same object until the minute, the zone or the system time changes. */
  getReading(): ClockReading;
  subscribe(listener: () => void): Unsubscribe;
}

/** One timeout, aligned to the minute boundary, serves all listeners and runs only while there are any. */
export function createMinuteTicker(clock: Clock): MinuteTicker {
  const listeners = new Set<() => void>();
  let reading = readClock();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromClock: Unsubscribe | undefined;

  function readClock(): ClockReading {
    const nowMs = clock.getNowMs();
    return {
      nowMs: floorToMinute(nowMs),
      timeZone: clock.getTimeZone(),
      clockOffsetMs: nowMs - Date.now(),
    };
  }

  function getReading(): ClockReading {
    const latest = readClock();
    if (
      latest.nowMs !== reading.nowMs ||
      latest.timeZone !== reading.timeZone
    ) {
      reading = latest;
    }
    return reading;
  }

  function scheduleTick() {
    clearTimeout(timeoutId);
    const delayMs = MINUTE_MS - (clock.getNowMs() % MINUTE_MS);
    timeoutId = setTimeout(notifyListeners, delayMs);
  }

  function notifyListeners() {
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  function handleClockChange() {
    reading = readClock();
    notifyListeners();
  }

  function subscribe(listener: () => void): Unsubscribe {
    if (listeners.size === 0) {
      scheduleTick();
      unsubscribeFromClock = clock.subscribe(handleClockChange);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        clearTimeout(timeoutId);
        unsubscribeFromClock?.();
      }
    };
  }

  return { getReading, subscribe };
}
