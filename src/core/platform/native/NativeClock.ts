import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  getMonotonicMs(): number;
  getBootId(): string;
  /** Emitted when the system time or zone changes. */
  readonly onTimeChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("MantelClock");
