import type { Notifier } from "../../src/core/platform/types";
import type { Device } from "./device";
import { requestPermission } from "./device";

export function createNotifier(device: Device): Notifier {
  return {
    async schedule(id, fireAt, text) {
      const { notifications, notificationPermission } = device.getState();
      if (notificationPermission !== "denied") {
        device.update({
          notifications: { ...notifications, [id]: { ...text, fireAt } },
        });
      }
    },
    async cancel(id) {
      if (id in device.getState().notifications) {
        const notifications = { ...device.getState().notifications };
        delete notifications[id];
        device.update({ notifications });
      }
    },
    permission: async () => device.getState().notificationPermission,
    requestPermission: async () =>
      requestPermission(device, "notificationPermission"),
  };
}
