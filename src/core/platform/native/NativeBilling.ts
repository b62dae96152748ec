import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export type NativeStoreAnswer = {
  /** "owned", "revoked", "notOwned", "pending" or "unknown"; `buy` may also give "cancelled". */
  status: string;
  /** Empty unless `status` is "owned". */
  transactionId: string;
  /** True only for "notOwned" after a successful App Store sync. */
  isConfirmed: boolean;
};

/** Every method rejects when the store is unreachable. */
export interface Spec extends TurboModule {
  getLocalizedPrice(productId: string): Promise<string>;
  buy(productId: string): Promise<NativeStoreAnswer>;
  restore(productId: string): Promise<NativeStoreAnswer>;
  queryEntitlement(productId: string): Promise<NativeStoreAnswer>;
  readonly onEntitlementChange: CodegenTypes.EventEmitter<NativeStoreAnswer>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("MantelBilling");
