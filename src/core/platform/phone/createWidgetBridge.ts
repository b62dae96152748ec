import type { Spec } from "../native/NativeWidgetBridge";
import type { WidgetBridge, WidgetCapabilities } from "../types";

export function createWidgetBridge(
  bridge: Spec,
  platform: WidgetCapabilities["platform"],
): WidgetBridge {
  return {
    writeSnapshot: (snapshotJson) => bridge.writeSnapshot(snapshotJson),
    getCapabilities: () => ({
      platform,
      canPinWidget: bridge.canPinWidget(),
      supportsLockWidgets: bridge.supportsLockWidgets(),
    }),
    pinWidget: (surface) => bridge.pinWidget(surface),
  };
}
