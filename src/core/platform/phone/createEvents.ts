import type { Spec } from "../native/NativeEvents";
import type { Events, PermissionStatus } from "../types";

function toPermissionStatus(status: string): PermissionStatus {
  return status === "granted" || status === "undetermined" ? status : "denied";
}

export function createEvents(calendar: Spec): Events {
  return {
    next: (count) => calendar.getUpcomingEvents(count),
    permission: () => calendar.getPermission().then(toPermissionStatus),
    requestPermission: () =>
      calendar.requestPermission().then(toPermissionStatus),
  };
}
