import type { Events } from "../../src/core/platform/types";
import { HOUR_MS } from "../../src/core/time/constants";
import type { CalendarEvent } from "../../src/models/WidgetSnapshot";
import type { Device } from "./device";
import { getDeviceNowMs, requestPermission } from "./device";

const HOURS_AHEAD_BY_TITLE = {
  "Team catch-up": 1,
  "Piano lesson": 4,
  "Farmers’ market": 24,
};

function createSampleEvents(nowMs: number): CalendarEvent[] {
  const hourStartMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  return Object.entries(HOURS_AHEAD_BY_TITLE).map(([title, hoursAhead]) => ({
    title,
    start: new Date(hourStartMs + hoursAhead * HOUR_MS).toISOString(),
    end: new Date(hourStartMs + (hoursAhead + 1) * HOUR_MS).toISOString(),
    allDay: false,
  }));
}

export function createEvents(device: Device): Events {
  return {
    async next(count) {
      const { calendarEvents, calendarPermission } = device.getState();
      if (calendarPermission !== "granted") {
        throw new Error(`calendarPermission is "${calendarPermission}"`);
      }
      const nowMs = getDeviceNowMs(device);
      return (calendarEvents ?? createSampleEvents(nowMs))
        .filter((event) => Date.parse(event.end) > nowMs)
        .slice(0, count);
    },
    permission: async () => device.getState().calendarPermission,
    requestPermission: async () =>
      requestPermission(device, "calendarPermission"),
  };
}
