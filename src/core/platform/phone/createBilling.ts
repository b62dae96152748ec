import type { NativeStoreAnswer, Spec } from "../native/NativeBilling";
import type { Billing, StoreAnswer } from "../types";

const PRO_PRODUCT_ID = "app.mantel.clock.pro";

function toStoreAnswer(answer: NativeStoreAnswer): StoreAnswer {
  switch (answer.status) {
    case "owned":
      return { status: "owned", transactionId: answer.transactionId };
    case "notOwned":
      return { status: "notOwned", isConfirmed: answer.isConfirmed };
    case "revoked":
    case "pending":
      return { status: answer.status };
    default:
      return { status: "unknown" };
  }
}

function throwUnavailable(cause: unknown): never {
  throw Object.assign(new Error("unavailable"), { cause });
}

function toUnknownAnswer(error: unknown): StoreAnswer {
  console.warn("The entitlement query failed", error);
  return { status: "unknown" };
}

export function createBilling(store: Spec): Billing {
  return {
    async getProduct() {
      const localizedPrice = await store
        .getLocalizedPrice(PRO_PRODUCT_ID)
        .catch(throwUnavailable);
      return { localizedPrice };
    },
    async buy() {
      const answer = await store.buy(PRO_PRODUCT_ID).catch(throwUnavailable);
      return answer.status === "cancelled"
        ? { status: "cancelled" }
        : toStoreAnswer(answer);
    },
    restore: () =>
      store.restore(PRO_PRODUCT_ID).then(toStoreAnswer, toUnknownAnswer),
    currentEntitlement: () =>
      store
        .queryEntitlement(PRO_PRODUCT_ID)
        .then(toStoreAnswer, toUnknownAnswer),
    subscribe(listener) {
      const subscription = store.onEntitlementChange((answer) =>
        listener(toStoreAnswer(answer)),
      );
      return () => subscription.remove();
    },
  };
}
