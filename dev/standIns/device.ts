/** The state of a simulated phone, which all stand-ins read and write. */
import type {
  NotificationText,
  PermissionStatus,
  Unsubscribe,
} from "../../src/core/platform/types";
import type { CalendarEvent } from "../../src/models/WidgetSnapshot";

export interface DeviceState {
  platform: "ios" | "android";
  locale: string;
  uses24HourClock: boolean;
  timeZone: string;
  /** Added to Date.now(). */
  clockOffsetMs: number;
  /** The value of Date.now() at which the monotonic clock read zero. */
  bootMs: number;
  bootId: string;
  /** What the next purchase does. "offline" fails every store call. */
  storeOutcome: "success" | "cancel" | "pending" | "offline";
  /** What the store account holds. */
  purchase: "none" | "pending" | "owned" | "refunded";
  calendarPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  photoPermission: PermissionStatus;
  /** How the user answers a system prompt. */
  promptAnswer: "granted" | "denied";
  /** The prompts that have been shown, oldest first. */
  prompts: string[];
  /** Null gives sample events. */
  calendarEvents: CalendarEvent[] | null;
  notifications: Record<string, NotificationText & { fireAt: number }>;
  snapshotJson: string | null;
  pinnedSurfaces: string[];
  /** Null is the system's own brightness. */
  brightness: number | null;
  isKeptAwake: boolean;
  areSystemBarsHidden: boolean;
  settingsOpenCount: number;
  preferences: Record<string, string>;
  /** Fails database and preference writes. */
  isStorageFull: boolean;
  isSnapshotWriteFailing: boolean;
}

export interface Device {
  getState(): DeviceState;
  update(changes: Partial<DeviceState>): void;
  subscribe(
    listener: (state: DeviceState, previous: DeviceState) => void,
  ): Unsubscribe;
}

const DEFAULT_STATE: DeviceState = {
  platform: "ios",
  locale: "en-GB",
  uses24HourClock: true,
  timeZone: "Europe/London",
  clockOffsetMs: 0,
  bootMs: 0,
  bootId: "boot-0",
  storeOutcome: "success",
  purchase: "none",
  calendarPermission: "undetermined",
  notificationPermission: "undetermined",
  photoPermission: "undetermined",
  promptAnswer: "granted",
  prompts: [],
  calendarEvents: null,
  notifications: {},
  snapshotJson: null,
  pinnedSurfaces: [],
  brightness: null,
  isKeptAwake: false,
  areSystemBarsHidden: false,
  settingsOpenCount: 0,
  preferences: {},
  isStorageFull: false,
  isSnapshotWriteFailing: false,
};

export function createDevice(initialState: Partial<DeviceState>): Device {
  let state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set<Parameters<Device["subscribe"]>[0]>();
  return {
    getState: () => state,
    update(changes) {
      const previous = state;
      const updated = { ...state, ...changes };
      state = updated;
      listeners.forEach((listener) => listener(updated, previous));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function getDeviceNowMs(device: Device): number {
  return Date.now() + device.getState().clockOffsetMs;
}

/** Prompts only if the permission is undetermined, as both systems do. */
export function requestPermission(
  device: Device,
  name: "calendarPermission" | "notificationPermission" | "photoPermission",
): PermissionStatus {
  const { promptAnswer, prompts, [name]: status } = device.getState();
  if (status === "undetermined") {
    device.update({ [name]: promptAnswer, prompts: [...prompts, name] });
  }
  return device.getState()[name];
}
