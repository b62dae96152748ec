import type { Services } from "../../src/core/platform/types";
import { createBilling } from "./billing";
import { createClock } from "./clock";
import type { Device } from "./device";
import { requestPermission } from "./device";
import { createEvents } from "./events";
import { createNotifier } from "./notifier";

/** Returns the services that the browser preview and the tests share. */
export function createStandIns(
  device: Device,
  onSaveImage: (uri: string) => void,
): Omit<Services, "sql" | "DatePicker" | "loadFonts"> {
  return {
    billing: createBilling(device),
    clock: createClock(device),
    events: createEvents(device),
    notifier: createNotifier(device),
    photoLibrary: {
      async saveImage(uri) {
        if (requestPermission(device, "photoPermission") === "denied") {
          return "denied";
        }
        onSaveImage(uri);
        return "saved";
      },
    },
    preferences: {
      getItem: async (key) => device.getState().preferences[key] ?? null,
      async setItem(key, value) {
        const { preferences, isStorageFull } = device.getState();
        if (isStorageFull) {
          throw new Error(`No space left to write key "${key}"`);
        }
        device.update({ preferences: { ...preferences, [key]: value } });
      },
    },
    widgetBridge: {
      async writeSnapshot(snapshotJson) {
        if (device.getState().isSnapshotWriteFailing) {
          throw new Error("The snapshot file is not writable");
        }
        device.update({ snapshotJson });
      },
      getCapabilities() {
        const { platform } = device.getState();
        return {
          platform,
          canPinWidget: platform === "android",
          supportsLockWidgets: platform === "ios",
        };
      },
      async pinWidget(surface) {
        const { pinnedSurfaces } = device.getState();
        device.update({ pinnedSurfaces: [...pinnedSurfaces, surface] });
        return true;
      },
    },
    display: {
      setBrightness: (brightness) => device.update({ brightness }),
      restoreBrightness: () => device.update({ brightness: null }),
      setKeepAwake: (isKeptAwake) => device.update({ isKeptAwake }),
      setSystemBarsHidden: (areSystemBarsHidden) =>
        device.update({ areSystemBarsHidden }),
    },
    systemSettings: {
      async open() {
        const { settingsOpenCount } = device.getState();
        device.update({ settingsOpenCount: settingsOpenCount + 1 });
      },
    },
  };
}
