import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  writeSnapshot(snapshotJson: string): Promise<void>;
  canPinWidget(): boolean;
  supportsLockWidgets(): boolean;
  pinWidget(surface: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("MantelWidgetBridge");
