import type { Device } from "../standIns/device";
import { createDevice } from "../standIns/device";
import { DEVICE_KEY } from "./storageKeys";

/** Returns a device that persists in localStorage and is shared between tabs. */
export function openDevice(): Device {
  const readStoredState = () =>
    JSON.parse(localStorage.getItem(DEVICE_KEY) ?? "{}");
  const device = createDevice({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...readStoredState(),
  });
  window.addEventListener("storage", ({ key }) => {
    if (key === DEVICE_KEY) {
      device.update(readStoredState());
    }
  });
  return {
    ...device,
    update(changes) {
      localStorage.setItem(
        DEVICE_KEY,
        JSON.stringify({
          ...device.getState(),
          ...readStoredState(),
          ...changes,
        }),
      );
      device.update(changes);
    },
  };
}
