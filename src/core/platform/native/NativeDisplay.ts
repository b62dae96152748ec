import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  setBrightness(level: number): void;
  restoreBrightness(): void;
  setSystemBarsHidden(isHidden: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("MantelDisplay");
