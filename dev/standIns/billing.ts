import type { Billing, StoreAnswer } from "../../src/core/platform/types";
import type { Device, DeviceState } from "./device";

const LOCALIZED_PRICE = "£9.99";

function getStoreAnswer(state: DeviceState, isSynced: boolean): StoreAnswer {
  if (state.storeOutcome === "offline") {
    return { status: "unknown" };
  }
  switch (state.purchase) {
    case "owned":
      return { status: "owned", transactionId: "preview-transaction" };
    case "pending":
      return { status: "pending" };
    case "refunded":
      return { status: "revoked" };
    case "none":
      return {
        status: "notOwned",
        isConfirmed: isSynced && state.platform === "ios",
      };
  }
}

export function createBilling(device: Device): Billing {
  function assertOnline() {
    if (device.getState().storeOutcome === "offline") {
      throw new Error("unavailable");
    }
  }

  return {
    async getProduct() {
      assertOnline();
      return { localizedPrice: LOCALIZED_PRICE };
    },
    async buy() {
      assertOnline();
      const { storeOutcome } = device.getState();
      if (storeOutcome === "cancel") {
        return { status: "cancelled" };
      }
      device.update({
        purchase: storeOutcome === "pending" ? "pending" : "owned",
      });
      return getStoreAnswer(device.getState(), false);
    },
    restore: async () => getStoreAnswer(device.getState(), true),
    currentEntitlement: async () => getStoreAnswer(device.getState(), false),
    subscribe: (listener) =>
      device.subscribe((state, previous) => {
        const isReported =
          previous.purchase === "pending" || state.purchase === "refunded";
        if (state.purchase !== previous.purchase && isReported) {
          listener(getStoreAnswer(state, false));
        }
      }),
  };
}
