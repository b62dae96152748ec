import type { ModuleWithStatics, Notification } from "react-native-notify-kit";
import {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from "react-native-notify-kit";

import { SECOND_MS } from "../../time/constants";
import type {
  NotificationText,
  Notifier,
  PermissionStatus,
  Preferences,
} from "../types";

type NotificationLibrary = Pick<
  ModuleWithStatics,
  | "cancelTriggerNotification"
  | "createChannel"
  | "createTriggerNotification"
  | "displayNotification"
  | "getNotificationSettings"
  | "requestPermission"
>;

export type ChannelId = "timers" | "reminders";

/** Android reports a permission that was never requested as denied. */
const WAS_REQUESTED_KEY = "wasNotificationPermissionRequested";
const REMINDER_ID_PREFIX = "bins-";

/**
 * Doze limits how often other exact alarms fire, which would delay short Pomodoro phases.
 * Reminders avoid SET_ALARM_CLOCK because the system shows it as the user's next alarm.
 */
const ALARM_TYPES: Record<ChannelId, AlarmType> = {
  timers: AlarmType.SET_ALARM_CLOCK,
  reminders: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
};

/** The library renders Android notification text as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, "&amp;").replace(/</g, "&lt;");
}

export interface NotifierDependencies {
  library: NotificationLibrary;
  preferences: Preferences;
  isAndroid: boolean;
  /** Returns the name that Android's notification settings show. */
  getChannelName(channelId: ChannelId): string;
}

export function createNotifier({
  library,
  preferences,
  isAndroid,
  getChannelName,
}: NotifierDependencies): Notifier {
  async function getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await library.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return "undetermined";
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return "granted";
    }
    const wasRequested =
      !isAndroid || (await preferences.getItem(WAS_REQUESTED_KEY)) !== null;
    return wasRequested ? "denied" : "undetermined";
  }

  function createNotification(
    id: string,
    channelId: ChannelId,
    { title, body }: NotificationText,
  ): Notification {
    return {
      id,
      title: isAndroid ? escapeHtml(title) : title,
      body: isAndroid ? escapeHtml(body) : body,
      android: { channelId, smallIcon: "ic_notification" },
      ios: {
        sound: "default",
        foregroundPresentationOptions: {
          banner: true,
          list: true,
          sound: true,
        },
      },
    };
  }

  return {
    async schedule(id, fireAt, text) {
      if ((await getPermission()) !== "granted") {
        return;
      }
      const channelId = id.startsWith(REMINDER_ID_PREFIX)
        ? "reminders"
        : "timers";
      await library.createChannel({
        id: channelId,
        name: getChannelName(channelId),
        importance: AndroidImportance.HIGH,
        sound: "default",
        vibration: true,
      });
      const notification = createNotification(id, channelId, text);
      // The library rejects a timestamp in the past.
      if (fireAt - Date.now() < SECOND_MS) {
        await library.cancelTriggerNotification(id);
        await library.displayNotification(notification);
        return;
      }
      // On iOS the library truncates to whole seconds, which would fire early or, once past, never.
      const resolutionMs = isAndroid ? 1 : SECOND_MS;
      await library.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.ceil(fireAt / resolutionMs) * resolutionMs,
        alarmManager: { type: ALARM_TYPES[channelId] },
      });
    },
    cancel: (id) => library.cancelTriggerNotification(id),
    permission: getPermission,
    async requestPermission() {
      await library.requestPermission({
        alert: true,
        sound: true,
        badge: false,
      });
      await preferences.setItem(WAS_REQUESTED_KEY, "true");
      return getPermission();
    },
  };
}
