import { getDeviceNowMs } from "../../dev/standIns/device";

/** Removes the notifications that are due and returns them, earliest first. */
export function fireDueNotifications(device) {
  const nowMs = getDeviceNowMs(device);
  const entries = Object.entries(device.getState().notifications);
  device.update({
    notifications: Object.fromEntries(
      entries.filter(([, { fireAt }]) => fireAt > nowMs),
    ),
  });
  return entries
    .map(([id, notification]) => ({ id, ...notification }))
    .filter(({ fireAt }) => fireAt <= nowMs)
    .sort((first, second) => first.fireAt - second.fireAt);
}
